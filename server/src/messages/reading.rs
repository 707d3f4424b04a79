//! Read state. A message's `read_at` is set once, so the state never moves backwards.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::history::require_participant;
use crate::{
    auth::{Member, Session},
    error::{ApiError, ApiResult},
    http::{Json, PathId, parse_value},
    realtime::{self, Audience, Event, codec},
    state::AppState,
};

/// Payload of the socket event `message:read`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ReadMarker {
    conversation_id: Uuid,
    up_to_message_id: Uuid,
}

/// Payload of the socket event `read:update`.
#[derive(Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ReadUpdate {
    building_id: Uuid,
    conversation_id: Uuid,
    /// The reader.
    user_id: Uuid,
    up_to_message_id: Uuid,
    up_to_sequence: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkMessagesReadRequest {
    up_to_message_id: Uuid,
}

#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/conversations/{id}/read",
    request_body = MarkMessagesReadRequest,
    responses((status = NO_CONTENT)),
)]
pub async fn mark_messages_read(
    State(state): State<AppState>,
    member: Member,
    PathId(conversation_id): PathId,
    Json(MarkMessagesReadRequest { up_to_message_id }): Json<MarkMessagesReadRequest>,
) -> ApiResult<StatusCode> {
    require_participant(&state.pool, &member, conversation_id).await?;
    store_read_marker(
        &state.pool,
        member.user_id,
        ReadMarker { conversation_id, up_to_message_id },
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Handles `message:read`.
pub async fn handle_read_event(
    state: &AppState,
    session: Session,
    payload: Value,
) -> ApiResult<Value> {
    store_read_marker(&state.pool, session.user_id, parse_value(payload)?).await?;
    Ok(json!({}))
}

async fn store_read_marker(pool: &PgPool, user_id: Uuid, marker: ReadMarker) -> ApiResult<()> {
    let ReadMarker { conversation_id, up_to_message_id } = marker;
    let target = sqlx::query!(
        r#"SELECT memberships.building_id, peer_id, sequence
           FROM conversation_participants AS me
           JOIN memberships USING (user_id, building_id)
           JOIN messages USING (conversation_id)
           WHERE conversation_id = $1 AND user_id = $2 AND messages.id = $3 AND status = 'approved'"#,
        conversation_id,
        user_id,
        up_to_message_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(ApiError::not_found)?;

    let mut transaction = pool.begin().await?;
    let marked_count =
        sqlx::query_file!("src/messages/mark_read.sql", conversation_id, user_id, target.sequence)
            .execute(&mut *transaction)
            .await?
            .rows_affected();
    if marked_count > 0 {
        let update = ReadUpdate {
            building_id: target.building_id,
            conversation_id,
            user_id,
            up_to_message_id,
            up_to_sequence: target.sequence,
        };
        realtime::publish(
            &mut transaction,
            &Event::MessagesRead { update, peer_id: target.peer_id },
        )
        .await?;
    }
    Ok(transaction.commit().await?)
}

/// Emits `read:update` to the peer, and to the reader's own devices.
pub fn emit_read_update(state: &AppState, update: &ReadUpdate, peer_id: Option<Uuid>) {
    let audience = Audience::Users(peer_id.into_iter().chain([update.user_id]).collect());
    state.hub.send(update.building_id, &audience, &codec::encode_event("read:update", update));
}

#[derive(Serialize, ToSchema)]
pub struct UnreadMessageCount {
    count: i64,
}

#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/conversations/unread-count",
    responses((status = OK, body = UnreadMessageCount)),
)]
pub async fn count_unread_messages(
    State(state): State<AppState>,
    member: Member,
) -> ApiResult<Json<UnreadMessageCount>> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM conversation_participants JOIN messages USING (conversation_id)
           WHERE user_id = $1 AND building_id = $2 AND read_at IS NULL AND sender_id IS DISTINCT FROM $1"#,
        member.user_id,
        member.building_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(UnreadMessageCount { count }))
}
