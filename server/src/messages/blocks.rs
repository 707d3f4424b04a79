//! A block stops messages in both directions, within one building.

use axum::{extract::State, http::StatusCode};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::PathId,
    realtime::{self, Audience, Resource},
    state::AppState,
};

/// Tells the blocker's other devices. The blocked member is not told.
async fn publish_block_change(
    connection: &mut PgConnection,
    member: &Member,
    user_id: Uuid,
) -> sqlx::Result<()> {
    let audience = Audience::Users(vec![member.user_id]);
    realtime::publish_change(
        connection,
        member.building_id,
        Resource::Conversation,
        user_id,
        audience,
    )
    .await
}

/// Blocks the member whose user id is `id`.
#[utoipa::path(put, path = "/buildings/{buildingId}/blocks/{id}", responses((status = NO_CONTENT)))]
pub async fn block_member(
    State(state): State<AppState>,
    member: Member,
    PathId(user_id): PathId,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    // The update changes nothing. It makes the statement return an existing row.
    sqlx::query_scalar!(
        "INSERT INTO blocks (blocker_id, blocked_id, building_id)
         SELECT $1, user_id, building_id FROM memberships
         WHERE user_id = $2 AND building_id = $3 AND user_id <> $1
         ON CONFLICT (blocker_id, blocked_id, building_id) DO UPDATE SET building_id = $3
         RETURNING blocked_id",
        member.user_id,
        user_id,
        member.building_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::not_found)?;
    publish_block_change(&mut transaction, &member, user_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Unblocks the member whose user id is `id`.
#[utoipa::path(delete, path = "/buildings/{buildingId}/blocks/{id}", responses((status = NO_CONTENT)))]
pub async fn unblock_member(
    State(state): State<AppState>,
    member: Member,
    PathId(user_id): PathId,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2 AND building_id = $3",
        member.user_id,
        user_id,
        member.building_id,
    )
    .execute(&mut *transaction)
    .await?;
    publish_block_change(&mut transaction, &member, user_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
