use chrono::{TimeDelta, Utc};
use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestClient, TestResponse};

/// Publishes a general notice. `overrides` replaces fields of the request.
pub async fn create_notice(manager: &TestClient, title: &str, overrides: Value) -> TestResponse {
    let mut request = json!({ "title": title, "body": "Details follow.", "type": "general", "status": "published" });
    request.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    manager.post("B/notices", request).await
}

pub async fn publish_notice(manager: &TestClient, title: &str) -> Uuid {
    create_notice(manager, title, json!({})).await.expect_id()
}

pub async fn update_notice(manager: &TestClient, id: Uuid, changes: Value) -> TestResponse {
    manager.patch(&format!("B/notices/{id}"), changes).await
}

async fn pin_three_notices(manager: &TestClient) -> Vec<Uuid> {
    let mut ids = Vec::new();
    for title in ["Pin 1", "Pin 2", "Pin 3"] {
        ids.push(create_notice(manager, title, json!({ "pinned": true })).await.expect_id());
    }
    ids
}

/// Follows `nextCursor` to the end of the list.
async fn list_titles(client: &TestClient, query: &str) -> Vec<String> {
    let mut titles = Vec::new();
    let mut path = format!("B/notices?{query}");
    loop {
        let page = client.get(&path).await.expect_success();
        let items = page["items"].as_array().unwrap();
        titles.extend(items.iter().map(|notice| notice["title"].as_str().unwrap().to_owned()));
        match page["nextCursor"].as_str() {
            Some(cursor) => path = format!("B/notices?{query}&cursor={cursor}"),
            None => return titles,
        }
    }
}

#[tokio::test]
async fn every_page_size_lists_pinned_notices_first_then_the_newest() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    publish_notice(&manager, "Oldest").await;
    pin_three_notices(&manager).await;
    publish_notice(&manager, "Newer").await;
    publish_notice(&manager, "Newest").await;

    for query in ["limit=1", "limit=2", "limit=4", "limit=20", "limit=2&search=details"] {
        let expected = ["Pin 3", "Pin 2", "Pin 1", "Newest", "Newer", "Oldest"];
        assert_eq!(list_titles(&manager, query).await, expected, "{query}");
    }
}

#[tokio::test]
async fn the_type_filter_applies_to_pinned_notices_too() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    pin_three_notices(&manager).await;
    create_notice(&manager, "Concert", json!({ "type": "event" })).await.expect_success();

    assert_eq!(list_titles(&manager, "type=event").await, ["Concert"]);
}

#[tokio::test]
async fn search_matches_english_and_korean() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    publish_notice(&manager, "Elevators closed").await;
    create_notice(&manager, "청소 안내", json!({ "body": "지하주차장을 청소합니다." }))
        .await
        .expect_success();

    assert_eq!(list_titles(&manager, "search=elevator").await, ["Elevators closed"]);
    assert_eq!(list_titles(&manager, "search=주차").await, ["청소 안내"]);
}

#[tokio::test]
async fn search_follows_an_edit() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let id = publish_notice(&manager, "Elevator").await;

    update_notice(&manager, id, json!({ "title": "Escalator" })).await.expect_success();

    assert!(list_titles(&manager, "search=elevator").await.is_empty());
    assert_eq!(list_titles(&manager, "search=escalator").await, ["Escalator"]);
}

#[tokio::test]
async fn the_list_truncates_a_long_body_and_the_detail_does_not() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let id =
        create_notice(&manager, "Rules", json!({ "body": "가".repeat(301) })).await.expect_id();

    let list = manager.get("B/notices").await.expect_success();
    let detail = manager.get(&format!("B/notices/{id}")).await.expect_success();

    assert_eq!(list["items"][0]["body"], "가".repeat(300));
    assert_eq!(list["items"][0]["isBodyTruncated"], true);
    assert_eq!(detail["body"], "가".repeat(301));
}

