//! Counts ballots. The screen, the API and the report all show the output of [`count_ballots`].

use num_traits::{One, Zero};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::electorate::Denominators;
use super::exact::{
    Fraction, build_fraction, convert_decimal, get_area_step, round_area, round_percent,
    sum_fractions,
};
use super::rule::{RequiredMajority, ResolutionRule};

#[derive(Clone, Copy, Debug)]
pub enum CountingMethod {
    /// The leading option needs `threshold_pct` of the area that voted.
    Area { threshold_pct: Decimal },
    /// The first option, For, needs the rule's share of all owners and of all area.
    Resolution(ResolutionRule),
}

/// One ballot, or the sum of several ballots for the same option.
#[derive(Clone, Debug)]
pub struct BallotSum {
    pub option_id: Uuid,
    pub weight: Fraction,
    pub owner_count: i32,
    pub ballot_count: i32,
}

/// The complete result, as stored when a vote closes.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct VoteCount {
    pub participation: Participation,
    pub cast_area: Decimal,
    pub tally: Tally,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Participation {
    /// Cast area as a percentage of the total area.
    pub percent: Decimal,
    pub ballot_count: i32,
    /// The number of owners who can cast a ballot.
    pub voter_count: i32,
    pub owner_count: i32,
    /// In m².
    pub total_area: Decimal,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tally {
    pub options: Vec<OptionTally>,
    pub participation_pct: Decimal,
    pub passed: bool,
    pub outcome: VoteOutcome,
    /// The option with the most area; null for a tie or no ballots.
    #[schema(required)]
    pub leading_option_id: Option<Uuid>,
    /// True when a rounded percentage appears to reach a threshold that the exact value misses.
    pub is_shortfall_hidden_by_rounding: bool,
    /// Null for an area vote, whose exact areas would identify voters.
    #[schema(required)]
    pub resolution: Option<ResolutionTally>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OptionTally {
    pub option_id: Uuid,
    /// The option's area as a percentage of the cast area.
    pub percent: Decimal,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum VoteOutcome {
    Adopted,
    BelowThreshold,
    Tie,
    NoBallots,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResolutionTally {
    pub required_majority: RequiredMajority,
    pub required_pct: Decimal,
    pub owners: MajorityTally,
    pub area: MajorityTally,
    pub options: Vec<ResolutionOptionTally>,
}

/// For, measured against one denominator: owners, or area in m².
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MajorityTally {
    pub in_favor: Decimal,
    pub total: Decimal,
    pub percent: Decimal,
    /// How much more For needs; 0 when the majority is reached.
    pub shortfall: Decimal,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResolutionOptionTally {
    pub option_id: Uuid,
    pub owner_count: i32,
    pub area: Decimal,
}

/// Counts `ballots` for `option_ids`, which are in ballot order.
pub fn count_ballots(
    method: CountingMethod,
    option_ids: &[Uuid],
    denominators: &Denominators,
    ballots: &[BallotSum],
) -> VoteCount {
    let totals: Vec<BallotSum> =
        option_ids.iter().map(|option_id| sum_option(*option_id, ballots)).collect();
    let cast_area = sum_fractions(totals.iter().map(|total| &total.weight));
    let leader = find_leader(&totals);
    let decision = match method {
        CountingMethod::Area { threshold_pct } => {
            decide_area_vote(threshold_pct, leader, &cast_area)
        }
        CountingMethod::Resolution(rule) => decide_resolution(rule, &totals, denominators),
    };
    let participation_pct = round_percent(&cast_area, &denominators.total_area);
    let options = totals
        .iter()
        .map(|total| OptionTally {
            option_id: total.option_id,
            percent: round_percent(&total.weight, &cast_area),
        })
        .collect();
    let outcome = if cast_area.is_zero() { VoteOutcome::NoBallots } else { decision.outcome };

    VoteCount {
        participation: Participation {
            percent: participation_pct,
            ballot_count: totals.iter().map(|total| total.ballot_count).sum(),
            voter_count: denominators.voter_count,
            owner_count: denominators.owner_count,
            total_area: round_area(&denominators.total_area),
        },
        cast_area: round_area(&cast_area),
        tally: Tally {
            options,
            participation_pct,
            passed: outcome == VoteOutcome::Adopted,
            outcome,
            leading_option_id: leader.map(|total| total.option_id),
            is_shortfall_hidden_by_rounding: decision.is_shortfall_hidden_by_rounding,
            resolution: decision.resolution,
        },
    }
}

struct Decision {
    outcome: VoteOutcome,
    is_shortfall_hidden_by_rounding: bool,
    resolution: Option<ResolutionTally>,
}

fn sum_option(option_id: Uuid, ballots: &[BallotSum]) -> BallotSum {
    let matching = || ballots.iter().filter(|ballot| ballot.option_id == option_id);
    BallotSum {
        option_id,
        weight: sum_fractions(matching().map(|ballot| &ballot.weight)),
        owner_count: matching().map(|ballot| ballot.owner_count).sum(),
        ballot_count: matching().map(|ballot| ballot.ballot_count).sum(),
    }
}

/// Returns the option with strictly the most area.
fn find_leader(totals: &[BallotSum]) -> Option<&BallotSum> {
    let leader = totals.iter().max_by_key(|total| &total.weight)?;
    let leader_count = totals.iter().filter(|total| total.weight == leader.weight).count();
    (leader_count == 1 && !leader.weight.is_zero()).then_some(leader)
}

fn decide_area_vote(
    threshold_pct: Decimal,
    leader: Option<&BallotSum>,
    cast_area: &Fraction,
) -> Decision {
    let Some(leader) = leader else {
        return Decision {
            outcome: VoteOutcome::Tie,
            is_shortfall_hidden_by_rounding: false,
            resolution: None,
        };
    };
    let required_area = cast_area * convert_decimal(threshold_pct) * build_fraction(1, 100);
    let is_reached = leader.weight >= required_area;
    Decision {
        outcome: if is_reached { VoteOutcome::Adopted } else { VoteOutcome::BelowThreshold },
        is_shortfall_hidden_by_rounding: !is_reached
            && round_percent(&leader.weight, cast_area) >= threshold_pct,
        resolution: None,
    }
}

fn decide_resolution(
    rule: ResolutionRule,
    totals: &[BallotSum],
    denominators: &Denominators,
) -> Decision {
    let majority = rule.get_required_majority();
    let required_pct = round_percent(&majority.to_fraction(), &Fraction::one());
    let (owners_in_favor, area_in_favor) =
        totals.first().map(|total| (total.owner_count, total.weight.clone())).unwrap_or_default();
    let measures = [
        (
            build_fraction(owners_in_favor, 1),
            build_fraction(denominators.owner_count, 1),
            Fraction::one(),
        ),
        (area_in_favor, denominators.total_area.clone(), get_area_step()),
    ];
    let is_shortfall_hidden_by_rounding = measures.iter().any(|(in_favor, total, _)| {
        *in_favor < total * majority.to_fraction() && round_percent(in_favor, total) >= required_pct
    });
    let [owners, area] = measures.map(|(in_favor, total, step)| MajorityTally {
        in_favor: round_area(&in_favor),
        total: round_area(&total),
        percent: round_percent(&in_favor, &total),
        shortfall: round_area(&majority.compute_shortfall(&in_favor, &total, &step)),
    });
    let is_reached = owners.shortfall.is_zero() && area.shortfall.is_zero();
    let options = totals
        .iter()
        .map(|total| ResolutionOptionTally {
            option_id: total.option_id,
            owner_count: total.owner_count,
            area: round_area(&total.weight),
        })
        .collect();

    Decision {
        outcome: if is_reached { VoteOutcome::Adopted } else { VoteOutcome::BelowThreshold },
        is_shortfall_hidden_by_rounding,
        resolution: Some(ResolutionTally {
            required_majority: majority,
            required_pct,
            owners,
            area,
            options,
        }),
    }
}
