//! The signed-in user's own account, under `/me`.

mod deletion;
mod joining;
mod password;
mod profile;
mod sessions;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use joining::{JoinCode, generate_join_code, request_membership, resolve_join_code};
pub use profile::{User, load_user};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(profile::get_account, profile::update_account, deletion::delete_account))
        .routes(routes!(password::change_password))
        .routes(routes!(joining::join_building))
        .routes(routes!(sessions::list_sessions, sessions::end_other_sessions))
}
