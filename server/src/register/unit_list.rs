//! Reading units.

use axum::extract::State;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    share::Share,
    text::{format_unit_label, normalize_unit_number},
};
use crate::{
    auth::Manager,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageRequest, PathId, Query, input::SearchText},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Unit {
    pub id: Uuid,
    pub building_id: Uuid,
    #[schema(required)]
    pub wing: Option<String>,
    pub number: String,
    /// Negative for a basement.
    pub floor: i32,
    /// In m².
    pub exclusive_area: Decimal,
    pub ownerships: Vec<Ownership>,
}

impl Unit {
    pub fn format_label(&self) -> String {
        format_unit_label(self.wing.as_deref().unwrap_or_default(), &self.number)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Ownership {
    pub owner_id: Uuid,
    pub owner_name: String,
    pub has_account: bool,
    pub share: Share,
    /// Whether the co-owners named this owner to vote for the unit in a legal resolution.
    pub is_representative: bool,
}

/// Returns the units with `ids`, in that order.
async fn load_units(
    connection: &mut PgConnection,
    building_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Unit>> {
    let units = sqlx::query!(
        "SELECT id, nullif(wing, '') AS wing, number, floor, exclusive_area, representative_owner_id
         FROM units WHERE building_id = $1 AND id = ANY($2) ORDER BY array_position($2, id)",
        building_id,
        ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let ownerships = sqlx::query!(
        "SELECT unit_id, owner_id, name, membership_id, share_numerator, share_denominator
         FROM ownerships JOIN owners ON owners.id = owner_id
         WHERE unit_id = ANY($1) ORDER BY share_numerator::numeric / share_denominator DESC, name, owner_id",
        ids,
    )
    .fetch_all(connection)
    .await?;

    let units = units.into_iter().map(|unit| Unit {
        id: unit.id,
        building_id,
        wing: unit.wing,
        number: unit.number,
        floor: unit.floor,
        exclusive_area: unit.exclusive_area,
        ownerships: ownerships
            .iter()
            .filter(|row| row.unit_id == unit.id)
            .map(|row| Ownership {
                owner_id: row.owner_id,
                owner_name: row.name.clone(),
                has_account: row.membership_id.is_some(),
                share: Share { numerator: row.share_numerator, denominator: row.share_denominator },
                is_representative: unit.representative_owner_id == Some(row.owner_id),
            })
            .collect(),
    });
    Ok(units.collect())
}

pub async fn load_unit(
    connection: &mut PgConnection,
    building_id: Uuid,
    id: Uuid,
) -> ApiResult<Unit> {
    load_units(connection, building_id, &[id]).await?.pop().ok_or_else(ApiError::not_found)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct UnitFilter {
    /// Part of a unit number or of an owner's name.
    search: Option<SearchText>,
}

/// Ordered by floor, wing and number.
#[utoipa::path(get, path = "/buildings/{buildingId}/units", params(PageRequest, UnitFilter), responses((status = OK, body = Page<Unit>)))]
pub async fn list_units(
    State(state): State<AppState>,
    manager: Manager,
    page: PageRequest,
    Query(filter): Query<UnitFilter>,
) -> ApiResult<Json<Page<Unit>>> {
    let (floor, wing, number) =
        page.decode_cursor()?.unwrap_or((i32::MIN, String::new(), String::new()));
    let search = filter.search.as_deref().unwrap_or_default();
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM units
         WHERE building_id = $1 AND (floor, wing, length(number), number) > ($2, $3, length($4), $4)
             AND ($5 = '' OR strpos(wing || number, replace($6, '동', '')) > 0 OR id IN (
                 SELECT unit_id FROM ownerships JOIN owners ON owners.id = owner_id
                 WHERE owners.building_id = $1 AND strpos(lower(name), $5) > 0))
         ORDER BY floor, wing, length(number), number LIMIT $7",
        manager.building_id,
        floor,
        wing,
        number,
        search.to_lowercase(),
        normalize_unit_number(search),
        page.fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let units = load_units(&mut connection, manager.building_id, &ids).await?;
    Ok(Json(page.build_page(units, |unit| {
        (unit.floor, unit.wing.clone().unwrap_or_default(), unit.number.clone())
    })))
}

#[utoipa::path(get, path = "/buildings/{buildingId}/units/{id}", responses((status = OK, body = Unit)))]
pub async fn get_unit(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<Json<Unit>> {
    Ok(Json(load_unit(&mut *state.pool.acquire().await?, manager.building_id, id).await?))
}
