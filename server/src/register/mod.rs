//! The unit register: units, owner records and their shares. Every write holds the building's lock.

mod file;
pub mod import;
mod limits;
mod linking;
mod own_units;
mod owners;
mod ownerships;
mod share;
mod text;
mod unit_list;
mod units;

use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use linking::{build_manager_owner_error, replace_member_owners};

use crate::{
    realtime::{self, Audience, Resource},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(unit_list::list_units, units::create_unit))
        .routes(routes!(unit_list::get_unit, units::update_unit, units::delete_unit))
        .routes(routes!(ownerships::replace_ownerships))
        .routes(routes!(own_units::get_own_units))
        .routes(routes!(owners::list_owners, owners::create_owner))
        .routes(routes!(owners::get_owner, owners::update_owner))
        .merge(import::build_router())
}

/// Tells the managers. A member whose role changes gets a membership event.
async fn publish_register_change(
    connection: &mut PgConnection,
    building_id: Uuid,
) -> sqlx::Result<()> {
    realtime::publish_change(
        connection,
        building_id,
        Resource::Unit,
        building_id,
        Audience::Managers,
    )
    .await
}
