//! Approving, rejecting and removing members.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    companies::{find_or_create_company, set_company},
    list::{Membership, load_memberships},
};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::{Manager, MembershipStatus},
    buildings::begin_manager_transaction,
    error::{ApiError, ApiResult},
    http::Json,
    language::LocalizedText,
    mail::{self, Mail},
    realtime,
    state::AppState,
};

const MAX_REVIEW_COUNT: usize = 1000;

/// Moves each of `memberships` to `status`. The caller holds the building's lock and publishes the change.
pub async fn change_status(
    connection: &mut PgConnection,
    manager: &Manager,
    memberships: &[Membership],
    status: MembershipStatus,
) -> ApiResult<()> {
    let ids: Vec<Uuid> = memberships.iter().map(|membership| membership.id).collect();
    sqlx::query!(
        "UPDATE memberships SET status = $2 WHERE id = ANY($1)",
        &ids,
        status as MembershipStatus
    )
    .execute(&mut *connection)
    .await?;
    if status != MembershipStatus::Approved {
        revoke_rights(connection, &ids).await?;
    }
    for membership in memberships {
        let action = find_status_action(membership.status, status)?;
        let entry =
            AuditEntry { subject_user_id: Some(membership.user_id), ..AuditEntry::new(action, "") };
        entry.record(connection, manager).await?;
    }

    let building_name =
        sqlx::query_scalar!("SELECT name FROM buildings WHERE id = $1", manager.building_id)
            .fetch_one(&mut *connection)
            .await?;
    if let Some(mail) = build_decision_mail(status, &building_name) {
        let user_ids: Vec<Uuid> = memberships.iter().map(|membership| membership.user_id).collect();
        mail::enqueue(connection, &user_ids, &mail).await?;
    }
    Ok(())
}

/// Removes approved members. The caller holds the building's lock and publishes the change.
pub async fn remove_members(
    connection: &mut PgConnection,
    manager: &Manager,
    ids: &[Uuid],
) -> ApiResult<()> {
    let memberships = load_memberships(connection, manager.building_id, ids).await?;
    change_status(connection, manager, &memberships, MembershipStatus::Removed).await
}

/// Refuses a transition that is not allowed. A removed person applies again with the join code.
fn find_status_action(current: MembershipStatus, next: MembershipStatus) -> ApiResult<AuditAction> {
    use MembershipStatus::{Approved, Pending, Rejected, Removed};
    match (current, next) {
        (Pending | Rejected, Approved) => Ok(AuditAction::MemberApproved),
        (Pending, Rejected) => Ok(AuditAction::MemberRejected),
        (Approved, Removed) => Ok(AuditAction::MemberRemoved),
        _ => Err(ApiError::conflict(
            "invalid_status_change",
            "This membership can't be changed that way. Another manager may have handled it already.",
            "이 상태로는 변경할 수 없습니다. 다른 관리자가 이미 처리했을 수 있습니다.",
        )),
    }
}

/// Ends the role, the company and the link to the register. The owner record itself stays.
async fn revoke_rights(connection: &mut PgConnection, membership_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH unlinked_owners AS (UPDATE owners SET membership_id = NULL WHERE membership_id = ANY($1))
         UPDATE memberships SET role = 'tenant', company_id = NULL WHERE id = ANY($1)",
        membership_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn build_decision_mail(status: MembershipStatus, building: &str) -> Option<Mail> {
    match status {
        MembershipStatus::Approved => Some(Mail {
            subject: LocalizedText::new(
                format!("You're approved at {building}"),
                format!("[{building}] 가입이 승인되었습니다"),
            ),
            body: LocalizedText::new(
                format!(
                    "The management office of {building} approved your request. Open Madang to see notices, the board and the calendar."
                ),
                format!(
                    "{building} 관리사무소가 가입 신청을 승인했습니다. 마당 앱에서 공지, 게시판, 일정을 확인해 보세요."
                ),
            ),
        }),
        MembershipStatus::Rejected => Some(Mail {
            subject: LocalizedText::new(
                format!("Your request to join {building} wasn't approved"),
                format!("[{building}] 가입이 승인되지 않았습니다"),
            ),
            body: LocalizedText::new(
                format!(
                    "The management office of {building} didn't approve your request. If you think this is a mistake, contact the office, then apply again in Madang."
                ),
                format!(
                    "{building} 관리사무소가 가입 신청을 승인하지 않았습니다. 착오라고 생각되면 관리사무소에 문의한 뒤 마당 앱에서 다시 신청해 주세요."
                ),
            ),
        }),
        MembershipStatus::Pending | MembershipStatus::Removed => None,
    }
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ReviewDecision {
    Approved,
    Rejected,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewMembershipsRequest {
    #[schema(max_items = 1000)]
    membership_ids: Vec<Uuid>,
    status: ReviewDecision,
    /// Also adds each approved member to the company they requested, creating it if needed.
    confirms_companies: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MembershipReview {
    reviewed_count: usize,
}

/// Decides several requests at once. Skips memberships that are no longer pending.
#[utoipa::path(post, path = "/buildings/{buildingId}/membership-reviews", request_body = ReviewMembershipsRequest, responses((status = OK, body = MembershipReview)))]
pub async fn review_memberships(
    State(state): State<AppState>,
    manager: Manager,
    Json(request): Json<ReviewMembershipsRequest>,
) -> ApiResult<Json<MembershipReview>> {
    if request.membership_ids.len() > MAX_REVIEW_COUNT {
        return Err(ApiError::malformed().on_field("membershipIds"));
    }
    let status = match request.status {
        ReviewDecision::Approved => MembershipStatus::Approved,
        ReviewDecision::Rejected => MembershipStatus::Rejected,
    };

    let mut transaction = begin_manager_transaction(&state.pool, &manager).await?;
    let mut memberships =
        load_memberships(&mut transaction, manager.building_id, &request.membership_ids).await?;
    memberships.retain(|membership| membership.status == MembershipStatus::Pending);
    change_status(&mut transaction, &manager, &memberships, status).await?;
    if status == MembershipStatus::Approved && request.confirms_companies == Some(true) {
        for membership in &memberships {
            if let Some(name) = &membership.requested_company_name {
                let company_id = find_or_create_company(&mut transaction, &manager, name).await?;
                set_company(&mut transaction, &manager, membership, Some(company_id)).await?;
            }
        }
    }
    let ids: Vec<Uuid> = memberships.iter().map(|membership| membership.id).collect();
    realtime::publish_membership_changes(&mut transaction, manager.building_id, &ids).await?;
    transaction.commit().await?;
    Ok(Json(MembershipReview { reviewed_count: ids.len() }))
}
