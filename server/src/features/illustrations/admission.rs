//! Whether a picture may be painted: told beforehand, and decided in one transaction on Generate.

use super::{PictureFailure, painting, prompt::Prompt, records::Illustration};
use crate::{
    features::{
        prelude::*,
        premium,
        reports::{ReportTarget, id_is_taken},
        stories::{self, OwnStory, StoryStatus},
    },
    outside::images::PictureStyle,
};

const PER_STORY: i32 = 9;
wire_number!(PicturesUsed, 0..=PER_STORY);

const ALL_USED: Refusal = Refusal::conflict(
    "illustration_limit",
    "This story's nine pictures are used or being painted.",
);
const SWITCHED_OFF: Refusal =
    Refusal::forbidden("pictures_off", "The parent has switched pictures off for this child.");
const WAITING: Refusal = Refusal::conflict("story_waiting", "The story is waiting for a parent.");
const DAILY_CAP: Refusal =
    Refusal::too_many("daily_pictures", "The family has asked for all of today's pictures.");
const BUSY: Refusal =
    Refusal::too_many("painter_busy", "The line for the painters is full.").retry_after(MINUTE);

pub fn register(r: &mut Registry) {
    r.get("/stories/{id}/pages/{pageId}/prompt", preview, "What Generate would send for a page");
    r.post("/stories/{id}/illustrations", generate, "Start painting a picture for a page");
    r.schema::<PicturesUsed>();
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PromptPreview {
    #[serde(flatten)]
    prompt: Prompt,
    /// The code with which Generate would be refused now.
    obstacle: Option<&'static str>,
    /// Offered first, so that a book keeps to one style.
    last_style: Option<PictureStyle>,
}

async fn preview(
    app: App,
    child: Child,
    Path((id, page)): Path<(Uuid, Uuid)>,
) -> Result<Json<PromptPreview>> {
    app.read(|db| {
        let story = OwnStory::of_child(db, child, id)?;
        let prompt = Prompt::for_page(&app.filter, db, &story.readable, page)?;
        let obstacle = match require_slot(app, db, child, &story) {
            Err(Error::Refused(problem)) => Some(problem.code),
            allowed => allowed.map(|()| None)?,
        };
        let last_style = db.maybe(
            "SELECT style FROM illustrations WHERE story_id = ? ORDER BY created_at DESC LIMIT 1",
            [id],
            |row| row.get(0),
        )?;
        Ok(Json(PromptPreview { prompt, obstacle, last_style }))
    })
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewIllustration {
    /// Made by the app. Repeating it paints nothing more.
    id: Uuid,
    page_id: Uuid,
    style: PictureStyle,
}

async fn generate(
    app: App,
    child: Child,
    Path(story): Path<Uuid>,
    Json(NewIllustration { id, page_id, style }): Json<NewIllustration>,
) -> Result<Accepted<Illustration>> {
    let prompt = app.read(|db| {
        Prompt::for_page(&app.filter, db, &OwnStory::of_child(db, child, story)?.readable, page_id)
    })?;
    let order = (!prompt.hits_word_list(&app.filter)).then(|| prompt.into_order(style));

    let admit = move |tx: &Tx| {
        let own = OwnStory::of_child(tx, child, story)?;
        if id_is_taken(tx, ReportTarget::Picture, id)? {
            return Illustration::load(app, tx, &own.readable, id);
        }
        require_slot(app, tx, child, &own)?;
        let join_queue = |_| app.illustrations.queue.join(child.account()).ok_or(BUSY);
        let place = order.as_ref().map(join_queue).transpose()?;
        tx.run(
            "INSERT INTO illustrations (id, story_id, page_id, style, status, sent, created_at)
             VALUES (?, ?, ?, ?, 'generating', ?, ?)",
            (id, story, page_id, style, order.as_ref().map(|order| &order.prompt), tx.now()),
        )?;
        hold_slot(tx, child, story, id)?;
        if let Some((order, place)) = order.zip(place) {
            tx.after_commit(move || drop(app.spawn(painting::paint(app, story, id, order, place))));
        } else {
            painting::finish(tx, id, Err(PictureFailure::Unsafe), None)?;
        }
        Illustration::load(app, tx, &own.readable, id)
    };
    app.write(admit).await.map(Accepted)
}

/// Pictures being painted count as used, so that no number of taps at once can pass a limit.
fn require_slot(app: App, db: &Sql, child: Child, story: &OwnStory) -> Result<()> {
    let (for_story, for_child, for_family): (u32, _, _) = db.one(
        "SELECT count(*) FILTER (WHERE story_id = ?), count(*) FILTER (WHERE child_id = ?), count(*)
         FROM paintings WHERE account_id = ?",
        (story.readable.story(), child.id(), child.account()),
        |row| row.try_into(),
    )?;
    let (switched_on, tries_today): (bool, Option<u32>) = db.one(
        "SELECT pictures_on, tries FROM children
         LEFT JOIN daily_paintings daily ON daily.account_id = children.account_id AND day = ?
         WHERE id = ?",
        (today(), child.id()),
        |row| row.try_into(),
    )?;
    let allowance = premium::picture_allowance(db, child.id())?;
    let until_tomorrow = (today() + DAY).since(Time::now());

    // Premium comes late: it is offered only when buying it would help.
    let obstacles = [
        (!switched_on, SWITCHED_OFF),
        (story.images_used + for_story >= PER_STORY as u32, ALL_USED),
        (story.over_limit || allowance.left(for_child, for_family) == Some(0), premium::REQUIRED),
        (story.status == StoryStatus::Pending, WAITING),
        (
            tries_today.unwrap_or(0) >= app.illustrations.daily_cap,
            DAILY_CAP.retry_after(until_tomorrow),
        ),
    ];
    obstacles
        .into_iter()
        .find(|(applies, _)| *applies)
        .map_or(Ok(()), |(_, refusal)| Err(refusal.into()))
}

fn hold_slot(tx: &Tx, child: Child, story: Uuid, id: Uuid) -> Result<()> {
    tx.run(
        "INSERT INTO paintings (id, story_id, child_id, account_id) VALUES (?, ?, ?, ?)",
        (id, story, child.id(), child.account()),
    )?;
    tx.run(
        "INSERT INTO daily_paintings (account_id, day, tries) VALUES (?1, ?2, 1)
         ON CONFLICT DO UPDATE SET tries = iif(day = ?2, tries + 1, 1), day = ?2",
        (child.account(), today()),
    )?;
    stories::touch(tx, child.account(), story)
}

/// When the present day began, in UTC.
fn today() -> Time {
    let now = Time::now().millis();
    Time::from_millis(now - now % DAY.as_millis() as i64)
}
