//! Reads CSV text and XLSX workbooks into rows of text.

use std::collections::BTreeMap;
use std::io::{self, Cursor, Read};

use calamine::{DataRef, Dimensions, Reader, SheetType, SheetVisible, Xlsx};
use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};
use rust_decimal::Decimal;
use rust_decimal::prelude::FromPrimitive;
use unicode_normalization::UnicodeNormalization;

use super::problem::Problem;
use super::{MAX_ROW_COUNT, header};

const MAX_COLUMN_COUNT: usize = 100;
const MAX_CELL_COUNT: usize = 2_000_000;
const MAX_CELL_LENGTH: usize = 200;
const MAX_UNCOMPRESSED_SIZE: u64 = 100 * 1024 * 1024;
/// Title, header and total rows do not count toward `MAX_ROW_COUNT`.
const MAX_RAW_ROW_COUNT: usize = MAX_ROW_COUNT + header::SEARCH_ROW_COUNT;
const SEPARATORS: [char; 4] = [',', ';', '\t', '|'];
const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0";

#[derive(Debug)]
pub struct Row {
    /// One-based, as a spreadsheet shows it.
    pub number: usize,
    pub cells: Vec<String>,
}

impl Row {
    pub fn get_cell(&self, index: usize) -> &str {
        self.cells.get(index).map_or("", String::as_str)
    }
}

/// The non-blank rows of the file's register.
pub struct Table {
    pub rows: Vec<Row>,
    /// In delimited text, an unquoted separator shifts the cells that follow it.
    pub is_delimited: bool,
}

pub fn read_table(bytes: &[u8]) -> Result<Table, Problem> {
    if bytes.starts_with(COMPOUND_FILE_SIGNATURE) {
        return Err(Problem::LegacyOrEncryptedWorkbook);
    }
    let is_delimited = !bytes.starts_with(ZIP_SIGNATURE);
    let rows = if is_delimited {
        read_delimited_text(&decode_text(bytes))?
    } else {
        read_workbook(bytes)?
    };
    Ok(Table { rows, is_delimited })
}

fn decode_text(bytes: &[u8]) -> String {
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(bytes, true);
    let (text, _, _) = detector.guess(Some(b"kr"), Utf8Detection::Allow).decode(bytes);
    text.replace("\r\n", "\n").replace('\r', "\n")
}

/// Uses the separator that splits some row into the register's column names.
fn read_delimited_text(text: &str) -> Result<Vec<Row>, Problem> {
    for separator in SEPARATORS {
        // The csv crate recognizes a quote only directly after the separator.
        let text = text.replace(&format!("{separator} \""), &format!("{separator}\""));
        let first_rows: Vec<Row> =
            split_rows(&text, separator).take(header::SEARCH_ROW_COUNT).collect();
        if header::has_header(&first_rows) {
            let rows: Vec<Row> = split_rows(&text, separator).take(MAX_RAW_ROW_COUNT + 1).collect();
            if rows.len() > MAX_RAW_ROW_COUNT {
                return Err(Problem::TooManyRows);
            }
            return Ok(rows);
        }
    }
    Err(if text.trim().is_empty() { Problem::NoUnits } else { Problem::NoHeader })
}

fn split_rows(text: &str, separator: char) -> impl Iterator<Item = Row> {
    let mut number = 0;
    csv::ReaderBuilder::new()
        .has_headers(false)
        .flexible(true)
        .delimiter(separator as u8)
        .from_reader(text.as_bytes())
        .into_records()
        // A flexible reader cannot fail on valid UTF-8 in memory.
        .map_while(Result::ok)
        .map(move |record| {
            // The reader skips empty lines, which a spreadsheet numbers.
            let offset = record.position().map_or(0, |position| position.byte() as usize);
            number += 1 + text.bytes().skip(offset).take_while(|byte| *byte == b'\n').count();
            let cells = record.iter().take(MAX_COLUMN_COUNT).map(clean_cell).collect();
            Row { number, cells }
        })
        .filter(|row| row.cells.iter().any(|cell| !cell.is_empty()))
}

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

/// Returns the rows of the only visible sheet that holds a register.
fn read_workbook(bytes: &[u8]) -> Result<Vec<Row>, Problem> {
    let size = measure_uncompressed_size(bytes).map_err(|_| Problem::UnreadableFile)?;
    if size > MAX_UNCOMPRESSED_SIZE {
        return Err(Problem::FileTooLarge);
    }
    let mut workbook = Xlsx::new(Cursor::new(bytes)).map_err(|_| Problem::UnreadableFile)?;
    let mut remaining_cell_count = MAX_CELL_COUNT;
    let mut registers = Vec::new();
    for sheet in workbook.sheets_metadata().to_vec() {
        if sheet.visible == SheetVisible::Visible && sheet.typ == SheetType::WorkSheet {
            let rows = read_sheet(&mut workbook, &sheet.name, &mut remaining_cell_count)?;
            if header::has_header(&rows) {
                registers.push((sheet.name, rows));
            }
        }
    }
    // A sheet that lacks a required column, such as a list of tenants, is not a second register.
    if registers.iter().any(|(_, rows)| header::find_header(rows).is_ok()) {
        registers.retain(|(_, rows)| header::find_header(rows).is_ok());
    } else {
        registers.truncate(1);
    }
    if registers.len() > 1 {
        let names = registers.into_iter().map(|(name, _)| name).collect();
        return Err(Problem::MultipleSheets { names });
    }
    registers.pop().map(|(_, rows)| rows).ok_or(Problem::NoHeader)
}

