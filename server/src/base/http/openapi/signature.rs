//! What each type in a handler's signature says about its route.

use axum::{
    extract::Form,
    http::HeaderMap,
    response::{NoContent, Redirect, Response},
};
use serde_json::{Value, json};
use utoipa::ToSchema;

use super::Operation;
use crate::base::{
    http::{Accepted, ClientAddress, Json, Path, Query},
    list::{Cursor, List, WrittenList},
};

/// An argument of a handler. One that the caller need not know about keeps the default.
pub trait Describe {
    fn describe(_: &mut Operation) {}
}

/// What a handler returns.
pub trait Reply {
    fn describe(_: &mut Operation) {}
}

pub trait Signature<Args> {
    fn describe(operation: &mut Operation);
}

macro_rules! signatures {
    ($($first:ident $(, $rest:ident)*)?) => {
        impl<H, F, $($first: Describe, $($rest: Describe),*)?> Signature<($($first, $($rest),*)?)> for H
        where
            H: FnOnce($($first, $($rest),*)?) -> F,
            F: Future<Output: Reply>,
        {
            fn describe(operation: &mut Operation) {
                $($first::describe(operation); $($rest::describe(operation);)*)?
                F::Output::describe(operation);
            }
        }
        $(signatures!($($rest),*);)?
    };
}
signatures!(A1, A2, A3, A4, A5, A6);

impl<T> Describe for Path<T> {}
impl Describe for ClientAddress {}
impl Describe for HeaderMap {}

impl<T: Describe, E> Describe for Result<T, E> {
    fn describe(operation: &mut Operation) {
        T::describe(operation);
    }
}

impl<T: ToSchema> Describe for Query<T> {
    fn describe(operation: &mut Operation) {
        let query = operation.received.unnamed::<T>();
        for (name, schema) in query["properties"].as_object().into_iter().flatten() {
            let required =
                query["required"].as_array().is_some_and(|all| all.contains(&json!(name)));
            let schema = without_null(schema.clone());
            operation.parameters.push(
                json!({ "name": name, "in": "query", "required": required, "schema": schema }),
            );
        }
    }
}

/// A query can leave a parameter out, but cannot say null.
fn without_null(mut schema: Value) -> Value {
    if let Some(kind) = schema["type"].as_array().and_then(|kinds| kinds.first()) {
        schema["type"] = kind.clone();
    }
    let mut choices = schema["oneOf"].as_array().into_iter().flatten();
    choices.find(|choice| choice["type"] != "null").unwrap_or(&schema).clone()
}

impl<T: ToSchema, const MAX_BYTES: usize> Describe for Json<T, MAX_BYTES> {
    fn describe(operation: &mut Operation) {
        takes::<T>(operation, "application/json");
        operation.fields["requestBody"]["x-max-bytes"] = MAX_BYTES.into();
    }
}

impl<T: ToSchema> Describe for Form<T> {
    fn describe(operation: &mut Operation) {
        takes::<T>(operation, "application/x-www-form-urlencoded");
    }
}

fn takes<T: ToSchema>(operation: &mut Operation, content_type: &str) {
    let schema = operation.received.refer_to::<T>();
    operation.fields["requestBody"] =
        json!({ "required": true, "content": { content_type: { "schema": schema } } });
}

/// Its route says what it answers, with `Operation::produces`.
impl Reply for Response {}

impl<T: Reply, E> Reply for Result<T, E> {
    fn describe(operation: &mut Operation) {
        T::describe(operation);
    }
}

impl Reply for NoContent {
    fn describe(operation: &mut Operation) {
        operation.answers(204);
    }
}

impl Reply for Redirect {
    fn describe(operation: &mut Operation) {
        operation.answers(303);
    }
}

impl Reply for maud::Markup {
    fn describe(operation: &mut Operation) {
        operation.produces(200, "text/html");
    }
}

impl<T: ToSchema> Reply for Json<T> {
    fn describe(operation: &mut Operation) {
        let schema = operation.sent.refer_to::<T>();
        gives(operation, 200, schema);
    }
}

impl<T: ToSchema> Reply for Accepted<T> {
    fn describe(operation: &mut Operation) {
        let schema = operation.sent.refer_to::<T>();
        gives(operation, 202, schema);
    }
}

impl<T: ToSchema> Reply for List<T> {
    fn describe(operation: &mut Operation) {
        let properties = json!({
            "items": { "type": "array", "items": operation.sent.refer_to::<T>() },
            "next": operation.sent.refer_to::<Cursor>(),
        });
        gives(
            operation,
            200,
            json!({ "type": "object", "required": ["items"], "properties": properties }),
        );
    }
}

impl<T: ToSchema> Reply for WrittenList<T> {
    fn describe(operation: &mut Operation) {
        List::<T>::describe(operation);
    }
}

fn gives(operation: &mut Operation, status: u16, schema: Value) {
    operation.answer(status)["content"]["application/json"]["schema"] = schema;
}
