//! Reading memberships.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    auth::{Manager, MembershipStatus, Role},
    error::{ApiError, ApiResult},
    http::{Json, Page, PageRequest, PathId, Query, input::SearchText},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Membership {
    pub id: Uuid,
    pub building_id: Uuid,
    pub user_id: Uuid,
    pub name: String,
    pub email: String,
    pub role: Role,
    pub status: MembershipStatus,
    #[schema(required)]
    pub company_id: Option<Uuid>,
    #[schema(required)]
    pub company_name: Option<String>,
    /// Typed at sign-up. It grants nothing.
    #[schema(required)]
    pub requested_company_name: Option<String>,
    /// The existing company that has the requested name.
    #[schema(required)]
    pub requested_company_id: Option<Uuid>,
    /// The linked record of the register.
    #[schema(required)]
    pub owner_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

/// Returns the memberships with `ids`, newest first.
pub async fn load_memberships(
    connection: &mut PgConnection,
    building_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Membership>> {
    sqlx::query_as!(
        Membership,
        r#"SELECT memberships.id, building_id, user_id, users.name, email, role AS "role: Role",
               status AS "status: MembershipStatus", company_id, requested_company_name, memberships.created_at,
               (SELECT name FROM companies WHERE id = company_id) AS company_name,
               find_company_by_name(building_id, requested_company_name) AS requested_company_id,
               (SELECT id FROM owners WHERE membership_id = memberships.id) AS owner_id
           FROM memberships JOIN users ON users.id = user_id
           WHERE building_id = $1 AND memberships.id = ANY($2)
           ORDER BY memberships.created_at DESC, memberships.id DESC"#,
        building_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn load_membership(
    connection: &mut PgConnection,
    building_id: Uuid,
    id: Uuid,
) -> ApiResult<Membership> {
    load_memberships(connection, building_id, &[id]).await?.pop().ok_or_else(ApiError::not_found)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MembershipFilter {
    status: Option<MembershipStatus>,
    role: Option<Role>,
    /// Part of a name, an email address or a company name.
    search: Option<SearchText>,
}

/// Newest first.
#[utoipa::path(get, path = "/buildings/{buildingId}/memberships", params(PageRequest, MembershipFilter), responses((status = OK, body = Page<Membership>)))]
pub async fn list_memberships(
    State(state): State<AppState>,
    manager: Manager,
    page: PageRequest,
    Query(filter): Query<MembershipFilter>,
) -> ApiResult<Json<Page<Membership>>> {
    let cursor: Option<(DateTime<Utc>, Uuid)> = page.decode_cursor()?;
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM memberships
         WHERE building_id = $1 AND (created_at, id) < (coalesce($2, 'infinity'::timestamptz), $3)
             AND ($4::membership_status IS NULL OR status = $4) AND ($5::membership_role IS NULL OR role = $5)
             AND ($6 = ''
                 OR strpos(lower(requested_company_name), $6) > 0
                 OR strpos(sort_name, $6) > 0
                 OR user_id IN (SELECT id FROM users WHERE strpos(email, $6) > 0)
                 OR company_id IN (SELECT id FROM companies WHERE building_id = $1 AND strpos(lower(name), $6) > 0))
         ORDER BY created_at DESC, id DESC LIMIT $7",
        manager.building_id,
        cursor.map(|(created_at, _)| created_at),
        cursor.map_or(Uuid::max(), |(_, id)| id),
        filter.status as Option<MembershipStatus>,
        filter.role as Option<Role>,
        filter.search.as_deref().unwrap_or_default().to_lowercase(),
        page.fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let memberships = load_memberships(&mut connection, manager.building_id, &ids).await?;
    Ok(Json(page.build_page(memberships, |membership| (membership.created_at, membership.id))))
}

#[utoipa::path(get, path = "/buildings/{buildingId}/memberships/{id}", responses((status = OK, body = Membership)))]
pub async fn get_membership(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<Json<Membership>> {
    Ok(Json(load_membership(&mut *state.pool.acquire().await?, manager.building_id, id).await?))
}
