//! Answers questions from a building's notices, posts, companies and calendar.
//!
//! `chain` is the entry point. `question` analyzes the input, `candidates` and `store` retrieve
//! documents, `evidence` and `ranking` judge them, and `excerpt` and `composition` write the answer.
//! docs/assistant.md explains the method.

mod candidates;
mod chain;
mod composition;
mod document;
mod evidence;
mod excerpt;
mod format;
mod index;
mod model;
mod question;
mod quota;
mod ranking;
mod store;
mod term;
mod term_query;
mod text;
mod turns;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use chain::{Answer, AssistantSource, answer_question};
pub use document::SourceKind;
pub use model::AnswerModel;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(turns::ask_assistant))
        .routes(routes!(turns::list_assistant_turns))
}
