//! Reading listings.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::listings::ListingCategory;
use crate::{
    auth::Member,
    directory::{DirectoryMember, list_company_members},
    error::{ApiError, ApiResult},
    http::{CountedPage, Json, PageRequest, PathId, Query, input::SearchText},
    moderation::ContentStatus,
    search::build_filter_query,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Listing {
    pub id: Uuid,
    pub company_id: Uuid,
    pub company_name: String,
    #[schema(required)]
    pub company_floor: Option<i32>,
    pub company_unit_number: String,
    #[schema(required)]
    pub company_logo_image_id: Option<Uuid>,
    pub title: String,
    pub description: String,
    #[schema(required)]
    pub price_text: Option<String>,
    pub category: String,
    #[schema(required)]
    pub image_id: Option<Uuid>,
    pub status: ContentStatus,
    /// Whether the caller is a member of the listing's company.
    pub can_edit: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct ListingDetail {
    #[serde(flatten)]
    listing: Listing,
    /// The company's members.
    contacts: Vec<DirectoryMember>,
}

/// A hidden listing is readable by its company's members and by managers.
pub(super) async fn load_readable_listing(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
) -> ApiResult<Listing> {
    sqlx::query_file_as!(
        Listing,
        "src/marketplace/listing.sql",
        member.building_id,
        member.company_id,
        id
    )
    .fetch_optional(connection)
    .await?
    .filter(|listing| {
        listing.status == ContentStatus::Visible || listing.can_edit || member.is_manager()
    })
    .ok_or_else(ApiError::not_found)
}

#[utoipa::path(get, path = "/buildings/{buildingId}/listings/{id}", responses((status = OK, body = ListingDetail)))]
pub async fn get_listing(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<Json<ListingDetail>> {
    let mut connection = state.pool.acquire().await?;
    let listing = load_readable_listing(&mut connection, &member, id).await?;
    let contacts = list_company_members(&mut connection, listing.company_id).await?;
    Ok(Json(ListingDetail { listing, contacts }))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ListingFilter {
    search: Option<SearchText>,
    category: Option<ListingCategory>,
    company_id: Option<Uuid>,
}

/// Lists listings, newest first. Outside a search, the caller's company's hidden ones are included.
#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/listings",
    params(PageRequest, ListingFilter),
    responses((status = OK, body = CountedPage<Listing>)),
)]
pub async fn list_listings(
    State(state): State<AppState>,
    member: Member,
    page: PageRequest,
    Query(filter): Query<ListingFilter>,
) -> ApiResult<Json<CountedPage<Listing>>> {
    let (before_time, before_id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let search_query = filter.search.as_deref().and_then(build_filter_query);
    let listings = sqlx::query_file_as!(
        Listing,
        "src/marketplace/listings.sql",
        member.building_id,
        member.company_id,
        search_query,
        filter.category.as_deref(),
        filter.company_id,
        before_time,
        before_id,
        page.fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let total_count = sqlx::query_file_scalar!(
        "src/marketplace/listing_count.sql",
        member.building_id,
        member.company_id,
        search_query,
        filter.category.as_deref(),
        filter.company_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(
        page.build_page(listings, |listing| (listing.created_at, listing.id))
            .with_total_count(total_count),
    ))
}

/// The filter values that at least one visible listing has.
#[derive(Serialize, ToSchema)]
pub struct ListingFilters {
    /// The most common category comes first.
    categories: Vec<String>,
}

#[utoipa::path(get, path = "/buildings/{buildingId}/listing-filters", responses((status = OK, body = ListingFilters)))]
pub async fn get_listing_filters(
    State(state): State<AppState>,
    member: Member,
) -> ApiResult<Json<ListingFilters>> {
    let categories = sqlx::query_scalar!(
        "SELECT category FROM listings WHERE building_id = $1 AND status = 'visible'
         GROUP BY category ORDER BY count(*) DESC, category",
        member.building_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(ListingFilters { categories }))
}
