//! The user, their preferences and their memberships.

use anyhow::Context;
use axum::extract::State;
use chrono::{DateTime, Offset, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::{
        MembershipStatus, PersonName, Role, Session, build_unauthenticated_error,
        sessions::renew_session,
    },
    error::ApiResult,
    http::Json,
    language::Language,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: Uuid,
    name: String,
    pub(super) email: String,
    /// Language of the user's emails.
    language: Language,
    notify_notices: bool,
    notify_votes: bool,
    notify_messages: bool,
}

#[derive(Serialize, ToSchema)]
pub struct Account {
    user: User,
    memberships: Vec<AccountMembership>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountMembership {
    id: Uuid,
    user_id: Uuid,
    building_id: Uuid,
    role: Role,
    status: MembershipStatus,
    #[schema(required)]
    company_id: Option<Uuid>,
    created_at: DateTime<Utc>,
    building: AccountBuilding,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountBuilding {
    id: Uuid,
    name: String,
    time_zone: String,
    /// Current offset of `timeZone`.
    utc_offset_minutes: i32,
    office_phone: String,
    office_email: String,
    office_hours: String,
}

pub async fn load_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, name, email, language AS "language: Language", notify_notices, notify_votes, notify_messages
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(build_unauthenticated_error)
}

pub(super) async fn load_account(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Account> {
    let user = load_user(connection, user_id).await?;
    let rows = sqlx::query!(
        r#"SELECT memberships.id, building_id, role AS "role: Role", status AS "status: MembershipStatus",
               company_id, memberships.created_at, name, time_zone, office_phone, office_email, office_hours
           FROM memberships JOIN buildings ON buildings.id = building_id
           WHERE user_id = $1
           ORDER BY memberships.created_at"#,
        user_id,
    )
    .fetch_all(connection)
    .await?;

    let mut memberships = Vec::with_capacity(rows.len());
    for row in rows {
        let time_zone: Tz =
            row.time_zone.parse().context("buildings.time_zone is not an IANA zone")?;
        memberships.push(AccountMembership {
            id: row.id,
            user_id,
            building_id: row.building_id,
            role: row.role,
            status: row.status,
            company_id: row.company_id,
            created_at: row.created_at,
            building: AccountBuilding {
                id: row.building_id,
                name: row.name,
                time_zone: row.time_zone,
                utc_offset_minutes: Utc::now()
                    .with_timezone(&time_zone)
                    .offset()
                    .fix()
                    .local_minus_utc()
                    / 60,
                office_phone: row.office_phone,
                office_email: row.office_email,
                office_hours: row.office_hours,
            },
        });
    }
    Ok(Account { user, memberships })
}

/// Also renews the session, which otherwise ends after 30 days.
#[utoipa::path(get, path = "/me", responses((status = OK, body = Account)))]
pub async fn get_account(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<Account>> {
    let mut connection = state.pool.acquire().await?;
    renew_session(&mut connection, session.id).await?;
    load_account(&mut connection, session.user_id).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateAccountRequest {
    name: Option<PersonName>,
    language: Option<Language>,
    notify_notices: Option<bool>,
    notify_votes: Option<bool>,
    notify_messages: Option<bool>,
}

#[utoipa::path(patch, path = "/me", request_body = UpdateAccountRequest, responses((status = OK, body = Account)))]
pub async fn update_account(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<UpdateAccountRequest>,
) -> ApiResult<Json<Account>> {
    let mut connection = state.pool.acquire().await?;
    sqlx::query!(
        "UPDATE users SET
             name = coalesce($2, name),
             language = coalesce($3, language),
             notify_notices = coalesce($4, notify_notices),
             notify_votes = coalesce($5, notify_votes),
             notify_messages = coalesce($6, notify_messages)
         WHERE id = $1",
        session.user_id,
        request.name.as_deref(),
        request.language as Option<Language>,
        request.notify_notices,
        request.notify_votes,
        request.notify_messages,
    )
    .execute(&mut *connection)
    .await?;
    load_account(&mut connection, session.user_id).await.map(Json)
}
