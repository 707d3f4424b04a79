//! Service listings. A listing belongs to a company, and only that company's members change it.

mod catalog;
mod listings;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(catalog::list_listings, listings::create_listing))
        .routes(routes!(catalog::get_listing, listings::update_listing, listings::delete_listing))
        .routes(routes!(catalog::get_listing_filters))
}
