//! A building's details, join code and audit log, as its managers see them.

mod audit_log;
mod details;

use sqlx::{PgConnection, PgPool, PgTransaction};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use details::BuildingName;

use crate::{
    auth::Manager,
    error::{ApiError, ApiResult},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(details::get_building, details::update_building))
        .routes(routes!(details::rotate_join_code))
        .routes(routes!(audit_log::list_audit_entries))
}

/// Serializes changes to one building's memberships and register.
pub async fn lock_building(connection: &mut PgConnection, building_id: Uuid) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM buildings WHERE id = $1 FOR NO KEY UPDATE", building_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(ApiError::not_found)?;
    Ok(())
}

/// Begins a transaction that holds the building's lock. Refuses a caller who lost the manager role
/// while waiting for the lock.
pub async fn begin_manager_transaction(
    pool: &PgPool,
    manager: &Manager,
) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    lock_building(&mut transaction, manager.building_id).await?;
    sqlx::query!(
        "SELECT id FROM memberships WHERE id = $1 AND role = 'manager' AND status = 'approved'",
        manager.membership_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::not_allowed)?;
    Ok(transaction)
}
