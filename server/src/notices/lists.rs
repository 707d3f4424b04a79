//! The notice list, and the selections that Home shows.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::IntoParams;
use uuid::Uuid;

use super::{Notice, NoticeStatus, NoticeType, reads::get_unread_cutoff};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageRequest, Query, input::SearchText},
    search::build_filter_query,
    state::AppState,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct NoticeFilter {
    #[serde(rename = "type")]
    notice_type: Option<NoticeType>,
    /// `published` by default. Only managers list drafts.
    status: Option<NoticeStatus>,
    search: Option<SearchText>,
}

/// Lists descend by these fields, in this order.
#[derive(Serialize, Deserialize)]
struct SortKey {
    /// The Unix epoch for an unpinned notice.
    pinned_at: DateTime<Utc>,
    listed_at: DateTime<Utc>,
    id: Uuid,
}

impl SortKey {
    fn from_notice(notice: &Notice) -> Self {
        Self {
            pinned_at: notice.pinned_at.unwrap_or(DateTime::UNIX_EPOCH),
            listed_at: notice.published_at.unwrap_or(notice.created_at),
            id: notice.id,
        }
    }

    /// Returns a key that is greater than that of every notice.
    fn build_first_page_bound() -> Self {
        let max_instant = DateTime::<Utc>::MAX_UTC;
        Self { pinned_at: max_instant, listed_at: max_instant, id: Uuid::max() }
    }
}

/// Lists pinned notices first, then the newest first.
#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/notices",
    params(PageRequest, NoticeFilter),
    responses((status = OK, body = Page<Notice>)),
)]
pub async fn list_notices(
    State(state): State<AppState>,
    member: Member,
    page: PageRequest,
    Query(filter): Query<NoticeFilter>,
) -> ApiResult<Json<Page<Notice>>> {
    let status = filter.status.unwrap_or(NoticeStatus::Published);
    if status == NoticeStatus::Draft && !member.is_manager() {
        return Err(ApiError::not_allowed());
    }
    let query = ListQuery {
        member: &member,
        notice_type: filter.notice_type,
        bound: page.decode_cursor()?.unwrap_or_else(SortKey::build_first_page_bound),
        limit: page.fetch_limit(),
    };
    let notices = match (filter.search.as_deref().and_then(build_filter_query), status) {
        (Some(search_query), _) => query.fetch_matches(&state.pool, status, &search_query).await?,
        (None, NoticeStatus::Published) => query.fetch_published(&state.pool).await?,
        (None, NoticeStatus::Draft) => query.fetch_drafts(&state.pool).await?,
    };
    Ok(Json(page.build_page(notices, SortKey::from_notice)))
}

/// Each method has its own statement, so that its generic plan uses the matching index.
struct ListQuery<'a> {
    member: &'a Member,
    notice_type: Option<NoticeType>,
    bound: SortKey,
    limit: i64,
}

impl ListQuery<'_> {
    async fn fetch_published(&self, pool: &PgPool) -> sqlx::Result<Vec<Notice>> {
        sqlx::query_file_as!(
            Notice,
            "src/notices/list.sql",
            self.member.building_id,
            self.member.membership_id,
            get_unread_cutoff(),
            self.notice_type as Option<NoticeType>,
            self.bound.pinned_at,
            self.bound.listed_at,
            self.bound.id,
            self.limit,
        )
        .fetch_all(pool)
        .await
    }

    async fn fetch_drafts(&self, pool: &PgPool) -> sqlx::Result<Vec<Notice>> {
        sqlx::query_file_as!(
            Notice,
            "src/notices/drafts.sql",
            self.member.building_id,
            self.member.membership_id,
            get_unread_cutoff(),
            self.notice_type as Option<NoticeType>,
            self.bound.listed_at,
            self.bound.id,
            self.limit,
        )
        .fetch_all(pool)
        .await
    }

    async fn fetch_matches(
        &self,
        pool: &PgPool,
        status: NoticeStatus,
        search_query: &str,
    ) -> sqlx::Result<Vec<Notice>> {
        sqlx::query_file_as!(
            Notice,
            "src/notices/search.sql",
            self.member.building_id,
            self.member.membership_id,
            get_unread_cutoff(),
            self.notice_type as Option<NoticeType>,
            self.bound.pinned_at,
            self.bound.listed_at,
            self.bound.id,
            self.limit,
            status as NoticeStatus,
            search_query,
        )
        .fetch_all(pool)
        .await
    }
}

pub async fn list_pinned(
    connection: &mut PgConnection,
    member: &Member,
) -> sqlx::Result<Vec<Notice>> {
    sqlx::query_file_as!(
        Notice,
        "src/notices/pinned.sql",
        member.building_id,
        member.membership_id,
        get_unread_cutoff(),
    )
    .fetch_all(connection)
    .await
}

/// Returns the newest urgent notice that still applies: until its event ends, for a day after an
/// event without an end starts, and otherwise for three days after it was announced.
pub async fn find_active_urgent(
    connection: &mut PgConnection,
    member: &Member,
) -> sqlx::Result<Option<Notice>> {
    sqlx::query_file_as!(
        Notice,
        "src/notices/active_urgent.sql",
        member.building_id,
        member.membership_id,
        get_unread_cutoff(),
    )
    .fetch_optional(connection)
    .await
}
