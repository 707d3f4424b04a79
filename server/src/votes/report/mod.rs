//! Emails a closed vote's result page and electorate to the manager who asks for them.

mod document;
mod text;

use anyhow::Context;
use askama::Template;
use axum::{extract::State, http::StatusCode};
use lettre::message::{
    Attachment, Body, SinglePart,
    header::{ContentTransferEncoding, ContentType},
};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use self::{
    document::{ReportBallot, ReportEntry, VoteReport},
    text::{ENGLISH, KOREAN, ReportText},
};
use super::{
    closing::close_overdue_votes,
    counting::{
        electorate::{Holding, Standing},
        rule::ResolutionRule,
    },
    loading::{load_count, load_vote, parse_fraction, select_counting_method},
    model::{VoteOption, VoteStatus},
};
use crate::{
    auth::Manager,
    error::{ApiError, ApiResult},
    http::PathId,
    jobs::{self, Job},
    language::{Language, LocalizedText},
    mail::{self, Mail},
    state::AppState,
};

#[utoipa::path(post, path = "/buildings/{buildingId}/votes/{id}/report-emails", responses((status = ACCEPTED)))]
pub async fn request_vote_report(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let mut connection = state.pool.acquire().await?;
    close_overdue_votes(&mut connection, manager.building_id).await?;
    if load_vote(&mut connection, &manager, id).await?.status != VoteStatus::Closed {
        return Err(ApiError::conflict(
            "vote_not_closed",
            "Only a closed vote has a report.",
            "마감된 투표만 보고서를 받을 수 있습니다.",
        ));
    }
    if state.mailer.is_none() {
        return Err(ApiError::conflict(
            "mail_not_configured",
            "Email isn't set up on this server. Contact the service operator.",
            "서버에 이메일 발송이 설정되어 있지 않습니다. 서비스 운영자에게 문의해 주세요.",
        ));
    }
    jobs::enqueue(&mut connection, Job::MailVoteReport { vote_id: id, user_id: manager.user_id })
        .await?;
    Ok(StatusCode::ACCEPTED)
}

/// Runs as a job, and sends nothing to a user who is no longer a manager of the vote's building.
pub async fn mail_report(state: &AppState, vote_id: Uuid, user_id: Uuid) -> anyhow::Result<()> {
    let is_manager = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM votes JOIN memberships USING (building_id)
               WHERE votes.id = $1 AND user_id = $2 AND role = 'manager' AND memberships.status = 'approved'
           ) AS "is_manager!""#,
        vote_id,
        user_id,
    )
    .fetch_one(&state.pool)
    .await?;
    let Some(recipient) = mail::find_recipient(state, user_id).await?.filter(|_| is_manager) else {
        return Ok(());
    };
    let text = match recipient.language {
        Language::En => &ENGLISH,
        Language::Ko => &KOREAN,
    };
    let report = load_report(&mut *state.pool.acquire().await?, vote_id, text).await?;
    let subject = format!("[{}] {}: {}", report.building_name, report.get_heading(), report.title);
    let mail = Mail {
        subject: LocalizedText::new(subject.clone(), subject),
        body: LocalizedText::new(ENGLISH.mail_body, KOREAN.mail_body),
    };
    let attachments = vec![
        build_attachment("result.html", "text/html; charset=utf-8", report.render()?.into_bytes())?,
        build_attachment("electorate.csv", "text/csv; charset=utf-8", report.render_csv()?)?,
    ];
    mail::send(state, recipient, &mail, attachments).await
}

/// Encodes `content` as base64, so that no mail server rewrites its bytes.
fn build_attachment(
    file_name: &str,
    content_type: &str,
    content: Vec<u8>,
) -> anyhow::Result<SinglePart> {
    let body = Body::new_with_encoding(content, ContentTransferEncoding::Base64)
        .ok()
        .context("base64 encoding failed")?;
    Ok(Attachment::new(file_name.to_owned()).body(body, ContentType::parse(content_type)?))
}

async fn load_report(
    connection: &mut PgConnection,
    vote_id: Uuid,
    text: &'static ReportText,
) -> anyhow::Result<VoteReport> {
    let vote = sqlx::query!(
        r#"SELECT name, time_zone, title, description, rule AS "rule: ResolutionRule", threshold_pct,
               opened_at AS "opened_at!", deadline, closed_at AS "closed_at!"
           FROM votes JOIN buildings ON buildings.id = building_id WHERE votes.id = $1"#,
        vote_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let options = sqlx::query_as!(
        VoteOption,
        "SELECT id, label FROM vote_options WHERE vote_id = $1 ORDER BY position",
        vote_id
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(VoteReport {
        text,
        vote_id,
        building_name: vote.name,
        time_zone: vote.time_zone.parse()?,
        title: vote.title,
        description: vote.description,
        method: select_counting_method(vote.rule, vote.threshold_pct),
        options,
        opened_at: vote.opened_at,
        deadline: vote.deadline,
        closed_at: vote.closed_at,
        count: load_count(connection, vote_id).await?,
        entries: load_entries(connection, vote_id).await?,
    })
}

async fn load_entries(
    connection: &mut PgConnection,
    vote_id: Uuid,
) -> sqlx::Result<Vec<ReportEntry>> {
    let rows = sqlx::query!(
        r#"SELECT name, standing AS "standing: Standing", holdings AS "holdings: Json<Vec<Holding>>", owner_count,
               weight_numerator::text AS "numerator!", weight_denominator::text AS "denominator!", reason AS "reason?", (
                   SELECT to_json(ballot) FROM (
                       SELECT option_id, method, proxy_name, cast_at, users.name AS recorded_by_name
                       FROM ballots LEFT JOIN users ON users.id = submitted_by AND method <> 'app'
                       WHERE vote_id = $1 AND owner_id = electors.owner_id
                   ) AS ballot
               ) AS "ballot: Json<ReportBallot>"
           FROM electors LEFT JOIN vote_exclusions USING (vote_id, owner_id) WHERE vote_id = $1 ORDER BY position"#,
        vote_id,
    )
    .fetch_all(connection)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(ReportEntry {
                weight: parse_fraction(&row.numerator, &row.denominator)?,
                name: row.name,
                standing: row.standing,
                holdings: row.holdings.0,
                owner_count: row.owner_count,
                exclusion_reason: row.reason,
                ballot: row.ballot.map(|ballot| ballot.0),
            })
        })
        .collect()
}
