//! Socket.IO protocol 5 packets over Engine.IO 4, on the default namespace.

use std::time::Duration;

use axum::extract::ws::Utf8Bytes;
use serde::Serialize;
use serde_json::{Value, json};
use uuid::Uuid;

pub const PING_INTERVAL: Duration = Duration::from_secs(25);
pub const PING_TIMEOUT: Duration = Duration::from_secs(20);
/// Fits a message of 2,000 characters that are all escaped as surrogate pairs.
pub const MAX_PACKET_BYTES: usize = 32 * 1024;

pub const PING: Utf8Bytes = Utf8Bytes::from_static("2");
/// Stops the client from reconnecting, so it is sent only for an ended session.
pub const DISCONNECT: Utf8Bytes = Utf8Bytes::from_static("41");

#[derive(Debug, PartialEq)]
pub enum ClientPacket {
    Pong,
    Connect { auth: Value },
    Disconnect,
    Event { ack_id: Option<i64>, name: String, payload: Value },
    Ack { ack_id: i64 },
}

/// Returns `None` for a malformed or unsupported packet.
pub fn decode_packet(text: &str) -> Option<ClientPacket> {
    match text {
        "3" => return Some(ClientPacket::Pong),
        "1" | "41" => return Some(ClientPacket::Disconnect),
        "40" => return Some(ClientPacket::Connect { auth: Value::Null }),
        _ => {}
    }
    let (packet_type, rest) = text.split_at_checked(2)?;
    let (digits, json) = rest.split_at(rest.find(|character: char| !character.is_ascii_digit())?);
    let ack_id = if digits.is_empty() { None } else { Some(digits.parse().ok()?) };
    match (packet_type, serde_json::from_str(json).ok()?) {
        ("40", auth @ Value::Object(_)) => Some(ClientPacket::Connect { auth }),
        ("42", Value::Array(arguments)) => {
            let mut arguments = arguments.into_iter();
            let name = arguments.next()?.as_str()?.to_owned();
            Some(ClientPacket::Event {
                ack_id,
                name,
                payload: arguments.next().unwrap_or_default(),
            })
        }
        ("43", Value::Array(_)) => Some(ClientPacket::Ack { ack_id: ack_id? }),
        _ => None,
    }
}

pub fn encode_open(socket_id: Uuid) -> Utf8Bytes {
    let handshake = json!({
        "sid": socket_id,
        "upgrades": [],
        "pingInterval": PING_INTERVAL.as_millis(),
        "pingTimeout": PING_TIMEOUT.as_millis(),
        "maxPayload": MAX_PACKET_BYTES,
    });
    format!("0{handshake}").into()
}

pub fn encode_connect(socket_id: Uuid) -> Utf8Bytes {
    format!("40{}", json!({ "sid": socket_id })).into()
}

pub fn encode_connect_error(message: &str) -> Utf8Bytes {
    format!("44{}", json!({ "message": message })).into()
}

pub fn encode_event(name: &str, payload: impl Serialize) -> Utf8Bytes {
    format!("42{}", json!([name, payload])).into()
}

pub fn encode_event_with_ack(ack_id: i64, name: &str, payload: impl Serialize) -> Utf8Bytes {
    format!("42{ack_id}{}", json!([name, payload])).into()
}

pub fn encode_ack(ack_id: i64, payload: impl Serialize) -> Utf8Bytes {
    format!("43{ack_id}{}", json!([payload])).into()
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};

    use super::*;

    #[test]
    fn decodes_a_connect_packet() {
        let expected = ClientPacket::Connect { auth: json!({ "token": "a" }) };
        assert_eq!(decode_packet(r#"40{"token":"a"}"#), Some(expected));
    }

    #[test]
    fn rejects_malformed_packets() {
        let deeply_nested = format!("42{}", "[".repeat(10_000));
        for text in [
            "",
            "4",
            "42",
            "42[]",
            "42[1]",
            "43[]",
            "40/other,",
            "4299999999999999999999[\"a\"]",
            &deeply_nested,
        ] {
            assert_eq!(decode_packet(text), None, "{text}");
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn an_encoded_event_decodes_to_itself(ack_id in 0..i64::MAX, name in ".*", text in ".*") {
            let expected = ClientPacket::Event { ack_id: Some(ack_id), name: name.clone(), payload: json!(text) };
            prop_assert_eq!(decode_packet(&encode_event_with_ack(ack_id, &name, &text)), Some(expected));
        }

        #[test]
        fn arbitrary_text_decodes_only_with_a_known_prefix(text in "[0-9]{0,4}.*") {
            prop_assert!(decode_packet(&text).is_none() || text.starts_with(['1', '3', '4']));
        }
    }
}
