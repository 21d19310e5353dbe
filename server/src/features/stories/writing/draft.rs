//! A story as its author's tablet keeps it.

use crate::features::{
    illustrations,
    prelude::*,
    stories::{OwnStory, Readable, StoryStatus, Visibility, cells::Cells, free_plan},
};

use crate::outside::images::PictureSource;

wire_enum!(DraftPictureStatus { Generating, Ready });

#[derive(Serialize, ToSchema)]
pub struct DraftReply {
    /// Changes when the server is restored from a backup.
    epoch: Uuid,
    story: Draft,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Draft {
    id: Uuid,
    /// Rises with every change.
    version: u32,
    status: StoryStatus,
    visibility: Visibility,
    submission_id: Option<Uuid>,
    /// Null unless the story was declined. The note itself may be empty.
    decline_note: Option<String>,
    images_used: u32,
    /// Made past the free plan's one story: it cannot be sent or illustrated until there is room.
    over_limit: bool,
    saved_count: u32,
    updated_at: Time,
    #[schema(value_type = HashMap<String, Value>)]
    cells: Cells,
    /// Every picture that is ready or being painted, oldest first.
    pictures: Vec<DraftPicture>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DraftPicture {
    id: Uuid,
    /// The page it was painted for. The `image/` cells say which page shows it.
    page_id: Uuid,
    status: DraftPictureStatus,
    source: Option<PictureSource>,
    /// Ready, but neither put on a page nor discarded yet.
    undecided: bool,
    url: Option<String>,
    thumbnail_url: Option<String>,
}

impl DraftReply {
    pub fn load(app: App, db: &Sql, child: Child, id: Uuid) -> Result<Self> {
        let story = OwnStory::of_child(db, child, id)?;
        let cells = Cells::load(db, &story.readable)?;
        Ok(UnsignedDraft::new(db, story, cells)?.sign(app))
    }
}

/// A draft whose pictures have no URLs yet. Signing is left for later, to keep it off the writer.
pub struct UnsignedDraft(Readable, Draft);

impl UnsignedDraft {
    pub fn new(db: &Sql, story: OwnStory, cells: Cells) -> Result<Self> {
        let draft = Draft {
            id: story.readable.story(),
            version: story.version,
            status: story.status,
            visibility: story.visibility,
            submission_id: story.submission,
            decline_note: story.decline_note,
            images_used: story.images_used,
            over_limit: story.over_limit,
            saved_count: story.saved_count,
            updated_at: story.updated_at,
            cells,
            pictures: pictures(db, &story.readable)?,
        };
        Ok(Self(story.readable, draft))
    }

    pub fn sign(self, app: App) -> DraftReply {
        let Self(readable, mut story) = self;
        for ready in story.pictures.iter_mut().filter(|it| it.status == DraftPictureStatus::Ready) {
            let picture = illustrations::picture(app, &readable, ready.id);
            (ready.url, ready.thumbnail_url) = (Some(picture.url), Some(picture.thumbnail_url));
        }
        DraftReply { epoch: app.epoch, story }
    }
}

fn pictures(db: &Sql, story: &Readable) -> Result<Vec<DraftPicture>> {
    db.all(
        "SELECT id, page_id, status, source, undecided FROM illustrations
         WHERE story_id = ? AND status IN ('generating', 'ready') ORDER BY created_at",
        [story.story()],
        |row| {
            let (id, page_id, status, source, undecided) = row.try_into()?;
            Ok(DraftPicture {
                id,
                page_id,
                status,
                source,
                undecided,
                url: None,
                thumbnail_url: None,
            })
        },
    )
}

pub async fn get(app: App, child: Child, Path(id): Path<Uuid>) -> Result<Json<DraftReply>> {
    app.read(|db| DraftReply::load(app, db, child, id)).map(Json)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DraftList {
    epoch: Uuid,
    /// False when a new story would be past the free plan's limit.
    can_create: bool,
    items: Vec<DraftVersion>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DraftVersion {
    id: Uuid,
    version: u32,
    over_limit: bool,
}

pub async fn list(app: App, child: Child) -> Result<Json<DraftList>> {
    app.read(|db| {
        let items = db.all(
            "SELECT id, version, over_limit FROM stories CROSS JOIN story_cells ON story_seq = seq
             WHERE child_id = ?",
            [child.id()],
            |row| {
                Ok(DraftVersion { id: row.get(0)?, version: row.get(1)?, over_limit: row.get(2)? })
            },
        )?;
        Ok(Json(DraftList { epoch: app.epoch, can_create: free_plan::has_room(db, child)?, items }))
    })
}
