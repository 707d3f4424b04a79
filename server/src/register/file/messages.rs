//! What the manager reads about each problem: the cause, then the fix.

use super::problem::{Column, Problem};
use crate::{language::Language, register::limits::MAX_OWNERS_PER_UNIT};

impl Problem {
    pub fn describe(&self, language: Language) -> String {
        match language {
            Language::En => describe_in_english(self),
            Language::Ko => describe_in_korean(self),
        }
    }
}

/// Returns the column's name and examples of its values.
fn get_english_terms(column: Column) -> (&'static str, &'static str) {
    match column {
        Column::Wing => ("wing", "a name such as A, or - for no wing"),
        Column::Number => ("unit number", "a number such as 101 or B201-1"),
        Column::Floor => ("floor", "a floor such as 3, 3F or B2"),
        Column::Area => ("exclusive area", "a number above 0 with at most 4 decimals"),
        Column::Owner | Column::OwnerReference => ("owner", "one name of at most 100 characters"),
        Column::Share => ("share", "a share such as 1/2, 50% or 0.5"),
    }
}

fn describe_in_english(problem: &Problem) -> String {
    let get_name = |column: &Column| get_english_terms(*column).0;
    let get_examples = |column: &Column| get_english_terms(*column).1;
    match problem {
        Problem::FileTooLarge => "The file is too large. Keep only the register's sheet, at most 10 MB.".into(),
        Problem::TooManyRows => "The file has more than 50,000 rows.".into(),
        Problem::UnreadableFile => "The workbook is damaged or isn't an XLSX file. Save it again as XLSX or CSV.".into(),
        Problem::LegacyOrEncryptedWorkbook => "This is an old XLS workbook or has a password. Save it as XLSX or CSV without a password.".into(),
        Problem::MultipleSheets { names } => format!("Several sheets hold a register ({}). Combine them, or hide all but one.", names.join(", ")),
        Problem::NoHeader => "No header row was found. Use a CSV or XLSX file with the columns Unit, Floor and Exclusive area.".into(),
        Problem::NoUnits => "The file lists no units.".into(),
        Problem::MissingColumn(column) => format!("There is no {} column. Add it to the header row.", get_name(column)),
        Problem::DuplicateColumn(column) => format!("Two columns could be the {}. Rename or remove one.", get_name(column)),
        Problem::NoExclusiveArea { label } => format!("There is no exclusive area column. “{label}” isn't used, because sale area and common area aren't exclusive area. Add a column named Exclusive area (전용면적)."),
        Problem::AreaNotInSquareMeters => "The exclusive area isn't in square meters. Give it in m², not pyeong or square feet.".into(),
        Problem::ExtraCells => "This row has more cells than the header. Put quotes around a value that contains the separator, or use the XLSX file.".into(),
        Problem::MissingValue(Column::Wing) => "The wing is empty, but the row above has one. Fill it in, or write - for no wing. For merged cells, use the XLSX file.".into(),
        Problem::MissingValue(Column::Share) => "The share is empty. Give each co-owner a share, such as 1/2.".into(),
        Problem::MissingValue(column) => format!("The {} is empty. Fill it in. For merged cells, use the XLSX file.", get_name(column)),
        Problem::InvalidValue { column, value } => format!("“{value}” isn't a valid {}. Use {}.", get_name(column), get_examples(column)),
        Problem::ConvertedToDate { column, value } => format!("The spreadsheet converted the {} to a date (“{value}”). Format the column as Text and type it again.", get_name(column)),
        Problem::AmbiguousArea { value } => format!("The area “{value}” is ambiguous, because other areas use a decimal comma. Use a decimal point in every area."),
        Problem::ConflictingUnit { column, first_row } => format!("This is the same unit as row {first_row}, with a different {}. Correct one of the two rows.", get_name(column)),
        Problem::MultipleOwnersInCell { value } => format!("“{value}” names several owners. Give each owner a row and a share."),
        Problem::DuplicateOwner { first_row } => format!("Row {first_row} already lists this owner for this unit. Remove one row, or add an Owner ID column if they are two people."),
        Problem::TooManyOwners => format!("A unit can have at most {MAX_OWNERS_PER_UNIT} owners."),
        Problem::SharesExceedWhole => "This unit's shares add up to more than 100%. Use exact fractions, such as 1/3.".into(),
    }
}

/// Returns the column's name and examples of its values.
fn get_korean_terms(column: Column) -> (&'static str, &'static str) {
    match column {
        Column::Wing => ("동", "A, 동이 없으면 -"),
        Column::Number => ("호실", "101, B201-1"),
        Column::Floor => ("층", "3, 3층, 지2층"),
        Column::Area => ("전용면적", "84.9712, 0보다 크고 소수점 넷째 자리까지"),
        Column::Owner | Column::OwnerReference => ("소유자", "100자 이내의 이름 하나"),
        Column::Share => ("지분", "1/2, 50%, 2분의 1"),
    }
}

