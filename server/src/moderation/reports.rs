//! A member's report of one item.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::content::{ContentKind, ContentStatus, Target, load_content};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{Json, input::define_text},
    realtime::{self, Audience, Resource},
    state::AppState,
};

define_text!(ReportReason, 1..=500);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateReportRequest {
    target_kind: ContentKind,
    target_id: Uuid,
    reason: ReportReason,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    id: Uuid,
    target_kind: ContentKind,
    target_id: Uuid,
    reason: String,
    created_at: DateTime<Utc>,
}

/// Reports an item. A member's second report of an item replaces the first. A report reopens a
/// closed case.
#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/reports",
    request_body = CreateReportRequest,
    responses((status = CREATED, body = Report)),
)]
pub async fn create_report(
    State(state): State<AppState>,
    member: Member,
    Json(request): Json<CreateReportRequest>,
) -> ApiResult<(StatusCode, Json<Report>)> {
    let target = Target { kind: request.target_kind, id: request.target_id };
    let mut transaction = state.pool.begin().await?;
    authorize_report(&mut transaction, &member, target).await?;

    let case_id = open_case(&mut transaction, member.building_id, target).await?;
    let row = sqlx::query!(
        "INSERT INTO reports (case_id, reporter_id, reason) VALUES ($1, $2, $3)
         ON CONFLICT (case_id, reporter_id) DO UPDATE SET reason = $3, created_at = now()
         RETURNING id, reason, created_at",
        case_id,
        member.user_id,
        &*request.reason,
    )
    .fetch_one(&mut *transaction)
    .await?;
    realtime::publish_change(
        &mut transaction,
        member.building_id,
        Resource::Report,
        case_id,
        Audience::Managers,
    )
    .await?;
    transaction.commit().await?;

    let report = Report {
        id: row.id,
        target_kind: target.kind,
        target_id: target.id,
        reason: row.reason,
        created_at: row.created_at,
    };
    Ok((StatusCode::CREATED, Json(report)))
}

/// A member reports only what they can read and did not write.
async fn authorize_report(
    connection: &mut PgConnection,
    member: &Member,
    target: Target,
) -> ApiResult<()> {
    let content = load_content(connection, member.building_id, target).await?;
    let is_readable = match content.conversation_id {
        Some(conversation_id) => {
            is_participant(connection, conversation_id, member.user_id).await?
        }
        None => content.status == ContentStatus::Visible,
    };
    if !is_readable {
        return Err(ApiError::not_found());
    }
    let is_own_listing = content.company_id.is_some() && content.company_id == member.company_id;
    if is_own_listing || content.author_id == Some(member.user_id) {
        return Err(ApiError::invalid(
            "own_content",
            "You can't report something you wrote.",
            "직접 작성한 내용은 신고할 수 없습니다.",
        ));
    }
    Ok(())
}

async fn is_participant(
    connection: &mut PgConnection,
    conversation_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM conversations WHERE id = $1 AND $2 IN (first_user_id, second_user_id)
           ) AS "is_participant!""#,
        conversation_id,
        user_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns the id of the target's case. A case that a manager hid concurrently stays hidden.
async fn open_case(
    connection: &mut PgConnection,
    building_id: Uuid,
    target: Target,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO moderation_cases AS cases (building_id, target_kind, target_id, status)
         VALUES ($1, $2, $3, 'open')
         ON CONFLICT (target_kind, target_id) DO UPDATE SET
             status = CASE WHEN cases.status = 'closed' THEN 'open' ELSE cases.status END,
             status_changed_at = CASE WHEN cases.status = 'closed' THEN now() ELSE cases.status_changed_at END
         RETURNING id",
        building_id,
        target.kind as ContentKind,
        target.id,
    )
    .fetch_one(connection)
    .await
}
