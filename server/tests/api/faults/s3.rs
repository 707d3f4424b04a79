//! An S3 server in the test's process.

use hyper_util::{
    rt::{TokioExecutor, TokioIo},
    server::conn::auto::Builder,
};
use s3s::{auth::SimpleAuth, service::S3ServiceBuilder};
use tempfile::TempDir;
use tokio::net::TcpListener;

pub struct S3Server {
    endpoint: String,
    _directory: TempDir,
}

impl S3Server {
    pub async fn start() -> Self {
        let directory = TempDir::new().unwrap();
        std::fs::create_dir(directory.path().join("madang")).unwrap();
        let mut builder = S3ServiceBuilder::new(s3s_fs::FileSystem::new(&directory).unwrap());
        builder.set_auth(SimpleAuth::from_single("access-key", "secret-key"));
        let service = builder.build();

        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let endpoint = format!("http://{}", listener.local_addr().unwrap());
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                let builder = Builder::new(TokioExecutor::new());
                tokio::spawn(
                    builder.serve_connection(TokioIo::new(stream), service.clone()).into_owned(),
                );
            }
        });
        Self { endpoint, _directory: directory }
    }

    /// Returns the settings that point a server at this store.
    pub fn list_variables(&self) -> [(&str, &str); 6] {
        [
            ("STORAGE_URL", "s3://madang/images"),
            ("AWS_ENDPOINT", &self.endpoint),
            ("AWS_ALLOW_HTTP", "true"),
            ("AWS_REGION", "us-east-1"),
            ("AWS_ACCESS_KEY_ID", "access-key"),
            ("AWS_SECRET_ACCESS_KEY", "secret-key"),
        ]
    }
}
