//! Links uploads to the row that shows them.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug)]
pub enum Parent {
    Notice(Uuid),
    Post(Uuid),
    Company(Uuid),
    Listing(Uuid),
    Ballot(Uuid),
}

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "image_parent_kind", rename_all = "lowercase")]
enum ParentKind {
    Notice,
    Post,
    Company,
    Listing,
    Ballot,
}

impl Parent {
    fn into_columns(self) -> (ParentKind, Uuid) {
        match self {
            Self::Notice(id) => (ParentKind::Notice, id),
            Self::Post(id) => (ParentKind::Post, id),
            Self::Company(id) => (ParentKind::Company, id),
            Self::Listing(id) => (ParentKind::Listing, id),
            Self::Ballot(id) => (ParentKind::Ballot, id),
        }
    }
}

/// Makes `image_ids` the images of `parent`, in the caller's transaction, and releases its others.
/// Each id must occur once, and be an image of `parent` or an unattached upload of `uploader_id`.
pub async fn attach(
    connection: &mut PgConnection,
    building_id: Uuid,
    uploader_id: Uuid,
    parent: Parent,
    image_ids: &[Uuid],
) -> ApiResult<()> {
    let (parent_kind, parent_id) = parent.into_columns();
    let attached_count = sqlx::query!(
        "UPDATE images SET parent_kind = $3, parent_id = $4
         WHERE id = ANY($5) AND building_id = $1
             AND (parent_kind = $3 AND parent_id = $4 OR parent_id IS NULL AND uploader_id = $2)",
        building_id,
        uploader_id,
        parent_kind as ParentKind,
        parent_id,
        image_ids,
    )
    .execute(&mut *connection)
    .await?
    .rows_affected();
    if attached_count != image_ids.len() as u64 {
        return Err(ApiError::invalid(
            "image_unavailable",
            "A photo is no longer available. Remove it and add it again.",
            "사용할 수 없는 사진이 있습니다. 삭제한 뒤 다시 첨부해 주세요.",
        )
        .on_field("images"));
    }
    Ok(release_except(connection, parent, image_ids).await?)
}

/// Makes the images of a deleted `parent` unreachable. The next purge deletes them.
pub async fn release(connection: &mut PgConnection, parent: Parent) -> sqlx::Result<()> {
    release_except(connection, parent, &[]).await
}

async fn release_except(
    connection: &mut PgConnection,
    parent: Parent,
    retained_ids: &[Uuid],
) -> sqlx::Result<()> {
    let (parent_kind, parent_id) = parent.into_columns();
    sqlx::query!(
        "UPDATE images SET parent_kind = NULL, parent_id = NULL, uploader_id = NULL
         WHERE parent_kind = $1 AND parent_id = $2 AND id <> ALL($3)",
        parent_kind as ParentKind,
        parent_id,
        retained_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
