use std::collections::HashSet;

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::PASSWORD;

#[tokio::test]
async fn feed_lists_newest_first_with_author_and_company() {
    let community = Community::start().await;
    community.create_company_of(&community.author, "Hanbit Soft").await;
    create_post(&community.reader, "First").await;
    create_post(&community.author, "Second").await;

    let page = community.reader.get("B/posts").await.expect_success();

    assert_eq!(page["items"][0]["body"], "Second");
    assert_eq!(page["items"][0]["authorName"], "Mina");
    assert_eq!(page["items"][0]["authorCompanyName"], "Hanbit Soft");
    assert_eq!(page["items"][1]["body"], "First");
}

#[tokio::test]
async fn pages_hold_each_post_once_when_creation_times_are_equal() {
    let community = Community::start().await;
    for index in 0..5 {
        create_post(&community.author, &format!("Post {index}")).await;
    }
    community.app.execute_sql("UPDATE posts SET created_at = now()").await;

    let ids = list_field_on_all_pages(&community.reader, "B/posts", "id").await;

    assert_eq!(ids.len(), 5);
    assert_eq!(ids.iter().collect::<HashSet<_>>().len(), 5);
}

#[tokio::test]
async fn new_post_reaches_an_open_socket() {
    let community = Community::start().await;
    let mut socket = community.reader.connect_socket().await;

    let id = create_post(&community.author, "Hello").await;

    let event = socket.wait_for_event("resource:changed").await;
    assert_eq!(
        event.payload,
        json!({ "buildingId": community.building.id, "resource": "post", "id": id })
    );
}

#[tokio::test]
async fn concurrent_repeats_of_a_create_store_one_post() {
    let community = Community::start().await;
    let image_id = community.author.upload_image().await;
    let request = json!({ "id": Uuid::new_v4(), "body": "Once", "images": [image_id] });

    let responses =
        join_all((0..8).map(|_| community.author.post("B/posts", request.clone()))).await;

    let posts: Vec<_> = responses.into_iter().map(|response| response.expect_success()).collect();
    assert!(posts.iter().all(|post| *post == posts[0]));
    assert_eq!(list_field(&community.reader, "B/posts", "body").await, ["Once"]);
}

#[tokio::test]
async fn client_id_of_another_author_is_refused() {
    let community = Community::start().await;
    let id = create_post(&community.author, "Original").await;

    let response = community.reader.post("B/posts", json!({ "id": id, "body": "Copy" })).await;

    response.expect_error(409, "id_conflict");
    assert_eq!(list_field(&community.reader, "B/posts", "body").await, ["Original"]);
}

#[tokio::test]
async fn repeated_create_does_not_revive_a_deleted_post() {
    let community = Community::start().await;
    let id = create_post(&community.author, "Regret").await;
    community.author.delete(&format!("B/posts/{id}")).await.expect_success();

    let post = community
        .author
        .post("B/posts", json!({ "id": id, "body": "Regret" }))
        .await
        .expect_success();

    assert_eq!(post["status"], "deleted");
    assert!(list_field(&community.author, "B/posts", "body").await.is_empty());
}

#[tokio::test]
async fn five_thousand_emoji_are_accepted() {
    let community = Community::start().await;
    let body = "😀".repeat(5000);

    create_post(&community.author, &body).await;

    assert_eq!(list_field(&community.reader, "B/posts", "body").await, [body]);
}

#[tokio::test]
async fn character_5001_is_refused() {
    let community = Community::start().await;
    let request = json!({ "id": Uuid::new_v4(), "body": "가".repeat(5001) });

    let error = community.author.post("B/posts", request).await.expect_error(422, "invalid_input");

    assert_eq!(error["fields"]["body"], "Use at most 5000 characters.");
    assert_eq!(community.app.count_rows("SELECT count(*) FROM posts").await, 0);
}

#[tokio::test]
async fn five_images_are_stored_in_order() {
    let community = Community::start().await;
    let image_ids = join_all((0..5).map(|_| community.author.upload_image())).await;
    let request = json!({ "id": Uuid::new_v4(), "body": "Photos", "images": image_ids });

    let post = community.author.post("B/posts", request).await.expect_success();

    assert_eq!(post["images"], json!(image_ids));
}

#[tokio::test]
async fn sixth_image_is_refused() {
    let community = Community::start().await;
    let image_ids = join_all((0..6).map(|_| community.author.upload_image())).await;
    let request = json!({ "id": Uuid::new_v4(), "body": "Photos", "images": image_ids });

    let error =
        community.author.post("B/posts", request).await.expect_error(422, "too_many_images");

    assert_eq!(error["fields"]["images"], "A post can have at most 5 photos.");
    assert_eq!(community.app.count_rows("SELECT count(*) FROM posts").await, 0);
}

