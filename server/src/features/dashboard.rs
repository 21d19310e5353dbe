//! The counts on the Parent Dashboard's tabs.

use super::{children, comments, friends, prelude::*, premium::Subscription, stories};

pub fn register(r: &mut Registry) {
    r.get("/parent/dashboard", show, "The badge count of each dashboard tab");
}

/// What waits for a parent's decision.
pub struct Waiting {
    pub approvals: u32,
    pub friend_requests: u32,
    pub comments: u32,
}

impl Waiting {
    pub fn for_account(db: &Sql, account: Uuid) -> Result<Self> {
        Ok(Self {
            approvals: stories::waiting_for_parent(db, account)?,
            friend_requests: friends::waiting_for_parent(db, account)?,
            comments: comments::waiting_for_parent(db, account)?,
        })
    }
}

#[derive(Serialize, ToSchema)]
struct Dashboard {
    badges: Badges,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Badges {
    approvals: u32,
    friend_requests: u32,
    comments: u32,
    children: children::ChildCount,
    /// 1 if the subscription has expired, or the trial ends within three days.
    subscription: u32,
}

async fn show(app: App, parent: Parent) -> Result<Json<Dashboard>> {
    app.read(|db| {
        let Waiting { approvals, friend_requests, comments } =
            Waiting::for_account(db, parent.account())?;
        let children = children::count(db, parent)?;
        let subscription = Subscription::of(db, parent.account())?.needs_attention().into();
        Ok(Json(Dashboard {
            badges: Badges { approvals, friend_requests, comments, children, subscription },
        }))
    })
}
