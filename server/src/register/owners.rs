//! Owner records: the persons and corporations of the register, with or without an account.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    linking::{link_owner, merge_owners, unlink_owner},
    own_units::{OwnedUnit, load_owned_units},
    publish_register_change,
    text::normalize_unit_number,
};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::Manager,
    buildings::begin_manager_transaction,
    error::{ApiError, ApiResult},
    http::{
        Json, Page, PageRequest, PathId, Query,
        input::{SearchText, define_text},
    },
    state::AppState,
};

define_text!(OwnerName, 1..=100);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Owner {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub membership_id: Option<Uuid>,
    /// Name on the linked account.
    #[schema(required)]
    pub member_name: Option<String>,
    pub units: Vec<OwnedUnit>,
}

/// Returns the owners with `ids`, in that order.
pub async fn load_owners(
    connection: &mut PgConnection,
    building_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Owner>> {
    let mut units_by_owner = load_owned_units(connection, ids).await?;
    sqlx::query!(
        "SELECT id, name, membership_id,
             (SELECT name FROM memberships JOIN users ON users.id = user_id WHERE memberships.id = membership_id) AS member_name
         FROM owners WHERE building_id = $1 AND id = ANY($2) ORDER BY array_position($2, id)",
        building_id,
        ids,
    )
    .map(|row| Owner {
        id: row.id,
        name: row.name,
        membership_id: row.membership_id,
        member_name: row.member_name,
        units: units_by_owner.remove(&row.id).unwrap_or_default(),
    })
    .fetch_all(connection)
    .await
}

pub async fn load_owner(
    connection: &mut PgConnection,
    building_id: Uuid,
    id: Uuid,
) -> ApiResult<Owner> {
    load_owners(connection, building_id, &[id]).await?.pop().ok_or_else(ApiError::not_found)
}

pub async fn insert_owner(
    connection: &mut PgConnection,
    building_id: Uuid,
    name: &str,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO owners (building_id, name) VALUES ($1, $2) RETURNING id",
        building_id,
        name
    )
    .fetch_one(connection)
    .await
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct OwnerFilter {
    /// Part of a name, or a whole unit number.
    search: Option<SearchText>,
    has_account: Option<bool>,
    /// Whether another record has the same name.
    has_duplicate_name: Option<bool>,
}

/// Ordered by name.
#[utoipa::path(get, path = "/buildings/{buildingId}/owners", params(PageRequest, OwnerFilter), responses((status = OK, body = Page<Owner>)))]
pub async fn list_owners(
    State(state): State<AppState>,
    manager: Manager,
    page: PageRequest,
    Query(filter): Query<OwnerFilter>,
) -> ApiResult<Json<Page<Owner>>> {
    let (name, id): (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let search = filter.search.as_deref().unwrap_or_default();
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM owners
         WHERE building_id = $1 AND (name, id) > ($2, $3)
             AND (strpos(lower(name), $4) > 0 OR id IN (
                 SELECT owner_id FROM ownerships JOIN units ON units.id = unit_id WHERE units.building_id = $1 AND number = $5))
             AND ($6::boolean IS NULL OR $6 = (membership_id IS NOT NULL))
             AND ($7::boolean IS NULL OR $7 = EXISTS (
                 SELECT FROM owners AS other WHERE other.building_id = $1 AND other.name = owners.name AND other.id <> owners.id))
         ORDER BY name, id LIMIT $8",
        manager.building_id,
        name,
        id,
        search.to_lowercase(),
        normalize_unit_number(search),
        filter.has_account,
        filter.has_duplicate_name,
        page.fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let owners = load_owners(&mut connection, manager.building_id, &ids).await?;
    Ok(Json(page.build_page(owners, |owner| (owner.name.clone(), owner.id))))
}

#[utoipa::path(get, path = "/buildings/{buildingId}/owners/{id}", responses((status = OK, body = Owner)))]
pub async fn get_owner(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<Json<Owner>> {
    Ok(Json(load_owner(&mut *state.pool.acquire().await?, manager.building_id, id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateOwnerRequest {
    name: OwnerName,
    membership_id: Option<Uuid>,
}

#[utoipa::path(post, path = "/buildings/{buildingId}/owners", request_body = CreateOwnerRequest, responses((status = CREATED, body = Owner)))]
pub async fn create_owner(
    State(state): State<AppState>,
    manager: Manager,
    Json(request): Json<CreateOwnerRequest>,
) -> ApiResult<(StatusCode, Json<Owner>)> {
    let mut transaction = begin_manager_transaction(&state.pool, &manager).await?;
    let id = sqlx::query_scalar!(
        "INSERT INTO owners (building_id, name, is_retained) VALUES ($1, $2, true) RETURNING id",
        manager.building_id,
        &*request.name,
    )
    .fetch_one(&mut *transaction)
    .await?;
    AuditEntry::new(AuditAction::OwnerCreated, &request.name)
        .record(&mut transaction, &manager)
        .await?;
    if let Some(membership_id) = request.membership_id {
        link_owner(&mut transaction, &manager, id, membership_id).await?;
    }
    let owner = load_owner(&mut transaction, manager.building_id, id).await?;
    publish_register_change(&mut transaction, manager.building_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(owner)))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateOwnerRequest {
    name: Option<OwnerName>,
    /// Null unlinks the account.
    #[serde(default, with = "serde_with::rust::double_option")]
    membership_id: Option<Option<Uuid>>,
    /// Other records of the same person. Their units and account move to this record.
    merged_owner_ids: Option<Vec<Uuid>>,
}

#[utoipa::path(patch, path = "/buildings/{buildingId}/owners/{id}", request_body = UpdateOwnerRequest, responses((status = OK, body = Owner)))]
pub async fn update_owner(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
    Json(request): Json<UpdateOwnerRequest>,
) -> ApiResult<Json<Owner>> {
    let mut transaction = begin_manager_transaction(&state.pool, &manager).await?;
    let owner = load_owner(&mut transaction, manager.building_id, id).await?;
    if let Some(name) = request.name.as_deref().filter(|name| *name != owner.name) {
        sqlx::query!("UPDATE owners SET name = $2 WHERE id = $1", id, name)
            .execute(&mut *transaction)
            .await?;
        let details = json!({ "previousName": owner.name });
        AuditEntry { details, ..AuditEntry::new(AuditAction::OwnerUpdated, name) }
            .record(&mut transaction, &manager)
            .await?;
    }
    if let Some(membership_id) =
        request.membership_id.filter(|membership_id| *membership_id != owner.membership_id)
    {
        unlink_owner(&mut transaction, &manager, id).await?;
        if let Some(membership_id) = membership_id {
            link_owner(&mut transaction, &manager, id, membership_id).await?;
        }
    }
    merge_owners(&mut transaction, &manager, id, &request.merged_owner_ids.unwrap_or_default())
        .await?;
    let owner = load_owner(&mut transaction, manager.building_id, id).await?;
    publish_register_change(&mut transaction, manager.building_id).await?;
    transaction.commit().await?;
    Ok(Json(owner))
}
