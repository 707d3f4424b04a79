//! Runs the queues and keeps them running across database failures.

use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use chrono::Utc;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::{Queue, StoredJob, cleanup, insert_jobs};
use crate::{database, state::AppState};

const QUEUE_POOL_SIZE: u32 = 3;
const POLL_INTERVAL: Duration = Duration::from_millis(100);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(3);
/// A worker's jobs return to the queue after this many missed heartbeats.
const MISSED_HEARTBEAT_LIMIT: usize = 4;
const RESTART_DELAY: Duration = Duration::from_secs(1);
const MAX_RETRY_DELAY_SECONDS: i64 = 15 * 60;
/// With the capped delay, a job is retried for about three days.
const MAX_FAILURE_COUNT: u32 = 300;

pub async fn run_workers(state: AppState, shutdown: CancellationToken) -> anyhow::Result<()> {
    // A separate pool keeps heartbeats on time while requests occupy the shared one.
    let pool = database::create_pool(&state.config.database_url, QUEUE_POOL_SIZE)?;
    tokio::join!(
        supervise_worker(Queue::General, &state, &pool, &shutdown),
        supervise_worker(Queue::Mail, &state, &pool, &shutdown),
        shutdown.run_until_cancelled(cleanup::run_periodically(&state)),
    );
    Ok(())
}

/// A database error stops an apalis worker. Its replacement needs a new name.
async fn supervise_worker(
    queue: Queue,
    state: &AppState,
    pool: &PgPool,
    shutdown: &CancellationToken,
) {
    while !shutdown.is_cancelled() {
        let config = Config::default()
            .queue(queue.name())
            .batch_size(100)
            .heartbeat_interval(HEARTBEAT_INTERVAL)
            .missed_heartbeats(MISSED_HEARTBEAT_LIMIT);
        let backend = PostgresStorage::<StoredJob>::new(pool)
            .with_config(config)
            .poll_with_interval(POLL_INTERVAL);
        let signal = shutdown.clone().cancelled_owned();
        let result = WorkerBuilder::new(format!("{}-{}", queue.name(), Uuid::new_v4()))
            .backend(backend)
            .concurrency(4)
            .data(state.clone())
            .build(run_job)
            .run_until(async move {
                signal.await;
                Ok::<_, WorkerError>(())
            })
            .await;
        if let Err(error) = result {
            tracing::warn!(%error, queue = queue.name(), "job worker stopped");
            tokio::time::sleep(RESTART_DELAY).await;
        }
    }
}

/// apalis retries a failed task at once, so a failure is queued again as a new task with a delay.
async fn run_job(mut stored: StoredJob, state: Data<AppState>) -> Result<(), BoxDynError> {
    // A separate task turns a panic into an error, and lets jobs run in parallel.
    let (job, job_state) = (stored.job.clone(), AppState::clone(&state));
    let result = tokio::spawn(async move { job.run(&job_state).await }).await;
    let Err(error) = result.unwrap_or_else(|panic| Err(panic.into())) else {
        return Ok(());
    };
    stored.failure_count += 1;
    let (error, failure_count) = (format!("{error:#}"), stored.failure_count);
    if failure_count >= MAX_FAILURE_COUNT {
        tracing::error!(error, failure_count, "job abandoned");
        return Ok(());
    }
    tracing::warn!(error, failure_count, "job failed and will be retried");
    let run_at_timestamp = Utc::now().timestamp() + compute_retry_delay_seconds(failure_count);
    insert_jobs(&mut *state.pool.acquire().await?, &[stored], run_at_timestamp).await?;
    Ok(())
}

fn compute_retry_delay_seconds(failure_count: u32) -> i64 {
    2_i64.saturating_pow(failure_count).min(MAX_RETRY_DELAY_SECONDS)
}

/// Returns whether each queue has a worker with a recent heartbeat, on any instance.
pub async fn are_workers_alive(pool: &PgPool) -> sqlx::Result<bool> {
    // Unchecked at compile time: apalis creates its schema outside this crate's migrations.
    let queue_count: i64 = sqlx::query_scalar(
        "SELECT count(DISTINCT worker_type) FROM apalis.workers WHERE last_seen > now() - $1",
    )
    .bind(HEARTBEAT_INTERVAL * MISSED_HEARTBEAT_LIMIT as u32)
    .fetch_one(pool)
    .await?;
    Ok(queue_count == Queue::ALL.len() as i64)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_up_to_its_limit() {
        assert_eq!([1, 2, 3, 299].map(compute_retry_delay_seconds), [2, 4, 8, 900]);
    }
}
