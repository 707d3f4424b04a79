//! Messages over the socket, and their pushes.

use madang_server::realtime;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    messages::Chat,
    support::{TestClient, TestSocket},
};

fn build_message(chat: &Chat, body: &str) -> Value {
    json!({ "id": Uuid::new_v4(), "conversationId": chat.id, "body": body })
}

/// Removes the member, and waits until `socket`'s instance has applied the change.
async fn remove_member(chat: &Chat, member: &TestClient, socket: &mut TestSocket) {
    let mut transaction = chat.app.pool.begin().await.unwrap();
    sqlx::query("UPDATE memberships SET status = 'removed' WHERE id = $1")
        .bind(member.membership_id)
        .execute(&mut *transaction)
        .await
        .unwrap();
    realtime::publish_membership_changes(
        &mut transaction,
        member.building_id,
        &[member.membership_id],
    )
    .await
    .unwrap();
    transaction.commit().await.unwrap();
    socket.wait_for_event("resource:changed").await;
}

#[tokio::test]
async fn a_message_is_stored_when_it_is_acknowledged() {
    let chat = Chat::start().await;
    let mut socket = chat.ara.connect_socket().await;

    let acknowledgement = socket.emit("message:send", build_message(&chat, "Hello")).await;

    let page = chat.bom.get(&chat.build_path("/messages")).await.expect_success();
    assert_eq!(acknowledgement, json!({ "sentAt": page["items"][0]["sentAt"], "sequence": 1 }));
}

#[tokio::test]
async fn a_message_reaches_the_recipient_and_the_senders_other_device() {
    let chat = Chat::start().await;
    let sockets = [chat.bom.connect_socket().await, chat.ara.connect_socket().await];

    let message = chat.send(&chat.ara, "Hello").await.expect_success();

    for mut socket in sockets {
        assert_eq!(socket.wait_for_event("message:new").await.payload, message);
    }
}

#[tokio::test]
async fn a_message_reaches_no_other_member() {
    let chat = Chat::start().await;
    let manager = &chat.building.manager;
    let mut socket = manager.connect_socket().await;

    chat.send(&chat.ara, "Private").await.expect_success();

    // Events arrive in commit order, so the message would precede the event of this block.
    manager.put(&format!("B/blocks/{}", chat.ara.user_id), Value::Null).await.expect_success();
    assert_eq!(socket.receive_event().await.name, "resource:changed");
}

#[tokio::test]
async fn two_thousand_emoji_cross_two_instances() {
    let chat = Chat::start().await;
    let second_instance = chat.app.start_second_instance().await;
    let mut sender_socket = chat.ara.connect_socket().await;
    let mut recipient_socket =
        chat.bom.with_address(second_instance.address).connect_socket().await;
    let body = "😀".repeat(2000);

    sender_socket.emit("message:send", build_message(&chat, &body)).await;

    assert_eq!(recipient_socket.wait_for_event("message:new").await.payload["body"], body);
}

#[tokio::test]
async fn a_retry_after_a_lost_acknowledgement_gives_one_message_and_one_push() {
    let chat = Chat::start().await;
    let message = build_message(&chat, "Hello");
    let first_acknowledgement =
        chat.ara.connect_socket().await.emit("message:send", message.clone()).await;

    let second_acknowledgement =
        chat.ara.connect_socket().await.emit("message:send", message.clone()).await;
    chat.ara.post(&chat.build_path("/messages"), message).await.expect_success();

    assert_eq!(second_acknowledgement, first_acknowledgement);
    assert_eq!(chat.app.count_rows("SELECT count(*) FROM messages").await, 1);
    assert_eq!(chat.app.list_sent_pushes().await.len(), 1);
}

#[tokio::test]
async fn an_invalid_message_is_acknowledged_with_an_error() {
    let chat = Chat::start().await;
    let mut socket = chat.ara.connect_socket().await;

    let acknowledgement = socket.emit("message:send", build_message(&chat, "")).await;

    assert_eq!(acknowledgement["error"]["code"], "invalid_input");
}

