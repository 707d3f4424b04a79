//! Compares a register file with the stored register, with no I/O.

use std::cmp::Reverse;
use std::collections::{HashMap, HashSet};

use rust_decimal::Decimal;
use uuid::Uuid;

use crate::register::file::{FileOwner, FileUnit, RegisterFile};
use crate::register::share::Share;
use crate::register::text::fold_text;

#[derive(Clone, Debug, PartialEq)]
pub struct UnitState {
    pub id: Uuid,
    pub wing: Option<String>,
    pub number: String,
    pub floor: i32,
    pub exclusive_area: Decimal,
    pub ownerships: Vec<OwnershipState>,
}

#[derive(Clone, Debug, PartialEq)]
pub struct OwnershipState {
    pub owner_id: Uuid,
    pub name: String,
    pub share: Share,
}

pub struct StoredRegister {
    pub units: Vec<UnitState>,
    pub linked_owner_ids: HashSet<Uuid>,
}

/// A unit of the file, with its stored state if the register already has it.
pub struct PlannedUnit<'a> {
    pub before: Option<&'a UnitState>,
    pub after: UnitState,
}

impl PlannedUnit<'_> {
    pub fn has_changed_details(&self) -> bool {
        self.before.is_none_or(|before| {
            before.floor != self.after.floor || before.exclusive_area != self.after.exclusive_area
        })
    }

    pub fn has_changed_ownerships(&self) -> bool {
        let before = self.before.map_or(&[][..], |before| &before.ownerships);
        let is_stored = |ownership: &OwnershipState| {
            before.iter().any(|stored| {
                stored.owner_id == ownership.owner_id && stored.share == ownership.share
            })
        };
        before.len() != self.after.ownerships.len() || !self.after.ownerships.iter().all(is_stored)
    }

    pub fn has_changes(&self) -> bool {
        self.has_changed_details() || self.has_changed_ownerships()
    }
}

pub struct ImportPlan<'a> {
    pub units: Vec<PlannedUnit<'a>>,
    /// Stored units that the file does not list. An import never deletes a unit.
    pub unlisted_units: Vec<&'a UnitState>,
}

impl ImportPlan<'_> {
    /// Every unit of the register as it is after the import.
    pub fn list_resulting_units(&self) -> impl Iterator<Item = &UnitState> {
        self.units.iter().map(|unit| &unit.after).chain(self.unlisted_units.iter().copied())
    }
}

pub fn plan_import<'a>(file: &RegisterFile, register: &'a StoredRegister) -> ImportPlan<'a> {
    let mut units_by_label: HashMap<_, _> = register
        .units
        .iter()
        .map(|unit| ((unit.wing.clone(), unit.number.clone()), unit))
        .collect();
    let pairs: Vec<(&FileUnit, Option<&UnitState>)> = file
        .units
        .iter()
        .map(|unit| (unit, units_by_label.remove(&(unit.wing.clone(), unit.number.clone()))))
        .collect();

    let mut matcher = OwnerMatcher::new(&pairs, &register.linked_owner_ids);
    let units = pairs.iter().map(|&(unit, before)| {
        let ownerships = if file.has_owner_column {
            matcher.match_owners(unit, before)
        } else {
            before.map(|before| before.ownerships.clone()).unwrap_or_default()
        };
        let after = UnitState {
            id: before.map_or_else(Uuid::now_v7, |before| before.id),
            wing: unit.wing.clone(),
            number: unit.number.clone(),
            floor: unit.floor,
            exclusive_area: unit.exclusive_area,
            ownerships,
        };
        PlannedUnit { before, after }
    });
    ImportPlan { units: units.collect(), unlisted_units: units_by_label.into_values().collect() }
}

/// An owner's folded name and reference.
type Identity = (String, String);

fn get_identity(owner: &FileOwner) -> Option<Identity> {
    Some((fold_text(&owner.name), owner.reference.clone()?))
}

