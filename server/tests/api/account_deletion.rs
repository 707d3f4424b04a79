//! What deleting an account does to the user's shared content.

use reqwest::Method;
use serde_json::json;

use crate::{
    community::fixtures::{
        Community, create_comment, create_post, create_post_with_image, list_field,
    },
    messages::Chat,
    support::{PASSWORD, TestClient},
};

async fn delete_account_with_content(member: &TestClient) {
    let request = json!({ "password": PASSWORD, "deleteContent": true });
    member.send_json(Method::DELETE, "/me", request).await.expect_success();
}

#[tokio::test]
async fn delete_content_removes_only_own_posts() {
    let community = Community::start().await;
    create_post(&community.author, "Mina's post").await;
    create_post(&community.reader, "Joon's post").await;

    delete_account_with_content(&community.author).await;

    assert_eq!(list_field(&community.reader, "B/posts", "body").await, ["Joon's post"]);
}

#[tokio::test]
async fn delete_content_removes_only_own_comments_from_another_post() {
    let community = Community::start().await;
    let post_id = create_post(&community.reader, "Joon's post").await;
    create_comment(&community.author, post_id, "Mina's comment").await;
    create_comment(&community.reader, post_id, "Joon's comment").await;

    delete_account_with_content(&community.author).await;

    let path = format!("B/posts/{post_id}/comments");
    assert_eq!(list_field(&community.reader, &path, "body").await, ["Joon's comment"]);
}

#[tokio::test]
async fn delete_content_erases_the_replies_to_a_post() {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Mina's post").await;
    create_comment(&community.reader, post_id, "Hello, Mina").await;

    delete_account_with_content(&community.author).await;

    assert_eq!(community.app.count_rows("SELECT count(*) FROM comments WHERE body <> ''").await, 0);
}

#[tokio::test]
async fn delete_content_leaves_post_images_to_the_next_purge() {
    let community = Community::start().await;
    create_post_with_image(&community.author).await;

    delete_account_with_content(&community.author).await;
    madang_server::images::purge_unattached(&community.app.state).await.unwrap();

    assert_eq!(community.app.count_rows("SELECT count(*) FROM images").await, 0);
}

#[tokio::test]
async fn delete_content_updates_open_feeds() {
    let community = Community::start().await;
    community.app.execute_sql(
        "INSERT INTO posts (id, building_id, author_id, body)
         SELECT gen_random_uuid(), buildings.id, users.id, 'Hello' FROM buildings, users WHERE users.name = 'Mina'",
    ).await;
    let mut socket = community.reader.connect_socket().await;

    delete_account_with_content(&community.author).await;

    assert_eq!(socket.wait_for_event("resource:changed").await.payload["resource"], "post");
}

#[tokio::test]
async fn no_push_holds_the_name_of_a_deleted_sender() {
    let chat = Chat::start().await;
    chat.send(&chat.ara, "Hello").await.expect_success();

    delete_account_with_content(&chat.ara).await;

    chat.app.wait_for_jobs().await;
    assert_eq!(chat.app.count_rows("SELECT count(*) FROM pushes WHERE title = 'Ara'").await, 0);
}
