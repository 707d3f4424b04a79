use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;

#[tokio::test]
async fn comments_are_paged_oldest_first() {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Lunch?").await;
    for body in ["One", "Two", "Three"] {
        create_comment(&community.reader, post_id, body).await;
    }

    let path = format!("B/posts/{post_id}/comments");

    assert_eq!(
        list_field_on_all_pages(&community.author, &path, "body").await,
        ["One", "Two", "Three"]
    );
}

#[tokio::test]
async fn comment_count_excludes_deleted_and_hidden_comments() {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Lunch?").await;
    create_comment(&community.reader, post_id, "Visible").await;
    let deleted_id = create_comment(&community.reader, post_id, "Deleted").await;
    let hidden_id = create_comment(&community.reader, post_id, "Hidden").await;
    community.reader.delete(&format!("B/comments/{deleted_id}")).await.expect_success();
    send_decision(&community.manager, "hide", "comment", hidden_id).await.expect_success();

    let page = community.author.get("B/posts").await.expect_success();

    assert_eq!(page["items"][0]["commentCount"], 1);
}

#[tokio::test]
async fn concurrent_repeats_of_a_create_store_one_comment() {
    let community = Community::start().await;
    let path = format!("B/posts/{}/comments", create_post(&community.author, "Lunch?").await);
    let request = json!({ "id": Uuid::new_v4(), "body": "Once" });

    for response in join_all((0..8).map(|_| community.reader.post(&path, request.clone()))).await {
        response.expect_success();
    }

    assert_eq!(list_field(&community.author, &path, "body").await, ["Once"]);
}

#[tokio::test]
async fn repeated_create_succeeds_after_the_post_is_hidden() {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Lunch?").await;
    let id = create_comment(&community.reader, post_id, "Yes").await;
    send_decision(&community.manager, "hide", "post", post_id).await.expect_success();

    let response = community
        .reader
        .post(&format!("B/posts/{post_id}/comments"), json!({ "id": id, "body": "Yes" }))
        .await;

    assert_eq!(response.expect_id(), id);
}

#[tokio::test]
async fn repeated_create_does_not_revive_a_deleted_comment() {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Lunch?").await;
    let path = format!("B/posts/{post_id}/comments");
    let id = create_comment(&community.reader, post_id, "Regret").await;
    community.reader.delete(&format!("B/comments/{id}")).await.expect_success();

    community.reader.post(&path, json!({ "id": id, "body": "Regret" })).await.expect_success();

    assert!(list_field(&community.reader, &path, "body").await.is_empty());
}

#[tokio::test]
async fn client_id_of_another_author_is_refused() {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Lunch?").await;
    let path = format!("B/posts/{post_id}/comments");
    let id = create_comment(&community.reader, post_id, "Original").await;

    community
        .author
        .post(&path, json!({ "id": id, "body": "Copy" }))
        .await
        .expect_error(409, "id_conflict");

    assert_eq!(list_field(&community.author, &path, "body").await, ["Original"]);
}

#[tokio::test]
async fn character_1001_is_refused() {
    let community = Community::start().await;
    let path = format!("B/posts/{}/comments", create_post(&community.author, "Lunch?").await);
    let request = json!({ "id": Uuid::new_v4(), "body": "a".repeat(1001) });

    let error = community.reader.post(&path, request).await.expect_error(422, "invalid_input");

    assert_eq!(error["fields"]["body"], "Use at most 1000 characters.");
    assert!(list_field(&community.reader, &path, "body").await.is_empty());
}

#[tokio::test]
async fn hidden_post_takes_no_new_comment() {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Lunch?").await;
    send_decision(&community.manager, "hide", "post", post_id).await.expect_success();
    let request = json!({ "id": Uuid::new_v4(), "body": "Late" });

    let response = community.reader.post(&format!("B/posts/{post_id}/comments"), request).await;

    response.expect_error(404, "not_found");
    assert_eq!(community.app.count_rows("SELECT count(*) FROM comments").await, 0);
}

#[tokio::test]
async fn edit_marks_a_comment_as_edited() {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Lunch?").await;
    let id = create_comment(&community.reader, post_id, "At 12").await;

    let comment = community
        .reader
        .patch(&format!("B/comments/{id}"), json!({ "body": "At 1" }))
        .await
        .expect_success();

    assert_eq!(comment["body"], "At 1");
    assert!(comment["editedAt"].is_string());
}

#[tokio::test]
async fn only_the_author_edits_or_deletes_a_comment() {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Lunch?").await;
    let path = format!("B/comments/{}", create_comment(&community.reader, post_id, "Mine").await);

    for member in [&community.author, &community.manager] {
        member.patch(&path, json!({ "body": "Theirs" })).await.expect_error(403, "not_allowed");
        member.delete(&path).await.expect_error(403, "not_allowed");
    }

    let comments_path = format!("B/posts/{post_id}/comments");
    assert_eq!(list_field(&community.author, &comments_path, "body").await, ["Mine"]);
}
