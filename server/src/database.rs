//! Connection pools and migrations.

use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::{Connection, PgConnection, PgPool, postgres::PgPoolOptions};

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
/// A connection that was idle for longer is pinged before use. Busy ones skip the round trip.
const IDLE_DURATION_BEFORE_PING: Duration = Duration::from_secs(1);

/// Applies pending migrations. Concurrent instances wait for each other.
pub async fn migrate(database_url: &str) -> anyhow::Result<()> {
    let mut connection =
        PgConnection::connect(database_url).await.context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!().run(&mut connection).await.context("cannot apply migrations")?;
    PostgresStorage::migrations()
        .run(&mut connection)
        .await
        .context("cannot apply job queue migrations")?;
    Ok(connection.close().await?)
}

pub fn create_pool(database_url: &str, max_connections: u32) -> anyhow::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > IDLE_DURATION_BEFORE_PING {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy(database_url)
        .context("DATABASE_URL is not a PostgreSQL URL")
}
