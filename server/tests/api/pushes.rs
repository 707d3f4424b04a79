use madang_server::{
    language::LocalizedText,
    mail::Mail,
    push::{self, NewPush, PushPayload, PushType},
};
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, TestBuilding, wait_until};

fn build_push(building: &TestBuilding) -> NewPush<'static> {
    NewPush {
        building_id: building.id,
        payload: PushPayload {
            id: Uuid::new_v4(),
            r#type: PushType::Notice,
            title: "Water shut-off".into(),
        },
        user_ids: None,
        excluded_user_id: Some(building.manager.user_id),
        is_urgent: false,
        fallback_mail: Some(Mail {
            subject: LocalizedText::new("Water shut-off", "단수 안내"),
            body: LocalizedText::new("Open Madang.", "마당 앱에서 확인해 주세요."),
        }),
    }
}

/// Returns the id in the push's payload.
async fn enqueue_push(app: &TestApp, push: NewPush<'_>) -> Uuid {
    let id = push.payload.id;
    push::enqueue(&mut app.pool.acquire().await.unwrap(), push).await.unwrap();
    id
}

async fn wait_for_pending_count(app: &TestApp, expected_count: i64) {
    let query = "SELECT count(*) FROM pending_pushes";
    wait_until("acknowledgements", async || {
        (app.count_rows(query).await == expected_count).then_some(())
    })
    .await;
}

#[tokio::test]
async fn a_push_carries_only_id_type_and_title() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let mut socket = building.add_tenant("Tenant").await.connect_socket().await;

    let id = enqueue_push(&app, build_push(&building)).await;

    let event = socket.wait_for_event("push:new").await;
    assert_eq!(event.payload, json!({ "id": id, "type": "notice", "title": "Water shut-off" }));
}

#[tokio::test]
async fn a_push_of_a_rolled_back_transaction_is_not_sent() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    building.add_tenant("Tenant").await;

    let mut transaction = app.pool.begin().await.unwrap();
    push::enqueue(&mut transaction, build_push(&building)).await.unwrap();
    transaction.rollback().await.unwrap();

    assert!(app.list_sent_pushes().await.is_empty());
}

#[tokio::test]
async fn an_unacknowledged_push_is_delivered_at_the_next_connection() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Tenant").await;
    let id = enqueue_push(&app, build_push(&building)).await;
    app.wait_for_jobs().await;

    let mut socket = tenant.connect_socket().await;

    assert_eq!(socket.wait_for_event("push:new").await.payload["id"], json!(id));
}

#[tokio::test]
async fn the_fallback_mail_goes_only_to_members_who_did_not_acknowledge() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let (connected, absent) =
        (building.add_tenant("Connected").await, building.add_tenant("Absent").await);
    absent.patch("/me", json!({ "language": "ko" })).await.expect_success();
    let mut socket = connected.connect_socket().await;
    enqueue_push(&app, build_push(&building)).await;
    let event = socket.wait_for_event("push:new").await;
    socket.acknowledge(&event).await;
    wait_for_pending_count(&app, 1).await;

    app.run_scheduled_jobs("MailUnacknowledgedPush").await;

    assert_eq!(app.smtp.wait_for_mail(&absent.email).await.subject, "단수 안내");
    assert!(app.smtp.list_mails(&connected.email).is_empty());
}

#[tokio::test]
async fn a_removed_member_gets_no_fallback_mail() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Tenant").await;
    enqueue_push(&app, build_push(&building)).await;

    app.execute_sql("UPDATE memberships SET status = 'removed' WHERE role = 'tenant'").await;
    app.run_scheduled_jobs("MailUnacknowledgedPush").await;

    assert!(app.smtp.list_mails(&tenant.email).is_empty());
}

#[tokio::test]
async fn a_device_token_moves_to_the_user_who_registered_it_last() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let (first, second) = (building.add_tenant("First").await, building.add_tenant("Second").await);
    let device = json!({ "token": "phone", "platform": "android" });

    first.post("/devices", device.clone()).await.expect_success();
    second.post("/devices", device).await.expect_success();

    let user_ids: Vec<Uuid> =
        sqlx::query_scalar("SELECT user_id FROM devices JOIN sessions ON sessions.id = session_id")
            .fetch_all(&app.pool)
            .await
            .unwrap();
    assert_eq!(user_ids, [second.user_id]);
}

#[tokio::test]
async fn logout_removes_the_device_token() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    manager.post("/devices", json!({ "token": "phone", "platform": "ios" })).await.expect_success();

    manager.post("/auth/logout", json!({})).await.expect_success();

    assert_eq!(app.count_rows("SELECT count(*) FROM devices").await, 0);
}

#[tokio::test]
async fn a_push_target_is_resolved_only_for_members_of_its_building() {
    let app = TestApp::start().await;
    let (building, other_building) = (app.create_building().await, app.create_building().await);
    let notice = json!({ "title": "Water shut-off", "body": "Friday", "type": "urgent", "status": "published" });
    let path = format!(
        "/push-targets/notice/{}",
        building.manager.post("B/notices", notice).await.expect_id()
    );

    assert_eq!(building.manager.get(&path).await.body, json!({ "buildingId": building.id }));
    other_building.manager.get(&path).await.expect_error(404, "not_found");
}
