//! The member list. It holds no email address, and does not say who owns a unit.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    auth::Member,
    error::ApiResult,
    http::{CountedPage, Json, PageRequest, Query, input::SearchText},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DirectoryMember {
    user_id: Uuid,
    membership_id: Uuid,
    name: String,
    is_manager: bool,
    #[schema(required)]
    company_id: Option<Uuid>,
    #[schema(required)]
    company_name: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DirectoryMemberFilter {
    /// Part of a member's name or of their company's name.
    search: Option<SearchText>,
}

/// Lists approved members by name.
#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/members",
    params(PageRequest, DirectoryMemberFilter),
    responses((status = OK, body = CountedPage<DirectoryMember>)),
)]
pub async fn list_directory_members(
    State(state): State<AppState>,
    member: Member,
    page: PageRequest,
    Query(filter): Query<DirectoryMemberFilter>,
) -> ApiResult<Json<CountedPage<DirectoryMember>>> {
    let (after_name, after_id) = page.decode_cursor::<(String, Uuid)>()?.unwrap_or_default();
    let search = filter.search.as_deref().unwrap_or_default();
    let members = sqlx::query_as!(
        DirectoryMember,
        r#"SELECT user_id, memberships.id AS membership_id, users.name, role = 'manager' AS "is_manager!",
               company_id, companies.name AS "company_name?"
           FROM memberships
           JOIN users ON users.id = user_id
           LEFT JOIN companies ON companies.id = company_id
           WHERE memberships.building_id = $1 AND status = 'approved'
               AND ($2 = '' OR strpos(sort_name, lower($2)) > 0 OR company_id IN (
                   SELECT id FROM companies WHERE building_id = $1 AND strpos(lower(name), lower($2)) > 0))
               AND (sort_name, user_id) > (lower($3), $4)
           ORDER BY sort_name, user_id
           LIMIT $5"#,
        member.building_id,
        search,
        after_name,
        after_id,
        page.fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let total_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM memberships
           WHERE building_id = $1 AND status = 'approved'
               AND ($2 = '' OR strpos(sort_name, lower($2)) > 0 OR company_id IN (
                   SELECT id FROM companies WHERE building_id = $1 AND strpos(lower(name), lower($2)) > 0))"#,
        member.building_id,
        search,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(
        page.build_page(members, |member| (member.name.clone(), member.user_id))
            .with_total_count(total_count),
    ))
}

/// The caller has checked that `company_id` is in the requester's building.
pub async fn list_company_members(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<Vec<DirectoryMember>> {
    sqlx::query_as!(
        DirectoryMember,
        r#"SELECT user_id, memberships.id AS membership_id, users.name, role = 'manager' AS "is_manager!",
               company_id, companies.name AS "company_name?"
           FROM memberships
           JOIN users ON users.id = user_id
           JOIN companies ON companies.id = company_id
           WHERE company_id = $1 AND status = 'approved'
           ORDER BY lower(users.name), user_id"#,
        company_id,
    )
    .fetch_all(connection)
    .await
}
