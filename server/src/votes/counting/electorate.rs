//! Builds the electorate that a vote freezes when it opens.

use std::collections::{HashMap, HashSet};

use num_traits::{One, Zero};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::exact::{Fraction, build_fraction, convert_decimal, round_area, sum_fractions};

#[derive(Clone, Debug)]
pub struct RegisteredUnit {
    pub id: Uuid,
    pub label: String,
    pub exclusive_area: Decimal,
    pub representative_owner_id: Option<Uuid>,
    pub shares: Vec<RegisteredShare>,
}

#[derive(Clone, Debug, Deserialize)]
pub struct RegisteredShare {
    pub owner_id: Uuid,
    pub owner_name: String,
    pub numerator: i32,
    pub denominator: i32,
}

/// What an electorate entry stands for. Only a `Voter` casts a ballot.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "elector_standing", rename_all = "camelCase")]
pub enum Standing {
    Voter,
    /// An interested owner, who is in neither denominator.
    Excluded,
    /// A co-owner whose units are voted by another co-owner.
    RepresentedOwner,
    /// A co-owner whose units have no representative.
    UnrepresentedOwner,
    /// The area of a co-owned unit with no representative.
    UnrepresentedUnit,
    /// Area for which the register names no owner.
    UnregisteredArea,
}

/// An entry's part in one unit.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Holding {
    pub unit_id: Uuid,
    pub unit_label: String,
    pub exclusive_area: Decimal,
    pub share_numerator: i32,
    pub share_denominator: i32,
    /// The area that this unit adds to the voting power, in m².
    pub counted_area: Decimal,
}

/// One entry of the electorate. The entries' `weight` and `owner_count` sum to the denominators.
#[derive(Clone, Debug)]
pub struct Elector {
    /// `None` for an entry that stands for a unit's area.
    pub owner_id: Option<Uuid>,
    pub name: String,
    pub standing: Standing,
    pub weight: Fraction,
    /// How many owners this entry counts as; a representative also counts for sets of co-owners.
    pub owner_count: i32,
    pub holdings: Vec<Holding>,
}

#[derive(Clone, Debug)]
pub struct Denominators {
    pub total_area: Fraction,
    pub owner_count: i32,
    /// The number of entries that can cast a ballot.
    pub voter_count: i32,
}

pub fn compute_denominators(electors: &[Elector]) -> Denominators {
    Denominators {
        total_area: sum_fractions(electors.iter().map(|elector| &elector.weight)),
        owner_count: electors.iter().map(|elector| elector.owner_count).sum(),
        voter_count: electors
            .iter()
            .map(|elector| i32::from(elector.standing == Standing::Voter))
            .sum(),
    }
}

/// Gives each owner the sum of `exclusive_area × share` over their units.
pub fn build_area_electorate(units: &[RegisteredUnit]) -> Vec<Elector> {
    let mut builder = ElectorateBuilder::default();
    for unit in units {
        let area = convert_decimal(unit.exclusive_area);
        for share in &unit.shares {
            let index =
                builder.add_share(unit, share, Standing::Voter, &area * share.to_fraction());
            builder.electors[index].owner_count = 1;
        }
        let unregistered_share = Fraction::one() - sum_shares(&unit.shares);
        if !unregistered_share.is_zero() {
            builder.add_unit(
                unit,
                String::new(),
                Standing::UnregisteredArea,
                area * unregistered_share,
            );
        }
    }
    builder.electors
}

/// Gives each unit's whole area to its sole owner or representative, and counts each distinct
/// set of owners once. The shares of `excluded_owner_ids` leave the unit's area.
pub fn build_resolution_electorate(
    units: &[RegisteredUnit],
    excluded_owner_ids: &HashSet<Uuid>,
) -> Vec<Elector> {
    let mut builder = ElectorateBuilder::default();
    let mut owner_sets: HashMap<OwnerSet, Vec<(usize, Fraction)>> = HashMap::new();
    for (unit_index, unit) in units.iter().enumerate() {
        if let Some(counted_unit) = builder.add_resolution_unit(unit, excluded_owner_ids) {
            owner_sets.entry(OwnerSet::from_unit(unit_index, unit)).or_default().push(counted_unit);
        }
    }
    for counted_units in owner_sets.values() {
        let index = builder.select_counting_entry(counted_units);
        builder.electors[index].owner_count += 1;
    }
    builder.electors
}

/// Identifies who owns a unit, so that units with the same owners count as one owner.
#[derive(PartialEq, Eq, Hash)]
enum OwnerSet {
    Registered(Vec<Uuid>),
    /// Some owner is missing from the register, so the set cannot be matched with another unit's.
    Incomplete {
        unit_index: usize,
    },
}

impl OwnerSet {
    fn from_unit(unit_index: usize, unit: &RegisteredUnit) -> Self {
        if !sum_shares(&unit.shares).is_one() {
            return Self::Incomplete { unit_index };
        }
        let mut owner_ids: Vec<Uuid> = unit.shares.iter().map(|share| share.owner_id).collect();
        owner_ids.sort_unstable();
        Self::Registered(owner_ids)
    }
}

