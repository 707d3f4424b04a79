//! When an item takes place, and which of the building's dates it covers.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    http::input::{InputDate, InputInstant},
};

/// `YYYY-MM-DD` for an all-day item, and an RFC 3339 instant otherwise.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(untagged, from = "DateOrInstantInput")]
pub enum DateOrInstant {
    Date(NaiveDate),
    Instant(DateTime<Utc>),
}

#[derive(Deserialize)]
#[serde(untagged)]
enum DateOrInstantInput {
    Date(InputDate),
    Instant(InputInstant),
}

impl From<DateOrInstantInput> for DateOrInstant {
    fn from(input: DateOrInstantInput) -> Self {
        match input {
            DateOrInstantInput::Date(InputDate(date)) => Self::Date(date),
            DateOrInstantInput::Instant(InputInstant(instant)) => Self::Instant(instant),
        }
    }
}

impl DateOrInstant {
    fn to_local_date(self, time_zone: Tz) -> NaiveDate {
        match self {
            Self::Date(date) => date,
            Self::Instant(instant) => instant.with_timezone(&time_zone).date_naive(),
        }
    }

    pub fn as_date(self) -> Option<NaiveDate> {
        match self {
            Self::Date(date) => Some(date),
            Self::Instant(_) => None,
        }
    }

    pub fn as_instant(self) -> Option<DateTime<Utc>> {
        match self {
            Self::Date(_) => None,
            Self::Instant(instant) => Some(instant),
        }
    }
}

/// Two inclusive dates or two instants, in order.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Period {
    pub start: DateOrInstant,
    pub end: DateOrInstant,
}

impl Period {
    /// Validates client input. An all-day period takes the building's date of an instant.
    pub fn parse(
        start: DateOrInstant,
        end: DateOrInstant,
        is_all_day: bool,
        time_zone: Tz,
    ) -> ApiResult<Self> {
        if is_all_day {
            let (start, end) = (start.to_local_date(time_zone), end.to_local_date(time_zone));
            check_order(start, end)?;
            return Ok(Self { start: DateOrInstant::Date(start), end: DateOrInstant::Date(end) });
        }
        check_order(require_instant(start, "start")?, require_instant(end, "end")?)?;
        Ok(Self { start, end })
    }

    /// Reads the four nullable columns of a row, of which a constraint requires exactly one pair.
    pub fn from_columns(
        instants: (Option<DateTime<Utc>>, Option<DateTime<Utc>>),
        dates: (Option<NaiveDate>, Option<NaiveDate>),
    ) -> anyhow::Result<Self> {
        match (instants, dates) {
            ((Some(start), Some(end)), _) => {
                Ok(Self { start: DateOrInstant::Instant(start), end: DateOrInstant::Instant(end) })
            }
            (_, (Some(start), Some(end))) => {
                Ok(Self { start: DateOrInstant::Date(start), end: DateOrInstant::Date(end) })
            }
            _ => anyhow::bail!(
                "calendar row has neither start_at and end_at nor start_date and end_date"
            ),
        }
    }

    pub fn is_all_day(self) -> bool {
        self.start.as_date().is_some()
    }

    /// Returns the first and last covered dates. A period that ends at midnight excludes the new day.
    pub fn to_local_dates(self, time_zone: Tz) -> (NaiveDate, NaiveDate) {
        let start_date = self.start.to_local_date(time_zone);
        let last_moment = self
            .end
            .as_instant()
            .map_or(self.end, |end| DateOrInstant::Instant(end - TimeDelta::microseconds(1)));
        (start_date, last_moment.to_local_date(time_zone).max(start_date))
    }
}

fn require_instant(value: DateOrInstant, field: &str) -> ApiResult<DateTime<Utc>> {
    value.as_instant().ok_or_else(|| {
        ApiError::invalid(
            "time_required",
            "Choose a time, or make it an all-day event.",
            "시간을 선택하거나 종일 일정으로 설정해 주세요.",
        )
        .on_field(field)
    })
}

fn check_order<T: Ord>(start: T, end: T) -> ApiResult<()> {
    if end < start {
        return Err(ApiError::invalid(
            "end_before_start",
            "The event can't end before it starts.",
            "종료 일시는 시작 일시보다 빠를 수 없습니다.",
        )
        .on_field("end"));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use chrono_tz::Asia::Seoul;

    use super::*;

    fn parse_dates(start: &str, end: &str, is_all_day: bool) -> ApiResult<(String, String)> {
        let parse_bound = |text| serde_json::from_value(serde_json::json!(text)).unwrap();
        let (start_date, end_date) =
            Period::parse(parse_bound(start), parse_bound(end), is_all_day, Seoul)?
                .to_local_dates(Seoul);
        Ok((start_date.to_string(), end_date.to_string()))
    }

    #[test]
    fn period_ending_at_midnight_excludes_the_new_day() {
        let (_, end_date) =
            parse_dates("2027-03-01T22:00:00+09:00", "2027-03-02T00:00:00+09:00", false).unwrap();
        assert_eq!(end_date, "2027-03-01");
    }

    #[test]
    fn empty_period_at_midnight_covers_the_new_day() {
        let dates =
            parse_dates("2027-03-02T00:00:00+09:00", "2027-03-02T00:00:00+09:00", false).unwrap();
        assert_eq!(dates, ("2027-03-02".into(), "2027-03-02".into()));
    }

    #[test]
    fn all_day_period_takes_the_local_date_of_an_instant() {
        let (start_date, _) = parse_dates("2027-02-28T15:00:00Z", "2027-03-01", true).unwrap();
        assert_eq!(start_date, "2027-03-01");
    }

    #[test]
    fn timed_period_requires_instants() {
        assert!(parse_dates("2027-03-01", "2027-03-01", false).is_err());
    }
}
