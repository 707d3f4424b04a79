use serde_json::json;

use super::{Fixture, NO, YES};

#[tokio::test]
async fn job_closes_the_vote_at_its_deadline() {
    let fixture = Fixture::start().await;
    fixture.open_area_vote().await;
    let on_time = "SELECT count(*) FROM apalis.jobs, votes
        WHERE convert_from(job, 'UTF8')::jsonb -> 'job' ? 'CloseVote'
            AND run_at - deadline BETWEEN interval '0' AND interval '1 second'";
    assert_eq!(fixture.app.count_rows(on_time).await, 1);
    fixture.expire_votes().await;

    fixture.app.run_scheduled_jobs("CloseVote").await;

    let closed = "SELECT count(*) FROM votes JOIN vote_results ON vote_id = id WHERE status = 'closed' AND closed_at = deadline";
    assert_eq!(fixture.app.count_rows(closed).await, 1);
}

#[tokio::test]
async fn job_that_starts_early_leaves_the_vote_open() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;

    fixture.app.run_scheduled_jobs("CloseVote").await;

    assert_eq!(vote.fetch(&fixture.ahn).await["status"], "open");
}

#[tokio::test]
async fn overdue_vote_reads_as_closed_without_the_job() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.baek, NO).await.expect_success();
    fixture.expire_votes().await;

    let closed = vote.fetch(&fixture.ahn).await;

    assert_eq!(closed["status"], "closed");
    assert_eq!(closed["tally"]["leadingOptionId"], vote.option_ids[NO]);
}

#[tokio::test]
async fn closing_twice_returns_the_same_result() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;

    assert_eq!(vote.close(&fixture.manager).await, vote.close(&fixture.manager).await);
}

#[tokio::test]
async fn closing_notifies_connected_members() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    fixture.app.wait_for_jobs().await;
    let mut socket = fixture.ahn.connect_socket().await;

    vote.close(&fixture.manager).await;

    let expected = json!({ "buildingId": fixture.building.id, "resource": "vote", "id": vote.id });
    assert_eq!(socket.wait_for_event("resource:changed").await.payload, expected);
}

#[tokio::test]
async fn cancelled_vote_has_no_result() {
    let fixture = Fixture::start().await;
    let vote = fixture.create_vote(json!({ "showLiveTally": true })).await;
    vote.cast(&fixture.ahn, YES).await.expect_success();

    vote.post(&fixture.manager, "cancel").await.expect_success();

    let cancelled = vote.fetch(&fixture.baek).await;
    assert_eq!((&cancelled["status"], &cancelled["tally"]), (&json!("cancelled"), &json!(null)));
}

#[tokio::test]
async fn vote_cannot_be_cancelled_after_its_deadline() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    fixture.expire_votes().await;

    vote.post(&fixture.manager, "cancel").await.expect_error(409, "vote_not_open");

    assert_eq!(vote.fetch(&fixture.manager).await["status"], "closed");
}

#[tokio::test]
async fn cancelled_vote_cannot_be_closed() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.post(&fixture.manager, "cancel").await.expect_success();

    vote.post(&fixture.manager, "close").await.expect_error(409, "vote_not_open");

    assert_eq!(vote.fetch(&fixture.manager).await["status"], "cancelled");
}

#[tokio::test]
async fn opening_and_closing_are_audited() {
    let fixture = Fixture::start().await;

    fixture.open_area_vote().await.close(&fixture.manager).await;

    let entries = "SELECT count(DISTINCT action) FROM audit_entries WHERE action IN ('voteOpened', 'voteClosed')";
    assert_eq!(fixture.app.count_rows(entries).await, 2);
}

#[tokio::test]
async fn database_refuses_to_change_vote_records() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.ahn, YES).await.expect_success();
    vote.close(&fixture.manager).await;
    fixture.open_area_vote().await;

    for statement in [
        "UPDATE ballots SET option_id = (SELECT id FROM vote_options WHERE vote_id = ballots.vote_id AND label = 'No')",
        "UPDATE ballots SET weight_numerator = 1",
        "DELETE FROM ballots",
        "UPDATE ballot_sums SET weight_numerator = 1",
        "UPDATE electors SET weight_numerator = 1",
        "UPDATE vote_options SET label = 'Maybe'",
        "UPDATE vote_results SET vote_count = '{}'",
        "DELETE FROM vote_results",
        "UPDATE votes SET status = 'open' WHERE status = 'closed'",
        "UPDATE votes SET title = 'Other' WHERE status = 'open'",
    ] {
        let error = sqlx::raw_sql(statement).execute(&fixture.app.pool).await.expect_err(statement);

        assert!(error.to_string().contains("the record is final"), "{statement}: {error}");
    }
}
