use serde_json::json;

use super::{Fixture, NO, YES};

#[tokio::test]
async fn owner_sees_their_voting_power_and_units() {
    let fixture = Fixture::start().await;
    fixture.add_unit("101", 100, &[("Ahn", 1, 3)]).await;

    let vote = fixture.open_area_vote().await.fetch(&fixture.ahn).await;

    assert_eq!(vote["myVotingPower"], 133.3333);
    assert_eq!(vote["myVotingPowerPct"], 53.3);
    assert_eq!(vote["myHoldings"][0]["unitLabel"], "101");
    assert_eq!(vote["myHoldings"][0]["countedArea"], 33.3333);
}

#[tokio::test]
async fn cast_ballot_is_shown_to_its_owner() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;

    let response = vote.cast(&fixture.ahn, NO).await;

    assert_eq!((response.status, &response.body["weight"]), (201, &json!(100.0)));
    assert_eq!(vote.fetch(&fixture.ahn).await["myBallot"], response.body);
}

#[tokio::test]
async fn retry_returns_the_recorded_ballot() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    let expected = vote.cast(&fixture.ahn, YES).await.expect_success();

    let retry = vote.cast(&fixture.ahn, YES).await;

    assert_eq!((retry.status, retry.body), (200, expected));
}

#[tokio::test]
async fn retry_after_the_close_returns_the_recorded_ballot() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    let expected = vote.cast(&fixture.ahn, YES).await.expect_success();
    vote.close(&fixture.manager).await;

    assert_eq!(vote.cast(&fixture.ahn, YES).await.expect_success(), expected);
}

#[tokio::test]
async fn ballot_cannot_be_changed() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.ahn, YES).await.expect_success();

    vote.cast(&fixture.ahn, NO).await.expect_error(409, "ballot_already_cast");

    assert_eq!(vote.fetch(&fixture.ahn).await["myBallot"]["optionId"], vote.option_ids[YES]);
}

#[tokio::test]
async fn member_without_a_unit_cannot_vote() {
    let fixture = Fixture::start().await;
    let tenant = fixture.building.add_tenant("Tenant").await;
    let vote = fixture.open_area_vote().await;

    for client in [&tenant, &fixture.manager] {
        vote.cast(client, YES).await.expect_error(403, "not_a_voter");
        assert_eq!(vote.fetch(client).await["myEligibility"], "notOwner");
    }
    assert_eq!(fixture.count_ballots().await, 0);
}

#[tokio::test]
async fn option_of_another_vote_is_refused() {
    let fixture = Fixture::start().await;
    let mut vote = fixture.open_area_vote().await;
    vote.option_ids = fixture.open_area_vote().await.option_ids;

    vote.cast(&fixture.ahn, YES).await.expect_error(422, "invalid_input");

    assert_eq!(fixture.count_ballots().await, 0);
}

#[tokio::test]
async fn late_ballot_is_refused_without_the_close_job() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    fixture.expire_votes().await;

    vote.cast(&fixture.ahn, YES).await.expect_error(409, "vote_not_open");

    assert_eq!(fixture.app.count_rows("SELECT count(*) FROM votes WHERE status = 'open'").await, 1);
    assert_eq!(fixture.count_ballots().await, 0);
}

#[tokio::test]
async fn ended_vote_accepts_no_ballot() {
    let fixture = Fixture::start().await;
    for action in ["close", "cancel"] {
        let vote = fixture.open_area_vote().await;
        vote.post(&fixture.manager, action).await.expect_success();

        vote.cast(&fixture.ahn, YES).await.expect_error(409, "vote_not_open");
    }
    assert_eq!(fixture.count_ballots().await, 0);
}
