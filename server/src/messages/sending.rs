//! Sending a message, over the socket or over HTTP, and delivering it to sockets.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::history::{Message, require_participant};
use crate::{
    auth::{Member, Session},
    error::{ApiError, ApiResult},
    http::{Json, PathId, input::define_text, parse_value},
    push::{self, NewPush, PushPayload, PushType},
    realtime::{self, Audience, Event, codec},
    state::AppState,
};

define_text!(MessageBody, 1..=2000);

/// Payload of the socket event `message:send`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct NewMessage {
    id: Uuid,
    conversation_id: Uuid,
    body: MessageBody,
}

#[derive(Deserialize, ToSchema)]
pub struct SendMessageRequest {
    /// Chosen by the client. Repeating it returns the original message.
    id: Uuid,
    body: MessageBody,
}

#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/conversations/{id}/messages",
    request_body = SendMessageRequest,
    responses((status = CREATED, body = Message)),
)]
pub async fn send_message(
    State(state): State<AppState>,
    member: Member,
    PathId(conversation_id): PathId,
    Json(SendMessageRequest { id, body }): Json<SendMessageRequest>,
) -> ApiResult<(StatusCode, Json<Message>)> {
    require_participant(&state.pool, &member, conversation_id).await?;
    let message =
        store_message(&state.pool, member.user_id, NewMessage { id, conversation_id, body })
            .await?;
    Ok((StatusCode::CREATED, Json(message)))
}

/// Handles `message:send`, and returns its acknowledgement once the message is committed.
pub async fn handle_send_event(
    state: &AppState,
    session: Session,
    payload: Value,
) -> ApiResult<Value> {
    let message = store_message(&state.pool, session.user_id, parse_value(payload)?).await?;
    Ok(json!({ "sentAt": message.sent_at, "sequence": message.sequence }))
}

async fn store_message(
    pool: &PgPool,
    sender_id: Uuid,
    new_message: NewMessage,
) -> ApiResult<Message> {
    let NewMessage { id, conversation_id, ref body } = new_message;
    let mut transaction = pool.begin().await?;
    let stored = sqlx::query_file!(
        "src/messages/send.sql",
        id,
        conversation_id,
        sender_id,
        &**body,
        realtime::CHANNEL,
        json!(Event::MessageSent { message_id: id }).to_string(),
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(stored) = stored else {
        transaction.rollback().await?;
        return resolve_unstored_message(pool, sender_id, &new_message).await;
    };

    let push = NewPush {
        building_id: stored.building_id,
        payload: PushPayload {
            id: conversation_id,
            r#type: PushType::Message,
            title: stored.sender_name,
        },
        user_ids: Some(&[stored.recipient_id]),
        excluded_user_id: None,
        is_urgent: false,
        fallback_mail: None,
    };
    push::enqueue(&mut transaction, push).await?;
    transaction.commit().await?;
    Ok(Message {
        id,
        building_id: stored.building_id,
        conversation_id,
        sender_id: Some(sender_id),
        sequence: stored.sequence,
        body: body.to_string(),
        sent_at: stored.sent_at,
        read_at: None,
    })
}

/// Returns the original of a repeated message, or the reason why the message was refused.
async fn resolve_unstored_message(
    pool: &PgPool,
    sender_id: Uuid,
    new_message: &NewMessage,
) -> ApiResult<Message> {
    let conversation = sqlx::query!(
        r#"SELECT
               EXISTS (
                   SELECT FROM memberships
                   WHERE user_id = me.user_id AND building_id = me.building_id AND status = 'approved'
               ) AS "is_sender_member!",
               EXISTS (
                   SELECT FROM blocks
                   WHERE blocker_id = me.user_id AND blocked_id = me.peer_id AND building_id = me.building_id
               ) AS "has_blocked_peer!"
           FROM conversation_participants AS me
           WHERE conversation_id = $1 AND user_id = $2"#,
        new_message.conversation_id,
        sender_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(ApiError::not_found)?;
    if !conversation.is_sender_member {
        return Err(ApiError::not_allowed());
    }

    match find_message(pool, new_message.id).await? {
        Some((original, _))
            if original.sender_id == Some(sender_id)
                && original.conversation_id == new_message.conversation_id =>
        {
            Ok(original)
        }
        Some(_) => Err(ApiError::conflict(
            "id_in_use",
            "This message couldn't be sent. Please write it again.",
            "메시지를 보내지 못했습니다. 다시 작성해 주세요.",
        )),
        None if conversation.has_blocked_peer => Err(ApiError::forbidden(
            "recipient_blocked",
            "Unblock this person to message them.",
            "차단을 해제해야 메시지를 보낼 수 있습니다.",
        )),
        // One answer covers a block by the recipient and a recipient who left.
        None => Err(ApiError::forbidden(
            "recipient_unavailable",
            "This person can't receive your messages.",
            "상대방이 메시지를 받을 수 없습니다.",
        )),
    }
}

/// Returns the message and the user ids of its conversation's participants.
async fn find_message(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<(Message, Vec<Uuid>)>> {
    let row = sqlx::query!(
        "SELECT building_id, conversation_id, sender_id, sequence, body, sent_at, read_at,
             first_user_id, second_user_id
         FROM messages JOIN conversations ON conversations.id = conversation_id
         WHERE messages.id = $1",
        id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(row.map(|row| {
        let message = Message {
            id,
            building_id: row.building_id,
            conversation_id: row.conversation_id,
            sender_id: row.sender_id,
            sequence: row.sequence,
            body: row.body,
            sent_at: row.sent_at,
            read_at: row.read_at,
        };
        (message, [row.first_user_id, row.second_user_id].into_iter().flatten().collect())
    }))
}

/// Emits `message:new` to both participants' sockets on this instance.
pub async fn emit_new_message(state: &AppState, message_id: Uuid) -> sqlx::Result<()> {
    if let Some((message, user_ids)) = find_message(&state.delivery_pool, message_id).await? {
        let frame = codec::encode_event("message:new", &message);
        state.hub.send(message.building_id, &Audience::Users(user_ids), &frame);
    }
    Ok(())
}
