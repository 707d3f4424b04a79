//! What the assistant answers and cites when no model is configured.

use madang_server::commands::rebuild_search_index;

use super::fixture::Fixture;

const WATER_TITLE: &str = "Water tank maintenance";
const WATER_BODY: &str = "The water supply will be suspended on all floors.";

#[tokio::test]
async fn leads_with_the_date_and_cites_the_notice() {
    let fixture = Fixture::create().await;
    let notice_id = fixture.add_notice(WATER_TITLE, WATER_BODY, Some("2027-03-20 09:00")).await;

    let answer = fixture.ask("When is the water shut off?").await;

    assert!(answer.text.starts_with("Saturday, March 20 at 9:00 AM"), "{answer:?}");
    assert_eq!(answer.sources[0].id, notice_id);
}

#[tokio::test]
async fn answers_a_korean_question_about_an_english_notice_in_korean() {
    let fixture = Fixture::create().await;
    fixture.add_notice(WATER_TITLE, WATER_BODY, Some("2027-03-20 09:00")).await;

    let answer = fixture.ask("단수언제예요?").await;

    assert!(answer.text.starts_with("3월 20일(토) 오전 9시"), "{answer:?}");
}

#[tokio::test]
async fn tolerates_a_typing_error() {
    let fixture = Fixture::create().await;
    let notice_id = fixture.add_notice("승강기 점검", "1호기를 점검합니다.", None).await;

    assert_eq!(fixture.list_cited_ids("elevater inspection").await, [notice_id]);
}

#[tokio::test]
async fn prefers_an_upcoming_event_to_a_past_one() {
    let fixture = Fixture::create().await;
    fixture.add_notice("Water shut off", "The water is shut off.", Some("2026-03-21 09:00")).await;
    let upcoming_id = fixture.add_notice(WATER_TITLE, WATER_BODY, Some("2027-03-20 09:00")).await;

    assert_eq!(fixture.list_cited_ids("When is the water shut off?").await, [upcoming_id]);
}

#[tokio::test]
async fn prefers_a_notice_to_a_newer_post() {
    let fixture = Fixture::create().await;
    let notice_id =
        fixture.add_notice("Recycling", "Recycling is collected on Tuesdays.", None).await;
    fixture.add_post("Recycling is collected on Mondays.").await;

    assert_eq!(fixture.list_cited_ids("When is recycling collected?").await, [notice_id]);
}

#[tokio::test]
async fn attributes_a_post_to_the_board() {
    let fixture = Fixture::create().await;
    fixture.add_post("Found an umbrella in the lobby.").await;

    let answer = fixture.ask("Did anyone find an umbrella?").await;

    assert_eq!(answer.text, "A board post says: “Found an umbrella in the lobby.”");
}

#[tokio::test]
async fn leads_with_the_sentence_that_states_the_price() {
    let fixture = Fixture::create().await;
    fixture
        .add_notice("Fitness center", "The gym has new mats. Membership is ₩35,000.", None)
        .await;

    let answer = fixture.ask("How much is the gym?").await;

    assert!(answer.text.starts_with("Membership is ₩35,000."), "{answer:?}");
}

#[tokio::test]
async fn leads_with_the_deadline_when_it_is_not_the_date_of_the_event() {
    let fixture = Fixture::create().await;
    let body = "Join us in the lounge. Sign up by March 15.";
    fixture.add_notice("Yoga class", body, Some("2027-03-20 09:00")).await;

    let answer = fixture.ask("When do I have to sign up for yoga?").await;

    assert!(answer.text.starts_with("Sign up by March 15."), "{answer:?}");
}

#[tokio::test]
async fn finds_no_price_in_a_notice_that_states_none() {
    let fixture = Fixture::create().await;
    fixture.add_notice("Fitness center", "The gym has new mats.", None).await;

    assert!(fixture.list_cited_ids("How much is the gym?").await.is_empty());
}

#[tokio::test]
async fn says_so_when_only_a_similar_subject_is_found() {
    let fixture = Fixture::create().await;
    fixture
        .add_notice("Elevator inspection", "All elevators stop.", Some("2027-03-20 09:00"))
        .await;

    let answer = fixture.ask("When is the gas inspection?").await;

    assert!(answer.text.starts_with("I couldn't find anything"), "{answer:?}");
    assert!(answer.sources.is_empty());
}

