//! Managers' decisions about who belongs to a building, in which role and with which company.

mod companies;
mod list;
mod status;
mod update;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use status::remove_members;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list::list_memberships))
        .routes(routes!(list::get_membership, update::update_membership))
        .routes(routes!(status::review_memberships))
}
