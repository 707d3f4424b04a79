//! Pushes for a vote: one when it opens, and reminders to owners who have not voted.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::Tz;
use serde::Serialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{loading::lock_vote, model::build_not_open_error};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::Manager,
    error::{ApiError, ApiResult},
    http::{Json, PathId},
    jobs::{self, Job},
    language::LocalizedText,
    mail::Mail,
    push::{self, NewPush, PushPayload, PushType},
    state::AppState,
};

const REMINDER_LEAD_TIME: TimeDelta = TimeDelta::hours(24);

/// Notifies every member, with the email fallback for voters only, and schedules the reminder.
pub async fn announce_opening(
    connection: &mut PgConnection,
    manager: &Manager,
    vote_id: Uuid,
) -> anyhow::Result<()> {
    let vote = NotifiedVote::load(connection, vote_id).await?;
    let other_user_ids = sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id!" FROM memberships WHERE building_id = $1 AND status = 'approved' AND user_id <> $2
           EXCEPT SELECT unnest($3::uuid[])"#,
        manager.building_id,
        manager.user_id,
        &vote.pending_user_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mail = vote.build_mail("New vote", "새 투표")?;
    vote.enqueue_push(connection, &vote.pending_user_ids, Some(mail)).await?;
    vote.enqueue_push(connection, &other_user_ids, None).await?;

    let remind_at = vote.deadline - REMINDER_LEAD_TIME;
    if remind_at > Utc::now() {
        jobs::schedule(connection, Job::RemindVoters { vote_id }, remind_at).await?;
    }
    Ok(())
}

/// Runs as a job, and sends nothing for a vote that has ended or already had this reminder.
pub async fn remind_before_deadline(state: &AppState, vote_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let claim = sqlx::query!(
        "UPDATE votes SET deadline_reminder_sent_at = now()
         WHERE id = $1 AND status = 'open' AND deadline > now() AND deadline_reminder_sent_at IS NULL",
        vote_id,
    )
    .execute(&mut *transaction)
    .await?;
    if claim.rows_affected() == 1 {
        enqueue_reminder(&mut transaction, vote_id).await?;
    }
    Ok(transaction.commit().await?)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoteReminder {
    /// Owners with an account who have not voted, including any who turned vote notifications off.
    recipient_count: usize,
}

/// Reminds the owners who have not voted, at most once an hour.
#[utoipa::path(post, path = "/buildings/{buildingId}/votes/{id}/reminders", responses((status = CREATED, body = VoteReminder)))]
pub async fn send_vote_reminder(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<(StatusCode, Json<VoteReminder>)> {
    let mut transaction = state.pool.begin().await?;
    let vote = lock_vote(&mut transaction, manager.building_id, id).await?;
    if !vote.accepts_ballots() {
        return Err(build_not_open_error());
    }
    let claim = sqlx::query!(
        "UPDATE votes SET manual_reminder_sent_at = now()
         WHERE id = $1 AND (manual_reminder_sent_at IS NULL OR manual_reminder_sent_at < now() - interval '1 hour')",
        id,
    )
    .execute(&mut *transaction)
    .await?;
    if claim.rows_affected() == 0 {
        return Err(ApiError::new(
            StatusCode::TOO_MANY_REQUESTS,
            "reminder_limit_reached",
            "A reminder was sent in the last hour. Please try again later.",
            "알림은 한 시간에 한 번만 보낼 수 있습니다.",
        ));
    }
    let recipient_count = enqueue_reminder(&mut transaction, id).await?;
    let details = json!({ "recipientCount": recipient_count });
    AuditEntry { details, ..AuditEntry::new(AuditAction::VoteReminderSent, &vote.title) }
        .record(&mut transaction, &manager)
        .await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(VoteReminder { recipient_count })))
}

/// Returns the number of addressed owners.
async fn enqueue_reminder(connection: &mut PgConnection, vote_id: Uuid) -> anyhow::Result<usize> {
    let vote = NotifiedVote::load(connection, vote_id).await?;
    let mail = vote.build_mail("You haven't voted yet", "아직 투표하지 않으셨습니다")?;
    vote.enqueue_push(connection, &vote.pending_user_ids, Some(mail)).await?;
    Ok(vote.pending_user_ids.len())
}

struct NotifiedVote {
    id: Uuid,
    building_id: Uuid,
    building_name: String,
    time_zone: String,
    title: String,
    deadline: DateTime<Utc>,
    /// Approved members who can vote and have not.
    pending_user_ids: Vec<Uuid>,
}

impl NotifiedVote {
    async fn load(connection: &mut PgConnection, vote_id: Uuid) -> sqlx::Result<Self> {
        sqlx::query_as!(
            Self,
            r#"SELECT votes.id, building_id, name AS building_name, time_zone, title, deadline, ARRAY(
                   SELECT user_id FROM electors
                   JOIN owners ON owners.id = owner_id JOIN memberships ON memberships.id = membership_id
                   WHERE vote_id = $1 AND standing = 'voter' AND memberships.status = 'approved'
                       AND NOT EXISTS (SELECT FROM ballots WHERE vote_id = $1 AND owner_id = owners.id)
               ) AS "pending_user_ids!"
               FROM votes JOIN buildings ON buildings.id = building_id WHERE votes.id = $1"#,
            vote_id,
        )
        .fetch_one(connection)
        .await
    }

    fn build_mail(&self, english_lead: &str, korean_lead: &str) -> anyhow::Result<Mail> {
        let Self { building_name, title, .. } = self;
        let deadline =
            self.deadline.with_timezone(&self.time_zone.parse::<Tz>()?).format("%Y-%m-%d %H:%M %Z");
        Ok(Mail {
            subject: LocalizedText::new(
                format!("[{building_name}] {english_lead}: {title}"),
                format!("[{building_name}] {korean_lead}: {title}"),
            ),
            body: LocalizedText::new(
                format!("{title}\n\nVoting closes at {deadline}. Open Madang to cast your ballot."),
                format!("{title}\n\n투표 마감: {deadline}\n마당 앱에서 투표해 주세요."),
            ),
        })
    }

    async fn enqueue_push(
        &self,
        connection: &mut PgConnection,
        user_ids: &[Uuid],
        fallback_mail: Option<Mail>,
    ) -> anyhow::Result<()> {
        if user_ids.is_empty() {
            return Ok(());
        }
        let push = NewPush {
            building_id: self.building_id,
            payload: PushPayload { id: self.id, r#type: PushType::Vote, title: self.title.clone() },
            user_ids: Some(user_ids),
            excluded_user_id: None,
            is_urgent: false,
            fallback_mail,
        };
        push::enqueue(connection, push).await
    }
}
