//! Owners who cast ballots, post and send messages as the app does: retrying until acknowledged.

use std::{
    net::SocketAddr,
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
    time::Duration,
};

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::TestClient;

pub const RETRY_DELAY: Duration = Duration::from_millis(50);

/// Sends to each instance in turn until one answers with something other than a server error.
pub async fn send_with_retries(
    client: &TestClient,
    addresses: [SocketAddr; 2],
    method: Method,
    path: &str,
    body: &Value,
) -> Value {
    for address in addresses.into_iter().cycle().skip(rand::random_range(0..2)) {
        let response = client
            .with_address(address)
            .build_request(method.clone(), path)
            .json(body)
            .send()
            .await;
        if let Some(response) =
            response.ok().filter(|response| !response.status().is_server_error())
        {
            assert!(response.status().is_success(), "{path}: {:?}", response.text().await);
            if let Ok(body) = response.json().await {
                return body;
            }
        }
        tokio::time::sleep(RETRY_DELAY).await;
    }
    unreachable!("the cycle of addresses never ends")
}

/// Shared between the writers and the test.
pub struct Progress {
    pub completed_round_count: AtomicUsize,
    /// Writers stop when `completed_round_count` reaches this.
    pub final_round_count: AtomicUsize,
}

#[derive(Default)]
pub struct AcknowledgedWrites {
    pub post_ids: Vec<Uuid>,
    pub message_ids: Vec<Uuid>,
    pub ballot_count: usize,
}

pub struct Writer {
    pub owner: TestClient,
    pub addresses: [SocketAddr; 2],
    pub conversation_id: Uuid,
    pub votes: Vec<Value>,
    pub progress: Arc<Progress>,
}

impl Writer {
    /// Each round is a ballot, while votes remain, then a post and a message.
    pub async fn run(self) -> AcknowledgedWrites {
        let mut writes = AcknowledgedWrites::default();
        let Progress { completed_round_count, final_round_count } = &*self.progress;
        while completed_round_count.load(Ordering::SeqCst)
            < final_round_count.load(Ordering::SeqCst)
        {
            if let Some(vote) = self.votes.get(writes.ballot_count) {
                let path = format!("B/votes/{}/ballots", vote["id"].as_str().unwrap());
                self.post(&path, json!({ "optionId": vote["options"][0]["id"] })).await;
                writes.ballot_count += 1;
            }
            let (post_id, message_id) = (Uuid::new_v4(), Uuid::new_v4());
            self.post("B/posts", json!({ "id": post_id, "body": "Post" })).await;
            writes.post_ids.push(post_id);
            let path = format!("B/conversations/{}/messages", self.conversation_id);
            self.post(&path, json!({ "id": message_id, "body": "Message" })).await;
            writes.message_ids.push(message_id);
            completed_round_count.fetch_add(1, Ordering::SeqCst);
        }
        writes
    }

    async fn post(&self, path: &str, body: Value) {
        send_with_retries(&self.owner, self.addresses, Method::POST, path, &body).await;
    }
}
