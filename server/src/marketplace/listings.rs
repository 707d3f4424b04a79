//! Writing listings.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::catalog::{Listing, load_readable_listing};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{Json, PathId, input::define_text},
    images::{self, Parent},
    moderation::{ContentStatus, build_hidden_error},
    realtime::{self, Audience, Resource},
    search::build_document_vector,
    state::AppState,
};

define_text!(ListingTitle, 1..=80);
define_text!(ListingDescription, 1..=2000);
define_text!(ListingPriceText, 0..=60);
define_text!(ListingCategory, 1..=40);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateListingRequest {
    title: ListingTitle,
    description: ListingDescription,
    category: ListingCategory,
    price_text: Option<ListingPriceText>,
    image_id: Option<Uuid>,
}

/// Creates a listing of the caller's company.
#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/listings",
    request_body = CreateListingRequest,
    responses((status = CREATED, body = Listing)),
)]
pub async fn create_listing(
    State(state): State<AppState>,
    member: Member,
    Json(request): Json<CreateListingRequest>,
) -> ApiResult<(StatusCode, Json<Listing>)> {
    let company_id = member.company_id.ok_or_else(build_company_required_error)?;
    let mut transaction = state.pool.begin().await?;
    let id = sqlx::query_scalar!(
        "INSERT INTO listings (building_id, company_id, title, description, category, price_text, image_id, search_vector)
         VALUES ($1, $2, $3, $4, $5, nullif($6, ''), $7, $8::text::tsvector)
         RETURNING id",
        member.building_id,
        company_id,
        &*request.title,
        &*request.description,
        &*request.category,
        request.price_text.as_deref(),
        request.image_id,
        build_document_vector(&request.title, &request.description),
    )
    .fetch_one(&mut *transaction)
    .await
    .on_constraint("listings_company_fkey", build_company_required_error)?;
    attach_image(&mut transaction, &member, id, request.image_id).await?;
    publish_listing_change(&mut transaction, &member, id).await?;
    let listing = load_readable_listing(&mut transaction, &member, id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(listing)))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateListingRequest {
    title: Option<ListingTitle>,
    description: Option<ListingDescription>,
    category: Option<ListingCategory>,
    /// Null or an empty string removes the price.
    #[serde(default, with = "serde_with::rust::double_option")]
    price_text: Option<Option<ListingPriceText>>,
    /// Null removes the image.
    #[serde(default, with = "serde_with::rust::double_option")]
    image_id: Option<Option<Uuid>>,
}

#[utoipa::path(
    patch,
    path = "/buildings/{buildingId}/listings/{id}",
    request_body = UpdateListingRequest,
    responses((status = OK, body = Listing)),
)]
pub async fn update_listing(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
    Json(request): Json<UpdateListingRequest>,
) -> ApiResult<Json<Listing>> {
    let mut transaction = state.pool.begin().await?;
    let listing = lock_own_listing(&mut transaction, &member, id).await?;
    if listing.status == ContentStatus::Hidden {
        return Err(build_hidden_error());
    }

    let title = request.title.as_deref().unwrap_or(&listing.title);
    let description = request.description.as_deref().unwrap_or(&listing.description);
    let price_text =
        request.price_text.as_ref().map_or(listing.price_text.as_deref(), Option::as_deref);
    let image_id = request.image_id.unwrap_or(listing.image_id);
    sqlx::query!(
        "UPDATE listings SET title = $2, description = $3, category = $4, price_text = nullif($5, ''),
             image_id = $6, search_vector = $7::text::tsvector
         WHERE id = $1",
        id,
        title,
        description,
        request.category.as_deref().unwrap_or(&listing.category),
        price_text,
        image_id,
        build_document_vector(title, description),
    )
    .execute(&mut *transaction)
    .await?;
    attach_image(&mut transaction, &member, id, image_id).await?;
    publish_listing_change(&mut transaction, &member, id).await?;
    let listing = load_readable_listing(&mut transaction, &member, id).await?;
    transaction.commit().await?;
    Ok(Json(listing))
}

#[utoipa::path(delete, path = "/buildings/{buildingId}/listings/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_listing(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_own_listing(&mut transaction, &member, id).await?;
    sqlx::query!("DELETE FROM listings WHERE id = $1", id).execute(&mut *transaction).await?;
    images::release(&mut transaction, Parent::Listing(id)).await?;
    publish_listing_change(&mut transaction, &member, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Locks and returns a listing of `member`'s company.
async fn lock_own_listing(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
) -> ApiResult<Listing> {
    sqlx::query!(
        "SELECT id FROM listings WHERE building_id = $1 AND id = $2 FOR UPDATE",
        member.building_id,
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    let listing = load_readable_listing(connection, member, id).await?;
    if !listing.can_edit {
        return Err(ApiError::not_allowed());
    }
    Ok(listing)
}

async fn attach_image(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
    image_id: Option<Uuid>,
) -> ApiResult<()> {
    images::attach(
        connection,
        member.building_id,
        member.user_id,
        Parent::Listing(id),
        image_id.as_slice(),
    )
    .await
}

async fn publish_listing_change(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
) -> sqlx::Result<()> {
    realtime::publish_change(
        connection,
        member.building_id,
        Resource::Listing,
        id,
        Audience::Members,
    )
    .await
}

fn build_company_required_error() -> ApiError {
    ApiError::forbidden(
        "company_required",
        "Ask the management office to confirm your company before you add a listing.",
        "서비스를 등록하려면 관리사무소에 소속 회사 확인을 요청해 주세요.",
    )
}
