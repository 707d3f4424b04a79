//! A notice as one member sees it.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::reads::get_unread_cutoff;
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{Json, PathId},
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "notice_type", rename_all = "lowercase")]
pub enum NoticeType {
    Urgent,
    Event,
    General,
    Maintenance,
}

/// The database's third value, `deleted`, never leaves it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "notice_status", rename_all = "lowercase")]
pub enum NoticeStatus {
    Draft,
    Published,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notice {
    pub id: Uuid,
    pub building_id: Uuid,
    #[schema(required)]
    pub author_id: Option<Uuid>,
    pub title: String,
    /// A list holds the first 300 characters.
    pub body: String,
    pub is_body_truncated: bool,
    pub r#type: NoticeType,
    pub status: NoticeStatus,
    pub pinned: bool,
    #[schema(required)]
    pub pinned_at: Option<DateTime<Utc>>,
    /// A draft holds no pin. It records the request, which applies when it is published.
    pub pins_on_publish: bool,
    #[schema(required)]
    pub event_start: Option<DateTime<Utc>>,
    #[schema(required)]
    pub event_end: Option<DateTime<Utc>>,
    pub images: Vec<Uuid>,
    #[schema(required)]
    pub published_at: Option<DateTime<Utc>>,
    /// Last change of the content after publication.
    #[schema(required)]
    pub edited_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    /// Announced in the last 30 days, and not opened by the caller since.
    pub is_unread: bool,
}

/// Returns a published notice, or a draft if `member` is a manager.
pub(super) async fn load_notice(
    executor: impl PgExecutor<'_>,
    member: &Member,
    id: Uuid,
) -> ApiResult<Notice> {
    sqlx::query_file_as!(
        Notice,
        "src/notices/find.sql",
        member.building_id,
        member.membership_id,
        get_unread_cutoff(),
        id,
        member.is_manager(),
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(ApiError::not_found)
}

#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/notices/{id}",
    responses((status = OK, body = Notice)),
)]
pub async fn get_notice(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<Json<Notice>> {
    load_notice(&state.pool, &member, id).await.map(Json)
}
