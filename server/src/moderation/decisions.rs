//! A manager hides or restores an item, or dismisses its reports.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::content::{CaseStatus, ContentKind, ContentStatus, Target, load_content};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::{Manager, Member},
    error::{ApiError, ApiResult},
    http::Json,
    realtime::{self, Audience, Resource},
    state::AppState,
};

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
#[schema(as = ModerationDecision)]
pub enum Decision {
    Hide,
    Restore,
    Dismiss,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ModerationDecisionRequest {
    target_kind: ContentKind,
    target_id: Uuid,
    decision: Decision,
}

/// Hides or restores an item, reported or not, or dismisses its reports. Repeating a decision has
/// no second effect. A message cannot be hidden.
#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/moderation-decisions",
    request_body = ModerationDecisionRequest,
    responses((status = NO_CONTENT)),
)]
pub async fn create_moderation_decision(
    State(state): State<AppState>,
    manager: Manager,
    Json(request): Json<ModerationDecisionRequest>,
) -> ApiResult<StatusCode> {
    let target = Target { kind: request.target_kind, id: request.target_id };
    let mut transaction = state.pool.begin().await?;
    apply_decision(&mut transaction, &manager, target, request.decision).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Applies and audits `decision`. The caller has checked that `manager` has the manager role.
pub async fn apply_decision(
    connection: &mut PgConnection,
    manager: &Member,
    target: Target,
    decision: Decision,
) -> ApiResult<()> {
    let building_id = manager.building_id;
    let content = load_content(connection, building_id, target).await?;
    let (is_changed, case_status, action) = match decision {
        Decision::Hide => (
            set_content_status(connection, building_id, target, ContentStatus::Hidden).await?,
            CaseStatus::Hidden,
            AuditAction::ContentHidden,
        ),
        Decision::Restore => (
            set_content_status(connection, building_id, target, ContentStatus::Visible).await?,
            CaseStatus::Closed,
            AuditAction::ContentRestored,
        ),
        Decision::Dismiss => (
            lock_open_case(connection, target).await?,
            CaseStatus::Closed,
            AuditAction::ReportDismissed,
        ),
    };
    if !is_changed {
        return Ok(());
    }

    let case_id = save_case(connection, building_id, target, case_status).await?;
    let entry = AuditEntry {
        action,
        subject: content.company_name.as_deref().unwrap_or_default(),
        subject_user_id: content.author_id,
        details: json!({ "targetKind": target.kind, "targetId": target.id }),
    };
    entry.record(connection, manager).await?;
    realtime::publish_change(
        connection,
        building_id,
        Resource::Report,
        case_id,
        Audience::Managers,
    )
    .await?;
    Ok(())
}

/// Returns whether the status changed. A deleted item stays deleted.
async fn set_content_status(
    connection: &mut PgConnection,
    building_id: Uuid,
    target: Target,
    status: ContentStatus,
) -> ApiResult<bool> {
    let (resource, query) = match target.kind {
        ContentKind::Post => (
            Resource::Post,
            sqlx::query!(
                "UPDATE posts SET status = $2 WHERE id = $1 AND status NOT IN ($2, 'deleted')",
                target.id,
                status as ContentStatus
            ),
        ),
        ContentKind::Comment => (
            Resource::Comment,
            sqlx::query!(
                "UPDATE comments SET status = $2 WHERE id = $1 AND status NOT IN ($2, 'deleted')",
                target.id,
                status as ContentStatus
            ),
        ),
        ContentKind::Listing => (
            Resource::Listing,
            sqlx::query!(
                "UPDATE listings SET status = $2 WHERE id = $1 AND status NOT IN ($2, 'deleted')",
                target.id,
                status as ContentStatus
            ),
        ),
        ContentKind::Message => {
            return Err(ApiError::invalid(
                "message_not_hideable",
                "A private message can't be hidden.",
                "1:1 메시지는 숨길 수 없습니다.",
            ));
        }
    };
    let is_changed = query.execute(&mut *connection).await?.rows_affected() > 0;
    if is_changed {
        realtime::publish_change(connection, building_id, resource, target.id, Audience::Members)
            .await?;
    }
    Ok(is_changed)
}

/// Returns whether the target has an open case.
async fn lock_open_case(connection: &mut PgConnection, target: Target) -> sqlx::Result<bool> {
    let case_id = sqlx::query_scalar!(
        "SELECT id FROM moderation_cases WHERE target_kind = $1 AND target_id = $2 AND status = 'open' FOR NO KEY UPDATE",
        target.kind as ContentKind,
        target.id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(case_id.is_some())
}

async fn save_case(
    connection: &mut PgConnection,
    building_id: Uuid,
    target: Target,
    status: CaseStatus,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO moderation_cases (building_id, target_kind, target_id, status) VALUES ($1, $2, $3, $4)
         ON CONFLICT (target_kind, target_id) DO UPDATE SET status = $4, status_changed_at = now()
         RETURNING id",
        building_id,
        target.kind as ContentKind,
        target.id,
        status as CaseStatus,
    )
    .fetch_one(connection)
    .await
}
