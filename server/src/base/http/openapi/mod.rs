//! The OpenAPI document. It is read off the handlers' types, so what a route declares (its caller
//! above all) is what it enforces.

mod signature;

use std::collections::BTreeMap;

use serde_json::{Value, json};
use utoipa::ToSchema;

pub use self::signature::{Describe, Signature};
use crate::base::error::Problem;

#[derive(Default)]
pub struct Schemas(BTreeMap<String, Value>);

impl Schemas {
    /// Names `T` and all that it holds, and returns a reference to it.
    pub fn refer_to<T: ToSchema>(&mut self) -> Value {
        let schema = self.unnamed::<T>();
        self.insert(T::name().into(), schema);
        json!({ "$ref": format!("#/components/schemas/{}", T::name()) })
    }

    fn unnamed<T: ToSchema>(&mut self) -> Value {
        let mut held = Vec::new();
        T::schemas(&mut held);
        held.into_iter().for_each(|(name, schema)| self.insert(name, json!(schema)));
        json!(T::schema())
    }

    fn insert(&mut self, name: String, schema: Value) {
        let known = self.0.entry(name.clone()).or_insert_with(|| schema.clone());
        assert!(*known == schema, "two wire types are named {name}");
    }

    fn include(&mut self, other: &Self) {
        other.0.iter().for_each(|(name, schema)| self.insert(name.clone(), schema.clone()));
    }
}

pub struct Operation {
    method: &'static str,
    path: &'static str,
    fields: Value,
    parameters: Vec<Value>,
    received: Schemas,
    sent: Schemas,
}

impl Operation {
    /// For a handler that returns a plain `Response`: one of the answers that it gives.
    pub fn produces(&mut self, status: u16, content_type: &str) -> &mut Self {
        self.answer(status)["content"][content_type] = json!({});
        self
    }

    /// Like `produces`, for an answer with no body.
    pub fn answers(&mut self, status: u16) -> &mut Self {
        self.answer(status);
        self
    }

    pub(in crate::base) fn caller(&mut self, kind: &str, security: Value) {
        self.fields["x-caller"] = kind.into();
        self.fields["security"] = security;
    }

    fn answer(&mut self, status: u16) -> &mut Value {
        let answer = &mut self.fields["responses"][status.to_string()];
        answer["description"] = "Done".into();
        answer
    }
}

#[derive(Default)]
pub struct Document {
    operations: Vec<Operation>,
    pub(in crate::base) loose: Schemas,
}

impl Document {
    pub fn add(
        &mut self,
        method: &'static str,
        path: &'static str,
        summary: &str,
    ) -> &mut Operation {
        let mut sent = Schemas::default();
        let refusal = json!({
            "description": "A refusal, told apart by its `code`",
            "content": { "application/problem+json": { "schema": sent.refer_to::<Problem>() } },
        });
        self.operations.push_mut(Operation {
            method,
            path,
            fields: json!({ "summary": summary, "x-caller": "anyone", "responses": { "default": refusal } }),
            parameters: path_parameters(path),
            received: Schemas::default(),
            sent,
        })
    }

    pub fn to_json(&self) -> Value {
        let mut paths = json!({});
        for Operation { method, path, fields, parameters, .. } in &self.operations {
            paths[path][method] = fields.clone();
            if !parameters.is_empty() {
                paths[path][method]["parameters"] = json!(parameters);
            }
        }
        let bearer =
            |description| json!({ "type": "http", "scheme": "bearer", "description": description });
        json!({
            "openapi": "3.1.0",
            "info": { "title": "Children Storytelling", "version": env!("CARGO_PKG_VERSION") },
            "paths": paths,
            "components": {
                "schemas": self.schemas().0,
                "securitySchemes": {
                    "session": bearer("The token that signing in gives. A parent token serves too."),
                    "parent": bearer("The token that the PIN gives."),
                    "child": { "type": "apiKey", "in": "header", "name": "X-Child-Id" },
                },
            },
        })
    }

    fn schemas(&self) -> Schemas {
        let mut all = Schemas::default();
        all.include(&self.loose);
        self.operations.iter().for_each(|operation| all.include(&operation.received));
        let received: Vec<_> = all.0.keys().cloned().collect();
        self.operations.iter().for_each(|operation| all.include(&operation.sent));
        for (_, schema) in all.0.iter_mut().filter(|(name, _)| !received.contains(name)) {
            require_every_field(schema);
        }
        all
    }
}

fn path_parameters(path: &str) -> Vec<Value> {
    let names = path.split('/').filter_map(|part| part.strip_prefix('{')?.strip_suffix('}'));
    let parameter = |name: &str| {
        let mut schema = json!({ "type": "string" });
        if name == "id" || name.ends_with("Id") {
            schema["format"] = "uuid".into();
        }
        json!({ "name": name, "in": "path", "required": true, "schema": schema })
    };
    names.map(parameter).collect()
}

/// A request may leave out an `Option`, but a reply always holds it, as null.
fn require_every_field(schema: &mut Value) {
    if let Some(fields) = schema["properties"].as_object() {
        schema["required"] = fields.keys().cloned().collect();
    }
    if let Some(Value::Array(flattened)) = schema.get_mut("allOf") {
        flattened.iter_mut().for_each(require_every_field);
    }
}
