//! The messages of one conversation.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageRequest, PathId, Query},
    state::AppState,
};

/// Also the payload of the socket event `message:new`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub building_id: Uuid,
    pub conversation_id: Uuid,
    /// Null once the sender's account is deleted.
    #[schema(required)]
    pub sender_id: Option<Uuid>,
    /// Counts from 1 within the conversation, with no gaps.
    pub sequence: i64,
    pub body: String,
    pub sent_at: DateTime<Utc>,
    #[schema(required)]
    pub read_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SequenceRange {
    /// Only messages with a greater sequence, for catching up.
    after_sequence: Option<i64>,
    /// Only messages with a smaller sequence, for loading history. `cursor` overrides it.
    before_sequence: Option<i64>,
}

/// Refuses a conversation of other people, or of another building, as an unknown id.
pub(super) async fn require_participant(
    pool: &PgPool,
    member: &Member,
    conversation_id: Uuid,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "SELECT id FROM conversations
         WHERE id = $1 AND building_id = $2 AND $3 IN (first_user_id, second_user_id)",
        conversation_id,
        member.building_id,
        member.user_id,
    )
    .fetch_optional(pool)
    .await?
    .map(drop)
    .ok_or_else(ApiError::not_found)
}

/// Lists a conversation's messages, newest first.
#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/conversations/{id}/messages",
    params(PageRequest, SequenceRange),
    responses((status = OK, body = Page<Message>)),
)]
pub async fn list_messages(
    State(state): State<AppState>,
    member: Member,
    PathId(conversation_id): PathId,
    page: PageRequest,
    Query(range): Query<SequenceRange>,
) -> ApiResult<Json<Page<Message>>> {
    require_participant(&state.pool, &member, conversation_id).await?;
    let messages = sqlx::query_as!(
        Message,
        r#"SELECT id, $2::uuid AS "building_id!", conversation_id, sender_id, sequence, body, sent_at, read_at
           FROM messages
           WHERE conversation_id = $1 AND sequence > $3 AND sequence < $4
           ORDER BY sequence DESC
           LIMIT $5"#,
        conversation_id,
        member.building_id,
        range.after_sequence.unwrap_or(0),
        page.decode_cursor()?.or(range.before_sequence).unwrap_or(i64::MAX),
        page.fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(messages, |message| message.sequence)))
}
