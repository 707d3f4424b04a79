use serde_json::json;

use super::{AGAINST, FOR, Fixture, NO, TestVote, YES};

struct Report {
    html: String,
    csv: String,
}

/// Closes `vote` and returns the attachments that the manager receives.
async fn receive_report(fixture: &Fixture, vote: &TestVote) -> Report {
    vote.close(&fixture.manager).await;
    vote.post(&fixture.manager, "report-emails").await.expect_success();
    let mail = fixture.app.smtp.wait_for_mail(&fixture.manager.email).await;
    let read_attachment = |file_name: &str| {
        let (_, content) = mail.attachments.iter().find(|(name, _)| name == file_name).unwrap();
        String::from_utf8(content.clone()).unwrap()
    };
    Report { html: read_attachment("result.html"), csv: read_attachment("electorate.csv") }
}

#[tokio::test]
async fn area_page_has_the_rule_totals_and_signature_lines() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.ahn, NO).await.expect_success();
    vote.cast(&fixture.baek, YES).await.expect_success();

    let html = receive_report(&fixture, &vote).await.html;

    for expected in
        ["Adopted: No", "at least 50%", "<td>No</td><td>66.7%</td>", "150 m² (100.0%)", ">Chair<"]
    {
        assert!(html.contains(expected), "{expected} is missing from {html}");
    }
    assert_eq!(html.matches(">Owner<").count(), 2);
}

#[tokio::test]
async fn resolution_page_has_the_article_and_the_shortfall() {
    let fixture = Fixture::start().await;
    let vote = fixture.create_vote(json!({ "kind": "resolution", "rule": "bylaws" })).await;
    vote.cast(&fixture.ahn, FOR).await.expect_success();

    let html = receive_report(&fixture, &vote).await.html;

    for expected in ["Not adopted", "at least 3/4", "art. 29(1)", "50.0%", "66.7%", "12.5 m²"] {
        assert!(html.contains(expected), "{expected} is missing from {html}");
    }
}

#[tokio::test]
async fn area_csv_has_a_byte_order_mark_and_no_choice() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;
    vote.cast(&fixture.ahn, NO).await.expect_success();

    let csv = receive_report(&fixture, &vote).await.csv;

    let expected = "\u{FEFF}Name,Status,Units,Voting power (m²),Exact voting power,Voted\r\n\
        Ahn,Eligible,9001 (100 m²),100,100 m²,Yes\r\n\
        Baek,Eligible,9002 (50 m²),50,50 m²,No\r\n";
    assert_eq!(csv, expected);
}

#[tokio::test]
async fn resolution_csv_has_choices_in_the_managers_language() {
    let fixture = Fixture::start().await;
    fixture.app.execute_sql("UPDATE users SET language = 'ko'").await;
    let vote = fixture.open_resolution().await;
    vote.cast(&fixture.ahn, AGAINST).await.expect_success();

    let csv = receive_report(&fixture, &vote).await.csv;

    assert!(csv.contains("Ahn,투표권자,9001 (100 m²),100,100 m²,예,1,반대,앱,"), "{csv}");
}

#[tokio::test]
async fn formula_in_a_name_stays_text() {
    let fixture = Fixture::start().await;
    fixture.add_unit("101", 10, &[("=SUM(A1)", 1, 1)]).await;

    let csv = receive_report(&fixture, &fixture.open_area_vote().await).await.csv;

    assert!(csv.contains("\r\n'=SUM(A1),"), "{csv}");
}

#[tokio::test]
async fn markup_in_user_text_stays_text() {
    let fixture = Fixture::start().await;
    fixture.add_unit("101", 10, &[("<b>", 1, 1)]).await;
    let exclusions = json!([{ "ownerId": fixture.find_owner_id("<b>").await, "reason": "<b>" }]);
    let overrides = json!({ "kind": "resolution", "rule": "ordinary", "title": "<b>", "description": "<b>", "exclusions": exclusions });

    let html = receive_report(&fixture, &fixture.create_vote(overrides).await).await.html;

    assert!(!html.contains("<b>"), "{html}");
    assert_eq!(html.matches("&#60;b&#62;").count(), 5);
}

#[tokio::test]
async fn open_vote_has_no_report() {
    let fixture = Fixture::start().await;
    let vote = fixture.open_area_vote().await;

    vote.post(&fixture.manager, "report-emails").await.expect_error(409, "vote_not_closed");

    fixture.app.wait_for_jobs().await;
    assert!(fixture.app.smtp.list_mails(&fixture.manager.email).is_empty());
}
