use chrono::TimeDelta;
use clap::Parser;
use futures_util::future::join_all;
use madang_server::{
    auth::{issue_reset_code, send_reset_code},
    config::Config,
    state::AppState,
};
use serde_json::{Value, json};

use crate::support::{PASSWORD, TestApp, TestClient, TestResponse};

const NEW_PASSWORD: &str = "a different password";

fn build_sign_up(join_code: &str) -> Value {
    json!({ "name": "Kim Minsu", "email": "minsu@madang.example", "password": PASSWORD, "joinCode": join_code })
}

async fn log_in(app: &TestApp, email: &str, password: &str) -> TestResponse {
    app.anonymous().post("/auth/login", json!({ "email": email, "password": password })).await
}

async fn request_reset_code(app: &TestApp, member: &TestClient) -> String {
    app.anonymous()
        .post("/auth/password-reset", json!({ "email": member.email }))
        .await
        .expect_success();
    app.smtp.wait_for_mail(&member.email).await.find_code()
}

async fn confirm_reset(app: &TestApp, member: &TestClient, code: &str) -> TestResponse {
    let body = json!({ "email": member.email, "code": code, "password": NEW_PASSWORD });
    app.anonymous().post("/auth/password-reset/confirm", body).await
}

#[tokio::test]
async fn sign_up_creates_a_pending_membership() {
    let app = TestApp::start().await;
    let building = app.create_building().await;

    let session = app
        .anonymous()
        .post("/auth/signup", build_sign_up(&building.join_code.to_lowercase()))
        .await
        .expect_success();

    let account = app.anonymous().with_token(&session["token"]).get("/me").await.expect_success();
    assert_eq!(account["memberships"][0]["status"], "pending");
    assert_eq!(account["memberships"][0]["building"]["utcOffsetMinutes"], 540);
}

#[tokio::test]
async fn sign_up_refuses_an_unknown_join_code() {
    let app = TestApp::start().await;

    let error = app
        .anonymous()
        .post("/auth/signup", build_sign_up("UNKNOWN"))
        .await
        .expect_error(422, "invalid_join_code");

    assert!(error["fields"]["joinCode"].is_string());
    assert_eq!(app.count_rows("SELECT count(*) FROM users").await, 0);
}

#[tokio::test]
async fn sign_up_refuses_a_short_password_in_the_requested_language() {
    let app = TestApp::start().await;
    let mut body = build_sign_up(&app.create_building().await.join_code);
    body["password"] = json!("123456789");

    let error = app
        .anonymous()
        .with_language("ko-KR")
        .post("/auth/signup", body)
        .await
        .expect_error(422, "invalid_input");

    assert_eq!(error["fields"], json!({ "password": "10자 이상 입력해 주세요." }));
}

#[tokio::test]
async fn sign_up_refuses_a_taken_email_in_another_case() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let mut body = build_sign_up(&building.join_code);
    body["email"] = json!(format!(" {} ", building.manager.email.to_uppercase()));

    app.anonymous().post("/auth/signup", body).await.expect_error(409, "email_taken");

    assert_eq!(app.count_rows("SELECT count(*) FROM users").await, 1);
}

#[tokio::test]
async fn wrong_join_codes_are_throttled() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        app.anonymous().post("/auth/signup", build_sign_up("UNKNOWN")).await;
    }

    app.anonymous()
        .post("/auth/signup", build_sign_up("UNKNOWN"))
        .await
        .expect_error(429, "too_many_attempts");
}

#[tokio::test]
async fn login_returns_a_working_token() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    let session = log_in(&app, &manager.email, PASSWORD).await.expect_success();

    let account = manager.with_token(&session["token"]).get("/me").await.expect_success();
    assert_eq!(account["user"], session["user"]);
}

