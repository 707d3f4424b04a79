use std::collections::HashSet;

use chrono::{TimeDelta, Utc};
use serde_json::json;
use uuid::Uuid;

use super::{Fixture, YES};

const REMINDER_JOBS: &str = "SELECT count(*) FROM apalis.jobs, votes
    WHERE convert_from(job, 'UTF8')::jsonb -> 'job' ? 'RemindVoters'
        AND deadline - run_at BETWEEN interval '23:59:59' AND interval '24 hours'";

/// Returns the recipients of the pushes that `action` causes.
async fn collect_recipients(fixture: &Fixture, action: impl AsyncFnOnce()) -> HashSet<Uuid> {
    let earlier_count = fixture.app.list_sent_pushes().await.len();
    action().await;
    let pushes = fixture.app.list_sent_pushes().await;
    pushes.into_iter().skip(earlier_count).flat_map(|push| push.user_ids).collect()
}

async fn collect_reminder_job_recipients(fixture: &Fixture) -> HashSet<Uuid> {
    collect_recipients(fixture, async || fixture.app.run_scheduled_jobs("RemindVoters").await).await
}

#[tokio::test]
async fn opening_notifies_every_other_member() {
    let fixture = Fixture::start().await;
    let tenant = fixture.building.add_tenant("Tenant").await;

    let recipients =
        collect_recipients(&fixture, async || drop(fixture.open_area_vote().await)).await;

    assert_eq!(
        recipients,
        HashSet::from([fixture.ahn.user_id, fixture.baek.user_id, tenant.user_id])
    );
}

#[tokio::test]
async fn push_holds_only_the_id_type_and_title() {
    let fixture = Fixture::start().await;
    let mut socket = fixture.ahn.connect_socket().await;

    let vote = fixture.open_area_vote().await;

    let expected = json!({ "id": vote.id, "type": "vote", "title": "Repaint the lobby" });
    assert_eq!(socket.wait_for_event("push:new").await.payload, expected);
}

#[tokio::test]
async fn draft_sends_no_push() {
    let fixture = Fixture::start().await;

    fixture.create_vote(json!({ "status": "draft" })).await;

    assert!(fixture.app.list_sent_pushes().await.is_empty());
}

#[tokio::test]
async fn unacknowledged_opening_is_emailed_to_voters_only() {
    let fixture = Fixture::start().await;
    let tenant = fixture.building.add_tenant("Tenant").await;
    fixture.open_area_vote().await;

    fixture.app.run_scheduled_jobs("MailUnacknowledgedPush").await;

    let mail = fixture.app.smtp.wait_for_mail(&fixture.ahn.email).await;
    assert_eq!(mail.subject, "[Garam Center] New vote: Repaint the lobby");
    assert!(fixture.app.smtp.list_mails(&tenant.email).is_empty());
}

#[tokio::test]
async fn reminder_is_scheduled_24_hours_before_the_deadline() {
    let fixture = Fixture::start().await;

    fixture.open_area_vote().await;

    assert_eq!(fixture.app.count_rows(REMINDER_JOBS).await, 1);
}

#[tokio::test]
async fn vote_shorter_than_24_hours_has_no_reminder() {
    let fixture = Fixture::start().await;

    fixture.create_vote(json!({ "deadline": Utc::now() + TimeDelta::hours(23) })).await;

    assert_eq!(fixture.app.count_rows(REMINDER_JOBS).await, 0);
}

#[tokio::test]
async fn reminder_reaches_only_owners_who_have_not_voted() {
    let fixture = Fixture::start().await;
    fixture.building.add_tenant("Tenant").await;
    fixture.open_area_vote().await.cast(&fixture.ahn, YES).await.expect_success();

    let recipients = collect_reminder_job_recipients(&fixture).await;

    assert_eq!(recipients, HashSet::from([fixture.baek.user_id]));
}

#[tokio::test]
async fn repeated_reminder_job_sends_nothing() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    fixture.app.run_scheduled_jobs("RemindVoters").await;

    let recipients = collect_recipients(&fixture, async || {
        madang_server::votes::remind_before_deadline(&fixture.app.state, vote.id).await.unwrap();
    })
    .await;

    assert_eq!(recipients, HashSet::new());
}

#[tokio::test]
async fn cancelled_vote_sends_no_reminder() {
    let fixture = Fixture::start().await;
    fixture.open_area_vote().await.post(&fixture.manager, "cancel").await.expect_success();

    assert_eq!(collect_reminder_job_recipients(&fixture).await, HashSet::new());
}

#[tokio::test]
async fn cancelled_vote_sends_no_fallback_mail() {
    let fixture = Fixture::start().await;
    fixture.open_area_vote().await.post(&fixture.manager, "cancel").await.expect_success();

    fixture.app.run_scheduled_jobs("MailUnacknowledgedPush").await;

    assert!(fixture.app.smtp.list_mails(&fixture.ahn.email).is_empty());
}

#[tokio::test]
async fn manager_reminds_only_owners_who_have_not_voted() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.baek, YES).await.expect_success();

    let recipients = collect_recipients(&fixture, async || {
        assert_eq!(
            vote.post(&fixture.manager, "reminders").await.expect_success()["recipientCount"],
            1
        );
    })
    .await;

    assert_eq!(recipients, HashSet::from([fixture.ahn.user_id]));
}

#[tokio::test]
async fn second_manual_reminder_within_an_hour_is_refused() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.post(&fixture.manager, "reminders").await.expect_success();

    let recipients = collect_recipients(&fixture, async || {
        vote.post(&fixture.manager, "reminders").await.expect_error(429, "reminder_limit_reached");
    })
    .await;

    assert_eq!(recipients, HashSet::new());
}
