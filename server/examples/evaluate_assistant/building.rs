//! An evaluation file, and its insertion into the server's schema.

use std::collections::HashMap;

use anyhow::Context;
use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use madang_server::auth::{Member, Role};
use madang_server::language::Language;
use madang_server::search::build_document_vector;
use serde::Deserialize;
use sqlx::PgPool;
use uuid::Uuid;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Building {
    name: String,
    time_zone: String,
    /// The instant at which the questions are asked.
    pub now: DateTime<Utc>,
    notices: Vec<Notice>,
    posts: Vec<Post>,
    companies: Vec<Company>,
    events: Vec<Event>,
    votes: Vec<Vote>,
    pub questions: Vec<LabelledQuestion>,
}

#[derive(Deserialize)]
pub struct LabelledQuestion {
    pub question: String,
    pub language: Language,
    /// Keys of which any is right as the first source. Empty for an unanswerable question.
    pub expected: Vec<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Notice {
    key: String,
    title: String,
    body: String,
    #[serde(rename = "type")]
    notice_type: String,
    published_at: DateTime<Utc>,
    event_start: Option<DateTime<Utc>>,
    event_end: Option<DateTime<Utc>>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Post {
    key: String,
    body: String,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Company {
    key: String,
    name: String,
    industry: String,
    floor: i32,
    unit_number: String,
    description: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Event {
    key: String,
    source: String,
    title: String,
    /// An instant, or text that starts with the date of an all-day event.
    start: String,
    end: String,
    all_day: bool,
    note: Option<String>,
}

#[derive(Deserialize)]
struct Vote {
    key: String,
    title: String,
    description: String,
    deadline: DateTime<Utc>,
}

pub struct LoadedBuilding {
    pub asker: Member,
    pub keys_by_id: HashMap<Uuid, String>,
}

impl LoadedBuilding {
    fn allocate_id(&mut self, key: &str) -> Uuid {
        let id = Uuid::new_v4();
        self.keys_by_id.insert(id, key.to_owned());
        id
    }
}

impl Building {
    pub async fn insert(&self, pool: &PgPool) -> anyhow::Result<LoadedBuilding> {
        let mut loaded =
            LoadedBuilding { asker: self.insert_asker(pool).await?, keys_by_id: HashMap::new() };
        let building_id = loaded.asker.building_id;
        for notice in &self.notices {
            sqlx::query(
                "INSERT INTO notices (id, building_id, title, body, type, status, published_at, event_start, event_end, search_vector)
                 VALUES ($1, $2, $3, $4, $5::notice_type, 'published', $6, $7, $8, $9::tsvector)",
            )
            .bind(loaded.allocate_id(&notice.key))
            .bind(building_id)
            .bind(&notice.title)
            .bind(&notice.body)
            .bind(&notice.notice_type)
            .bind(notice.published_at)
            .bind(notice.event_start)
            .bind(notice.event_end)
            .bind(build_document_vector(&notice.title, &notice.body))
            .execute(pool)
            .await?;
        }
        for post in &self.posts {
            sqlx::query(
                "INSERT INTO posts (id, building_id, body, created_at, search_vector)
                 VALUES ($1, $2, $3, $4, $5::tsvector)",
            )
            .bind(loaded.allocate_id(&post.key))
            .bind(building_id)
            .bind(&post.body)
            .bind(post.created_at)
            .bind(build_document_vector("", &post.body))
            .execute(pool)
            .await?;
        }
        for company in &self.companies {
            let body =
                format!("{}\n{}\n{}", company.industry, company.unit_number, company.description);
            sqlx::query(
                "INSERT INTO companies (id, building_id, name, industry, floor, unit_number, description, search_vector)
                 VALUES ($1, $2, $3, $4, $5, $6, $7, $8::tsvector)",
            )
            .bind(loaded.allocate_id(&company.key))
            .bind(building_id)
            .bind(&company.name)
            .bind(&company.industry)
            .bind(company.floor)
            .bind(&company.unit_number)
            .bind(&company.description)
            .bind(build_document_vector(&company.name, &body))
            .execute(pool)
            .await?;
        }
        for event in &self.events {
            event.insert(pool, loaded.allocate_id(&event.key), &loaded.asker).await?;
        }
        for vote in &self.votes {
            sqlx::query(
                "INSERT INTO votes (id, building_id, title, description, deadline, status)
                 VALUES ($1, $2, $3, $4, $5, $6::vote_status)",
            )
            .bind(loaded.allocate_id(&vote.key))
            .bind(building_id)
            .bind(&vote.title)
            .bind(&vote.description)
            .bind(vote.deadline)
            .bind(if vote.deadline > self.now { "open" } else { "closed" })
            .execute(pool)
            .await?;
        }
        Ok(loaded)
    }

    async fn insert_asker(&self, pool: &PgPool) -> anyhow::Result<Member> {
        let time_zone: Tz = self.time_zone.parse().context("timeZone is not an IANA zone")?;
        let (membership_id, user_id, building_id) = sqlx::query_as(
            "WITH building AS (
                 INSERT INTO buildings (name, time_zone, join_code)
                 VALUES ($1, $2, gen_random_uuid()) RETURNING id
             ), asker AS (
                 INSERT INTO users (name, email)
                 VALUES ('Asker', gen_random_uuid() || '@madang.example') RETURNING id
             )
             INSERT INTO memberships (building_id, user_id, status)
             SELECT building.id, asker.id, 'approved' FROM building, asker
             RETURNING id, user_id, building_id",
        )
        .bind(&self.name)
        .bind(&self.time_zone)
        .fetch_one(pool)
        .await?;
        Ok(Member {
            user_id,
            building_id,
            membership_id,
            role: Role::Tenant,
            company_id: None,
            time_zone,
        })
    }
}

impl Event {
    async fn insert(&self, pool: &PgPool, id: Uuid, asker: &Member) -> anyhow::Result<()> {
        let parse_instant =
            |text: &str| (!self.all_day).then(|| text.parse::<DateTime<Utc>>()).transpose();
        let parse_date = |text: &str| {
            let date = text.split('T').next().unwrap_or(text);
            self.all_day.then(|| date.parse::<NaiveDate>()).transpose()
        };
        sqlx::query(
            "INSERT INTO calendar_events (id, building_id, owner_id, title, note, start_at, end_at, start_date, end_date, search_vector)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10::tsvector)",
        )
        .bind(id)
        .bind(asker.building_id)
        .bind((self.source == "personal").then_some(asker.user_id))
        .bind(&self.title)
        .bind(&self.note)
        .bind(parse_instant(&self.start)?)
        .bind(parse_instant(&self.end)?)
        .bind(parse_date(&self.start)?)
        .bind(parse_date(&self.end)?)
        .bind(build_document_vector(&self.title, self.note.as_deref().unwrap_or_default()))
        .execute(pool)
        .await?;
        Ok(())
    }
}
