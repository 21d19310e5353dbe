//! The HTTP edge: what handlers take and return, and how that is described and observed.

mod client_address;
mod extract;
pub mod observe;
pub mod openapi;
mod reply;

pub use self::{
    client_address::ClientAddress,
    extract::{Json, Path, Query},
    reply::{Accepted, USUAL_REPLY_BYTES, json_response},
};
