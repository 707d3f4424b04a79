//! Managers create companies. A company's confirmed members, and managers, edit its profile.

use std::ops::RangeInclusive;

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::companies::{Company, CompanyDetail, can_edit_company, load_company_detail};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::{Manager, Member},
    error::{ApiError, ApiResult},
    http::{
        Json, PathId,
        input::{CompanyName, define_text},
    },
    images::{self, Parent},
    realtime::{self, Audience, Resource},
    search::build_document_vector,
    state::AppState,
};

const FLOOR_RANGE: RangeInclusive<i32> = -20..=200;

define_text!(CompanyIndustry, 0..=40);
define_text!(CompanyUnitNumber, 0..=40);
define_text!(CompanyDescription, 0..=2000);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateCompanyRequest {
    name: CompanyName,
    industry: Option<CompanyIndustry>,
    /// Negative for a basement floor, and never 0.
    floor: Option<i32>,
    unit_number: Option<CompanyUnitNumber>,
    description: Option<CompanyDescription>,
    logo_image_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCompanyRequest {
    name: Option<CompanyName>,
    industry: Option<CompanyIndustry>,
    /// Negative for a basement floor, and never 0.
    floor: Option<i32>,
    unit_number: Option<CompanyUnitNumber>,
    description: Option<CompanyDescription>,
    /// Null removes the logo.
    #[serde(default, with = "serde_with::rust::double_option")]
    logo_image_id: Option<Option<Uuid>>,
}

#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/companies",
    request_body = CreateCompanyRequest,
    responses((status = CREATED, body = CompanyDetail)),
)]
pub async fn create_company(
    State(state): State<AppState>,
    manager: Manager,
    Json(request): Json<CreateCompanyRequest>,
) -> ApiResult<(StatusCode, Json<CompanyDetail>)> {
    let changes = UpdateCompanyRequest {
        name: None,
        industry: request.industry,
        floor: request.floor,
        unit_number: request.unit_number,
        description: request.description,
        logo_image_id: Some(request.logo_image_id),
    };
    let mut transaction = state.pool.begin().await?;
    let id = insert_company(&mut transaction, &manager, &request.name).await?;
    save_profile(&mut transaction, &manager, id, changes).await?;
    let company = load_company_detail(&mut transaction, &manager, id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(company)))
}

#[utoipa::path(
    patch,
    path = "/buildings/{buildingId}/companies/{id}",
    request_body = UpdateCompanyRequest,
    responses((status = OK, body = CompanyDetail)),
)]
pub async fn update_company(
    State(state): State<AppState>,
    member: Member,
    PathId(id): PathId,
    Json(request): Json<UpdateCompanyRequest>,
) -> ApiResult<Json<CompanyDetail>> {
    let mut transaction = state.pool.begin().await?;
    save_profile(&mut transaction, &member, id, request).await?;
    realtime::publish_change(
        &mut transaction,
        member.building_id,
        Resource::Company,
        id,
        Audience::Members,
    )
    .await?;
    let company = load_company_detail(&mut transaction, &member, id).await?;
    transaction.commit().await?;
    Ok(Json(company))
}

/// Creates and audits a company that has only a name.
pub async fn insert_company(
    connection: &mut PgConnection,
    manager: &Manager,
    name: &CompanyName,
) -> ApiResult<Uuid> {
    let id = sqlx::query_scalar!(
        "INSERT INTO companies (building_id, name, search_vector) VALUES ($1, $2, $3::text::tsvector) RETURNING id",
        manager.building_id,
        &**name,
        build_document_vector(name, ""),
    )
    .fetch_one(&mut *connection)
    .await?;
    AuditEntry::new(AuditAction::CompanyCreated, name).record(connection, manager).await?;
    realtime::publish_change(
        connection,
        manager.building_id,
        Resource::Company,
        id,
        Audience::Members,
    )
    .await?;
    Ok(id)
}

async fn save_profile(
    connection: &mut PgConnection,
    member: &Member,
    id: Uuid,
    changes: UpdateCompanyRequest,
) -> ApiResult<()> {
    let company = sqlx::query_as!(
        Company,
        "SELECT id, building_id, name, industry, floor, unit_number, description, logo_image_id
         FROM companies WHERE building_id = $1 AND id = $2 FOR NO KEY UPDATE",
        member.building_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(ApiError::not_found)?;
    if !can_edit_company(member, id) {
        return Err(ApiError::not_allowed());
    }
    check_floor(changes.floor)?;

    let name = changes.name.as_deref().unwrap_or(&company.name);
    if name != company.name && !member.is_manager() {
        check_name_is_free(connection, &company, name).await?;
    }
    let industry = changes.industry.as_deref().unwrap_or(&company.industry);
    let unit_number = changes.unit_number.as_deref().unwrap_or(&company.unit_number);
    let description = changes.description.as_deref().unwrap_or(&company.description);
    let logo_image_id = changes.logo_image_id.unwrap_or(company.logo_image_id);
    images::attach(
        connection,
        member.building_id,
        member.user_id,
        Parent::Company(id),
        logo_image_id.as_slice(),
    )
    .await?;
    sqlx::query!(
        "UPDATE companies SET name = $2, industry = $3, floor = $4, unit_number = $5, description = $6,
             logo_image_id = $7, search_vector = $8::text::tsvector
         WHERE id = $1",
        id,
        name,
        industry,
        changes.floor.or(company.floor),
        unit_number,
        description,
        logo_image_id,
        build_document_vector(name, &format!("{industry}\n{unit_number}\n{description}")),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps a member from presenting their company as another. A manager may repeat a name.
async fn check_name_is_free(
    connection: &mut PgConnection,
    company: &Company,
    name: &str,
) -> ApiResult<()> {
    let existing_id =
        sqlx::query_scalar!("SELECT find_company_by_name($1, $2)", company.building_id, name)
            .fetch_one(connection)
            .await?;
    if existing_id.is_none_or(|id| id == company.id) {
        return Ok(());
    }
    let error = ApiError::conflict(
        "company_name_taken",
        "Another company in this building has this name.",
        "같은 이름의 입주사가 이미 있습니다.",
    );
    Err(error.on_field("name"))
}

fn check_floor(floor: Option<i32>) -> ApiResult<()> {
    if floor.is_none_or(|floor| floor != 0 && FLOOR_RANGE.contains(&floor)) {
        return Ok(());
    }
    let error = ApiError::invalid(
        "invalid_input",
        "Enter a floor such as 5 or B1.",
        "5, B1과 같이 층을 입력해 주세요.",
    );
    Err(error.on_field("floor"))
}
