//! A vote as the API returns it to one member.

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::counting::{
    electorate::Holding,
    rule::ResolutionRule,
    tally::{Participation, Tally},
};
use crate::error::ApiError;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "vote_kind", rename_all = "lowercase")]
pub enum VoteKind {
    #[default]
    Area,
    Resolution,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "vote_status", rename_all = "lowercase")]
pub enum VoteStatus {
    Draft,
    Open,
    Closed,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "ballot_method", rename_all = "lowercase")]
pub enum BallotMethod {
    App,
    Paper,
    Proxy,
}

/// Whether the caller is in the electorate, or why not.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum VoteEligibility {
    Eligible,
    NotOwner,
    Excluded,
    /// Another co-owner votes the caller's units.
    Represented,
    NoRepresentative,
    /// Another account cast this owner's ballot in an area vote, so its choice is withheld.
    AlreadyCast,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct VoteOption {
    pub id: Uuid,
    pub label: String,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoteExclusion {
    pub owner_id: Uuid,
    pub owner_name: String,
    pub reason: String,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Ballot {
    pub id: Uuid,
    pub vote_id: Uuid,
    pub option_id: Uuid,
    /// In m², rounded to four decimals. The count uses the exact value.
    pub weight: Decimal,
    pub cast_at: DateTime<Utc>,
    pub method: BallotMethod,
    #[schema(required)]
    pub proxy_name: Option<String>,
    /// Photo of a paper or proxy form.
    #[schema(required)]
    pub image_id: Option<Uuid>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Vote {
    pub id: Uuid,
    pub building_id: Uuid,
    pub kind: VoteKind,
    #[schema(required)]
    pub rule: Option<ResolutionRule>,
    pub title: String,
    pub description: String,
    /// For, Against and Abstain, in this order, in a resolution.
    pub options: Vec<VoteOption>,
    pub deadline: DateTime<Utc>,
    /// Null in a resolution.
    #[schema(required)]
    pub threshold_pct: Option<Decimal>,
    pub show_live_tally: bool,
    pub status: VoteStatus,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub opened_at: Option<DateTime<Utc>>,
    /// When the vote was closed or cancelled.
    #[schema(required)]
    pub closed_at: Option<DateTime<Utc>>,
    /// Empty unless the caller is a manager.
    pub exclusions: Vec<VoteExclusion>,
    /// Null for a draft or a cancelled vote.
    #[schema(required)]
    pub participation: Option<Participation>,
    /// Null until the vote closes, unless `showLiveTally` is true.
    #[schema(required)]
    pub tally: Option<Tally>,
    pub my_eligibility: VoteEligibility,
    /// In m², rounded to four decimals.
    pub my_voting_power: Decimal,
    pub my_voting_power_pct: Decimal,
    /// How many owners the caller's ballot counts as.
    pub my_owner_count: i32,
    /// The units behind `myVotingPower`.
    pub my_holdings: Vec<Holding>,
    #[schema(required)]
    pub my_exclusion_reason: Option<String>,
    #[schema(required)]
    pub my_ballot: Option<Ballot>,
}

pub fn build_not_open_error() -> ApiError {
    ApiError::conflict("vote_not_open", "This vote isn't open.", "진행 중인 투표가 아닙니다.")
}
