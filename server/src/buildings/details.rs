//! Building details and the join code.

use std::ops::RangeInclusive;

use axum::extract::State;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::begin_manager_transaction;
use crate::{
    accounts::generate_join_code,
    audit::{AuditAction, AuditEntry},
    auth::{Email, Manager},
    error::ApiResult,
    http::{
        Json,
        input::{define_text, normalize_text},
    },
    language::LocalizedText,
    realtime::{self, Audience, Resource},
    state::AppState,
};

define_text!(BuildingName, 1..=80);
define_text!(OfficePhone, 0..=30);
define_text!(OfficeEmail, 0..=254, normalize_optional_email);
define_text!(OfficeHours, 0..=100);

fn normalize_optional_email(
    text: &str,
    length: RangeInclusive<usize>,
) -> Result<String, LocalizedText> {
    let email = normalize_text(text, length)?;
    if email.is_empty() { Ok(email) } else { Ok(Email::parse(&email)?.to_string()) }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Building {
    id: Uuid,
    name: String,
    join_code: String,
    time_zone: String,
    office_phone: String,
    office_email: String,
    office_hours: String,
    /// Sum of all units' exclusive area, in m².
    total_voting_area: Decimal,
    unit_count: i64,
    owner_count: i64,
    /// Owner records that have an account.
    linked_owner_count: i64,
    member_count: i64,
    pending_member_count: i64,
}

async fn load_building(connection: &mut PgConnection, building_id: Uuid) -> sqlx::Result<Building> {
    sqlx::query_as!(
        Building,
        r#"SELECT id, name, join_code, time_zone, office_phone, office_email, office_hours,
               total_voting_area AS "total_voting_area!", unit_count AS "unit_count!",
               owner_count AS "owner_count!", linked_owner_count AS "linked_owner_count!",
               member_count AS "member_count!", pending_member_count AS "pending_member_count!"
           FROM buildings,
               (SELECT coalesce(sum(exclusive_area), 0) AS total_voting_area, count(*) AS unit_count
                FROM units WHERE building_id = $1) AS unit_totals,
               (SELECT count(*) AS owner_count, count(membership_id) AS linked_owner_count
                FROM owners WHERE building_id = $1) AS owner_totals,
               (SELECT count(*) FILTER (WHERE status = 'approved') AS member_count,
                    count(*) FILTER (WHERE status = 'pending') AS pending_member_count
                FROM memberships WHERE building_id = $1) AS member_totals
           WHERE id = $1"#,
        building_id,
    )
    .fetch_one(connection)
    .await
}

#[utoipa::path(get, path = "/buildings/{buildingId}", responses((status = OK, body = Building)))]
pub async fn get_building(
    State(state): State<AppState>,
    manager: Manager,
) -> ApiResult<Json<Building>> {
    Ok(Json(load_building(&mut *state.pool.acquire().await?, manager.building_id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateBuildingRequest {
    name: Option<BuildingName>,
    office_phone: Option<OfficePhone>,
    office_email: Option<OfficeEmail>,
    office_hours: Option<OfficeHours>,
}

#[utoipa::path(patch, path = "/buildings/{buildingId}", request_body = UpdateBuildingRequest, responses((status = OK, body = Building)))]
pub async fn update_building(
    State(state): State<AppState>,
    manager: Manager,
    Json(request): Json<UpdateBuildingRequest>,
) -> ApiResult<Json<Building>> {
    let building_id = manager.building_id;
    let mut transaction = begin_manager_transaction(&state.pool, &manager).await?;
    let name = sqlx::query_scalar!(
        "UPDATE buildings SET name = coalesce($2, name), office_phone = coalesce($3, office_phone),
             office_email = coalesce($4, office_email), office_hours = coalesce($5, office_hours)
         WHERE id = $1 RETURNING name",
        building_id,
        request.name.as_deref(),
        request.office_phone.as_deref(),
        request.office_email.as_deref(),
        request.office_hours.as_deref(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    AuditEntry::new(AuditAction::BuildingUpdated, &name).record(&mut transaction, &manager).await?;
    realtime::publish_change(
        &mut transaction,
        building_id,
        Resource::Building,
        building_id,
        Audience::Members,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(load_building(&mut *state.pool.acquire().await?, building_id).await?))
}

/// Replaces the join code. Existing memberships and pending requests are unaffected.
#[utoipa::path(post, path = "/buildings/{buildingId}/join-code", responses((status = OK, body = Building)))]
pub async fn rotate_join_code(
    State(state): State<AppState>,
    manager: Manager,
) -> ApiResult<Json<Building>> {
    let building_id = manager.building_id;
    let mut transaction = begin_manager_transaction(&state.pool, &manager).await?;
    sqlx::query!(
        "UPDATE buildings SET join_code = $2 WHERE id = $1",
        building_id,
        generate_join_code()
    )
    .execute(&mut *transaction)
    .await?;
    AuditEntry::new(AuditAction::JoinCodeRotated, "").record(&mut transaction, &manager).await?;
    realtime::publish_change(
        &mut transaction,
        building_id,
        Resource::Building,
        building_id,
        Audience::Managers,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(load_building(&mut *state.pool.acquire().await?, building_id).await?))
}
