//! What an import changes, or why it is refused.

use std::collections::{HashMap, HashSet};

use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::plan::{ImportPlan, OwnershipState, PlannedUnit, StoredRegister, UnitState};
use crate::{
    language::Language,
    register::{file::FileError, share::Share},
};

const MAX_LISTED_CHANGE_COUNT: usize = 100;

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnitImport {
    /// Units in the file.
    unit_count: usize,
    /// Sum of the file's exclusive areas, in m².
    total_voting_area: Decimal,
    /// The first 100 errors. With any error, nothing is imported and the other fields are zero.
    pub errors: Vec<UnitImportError>,
    pub added_unit_count: usize,
    pub changed_unit_count: usize,
    unchanged_unit_count: usize,
    /// Units of the register that the file omits. They are kept.
    unlisted_unit_count: usize,
    /// Units of the file that have no owner after the import.
    ownerless_unit_count: usize,
    /// Members who are owners now and hold no unit after the import.
    former_owner_count: usize,
    /// Names that several separate owner records have after the import.
    duplicate_name_count: usize,
    /// The first 100 changes, those to existing units first.
    changes: Vec<UnitChange>,
}

#[derive(Serialize, ToSchema)]
pub struct UnitImportError {
    /// One-based, as a spreadsheet shows it. Null if the error concerns the whole file.
    #[schema(required)]
    row: Option<usize>,
    message: String,
}

#[derive(Serialize, ToSchema)]
struct UnitChange {
    #[schema(required)]
    wing: Option<String>,
    number: String,
    /// Null for an added unit.
    #[schema(required)]
    before: Option<UnitSnapshot>,
    after: UnitSnapshot,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UnitSnapshot {
    floor: i32,
    exclusive_area: Decimal,
    ownerships: Vec<OwnershipSnapshot>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OwnershipSnapshot {
    owner_name: String,
    share: Share,
}

impl UnitImport {
    pub(super) fn from_errors(errors: &[FileError]) -> Self {
        let errors = errors.iter().map(|error| UnitImportError {
            row: error.row,
            message: error.problem.describe(Language::current()),
        });
        Self { errors: errors.collect(), ..Self::default() }
    }

    pub(super) fn from_plan(plan: &ImportPlan, register: &StoredRegister) -> Self {
        let (added, changed): (Vec<&PlannedUnit>, Vec<&PlannedUnit>) = plan
            .units
            .iter()
            .filter(|unit| unit.has_changes())
            .partition(|unit| unit.before.is_none());
        let ownerships: Vec<&OwnershipState> =
            plan.list_resulting_units().flat_map(|unit| &unit.ownerships).collect();
        Self {
            unit_count: plan.units.len(),
            total_voting_area: plan.units.iter().map(|unit| unit.after.exclusive_area).sum(),
            errors: Vec::new(),
            added_unit_count: added.len(),
            changed_unit_count: changed.len(),
            unchanged_unit_count: plan.units.len() - added.len() - changed.len(),
            unlisted_unit_count: plan.unlisted_units.len(),
            ownerless_unit_count: plan
                .units
                .iter()
                .filter(|unit| unit.after.ownerships.is_empty())
                .count(),
            former_owner_count: count_former_owners(register, &ownerships),
            duplicate_name_count: count_duplicate_names(&ownerships),
            changes: changed
                .iter()
                .chain(&added)
                .take(MAX_LISTED_CHANGE_COUNT)
                .map(|unit| build_change(unit))
                .collect(),
        }
    }
}

fn count_former_owners(
    register: &StoredRegister,
    resulting_ownerships: &[&OwnershipState],
) -> usize {
    let resulting_ids: HashSet<Uuid> =
        resulting_ownerships.iter().map(|ownership| ownership.owner_id).collect();
    let stored_ids: HashSet<Uuid> = register
        .units
        .iter()
        .flat_map(|unit| &unit.ownerships)
        .map(|ownership| ownership.owner_id)
        .collect();
    stored_ids
        .difference(&resulting_ids)
        .filter(|id| register.linked_owner_ids.contains(id))
        .count()
}

fn count_duplicate_names(ownerships: &[&OwnershipState]) -> usize {
    let mut ids_by_name: HashMap<&str, HashSet<Uuid>> = HashMap::new();
    for ownership in ownerships {
        ids_by_name.entry(&ownership.name).or_default().insert(ownership.owner_id);
    }
    ids_by_name.values().filter(|ids| ids.len() > 1).count()
}

fn build_change(unit: &PlannedUnit) -> UnitChange {
    UnitChange {
        wing: unit.after.wing.clone(),
        number: unit.after.number.clone(),
        before: unit.before.map(build_snapshot),
        after: build_snapshot(&unit.after),
    }
}

fn build_snapshot(unit: &UnitState) -> UnitSnapshot {
    let mut ownerships: Vec<OwnershipSnapshot> = unit
        .ownerships
        .iter()
        .map(|ownership| OwnershipSnapshot {
            owner_name: ownership.name.clone(),
            share: ownership.share,
        })
        .collect();
    ownerships.sort_by(|left, right| left.owner_name.cmp(&right.owner_name));
    UnitSnapshot { floor: unit.floor, exclusive_area: unit.exclusive_area, ownerships }
}
