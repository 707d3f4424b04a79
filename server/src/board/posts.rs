//! Writing posts.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    build_id_conflict_error,
    feed::{Post, find_post},
};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{Json, PathId, input::define_text},
    images::{self, Parent},
    moderation::{self, ContentKind, ContentStatus, Decision, Target, build_hidden_error},
    realtime::{self, Audience, Resource},
    search::build_document_vector,
    state::AppState,
};

const MAX_IMAGE_COUNT: usize = 5;

define_text!(PostBody, 1..=5000);

#[derive(Deserialize, ToSchema)]
pub struct CreatePostRequest {
    /// Chosen by the client. Repeating it returns the stored post.
    id: Uuid,
    body: PostBody,
    #[schema(max_items = 5)]
    images: Option<Vec<Uuid>>,
}

#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/posts",
    request_body = CreatePostRequest,
    responses((status = CREATED, body = Post)),
)]
pub async fn create_post(
    State(state): State<AppState>,
    member: Member,
    Json(request): Json<CreatePostRequest>,
) -> ApiResult<(StatusCode, Json<Post>)> {
    let id = request.id;
    let image_ids = request.images.unwrap_or_default();
    check_image_count(&image_ids)?;

    let mut transaction = state.pool.begin().await?;
    let insertion = sqlx::query!(
        "INSERT INTO posts (id, building_id, author_id, body, image_ids, search_vector)
         VALUES ($1, $2, $3, $4, $5, $6::text::tsvector)
         ON CONFLICT DO NOTHING",
        id,
        member.building_id,
        member.user_id,
        &*request.body,
        &image_ids,
        build_document_vector("", &request.body),
    )
    .execute(&mut *transaction)
    .await?;
    if insertion.rows_affected() > 0 {
        attach_images(&mut transaction, &member, id, &image_ids).await?;
        publish_post_change(&mut transaction, &member, id).await?;
    }
    let post = find_post(&mut transaction, member.building_id, id)
        .await?
        .filter(|post| post.author_id == Some(member.user_id))
        .ok_or_else(build_id_conflict_error)?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(post)))
}

#[derive(Deserialize, ToSchema)]
pub struct UpdatePostRequest {
    /// The author only.
    body: Option<PostBody>,
    /// The author only. Replaces the post's images.
    #[schema(max_items = 5)]
    images: Option<Vec<Uuid>>,
    /// A manager sets `hidden` or `visible`. The author sets `deleted`.
    status: Option<ContentStatus>,
}

#[utoipa::path(
    patch,
    path = "/buildings/{buildingId}/posts/{id}",
    request_body = UpdatePostRequest,
    responses((status = OK, body = Post)),
)]
pub async fn update_post(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
    Json(request): Json<UpdatePostRequest>,
) -> ApiResult<Json<Post>> {
    let mut transaction = state.pool.begin().await?;
    if request.status.is_none() || request.body.is_some() || request.images.is_some() {
        edit_post(&mut transaction, &member, id, request.body, request.images).await?;
    }
    match request.status {
        Some(ContentStatus::Deleted) => erase_post(&mut transaction, &member, id).await?,
        Some(ContentStatus::Hidden) => {
            moderate_post(&mut transaction, &member, id, Decision::Hide).await?
        }
        Some(ContentStatus::Visible) => {
            moderate_post(&mut transaction, &member, id, Decision::Restore).await?
        }
        None => {}
    }
    let post = find_post(&mut transaction, member.building_id, id)
        .await?
        .ok_or_else(ApiError::not_found)?;
    transaction.commit().await?;
    Ok(Json(post))
}

#[utoipa::path(delete, path = "/buildings/{buildingId}/posts/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_post(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    erase_post(&mut transaction, &member, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn edit_post(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
    body: Option<PostBody>,
    image_ids: Option<Vec<Uuid>>,
) -> ApiResult<()> {
    match lock_own_post(connection, member, id).await? {
        ContentStatus::Visible => {}
        ContentStatus::Hidden => return Err(build_hidden_error()),
        ContentStatus::Deleted => return Err(ApiError::not_found()),
    }
    if let Some(image_ids) = &image_ids {
        check_image_count(image_ids)?;
        attach_images(connection, member, id, image_ids).await?;
    }
    let update = sqlx::query!(
        "UPDATE posts SET
             body = coalesce($2, body),
             image_ids = coalesce($3, image_ids),
             search_vector = coalesce($4::text::tsvector, search_vector),
             edited_at = now()
         WHERE id = $1 AND (body <> $2 OR image_ids <> $3)",
        id,
        body.as_deref(),
        image_ids.as_deref(),
        body.as_deref().map(|body| build_document_vector("", body)),
    )
    .execute(&mut *connection)
    .await?;
    if update.rows_affected() > 0 {
        publish_post_change(connection, member, id).await?;
    }
    Ok(())
}

/// Turns the post and its comments into tombstones, and releases its images.
async fn erase_post(connection: &mut PgConnection, member: &Member, id: Uuid) -> ApiResult<()> {
    if lock_own_post(connection, member, id).await? == ContentStatus::Deleted {
        return Ok(());
    }
    sqlx::query!(
        "WITH deleted_comments AS (UPDATE comments SET status = 'deleted', body = '' WHERE post_id = $1)
         UPDATE posts SET status = 'deleted', body = '', image_ids = '{}', search_vector = '' WHERE id = $1",
        id,
    )
    .execute(&mut *connection)
    .await?;
    images::release(connection, Parent::Post(id)).await?;
    Ok(publish_post_change(connection, member, id).await?)
}

async fn moderate_post(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
    decision: Decision,
) -> ApiResult<()> {
    if !member.is_manager() {
        return Err(ApiError::not_allowed());
    }
    moderation::apply_decision(connection, member, Target { kind: ContentKind::Post, id }, decision)
        .await
}

/// Locks a post that `member` wrote, and returns its status.
async fn lock_own_post(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
) -> ApiResult<ContentStatus> {
    let row = sqlx::query!(
        r#"SELECT author_id, status AS "status: ContentStatus" FROM posts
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

fn check_image_count(image_ids: &[Uuid]) -> ApiResult<()> {
    if image_ids.len() <= MAX_IMAGE_COUNT {
        return Ok(());
    }
    let error = ApiError::invalid(
        "too_many_images",
        format!("A post can have at most {MAX_IMAGE_COUNT} photos."),
        format!("사진은 최대 {MAX_IMAGE_COUNT}장까지 첨부할 수 있습니다."),
    );
    Err(error.on_field("images"))
}

async fn attach_images(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
    image_ids: &[Uuid],
) -> ApiResult<()> {
    images::attach(connection, member.building_id, member.user_id, Parent::Post(id), image_ids)
        .await
}

async fn publish_post_change(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
) -> sqlx::Result<()> {
    realtime::publish_change(connection, member.building_id, Resource::Post, id, Audience::Members)
        .await
}
