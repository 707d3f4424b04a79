//! A private PostgreSQL server that a test may crash, and PostgreSQL's command-line tools.

use std::{
    os::unix::{fs::MetadataExt, process::CommandExt},
    path::PathBuf,
    process::{Command, Stdio},
};

use tempfile::TempDir;

/// PostgreSQL refuses to run as root, so root runs it as `nobody`.
const UNPRIVILEGED_USER_ID: u32 = 65534;

pub fn build_postgres_command(program: &str) -> Command {
    let output =
        Command::new("pg_config").arg("--bindir").output().expect("pg_config is not on PATH");
    Command::new(PathBuf::from(String::from_utf8(output.stdout).unwrap().trim()).join(program))
}

#[track_caller]
pub fn run_command(command: &mut Command) {
    assert!(command.stdout(Stdio::null()).status().unwrap().success(), "{command:?} failed");
}

pub struct PostgresCluster {
    pub url: String,
    pub directory: TempDir,
    options: String,
}

impl PostgresCluster {
    /// `extra_options` are flags of the `postgres` program.
    pub fn start(extra_options: &str) -> Self {
        let directory = TempDir::new().unwrap();
        if directory.path().metadata().unwrap().uid() == 0 {
            std::os::unix::fs::chown(&directory, Some(UNPRIVILEGED_USER_ID), None).unwrap();
        }
        let port = std::net::TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap().port();
        let options = format!("-p {port} -h 127.0.0.1 -c unix_socket_directories= {extra_options}");
        let cluster = Self {
            url: format!("postgres://madang@127.0.0.1:{port}/postgres"),
            directory,
            options,
        };
        run_command(cluster.build_command("initdb").args([
            "--username=madang",
            "--auth=trust",
            "--encoding=UTF8",
            "--locale=C",
            "--no-sync",
        ]));
        cluster.resume();
        cluster
    }

    /// Stops without a checkpoint, so that the next start runs crash recovery.
    pub fn crash(&self) {
        run_command(self.build_command("pg_ctl").args(["stop", "--mode=immediate"]));
    }

    pub fn resume(&self) {
        run_command(self.build_command("pg_ctl").args([
            "start",
            "--log=server.log",
            "--options",
            &self.options,
        ]));
    }

    fn build_command(&self, program: &str) -> Command {
        let mut command = build_postgres_command(program);
        let owner_id = self.directory.path().metadata().unwrap().uid();
        command.uid(owner_id).current_dir(&self.directory).env("PGDATA", "data");
        command
    }
}

impl Drop for PostgresCluster {
    fn drop(&mut self) {
        // Fails when the test panicked while the server was stopped.
        let _ = self.build_command("pg_ctl").args(["stop", "--mode=immediate"]).output();
    }
}
