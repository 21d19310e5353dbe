//! A drawing on a web page. Strokes are the child's own. Stickers and characters are the app's
//! art, which the server does not have, so they appear by name and place.

use maud::{Markup, Render, html};

use super::drawing::{Drawing, DrawingItem};

fn named_circle(name: &str, x: i32, y: i32, size: i32) -> Markup {
    html! {
        circle cx=(x) cy=(y) r=(size / 2) stroke="#8f84ab" stroke-width="3" stroke-dasharray="10" {}
        text x=(x) y=(y) fill="#5d5279" font-size="36" text-anchor="middle" dominant-baseline="middle" { (name) }
    }
}

impl Render for Drawing {
    fn render(&self) -> Markup {
        html! {
            svg viewBox="0 0 1024 768" role="img" aria-label="The child's drawing"
                fill="none" stroke-linecap="round" stroke-linejoin="round" {
                @for item in &self.items {
                    @match item {
                        DrawingItem::Stroke { color, size, points } => {
                            @let numbers = Vec::from_iter(points.iter().map(|it| it.to_string()));
                            path d={ "M" (numbers.join(" ")) "h0" } stroke=(&**color) stroke-width=(**size) {}
                        },
                        DrawingItem::Sticker { name, x, y, size } => (named_circle(name, **x, **y, **size)),
                        DrawingItem::Character { x, y, size, .. } => (named_circle("character", **x, **y, **size)),
                    }
                }
            }
        }
    }
}
