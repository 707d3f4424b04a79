//! Creates, edits and deletes building and personal events.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    items::{CalendarItem, CalendarItemKind, ItemRow},
    period::{DateOrInstant, Period},
};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{Json, PathId, input::define_text},
    realtime::{self, Audience, Resource},
    search::build_document_vector,
    state::AppState,
};

define_text!(CalendarEventTitle, 1..=120);
define_text!(CalendarEventNote, 0..=2000);

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum CalendarEventSource {
    Building,
    Personal,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct NewCalendarEvent {
    /// Chosen by the client. Repeating it returns the existing event.
    id: Uuid,
    source: CalendarEventSource,
    title: CalendarEventTitle,
    start: DateOrInstant,
    end: DateOrInstant,
    all_day: bool,
    note: Option<CalendarEventNote>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CalendarEventUpdate {
    title: Option<CalendarEventTitle>,
    start: Option<DateOrInstant>,
    end: Option<DateOrInstant>,
    all_day: Option<bool>,
    /// An empty string removes the note.
    note: Option<CalendarEventNote>,
}

#[derive(Clone, Copy, PartialEq)]
enum Tombstones {
    Include,
    Exclude,
}

/// Loads a building event or one of `member`'s own. Another person's event does not exist for them.
async fn find_event(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
    tombstones: Tombstones,
) -> ApiResult<Option<CalendarItem>> {
    let row = sqlx::query_as!(
        ItemRow,
        r#"SELECT id, 'event' AS "kind!: CalendarItemKind", owner_id, NULL::uuid AS source_id, title, note,
                  start_at, end_at, start_date, end_date, created_at AS sort_at
           FROM calendar_events
           WHERE id = $1 AND building_id = $2 AND (owner_id IS NULL OR owner_id = $3) AND ($4 OR NOT is_deleted)"#,
        id,
        member.building_id,
        member.user_id,
        tombstones == Tombstones::Include,
    )
    .fetch_optional(connection)
    .await?;
    row.map(|row| row.into_item(member)).transpose()
}

fn authorize_write(member: &Member, owner_id: Option<Uuid>) -> ApiResult<()> {
    if owner_id.is_none() && !member.is_manager() {
        return Err(ApiError::forbidden(
            "manager_required",
            "Only the management office can change building events.",
            "건물 일정은 관리사무소만 변경할 수 있습니다.",
        ));
    }
    Ok(())
}

async fn publish_change(connection: &mut PgConnection, event: &CalendarItem) -> sqlx::Result<()> {
    let audience =
        event.owner_id.map_or(Audience::Members, |owner_id| Audience::Users(vec![owner_id]));
    realtime::publish_change(
        connection,
        event.building_id,
        Resource::CalendarEvent,
        event.id,
        audience,
    )
    .await
}

/// Add a personal event, or as a manager a building event.
#[utoipa::path(post, path = "/buildings/{buildingId}/calendar-events", tag = "calendar", request_body = NewCalendarEvent, responses((status = CREATED, body = CalendarItem)))]
pub(super) async fn create_calendar_event(
    State(state): State<AppState>,
    member: Member,
    Json(request): Json<NewCalendarEvent>,
) -> ApiResult<(StatusCode, Json<CalendarItem>)> {
    let owner_id = match request.source {
        CalendarEventSource::Building => None,
        CalendarEventSource::Personal => Some(member.user_id),
    };
    authorize_write(&member, owner_id)?;
    let period = Period::parse(request.start, request.end, request.all_day, member.time_zone)?;
    let note = request.note.as_deref().unwrap_or_default();

    let mut transaction = state.pool.begin().await?;
    let insertion = sqlx::query!(
        "INSERT INTO calendar_events (id, building_id, owner_id, title, note, start_at, end_at, start_date, end_date, search_vector)
         VALUES ($1, $2, $3, $4, nullif($5, ''), $6, $7, $8, $9, $10::text::tsvector)
         ON CONFLICT (id) DO NOTHING",
        request.id,
        member.building_id,
        owner_id,
        &*request.title,
        note,
        period.start.as_instant(),
        period.end.as_instant(),
        period.start.as_date(),
        period.end.as_date(),
        build_document_vector(&request.title, note),
    )
    .execute(&mut *transaction)
    .await?;
    let event = find_event(&mut transaction, &member, request.id, Tombstones::Include)
        .await?
        .filter(|event| event.owner_id == owner_id)
        .ok_or_else(|| {
            ApiError::conflict(
                "id_in_use",
                "This event couldn't be saved. Please add it again.",
                "일정을 저장하지 못했습니다. 다시 등록해 주세요.",
            )
        })?;
    if insertion.rows_affected() > 0 {
        publish_change(&mut transaction, &event).await?;
    }
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(event)))
}

