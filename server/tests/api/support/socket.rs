//! A Socket.IO client, written from the protocol and independent of the server's codec.

use std::{collections::VecDeque, net::SocketAddr};

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream,
    tungstenite::{Message, protocol::WebSocketConfig},
};

use super::TIMEOUT;

pub struct TestSocket {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    /// Events that arrived while the test waited for something else.
    skipped_events: VecDeque<SocketEvent>,
}

#[derive(Debug)]
pub struct SocketEvent {
    pub name: String,
    pub payload: Value,
    ack_id: String,
}

impl TestSocket {
    /// Returns the refusal packet as the error.
    pub async fn connect(address: SocketAddr, token: &str) -> Result<Self, String> {
        let url = format!("ws://{address}/socket.io/?EIO=4&transport=websocket");
        // The default buffer of 128 KiB is too large for the benchmark's thousands of sockets.
        let config = WebSocketConfig::default().read_buffer_size(1024);
        let (stream, _) = tokio_tungstenite::connect_async_with_config(url, Some(config), true)
            .await
            .map_err(|error| error.to_string())?;
        let mut socket = Self { stream, skipped_events: VecDeque::new() };
        socket.receive_packet().await;
        socket.send_packet(format!("40{}", json!({ "token": token }))).await;
        match socket.receive_packet().await {
            Some(packet) if packet.starts_with("40") => Ok(socket),
            packet => Err(packet.unwrap_or_default()),
        }
    }

    /// A write to a closed socket is ignored: the next read reports the close.
    pub async fn send_packet(&mut self, packet: String) {
        let _ = self.stream.send(Message::text(packet)).await;
    }

    /// Returns `None` when the server has closed the socket.
    pub async fn receive_packet(&mut self) -> Option<String> {
        let deadline = tokio::time::Instant::now() + TIMEOUT;
        loop {
            let message = tokio::time::timeout_at(deadline, self.stream.next())
                .await
                .expect("timeout while waiting for a packet");
            match message?.ok()? {
                Message::Text(text) if text == "2" => self.send_packet("3".into()).await,
                Message::Text(text) => return Some(text.to_string()),
                _ => return None,
            }
        }
    }

    /// Returns the next event of any name, in order of arrival.
    pub async fn receive_event(&mut self) -> SocketEvent {
        self.receive_event_until_closed().await.expect("socket closed")
    }

    pub async fn receive_event_until_closed(&mut self) -> Option<SocketEvent> {
        match self.skipped_events.pop_front() {
            Some(event) => Some(event),
            None => Some(parse_event(&self.receive_packet().await?)),
        }
    }

    /// Discards events until one named `name` arrives.
    pub async fn wait_for_event(&mut self, name: &str) -> SocketEvent {
        loop {
            let event = self.receive_event().await;
            if event.name == name {
                return event;
            }
        }
    }

    /// Emits an event and returns the payload of its acknowledgement.
    pub async fn emit(&mut self, name: &str, payload: Value) -> Value {
        self.send_packet(format!("421{}", json!([name, payload]))).await;
        loop {
            let packet = self.receive_packet().await.expect("socket closed");
            match packet.strip_prefix("431") {
                Some(arguments) => {
                    return serde_json::from_str::<Value>(arguments).unwrap()[0].take();
                }
                None => self.skipped_events.push_back(parse_event(&packet)),
            }
        }
    }

    pub async fn acknowledge(&mut self, event: &SocketEvent) {
        self.send_packet(format!("43{}[]", event.ack_id)).await;
    }
}

fn parse_event(packet: &str) -> SocketEvent {
    let rest =
        packet.strip_prefix("42").unwrap_or_else(|| panic!("expected an event, got {packet}"));
    let (ack_id, arguments) = rest.split_at(rest.find('[').unwrap());
    let (name, payload) = serde_json::from_str(arguments).unwrap();
    SocketEvent { name, payload, ack_id: ack_id.into() }
}
