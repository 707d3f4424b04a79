//! Deletes the images that no parent shows.

use anyhow::Context;
use object_store::ObjectStoreExt;

use super::{ImageSize, build_object_path};
use crate::state::AppState;

/// Bounds one run. The next run continues.
const MAX_IMAGES_PER_RUN: i64 = 5_000;

/// Deletes released images, and uploads that stayed unattached for a week. The delay covers a
/// queued post whose phone went offline after the upload.
pub async fn purge_unattached(state: &AppState) -> anyhow::Result<()> {
    // An image without an uploader cannot be attached, so the deletion below needs no lock.
    sqlx::query!(
        "UPDATE images SET uploader_id = NULL
         WHERE parent_id IS NULL AND uploader_id IS NOT NULL
             AND created_at < now() - interval '7 days'",
    )
    .execute(&state.pool)
    .await?;
    let images = sqlx::query!(
        "SELECT id, building_id FROM images
         WHERE parent_id IS NULL AND uploader_id IS NULL LIMIT $1",
        MAX_IMAGES_PER_RUN,
    )
    .fetch_all(&state.pool)
    .await?;

    // The row is deleted last, so that an interrupted run leaves no untracked object.
    for image in images {
        for size in [ImageSize::Thumbnail, ImageSize::Full] {
            let path = build_object_path(image.building_id, image.id, size);
            match state.storage.delete(&path).await {
                Err(object_store::Error::NotFound { .. }) => {}
                result => result.with_context(|| format!("cannot delete {path}"))?,
            }
        }
        sqlx::query!("DELETE FROM images WHERE id = $1", image.id).execute(&state.pool).await?;
    }
    Ok(())
}
