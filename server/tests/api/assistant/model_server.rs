//! A loopback stand-in for an OpenAI-compatible chat endpoint.

use std::sync::Arc;

use axum::http::StatusCode;
use axum::routing::post;
use axum::{Json, Router};
use parking_lot::Mutex;
use serde_json::{Value, json};
use tokio::net::TcpListener;

use super::fixture::Fixture;

#[derive(Clone, Copy)]
pub enum Reply {
    Text(&'static str),
    ServerError,
    Never,
}

pub struct ModelServer {
    url: String,
    requests: Arc<Mutex<Vec<Value>>>,
}

impl ModelServer {
    pub async fn start(reply: Reply) -> Self {
        let requests = Arc::new(Mutex::new(Vec::new()));
        let recorded_requests = requests.clone();
        let handler = move |Json(request): Json<Value>| {
            recorded_requests.lock().push(request);
            build_response(reply)
        };
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}/v1", listener.local_addr().unwrap());
        let router = Router::new().route("/v1/chat/completions", post(handler));
        tokio::spawn(axum::serve(listener, router).into_future());
        Self { url, requests }
    }

    /// Returns a fixture whose server uses this endpoint.
    pub async fn create_fixture(&self, timeout_seconds: u32) -> Fixture {
        Fixture::create_with_flags(&[
            &format!("--assistant-model-url={}", self.url),
            "--assistant-model-name=test-model",
            &format!("--assistant-model-timeout-seconds={timeout_seconds}"),
        ])
        .await
    }

    pub fn clear_requests(&self) {
        self.requests.lock().clear();
    }

    pub fn list_requests(&self) -> Vec<Value> {
        self.requests.lock().clone()
    }
}

async fn build_response(reply: Reply) -> Result<Json<Value>, StatusCode> {
    match reply {
        Reply::Text(text) => Ok(Json(json!({
            "id": "completion",
            "object": "chat.completion",
            "created": 0,
            "model": "test-model",
            "choices": [{
                "index": 0,
                "message": { "role": "assistant", "content": text },
                "finish_reason": "stop",
            }],
        }))),
        Reply::ServerError => Err(StatusCode::INTERNAL_SERVER_ERROR),
        Reply::Never => std::future::pending().await,
    }
}
