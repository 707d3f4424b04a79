use madang_server::auth::{MembershipStatus, Role};
use serde_json::{Value, json};

use crate::support::{PASSWORD, TestApp, TestBuilding, TestClient};

fn build_path(member: &TestClient) -> String {
    format!("B/memberships/{}", member.membership_id)
}

async fn add_applicant(building: &TestBuilding) -> TestClient {
    building.add_member("Kim", Role::Tenant, MembershipStatus::Pending).await
}

async fn get_own_membership(member: &TestClient) -> Value {
    member.get("/me").await.expect_success()["memberships"][0].take()
}

/// Returns the new pending membership as the manager sees it.
async fn sign_up(app: &TestApp, building: &TestBuilding, email: &str, company: &str) -> Value {
    let request = json!({ "name": "Kim", "email": email, "password": PASSWORD, "joinCode": building.join_code, "companyName": company });
    app.anonymous().post("/auth/signup", request).await.expect_success();
    building.manager.get("B/memberships?status=pending").await.expect_success()["items"][0].take()
}

#[tokio::test]
async fn approval_grants_access() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let applicant = add_applicant(&building).await;

    building
        .manager
        .patch(&build_path(&applicant), json!({ "status": "approved" }))
        .await
        .expect_success();

    applicant.get("B/my-units").await.expect_success();
}

#[tokio::test]
async fn each_decision_is_sent_by_email() {
    let app = TestApp::start().await;
    let building = app.create_building().await;

    for (status, expected_subject) in [
        ("approved", "You're approved at Garam Center"),
        ("rejected", "Your request to join Garam Center wasn't approved"),
    ] {
        let applicant = add_applicant(&building).await;
        building
            .manager
            .patch(&build_path(&applicant), json!({ "status": status }))
            .await
            .expect_success();

        assert_eq!(app.smtp.wait_for_mail(&applicant.email).await.subject, expected_subject);
    }
}

#[tokio::test]
async fn repeated_approval_sends_one_email() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let applicant = add_applicant(&building).await;

    for _ in 0..2 {
        building
            .manager
            .patch(&build_path(&applicant), json!({ "status": "approved" }))
            .await
            .expect_success();
    }

    app.wait_for_jobs().await;
    assert_eq!(app.smtp.list_mails(&applicant.email).len(), 1);
}

#[tokio::test]
async fn approval_alone_does_not_confirm_the_requested_company() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let request = sign_up(&app, &building, "kim@madang.example", "Hanbit").await;

    let path = format!("B/memberships/{}", request["id"].as_str().unwrap());
    let membership =
        building.manager.patch(&path, json!({ "status": "approved" })).await.expect_success();

    assert_eq!(membership["companyId"], Value::Null);
}

#[tokio::test]
async fn approval_creates_the_named_company() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let path = build_path(&add_applicant(&building).await);

    let membership = building
        .manager
        .patch(&path, json!({ "status": "approved", "companyName": "Hanbit" }))
        .await
        .expect_success();

    assert_eq!(membership["companyName"], "Hanbit");
}

#[tokio::test]
async fn bulk_approval_puts_colleagues_in_one_company() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let first = sign_up(&app, &building, "kim@madang.example", "㈜한빛정밀").await;
    let second = sign_up(&app, &building, "lee@madang.example", "한빛 정밀").await;

    let request = json!({ "membershipIds": [first["id"], second["id"]], "status": "approved", "confirmsCompanies": true });
    building.manager.post("B/membership-reviews", request).await.expect_success();

    assert_eq!(app.count_rows("SELECT count(*) FROM companies").await, 1);
    assert_eq!(app.count_rows("SELECT count(company_id) FROM memberships").await, 2);
}

#[tokio::test]
async fn bulk_rejection_affects_only_pending_members_of_the_building() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let members = [
        add_applicant(&building).await,
        building.add_tenant("Lee").await,
        add_applicant(&app.create_building().await).await,
    ];

    let request = json!({ "membershipIds": members.each_ref().map(|member| member.membership_id), "status": "rejected" });
    building.manager.post("B/membership-reviews", request).await.expect_success();

    for (member, expected_status) in members.iter().zip(["rejected", "approved", "pending"]) {
        assert_eq!(get_own_membership(member).await["status"], expected_status);
    }
}

#[tokio::test]
async fn company_of_another_building_is_refused() {
    let app = TestApp::start().await;
    let other_manager = app.create_building().await.manager;
    let other = other_manager
        .patch(&build_path(&other_manager), json!({ "companyName": "Hanbit" }))
        .await
        .expect_success();
    let building = app.create_building().await;
    let applicant = add_applicant(&building).await;

    let request = json!({ "status": "approved", "companyId": other["companyId"] });
    building
        .manager
        .patch(&build_path(&applicant), request)
        .await
        .expect_error(422, "unknown_company");

    assert_eq!(get_own_membership(&applicant).await["status"], "pending");
}

