//! A server in the test's process, with its own database, image directory and SMTP server.

use std::{net::SocketAddr, sync::Arc};

use async_trait::async_trait;
use clap::Parser;
use madang_server::{
    config::Config,
    database,
    push::{PushDelivery, PushSender, SocketPushSender},
    server::{Server, install_tls_provider},
    state::AppState,
};
use parking_lot::Mutex;
use sqlx::PgPool;
use tempfile::TempDir;
use tokio_util::sync::{CancellationToken, DropGuard};

use super::{SmtpServer, TestClient, TestDatabase, wait_until};

pub struct TestApp {
    pub address: SocketAddr,
    pub state: AppState,
    pub pool: PgPool,
    pub smtp: Arc<SmtpServer>,
    pub database: Arc<TestDatabase>,
    push_sender: Arc<RecordingPushSender>,
    http: reqwest::Client,
    storage_directory: Arc<TempDir>,
    _shutdown: DropGuard,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_flags(&[]).await
    }

    /// `flags` are those of `madang-server serve`.
    pub async fn start_with_flags(flags: &[&str]) -> Self {
        install_tls_provider();
        let _ = tracing_subscriber::fmt()
            .with_env_filter("madang_server=warn")
            .with_test_writer()
            .try_init();
        let database = TestDatabase::create().await;
        database::migrate(&database.url).await.unwrap();
        let storage_directory = TempDir::new().unwrap();
        Self::start_instance(
            database.into(),
            storage_directory.into(),
            SmtpServer::start().await.into(),
            flags,
        )
        .await
    }

    /// Starts another instance on the same database and image store.
    pub async fn start_second_instance(&self) -> Self {
        Self::start_instance(
            self.database.clone(),
            self.storage_directory.clone(),
            self.smtp.clone(),
            &[],
        )
        .await
    }

    async fn start_instance(
        database: Arc<TestDatabase>,
        storage_directory: Arc<TempDir>,
        smtp: Arc<SmtpServer>,
        flags: &[&str],
    ) -> Self {
        let defaults = [
            "serve".to_owned(),
            format!("--database-url={}", database.url),
            "--database-pool-size=10".into(),
            "--listen-address=127.0.0.1:0".into(),
            format!("--storage-url=file://{}", storage_directory.path().display()),
            format!("--smtp-url={}", smtp.url),
            "--mail-from=office@madang.example".into(),
        ];
        let config =
            Config::parse_from(defaults.iter().map(String::as_str).chain(flags.iter().copied()));
        let push_sender = Arc::new(RecordingPushSender::default());
        let state = AppState::new(config, push_sender.clone()).unwrap();
        let server = Server::bind(state.clone()).await.unwrap();
        let address = server.local_address().unwrap();
        let shutdown = CancellationToken::new();
        tokio::spawn(server.run(shutdown.clone()));
        Self {
            address,
            pool: state.pool.clone(),
            state,
            smtp,
            database,
            push_sender,
            http: TestClient::build_http_client(),
            storage_directory,
            _shutdown: shutdown.drop_guard(),
        }
    }

    pub fn anonymous(&self) -> TestClient {
        TestClient::new(self.http.clone(), self.address)
    }

    /// Waits until no job is due or running. Jobs scheduled for later are left alone.
    pub async fn wait_for_jobs(&self) {
        let query = "SELECT count(*) FROM apalis.jobs WHERE status <> 'Done' AND run_at <= now()";
        wait_until("due jobs", async || (self.count_rows(query).await == 0).then_some(())).await;
    }

    /// Makes every scheduled job whose variant name is `job_name` due, and waits for it.
    pub async fn run_scheduled_jobs(&self, job_name: &str) {
        sqlx::query("UPDATE apalis.jobs SET run_at = now() WHERE status = 'Pending' AND convert_from(job, 'UTF8')::jsonb -> 'job' ? $1")
            .bind(job_name)
            .execute(&self.pool)
            .await
            .unwrap();
        self.wait_for_jobs().await;
    }

    /// Returns what this instance's `PushSender` was asked to send, after due jobs have run.
    pub async fn list_sent_pushes(&self) -> Vec<PushDelivery> {
        self.wait_for_jobs().await;
        self.push_sender.0.lock().clone()
    }

    pub async fn count_rows(&self, query: &'static str) -> i64 {
        sqlx::query_scalar(query).fetch_one(&self.pool).await.unwrap()
    }

    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::raw_sql(statement).execute(&self.pool).await.unwrap();
    }
}

/// Records each delivery, then sends it as in production.
#[derive(Default)]
struct RecordingPushSender(Mutex<Vec<PushDelivery>>);

#[async_trait]
impl PushSender for RecordingPushSender {
    async fn send(&self, pool: &PgPool, delivery: &PushDelivery) -> anyhow::Result<()> {
        self.0.lock().push(delivery.clone());
        SocketPushSender.send(pool, delivery).await
    }
}
