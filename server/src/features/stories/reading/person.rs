//! All that another family learns about a child.

use crate::features::prelude::*;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Person {
    pub id: Uuid,
    pub nickname: String,
    pub avatar_color: String,
    pub avatar_kind: Option<String>,
}

impl Person {
    /// From the columns `id, nickname, avatar_color, avatar_kind`, the first of them at `first`.
    pub fn from_row(row: &Row, first: usize) -> rusqlite::Result<Self> {
        Ok(Self {
            id: row.get(first)?,
            nickname: row.get(first + 1)?,
            avatar_color: row.get(first + 2)?,
            avatar_kind: row.get(first + 3)?,
        })
    }
}
