//! Two server processes that share one PostgreSQL server, one S3 store and one SMTP server.

use std::net::SocketAddr;

use madang_server::database::create_pool;
use sqlx::PgPool;

use super::s3::S3Server;
use crate::support::{PostgresCluster, ServerProcess, SmtpServer, TestBuilding};

pub struct Deployment {
    pub instances: [ServerProcess; 2],
    pub building: TestBuilding,
    pub pool: PgPool,
    pub smtp: SmtpServer,
    pub cluster: PostgresCluster,
    _s3: S3Server,
}

impl Deployment {
    pub async fn start() -> Self {
        let (cluster, s3, smtp) =
            (PostgresCluster::start(""), S3Server::start().await, SmtpServer::start().await);
        let settings = [
            ("DATABASE_URL", &*cluster.url),
            ("SMTP_URL", &smtp.url),
            ("MAIL_FROM", "office@madang.example"),
        ];
        let variables = [&settings[..], &s3.list_variables()].concat();
        // Both instances apply the migrations at once, as in a real deployment.
        let (first, second) =
            tokio::join!(ServerProcess::start(&variables), ServerProcess::start(&variables));
        let pool = create_pool(&cluster.url, 2).unwrap();
        let building = TestBuilding::create(&pool, first.anonymous()).await;
        Self { instances: [first, second], building, pool, smtp, cluster, _s3: s3 }
    }

    pub fn list_addresses(&self) -> [SocketAddr; 2] {
        self.instances.each_ref().map(|instance| instance.address)
    }
}
