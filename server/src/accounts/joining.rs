//! Joining a building with its join code.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::profile::{Account, load_account, load_user};
use crate::{
    auth::{Session, throttle::Action},
    error::{ApiError, ApiResult},
    http::{
        Json,
        input::{CompanyName, define_text},
    },
    realtime,
    state::AppState,
};

/// Omits the characters that are confused in print: 0, O, 1, I and L.
const JOIN_CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const JOIN_CODE_LENGTH: usize = 8;

define_text!(JoinCode, 1..=32);

pub fn generate_join_code() -> String {
    (0..JOIN_CODE_LENGTH)
        .map(|_| char::from(JOIN_CODE_ALPHABET[rand::random_range(0..JOIN_CODE_ALPHABET.len())]))
        .collect()
}

/// Returns the id of the building with this code, ignoring case, spaces and hyphens.
pub async fn resolve_join_code(pool: &PgPool, email: &str, code: &JoinCode) -> ApiResult<Uuid> {
    Action::CheckJoinCode.count_attempt(pool, email).await?;
    let building_id = sqlx::query_scalar!("SELECT id FROM buildings WHERE join_code = $1", code.replace([' ', '-'], "").to_uppercase())
        .fetch_optional(pool)
        .await?
        .ok_or_else(|| {
            ApiError::invalid(
                "invalid_join_code",
                "This join code doesn't match a building. Ask the management office for the current one.",
                "일치하는 건물이 없습니다. 관리사무소에 가입 코드를 확인해 주세요.",
            )
            .on_field("joinCode")
        })?;
    Action::CheckJoinCode.clear_attempts(pool, email).await?;
    Ok(building_id)
}

/// Creates a pending membership. A rejected or removed person applies again with no earlier rights.
/// A pending person keeps the role, which follows their link to the register.
pub async fn request_membership(
    connection: &mut PgConnection,
    user_id: Uuid,
    building_id: Uuid,
    company_name: Option<&str>,
) -> ApiResult<()> {
    let membership_id = sqlx::query_scalar!(
        "INSERT INTO memberships (user_id, building_id, requested_company_name) VALUES ($1, $2, $3)
         ON CONFLICT (user_id, building_id) DO UPDATE
             SET status = 'pending', company_id = NULL, requested_company_name = $3, created_at = now(),
                 role = CASE memberships.status WHEN 'pending' THEN memberships.role ELSE 'tenant' END
             WHERE memberships.status <> 'approved'
         RETURNING id",
        user_id,
        building_id,
        company_name,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::conflict("already_member", "You're already a member of this building.", "이미 가입한 건물입니다.").on_field("joinCode"))?;
    Ok(realtime::publish_membership_changes(connection, building_id, &[membership_id]).await?)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JoinBuildingRequest {
    join_code: JoinCode,
    company_name: Option<CompanyName>,
}

#[utoipa::path(post, path = "/me/memberships", request_body = JoinBuildingRequest, responses((status = CREATED, body = Account)))]
pub async fn join_building(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<JoinBuildingRequest>,
) -> ApiResult<(StatusCode, Json<Account>)> {
    let user = load_user(&mut *state.pool.acquire().await?, session.user_id).await?;
    let building_id = resolve_join_code(&state.pool, &user.email, &request.join_code).await?;

    let mut transaction = state.pool.begin().await?;
    request_membership(
        &mut transaction,
        session.user_id,
        building_id,
        request.company_name.as_deref(),
    )
    .await?;
    let account = load_account(&mut transaction, session.user_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(account)))
}