/// Returns the stored owners of `unit` that have `owner`'s name, those with the same share first.
fn list_same_name_ids(owner: &FileOwner, unit: Option<&UnitState>) -> Vec<Uuid> {
    let name = fold_text(&owner.name);
    let ownerships = unit.into_iter().flat_map(|unit| &unit.ownerships);
    let mut matches: Vec<_> = ownerships.filter(|stored| fold_text(&stored.name) == name).collect();
    matches.sort_by_key(|stored| stored.share != owner.share);
    matches.into_iter().map(|stored| stored.owner_id).collect()
}

/// Orders matches by certainty: unambiguous ones first, and among them the records with an account.
/// Between namesakes on one unit, the record that holds more of the identity's units comes first.
fn sort_candidates(candidates: &mut [(Identity, Vec<Uuid>)], linked_owner_ids: &HashSet<Uuid>) {
    let mut unit_counts: HashMap<(Identity, Uuid), usize> = HashMap::new();
    for (identity, ids) in candidates.iter() {
        for id in ids {
            *unit_counts.entry((identity.clone(), *id)).or_default() += 1;
        }
    }
    let get_unit_count = |identity: &Identity, id: &Uuid| unit_counts[&(identity.clone(), *id)];
    for (identity, ids) in candidates.iter_mut() {
        ids.sort_by_key(|id| Reverse(get_unit_count(identity, id)));
    }
    candidates.sort_by_cached_key(|(identity, ids)| {
        let is_ambiguous = ids.len() > 1;
        let has_account = !is_ambiguous && ids.iter().any(|id| linked_owner_ids.contains(id));
        (is_ambiguous, !has_account, Reverse(ids.first().map(|id| get_unit_count(identity, id))))
    });
}

/// Gives each owner in the file a record. A name alone matches only within one unit. Across units,
/// only a name with the same reference does, and two records with accounts are never combined.
struct OwnerMatcher<'a> {
    linked_owner_ids: &'a HashSet<Uuid>,
    ids_by_identity: HashMap<Identity, Uuid>,
    identities_by_id: HashMap<Uuid, Identity>,
}

impl<'a> OwnerMatcher<'a> {
    fn new(pairs: &[(&FileUnit, Option<&UnitState>)], linked_owner_ids: &'a HashSet<Uuid>) -> Self {
        let mut candidates: Vec<(Identity, Vec<Uuid>)> = pairs
            .iter()
            .flat_map(|&(unit, before)| {
                unit.owners.iter().filter_map(move |owner| {
                    Some((get_identity(owner)?, list_same_name_ids(owner, before)))
                })
            })
            .collect();
        sort_candidates(&mut candidates, linked_owner_ids);

        let mut ids_by_identity = HashMap::new();
        let mut identities_by_id = HashMap::new();
        for (identity, ids) in candidates {
            let is_resolved = ids_by_identity.contains_key(&identity) && ids.len() > 1;
            let unassigned_id = ids.into_iter().find(|id| !identities_by_id.contains_key(id));
            if let Some(id) = unassigned_id.filter(|_| !is_resolved) {
                ids_by_identity.entry(identity.clone()).or_insert(id);
                identities_by_id.insert(id, identity);
            }
        }
        Self { linked_owner_ids, ids_by_identity, identities_by_id }
    }

    fn match_owners(&mut self, unit: &FileUnit, before: Option<&UnitState>) -> Vec<OwnershipState> {
        let mut ownerships: Vec<OwnershipState> = Vec::new();
        for owner in &unit.owners {
            let candidate_ids = self.list_candidate_ids(owner, list_same_name_ids(owner, before));
            let unused_id = candidate_ids
                .into_iter()
                .find(|id| ownerships.iter().all(|other| other.owner_id != *id));
            ownerships.push(OwnershipState {
                owner_id: unused_id.unwrap_or_else(Uuid::now_v7),
                name: owner.name.clone(),
                share: owner.share,
            });
        }
        ownerships
    }