#[derive(Default)]
struct ElectorateBuilder {
    electors: Vec<Elector>,
    index_by_owner_id: HashMap<Uuid, usize>,
}

impl ElectorateBuilder {
    /// Returns the index of the entry that carries the unit's area, and that area; `None` when
    /// every owner of the unit is excluded.
    fn add_resolution_unit(
        &mut self,
        unit: &RegisteredUnit,
        excluded_owner_ids: &HashSet<Uuid>,
    ) -> Option<(usize, Fraction)> {
        let (excluded_shares, shares): (Vec<_>, Vec<_>) =
            unit.shares.iter().partition(|share| excluded_owner_ids.contains(&share.owner_id));
        for share in &excluded_shares {
            self.add_share(unit, share, Standing::Excluded, Fraction::zero());
        }
        let counted_share = Fraction::one() - sum_shares(excluded_shares);
        if counted_share.is_zero() {
            return None;
        }
        let area = convert_decimal(unit.exclusive_area) * &counted_share;

        let index = match find_representative(unit, &shares, &counted_share) {
            Some(representative) => {
                let index = self.add_share(unit, representative, Standing::Voter, area.clone());
                for share in shares.iter().filter(|share| share.owner_id != representative.owner_id)
                {
                    self.add_share(unit, share, Standing::RepresentedOwner, Fraction::zero());
                }
                index
            }
            None if shares.is_empty() => {
                self.add_unit(unit, String::new(), Standing::UnregisteredArea, area.clone())
            }
            None => {
                for share in &shares {
                    self.add_share(unit, share, Standing::UnrepresentedOwner, Fraction::zero());
                }
                let names: Vec<&str> =
                    shares.iter().map(|share| share.owner_name.as_str()).collect();
                self.add_unit(unit, names.join(", "), Standing::UnrepresentedUnit, area.clone())
            }
        };
        Some((index, area))
    }

    /// Adds `weight` to the entry of `share`'s owner and returns that entry's index.
    fn add_share(
        &mut self,
        unit: &RegisteredUnit,
        share: &RegisteredShare,
        standing: Standing,
        weight: Fraction,
    ) -> usize {
        let index = *self.index_by_owner_id.entry(share.owner_id).or_insert_with(|| {
            self.electors.push(Elector {
                owner_id: Some(share.owner_id),
                name: share.owner_name.clone(),
                standing,
                weight: Fraction::zero(),
                owner_count: 0,
                holdings: Vec::new(),
            });
            self.electors.len() - 1
        });
        let elector = &mut self.electors[index];
        if standing == Standing::Voter {
            elector.standing = Standing::Voter;
        }
        elector.holdings.push(build_holding(unit, share.numerator, share.denominator, &weight));
        elector.weight += weight;
        index
    }

    /// Adds an entry for area that nobody can vote and returns its index.
    fn add_unit(
        &mut self,
        unit: &RegisteredUnit,
        name: String,
        standing: Standing,
        weight: Fraction,
    ) -> usize {
        let holdings = vec![build_holding(unit, 1, 1, &weight)];
        self.electors.push(Elector {
            owner_id: None,
            name,
            standing,
            weight,
            owner_count: 0,
            holdings,
        });
        self.electors.len() - 1
    }

    /// Selects the entry that counts as the one owner behind `counted_units`. When co-owners name
    /// different representatives, it is the one with the most area, then the first in the register.
    fn select_counting_entry(&self, counted_units: &[(usize, Fraction)]) -> usize {
        let mut area_by_index: HashMap<usize, Fraction> = HashMap::new();
        for (index, area) in counted_units {
            *area_by_index.entry(*index).or_default() += area;
        }
        let (index, _) = area_by_index
            .into_iter()
            .max_by_key(|(index, area)| {
                let is_voter = self.electors[*index].standing == Standing::Voter;
                (is_voter, area.clone(), std::cmp::Reverse(*index))
            })
            .expect("counted_units is not empty");
        index
    }
}

/// Returns the appointed representative, or else the holder of more than half of `counted_share`.
fn find_representative<'a>(
    unit: &RegisteredUnit,
    shares: &[&'a RegisteredShare],
    counted_share: &Fraction,
) -> Option<&'a RegisteredShare> {
    let half = counted_share * build_fraction(1, 2);
    let appointed =
        shares.iter().find(|share| Some(share.owner_id) == unit.representative_owner_id);
    appointed.or_else(|| shares.iter().find(|share| share.to_fraction() > half)).copied()
}

fn build_holding(
    unit: &RegisteredUnit,
    share_numerator: i32,
    share_denominator: i32,
    weight: &Fraction,
) -> Holding {
    Holding {
        unit_id: unit.id,
        unit_label: unit.label.clone(),
        exclusive_area: unit.exclusive_area.normalize(),
        share_numerator,
        share_denominator,
        counted_area: round_area(weight),
    }
}

fn sum_shares<'a>(shares: impl IntoIterator<Item = &'a RegisteredShare>) -> Fraction {
    shares.into_iter().map(RegisteredShare::to_fraction).sum()
}

impl RegisteredShare {
    fn to_fraction(&self) -> Fraction {
        build_fraction(self.numerator, self.denominator)
    }
}
