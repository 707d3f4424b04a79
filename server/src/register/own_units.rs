//! The units of one owner.

use std::collections::HashMap;

use axum::extract::State;
use rust_decimal::{Decimal, RoundingStrategy};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{limits::AREA_SCALE, share::Share};
use crate::{auth::Member, error::ApiResult, http::Json, state::AppState};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnedUnit {
    pub id: Uuid,
    #[schema(required)]
    wing: Option<String>,
    number: String,
    floor: i32,
    exclusive_area: Decimal,
    share: Share,
}

/// Returns each owner's units by owner id.
pub async fn load_owned_units(
    connection: &mut PgConnection,
    owner_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<OwnedUnit>>> {
    let rows = sqlx::query!(
        "SELECT owner_id, id, nullif(wing, '') AS wing, number, floor, exclusive_area, share_numerator, share_denominator
         FROM ownerships JOIN units ON units.id = unit_id
         WHERE owner_id = ANY($1) ORDER BY floor, units.wing, length(number), number",
        owner_ids,
    )
    .fetch_all(connection)
    .await?;
    let mut units_by_owner: HashMap<Uuid, Vec<OwnedUnit>> = HashMap::new();
    for row in rows {
        units_by_owner.entry(row.owner_id).or_default().push(OwnedUnit {
            id: row.id,
            wing: row.wing,
            number: row.number,
            floor: row.floor,
            exclusive_area: row.exclusive_area,
            share: Share { numerator: row.share_numerator, denominator: row.share_denominator },
        });
    }
    Ok(units_by_owner)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnUnits {
    units: Vec<OwnedUnit>,
    /// Sum of area × share in m², rounded for display. A vote uses its own exact snapshot.
    voting_power: Decimal,
    total_voting_area: Decimal,
}

/// The caller's units in the current register.
#[utoipa::path(get, path = "/buildings/{buildingId}/my-units", responses((status = OK, body = OwnUnits)))]
pub async fn get_own_units(
    State(state): State<AppState>,
    member: Member,
) -> ApiResult<Json<OwnUnits>> {
    let mut connection = state.pool.acquire().await?;
    let row = sqlx::query!(
        r#"SELECT (SELECT id FROM owners WHERE membership_id = $2) AS owner_id,
               (SELECT coalesce(sum(exclusive_area), 0) FROM units WHERE building_id = $1) AS "total_voting_area!""#,
        member.building_id,
        member.membership_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let units: Vec<OwnedUnit> = load_owned_units(&mut connection, row.owner_id.as_slice())
        .await?
        .into_values()
        .flatten()
        .collect();
    let voting_power: Decimal = units
        .iter()
        .map(|unit| {
            unit.exclusive_area * Decimal::from(unit.share.numerator)
                / Decimal::from(unit.share.denominator)
        })
        .sum();
    Ok(Json(OwnUnits {
        units,
        voting_power: voting_power
            .round_dp_with_strategy(AREA_SCALE, RoundingStrategy::MidpointAwayFromZero),
        total_voting_area: row.total_voting_area,
    }))
}