#[tokio::test]
async fn login_answers_a_wrong_password_and_an_unknown_email_alike() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    let wrong_password =
        log_in(&app, &manager.email, "wrong").await.expect_error(401, "invalid_credentials");
    let unknown_email = log_in(&app, "nobody@madang.example", "wrong")
        .await
        .expect_error(401, "invalid_credentials");

    assert_eq!(wrong_password, unknown_email);
}

#[tokio::test]
async fn concurrent_failed_logins_cannot_pass_the_limit() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    let responses = join_all((0..25).map(|_| log_in(&app, &manager.email, "wrong"))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 401).count(), 10);
    log_in(&app, &manager.email, PASSWORD).await.expect_error(429, "too_many_attempts");
}

#[tokio::test]
async fn the_login_throttle_expires() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    log_in(&app, &manager.email, "wrong").await;

    app.execute_sql("UPDATE throttle_counters SET attempt_count = 99, expires_at = now()").await;

    log_in(&app, &manager.email, PASSWORD).await.expect_success();
}

#[tokio::test]
async fn logout_ends_only_its_own_session() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let other_device = building.create_session(&building.manager).await;

    building.manager.post("/auth/logout", json!({})).await.expect_success();

    building.manager.get("/me").await.expect_error(401, "unauthenticated");
    other_device.get("/me").await.expect_success();
}

#[tokio::test]
async fn an_expired_session_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    app.execute_sql("UPDATE sessions SET expires_at = now()").await;

    manager.get("/me").await.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn an_emailed_code_sets_the_password_and_ends_sessions() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let code = request_reset_code(&app, &manager).await;

    confirm_reset(&app, &manager, &code).await.expect_success();

    manager.get("/me").await.expect_error(401, "unauthenticated");
    log_in(&app, &manager.email, NEW_PASSWORD).await.expect_success();
}

#[tokio::test]
async fn a_reset_code_works_once() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let code = request_reset_code(&app, &manager).await;
    confirm_reset(&app, &manager, &code).await.expect_success();

    confirm_reset(&app, &manager, &code).await.expect_error(422, "invalid_reset_code");
}

#[tokio::test]
async fn an_expired_reset_code_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let code = request_reset_code(&app, &manager).await;

    app.execute_sql("UPDATE password_reset_codes SET expires_at = now()").await;

    confirm_reset(&app, &manager, &code).await.expect_error(422, "invalid_reset_code");
    log_in(&app, &manager.email, PASSWORD).await.expect_success();
}

#[tokio::test]
async fn wrong_reset_codes_are_throttled() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let code = request_reset_code(&app, &manager).await;
    for _ in 0..5 {
        confirm_reset(&app, &manager, "wrong").await;
    }

    confirm_reset(&app, &manager, &code).await.expect_error(429, "too_many_attempts");
}

#[tokio::test]
async fn a_reset_request_for_an_unknown_email_succeeds_and_sends_nothing() {
    let app = TestApp::start().await;

    app.anonymous()
        .post("/auth/password-reset", json!({ "email": "nobody@madang.example" }))
        .await
        .expect_success();

    app.wait_for_jobs().await;
    assert!(app.smtp.list_mails("nobody@madang.example").is_empty());
}

#[tokio::test]
async fn a_reset_request_without_smtp_keeps_the_issued_code() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let mut connection = app.pool.acquire().await.unwrap();
    let code =
        issue_reset_code(&mut connection, manager.user_id, TimeDelta::days(3)).await.unwrap();
    let storage_directory = tempfile::TempDir::new().unwrap();
    let config = Config::parse_from([
        "serve".to_owned(),
        format!("--database-url={}", app.database.url),
        format!("--storage-url=file://{}", storage_directory.path().display()),
    ]);
    let state_without_smtp = AppState::new(config, app.state.push_sender.clone()).unwrap();

    send_reset_code(&state_without_smtp, manager.user_id).await.unwrap_err();

    let request = json!({ "email": manager.email, "code": code, "password": NEW_PASSWORD });
    app.anonymous().post("/auth/password-reset/confirm", request).await.expect_success();
}
