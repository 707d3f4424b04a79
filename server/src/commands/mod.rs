//! The command line.

pub mod create_building;
mod end_sessions;
mod import_units;
pub mod rebuild_search_index;
mod serve;

use serde::Serialize;
use sqlx::PgPool;

use crate::{
    config::Config,
    database,
    language::{Language, LocalizedText},
    router,
};

#[derive(clap::Parser)]
#[command(name = "madang-server", version, about)]
pub enum Command {
    /// Applies migrations, then serves HTTP and sockets and runs jobs.
    Serve(Box<Config>),
    /// Creates a building and its first manager.
    CreateBuilding {
        #[command(flatten)]
        database: DatabaseArguments,
        #[command(flatten)]
        arguments: create_building::Arguments,
    },
    /// Imports a building's unit register from a CSV or XLSX file.
    ImportUnits {
        #[command(flatten)]
        database: DatabaseArguments,
        #[command(flatten)]
        arguments: import_units::Arguments,
    },
    /// Signs one account, or every account, out on all devices.
    EndSessions {
        #[command(flatten)]
        database: DatabaseArguments,
        #[command(flatten)]
        arguments: end_sessions::Arguments,
    },
    /// Rebuilds every row's search vector. Run it after the synonym files change.
    RebuildSearchIndex {
        #[command(flatten)]
        database: DatabaseArguments,
    },
    /// Prints the OpenAPI document.
    Openapi,
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Serve(config) => serve::run(*config).await,
            Self::CreateBuilding { database, arguments } => {
                print_json(create_building::run(&database.connect().await?, arguments).await?)
            }
            Self::ImportUnits { database, arguments } => {
                import_units::run(&database.connect().await?, arguments).await
            }
            Self::EndSessions { database, arguments } => {
                print_json(end_sessions::run(&database.connect().await?, arguments).await?)
            }
            Self::RebuildSearchIndex { database } => {
                print_json(rebuild_search_index::run(&database.connect().await?).await?)
            }
            Self::Openapi => print_json(router::build_openapi()),
        }
    }
}

#[derive(clap::Args)]
pub struct DatabaseArguments {
    /// Address of the PostgreSQL database.
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
}

impl DatabaseArguments {
    async fn connect(&self) -> anyhow::Result<PgPool> {
        database::migrate(&self.database_url).await?;
        database::create_pool(&self.database_url, 1)
    }
}

fn print_json(value: impl Serialize) -> anyhow::Result<()> {
    println!("{}", serde_json::to_string_pretty(&value)?);
    Ok(())
}

fn describe_input_error(message: LocalizedText) -> String {
    message.get(Language::En).to_owned()
}
