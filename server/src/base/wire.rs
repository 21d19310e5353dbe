//! Checked wire types. One declaration gives the check, the OpenAPI schema and the SQL value, so
//! the app's generated forms cannot disagree with the server.

use std::ops::RangeInclusive;

use regex::Regex;
use serde::{Deserialize, Deserializer, de::Error};
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};

/// Text whose length is counted in code points. The minimum ignores surrounding blanks.
///
/// It is kept exactly as typed, unless `tidy` names a `fn(&str) -> String` to run first.
#[macro_export]
macro_rules! wire_text {
    ($(#[$doc:meta])* $vis:vis $name:ident, $lengths:expr
        $(, tidy = $tidy:expr)? $(, pattern = $pattern:expr)? $(,)?) => {
        $(#[$doc])*
        #[derive(Clone, Debug, PartialEq, Eq, Hash, serde::Serialize, serde::Deserialize)]
        #[serde(try_from = "String")]
        $vis struct $name(String);

        impl TryFrom<String> for $name {
            type Error = String;
            fn try_from(text: String) -> std::result::Result<Self, String> {
                $(let text: String = $tidy(&text);)?
                $crate::base::wire::check_length(&text, $lengths)?;
                $(
                    static PATTERN: std::sync::LazyLock<regex::Regex> =
                        std::sync::LazyLock::new(|| regex::Regex::new($pattern).expect("a valid pattern"));
                    $crate::base::wire::check_pattern(&text, &PATTERN)?;
                )?
                Ok(Self(text))
            }
        }

        impl std::ops::Deref for $name {
            type Target = str;
            fn deref(&self) -> &str {
                &self.0
            }
        }

        $crate::wire_newtype!(
            $name,
            $crate::base::wire::text_schema($lengths, [$($pattern)?].first().copied())
        );
    };
}

/// A whole number within a range.
#[macro_export]
macro_rules! wire_number {
    ($(#[$doc:meta])* $vis:vis $name:ident, $range:expr $(,)?) => {
        $(#[$doc])*
        #[derive(Clone, Copy, Debug, PartialEq, Eq, serde::Serialize, serde::Deserialize)]
        #[serde(try_from = "f64")]
        $vis struct $name(i32);

        impl TryFrom<f64> for $name {
            type Error = String;
            fn try_from(number: f64) -> std::result::Result<Self, String> {
                $crate::base::wire::check_number(number, $range).map(Self)
            }
        }

        impl std::ops::Deref for $name {
            type Target = i32;
            fn deref(&self) -> &i32 {
                &self.0
            }
        }

        $crate::wire_newtype!($name, $crate::base::wire::number_schema($range));
    };
}

/// A choice, spelled in snake_case on the wire and in the database.
#[macro_export]
macro_rules! wire_enum {
    ($(#[$doc:meta])* $vis:vis $name:ident { $($variants:tt)* }) => {
        #[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
        #[derive(serde::Serialize, serde::Deserialize, utoipa::ToSchema)]
        #[serde(rename_all = "snake_case")]
        $(#[$doc])*
        $vis enum $name { $($variants)* }

        impl std::fmt::Display for $name {
            fn fmt(&self, f: &mut std::fmt::Formatter) -> std::fmt::Result {
                serde::Serialize::serialize(self, f)
            }
        }

        impl rusqlite::ToSql for $name {
            fn to_sql(&self) -> rusqlite::Result<rusqlite::types::ToSqlOutput<'_>> {
                Ok(self.to_string().into())
            }
        }

        impl rusqlite::types::FromSql for $name {
            fn column_result(value: rusqlite::types::ValueRef) -> rusqlite::types::FromSqlResult<Self> {
                let name = serde::de::value::StrDeserializer::<serde::de::value::Error>::new(value.as_str()?);
                serde::Deserialize::deserialize(name).map_err(rusqlite::types::FromSqlError::other)
            }
        }
    };
}

/// What text and numbers share. A stored value was checked on its way in, and is not checked again.
#[doc(hidden)]
#[macro_export]
macro_rules! wire_newtype {
    ($name:ident, $schema:expr) => {
        impl utoipa::ToSchema for $name {}

        impl utoipa::PartialSchema for $name {
            fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
                $schema
            }
        }

        impl rusqlite::ToSql for $name {
            fn to_sql(&self) -> rusqlite::Result<rusqlite::types::ToSqlOutput<'_>> {
                self.0.to_sql()
            }
        }

        impl rusqlite::types::FromSql for $name {
            fn column_result(
                value: rusqlite::types::ValueRef,
            ) -> rusqlite::types::FromSqlResult<Self> {
                rusqlite::types::FromSql::column_result(value).map(Self)
            }
        }
    };
}

/// Bounds a list: `#[serde(deserialize_with = "at_most::<_, _, 4>")] #[schema(max_items = 4)]`.
pub fn at_most<'de, D, T, const MAX: usize>(deserializer: D) -> Result<Vec<T>, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de>,
{
    let items = Vec::deserialize(deserializer)?;
    if items.len() > MAX {
        return Err(D::Error::custom(format!("expected at most {MAX} items")));
    }
    Ok(items)
}

pub fn check_length(text: &str, lengths: RangeInclusive<usize>) -> Result<(), String> {
    let (min, max) = lengths.into_inner();
    let fits = text.trim().chars().count() >= min && text.chars().count() <= max;
    fits.then_some(()).ok_or_else(|| format!("expected {min} to {max} characters"))
}

pub fn check_pattern(text: &str, pattern: &Regex) -> Result<(), String> {
    pattern.is_match(text).then_some(()).ok_or_else(|| format!("expected text matching {pattern}"))
}

pub fn check_number(number: f64, range: RangeInclusive<i32>) -> Result<i32, String> {
    Some(number as i32)
        .filter(|whole| f64::from(*whole) == number && range.contains(whole))
        .ok_or_else(|| format!("expected a whole number from {} to {}", range.start(), range.end()))
}

pub fn text_schema(lengths: RangeInclusive<usize>, pattern: Option<&str>) -> RefOr<Schema> {
    let (min, max) = lengths.into_inner();
    let text = ObjectBuilder::new().schema_type(Type::String);
    text.min_length(Some(min)).max_length(Some(max)).pattern(pattern).into()
}

pub fn number_schema(range: RangeInclusive<i32>) -> RefOr<Schema> {
    let (min, max) = range.into_inner();
    ObjectBuilder::new().schema_type(Type::Integer).minimum(Some(min)).maximum(Some(max)).into()
}

#[cfg(test)]
mod tests {
    use serde_json::{from_value, json};

    wire_text!(Name, 2..=3);
    wire_text!(Code, 1..=3, tidy = crate::base::tidy::trimmed, pattern = "^[a-z]+$");
    wire_number!(Digit, 0..=9);

    #[test]
    fn lengths_count_code_points_and_blanks_do_not_reach_the_minimum() {
        assert_eq!(&*from_value::<Name>(json!("🦊🦊 ")).unwrap(), "🦊🦊 ");
        for text in ["🦊🦊🦊🦊", " a ", ""] {
            assert!(from_value::<Name>(json!(text)).is_err(), "{text}");
        }
    }

    #[test]
    fn text_is_tidied_before_it_is_checked() {
        assert_eq!(&*from_value::<Code>(json!("  abc\n")).unwrap(), "abc");
        assert!(from_value::<Code>(json!("a1")).is_err());
    }

    #[test]
    fn numbers_are_whole_and_in_range() {
        assert_eq!(*from_value::<Digit>(json!(7.0)).unwrap(), 7);
        for number in [json!(10), json!(-1), json!(1.5), json!("7"), json!(1e40)] {
            assert!(from_value::<Digit>(number).is_err());
        }
    }
}
