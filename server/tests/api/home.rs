use chrono::Utc;
use chrono_tz::Asia::Seoul;
use madang_server::auth::{MembershipStatus, Role};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    calendar_sources::build_vote,
    support::{TestApp, TestClient},
};

async fn get_home(member: &TestClient) -> Value {
    member.get("B/home").await.expect_success()
}

async fn publish_notice(manager: &TestClient, notice_type: &str, is_pinned: bool) -> Value {
    let notice = json!({ "title": "Notice", "body": "Body", "type": notice_type, "status": "published", "pinned": is_pinned });
    json!(manager.post("B/notices", notice).await.expect_id())
}

fn list_ids(items: &Value) -> Vec<Value> {
    items.as_array().unwrap().iter().map(|item| item["id"].clone()).collect()
}

#[tokio::test]
async fn home_lists_only_pinned_notices() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let pinned_id = publish_notice(&manager, "general", true).await;
    publish_notice(&manager, "general", false).await;

    assert_eq!(list_ids(&get_home(&manager).await["pinnedNotices"]), [pinned_id]);
}

#[tokio::test]
async fn home_shows_a_new_urgent_notice() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let urgent_id = publish_notice(&manager, "urgent", false).await;

    assert_eq!(get_home(&manager).await["urgentNotice"]["id"], urgent_id);
}

#[tokio::test]
async fn home_lists_only_open_votes() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    building.add_owner("Owner", 50.0).await;
    let open_id = building.manager.post("B/votes", build_vote("open")).await.expect_id();
    building.manager.post("B/votes", build_vote("draft")).await.expect_id();

    assert_eq!(list_ids(&get_home(&building.manager).await["openVotes"]), [json!(open_id)]);
}

#[tokio::test]
async fn todays_events_omit_notice_publications() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let today = Utc::now().with_timezone(&Seoul).date_naive();
    // The event spans two days, so that the test also passes across midnight.
    let event = json!({ "id": Uuid::new_v4(), "source": "building", "title": "Fire drill", "start": today, "end": today.succ_opt(), "allDay": true });
    let event_id = manager.post("B/calendar-events", event).await.expect_id();
    publish_notice(&manager, "general", false).await;

    assert_eq!(list_ids(&get_home(&manager).await["todayEvents"]), [json!(event_id)]);
}

#[tokio::test]
async fn only_a_manager_sees_the_pending_member_count() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Mina").await;
    building.add_member("Applicant", Role::Tenant, MembershipStatus::Pending).await;

    assert_eq!(get_home(&building.manager).await["pendingMemberCount"], 1);
    assert_eq!(get_home(&tenant).await["pendingMemberCount"], Value::Null);
}
