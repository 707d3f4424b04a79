//! Everything that the Home screen shows, in one response.

use axum::extract::State;
use chrono::{NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    auth::Member,
    calendar::{self, CalendarItem, CalendarItemKind},
    error::ApiResult,
    http::Json,
    notices::{self, Notice},
    state::AppState,
    votes::{self, Vote},
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_home))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Home {
    /// Today, in the building's time zone.
    date: NaiveDate,
    #[schema(required)]
    urgent_notice: Option<Notice>,
    pinned_notices: Vec<Notice>,
    open_votes: Vec<Vote>,
    /// The calendar items of `date`, except those that only mark a notice's publication.
    today_events: Vec<CalendarItem>,
    /// Null unless the caller is a manager.
    #[schema(required)]
    pending_member_count: Option<i64>,
}

/// Get the contents of the Home screen.
#[utoipa::path(get, path = "/buildings/{buildingId}/home", tag = "home", responses((status = OK, body = Home)))]
async fn get_home(State(state): State<AppState>, member: Member) -> ApiResult<Json<Home>> {
    let connection = &mut *state.pool.acquire().await?;
    let date = Utc::now().with_timezone(&member.time_zone).date_naive();

    let urgent_notice = notices::find_active_urgent(connection, &member).await?;
    let pinned_notices = notices::list_pinned(connection, &member).await?;
    let open_votes = votes::list_open(connection, &member).await?;
    let mut today_events = calendar::list_items(&mut *connection, &member, date..=date).await?;
    today_events.retain(|item| item.kind != CalendarItemKind::NoticePublished);
    let pending_member_count = count_pending_members(connection, &member).await?;

    Ok(Json(Home {
        date,
        urgent_notice,
        pinned_notices,
        open_votes,
        today_events,
        pending_member_count,
    }))
}

async fn count_pending_members(
    connection: &mut PgConnection,
    member: &Member,
) -> sqlx::Result<Option<i64>> {
    if !member.is_manager() {
        return Ok(None);
    }
    sqlx::query_scalar!(
        "SELECT count(*) FROM memberships WHERE building_id = $1 AND status = 'pending'",
        member.building_id
    )
    .fetch_one(connection)
    .await
}
