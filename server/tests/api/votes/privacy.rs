use serde_json::{Value, json};

use super::{FOR, Fixture, YES, collect_field, delete_account};
use crate::support::TestSocket;

#[tokio::test]
async fn tally_is_hidden_from_everyone_until_the_vote_closes() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.ahn, YES).await.expect_success();

    for client in [&fixture.ahn, &fixture.baek, &fixture.manager] {
        assert_eq!(vote.fetch(client).await["tally"], Value::Null);
        assert_eq!(
            collect_field(&client.get("B/votes").await.expect_success(), "tally"),
            json!([null])
        );
    }
}

#[tokio::test]
async fn area_tally_gives_rounded_percentages_only() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.ahn, YES).await.expect_success();

    let tally = vote.close(&fixture.manager).await["tally"].take();

    assert_eq!(
        tally["options"][YES],
        json!({ "optionId": vote.option_ids[YES], "percent": 100.0 })
    );
    assert_eq!(tally["resolution"], Value::Null);
}

#[tokio::test]
async fn voter_list_of_an_area_vote_has_no_choice() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.ahn, YES).await.expect_success();
    vote.close(&fixture.manager).await;

    let page = vote.fetch_voters(&fixture.manager, "hasVoted=true").await;

    assert_eq!(collect_field(&page, "optionId"), json!([null]));
}

#[tokio::test]
async fn voter_list_of_a_resolution_has_choices_once_closed() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    vote.cast(&fixture.ahn, FOR).await.expect_success();

    let while_open = vote.fetch_voters(&fixture.manager, "hasVoted=true").await;
    vote.close(&fixture.manager).await;
    let once_closed = vote.fetch_voters(&fixture.manager, "hasVoted=true").await;

    assert_eq!(collect_field(&while_open, "optionId"), json!([null]));
    assert_eq!(collect_field(&once_closed, "optionId"), json!([vote.option_ids[FOR]]));
}

#[tokio::test]
async fn relinked_owner_record_does_not_disclose_an_area_choice() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.ahn, YES).await.expect_success();

    let other_account = fixture.link_new_account("Ahn").await;

    let seen = vote.fetch(&other_account).await;
    assert_eq!((&seen["myBallot"], &seen["myEligibility"]), (&Value::Null, &json!("alreadyCast")));
}

#[tokio::test]
async fn resolution_ballot_stays_with_the_owner_record_after_account_deletion() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let expected = vote.cast(&fixture.ahn, FOR).await.expect_success();

    delete_account(&fixture.ahn).await;

    assert_eq!(vote.fetch(&fixture.link_new_account("Ahn").await).await["myBallot"], expected);
}

#[tokio::test]
async fn live_tally_reaches_a_member_on_another_instance() {
    let fixture = Fixture::start().await;
    let vote = fixture.create_vote(json!({ "showLiveTally": true })).await;
    let second_instance = fixture.app.start_second_instance().await;
    let mut socket = fixture.baek.with_address(second_instance.address).connect_socket().await;

    vote.cast(&fixture.ahn, YES).await.expect_success();

    let progress = socket.wait_for_event("vote:progress").await.payload;
    assert_eq!(progress["tally"]["options"][YES]["percent"], 100.0);
}

#[tokio::test]
async fn progress_event_of_a_hidden_tally_has_participation_only() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    let mut socket = fixture.manager.connect_socket().await;

    vote.cast(&fixture.ahn, YES).await.expect_success();

    let expected = json!({
        "buildingId": fixture.building.id,
        "voteId": vote.id,
        "participation": { "percent": 66.7, "ballotCount": 1, "voterCount": 2, "ownerCount": 2, "totalArea": 150.0 },
        "tally": null,
    });
    assert_eq!(socket.wait_for_event("vote:progress").await.payload, expected);
}

/// Returns the names of the events up to the one that reports `ballot_count` ballots.
async fn collect_event_names(socket: &mut TestSocket, ballot_count: usize) -> Vec<String> {
    let mut names = Vec::new();
    loop {
        let event = socket.receive_event().await;
        names.push(event.name);
        if event.payload["participation"]["ballotCount"] == ballot_count {
            return names;
        }
    }
}

#[tokio::test]
async fn burst_of_ballots_is_batched_and_triggers_no_refetch() {
    let fixture = Fixture::start().await;
    let owners = fixture.add_owners(30).await;
    let mut socket = fixture.manager.connect_socket().await;
    let vote = fixture.create_vote(json!({ "showLiveTally": true })).await;
    socket.wait_for_event("resource:changed").await;

    futures_util::future::join_all(owners.iter().map(|owner| vote.cast(owner, YES))).await;

    let names = collect_event_names(&mut socket, owners.len()).await;
    assert!(names.len() < 10, "{names:?}");
    assert!(names.iter().all(|name| name == "vote:progress"), "{names:?}");
}
