//! An HTTP client that acts as one user.

use std::net::SocketAddr;

use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use uuid::Uuid;

use super::TestSocket;

/// A path that starts with `B/` is relative to the client's building.
#[derive(Clone)]
pub struct TestClient {
    http: reqwest::Client,
    pub address: SocketAddr,
    pub token: Option<String>,
    pub language: &'static str,
    pub email: String,
    pub user_id: Uuid,
    pub membership_id: Uuid,
    pub building_id: Uuid,
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    /// `Null` when the body is not JSON.
    pub body: Value,
}

impl TestClient {
    pub fn build_http_client() -> reqwest::Client {
        reqwest::Client::builder().no_proxy().tls_certs_only([]).build().unwrap()
    }

    pub fn new(http: reqwest::Client, address: SocketAddr) -> Self {
        Self {
            http,
            address,
            token: None,
            language: "en",
            email: String::new(),
            user_id: Uuid::nil(),
            membership_id: Uuid::nil(),
            building_id: Uuid::nil(),
        }
    }

    /// Returns the same user as a client of the instance at `address`.
    pub fn with_address(&self, address: SocketAddr) -> Self {
        Self { address, ..self.clone() }
    }

    pub fn with_token(&self, token: &Value) -> Self {
        Self { token: Some(token.as_str().expect("token is not a string").into()), ..self.clone() }
    }

    pub fn with_language(&self, language: &'static str) -> Self {
        Self { language, ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = match path.strip_prefix('B') {
            Some(rest) => format!("http://{}/buildings/{}{rest}", self.address, self.building_id),
            None => format!("http://{}{path}", self.address),
        };
        let request = self.http.request(method, url).header("accept-language", self.language);
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(method, path).json(&body)).await
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::PUT, path, body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::PATCH, path, body).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn connect_socket(&self) -> TestSocket {
        TestSocket::connect(self.address, self.token.as_deref().unwrap_or_default())
            .await
            .expect("socket was refused")
    }
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self { status: response.status().as_u16(), body: response.json().await.unwrap_or_default() }
    }

    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "expected success, got {self:?}");
        self.body
    }

    /// Asserts a 2xx status and returns the body's `id`.
    #[track_caller]
    pub fn expect_id(self) -> Uuid {
        serde_json::from_value(self.expect_success()["id"].take()).expect("body has no id")
    }

    /// Asserts the status and the error code, and returns the body.
    #[track_caller]
    pub fn expect_error(self, status: u16, code: &str) -> Value {
        assert_eq!((self.status, self.body["code"].as_str()), (status, Some(code)), "{self:?}");
        self.body
    }
}
