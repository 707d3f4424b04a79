//! A database for one test, dropped with it.

use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://localhost/postgres";

pub struct TestDatabase {
    name: String,
    pub url: String,
}

impl TestDatabase {
    /// Creates an empty database on the server that `DATABASE_URL` names.
    pub async fn create() -> Self {
        let name = format!("madang_test_{}", Uuid::new_v4().simple());
        execute_on_server(format!("CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
            .await;
        Self { url: build_database_url(&name), name }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and the test's runtime may be the current thread.
        let cleanup = std::thread::spawn(move || {
            let runtime =
                tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
            runtime.block_on(execute_on_server(statement));
        });
        cleanup.join().unwrap();
    }
}

fn build_database_url(name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_SERVER_URL.into());
    let mut url = Url::parse(&server_url).expect("DATABASE_URL is not a URL");
    url.set_path(name);
    url.into()
}

async fn execute_on_server(statement: String) {
    let mut connection = PgConnection::connect(&build_database_url("postgres"))
        .await
        .expect("cannot connect to DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await.unwrap();
}
