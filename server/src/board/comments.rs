//! Reading and writing comments.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{build_id_conflict_error, feed::load_readable_post};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageRequest, PathId, input::define_text},
    moderation::{ContentStatus, build_hidden_error},
    realtime::{self, Audience, Resource},
    state::AppState,
};

define_text!(CommentBody, 1..=1000);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Comment {
    id: Uuid,
    post_id: Uuid,
    /// Null, like `authorName`, when the author's account was deleted.
    #[schema(required)]
    author_id: Option<Uuid>,
    #[schema(required)]
    author_name: Option<String>,
    #[schema(required)]
    author_company_name: Option<String>,
    is_author_manager: bool,
    body: String,
    status: ContentStatus,
    created_at: DateTime<Utc>,
    #[schema(required)]
    edited_at: Option<DateTime<Utc>>,
}

/// Lists a post's comments, oldest first, with the caller's own hidden ones.
#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/posts/{id}/comments",
    params(PageRequest),
    responses((status = OK, body = Page<Comment>)),
)]
pub async fn list_comments(
    State(state): State<AppState>,
    member: Member,
    PathId(post_id): PathId,
    page: PageRequest,
) -> ApiResult<Json<Page<Comment>>> {
    let (after_time, after_id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let mut connection = state.pool.acquire().await?;
    load_readable_post(&mut connection, &member, post_id).await?;
    let comments = sqlx::query_file_as!(
        Comment,
        "src/board/comments.sql",
        member.building_id,
        post_id,
        member.user_id,
        after_time,
        after_id,
        page.fetch_limit()
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(page.build_page(comments, |comment| (comment.created_at, comment.id))))
}

#[derive(Deserialize, ToSchema)]
pub struct CreateCommentRequest {
    /// Chosen by the client. Repeating it returns the stored comment.
    id: Uuid,
    body: CommentBody,
}

#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/posts/{id}/comments",
    request_body = CreateCommentRequest,
    responses((status = CREATED, body = Comment)),
)]
pub async fn create_comment(
    State(state): State<AppState>,
    member: Member,
    PathId(post_id): PathId,
    Json(request): Json<CreateCommentRequest>,
) -> ApiResult<(StatusCode, Json<Comment>)> {
    let id = request.id;
    let mut transaction = state.pool.begin().await?;
    // A repeated request succeeds even if the post was hidden or deleted after the first one.
    if find_comment(&mut transaction, member.building_id, id).await?.is_none() {
        insert_comment(&mut transaction, &member, post_id, &request).await?;
    }
    let comment = find_comment(&mut transaction, member.building_id, id)
        .await?
        .filter(|comment| comment.author_id == Some(member.user_id) && comment.post_id == post_id)
        .ok_or_else(build_id_conflict_error)?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(comment)))
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateCommentRequest {
    body: CommentBody,
}

#[utoipa::path(
    patch,
    path = "/buildings/{buildingId}/comments/{id}",
    request_body = UpdateCommentRequest,
    responses((status = OK, body = Comment)),
)]
pub async fn update_comment(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
    Json(request): Json<UpdateCommentRequest>,
) -> ApiResult<Json<Comment>> {
    let mut transaction = state.pool.begin().await?;
    match lock_own_comment(&mut transaction, &member, id).await? {
        ContentStatus::Visible => {}
        ContentStatus::Hidden => return Err(build_hidden_error()),
        ContentStatus::Deleted => return Err(ApiError::not_found()),
    }
    let update = sqlx::query!(
        "UPDATE comments SET body = $2, edited_at = now() WHERE id = $1 AND body <> $2",
        id,
        &*request.body
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() > 0 {
        publish_comment_change(&mut transaction, &member, id).await?;
    }
    let comment = find_comment(&mut transaction, member.building_id, id)
        .await?
        .ok_or_else(ApiError::not_found)?;
    transaction.commit().await?;
    Ok(Json(comment))
}

#[utoipa::path(delete, path = "/buildings/{buildingId}/comments/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_comment(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    if lock_own_comment(&mut transaction, &member, id).await? != ContentStatus::Deleted {
        sqlx::query!("UPDATE comments SET status = 'deleted', body = '' WHERE id = $1", id)
            .execute(&mut *transaction)
            .await?;
        publish_comment_change(&mut transaction, &member, id).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the comment in any status, tombstones included.
async fn find_comment(
    connection: &mut PgConnection,
    building_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Comment>> {
    sqlx::query_file_as!(Comment, "src/board/comment.sql", building_id, id)
        .fetch_optional(connection)
        .await
}

async fn insert_comment(
    connection: &mut PgConnection,
    member: &Member,
    post_id: Uuid,
    request: &CreateCommentRequest,
) -> ApiResult<()> {
    // The lock makes a concurrent deletion of the post wait, so that it also erases this comment.
    sqlx::query!(
        "SELECT id FROM posts WHERE building_id = $1 AND id = $2 AND status = 'visible' FOR SHARE",
        member.building_id,
        post_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(ApiError::not_found)?;
    let insertion = sqlx::query!(
        "INSERT INTO comments (id, building_id, post_id, author_id, body) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING",
        request.id,
        member.building_id,
        post_id,
        member.user_id,
        &*request.body,
    )
    .execute(&mut *connection)
    .await?;
    if insertion.rows_affected() > 0 {
        publish_comment_change(connection, member, request.id).await?;
    }
    Ok(())
}

/// Locks a comment that `member` wrote, and returns its status.
async fn lock_own_comment(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
) -> ApiResult<ContentStatus> {
    let row = sqlx::query!(
        r#"SELECT author_id, status AS "status: ContentStatus" FROM comments
           WHERE building_id = $1 AND id = $2 FOR NO KEY UPDATE"#,
        member.building_id,
        id,
    )
    .fetch_optional(connection)
    .await?;
    match row {
        Some(row) if row.author_id == Some(member.user_id) => Ok(row.status),
        Some(row) if row.status == ContentStatus::Visible => Err(ApiError::not_allowed()),
        _ => Err(ApiError::not_found()),
    }
}

async fn publish_comment_change(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
) -> sqlx::Result<()> {
    realtime::publish_change(
        connection,
        member.building_id,
        Resource::Comment,
        id,
        Audience::Members,
    )
    .await
}
