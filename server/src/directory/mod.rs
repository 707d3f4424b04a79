//! The building's companies and members, as every approved member sees them.

mod companies;
mod members;
mod move_out;
mod profile;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use members::{DirectoryMember, list_company_members};
pub use profile::insert_company;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(companies::list_companies, profile::create_company))
        .routes(routes!(
            companies::get_company,
            profile::update_company,
            move_out::move_out_company
        ))
        .routes(routes!(companies::get_company_filters))
        .routes(routes!(members::list_directory_members))
}
