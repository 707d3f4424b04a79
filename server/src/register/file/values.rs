//! Parses single cells.

use std::sync::LazyLock;

use num_rational::BigRational;
use num_traits::Signed;
use regex::Regex;
use rust_decimal::Decimal;

use super::problem::{Column, Problem};
use crate::register::limits::{MAX_OWNER_NAME_LENGTH, is_valid_area, is_valid_floor};
use crate::register::share::Share;
use crate::register::text::{fold_text, normalize_unit_number, normalize_wing};

/// A decimal share with at least this many fraction digits is a spreadsheet's result of a division.
const REPEATING_DECIMAL_SCALE: u32 = 8;
const MAX_REPEATING_DENOMINATOR: i32 = 1000;

fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(pattern).expect("valid pattern")
}

static DATE: LazyLock<Regex> = LazyLock::new(|| {
    let month = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)";
    compile_pattern(&format!(
        r"\d+월\d+일|^(19|20)\d\d[-./]\d\d[-./]\d\d|^\d+/\d+/\d+$|^\d+-{month}|^{month}-\d+$"
    ))
});
static FLOOR: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"^제?(?:(?<basement>지하|지|비|basement|b|-)|지상|floor|level|f|l)?제?(?<level>[0-9]{1,3})(?:\.0+)?(?:st|nd|rd|th)?(?:층|floor|fl|f)?$",
    )
});
static PLAIN_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"^([0-9]*\.?[0-9]+|[1-9][0-9]{0,2}(,[0-9]{3})+(\.[0-9]+)?)$")
});
static DECIMAL_COMMA_NUMBER: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^([0-9]+|[1-9][0-9]{0,2}(\.[0-9]{3})+),[0-9]+$"));
static SCIENTIFIC_NUMBER: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^[0-9](\.[0-9]{1,15})?e[-+]?0?[0-9]$"));
static SINGLE_GROUP_NUMBER: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^[1-9][0-9]{0,2}[.,][0-9]{3}$"));
/// `김민수 외 1인`, or a list of Korean personal names.
static OWNER_LIST: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"외 ?\d+ ?[인명]?\)?$|^[가-힣]{2,4}( ?[,/·&] ?[가-힣]{2,4})+$")
});

fn build_value_problem(column: Column, cell: &str) -> Problem {
    let value = cell.to_owned();
    if DATE.is_match(&fold_text(cell)) {
        Problem::ConvertedToDate { column, value }
    } else {
        Problem::InvalidValue { column, value }
    }
}

pub fn parse_unit_number(cell: &str) -> Result<String, Problem> {
    normalize_unit_number(cell)
        .filter(|_| !DATE.is_match(&fold_text(cell)))
        .ok_or_else(|| build_value_problem(Column::Number, cell))
}

pub fn parse_wing(cell: &str) -> Result<Option<String>, Problem> {
    if cell.is_empty() || cell == "-" {
        return Ok(None);
    }
    normalize_wing(cell).map(Some).ok_or_else(|| build_value_problem(Column::Wing, cell))
}

pub fn parse_floor(cell: &str) -> Result<i32, Problem> {
    let text = fold_text(cell);
    if matches!(text.as_str(), "지층" | "지하" | "지하층") {
        return Ok(-1);
    }
    FLOOR
        .captures(&text)
        .and_then(|captures| {
            let level: i32 = captures["level"].parse().ok()?;
            Some(if captures.name("basement").is_some() { -level } else { level })
        })
        .filter(|floor| is_valid_floor(*floor))
        .ok_or_else(|| build_value_problem(Column::Floor, cell))
}

/// Whether `cell` can only be read with a decimal comma, as `45,2` can.
pub fn has_decimal_comma(cell: &str) -> bool {
    let text = strip_area_unit(cell);
    DECIMAL_COMMA_NUMBER.is_match(&text) && !PLAIN_NUMBER.is_match(&text)
}

