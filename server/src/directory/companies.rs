//! Reading companies.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    members::{DirectoryMember, list_company_members},
    profile::CompanyIndustry,
};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    http::{CountedPage, Json, PageRequest, PathId, Query, input::SearchText},
    search::build_filter_query,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Company {
    pub id: Uuid,
    pub building_id: Uuid,
    pub name: String,
    pub industry: String,
    /// Negative for a basement floor. Null until the profile is completed.
    #[schema(required)]
    pub floor: Option<i32>,
    pub unit_number: String,
    pub description: String,
    #[schema(required)]
    pub logo_image_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CompanyDetail {
    #[serde(flatten)]
    company: Company,
    members: Vec<DirectoryMember>,
    /// Whether the caller may edit the profile.
    can_edit: bool,
}

pub(super) fn can_edit_company(member: &Member, company_id: Uuid) -> bool {
    member.is_manager() || member.company_id == Some(company_id)
}

pub(super) async fn load_company_detail(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
) -> ApiResult<CompanyDetail> {
    let company = sqlx::query_as!(
        Company,
        "SELECT id, building_id, name, industry, floor, unit_number, description, logo_image_id
         FROM companies WHERE building_id = $1 AND id = $2",
        member.building_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(ApiError::not_found)?;
    let members = list_company_members(connection, id).await?;
    Ok(CompanyDetail { company, members, can_edit: can_edit_company(member, id) })
}

#[utoipa::path(get, path = "/buildings/{buildingId}/companies/{id}", responses((status = OK, body = CompanyDetail)))]
pub async fn get_company(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
) -> ApiResult<Json<CompanyDetail>> {
    load_company_detail(&mut *state.pool.acquire().await?, &member, id).await.map(Json)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CompanyFilter {
    search: Option<SearchText>,
    /// Matches the whole industry, in any letter case.
    industry: Option<CompanyIndustry>,
    floor: Option<i32>,
}

/// Lists the companies that match every given filter, by name.
#[utoipa::path(
    get,
    path = "/buildings/{buildingId}/companies",
    params(PageRequest, CompanyFilter),
    responses((status = OK, body = CountedPage<Company>)),
)]
pub async fn list_companies(
    State(state): State<AppState>,
    member: Member,
    page: PageRequest,
    Query(filter): Query<CompanyFilter>,
) -> ApiResult<Json<CountedPage<Company>>> {
    let (after_name, after_id) = page.decode_cursor::<(String, Uuid)>()?.unwrap_or_default();
    let search_query = filter.search.as_deref().and_then(build_filter_query);
    let industry = filter.industry.as_deref().filter(|industry| !industry.is_empty());
    let companies = sqlx::query_as!(
        Company,
        "SELECT id, building_id, name, industry, floor, unit_number, description, logo_image_id
         FROM companies
         WHERE building_id = $1
             AND ($2::text IS NULL OR search_vector @@ $2::text::tsquery)
             AND ($3::text IS NULL OR lower(industry) = lower($3))
             AND ($4::integer IS NULL OR floor = $4)
             AND (lower(name), id) > (lower($5), $6)
         ORDER BY lower(name), id
         LIMIT $7",
        member.building_id,
        search_query,
        industry,
        filter.floor,
        after_name,
        after_id,
        page.fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let total_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM companies
           WHERE building_id = $1
               AND ($2::text IS NULL OR search_vector @@ $2::text::tsquery)
               AND ($3::text IS NULL OR lower(industry) = lower($3))
               AND ($4::integer IS NULL OR floor = $4)"#,
        member.building_id,
        search_query,
        industry,
        filter.floor,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(
        page.build_page(companies, |company| (company.name.clone(), company.id))
            .with_total_count(total_count),
    ))
}

/// The filter values that at least one company has.
#[derive(Serialize, ToSchema)]
pub struct CompanyFilters {
    /// The most common industry comes first.
    industries: Vec<String>,
    /// The lowest floor comes first.
    floors: Vec<i32>,
}

#[utoipa::path(get, path = "/buildings/{buildingId}/company-filters", responses((status = OK, body = CompanyFilters)))]
pub async fn get_company_filters(
    State(state): State<AppState>,
    member: Member,
) -> ApiResult<Json<CompanyFilters>> {
    let filters = sqlx::query_as!(
        CompanyFilters,
        r#"SELECT
               ARRAY(
                   SELECT mode() WITHIN GROUP (ORDER BY industry) FROM companies
                   WHERE building_id = $1 AND industry <> ''
                   GROUP BY lower(industry) ORDER BY count(*) DESC, lower(industry)
               ) AS "industries!",
               ARRAY(
                   SELECT DISTINCT floor FROM companies WHERE building_id = $1 AND floor IS NOT NULL ORDER BY floor
               ) AS "floors!""#,
        member.building_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(filters))
}
