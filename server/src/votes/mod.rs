//! Area votes and legal resolutions. docs/voting.md explains the rules.

mod ballots;
mod closing;
pub mod counting;
mod drafts;
mod loading;
mod model;
mod notifications;
mod opening;
mod preview;
mod progress;
mod reading;
mod report;
mod voters;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use closing::close_at_deadline;
pub use model::Vote;
pub use notifications::remind_before_deadline;
pub use progress::{ProgressScheduler, VoteProgress, emit_progress};
pub use reading::list_open;
pub use report::mail_report;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(reading::list_votes, drafts::create_vote))
        .routes(routes!(reading::get_vote, drafts::replace_draft_vote, drafts::delete_draft_vote))
        .routes(routes!(preview::preview_electorate))
        .routes(routes!(ballots::cast_ballot))
        .routes(routes!(ballots::record_ballot))
        .routes(routes!(closing::close_vote))
        .routes(routes!(closing::cancel_vote))
        .routes(routes!(voters::list_voters))
        .routes(routes!(notifications::send_vote_reminder))
        .routes(routes!(report::request_vote_report))
}
