//! Groups data rows into units and their owners.

use std::collections::HashMap;
use std::sync::LazyLock;

use regex::Regex;

use super::header::Header;
use super::problem::{Column, FileError, Problem};
use super::table::{Row, Table};
use super::{FileOwner, FileUnit, MAX_ERROR_COUNT, MAX_ROW_COUNT, values};
use crate::register::limits::MAX_OWNERS_PER_UNIT;
use crate::register::share::{Share, exceeds_whole};
use crate::register::text::fold_text;

static TOTAL_LABEL: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"^[\[(<]?(.*(합계|소계|총계|누계)|(.*[층동])?계|(grand|sub-?)?totals?|sum)([:\])>(].*)?$",
    )
    .expect("valid pattern")
});
const FOOTNOTE_PREFIXES: [&str; 6] = ["※", "*", "#", "`", "주)", "이하"];
const DATA_COLUMNS: [Column; 4] = [Column::Number, Column::Area, Column::Owner, Column::Share];

/// An owner whose share is not yet checked against the other owners of the unit.
struct OwnerRow {
    row_number: usize,
    name: String,
    reference: Option<String>,
    share: Option<Share>,
}

struct UnitRows {
    row_number: usize,
    unit: FileUnit,
    owners: Vec<OwnerRow>,
}

struct UnitCollector<'a> {
    header: &'a Header,
    has_decimal_comma: bool,
    units: Vec<UnitRows>,
    indexes_by_label: HashMap<(Option<String>, String), usize>,
    /// The unit that a row with no unit number continues.
    current_index: Option<usize>,
}

pub fn read_units(table: &Table, header: &Header) -> Result<Vec<FileUnit>, Vec<FileError>> {
    let header_rows = &table.rows[..header.data_index];
    let rows: Vec<&Row> = table.rows[header.data_index..]
        .iter()
        .filter(|row| {
            is_data_row(row, header)
                && header_rows.iter().all(|header_row| header_row.cells != row.cells)
        })
        .collect();
    if rows.is_empty() {
        return Err(vec![Problem::NoUnits.into()]);
    }
    if rows.len() > MAX_ROW_COUNT {
        return Err(vec![Problem::TooManyRows.into()]);
    }

    let mut collector = UnitCollector {
        header,
        has_decimal_comma: rows
            .iter()
            .any(|row| values::has_decimal_comma(header.get_cell(row, Column::Area))),
        units: Vec::new(),
        indexes_by_label: HashMap::new(),
        current_index: None,
    };
    let mut errors = Vec::new();
    for row in rows {
        let has_extra_cells = row.cells.iter().skip(header.cell_count).any(|cell| !cell.is_empty());
        let result = if table.is_delimited && has_extra_cells {
            Err(Problem::ExtraCells)
        } else if collector.current_index.is_none()
            && !errors.is_empty()
            && is_continuation_row(row, header)
        {
            // The row continues a unit whose error is already reported.
            Ok(())
        } else {
            collector.add_row(row)
        };
        errors.extend(result.err().map(|problem| problem.at_row(row.number)));
    }

    let mut units = Vec::new();
    for unit_rows in collector.units {
        match resolve_shares(unit_rows) {
            Ok(unit) => units.push(unit),
            Err(error) => errors.push(error),
        }
    }
    errors.sort_by_key(|error| error.row);
    errors.truncate(MAX_ERROR_COUNT);
    if errors.is_empty() { Ok(units) } else { Err(errors) }
}

fn is_data_row(row: &Row, header: &Header) -> bool {
    let has_data = DATA_COLUMNS.iter().any(|column| !header.get_cell(row, *column).is_empty());
    has_data && !is_footnote_row(row) && !is_total_row(row, header)
}

fn is_footnote_row(row: &Row) -> bool {
    let mut cells = row.cells.iter().filter(|cell| !cell.is_empty());
    cells.next().is_some_and(|first_cell| {
        FOOTNOTE_PREFIXES.iter().any(|prefix| first_cell.starts_with(prefix))
            && cells.all(|cell| cell == first_cell)
    })
}

/// A row with a valid floor and a unit number is a unit, even if another cell reads like a total.
fn is_total_row(row: &Row, header: &Header) -> bool {
    let is_total_label = |cell: &str| TOTAL_LABEL.is_match(&fold_text(cell));
    let number = header.get_cell(row, Column::Number);
    let is_unit =
        !number.is_empty() && values::parse_floor(header.get_cell(row, Column::Floor)).is_ok();
    is_total_label(number) || (!is_unit && row.cells.iter().any(|cell| is_total_label(cell)))
}

fn is_continuation_row(row: &Row, header: &Header) -> bool {
    header.get_cell(row, Column::Number).is_empty() && header.get_cell(row, Column::Area).is_empty()
}

