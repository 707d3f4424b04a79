use madang_server::auth::{MembershipStatus, Role};
use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestResponse};

/// Creates a 90 m² unit that new owner records hold in equal shares, and returns the records' ids.
async fn create_unit(manager: &TestClient, number: &str, owner_names: &[&str]) -> Vec<Value> {
    let share = json!({ "numerator": 1, "denominator": owner_names.len() });
    let ownerships: Vec<Value> =
        owner_names.iter().map(|name| json!({ "ownerName": name, "share": share })).collect();
    let request =
        json!({ "number": number, "floor": 1, "exclusiveArea": 90, "ownerships": ownerships });
    let unit = manager.post("B/units", request).await.expect_success();
    unit["ownerships"]
        .as_array()
        .unwrap()
        .iter()
        .map(|ownership| ownership["ownerId"].clone())
        .collect()
}

async fn link_owners(
    manager: &TestClient,
    member: &TestClient,
    owner_ids: &[Value],
) -> TestResponse {
    manager
        .patch(&format!("B/memberships/{}", member.membership_id), json!({ "ownerIds": owner_ids }))
        .await
}

async fn get_role(member: &TestClient) -> Value {
    member.get("/me").await.expect_success()["memberships"][0]["role"].take()
}

async fn get_voting_power(member: &TestClient) -> Value {
    member.get("B/my-units").await.expect_success()["votingPower"].take()
}

#[tokio::test]
async fn linked_member_becomes_an_owner_with_area_times_share() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let member = building.add_tenant("Kim").await;
    let owner_ids = create_unit(&building.manager, "101", &["Kim", "Lee", "Park"]).await;

    link_owners(&building.manager, &member, &owner_ids[..1]).await.expect_success();

    assert_eq!(
        (get_role(&member).await, get_voting_power(&member).await),
        (json!("owner"), json!(30.0))
    );
}

#[tokio::test]
async fn linked_member_is_a_tenant_until_the_record_holds_a_unit() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let member = building.add_tenant("Kim").await;
    let owner_id = building
        .manager
        .post("B/owners", json!({ "name": "Kim", "membershipId": member.membership_id }))
        .await
        .expect_id();
    assert_eq!(get_role(&member).await, "tenant");

    let ownerships =
        json!([{ "ownerId": owner_id, "share": { "numerator": 1, "denominator": 1 } }]);
    building
        .manager
        .post(
            "B/units",
            json!({ "number": "101", "floor": 1, "exclusiveArea": 90, "ownerships": ownerships }),
        )
        .await
        .expect_success();

    assert_eq!(get_role(&member).await, "owner");
}

#[tokio::test]
async fn unlinked_member_becomes_a_tenant() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let owner = building.add_owner("Kim", 50.0).await;

    link_owners(&building.manager, &owner, &[]).await.expect_success();

    assert_eq!(get_role(&owner).await, "tenant");
}

#[tokio::test]
async fn linking_several_records_merges_them() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let member = building.add_tenant("Kim").await;
    let owner_ids = [
        create_unit(&building.manager, "101", &["Kim"]).await,
        create_unit(&building.manager, "102", &["Kim"]).await,
    ]
    .concat();

    link_owners(&building.manager, &member, &owner_ids).await.expect_success();

    assert_eq!(get_voting_power(&member).await, 180.0);
    assert_eq!(app.count_rows("SELECT count(*) FROM owners").await, 1);
}

#[tokio::test]
async fn merge_keeps_the_account_of_the_merged_record() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let owner = building.add_owner("Kim", 50.0).await;
    let linked_id =
        building.manager.get("B/owners").await.expect_success()["items"][0]["id"].take();
    let target_id = &create_unit(&building.manager, "101", &["Kim"]).await[0];

    let path = format!("B/owners/{}", target_id.as_str().unwrap());
    building.manager.patch(&path, json!({ "mergedOwnerIds": [linked_id] })).await.expect_success();

    assert_eq!(
        (get_role(&owner).await, get_voting_power(&owner).await),
        (json!("owner"), json!(140.0))
    );
}

#[tokio::test]
async fn co_owners_of_one_unit_cannot_be_merged() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let member = building.add_tenant("Kim").await;
    let owner_ids = create_unit(&building.manager, "101", &["Kim", "Lee"]).await;

    link_owners(&building.manager, &member, &owner_ids)
        .await
        .expect_error(409, "owners_share_unit");

    assert_eq!(get_role(&member).await, "tenant");
}

