//! What a parent allows each child. The features concerned read these columns.

use crate::features::prelude::*;

wire_enum!(pub FriendRequestRule {
    Open,
    /// The child sees a request only once their parent has said yes.
    AskFirst,
    Closed,
});

/// What is left out stays as it is. A new child starts with everything on.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Switches {
    friend_requests: Option<FriendRequestRule>,
    comments_on: Option<bool>,
    explore_on: Option<bool>,
    pictures_on: Option<bool>,
}

/// Journalled, so that a restore does not switch back on what a parent switched off.
#[derive(Serialize, Deserialize)]
pub struct SwitchesSet {
    pub child: Uuid,
    pub switches: Switches,
}

impl Lasting for SwitchesSet {
    const KIND: &'static str = "switches_set";

    fn apply(&self, tx: &Tx) -> Result<()> {
        let Switches { friend_requests, comments_on, explore_on, pictures_on } = self.switches;
        tx.run(
            "UPDATE children SET friend_requests = coalesce(?, friend_requests),
               comments_on = coalesce(?, comments_on), explore_on = coalesce(?, explore_on),
               pictures_on = coalesce(?, pictures_on)
             WHERE id = ?",
            (friend_requests, comments_on, explore_on, pictures_on, self.child),
        )
        .map(drop)
    }
}
