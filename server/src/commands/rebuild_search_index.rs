//! `madang-server rebuild-search-index`

use serde::Serialize;
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::search::build_document_vector;

const BATCH_SIZE: i64 = 200;

/// Each table, with SQL for the title and the body that its handlers index.
const INDEXED_TABLES: [(&str, &str, &str); 5] = [
    ("notices", "title", "body"),
    ("posts", "''", "body"),
    ("companies", "name", r"concat_ws(E'\n', industry, unit_number, description)"),
    ("listings", "title", "description"),
    ("calendar_events", "title", "coalesce(note, '')"),
];

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    row_count: usize,
}

/// Locks one batch at a time, so that it can run while the server does.
pub async fn run(pool: &PgPool) -> anyhow::Result<Report> {
    let mut row_count = 0;
    for (table, title, body) in INDEXED_TABLES {
        let select = format!(
            "SELECT id, {title}, {body} FROM {table} WHERE id > $1 ORDER BY id LIMIT $2 FOR NO KEY UPDATE"
        );
        let update = format!(
            "UPDATE {table} SET search_vector = batch.vector::tsvector
             FROM unnest($1::uuid[], $2::text[]) AS batch (id, vector) WHERE {table}.id = batch.id"
        );
        let mut last_id = Uuid::nil();
        loop {
            let mut transaction = pool.begin().await?;
            let rows: Vec<(Uuid, String, String)> = sqlx::query_as(AssertSqlSafe(select.as_str()))
                .bind(last_id)
                .bind(BATCH_SIZE)
                .fetch_all(&mut *transaction)
                .await?;
            let (ids, vectors): (Vec<Uuid>, Vec<String>) = rows
                .iter()
                .map(|(id, title, body)| (*id, build_document_vector(title, body)))
                .unzip();
            let Some(id) = ids.last() else { break };
            sqlx::query(AssertSqlSafe(update.as_str()))
                .bind(&ids)
                .bind(&vectors)
                .execute(&mut *transaction)
                .await?;
            transaction.commit().await?;
            last_id = *id;
            row_count += ids.len();
        }
    }
    Ok(Report { row_count })
}
