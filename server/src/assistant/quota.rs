//! The daily limit on questions. It applies to a user across buildings.

use axum::http::StatusCode;
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const DAILY_LIMIT: i32 = 30;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
pub struct AssistantQuota {
    pub limit: i32,
    /// Questions left until midnight in the building's time zone.
    pub remaining: i32,
}

impl AssistantQuota {
    fn from_question_count(question_count: i32) -> Self {
        Self { limit: DAILY_LIMIT, remaining: DAILY_LIMIT - question_count }
    }
}

pub async fn load_quota(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    today: NaiveDate,
) -> sqlx::Result<AssistantQuota> {
    let question_count = sqlx::query_scalar!(
        "SELECT question_count FROM assistant_quotas WHERE user_id = $1 AND local_date >= $2",
        user_id,
        today,
    )
    .fetch_optional(executor)
    .await?;
    Ok(AssistantQuota::from_question_count(question_count.unwrap_or(0)))
}

/// Counts one question. The check and the increment are one statement, so that concurrent questions
/// cannot pass the limit.
pub async fn consume_question(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    today: NaiveDate,
) -> ApiResult<AssistantQuota> {
    sqlx::query_scalar!(
        "INSERT INTO assistant_quotas AS quota (user_id, local_date, question_count) VALUES ($1, $2, 1)
         ON CONFLICT (user_id) DO UPDATE
             SET question_count = CASE WHEN quota.local_date < $2 THEN 1 ELSE quota.question_count + 1 END,
                 local_date = greatest(quota.local_date, $2)
             WHERE quota.local_date < $2 OR quota.question_count < $3
         RETURNING question_count",
        user_id,
        today,
        DAILY_LIMIT,
    )
    .fetch_optional(executor)
    .await?
    .map(AssistantQuota::from_question_count)
    .ok_or_else(build_limit_error)
}

pub fn build_limit_error() -> ApiError {
    ApiError::new(
        StatusCode::TOO_MANY_REQUESTS,
        "assistant_limit_reached",
        format!("You've asked all {DAILY_LIMIT} of today's questions. You can ask again tomorrow."),
        format!("오늘 질문 {DAILY_LIMIT}개를 모두 사용했습니다. 내일 다시 물어보실 수 있습니다."),
    )
}
