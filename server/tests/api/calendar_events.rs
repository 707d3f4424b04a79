use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestClient};

const EVENTS_PATH: &str = "B/calendar-events";

fn build_event(source: &str, start: &str, end: &str) -> Value {
    json!({ "id": Uuid::new_v4(), "source": source, "title": "Dentist", "start": start, "end": end, "allDay": !start.contains('T') })
}

fn build_all_day_event(source: &str) -> Value {
    build_event(source, "2027-03-01", "2027-03-01")
}

async fn create_event(member: &TestClient, event: Value) -> String {
    format!("{EVENTS_PATH}/{}", member.post(EVENTS_PATH, event).await.expect_id())
}

pub async fn list_items_on(member: &TestClient, date: &str) -> Vec<Value> {
    let page = member.get(&format!("{EVENTS_PATH}?from={date}&to={date}")).await.expect_success();
    page["items"].as_array().unwrap().clone()
}

/// Counts the items on each of 28 February and 1, 2 and 3 March 2027.
pub async fn count_items_per_day(member: &TestClient) -> Vec<usize> {
    let mut counts = Vec::new();
    for date in ["2027-02-28", "2027-03-01", "2027-03-02", "2027-03-03"] {
        counts.push(list_items_on(member, date).await.len());
    }
    counts
}

#[tokio::test]
async fn a_building_event_is_listed_for_every_member() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    create_event(&building.manager, build_all_day_event("building")).await;

    let items = list_items_on(&building.add_tenant("Mina").await, "2027-03-01").await;

    assert_eq!(items[0]["source"], "building");
}

#[tokio::test]
async fn a_personal_event_does_not_exist_for_a_manager() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Mina").await;
    let path = create_event(&tenant, build_all_day_event("personal")).await;

    assert!(list_items_on(&building.manager, "2027-03-01").await.is_empty());
    building.manager.get(&path).await.expect_error(404, "not_found");
    building.manager.patch(&path, json!({ "title": "Seen" })).await.expect_error(404, "not_found");
    building.manager.delete(&path).await.expect_error(404, "not_found");
    assert_eq!(tenant.get(&path).await.expect_success()["title"], "Dentist");
}

#[tokio::test]
async fn a_personal_event_is_announced_to_its_owner_only() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Mina").await;
    let mut manager_socket = building.manager.connect_socket().await;
    let building_event = build_all_day_event("building");

    create_event(&tenant, build_all_day_event("personal")).await;
    create_event(&building.manager, building_event.clone()).await;

    let first_change = manager_socket.wait_for_event("resource:changed").await;
    assert_eq!(first_change.payload["id"], building_event["id"]);
}

#[tokio::test]
async fn a_tenant_cannot_add_a_building_event() {
    let app = TestApp::start().await;
    let tenant = app.create_building().await.add_tenant("Mina").await;

    tenant
        .post(EVENTS_PATH, build_all_day_event("building"))
        .await
        .expect_error(403, "manager_required");

    assert!(list_items_on(&tenant, "2027-03-01").await.is_empty());
}

#[tokio::test]
async fn a_tenant_cannot_change_a_building_event() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Mina").await;
    let path = create_event(&building.manager, build_all_day_event("building")).await;

    tenant.patch(&path, json!({ "title": "Party" })).await.expect_error(403, "manager_required");
    tenant.delete(&path).await.expect_error(403, "manager_required");

    assert_eq!(tenant.get(&path).await.expect_success()["title"], "Dentist");
}

#[tokio::test]
async fn an_event_of_another_building_is_unknown() {
    let app = TestApp::start().await;
    let path =
        create_event(&app.create_building().await.manager, build_all_day_event("building")).await;
    let foreign_manager = app.create_building().await.manager;

    foreign_manager.delete(&path).await.expect_error(404, "not_found");
    assert!(list_items_on(&foreign_manager, "2027-03-01").await.is_empty());
}