#[tokio::test]
async fn membership_of_another_building_is_not_found() {
    let app = TestApp::start().await;
    let applicant = add_applicant(&app.create_building().await).await;
    let manager = app.create_building().await.manager;

    manager
        .patch(&build_path(&applicant), json!({ "status": "approved" }))
        .await
        .expect_error(404, "not_found");

    assert_eq!(get_own_membership(&applicant).await["status"], "pending");
}

#[tokio::test]
async fn removed_member_loses_api_access() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Kim").await;

    building
        .manager
        .patch(&build_path(&tenant), json!({ "status": "removed" }))
        .await
        .expect_success();

    tenant.get("B/my-units").await.expect_error(403, "membership_not_approved");
}

#[tokio::test]
async fn removed_member_receives_no_later_event_of_the_building() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Kim").await;
    let mut socket = tenant.connect_socket().await;

    building
        .manager
        .patch(&build_path(&tenant), json!({ "status": "removed" }))
        .await
        .expect_success();
    building.manager.patch("B", json!({ "name": "Renamed" })).await.expect_success();
    tenant
        .post("/me/memberships", json!({ "joinCode": building.join_code }))
        .await
        .expect_success();

    // The removal and the new request arrive, with no `building` event between them.
    for _ in 0..2 {
        assert_eq!(
            socket.wait_for_event("resource:changed").await.payload["resource"],
            "membership"
        );
    }
}

#[tokio::test]
async fn removal_unlinks_the_owner_record() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let owner = building.add_owner("Kim", 50.0).await;

    building
        .manager
        .patch(&build_path(&owner), json!({ "status": "removed" }))
        .await
        .expect_success();

    let record = &building.manager.get("B/owners").await.expect_success()["items"][0];
    assert_eq!((&record["name"], &record["membershipId"]), (&json!("Kim"), &Value::Null));
}

#[tokio::test]
async fn promoted_member_can_use_manager_routes() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Kim").await;

    building
        .manager
        .patch(&build_path(&tenant), json!({ "role": "manager" }))
        .await
        .expect_success();

    tenant.get("B/memberships").await.expect_success();
}

#[tokio::test]
async fn owner_cannot_be_promoted() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let owner = building.add_owner("Kim", 50.0).await;

    building
        .manager
        .patch(&build_path(&owner), json!({ "role": "manager" }))
        .await
        .expect_error(409, "manager_cannot_be_owner");

    assert_eq!(get_own_membership(&owner).await["role"], "owner");
}

#[tokio::test]
async fn owner_role_cannot_be_set_directly() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let tenant = building.add_tenant("Kim").await;

    building
        .manager
        .patch(&build_path(&tenant), json!({ "role": "owner" }))
        .await
        .expect_error(409, "role_follows_register");

    assert_eq!(get_own_membership(&tenant).await["role"], "tenant");
}

#[tokio::test]
async fn last_manager_cannot_leave_or_step_down() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    for request in [json!({ "status": "removed" }), json!({ "role": "tenant" })] {
        manager.patch(&build_path(&manager), request).await.expect_error(409, "last_manager");
    }

    manager.get("B/memberships").await.expect_success();
}

#[tokio::test]
async fn one_of_two_managers_removing_each_other_remains() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        let building = app.create_building().await;
        let first = &building.manager;
        let second =
            &building.add_member("Second", Role::Manager, MembershipStatus::Approved).await;
        let remove = async |actor: &TestClient, target: &TestClient| {
            actor.patch(&build_path(target), json!({ "status": "removed" })).await.status
        };

        let statuses = tokio::join!(remove(first, second), remove(second, first));

        assert!(matches!(statuses, (200, 403) | (403, 200)), "{statuses:?}");
    }
}

#[tokio::test]
async fn search_matches_part_of_a_name() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    building.add_tenant("김민수").await;
    building.add_tenant("이서연").await;

    let page = building.manager.get("B/memberships?search=민수").await.expect_success();

    assert_eq!(
        page["items"].as_array().unwrap().iter().map(|item| &item["name"]).collect::<Vec<_>>(),
        ["김민수"]
    );
}

#[tokio::test]
async fn next_page_continues_after_the_cursor() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    building.add_tenant("Kim").await;

    let first_page = building.manager.get("B/memberships?limit=1").await.expect_success();
    let path =
        format!("B/memberships?limit=1&cursor={}", first_page["nextCursor"].as_str().unwrap());
    let second_page = building.manager.get(&path).await.expect_success();

    assert_eq!(
        [&first_page["items"][0]["name"], &second_page["items"][0]["name"]],
        ["Kim", "Manager"]
    );
}
