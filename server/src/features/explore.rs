//! Explore: stories shared with everyone, newest first, as far as the operator allows.

use super::{
    prelude::*,
    stories::{self, Genre, StoryCard},
};
use crate::base::list::WrittenList;

const EXPLORE_OFF: Refusal =
    Refusal::forbidden("explore_off", "The operator or the child's parent switched Explore off.");

wire_enum!(
    #[derive(clap::ValueEnum)]
    #[value(rename_all = "snake_case")]
    pub ExploreMode {
        On,
        /// Only friends like and comment.
        ReadOnly,
        /// A story shared with everyone reaches only friends.
        Off,
    }
);

#[derive(Clone, Copy, clap::Args, Serialize, ToSchema)]
#[group(skip)]
#[schema(as = SharingSettings)]
pub struct Settings {
    /// What children who are not friends can do with each other's stories.
    #[arg(long, env, value_enum, default_value = "on")]
    pub explore: ExploreMode,
}

pub fn register(r: &mut Registry) {
    r.get("/explore", explore, "List stories shared with everyone, newest first");
    r.get("/sharing-settings", settings, "Show how far the operator has opened Explore");
    r.on_start(tell_database);
}

/// The rule of who reads what is a view, so the setting has to be where SQL can see it.
async fn tell_database(app: App) -> Result<()> {
    let set = "INSERT OR REPLACE INTO operator_settings (id, explore) VALUES (1, ?)";
    app.write(move |tx| tx.run(set, [app.sharing.explore]).map(drop)).await
}

async fn settings(app: App, _: Device) -> Result<Json<Settings>> {
    Ok(Json(app.sharing))
}

#[derive(Deserialize, ToSchema)]
struct ExploreQuery {
    genre: Option<Genre>,
    cursor: Option<Cursor>,
}

async fn explore(
    app: App,
    child: Child,
    Query(query): Query<ExploreQuery>,
) -> Result<WrittenList<StoryCard>> {
    app.read(|db| {
        let is_open = app.sharing.explore != ExploreMode::Off
            && db.value("SELECT explore_on FROM children WHERE id = ?", [child.id()])?;
        is_open.then_some(()).ok_or(EXPLORE_OFF)?;
        stories::shared_with_everyone(app, db, child, query.genre, query.cursor)
    })
}
