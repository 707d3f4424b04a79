//! Who has and has not voted, for managers.

use axum::extract::State;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::BallotMethod;
use crate::{
    auth::Manager,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageRequest, PathId, Query, input::SearchText},
    state::AppState,
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct VoterListQuery {
    has_voted: Option<bool>,
    /// Matches part of a name or unit number.
    search: Option<SearchText>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Voter {
    #[serde(skip)]
    position: i32,
    owner_id: Uuid,
    name: String,
    unit_labels: Vec<String>,
    voting_power: Decimal,
    has_account: bool,
    has_voted: bool,
    /// Given for a closed resolution, and for a ballot that a manager recorded. Never for an area vote.
    #[schema(required)]
    option_id: Option<Uuid>,
    #[schema(required)]
    method: Option<BallotMethod>,
    /// Photo of a paper or proxy form.
    #[schema(required)]
    image_id: Option<Uuid>,
}

/// Lists voters in the register's order, which reveals nothing about when they voted.
#[utoipa::path(get, path = "/buildings/{buildingId}/votes/{id}/voters", params(PageRequest, VoterListQuery), responses((status = OK, body = Page<Voter>)))]
pub async fn list_voters(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
    page: PageRequest,
    Query(query): Query<VoterListQuery>,
) -> ApiResult<Json<Page<Voter>>> {
    let are_choices_final = sqlx::query_scalar!(
        r#"SELECT kind = 'resolution' AND status = 'closed' AS "are_choices_final!" FROM votes WHERE building_id = $1 AND id = $2"#,
        manager.building_id,
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(ApiError::not_found)?;
    let voters = sqlx::query_file_as!(
        Voter,
        "src/votes/select_voters.sql",
        id,
        are_choices_final,
        query.has_voted,
        query.search.as_deref().unwrap_or_default(),
        page.decode_cursor::<i32>()?.unwrap_or_default(),
        page.fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(voters, |voter| voter.position)))
}
