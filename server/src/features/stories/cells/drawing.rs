//! A drawing, as a `drawing/<pageId>` cell holds it: bounded vector data on a 1024 × 768 canvas.

use super::values::Color;
use crate::features::prelude::*;

wire_number!(pub Coordinate, 0..=1024);
wire_number!(pub ItemSize, 1..=1024);
wire_number!(
    /// The points of all of a drawing's strokes together.
    pub DrawingPoints, 0..=12_000
);
wire_text!(pub ArtName, 1..=40, pattern = "^[a-z0-9_-]+$");

#[derive(Serialize, Deserialize, ToSchema)]
pub struct Drawing {
    #[schema(required)]
    pub backdrop: Option<ArtName>,
    #[serde(deserialize_with = "at_most::<_, _, 400>")]
    #[schema(max_items = 400)]
    pub items: Vec<DrawingItem>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum DrawingItem {
    Stroke {
        color: Color,
        size: ItemSize,
        /// x, y, x, y, and so on.
        points: Vec<Coordinate>,
    },
    Sticker {
        name: ArtName,
        x: Coordinate,
        y: Coordinate,
        size: ItemSize,
    },
    #[serde(rename_all = "camelCase")]
    Character {
        character_id: Uuid,
        x: Coordinate,
        y: Coordinate,
        size: ItemSize,
    },
}

impl Drawing {
    pub fn has_freehand(&self) -> bool {
        self.strokes().next().is_some()
    }

    pub(super) fn has_valid_strokes(&self) -> bool {
        let points = self.strokes().map(|stroke| stroke.len() / 2).sum::<usize>();
        self.strokes().all(|stroke| stroke.len() % 2 == 0)
            && DrawingPoints::try_from(points as f64).is_ok()
    }

    fn strokes(&self) -> impl Iterator<Item = &[Coordinate]> {
        self.items.iter().filter_map(|item| match item {
            DrawingItem::Stroke { points, .. } => Some(&points[..]),
            _ => None,
        })
    }
}