fn describe_in_korean(problem: &Problem) -> String {
    let get_name = |column: &Column| get_korean_terms(*column).0;
    let get_examples = |column: &Column| get_korean_terms(*column).1;
    match problem {
        Problem::FileTooLarge => "파일이 너무 큽니다. 명부 시트만 남겨 10MB 이하로 저장해 주세요.".into(),
        Problem::TooManyRows => "파일의 행이 50,000개를 넘습니다.".into(),
        Problem::UnreadableFile => "파일이 손상되었거나 XLSX 형식이 아닙니다. XLSX나 CSV로 다시 저장해 주세요.".into(),
        Problem::LegacyOrEncryptedWorkbook => "이전 XLS 형식이거나 암호가 걸린 파일입니다. 암호 없이 XLSX나 CSV로 저장해 주세요.".into(),
        Problem::MultipleSheets { names } => format!("명부 시트가 여러 개입니다({}). 하나로 합치거나 나머지 시트를 숨겨 주세요.", names.join(", ")),
        Problem::NoHeader => "제목 행을 찾지 못했습니다. 호실, 층, 전용면적 열이 있는 CSV나 XLSX 파일을 선택해 주세요.".into(),
        Problem::NoUnits => "파일에 호실이 없습니다.".into(),
        Problem::MissingColumn(column) => format!("{} 열이 없습니다. 제목 행에 추가해 주세요.", get_name(column)),
        Problem::DuplicateColumn(column) => format!("{} 열이 두 개입니다. 하나를 지우거나 이름을 바꿔 주세요.", get_name(column)),
        Problem::NoExclusiveArea { label } => format!("전용면적 열이 없습니다. 분양면적과 공용면적은 전용면적이 아니므로 ‘{label}’ 열은 사용하지 않습니다. 전용면적 열을 추가해 주세요."),
        Problem::AreaNotInSquareMeters => "전용면적의 단위가 제곱미터가 아닙니다. 평이 아닌 ㎡로 입력해 주세요.".into(),
        Problem::ExtraCells => "제목 행보다 칸이 많습니다. 구분 기호가 들어간 값을 따옴표로 묶거나 XLSX 파일을 사용해 주세요.".into(),
        Problem::MissingValue(Column::Wing) => "윗행에는 동이 있는데 이 행은 비어 있습니다. 동을 입력하고, 동이 없으면 -를 입력해 주세요. 병합한 셀이 있다면 XLSX 파일을 사용해 주세요.".into(),
        Problem::MissingValue(Column::Share) => "지분이 비어 있습니다. 공동 소유자마다 1/2처럼 지분을 입력해 주세요.".into(),
        Problem::MissingValue(column) => format!("{} 칸이 비어 있습니다. 값을 입력해 주세요. 병합한 셀이 있다면 XLSX 파일을 사용해 주세요.", get_name(column)),
        Problem::InvalidValue { column, value } => format!("{} 값(‘{value}’)을 읽을 수 없습니다. 예: {}", get_name(column), get_examples(column)),
        Problem::ConvertedToDate { column, value } => format!("{} 값이 날짜로 바뀌었습니다(‘{value}’). 셀 서식을 텍스트로 바꾼 뒤 다시 입력해 주세요.", get_name(column)),
        Problem::AmbiguousArea { value } => format!("다른 면적에 쉼표가 소수점으로 쓰여 ‘{value}’의 값이 분명하지 않습니다. 소수점은 모두 마침표로 입력해 주세요."),
        Problem::ConflictingUnit { column, first_row } => format!("{first_row}행과 같은 호실인데 {} 값이 다릅니다. 두 행 중 하나를 고쳐 주세요.", get_name(column)),
        Problem::MultipleOwnersInCell { value } => format!("한 칸에 소유자가 여러 명입니다(‘{value}’). 소유자마다 행을 나누고 지분을 입력해 주세요."),
        Problem::DuplicateOwner { first_row } => format!("{first_row}행에 이 호실의 같은 소유자가 있습니다. 한 행을 지우거나, 동명이인이면 소유자번호 열을 추가해 주세요."),
        Problem::TooManyOwners => format!("한 호실의 소유자는 {MAX_OWNERS_PER_UNIT}명까지 등록할 수 있습니다."),
        Problem::SharesExceedWhole => "이 호실의 지분 합이 100%를 넘습니다. 1/3처럼 정확한 분수로 입력해 주세요.".into(),
    }
}