/// `1,203` is 1203 and `1.203` is a fraction, unless other areas in the file have a decimal comma.
pub fn parse_area(cell: &str, file_has_decimal_comma: bool) -> Result<Decimal, Problem> {
    let text = strip_area_unit(cell);
    if text.ends_with('평') {
        return Err(Problem::AreaNotInSquareMeters);
    }
    if file_has_decimal_comma && SINGLE_GROUP_NUMBER.is_match(&text) {
        return Err(Problem::AmbiguousArea { value: cell.to_owned() });
    }
    parse_number(&text)
        .filter(|area| is_valid_area(*area))
        .ok_or_else(|| build_value_problem(Column::Area, cell))
}

fn strip_area_unit(cell: &str) -> String {
    let text = fold_text(cell);
    let number = ["m2", "sqm", "제곱미터"].iter().find_map(|unit| text.strip_suffix(unit));
    number.unwrap_or(&text).to_owned()
}

fn parse_number(text: &str) -> Option<Decimal> {
    let number = if PLAIN_NUMBER.is_match(text) {
        Decimal::from_str_exact(&text.replace(',', ""))
    } else if DECIMAL_COMMA_NUMBER.is_match(text) {
        Decimal::from_str_exact(&text.replace('.', "").replace(',', "."))
    } else if SCIENTIFIC_NUMBER.is_match(text) {
        Decimal::from_scientific(text)
    } else {
        return None;
    };
    number.ok().map(|number| number.normalize())
}

/// Reads `1/2`, `2분의 1`, `50%`, `0.5` and `단독`. A bare `50` is a percentage only in a percent column.
pub fn parse_share(cell: &str, is_percent_column: bool) -> Result<Share, Problem> {
    let text = fold_text(cell).replace('\u{2044}', "/");
    let text = text.trim_start_matches('\'').trim_start_matches("지분");
    if matches!(text, "단독" | "단독소유" | "전부" | "전체" | "sole" | "all" | "full") {
        return Ok(Share::WHOLE);
    }
    let ratio = if let Some((numerator, denominator)) = text.split_once('/') {
        parse_fraction(numerator, denominator)
    } else if let Some((denominator, numerator)) = text.split_once("분의") {
        parse_fraction(numerator, denominator)
    } else if let Some(percentage) = text.strip_suffix('%') {
        parse_decimal_share(percentage, 2)
    } else {
        parse_decimal_share(text, if is_percent_column { 2 } else { 0 })
    };
    ratio
        .as_ref()
        .and_then(Share::from_ratio)
        .ok_or_else(|| build_value_problem(Column::Share, cell))
}

fn create_ratio(mantissa: i128, scale: u32) -> BigRational {
    BigRational::from_integer(mantissa.into())
        / BigRational::from_integer(10.into()).pow(scale as i32)
}

fn parse_fraction(numerator: &str, denominator: &str) -> Option<BigRational> {
    let numerator = parse_number(numerator)?;
    let denominator = parse_number(denominator).filter(|number| !number.is_zero())?;
    Some(
        create_ratio(numerator.mantissa(), numerator.scale())
            / create_ratio(denominator.mantissa(), denominator.scale()),
    )
}

/// Divides by ten `extra_scale` times, and restores a fraction such as 1/3 from 0.333333333.
fn parse_decimal_share(text: &str, extra_scale: u32) -> Option<BigRational> {
    let number = parse_number(text)?;
    let scale = number.scale() + extra_scale;
    let ratio = create_ratio(number.mantissa(), scale);
    if scale < REPEATING_DECIMAL_SCALE {
        return Some(ratio);
    }
    let tolerance = create_ratio(1, scale.min(14));
    let fraction = (1..=MAX_REPEATING_DENOMINATOR)
        .map(|denominator| BigRational::from_integer(denominator.into()))
        .map(|denominator| (&ratio * &denominator).round() / denominator)
        .find(|fraction| (fraction - &ratio).abs() < tolerance);
    Some(fraction.unwrap_or(ratio))
}

