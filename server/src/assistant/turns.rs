//! Asking a question, and the asker's history.

use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json as JsonColumn;
use utoipa::ToSchema;
use uuid::Uuid;

use super::chain::{AssistantSource, answer_question};
use super::quota::{AssistantQuota, build_limit_error, consume_question, load_quota};
use crate::auth::{Member, Session};
use crate::error::ApiResult;
use crate::http::input::define_text;
use crate::http::{Json, PageRequest};
use crate::state::AppState;

define_text!(AssistantQuestion, 1..=500);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AskAssistantRequest {
    question: AssistantQuestion,
    building_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssistantTurn {
    id: Uuid,
    question: String,
    answer: String,
    /// Best first. Empty when nothing relevant was found.
    #[schema(value_type = Vec<AssistantSource>)]
    sources: JsonColumn<Vec<AssistantSource>>,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct AssistantAnswer {
    #[serde(flatten)]
    turn: AssistantTurn,
    quota: AssistantQuota,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssistantHistory {
    /// Newest first.
    items: Vec<AssistantTurn>,
    #[schema(required)]
    next_cursor: Option<String>,
    quota: AssistantQuota,
}

/// Ask a question about a building.
#[utoipa::path(post, path = "/assistant", tag = "assistant", request_body = AskAssistantRequest, responses((status = OK, body = AssistantAnswer)))]
pub async fn ask_assistant(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<AskAssistantRequest>,
) -> ApiResult<Json<AssistantAnswer>> {
    let member = Member::authorize(&state.pool, session, request.building_id).await?;
    let today = get_local_date(&member);
    // This check only saves the work of answering. `consume_question` enforces the limit.
    if load_quota(&state.pool, member.user_id, today).await?.remaining <= 0 {
        return Err(build_limit_error());
    }
    let model = state.assistant_model.as_ref();
    let answer =
        answer_question(&state.pool, model, &member, &request.question, Utc::now()).await?;

    let mut transaction = state.pool.begin().await?;
    let quota = consume_question(&mut *transaction, member.user_id, today).await?;
    let turn = sqlx::query_as!(
        AssistantTurn,
        r#"INSERT INTO assistant_turns (user_id, building_id, question, answer, sources)
           VALUES ($1, $2, $3, $4, $5)
           RETURNING id, question, answer, sources AS "sources: _", created_at"#,
        member.user_id,
        member.building_id,
        &*request.question,
        answer.text,
        JsonColumn(answer.sources) as _,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(AssistantAnswer { turn, quota }))
}

/// List the caller's questions and answers, with the number of questions left today.
#[utoipa::path(get, path = "/buildings/{buildingId}/assistant-turns", tag = "assistant", params(PageRequest), responses((status = OK, body = AssistantHistory)))]
pub async fn list_assistant_turns(
    State(state): State<AppState>,
    member: Member,
    page_request: PageRequest,
) -> ApiResult<Json<AssistantHistory>> {
    let cursor: Option<(DateTime<Utc>, Uuid)> = page_request.decode_cursor()?;
    let (before_created_at, before_id) = cursor.unzip();
    let turns = sqlx::query_as!(
        AssistantTurn,
        r#"SELECT id, question, answer, sources AS "sources: _", created_at FROM assistant_turns
           WHERE user_id = $1 AND building_id = $2
             AND (created_at, id) < (coalesce($3::timestamptz, 'infinity'), $4)
           ORDER BY created_at DESC, id DESC LIMIT $5"#,
        member.user_id,
        member.building_id,
        before_created_at,
        before_id.unwrap_or_default(),
        page_request.fetch_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let page = page_request.build_page(turns, |turn| (turn.created_at, turn.id));
    let quota = load_quota(&state.pool, member.user_id, get_local_date(&member)).await?;
    Ok(Json(AssistantHistory { items: page.items, next_cursor: page.next_cursor, quota }))
}

fn get_local_date(member: &Member) -> NaiveDate {
    Utc::now().with_timezone(&member.time_zone).date_naive()
}
