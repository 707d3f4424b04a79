//! Scheduled and retried work, stored in PostgreSQL by apalis.

mod cleanup;
mod job;
mod worker;

use apalis::prelude::TaskBuilder;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;

pub use cleanup::delete_expired_data;
pub use job::Job;
pub use worker::{are_workers_alive, run_workers};

/// Mail has its own queue, so that a slow SMTP server delays no push and no vote.
#[derive(Clone, Copy, PartialEq)]
enum Queue {
    General,
    Mail,
}

impl Queue {
    const ALL: [Self; 2] = [Self::General, Self::Mail];

    fn name(self) -> &'static str {
        match self {
            Self::General => "general",
            Self::Mail => "mail",
        }
    }
}

#[derive(Clone, Debug, Serialize, Deserialize)]
struct StoredJob {
    job: Job,
    failure_count: u32,
}

/// Queues `job` in the caller's transaction.
pub async fn enqueue(connection: &mut PgConnection, job: Job) -> anyhow::Result<()> {
    enqueue_all(connection, vec![job]).await
}

pub async fn enqueue_all(connection: &mut PgConnection, jobs: Vec<Job>) -> anyhow::Result<()> {
    let stored_jobs: Vec<_> =
        jobs.into_iter().map(|job| StoredJob { job, failure_count: 0 }).collect();
    insert_jobs(connection, &stored_jobs, Utc::now().timestamp()).await
}

/// Queues `job` to run no earlier than `run_at`.
pub async fn schedule(
    connection: &mut PgConnection,
    job: Job,
    run_at: DateTime<Utc>,
) -> anyhow::Result<()> {
    // apalis stores whole seconds.
    let rounded_up = run_at.timestamp() + i64::from(run_at.timestamp_subsec_nanos() > 0);
    insert_jobs(connection, &[StoredJob { job, failure_count: 0 }], rounded_up).await
}

async fn insert_jobs(
    connection: &mut PgConnection,
    stored_jobs: &[StoredJob],
    run_at_timestamp: i64,
) -> anyhow::Result<()> {
    for queue in Queue::ALL {
        let mut tasks = Vec::new();
        for stored in stored_jobs.iter().filter(|stored| stored.job.queue() == queue) {
            tasks.push(
                TaskBuilder::new(serde_json::to_vec(stored)?)
                    .run_at_timestamp(run_at_timestamp.try_into()?)
                    .build(),
            );
        }
        if !tasks.is_empty() {
            apalis_postgres::queries::push_tasks(&mut *connection, queue.name(), tasks).await?;
        }
    }
    Ok(())
}
