use std::{path::Path, process::Output};

use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use tokio::process::Command;

use crate::support::{TestApp, TestBuilding, TestClient, TestResponse};

const FIXTURE_DIRECTORY: &str = "tests/fixtures/registers";
const HEADER: &str = "unit,floor,exclusive area,owner,share";

fn read_fixture(name: &str) -> Vec<u8> {
    std::fs::read(Path::new(FIXTURE_DIRECTORY).join(name)).unwrap()
}

async fn upload(manager: &TestClient, bytes: Vec<u8>, is_dry_run: bool) -> TestResponse {
    let form = Form::new().part("file", Part::bytes(bytes).file_name("register.csv"));
    let path = format!("B/unit-imports?dryRun={is_dry_run}");
    TestResponse::receive(manager.build_request(Method::POST, &path).multipart(form)).await
}

async fn import_rows(manager: &TestClient, rows: &str) -> Value {
    upload(manager, format!("{HEADER}\n{rows}").into(), false).await.expect_success()
}

async fn list_units(manager: &TestClient) -> Vec<Value> {
    serde_json::from_value(manager.get("B/units").await.expect_success()["items"].take()).unwrap()
}

async fn run_command(app: &TestApp, building: &TestBuilding, fixture_name: &str) -> Output {
    Command::new(env!("CARGO_BIN_EXE_madang-server"))
        .args(["import-units", "--building-id", &building.id.to_string()])
        .arg(Path::new(FIXTURE_DIRECTORY).join(fixture_name))
        .env("DATABASE_URL", &app.database.url)
        .output()
        .await
        .unwrap()
}

#[tokio::test]
async fn sample_files_give_their_expected_results() {
    let app = TestApp::start().await;
    let cases: Vec<Value> = serde_json::from_slice(&read_fixture("expected.json")).unwrap();

    for case in cases {
        let manager = app.create_building().await.manager;
        let report = upload(&manager, read_fixture(case["file"].as_str().unwrap()), false)
            .await
            .expect_success();

        let building = manager.get("B").await.expect_success();
        if case["error"].is_null() {
            for field in ["unitCount", "totalVotingArea"] {
                assert_eq!([&report[field], &building[field]], [&case[field]; 2], "{case}");
            }
        } else {
            assert_eq!(report["errors"].as_array().unwrap().len(), 1, "{case}");
            assert_eq!(building["unitCount"], 0, "{case}");
        }
    }
}

#[tokio::test]
async fn dry_run_changes_nothing() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    let report = upload(&manager, read_fixture("plain.csv"), true).await.expect_success();

    assert_eq!(report["addedUnitCount"], 2);
    assert!(list_units(&manager).await.is_empty());
}

#[tokio::test]
async fn error_names_its_row_in_the_request_language() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager.with_language("ko");

    let report =
        upload(&manager, read_fixture("share-saved-as-date.csv"), true).await.expect_success();

    assert_eq!(report["errors"][0]["row"], 2);
    assert!(report["errors"][0]["message"].as_str().unwrap().contains("날짜로 바뀌었습니다"));
}

#[tokio::test]
async fn second_import_changes_nothing_and_keeps_account_links() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let manager = &building.manager;
    import_rows(manager, "101,1,100,Kim,1/2\n,,,Lee,1/2").await;
    let owner_id = list_units(manager).await[0]["ownerships"][0]["ownerId"].take();
    let path = format!("B/memberships/{}", building.add_tenant("Kim").await.membership_id);
    manager.patch(&path, json!({ "ownerIds": [owner_id] })).await.expect_success();
    let expected_units = list_units(manager).await;

    let report = import_rows(manager, "101,1,100,Kim,1/2\n,,,Lee,1/2").await;

    assert_eq!(report["changes"], json!([]));
    assert_eq!(list_units(manager).await, expected_units);
}

#[tokio::test]
async fn changed_area_and_share_reach_the_linked_member() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let owner = building.add_owner("Kim", 50.0).await;

    import_rows(&building.manager, "9001,9,80,Kim,1/4\n,,,Lee,3/4").await;

    assert_eq!(owner.get("B/my-units").await.expect_success()["votingPower"], 20.0);
}

#[tokio::test]
async fn sale_ends_the_owner_role_and_is_reported() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let owner = building.add_owner("Kim", 50.0).await;

    let report = import_rows(&building.manager, "9001,9,50,Lee").await;

    assert_eq!(report["formerOwnerCount"], 1);
    assert_eq!(owner.get("/me").await.expect_success()["memberships"][0]["role"], "tenant");
}

#[tokio::test]
async fn unit_that_the_file_omits_is_kept() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    import_rows(&manager, "101,1,10,Kim").await;

    let report = import_rows(&manager, "102,1,10,Lee").await;

    assert_eq!(report["unlistedUnitCount"], 1);
    assert_eq!(list_units(&manager).await.len(), 2);
}

#[tokio::test]
async fn concurrent_imports_of_one_file_create_each_owner_once() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    futures_util::future::join_all((0..5).map(|_| import_rows(&manager, "101,1,10,Kim"))).await;

    assert_eq!(app.count_rows("SELECT count(*) FROM owners").await, 1);
}

#[tokio::test]
async fn file_above_the_default_body_limit_is_accepted() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let bytes = format!("{HEADER}\n101,1,10,Kim{}", " ".repeat(512 * 1024)).into();

    assert_eq!(upload(&manager, bytes, true).await.expect_success()["unitCount"], 1);
}

#[tokio::test]
async fn command_imports_the_file() {
    let app = TestApp::start().await;
    let building = app.create_building().await;

    let output = run_command(&app, &building, "office-cp949.csv").await;

    assert!(output.status.success(), "{output:?}");
    assert_eq!(list_units(&building.manager).await.len(), 5);
}

#[tokio::test]
async fn command_fails_and_prints_the_errors_of_an_invalid_file() {
    let app = TestApp::start().await;

    let output = run_command(&app, &app.create_building().await, "conflicting-unit.csv").await;

    assert!(!output.status.success());
    assert_eq!(serde_json::from_slice::<Value>(&output.stdout).unwrap()["errors"][0]["row"], 3);
}
