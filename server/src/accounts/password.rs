//! Confirming and changing the password of a signed-in user.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    auth::{
        NewPassword, Password, Session, build_unauthenticated_error, sessions::replace_password,
        throttle::Action,
    },
    error::{ApiError, ApiResult},
    http::Json,
    state::AppState,
};

/// Refuses a wrong password with 422 on `field`, because a 401 would sign the user out.
pub(super) async fn confirm_password(
    state: &AppState,
    session: Session,
    password: &Password,
    field: &str,
) -> ApiResult<()> {
    let user =
        sqlx::query!("SELECT email, password_hash FROM users WHERE id = $1", session.user_id)
            .fetch_optional(&state.pool)
            .await?
            .ok_or_else(build_unauthenticated_error)?;
    Action::CheckPassword.count_attempt(&state.pool, &user.email).await?;
    if !state.password_hasher.verify(password, user.password_hash).await? {
        return Err(ApiError::invalid(
            "incorrect_password",
            "This password is incorrect.",
            "비밀번호가 올바르지 않습니다.",
        )
        .on_field(field));
    }
    Ok(Action::CheckPassword.clear_attempts(&state.pool, &user.email).await?)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    current_password: Password,
    new_password: NewPassword,
}

/// Changes the password and ends the account's other sessions.
#[utoipa::path(put, path = "/me/password", request_body = ChangePasswordRequest, responses((status = NO_CONTENT)))]
pub async fn change_password(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    confirm_password(&state, session, &request.current_password, "currentPassword").await?;
    let password_hash = state.password_hasher.hash(&request.new_password).await?;

    let mut transaction = state.pool.begin().await?;
    replace_password(&mut transaction, session.user_id, &password_hash, Some(session.id)).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
