//! A building whose content is inserted directly, so that a test chooses its dates and status.

use chrono::{DateTime, Utc};
use madang_server::assistant::{Answer, answer_question};
use madang_server::auth::{Member, Role};
use madang_server::search::build_document_vector;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, TestBuilding, TestClient, TestResponse};

/// Wednesday, 00:30 in Seoul, while it is still Tuesday in UTC.
const NOW: &str = "2027-03-10T00:30:00+09:00";

pub struct Fixture {
    pub app: TestApp,
    pub building: TestBuilding,
    pub tenant: TestClient,
}

pub async fn post_question(client: &TestClient, question: &str) -> TestResponse {
    client
        .post("/assistant", json!({ "buildingId": client.building_id, "question": question }))
        .await
}

/// Parses a Seoul time such as `2027-03-20 09:00`.
fn parse_local_time(text: &str) -> DateTime<Utc> {
    format!("{text}:00+09:00").parse().unwrap()
}

impl Fixture {
    pub async fn create() -> Self {
        Self::create_with_flags(&[]).await
    }

    pub async fn create_with_flags(flags: &[&str]) -> Self {
        let app = TestApp::start_with_flags(flags).await;
        let building = app.create_building().await;
        let tenant = building.add_tenant("Tenant").await;
        Self { app, building, tenant }
    }

    /// Answers the tenant's `question` at the fixed instant [`NOW`].
    pub async fn ask(&self, question: &str) -> Answer {
        let member = Member {
            user_id: self.tenant.user_id,
            building_id: self.building.id,
            membership_id: self.tenant.membership_id,
            role: Role::Tenant,
            company_id: None,
            time_zone: chrono_tz::Asia::Seoul,
        };
        answer_question(&self.app.pool, None, &member, question, NOW.parse().unwrap())
            .await
            .unwrap()
    }

    pub async fn list_cited_ids(&self, question: &str) -> Vec<Uuid> {
        self.ask(question).await.sources.iter().map(|source| source.id).collect()
    }

    pub async fn add_notice(&self, title: &str, body: &str, event_start: Option<&str>) -> Uuid {
        sqlx::query_scalar(
            "INSERT INTO notices (building_id, title, body, type, status, published_at, event_start, search_vector)
             VALUES ($1, $2, $3, 'general', 'published', '2027-03-01', $4, $5::tsvector) RETURNING id",
        )
        .bind(self.building.id)
        .bind(title)
        .bind(body)
        .bind(event_start.map(parse_local_time))
        .bind(build_document_vector(title, body))
        .fetch_one(&self.app.pool)
        .await
        .unwrap()
    }

    pub async fn add_post(&self, body: &str) -> Uuid {
        sqlx::query_scalar(
            "INSERT INTO posts (id, building_id, body, created_at, search_vector)
             VALUES (gen_random_uuid(), $1, $2, '2027-03-09', $3::tsvector) RETURNING id",
        )
        .bind(self.building.id)
        .bind(body)
        .bind(build_document_vector("", body))
        .fetch_one(&self.app.pool)
        .await
        .unwrap()
    }

    pub async fn add_company(&self, name: &str, floor: i32, description: &str) -> Uuid {
        sqlx::query_scalar(
            "INSERT INTO companies (building_id, name, floor, unit_number, description, search_vector)
             VALUES ($1, $2, $3, $3 || '01', $4, $5::tsvector) RETURNING id",
        )
        .bind(self.building.id)
        .bind(name)
        .bind(floor)
        .bind(description)
        .bind(build_document_vector(name, description))
        .fetch_one(&self.app.pool)
        .await
        .unwrap()
    }

    /// `owner_id` is `None` for a building event.
    pub async fn add_event(&self, owner_id: Option<Uuid>, title: &str, start: &str) -> Uuid {
        sqlx::query_scalar(
            "INSERT INTO calendar_events (id, building_id, owner_id, title, start_at, end_at, search_vector)
             VALUES (gen_random_uuid(), $1, $2, $3, $4, $4 + interval '1 hour', $5::tsvector) RETURNING id",
        )
        .bind(self.building.id)
        .bind(owner_id)
        .bind(title)
        .bind(parse_local_time(start))
        .bind(build_document_vector(title, ""))
        .fetch_one(&self.app.pool)
        .await
        .unwrap()
    }

    pub async fn add_vote(&self, title: &str, deadline: &str, status: &str) -> Uuid {
        sqlx::query_scalar(
            "INSERT INTO votes (building_id, title, deadline, status)
             VALUES ($1, $2, $3, $4::vote_status) RETURNING id",
        )
        .bind(self.building.id)
        .bind(title)
        .bind(parse_local_time(deadline))
        .bind(status)
        .fetch_one(&self.app.pool)
        .await
        .unwrap()
    }
}
