//! What the electorate would be if a vote opened now.

use axum::extract::State;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    counting::{
        electorate::{Elector, Standing, compute_denominators},
        exact::round_area,
    },
    model::VoteKind,
    opening::build_electorate,
};
use crate::{auth::Manager, error::ApiResult, http::Json, state::AppState};

const MAX_LISTED_UNITS: usize = 20;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ElectoratePreviewRequest {
    kind: VoteKind,
    /// Ignored for an area vote.
    #[serde(default)]
    excluded_owner_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ElectoratePreview {
    owner_count: i32,
    voter_count: i32,
    voter_without_account_count: i64,
    total_area: Decimal,
    /// Co-owned units with no representative.
    unrepresented_units: NonVotingUnits,
    /// Units with area for which the register names no owner.
    unregistered_units: NonVotingUnits,
}

#[derive(Serialize, ToSchema)]
struct NonVotingUnits {
    count: usize,
    /// The first 20.
    items: Vec<NonVotingUnit>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NonVotingUnit {
    unit_id: Uuid,
    unit_label: String,
    owner_names: String,
    area: Decimal,
}

/// Stores nothing.
#[utoipa::path(post, path = "/buildings/{buildingId}/electorate-previews", request_body = ElectoratePreviewRequest, responses((status = OK, body = ElectoratePreview)))]
pub async fn preview_electorate(
    State(state): State<AppState>,
    manager: Manager,
    Json(request): Json<ElectoratePreviewRequest>,
) -> ApiResult<Json<ElectoratePreview>> {
    let mut connection = state.pool.acquire().await?;
    let excluded_owner_ids = request.excluded_owner_ids.into_iter().collect();
    let electors =
        build_electorate(&mut connection, manager.building_id, request.kind, &excluded_owner_ids)
            .await?;
    let voter_ids: Vec<Uuid> = electors
        .iter()
        .filter(|elector| elector.standing == Standing::Voter)
        .filter_map(|elector| elector.owner_id)
        .collect();
    let voter_without_account_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM owners WHERE id = ANY($1)
           AND NOT EXISTS (SELECT FROM memberships WHERE id = membership_id AND status = 'approved')"#,
        &voter_ids,
    )
    .fetch_one(&mut *connection)
    .await?;

    let denominators = compute_denominators(&electors);
    Ok(Json(ElectoratePreview {
        owner_count: denominators.owner_count,
        voter_count: denominators.voter_count,
        voter_without_account_count,
        total_area: round_area(&denominators.total_area),
        unrepresented_units: list_units(&electors, Standing::UnrepresentedUnit),
        unregistered_units: list_units(&electors, Standing::UnregisteredArea),
    }))
}

fn list_units(electors: &[Elector], standing: Standing) -> NonVotingUnits {
    let mut items = Vec::new();
    for elector in electors.iter().filter(|elector| elector.standing == standing) {
        items.extend(elector.holdings.iter().map(|holding| NonVotingUnit {
            unit_id: holding.unit_id,
            unit_label: holding.unit_label.clone(),
            owner_names: elector.name.clone(),
            area: holding.counted_area,
        }));
    }
    let count = items.len();
    items.truncate(MAX_LISTED_UNITS);
    NonVotingUnits { count, items }
}
