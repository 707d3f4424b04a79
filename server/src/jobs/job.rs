//! Every kind of background job. A job can run more than once, so each rechecks the stored state.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::Queue;
use crate::{auth, mail, push, state::AppState, votes};

/// Stored as JSON: a released variant or field keeps its name.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub enum Job {
    SendMail { user_id: Uuid, mail: mail::Mail },
    SendPasswordResetCode { user_id: Uuid },
    CloseVote { building_id: Uuid, vote_id: Uuid },
    RemindVoters { vote_id: Uuid },
    MailVoteReport { vote_id: Uuid, user_id: Uuid },
    DeliverPush { push_id: i64 },
    MailUnacknowledgedPush { push_id: i64, mail: mail::Mail },
}

impl Job {
    pub(super) fn queue(&self) -> Queue {
        match self {
            Self::SendMail { .. }
            | Self::MailVoteReport { .. }
            | Self::SendPasswordResetCode { .. } => Queue::Mail,
            _ => Queue::General,
        }
    }

    pub async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        match self {
            Self::SendMail { user_id, mail } => mail::send_to_user(state, *user_id, mail).await,
            Self::SendPasswordResetCode { user_id } => auth::send_reset_code(state, *user_id).await,
            Self::CloseVote { building_id, vote_id } => {
                votes::close_at_deadline(state, *building_id, *vote_id).await
            }
            Self::RemindVoters { vote_id } => votes::remind_before_deadline(state, *vote_id).await,
            Self::MailVoteReport { vote_id, user_id } => {
                votes::mail_report(state, *vote_id, *user_id).await
            }
            Self::DeliverPush { push_id } => push::deliver(state, *push_id).await,
            Self::MailUnacknowledgedPush { push_id, mail } => {
                push::mail_unacknowledged(state, *push_id, mail).await
            }
        }
    }
}
