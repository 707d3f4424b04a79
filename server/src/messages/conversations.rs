//! Starting, listing and loading conversations.

use std::collections::HashMap;

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::history::Message;
use crate::{
    auth::{Member, Role},
    error::{ApiError, ApiResult},
    http::{Json, Page, PageRequest, PathId},
    state::AppState,
};

/// The other participant. `userId` and `name` are null once that account is deleted.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversationPeer {
    #[schema(required)]
    user_id: Option<Uuid>,
    #[schema(required)]
    name: Option<String>,
    #[schema(required)]
    role: Option<Role>,
    #[schema(required)]
    company_name: Option<String>,
    /// Whether the peer is still an approved member of the building.
    is_member: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conversation {
    id: Uuid,
    building_id: Uuid,
    /// User ids of the participants whose accounts exist.
    member_ids: Vec<Uuid>,
    peer: ConversationPeer,
    #[schema(required)]
    last_message: Option<Message>,
    #[schema(required)]
    last_message_at: Option<DateTime<Utc>>,
    unread_count: i64,
    /// The caller has read every message up to this sequence.
    read_sequence: i64,
    /// The peer has read every message up to this sequence.
    peer_read_sequence: i64,
    /// Whether the caller has blocked the peer. A block by the peer is not disclosed.
    is_blocked: bool,
}

async fn load_conversations(
    pool: &PgPool,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Conversation>> {
    let rows =
        sqlx::query_file!("src/messages/conversations.sql", user_id, ids).fetch_all(pool).await?;
    let mut last_messages: HashMap<Uuid, Message> = sqlx::query_as!(
        Message,
        "SELECT messages.id, building_id, conversation_id, sender_id, sequence, body, sent_at, read_at
         FROM conversations
         JOIN messages ON conversation_id = conversations.id AND sequence = last_sequence
         WHERE conversations.id = ANY($1)",
        ids,
    )
    .fetch_all(pool)
    .await?
    .into_iter()
    .map(|message| (message.conversation_id, message))
    .collect();

    let conversations = rows.into_iter().map(|row| {
        let last_message = last_messages.remove(&row.id);
        Conversation {
            id: row.id,
            building_id: row.building_id,
            member_ids: [Some(user_id), row.peer_id].into_iter().flatten().collect(),
            peer: ConversationPeer {
                user_id: row.peer_id,
                name: row.peer_name,
                // Only managers see the register, so the roles `owner` and `tenant` are withheld.
                role: row.peer_role.filter(|role| *role == Role::Manager),
                company_name: row.peer_company_name,
                is_member: row.peer_role.is_some(),
            },
            last_message_at: last_message.as_ref().map(|message| message.sent_at),
            last_message,
            unread_count: row.unread_count,
            read_sequence: row.read_sequence,
            peer_read_sequence: row.peer_read_sequence,
            is_blocked: row.is_blocked,
        }
    });
    Ok(conversations.collect())
}

async fn load_conversation(pool: &PgPool, member: &Member, id: Uuid) -> ApiResult<Conversation> {
    load_conversations(pool, member.user_id, &[id])
        .await?
        .pop()
        .filter(|conversation| conversation.building_id == member.building_id)
        .ok_or_else(ApiError::not_found)
}

/// Lists the caller's conversations that have a message, most recently active first.
#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/conversations",
    params(PageRequest),
    responses((status = OK, body = Page<Conversation>)),
)]
pub async fn list_conversations(
    State(state): State<AppState>,
    member: Member,
    page: PageRequest,
) -> ApiResult<Json<Page<Conversation>>> {
    let (before_time, before_id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let keys = sqlx::query!(
        r#"SELECT conversation_id AS "id!", last_message_at AS "last_message_at!"
           FROM conversation_participants
           WHERE user_id = $1 AND building_id = $2
               AND (last_message_at, conversation_id) < (coalesce($3::timestamptz, 'infinity'), $4)
           ORDER BY last_message_at DESC, conversation_id DESC
           LIMIT $5"#,
        member.user_id,
        member.building_id,
        before_time,
        before_id,
        page.fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let Page { items: ids, next_cursor } =
        page.build_page(keys, |key| (key.last_message_at, key.id)).map(|key| key.id);
    let items = load_conversations(&state.pool, member.user_id, &ids).await?;
    Ok(Json(Page { items, next_cursor }))
}

#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/conversations/{id}",
    responses((status = OK, body = Conversation)),
)]
pub async fn get_conversation(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<Json<Conversation>> {
    load_conversation(&state.pool, &member, id).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StartConversationRequest {
    user_id: Uuid,
}

/// Returns the caller's conversation with an approved member, and creates it if there is none.
#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/conversations",
    request_body = StartConversationRequest,
    responses((status = CREATED, body = Conversation)),
)]
pub async fn start_conversation(
    State(state): State<AppState>,
    member: Member,
    Json(request): Json<StartConversationRequest>,
) -> ApiResult<(StatusCode, Json<Conversation>)> {
    if request.user_id == member.user_id {
        return Err(ApiError::invalid(
            "own_account",
            "You can't message yourself.",
            "자신에게는 메시지를 보낼 수 없습니다.",
        )
        .on_field("userId"));
    }
    // The update changes nothing. It makes the statement return an existing row.
    let id = sqlx::query_scalar!(
        "INSERT INTO conversations (building_id, first_user_id, second_user_id)
         SELECT building_id, least(user_id, $3), greatest(user_id, $3) FROM memberships
         WHERE building_id = $1 AND user_id = $2 AND status = 'approved'
         ON CONFLICT (first_user_id, building_id, second_user_id)
             DO UPDATE SET last_sequence = conversations.last_sequence
         RETURNING id",
        member.building_id,
        request.user_id,
        member.user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(ApiError::not_found)?;
    Ok((StatusCode::CREATED, Json(load_conversation(&state.pool, &member, id).await?)))
}
