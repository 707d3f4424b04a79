//! Ending a vote: at its deadline, early, or by cancelling it.

use axum::extract::State;
use serde_json::json;
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::{
    loading::{LockedVote, load_count, load_vote, lock_vote},
    model::{Vote, VoteStatus, build_not_open_error},
};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::Manager,
    error::ApiResult,
    http::{Json, PathId},
    push,
    realtime::{self, Audience, Resource},
    state::AppState,
};

/// Closes the vote and stores its result. Repeating the request returns the closed vote.
#[utoipa::path(post, path = "/buildings/{buildingId}/votes/{id}/close", responses((status = OK, body = Vote)))]
pub async fn close_vote(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<Json<Vote>> {
    let mut transaction = state.pool.begin().await?;
    let vote = lock_vote(&mut transaction, manager.building_id, id).await?;
    match vote.status {
        VoteStatus::Open => {
            close_locked_vote(&mut transaction, &vote).await?;
            AuditEntry::new(AuditAction::VoteClosed, &vote.title)
                .record(&mut transaction, &manager)
                .await?;
        }
        VoteStatus::Closed => {}
        VoteStatus::Draft | VoteStatus::Cancelled => return Err(build_not_open_error()),
    }
    let vote = load_vote(&mut transaction, &manager, id).await?;
    transaction.commit().await?;
    Ok(Json(vote))
}

/// Ends the vote with no result. It is refused after the deadline, when the result is decided.
#[utoipa::path(post, path = "/buildings/{buildingId}/votes/{id}/cancel", responses((status = OK, body = Vote)))]
pub async fn cancel_vote(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<Json<Vote>> {
    let mut transaction = state.pool.begin().await?;
    let vote = lock_vote(&mut transaction, manager.building_id, id).await?;
    if vote.accepts_ballots() {
        end_vote(&mut transaction, &vote, VoteStatus::Cancelled).await?;
        AuditEntry::new(AuditAction::VoteCancelled, &vote.title)
            .record(&mut transaction, &manager)
            .await?;
    } else if vote.status != VoteStatus::Cancelled {
        return Err(build_not_open_error());
    }
    let vote = load_vote(&mut transaction, &manager, id).await?;
    transaction.commit().await?;
    Ok(Json(vote))
}

/// Runs as a job. It fails, and so is retried, if it starts before the database's clock reaches
/// the deadline.
pub async fn close_at_deadline(
    state: &AppState,
    building_id: Uuid,
    vote_id: Uuid,
) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let vote = lock_vote(&mut transaction, building_id, vote_id).await?;
    if vote.status == VoteStatus::Open {
        anyhow::ensure!(vote.is_past_deadline, "the deadline of vote {vote_id} has not passed");
        close_locked_vote(&mut transaction, &vote).await?;
    }
    Ok(transaction.commit().await?)
}

/// Lets a reader see the result even when the close job is late.
pub async fn close_overdue_votes(
    connection: &mut PgConnection,
    building_id: Uuid,
) -> ApiResult<()> {
    let vote_ids = sqlx::query_scalar!(
        "SELECT id FROM votes WHERE building_id = $1 AND status = 'open' AND deadline <= now()",
        building_id
    )
    .fetch_all(&mut *connection)
    .await?;
    for vote_id in vote_ids {
        let mut transaction = connection.begin().await?;
        let vote = lock_vote(&mut transaction, building_id, vote_id).await?;
        if vote.status == VoteStatus::Open {
            close_locked_vote(&mut transaction, &vote).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}

/// Counts in a later statement than the lock, so that every acknowledged ballot is visible.
async fn close_locked_vote(connection: &mut PgConnection, vote: &LockedVote) -> anyhow::Result<()> {
    let count = load_count(connection, vote.id).await?;
    sqlx::query!(
        "INSERT INTO vote_results (vote_id, vote_count) VALUES ($1, $2)",
        vote.id,
        json!(count)
    )
    .execute(&mut *connection)
    .await?;
    Ok(end_vote(connection, vote, VoteStatus::Closed).await?)
}

async fn end_vote(
    connection: &mut PgConnection,
    vote: &LockedVote,
    status: VoteStatus,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE votes SET status = $2, closed_at = least(clock_timestamp(), deadline) WHERE id = $1", vote.id, status as VoteStatus)
        .execute(&mut *connection)
        .await?;
    push::withdraw(connection, vote.id).await?;
    realtime::publish_change(
        connection,
        vote.building_id,
        Resource::Vote,
        vote.id,
        Audience::Members,
    )
    .await
}
