use std::io::Cursor;

use image::{DynamicImage, GenericImageView, ImageFormat};
use madang_server::{
    images::{self, Parent},
    jobs::delete_expired_data,
};
use reqwest::{
    Method,
    multipart::{Form, Part},
};
use uuid::Uuid;

use crate::support::{TestApp, TestClient, TestResponse};

impl TestClient {
    pub async fn upload_image(&self) -> Uuid {
        upload_file(self, encode_png(16, 16)).await.expect_id()
    }

    pub async fn get_image_status(&self, image_id: Uuid) -> u16 {
        self.get(&format!("B/images/{image_id}")).await.status
    }
}

fn encode_png(width: u32, height: u32) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    DynamicImage::new_luma8(width, height).write_to(&mut bytes, ImageFormat::Png).unwrap();
    bytes.into_inner()
}

/// Labels every file as JPEG, because the server must not trust the label.
async fn upload_file(client: &TestClient, bytes: Vec<u8>) -> TestResponse {
    let part = Part::bytes(bytes).file_name("photo.jpg").mime_str("image/jpeg").unwrap();
    let request = client.build_request(Method::POST, "B/images");
    TestResponse::receive(request.multipart(Form::new().part("file", part))).await
}

async fn download_image(client: &TestClient, image_id: Uuid, size: &str) -> DynamicImage {
    let request = client.build_request(Method::GET, &format!("B/images/{image_id}?size={size}"));
    let bytes = request.send().await.unwrap().bytes().await.unwrap();
    image::load_from_memory_with_format(&bytes, ImageFormat::Jpeg).unwrap()
}

async fn attach_images(app: &TestApp, client: &TestClient, parent: Parent, ids: &[Uuid]) -> bool {
    let mut connection = app.pool.acquire().await.unwrap();
    images::attach(&mut connection, client.building_id, client.user_id, parent, ids).await.is_ok()
}

async fn insert_post(app: &TestApp, author: &TestClient) -> Parent {
    let id = sqlx::query_scalar(
        "INSERT INTO posts (id, building_id, author_id, body)
         VALUES (gen_random_uuid(), $1, $2, 'Lost umbrella') RETURNING id",
    )
    .bind(author.building_id)
    .bind(author.user_id)
    .fetch_one(&app.pool)
    .await;
    Parent::Post(id.unwrap())
}

async fn count_objects(app: &TestApp) -> usize {
    futures_util::StreamExt::count(app.state.storage.list(None)).await
}

#[tokio::test]
async fn an_upload_is_served_in_full_size_and_as_a_thumbnail() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    let image_id = upload_file(&manager, encode_png(1440, 100)).await.expect_id();

    assert_eq!(download_image(&manager, image_id, "full").await.dimensions(), (1440, 100));
    assert_eq!(download_image(&manager, image_id, "thumbnail").await.dimensions(), (720, 50));
}

#[tokio::test]
async fn a_file_of_10_mb_is_accepted() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let mut file = encode_png(16, 16);
    file.resize(10 * 1024 * 1024, 0);

    upload_file(&manager, file).await.expect_success();
}

#[tokio::test]
async fn a_file_of_11_mb_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    let mut file = encode_png(16, 16);
    file.resize(11 * 1024 * 1024, 0);

    let error = upload_file(&manager, file).await.expect_error(413, "image_too_large");

    assert_eq!(error["message"], "This photo is larger than 10 MB. Choose a smaller one.");
    assert_eq!(app.count_rows("SELECT count(*) FROM images").await, 0);
}

#[tokio::test]
async fn a_file_that_is_not_an_image_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    for file in [b"%PDF-1.7".to_vec(), Vec::new()] {
        upload_file(&manager, file).await.expect_error(422, "invalid_image");
    }

    assert_eq!(app.count_rows("SELECT count(*) FROM images").await, 0);
}

#[tokio::test]
async fn an_image_over_the_dimension_limit_is_refused() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    let response = upload_file(&manager, encode_png(9000, 1)).await;

    response.expect_error(422, "image_dimensions_too_large");
}

#[tokio::test]
async fn unattached_uploads_are_limited_per_hour() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    app.execute_sql(
        "INSERT INTO images (building_id, uploader_id)
         SELECT building_id, user_id FROM memberships, generate_series(1, 60)",
    )
    .await;

    upload_file(&manager, encode_png(16, 16)).await.expect_error(429, "too_many_uploads");
}