#[tokio::test]
async fn only_managers_see_a_draft() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Tenant").await;

    let id =
        create_notice(&building.manager, "Plan", json!({ "status": "draft" })).await.expect_id();

    assert_eq!(list_titles(&building.manager, "status=draft").await, ["Plan"]);
    assert!(list_titles(&tenant, "").await.is_empty());
    assert!(list_titles(&tenant, "search=plan").await.is_empty());
    tenant.get("B/notices?status=draft").await.expect_error(403, "not_allowed");
    tenant.get(&format!("B/notices/{id}")).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn a_published_notice_cannot_return_to_draft() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let id = publish_notice(&manager, "Rules").await;

    let response = update_notice(&manager, id, json!({ "status": "draft" })).await;

    response.expect_error(409, "notice_already_published");
    assert_eq!(list_titles(&manager, "").await, ["Rules"]);
}

#[tokio::test]
async fn a_notice_is_unknown_in_another_building() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let id = publish_notice(&manager, "Rules").await;
    let path = format!("B/notices/{id}");
    let outsider = app.create_building().await.manager;

    let responses = [
        outsider.get(&path).await,
        outsider.patch(&path, json!({ "title": "Changed" })).await,
        outsider.delete(&path).await,
        create_notice(&outsider, "Changed", json!({ "id": id })).await,
        outsider.put(&format!("{path}/read"), json!({})).await,
        outsider.get(&format!("{path}/readership")).await,
    ];

    assert_eq!(responses.map(|response| response.status), [404; 6]);
    assert_eq!(list_titles(&manager, "").await, ["Rules"]);
}

#[tokio::test]
async fn a_fourth_pin_is_refused_and_changes_nothing() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    pin_three_notices(&manager).await;
    let id = publish_notice(&manager, "Fourth").await;

    let response = update_notice(&manager, id, json!({ "pinned": true, "title": "Changed" })).await;

    let error = response.expect_error(409, "pin_limit_reached");
    assert_eq!(error["message"], "Only 3 notices can be pinned. Unpin one first.");
    assert_eq!(list_titles(&manager, "").await, ["Pin 3", "Pin 2", "Pin 1", "Fourth"]);
}

#[tokio::test]
async fn ten_concurrent_pins_take_three_slots() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let ids = join_all((0..10).map(|_| publish_notice(&manager, "Rules"))).await;

    let pins = ids.iter().map(|&id| update_notice(&manager, id, json!({ "pinned": true })));
    let mut statuses: Vec<u16> =
        join_all(pins).await.iter().map(|response| response.status).collect();

    statuses.sort();
    assert_eq!(statuses, [200, 200, 200, 409, 409, 409, 409, 409, 409, 409]);
    assert_eq!(app.count_rows("SELECT count(pin_slot) FROM notices").await, 3);
}

#[tokio::test]
async fn editing_a_pinned_notice_keeps_its_position() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let ids = pin_three_notices(&manager).await;

    update_notice(&manager, ids[0], json!({ "pinned": true, "title": "Edited" }))
        .await
        .expect_success();

    assert_eq!(list_titles(&manager, "").await, ["Pin 3", "Pin 2", "Edited"]);
}

#[tokio::test]
async fn unpinning_frees_a_pin() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let ids = pin_three_notices(&manager).await;

    update_notice(&manager, ids[1], json!({ "pinned": false })).await.expect_success();

    create_notice(&manager, "Pin 4", json!({ "pinned": true })).await.expect_success();
    assert_eq!(list_titles(&manager, "").await, ["Pin 4", "Pin 3", "Pin 1", "Pin 2"]);
}

#[tokio::test]
async fn deleting_frees_a_pin() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let ids = pin_three_notices(&manager).await;

    manager.delete(&format!("B/notices/{}", ids[1])).await.expect_success();

    create_notice(&manager, "Pin 4", json!({ "pinned": true })).await.expect_success();
    assert_eq!(list_titles(&manager, "").await, ["Pin 4", "Pin 3", "Pin 1"]);
}

