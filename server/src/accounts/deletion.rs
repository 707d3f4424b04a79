//! Account deletion. Foreign keys delete private data and anonymize shared data.

use std::collections::BTreeSet;

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::password::confirm_password;
use crate::{
    auth::{Password, Session},
    error::{ApiError, ApiResult},
    http::Json,
    realtime::{self, Audience, Event, Resource},
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeleteAccountRequest {
    password: Password,
    /// Also deletes the user's posts, comments and photos.
    delete_content: Option<bool>,
}

#[utoipa::path(delete, path = "/me", request_body = DeleteAccountRequest, responses((status = NO_CONTENT)))]
pub async fn delete_account(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<DeleteAccountRequest>,
) -> ApiResult<StatusCode> {
    confirm_password(&state, session, &request.password, "password").await?;
    let user_id = session.user_id;

    let mut transaction = state.pool.begin().await?;
    let memberships = sqlx::query!(
        "SELECT memberships.id, building_id FROM memberships JOIN buildings ON buildings.id = building_id
         WHERE user_id = $1 ORDER BY building_id FOR NO KEY UPDATE OF buildings",
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    refuse_last_manager(&mut transaction, user_id).await?;
    // The lock waits for the user's writes in progress, so that the statements below see them.
    sqlx::query!("SELECT id FROM users WHERE id = $1 FOR UPDATE", user_id)
        .fetch_optional(&mut *transaction)
        .await?;
    if request.delete_content == Some(true) {
        delete_content(&mut transaction, user_id).await?;
    }
    delete_pushes(&mut transaction, user_id).await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id).execute(&mut *transaction).await?;

    realtime::publish(&mut transaction, &Event::SessionsEnded { user_id }).await?;
    for membership in memberships {
        realtime::publish_change(
            &mut transaction,
            membership.building_id,
            Resource::Membership,
            membership.id,
            Audience::Managers,
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The caller holds the lock on each of the user's buildings.
async fn refuse_last_manager(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let building_name = sqlx::query_scalar!(
        "SELECT buildings.name FROM memberships AS own JOIN buildings ON buildings.id = own.building_id
         WHERE own.user_id = $1 AND own.role = 'manager' AND own.status = 'approved' AND NOT EXISTS (
             SELECT FROM memberships AS other
             WHERE other.building_id = own.building_id AND other.id <> own.id
                 AND other.role = 'manager' AND other.status = 'approved')",
        user_id,
    )
    .fetch_optional(connection)
    .await?;
    match building_name {
        Some(name) => Err(ApiError::conflict(
            "last_manager",
            format!("You're the only manager of {name}. Make another member a manager first."),
            format!("{name}의 유일한 관리자입니다. 다른 회원을 먼저 관리자로 지정해 주세요."),
        )),
        None => Ok(()),
    }
}

/// Erases what deleting each post and comment would: a post takes its comments and images with it.
async fn delete_content(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    let post_building_ids = sqlx::query_scalar!(
        "UPDATE posts SET status = 'deleted', body = '', image_ids = '{}', search_vector = ''
         WHERE author_id = $1 AND status <> 'deleted' RETURNING building_id",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let comment_building_ids = sqlx::query_scalar!(
        "WITH released_images AS (
             UPDATE images SET parent_kind = NULL, parent_id = NULL WHERE uploader_id = $1 AND parent_kind = 'post'
         )
         UPDATE comments SET status = 'deleted', body = ''
         WHERE (author_id = $1 OR post_id = ANY(ARRAY(SELECT id FROM posts WHERE author_id = $1)))
             AND status <> 'deleted'
         RETURNING building_id",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    // One event per building and resource, because each event makes every client refetch.
    for (resource, building_ids) in
        [(Resource::Post, post_building_ids), (Resource::Comment, comment_building_ids)]
    {
        for building_id in BTreeSet::from_iter(building_ids) {
            realtime::publish_change(
                connection,
                building_id,
                resource,
                building_id,
                Audience::Members,
            )
            .await?;
        }
    }
    Ok(())
}

/// Pushes have no foreign keys, and the title of a message's push is its sender's name.
async fn delete_pushes(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_pushes AS (
             DELETE FROM pushes USING conversation_participants
             WHERE type = 'message' AND target_id = conversation_id AND user_id = $1 RETURNING id
         )
         DELETE FROM pending_pushes WHERE user_id = $1 OR push_id = ANY(ARRAY(SELECT id FROM deleted_pushes))",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
