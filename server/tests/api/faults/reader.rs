//! A recipient that follows the client protocol: it fetches only on connection and on `resync`.

use std::{collections::HashSet, net::SocketAddr, sync::Arc};

use parking_lot::Mutex;
use reqwest::Method;
use serde_json::Value;
use uuid::Uuid;

use super::load::{RETRY_DELAY, send_with_retries};
use crate::support::{TestClient, TestSocket};

pub struct Reader {
    pub recipient: TestClient,
    pub addresses: [SocketAddr; 2],
    pub conversation_ids: Vec<Uuid>,
    pub message_ids: Arc<Mutex<HashSet<Uuid>>>,
}

impl Reader {
    /// Starts on the first instance, and moves to the other whenever its socket closes.
    pub async fn run(self) {
        for address in self.addresses.into_iter().cycle() {
            if let Ok(socket) =
                TestSocket::connect(address, self.recipient.token.as_deref().unwrap()).await
            {
                self.follow_socket(socket).await;
            }
            tokio::time::sleep(RETRY_DELAY).await;
        }
    }

    async fn follow_socket(&self, mut socket: TestSocket) {
        self.fetch_history().await;
        while let Some(event) = socket.receive_event_until_closed().await {
            match event.name.as_str() {
                "message:new" => self.store_message(&event.payload),
                "resync" => self.fetch_history().await,
                _ => {}
            }
        }
    }

    async fn fetch_history(&self) {
        for conversation_id in &self.conversation_ids {
            let mut query = Some(String::new());
            while let Some(cursor_query) = query {
                let path =
                    format!("B/conversations/{conversation_id}/messages?limit=100{cursor_query}");
                let page = send_with_retries(
                    &self.recipient,
                    self.addresses,
                    Method::GET,
                    &path,
                    &Value::Null,
                )
                .await;
                page["items"]
                    .as_array()
                    .unwrap()
                    .iter()
                    .for_each(|message| self.store_message(message));
                query = page["nextCursor"].as_str().map(|cursor| format!("&cursor={cursor}"));
            }
        }
    }

    fn store_message(&self, message: &Value) {
        self.message_ids.lock().insert(message["id"].as_str().unwrap().parse().unwrap());
    }
}
