//! Conversations, history, read state and blocks.

use futures_util::future::join_all;
use madang_server::auth::{MembershipStatus, Role};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{PASSWORD, TestApp, TestBuilding, TestClient, TestResponse};

const COUNT_MESSAGES: &str = "SELECT count(*) FROM messages";

/// Two tenants and their empty conversation.
pub struct Chat {
    pub app: TestApp,
    pub building: TestBuilding,
    pub ara: TestClient,
    pub bom: TestClient,
    pub id: Uuid,
}

impl Chat {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let building = app.create_building().await;
        let (ara, bom) = (building.add_tenant("Ara").await, building.add_tenant("Bom").await);
        let id = start_conversation(&ara, &bom).await.expect_id();
        Self { app, building, ara, bom, id }
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("B/conversations/{}{suffix}", self.id)
    }

    pub async fn send_with_id(&self, sender: &TestClient, id: Uuid, body: &str) -> TestResponse {
        sender.post(&self.build_path("/messages"), json!({ "id": id, "body": body })).await
    }

    pub async fn send(&self, sender: &TestClient, body: &str) -> TestResponse {
        self.send_with_id(sender, Uuid::new_v4(), body).await
    }

    pub async fn mark_read(&self, reader: &TestClient, message_id: Uuid) -> TestResponse {
        reader.post(&self.build_path("/read"), json!({ "upToMessageId": message_id })).await
    }

    async fn get_conversation(&self, client: &TestClient) -> Value {
        client.get(&self.build_path("")).await.expect_success()
    }

    async fn list_messages(&self, query: &str) -> Value {
        self.bom.get(&self.build_path(&format!("/messages?{query}"))).await.expect_success()
    }

    async fn send_numbered_messages(&self, message_count: usize) {
        for number in 1..=message_count {
            self.send(&self.ara, &number.to_string()).await.expect_success();
        }
    }
}

async fn start_conversation(client: &TestClient, peer: &TestClient) -> TestResponse {
    client.post("B/conversations", json!({ "userId": peer.user_id })).await
}

async fn block_member(client: &TestClient, peer: &TestClient) -> TestResponse {
    client.put(&format!("B/blocks/{}", peer.user_id), Value::Null).await
}

fn collect_field(page: &Value, pointer: &str) -> Value {
    page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item.pointer(pointer).unwrap().clone())
        .collect()
}

#[tokio::test]
async fn a_pair_has_one_conversation_when_both_start_it_at_once() {
    let Chat { building, ara, .. } = &Chat::start().await;
    let manager = &building.manager;

    let pairs = [(ara, manager), (manager, ara)].repeat(4);
    let responses =
        join_all(pairs.into_iter().map(|(client, peer)| start_conversation(client, peer))).await;

    let mut ids: Vec<Uuid> = responses.into_iter().map(TestResponse::expect_id).collect();
    ids.dedup();
    assert_eq!(ids.len(), 1);
}

#[tokio::test]
async fn a_conversation_needs_another_approved_member_of_the_building() {
    let Chat { app, building, ara, .. } = &Chat::start().await;
    let applicant = building.add_member("Applicant", Role::Tenant, MembershipStatus::Pending).await;
    let stranger = app.create_building().await.manager;

    start_conversation(ara, &applicant).await.expect_error(404, "not_found");
    start_conversation(ara, &stranger).await.expect_error(404, "not_found");
    start_conversation(ara, ara).await.expect_error(422, "own_account");

    assert_eq!(app.count_rows("SELECT count(*) FROM conversations").await, 1);
}

#[tokio::test]
async fn a_manager_has_no_access_to_the_conversation_of_others() {
    let chat = Chat::start().await;
    let manager = &chat.building.manager;
    let message_id = chat.send(&chat.ara, "Private").await.expect_id();

    manager.get(&chat.build_path("")).await.expect_error(404, "not_found");
    manager.get(&chat.build_path("/messages")).await.expect_error(404, "not_found");
    chat.send(manager, "Hello").await.expect_error(404, "not_found");
    chat.mark_read(manager, message_id).await.expect_error(404, "not_found");

    assert_eq!(chat.app.count_rows("SELECT count(*) FROM messages WHERE read_at IS NULL").await, 1);
}

