//! Runs tests/cases/tally.json through the HTTP API, from the register to the result.

use std::collections::BTreeMap;

use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use super::TestVote;
use crate::support::{TestApp, TestBuilding, TestClient};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Case {
    name: String,
    kind: String,
    rule: Option<String>,
    units: Vec<CaseUnit>,
    #[serde(default = "list_resolution_options")]
    options: Vec<String>,
    ballots: BTreeMap<String, String>,
    threshold_pct: Option<f64>,
    expected: Value,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CaseUnit {
    exclusive_area: f64,
    shares: BTreeMap<String, String>,
}

fn list_resolution_options() -> Vec<String> {
    ["for", "against", "abstain"].map(String::from).to_vec()
}

fn load_cases(kind: &str) -> Vec<Case> {
    let mut cases: Vec<Case> =
        serde_json::from_str(include_str!("../../cases/tally.json")).unwrap();
    cases.retain(|case| case.kind == kind);
    assert!(!cases.is_empty(), "no case has kind {kind}");
    cases
}

fn parse_share(text: &str) -> Value {
    let (numerator, denominator) = text.split_once('/').unwrap_or((text, "1"));
    json!({ "numerator": numerator.parse::<i32>().unwrap(), "denominator": denominator.parse::<i32>().unwrap() })
}

/// Returns each owner's client and owner id, by name.
async fn register_units(
    building: &TestBuilding,
    units: &[CaseUnit],
) -> BTreeMap<String, (TestClient, Uuid)> {
    let manager = &building.manager;
    let mut owners = BTreeMap::new();
    for (index, unit) in units.iter().enumerate() {
        let mut ownerships = Vec::new();
        for (name, share) in &unit.shares {
            if !owners.contains_key(name) {
                let member = building.add_tenant(name).await;
                let request = json!({ "name": name, "membershipId": member.membership_id });
                owners.insert(
                    name.clone(),
                    (member, manager.post("B/owners", request).await.expect_id()),
                );
            }
            ownerships.push(json!({ "ownerId": owners[name].1, "share": parse_share(share) }));
        }
        let request = json!({ "number": (101 + index).to_string(), "floor": 1, "exclusiveArea": unit.exclusive_area });
        let unit_id = manager.post("B/units", request).await.expect_id();
        manager
            .put(&format!("B/units/{unit_id}/ownerships"), json!({ "ownerships": ownerships }))
            .await
            .expect_success();
    }
    owners
}

/// Returns the tally of the closed vote.
async fn run_case(app: &TestApp, case: &Case) -> Value {
    let building = app.create_building().await;
    let owners = register_units(&building, &case.units).await;
    let options: Value = case.options.iter().map(|label| json!({ "label": label })).collect();
    let overrides = json!({ "kind": case.kind, "rule": case.rule, "options": options, "thresholdPct": case.threshold_pct });
    let vote = TestVote::create(&building.manager, overrides).await;
    for (name, choice) in &case.ballots {
        let option_index = case.options.iter().position(|label| label == choice).unwrap();
        vote.cast(&owners[name].0, option_index).await.expect_success();
    }
    vote.close(&building.manager).await;
    vote.fetch(&building.manager).await["tally"].take()
}

#[tokio::test]
async fn area_cases_give_the_expected_results() {
    let app = TestApp::start().await;
    for case in load_cases("area") {
        let tally = run_case(&app, &case).await;

        for (index, label) in case.options.iter().enumerate() {
            let expected = case.expected["percents"][label].as_f64();
            assert_eq!(tally["options"][index]["percent"].as_f64(), expected, "{}", case.name);
        }
        assert_eq!(tally["participationPct"], case.expected["participationPct"], "{}", case.name);
        assert_eq!(tally["passed"], case.expected["passed"], "{}", case.name);
    }
}

#[tokio::test]
async fn resolution_cases_give_the_expected_results() {
    let app = TestApp::start().await;
    for case in load_cases("resolution") {
        let tally = run_case(&app, &case).await;

        let actual = json!({
            "ownerPct": tally["resolution"]["owners"]["percent"],
            "areaPct": tally["resolution"]["area"]["percent"],
            "passed": tally["passed"],
        });
        assert_eq!(actual, case.expected, "{}", case.name);
    }
}
