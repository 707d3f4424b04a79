//! Creating a vote, and changing it while it is a draft.

use std::{collections::HashSet, ops::RangeInclusive};

use axum::{extract::State, http::StatusCode};
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    counting::rule::ResolutionRule,
    loading::{load_vote, lock_vote},
    model::{Vote, VoteKind, VoteStatus},
    opening::open_vote,
};
use crate::{
    auth::Manager,
    buildings::lock_building,
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{
        Json, PathId,
        input::{InputInstant, define_text},
    },
    realtime::{self, Audience, Resource},
    state::AppState,
};

const OPTION_COUNTS: RangeInclusive<usize> = 2..=10;
const RESOLUTION_OPTIONS: [&str; 3] = ["For", "Against", "Abstain"];
const DEFAULT_THRESHOLD_PCT: Decimal = Decimal::from_parts(50, 0, 0, false, 0);
const MAX_THRESHOLD_SCALE: u32 = 2;

define_text!(VoteTitle, 1..=120);
define_text!(VoteDescription, 0..=5000);
define_text!(VoteOptionLabel, 1..=80);
define_text!(ExclusionReason, 1..=200);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoteRequest {
    /// Defaults to `area`.
    kind: Option<VoteKind>,
    /// Required for a resolution, and refused for an area vote.
    rule: Option<ResolutionRule>,
    title: VoteTitle,
    description: Option<VoteDescription>,
    /// 2 to 10 distinct labels. Ignored for a resolution.
    #[serde(default)]
    options: Vec<VoteOptionRequest>,
    deadline: InputInstant,
    /// Above 0 and at most 100, with at most two decimals. Defaults to 50. Ignored for a resolution.
    threshold_pct: Option<Decimal>,
    show_live_tally: Option<bool>,
    /// Allowed for a resolution only.
    #[serde(default)]
    exclusions: Vec<VoteExclusionRequest>,
    status: RequestedVoteStatus,
}

#[derive(Deserialize, ToSchema)]
struct VoteOptionRequest {
    label: VoteOptionLabel,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VoteExclusionRequest {
    owner_id: Uuid,
    reason: ExclusionReason,
}

#[derive(PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum RequestedVoteStatus {
    Draft,
    Open,
}

#[utoipa::path(post, path = "/buildings/{buildingId}/votes", request_body = VoteRequest, responses((status = CREATED, body = Vote)))]
pub async fn create_vote(
    State(state): State<AppState>,
    manager: Manager,
    Json(request): Json<VoteRequest>,
) -> ApiResult<(StatusCode, Json<Vote>)> {
    let mut transaction = state.pool.begin().await?;
    lock_building(&mut transaction, manager.building_id).await?;
    let vote = save_vote(&mut transaction, &manager, Uuid::new_v4(), &request).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(vote)))
}

/// Replaces a draft, and opens it when `status` is `open`.
#[utoipa::path(put, path = "/buildings/{buildingId}/votes/{id}", request_body = VoteRequest, responses((status = OK, body = Vote)))]
pub async fn replace_draft_vote(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
    Json(request): Json<VoteRequest>,
) -> ApiResult<Json<Vote>> {
    let mut transaction = state.pool.begin().await?;
    lock_building(&mut transaction, manager.building_id).await?;
    lock_draft(&mut transaction, &manager, id).await?;
    let vote = save_vote(&mut transaction, &manager, id, &request).await?;
    transaction.commit().await?;
    Ok(Json(vote))
}

