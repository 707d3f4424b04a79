//! Finds the header and maps its labels to columns.

use std::sync::LazyLock;

use regex::Regex;

use super::problem::{Column, FileError, Problem};
use super::table::Row;
use crate::register::text::fold_text;

/// The header must start within this many non-blank rows.
pub const SEARCH_ROW_COUNT: usize = 50;

/// Accepted labels in the form that `normalize_label` gives. If a file has several labels of one
/// column, the earliest in its list wins.
#[rustfmt::skip]
const LABELS: [(Column, &[&str]); 7] = [
    (Column::Wing, &["동", "동명", "동명칭", "동번호", "동구분", "건물동", "wing", "tower", "block", "building"]),
    (Column::Number, &[
        "호실", "호수", "호", "호실번호", "호실명", "호명", "호명칭", "호번호", "동호수", "동호",
        "unitnumber", "unitno", "unit", "roomnumber", "roomno", "room", "suitenumber", "suiteno", "suite", "number",
    ]),
    (Column::Floor, &["층", "층수", "해당층", "층별", "층명", "층구분", "floor", "floornumber", "floorno", "level", "storey", "fl"]),
    (Column::Area, &[
        "전용면적", "전유면적", "전유부분면적", "전유부면적", "면적전용", "면적전유", "전용", "전유",
        "exclusivearea", "exclusiveusearea", "exclusivefloorarea", "areaexclusive", "privatearea", "exclusive",
    ]),
    (Column::Owner, &[
        "소유자", "소유자명", "소유자성명", "소유자이름", "구분소유자", "구분소유자명", "구분소유자성명", "소유주", "소유주명", "소유주성명", "소유인",
        "owner", "ownername", "owners", "unitowner", "성명", "성명법인명", "성명상호", "이름", "name",
    ]),
    (Column::Share, &[
        "소유지분", "소유권지분", "공유지분", "소유자지분", "지분", "지분율", "지분률", "지분비율", "소유비율",
        "ownershipshare", "ownershare", "share", "shares", "ownership",
    ]),
    (Column::OwnerReference, &[
        "소유자번호", "소유자코드", "소유자id", "ownerid", "ownernumber", "ownerno", "ownercode",
        "생년월일사업자번호", "생년월일사업자등록번호", "생년월일", "사업자등록번호", "사업자번호", "법인등록번호", "dateofbirth", "birthdate",
        "소유자연락처", "ownerphone", "owneremail", "연락처", "전화번호", "휴대폰", "휴대전화", "phone", "이메일", "email",
        "소유자주소", "owneraddress",
    ]),
];

static NON_METRIC_UNIT: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"평(형|수)?($|[)\]])|pyeong|\bpy\b|sq\.?ft|ft2|squarefeet").expect("valid pattern")
});
static METRIC_UNIT: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(단위:?)?(m\^?2|sq\.?m|제곱미터|평방미터|squaremet(er|re)s)")
        .expect("valid pattern")
});
/// Labels under which a name, an area or a share is not the unit's owner, exclusive area or share.
static UNRELATED_LABEL: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new("대지|토지|임차|입주|대리|분양|공용|공급|계약|land|tenant|sale|common|gross")
        .expect("valid pattern")
});
static PARENTHESIZED: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"[(\[].*?[)\]]").expect("valid pattern"));

pub struct Header {
    /// Index in the table's rows of the first row after the header.
    pub data_index: usize,
    pub cell_count: usize,
    /// Whether the share column's label says that its numbers are percentages.
    pub has_percent_shares: bool,
    indexes: Vec<(Column, usize)>,
}

impl Header {
    pub fn get_index(&self, column: Column) -> Option<usize> {
        self.indexes.iter().find(|(candidate, _)| *candidate == column).map(|(_, index)| *index)
    }

    /// Returns an empty string if the file has no such column.
    pub fn get_cell<'a>(&self, row: &'a Row, column: Column) -> &'a str {
        self.get_index(column).map_or("", |index| row.get_cell(index))
    }
}

/// The folded text above one column. `lower` is empty in a header of one row.
struct Label {
    upper: String,
    lower: String,
}

/// Lower ranks win.
type Rank = (usize, usize);

impl Label {
    fn join(&self) -> String {
        format!("{}{}", self.upper, self.lower)
    }

    fn classify(&self) -> Option<(Column, Rank)> {
        let joined = self.join();
        if UNRELATED_LABEL.is_match(&joined) {
            return None;
        }
        let without_note = PARENTHESIZED.replace_all(&self.upper, "");
        [&joined, &self.lower, &self.upper, without_note.as_ref()].into_iter().enumerate().find_map(
            |(text_rank, text): (usize, &str)| {
                let (column, label_rank) = look_up_label(text)?;
                Some((column, (text_rank, label_rank)))
            },
        )
    }

    fn is_non_metric(&self) -> bool {
        NON_METRIC_UNIT.is_match(&self.upper) || NON_METRIC_UNIT.is_match(&self.lower)
    }
}

fn normalize_label(text: &str) -> String {
    METRIC_UNIT
        .replace_all(text, "")
        .chars()
        .filter(|character| character.is_alphanumeric())
        .collect()
}

