//! Sessions, passwords and the extractors that authorize a request.

mod access;
mod credentials;
mod hasher;
mod password_reset;
pub mod sessions;
mod sign_in;
pub mod throttle;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use access::{Manager, Member, MembershipStatus, Role, Session, build_unauthenticated_error};
pub use credentials::{Email, NewPassword, Password, PersonName};
pub use hasher::PasswordHasher;
pub use password_reset::{issue_reset_code, send_reset_code};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_in::sign_up))
        .routes(routes!(sign_in::log_in))
        .routes(routes!(sign_in::log_out))
        .routes(routes!(password_reset::request_password_reset))
        .routes(routes!(password_reset::confirm_password_reset))
}
