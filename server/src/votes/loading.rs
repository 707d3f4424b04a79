//! Loads votes and their counts, with a constant number of queries.

use std::collections::HashMap;

use anyhow::Context;
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::{
    counting::{
        electorate::{Denominators, Holding, Standing},
        exact::{Fraction, round_area, round_percent},
        rule::ResolutionRule,
        tally::{BallotSum, CountingMethod, VoteCount, count_ballots},
    },
    model::{Ballot, Vote, VoteEligibility, VoteExclusion, VoteKind, VoteOption, VoteStatus},
};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
};

pub async fn load_vote(
    connection: &mut PgConnection,
    member: &Member,
    vote_id: Uuid,
) -> ApiResult<Vote> {
    load_votes(connection, member, &[vote_id]).await?.pop().ok_or_else(ApiError::not_found)
}

/// Returns the votes of `vote_ids` that `member` may see, in that order.
pub async fn load_votes(
    connection: &mut PgConnection,
    member: &Member,
    vote_ids: &[Uuid],
) -> ApiResult<Vec<Vote>> {
    if vote_ids.is_empty() {
        return Ok(Vec::new());
    }
    let rows = sqlx::query_file!(
        "src/votes/select_votes.sql",
        vote_ids,
        member.building_id,
        member.membership_id,
        member.user_id,
        member.is_manager()
    )
    .fetch_all(&mut *connection)
    .await?;
    let visible_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let mut counts = load_counts(connection, &visible_ids).await?;

    let mut votes = Vec::with_capacity(rows.len());
    for row in rows {
        let weight = parse_fraction(&row.weight_numerator, &row.weight_denominator)?;
        let total_area = parse_fraction(&row.total_area_numerator, &row.total_area_denominator)?;
        let (participation, tally) =
            counts.remove(&row.id).map(|count| (count.participation, count.tally)).unzip();
        let mut holdings = row.holdings.0;
        holdings.retain(|holding| !holding.counted_area.is_zero());
        votes.push(Vote {
            id: row.id,
            building_id: member.building_id,
            kind: row.kind,
            rule: row.rule,
            title: row.title,
            description: row.description,
            options: row.options.0,
            deadline: row.deadline,
            threshold_pct: (row.kind == VoteKind::Area).then_some(row.threshold_pct),
            show_live_tally: row.show_live_tally,
            status: row.status,
            created_at: row.created_at,
            opened_at: row.opened_at,
            closed_at: row.closed_at,
            exclusions: row.exclusions.0,
            participation,
            tally: tally.filter(|_| row.status == VoteStatus::Closed || row.show_live_tally),
            my_eligibility: get_eligibility(row.standing, row.has_ballot && row.ballot.is_none()),
            my_voting_power: round_area(&weight),
            my_voting_power_pct: round_percent(&weight, &total_area),
            my_owner_count: row.owner_count,
            my_holdings: holdings,
            my_exclusion_reason: row.exclusion_reason,
            my_ballot: row.ballot.map(|ballot| ballot.0),
        });
    }
    Ok(votes)
}

fn get_eligibility(standing: Option<Standing>, is_ballot_withheld: bool) -> VoteEligibility {
    match standing {
        Some(Standing::Voter) if is_ballot_withheld => VoteEligibility::AlreadyCast,
        Some(Standing::Voter) => VoteEligibility::Eligible,
        Some(Standing::Excluded) => VoteEligibility::Excluded,
        Some(Standing::RepresentedOwner) => VoteEligibility::Represented,
        Some(Standing::UnrepresentedOwner) => VoteEligibility::NoRepresentative,
        Some(Standing::UnrepresentedUnit | Standing::UnregisteredArea) | None => {
            VoteEligibility::NotOwner
        }
    }
}

/// Parses two `numeric` integers selected as text, because they can exceed [`Decimal`].
pub fn parse_fraction(numerator: &str, denominator: &str) -> sqlx::Result<Fraction> {
    format!("{numerator}/{denominator}")
        .parse()
        .map_err(|error| sqlx::Error::Decode(Box::new(error)))
}

#[derive(Debug, Deserialize)]
struct BallotSumRow {
    option_id: Uuid,
    numerator: String,
    denominator: String,
    owner_count: i32,
    ballot_count: i32,
}

impl BallotSumRow {
    fn parse(&self) -> sqlx::Result<BallotSum> {
        Ok(BallotSum {
            option_id: self.option_id,
            weight: parse_fraction(&self.numerator, &self.denominator)?,
            owner_count: self.owner_count,
            ballot_count: self.ballot_count,
        })
    }
}

pub fn select_counting_method(
    rule: Option<ResolutionRule>,
    threshold_pct: Decimal,
) -> CountingMethod {
    rule.map_or(CountingMethod::Area { threshold_pct }, CountingMethod::Resolution)
}

pub async fn load_count(connection: &mut PgConnection, vote_id: Uuid) -> anyhow::Result<VoteCount> {
    let count = load_counts(connection, &[vote_id]).await?.remove(&vote_id);
    count.with_context(|| format!("vote {vote_id} is neither open nor closed"))
}

/// Returns the current count of each open vote and the stored count of each closed one.
pub async fn load_counts(
    connection: &mut PgConnection,
    vote_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, VoteCount>> {
    let rows =
        sqlx::query_file!("src/votes/select_counts.sql", vote_ids).fetch_all(connection).await?;
    let mut counts = HashMap::new();
    for row in rows {
        let count = match row.stored_count {
            Some(Json(count)) => count,
            None => {
                let denominators = Denominators {
                    total_area: parse_fraction(
                        &row.total_area_numerator,
                        &row.total_area_denominator,
                    )?,
                    owner_count: row.owner_count,
                    voter_count: row.voter_count,
                };
                let sums: Vec<BallotSum> =
                    row.sums.iter().map(BallotSumRow::parse).collect::<sqlx::Result<_>>()?;
                count_ballots(
                    select_counting_method(row.rule, row.threshold_pct),
                    &row.option_ids,
                    &denominators,
                    &sums,
                )
            }
        };
        counts.insert(row.id, count);
    }
    Ok(counts)
}

pub struct LockedVote {
    pub id: Uuid,
    pub building_id: Uuid,
    pub title: String,
    pub status: VoteStatus,
    pub is_past_deadline: bool,
}

impl LockedVote {
    pub fn accepts_ballots(&self) -> bool {
        self.status == VoteStatus::Open && !self.is_past_deadline
    }
}

/// Waits for the casts in progress, and blocks new ones until the transaction ends.
pub async fn lock_vote(
    connection: &mut PgConnection,
    building_id: Uuid,
    vote_id: Uuid,
) -> ApiResult<LockedVote> {
    sqlx::query_as!(
        LockedVote,
        r#"WITH vote AS (SELECT * FROM votes WHERE building_id = $1 AND id = $2 FOR NO KEY UPDATE)
           SELECT id, building_id, title, status AS "status: VoteStatus",
               deadline <= clock_timestamp() AS "is_past_deadline!"
           FROM vote"#,
        building_id,
        vote_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(ApiError::not_found)
}
