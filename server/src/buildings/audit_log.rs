//! Reading the audit log.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    audit::AuditAction,
    auth::Manager,
    error::ApiResult,
    http::{Json, Page, PageRequest},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditLogEntry {
    id: i64,
    action: AuditAction,
    /// Null for the command line and for a deleted account.
    #[schema(required)]
    actor_name: Option<String>,
    is_command_line: bool,
    /// Name of the affected unit, vote, company or owner record.
    subject: String,
    /// Name of the affected member. Null if there is none or the account was deleted.
    #[schema(required)]
    member_name: Option<String>,
    /// Values particular to `action`.
    #[schema(value_type = HashMap<String, serde_json::Value>)]
    details: serde_json::Value,
    created_at: DateTime<Utc>,
}

/// Newest first.
#[utoipa::path(get, path = "/buildings/{buildingId}/audit-entries", params(PageRequest), responses((status = OK, body = Page<AuditLogEntry>)))]
pub async fn list_audit_entries(
    State(state): State<AppState>,
    manager: Manager,
    page: PageRequest,
) -> ApiResult<Json<Page<AuditLogEntry>>> {
    let entries = sqlx::query_as!(
        AuditLogEntry,
        r#"SELECT id, action AS "action: AuditAction", subject, details, created_at,
               actor_id IS NULL AS "is_command_line!",
               (SELECT name FROM users WHERE users.id = actor_id) AS actor_name,
               (SELECT name FROM users WHERE users.id = subject_user_id) AS member_name
           FROM audit_entries WHERE building_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3"#,
        manager.building_id,
        page.decode_cursor()?.unwrap_or(i64::MAX),
        page.fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(entries, |entry| entry.id)))
}
