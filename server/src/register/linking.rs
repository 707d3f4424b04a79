//! Links between owner records and accounts, and the Owner role that follows from them.

use std::collections::HashSet;

use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{owners::load_owners, publish_register_change};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::{Manager, Role},
    error::{ApiError, ApiResult, ConstraintResultExt},
    realtime,
};

pub fn build_manager_owner_error() -> ApiError {
    ApiError::conflict(
        "manager_cannot_be_owner",
        "A person holds one role, so a manager can't also be linked to an owner record. Use a separate account for each role.",
        "한 사람은 하나의 역할만 가질 수 있어 관리자는 소유자와 연결할 수 없습니다. 역할별로 계정을 따로 사용해 주세요.",
    )
}

pub fn build_unknown_owner_error() -> ApiError {
    ApiError::invalid(
        "unknown_owner",
        "This owner is no longer in the register.",
        "명부에 없는 소유자입니다.",
    )
}

fn build_linked_owner_error() -> ApiError {
    ApiError::conflict(
        "owner_already_linked",
        "This owner record is linked to another member. Unlink it there first.",
        "다른 회원과 연결된 소유자입니다. 그 회원의 연결을 먼저 해제해 주세요.",
    )
}

/// Makes `owner_ids`, merged into one record, the member's only link to the register.
pub async fn replace_member_owners(
    connection: &mut PgConnection,
    manager: &Manager,
    membership_id: Uuid,
    owner_ids: &[Uuid],
) -> ApiResult<()> {
    let linked_id =
        sqlx::query_scalar!("SELECT id FROM owners WHERE membership_id = $1", membership_id)
            .fetch_optional(&mut *connection)
            .await?;
    let retained_id = linked_id.filter(|id| owner_ids.contains(id));
    if let (Some(id), None) = (linked_id, retained_id) {
        unlink_owner(connection, manager, id).await?;
    }
    if let Some(target_id) = retained_id.or(owner_ids.first().copied()) {
        if retained_id.is_none() {
            link_owner(connection, manager, target_id, membership_id).await?;
        }
        merge_owners(connection, manager, target_id, owner_ids).await?;
    }
    Ok(publish_register_change(connection, manager.building_id).await?)
}

pub async fn link_owner(
    connection: &mut PgConnection,
    manager: &Manager,
    owner_id: Uuid,
    membership_id: Uuid,
) -> ApiResult<()> {
    let membership = sqlx::query!(
        r#"SELECT user_id, role AS "role: Role" FROM memberships
           WHERE building_id = $1 AND id = $2 AND status IN ('pending', 'approved')"#,
        manager.building_id,
        membership_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        ApiError::invalid(
            "unknown_member",
            "This person isn't a member of the building.",
            "이 건물의 회원이 아닙니다.",
        )
        .on_field("membershipId")
    })?;
    if membership.role == Role::Manager {
        return Err(build_manager_owner_error());
    }
    let owner = load_owners(connection, manager.building_id, &[owner_id])
        .await?
        .pop()
        .ok_or_else(build_unknown_owner_error)?;
    if owner.membership_id.is_some() {
        return Err(build_linked_owner_error());
    }

    sqlx::query!("UPDATE owners SET membership_id = $2 WHERE id = $1", owner_id, membership_id)
        .execute(&mut *connection)
        .await
        .on_constraint("owners_membership_id_key", || {
            ApiError::conflict(
                "member_already_linked",
                "This member already has an owner record. Add the unit to that record instead.",
                "이미 명부의 소유자와 연결된 회원입니다. 그 소유자에게 호실을 추가해 주세요.",
            )
        })?;
    let entry = AuditEntry {
        subject_user_id: Some(membership.user_id),
        ..AuditEntry::new(AuditAction::OwnerLinked, &owner.name)
    };
    entry.record(connection, manager).await?;
    Ok(update_roles(connection, manager.building_id, &[membership_id]).await?)
}

