use madang_server::{
    auth::{MembershipStatus, Role},
    realtime::{Audience, Resource, publish_change, publish_membership_changes},
};
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, TestClient, TestSocket};

/// Publishes a change of a new notice id, and returns that id.
async fn publish_notice_change(app: &TestApp, building_id: Uuid, audience: Audience) -> Uuid {
    let id = Uuid::new_v4();
    let mut connection = app.pool.acquire().await.unwrap();
    publish_change(&mut connection, building_id, Resource::Notice, id, audience).await.unwrap();
    id
}

async fn set_status(app: &TestApp, member: &TestClient, status: MembershipStatus) {
    sqlx::query("UPDATE memberships SET status = $2 WHERE id = $1")
        .bind(member.membership_id)
        .bind(status)
        .execute(&app.pool)
        .await
        .unwrap();
}

async fn announce_membership(app: &TestApp, member: &TestClient) {
    let mut connection = app.pool.acquire().await.unwrap();
    publish_membership_changes(&mut connection, member.building_id, &[member.membership_id])
        .await
        .unwrap();
}

async fn drop_listener_connection(app: &TestApp) {
    app.execute_sql("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'").await;
}

#[tokio::test]
async fn an_unknown_token_is_refused() {
    let app = TestApp::start().await;

    let refusal = TestSocket::connect(app.address, "unknown").await.err();

    assert_eq!(refusal.as_deref(), Some(r#"44{"message":"unauthenticated"}"#));
}

#[tokio::test]
async fn a_change_reaches_a_member_on_another_instance() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    let building = app.create_building().await;
    let mut socket = building.manager.with_address(second_instance.address).connect_socket().await;

    let id = publish_notice_change(&app, building.id, Audience::Members).await;

    let event = socket.wait_for_event("resource:changed").await;
    assert_eq!(event.payload, json!({ "buildingId": building.id, "resource": "notice", "id": id }));
}

#[tokio::test]
async fn a_change_stays_in_its_building() {
    let app = TestApp::start().await;
    let (building, other_building) = (app.create_building().await, app.create_building().await);
    let mut socket = building.manager.connect_socket().await;

    publish_notice_change(&app, other_building.id, Audience::Members).await;
    let own_id = publish_notice_change(&app, building.id, Audience::Members).await;

    assert_eq!(socket.receive_event().await.payload["id"], json!(own_id));
}

#[tokio::test]
async fn a_change_for_managers_skips_tenants() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let mut socket = building.add_tenant("Tenant").await.connect_socket().await;

    publish_notice_change(&app, building.id, Audience::Managers).await;
    let public_id = publish_notice_change(&app, building.id, Audience::Members).await;

    assert_eq!(socket.receive_event().await.payload["id"], json!(public_id));
}

#[tokio::test]
async fn a_pending_member_receives_changes_only_after_approval() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let member = building.add_member("Pending", Role::Tenant, MembershipStatus::Pending).await;
    let mut socket = member.connect_socket().await;

    publish_notice_change(&app, building.id, Audience::Members).await;
    set_status(&app, &member, MembershipStatus::Approved).await;
    announce_membership(&app, &member).await;
    let later_id = publish_notice_change(&app, building.id, Audience::Members).await;

    assert_eq!(socket.receive_event().await.payload["resource"], "membership");
    assert_eq!(socket.receive_event().await.payload["id"], json!(later_id));
}

#[tokio::test]
async fn logout_disconnects_the_socket() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let mut socket = manager.connect_socket().await;

    manager.post("/auth/logout", json!({})).await.expect_success();

    assert_eq!(socket.receive_packet().await.as_deref(), Some("41"));
    assert_eq!(socket.receive_packet().await, None);
}

#[tokio::test]
async fn a_malformed_packet_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = app.create_building().await.manager.connect_socket().await;

    socket.send_packet("42{".into()).await;

    assert_eq!(socket.receive_packet().await, None);
}

#[tokio::test]
async fn an_oversized_packet_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = app.create_building().await.manager.connect_socket().await;

    socket.send_packet(format!("421{}", json!(["message:send", "a".repeat(40_000)]))).await;

    assert_eq!(socket.receive_packet().await, None);
}

#[tokio::test]
async fn an_unknown_event_is_acknowledged_with_an_error() {
    let app = TestApp::start().await;
    let mut socket = app.create_building().await.manager.connect_socket().await;

    assert_eq!(socket.emit("unknown", json!({})).await["error"]["code"], "not_found");
}

#[tokio::test]
async fn a_flooding_client_does_not_hold_up_another() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let mut flooding_socket = building.add_tenant("Flooding").await.connect_socket().await;
    let mut socket = building.manager.connect_socket().await;
    let packet = format!(
        "421{}",
        json!(["message:send", { "id": Uuid::new_v4(), "conversationId": Uuid::new_v4(), "body": "a" }])
    );
    let flood = tokio::spawn(async move {
        for _ in 0..100_000 {
            flooding_socket.send_packet(packet.clone()).await;
        }
        flooding_socket
    });

    for _ in 0..20 {
        let id = publish_notice_change(&app, building.id, Audience::Members).await;
        assert_eq!(socket.receive_event().await.payload["id"], json!(id));
    }
    flood.abort();
}

#[tokio::test]
async fn clients_resync_and_receive_again_after_the_listener_connection_drops() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let mut socket = building.manager.connect_socket().await;

    drop_listener_connection(&app).await;

    assert_eq!(socket.receive_event().await.name, "resync");
    let id = publish_notice_change(&app, building.id, Audience::Members).await;
    assert_eq!(socket.receive_event().await.payload["id"], json!(id));
}

#[tokio::test]
async fn a_removal_whose_event_was_lost_applies_when_the_listener_resumes() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let member = building.add_tenant("Tenant").await;
    let mut socket = member.connect_socket().await;
    set_status(&app, &member, MembershipStatus::Removed).await;
    drop_listener_connection(&app).await;
    socket.wait_for_event("resync").await;

    publish_notice_change(&app, building.id, Audience::Members).await;
    announce_membership(&app, &member).await;

    assert_eq!(socket.receive_event().await.payload["resource"], "membership");
}
