//! Device registration, and the lookup that opens a tapped push.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::PushType;
use crate::{
    auth::Session,
    error::{ApiError, ApiResult},
    http::{Json, PathId, input::define_text},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(register_device)).routes(routes!(get_push_target))
}

define_text!(DeviceToken, 1..=512);

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "device_platform", rename_all = "lowercase")]
pub enum DevicePlatform {
    Ios,
    Android,
}

#[derive(Deserialize, ToSchema)]
struct RegisterDeviceRequest {
    token: DeviceToken,
    platform: DevicePlatform,
}

/// Assigns the device token to this session, taking it from any earlier one.
#[utoipa::path(post, path = "/devices", request_body = RegisterDeviceRequest, responses((status = NO_CONTENT)))]
async fn register_device(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<RegisterDeviceRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    // The lock serializes concurrent registrations of one session.
    sqlx::query!("SELECT id FROM sessions WHERE id = $1 FOR UPDATE", session.id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(crate::auth::build_unauthenticated_error)?;
    sqlx::query!("DELETE FROM devices WHERE session_id = $1", session.id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "INSERT INTO devices (token, session_id, platform) VALUES ($1, $2, $3)
         ON CONFLICT (token) DO UPDATE SET session_id = $2, platform = $3, updated_at = now()",
        &*request.token,
        session.id,
        request.platform as DevicePlatform,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PushTarget {
    building_id: Uuid,
}

/// Returns the building of a pushed item, which the payload omits.
#[utoipa::path(get, path = "/push-targets/{type}/{id}", params(("type" = PushType, Path)), responses((status = OK, body = PushTarget)))]
async fn get_push_target(
    State(state): State<AppState>,
    session: Session,
    PathId(id): PathId,
) -> ApiResult<Json<PushTarget>> {
    sqlx::query_as!(
        PushTarget,
        "SELECT building_id FROM memberships WHERE user_id = $1 AND status = 'approved' AND building_id IN (
             SELECT building_id FROM notices WHERE id = $2 AND status = 'published'
             UNION ALL SELECT building_id FROM votes WHERE id = $2 AND status <> 'draft'
             UNION ALL SELECT building_id FROM conversations WHERE id = $2 AND $1 IN (first_user_id, second_user_id))",
        session.user_id,
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .map(Json)
    .ok_or_else(ApiError::not_found)
}