/// Does nothing if the record has no account.
pub async fn unlink_owner(
    connection: &mut PgConnection,
    manager: &Manager,
    owner_id: Uuid,
) -> ApiResult<()> {
    let link = sqlx::query!(
        "UPDATE owners SET membership_id = NULL FROM memberships
         WHERE owners.id = $1 AND memberships.id = membership_id RETURNING name, memberships.id, user_id",
        owner_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(link) = link {
        let entry = AuditEntry {
            subject_user_id: Some(link.user_id),
            ..AuditEntry::new(AuditAction::OwnerUnlinked, &link.name)
        };
        entry.record(connection, manager).await?;
        update_roles(connection, manager.building_id, &[link.id]).await?;
    }
    Ok(())
}

/// Moves the units and the account of `source_ids` to `target_id`, which `source_ids` may include.
pub async fn merge_owners(
    connection: &mut PgConnection,
    manager: &Manager,
    target_id: Uuid,
    source_ids: &[Uuid],
) -> ApiResult<()> {
    let source_ids: HashSet<Uuid> =
        source_ids.iter().copied().filter(|id| *id != target_id).collect();
    if source_ids.is_empty() {
        return Ok(());
    }
    let ids: Vec<Uuid> = [target_id].into_iter().chain(source_ids).collect();
    let owners = load_owners(connection, manager.building_id, &ids).await?;
    if owners.len() != ids.len() {
        return Err(build_unknown_owner_error());
    }
    let (target, sources, source_ids) = (&owners[0], &owners[1..], &ids[1..]);
    if owners.iter().filter(|owner| owner.membership_id.is_some()).count() > 1 {
        return Err(build_linked_owner_error());
    }
    let mut unit_ids = HashSet::new();
    if !owners.iter().flat_map(|owner| &owner.units).all(|unit| unit_ids.insert(unit.id)) {
        return Err(ApiError::conflict(
            "owners_share_unit",
            "These records are co-owners of one unit, so they can't be one person.",
            "같은 호실의 공동 소유자는 한 사람으로 합칠 수 없습니다.",
        ));
    }

    refuse_open_vote(connection, source_ids).await?;

    sqlx::query!(
        "WITH moved_ownerships AS (
             UPDATE ownerships SET owner_id = $1 WHERE owner_id = ANY($2)
         ), released_sources AS (
             UPDATE owners SET is_retained = false WHERE id = ANY($2)
         ), draft_exclusions AS (
             DELETE FROM vote_exclusions USING votes
             WHERE owner_id = ANY($2) AND votes.id = vote_id AND status = 'draft'
             RETURNING votes.building_id, vote_id, reason
         ), moved_exclusions AS (
             INSERT INTO vote_exclusions (building_id, vote_id, owner_id, reason)
             SELECT building_id, vote_id, $1, reason FROM draft_exclusions ON CONFLICT DO NOTHING
         )
         UPDATE units SET representative_owner_id = $1 WHERE representative_owner_id = ANY($2)",
        target_id,
        source_ids,
    )
    .execute(&mut *connection)
    .await?;
    for source in sources {
        if let Some(membership_id) = source.membership_id {
            unlink_owner(connection, manager, source.id).await?;
            link_owner(connection, manager, target_id, membership_id).await?;
        }
    }
    let names: Vec<&str> = sources.iter().map(|source| source.name.as_str()).collect();
    let details = json!({ "owners": names.join(", ") });
    AuditEntry { details, ..AuditEntry::new(AuditAction::OwnersMerged, &target.name) }
        .record(connection, manager)
        .await?;
    Ok(reconcile_owners(connection, manager.building_id, &ids).await?)
}

/// An open vote counts each record apart, so a merged record's area could no longer be voted.
async fn refuse_open_vote(connection: &mut PgConnection, owner_ids: &[Uuid]) -> ApiResult<()> {
    let title = sqlx::query_scalar!(
        "SELECT title FROM electors JOIN votes ON votes.id = vote_id
         WHERE owner_id = ANY($1) AND status = 'open' LIMIT 1",
        owner_ids,
    )
    .fetch_optional(connection)
    .await?;
    match title {
        Some(title) => Err(ApiError::conflict(
            "owner_in_open_vote",
            format!(
                "The open vote “{title}” counts these records separately. Merge them after it closes. You can link one record now."
            ),
            format!(
                "진행 중인 ‘{title}’ 투표에서 각각 별도의 소유자로 계산됩니다. 투표가 끝난 뒤 합쳐 주세요. 지금은 하나만 연결할 수 있습니다."
            ),
        )),
        None => Ok(()),
    }
}

/// Call it after the units of `owner_ids` change. Updates the linked members' roles, and deletes the
/// records that have no unit, no account and no part in a vote, unless `is_retained` is set.
pub async fn reconcile_owners(
    connection: &mut PgConnection,
    building_id: Uuid,
    owner_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM owners WHERE id = ANY($1) AND membership_id IS NULL AND NOT is_retained
             AND NOT EXISTS (SELECT FROM ownerships WHERE owner_id = owners.id)
             AND NOT EXISTS (SELECT FROM electors WHERE owner_id = owners.id)
             AND NOT EXISTS (SELECT FROM vote_exclusions WHERE owner_id = owners.id)",
        owner_ids,
    )
    .execute(&mut *connection)
    .await?;
    let membership_ids = sqlx::query_scalar!(
        r#"SELECT membership_id AS "membership_id!" FROM owners WHERE id = ANY($1) AND membership_id IS NOT NULL"#,
        owner_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    update_roles(connection, building_id, &membership_ids).await
}

/// A member whose record holds a unit is an owner. Any other member who is not a manager is a tenant.
async fn update_roles(
    connection: &mut PgConnection,
    building_id: Uuid,
    membership_ids: &[Uuid],
) -> sqlx::Result<()> {
    let changed_ids = sqlx::query_scalar!(
        "UPDATE memberships SET role = CASE role WHEN 'owner' THEN 'tenant'::membership_role ELSE 'owner' END
         WHERE id = ANY($1) AND role <> 'manager' AND (role = 'owner') <> EXISTS (
             SELECT FROM owners JOIN ownerships ON owner_id = owners.id WHERE membership_id = memberships.id)
         RETURNING id",
        membership_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    realtime::publish_membership_changes(connection, building_id, &changed_ids).await
}
