//! The assistant's reads from PostgreSQL, on behalf of one member.

use chrono::{DateTime, NaiveDateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::document::{Details, Document, Schedule, SourceKind};
use super::text::date_range::DateRange;
use crate::auth::Member;
use crate::calendar::{self, CalendarItemKind};
use crate::error::ApiResult;

/// Rows of each source from which document frequencies are estimated.
pub const SAMPLE_SIZE: usize = 100;
/// Matches of each source that one index search reads.
const MAX_SCANNED_MATCHES: i64 = 1000;
/// Matches of each source that one index search returns.
pub const MAX_RETURNED_MATCHES: usize = 60;
const MAX_VOTE_COUNT: i64 = 10;
const MAX_FLOOR_COMPANY_COUNT: i64 = 100;

/// A row whose text has not been loaded.
pub struct Candidate {
    pub kind: SourceKind,
    pub id: Uuid,
    pub sort_at: DateTime<Utc>,
    /// For each term: 0 for no match, 1 for the body and 2 for the title.
    pub match_levels: Vec<i32>,
}

struct DocumentRow {
    kind: SourceKind,
    id: Uuid,
    title: String,
    body: String,
    category: String,
    floor: Option<i32>,
    unit_number: String,
    is_personal: bool,
    created_at: NaiveDateTime,
    start_at: Option<NaiveDateTime>,
    end_at: Option<NaiveDateTime>,
    is_all_day: bool,
}

impl From<DocumentRow> for Document {
    fn from(row: DocumentRow) -> Self {
        Self {
            id: row.id,
            title: row.title,
            body: row.body,
            created_at: row.created_at,
            schedule: row.start_at.map(|start| Schedule {
                start,
                end: row.end_at.unwrap_or(start),
                is_all_day: row.is_all_day,
            }),
            details: match row.kind {
                SourceKind::Notice => Details::Notice { notice_type: row.category },
                SourceKind::Post => Details::Post,
                SourceKind::Company => Details::Company {
                    industry: row.category,
                    floor: row.floor,
                    unit_number: row.unit_number,
                },
                SourceKind::Event => Details::Event { is_personal: row.is_personal },
                SourceKind::Vote => Details::Vote,
            },
        }
    }
}

#[derive(Clone, Copy)]
pub struct Store<'a> {
    pub pool: &'a PgPool,
    pub member: &'a Member,
}

impl Store<'_> {
    pub async fn sample_candidates(self, term_queries: &[String]) -> sqlx::Result<Vec<Candidate>> {
        sqlx::query_file_as!(
            Candidate,
            "src/assistant/sql/sample.sql",
            self.member.building_id,
            self.member.user_id,
            term_queries,
            SAMPLE_SIZE as i64,
        )
        .fetch_all(self.pool)
        .await
    }

    pub async fn search_candidates(
        self,
        term_queries: &[String],
        required_query: &str,
    ) -> sqlx::Result<Vec<Candidate>> {
        sqlx::query_file_as!(
            Candidate,
            "src/assistant/sql/matches.sql",
            self.member.building_id,
            self.member.user_id,
            term_queries,
            required_query,
            MAX_SCANNED_MATCHES,
            MAX_RETURNED_MATCHES as i64,
        )
        .fetch_all(self.pool)
        .await
    }

    /// Returns the readable documents among `ids`, in the order of `ids`.
    pub async fn load_documents(self, ids: &[Uuid]) -> sqlx::Result<Vec<Document>> {
        let rows = sqlx::query_file_as!(
            DocumentRow,
            "src/assistant/sql/documents.sql",
            self.member.building_id,
            self.member.user_id,
            ids,
            self.member.time_zone.name(),
        )
        .fetch_all(self.pool)
        .await?;
        Ok(rows.into_iter().map(Document::from).collect())
    }

    /// Returns the events, notice events and vote deadlines in `range`, earliest first.
    pub async fn list_scheduled_ids(self, range: DateRange) -> ApiResult<Vec<Uuid>> {
        let items = calendar::list_items(self.pool, self.member, range.first..=range.last).await?;
        Ok(items
            .into_iter()
            .filter(|item| item.kind != CalendarItemKind::NoticePublished)
            .map(|item| item.source_id.unwrap_or(item.id))
            .collect())
    }

    pub async fn list_latest_vote_ids(self) -> sqlx::Result<Vec<Uuid>> {
        sqlx::query_scalar!(
            "SELECT id FROM votes WHERE building_id = $1 AND status IN ('open', 'closed')
             ORDER BY deadline DESC LIMIT $2",
            self.member.building_id,
            MAX_VOTE_COUNT,
        )
        .fetch_all(self.pool)
        .await
    }

    pub async fn list_latest_notice_ids(self, limit: usize) -> sqlx::Result<Vec<Uuid>> {
        sqlx::query_scalar!(
            "SELECT id FROM notices WHERE building_id = $1 AND status = 'published'
             ORDER BY published_at DESC LIMIT $2",
            self.member.building_id,
            limit as i64,
        )
        .fetch_all(self.pool)
        .await
    }

    pub async fn list_company_ids(self, floor: i32) -> sqlx::Result<Vec<Uuid>> {
        sqlx::query_scalar!(
            "SELECT id FROM companies WHERE building_id = $1 AND floor = $2
             ORDER BY unit_number, name LIMIT $3",
            self.member.building_id,
            floor,
            MAX_FLOOR_COMPANY_COUNT,
        )
        .fetch_all(self.pool)
        .await
    }
}