#[tokio::test]
async fn a_conversation_is_unknown_under_another_building_of_the_same_user() {
    let chat = Chat::start().await;
    let other_building = chat.app.create_building().await;
    sqlx::query(
        "INSERT INTO memberships (building_id, user_id, status) VALUES ($1, $2, 'approved')",
    )
    .bind(other_building.id)
    .bind(chat.ara.user_id)
    .execute(&chat.app.pool)
    .await
    .unwrap();
    let mut ara_elsewhere = chat.ara.clone();
    ara_elsewhere.building_id = other_building.id;

    ara_elsewhere.get(&chat.build_path("")).await.expect_error(404, "not_found");
    ara_elsewhere.get(&chat.build_path("/messages")).await.expect_error(404, "not_found");
    chat.send(&ara_elsewhere, "Hello").await.expect_error(404, "not_found");
}

#[tokio::test]
async fn the_list_pages_by_latest_message_and_omits_empty_conversations() {
    let chat = Chat::start().await;
    let manager = &chat.building.manager;
    start_conversation(&chat.ara, &chat.building.add_tenant("Silent").await).await.expect_success();
    let path = format!(
        "B/conversations/{}/messages",
        start_conversation(manager, &chat.ara).await.expect_id()
    );
    manager.post(&path, json!({ "id": Uuid::new_v4(), "body": "Older" })).await.expect_success();
    chat.send(&chat.bom, "Newer").await.expect_success();

    let first_page = chat.ara.get("B/conversations?limit=1").await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page =
        chat.ara.get(&format!("B/conversations?cursor={cursor}")).await.expect_success();

    assert_eq!(collect_field(&first_page, "/lastMessage/body"), json!(["Newer"]));
    assert_eq!(collect_field(&second_page, "/lastMessage/body"), json!(["Older"]));
}

#[tokio::test]
async fn history_pages_newest_first() {
    let chat = Chat::start().await;
    chat.send_numbered_messages(3).await;

    let first_page = chat.list_messages("limit=2").await;
    let second_page =
        chat.list_messages(&format!("cursor={}", first_page["nextCursor"].as_str().unwrap())).await;

    assert_eq!(collect_field(&first_page, "/body"), json!(["3", "2"]));
    assert_eq!(collect_field(&second_page, "/body"), json!(["1"]));
}

#[tokio::test]
async fn a_sequence_range_excludes_its_bounds() {
    let chat = Chat::start().await;
    chat.send_numbered_messages(4).await;

    let page = chat.list_messages("afterSequence=1&beforeSequence=4").await;

    assert_eq!(collect_field(&page, "/body"), json!(["3", "2"]));
}

#[tokio::test]
async fn concurrent_messages_and_their_repeats_get_consecutive_sequences() {
    let chat = Chat::start().await;
    let sends: Vec<_> = [&chat.ara, &chat.bom]
        .repeat(4)
        .into_iter()
        .map(|sender| (sender, Uuid::new_v4()))
        .collect();

    let responses = join_all(
        sends.repeat(2).into_iter().map(|(sender, id)| chat.send_with_id(sender, id, "Hello")),
    )
    .await;

    assert!(responses.iter().all(|response| response.status == 201), "{responses:?}");
    assert_eq!(
        collect_field(&chat.list_messages("").await, "/sequence"),
        json!([8, 7, 6, 5, 4, 3, 2, 1])
    );
}

#[tokio::test]
async fn the_id_of_another_senders_message_is_refused() {
    let chat = Chat::start().await;
    let id = chat.send(&chat.ara, "Mine").await.expect_id();

    chat.send_with_id(&chat.bom, id, "Yours").await.expect_error(409, "id_in_use");

    assert_eq!(chat.get_conversation(&chat.bom).await["lastMessage"]["body"], "Mine");
}

#[tokio::test]
async fn an_empty_oversized_or_nul_body_is_refused() {
    let chat = Chat::start().await;

    for body in [" ", &"가".repeat(2001), "a\0b"] {
        chat.send(&chat.ara, body).await.expect_error(422, "invalid_input");
    }

    assert_eq!(chat.app.count_rows(COUNT_MESSAGES).await, 0);
}

