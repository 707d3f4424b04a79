//! Calendar items that derive from notices and votes.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    calendar_events::{count_items_per_day, list_items_on},
    support::{TestApp, TestClient},
};

const EVENT_DATE: &str = "2100-05-10";
/// 00:30 on `EVENT_DATE` in Seoul.
const EVENT_START: &str = "2100-05-09T15:30:00Z";

async fn create_notice(manager: &TestClient, status: &str) -> Uuid {
    let notice = json!({ "title": "Water shut-off", "body": "All floors.", "type": "maintenance", "status": status, "eventStart": EVENT_START });
    manager.post("B/notices", notice).await.expect_id()
}

pub fn build_vote(status: &str) -> Value {
    json!({
        "title": "Repaint the lobby",
        "description": "",
        "options": [{ "label": "Yes" }, { "label": "No" }],
        "deadline": EVENT_START,
        "thresholdPct": 50,
        "showLiveTally": false,
        "status": status,
    })
}

async fn create_vote(app: &TestApp, status: &str) -> (TestClient, Uuid) {
    let building = app.create_building().await;
    building.add_owner("Owner", 50.0).await;
    let vote_id = building.manager.post("B/votes", build_vote(status)).await.expect_id();
    (building.manager, vote_id)
}

#[tokio::test]
async fn a_notice_published_after_midnight_in_seoul_is_listed_on_that_date_only() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    create_notice(&manager, "published").await;

    app.execute_sql("UPDATE notices SET published_at = '2027-03-01T00:30:00+09:00'").await;

    assert_eq!(count_items_per_day(&manager).await, [0, 1, 0, 0]);
    assert_eq!(list_items_on(&manager, "2027-03-01").await[0]["allDay"], true);
}

#[tokio::test]
async fn a_notice_is_listed_on_its_event_date() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let notice_id = create_notice(&manager, "published").await;

    let items = list_items_on(&manager, EVENT_DATE).await;

    assert_eq!((&items[0]["source"], &items[0]["sourceId"]), (&json!("notice"), &json!(notice_id)));
}

#[tokio::test]
async fn a_draft_notice_is_not_listed() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    create_notice(&manager, "draft").await;

    assert!(list_items_on(&manager, EVENT_DATE).await.is_empty());
}

#[tokio::test]
async fn editing_a_notice_moves_its_item() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let notice_id = create_notice(&manager, "published").await;

    manager
        .patch(
            &format!("B/notices/{notice_id}"),
            json!({ "eventStart": "2100-05-11T10:00:00+09:00" }),
        )
        .await
        .expect_success();

    assert!(list_items_on(&manager, EVENT_DATE).await.is_empty());
    assert_eq!(list_items_on(&manager, "2100-05-11").await.len(), 1);
}

#[tokio::test]
async fn deleting_a_notice_removes_both_items() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let notice_id = create_notice(&manager, "published").await;

    manager.delete(&format!("B/notices/{notice_id}")).await.expect_success();

    let page =
        manager.get("B/calendar-events?from=2000-01-01&to=2100-12-31").await.expect_success();
    assert_eq!(page["items"], json!([]));
}

#[tokio::test]
async fn an_open_vote_is_listed_at_its_deadline() {
    let app = TestApp::start().await;
    let (manager, vote_id) = create_vote(&app, "open").await;

    let items = list_items_on(&manager, EVENT_DATE).await;

    assert_eq!((&items[0]["source"], &items[0]["sourceId"]), (&json!("vote"), &json!(vote_id)));
}

#[tokio::test]
async fn a_draft_vote_is_not_listed() {
    let app = TestApp::start().await;
    let (manager, _) = create_vote(&app, "draft").await;

    assert!(list_items_on(&manager, EVENT_DATE).await.is_empty());
}

#[tokio::test]
async fn cancelling_a_vote_removes_its_deadline() {
    let app = TestApp::start().await;
    let (manager, vote_id) = create_vote(&app, "open").await;

    manager.post(&format!("B/votes/{vote_id}/cancel"), json!({})).await.expect_success();

    assert!(list_items_on(&manager, EVENT_DATE).await.is_empty());
}
