//! Notices of the management office: drafts, pins, read marks and their pushes.

mod announcement;
mod editing;
mod lists;
mod notice;
mod pins;
mod reads;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use lists::{find_active_urgent, list_pinned};
pub use notice::{Notice, NoticeStatus, NoticeType};
pub use reads::count_unread;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(lists::list_notices, editing::create_notice))
        .routes(routes!(notice::get_notice, editing::update_notice, editing::delete_notice))
        .routes(routes!(reads::mark_notice_read))
        .routes(routes!(reads::get_notice_readership))
        .routes(routes!(reads::get_unread_notice_count))
}
