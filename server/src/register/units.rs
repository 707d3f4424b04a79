//! Creating, changing and deleting units.

use std::ops::RangeInclusive;

use axum::{extract::State, http::StatusCode};
use rust_decimal::Decimal;
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;

use super::{
    limits::{is_valid_area, is_valid_floor},
    ownerships::{OwnershipInput, save_ownerships},
    publish_register_change,
    text::{normalize_unit_number, normalize_wing},
    unit_list::{Unit, load_unit},
};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::Manager,
    buildings::begin_manager_transaction,
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{
        Json, PathId,
        input::{define_text, normalize_text},
    },
    language::LocalizedText,
    state::AppState,
};

define_text!(UnitNumber, 1..=20, validate_unit_number);
define_text!(UnitWing, 0..=20, validate_wing);

fn validate_unit_number(
    text: &str,
    length: RangeInclusive<usize>,
) -> Result<String, LocalizedText> {
    normalize_unit_number(&normalize_text(text, length)?).ok_or_else(build_label_message)
}

fn validate_wing(text: &str, length: RangeInclusive<usize>) -> Result<String, LocalizedText> {
    let wing = normalize_text(text, length)?;
    if wing.is_empty() { Ok(wing) } else { normalize_wing(&wing).ok_or_else(build_label_message) }
}

fn build_label_message() -> LocalizedText {
    LocalizedText::new(
        "Use letters, digits and hyphens.",
        "문자, 숫자, 하이픈(-)으로 입력해 주세요.",
    )
}

fn validate_floor_and_area(floor: i32, exclusive_area: Decimal) -> ApiResult<()> {
    if !is_valid_floor(floor) {
        return Err(ApiError::invalid(
            "invalid_input",
            "Enter a floor from B20 to 200. There is no floor 0.",
            "지하 20층부터 200층 사이로 입력해 주세요. 0층은 없습니다.",
        )
        .on_field("floor"));
    }
    if !is_valid_area(exclusive_area) {
        return Err(ApiError::invalid(
            "invalid_input",
            "Enter an area above 0 and below 1,000,000, with at most 4 decimals.",
            "0보다 크고 1,000,000보다 작은 면적을 소수점 넷째 자리까지 입력해 주세요.",
        )
        .on_field("exclusiveArea"));
    }
    Ok(())
}

fn build_duplicate_unit_error() -> ApiError {
    ApiError::conflict(
        "duplicate_unit",
        "This unit is already in the register.",
        "이미 등록된 호실입니다.",
    )
    .on_field("number")
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateUnitRequest {
    wing: Option<UnitWing>,
    number: UnitNumber,
    floor: i32,
    exclusive_area: Decimal,
    ownerships: Option<Vec<OwnershipInput>>,
}

#[utoipa::path(post, path = "/buildings/{buildingId}/units", request_body = CreateUnitRequest, responses((status = CREATED, body = Unit)))]
pub async fn create_unit(
    State(state): State<AppState>,
    manager: Manager,
    Json(request): Json<CreateUnitRequest>,
) -> ApiResult<(StatusCode, Json<Unit>)> {
    validate_floor_and_area(request.floor, request.exclusive_area)?;

    let mut transaction = begin_manager_transaction(&state.pool, &manager).await?;
    let id = sqlx::query_scalar!(
        "INSERT INTO units (building_id, wing, number, floor, exclusive_area) VALUES ($1, $2, $3, $4, $5) RETURNING id",
        manager.building_id,
        request.wing.as_deref().unwrap_or_default(),
        &*request.number,
        request.floor,
        request.exclusive_area,
    )
    .fetch_one(&mut *transaction)
    .await
    .on_constraint("units_number_key", build_duplicate_unit_error)?;
    let unit = load_unit(&mut transaction, manager.building_id, id).await?;
    let label = unit.format_label();
    let details = json!({ "area": unit.exclusive_area });
    AuditEntry { details, ..AuditEntry::new(AuditAction::UnitCreated, &label) }
        .record(&mut transaction, &manager)
        .await?;
    let unit =
        save_ownerships(&mut transaction, &manager, unit, &request.ownerships.unwrap_or_default())
            .await?;
    publish_register_change(&mut transaction, manager.building_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(unit)))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateUnitRequest {
    /// Null or empty removes the wing.
    #[serde(default, with = "serde_with::rust::double_option")]
    wing: Option<Option<UnitWing>>,
    number: Option<UnitNumber>,
    floor: Option<i32>,
    exclusive_area: Option<Decimal>,
    /// Replaces all of the unit's ownerships.
    ownerships: Option<Vec<OwnershipInput>>,
}

/// A change affects only votes that open after it.
#[utoipa::path(patch, path = "/buildings/{buildingId}/units/{id}", request_body = UpdateUnitRequest, responses((status = OK, body = Unit)))]
pub async fn update_unit(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
    Json(request): Json<UpdateUnitRequest>,
) -> ApiResult<Json<Unit>> {
    let mut transaction = begin_manager_transaction(&state.pool, &manager).await?;
    let previous = load_unit(&mut transaction, manager.building_id, id).await?;
    let wing = request.wing.as_ref().map_or(previous.wing.as_deref(), Option::as_deref);
    let floor = request.floor.unwrap_or(previous.floor);
    let exclusive_area = request.exclusive_area.unwrap_or(previous.exclusive_area);
    validate_floor_and_area(floor, exclusive_area)?;

    let update = sqlx::query!(
        "UPDATE units SET wing = $2, number = $3, floor = $4, exclusive_area = $5
         WHERE id = $1 AND (wing, number, floor, exclusive_area) <> ($2, $3, $4, $5)",
        id,
        wing.unwrap_or_default(),
        request.number.as_deref().unwrap_or(&previous.number),
        floor,
        exclusive_area,
    )
    .execute(&mut *transaction)
    .await
    .on_constraint("units_number_key", build_duplicate_unit_error)?;
    let mut unit = load_unit(&mut transaction, manager.building_id, id).await?;
    if update.rows_affected() > 0 {
        let label = unit.format_label();
        let details = json!({ "previousArea": previous.exclusive_area, "area": exclusive_area });
        AuditEntry { details, ..AuditEntry::new(AuditAction::UnitUpdated, &label) }
            .record(&mut transaction, &manager)
            .await?;
    }
    if let Some(ownerships) = &request.ownerships {
        unit = save_ownerships(&mut transaction, &manager, unit, ownerships).await?;
    }
    publish_register_change(&mut transaction, manager.building_id).await?;
    transaction.commit().await?;
    Ok(Json(unit))
}

#[utoipa::path(delete, path = "/buildings/{buildingId}/units/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_unit(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_manager_transaction(&state.pool, &manager).await?;
    let unit = load_unit(&mut transaction, manager.building_id, id).await?;
    let unit = save_ownerships(&mut transaction, &manager, unit, &[]).await?;
    sqlx::query!("DELETE FROM units WHERE id = $1", id).execute(&mut *transaction).await?;
    let label = unit.format_label();
    let details = json!({ "area": unit.exclusive_area });
    AuditEntry { details, ..AuditEntry::new(AuditAction::UnitDeleted, &label) }
        .record(&mut transaction, &manager)
        .await?;
    publish_register_change(&mut transaction, manager.building_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
