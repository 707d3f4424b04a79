//! Receives an image and stores its renditions.

use anyhow::Context;
use axum::{
    extract::{
        Multipart, State,
        multipart::{MultipartError, MultipartRejection},
    },
    http::StatusCode,
};
use image::ImageError;
use object_store::ObjectStoreExt;
use serde::Serialize;
use sqlx::PgPool;
use tokio::sync::Semaphore;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ImageSize, build_object_path,
    processing::{self, MAX_INPUT_DIMENSION, Renditions},
};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::Json,
    state::AppState,
};

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
/// An oversized file is read and discarded up to this size, because a client that is still sending
/// gets a connection reset instead of the response.
pub const MAX_REQUEST_BYTES: usize = 3 * MAX_FILE_BYTES;
const MAX_UNATTACHED_UPLOADS_PER_HOUR: i64 = 60;

/// A decoded image takes a core and up to 200 MB, so the process decodes two at a time.
static DECODE_PERMITS: Semaphore = Semaphore::const_new(2);

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the multipart body in the OpenAPI document")]
struct UploadImageRequest {
    /// JPEG, PNG or WebP, at most 10 MB.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
pub struct UploadedImage {
    id: Uuid,
}

/// Stores an image that only its uploader can fetch until a parent lists its id.
#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/images",
    request_body(content = UploadImageRequest, content_type = "multipart/form-data"),
    responses((status = CREATED, body = UploadedImage)),
)]
pub async fn upload_image(
    State(state): State<AppState>,
    member: Member,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<(StatusCode, Json<UploadedImage>)> {
    let file = read_file(multipart.map_err(|_| ApiError::malformed())?).await?;
    check_upload_rate(&state.pool, member.user_id).await?;
    let renditions = process_file(file).await?;

    // The row is inserted first, so that the purge finds the objects of an interrupted upload.
    let id = sqlx::query_scalar!(
        "INSERT INTO images (building_id, uploader_id) VALUES ($1, $2) RETURNING id",
        member.building_id,
        member.user_id,
    )
    .fetch_one(&state.pool)
    .await?;
    let objects =
        [(ImageSize::Thumbnail, renditions.thumbnail), (ImageSize::Full, renditions.full)];
    for (size, bytes) in objects {
        let path = build_object_path(member.building_id, id, size);
        state
            .storage
            .put(&path, bytes.into())
            .await
            .with_context(|| format!("cannot write {path}"))?;
    }
    Ok((StatusCode::CREATED, Json(UploadedImage { id })))
}

async fn read_file(mut multipart: Multipart) -> ApiResult<Vec<u8>> {
    while let Some(mut field) = multipart.next_field().await.map_err(convert_multipart_error)? {
        if field.name() != Some("file") {
            continue;
        }
        let mut file = Vec::new();
        let mut byte_count = 0;
        while let Some(chunk) = field.chunk().await.map_err(convert_multipart_error)? {
            byte_count += chunk.len();
            if byte_count <= MAX_FILE_BYTES {
                file.extend_from_slice(&chunk);
            }
        }
        return if byte_count <= MAX_FILE_BYTES { Ok(file) } else { Err(build_file_size_error()) };
    }
    Err(ApiError::malformed().on_field("file"))
}

async fn check_upload_rate(pool: &PgPool, user_id: Uuid) -> ApiResult<()> {
    let upload_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM images
           WHERE uploader_id = $1 AND parent_id IS NULL AND created_at > now() - interval '1 hour'"#,
        user_id,
    )
    .fetch_one(pool)
    .await?;
    if upload_count >= MAX_UNATTACHED_UPLOADS_PER_HOUR {
        return Err(ApiError::new(
            StatusCode::TOO_MANY_REQUESTS,
            "too_many_uploads",
            "You've uploaded a lot of photos. Please try again in an hour.",
            "사진을 너무 많이 올렸습니다. 1시간 후에 다시 시도해 주세요.",
        ));
    }
    Ok(())
}

async fn process_file(file: Vec<u8>) -> ApiResult<Renditions> {
    // The blocking task owns the permit, so a disconnecting client cannot release it early.
    let permit = DECODE_PERMITS.acquire().await.context("DECODE_PERMITS is closed")?;
    let result = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        processing::build_renditions(&file)
    })
    .await
    .context("image processing panicked")?;

    result.map_err(|error| match error {
        ImageError::Limits(_) => ApiError::invalid(
            "image_dimensions_too_large",
            format!("This photo's resolution is too high. Use one under {MAX_INPUT_DIMENSION} pixels a side."),
            format!("사진 해상도가 너무 높습니다. 한 변이 {MAX_INPUT_DIMENSION}픽셀 미만인 사진을 선택해 주세요."),
        ),
        _ => ApiError::invalid(
            "invalid_image",
            "This file isn't a photo. Choose a JPEG, PNG or WebP image.",
            "사진 파일이 아닙니다. JPEG, PNG 또는 WebP 이미지를 선택해 주세요.",
        ),
    })
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => build_file_size_error(),
        _ => ApiError::malformed(),
    }
}

fn build_file_size_error() -> ApiError {
    ApiError::new(
        StatusCode::PAYLOAD_TOO_LARGE,
        "image_too_large",
        "This photo is larger than 10 MB. Choose a smaller one.",
        "사진 용량이 10MB를 넘습니다. 더 작은 사진을 선택해 주세요.",
    )
}
