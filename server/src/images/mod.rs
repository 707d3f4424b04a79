//! Uploaded images. A parent row holds image ids, and decides who may fetch them.

mod attachment;
mod download;
mod processing;
mod purge;
mod upload;

use object_store::path::Path;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use attachment::{Parent, attach, release};
pub use purge::purge_unattached;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload::upload_image))
        .layer(axum::extract::DefaultBodyLimit::max(upload::MAX_REQUEST_BYTES))
        .routes(routes!(download::get_image))
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum ImageSize {
    Thumbnail,
    Full,
}

fn build_object_path(building_id: Uuid, image_id: Uuid, size: ImageSize) -> Path {
    let suffix = match size {
        ImageSize::Thumbnail => "thumbnail",
        ImageSize::Full => "full",
    };
    Path::from(format!("{building_id}/{image_id}-{suffix}.jpg"))
}