#[tokio::test]
async fn manager_cannot_be_linked() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    manager
        .post("B/owners", json!({ "name": "Kim", "membershipId": manager.membership_id }))
        .await
        .expect_error(409, "manager_cannot_be_owner");

    assert_eq!(app.count_rows("SELECT count(*) FROM owners").await, 0);
}

#[tokio::test]
async fn record_of_another_member_cannot_be_linked() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let owner = building.add_owner("Kim", 50.0).await;
    let owner_id = building.manager.get("B/owners").await.expect_success()["items"][0]["id"].take();

    link_owners(&building.manager, &building.add_tenant("Kim").await, &[owner_id])
        .await
        .expect_error(409, "owner_already_linked");

    assert_eq!(get_voting_power(&owner).await, 50.0);
}

#[tokio::test]
async fn record_of_another_building_cannot_be_linked() {
    let app = TestApp::start().await;
    let owner_ids = create_unit(&app.create_building().await.manager, "101", &["Kim"]).await;
    let building = app.create_building().await;
    let member = building.add_tenant("Kim").await;

    link_owners(&building.manager, &member, &owner_ids).await.expect_error(422, "unknown_owner");

    assert_eq!(get_role(&member).await, "tenant");
}

#[tokio::test]
async fn duplicate_name_filter_lists_only_shared_names() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    create_unit(&manager, "101", &["Kim", "Lee"]).await;
    create_unit(&manager, "102", &["Kim"]).await;

    let page = manager.get("B/owners?hasDuplicateName=true").await.expect_success();

    assert_eq!(
        page["items"].as_array().unwrap().iter().map(|owner| &owner["name"]).collect::<Vec<_>>(),
        ["Kim", "Kim"]
    );
}

async fn open_vote(manager: &TestClient) -> String {
    let request = json!({
        "title": "Repaint the lobby",
        "description": "",
        "options": [{ "label": "Yes" }, { "label": "No" }],
        "deadline": chrono::Utc::now() + chrono::TimeDelta::days(7),
        "thresholdPct": 50,
        "showLiveTally": false,
        "status": "open",
    });
    format!("B/votes/{}", manager.post("B/votes", request).await.expect_id())
}

#[tokio::test]
async fn records_of_an_open_vote_merge_only_after_it_closes() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let (manager, member) = (&building.manager, &building.add_tenant("Kim").await);
    let owner_ids =
        [create_unit(manager, "101", &["Kim"]).await, create_unit(manager, "102", &["Kim"]).await]
            .concat();
    let vote_path = open_vote(manager).await;

    link_owners(manager, member, &owner_ids).await.expect_error(409, "owner_in_open_vote");
    manager.post(&format!("{vote_path}/close"), json!({})).await.expect_success();
    link_owners(manager, member, &owner_ids).await.expect_success();

    assert_eq!(get_voting_power(member).await, 180.0);
}

#[tokio::test]
async fn record_in_a_vote_outlives_its_last_unit() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    create_unit(&manager, "101", &["Kim"]).await;
    open_vote(&manager).await;
    let unit_id = manager.get("B/units").await.expect_success()["items"][0]["id"].take();

    manager.delete(&format!("B/units/{}", unit_id.as_str().unwrap())).await.expect_success();

    assert_eq!(app.count_rows("SELECT count(*) FROM owners").await, 1);
}

#[tokio::test]
async fn merge_deletes_a_record_that_was_created_without_a_unit() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let target_id = manager.post("B/owners", json!({ "name": "Kim" })).await.expect_id();
    let source_id = manager.post("B/owners", json!({ "name": "Kim" })).await.expect_id();

    let request = json!({ "mergedOwnerIds": [source_id] });
    manager.patch(&format!("B/owners/{target_id}"), request).await.expect_success();

    manager.get(&format!("B/owners/{source_id}")).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn linked_applicant_who_applies_again_is_approved_as_an_owner() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let member = building.add_member("Kim", Role::Tenant, MembershipStatus::Pending).await;
    let owner_ids = create_unit(&building.manager, "101", &["Kim"]).await;
    link_owners(&building.manager, &member, &owner_ids).await.expect_success();

    member
        .post("/me/memberships", json!({ "joinCode": building.join_code }))
        .await
        .expect_success();
    let path = format!("B/memberships/{}", member.membership_id);
    building.manager.patch(&path, json!({ "status": "approved" })).await.expect_success();

    assert_eq!(get_role(&member).await, "owner");
}
