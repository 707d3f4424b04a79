use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use rust_xlsxwriter::{ExcelDateTime, Format, Workbook, Worksheet};

use super::*;

const OFFICE_FILE: &str = include_str!("../../../tests/fixtures/registers/office-utf8-bom.csv");

/// Formats each unit as `wing number floor area owner=share…`.
fn describe_units(bytes: impl AsRef<[u8]>) -> Vec<String> {
    let describe_unit = |unit: &FileUnit| {
        let wing = unit.wing.as_deref().unwrap_or("-");
        let owners = unit.owners.iter().map(|FileOwner { name, share, .. }| {
            format!(" {name}={}/{}", share.numerator, share.denominator)
        });
        format!(
            "{wing} {} {} {}{}",
            unit.number,
            unit.floor,
            unit.exclusive_area,
            owners.collect::<String>()
        )
    };
    parse_register_file(bytes.as_ref()).unwrap().units.iter().map(describe_unit).collect()
}

fn list_errors(bytes: impl AsRef<[u8]>) -> Vec<FileError> {
    parse_register_file(bytes.as_ref()).unwrap_err()
}

/// Writes numeric text as number cells, as a spreadsheet does.
fn build_sheet(text: &str) -> Worksheet {
    let mut sheet = Worksheet::new();
    let reader =
        csv::ReaderBuilder::new().has_headers(false).flexible(true).from_reader(text.as_bytes());
    for (row, record) in (0..).zip(reader.into_records()) {
        for (column, cell) in (0..).zip(&record.unwrap()) {
            match cell.replace(',', "").parse::<f64>() {
                Ok(number) => sheet.write(row, column, number).unwrap(),
                Err(_) => sheet.write(row, column, cell).unwrap(),
            };
        }
    }
    sheet
}

fn save_workbook(sheets: impl IntoIterator<Item = Worksheet>) -> Vec<u8> {
    let mut workbook = Workbook::new();
    for sheet in sheets {
        workbook.push_worksheet(sheet);
    }
    workbook.save_to_buffer().unwrap()
}

#[test]
fn office_file_gives_units_with_their_owners() {
    let expected = [
        "A B101 -1 1203.45 ㈜한빛정밀=1/1",
        "A 101 1 45.2 김민수=1/2 이서연=1/2",
        "A A-1203 12 84.9712 박지훈=1/2 최유진=1/2",
        "B 비303 3 59.5 똠방상사=1/1",
        "B B201-1 -2 33.06 가나자산신탁(주)=1/1",
    ];
    assert_eq!(describe_units(OFFICE_FILE), expected);
}

#[test]
fn cp949_file_equals_its_utf8_form() {
    let bytes = include_bytes!("../../../tests/fixtures/registers/office-cp949.csv");
    assert_eq!(describe_units(bytes), describe_units(OFFICE_FILE));
}

#[test]
fn utf16_file_equals_its_utf8_form() {
    let bytes: Vec<u8> = OFFICE_FILE.encode_utf16().flat_map(u16::to_le_bytes).collect();
    assert_eq!(describe_units(bytes), describe_units(OFFICE_FILE));
}

#[test]
fn workbook_equals_its_csv_form() {
    assert_eq!(
        describe_units(save_workbook([build_sheet(OFFICE_FILE)])),
        describe_units(OFFICE_FILE)
    );
}

#[test]
fn other_separators_are_accepted() {
    for separator in [";", "\t", "|"] {
        assert_eq!(
            describe_units(
                "Floor,Exclusive Area (m²),Unit No.\n1,45.2,101".replace(',', separator)
            ),
            ["- 101 1 45.2"]
        );
    }
}

#[test]
fn header_of_two_rows_selects_exclusive_area_in_square_meters() {
    let text = "호수,층,분양면적,,전용면적,\n,,㎡,평,㎡,평\n101,1,90.4,27.3,45.2,13.7";
    assert_eq!(describe_units(text), ["- 101 1 45.2"]);
}

#[test]
fn land_share_is_not_an_ownership_share() {
    let text = "호수,층,면적,소유자,대지권\n,,전용,성명,지분\n101,1,45.2,김민수,12/3400";
    assert_eq!(describe_units(text), ["- 101 1 45.2 김민수=1/1"]);
}

#[test]
fn subtotals_repeated_headers_and_footnotes_are_skipped() {
    let text = "호실,층,전용면적\n101,1,10\n1층 소계,,10\n호실,층,전용면적\n201,2,20\n,합 계,30\n※ 등기부 기준";
    assert_eq!(describe_units(text), ["- 101 1 10", "- 201 2 20"]);
}

#[test]
fn merged_cells_apply_to_each_of_their_rows() {
    let mut sheet = build_sheet("동,층,호실,전용면적\n,,101,10\n,,102,20");
    sheet.merge_range(1, 0, 2, 0, "A동", &Format::new()).unwrap();
    sheet.merge_range(1, 1, 2, 1, "1층", &Format::new()).unwrap();
    assert_eq!(describe_units(save_workbook([sheet])), ["A 101 1 10", "A 102 1 20"]);
}

#[test]
fn percent_format_is_not_divided_twice_in_a_percent_column() {
    let mut sheet = build_sheet("호실,층,전용면적,소유자,지분(%)\n101,1,10,김민수");
    sheet.write_with_format(1, 4, 0.5, &Format::new().set_num_format_index(9)).unwrap();
    assert_eq!(describe_units(save_workbook([sheet])), ["- 101 1 10 김민수=1/2"]);
}

#[test]
fn binary_rounding_noise_in_an_area_is_removed() {
    let mut sheet = build_sheet("호실,층,전용면적\n101,1");
    sheet.write(1, 2, 0.1 + 0.2).unwrap();
    assert_eq!(describe_units(save_workbook([sheet])), ["- 101 1 0.3"]);
}