#[tokio::test]
async fn resolves_tomorrow_in_the_zone_of_the_building() {
    let fixture = Fixture::create().await;
    fixture.add_event(None, "Flea market", "2027-03-10 12:00").await;
    fixture.add_event(Some(fixture.tenant.user_id), "Supplier call", "2027-03-11 08:00").await;

    let answer = fixture.ask("What's on tomorrow?").await;

    assert_eq!(answer.text, "Thursday, March 11: “Supplier call” (8:00 AM).");
}

#[tokio::test]
async fn lists_a_week_in_order_of_time() {
    let fixture = Fixture::create().await;
    let vote_id = fixture.add_vote("태양광 설치", "2027-03-19 18:00", "open").await;
    let notice_id = fixture.add_notice(WATER_TITLE, WATER_BODY, Some("2027-03-15 09:00")).await;

    assert_eq!(fixture.list_cited_ids("다음 주 일정").await, [notice_id, vote_id]);
}

#[tokio::test]
async fn says_that_a_day_is_empty() {
    let fixture = Fixture::create().await;

    let answer = fixture.ask("Anything on March 3?").await;

    assert_eq!(answer.text, "Nothing is on the calendar for Wednesday, March 3.");
}

#[tokio::test]
async fn states_the_deadline_of_the_open_vote() {
    let fixture = Fixture::create().await;
    fixture.add_vote("New gates", "2027-01-20 18:00", "closed").await;
    fixture.add_vote("Solar panels", "2027-03-19 18:00", "open").await;

    let answer = fixture.ask("When does the vote close?").await;

    assert_eq!(answer.text, "Voting closes on Friday, March 19 at 6:00 PM for “Solar panels”.");
}

#[tokio::test]
async fn finds_a_company_by_service() {
    let fixture = Fixture::create().await;
    fixture.add_company("Jeongdo", 5, "Bookkeeping for small firms.").await;

    let answer = fixture.ask("I need an accountant").await;

    assert!(answer.text.starts_with("Jeongdo is on floor 5, unit 501."), "{answer:?}");
}

#[tokio::test]
async fn finds_a_company_by_a_misspelled_name() {
    let fixture = Fixture::create().await;
    let company_id = fixture.add_company("Pixelgrove", 8, "").await;

    assert_eq!(fixture.list_cited_ids("where is pixelgorve").await, [company_id]);
}

#[tokio::test]
async fn lists_the_companies_on_a_floor() {
    let fixture = Fixture::create().await;
    fixture.add_company("Formlayer", 3, "").await;
    let company_id = fixture.add_company("Jeongdo", 5, "").await;

    assert_eq!(fixture.list_cited_ids("Which companies are on the 5th floor?").await, [company_id]);
}

#[tokio::test]
async fn finds_an_old_notice_behind_thousands_that_share_a_word() {
    let fixture = Fixture::create().await;
    let notice_id = fixture.add_notice(WATER_TITLE, WATER_BODY, Some("2027-03-20 09:00")).await;
    fixture.add_notice("Water dispenser", "There is a new water dispenser.", None).await;
    fixture
        .app
        .execute_sql(
            "INSERT INTO notices (building_id, title, body, type, status, published_at, search_vector)
             SELECT building_id, title, body, type, status, '2027-03-25', search_vector
             FROM notices, generate_series(1, 3000) WHERE event_start IS NULL",
        )
        .await;

    assert_eq!(fixture.list_cited_ids("When is the water shut off?").await, [notice_id]);
}

#[tokio::test]
async fn finds_a_notice_again_after_the_index_is_rebuilt() {
    let fixture = Fixture::create().await;
    let notice_id = fixture.add_notice(WATER_TITLE, WATER_BODY, None).await;
    fixture.app.execute_sql("UPDATE notices SET search_vector = ''").await;

    rebuild_search_index::run(&fixture.app.pool).await.unwrap();

    assert_eq!(fixture.list_cited_ids("단수").await, [notice_id]);
}

#[tokio::test]
async fn answers_input_that_has_no_words_or_has_query_syntax() {
    let fixture = Fixture::create().await;
    fixture.add_notice(WATER_TITLE, WATER_BODY, None).await;

    for question in ["?!", "😀", r"zz':* & !(qq | \", "ㅋㅋ", "99월 99일", &"뷁".repeat(500)]
    {
        assert!(fixture.list_cited_ids(question).await.is_empty(), "question: {question}");
    }
}
