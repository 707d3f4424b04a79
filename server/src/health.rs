//! Readiness check for load balancers.

use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiError, ApiResult},
    jobs,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

/// Succeeds when the database and the job workers are ready.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, description = "Ready")))]
async fn get_health(State(state): State<AppState>) -> ApiResult<StatusCode> {
    if jobs::are_workers_alive(&state.pool).await? {
        Ok(StatusCode::OK)
    } else {
        Err(ApiError::unavailable())
    }
}