impl UnitCollector<'_> {
    fn add_row(&mut self, row: &Row) -> Result<(), Problem> {
        if !is_continuation_row(row, self.header) {
            let previous_index = self.current_index.take();
            self.current_index = Some(self.add_unit(row, previous_index)?);
        }
        let index = self.current_index.ok_or(Problem::MissingValue(Column::Number))?;
        self.add_owner(row, index)
    }

    /// Returns the index of the row's unit. A row that repeats a unit may omit its floor and area.
    fn add_unit(&mut self, row: &Row, previous_index: Option<usize>) -> Result<usize, Problem> {
        let get_value =
            |column| Some(self.header.get_cell(row, column)).filter(|cell| !cell.is_empty());
        let number = values::parse_unit_number(
            get_value(Column::Number).ok_or(Problem::MissingValue(Column::Number))?,
        )?;
        // An empty wing below a named one is either no wing or a merged cell that was saved as CSV.
        let follows_wing =
            previous_index.is_some_and(|index| self.units[index].unit.wing.is_some());
        if follows_wing && get_value(Column::Wing).is_none() {
            return Err(Problem::MissingValue(Column::Wing));
        }
        let wing = values::parse_wing(self.header.get_cell(row, Column::Wing))?;
        let floor = get_value(Column::Floor).map(values::parse_floor).transpose()?;
        let area = get_value(Column::Area)
            .map(|cell| values::parse_area(cell, self.has_decimal_comma))
            .transpose()?;

        let label = (wing.clone(), number.clone());
        if let Some(&index) = self.indexes_by_label.get(&label) {
            let UnitRows { row_number, unit, .. } = &self.units[index];
            let build_conflict =
                |column| Problem::ConflictingUnit { column, first_row: *row_number };
            if area.is_some_and(|area| area != unit.exclusive_area) {
                return Err(build_conflict(Column::Area));
            }
            if floor.is_some_and(|floor| floor != unit.floor) {
                return Err(build_conflict(Column::Floor));
            }
            return Ok(index);
        }

        let unit = FileUnit {
            wing,
            number,
            floor: floor.ok_or(Problem::MissingValue(Column::Floor))?,
            exclusive_area: area.ok_or(Problem::MissingValue(Column::Area))?,
            owners: Vec::new(),
        };
        self.indexes_by_label.insert(label, self.units.len());
        self.units.push(UnitRows { row_number: row.number, unit, owners: Vec::new() });
        Ok(self.units.len() - 1)
    }

    fn add_owner(&mut self, row: &Row, unit_index: usize) -> Result<(), Problem> {
        let get_value = |column| {
            Some(self.header.get_cell(row, column)).filter(|cell| !matches!(*cell, "" | "-"))
        };
        let Some(name) = get_value(Column::Owner) else {
            // A whole share with no name is a prefilled cell. A partial one is an owner left out.
            let is_partial = |cell| {
                values::parse_share(cell, self.header.has_percent_shares) != Ok(Share::WHOLE)
            };
            let lacks_name = self.header.get_index(Column::Owner).is_some()
                && get_value(Column::Share).is_some_and(is_partial);
            return if lacks_name { Err(Problem::MissingValue(Column::Owner)) } else { Ok(()) };
        };
        let owner = OwnerRow {
            row_number: row.number,
            name: values::parse_owner_name(name)?,
            reference: get_value(Column::OwnerReference).and_then(values::parse_owner_reference),
            share: get_value(Column::Share)
                .map(|cell| values::parse_share(cell, self.header.has_percent_shares))
                .transpose()?,
        };
        let owners = &mut self.units[unit_index].owners;
        if owners.len() == MAX_OWNERS_PER_UNIT {
            return Err(Problem::TooManyOwners);
        }
        let duplicate = owners.iter().find(|other| {
            other.reference == owner.reference && fold_text(&other.name) == fold_text(&owner.name)
        });
        if let Some(duplicate) = duplicate {
            return Err(Problem::DuplicateOwner { first_row: duplicate.row_number });
        }
        owners.push(owner);
        Ok(())
    }
}

/// A sole owner with no share holds the whole unit. Co-owners each need one.
fn resolve_shares(
    UnitRows { row_number, mut unit, owners }: UnitRows,
) -> Result<FileUnit, FileError> {
    let default_share = (owners.len() == 1).then_some(Share::WHOLE);
    for owner in owners {
        let share = owner.share.or(default_share);
        unit.owners.push(FileOwner {
            name: owner.name,
            reference: owner.reference,
            share: share.ok_or(Problem::MissingValue(Column::Share).at_row(owner.row_number))?,
        });
    }
    if exceeds_whole(unit.owners.iter().map(|owner| owner.share)) {
        return Err(Problem::SharesExceedWhole.at_row(row_number));
    }
    Ok(unit)
}
