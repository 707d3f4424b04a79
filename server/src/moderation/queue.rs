//! The managers' report queue.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json as JsonColumn;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::content::{CaseStatus, ContentKind};
use crate::{
    auth::Manager,
    error::ApiResult,
    http::{CountedPage, Json, PageRequest, Query},
    state::AppState,
};

/// A reported or hidden item. A message is disclosed without its conversation.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ModerationCase {
    id: Uuid,
    status: CaseStatus,
    status_changed_at: DateTime<Utc>,
    target_kind: ContentKind,
    target_id: Uuid,
    /// The post itself, or the post of a comment.
    #[schema(required)]
    post_id: Option<Uuid>,
    /// A listing's title.
    #[schema(required)]
    title: Option<String>,
    body: String,
    images: Vec<Uuid>,
    content_created_at: DateTime<Utc>,
    /// The company of a listing. Null when the author's account was deleted.
    #[schema(required)]
    author_name: Option<String>,
    #[schema(required)]
    author_membership_id: Option<Uuid>,
    /// Newest first. Empty for an item that a manager hid without a report.
    #[schema(value_type = Vec<CaseReport>)]
    reports: JsonColumn<Vec<CaseReport>>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CaseReport {
    id: Uuid,
    #[schema(required)]
    reporter_name: Option<String>,
    reason: String,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CaseFilter {
    /// Defaults to `open`.
    status: Option<CaseStatus>,
}

#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/reports",
    params(PageRequest, CaseFilter),
    responses((status = OK, body = CountedPage<ModerationCase>)),
)]
pub async fn list_moderation_cases(
    State(state): State<AppState>,
    manager: Manager,
    page: PageRequest,
    Query(filter): Query<CaseFilter>,
) -> ApiResult<Json<CountedPage<ModerationCase>>> {
    let status = filter.status.unwrap_or(CaseStatus::Open);
    let (before_time, before_id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let cases = sqlx::query_file_as!(
        ModerationCase,
        "src/moderation/queue.sql",
        manager.building_id,
        status as CaseStatus,
        before_time,
        before_id,
        page.fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let total_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM moderation_cases AS cases
           CROSS JOIN LATERAL (
               SELECT FROM reportable_content WHERE kind = cases.target_kind AND id = cases.target_id LIMIT 1
           ) AS content
           WHERE cases.building_id = $1 AND cases.status = $2"#,
        manager.building_id,
        status as CaseStatus,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(
        page.build_page(cases, |case| (case.status_changed_at, case.id))
            .with_total_count(total_count),
    ))
}
