//! Resolution of date expressions in English and Korean. Weeks run from Monday to Sunday.

use std::sync::LazyLock;

use chrono::{Datelike, Months, NaiveDate, TimeDelta};
use regex::{Captures, Regex};

use super::compile_pattern;

/// Dates in the building's time zone. Both ends are inclusive.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct DateRange {
    pub first: NaiveDate,
    pub last: NaiveDate,
}

impl DateRange {
    pub fn from_days(first: NaiveDate, day_count: i64) -> Self {
        Self { first, last: first + TimeDelta::days(day_count - 1) }
    }

    pub fn overlaps(self, other: Self) -> bool {
        self.first <= other.last && other.first <= self.last
    }
}

/// What a date expression is relative to.
#[derive(Clone, Copy)]
pub struct Reference {
    pub today: NaiveDate,
    pub is_past_tense: bool,
}

type Resolver = fn(&Captures, Reference) -> Option<DateRange>;

const MONTH: &str = r"(?<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b\.?";
const MONTH_PREFIXES: [&str; 12] =
    ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
const WEEKDAY: &str = r"(?<weekday>mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b";
const WEEKDAY_PREFIXES: [[&str; 2]; 7] = [
    ["mon", "월"],
    ["tue", "화"],
    ["wed", "수"],
    ["thu", "목"],
    ["fri", "금"],
    ["sat", "토"],
    ["sun", "일"],
];
const SHIFT: &str = r"\b(?<shift>this coming|this|coming|next|last|previous)";
const KOREAN_SHIFT: &str = r"(?<shift>이번|요번|다다음|다음|담|지난|저번)";

/// The first rule that matches wins, so the more specific expressions come first.
static RULES: LazyLock<Vec<(Regex, Resolver)>> = LazyLock::new(|| {
    let day = r"(?<day>\d{1,2})";
    let ordinal_day = format!(r"{day}(?:st|nd|rd|th)?\b");
    let year = r"(?:,? (?<year>20\d\d)\b)?";
    let korean_year = r"(?:(?<year>20\d\d)년 ?)?";
    let rules: [(String, Resolver); 25] = [
        (format!(r"\b(?<year>20\d\d)[-./] ?(?<month>\d{{1,2}})[-./] ?{day}\b"), resolve_date),
        (format!(r"\b{MONTH} (?:the )?{ordinal_day}{year}"), resolve_date),
        (format!(r"\b{ordinal_day} (?:of )?{MONTH}{year}"), resolve_date),
        (format!(r"{korean_year}(?<month>\d{{1,2}}) ?월 ?{day} ?일"), resolve_date),
        (format!(r"\b(?<month>\d{{1,2}})/{day}\b"), resolve_date),
        (r"\bin (?<count>\d{1,2}) days".into(), resolve_day_offset),
        (r"(?<count>\d{1,2})일 ?[후뒤]".into(), resolve_day_offset),
        (r"\bnext (?<count>\d{1,2}|few|two|three) (?<unit>days|weeks)".into(), resolve_period),
        (r"앞으로 ?(?<count>\d{1,2}) ?(?<unit>일|주)".into(), resolve_period),
        (r"day after tomorrow|day before yesterday|내일 ?모레|모레|글피|그저께|그제".into(), resolve_named_day),
        (r"\b(?:today|tonight|tomorrow|tmrw?|yesterday|this (?:morning|afternoon|evening))|오늘|금일|내일|어제|(?:^| )낼 (?:일정|뭐|머|무슨)".into(), resolve_named_day),
        (format!(r"\b{WEEKDAY} (?:of )?{SHIFT} week\b"), resolve_weekday),
        (format!(r"(?:{SHIFT} (?:week,? (?:on )?)?)?\b{WEEKDAY}"), resolve_weekday),
        (format!(r"(?:{KOREAN_SHIFT} ?주? ?)?(?<weekday>[월화수목금토일])(?:요일|욜)"), resolve_weekday),
        (format!(r"(?:{SHIFT} )?weekend\b"), resolve_weekend),
        (format!(r"(?:{KOREAN_SHIFT} ?(?:주 ?)?)?주말"), resolve_weekend),
        (format!(r"{SHIFT} week|(?<after_next>week after next)|the week\b"), resolve_week),
        (format!(r"{KOREAN_SHIFT} ?주(?:$|[^차소민문])|금주|(?:^| )(?<next>차주|내주)(?: |에)"), resolve_week),
        (format!(r"(?:{KOREAN_SHIFT} ?달 ?|^|[^\d~]){day}일(?: |에|날|은|의|$)"), resolve_day_of_month),
        (format!(r"\bthe {day}(?:st|nd|rd|th)\b"), resolve_day_of_month),
        (format!(r"\b(?:in|for|during|this|of) {MONTH}{year}"), resolve_named_month),
        (format!(r"{korean_year}(?<month>\d{{1,2}}) ?월"), resolve_named_month),
        (format!(r"{SHIFT} month"), resolve_month),
        (format!(r"{KOREAN_SHIFT} ?달|이달"), resolve_month),
        (r"last year|작년|지난 ?해".into(), resolve_last_year),
    ];
    rules.into_iter().map(|(pattern, resolver)| (compile_pattern(&pattern), resolver)).collect()
});

