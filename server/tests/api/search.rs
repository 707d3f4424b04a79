//! The lexemes of list search, as PostgreSQL matches them.

use madang_server::search::{build_document_vector, build_filter_query};
use sqlx::{Connection, PgConnection};

use crate::support::TestDatabase;

async fn is_found(input: &str, text: &str) -> bool {
    let database = TestDatabase::create().await;
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    sqlx::query_scalar("SELECT $1::tsvector @@ $2::tsquery")
        .bind(build_document_vector("", text))
        .bind(build_filter_query(input).unwrap())
        .fetch_one(&mut connection)
        .await
        .unwrap()
}

#[tokio::test]
async fn finds_a_korean_word_inside_a_compound() {
    assert!(is_found("주차", "지하주차장을 청소합니다").await);
}

#[tokio::test]
async fn finds_one_syllable_at_the_end_of_a_word() {
    assert!(is_found("장", "지하주차장").await);
}

#[tokio::test]
async fn finds_spaced_korean_from_unspaced_input() {
    assert!(is_found("주차요금", "주차 요금 안내").await);
}

#[tokio::test]
async fn finds_an_english_word_by_prefix_and_by_stem() {
    assert!(is_found("elevato inspections", "Elevators are inspected").await);
}

#[tokio::test]
async fn requires_every_word() {
    assert!(!is_found("water gas", "Water outage").await);
}

#[tokio::test]
async fn accepts_query_syntax_and_very_long_words() {
    let text = format!(r"it's a:*\ (b) & !c | <-> {}", "x".repeat(5000));
    assert!(is_found(&text, &text).await);
}
