use madang_server::jobs::delete_expired_data;
use serde_json::json;

use crate::support::{TestApp, wait_until};

async fn wait_for_health_status(app: &TestApp, expected_status: u16) {
    wait_until("the health status", async || {
        (app.anonymous().get("/health").await.status == expected_status).then_some(())
    })
    .await;
}

#[tokio::test]
async fn health_succeeds_once_the_workers_run() {
    let app = TestApp::start().await;

    wait_for_health_status(&app, 200).await;

    assert_eq!(app.count_rows("SELECT count(*) FROM apalis.workers").await, 2);
}

#[tokio::test]
async fn a_mail_is_retried_until_the_smtp_server_returns() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    app.smtp.set_stopped(true);
    manager.post("/auth/password-reset", json!({ "email": manager.email })).await.expect_success();
    let retry_query = "SELECT count(*) - 1 FROM apalis.jobs";
    wait_until("a retry", async || (app.count_rows(retry_query).await > 0).then_some(())).await;

    app.smtp.set_stopped(false);

    assert_eq!(
        app.smtp.wait_for_mail(&manager.email).await.subject,
        "Your Madang password reset code"
    );
}

#[tokio::test]
async fn cleanup_deletes_only_expired_sessions() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    app.execute_sql("UPDATE sessions SET expires_at = now() - interval '1 second'").await;
    let active = building.create_session(&building.manager).await;

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(app.count_rows("SELECT count(*) FROM sessions").await, 1);
    active.get("/me").await.expect_success();
}