/// Get a building event or one's own personal event.
#[utoipa::path(get, path = "/buildings/{buildingId}/calendar-events/{id}", tag = "calendar", responses((status = OK, body = CalendarItem)))]
pub(super) async fn get_calendar_event(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<Json<CalendarItem>> {
    let mut connection = state.pool.acquire().await?;
    find_event(&mut connection, &member, id, Tombstones::Exclude)
        .await?
        .map(Json)
        .ok_or_else(ApiError::not_found)
}

/// Edit one's own personal event, or as a manager a building event.
#[utoipa::path(patch, path = "/buildings/{buildingId}/calendar-events/{id}", tag = "calendar", request_body = CalendarEventUpdate, responses((status = OK, body = CalendarItem)))]
pub(super) async fn update_calendar_event(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
    Json(request): Json<CalendarEventUpdate>,
) -> ApiResult<Json<CalendarItem>> {
    let mut transaction = state.pool.begin().await?;
    // The lock keeps two partial edits from overwriting each other's fields.
    sqlx::query!(
        "SELECT id FROM calendar_events WHERE id = $1 AND building_id = $2 FOR UPDATE",
        id,
        member.building_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let current = find_event(&mut transaction, &member, id, Tombstones::Exclude)
        .await?
        .ok_or_else(ApiError::not_found)?;
    authorize_write(&member, current.owner_id)?;

    let period = Period::parse(
        request.start.unwrap_or(current.start),
        request.end.unwrap_or(current.end),
        request.all_day.unwrap_or(current.all_day),
        member.time_zone,
    )?;
    let title = request.title.as_deref().unwrap_or(&current.title);
    let note = request.note.as_deref().or(current.note.as_deref()).unwrap_or_default();
    let row = sqlx::query_as!(
        ItemRow,
        r#"UPDATE calendar_events
           SET title = $2, note = nullif($3, ''), start_at = $4, end_at = $5, start_date = $6, end_date = $7,
               search_vector = $8::text::tsvector
           WHERE id = $1
           RETURNING id, 'event' AS "kind!: CalendarItemKind", owner_id, NULL::uuid AS source_id, title, note,
                     start_at, end_at, start_date, end_date, created_at AS sort_at"#,
        id,
        title,
        note,
        period.start.as_instant(),
        period.end.as_instant(),
        period.start.as_date(),
        period.end.as_date(),
        build_document_vector(title, note),
    )
    .fetch_one(&mut *transaction)
    .await?;
    let event = row.into_item(&member)?;
    publish_change(&mut transaction, &event).await?;
    transaction.commit().await?;
    Ok(Json(event))
}

/// Delete one's own personal event, or as a manager a building event.
#[utoipa::path(delete, path = "/buildings/{buildingId}/calendar-events/{id}", tag = "calendar", responses((status = NO_CONTENT)))]
pub(super) async fn delete_calendar_event(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let event = find_event(&mut transaction, &member, id, Tombstones::Include)
        .await?
        .ok_or_else(ApiError::not_found)?;
    authorize_write(&member, event.owner_id)?;

    // The row stays as a tombstone, so that a replayed create cannot restore the event.
    let deletion = sqlx::query!("UPDATE calendar_events SET is_deleted = true, note = NULL, search_vector = '' WHERE id = $1 AND NOT is_deleted", id)
        .execute(&mut *transaction)
        .await?;
    if deletion.rows_affected() > 0 {
        publish_change(&mut transaction, &event).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
