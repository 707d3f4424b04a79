use std::collections::HashSet;

use super::{build_owner_id, build_unit, find_elector};
use crate::votes::counting::electorate::{
    Elector, RegisteredUnit, Standing, build_area_electorate, build_resolution_electorate,
    compute_denominators,
};
use crate::votes::counting::exact::build_fraction;

fn build_resolution(units: &[RegisteredUnit], excluded_names: &[char]) -> Vec<Elector> {
    let excluded_owner_ids: HashSet<_> =
        excluded_names.iter().copied().map(build_owner_id).collect();
    build_resolution_electorate(units, &excluded_owner_ids)
}

fn appoint_representative(unit: RegisteredUnit, name: char) -> RegisteredUnit {
    RegisteredUnit { representative_owner_id: Some(build_owner_id(name)), ..unit }
}

#[test]
fn area_weight_sums_area_times_share_exactly() {
    let electors = build_area_electorate(&[
        build_unit("100", &[('A', 1, 3)]),
        build_unit("50", &[('A', 1, 1)]),
    ]);

    assert_eq!(find_elector(&electors, 'A').weight, build_fraction(250, 3));
}

#[test]
fn appointed_representative_overrides_the_majority_holder() {
    let unit = appoint_representative(build_unit("100", &[('A', 3, 5), ('B', 2, 5)]), 'B');

    let electors = build_resolution(&[unit], &[]);

    assert_eq!(find_elector(&electors, 'B').weight, build_fraction(100, 1));
    assert_eq!(find_elector(&electors, 'A').standing, Standing::RepresentedOwner);
}

#[test]
fn same_co_owners_of_two_units_count_as_one_owner() {
    let units = [
        build_unit("10", &[('A', 2, 3), ('B', 1, 3)]),
        build_unit("10", &[('B', 1, 4), ('A', 3, 4)]),
    ];

    assert_eq!(compute_denominators(&build_resolution(&units, &[])).owner_count, 1);
}

#[test]
fn sole_owner_who_represents_co_owners_counts_as_two_owners() {
    let units = [build_unit("10", &[('A', 1, 1)]), build_unit("10", &[('A', 2, 3), ('B', 1, 3)])];

    assert_eq!(find_elector(&build_resolution(&units, &[]), 'A').owner_count, 2);
}

#[test]
fn co_owners_with_two_representatives_count_through_the_larger_area() {
    let units = [
        build_unit("10", &[('A', 2, 3), ('B', 1, 3)]),
        build_unit("20", &[('A', 1, 3), ('B', 2, 3)]),
    ];

    let electors = build_resolution(&units, &[]);

    assert_eq!(find_elector(&electors, 'A').owner_count, 0);
    assert_eq!(find_elector(&electors, 'B').owner_count, 1);
}

#[test]
fn unit_without_registered_owner_stays_in_both_denominators() {
    let denominators = compute_denominators(&build_resolution(
        &[build_unit("10", &[('A', 1, 1)]), build_unit("30", &[])],
        &[],
    ));

    assert_eq!(denominators.owner_count, 2);
    assert_eq!(denominators.total_area, build_fraction(40, 1));
}

#[test]
fn sole_registered_holder_of_half_is_no_representative() {
    let electors = build_resolution(&[build_unit("10", &[('A', 1, 2)])], &[]);

    assert_eq!(find_elector(&electors, 'A').standing, Standing::UnrepresentedOwner);
}

#[test]
fn excluded_owner_leaves_both_denominators() {
    let units = [build_unit("10", &[('A', 1, 1)]), build_unit("30", &[('B', 1, 1)])];

    let denominators = compute_denominators(&build_resolution(&units, &['B']));

    assert_eq!(denominators.owner_count, 1);
    assert_eq!(denominators.total_area, build_fraction(10, 1));
}

#[test]
fn excluded_representative_leaves_the_remaining_area_to_the_other_co_owner() {
    let unit = appoint_representative(build_unit("100", &[('A', 3, 5), ('B', 2, 5)]), 'A');

    let electors = build_resolution(&[unit], &['A']);

    assert_eq!(find_elector(&electors, 'A').standing, Standing::Excluded);
    assert_eq!(find_elector(&electors, 'B').weight, build_fraction(40, 1));
}
