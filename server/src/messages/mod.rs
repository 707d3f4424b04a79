//! One-to-one conversations between the approved members of a building.

mod blocks;
mod conversations;
mod history;
mod reading;
mod sending;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use reading::{ReadUpdate, emit_read_update, handle_read_event};
pub use sending::{emit_new_message, handle_send_event};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(conversations::list_conversations, conversations::start_conversation))
        .routes(routes!(conversations::get_conversation))
        .routes(routes!(history::list_messages, sending::send_message))
        .routes(routes!(reading::count_unread_messages))
        .routes(routes!(reading::mark_messages_read))
        .routes(routes!(blocks::block_member, blocks::unblock_member))
}
