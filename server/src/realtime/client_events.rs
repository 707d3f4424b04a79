//! Routes the events that clients emit.

use serde_json::Value;

use crate::{
    auth::Session,
    error::{ApiError, ApiResult},
    messages,
    state::AppState,
};

/// Returns the payload of the acknowledgement.
pub(super) async fn handle_event(
    state: &AppState,
    session: Session,
    name: &str,
    payload: Value,
) -> ApiResult<Value> {
    match name {
        "message:send" => messages::handle_send_event(state, session, payload).await,
        "message:read" => messages::handle_read_event(state, session, payload).await,
        _ => Err(ApiError::not_found()),
    }
}
