use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestResponse};

async fn create_unit(manager: &TestClient, number: &str, floor: i32) -> String {
    let request = json!({ "number": number, "floor": floor, "exclusiveArea": 90 });
    format!("B/units/{}", manager.post("B/units", request).await.expect_id())
}

fn build_ownership(name: &str, numerator: i32, denominator: i32) -> Value {
    json!({ "ownerName": name, "share": { "numerator": numerator, "denominator": denominator } })
}

async fn put_ownerships(
    manager: &TestClient,
    unit_path: &str,
    ownerships: &[Value],
) -> TestResponse {
    manager.put(&format!("{unit_path}/ownerships"), json!({ "ownerships": ownerships })).await
}

async fn list_numbers(manager: &TestClient, query: &str) -> Vec<Value> {
    let page = manager.get(&format!("B/units?{query}")).await.expect_success();
    page["items"].as_array().unwrap().iter().map(|unit| unit["number"].clone()).collect()
}

#[tokio::test]
async fn another_spelling_of_a_number_is_a_duplicate() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    create_unit(&manager, "101", 1).await;

    let request = json!({ "number": "제101호", "floor": 1, "exclusiveArea": 10 });
    manager.post("B/units", request).await.expect_error(409, "duplicate_unit");

    assert_eq!(list_numbers(&manager, "").await, ["101"]);
}

#[tokio::test]
async fn one_number_can_exist_in_two_wings() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    for wing in ["A", "B"] {
        manager
            .post(
                "B/units",
                json!({ "wing": wing, "number": "101", "floor": 1, "exclusiveArea": 10 }),
            )
            .await
            .expect_success();
    }
}

#[tokio::test]
async fn area_is_exact_to_four_decimals() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let path = create_unit(&manager, "101", 1).await;

    let unit = manager.patch(&path, json!({ "exclusiveArea": 84.9712 })).await.expect_success();

    assert_eq!(unit["exclusiveArea"], 84.9712);
}

#[tokio::test]
async fn invalid_area_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let path = create_unit(&manager, "101", 1).await;

    for area in [0.0, -1.0, 1.23456, 1e9, 1e300] {
        manager
            .patch(&path, json!({ "exclusiveArea": area }))
            .await
            .expect_error(422, "invalid_input");
    }

    assert_eq!(manager.get(&path).await.expect_success()["exclusiveArea"], 90.0);
}

#[tokio::test]
async fn units_are_paged_by_floor_then_number() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    for (number, floor) in [("1100", 1), ("201", 1), ("B101", -1), ("102", 2)] {
        create_unit(&manager, number, floor).await;
    }

    let first_page = manager.get("B/units?limit=2").await.expect_success();
    let query = format!("cursor={}", first_page["nextCursor"].as_str().unwrap());

    assert_eq!(list_numbers(&manager, "limit=2").await, ["B101", "201"]);
    assert_eq!(list_numbers(&manager, &query).await, ["1100", "102"]);
}

#[tokio::test]
async fn search_matches_a_number_or_an_owner() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    create_unit(&manager, "101", 1).await;
    let path = create_unit(&manager, "202", 2).await;
    put_ownerships(&manager, &path, &[build_ownership("김민수", 1, 1)]).await.expect_success();

    assert_eq!(list_numbers(&manager, "search=101호").await, ["101"]);
    assert_eq!(list_numbers(&manager, "search=민수").await, ["202"]);
}

#[tokio::test]
async fn shares_above_the_whole_are_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let path = create_unit(&manager, "101", 1).await;

    put_ownerships(&manager, &path, &[build_ownership("Kim", 3, 5), build_ownership("Lee", 3, 5)])
        .await
        .expect_error(422, "shares_exceed_whole");

    assert_eq!(app.count_rows("SELECT count(*) FROM owners").await, 0);
}

#[tokio::test]
async fn concurrent_shares_never_add_up() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let path = create_unit(&manager, "101", 1).await;

    let requests = (0..10).map(async |index| {
        put_ownerships(&manager, &path, &[build_ownership(&format!("Owner {index}"), 3, 5)])
            .await
            .expect_success()
    });
    futures_util::future::join_all(requests).await;

    assert_eq!(app.count_rows("SELECT count(*) FROM ownerships").await, 1);
}

#[tokio::test]
async fn owner_of_another_building_is_refused() {
    let app = TestApp::start().await;
    let owner_id = app
        .create_building()
        .await
        .manager
        .post("B/owners", json!({ "name": "Kim" }))
        .await
        .expect_id();
    let manager = app.create_building().await.manager;
    let path = create_unit(&manager, "101", 1).await;

    let ownership = json!({ "ownerId": owner_id, "share": { "numerator": 1, "denominator": 1 } });
    put_ownerships(&manager, &path, &[ownership]).await.expect_error(422, "unknown_owner");

    assert_eq!(app.count_rows("SELECT count(*) FROM ownerships").await, 0);
}

#[tokio::test]
async fn co_owner_can_be_named_the_representative() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let path = create_unit(&manager, "101", 1).await;
    let mut ownerships = [build_ownership("Kim", 1, 2), build_ownership("Lee", 1, 2)];
    ownerships[1]["isRepresentative"] = json!(true);

    let unit = put_ownerships(&manager, &path, &ownerships).await.expect_success();

    assert_eq!([0, 1].map(|index| &unit["ownerships"][index]["isRepresentative"]), [false, true]);
}

#[tokio::test]
async fn owner_of_a_deleted_unit_becomes_a_tenant() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let owner = building.add_owner("Kim", 50.0).await;
    let unit_id = owner.get("B/my-units").await.expect_success()["units"][0]["id"].take();

    building
        .manager
        .delete(&format!("B/units/{}", unit_id.as_str().unwrap()))
        .await
        .expect_success();

    assert_eq!(owner.get("/me").await.expect_success()["memberships"][0]["role"], "tenant");
}

#[tokio::test]
async fn unit_of_another_building_is_not_found() {
    let app = TestApp::start().await;
    let path = create_unit(&app.create_building().await.manager, "101", 1).await;

    app.create_building().await.manager.delete(&path).await.expect_error(404, "not_found");

    assert_eq!(app.count_rows("SELECT count(*) FROM units").await, 1);
}

#[tokio::test]
async fn created_owner_can_receive_a_unit_after_losing_the_last_one() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let owner_id = manager.post("B/owners", json!({ "name": "Kim" })).await.expect_id();
    let ownerships =
        [json!({ "ownerId": owner_id, "share": { "numerator": 1, "denominator": 1 } })];
    let path = create_unit(&manager, "101", 1).await;
    put_ownerships(&manager, &path, &ownerships).await.expect_success();
    put_ownerships(&manager, &path, &[]).await.expect_success();

    let unit = put_ownerships(&manager, &path, &ownerships).await.expect_success();

    assert_eq!(unit["ownerships"][0]["ownerName"], "Kim");
}
