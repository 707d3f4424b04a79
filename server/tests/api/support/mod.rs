mod app;
mod building;
mod client;
mod cluster;
mod database;
mod operations;
mod process;
mod smtp;
mod socket;

use std::time::Duration;

pub use app::TestApp;
pub use building::{PASSWORD, TestBuilding};
pub use client::{TestClient, TestResponse};
pub use cluster::{PostgresCluster, build_postgres_command, run_command};
pub use database::TestDatabase;
pub use operations::{Operation, list_operations};
pub use process::{ServerProcess, build_command};
pub use smtp::SmtpServer;
pub use socket::TestSocket;

pub const TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Polls `check` until it returns a value, and panics after [`TIMEOUT`].
pub async fn wait_until<T>(description: &str, mut check: impl AsyncFnMut() -> Option<T>) -> T {
    let deadline = tokio::time::Instant::now() + TIMEOUT;
    loop {
        if let Some(value) = check().await {
            return value;
        }
        assert!(tokio::time::Instant::now() < deadline, "timeout while waiting for {description}");
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}
