//! Read marks: unread counts for members, and readership for managers.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::{Manager, Member},
    error::{ApiError, ApiResult},
    http::{Json, PathId},
    state::AppState,
};

const UNREAD_PERIOD: TimeDelta = TimeDelta::days(30);

/// A notice announced before this instant is never unread, so a new member starts with a short
/// backlog and the count reads a bounded number of rows.
pub(super) fn get_unread_cutoff() -> DateTime<Utc> {
    Utc::now() - UNREAD_PERIOD
}

pub async fn count_unread(pool: &PgPool, member: &Member) -> sqlx::Result<i64> {
    sqlx::query_file_scalar!(
        "src/notices/unread_count.sql",
        member.building_id,
        member.membership_id,
        get_unread_cutoff(),
    )
    .fetch_one(pool)
    .await
}

/// Makes the notice unread for everyone except `manager`.
pub(super) async fn reset_reads(
    connection: &mut PgConnection,
    manager: &Member,
    notice_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM notice_reads WHERE notice_id = $1 AND membership_id <> $2)
         INSERT INTO notice_reads (notice_id, membership_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        notice_id,
        manager.membership_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

#[derive(Serialize, ToSchema)]
pub struct UnreadNoticeCount {
    count: i64,
}

#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/notices/unread-count",
    responses((status = OK, body = UnreadNoticeCount)),
)]
pub async fn get_unread_notice_count(
    State(state): State<AppState>,
    member: Member,
) -> ApiResult<Json<UnreadNoticeCount>> {
    Ok(Json(UnreadNoticeCount { count: count_unread(&state.pool, &member).await? }))
}

#[utoipa::path(
    put,
    path = "/buildings/{buildingId}/notices/{id}/read",
    responses((status = NO_CONTENT)),
)]
pub async fn mark_notice_read(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    sqlx::query_scalar!(
        "WITH notice AS (
             SELECT id FROM notices WHERE building_id = $1 AND id = $2 AND status = 'published'
         ), inserted AS (
             INSERT INTO notice_reads (notice_id, membership_id) SELECT id, $3 FROM notice
             ON CONFLICT DO NOTHING
         )
         SELECT id FROM notice",
        member.building_id,
        id,
        member.membership_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(ApiError::not_found)?;
    Ok(StatusCode::NO_CONTENT)
}

/// Counts approved owners and tenants. Managers are in neither number.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NoticeReadership {
    /// Members who opened the notice since it was last announced.
    seen_count: i64,
    member_count: i64,
}

#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/notices/{id}/readership",
    responses((status = OK, body = NoticeReadership)),
)]
pub async fn get_notice_readership(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<Json<NoticeReadership>> {
    sqlx::query_as!(
        NoticeReadership,
        r#"SELECT seen_count AS "seen_count!", member_count AS "member_count!"
           FROM notices, (
               SELECT count(notice_id) AS seen_count, count(*) AS member_count
               FROM memberships
               LEFT JOIN notice_reads ON notice_id = $2 AND membership_id = memberships.id
               WHERE building_id = $1 AND status = 'approved' AND role <> 'manager'
           ) AS counts
           WHERE building_id = $1 AND id = $2 AND status = 'published'"#,
        manager.building_id,
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .map(Json)
    .ok_or_else(ApiError::not_found)
}
