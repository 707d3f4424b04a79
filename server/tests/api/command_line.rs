use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::TempDir;
use uuid::Uuid;

use crate::support::{
    PASSWORD, ServerProcess, SmtpServer, TestBuilding, TestDatabase, build_command, wait_until,
};

struct Installation {
    database: TestDatabase,
    directory: TempDir,
}

impl Installation {
    async fn create() -> Self {
        Self { database: TestDatabase::create().await, directory: TempDir::new().unwrap() }
    }

    async fn start_server(&self, variables: &[(&str, &str)]) -> ServerProcess {
        let storage_url = format!("file://{}", self.directory.path().display());
        ServerProcess::start(
            &[&[("DATABASE_URL", &*self.database.url), ("STORAGE_URL", &storage_url)], variables]
                .concat(),
        )
        .await
    }

    async fn create_building(&self, server: &ServerProcess) -> TestBuilding {
        TestBuilding::create(
            &PgPool::connect(&self.database.url).await.unwrap(),
            server.anonymous(),
        )
        .await
    }
}

#[tokio::test]
async fn the_first_manager_signs_in_with_the_printed_code() {
    let installation = Installation::create().await;
    let output = build_command("create-building", &[("DATABASE_URL", &installation.database.url)])
        .args(["--name=Garam", "--manager-name=Park", "--manager-email=Park@madang.example"])
        .output()
        .await
        .unwrap();
    let created: Value = serde_json::from_slice(&output.stdout).unwrap();
    let server = installation.start_server(&[]).await;

    let credentials = json!({ "email": "park@madang.example", "code": created["passwordResetCode"], "password": PASSWORD });
    server
        .anonymous()
        .post("/auth/password-reset/confirm", credentials.clone())
        .await
        .expect_success();
    let session = server.anonymous().post("/auth/login", credentials).await.expect_success();

    let account =
        server.anonymous().with_token(&session["token"]).get("/me").await.expect_success();
    assert_eq!(account["memberships"][0]["buildingId"], created["buildingId"]);
    assert_eq!(account["memberships"][0]["role"], "manager");
}

#[tokio::test]
async fn a_missing_or_wrong_setting_stops_start_up_and_is_named() {
    let installation = Installation::create().await;
    let valid = ("DATABASE_URL", &*installation.database.url);
    let mail_from = ("MAIL_FROM", "office@madang.example");
    let cases: [(&str, &[(&str, &str)]); 9] = [
        ("DATABASE_URL", &[]),
        ("DATABASE_URL", &[("DATABASE_URL", "not a URL")]),
        ("LISTEN_ADDRESS", &[valid, ("LISTEN_ADDRESS", "no port")]),
        ("TRUSTED_PROXIES", &[valid, ("LISTEN_ADDRESS", "0.0.0.0:0")]),
        ("TLS_KEY_PATH", &[valid, ("TLS_CERTIFICATE_PATH", "certificate.pem")]),
        (
            "TLS_CERTIFICATE_PATH",
            &[valid, ("TLS_CERTIFICATE_PATH", "a.pem"), ("TLS_KEY_PATH", "b.pem")],
        ),
        ("STORAGE_URL", &[valid, ("STORAGE_URL", "ftp://localhost/images")]),
        ("SMTP_URL", &[valid, mail_from, ("SMTP_URL", "not a URL")]),
        ("MAIL_FROM", &[valid, ("MAIL_FROM", "not an address")]),
    ];

    for (expected_name, variables) in cases {
        let output = build_command("serve", variables)
            .current_dir(installation.directory.path())
            .output()
            .await
            .unwrap();

        let message = String::from_utf8_lossy(&output.stderr);
        assert!(!output.status.success());
        assert!(message.contains(expected_name), "expected {expected_name} in: {message}");
    }
}

#[tokio::test]
async fn serves_https_with_the_configured_certificate() {
    let installation = Installation::create().await;
    let identity = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
    let pem_path = installation.directory.path().join("identity.pem");
    std::fs::write(&pem_path, identity.cert.pem() + &identity.signing_key.serialize_pem()).unwrap();
    let pem_path = pem_path.to_str().unwrap();
    let server = installation
        .start_server(&[("TLS_CERTIFICATE_PATH", pem_path), ("TLS_KEY_PATH", pem_path)])
        .await;
    let root = reqwest::Certificate::from_der(identity.cert.der()).unwrap();
    let client = reqwest::Client::builder().no_proxy().tls_certs_only([root]).build().unwrap();

    let response = client.get(format!("https://{}/me", server.address)).send().await.unwrap();

    assert_eq!(response.status(), 401);
}

#[tokio::test]
async fn sigterm_closes_sockets_without_a_disconnect_packet_and_exits_cleanly() {
    let installation = Installation::create().await;
    let mut server = installation.start_server(&[]).await;
    let mut socket = installation.create_building(&server).await.manager.connect_socket().await;

    let status = server.terminate().await;

    assert!(status.success());
    assert_eq!(socket.receive_packet().await, None);
}

#[tokio::test]
async fn logs_hold_no_token_password_reset_code_or_message_body() {
    let installation = Installation::create().await;
    let smtp = SmtpServer::start().await;
    let mut server = installation
        .start_server(&[
            ("RUST_LOG", "debug"),
            ("SMTP_URL", &smtp.url),
            ("MAIL_FROM", "office@madang.example"),
        ])
        .await;
    let building = installation.create_building(&server).await;
    let (manager, tenant) = (&building.manager, building.add_tenant("Tenant").await);
    let message_body = "a private message";

    let session = manager
        .post("/auth/login", json!({ "email": manager.email, "password": PASSWORD }))
        .await
        .expect_success();
    let conversation_id =
        manager.post("B/conversations", json!({ "userId": tenant.user_id })).await.expect_id();
    let message =
        json!({ "id": Uuid::new_v4(), "conversationId": conversation_id, "body": message_body });
    assert_eq!(manager.connect_socket().await.emit("message:send", message).await["sequence"], 1);
    manager.post("/auth/password-reset", json!({ "email": manager.email })).await.expect_success();
    let code = smtp.wait_for_mail(&manager.email).await.find_code();
    manager
        .post(
            "/auth/password-reset/confirm",
            json!({ "email": manager.email, "code": code, "password": PASSWORD }),
        )
        .await
        .expect_success();
    server.terminate().await;

    let log = wait_until("the last log line", async || {
        Some(server.read_log()).filter(|log| log.contains(r#""message":"stopped""#))
    })
    .await;
    for secret in [
        session["token"].as_str().unwrap(),
        manager.token.as_deref().unwrap(),
        PASSWORD,
        &code,
        message_body,
    ] {
        assert!(!log.contains(secret), "the log holds {secret}");
    }
}

#[tokio::test]
async fn end_sessions_signs_out_only_the_named_account() {
    let installation = Installation::create().await;
    let server = installation.start_server(&[]).await;
    let building = installation.create_building(&server).await;
    let tenant = building.add_tenant("Tenant").await;

    let mut command =
        build_command("end-sessions", &[("DATABASE_URL", &installation.database.url)]);
    command.args(["--email", &tenant.email]).output().await.unwrap();

    tenant.get("/me").await.expect_error(401, "unauthenticated");
    building.manager.get("/me").await.expect_success();
}