    /// Returns the records that `owner` may be, in order of preference.
    fn list_candidate_ids(&mut self, owner: &FileOwner, mut same_name_ids: Vec<Uuid>) -> Vec<Uuid> {
        let Some(identity) = get_identity(owner) else {
            same_name_ids.sort_by_key(|id| self.identities_by_id.contains_key(id));
            return same_name_ids;
        };
        same_name_ids.retain(|id| {
            self.linked_owner_ids.contains(id) && self.identities_by_id.get(id) == Some(&identity)
        });
        same_name_ids.push(*self.ids_by_identity.entry(identity).or_insert_with(Uuid::now_v7));
        same_name_ids
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;
    use crate::register::file::parse_register_file;

    fn parse_rows(rows: &str) -> RegisterFile {
        parse_register_file(
            format!("unit,floor,exclusive area,owner,owner id,share\n{rows}").as_bytes(),
        )
        .unwrap()
    }

    fn import_rows(rows: &str, register: &StoredRegister) -> StoredRegister {
        StoredRegister {
            units: plan_import(&parse_rows(rows), register)
                .list_resulting_units()
                .cloned()
                .collect(),
            linked_owner_ids: register.linked_owner_ids.clone(),
        }
    }

    fn create_register(rows: &str) -> StoredRegister {
        import_rows(rows, &StoredRegister { units: Vec::new(), linked_owner_ids: HashSet::new() })
    }

    fn list_owner_ids(register: &StoredRegister) -> Vec<Uuid> {
        register
            .units
            .iter()
            .flat_map(|unit| &unit.ownerships)
            .map(|ownership| ownership.owner_id)
            .collect()
    }

    #[test]
    fn same_name_on_two_units_is_two_owners() {
        let ids = list_owner_ids(&create_register("101,1,10,Kim\n102,1,10,Kim"));
        assert_ne!(ids[0], ids[1]);
    }

    #[test]
    fn same_name_and_reference_is_one_owner() {
        let ids = list_owner_ids(&create_register("101,1,10,Kim,7\n102,1,10,Kim,7"));
        assert_eq!(ids[0], ids[1]);
    }

    #[test]
    fn owner_merged_in_the_register_stays_merged() {
        let register = create_register("101,1,10,Kim,7\n102,1,10,Kim,7");
        assert_eq!(import_rows("101,1,10,Kim\n102,1,10,Kim", &register).units, register.units);
    }

    #[test]
    fn different_references_split_one_record() {
        let register = create_register("101,1,10,Kim,7\n102,1,10,Kim,7");
        let ids = list_owner_ids(&import_rows("101,1,10,Kim,7\n102,1,10,Kim,8", &register));
        assert_ne!(ids[0], ids[1]);
    }

    #[test]
    fn reference_merges_into_the_record_with_an_account() {
        let mut register = create_register("101,1,10,Kim\n102,1,10,Kim");
        let linked_id = list_owner_ids(&register)[1];
        register.linked_owner_ids.insert(linked_id);
        assert_eq!(
            list_owner_ids(&import_rows("101,1,10,Kim,7\n102,1,10,Kim,7", &register)),
            [linked_id; 2]
        );
    }

    #[test]
    fn reference_never_merges_two_records_with_accounts() {
        let mut register = create_register("101,1,10,Kim\n102,1,10,Kim");
        register.linked_owner_ids.extend(list_owner_ids(&register));
        assert_eq!(import_rows("101,1,10,Kim,7\n102,1,10,Kim,7", &register).units, register.units);
    }

    #[test]
    fn file_without_an_owner_column_keeps_owners() {
        let register = create_register("101,1,10,Kim");
        let file = parse_register_file(b"unit,floor,exclusive area\n101,1,20").unwrap();
        assert!(!plan_import(&file, &register).units[0].has_changed_ownerships());
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

        #[test]
        fn second_import_changes_nothing(owners in prop::collection::btree_set((1..5, "[AB]", "[12]?"), 1..12)) {
            let rows: String = owners.iter().map(|(unit, name, reference)| format!("{unit},1,10,{name},{reference},1/6\n")).collect();
            let register = create_register(&rows);
            prop_assert!(!plan_import(&parse_rows(&rows), &register).units.iter().any(PlannedUnit::has_changes));
        }
    }
}
