mod ballots;
mod cases;
mod closing;
mod drafts;
mod electorate;
mod notifications;
mod privacy;
mod races;
mod recorded_ballots;
mod report;
mod resolutions;

use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{PASSWORD, TestApp, TestBuilding, TestClient, TestResponse};

const YES: usize = 0;
const NO: usize = 1;
const FOR: usize = 0;
const AGAINST: usize = 1;

/// A building whose owners Ahn and Baek hold 100 m² and 50 m².
struct Fixture {
    app: TestApp,
    building: TestBuilding,
    manager: TestClient,
    ahn: TestClient,
    baek: TestClient,
}

impl Fixture {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let building = app.create_building().await;
        Self {
            manager: building.manager.clone(),
            ahn: building.add_owner("Ahn", 100.0).await,
            baek: building.add_owner("Baek", 50.0).await,
            app,
            building,
        }
    }

    async fn open_area_vote(&self) -> TestVote {
        self.create_vote(json!({})).await
    }

    async fn open_resolution(&self) -> TestVote {
        self.create_vote(json!({ "kind": "resolution", "rule": "ordinary" })).await
    }

    async fn create_vote(&self, overrides: Value) -> TestVote {
        TestVote::create(&self.manager, overrides).await
    }

    async fn add_owners(&self, count: usize) -> Vec<TestClient> {
        let mut owners = Vec::new();
        for index in 0..count {
            owners.push(self.building.add_owner(&format!("Owner {index}"), 10.0).await);
        }
        owners
    }

    async fn find_owner_id(&self, name: &str) -> Uuid {
        sqlx::query_scalar("SELECT id FROM owners WHERE name = $1")
            .bind(name)
            .fetch_one(&self.app.pool)
            .await
            .unwrap()
    }

    async fn count_ballots(&self) -> i64 {
        self.app.count_rows("SELECT count(*) FROM ballots").await
    }

    /// Moves every open vote's deadline into the past. The close job stays scheduled for the
    /// original deadline, as if the job workers had stopped.
    async fn expire_votes(&self) {
        self.app.execute_sql("UPDATE votes SET deadline = now() WHERE status = 'open'").await;
    }

    /// Links the owner record `name` to a new account.
    async fn link_new_account(&self, name: &str) -> TestClient {
        let member = self.building.add_tenant(name).await;
        sqlx::query("UPDATE owners SET membership_id = $2 WHERE name = $1")
            .bind(name)
            .bind(member.membership_id)
            .execute(&self.app.pool)
            .await
            .unwrap();
        member
    }

    /// Adds a unit held by `(owner name, numerator, denominator)`, creating missing owner records.
    async fn add_unit(&self, number: &str, area: i32, shares: &[(&str, i32, i32)]) {
        let unit_id: Uuid = sqlx::query_scalar("INSERT INTO units (building_id, number, floor, exclusive_area) VALUES ($1, $2, 1, $3) RETURNING id")
            .bind(self.building.id)
            .bind(number)
            .bind(area)
            .fetch_one(&self.app.pool)
            .await
            .unwrap();
        for (name, numerator, denominator) in shares {
            sqlx::query(
                "WITH created AS (
                     INSERT INTO owners (building_id, name) SELECT $1, $3
                     WHERE NOT EXISTS (SELECT FROM owners WHERE name = $3) RETURNING id
                 )
                 INSERT INTO ownerships (building_id, unit_id, owner_id, share_numerator, share_denominator)
                 SELECT $1, $2, id, $4, $5 FROM (SELECT id FROM created UNION SELECT id FROM owners WHERE name = $3) AS owner",
            )
            .bind(self.building.id)
            .bind(unit_id)
            .bind(name)
            .bind(numerator)
            .bind(denominator)
            .execute(&self.app.pool)
            .await
            .unwrap();
        }
    }
}

/// Returns the request for an open Yes/No area vote, with the fields of `overrides` replaced.
fn build_request(overrides: Value) -> Value {
    let mut request = json!({
        "title": "Repaint the lobby",
        "description": "Work would start in May.",
        "options": [{ "label": "Yes" }, { "label": "No" }],
        "deadline": Utc::now() + TimeDelta::days(7),
        "thresholdPct": 50,
        "showLiveTally": false,
        "status": "open",
    });
    for (key, value) in overrides.as_object().unwrap() {
        request[key] = value.clone();
    }
    request
}

async fn delete_account(client: &TestClient) {
    let body = json!({ "password": PASSWORD, "deleteContent": true });
    client.send_json(reqwest::Method::DELETE, "/me", body).await.expect_success();
}

fn collect_field(page: &Value, field: &str) -> Value {
    page["items"].as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}

struct TestVote {
    id: Uuid,
    path: String,
    option_ids: Vec<Value>,
}

impl TestVote {
    async fn create(manager: &TestClient, overrides: Value) -> Self {
        let vote = manager.post("B/votes", build_request(overrides)).await.expect_success();
        let id = serde_json::from_value(vote["id"].clone()).unwrap();
        let options = vote["options"].as_array().unwrap();
        Self {
            id,
            path: format!("B/votes/{id}"),
            option_ids: options.iter().map(|option| option["id"].clone()).collect(),
        }
    }

    async fn fetch(&self, client: &TestClient) -> Value {
        client.get(&self.path).await.expect_success()
    }

    async fn fetch_voters(&self, manager: &TestClient, query: &str) -> Value {
        manager.get(&format!("{}/voters?{query}", self.path)).await.expect_success()
    }

    async fn cast(&self, client: &TestClient, option_index: usize) -> TestResponse {
        client
            .post(
                &format!("{}/ballots", self.path),
                json!({ "optionId": self.option_ids[option_index] }),
            )
            .await
    }

    /// Sends a POST with no input to the sub-resource `action`.
    async fn post(&self, client: &TestClient, action: &str) -> TestResponse {
        client.post(&format!("{}/{action}", self.path), json!({})).await
    }

    async fn close(&self, manager: &TestClient) -> Value {
        self.post(manager, "close").await.expect_success()
    }
}
