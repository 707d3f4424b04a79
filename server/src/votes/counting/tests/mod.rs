mod electorate;
mod properties;
mod tally;

use rust_decimal::Decimal;
use uuid::Uuid;

use super::electorate::{Elector, RegisteredShare, RegisteredUnit, compute_denominators};
use super::tally::{BallotSum, CountingMethod, VoteCount, count_ballots};

const OPTION_IDS: [Uuid; 3] = [Uuid::from_u128(1), Uuid::from_u128(2), Uuid::from_u128(3)];

fn parse_decimal(text: &str) -> Decimal {
    text.parse().unwrap()
}

fn build_owner_id(name: char) -> Uuid {
    Uuid::from_u128(name.into())
}

/// `shares` holds `(owner name, numerator, denominator)`.
fn build_unit(area: &str, shares: &[(char, i32, i32)]) -> RegisteredUnit {
    let shares = shares.iter().map(|&(name, numerator, denominator)| RegisteredShare {
        owner_id: build_owner_id(name),
        owner_name: name.to_string(),
        numerator,
        denominator,
    });
    RegisteredUnit {
        id: Uuid::nil(),
        label: "101".into(),
        exclusive_area: parse_decimal(area),
        representative_owner_id: None,
        shares: shares.collect(),
    }
}

fn find_elector(electors: &[Elector], name: char) -> &Elector {
    electors.iter().find(|elector| elector.owner_id == Some(build_owner_id(name))).unwrap()
}

fn build_ballot(elector: &Elector, option_index: usize) -> BallotSum {
    BallotSum {
        option_id: OPTION_IDS[option_index],
        weight: elector.weight.clone(),
        owner_count: elector.owner_count,
        ballot_count: 1,
    }
}

fn count_electorate(
    method: CountingMethod,
    electors: &[Elector],
    ballots: &[BallotSum],
) -> VoteCount {
    count_ballots(method, &OPTION_IDS, &compute_denominators(electors), ballots)
}
