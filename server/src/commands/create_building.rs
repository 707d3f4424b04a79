//! `madang-server create-building`

use chrono::TimeDelta;
use chrono_tz::Tz;
use serde::Serialize;
use sqlx::PgPool;
use uuid::Uuid;

use super::describe_input_error;
use crate::{
    accounts::generate_join_code,
    auth::{Email, PersonName, issue_reset_code},
    buildings::BuildingName,
};

const RESET_CODE_LIFETIME: TimeDelta = TimeDelta::days(3);

#[derive(clap::Args)]
pub struct Arguments {
    #[arg(long, value_parser = |text: &str| BuildingName::parse(text).map_err(describe_input_error))]
    name: BuildingName,
    #[arg(long, value_parser = |text: &str| PersonName::parse(text).map_err(describe_input_error))]
    manager_name: PersonName,
    /// An existing account with this email becomes the manager and keeps its password.
    #[arg(long, value_parser = |text: &str| Email::parse(text).map_err(describe_input_error))]
    manager_email: Email,
    #[arg(long, default_value = "Asia/Seoul")]
    time_zone: Tz,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct CreatedBuilding {
    building_id: Uuid,
    join_code: String,
    password_reset_code: String,
}

pub async fn run(pool: &PgPool, arguments: Arguments) -> anyhow::Result<CreatedBuilding> {
    let join_code = generate_join_code();
    let mut transaction = pool.begin().await?;
    let membership = sqlx::query!(
        "WITH building AS (
             INSERT INTO buildings (name, join_code, time_zone) VALUES ($1, $2, $3) RETURNING id
         ), manager AS (
             INSERT INTO users (name, email) VALUES ($4, $5)
             ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id
         )
         INSERT INTO memberships (building_id, user_id, role, status)
         SELECT building.id, manager.id, 'manager', 'approved' FROM building, manager
         RETURNING building_id, user_id",
        &*arguments.name,
        join_code,
        arguments.time_zone.name(),
        &*arguments.manager_name,
        &*arguments.manager_email,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let password_reset_code =
        issue_reset_code(&mut transaction, membership.user_id, RESET_CODE_LIFETIME).await?;
    transaction.commit().await?;
    Ok(CreatedBuilding { building_id: membership.building_id, join_code, password_reset_code })
}
