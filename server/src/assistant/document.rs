//! What the assistant reads. Every date and time is in the building's time zone.

use chrono::{NaiveDateTime, TimeDelta};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::text::date_range::DateRange;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
#[schema(as = AssistantSourceKind)]
pub enum SourceKind {
    Notice,
    Post,
    Company,
    Event,
    Vote,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Document {
    pub id: Uuid,
    /// Empty for a post.
    pub title: String,
    pub body: String,
    pub created_at: NaiveDateTime,
    pub schedule: Option<Schedule>,
    pub details: Details,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub enum Details {
    Notice { notice_type: String },
    Post,
    Company { industry: String, floor: Option<i32>, unit_number: String },
    Event { is_personal: bool },
    Vote,
}

/// The time of an event, or the deadline of a vote.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct Schedule {
    pub start: NaiveDateTime,
    /// Equal to `start` for an instant. Midnight after the last day when `is_all_day`.
    pub end: NaiveDateTime,
    pub is_all_day: bool,
}

impl Schedule {
    pub fn get_dates(self) -> DateRange {
        let last_instant = (self.end - TimeDelta::seconds(1)).max(self.start);
        DateRange { first: self.start.date(), last: last_instant.date() }
    }
}

impl Document {
    pub fn get_kind(&self) -> SourceKind {
        match self.details {
            Details::Notice { .. } => SourceKind::Notice,
            Details::Post => SourceKind::Post,
            Details::Company { .. } => SourceKind::Company,
            Details::Event { .. } => SourceKind::Event,
            Details::Vote => SourceKind::Vote,
        }
    }

    pub fn is_personal(&self) -> bool {
        matches!(self.details, Details::Event { is_personal: true })
    }
}

/// A relevant document, with the part of it that answers the question.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Passage {
    pub document: Document,
    pub score: f64,
    /// At most two sentences of the body, the most relevant first.
    pub sentences: Vec<String>,
    /// Whether the time asked for is the document's schedule, rather than a time in `sentences`.
    pub is_answered_by_schedule: bool,
}

impl Passage {
    /// Returns a passage for a document that is listed rather than quoted.
    pub fn from_listed_document(document: Document) -> Self {
        Self { document, score: 1.0, sentences: Vec::new(), is_answered_by_schedule: true }
    }
}
