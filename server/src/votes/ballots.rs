//! Casting a ballot in the app, and recording a paper or proxy ballot.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    model::{Ballot, BallotMethod, VoteKind, VoteStatus, build_not_open_error},
    progress::schedule_progress,
};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::{Manager, Member},
    error::{ApiError, ApiResult},
    http::{Json, PathId, input::define_text},
    images,
    realtime::{self, Audience, Resource},
    state::AppState,
};

define_text!(ProxyName, 1..=80);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CastBallotRequest {
    option_id: Uuid,
}

/// Repeating a request returns the recorded ballot with status 200, after the deadline too.
#[utoipa::path(post, path = "/buildings/{buildingId}/votes/{id}/ballots", request_body = CastBallotRequest, responses((status = CREATED, body = Ballot), (status = OK, body = Ballot)))]
pub async fn cast_ballot(
    State(state): State<AppState>,
    member: Member,
    PathId(vote_id): PathId,
    Json(request): Json<CastBallotRequest>,
) -> ApiResult<(StatusCode, Json<Ballot>)> {
    let mut connection = state.pool.acquire().await?;
    // The electorate decides, not the role: an owner who sold after opening is a tenant by now.
    let owner_id =
        sqlx::query_scalar!("SELECT id FROM owners WHERE membership_id = $1", member.membership_id)
            .fetch_optional(&mut *connection)
            .await?;
    let submission = Submission {
        submitter: &member,
        vote_id,
        owner_id,
        option_id: request.option_id,
        method: BallotMethod::App,
        proxy_name: None,
        image_id: None,
    };
    let Some(ballot) = submission.insert_ballot(&mut connection).await? else {
        return Ok((StatusCode::OK, Json(submission.find_replayed_ballot(&mut connection).await?)));
    };
    schedule_progress(&state, vote_id);
    Ok((StatusCode::CREATED, Json(ballot)))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordBallotRequest {
    owner_id: Uuid,
    option_id: Uuid,
    /// Makes this a proxy ballot instead of a paper ballot.
    proxy_name: Option<ProxyName>,
    /// An uploaded photo of the form.
    image_id: Uuid,
}

/// Records an owner's paper or proxy ballot in a resolution. It never replaces a ballot.
#[utoipa::path(post, path = "/buildings/{buildingId}/votes/{id}/recorded-ballots", request_body = RecordBallotRequest, responses((status = CREATED, body = Ballot), (status = OK, body = Ballot)))]
pub async fn record_ballot(
    State(state): State<AppState>,
    manager: Manager,
    PathId(vote_id): PathId,
    Json(request): Json<RecordBallotRequest>,
) -> ApiResult<(StatusCode, Json<Ballot>)> {
    let mut transaction = state.pool.begin().await?;
    let vote = sqlx::query!(
        r#"SELECT title, kind AS "kind: VoteKind", owners.name AS owner_name, user_id AS "user_id?"
           FROM votes JOIN owners USING (building_id) LEFT JOIN memberships ON memberships.id = membership_id
           WHERE votes.building_id = $1 AND votes.id = $2 AND owners.id = $3"#,
        manager.building_id,
        vote_id,
        request.owner_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::not_found)?;
    if vote.kind != VoteKind::Resolution {
        return Err(ApiError::conflict(
            "not_a_resolution",
            "Paper and proxy ballots can be recorded in a legal resolution only.",
            "서면·대리 투표는 관리단 결의에만 입력할 수 있습니다.",
        ));
    }

    let submission = Submission {
        submitter: &manager,
        vote_id,
        owner_id: Some(request.owner_id),
        option_id: request.option_id,
        method: if request.proxy_name.is_some() {
            BallotMethod::Proxy
        } else {
            BallotMethod::Paper
        },
        proxy_name: request.proxy_name.as_deref(),
        image_id: Some(request.image_id),
    };
    let Some(ballot) = submission.insert_ballot(&mut transaction).await? else {
        return Ok((
            StatusCode::OK,
            Json(submission.find_replayed_ballot(&mut transaction).await?),
        ));
    };
    images::attach(
        &mut transaction,
        manager.building_id,
        manager.user_id,
        images::Parent::Ballot(ballot.id),
        &[request.image_id],
    )
    .await?;
    let details =
        json!({ "voteTitle": vote.title, "method": ballot.method, "proxyName": ballot.proxy_name });
    AuditEntry { details, ..AuditEntry::new(AuditAction::BallotRecorded, &vote.owner_name) }
        .record(&mut transaction, &manager)
        .await?;
    for audience in [Audience::Managers, Audience::Users(Vec::from_iter(vote.user_id))] {
        realtime::publish_change(
            &mut transaction,
            manager.building_id,
            Resource::Vote,
            vote_id,
            audience,
        )
        .await?;
    }
    transaction.commit().await?;
    schedule_progress(&state, vote_id);
    Ok((StatusCode::CREATED, Json(ballot)))
}

struct Submission<'a> {
    submitter: &'a Member,
    vote_id: Uuid,
    /// `None` when the submitter has no owner record.
    owner_id: Option<Uuid>,
    option_id: Uuid,
    method: BallotMethod,
    proxy_name: Option<&'a str>,
    image_id: Option<Uuid>,
}

