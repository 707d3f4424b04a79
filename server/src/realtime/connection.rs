//! One client's socket, from handshake to close.

use std::time::Duration;

use axum::{
    extract::{
        State, WebSocketUpgrade,
        ws::{Message, Utf8Bytes, WebSocket},
    },
    response::Response,
};
use serde_json::{Value, json};
use tokio::{
    sync::mpsc,
    time::{Instant, sleep_until, timeout},
};
use uuid::Uuid;

use super::{
    client_events::handle_event,
    codec::{self, ClientPacket},
    subscriptions::subscribe,
};
use crate::{auth::Session, error::ApiError, language::Language, push, state::AppState};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Each idle socket holds this much. The buffer grows for a larger packet.
const READ_BUFFER_BYTES: usize = 512;
const MAX_PACKETS_PER_SECOND: u32 = 200;

pub async fn upgrade_connection(
    State(state): State<AppState>,
    upgrade: WebSocketUpgrade,
) -> Response {
    let language = Language::current();
    upgrade
        .read_buffer_size(READ_BUFFER_BYTES)
        .write_buffer_size(0)
        .max_message_size(codec::MAX_PACKET_BYTES)
        .max_frame_size(codec::MAX_PACKET_BYTES)
        .on_upgrade(move |socket| async move {
            let mut connection = Connection {
                id: Uuid::new_v4(),
                state,
                socket,
                language,
                window_end: Instant::now(),
                window_packet_count: 0,
            };
            connection.run().await;
        })
}

/// Methods return `None` when the connection must close. Futures that query the database are
/// boxed, so that an idle socket does not hold their memory.
struct Connection {
    id: Uuid,
    state: AppState,
    socket: WebSocket,
    language: Language,
    window_end: Instant,
    window_packet_count: u32,
}

impl Connection {
    async fn run(&mut self) -> Option<()> {
        let (session, outbound) = Box::pin(self.authenticate()).await?;
        self.exchange_packets(session, outbound).await;
        self.state.hub.remove_socket(self.id, session.user_id);
        Some(())
    }

    async fn authenticate(&mut self) -> Option<(Session, mpsc::Receiver<Utf8Bytes>)> {
        self.send(codec::encode_open(self.id)).await?;
        let first_message = timeout(CONNECT_TIMEOUT, self.socket.recv()).await.ok()??.ok()?;
        let ClientPacket::Connect { auth } = codec::decode_packet(first_message.to_text().ok()?)?
        else {
            return None;
        };
        self.language = serde_json::from_value(auth["language"].clone()).unwrap_or(self.language);
        match subscribe(&self.state, self.id, auth["token"].as_str().unwrap_or_default()).await {
            Ok(subscription) => Some(subscription),
            Err(ApiError::Client { code, .. }) => {
                self.send(codec::encode_connect_error(code)).await;
                None
            }
            // Closing the transport without a packet makes the client retry.
            Err(error) => {
                tracing::warn!(%error, "cannot authenticate a socket");
                None
            }
        }
    }

    async fn exchange_packets(
        &mut self,
        session: Session,
        mut outbound: mpsc::Receiver<Utf8Bytes>,
    ) -> Option<()> {
        self.send(codec::encode_connect(self.id)).await?;
        Box::pin(push::emit_pending(&self.state, &[session.user_id])).await.ok()?;

        let mut is_awaiting_pong = false;
        let mut heartbeat = std::pin::pin!(tokio::time::sleep(codec::PING_INTERVAL));
        loop {
            tokio::select! {
                frame = outbound.recv() => self.send(frame?).await?,
                message = self.socket.recv() => {
                    self.limit_packet_rate().await;
                    let text = match message?.ok()? {
                        Message::Text(text) => text,
                        Message::Ping(_) | Message::Pong(_) => continue,
                        Message::Binary(_) | Message::Close(_) => return None,
                    };
                    match codec::decode_packet(&text)? {
                        ClientPacket::Pong => {
                            is_awaiting_pong = false;
                            heartbeat.as_mut().reset(Instant::now() + codec::PING_INTERVAL);
                        }
                        ClientPacket::Ack { ack_id } => self.state.push_acknowledgements.add(ack_id, session.user_id),
                        ClientPacket::Event { ack_id, name, payload } => Box::pin(self.answer_event(session, ack_id, &name, payload)).await?,
                        ClientPacket::Connect { .. } | ClientPacket::Disconnect => return None,
                    }
                }
                () = &mut heartbeat => {
                    if is_awaiting_pong {
                        return None;
                    }
                    is_awaiting_pong = true;
                    heartbeat.as_mut().reset(Instant::now() + codec::PING_TIMEOUT);
                    self.send(codec::PING).await?;
                }
            }
        }
    }

    /// Events of one socket are handled one at a time, which keeps their order.
    async fn answer_event(
        &mut self,
        session: Session,
        ack_id: Option<i64>,
        name: &str,
        payload: Value,
    ) -> Option<()> {
        let state = &self.state;
        let answer = self
            .language
            .scope(async {
                handle_event(state, session, name, payload).await.unwrap_or_else(|error| {
                    let (status, body) = error.render();
                    json!({ "error": body, "status": status.as_u16() })
                })
            })
            .await;
        match ack_id {
            Some(ack_id) => self.send(codec::encode_ack(ack_id, answer)).await,
            None => Some(()),
        }
    }

    /// Stops reading from a flooding client until its one-second window ends.
    async fn limit_packet_rate(&mut self) {
        if self.window_packet_count == MAX_PACKETS_PER_SECOND {
            sleep_until(self.window_end).await;
        }
        if Instant::now() >= self.window_end {
            self.window_end = Instant::now() + Duration::from_secs(1);
            self.window_packet_count = 0;
        }
        self.window_packet_count += 1;
    }

    async fn send(&mut self, frame: Utf8Bytes) -> Option<()> {
        timeout(SEND_TIMEOUT, self.socket.send(Message::Text(frame))).await.ok()?.ok()
    }
}
