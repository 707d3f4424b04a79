use futures_util::future::join_all;
use sqlx::{Postgres, Transaction};

use super::{Fixture, TestVote, YES};
use crate::support::{TestResponse, wait_until};

/// Begins a transaction that holds the locks of `statement`.
async fn hold_locks(fixture: &Fixture, statement: &'static str) -> Transaction<'static, Postgres> {
    let mut transaction = fixture.app.pool.begin().await.unwrap();
    sqlx::raw_sql(statement).execute(&mut *transaction).await.unwrap();
    transaction
}

async fn wait_for_blocked_statements(fixture: &Fixture, count: i64) {
    let query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until("blocked statements", async || {
        (fixture.app.count_rows(query).await >= count).then_some(())
    })
    .await;
}

async fn assert_acknowledged_stored_and_counted(
    fixture: &Fixture,
    vote: &TestVote,
    responses: &[TestResponse],
) {
    let (acknowledged, refused): (Vec<_>, Vec<_>) =
        responses.iter().partition(|response| response.status == 201);
    let closed = vote.fetch(&fixture.manager).await;

    assert!(refused.iter().all(|response| response.body["code"] == "vote_not_open"), "{refused:?}");
    assert_eq!(closed["status"], "closed");
    assert_eq!(fixture.count_ballots().await, acknowledged.len() as i64);
    assert_eq!(closed["participation"]["ballotCount"], acknowledged.len());
}

#[tokio::test]
async fn fifty_simultaneous_casts_store_one_ballot() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;

    let responses = join_all((0..50).map(|index| vote.cast(&fixture.ahn, index % 2))).await;

    let count_status =
        |status| responses.iter().filter(|response| response.status == status).count();
    assert_eq!([201, 200, 409].map(count_status), [1, 24, 25]);
    assert_eq!(fixture.count_ballots().await, 1);
}

#[tokio::test]
async fn close_waits_for_a_ballot_in_progress_and_counts_it() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    // The cast stops at its foreign key check, after it has locked the vote.
    let blocker = hold_locks(&fixture, "SELECT FROM electors FOR UPDATE").await;

    let (cast, closed, ()) = tokio::join!(
        vote.cast(&fixture.ahn, YES),
        async {
            wait_for_blocked_statements(&fixture, 1).await;
            vote.close(&fixture.manager).await
        },
        async {
            wait_for_blocked_statements(&fixture, 2).await;
            blocker.rollback().await.unwrap();
        },
    );

    cast.expect_success();
    assert_eq!(closed["participation"]["ballotCount"], 1);
}

#[tokio::test]
async fn ballot_that_waits_past_the_deadline_is_refused() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    let mut blocker = hold_locks(&fixture, "SELECT FROM votes FOR UPDATE").await;

    let (cast, ()) = tokio::join!(vote.cast(&fixture.ahn, YES), async {
        wait_for_blocked_statements(&fixture, 1).await;
        sqlx::raw_sql("UPDATE votes SET deadline = clock_timestamp()")
            .execute(&mut *blocker)
            .await
            .unwrap();
        blocker.commit().await.unwrap();
    });

    cast.expect_error(409, "vote_not_open");
    assert_eq!(fixture.count_ballots().await, 0);
}

#[tokio::test]
async fn ballots_racing_the_close_are_counted_exactly_when_acknowledged() {
    let fixture = Fixture::start().await;
    let owners = fixture.add_owners(60).await;
    let vote = fixture.open_area_vote().await;
    let (early_owners, late_owners) = owners.split_at(30);

    let (mut responses, _, late_responses) = tokio::join!(
        join_all(early_owners.iter().map(|owner| vote.cast(owner, YES))),
        vote.close(&fixture.manager),
        join_all(late_owners.iter().map(|owner| vote.cast(owner, YES))),
    );

    responses.extend(late_responses);
    assert_acknowledged_stored_and_counted(&fixture, &vote, &responses).await;
}

#[tokio::test]
async fn ballots_racing_the_deadline_are_counted_exactly_when_acknowledged() {
    let fixture = Fixture::start().await;
    let owners = fixture.add_owners(60).await;
    let vote = fixture.open_area_vote().await;
    fixture
        .app
        .execute_sql("UPDATE votes SET deadline = clock_timestamp() + interval '100 milliseconds'")
        .await;

    let (responses, ()) = tokio::join!(
        join_all(owners.iter().map(|owner| vote.cast(owner, YES))),
        wait_until("the close", async || (vote.fetch(&fixture.manager).await["status"]
            == "closed")
            .then_some(())),
    );

    assert_acknowledged_stored_and_counted(&fixture, &vote, &responses).await;
    let late_ballots = "SELECT count(*) FROM ballots, votes WHERE cast_at >= deadline";
    assert_eq!(fixture.app.count_rows(late_ballots).await, 0);
}