impl Submission<'_> {
    async fn insert_ballot(&self, connection: &mut PgConnection) -> sqlx::Result<Option<Ballot>> {
        sqlx::query_file_as!(
            Ballot,
            "src/votes/insert_ballot.sql",
            self.vote_id,
            self.submitter.building_id,
            self.owner_id,
            self.option_id,
            self.method as BallotMethod,
            self.proxy_name,
            self.image_id,
            self.submitter.user_id,
        )
        .fetch_optional(connection)
        .await
    }

    /// Returns the ballot that an identical submission stored, or else the reason for the refusal.
    async fn find_replayed_ballot(&self, connection: &mut PgConnection) -> ApiResult<Ballot> {
        let ballot = sqlx::query_as!(
            Ballot,
            r#"SELECT ballots.id, vote_id, option_id, round(weight_numerator / weight_denominator, 4) AS "weight!",
                   cast_at, method AS "method: BallotMethod", proxy_name, image_id
               FROM ballots JOIN votes ON votes.id = vote_id
               WHERE building_id = $1 AND vote_id = $2 AND owner_id = $3 AND option_id = $4 AND submitted_by = $5
                   AND image_id IS NOT DISTINCT FROM $6"#,
            self.submitter.building_id,
            self.vote_id,
            self.owner_id,
            self.option_id,
            self.submitter.user_id,
            self.image_id,
        )
        .fetch_optional(&mut *connection)
        .await?;
        match ballot {
            Some(ballot) => Ok(ballot),
            None => Err(self.explain_refusal(connection).await?),
        }
    }

    async fn explain_refusal(&self, connection: &mut PgConnection) -> sqlx::Result<ApiError> {
        let vote = sqlx::query!(
            r#"SELECT status AS "status: VoteStatus",
                   EXISTS (SELECT FROM electors WHERE vote_id = $2 AND owner_id = $3 AND standing = 'voter') AS "is_voter!",
                   EXISTS (SELECT FROM ballots WHERE vote_id = $2 AND owner_id = $3) AS "has_ballot!",
                   EXISTS (SELECT FROM vote_options WHERE vote_id = $2 AND id = $4) AS "has_option!"
               FROM votes WHERE building_id = $1 AND id = $2"#,
            self.submitter.building_id,
            self.vote_id,
            self.owner_id,
            self.option_id,
        )
        .fetch_optional(connection)
        .await?;
        Ok(match vote {
            None => ApiError::not_found(),
            Some(vote) if vote.status == VoteStatus::Draft => ApiError::not_found(),
            Some(vote) if !vote.is_voter => ApiError::forbidden(
                "not_a_voter",
                "Only owners who held voting power when this vote opened can vote.",
                "투표 시작 시점에 의결권이 있던 소유자만 투표할 수 있습니다.",
            ),
            Some(vote) if vote.has_ballot => ApiError::conflict(
                "ballot_already_cast",
                "A ballot was already cast, and ballots are final.",
                "이미 투표가 접수되어 바꿀 수 없습니다.",
            ),
            Some(vote) if !vote.has_option => ApiError::malformed().on_field("optionId"),
            Some(_) => build_not_open_error(),
        })
    }
}
