//! The export's web pages, which open in any browser with no connection.

use maud::{DOCTYPE, Markup, PreEscaped, html};

use super::records::Family;
use crate::features::stories::Content;

const STYLE: &str = "\
    body { max-width: 720px; margin: 40px auto; padding: 0 20px; background: #fffdf7; color: #2e2150; \
           font: 22px/1.6 ui-rounded, system-ui, sans-serif } \
    section { margin: 48px 0; break-inside: avoid } \
    img, svg { width: 100%; border-radius: 20px } \
    p { white-space: pre-wrap; overflow-wrap: anywhere } \
    a { color: #6141cc }";

fn document(title: &str, language: &str, body: Markup) -> String {
    let page = html! {
        (DOCTYPE)
        html lang=(language) {
            meta charset="utf-8";
            meta name="viewport" content="width=device-width";
            title { (title) }
            style { (PreEscaped(STYLE)) }
            h1 dir="auto" { (title) }
            (body)
        }
    };
    page.into_string()
}

pub fn index(family: &Family) -> String {
    let body = html! {
        @for child in &family.children {
            h2 { (&*child.profile.nickname) }
            ul { @for story in &child.stories { li { a href={ (story.folder) "/story.html" } { (story.title) } } } }
        }
        p { "Everything else is in " a href="account.json" { "account.json" } ", and in the story.json beside each story." }
    };
    document("Our stories", "en", body)
}

pub fn story(content: &Content, author: &str) -> String {
    let body = html! {
        p dir="auto" { (author) }
        @for page in &content.pages {
            section {
                @if let Some(picture) = page.image {
                    img src={ (picture) ".png" } alt="";
                } @else if let Some(drawing) = &page.drawing {
                    (drawing)
                }
                p dir="auto" { (page.text) }
            }
        }
    };
    document(&content.title, &content.language, body)
}