#[tokio::test]
async fn an_all_day_event_is_stored_as_dates() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    create_event(&manager, build_all_day_event("personal")).await;

    app.execute_sql("UPDATE buildings SET time_zone = 'America/Los_Angeles'").await;

    assert_eq!(count_items_per_day(&manager).await, [0, 1, 0, 0]);
    assert_eq!(list_items_on(&manager, "2027-03-01").await[0]["start"], "2027-03-01");
}

#[tokio::test]
async fn a_multi_day_event_is_listed_on_each_local_date() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    create_event(
        &manager,
        build_event("personal", "2027-02-28T15:30:00Z", "2027-03-02T01:00:00+09:00"),
    )
    .await;

    assert_eq!(count_items_per_day(&manager).await, [0, 1, 1, 0]);
}

#[tokio::test]
async fn an_event_that_ends_at_midnight_is_not_listed_on_the_next_day() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    create_event(
        &manager,
        build_event("personal", "2027-03-01T22:00:00+09:00", "2027-03-02T00:00:00+09:00"),
    )
    .await;

    assert_eq!(count_items_per_day(&manager).await, [0, 1, 0, 0]);
}

#[tokio::test]
async fn an_event_that_ends_before_it_starts_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let event = build_event("personal", "2027-03-01T10:00:00+09:00", "2027-03-01T09:00:00+09:00");

    let error = manager.post(EVENTS_PATH, event).await.expect_error(422, "end_before_start");

    assert_eq!(error["fields"]["end"], "The event can't end before it starts.");
    assert!(list_items_on(&manager, "2027-03-01").await.is_empty());
}

#[tokio::test]
async fn an_edit_changes_only_the_given_fields() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let path = create_event(&manager, build_all_day_event("personal")).await;

    let event = manager.patch(&path, json!({ "end": "2027-03-02" })).await.expect_success();

    assert_eq!(event["title"], "Dentist");
    assert_eq!(count_items_per_day(&manager).await, [0, 1, 1, 0]);
}

#[tokio::test]
async fn an_empty_note_removes_the_note() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let path = create_event(&manager, build_all_day_event("personal")).await;
    manager.patch(&path, json!({ "note": "Bring the card" })).await.expect_success();

    let event = manager.patch(&path, json!({ "note": "" })).await.expect_success();

    assert_eq!(event["note"], Value::Null);
}

#[tokio::test]
async fn concurrent_creates_with_one_id_store_one_event() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let event = build_all_day_event("personal");

    let (first, second) =
        tokio::join!(manager.post(EVENTS_PATH, event.clone()), manager.post(EVENTS_PATH, event));

    assert_eq!(first.expect_success(), second.expect_success());
    assert_eq!(list_items_on(&manager, "2027-03-01").await.len(), 1);
}

#[tokio::test]
async fn a_replayed_create_does_not_restore_a_deleted_event() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let event = build_all_day_event("personal");
    manager.delete(&create_event(&manager, event.clone()).await).await.expect_success();

    manager.post(EVENTS_PATH, event).await.expect_success();

    assert!(list_items_on(&manager, "2027-03-01").await.is_empty());
}

#[tokio::test]
async fn reusing_the_id_of_another_member_discloses_nothing() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let event = build_all_day_event("personal");
    create_event(&building.add_tenant("Mina").await, event.clone()).await;

    building.manager.post(EVENTS_PATH, event).await.expect_error(409, "id_in_use");

    assert!(list_items_on(&building.manager, "2027-03-01").await.is_empty());
}

#[tokio::test]
async fn pages_continue_through_items_with_the_same_start() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    for _ in 0..3 {
        create_event(&manager, build_all_day_event("personal")).await;
    }
    let path = format!("{EVENTS_PATH}?from=2027-03-01&to=2027-03-01&limit=2");

    let first_page = manager.get(&path).await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = manager.get(&format!("{path}&cursor={cursor}")).await.expect_success();

    assert_eq!(
        second_page,
        json!({ "items": [list_items_on(&manager, "2027-03-01").await[2]], "nextCursor": null })
    );
}

#[tokio::test]
async fn a_reversed_date_range_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    manager
        .get("B/calendar-events?from=2027-03-02&to=2027-03-01")
        .await
        .expect_error(422, "invalid_date_range");
}
