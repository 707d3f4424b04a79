use serde_json::{Value, json};

use super::{FOR, Fixture, TestVote, build_request, collect_field};

async fn preview_resolution(fixture: &Fixture, excluded_owner_ids: Value) -> Value {
    let request = json!({ "kind": "resolution", "excludedOwnerIds": excluded_owner_ids });
    fixture.manager.post("B/electorate-previews", request).await.expect_success()
}

async fn open_resolution_without_ahn(fixture: &Fixture) -> TestVote {
    let exclusions = json!([{ "ownerId": fixture.find_owner_id("Ahn").await, "reason": "Bidder" }]);
    fixture
        .create_vote(json!({ "kind": "resolution", "rule": "ordinary", "exclusions": exclusions }))
        .await
}

#[tokio::test]
async fn preview_lists_units_that_cannot_vote() {
    let fixture = Fixture::start().await;
    fixture.add_unit("101", 80, &[("Cho", 1, 2), ("Do", 1, 2)]).await;
    fixture.add_unit("102", 20, &[]).await;

    let preview = preview_resolution(&fixture, json!([])).await;

    assert_eq!(
        [&preview["ownerCount"], &preview["voterCount"], &preview["totalArea"]],
        [&json!(4), &json!(2), &json!(250.0)]
    );
    assert_eq!(collect_field(&preview["unrepresentedUnits"], "ownerNames"), json!(["Cho, Do"]));
    assert_eq!(collect_field(&preview["unregisteredUnits"], "unitLabel"), json!(["102"]));
}

#[tokio::test]
async fn preview_applies_exclusions() {
    let fixture = Fixture::start().await;

    let preview = preview_resolution(&fixture, json!([fixture.find_owner_id("Ahn").await])).await;

    assert_eq!((&preview["ownerCount"], &preview["totalArea"]), (&json!(1), &json!(50.0)));
}

#[tokio::test]
async fn excluded_owner_leaves_both_denominators() {
    let fixture = Fixture::start().await;
    let vote = open_resolution_without_ahn(&fixture).await;

    vote.cast(&fixture.baek, FOR).await.expect_success();

    let resolution = vote.close(&fixture.manager).await["tally"]["resolution"].take();
    assert_eq!([&resolution["owners"]["percent"], &resolution["area"]["percent"]], [100.0, 100.0]);
}

#[tokio::test]
async fn excluded_owner_cannot_vote_and_is_told_why() {
    let fixture = Fixture::start().await;
    let vote = open_resolution_without_ahn(&fixture).await;

    vote.cast(&fixture.ahn, FOR).await.expect_error(403, "not_a_voter");

    let seen = vote.fetch(&fixture.ahn).await;
    assert_eq!([&seen["myEligibility"], &seen["myExclusionReason"]], ["excluded", "Bidder"]);
}

#[tokio::test]
async fn exclusions_are_listed_for_managers_only() {
    let fixture = Fixture::start().await;

    let vote = open_resolution_without_ahn(&fixture).await;

    assert_eq!(vote.fetch(&fixture.manager).await["exclusions"][0]["ownerName"], "Ahn");
    assert_eq!(vote.fetch(&fixture.baek).await["exclusions"], json!([]));
}

#[tokio::test]
async fn excluding_another_buildings_owner_is_refused() {
    let fixture = Fixture::start().await;
    fixture.app.create_building().await.add_owner("Stranger", 10.0).await;
    let exclusions =
        json!([{ "ownerId": fixture.find_owner_id("Stranger").await, "reason": "Bidder" }]);
    let request =
        build_request(json!({ "kind": "resolution", "rule": "bylaws", "exclusions": exclusions }));

    fixture.manager.post("B/votes", request).await.expect_error(422, "invalid_input");

    assert_eq!(fixture.app.count_rows("SELECT count(*) FROM votes").await, 0);
}

#[tokio::test]
async fn only_the_appointed_representative_votes_a_co_owned_unit() {
    let fixture = Fixture::start().await;
    fixture.add_unit("101", 80, &[("Cho", 1, 2), ("Do", 1, 2)]).await;
    fixture.app.execute_sql("UPDATE units SET representative_owner_id = (SELECT id FROM owners WHERE name = 'Do') WHERE number = '101'").await;
    let (cho, representative) =
        (fixture.link_new_account("Cho").await, fixture.link_new_account("Do").await);
    let vote = fixture.open_resolution().await;

    vote.cast(&cho, FOR).await.expect_error(403, "not_a_voter");

    assert_eq!(vote.fetch(&cho).await["myEligibility"], "represented");
    assert_eq!(vote.cast(&representative, FOR).await.expect_success()["weight"], 80.0);
}

#[tokio::test]
async fn co_owner_without_a_representative_is_told_why() {
    let fixture = Fixture::start().await;
    fixture.add_unit("101", 80, &[("Cho", 1, 2), ("Do", 1, 2)]).await;
    let cho = fixture.link_new_account("Cho").await;

    let vote = fixture.open_resolution().await;

    assert_eq!(vote.fetch(&cho).await["myEligibility"], "noRepresentative");
}

#[tokio::test]
async fn manager_lists_owners_who_have_not_voted() {
    let fixture = Fixture::start().await;
    fixture.add_unit("101", 30, &[("Cho", 1, 1)]).await;
    let vote = fixture.open_resolution().await;
    vote.cast(&fixture.ahn, FOR).await.expect_success();

    let page = vote.fetch_voters(&fixture.manager, "hasVoted=false").await;

    assert_eq!(collect_field(&page, "name"), json!(["Cho", "Baek"]));
    assert_eq!(collect_field(&page, "hasAccount"), json!([false, true]));
}

#[tokio::test]
async fn voters_are_found_by_name_or_unit() {
    let fixture = Fixture::start().await;
    fixture.add_unit("B101", 30, &[("Cho", 1, 1)]).await;
    let vote = fixture.open_resolution().await;

    for query in ["search=cho", "search=b10"] {
        assert_eq!(
            collect_field(&vote.fetch_voters(&fixture.manager, query).await, "name"),
            json!(["Cho"])
        );
    }
}

#[tokio::test]
async fn voter_list_continues_at_its_cursor() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_resolution().await;
    let first = vote.fetch_voters(&fixture.manager, "limit=1").await;

    let second = vote
        .fetch_voters(
            &fixture.manager,
            &format!("cursor={}", first["nextCursor"].as_str().unwrap()),
        )
        .await;

    assert_eq!(collect_field(&second, "name"), json!(["Baek"]));
}

#[tokio::test]
async fn exclusion_of_a_record_without_units_stops_the_opening() {
    let fixture = Fixture::start().await;
    let owner_id = fixture.manager.post("B/owners", json!({ "name": "Seller" })).await.expect_id();
    let exclusions = json!([{ "ownerId": owner_id, "reason": "Bidder" }]);
    let request = super::build_request(
        json!({ "kind": "resolution", "rule": "ordinary", "exclusions": exclusions }),
    );

    fixture.manager.post("B/votes", request).await.expect_error(409, "excluded_owner_has_no_unit");

    assert_eq!(fixture.manager.get("B/votes").await.body["items"], json!([]));
}
