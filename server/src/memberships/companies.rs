//! Confirming a member's company.

use sqlx::PgConnection;
use uuid::Uuid;

use super::list::Membership;
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::Manager,
    directory::insert_company,
    error::{ApiError, ApiResult},
    http::input::CompanyName,
};

/// Returns the id of the company with `name`, which is created with an empty profile if needed.
pub async fn find_or_create_company(
    connection: &mut PgConnection,
    manager: &Manager,
    name: &str,
) -> ApiResult<Uuid> {
    let existing_id =
        sqlx::query_scalar!("SELECT find_company_by_name($1, $2)", manager.building_id, name)
            .fetch_one(&mut *connection)
            .await?;
    if let Some(id) = existing_id {
        return Ok(id);
    }
    let name = CompanyName::parse(name).map_err(|_| ApiError::malformed())?;
    insert_company(connection, manager, &name).await
}

pub async fn set_company(
    connection: &mut PgConnection,
    manager: &Manager,
    membership: &Membership,
    company_id: Option<Uuid>,
) -> ApiResult<()> {
    if company_id == membership.company_id {
        return Ok(());
    }
    let company_name = match company_id {
        Some(id) => sqlx::query_scalar!(
            "SELECT name FROM companies WHERE building_id = $1 AND id = $2",
            manager.building_id,
            id
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(|| {
            ApiError::invalid(
                "unknown_company",
                "This company isn't in the directory.",
                "입주사 목록에 없는 회사입니다.",
            )
            .on_field("companyId")
        })?,
        None => String::new(),
    };
    sqlx::query!("UPDATE memberships SET company_id = $2 WHERE id = $1", membership.id, company_id)
        .execute(&mut *connection)
        .await?;
    let entry = AuditEntry {
        subject_user_id: Some(membership.user_id),
        ..AuditEntry::new(AuditAction::MemberCompanyChanged, &company_name)
    };
    Ok(entry.record(connection, manager).await?)
}