#[tokio::test]
async fn only_the_uploader_fetches_an_unattached_image() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let uploader = building.add_tenant("Uploader").await;

    let image_id = uploader.upload_image().await;

    assert_eq!(uploader.get_image_status(image_id).await, 200);
    assert_eq!(building.manager.get_image_status(image_id).await, 404);
}

#[tokio::test]
async fn an_image_is_not_served_through_another_building() {
    let app = TestApp::start().await;
    let author = app.create_building().await.manager;
    let image_id = author.upload_image().await;
    attach_images(&app, &author, insert_post(&app, &author).await, &[image_id]).await;

    let foreign_manager = app.create_building().await.manager;

    assert_eq!(foreign_manager.get_image_status(image_id).await, 404);
}

#[tokio::test]
async fn only_managers_and_the_author_fetch_a_hidden_posts_image() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let author = building.add_tenant("Author").await;
    let reader = building.add_tenant("Reader").await;
    let image_id = author.upload_image().await;
    attach_images(&app, &author, insert_post(&app, &author).await, &[image_id]).await;
    assert_eq!(reader.get_image_status(image_id).await, 200);

    app.execute_sql("UPDATE posts SET status = 'hidden'").await;

    assert_eq!(reader.get_image_status(image_id).await, 404);
    assert_eq!(author.get_image_status(image_id).await, 200);
    assert_eq!(building.manager.get_image_status(image_id).await, 200);
}

#[tokio::test]
async fn only_managers_and_the_company_fetch_a_hidden_listings_image() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let employee = building.add_tenant("Employee").await;
    let reader = building.add_tenant("Reader").await;
    let listing_id = sqlx::query_scalar(
        "WITH company AS (
             INSERT INTO companies (building_id, name) VALUES ($1, 'Daon Print') RETURNING id
         ), employment AS (
             UPDATE memberships SET company_id = (SELECT id FROM company) WHERE id = $2
         )
         INSERT INTO listings (building_id, company_id, title, description, category, status)
         SELECT $1, id, 'Flyers', 'Same day', 'other', 'hidden' FROM company RETURNING id",
    )
    .bind(building.id)
    .bind(employee.membership_id)
    .fetch_one(&app.pool)
    .await;
    let image_id = employee.upload_image().await;

    attach_images(&app, &employee, Parent::Listing(listing_id.unwrap()), &[image_id]).await;

    assert_eq!(reader.get_image_status(image_id).await, 404);
    assert_eq!(employee.get_image_status(image_id).await, 200);
    assert_eq!(building.manager.get_image_status(image_id).await, 200);
}

#[tokio::test]
async fn another_members_upload_cannot_be_attached() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let image_id = building.add_tenant("Uploader").await.upload_image().await;
    let post = insert_post(&app, &building.manager).await;

    assert!(!attach_images(&app, &building.manager, post, &[image_id]).await);
}

#[tokio::test]
async fn an_image_cannot_have_two_parents() {
    let app = TestApp::start().await;
    let author = app.create_building().await.manager;
    let image_id = author.upload_image().await;
    attach_images(&app, &author, insert_post(&app, &author).await, &[image_id]).await;

    assert!(!attach_images(&app, &author, insert_post(&app, &author).await, &[image_id]).await);
}

#[tokio::test]
async fn cleanup_deletes_a_released_image_and_its_objects() {
    let app = TestApp::start().await;
    let author = app.create_building().await.manager;
    let post = insert_post(&app, &author).await;
    attach_images(&app, &author, post, &[author.upload_image().await]).await;
    attach_images(&app, &author, post, &[]).await;

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(app.count_rows("SELECT count(*) FROM images").await, 0);
    assert_eq!(count_objects(&app).await, 0);
}

#[tokio::test]
async fn cleanup_deletes_only_the_uploads_that_stayed_unattached_for_a_week() {
    let app = TestApp::start().await;
    let author = app.create_building().await.manager;
    let expired_id = author.upload_image().await;
    let attached_id = author.upload_image().await;
    attach_images(&app, &author, insert_post(&app, &author).await, &[attached_id]).await;
    app.execute_sql("UPDATE images SET created_at = now() - interval '8 days'").await;
    let recent_id = author.upload_image().await;

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(author.get_image_status(expired_id).await, 404);
    assert_eq!(author.get_image_status(attached_id).await, 200);
    assert_eq!(author.get_image_status(recent_id).await, 200);
}
