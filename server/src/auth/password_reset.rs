//! Setting a password with a one-time code.

use axum::{extract::State, http::StatusCode};
use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Email, NewPassword,
    sessions::{hash_secret, replace_password},
    throttle::Action,
};
use crate::{
    error::{ApiError, ApiResult},
    http::{Json, input::define_text},
    jobs::{self, Job},
    language::LocalizedText,
    mail::{self, Mail},
    state::AppState,
};

const EMAILED_CODE_LIFETIME_MINUTES: i64 = 10;

define_text!(ResetCode, 1..=32);

/// Replaces the user's reset code with a new one of eight digits.
pub async fn issue_reset_code(
    connection: &mut PgConnection,
    user_id: Uuid,
    lifetime: TimeDelta,
) -> sqlx::Result<String> {
    let code = format!("{:08}", rand::random_range(0..100_000_000));
    sqlx::query!(
        "INSERT INTO password_reset_codes (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3",
        user_id,
        hash_secret(&code),
        Utc::now() + lifetime,
    )
    .execute(connection)
    .await?;
    Ok(code)
}

/// The job creates the code, so that the job queue never stores one.
pub async fn send_reset_code(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let Some(recipient) = mail::find_recipient(state, user_id).await? else {
        return Ok(());
    };
    // A code that cannot be sent must not replace the one that `create-building` printed.
    anyhow::ensure!(state.mailer.is_some(), "SMTP_URL is not set");
    let minutes = EMAILED_CODE_LIFETIME_MINUTES;
    let code =
        issue_reset_code(&mut *state.pool.acquire().await?, user_id, TimeDelta::minutes(minutes))
            .await?;
    let mail = Mail {
        subject: LocalizedText::new(
            "Your Madang password reset code",
            "[마당] 비밀번호 재설정 인증번호",
        ),
        body: LocalizedText::new(
            format!(
                "Enter this code in Madang within {minutes} minutes:\n\n{code}\n\nIf you didn't ask for it, you can ignore this email."
            ),
            format!(
                "{minutes}분 안에 마당 앱에 아래 인증번호를 입력해 주세요.\n\n{code}\n\n요청하신 적이 없다면 이 메일은 무시하셔도 됩니다."
            ),
        ),
    };
    mail::send(state, recipient, &mail, Vec::new()).await
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    email: Email,
}

/// Emails a reset code. The response is the same whether or not the account exists.
#[utoipa::path(post, path = "/auth/password-reset", security(()), request_body = PasswordResetRequest, responses((status = NO_CONTENT)))]
pub async fn request_password_reset(
    State(state): State<AppState>,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    Action::RequestResetCode.count_attempt(&state.pool, &request.email).await?;
    let mut connection = state.pool.acquire().await?;
    let user_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", &*request.email)
        .fetch_optional(&mut *connection)
        .await?;
    // An unknown email queues a job for the nil id, so that both cases take the same time.
    jobs::enqueue(
        &mut connection,
        Job::SendPasswordResetCode { user_id: user_id.unwrap_or_default() },
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetConfirmation {
    email: Email,
    code: ResetCode,
    password: NewPassword,
}

/// Sets the password and ends all of the account's sessions.
#[utoipa::path(post, path = "/auth/password-reset/confirm", security(()), request_body = PasswordResetConfirmation, responses((status = NO_CONTENT)))]
pub async fn confirm_password_reset(
    State(state): State<AppState>,
    Json(request): Json<PasswordResetConfirmation>,
) -> ApiResult<StatusCode> {
    Action::CheckResetCode.count_attempt(&state.pool, &request.email).await?;
    let password_hash = state.password_hasher.hash(&request.password).await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "DELETE FROM password_reset_codes USING users
         WHERE users.id = user_id AND email = $1 AND code_hash = $2 AND expires_at > now()
         RETURNING user_id",
        &*request.email,
        hash_secret(&request.code),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        ApiError::invalid(
            "invalid_reset_code",
            "This code is incorrect or has expired.",
            "인증번호가 올바르지 않거나 만료되었습니다.",
        )
        .on_field("code")
    })?;
    replace_password(&mut transaction, user_id, &password_hash, None).await?;
    transaction.commit().await?;

    for action in [Action::CheckResetCode, Action::CheckPassword] {
        action.clear_attempts(&state.pool, &request.email).await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