#[test]
fn date_cell_in_the_share_column_is_refused() {
    let mut sheet = build_sheet("호실,층,전용면적,소유자,지분\n101,1,10,김민수");
    let date = ExcelDateTime::from_ymd(2027, 1, 2).unwrap();
    sheet.write_with_format(1, 4, &date, &Format::new().set_num_format("mm/dd")).unwrap();
    let expected = Problem::ConvertedToDate { column: Column::Share, value: "2027-01-02".into() };
    assert_eq!(list_errors(save_workbook([sheet])), [expected.at_row(2)]);
}

#[test]
fn register_is_found_among_other_sheets() {
    let sheets = ["호실,층,입주사\n101,1,한빛", "호실,층,전용면적\n101,1,10"].map(build_sheet);
    assert_eq!(describe_units(save_workbook(sheets)), ["- 101 1 10"]);
}

#[test]
fn two_register_sheets_are_ambiguous() {
    let sheets = ["호실,층,전용면적\n101,1,10"; 2].map(build_sheet);
    let names = vec!["Sheet1".into(), "Sheet2".into()];
    assert_eq!(list_errors(save_workbook(sheets)), [Problem::MultipleSheets { names }.into()]);
}

#[test]
fn sale_area_is_never_read_as_exclusive_area() {
    let expected = Problem::NoExclusiveArea { label: "분양면적".into() };
    assert_eq!(list_errors("호실,층,분양면적\n101,1,90.4"), [expected.at_row(1)]);
}

#[test]
fn area_in_pyeong_is_refused() {
    for text in [
        "호실,층,전용면적(평)\n101,1,13",
        "(단위: 평)\n호실,층,전용면적\n101,1,13",
        "호실,층,전용면적\n101,1,13평",
    ] {
        assert_eq!(list_errors(text)[0].problem, Problem::AreaNotInSquareMeters, "{text}");
    }
}

#[test]
fn two_exclusive_area_columns_are_ambiguous() {
    let errors = list_errors("호실,층,전용면적,전유면적\n101,1,10,11");
    assert_eq!(errors, [Problem::DuplicateColumn(Column::Area).at_row(1)]);
}

#[test]
fn repeated_unit_with_another_area_names_both_rows() {
    let expected = Problem::ConflictingUnit { column: Column::Area, first_row: 2 };
    assert_eq!(list_errors("호실,층,전용면적\n101,1,45.2\n제101호,1,54.2"), [expected.at_row(3)]);
}

#[test]
fn row_numbers_count_blank_lines() {
    let errors = list_errors("호실,층,전용면적\r\n\r\n101,1,10\r\n\r\n201,,10");
    assert_eq!(errors, [Problem::MissingValue(Column::Floor).at_row(5)]);
}

#[test]
fn unquoted_thousands_separator_is_refused() {
    assert_eq!(list_errors("호실,층,전용면적\n101,1,1,203.45"), [Problem::ExtraCells.at_row(2)]);
}

#[test]
fn empty_wing_below_a_named_wing_is_ambiguous() {
    let errors = list_errors("동,호실,층,전용면적\nA,101,1,10\n,102,1,10");
    assert_eq!(errors, [Problem::MissingValue(Column::Wing).at_row(3)]);
}

#[test]
fn co_owners_need_shares() {
    let errors = list_errors("호실,층,전용면적,소유자\n101,1,10,김민수\n,,,이서연");
    assert_eq!(errors, [Problem::MissingValue(Column::Share).at_row(2)]);
}

#[test]
fn shares_above_the_whole_are_refused() {
    let errors = list_errors("호실,층,전용면적,소유자,지분\n101,1,10,김민수,0.6\n,,,이서연,0.6");
    assert_eq!(errors, [Problem::SharesExceedWhole.at_row(2)]);
}

#[test]
fn invalid_unit_is_reported_once_for_all_its_owners() {
    let errors = list_errors("호실,층,전용면적,소유자,지분\n101,1,x,김민수,0.5\n,,,이서연,0.5");
    assert_eq!(errors.len(), 1);
}

#[test]
fn row_limit_is_enforced() {
    let text = format!("unit,floor,exclusive area\n{}", "1,1,1\n".repeat(MAX_ROW_COUNT + 1));
    assert_eq!(list_errors(text), [Problem::TooManyRows.into()]);
}

#[test]
fn size_limit_is_enforced() {
    assert_eq!(list_errors(vec![b'a'; MAX_FILE_SIZE + 1]), [Problem::FileTooLarge.into()]);
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn arbitrary_bytes_never_panic(bytes: Vec<u8>) {
        let _ = parse_register_file(&bytes);
    }

    #[test]
    fn arbitrary_cells_never_panic(cells in prop::collection::vec("[0-9]{0,30}|[-0-9.,/%e분의층호B]{0,8}|\\PC{0,4}", 5)) {
        for index in 0..cells.len() {
            let mut row = ["101", "1", "10", "김민수", "1"];
            row[index] = &cells[index];
            let _ = parse_register_file(format!("호실\t층\t전용면적\t소유자\t지분\n{}", row.join("\t")).as_bytes());
        }
    }

    #[test]
    fn damaged_workbook_never_panics(index: prop::sample::Index, byte: u8) {
        static WORKBOOK: std::sync::LazyLock<Vec<u8>> = std::sync::LazyLock::new(|| save_workbook([build_sheet(OFFICE_FILE)]));
        let mut bytes = WORKBOOK.clone();
        *index.get_mut(&mut bytes) = byte;
        let _ = parse_register_file(&bytes);
    }
}
