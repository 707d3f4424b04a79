//! The append-only log of manager actions.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Member;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum AuditAction {
    MemberApproved,
    MemberRejected,
    MemberRemoved,
    MemberPromoted,
    MemberDemoted,
    MemberCompanyChanged,
    OwnerCreated,
    OwnerUpdated,
    OwnerLinked,
    OwnerUnlinked,
    OwnersMerged,
    UnitCreated,
    UnitUpdated,
    UnitDeleted,
    OwnershipsReplaced,
    RegisterImported,
    BuildingUpdated,
    JoinCodeRotated,
    VoteOpened,
    VoteClosed,
    VoteCancelled,
    VoteReminderSent,
    OwnerExcluded,
    BallotRecorded,
    ContentHidden,
    ContentRestored,
    ReportDismissed,
    CompanyCreated,
    CompanyMovedOut,
}

/// An entry cannot be changed later, so it refers to an account by id and never holds an email.
pub struct AuditEntry<'a> {
    pub action: AuditAction,
    /// Display name of the affected unit, vote, company or owner record. Empty for a member.
    pub subject: &'a str,
    pub subject_user_id: Option<Uuid>,
    pub details: serde_json::Value,
}

impl<'a> AuditEntry<'a> {
    pub fn new(action: AuditAction, subject: &'a str) -> Self {
        Self { action, subject, subject_user_id: None, details: serde_json::json!({}) }
    }

    pub async fn record(self, connection: &mut PgConnection, actor: &Member) -> sqlx::Result<()> {
        self.record_in_building(connection, actor.building_id, Some(actor.user_id)).await
    }

    /// `actor_id` is `None` for the command line.
    pub async fn record_in_building(
        self,
        connection: &mut PgConnection,
        building_id: Uuid,
        actor_id: Option<Uuid>,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO audit_entries (building_id, actor_id, action, subject, subject_user_id, details)
             VALUES ($1, $2, $3, $4, $5, $6)",
            building_id,
            actor_id,
            self.action as AuditAction,
            self.subject,
            self.subject_user_id,
            self.details,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
