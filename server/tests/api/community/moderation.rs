use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;

async fn start_with_reported_post() -> (Community, Uuid) {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Cheap loans").await;
    send_report(&community.reader, "post", post_id).await.expect_success();
    (community, post_id)
}

/// Stores a conversation of two messages from the author to the reader, and returns the id of the
/// second, whose body is "Threat".
async fn create_conversation(community: &Community) -> Uuid {
    let message_id = Uuid::new_v4();
    sqlx::query(
        "WITH conversation AS (
             INSERT INTO conversations (building_id, first_user_id, second_user_id)
             VALUES ($1, least($2, $3), greatest($2, $3)) RETURNING id
         )
         INSERT INTO messages (id, conversation_id, sender_id, sequence, body)
         SELECT gen_random_uuid(), id, $2, 1, 'Private' FROM conversation
         UNION ALL SELECT $4, id, $2, 2, 'Threat' FROM conversation",
    )
    .bind(community.building.id)
    .bind(community.author.user_id)
    .bind(community.reader.user_id)
    .bind(message_id)
    .execute(&community.app.pool)
    .await
    .unwrap();
    message_id
}

#[tokio::test]
async fn queue_shows_the_content_its_author_and_the_reason() {
    let (community, _) = start_with_reported_post().await;

    let page = community.manager.get("B/reports").await.expect_success();

    let case = &page["items"][0];
    assert_eq!((&case["body"], &case["authorName"]), (&json!("Cheap loans"), &json!("Mina")));
    assert_eq!(case["reports"][0]["reason"], "spam");
    assert_eq!(case["reports"][0]["reporterName"], "Joon");
}

