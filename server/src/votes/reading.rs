//! Vote lists and details.

use axum::extract::State;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    closing::close_overdue_votes,
    loading::{load_vote, load_votes},
    model::{Vote, VoteStatus},
};
use crate::{
    auth::Member,
    error::ApiResult,
    http::{Json, Page, PageRequest, PathId, Query},
    state::AppState,
};

const HOME_VOTE_COUNT: i64 = 5;

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum VoteListFilter {
    Open,
    /// Includes cancelled votes.
    Closed,
    Draft,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct VoteListQuery {
    #[param(inline)]
    status: Option<VoteListFilter>,
}

/// Lists open votes by nearest deadline; any other list is newest first.
#[utoipa::path(get, path = "/buildings/{buildingId}/votes", params(PageRequest, VoteListQuery), responses((status = OK, body = Page<Vote>)))]
pub async fn list_votes(
    State(state): State<AppState>,
    member: Member,
    page: PageRequest,
    Query(query): Query<VoteListQuery>,
) -> ApiResult<Json<Page<Vote>>> {
    let statuses: &[VoteStatus] = match query.status {
        Some(VoteListFilter::Open) => &[VoteStatus::Open],
        Some(VoteListFilter::Closed) => &[VoteStatus::Closed, VoteStatus::Cancelled],
        Some(VoteListFilter::Draft) => &[VoteStatus::Draft],
        None => &[VoteStatus::Draft, VoteStatus::Open, VoteStatus::Closed, VoteStatus::Cancelled],
    };
    let (after_key, after_id) = page.decode_cursor()?.unwrap_or((i64::MIN, Uuid::nil()));
    let mut connection = state.pool.acquire().await?;
    close_overdue_votes(&mut connection, member.building_id).await?;

    let rows = sqlx::query!(
        r#"SELECT id, sort_key AS "sort_key!" FROM votes, LATERAL (
               SELECT CASE WHEN $3 THEN extract(epoch FROM deadline)
                   ELSE -extract(epoch FROM coalesce(closed_at, opened_at, created_at)) END AS seconds
           ) AS instant, LATERAL (SELECT (seconds * 1000000)::bigint AS sort_key) AS microseconds
           WHERE building_id = $1 AND status = ANY($2) AND (status <> 'draft' OR $4) AND (sort_key, id) > ($5, $6)
           ORDER BY sort_key, id LIMIT $7"#,
        member.building_id,
        statuses as &[VoteStatus],
        query.status == Some(VoteListFilter::Open),
        member.is_manager(),
        after_key,
        after_id,
        page.fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let ids = page.build_page(rows, |row| (row.sort_key, row.id)).map(|row| row.id);
    let items = load_votes(&mut connection, &member, &ids.items).await?;
    Ok(Json(Page { items, next_cursor: ids.next_cursor }))
}

#[utoipa::path(get, path = "/buildings/{buildingId}/votes/{id}", responses((status = OK, body = Vote)))]
pub async fn get_vote(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<Json<Vote>> {
    let mut connection = state.pool.acquire().await?;
    close_overdue_votes(&mut connection, member.building_id).await?;
    Ok(Json(load_vote(&mut connection, &member, id).await?))
}

/// Returns the open votes with the nearest deadlines, for Home.
pub async fn list_open(connection: &mut PgConnection, member: &Member) -> ApiResult<Vec<Vote>> {
    let vote_ids = sqlx::query_file_scalar!(
        "src/votes/select_open_ids.sql",
        member.building_id,
        HOME_VOTE_COUNT
    )
    .fetch_all(&mut *connection)
    .await?;
    load_votes(connection, member, &vote_ids).await
}
