//! Importing the register from a file.

mod plan;
mod report;
mod storage;

use anyhow::Context;
use axum::{
    extract::{
        DefaultBodyLimit, Multipart, State,
        multipart::{MultipartError, MultipartRejection},
    },
    http::StatusCode,
};
use bytes::Bytes;
use serde::Deserialize;
use serde_json::json;
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use report::UnitImport;

use super::{
    file::{MAX_FILE_SIZE, Problem, parse_register_file},
    publish_register_change,
};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::Manager,
    buildings::{begin_manager_transaction, lock_building},
    error::{ApiError, ApiResult},
    http::{Json, Query},
    language::Language,
    state::AppState,
};

const MULTIPART_OVERHEAD: usize = 64 * 1024;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(import_units))
        .layer(DefaultBodyLimit::max(MAX_FILE_SIZE + MULTIPART_OVERHEAD))
}

pub enum Importer<'a> {
    Manager(&'a Manager),
    CommandLine { building_id: Uuid },
}

/// Applies the whole file in one transaction, or nothing if it has an error or `is_dry_run` is set.
pub async fn import_register(
    pool: &PgPool,
    importer: Importer<'_>,
    bytes: Bytes,
    is_dry_run: bool,
) -> ApiResult<UnitImport> {
    let file = match tokio::task::spawn_blocking(move || parse_register_file(&bytes))
        .await
        .context("register parser panicked")?
    {
        Ok(file) => file,
        Err(errors) => return Ok(UnitImport::from_errors(&errors)),
    };
    let (mut transaction, building_id, actor_id) = match importer {
        Importer::Manager(manager) => (
            begin_manager_transaction(pool, manager).await?,
            manager.building_id,
            Some(manager.user_id),
        ),
        Importer::CommandLine { building_id } => {
            let mut transaction = pool.begin().await?;
            lock_building(&mut transaction, building_id).await?;
            (transaction, building_id, None)
        }
    };
    let register = storage::load_register(&mut transaction, building_id).await?;
    let plan = plan::plan_import(&file, &register);
    let report = UnitImport::from_plan(&plan, &register);

    if !is_dry_run && report.added_unit_count + report.changed_unit_count > 0 {
        storage::apply_plan(&mut transaction, building_id, &plan, &register).await?;
        let details = json!({ "addedUnitCount": report.added_unit_count, "changedUnitCount": report.changed_unit_count });
        let entry = AuditEntry { details, ..AuditEntry::new(AuditAction::RegisterImported, "") };
        entry.record_in_building(&mut transaction, building_id, actor_id).await?;
        publish_register_change(&mut transaction, building_id).await?;
    }
    transaction.commit().await?;
    Ok(report)
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ImportOptions {
    /// Reports what would change, and changes nothing.
    dry_run: Option<bool>,
}

#[derive(ToSchema)]
pub struct RegisterUpload {
    /// CSV or XLSX, at most 10 MB and 50,000 rows.
    #[schema(value_type = String, format = Binary)]
    file: Bytes,
}

impl RegisterUpload {
    async fn read(mut multipart: Multipart) -> ApiResult<Self> {
        while let Some(field) = multipart.next_field().await.map_err(convert_multipart_error)? {
            if field.name() == Some("file") {
                return Ok(Self { file: field.bytes().await.map_err(convert_multipart_error)? });
            }
        }
        Err(ApiError::malformed().on_field("file"))
    }
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    if error.status() != StatusCode::PAYLOAD_TOO_LARGE {
        return ApiError::malformed();
    }
    let [en, ko] =
        [Language::En, Language::Ko].map(|language| Problem::FileTooLarge.describe(language));
    ApiError::new(error.status(), "request_too_large", en, ko)
}

/// A file with errors answers 200 with `errors`, and changes nothing.
#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/unit-imports",
    params(ImportOptions),
    request_body(content = RegisterUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = UnitImport)),
)]
async fn import_units(
    State(state): State<AppState>,
    manager: Manager,
    Query(options): Query<ImportOptions>,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<UnitImport>> {
    let upload = RegisterUpload::read(multipart.map_err(|_| ApiError::malformed())?).await?;
    let is_dry_run = options.dry_run.unwrap_or_default();
    Ok(Json(
        import_register(&state.pool, Importer::Manager(&manager), upload.file, is_dry_run).await?,
    ))
}