#[tokio::test]
async fn reports_of_one_item_form_one_case_with_one_report_per_member() {
    let (community, post_id) = start_with_reported_post().await;
    send_report(&community.reader, "post", post_id).await.expect_success();
    send_report(&community.building.add_tenant("Sora").await, "post", post_id)
        .await
        .expect_success();

    let page = community.manager.get("B/reports").await.expect_success();

    assert_eq!(page["totalCount"], 1);
    assert_eq!(page["items"][0]["reports"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn queue_pages_through_posts_comments_and_listings() {
    let (community, post_id) = start_with_reported_post().await;
    community.create_company_of(&community.author, "Hanbit Soft").await;
    let comment_id = create_comment(&community.author, post_id, "Call me").await;
    let listing_id = create_listing(&community.author, "Loans").await;
    send_report(&community.reader, "comment", comment_id).await.expect_success();
    send_report(&community.reader, "listing", listing_id).await.expect_success();

    let kinds = list_field_on_all_pages(&community.manager, "B/reports", "targetKind").await;

    assert_eq!(kinds, ["listing", "comment", "post"]);
}

#[tokio::test]
async fn author_cannot_report_their_own_post() {
    let community = Community::start().await;
    let post_id = create_post(&community.author, "Hello").await;

    send_report(&community.author, "post", post_id).await.expect_error(422, "own_content");

    assert!(list_field(&community.manager, "B/reports", "id").await.is_empty());
}

#[tokio::test]
async fn hidden_post_leaves_the_feed_search_and_image_urls() {
    let community = Community::start().await;
    let (post_id, image_id) = create_post_with_image(&community.author).await;
    let reader = &community.reader;
    assert_eq!(reader.get_image_status(image_id).await, 200);

    community
        .manager
        .patch(&format!("B/posts/{post_id}"), json!({ "status": "hidden" }))
        .await
        .expect_success();

    assert!(list_field(reader, "B/posts", "id").await.is_empty());
    assert!(list_field(reader, "B/posts?search=photo", "id").await.is_empty());
    reader.get(&format!("B/posts/{post_id}")).await.expect_error(404, "not_found");
    reader.get(&format!("B/posts/{post_id}/comments")).await.expect_error(404, "not_found");
    assert_eq!(reader.get_image_status(image_id).await, 404);
}

#[tokio::test]
async fn author_sees_that_their_post_was_hidden() {
    let (community, post_id) = start_with_reported_post().await;

    send_decision(&community.manager, "hide", "post", post_id).await.expect_success();

    assert_eq!(list_field(&community.author, "B/posts", "status").await, ["hidden"]);
}

#[tokio::test]
async fn author_can_neither_restore_nor_edit_a_hidden_post() {
    let (community, post_id) = start_with_reported_post().await;
    send_decision(&community.manager, "hide", "post", post_id).await.expect_success();
    let path = format!("B/posts/{post_id}");

    community
        .author
        .patch(&path, json!({ "status": "visible" }))
        .await
        .expect_error(403, "not_allowed");
    community
        .author
        .patch(&path, json!({ "body": "Hello" }))
        .await
        .expect_error(409, "content_hidden");

    assert_eq!(
        list_field(&community.manager, "B/reports?status=hidden", "body").await,
        ["Cheap loans"]
    );
}

#[tokio::test]
async fn hidden_comment_is_listed_for_its_author_only() {
    let community = Community::start().await;
    let post_id = create_post(&community.reader, "Lunch?").await;
    let comment_id = create_comment(&community.author, post_id, "Rude").await;

    send_decision(&community.manager, "hide", "comment", comment_id).await.expect_success();

    let path = format!("B/posts/{post_id}/comments");
    assert!(list_field(&community.reader, &path, "status").await.is_empty());
    assert_eq!(list_field(&community.author, &path, "status").await, ["hidden"]);
}

#[tokio::test]
async fn hidden_listing_is_listed_for_its_company_only() {
    let community = Community::start().await;
    community.create_company_of(&community.author, "Hanbit Soft").await;
    let listing_id = create_listing(&community.author, "Loans").await;

    send_decision(&community.manager, "hide", "listing", listing_id).await.expect_success();

    assert!(list_field(&community.reader, "B/listings", "status").await.is_empty());
    community.reader.get(&format!("B/listings/{listing_id}")).await.expect_error(404, "not_found");
    assert_eq!(list_field(&community.author, "B/listings", "status").await, ["hidden"]);
}

#[tokio::test]
async fn restored_post_returns_with_its_images() {
    let community = Community::start().await;
    let (post_id, image_id) = create_post_with_image(&community.author).await;
    send_decision(&community.manager, "hide", "post", post_id).await.expect_success();

    send_decision(&community.manager, "restore", "post", post_id).await.expect_success();

    assert_eq!(list_field(&community.reader, "B/posts", "status").await, ["visible"]);
    assert_eq!(community.reader.get_image_status(image_id).await, 200);
}

#[tokio::test]
async fn restore_does_not_revive_a_deleted_post() {
    let (community, post_id) = start_with_reported_post().await;
    send_decision(&community.manager, "hide", "post", post_id).await.expect_success();
    community.author.delete(&format!("B/posts/{post_id}")).await.expect_success();

    send_decision(&community.manager, "restore", "post", post_id)
        .await
        .expect_error(404, "not_found");

    assert!(list_field(&community.reader, "B/posts", "id").await.is_empty());
}

#[tokio::test]
async fn dismissal_closes_the_case_and_keeps_the_post() {
    let (community, post_id) = start_with_reported_post().await;

    send_decision(&community.manager, "dismiss", "post", post_id).await.expect_success();

    assert!(list_field(&community.manager, "B/reports", "id").await.is_empty());
    assert_eq!(list_field(&community.reader, "B/posts", "status").await, ["visible"]);
}

#[tokio::test]
async fn new_report_reopens_a_closed_case() {
    let (community, post_id) = start_with_reported_post().await;
    send_decision(&community.manager, "dismiss", "post", post_id).await.expect_success();

    send_report(&community.building.add_tenant("Sora").await, "post", post_id)
        .await
        .expect_success();

    assert_eq!(list_field(&community.manager, "B/reports", "status").await, ["open"]);
}

#[tokio::test]
async fn deleted_post_leaves_the_queue() {
    let (community, post_id) = start_with_reported_post().await;

    community.author.delete(&format!("B/posts/{post_id}")).await.expect_success();

    let page = community.manager.get("B/reports").await.expect_success();
    assert_eq!((&page["items"], &page["totalCount"]), (&json!([]), &json!(0)));
}

#[tokio::test]
async fn each_decision_is_audited_once() {
    let (community, post_id) = start_with_reported_post().await;

    for decision in ["dismiss", "dismiss", "hide", "hide", "restore", "restore"] {
        send_decision(&community.manager, decision, "post", post_id).await.expect_success();
    }

    assert_eq!(
        community.list_audit_actions().await,
        ["reportDismissed", "contentHidden", "contentRestored"]
    );
}

#[tokio::test]
async fn reported_message_discloses_that_message_only() {
    let community = Community::start().await;
    let message_id = create_conversation(&community).await;

    send_report(&community.reader, "message", message_id).await.expect_success();

    let page = community.manager.get("B/reports").await.expect_success();
    assert_eq!(page["items"][0]["body"], "Threat");
    assert!(!page.to_string().contains("Private"));
}

#[tokio::test]
async fn only_a_participant_reports_a_message() {
    let community = Community::start().await;
    let message_id = create_conversation(&community).await;

    for member in [&community.building.add_tenant("Sora").await, &community.manager] {
        send_report(member, "message", message_id).await.expect_error(404, "not_found");
    }

    assert!(list_field(&community.manager, "B/reports", "id").await.is_empty());
}

#[tokio::test]
async fn decision_does_not_disclose_an_unreported_message() {
    let community = Community::start().await;
    let message_id = create_conversation(&community).await;

    for decision in ["hide", "restore", "dismiss"] {
        send_decision(&community.manager, decision, "message", message_id).await;
    }

    assert_eq!(community.app.count_rows("SELECT count(*) FROM moderation_cases").await, 0);
}
