use madang_server::auth::{MembershipStatus, Role};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{AGAINST, FOR, Fixture, TestVote, delete_account};
use crate::support::TestResponse;

/// Returns a request that records Ahn's paper ballot For, and the id of its photo.
async fn build_paper_ballot(fixture: &Fixture, vote: &TestVote) -> (Value, Uuid) {
    let image_id = fixture.manager.upload_image().await;
    let request = json!({ "ownerId": fixture.find_owner_id("Ahn").await, "optionId": vote.option_ids[FOR], "imageId": image_id });
    (request, image_id)
}

async fn record_ballot(fixture: &Fixture, vote: &TestVote, request: &Value) -> TestResponse {
    fixture.manager.post(&format!("{}/recorded-ballots", vote.path), request.clone()).await
}

#[tokio::test]
async fn paper_ballot_is_counted() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let (request, _) = build_paper_ballot(&fixture, &vote).await;

    record_ballot(&fixture, &vote, &request).await.expect_success();

    assert_eq!(vote.close(&fixture.manager).await["tally"]["resolution"]["area"]["inFavor"], 100.0);
}

#[tokio::test]
async fn owner_sees_a_proxy_ballot_recorded_for_them() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let (mut request, _) = build_paper_ballot(&fixture, &vote).await;
    request["proxyName"] = json!("Ahn Jr");

    record_ballot(&fixture, &vote, &request).await.expect_success();

    let ballot = vote.fetch(&fixture.ahn).await["myBallot"].take();
    assert_eq!([&ballot["method"], &ballot["proxyName"]], ["proxy", "Ahn Jr"]);
}

#[tokio::test]
async fn photo_is_visible_to_managers_and_its_owner_only() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let (request, image_id) = build_paper_ballot(&fixture, &vote).await;

    record_ballot(&fixture, &vote, &request).await.expect_success();

    assert_eq!(fixture.manager.get_image_status(image_id).await, 200);
    assert_eq!(fixture.ahn.get_image_status(image_id).await, 200);
    assert_eq!(fixture.baek.get_image_status(image_id).await, 404);
}

#[tokio::test]
async fn photo_outlives_the_recording_managers_account() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let (request, image_id) = build_paper_ballot(&fixture, &vote).await;
    record_ballot(&fixture, &vote, &request).await.expect_success();
    fixture.building.add_member("Successor", Role::Manager, MembershipStatus::Approved).await;

    delete_account(&fixture.manager).await;

    assert_eq!(fixture.ahn.get_image_status(image_id).await, 200);
}

#[tokio::test]
async fn retry_returns_the_same_ballot_and_is_audited_once() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let (request, _) = build_paper_ballot(&fixture, &vote).await;
    let expected = record_ballot(&fixture, &vote, &request).await.expect_success();

    assert_eq!(record_ballot(&fixture, &vote, &request).await.expect_success(), expected);

    let entries =
        "SELECT count(*) FROM audit_entries WHERE action = 'ballotRecorded' AND subject = 'Ahn'";
    assert_eq!(fixture.app.count_rows(entries).await, 1);
}

#[tokio::test]
async fn paper_ballot_never_replaces_a_ballot() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let expected = vote.cast(&fixture.ahn, AGAINST).await.expect_success();
    let (request, _) = build_paper_ballot(&fixture, &vote).await;

    record_ballot(&fixture, &vote, &request).await.expect_error(409, "ballot_already_cast");

    assert_eq!(vote.fetch(&fixture.ahn).await["myBallot"], expected);
}

#[tokio::test]
async fn paper_ballot_without_an_uploaded_photo_is_refused() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let (mut request, _) = build_paper_ballot(&fixture, &vote).await;
    request["imageId"] = json!(Uuid::new_v4());

    record_ballot(&fixture, &vote, &request).await.expect_error(422, "image_unavailable");

    assert_eq!(fixture.count_ballots().await, 0);
}

#[tokio::test]
async fn paper_ballot_after_the_deadline_is_refused() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let (request, _) = build_paper_ballot(&fixture, &vote).await;
    fixture.expire_votes().await;

    record_ballot(&fixture, &vote, &request).await.expect_error(409, "vote_not_open");

    assert_eq!(fixture.count_ballots().await, 0);
}

#[tokio::test]
async fn area_vote_takes_no_paper_ballot() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    let (request, _) = build_paper_ballot(&fixture, &vote).await;

    record_ballot(&fixture, &vote, &request).await.expect_error(409, "not_a_resolution");

    assert_eq!(fixture.count_ballots().await, 0);
}
