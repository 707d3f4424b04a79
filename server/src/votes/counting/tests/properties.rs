use std::collections::HashSet;

use proptest::collection::{btree_map, vec};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use rust_decimal::Decimal;

use super::{OPTION_IDS, build_ballot, build_unit, count_electorate};
use crate::votes::counting::electorate::{
    Elector, RegisteredUnit, Standing, build_area_electorate, build_resolution_electorate,
    compute_denominators,
};
use crate::votes::counting::exact::{Fraction, build_fraction, convert_decimal, sum_fractions};
use crate::votes::counting::rule::ResolutionRule;
use crate::votes::counting::tally::{BallotSum, CountingMethod};

const OWNER_COUNT: usize = 8;

/// Every generated share has a denominator that divides this value.
const COMMON_DENOMINATOR: i128 = 2520;

fn generate_units() -> impl Strategy<Value = Vec<RegisteredUnit>> {
    let parts = btree_map(proptest::char::range('A', 'H'), 1..=3, 0..=3);
    let unit = (1..5_000_000_i64, parts, 0..=1).prop_map(|(area, parts, unregistered_parts)| {
        let denominator = parts.values().sum::<i32>() + unregistered_parts;
        let shares: Vec<_> =
            parts.into_iter().map(|(name, numerator)| (name, numerator, denominator)).collect();
        build_unit(&Decimal::new(area, 4).to_string(), &shares)
    });
    vec(unit, 1..12)
}

/// Generates an option index, or no ballot, for each voter.
fn generate_choices() -> impl Strategy<Value = Vec<Option<usize>>> {
    vec(proptest::option::weighted(0.8, 0..OPTION_IDS.len()), OWNER_COUNT)
}

fn cast_ballots(electors: &[Elector], choices: &[Option<usize>]) -> Vec<BallotSum> {
    let voters = electors.iter().filter(|elector| elector.standing == Standing::Voter);
    voters
        .zip(choices)
        .filter_map(|(voter, choice)| Some(build_ballot(voter, (*choice)?)))
        .collect()
}

/// Sums each option's area from the register in scaled integers, without the code under test.
fn sum_scaled_areas(
    units: &[RegisteredUnit],
    electors: &[Elector],
    choices: &[Option<usize>],
) -> [i128; 3] {
    let mut areas = [0; 3];
    for (owner_id, choice) in electors.iter().filter_map(|elector| elector.owner_id).zip(choices) {
        let Some(option_index) = choice else { continue };
        for unit in units {
            for share in unit.shares.iter().filter(|share| share.owner_id == owner_id) {
                let scaled_share = COMMON_DENOMINATOR * i128::from(share.numerator)
                    / i128::from(share.denominator);
                areas[*option_index] += unit.exclusive_area.mantissa() * scaled_share;
            }
        }
    }
    areas
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 128,
        rng_seed: RngSeed::Fixed(20_230_929),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn sum_equals_term_by_term_addition(terms in vec((0..10_000, 1..1_000), 0..40)) {
        let terms: Vec<_> = terms.into_iter().map(|(top, bottom)| build_fraction(top, bottom)).collect();

        prop_assert_eq!(sum_fractions(&terms), terms.iter().sum::<Fraction>());
    }

    #[test]
    fn electorate_counts_each_area_once(units in generate_units()) {
        let expected = convert_decimal(units.iter().map(|unit| unit.exclusive_area).sum());
        let area_electors = build_area_electorate(&units);
        let resolution_electors = build_resolution_electorate(&units, &HashSet::new());

        prop_assert_eq!(&compute_denominators(&area_electors).total_area, &expected);
        prop_assert_eq!(&compute_denominators(&resolution_electors).total_area, &expected);
    }

    #[test]
    fn area_outcome_matches_integer_arithmetic(
        units in generate_units(),
        choices in generate_choices(),
        threshold_per_mille in 1..=1000_i64,
    ) {
        let electors = build_area_electorate(&units);
        let method = CountingMethod::Area { threshold_pct: Decimal::new(threshold_per_mille, 1) };
        let mut areas = sum_scaled_areas(&units, &electors, &choices);
        areas.sort_unstable();
        let required = areas.iter().sum::<i128>() * i128::from(threshold_per_mille);
        let expected = areas[2] > areas[1] && areas[2] * 1000 >= required;

        let count = count_electorate(method, &electors, &cast_ballots(&electors, &choices));

        prop_assert_eq!(count.tally.passed, expected);
    }

    #[test]
    fn ballot_order_does_not_change_the_count(
        units in generate_units(),
        choices in generate_choices(),
    ) {
        let electors = build_area_electorate(&units);
        let method = CountingMethod::Area { threshold_pct: Decimal::from(50) };
        let mut ballots = cast_ballots(&electors, &choices);
        let expected = count_electorate(method, &electors, &ballots);

        ballots.reverse();

        prop_assert_eq!(count_electorate(method, &electors, &ballots), expected);
    }

    #[test]
    fn adding_the_reported_shortfall_passes_a_resolution(
        units in generate_units(),
        choices in generate_choices(),
        rule in prop_oneof![Just(ResolutionRule::Ordinary), Just(ResolutionRule::CommonAreaChange)],
    ) {
        let electors = build_resolution_electorate(&units, &HashSet::new());
        let method = CountingMethod::Resolution(rule);
        let mut ballots = cast_ballots(&electors, &choices);
        let resolution = count_electorate(method, &electors, &ballots).tally.resolution.unwrap();

        ballots.push(BallotSum {
            option_id: OPTION_IDS[0],
            weight: convert_decimal(resolution.area.shortfall),
            owner_count: resolution.owners.shortfall.try_into().unwrap(),
            ballot_count: 1,
        });

        prop_assert!(count_electorate(method, &electors, &ballots).tally.passed);
    }
}
