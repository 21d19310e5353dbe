//! Shows a snapshot: words with the filter's findings marked, pictures and drawings.

use axum::http::header::CONTENT_TYPE;
use maud::{Markup, html};

use super::sign_in::Moderator;
use crate::{
    base::filter::Profile,
    features::{
        prelude::*,
        reports::{cases::Case, snapshots::Snapshot},
        stories::Content,
    },
    outside::picture_store::Rendition,
};

pub fn show(app: App, case: Uuid, snapshot: Option<&Snapshot>) -> Markup {
    html! {
        @match snapshot {
            Some(Snapshot::Story(content)) => (story(app, case, content)),
            Some(Snapshot::Comment(text)) => blockquote.words dir="auto" { (text) },
            Some(Snapshot::Picture(id)) => (image(case, *id)),
            Some(Snapshot::Profile { nickname, handle }) => {
                h2.title dir="auto" { (nickname) }
                p.words { "@" (handle) }
            },
            None => p.empty { "This version is no longer kept." },
        }
    }
}

fn story(app: App, case: Uuid, content: &Content) -> Markup {
    html! {
        h2.title dir="auto" { (marked(app, &content.title)) }
        .chips {
            @for it in content.characters.iter().map(|it| &it.character) {
                bdi.chip {
                    (marked(app, &it.name)) ", " (*it.age) ", " (it.emotion)
                    @if let Some(text) = &it.r#trait { ": " (marked(app, text)) }
                }
            }
        }
        @for (page, number) in content.pages.iter().zip(1..) {
            .page {
                div {
                    h3.quiet { "Page " (number) }
                    p.words dir="auto" lang=(content.language) { (marked(app, &page.text)) }
                }
                @if let Some(id) = page.image { (image(case, id)) }
                @else if let Some(drawn) = &page.drawing { (drawn) }
            }
        }
    }
}

fn marked(app: App, text: &str) -> Markup {
    let findings = app.filter.scan(text, Profile::Story);
    let plain_from = |index: usize| index.checked_sub(1).map_or(0, |last| findings[last].range.end);
    html! {
        @for (index, finding) in findings.iter().enumerate() {
            (&text[plain_from(index)..finding.range.start])
            mark { (&text[finding.range.clone()]) }
        }
        (&text[plain_from(findings.len())..])
    }
}

fn image(case: Uuid, id: Uuid) -> Markup {
    html! { img src={ "/cases/" (case) "/pictures/" (id) } alt="A generated picture"; }
}

/// Serves a picture of this case only: the file, or once that is gone, the copy that was kept.
pub async fn picture(
    app: App,
    _: Moderator,
    Path((case, id)): Path<(Uuid, Uuid)>,
) -> Result<Response> {
    let story = app.read(|db| {
        let case = Case::load(db, case)?;
        let mut shown = Snapshot::all_in(db, &case)?.into_iter().filter_map(|(_, kept)| kept);
        shown.find(|snapshot| snapshot.pictures().contains(&id)).ok_or(NOT_FOUND)?;
        Ok(case.target.subject)
    })?;
    let kept = "SELECT webp FROM snapshot_pictures WHERE case_id = ? AND picture_id = ?";
    let webp = match app.outside.pictures.get(story, id, Rendition::Page).await? {
        Some(file) => file,
        None => app.read(|db| db.value::<Vec<u8>>(kept, [case, id]))?.into(),
    };
    Ok(([(CONTENT_TYPE, "image/webp")], webp).into_response())
}
