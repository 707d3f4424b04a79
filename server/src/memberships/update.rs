//! Changing one membership.

use axum::extract::State;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    companies::{find_or_create_company, set_company},
    list::{Membership, load_membership},
    status::change_status,
};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::{Manager, MembershipStatus, Role},
    buildings::begin_manager_transaction,
    error::{ApiError, ApiResult},
    http::{Json, PathId, input::CompanyName},
    realtime, register,
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateMembershipRequest {
    status: Option<MembershipStatus>,
    /// Promotes to or demotes from `manager`. The `owner` role follows the register.
    role: Option<Role>,
    #[serde(default, with = "serde_with::rust::double_option")]
    company_id: Option<Option<Uuid>>,
    /// Instead of `companyId`: the company with this name, which is created if needed.
    company_name: Option<CompanyName>,
    /// The member's records in the register. Several are merged into one, and none unlinks.
    owner_ids: Option<Vec<Uuid>>,
}

#[utoipa::path(patch, path = "/buildings/{buildingId}/memberships/{id}", request_body = UpdateMembershipRequest, responses((status = OK, body = Membership)))]
pub async fn update_membership(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
    Json(request): Json<UpdateMembershipRequest>,
) -> ApiResult<Json<Membership>> {
    let building_id = manager.building_id;
    let mut transaction = begin_manager_transaction(&state.pool, &manager).await?;
    let membership = load_membership(&mut transaction, building_id, id).await?;

    if let Some(status) = request.status.filter(|status| *status != membership.status) {
        change_status(&mut transaction, &manager, &[membership], status).await?;
    }
    if let Some(owner_ids) = &request.owner_ids {
        register::replace_member_owners(&mut transaction, &manager, id, owner_ids).await?;
    }
    let membership = load_membership(&mut transaction, building_id, id).await?;
    if let Some(role) = request.role.filter(|role| *role != membership.role) {
        change_role(&mut transaction, &manager, &membership, role).await?;
    }
    let company_id = match &request.company_name {
        Some(name) => Some(Some(find_or_create_company(&mut transaction, &manager, name).await?)),
        None => request.company_id,
    };
    if let Some(company_id) = company_id.filter(|company_id| *company_id != membership.company_id) {
        require_approval(&membership)?;
        set_company(&mut transaction, &manager, &membership, company_id).await?;
    }
    require_remaining_manager(&mut transaction, building_id).await?;

    realtime::publish_membership_changes(&mut transaction, building_id, &[id]).await?;
    let membership = load_membership(&mut transaction, building_id, id).await?;
    transaction.commit().await?;
    Ok(Json(membership))
}

fn require_approval(membership: &Membership) -> ApiResult<()> {
    if membership.status == MembershipStatus::Approved {
        return Ok(());
    }
    Err(ApiError::conflict(
        "approval_required",
        "Approve this person first.",
        "먼저 가입을 승인해 주세요.",
    ))
}

async fn change_role(
    connection: &mut PgConnection,
    manager: &Manager,
    membership: &Membership,
    role: Role,
) -> ApiResult<()> {
    require_approval(membership)?;
    let action = match (membership.role, role) {
        (_, Role::Manager) if membership.owner_id.is_some() => {
            return Err(register::build_manager_owner_error());
        }
        (_, Role::Manager) => AuditAction::MemberPromoted,
        (Role::Manager, Role::Tenant) => AuditAction::MemberDemoted,
        _ => {
            return Err(ApiError::conflict(
                "role_follows_register",
                "The Owner role follows the unit register. Link or unlink the member's owner record instead.",
                "소유자 역할은 소유자 명부에 따라 정해집니다. 명부의 소유자와 연결하거나 연결을 해제해 주세요.",
            ));
        }
    };
    sqlx::query!("UPDATE memberships SET role = $2 WHERE id = $1", membership.id, role as Role)
        .execute(&mut *connection)
        .await?;
    let entry =
        AuditEntry { subject_user_id: Some(membership.user_id), ..AuditEntry::new(action, "") };
    Ok(entry.record(connection, manager).await?)
}

async fn require_remaining_manager(
    connection: &mut PgConnection,
    building_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM memberships WHERE building_id = $1 AND role = 'manager' AND status = 'approved' LIMIT 1", building_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| {
            ApiError::conflict(
                "last_manager",
                "A building needs at least one manager. Make another member a manager first.",
                "건물에는 관리자가 한 명 이상 있어야 합니다. 다른 회원을 먼저 관리자로 지정해 주세요.",
            )
        })?;
    Ok(())
}
