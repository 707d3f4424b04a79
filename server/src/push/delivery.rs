//! The jobs that deliver a push, and the interface that a vendor adapter implements.

use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use uuid::Uuid;

use super::{PushPayload, PushType};
use crate::{
    mail::{self, Mail},
    state::AppState,
};

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct PushDelivery {
    pub push_id: i64,
    pub building_id: Uuid,
    pub payload: PushPayload,
    /// Approved members who have not acknowledged the push. Their tokens are in `devices`.
    pub user_ids: Vec<Uuid>,
}

#[async_trait]
pub trait PushSender: Send + Sync {
    /// An error makes the job retry.
    async fn send(&self, pool: &PgPool, delivery: &PushDelivery) -> anyhow::Result<()>;
}

/// Returns `None` when no recipient remains.
async fn find_delivery(pool: &PgPool, push_id: i64) -> sqlx::Result<Option<PushDelivery>> {
    let row = sqlx::query!(
        r#"SELECT building_id, target_id, type AS "push_type: PushType", title, ARRAY(
               SELECT user_id FROM pending_pushes JOIN memberships USING (user_id)
               WHERE push_id = $1 AND memberships.building_id = pushes.building_id AND status = 'approved'
           ) AS "user_ids!"
           FROM pushes WHERE id = $1"#,
        push_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(row.filter(|row| !row.user_ids.is_empty()).map(|row| PushDelivery {
        push_id,
        building_id: row.building_id,
        payload: PushPayload { id: row.target_id, r#type: row.push_type, title: row.title },
        user_ids: row.user_ids,
    }))
}

pub async fn deliver(state: &AppState, push_id: i64) -> anyhow::Result<()> {
    match find_delivery(&state.delivery_pool, push_id).await? {
        Some(delivery) => state.push_sender.send(&state.delivery_pool, &delivery).await,
        None => Ok(()),
    }
}

pub async fn mail_unacknowledged(
    state: &AppState,
    push_id: i64,
    mail: &Mail,
) -> anyhow::Result<()> {
    match find_delivery(&state.pool, push_id).await? {
        Some(delivery) => {
            mail::enqueue(&mut *state.pool.acquire().await?, &delivery.user_ids, mail).await
        }
        None => Ok(()),
    }
}
