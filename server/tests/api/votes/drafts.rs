use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};

use super::{Fixture, build_request, collect_field};

async fn assert_refused(overrides: &[Value], code: &str) {
    let fixture = Fixture::start().await;
    for overrides in overrides {
        fixture
            .manager
            .post("B/votes", build_request(overrides.clone()))
            .await
            .expect_error(422, code);
    }
    assert_eq!(fixture.app.count_rows("SELECT count(*) FROM votes").await, 0);
}

fn build_options(count: usize) -> Value {
    json!({ "options": (0..count).map(|index| json!({ "label": index.to_string() })).collect::<Value>() })
}

#[tokio::test]
async fn option_count_outside_2_to_10_is_refused() {
    assert_refused(&[build_options(1), build_options(11)], "invalid_option_count").await;
}

#[tokio::test]
async fn ten_options_keep_their_order() {
    let fixture = Fixture::start().await;

    let vote = fixture.create_vote(build_options(10)).await.fetch(&fixture.ahn).await;

    let labels: Vec<_> =
        vote["options"].as_array().unwrap().iter().map(|option| &option["label"]).collect();
    assert_eq!(labels, ["0", "1", "2", "3", "4", "5", "6", "7", "8", "9"]);
}

#[tokio::test]
async fn duplicate_options_are_refused() {
    assert_refused(
        &[json!({ "options": [{ "label": "Yes" }, { "label": " Yes" }] })],
        "duplicate_option",
    )
    .await;
}

#[tokio::test]
async fn threshold_outside_its_range_is_refused() {
    let overrides = [0.0, -1.0, 100.01, 66.667].map(|percent| json!({ "thresholdPct": percent }));

    assert_refused(&overrides, "invalid_threshold").await;
}

#[tokio::test]
async fn opening_with_a_past_deadline_is_refused() {
    assert_refused(&[json!({ "deadline": Utc::now() - TimeDelta::minutes(1) })], "deadline_passed")
        .await;
}

#[tokio::test]
async fn resolution_without_a_rule_is_refused() {
    assert_refused(&[json!({ "kind": "resolution" })], "rule_required").await;
}

#[tokio::test]
async fn draft_is_visible_to_managers_only() {
    let fixture = Fixture::start().await;

    let draft = fixture.create_vote(json!({ "status": "draft" })).await;

    fixture.ahn.get(&draft.path).await.expect_error(404, "not_found");
    assert_eq!(fixture.ahn.get("B/votes?status=draft").await.expect_success()["items"], json!([]));
    let page = fixture.manager.get("B/votes?status=draft").await.expect_success();
    assert_eq!(collect_field(&page, "id"), json!([draft.id]));
}

#[tokio::test]
async fn edited_draft_opens_with_the_register_at_that_moment() {
    let fixture = Fixture::start().await;
    let draft = fixture.create_vote(json!({ "status": "draft" })).await;
    let buyer = fixture.building.add_owner("Cho", 25.0).await;

    fixture
        .manager
        .put(&draft.path, build_request(json!({ "title": "Final wording" })))
        .await
        .expect_success();

    let vote = draft.fetch(&buyer).await;
    assert_eq!((&vote["title"], &vote["myVotingPower"]), (&json!("Final wording"), &json!(25.0)));
}

#[tokio::test]
async fn draft_can_be_deleted() {
    let fixture = Fixture::start().await;
    let draft = fixture.create_vote(json!({ "status": "draft" })).await;

    fixture.manager.delete(&draft.path).await.expect_success();

    fixture.manager.get(&draft.path).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn open_vote_cannot_be_edited_or_deleted() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    let expected = vote.fetch(&fixture.manager).await;

    let edit = fixture.manager.put(&vote.path, build_request(json!({ "title": "Other" }))).await;
    let deletion = fixture.manager.delete(&vote.path).await;

    edit.expect_error(409, "vote_not_draft");
    deletion.expect_error(409, "vote_not_draft");
    assert_eq!(vote.fetch(&fixture.manager).await, expected);
}

#[tokio::test]
async fn open_votes_are_paged_by_nearest_deadline() {
    let fixture = Fixture::start().await;
    for days in [3, 1, 2] {
        fixture.create_vote(json!({ "title": days.to_string(), "deadline": Utc::now() + TimeDelta::days(days) })).await;
    }

    let first = fixture.ahn.get("B/votes?status=open&limit=2").await.expect_success();
    let cursor = first["nextCursor"].as_str().unwrap();
    let second =
        fixture.ahn.get(&format!("B/votes?status=open&cursor={cursor}")).await.expect_success();

    assert_eq!(collect_field(&first, "title"), json!(["1", "2"]));
    assert_eq!(collect_field(&second, "title"), json!(["3"]));
}

#[tokio::test]
async fn another_buildings_vote_is_not_found() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    let foreign_manager = fixture.app.create_building().await.manager;

    foreign_manager.get(&vote.path).await.expect_error(404, "not_found");
    foreign_manager.get(&format!("{}/voters", vote.path)).await.expect_error(404, "not_found");
    foreign_manager.put(&vote.path, build_request(json!({}))).await.expect_error(404, "not_found");
    vote.cast(&foreign_manager, 0).await.expect_error(404, "not_found");
    for action in ["close", "cancel", "reminders", "report-emails"] {
        vote.post(&foreign_manager, action).await.expect_error(404, "not_found");
    }
    assert_eq!(vote.fetch(&fixture.manager).await["status"], "open");
}
