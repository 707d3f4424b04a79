//! History and the daily limit.

use futures_util::future::join_all;
use serde_json::{Value, json};

use super::fixture::{Fixture, post_question};
use crate::support::{PASSWORD, TestClient};

const QUESTION: &str = "Where can I park?";

async fn get_history(client: &TestClient) -> Value {
    client.get("B/assistant-turns").await.expect_success()
}

async fn exhaust_quota(fixture: &Fixture) {
    post_question(&fixture.tenant, QUESTION).await.expect_success();
    fixture.app.execute_sql("UPDATE assistant_quotas SET question_count = 30").await;
}

#[tokio::test]
async fn history_holds_the_answer_and_its_sources() {
    let fixture = Fixture::create().await;
    let notice_id = fixture.add_notice("Parking", "Park on B2.", None).await;

    post_question(&fixture.tenant, QUESTION).await.expect_success();

    let turn = &get_history(&fixture.tenant).await["items"][0];
    assert_eq!((&turn["question"], &turn["answer"]), (&json!(QUESTION), &json!("Park on B2.")));
    assert_eq!(turn["sources"], json!([{ "kind": "notice", "id": notice_id, "title": "Parking" }]));
}

#[tokio::test]
async fn history_is_paged_newest_first() {
    let fixture = Fixture::create().await;
    for question in ["older", "newer"] {
        post_question(&fixture.tenant, question).await.expect_success();
    }

    let first = fixture.tenant.get("B/assistant-turns?limit=1").await.expect_success();
    let cursor = first["nextCursor"].as_str().unwrap();
    let second =
        fixture.tenant.get(&format!("B/assistant-turns?cursor={cursor}")).await.expect_success();

    assert_eq!(first["items"][0]["question"], "newer");
    assert_eq!(second["items"][0]["question"], "older");
}

#[tokio::test]
async fn history_is_private() {
    let fixture = Fixture::create().await;

    post_question(&fixture.tenant, QUESTION).await.expect_success();

    assert_eq!(get_history(&fixture.building.manager).await["items"], json!([]));
}

#[tokio::test]
async fn history_is_deleted_with_the_account() {
    let fixture = Fixture::create().await;
    post_question(&fixture.tenant, QUESTION).await.expect_success();

    let body = json!({ "password": PASSWORD });
    fixture.tenant.send_json(reqwest::Method::DELETE, "/me", body).await.expect_success();

    assert_eq!(fixture.app.count_rows("SELECT count(*) FROM assistant_turns").await, 0);
}

#[tokio::test]
async fn a_question_lowers_the_remaining_count() {
    let fixture = Fixture::create().await;

    let turn = post_question(&fixture.tenant, QUESTION).await.expect_success();

    assert_eq!(turn["quota"], json!({ "limit": 30, "remaining": 29 }));
    assert_eq!(get_history(&fixture.tenant).await["quota"], turn["quota"]);
}

#[tokio::test]
async fn exactly_thirty_of_fifty_concurrent_questions_are_answered() {
    let fixture = Fixture::create().await;

    let responses = join_all((0..50).map(|_| post_question(&fixture.tenant, QUESTION))).await;

    let count_status =
        |status| responses.iter().filter(|response| response.status == status).count();
    assert_eq!((count_status(200), count_status(429)), (30, 20));
    assert_eq!(fixture.app.count_rows("SELECT count(*) FROM assistant_turns").await, 30);
}

#[tokio::test]
async fn the_limit_is_explained_in_the_language_of_the_user() {
    let fixture = Fixture::create().await;
    exhaust_quota(&fixture).await;

    let response = post_question(&fixture.tenant.with_language("ko"), QUESTION).await;

    let error = response.expect_error(429, "assistant_limit_reached");
    assert!(error["message"].as_str().unwrap().contains("내일"));
}

#[tokio::test]
async fn the_limit_resets_on_the_next_date() {
    let fixture = Fixture::create().await;
    exhaust_quota(&fixture).await;
    fixture.app.execute_sql("UPDATE assistant_quotas SET local_date = local_date - 1").await;

    let turn = post_question(&fixture.tenant, QUESTION).await.expect_success();

    assert_eq!(turn["quota"]["remaining"], 29);
}

#[tokio::test]
async fn a_failed_request_uses_no_quota() {
    let fixture = Fixture::create().await;
    fixture.app.execute_sql("ALTER TABLE assistant_turns ADD CHECK (false)").await;

    assert_eq!(post_question(&fixture.tenant, QUESTION).await.status, 500);

    assert_eq!(get_history(&fixture.tenant).await["quota"]["remaining"], 30);
}

#[tokio::test]
async fn an_empty_question_is_refused() {
    let fixture = Fixture::create().await;

    post_question(&fixture.tenant, " ").await.expect_error(422, "invalid_input");

    assert_eq!(get_history(&fixture.tenant).await["items"], json!([]));
}
