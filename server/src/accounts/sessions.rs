//! The devices on which the user is signed in.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::password::confirm_password;
use crate::{
    auth::{Password, Session, sessions::end_sessions},
    error::ApiResult,
    http::{Json, Page},
    push::DevicePlatform,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActiveSession {
    id: Uuid,
    /// Null until the session registers a device.
    #[schema(required)]
    platform: Option<DevicePlatform>,
    created_at: DateTime<Utc>,
    last_used_at: DateTime<Utc>,
    is_current: bool,
}

/// Lists all sessions on one page, the current one first.
#[utoipa::path(get, path = "/me/sessions", responses((status = OK, body = Page<ActiveSession>)))]
pub async fn list_sessions(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<Page<ActiveSession>>> {
    let items = sqlx::query_as!(
        ActiveSession,
        r#"SELECT id, platform AS "platform?: DevicePlatform", created_at, last_used_at, id = $2 AS "is_current!"
           FROM sessions LEFT JOIN devices ON session_id = id
           WHERE user_id = $1 AND expires_at > now()
           ORDER BY id = $2 DESC, last_used_at DESC"#,
        session.user_id,
        session.id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(Page { items, next_cursor: None }))
}

#[derive(Deserialize, ToSchema)]
pub struct EndOtherSessionsRequest {
    password: Password,
}

#[utoipa::path(delete, path = "/me/sessions", request_body = EndOtherSessionsRequest, responses((status = NO_CONTENT)))]
pub async fn end_other_sessions(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<EndOtherSessionsRequest>,
) -> ApiResult<StatusCode> {
    confirm_password(&state, session, &request.password, "password").await?;

    let mut transaction = state.pool.begin().await?;
    end_sessions(&mut transaction, session.user_id, Some(session.id)).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
