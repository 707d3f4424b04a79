//! Live participation and tallies.
//!
//! A ballot publishes no event of its own. Each instance reports a vote at most once per interval,
//! at fixed clock ticks, so an event's timing does not reveal when someone voted. The event carries
//! the figures, so no client refetches.

use std::{collections::HashSet, time::Duration};

use chrono::Utc;
use parking_lot::Mutex;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    counting::tally::{Participation, Tally},
    loading::load_counts,
};
use crate::{
    realtime::{self, Audience, Event, codec},
    state::AppState,
};

const INTERVAL_MILLIS: i64 = 2000;

/// Payload of the socket event `vote:progress`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoteProgress {
    building_id: Uuid,
    vote_id: Uuid,
    participation: Participation,
    /// Null unless the vote shows a live tally.
    #[schema(required)]
    tally: Option<Tally>,
}

/// The ids of the votes that this instance will report at the next tick.
#[derive(Default)]
pub struct ProgressScheduler(Mutex<HashSet<Uuid>>);

/// Call it after a ballot is committed. A lost report is corrected by the next one or by a refetch.
pub fn schedule_progress(state: &AppState, vote_id: Uuid) {
    if !state.vote_progress.0.lock().insert(vote_id) {
        return;
    }
    let state = state.clone();
    let delay_millis = INTERVAL_MILLIS - Utc::now().timestamp_millis() % INTERVAL_MILLIS;
    tokio::spawn(async move {
        tokio::time::sleep(Duration::from_millis(delay_millis.unsigned_abs())).await;
        state.vote_progress.0.lock().remove(&vote_id);
        if let Err(error) = publish_progress(&state, vote_id).await {
            tracing::warn!(%error, %vote_id, "cannot publish vote progress");
        }
    });
}

async fn publish_progress(state: &AppState, vote_id: Uuid) -> sqlx::Result<()> {
    realtime::publish(&mut *state.pool.acquire().await?, &Event::VoteProgressed { vote_id }).await
}

/// Sends the current figures of an open vote to this instance's sockets.
pub async fn emit_progress(state: &AppState, vote_id: Uuid) -> sqlx::Result<()> {
    let mut connection = state.delivery_pool.acquire().await?;
    let vote = sqlx::query!(
        "SELECT building_id, show_live_tally FROM votes WHERE id = $1 AND status = 'open'",
        vote_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    let count = load_counts(&mut connection, &[vote_id]).await?.remove(&vote_id);
    if let (Some(vote), Some(count)) = (vote, count) {
        let progress = VoteProgress {
            building_id: vote.building_id,
            vote_id,
            participation: count.participation,
            tally: vote.show_live_tally.then_some(count.tally),
        };
        state.hub.send(
            vote.building_id,
            &Audience::Members,
            &codec::encode_event("vote:progress", &progress),
        );
    }
    Ok(())
}
