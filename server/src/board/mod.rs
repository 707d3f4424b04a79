//! Posts and comments.
//!
//! Both carry an id that the client chose, so that a queued write can be repeated. A deleted row
//! stays as an empty tombstone, so that a repeated create does not revive it.

mod comments;
mod feed;
mod posts;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{error::ApiError, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(feed::list_posts, posts::create_post))
        .routes(routes!(feed::get_post, posts::update_post, posts::delete_post))
        .routes(routes!(comments::list_comments, comments::create_comment))
        .routes(routes!(comments::update_comment, comments::delete_comment))
}

/// The client id belongs to another author, building or post.
fn build_id_conflict_error() -> ApiError {
    ApiError::conflict(
        "id_conflict",
        "This couldn't be saved. Please write it again.",
        "저장하지 못했습니다. 다시 작성해 주세요.",
    )
}
