//! Delivers pushes over the app's own socket. The push id is the packet's acknowledgement id.

use async_trait::async_trait;
use sqlx::PgPool;
use uuid::Uuid;

use super::{PushDelivery, PushPayload, PushSender, PushType};
use crate::{
    realtime::{self, Audience, Event, MAX_IDS_PER_EVENT, codec},
    state::AppState,
};

/// A user who was away receives only this many of the newest pushes at one connection.
const MAX_PENDING_PUSHES: i64 = 20;

pub struct SocketPushSender;

#[async_trait]
impl PushSender for SocketPushSender {
    async fn send(&self, pool: &PgPool, delivery: &PushDelivery) -> anyhow::Result<()> {
        let mut connection = pool.acquire().await?;
        for user_ids in delivery.user_ids.chunks(MAX_IDS_PER_EVENT) {
            let chunk = PushDelivery {
                user_ids: user_ids.to_vec(),
                payload: delivery.payload.clone(),
                ..*delivery
            };
            realtime::publish(&mut connection, &Event::PushSent(chunk)).await?;
        }
        Ok(())
    }
}

/// Emits the pushes that `user_ids` have not acknowledged, the newest one for each target.
pub async fn emit_pending(state: &AppState, user_ids: &[Uuid]) -> sqlx::Result<()> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", recipient_id AS "user_id!", building_id, target_id, type AS "push_type: PushType", title
           FROM unnest($1::uuid[]) AS recipient_id, LATERAL (
               SELECT max(push_id) AS push_id FROM pending_pushes JOIN pushes ON pushes.id = push_id
               WHERE user_id = recipient_id GROUP BY target_id ORDER BY 1 DESC LIMIT $2
           ) AS newest
           JOIN pushes ON pushes.id = newest.push_id
           ORDER BY id"#,
        user_ids,
        MAX_PENDING_PUSHES,
    )
    .fetch_all(&state.pool)
    .await?;
    for row in rows {
        let payload = PushPayload { id: row.target_id, r#type: row.push_type, title: row.title };
        emit_delivery(
            state,
            PushDelivery {
                push_id: row.id,
                building_id: row.building_id,
                payload,
                user_ids: vec![row.user_id],
            },
        );
    }
    Ok(())
}

/// Emits a push to its recipients' sockets on this instance.
pub fn emit_delivery(state: &AppState, delivery: PushDelivery) {
    let frame = codec::encode_event_with_ack(delivery.push_id, "push:new", &delivery.payload);
    state.hub.send(delivery.building_id, &Audience::Users(delivery.user_ids), &frame);
}
