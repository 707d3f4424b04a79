//! `madang-server end-sessions`

use serde::Serialize;
use sqlx::PgPool;

use super::describe_input_error;
use crate::auth::{Email, sessions::end_sessions};

#[derive(clap::Args)]
#[group(required = true, multiple = false)]
pub struct Arguments {
    #[arg(long, value_parser = |text: &str| Email::parse(text).map_err(describe_input_error))]
    email: Option<Email>,
    #[arg(long)]
    all: bool,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct EndedSessions {
    account_count: usize,
}

pub async fn run(pool: &PgPool, arguments: Arguments) -> anyhow::Result<EndedSessions> {
    let mut transaction = pool.begin().await?;
    let user_ids = sqlx::query_scalar!(
        "SELECT id FROM users WHERE $1 OR email = $2",
        arguments.all,
        arguments.email.as_deref()
    )
    .fetch_all(&mut *transaction)
    .await?;
    anyhow::ensure!(arguments.all || !user_ids.is_empty(), "no account has this --email");
    for user_id in &user_ids {
        end_sessions(&mut transaction, *user_id, None).await?;
    }
    transaction.commit().await?;
    Ok(EndedSessions { account_count: user_ids.len() })
}
