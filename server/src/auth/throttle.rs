//! Limits on attempts per account, shared by all instances. Nothing is keyed by IP address, because
//! a whole building can share one.

use axum::http::StatusCode;
use sqlx::PgPool;

use super::sessions::hash_secret;
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug)]
pub enum Action {
    CheckPassword,
    RequestResetCode,
    CheckResetCode,
    CheckJoinCode,
}

impl Action {
    /// Attempts allowed in 15 minutes.
    fn limit(self) -> i32 {
        match self {
            Self::CheckPassword | Self::CheckJoinCode => 10,
            Self::RequestResetCode | Self::CheckResetCode => 5,
        }
    }

    /// Counts the attempt before it is checked, so that concurrent attempts cannot pass the limit.
    pub async fn count_attempt(self, pool: &PgPool, email: &str) -> ApiResult<()> {
        let attempt_count = sqlx::query_scalar!(
            "INSERT INTO throttle_counters AS counter VALUES ($1, 1, now() + interval '15 minutes')
             ON CONFLICT (key_hash) DO UPDATE SET
                 attempt_count = CASE WHEN counter.expires_at > now() THEN counter.attempt_count + 1 ELSE 1 END,
                 expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
             RETURNING attempt_count",
            self.build_key(email),
        )
        .fetch_one(pool)
        .await?;
        if attempt_count > self.limit() {
            return Err(ApiError::new(
                StatusCode::TOO_MANY_REQUESTS,
                "too_many_attempts",
                "Too many attempts. Please try again in 15 minutes.",
                "시도 횟수가 너무 많습니다. 15분 후에 다시 시도해 주세요.",
            ));
        }
        Ok(())
    }

    pub async fn clear_attempts(self, pool: &PgPool, email: &str) -> sqlx::Result<()> {
        sqlx::query!("DELETE FROM throttle_counters WHERE key_hash = $1", self.build_key(email))
            .execute(pool)
            .await?;
        Ok(())
    }

    fn build_key(self, email: &str) -> Vec<u8> {
        hash_secret(&format!("{self:?}:{email}"))
    }
}
