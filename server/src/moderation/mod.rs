//! Members report content. Managers work through one case per reported item.

mod content;
mod decisions;
mod queue;
mod reports;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use content::{ContentKind, ContentStatus, Target, build_hidden_error};
pub use decisions::{Decision, apply_decision};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(reports::create_report, queue::list_moderation_cases))
        .routes(routes!(decisions::create_moderation_decision))
}