#[tokio::test]
async fn only_received_messages_after_the_marker_are_unread() {
    let chat = Chat::start().await;
    let first_id = chat.send(&chat.ara, "1").await.expect_id();
    chat.send(&chat.ara, "2").await.expect_success();
    chat.send(&chat.bom, "3").await.expect_success();

    chat.mark_read(&chat.bom, first_id).await.expect_success();

    assert_eq!(chat.get_conversation(&chat.bom).await["unreadCount"], 1);
    assert_eq!(chat.bom.get("B/conversations/unread-count").await.expect_success()["count"], 1);
    assert_eq!(chat.get_conversation(&chat.ara).await["peerReadSequence"], 1);
}

#[tokio::test]
async fn a_late_read_marker_does_not_move_the_state_backwards() {
    let chat = Chat::start().await;
    let first_id = chat.send(&chat.ara, "1").await.expect_id();
    let second_id = chat.send(&chat.ara, "2").await.expect_id();
    chat.mark_read(&chat.bom, second_id).await.expect_success();

    chat.mark_read(&chat.bom, first_id).await.expect_success();

    assert_eq!(chat.get_conversation(&chat.ara).await["peerReadSequence"], 2);
}

#[tokio::test]
async fn a_sender_cannot_mark_their_own_message_as_read() {
    let chat = Chat::start().await;
    let id = chat.send(&chat.ara, "Hello").await.expect_id();

    chat.mark_read(&chat.ara, id).await.expect_success();

    assert_eq!(chat.list_messages("").await["items"][0]["readAt"], Value::Null);
}

#[tokio::test]
async fn a_block_stops_messages_in_both_directions() {
    let chat = Chat::start().await;

    block_member(&chat.bom, &chat.ara).await.expect_success();

    chat.send(&chat.ara, "Hello").await.expect_error(403, "recipient_unavailable");
    chat.send(&chat.bom, "Hello").await.expect_error(403, "recipient_blocked");
    assert_eq!(chat.app.count_rows(COUNT_MESSAGES).await, 0);
}

#[tokio::test]
async fn only_the_blocker_sees_a_block() {
    let chat = Chat::start().await;

    block_member(&chat.bom, &chat.ara).await.expect_success();

    assert_eq!(chat.get_conversation(&chat.bom).await["isBlocked"], true);
    assert_eq!(chat.get_conversation(&chat.ara).await["isBlocked"], false);
}

#[tokio::test]
async fn unblocking_allows_messages_again() {
    let chat = Chat::start().await;
    block_member(&chat.bom, &chat.ara).await.expect_success();

    chat.bom.delete(&format!("B/blocks/{}", chat.ara.user_id)).await.expect_success();

    chat.send(&chat.ara, "Hello").await.expect_success();
}

#[tokio::test]
async fn a_message_stored_before_a_block_is_still_confirmed_on_retry() {
    let chat = Chat::start().await;
    let id = chat.send(&chat.ara, "Hello").await.expect_id();
    block_member(&chat.bom, &chat.ara).await.expect_success();

    assert_eq!(chat.send_with_id(&chat.ara, id, "Hello").await.expect_id(), id);
}

#[tokio::test]
async fn a_deleted_accounts_messages_remain_without_a_sender() {
    let chat = Chat::start().await;
    chat.send(&chat.ara, "Goodbye").await.expect_success();

    let body = json!({ "password": PASSWORD });
    chat.ara.send_json(reqwest::Method::DELETE, "/me", body).await.expect_success();

    let conversation = chat.get_conversation(&chat.bom).await;
    let expected_peer = json!({ "userId": null, "name": null, "role": null, "companyName": null, "isMember": false });
    assert_eq!(conversation["peer"], expected_peer);
    assert_eq!(conversation["lastMessage"]["body"], "Goodbye");
    assert_eq!(conversation["lastMessage"]["senderId"], Value::Null);
}

#[tokio::test]
async fn conversation_does_not_disclose_that_the_peer_owns_a_unit() {
    let chat = Chat::start().await;
    let owner = chat.building.add_owner("Owner", 50.0).await;

    let with_owner = start_conversation(&chat.ara, &owner).await.expect_success();

    let with_tenant = chat.get_conversation(&chat.ara).await;
    assert_eq!(with_owner["peer"]["role"], with_tenant["peer"]["role"]);
}
