use std::collections::HashSet;

use super::{OPTION_IDS, build_ballot, build_unit, count_electorate, parse_decimal};
use crate::votes::counting::electorate::{build_area_electorate, build_resolution_electorate};
use crate::votes::counting::rule::ResolutionRule;
use crate::votes::counting::tally::{CountingMethod, Tally, VoteOutcome};

/// `choices` holds one sole owner's `(area, option index)` each.
fn count_choices(method: CountingMethod, choices: &[(&str, usize)]) -> Tally {
    let units: Vec<_> = choices
        .iter()
        .zip('A'..)
        .map(|((area, _), name)| build_unit(area, &[(name, 1, 1)]))
        .collect();
    let electors = match method {
        CountingMethod::Area { .. } => build_area_electorate(&units),
        CountingMethod::Resolution(_) => build_resolution_electorate(&units, &HashSet::new()),
    };
    let ballots: Vec<_> = electors
        .iter()
        .zip(choices)
        .map(|(elector, (_, option_index))| build_ballot(elector, *option_index))
        .collect();
    count_electorate(method, &electors, &ballots).tally
}

fn count_area_vote(threshold_pct: &str, choices: &[(&str, usize)]) -> Tally {
    count_choices(CountingMethod::Area { threshold_pct: parse_decimal(threshold_pct) }, choices)
}

fn count_resolution(rule: ResolutionRule, choices: &[(&str, usize)]) -> Tally {
    count_choices(CountingMethod::Resolution(rule), choices)
}

#[test]
fn percentages_round_half_up() {
    let tally = count_area_vote("50", &[("12.25", 0), ("87.75", 1)]);

    assert_eq!(tally.options[0].percent, parse_decimal("12.3"));
}

#[test]
fn adopted_option_need_not_be_the_first() {
    let tally = count_area_vote("50", &[("10", 0), ("30", 1)]);

    assert_eq!(
        (tally.outcome, tally.leading_option_id),
        (VoteOutcome::Adopted, Some(OPTION_IDS[1]))
    );
}

#[test]
fn tie_has_no_leading_option() {
    let tally = count_area_vote("30", &[("10", 0), ("10", 1), ("5", 2)]);

    assert_eq!((tally.outcome, tally.leading_option_id), (VoteOutcome::Tie, None));
}

#[test]
fn area_vote_flags_a_shortfall_that_rounding_hides() {
    assert!(count_area_vote("66.7", &[("100", 0), ("50", 1)]).is_shortfall_hidden_by_rounding);
}

#[test]
fn visible_shortfall_is_not_flagged() {
    assert!(!count_area_vote("66.8", &[("100", 0), ("50", 1)]).is_shortfall_hidden_by_rounding);
}

#[test]
fn resolution_flags_a_shortfall_that_rounding_hides() {
    let tally = count_resolution(
        ResolutionRule::Bylaws,
        &[("2500", 0), ("2500", 0), ("2496", 0), ("2504", 1)],
    );

    assert!(tally.is_shortfall_hidden_by_rounding);
}

#[test]
fn resolution_reports_missing_owners_and_area() {
    let tally =
        count_resolution(ResolutionRule::Bylaws, &[("71", 0), ("9", 1), ("10", 1), ("10", 2)]);

    let resolution = tally.resolution.unwrap();
    assert_eq!(resolution.owners.shortfall, parse_decimal("2"));
    assert_eq!(resolution.area.shortfall, parse_decimal("4"));
}

#[test]
fn exactly_half_is_one_step_short_of_a_strict_majority() {
    let tally = count_resolution(ResolutionRule::Ordinary, &[("10", 0), ("10", 1)]);

    let resolution = tally.resolution.unwrap();
    assert_eq!(resolution.owners.shortfall, parse_decimal("1"));
    assert_eq!(resolution.area.shortfall, parse_decimal("0.0001"));
}

#[test]
fn four_of_five_meets_the_reconstruction_rule() {
    let choices = [("10", 0), ("10", 0), ("10", 0), ("10", 0), ("10", 1)];

    assert!(count_resolution(ResolutionRule::Reconstruction, &choices).passed);
}
