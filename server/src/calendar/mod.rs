//! The calendar: stored building and personal events, plus items derived from notices and votes.

mod events;
mod items;
mod period;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use items::{CalendarItem, CalendarItemKind, CalendarSource, list_items};
pub use period::DateOrInstant;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(items::list_calendar_items, events::create_calendar_event))
        .routes(routes!(
            events::get_calendar_event,
            events::update_calendar_event,
            events::delete_calendar_event
        ))
}
