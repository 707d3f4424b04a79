//! A company leaves the building.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    audit::{AuditAction, AuditEntry},
    auth::Manager,
    error::{ApiError, ApiResult},
    http::{PathId, Query},
    images::{self, Parent},
    memberships,
    realtime::{self, Audience, Resource},
    state::AppState,
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct MoveOutOptions {
    /// Also removes the company's tenant members from the building. Owners and managers stay.
    remove_members: Option<bool>,
}

/// Deletes a company with its listings and images. Its members no longer have a company.
#[utoipa::path(
    delete,
    path = "/buildings/{buildingId}/companies/{id}",
    params(MoveOutOptions),
    responses((status = NO_CONTENT)),
)]
pub async fn move_out_company(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
    Query(options): Query<MoveOutOptions>,
) -> ApiResult<StatusCode> {
    let building_id = manager.building_id;
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("SELECT id FROM buildings WHERE id = $1 FOR NO KEY UPDATE", building_id)
        .fetch_one(&mut *transaction)
        .await?;
    // This lock excludes new listings and members, whose foreign keys share-lock the company.
    let name = sqlx::query_scalar!(
        "SELECT name FROM companies WHERE building_id = $1 AND id = $2 FOR UPDATE",
        building_id,
        id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::not_found)?;

    let membership_ids =
        sqlx::query_scalar!("SELECT id FROM memberships WHERE company_id = $1", id)
            .fetch_all(&mut *transaction)
            .await?;
    if options.remove_members == Some(true) {
        remove_tenants(&mut transaction, &manager, id).await?;
    }
    let listing_ids =
        sqlx::query_scalar!("DELETE FROM listings WHERE company_id = $1 RETURNING id", id)
            .fetch_all(&mut *transaction)
            .await?;
    // The foreign key clears `memberships.company_id`.
    sqlx::query!("DELETE FROM companies WHERE id = $1", id).execute(&mut *transaction).await?;
    for parent in listing_ids.iter().copied().map(Parent::Listing).chain([Parent::Company(id)]) {
        images::release(&mut transaction, parent).await?;
    }

    let details = json!({ "listingCount": listing_ids.len() });
    AuditEntry { details, ..AuditEntry::new(AuditAction::CompanyMovedOut, &name) }
        .record(&mut transaction, &manager)
        .await?;
    realtime::publish_membership_changes(&mut transaction, building_id, &membership_ids).await?;
    realtime::publish_change(
        &mut transaction,
        building_id,
        Resource::Company,
        id,
        Audience::Members,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn remove_tenants(
    connection: &mut PgConnection,
    manager: &Manager,
    company_id: Uuid,
) -> ApiResult<()> {
    let membership_ids = sqlx::query_scalar!(
        "SELECT id FROM memberships WHERE company_id = $1 AND role = 'tenant' AND status = 'approved'",
        company_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    memberships::remove_members(connection, manager, &membership_ids).await
}
