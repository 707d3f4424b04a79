//! Periodic deletion of expired data. Every step is safe to run on several instances at once.

use std::time::Duration;

use crate::{images, state::AppState};

const CLEANUP_INTERVAL: Duration = Duration::from_secs(10 * 60);

pub(super) async fn run_periodically(state: &AppState) {
    loop {
        tokio::time::sleep(CLEANUP_INTERVAL).await;
        if let Err(error) = delete_expired_data(state).await {
            tracing::warn!(error = format!("{error:#}"), "cleanup failed");
        }
    }
}

pub async fn delete_expired_data(state: &AppState) -> anyhow::Result<()> {
    sqlx::raw_sql(include_str!("cleanup.sql")).execute(&state.pool).await?;
    images::purge_unattached(state).await
}
