//! Parses a unit register from a CSV or XLSX file, with no I/O.

mod header;
mod messages;
mod problem;
mod rows;
mod table;
#[cfg(test)]
mod tests;
mod values;

use rust_decimal::Decimal;

pub use self::problem::{Column, FileError, Problem};
use super::share::Share;

pub const MAX_FILE_SIZE: usize = 10 * 1024 * 1024;
pub const MAX_ROW_COUNT: usize = 50_000;
const MAX_ERROR_COUNT: usize = 100;

#[derive(Debug, PartialEq)]
pub struct RegisterFile {
    pub units: Vec<FileUnit>,
    /// A file with no owner column says nothing about ownership.
    pub has_owner_column: bool,
}

#[derive(Debug, PartialEq)]
pub struct FileUnit {
    pub wing: Option<String>,
    pub number: String,
    pub floor: i32,
    pub exclusive_area: Decimal,
    pub owners: Vec<FileOwner>,
}

#[derive(Debug, PartialEq)]
pub struct FileOwner {
    pub name: String,
    /// Rows with the same name and the same reference are one owner.
    pub reference: Option<String>,
    pub share: Share,
}

/// Returns every unit in `bytes`, or the first `MAX_ERROR_COUNT` errors in row order.
pub fn parse_register_file(bytes: &[u8]) -> Result<RegisterFile, Vec<FileError>> {
    if bytes.len() > MAX_FILE_SIZE {
        return Err(vec![Problem::FileTooLarge.into()]);
    }
    let table = table::read_table(bytes).map_err(|problem| vec![problem.into()])?;
    let header = header::find_header(&table.rows).map_err(|error| vec![error])?;
    Ok(RegisterFile {
        units: rows::read_units(&table, &header)?,
        has_owner_column: header.get_index(Column::Owner).is_some(),
    })
}
