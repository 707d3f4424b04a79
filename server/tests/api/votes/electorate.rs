//! The electorate is frozen when a vote opens.

use serde_json::json;
use uuid::Uuid;

use super::{Fixture, NO, YES, delete_account};
use crate::support::TestClient;

async fn find_ahn_unit_path(fixture: &Fixture) -> String {
    let unit_id: Uuid = sqlx::query_scalar("SELECT id FROM units WHERE exclusive_area = 100")
        .fetch_one(&fixture.app.pool)
        .await
        .unwrap();
    format!("B/units/{unit_id}")
}

/// Returns the buyer.
async fn sell_ahn_unit(fixture: &Fixture) -> TestClient {
    let buyer = fixture.building.add_tenant("Buyer").await;
    let owner_id = fixture
        .manager
        .post("B/owners", json!({ "name": "Buyer", "membershipId": buyer.membership_id }))
        .await
        .expect_id();
    let request = json!({ "ownerships": [{ "ownerId": owner_id, "share": { "numerator": 1, "denominator": 1 } }] });
    fixture
        .manager
        .put(&format!("{}/ownerships", find_ahn_unit_path(fixture).await), request)
        .await
        .expect_success();
    buyer
}

#[tokio::test]
async fn buyer_cannot_vote_the_same_area_again() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.ahn, YES).await.expect_success();
    let buyer = sell_ahn_unit(&fixture).await;

    vote.cast(&buyer, NO).await.expect_error(403, "not_a_voter");

    assert_eq!(vote.close(&fixture.manager).await["tally"]["options"][YES]["percent"], 100.0);
}

#[tokio::test]
async fn seller_keeps_the_ballot_after_a_sale() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;

    sell_ahn_unit(&fixture).await;

    assert_eq!(vote.cast(&fixture.ahn, YES).await.expect_success()["weight"], 100.0);
}

#[tokio::test]
async fn resizing_a_unit_affects_later_votes_only() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    let expected = vote.fetch(&fixture.ahn).await;

    fixture
        .manager
        .patch(&find_ahn_unit_path(&fixture).await, json!({ "exclusiveArea": 400 }))
        .await
        .expect_success();

    assert_eq!(vote.fetch(&fixture.ahn).await, expected);
    assert_eq!(fixture.open_area_vote().await.fetch(&fixture.ahn).await["myVotingPower"], 400.0);
}

#[tokio::test]
async fn adding_a_unit_changes_no_denominator() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let expected = vote.fetch(&fixture.ahn).await;

    fixture.building.add_owner("Cho", 850.0).await;

    assert_eq!(vote.fetch(&fixture.ahn).await, expected);
}

#[tokio::test]
async fn owner_who_links_an_account_after_opening_can_vote() {
    let fixture = Fixture::start().await;
    fixture.add_unit("101", 30, &[("Cho", 1, 1)]).await;
    let vote = fixture.open_area_vote().await;

    let cho = fixture.link_new_account("Cho").await;

    assert_eq!(vote.cast(&cho, YES).await.expect_success()["weight"], 30.0);
}

#[tokio::test]
async fn deleting_an_account_changes_no_tally() {
    let fixture = Fixture::start().await;
    let vote = fixture.create_vote(json!({ "showLiveTally": true })).await;
    vote.cast(&fixture.ahn, YES).await.expect_success();
    vote.cast(&fixture.baek, NO).await.expect_success();
    let expected = vote.fetch(&fixture.baek).await["tally"].take();

    delete_account(&fixture.ahn).await;

    assert_eq!(vote.close(&fixture.manager).await["tally"], expected);
}

#[tokio::test]
async fn deleting_an_account_allows_no_second_ballot() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.ahn, YES).await.expect_success();
    delete_account(&fixture.ahn).await;
    let new_account = fixture.link_new_account("Ahn").await;

    for option_index in [YES, NO] {
        vote.cast(&new_account, option_index).await.expect_error(409, "ballot_already_cast");
    }

    assert_eq!(fixture.count_ballots().await, 1);
}