pub fn parse_owner_name(cell: &str) -> Result<String, Problem> {
    if OWNER_LIST.is_match(cell) {
        return Err(Problem::MultipleOwnersInCell { value: cell.to_owned() });
    }
    let is_damaged = cell.starts_with('#') || cell.contains(char::REPLACEMENT_CHARACTER);
    if is_damaged || cell.chars().count() > MAX_OWNER_NAME_LENGTH {
        return Err(build_value_problem(Column::Owner, cell));
    }
    Ok(cell.to_owned())
}

/// Returns `None` for a placeholder such as `-`, `없음` or `000-0000`, which identifies nobody.
pub fn parse_owner_reference(cell: &str) -> Option<String> {
    let is_identifying = cell.contains(|character| matches!(character, '1'..='9' | '@'));
    is_identifying
        .then(|| fold_text(cell).chars().filter(|character| character.is_alphanumeric()).collect())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_share(cell: &str, is_percent_column: bool) -> Option<String> {
        let share = parse_share(cell, is_percent_column).ok()?;
        Some(format!("{}/{}", share.numerator, share.denominator))
    }

    #[test]
    fn basement_spellings_are_negative() {
        for cell in ["지2층", "지하 2층", "B2", "b2F", "-2", "제지하2층", "비2"] {
            assert_eq!(parse_floor(cell), Ok(-2), "{cell}");
        }
    }

    #[test]
    fn upper_floor_spellings_are_positive() {
        for cell in ["3", "3층", "3F", "제3층", "지상3층", "3rd floor", "3.0", "F3"] {
            assert_eq!(parse_floor(cell), Ok(3), "{cell}");
        }
    }

    #[test]
    fn floor_ranges_and_zero_are_invalid() {
        for cell in ["0", "1~2층", "1.5", "옥탑", "999"] {
            assert!(parse_floor(cell).is_err(), "{cell}");
        }
    }

    #[test]
    fn area_spellings_are_equal() {
        for cell in ["1203.45", "1,203.45", "1 203,45", "1.203,45", "1203.45㎡", "1.20345E+03"] {
            assert_eq!(parse_area(cell, false), Ok(Decimal::new(120_345, 2)), "{cell}");
        }
    }

    #[test]
    fn area_must_be_positive_with_at_most_four_decimals() {
        for cell in ["0", "-5", "1.23456", "NaN", "about 45", "1,2,3"] {
            assert!(parse_area(cell, false).is_err(), "{cell}");
        }
    }

    #[test]
    fn single_digit_group_is_ambiguous_beside_decimal_commas() {
        assert!(matches!(parse_area("1,203", true), Err(Problem::AmbiguousArea { .. })));
    }

    #[test]
    fn share_spellings_are_equal() {
        for cell in ["1/2", "2분의 1", "50%", "0.5", "0,5", "½", "90.4분의 45.2", "'1/2"] {
            assert_eq!(format_share(cell, false).as_deref(), Some("1/2"), "{cell}");
        }
    }

    #[test]
    fn bare_percentage_needs_a_percent_column() {
        assert_eq!(format_share("50", true).as_deref(), Some("1/2"));
        assert_eq!(format_share("50", false), None);
    }

    #[test]
    fn repeating_decimal_becomes_its_fraction() {
        assert_eq!(format_share("0.666666666666667", false).as_deref(), Some("2/3"));
    }

    #[test]
    fn short_decimal_stays_exact() {
        assert_eq!(format_share("33.33%", false).as_deref(), Some("3333/10000"));
    }

    #[test]
    fn share_saved_as_a_date_is_reported_as_such() {
        for cell in ["01월 02일", "2-Jan", "Jan-02", "2027-01-02", "1/2/2027"] {
            assert!(
                matches!(parse_share(cell, false), Err(Problem::ConvertedToDate { .. })),
                "{cell}"
            );
        }
    }

    #[test]
    fn cell_with_several_owners_is_refused() {
        for cell in ["김민수, 이서연", "김민수 외 1인"] {
            assert!(
                matches!(parse_owner_name(cell), Err(Problem::MultipleOwnersInCell { .. })),
                "{cell}"
            );
        }
    }

    #[test]
    fn company_name_may_contain_a_comma() {
        assert!(parse_owner_name("Hanbit Co., Ltd.").is_ok());
    }
}