/// Returns the dates that the normalized `text` refers to.
pub fn find_date_range(text: &str, reference: Reference) -> Option<DateRange> {
    let (captures, resolve) =
        RULES.iter().find_map(|(pattern, resolve)| Some((pattern.captures(text)?, resolve)))?;
    resolve(&captures, reference)
}

fn resolve_date(captures: &Captures, reference: Reference) -> Option<DateRange> {
    let (month, day) = (parse_month(captures)?, parse_number(captures, "day")?);
    let dates = list_years(captures, reference)
        .filter_map(|year| NaiveDate::from_ymd_opt(year, month, day));
    choose_nearest(dates.map(|date| DateRange::from_days(date, 1)), reference)
}

fn resolve_named_month(captures: &Captures, reference: Reference) -> Option<DateRange> {
    let month = parse_month(captures)?;
    let first_days =
        list_years(captures, reference).filter_map(|year| NaiveDate::from_ymd_opt(year, month, 1));
    choose_nearest(first_days.filter_map(get_month_range), reference)
}

fn resolve_day_of_month(captures: &Captures, reference: Reference) -> Option<DateRange> {
    let day = parse_number(captures, "day")?;
    let shifts = parse_shift(captures).map_or(-1..=1, |shift| shift..=shift);
    let dates = shifts.filter_map(|shift| shift_month(reference.today, shift)?.with_day(day));
    choose_nearest(dates.map(|date| DateRange::from_days(date, 1)), reference)
}

fn resolve_day_offset(captures: &Captures, reference: Reference) -> Option<DateRange> {
    let offset = TimeDelta::days(parse_number(captures, "count")?);
    Some(DateRange::from_days(reference.today + offset, 1))
}

fn resolve_period(captures: &Captures, reference: Reference) -> Option<DateRange> {
    let count = match &captures["count"] {
        "two" => 2,
        "few" | "three" => 3,
        _ => parse_number(captures, "count")?,
    };
    let days_per_unit = if matches!(&captures["unit"], "weeks" | "주") { 7 } else { 1 };
    Some(DateRange::from_days(reference.today, count * days_per_unit + 1))
}

fn resolve_named_day(captures: &Captures, reference: Reference) -> Option<DateRange> {
    let offset = match &captures[0] {
        "day before yesterday" | "그저께" | "그제" => -2,
        "yesterday" | "어제" => -1,
        "tomorrow" | "tmr" | "tmrw" | "내일" => 1,
        "day after tomorrow" | "모레" | "내일모레" | "내일 모레" => 2,
        "글피" => 3,
        text if text.contains('낼') => 1,
        _ => 0,
    };
    Some(DateRange::from_days(reference.today + TimeDelta::days(offset), 1))
}

fn resolve_weekday(captures: &Captures, reference: Reference) -> Option<DateRange> {
    let name = &captures["weekday"];
    let (_, index) = WEEKDAY_PREFIXES
        .iter()
        .zip(0..)
        .find(|(prefixes, _)| prefixes.iter().any(|prefix| name.starts_with(prefix)))?;
    let in_week = |shift| get_monday(reference.today, shift) + TimeDelta::days(index);
    let names_week = captures[0].contains("week") || captures[0].contains('주');
    let shift = match parse_shift(captures) {
        Some(shift) if shift > 0 || names_week => shift,
        shift if shift == Some(-1) || reference.is_past_tense => {
            -i64::from(in_week(0) >= reference.today)
        }
        _ => i64::from(in_week(0) < reference.today),
    };
    Some(DateRange::from_days(in_week(shift), 1))
}

fn resolve_weekend(captures: &Captures, reference: Reference) -> Option<DateRange> {
    let monday = get_monday(reference.today, parse_shift(captures).unwrap_or(0));
    Some(DateRange::from_days(monday + TimeDelta::days(5), 2))
}

fn resolve_week(captures: &Captures, reference: Reference) -> Option<DateRange> {
    let shift = match (captures.name("after_next"), captures.name("next")) {
        (Some(_), _) => 2,
        (_, Some(_)) => 1,
        _ => parse_shift(captures).unwrap_or(0),
    };
    Some(DateRange::from_days(get_monday(reference.today, shift), 7))
}

fn resolve_month(captures: &Captures, reference: Reference) -> Option<DateRange> {
    get_month_range(shift_month(reference.today, parse_shift(captures).unwrap_or(0))?)
}

fn resolve_last_year(_: &Captures, reference: Reference) -> Option<DateRange> {
    let year = reference.today.year() - 1;
    Some(DateRange {
        first: NaiveDate::from_ymd_opt(year, 1, 1)?,
        last: NaiveDate::from_ymd_opt(year, 12, 31)?,
    })
}

