//! What nearly every feature file uses.

pub use axum::response::{IntoResponse, NoContent, Response};
pub use rusqlite::Row;
pub use serde::{Deserialize, Serialize};
pub use utoipa::ToSchema;
pub use uuid::Uuid;

pub use super::App;
pub use crate::{
    base::{
        authority::{Child, Device, Parent},
        db::{Sql, Tx},
        error::{Error, INVALID_FIELD, NOT_FOUND, Refusal, Result, if_found},
        http::{Accepted, ClientAddress, Json, Path, Query},
        jobs::Job,
        journal::Lasting,
        limits::Limit,
        list::{Cursor, List, Paging},
        rooms::Event,
        tidy::{one_line, plain, trimmed},
        time::{DAY, HOUR, MINUTE, SECOND, Time},
        wire::at_most,
    },
    wire_enum, wire_number, wire_text,
};

pub type Registry = crate::base::registry::Registry<App>;
