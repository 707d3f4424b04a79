//! Images across instances, and across a backup and restore as docs/operations.md describes them.

use std::{path::Path, process::Command};

use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::TempDir;
use uuid::Uuid;

use super::deployment::Deployment;
use crate::support::{
    ServerProcess, TestBuilding, TestClient, TestDatabase, build_postgres_command, run_command,
};

async fn publish_notice_with_image(manager: &TestClient) -> Uuid {
    let image_id = manager.upload_image().await;
    let notice = json!({ "title": "Lobby", "body": "Repainted", "type": "general", "status": "published", "images": [image_id] });
    manager.post("B/notices", notice).await.expect_success();
    image_id
}

async fn download_image(client: &TestClient, image_id: Uuid) -> Vec<u8> {
    let response =
        client.build_request(Method::GET, &format!("B/images/{image_id}")).send().await.unwrap();
    response.error_for_status().unwrap().bytes().await.unwrap().into()
}

async fn read_building(client: &TestClient) -> Vec<Value> {
    let mut responses = Vec::new();
    for path in
        ["/me", "B/notices", "B/posts", "B/units", "B/memberships", "B/votes", "B/audit-entries"]
    {
        responses.push(client.get(path).await.expect_success());
    }
    responses
}

async fn start_server(database: &TestDatabase, storage_directory: &Path) -> ServerProcess {
    let storage_url = format!("file://{}", storage_directory.display());
    ServerProcess::start(&[("DATABASE_URL", &database.url), ("STORAGE_URL", &storage_url)]).await
}

#[tokio::test(flavor = "multi_thread")]
async fn an_image_uploaded_to_one_instance_is_served_by_the_other_through_s3() {
    let deployment = Deployment::start().await;
    let image_id = publish_notice_with_image(&deployment.building.manager).await;
    let tenant = deployment.building.add_tenant("Tenant").await;

    let bytes =
        download_image(&tenant.with_address(deployment.instances[1].address), image_id).await;

    assert_eq!(image::load_from_memory(&bytes).unwrap().width(), 16);
}

#[tokio::test]
async fn a_restored_backup_holds_the_whole_building() {
    let directory = TempDir::new().unwrap();
    let [images, copied_images, dump] =
        ["images", "copied-images", "madang.dump"].map(|name| directory.path().join(name));
    let (database, restored_database) =
        (TestDatabase::create().await, TestDatabase::create().await);
    let server = start_server(&database, &images).await;
    let building =
        TestBuilding::create(&PgPool::connect(&database.url).await.unwrap(), server.anonymous())
            .await;
    let (manager, owner) = (&building.manager, building.add_owner("Owner", 50.0).await);
    let image_id = publish_notice_with_image(manager).await;
    owner
        .post("B/posts", json!({ "id": Uuid::new_v4(), "body": "주차장 안내" }))
        .await
        .expect_success();
    let vote = json!({ "title": "Bylaws", "options": [{ "label": "Yes" }, { "label": "No" }], "deadline": "2100-01-01T00:00:00Z", "status": "open" });
    let vote = manager.post("B/votes", vote).await.expect_success();
    let vote_path = format!("B/votes/{}", vote["id"].as_str().unwrap());
    owner
        .post(&format!("{vote_path}/ballots"), json!({ "optionId": vote["options"][0]["id"] }))
        .await
        .expect_success();
    manager.post(&format!("{vote_path}/close"), json!({})).await.expect_success();

    run_command(
        build_postgres_command("pg_dump")
            .args(["--format=custom", "--file"])
            .arg(&dump)
            .arg(&database.url),
    );
    run_command(Command::new("cp").arg("-R").args([&images, &copied_images]));
    run_command(
        build_postgres_command("pg_restore")
            .args(["--no-owner", "--exit-on-error", "--dbname", &restored_database.url])
            .arg(&dump),
    );
    let restored_server = start_server(&restored_database, &copied_images).await;

    let restored_manager = manager.with_address(restored_server.address);
    assert_eq!(read_building(&restored_manager).await, read_building(manager).await);
    assert_eq!(
        download_image(&restored_manager, image_id).await,
        download_image(manager, image_id).await
    );
}
