//! Reasons to refuse a register file.

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Column {
    Wing,
    Number,
    Floor,
    Area,
    Owner,
    Share,
    /// Any value that tells two owners of the same name apart. It is compared and never stored.
    OwnerReference,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum Problem {
    FileTooLarge,
    TooManyRows,
    UnreadableFile,
    LegacyOrEncryptedWorkbook,
    MultipleSheets { names: Vec<String> },
    NoHeader,
    NoUnits,
    MissingColumn(Column),
    DuplicateColumn(Column),
    NoExclusiveArea { label: String },
    AreaNotInSquareMeters,
    ExtraCells,
    MissingValue(Column),
    InvalidValue { column: Column, value: String },
    ConvertedToDate { column: Column, value: String },
    AmbiguousArea { value: String },
    ConflictingUnit { column: Column, first_row: usize },
    MultipleOwnersInCell { value: String },
    DuplicateOwner { first_row: usize },
    TooManyOwners,
    SharesExceedWhole,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct FileError {
    /// One-based, as a spreadsheet shows it. `None` if the problem concerns the whole file.
    pub row: Option<usize>,
    pub problem: Problem,
}

impl Problem {
    pub fn at_row(self, row: usize) -> FileError {
        FileError { row: Some(row), problem: self }
    }
}

impl From<Problem> for FileError {
    fn from(problem: Problem) -> Self {
        Self { row: None, problem }
    }
}
