//! How a notice reaches members: socket events, pushes, mail and read marks.

use madang_server::auth::{MembershipStatus, Role};
use serde_json::json;
use uuid::Uuid;

use crate::{
    notices::{create_notice, publish_notice, update_notice},
    support::{TestApp, TestClient},
};

const FALLBACK_JOB: &str = "MailUnacknowledgedPush";

async fn count_unread(client: &TestClient) -> i64 {
    client.get("B/notices/unread-count").await.expect_success()["count"].as_i64().unwrap()
}

async fn mark_read(client: &TestClient, id: Uuid) {
    client.put(&format!("B/notices/{id}/read"), json!({})).await.expect_success();
}

#[tokio::test]
async fn members_hear_of_a_published_notice_but_not_of_a_draft() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let mut socket = building.add_tenant("Tenant").await.connect_socket().await;

    create_notice(&building.manager, "Plan", json!({ "status": "draft" })).await.expect_success();
    let id = publish_notice(&building.manager, "Rules").await;

    let event = socket.wait_for_event("resource:changed").await;
    assert_eq!(event.payload, json!({ "buildingId": building.id, "resource": "notice", "id": id }));
}

#[tokio::test]
async fn a_general_notice_is_pushed_to_members_whose_toggle_is_on() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    building.add_tenant("Muted").await;
    app.execute_sql("UPDATE users SET notify_notices = false WHERE name = 'Muted'").await;
    let subscriber = building.add_tenant("Subscriber").await;

    publish_notice(&building.manager, "Rules").await;

    assert_eq!(app.list_sent_pushes().await[0].user_ids, [subscriber.user_id]);
}

#[tokio::test]
async fn an_urgent_notice_is_pushed_despite_the_toggle() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let mut socket = building.add_tenant("Muted").await.connect_socket().await;
    app.execute_sql("UPDATE users SET notify_notices = false").await;

    let id =
        create_notice(&building.manager, "No water", json!({ "type": "urgent" })).await.expect_id();

    let push = socket.wait_for_event("push:new").await;
    assert_eq!(push.payload, json!({ "id": id, "type": "notice", "title": "No water" }));
}

#[tokio::test]
async fn a_draft_is_pushed_when_it_is_published() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    building.add_tenant("Tenant").await;
    let id =
        create_notice(&building.manager, "Plan", json!({ "status": "draft" })).await.expect_id();
    assert!(app.list_sent_pushes().await.is_empty());

    update_notice(&building.manager, id, json!({ "status": "published" })).await.expect_success();

    assert_eq!(app.list_sent_pushes().await.len(), 1);
}

#[tokio::test]
async fn a_retried_create_is_stored_and_pushed_once() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    building.add_tenant("Tenant").await;
    let request =
        json!({ "id": Uuid::new_v4(), "images": [building.manager.upload_image().await] });

    for _ in 0..2 {
        create_notice(&building.manager, "Rules", request.clone()).await.expect_success();
    }

    assert_eq!(app.count_rows("SELECT count(*) FROM notices").await, 1);
    assert_eq!(app.count_rows("SELECT count(*) FROM pushes").await, 1);
}

#[tokio::test]
async fn an_edit_is_pushed_only_with_notify_again() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    building.add_tenant("Tenant").await;
    let id = publish_notice(&building.manager, "First").await;
    app.wait_for_jobs().await;

    for changes in [json!({ "title": "Second" }), json!({ "title": "Third", "notifyAgain": true })]
    {
        update_notice(&building.manager, id, changes).await.expect_success();
    }

    let pushes = app.list_sent_pushes().await;
    let titles: Vec<&str> = pushes.iter().map(|push| push.payload.title.as_str()).collect();
    assert_eq!(titles, ["First", "Third"]);
}

#[tokio::test]
async fn an_unacknowledged_urgent_notice_is_mailed_with_its_local_time() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Tenant").await;
    let request = json!({ "type": "urgent", "eventStart": "2027-02-28T15:30:00Z" });
    create_notice(&building.manager, "No water", request).await.expect_success();

    app.run_scheduled_jobs(FALLBACK_JOB).await;

    let mail = app.smtp.wait_for_mail(&tenant.email).await;
    assert_eq!(mail.subject, "[Garam Center] Urgent notice: No water");
    assert!(mail.text.contains("When: 2027-03-01 00:30 (Asia/Seoul)"), "{}", mail.text);
}

#[tokio::test]
async fn a_general_notice_is_never_mailed() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Tenant").await;
    publish_notice(&building.manager, "Rules").await;

    app.run_scheduled_jobs(FALLBACK_JOB).await;

    assert!(app.smtp.list_mails(&tenant.email).is_empty());
}

#[tokio::test]
async fn deleting_an_urgent_notice_cancels_its_mail() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Tenant").await;
    let id =
        create_notice(&building.manager, "No water", json!({ "type": "urgent" })).await.expect_id();
    building.manager.delete(&format!("B/notices/{id}")).await.expect_success();

    app.run_scheduled_jobs(FALLBACK_JOB).await;

    assert!(app.smtp.list_mails(&tenant.email).is_empty());
}

#[tokio::test]
async fn a_notice_is_unread_until_the_member_marks_it() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Tenant").await;
    publish_notice(&building.manager, "Older").await;
    let id = publish_notice(&building.manager, "Newer").await;

    mark_read(&tenant, id).await;

    let page = tenant.get("B/notices").await.expect_success();
    assert_eq!([&page["items"][0]["isUnread"], &page["items"][1]["isUnread"]], [false, true]);
    assert_eq!(count_unread(&tenant).await, 1);
}

#[tokio::test]
async fn a_notice_is_not_unread_for_its_publisher() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    publish_notice(&manager, "Rules").await;

    assert_eq!(count_unread(&manager).await, 0);
}

#[tokio::test]
async fn a_notice_older_than_30_days_is_not_unread() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    publish_notice(&building.manager, "Rules").await;

    app.execute_sql("UPDATE notices SET published_at = now() - interval '31 days'").await;

    assert_eq!(count_unread(&building.add_tenant("Newcomer").await).await, 0);
}

#[tokio::test]
async fn notify_again_makes_an_old_read_notice_unread() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Tenant").await;
    let id = publish_notice(&building.manager, "Rules").await;
    mark_read(&tenant, id).await;
    app.execute_sql("UPDATE notices SET published_at = now() - interval '31 days'").await;

    update_notice(&building.manager, id, json!({ "notifyAgain": true })).await.expect_success();

    assert_eq!(count_unread(&tenant).await, 1);
}

#[tokio::test]
async fn readership_counts_each_approved_member_once() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let reader = building.add_tenant("Reader").await;
    let former_member = building.add_tenant("Former").await;
    building.add_owner("Absent", 50.0).await;
    building.add_member("Applicant", Role::Tenant, MembershipStatus::Pending).await;
    let id = publish_notice(&building.manager, "Rules").await;
    for client in [&reader, &reader, &former_member] {
        mark_read(client, id).await;
    }
    app.execute_sql(
        "UPDATE memberships SET status = 'removed' FROM users
         WHERE users.id = user_id AND name = 'Former'",
    )
    .await;

    let readership = building.manager.get(&format!("B/notices/{id}/readership")).await;

    assert_eq!(readership.expect_success(), json!({ "seenCount": 1, "memberCount": 2 }));
}
