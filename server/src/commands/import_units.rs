//! `madang-server import-units`

use std::{path::PathBuf, process};

use anyhow::{Context, anyhow};
use sqlx::PgPool;
use uuid::Uuid;

use super::print_json;
use crate::{
    error::ApiError,
    register::import::{Importer, import_register},
};

#[derive(clap::Args)]
pub struct Arguments {
    #[arg(long)]
    building_id: Uuid,
    /// Prints what would change, and changes nothing.
    #[arg(long)]
    dry_run: bool,
    file: PathBuf,
}

/// Prints the report, and fails if it lists errors.
pub async fn run(
    pool: &PgPool,
    Arguments { building_id, dry_run, file }: Arguments,
) -> anyhow::Result<()> {
    let bytes =
        tokio::fs::read(&file).await.with_context(|| format!("cannot read {}", file.display()))?;
    let report =
        import_register(pool, Importer::CommandLine { building_id }, bytes.into(), dry_run)
            .await
            .map_err(|error| match error {
            ApiError::Client { code: "not_found", .. } => {
                anyhow!("no building has --building-id {building_id}")
            }
            error => error.into(),
        })?;
    print_json(&report)?;
    if !report.errors.is_empty() {
        // An invalid file is an expected result, so it gets no error chain or backtrace.
        eprintln!("{} has errors; nothing was imported", file.display());
        process::exit(1);
    }
    Ok(())
}
