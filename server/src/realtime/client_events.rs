//! Routes the events that clients emit.

use serde_json::Value;

use crate::{
    auth::Session,
    error::{ApiError, ApiResult},
    state::AppState,
};

/// Returns the payload of the acknowledgement.
pub(super) async fn handle_event(
    _state: &AppState,
    _session: Session,
    _name: &str,
    _payload: Value,
) -> ApiResult<Value> {
    Err(ApiError::not_found())
}
