//! Dates, times, places and quotations as an answer writes them.

use chrono::{Datelike, NaiveDate, NaiveDateTime, NaiveTime, Timelike};

use super::document::Schedule;
use super::text::date_range::DateRange;
use crate::language::Language;

const KOREAN_WEEKDAYS: [&str; 7] = ["월", "화", "수", "목", "금", "토", "일"];

#[derive(Clone, Copy)]
pub struct Formatter {
    pub language: Language,
    pub now: NaiveDateTime,
}

impl Formatter {
    pub fn choose<T>(self, en: T, ko: T) -> T {
        match self.language {
            Language::En => en,
            Language::Ko => ko,
        }
    }

    /// States the year only when it is not the current one.
    pub fn format_date(self, date: NaiveDate) -> String {
        let weekday = KOREAN_WEEKDAYS[date.weekday().num_days_from_monday() as usize];
        let pattern = if date.year() == self.now.year() {
            self.choose("%A, %B %-d", "%-m월 %-d일")
        } else {
            self.choose("%A, %B %-d, %Y", "%Y년 %-m월 %-d일")
        };
        let text = date.format(pattern);
        self.choose(text.to_string(), format!("{text}({weekday})"))
    }

    pub fn format_time(self, time: NaiveTime) -> String {
        let (is_afternoon, hour) = time.hour12();
        let period = match (is_afternoon, hour) {
            (true, 12) => "낮",
            (true, _) => "오후",
            (false, _) => "오전",
        };
        let hour = if is_afternoon { hour } else { time.hour() };
        let korean = match time.minute() {
            0 => format!("{period} {hour}시"),
            minute => format!("{period} {hour}시 {minute}분"),
        };
        self.choose(time.format("%-I:%M %p").to_string(), korean)
    }

    pub fn format_instant(self, instant: NaiveDateTime) -> String {
        let (date, time) = (self.format_date(instant.date()), self.format_time(instant.time()));
        self.choose(format!("{date} at {time}"), format!("{date} {time}"))
    }

    pub fn format_dates(self, range: DateRange) -> String {
        let (first, last) = (self.format_date(range.first), self.format_date(range.last));
        if range.first == range.last { first } else { self.join_ends(&first, &last) }
    }

    pub fn format_schedule(self, schedule: Schedule) -> String {
        let start = self.format_instant(schedule.start);
        if schedule.is_all_day {
            self.format_dates(schedule.get_dates())
        } else if schedule.start == schedule.end {
            start
        } else if schedule.start.date() == schedule.end.date() {
            let date = self.format_date(schedule.start.date());
            let times = self.join_ends(
                &self.format_time(schedule.start.time()),
                &self.format_time(schedule.end.time()),
            );
            self.choose(format!("{date}, {times}"), format!("{date} {times}"))
        } else {
            self.join_ends(&start, &self.format_instant(schedule.end))
        }
    }

    pub fn format_floor(self, floor: i32) -> String {
        if floor < 0 {
            self.choose(format!("floor B{}", -floor), format!("지하 {}층", -floor))
        } else {
            self.choose(format!("floor {floor}"), format!("{floor}층"))
        }
    }

    pub fn format_unit(self, unit_number: &str) -> String {
        let number = unit_number.trim_end_matches('호');
        self.choose(format!("unit {number}"), format!("{number}호"))
    }

    /// Puts each of several `items` on its own line, and counts the `omitted_count` that follow.
    pub fn format_list(self, heading: &str, items: &[String], omitted_count: usize) -> String {
        let list = format!("{heading}:\n• {}", items.join("\n• "));
        match (items, omitted_count) {
            ([item], 0) => format!("{heading}: {item}."),
            (_, 0) => list,
            (_, count) => {
                self.choose(format!("{list}\nand {count} more"), format!("{list}\n외 {count}건"))
            }
        }
    }

    fn join_ends(self, start: &str, end: &str) -> String {
        self.choose(format!("{start} to {end}"), format!("{start}~{end}"))
    }
}

/// Shortens `text` to at most `max_length` characters, ending it with an ellipsis.
pub fn truncate_text(text: &str, max_length: usize) -> String {
    if text.chars().count() <= max_length {
        return text.to_owned();
    }
    let kept: String = text.chars().take(max_length - 1).collect();
    format!("{}…", kept.trim_end())
}