/// Chooses the occurrence nearest to today. One on the wrong side of today for the question's tense
/// counts as several times as distant.
fn choose_nearest(
    ranges: impl Iterator<Item = DateRange>,
    reference: Reference,
) -> Option<DateRange> {
    const WRONG_TENSE_FACTOR: i64 = 5;
    ranges.min_by_key(|range| {
        let days_ahead = (range.first - reference.today).num_days().max(0);
        let days_ago = (reference.today - range.last).num_days().max(0);
        if reference.is_past_tense {
            days_ago + days_ahead * WRONG_TENSE_FACTOR
        } else {
            days_ahead + days_ago * WRONG_TENSE_FACTOR
        }
    })
}

fn list_years(captures: &Captures, reference: Reference) -> std::ops::RangeInclusive<i32> {
    let current_year = reference.today.year();
    parse_number(captures, "year").map_or(current_year - 1..=current_year + 1, |year| year..=year)
}

fn get_monday(date: NaiveDate, week_shift: i64) -> NaiveDate {
    date - TimeDelta::days(date.weekday().num_days_from_monday().into())
        + TimeDelta::weeks(week_shift)
}

/// Returns the first day of the month that is `month_shift` months after the month of `date`.
fn shift_month(date: NaiveDate, month_shift: i64) -> Option<NaiveDate> {
    let months = Months::new(u32::try_from(month_shift.abs()).ok()?);
    let first_day = date.with_day(1)?;
    if month_shift < 0 {
        first_day.checked_sub_months(months)
    } else {
        first_day.checked_add_months(months)
    }
}

fn get_month_range(first: NaiveDate) -> Option<DateRange> {
    Some(DateRange { first, last: shift_month(first, 1)?.pred_opt()? })
}

fn parse_shift(captures: &Captures) -> Option<i64> {
    Some(match captures.name("shift")?.as_str() {
        "last" | "previous" | "지난" | "저번" => -1,
        "next" | "다음" | "담" => 1,
        "다다음" => 2,
        _ => 0,
    })
}

fn parse_month(captures: &Captures) -> Option<u32> {
    let name = captures.name("month")?.as_str();
    let named_month = MONTH_PREFIXES.iter().zip(1..).find(|(prefix, _)| name.starts_with(**prefix));
    named_month.map(|(_, month)| month).or_else(|| name.parse().ok())
}

fn parse_number<Number: std::str::FromStr>(captures: &Captures, group: &str) -> Option<Number> {
    captures.name(group)?.as_str().parse().ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Resolves `text` on Wednesday 2027-03-10.
    fn resolve(text: &str, is_past_tense: bool) -> Option<String> {
        let today = NaiveDate::from_ymd_opt(2027, 3, 10).unwrap();
        let range = find_date_range(text, Reference { today, is_past_tense })?;
        Some(format!("{} {}", range.first, range.last))
    }

    fn assert_range(texts: &[&str], first: &str, last: &str) {
        for text in texts {
            assert_eq!(resolve(text, false), Some(format!("{first} {last}")), "text: {text}");
        }
    }

    #[test]
    fn named_days_are_relative_to_today() {
        assert_range(&["tomorrow", "내일 뭐 있어"], "2027-03-11", "2027-03-11");
        assert_range(
            &["the day after tomorrow", "모레", "in 2 days", "2일 후"],
            "2027-03-12",
            "2027-03-12",
        );
    }

    #[test]
    fn dates_are_read_in_every_common_form() {
        let texts = [
            "on march 23",
            "23rd of mar",
            "3월 23일에",
            "3/23",
            "2027-03-23",
            "the 23rd",
            "23일에",
        ];
        assert_range(&texts, "2027-03-23", "2027-03-23");
    }

    #[test]
    fn date_without_a_year_is_the_nearest_one() {
        assert_range(&["march 3"], "2027-03-03", "2027-03-03");
        assert_range(&["december 1"], "2027-12-01", "2027-12-01");
    }

    #[test]
    fn past_tense_prefers_a_past_date() {
        assert_eq!(resolve("december 1", true).unwrap(), "2026-12-01 2026-12-01");
    }

    #[test]
    fn weeks_run_from_monday_to_sunday() {
        assert_range(&["next week", "다음 주 일정", "담주"], "2027-03-15", "2027-03-21");
    }

    #[test]
    fn weekend_is_saturday_and_sunday() {
        assert_range(&["this weekend", "이번 주말", "주말에"], "2027-03-13", "2027-03-14");
    }

    #[test]
    fn bare_weekday_is_its_next_occurrence() {
        assert_range(&["on monday", "월요일에"], "2027-03-15", "2027-03-15");
    }

    #[test]
    fn weekday_of_next_week_skips_this_week() {
        assert_range(
            &["next friday", "friday next week", "다음 주 금요일"],
            "2027-03-19",
            "2027-03-19",
        );
    }

    #[test]
    fn months_are_whole() {
        assert_range(
            &["next month", "in april", "다음 달", "4월 행사"],
            "2027-04-01",
            "2027-04-30",
        );
    }

    #[test]
    fn impossible_date_has_no_range() {
        assert_eq!(resolve("february 31", false), None);
    }

    #[test]
    fn words_that_resemble_dates_have_no_range() {
        assert_eq!(resolve("may i park", false), None);
        assert_eq!(resolve("다음 주차장 청소", false), None);
    }
}
