//! Sign-up, login and logout.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    Email, NewPassword, Password, PersonName, Session, sessions::create_session, throttle::Action,
};
use crate::{
    accounts::{self, JoinCode, User},
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{Json, input::CompanyName},
    language::Language,
    realtime::{self, Event},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
pub struct SignInResponse {
    token: String,
    user: User,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    name: PersonName,
    email: Email,
    password: NewPassword,
    join_code: JoinCode,
    company_name: Option<CompanyName>,
}

/// Creates an account with a pending membership.
#[utoipa::path(post, path = "/auth/signup", security(()), request_body = SignUpRequest, responses((status = CREATED, body = SignInResponse)))]
pub async fn sign_up(
    State(state): State<AppState>,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<(StatusCode, Json<SignInResponse>)> {
    let building_id =
        accounts::resolve_join_code(&state.pool, &request.email, &request.join_code).await?;
    let password_hash = state.password_hasher.hash(&request.password).await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (name, email, password_hash, language) VALUES ($1, $2, $3, $4) RETURNING id",
        &*request.name,
        &*request.email,
        password_hash,
        Language::current() as Language,
    )
    .fetch_one(&mut *transaction)
    .await
    .on_constraint("users_email_key", || {
        ApiError::conflict("email_taken", "This email already has an account. Sign in instead.", "이미 가입된 이메일입니다. 로그인해 주세요.").on_field("email")
    })?;
    accounts::request_membership(
        &mut transaction,
        user_id,
        building_id,
        request.company_name.as_deref(),
    )
    .await?;
    let token = create_session(&mut transaction, user_id).await?;
    let user = accounts::load_user(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(SignInResponse { token, user })))
}

#[derive(Deserialize, ToSchema)]
pub struct LoginRequest {
    email: Email,
    password: Password,
}

#[utoipa::path(post, path = "/auth/login", security(()), request_body = LoginRequest, responses((status = OK, body = SignInResponse)))]
pub async fn log_in(
    State(state): State<AppState>,
    Json(request): Json<LoginRequest>,
) -> ApiResult<Json<SignInResponse>> {
    Action::CheckPassword.count_attempt(&state.pool, &request.email).await?;
    let stored_hash =
        sqlx::query_scalar!("SELECT password_hash FROM users WHERE email = $1", &*request.email)
            .fetch_optional(&state.pool)
            .await?
            .flatten();
    if !state.password_hasher.verify(&request.password, stored_hash.clone()).await? {
        return Err(build_invalid_credentials_error());
    }
    Action::CheckPassword.clear_attempts(&state.pool, &request.email).await?;

    let mut transaction = state.pool.begin().await?;
    // The lock and the hash comparison refuse a password that was replaced during verification.
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE",
        &*request.email,
        stored_hash
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(build_invalid_credentials_error)?;
    let token = create_session(&mut transaction, user_id).await?;
    let user = accounts::load_user(&mut transaction, user_id).await?;
    transaction.commit().await?;
    tracing::info!(%user_id, "user logged in");
    Ok(Json(SignInResponse { token, user }))
}

fn build_invalid_credentials_error() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "invalid_credentials",
        "The email or password is incorrect.",
        "이메일 또는 비밀번호가 올바르지 않습니다.",
    )
}

/// Ends the session, with its sockets and its device registration.
#[utoipa::path(post, path = "/auth/logout", responses((status = NO_CONTENT)))]
pub async fn log_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&mut *transaction)
        .await?;
    realtime::publish(&mut transaction, &Event::SessionsEnded { user_id: session.user_id }).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