/// Inflates the archive, because its declared sizes may be false. Stops just above the limit.
fn measure_uncompressed_size(bytes: &[u8]) -> zip::result::ZipResult<u64> {
    let mut archive = zip::ZipArchive::new(Cursor::new(bytes))?;
    let mut size = 0;
    for index in 0..archive.len() {
        let mut entry = archive.by_index(index)?.take(MAX_UNCOMPRESSED_SIZE + 1 - size);
        size += io::copy(&mut entry, &mut io::sink())?;
    }
    Ok(size)
}

fn read_sheet(
    workbook: &mut Workbook,
    name: &str,
    remaining_cell_count: &mut usize,
) -> Result<Vec<Row>, Problem> {
    let merged_ranges =
        workbook.merge_cells_by_sheet_name(name).map_err(|_| Problem::UnreadableFile)?;
    let mut reader = workbook.worksheet_cells_reader(name).map_err(|_| Problem::UnreadableFile)?;
    let mut grid = Grid { rows: BTreeMap::new(), remaining_cell_count };
    while let Some((cell, style_id)) =
        reader.next_cell_with_style_id().map_err(|_| Problem::UnreadableFile)?
    {
        let is_percentage = reader
            .styles()
            .get(style_id)
            .and_then(|style| style.number_format.as_ref())
            .is_some_and(|format| format.format_code.ends_with('%'));
        grid.set_cell(cell.get_position(), format_cell(cell.get_value(), is_percentage))?;
    }
    for range in merged_ranges {
        grid.fill_merged_range(range)?;
    }
    let rows =
        grid.rows.into_iter().map(|(index, cells)| Row { number: index as usize + 1, cells });
    Ok(rows.collect())
}

struct Grid<'a> {
    rows: BTreeMap<u32, Vec<String>>,
    remaining_cell_count: &'a mut usize,
}

impl Grid<'_> {
    fn set_cell(
        &mut self,
        (row_index, column_index): (u32, u32),
        text: String,
    ) -> Result<(), Problem> {
        let column_index = column_index as usize;
        if text.is_empty() || column_index >= MAX_COLUMN_COUNT {
            return Ok(());
        }
        let cells = self.rows.entry(row_index).or_default();
        let cell_count = (column_index + 1).saturating_sub(cells.len()).max(1);
        *self.remaining_cell_count =
            self.remaining_cell_count.checked_sub(cell_count).ok_or(Problem::FileTooLarge)?;
        cells.resize(cells.len().max(column_index + 1), String::new());
        cells[column_index] = text;
        if self.rows.len() > MAX_RAW_ROW_COUNT {
            return Err(Problem::TooManyRows);
        }
        Ok(())
    }

    /// Copies the value of a merged range, which its first cell holds, to each of its cells.
    fn fill_merged_range(&mut self, Dimensions { start, end }: Dimensions) -> Result<(), Problem> {
        let first_cell = self.rows.get(&start.0).and_then(|cells| cells.get(start.1 as usize));
        let Some(text) = first_cell.filter(|text| !text.is_empty()).cloned() else {
            return Ok(());
        };
        for row_index in start.0..=end.0 {
            for column_index in start.1..=end.1.min(MAX_COLUMN_COUNT as u32) {
                self.set_cell((row_index, column_index), text.clone())?;
            }
        }
        Ok(())
    }
}

fn format_cell(value: &DataRef, is_percentage: bool) -> String {
    match value {
        DataRef::Int(number) => format_number(*number as f64, is_percentage),
        DataRef::Float(number) => format_number(*number, is_percentage),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
            clean_cell(text)
        }
        DataRef::SharedString(text) => clean_cell(text),
        DataRef::DateTime(date) => {
            date.as_datetime().map_or_else(|| date.to_string(), |date| date.date().to_string())
        }
        DataRef::Bool(flag) => flag.to_string(),
        DataRef::Error(error) => error.to_string(),
        DataRef::Empty => String::new(),
    }
}

/// Keeps the 15 significant digits that a spreadsheet does, which removes binary rounding noise.
fn format_number(number: f64, is_percentage: bool) -> String {
    let (number, suffix) = if is_percentage { (number * 100.0, "%") } else { (number, "") };
    match Decimal::from_f64(number).and_then(|decimal| decimal.round_sf(15)) {
        Some(decimal) => format!("{}{suffix}", decimal.normalize()),
        None => format!("{number:e}"),
    }
}

/// Applies NFC and replaces each run of whitespace, control or zero-width characters with one space.
fn clean_cell(text: &str) -> String {
    let text: String = text.trim_start().nfc().take(MAX_CELL_LENGTH).collect();
    text.split(|character: char| {
        character.is_whitespace()
            || character.is_control()
            || matches!(character, '\u{200B}' | '\u{FEFF}')
    })
    .filter(|word| !word.is_empty())
    .collect::<Vec<_>>()
    .join(" ")
}
