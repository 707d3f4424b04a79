//! The `madang-server` binary as a child process.

use std::{
    net::SocketAddr,
    process::{ExitStatus, Stdio},
    sync::Arc,
};

use parking_lot::Mutex;
use serde_json::Value;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    process::{Child, Command},
};

use super::{TestClient, wait_until};

/// Builds a command that sees only `variables`, and is killed when dropped.
pub fn build_command(subcommand: &str, variables: &[(&str, &str)]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_madang-server"));
    // The PostgreSQL client takes defaults from the PG* variables.
    let inherited = std::env::vars().filter(|(name, _)| name.starts_with("PG"));
    command
        .arg(subcommand)
        .env_clear()
        .envs(inherited)
        .envs(variables.iter().copied())
        .kill_on_drop(true);
    command
}

pub struct ServerProcess {
    pub address: SocketAddr,
    pub child: Child,
    log_lines: Arc<Mutex<Vec<String>>>,
}

impl ServerProcess {
    /// Starts `serve` on a free loopback port, unless `variables` name an address.
    pub async fn start(variables: &[(&str, &str)]) -> Self {
        let variables = [&[("LISTEN_ADDRESS", "127.0.0.1:0")], variables].concat();
        let mut child = build_command("serve", &variables).stderr(Stdio::piped()).spawn().unwrap();
        let mut lines = BufReader::new(child.stderr.take().unwrap()).lines();
        let log_lines = Arc::new(Mutex::new(Vec::new()));
        let collected_lines = log_lines.clone();
        tokio::spawn(async move {
            while let Ok(Some(line)) = lines.next_line().await {
                collected_lines.lock().push(line);
            }
        });
        let address = wait_until("the listening address", async || {
            assert_eq!(child.try_wait().unwrap(), None, "serve exited: {:?}", log_lines.lock());
            log_lines.lock().iter().find_map(|line| {
                serde_json::from_str::<Value>(line).ok()?["address"].as_str()?.parse().ok()
            })
        })
        .await;
        Self { address, child, log_lines }
    }

    pub fn anonymous(&self) -> TestClient {
        TestClient::new(TestClient::build_http_client(), self.address)
    }

    pub fn read_log(&self) -> String {
        self.log_lines.lock().join("\n")
    }

    /// Sends SIGTERM and waits for the exit.
    pub async fn terminate(&mut self) -> ExitStatus {
        Command::new("kill").arg(self.child.id().unwrap().to_string()).status().await.unwrap();
        wait_until("the exit", async || self.child.try_wait().unwrap()).await
    }
}