#[utoipa::path(delete, path = "/buildings/{buildingId}/votes/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_draft_vote(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_draft(&mut transaction, &manager, id).await?;
    sqlx::query!("DELETE FROM votes WHERE id = $1", id).execute(&mut *transaction).await?;
    realtime::publish_change(
        &mut transaction,
        manager.building_id,
        Resource::Vote,
        id,
        Audience::Managers,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn lock_draft(
    connection: &mut PgConnection,
    manager: &Manager,
    vote_id: Uuid,
) -> ApiResult<()> {
    if lock_vote(connection, manager.building_id, vote_id).await?.status == VoteStatus::Draft {
        return Ok(());
    }
    Err(ApiError::conflict(
        "vote_not_draft",
        "A vote can't be changed after it opens.",
        "이미 시작한 투표는 수정할 수 없습니다.",
    ))
}

/// The caller holds the building's lock, so that no owner record is merged or deleted meanwhile.
async fn save_vote(
    connection: &mut PgConnection,
    manager: &Manager,
    vote_id: Uuid,
    request: &VoteRequest,
) -> ApiResult<Vote> {
    let kind = request.kind.unwrap_or_default();
    let (labels, threshold_pct) = match kind {
        VoteKind::Area => validate_area_vote(request)?,
        VoteKind::Resolution => validate_resolution(request)?,
    };
    sqlx::query!(
        "INSERT INTO votes (id, building_id, kind, rule, title, description, deadline, threshold_pct, show_live_tally, status)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, 'draft')
         ON CONFLICT (id) DO UPDATE SET kind = $3, rule = $4, title = $5, description = $6, deadline = $7,
             threshold_pct = $8, show_live_tally = $9",
        vote_id,
        manager.building_id,
        kind as VoteKind,
        request.rule as Option<ResolutionRule>,
        &*request.title,
        request.description.as_deref().unwrap_or_default(),
        request.deadline.0,
        threshold_pct,
        request.show_live_tally.unwrap_or_default(),
    )
    .execute(&mut *connection)
    .await?;
    replace_options(connection, vote_id, &labels).await?;
    replace_exclusions(connection, manager, vote_id, &request.exclusions).await?;

    let audience = if request.status == RequestedVoteStatus::Open {
        open_vote(connection, manager, vote_id).await?;
        Audience::Members
    } else {
        Audience::Managers
    };
    realtime::publish_change(connection, manager.building_id, Resource::Vote, vote_id, audience)
        .await?;
    load_vote(connection, manager, vote_id).await
}

/// Returns the option labels and the threshold.
fn validate_area_vote(request: &VoteRequest) -> ApiResult<(Vec<&str>, Decimal)> {
    if request.rule.is_some() {
        return Err(ApiError::malformed().on_field("rule"));
    }
    if !request.exclusions.is_empty() {
        return Err(ApiError::malformed().on_field("exclusions"));
    }
    let labels: Vec<&str> = request.options.iter().map(|option| &*option.label).collect();
    if !OPTION_COUNTS.contains(&labels.len()) {
        return Err(ApiError::invalid(
            "invalid_option_count",
            "Add 2 to 10 options.",
            "선택지를 2개 이상 10개 이하로 입력해 주세요.",
        )
        .on_field("options"));
    }
    if labels.iter().collect::<HashSet<_>>().len() < labels.len() {
        return Err(ApiError::invalid(
            "duplicate_option",
            "Each option must be different.",
            "선택지는 서로 달라야 합니다.",
        )
        .on_field("options"));
    }
    let threshold_pct = request.threshold_pct.unwrap_or(DEFAULT_THRESHOLD_PCT).normalize();
    if threshold_pct <= Decimal::ZERO
        || threshold_pct > Decimal::ONE_HUNDRED
        || threshold_pct.scale() > MAX_THRESHOLD_SCALE
    {
        return Err(ApiError::invalid(
            "invalid_threshold",
            "Enter a number above 0 and up to 100, with at most two decimals.",
            "0보다 크고 100 이하인 수를 소수 둘째 자리까지 입력해 주세요.",
        )
        .on_field("thresholdPct"));
    }
    Ok((labels, threshold_pct))
}

fn validate_resolution(request: &VoteRequest) -> ApiResult<(Vec<&str>, Decimal)> {
    if request.rule.is_none() {
        return Err(ApiError::invalid(
            "rule_required",
            "Choose the matter.",
            "안건 종류를 선택해 주세요.",
        )
        .on_field("rule"));
    }
    Ok((RESOLUTION_OPTIONS.to_vec(), DEFAULT_THRESHOLD_PCT))
}

async fn replace_options(
    connection: &mut PgConnection,
    vote_id: Uuid,
    labels: &[&str],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM vote_options WHERE vote_id = $1", vote_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO vote_options (vote_id, label, position) SELECT $1, * FROM unnest($2::text[]) WITH ORDINALITY",
        vote_id,
        labels as &[&str],
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn replace_exclusions(
    connection: &mut PgConnection,
    manager: &Manager,
    vote_id: Uuid,
    exclusions: &[VoteExclusionRequest],
) -> ApiResult<()> {
    let (owner_ids, reasons): (Vec<Uuid>, Vec<&str>) =
        exclusions.iter().map(|exclusion| (exclusion.owner_id, &*exclusion.reason)).unzip();
    let build_error = || ApiError::malformed().on_field("exclusions");
    sqlx::query!("DELETE FROM vote_exclusions WHERE vote_id = $1", vote_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO vote_exclusions (building_id, vote_id, owner_id, reason) SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[])",
        manager.building_id,
        vote_id,
        &owner_ids,
        &reasons as &[&str],
    )
    .execute(connection)
    .await
    .on_constraint("vote_exclusions_pkey", build_error)
    .on_constraint("vote_exclusions_owner_fkey", build_error)?;
    Ok(())
}