#[tokio::test]
async fn search_finds_a_word_inside_a_korean_compound() {
    let community = Community::start().await;
    create_post(&community.author, "지하주차장 청소 안내").await;
    create_post(&community.author, "점심 추천").await;

    let bodies = list_field(&community.reader, "B/posts?search=주차", "body").await;

    assert_eq!(bodies, ["지하주차장 청소 안내"]);
}

const DECOMPOSED_PARKING: &str = "\u{110C}\u{116E}\u{110E}\u{1161}";

#[tokio::test]
async fn decomposed_search_finds_composed_hangul() {
    let community = Community::start().await;
    create_post(&community.author, "주차 문의").await;
    create_post(&community.author, "점심 추천").await;

    let path = format!("B/posts?search={DECOMPOSED_PARKING}");

    assert_eq!(list_field(&community.reader, &path, "body").await, ["주차 문의"]);
}

#[tokio::test]
async fn composed_search_finds_decomposed_hangul() {
    let community = Community::start().await;
    create_post(&community.author, DECOMPOSED_PARKING).await;

    assert_eq!(list_field(&community.reader, "B/posts?search=주차", "body").await, ["주차"]);
}

#[tokio::test]
async fn search_follows_an_edit() {
    let community = Community::start().await;
    let id = create_post(&community.author, "Lost umbrella").await;

    community
        .author
        .patch(&format!("B/posts/{id}"), json!({ "body": "Lost keys" }))
        .await
        .expect_success();

    assert!(list_field(&community.reader, "B/posts?search=umbrella", "body").await.is_empty());
    assert_eq!(list_field(&community.reader, "B/posts?search=keys", "body").await, ["Lost keys"]);
}

#[tokio::test]
async fn only_a_change_marks_a_post_as_edited() {
    let community = Community::start().await;
    let path = format!("B/posts/{}", create_post(&community.author, "Draft").await);

    let unchanged = community
        .author
        .patch(&path, json!({ "body": "Draft", "images": [] }))
        .await
        .expect_success();
    let changed = community.author.patch(&path, json!({ "body": "Final" })).await.expect_success();

    assert!(unchanged["editedAt"].is_null());
    assert!(changed["editedAt"].is_string());
}

#[tokio::test]
async fn image_removed_by_an_edit_is_no_longer_served() {
    let community = Community::start().await;
    let (id, image_id) = create_post_with_image(&community.author).await;

    community
        .author
        .patch(&format!("B/posts/{id}"), json!({ "images": [] }))
        .await
        .expect_success();

    assert_eq!(community.reader.get_image_status(image_id).await, 404);
}

#[tokio::test]
async fn only_the_author_edits_or_deletes_a_post() {
    let community = Community::start().await;
    let path = format!("B/posts/{}", create_post(&community.author, "Mine").await);

    for member in [&community.reader, &community.manager] {
        member.patch(&path, json!({ "body": "Theirs" })).await.expect_error(403, "not_allowed");
        member.patch(&path, json!({ "status": "deleted" })).await.expect_error(403, "not_allowed");
        member.delete(&path).await.expect_error(403, "not_allowed");
    }

    assert_eq!(list_field(&community.reader, "B/posts", "body").await, ["Mine"]);
}

#[tokio::test]
async fn deletion_erases_text_images_and_comments() {
    let community = Community::start().await;
    let (id, image_id) = create_post_with_image(&community.author).await;
    create_comment(&community.reader, id, "Nice").await;

    community.author.delete(&format!("B/posts/{id}")).await.expect_success();

    community.author.get(&format!("B/posts/{id}")).await.expect_error(404, "not_found");
    assert_eq!(community.author.get_image_status(image_id).await, 404);
    assert_eq!(community.app.count_rows("SELECT count(*) FROM posts WHERE body <> ''").await, 0);
    assert_eq!(community.app.count_rows("SELECT count(*) FROM comments WHERE body <> ''").await, 0);
}

#[tokio::test]
async fn post_of_a_deleted_account_stays_without_an_author() {
    let community = Community::start().await;
    community.create_company_of(&community.author, "Hanbit Soft").await;
    let id = create_post(&community.author, "Goodbye").await;

    community
        .author
        .send_json(Method::DELETE, "/me", json!({ "password": PASSWORD }))
        .await
        .expect_success();

    let post = community.reader.get(&format!("B/posts/{id}")).await.expect_success();
    assert_eq!(post["body"], "Goodbye");
    assert!(
        ["authorId", "authorName", "authorCompanyName"].iter().all(|field| post[field].is_null())
    );
}
