//! Reading posts.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageRequest, PathId, Query, input::SearchText},
    moderation::ContentStatus,
    search::build_filter_query,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Post {
    pub id: Uuid,
    pub building_id: Uuid,
    /// Null, like `authorName`, when the author's account was deleted.
    #[schema(required)]
    pub author_id: Option<Uuid>,
    #[schema(required)]
    pub author_name: Option<String>,
    #[schema(required)]
    pub author_company_name: Option<String>,
    pub is_author_manager: bool,
    pub body: String,
    pub images: Vec<Uuid>,
    pub status: ContentStatus,
    pub comment_count: i64,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub edited_at: Option<DateTime<Utc>>,
}

/// Returns the post in any status, tombstones included.
pub(super) async fn find_post(
    connection: &mut PgConnection,
    building_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Post>> {
    sqlx::query_file_as!(Post, "src/board/post.sql", building_id, id)
        .fetch_optional(connection)
        .await
}

/// A hidden post is readable by its author and by managers.
pub(super) async fn load_readable_post(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
) -> ApiResult<Post> {
    let post = find_post(connection, member.building_id, id).await?;
    post.filter(|post| match post.status {
        ContentStatus::Visible => true,
        ContentStatus::Hidden => member.is_manager() || post.author_id == Some(member.user_id),
        ContentStatus::Deleted => false,
    })
    .ok_or_else(ApiError::not_found)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PostFilter {
    search: Option<SearchText>,
}

/// Lists posts, newest first. The feed includes the caller's own hidden posts; a search does not.
#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/posts",
    params(PageRequest, PostFilter),
    responses((status = OK, body = Page<Post>)),
)]
pub async fn list_posts(
    State(state): State<AppState>,
    member: Member,
    page: PageRequest,
    Query(filter): Query<PostFilter>,
) -> ApiResult<Json<Page<Post>>> {
    let (before_time, before_id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let posts = match filter.search.as_deref().and_then(build_filter_query) {
        Some(search_query) => {
            sqlx::query_file_as!(
                Post,
                "src/board/search.sql",
                member.building_id,
                search_query,
                before_time,
                before_id,
                page.fetch_limit()
            )
            .fetch_all(&state.pool)
            .await?
        }
        None => {
            sqlx::query_file_as!(
                Post,
                "src/board/feed.sql",
                member.building_id,
                member.user_id,
                before_time,
                before_id,
                page.fetch_limit()
            )
            .fetch_all(&state.pool)
            .await?
        }
    };
    Ok(Json(page.build_page(posts, |post| (post.created_at, post.id))))
}

#[utoipa::path(get, path = "/buildings/{buildingId}/posts/{id}", responses((status = OK, body = Post)))]
pub async fn get_post(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<Json<Post>> {
    load_readable_post(&mut *state.pool.acquire().await?, &member, id).await.map(Json)
}
