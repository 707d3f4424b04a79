use serde_json::json;

use crate::support::{PASSWORD, TestApp};

#[tokio::test]
async fn building_reports_its_total_voting_area() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    building.add_owner("Kim", 100.1).await;
    building.add_owner("Lee", 50.2).await;

    let details = building.manager.get("B").await.expect_success();

    assert_eq!(details["totalVotingArea"], 150.3);
}

#[tokio::test]
async fn members_see_changed_office_details() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Kim").await;

    building.manager.patch("B", json!({ "officePhone": "02-555-0100" })).await.expect_success();

    let account = tenant.get("/me").await.expect_success();
    assert_eq!(account["memberships"][0]["building"]["officePhone"], "02-555-0100");
}

#[tokio::test]
async fn invalid_office_email_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    manager.patch("B", json!({ "officeEmail": "office" })).await.expect_error(422, "invalid_input");

    assert_eq!(manager.get("B").await.expect_success()["officeEmail"], "");
}

#[tokio::test]
async fn only_the_rotated_join_code_admits_a_sign_up() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let build_request = |code| json!({ "name": "Kim", "email": "kim@madang.example", "password": PASSWORD, "joinCode": code });

    let rotated = building.manager.post("B/join-code", json!({})).await.expect_success();

    let client = app.anonymous();
    client
        .post("/auth/signup", build_request(json!(building.join_code)))
        .await
        .expect_error(422, "invalid_join_code");
    client.post("/auth/signup", build_request(rotated["joinCode"].clone())).await.expect_success();
}

#[tokio::test]
async fn audit_log_names_the_manager_and_the_member() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let path = format!("B/memberships/{}", building.add_tenant("Kim").await.membership_id);
    building.manager.patch(&path, json!({ "status": "removed" })).await.expect_success();

    let entry = &building.manager.get("B/audit-entries").await.expect_success()["items"][0];

    assert_eq!(
        [&entry["actorName"], &entry["action"], &entry["memberName"]],
        ["Manager", "memberRemoved", "Kim"]
    );
}

#[tokio::test]
async fn audit_log_omits_other_buildings() {
    let app = TestApp::start().await;
    app.create_building().await.manager.post("B/join-code", json!({})).await.expect_success();

    let page = app.create_building().await.manager.get("B/audit-entries").await.expect_success();

    assert_eq!(page["items"], json!([]));
}
