//! Lists everything that one member's calendar shows.

use std::ops::RangeInclusive;

use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::period::{DateOrInstant, Period};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageRequest, Query, input::InputDate},
    state::AppState,
};

const MAX_UNPAGED_ITEMS: i64 = 500;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum CalendarSource {
    Building,
    Personal,
    Notice,
    Vote,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum CalendarItemKind {
    /// A stored building or personal event.
    Event,
    NoticePublished,
    NoticeEvent,
    VoteDeadline,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CalendarItem {
    pub id: Uuid,
    pub building_id: Uuid,
    /// Null unless the event is personal.
    #[schema(required)]
    pub owner_id: Option<Uuid>,
    pub source: CalendarSource,
    pub kind: CalendarItemKind,
    /// Id of the notice or vote.
    #[schema(required)]
    pub source_id: Option<Uuid>,
    pub title: String,
    #[schema(required)]
    pub note: Option<String>,
    pub all_day: bool,
    pub start: DateOrInstant,
    pub end: DateOrInstant,
    /// First covered date in the building's time zone.
    pub start_date: NaiveDate,
    /// Last covered date in the building's time zone.
    pub end_date: NaiveDate,
}

pub(super) struct ItemRow {
    pub id: Uuid,
    pub kind: CalendarItemKind,
    pub owner_id: Option<Uuid>,
    pub source_id: Option<Uuid>,
    pub title: String,
    pub note: Option<String>,
    pub start_at: Option<DateTime<Utc>>,
    pub end_at: Option<DateTime<Utc>>,
    pub start_date: Option<NaiveDate>,
    pub end_date: Option<NaiveDate>,
    pub sort_at: DateTime<Utc>,
}

impl ItemRow {
    pub(super) fn into_item(self, member: &Member) -> ApiResult<CalendarItem> {
        let period =
            Period::from_columns((self.start_at, self.end_at), (self.start_date, self.end_date))?;
        let (start_date, end_date) = period.to_local_dates(member.time_zone);
        Ok(CalendarItem {
            id: self.id,
            building_id: member.building_id,
            owner_id: self.owner_id,
            source: match self.kind {
                CalendarItemKind::Event if self.owner_id.is_some() => CalendarSource::Personal,
                CalendarItemKind::Event => CalendarSource::Building,
                CalendarItemKind::NoticePublished | CalendarItemKind::NoticeEvent => {
                    CalendarSource::Notice
                }
                CalendarItemKind::VoteDeadline => CalendarSource::Vote,
            },
            kind: self.kind,
            source_id: self.source_id,
            title: self.title,
            note: self.note,
            all_day: period.is_all_day(),
            start: period.start,
            end: period.end,
            start_date,
            end_date,
        })
    }
}

async fn fetch_rows(
    executor: impl PgExecutor<'_>,
    member: &Member,
    dates: RangeInclusive<NaiveDate>,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<ItemRow>> {
    let (after_sort_at, after_id) = cursor.unzip();
    sqlx::query_file_as!(
        ItemRow,
        "src/calendar/items.sql",
        member.building_id,
        member.user_id,
        *dates.start(),
        *dates.end(),
        member.time_zone.name(),
        after_sort_at,
        after_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Returns up to 500 of the items that `member` sees on the building's `dates`, earliest first.
pub async fn list_items(
    executor: impl PgExecutor<'_>,
    member: &Member,
    dates: RangeInclusive<NaiveDate>,
) -> ApiResult<Vec<CalendarItem>> {
    let rows = fetch_rows(executor, member, dates, None, MAX_UNPAGED_ITEMS).await?;
    rows.into_iter().map(|row| row.into_item(member)).collect()
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct DateRange {
    /// First date, in the building's time zone.
    #[param(value_type = NaiveDate)]
    from: InputDate,
    /// Last date, inclusive.
    #[param(value_type = NaiveDate)]
    to: InputDate,
}

/// List the calendar items that overlap a date range, earliest first.
#[utoipa::path(get, path = "/buildings/{buildingId}/calendar-events", tag = "calendar", params(DateRange, PageRequest), responses((status = OK, body = Page<CalendarItem>)))]
pub(super) async fn list_calendar_items(
    State(state): State<AppState>,
    member: Member,
    Query(DateRange { from: InputDate(from), to: InputDate(to) }): Query<DateRange>,
    page_request: PageRequest,
) -> ApiResult<Json<Page<CalendarItem>>> {
    if to < from {
        return Err(ApiError::invalid(
            "invalid_date_range",
            "The last date can't be before the first.",
            "종료일은 시작일보다 빠를 수 없습니다.",
        )
        .on_field("to"));
    }
    let rows = fetch_rows(
        &state.pool,
        &member,
        from..=to,
        page_request.decode_cursor()?,
        page_request.fetch_limit(),
    )
    .await?;
    let page = page_request.build_page(rows, |row| (row.sort_at, row.id));
    let items =
        page.items.into_iter().map(|row| row.into_item(&member)).collect::<ApiResult<_>>()?;
    Ok(Json(Page { items, next_cursor: page.next_cursor }))
}
