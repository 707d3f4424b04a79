//! Replacing a unit's ownerships as a set.

use std::collections::HashSet;

use axum::extract::State;
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    limits::MAX_OWNERS_PER_UNIT,
    linking::{build_unknown_owner_error, reconcile_owners},
    owners::{OwnerName, insert_owner},
    publish_register_change,
    share::{Share, exceeds_whole},
    unit_list::{Unit, load_unit},
};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::Manager,
    buildings::begin_manager_transaction,
    error::{ApiError, ApiResult, ConstraintResultExt, Message},
    http::{Json, PathId},
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnershipInput {
    owner_id: Option<Uuid>,
    /// Instead of `ownerId`: creates an owner record with this name.
    owner_name: Option<OwnerName>,
    share: Share,
    /// Names the co-owner who votes for the unit in a legal resolution.
    is_representative: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
pub struct ReplaceOwnershipsRequest {
    ownerships: Vec<OwnershipInput>,
}

#[utoipa::path(put, path = "/buildings/{buildingId}/units/{id}/ownerships", request_body = ReplaceOwnershipsRequest, responses((status = OK, body = Unit)))]
pub async fn replace_ownerships(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
    Json(request): Json<ReplaceOwnershipsRequest>,
) -> ApiResult<Json<Unit>> {
    let mut transaction = begin_manager_transaction(&state.pool, &manager).await?;
    let unit = load_unit(&mut transaction, manager.building_id, id).await?;
    let unit = save_ownerships(&mut transaction, &manager, unit, &request.ownerships).await?;
    publish_register_change(&mut transaction, manager.building_id).await?;
    transaction.commit().await?;
    Ok(Json(unit))
}

/// Returns `unit` with its new ownerships.
pub async fn save_ownerships(
    connection: &mut PgConnection,
    manager: &Manager,
    unit: Unit,
    inputs: &[OwnershipInput],
) -> ApiResult<Unit> {
    let shares = validate_ownerships(inputs)?;
    if is_unchanged(&unit, inputs) {
        return Ok(unit);
    }

    let mut rows = Vec::new();
    let mut representative_id = None;
    for (input, share) in inputs.iter().zip(shares) {
        let owner_id = match (input.owner_id, &input.owner_name) {
            (Some(id), _) => id,
            (None, Some(name)) => insert_owner(connection, manager.building_id, name).await?,
            (None, None) => return Err(build_unknown_owner_error()),
        };
        if input.is_representative == Some(true) {
            representative_id = Some(owner_id);
        }
        rows.push(OwnershipRow { unit_id: unit.id, owner_id, share });
    }
    replace_rows(connection, manager.building_id, &[unit.id], &rows)
        .await
        .on_constraint("ownerships_building_id_owner_id_fkey", build_unknown_owner_error)?;
    sqlx::query!(
        "UPDATE units SET representative_owner_id = $2 WHERE id = $1",
        unit.id,
        representative_id
    )
    .execute(&mut *connection)
    .await?;

    let unit = load_unit(connection, manager.building_id, unit.id).await?;
    let owners: Vec<String> = unit
        .ownerships
        .iter()
        .map(|ownership| {
            format!(
                "{} {}/{}",
                ownership.owner_name, ownership.share.numerator, ownership.share.denominator
            )
        })
        .collect();
    let label = unit.format_label();
    let details = json!({ "owners": owners.join(", ") });
    AuditEntry { details, ..AuditEntry::new(AuditAction::OwnershipsReplaced, &label) }
        .record(connection, manager)
        .await?;
    Ok(unit)
}

fn build_ownerships_error(code: &'static str, en: impl Message, ko: impl Message) -> ApiError {
    ApiError::invalid(code, en, ko).on_field("ownerships")
}

/// Returns each input's share in lowest terms.
fn validate_ownerships(inputs: &[OwnershipInput]) -> ApiResult<Vec<Share>> {
    if inputs.len() > MAX_OWNERS_PER_UNIT {
        return Err(build_ownerships_error(
            "too_many_owners",
            format!("A unit can have at most {MAX_OWNERS_PER_UNIT} owners."),
            format!("한 호실의 소유자는 {MAX_OWNERS_PER_UNIT}명까지 등록할 수 있습니다."),
        ));
    }
    let shares: Vec<Share> =
        inputs.iter().map(|input| input.share.reduce()).collect::<Option<_>>().ok_or_else(
            || {
                build_ownerships_error(
                    "invalid_share",
                    "A share must be above 0 and at most 100%.",
                    "지분은 0보다 크고 100% 이하여야 합니다.",
                )
            },
        )?;
    if exceeds_whole(shares.iter().copied()) {
        return Err(build_ownerships_error(
            "shares_exceed_whole",
            "The shares add up to more than 100%.",
            "지분의 합이 100%를 넘습니다.",
        ));
    }
    let mut owner_ids = HashSet::new();
    if !inputs.iter().filter_map(|input| input.owner_id).all(|id| owner_ids.insert(id)) {
        return Err(build_ownerships_error(
            "duplicate_owner",
            "An owner is listed twice.",
            "같은 소유자가 두 번 들어 있습니다.",
        ));
    }
    if inputs.iter().filter(|input| input.is_representative == Some(true)).count() > 1 {
        return Err(build_ownerships_error(
            "multiple_representatives",
            "Choose one representative.",
            "대표자는 한 명만 지정할 수 있습니다.",
        ));
    }
    Ok(shares)
}

fn is_unchanged(unit: &Unit, inputs: &[OwnershipInput]) -> bool {
    let is_stored = |input: &OwnershipInput| {
        unit.ownerships.iter().any(|stored| {
            input.owner_id == Some(stored.owner_id)
                && input.share.reduce() == Some(stored.share)
                && input.is_representative.unwrap_or_default() == stored.is_representative
        })
    };
    inputs.len() == unit.ownerships.len() && inputs.iter().all(is_stored)
}

pub struct OwnershipRow {
    pub unit_id: Uuid,
    pub owner_id: Uuid,
    pub share: Share,
}

/// Replaces the ownerships of `unit_ids` with `rows`, in a fixed number of statements.
pub async fn replace_rows(
    connection: &mut PgConnection,
    building_id: Uuid,
    unit_ids: &[Uuid],
    rows: &[OwnershipRow],
) -> sqlx::Result<()> {
    let previous_owner_ids = sqlx::query_scalar!(
        "DELETE FROM ownerships WHERE unit_id = ANY($1) RETURNING owner_id",
        unit_ids
    )
    .fetch_all(&mut *connection)
    .await?;
    let owner_ids: Vec<Uuid> = rows.iter().map(|row| row.owner_id).collect();
    sqlx::query!(
        "INSERT INTO ownerships (building_id, unit_id, owner_id, share_numerator, share_denominator)
         SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::integer[], $5::integer[])",
        building_id,
        &rows.iter().map(|row| row.unit_id).collect::<Vec<_>>(),
        &owner_ids,
        &rows.iter().map(|row| row.share.numerator).collect::<Vec<_>>(),
        &rows.iter().map(|row| row.share.denominator).collect::<Vec<_>>(),
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE units SET representative_owner_id = NULL
         WHERE id = ANY($1) AND representative_owner_id IS NOT NULL
             AND NOT EXISTS (SELECT FROM ownerships WHERE unit_id = units.id AND owner_id = representative_owner_id)",
        unit_ids,
    )
    .execute(&mut *connection)
    .await?;
    reconcile_owners(connection, building_id, &[previous_owner_ids, owner_ids].concat()).await
}
