//! Serves an image to those who may see its parent.

use anyhow::Context;
use axum::{
    extract::State,
    http::header,
    response::{IntoResponse, Response},
};
use object_store::ObjectStoreExt;
use serde::Deserialize;
use utoipa::IntoParams;

use super::{ImageSize, build_object_path};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{PathId, Query},
    state::AppState,
};

/// An image never changes, so a phone keeps it for offline use. Shared caches must not store it.
const CACHE_CONTROL: &str = "private, max-age=2592000, immutable";

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ImageQuery {
    /// `full` by default.
    #[param(inline)]
    size: Option<ImageSize>,
}

#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/images/{id}",
    params(ImageQuery),
    responses((status = OK, content_type = "image/jpeg", body = String)),
)]
pub async fn get_image(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
    Query(query): Query<ImageQuery>,
) -> ApiResult<Response> {
    let is_visible = sqlx::query_file_scalar!(
        "src/images/is_visible.sql",
        member.building_id,
        id,
        member.user_id,
        member.is_manager(),
        member.company_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    if is_visible != Some(true) {
        return Err(ApiError::not_found());
    }

    let path = build_object_path(member.building_id, id, query.size.unwrap_or(ImageSize::Full));
    let object = state.storage.get(&path).await.with_context(|| format!("cannot open {path}"))?;
    let bytes = object.bytes().await.with_context(|| format!("cannot read {path}"))?;
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg"),
        (header::CACHE_CONTROL, CACHE_CONTROL),
        (header::VARY, "authorization"),
    ];
    Ok((headers, bytes).into_response())
}
