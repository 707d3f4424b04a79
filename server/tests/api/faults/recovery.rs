//! Injects one fault into a mixed load, then checks that the deployment recovers by itself.

use std::{
    collections::HashSet,
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
};

use chrono::{TimeDelta, Utc};
use futures_util::future::try_join_all;
use parking_lot::Mutex;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    deployment::Deployment,
    load::{AcknowledgedWrites, Progress, Writer},
    reader::Reader,
};
use crate::support::wait_until;

const WRITER_COUNT: usize = 6;
const VOTE_COUNT: usize = 15;
const ROUNDS_BEFORE_FAULT: usize = 20;
const ROUNDS_AFTER_FAULT: usize = 60;

async fn open_vote(deployment: &Deployment, duration: TimeDelta) -> Value {
    let vote = json!({
        "title": "Repaint the lobby", "options": [{ "label": "Yes" }, { "label": "No" }],
        "deadline": Utc::now() + duration, "status": "open",
    });
    deployment.building.manager.post("B/votes", vote).await.expect_success()
}

async fn list_ids(deployment: &Deployment, query: &'static str) -> HashSet<Uuid> {
    let ids = wait_until("the database", async || {
        sqlx::query_scalar(query).fetch_all(&deployment.pool).await.ok()
    })
    .await;
    ids.into_iter().collect()
}

/// The manager reads the owners' messages through the first instance.
async fn assert_recovery(inject_fault: impl AsyncFnOnce(&mut Deployment)) {
    let mut deployment = Deployment::start().await;
    let (manager, addresses) = (deployment.building.manager.clone(), deployment.list_addresses());
    let mut owners = Vec::new();
    for _ in 0..WRITER_COUNT {
        let owner = deployment.building.add_owner("Owner", 50.0).await;
        let conversation_id =
            owner.post("B/conversations", json!({ "userId": manager.user_id })).await.expect_id();
        owners.push((owner, conversation_id));
    }
    let mut votes = Vec::new();
    for _ in 0..VOTE_COUNT {
        votes.push(open_vote(&deployment, TimeDelta::days(7)).await);
    }

    let received_ids = Arc::new(Mutex::new(HashSet::new()));
    let conversation_ids = owners.iter().map(|(_, id)| *id).collect();
    tokio::spawn(
        Reader {
            recipient: manager.clone(),
            addresses,
            conversation_ids,
            message_ids: received_ids.clone(),
        }
        .run(),
    );
    let progress = Arc::new(Progress {
        completed_round_count: AtomicUsize::new(0),
        final_round_count: AtomicUsize::new(usize::MAX),
    });
    let writers: Vec<_> = owners
        .into_iter()
        .map(|(owner, conversation_id)| Writer {
            owner,
            addresses,
            conversation_id,
            votes: votes.clone(),
            progress: progress.clone(),
        })
        .map(|writer| tokio::spawn(writer.run()))
        .collect();
    let get_round_count = || progress.completed_round_count.load(Ordering::SeqCst);
    wait_until("the load", async || (get_round_count() >= ROUNDS_BEFORE_FAULT).then_some(())).await;
    // Both leave a job that is unfinished when the fault occurs.
    open_vote(&deployment, TimeDelta::seconds(3)).await;
    manager.post("/auth/password-reset", json!({ "email": manager.email })).await.expect_success();

    inject_fault(&mut deployment).await;

    progress.final_round_count.store(get_round_count() + ROUNDS_AFTER_FAULT, Ordering::SeqCst);
    wait_until("the writers", async || {
        writers.iter().all(|writer| writer.is_finished()).then_some(())
    })
    .await;
    let message_ids =
        assert_writes_exist_once(&deployment, &try_join_all(writers).await.unwrap()).await;
    wait_until("the reader to converge", async || {
        (*received_ids.lock() == message_ids).then_some(())
    })
    .await;
    deployment.smtp.wait_for_mail(&manager.email).await;
    let closed_query = "SELECT vote_id FROM vote_results";
    wait_until("the overdue vote to close", async || {
        (list_ids(&deployment, closed_query).await.len() == 1).then_some(())
    })
    .await;
}

/// Returns the ids of the messages.
async fn assert_writes_exist_once(
    deployment: &Deployment,
    writes: &[AcknowledgedWrites],
) -> HashSet<Uuid> {
    let post_ids: HashSet<Uuid> =
        writes.iter().flat_map(|writes| writes.post_ids.clone()).collect();
    let message_ids: HashSet<Uuid> =
        writes.iter().flat_map(|writes| writes.message_ids.clone()).collect();
    let ballot_count: usize = writes.iter().map(|writes| writes.ballot_count).sum();
    assert_eq!(list_ids(deployment, "SELECT id FROM posts").await, post_ids);
    assert_eq!(list_ids(deployment, "SELECT id FROM messages").await, message_ids);
    assert_eq!(list_ids(deployment, "SELECT id FROM ballots").await.len(), ballot_count);
    message_ids
}

#[tokio::test(flavor = "multi_thread")]
async fn recovers_from_a_killed_instance() {
    assert_recovery(async |deployment| deployment.instances[0].child.kill().await.unwrap()).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn recovers_from_a_postgres_crash() {
    assert_recovery(async |deployment| {
        deployment.cluster.crash();
        deployment.cluster.resume();
    })
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn recovers_from_dropped_listener_connections() {
    assert_recovery(async |deployment| {
        let statement =
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE query LIKE 'LISTEN%'";
        let result = sqlx::query(statement).execute(&deployment.pool).await.unwrap();
        assert_eq!(result.rows_affected(), 2);
    })
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn recovers_from_a_stopped_smtp_server() {
    assert_recovery(async |deployment| {
        let member = deployment.building.add_tenant("Tenant").await;
        deployment.smtp.set_stopped(true);
        member
            .post("/auth/password-reset", json!({ "email": member.email }))
            .await
            .expect_success();
        let has_failed = || {
            deployment.instances.iter().any(|instance| instance.read_log().contains("job failed"))
        };
        wait_until("a failed job", async || has_failed().then_some(())).await;
        deployment.smtp.set_stopped(false);
        deployment.smtp.wait_for_mail(&member.email).await;
    })
    .await;
}
