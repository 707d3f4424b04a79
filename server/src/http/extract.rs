//! Extractors whose rejections are [`ApiError`]s.

use axum::{
    body::Bytes,
    extract::{FromRequest, FromRequestParts, RawPathParams, Request},
    http::{StatusCode, request::Parts},
    response::{IntoResponse, Response},
};
use serde::{Deserializer, Serialize, de::DeserializeOwned};
use uuid::Uuid;

use super::input::find_user_message;
use crate::error::{ApiError, ApiResult};

/// A JSON request or response body.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let bytes =
            Bytes::from_request(request, state).await.map_err(|rejection| {
                match rejection.status() {
                    StatusCode::PAYLOAD_TOO_LARGE => build_too_large_error(),
                    _ => ApiError::malformed(),
                }
            })?;
        let value: serde_json::Value =
            serde_json::from_slice(&bytes).map_err(|_| ApiError::malformed())?;
        parse_value(value).map(Self)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub fn build_too_large_error() -> ApiError {
    ApiError::new(
        StatusCode::PAYLOAD_TOO_LARGE,
        "request_too_large",
        "This is too large to send.",
        "용량이 너무 커서 보낼 수 없습니다.",
    )
}

/// The query string.
pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let pairs = form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        parse_value(serde_urlencoded::Deserializer::new(pairs)).map(Self)
    }
}

/// Deserializes client input, attributing a failure to its field.
pub fn parse_value<'de, T: DeserializeOwned>(input: impl Deserializer<'de>) -> ApiResult<T> {
    serde_path_to_error::deserialize(input).map_err(|error| {
        let cause = error.inner().to_string();
        if let Some(name) = cause.strip_prefix("missing field ") {
            return ApiError::invalid("invalid_input", "This is required.", "필수 항목입니다.")
                .on_field(name.trim_matches('`'));
        }
        let refusal = match find_user_message(&cause) {
            Some(message) => {
                ApiError::invalid("invalid_input", message.to_owned(), message.to_owned())
            }
            None => ApiError::malformed(),
        };
        refusal.on_field(&error.path().to_string())
    })
}

/// The `{id}` segment of the path.
pub struct PathId(pub Uuid);

impl<S: Send + Sync> FromRequestParts<S> for PathId {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        read_path_id(parts, "id").await.map(Self)
    }
}

/// Reads the path parameter `name`. A value that is not a UUID is an unknown id.
pub async fn read_path_id(parts: &mut Parts, name: &str) -> ApiResult<Uuid> {
    let parameters =
        RawPathParams::from_request_parts(parts, &()).await.map_err(|_| ApiError::not_found())?;
    parameters
        .iter()
        .find(|(key, _)| *key == name)
        .and_then(|(_, value)| value.parse().ok())
        .ok_or_else(ApiError::not_found)
}