fn look_up_label(text: &str) -> Option<(Column, usize)> {
    let label = normalize_label(text);
    LABELS.iter().find_map(|(column, labels)| {
        let rank = labels.iter().position(|candidate| *candidate == label)?;
        Some((*column, rank))
    })
}

/// A row that may start the header, with the row below it if that continues the labels.
struct Candidate {
    index: usize,
    row_count: usize,
    labels: Vec<Label>,
}

fn list_candidates(rows: &[Row]) -> impl Iterator<Item = Candidate> {
    rows.iter().take(SEARCH_ROW_COUNT).enumerate().filter(|(_, row)| !is_title(row)).filter_map(
        |(index, row)| {
            let lower_row = rows.get(index + 1).filter(|lower_row| !contains_number(lower_row));
            let cell_count =
                row.cells.len().max(lower_row.map_or(0, |lower_row| lower_row.cells.len()));
            let labels: Vec<Label> = (0..cell_count)
                .map(|cell_index| {
                    let upper = fold_text(row.get_cell(cell_index));
                    let lower =
                        lower_row.map(|lower_row| fold_text(lower_row.get_cell(cell_index)));
                    let lower = lower.filter(|lower| *lower != upper).unwrap_or_default();
                    Label { upper, lower }
                })
                .collect();
            let known_label_count = labels.iter().filter_map(Label::classify).count();
            let row_count = 1 + usize::from(lower_row.is_some());
            (known_label_count >= 2).then_some(Candidate { index, row_count, labels })
        },
    )
}

/// A title has one value, which a merged range repeats in each of its cells.
fn is_title(row: &Row) -> bool {
    let mut values = row.cells.iter().filter(|cell| !cell.is_empty());
    let first_value = values.next();
    values.all(|value| Some(value) == first_value)
}

fn contains_number(row: &Row) -> bool {
    row.cells.iter().any(|cell| {
        normalize_label(&fold_text(cell)).contains(|character: char| character.is_ascii_digit())
    })
}

pub fn has_header(rows: &[Row]) -> bool {
    list_candidates(rows).next().is_some()
}

/// Returns the first complete header, or else the error of the first incomplete one.
pub fn find_header(rows: &[Row]) -> Result<Header, FileError> {
    let mut first_error = None;
    for candidate in list_candidates(rows) {
        match map_columns(&candidate, &rows[..candidate.index]) {
            Ok(header) => return Ok(header),
            Err(problem) => first_error.get_or_insert(problem.at_row(rows[candidate.index].number)),
        };
    }
    Err(first_error.unwrap_or(Problem::NoHeader.into()))
}

fn map_columns(candidate: &Candidate, title_rows: &[Row]) -> Result<Header, Problem> {
    let labels = &candidate.labels;
    let mut indexes = Vec::new();
    for (column, _) in LABELS {
        match find_column(labels, column)? {
            Some(index) => indexes.push((column, index)),
            None if column == Column::Area => return Err(explain_missing_area(labels)),
            None if matches!(column, Column::Number | Column::Floor) => {
                return Err(Problem::MissingColumn(column));
            }
            None => {}
        }
    }
    let mut header = Header {
        data_index: candidate.index + candidate.row_count,
        cell_count: labels.len(),
        has_percent_shares: false,
        indexes,
    };
    let get_label = |column| header.get_index(column).map(|index| labels[index].join());
    if declares_pyeong(title_rows)
        && !get_label(Column::Area).is_some_and(|label| METRIC_UNIT.is_match(&label))
    {
        return Err(Problem::AreaNotInSquareMeters);
    }
    header.has_percent_shares = get_label(Column::Share).is_some_and(|label| label.contains('%'));
    Ok(header)
}

fn find_column(labels: &[Label], column: Column) -> Result<Option<usize>, Problem> {
    let mut matches: Vec<(Rank, usize)> = labels
        .iter()
        .enumerate()
        .filter(|(_, label)| !label.is_non_metric())
        .filter_map(|(index, label)| {
            let (found_column, rank) = label.classify()?;
            (found_column == column).then_some((rank, index))
        })
        .collect();
    matches.sort_unstable();
    match matches[..] {
        // Two exclusive areas are ambiguous under any labels, because the area decides votes.
        [(first_rank, _), (second_rank, _), ..]
            if column == Column::Area
                || (first_rank == second_rank && column != Column::OwnerReference) =>
        {
            Err(Problem::DuplicateColumn(column))
        }
        _ => Ok(matches.first().map(|(_, index)| *index)),
    }
}

fn explain_missing_area(labels: &[Label]) -> Problem {
    let is_exclusive = |label: &Label| {
        ["전용", "전유", "exclusive"].iter().any(|word| label.join().contains(word))
    };
    if labels.iter().any(|label| label.is_non_metric() && is_exclusive(label)) {
        return Problem::AreaNotInSquareMeters;
    }
    match labels
        .iter()
        .map(Label::join)
        .find(|label| label.contains("면적") || label.contains("area"))
    {
        Some(label) => Problem::NoExclusiveArea { label },
        None => Problem::MissingColumn(Column::Area),
    }
}

fn declares_pyeong(title_rows: &[Row]) -> bool {
    title_rows.iter().flat_map(|row| &row.cells).map(|cell| fold_text(cell)).any(|text| {
        text.contains("단위") && NON_METRIC_UNIT.is_match(&text) && !METRIC_UNIT.is_match(&text)
    })
}