#[tokio::test]
async fn a_third_member_cannot_send_or_read_over_the_socket() {
    let chat = Chat::start().await;
    let message_id = chat.send(&chat.ara, "Private").await.expect_id();
    let mut socket = chat.building.manager.connect_socket().await;

    let marker = json!({ "conversationId": chat.id, "upToMessageId": message_id });
    assert_eq!(socket.emit("message:send", build_message(&chat, "Hello")).await["status"], 404);
    assert_eq!(socket.emit("message:read", marker).await["status"], 404);

    assert_eq!(chat.app.count_rows("SELECT count(*) FROM messages WHERE read_at IS NULL").await, 1);
}

#[tokio::test]
async fn a_read_marker_reaches_the_sender_and_the_readers_other_device() {
    let chat = Chat::start().await;
    let message_id = chat.send(&chat.ara, "Hello").await.expect_id();
    let sockets = [chat.ara.connect_socket().await, chat.bom.connect_socket().await];

    let marker = json!({ "conversationId": chat.id, "upToMessageId": message_id });
    chat.bom.connect_socket().await.emit("message:read", marker).await;

    for mut socket in sockets {
        let update = socket.wait_for_event("read:update").await.payload;
        assert_eq!(
            (&update["userId"], &update["upToMessageId"]),
            (&json!(chat.bom.user_id), &json!(message_id))
        );
    }
}

#[tokio::test]
async fn a_removed_members_open_socket_gets_nothing_more() {
    let chat = Chat::start().await;
    let message_id = chat.send(&chat.bom, "Before the removal").await.expect_id();
    let mut socket = chat.bom.connect_socket().await;
    remove_member(&chat, &chat.bom, &mut socket).await;

    chat.send(&chat.ara, "After the removal").await.expect_error(403, "recipient_unavailable");
    chat.mark_read(&chat.ara, message_id).await.expect_success();

    // Events arrive in commit order, so any event would precede the disconnection.
    chat.bom.post("/auth/logout", Value::Null).await.expect_success();
    assert_eq!(socket.receive_packet().await.as_deref(), Some("41"));
}

#[tokio::test]
async fn a_removed_member_cannot_send_on_an_open_socket() {
    let chat = Chat::start().await;
    let mut socket = chat.bom.connect_socket().await;
    remove_member(&chat, &chat.bom, &mut socket).await;

    let acknowledgement = socket.emit("message:send", build_message(&chat, "Hello")).await;

    assert_eq!(acknowledgement["status"], 403);
    assert_eq!(chat.app.count_rows("SELECT count(*) FROM messages").await, 0);
}

#[tokio::test]
async fn a_push_names_the_sender_and_omits_the_body() {
    let chat = Chat::start().await;
    let mut socket = chat.bom.connect_socket().await;

    chat.send(&chat.ara, "The door code is 1234").await.expect_success();

    let expected = json!({ "id": chat.id, "type": "message", "title": "Ara" });
    assert_eq!(socket.wait_for_event("push:new").await.payload, expected);
}

#[tokio::test]
async fn no_push_goes_to_a_recipient_who_turned_message_notifications_off() {
    let chat = Chat::start().await;
    chat.app.execute_sql("UPDATE users SET notify_messages = false WHERE name = 'Bom'").await;

    chat.send(&chat.ara, "Hello").await.expect_success();

    assert!(chat.app.list_sent_pushes().await.is_empty());
}

#[tokio::test]
async fn reading_a_message_withdraws_its_unacknowledged_push() {
    let chat = Chat::start().await;
    let message_id = chat.send(&chat.ara, "Hello").await.expect_id();

    chat.mark_read(&chat.bom, message_id).await.expect_success();

    assert_eq!(chat.app.count_rows("SELECT count(*) FROM pending_pushes").await, 0);
}
