//! Text of a forbidden source reaches neither an answer nor the model.

use chrono::{Days, Utc};
use serde_json::json;
use uuid::Uuid;

use super::fixture::{Fixture, post_question};
use super::model_server::{ModelServer, Reply};

const MARKER: &str = "xqzmarker";
const MARKED_TEXT: &str = "Rooftop barbecue xqzmarker";
/// One question for each way in which the assistant retrieves.
const QUESTIONS: [&str; 6] = [
    "Is there a rooftop barbecue?",
    "What's coming up?",
    "When does the vote close?",
    "Who is on the 5th floor?",
    "Who is in unit 501?",
    "Any new notices?",
];

struct Scenario {
    fixture: Fixture,
    model: ModelServer,
    /// A Seoul time in the coming days.
    upcoming_time: String,
}

impl Scenario {
    /// The model fails, so that a reply holds the extractive answer and the model is sent passages.
    async fn create() -> Self {
        let model = ModelServer::start(Reply::ServerError).await;
        let fixture = model.create_fixture(60).await;
        let upcoming_time = format!("{} 12:00", Utc::now().date_naive() + Days::new(3));
        Self { fixture, model, upcoming_time }
    }

    async fn add_marked_notice(&self) {
        self.fixture.add_notice(MARKED_TEXT, MARKED_TEXT, Some(&self.upcoming_time)).await;
    }

    async fn add_marked_event(&self, owner_id: Option<Uuid>) {
        self.fixture.add_event(owner_id, MARKED_TEXT, &self.upcoming_time).await;
    }

    /// Returns whether any reply, and whether any request to the model, holds the marker.
    async fn find_marker(&self) -> (bool, bool) {
        let mut replies = Vec::new();
        for question in QUESTIONS {
            replies.push(post_question(&self.fixture.tenant, question).await.expect_success());
        }
        let model_requests = self.model.list_requests();
        (
            json!(replies).to_string().contains(MARKER),
            json!(model_requests).to_string().contains(MARKER),
        )
    }

    /// Asserts that the marker is found until `statement` has run, and never after it.
    async fn assert_hidden_by(&self, statement: &'static str) {
        assert_eq!(self.find_marker().await, (true, true), "the source was never retrieved");
        self.fixture.app.execute_sql(statement).await;
        self.model.clear_requests();
        assert_eq!(self.find_marker().await, (false, false));
    }
}

#[tokio::test]
async fn never_reads_a_draft_notice() {
    let scenario = Scenario::create().await;
    scenario.add_marked_notice().await;

    scenario.assert_hidden_by("UPDATE notices SET status = 'draft'").await;
}

#[tokio::test]
async fn never_reads_a_deleted_notice() {
    let scenario = Scenario::create().await;
    scenario.add_marked_notice().await;

    scenario.assert_hidden_by("UPDATE notices SET status = 'deleted'").await;
}

#[tokio::test]
async fn never_reads_a_hidden_post() {
    let scenario = Scenario::create().await;
    scenario.fixture.add_post(MARKED_TEXT).await;

    scenario.assert_hidden_by("UPDATE posts SET status = 'hidden'").await;
}

#[tokio::test]
async fn never_reads_a_deleted_post() {
    let scenario = Scenario::create().await;
    scenario.fixture.add_post(MARKED_TEXT).await;

    scenario.assert_hidden_by("UPDATE posts SET status = 'deleted'").await;
}

#[tokio::test]
async fn never_reads_a_deleted_event() {
    let scenario = Scenario::create().await;
    scenario.add_marked_event(None).await;

    scenario.assert_hidden_by("UPDATE calendar_events SET is_deleted = true").await;
}

#[tokio::test]
async fn never_reads_the_event_of_another_person() {
    let scenario = Scenario::create().await;
    scenario.add_marked_event(Some(scenario.fixture.tenant.user_id)).await;

    scenario
        .assert_hidden_by("UPDATE calendar_events SET owner_id = (SELECT user_id FROM memberships WHERE role = 'manager')")
        .await;
}

#[tokio::test]
async fn never_reads_a_draft_or_cancelled_vote() {
    let scenario = Scenario::create().await;
    for status in ["draft", "cancelled"] {
        scenario.fixture.add_vote(MARKED_TEXT, &scenario.upcoming_time, status).await;
    }

    assert_eq!(scenario.find_marker().await, (false, false));
}

#[tokio::test]
async fn never_reads_another_building() {
    let mut scenario = Scenario::create().await;
    scenario.fixture.building = scenario.fixture.app.create_building().await;
    scenario.add_marked_notice().await;
    scenario.add_marked_event(None).await;
    scenario.fixture.add_post(MARKED_TEXT).await;
    scenario.fixture.add_company(MARKED_TEXT, 5, MARKED_TEXT).await;
    scenario.fixture.add_vote(MARKED_TEXT, &scenario.upcoming_time, "open").await;

    assert_eq!(scenario.find_marker().await, (false, false));
}

#[tokio::test]
async fn never_reads_a_message() {
    let scenario = Scenario::create().await;
    let Fixture { building, tenant, .. } = &scenario.fixture;
    let conversation_id = building
        .manager
        .post("B/conversations", json!({ "userId": tenant.user_id }))
        .await
        .expect_id();
    let message =
        json!({ "id": Uuid::new_v4(), "conversationId": conversation_id, "body": MARKED_TEXT });
    building.manager.connect_socket().await.emit("message:send", message).await;
    assert_eq!(scenario.fixture.app.count_rows("SELECT count(*) FROM messages").await, 1);

    assert_eq!(scenario.find_marker().await, (false, false));
}
