//! Stores acknowledgements in batches, since a whole building answers one push at once.
//! A lost batch only causes its pushes to be delivered again.

use std::time::Duration;

use parking_lot::Mutex;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::state::AppState;

const FLUSH_INTERVAL: Duration = Duration::from_millis(100);

#[derive(Default)]
pub struct AcknowledgementBuffer(Mutex<Vec<(i64, Uuid)>>);

impl AcknowledgementBuffer {
    pub fn add(&self, push_id: i64, user_id: Uuid) {
        self.0.lock().push((push_id, user_id));
    }
}

pub async fn store_acknowledgements(state: AppState, shutdown: CancellationToken) {
    while !shutdown.is_cancelled() {
        tokio::time::sleep(FLUSH_INTERVAL).await;
        if let Err(error) = flush_buffer(&state).await {
            tracing::warn!(%error, "cannot store push acknowledgements");
        }
    }
}

/// An acknowledgement also covers the user's earlier pushes for the same target.
async fn flush_buffer(state: &AppState) -> sqlx::Result<()> {
    let batch = std::mem::take(&mut *state.push_acknowledgements.0.lock());
    if batch.is_empty() {
        return Ok(());
    }
    let (push_ids, user_ids): (Vec<i64>, Vec<Uuid>) = batch.into_iter().unzip();
    sqlx::query!(
        "DELETE FROM pending_pushes AS pending
         USING unnest($1::bigint[], $2::uuid[]) AS acknowledged (push_id, user_id)
         WHERE pending.user_id = acknowledged.user_id AND pending.push_id <= acknowledged.push_id
             AND (SELECT target_id FROM pushes WHERE id = pending.push_id)
                 = (SELECT target_id FROM pushes WHERE id = acknowledged.push_id)",
        &push_ids,
        &user_ids,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