#[tokio::test]
async fn a_draft_takes_its_pin_when_it_is_published() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let request = json!({ "status": "draft", "pinned": true });
    let draft = create_notice(&manager, "Plan", request).await;
    assert_eq!(draft.body["pinned"], false);

    let notice = update_notice(&manager, draft.expect_id(), json!({ "status": "published" })).await;

    assert_eq!(notice.expect_success()["pinned"], true);
}

#[tokio::test]
async fn a_deleted_notice_cannot_be_read_or_revived() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let id = publish_notice(&manager, "Rules").await;

    manager.delete(&format!("B/notices/{id}")).await.expect_success();

    manager.get(&format!("B/notices/{id}")).await.expect_error(404, "not_found");
    update_notice(&manager, id, json!({ "status": "published" }))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn an_event_that_ends_before_it_starts_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let event = json!({ "eventStart": "2027-03-01T10:00:00Z", "eventEnd": "2027-03-01T09:00:00Z" });

    let error =
        create_notice(&manager, "Drill", event).await.expect_error(422, "event_ends_before_start");

    assert_eq!(error["fields"]["eventEnd"], "The end can't be before the start.");
    assert_eq!(app.count_rows("SELECT count(*) FROM notices").await, 0);
}

#[tokio::test]
async fn an_edit_is_validated_against_the_stored_event() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let event = json!({ "eventStart": "2027-03-01T09:00:00Z", "eventEnd": "2027-03-01T10:00:00Z" });
    let id = create_notice(&manager, "Drill", event).await.expect_id();

    let response = update_notice(&manager, id, json!({ "eventStart": null })).await;

    response.expect_error(422, "event_start_required");
}

#[tokio::test]
async fn null_removes_the_event_and_an_absent_field_keeps_it() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let start = json!(Utc::now() + TimeDelta::days(1));
    let id = create_notice(&manager, "Drill", json!({ "eventStart": start })).await.expect_id();

    let renamed = update_notice(&manager, id, json!({ "title": "Fire drill" })).await;
    let cleared = update_notice(&manager, id, json!({ "eventStart": null })).await;

    assert!(renamed.expect_success()["eventStart"].is_string());
    assert!(cleared.expect_success()["eventStart"].is_null());
}

#[tokio::test]
async fn only_a_content_change_marks_a_notice_as_edited() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let id = publish_notice(&manager, "Rules").await;

    let pinned = update_notice(&manager, id, json!({ "pinned": true, "title": "Rules" })).await;
    let renamed = update_notice(&manager, id, json!({ "title": "New rules" })).await;

    assert!(pinned.expect_success()["editedAt"].is_null());
    assert!(renamed.expect_success()["editedAt"].is_string());
}

#[tokio::test]
async fn members_fetch_a_notices_image_only_while_it_is_published() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let (manager, tenant) = (&building.manager, building.add_tenant("Tenant").await);
    let image_id = manager.upload_image().await;
    let draft = json!({ "status": "draft", "images": [image_id] });
    let id = create_notice(manager, "Map", draft).await.expect_id();
    assert_eq!(tenant.get_image_status(image_id).await, 404);

    update_notice(manager, id, json!({ "status": "published" })).await.expect_success();
    assert_eq!(tenant.get_image_status(image_id).await, 200);

    manager.delete(&format!("B/notices/{id}")).await.expect_success();
    assert_eq!(tenant.get_image_status(image_id).await, 404);
}

#[tokio::test]
async fn a_refused_notice_leaves_its_uploads_attachable() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    pin_three_notices(&manager).await;
    let images = json!([manager.upload_image().await]);
    let refused = create_notice(&manager, "Map", json!({ "images": images, "pinned": true })).await;
    refused.expect_error(409, "pin_limit_reached");

    let notice = create_notice(&manager, "Map", json!({ "images": images })).await;

    assert_eq!(notice.expect_success()["images"], images);
}

#[tokio::test]
async fn an_eleventh_image_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let images = join_all((0..11).map(|_| manager.upload_image())).await;

    let response = create_notice(&manager, "Album", json!({ "images": images })).await;

    response.expect_error(422, "too_many_images");
}
