//! Push notifications: stored with their recipients, sent by a job, and kept until acknowledged.

mod acknowledgements;
mod delivery;
mod routes;
mod socket_sender;

use chrono::{TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

pub use acknowledgements::{AcknowledgementBuffer, store_acknowledgements};
pub use delivery::{PushDelivery, PushSender, deliver, mail_unacknowledged};
pub use routes::{DevicePlatform, build_router};
pub use socket_sender::{SocketPushSender, emit_delivery, emit_pending};

use crate::{
    jobs::{self, Job},
    mail::Mail,
};

const EMAIL_FALLBACK_DELAY: TimeDelta = TimeDelta::seconds(20);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "push_type", rename_all = "lowercase")]
pub enum PushType {
    Notice,
    Vote,
    Message,
}

/// Everything that a push discloses. Payload of the socket event `push:new`.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct PushPayload {
    /// Id of the notice, vote or conversation.
    pub id: Uuid,
    pub r#type: PushType,
    pub title: String,
}

pub struct NewPush<'a> {
    pub building_id: Uuid,
    pub payload: PushPayload,
    /// `None` addresses every approved member.
    pub user_ids: Option<&'a [Uuid]>,
    /// The user who caused the push.
    pub excluded_user_id: Option<Uuid>,
    /// Reaches users who turned this type of notification off.
    pub is_urgent: bool,
    /// Goes to the recipients who have not acknowledged the push after 20 seconds.
    pub fallback_mail: Option<Mail>,
}

/// Stores the push and queues its delivery, in the caller's transaction.
pub async fn enqueue(connection: &mut PgConnection, push: NewPush<'_>) -> anyhow::Result<()> {
    let push_id = sqlx::query_scalar!(
        r#"WITH push AS (
               INSERT INTO pushes (building_id, type, target_id, title) VALUES ($1, $2, $3, $4) RETURNING id
           ), addressed AS (
               SELECT user_id FROM memberships WHERE $5::uuid[] IS NULL AND building_id = $1 AND status = 'approved'
               UNION
               SELECT unnest($5)
           ), recipients AS (
               INSERT INTO pending_pushes (push_id, user_id)
               SELECT push.id, users.id FROM push, addressed JOIN users ON users.id = addressed.user_id
               WHERE users.id IS DISTINCT FROM $6 AND ($7 OR CASE $2::push_type
                   WHEN 'notice' THEN notify_notices WHEN 'vote' THEN notify_votes ELSE notify_messages END)
           )
           SELECT id FROM push"#,
        push.building_id,
        push.payload.r#type as PushType,
        push.payload.id,
        push.payload.title,
        push.user_ids,
        push.excluded_user_id,
        push.is_urgent,
    )
    .fetch_one(&mut *connection)
    .await?;

    jobs::enqueue(connection, Job::DeliverPush { push_id }).await?;
    if let Some(mail) = push.fallback_mail {
        jobs::schedule(
            connection,
            Job::MailUnacknowledgedPush { push_id, mail },
            Utc::now() + EMAIL_FALLBACK_DELAY,
        )
        .await?;
    }
    Ok(())
}

/// Withdraws the undelivered pushes and fallback mails of a deleted notice or an ended vote.
pub async fn withdraw(connection: &mut PgConnection, target_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM pending_pushes USING pushes WHERE pushes.id = push_id AND target_id = $1",
        target_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
