//! Recognition of times, prices, places, contact details and floors in text.

use std::sync::LazyLock;

use regex::Regex;

use super::compile_pattern;

/// A type of fact that a question can ask for.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum FactType {
    Price,
    Contact,
    Time,
    Place,
}

static PRICE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?ix) (?: [₩$] | \b(?:krw|usd)\s? ) \d (?:[\d,.]*\d)? (?: \s million )?
        | \d [\d,.]* \s? (?: million \s )? (?: won\b | krw\b | dollars?\b )
        | (?: \d [\d,.]* \s? [십백천만억]* \s? )+ 원",
    )
});
static FREE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"(?i)\bfree\b|no (?:charge|cost|fee)|무료|무상|\d\s?(?:%|percent|퍼센트)")
});
static CONTACT: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?ix) (?: \d{2,4} - )? \d{3,4} - \d{4} | [a-z0-9._-]+ @ [a-z0-9.-]+ [a-z]
        | (?: \bext(?:ension|\.)? | 내선 ) \s? \d+",
    )
});
static TIME: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?ix) \d:\d\d | \d \s? [ap]\.?m\b | \d (?:st|nd|rd|th) \s of | the \s \d+ (?:st|nd|rd|th) (?:[.,]|$)
        | \b (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec) [a-z]* \.? \s \d
        | \b (?:january|february|march|april|june|july|august|september|october|november|december) \b
        | \b (?:mon|tues|wednes|thurs|fri|satur|sun|week) days? \b
        | \b (?:weekends?|daily|noon|midnight|tomorrow|tonight|24 \s hours|24/7) \b
        | \b (?:every|each|last) \s (?:day|week|month)
        | \d \s? [시월일] | \d/\d | \d\.\s?\d+\. | 요일 | 매일 | 매주 | 매월 | 말일 | 평일 | 주말 | 내일",
    )
});
static PLACE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?ix) \b (?:floors?|levels?|lobby|basement|rooftop|roof|entrance|gate|dock|office|desk|room|unit|exit) \b
        | \b b\d \b | \b \d+f \b | \d \s? [층호] | 로비 | 지하 | 옥상 | 정문 | 후문 | 출구 | 장소 | 위치 | [소실장]에",
    )
});
static FLOOR: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&format!(
        r"(?ix) (?: \b (?:floor\s|level\s)? b | 지하 \s? | \b basement \s (?:level\s|floor\s)? ) (?<basement>\d) \b (?: \s? 층 | \s floor | \s level )?
        | \b (?<number>\d{{1,2}}) (?: \s? 층 | f\b | (?:st|nd|rd|th)? [\s-] (?:floor|fl)\b )
        | \b (?:floor|level) \s (?<trailing>\d{{1,2}}) \b
        | \b (?<ordinal>ground|{}) [\s-] floor",
        ORDINALS.join("|")
    ))
});
const ORDINALS: [&str; 15] = [
    "first",
    "second",
    "third",
    "fourth",
    "fifth",
    "sixth",
    "seventh",
    "eighth",
    "ninth",
    "tenth",
    "eleventh",
    "twelfth",
    "thirteenth",
    "fourteenth",
    "fifteenth",
];

impl FactType {
    /// In order of precedence, for a question that asks for several.
    pub const ALL: [Self; 4] = [Self::Price, Self::Contact, Self::Time, Self::Place];

    /// Returns the name of this type's concept in the `[answer]` section of the synonym file.
    pub fn get_concept_name(self) -> &'static str {
        match self {
            Self::Price => "price",
            Self::Contact => "contact",
            Self::Time => "time",
            Self::Place => "place",
        }
    }

    pub fn occurs_in(self, text: &str) -> bool {
        match self {
            Self::Price => PRICE.is_match(text) || FREE.is_match(text),
            Self::Contact => CONTACT.is_match(text),
            Self::Time => TIME.is_match(text),
            Self::Place => PLACE.is_match(text),
        }
    }

    /// Returns the price or contact detail in `text` when there is exactly one.
    pub fn find_only_value(self, text: &str) -> Option<&str> {
        let pattern = match self {
            Self::Price if !FREE.is_match(text) => &PRICE,
            Self::Contact => &CONTACT,
            _ => return None,
        };
        let mut values = pattern.find_iter(text);
        values.next().filter(|_| values.next().is_none()).map(|value| value.as_str())
    }
}

/// Returns the floors that `text` names. A basement floor is negative.
pub fn find_floors(text: &str) -> Vec<i32> {
    FLOOR
        .captures_iter(text)
        .filter_map(|captures| {
            if let Some(level) = captures.name("basement") {
                return level.as_str().parse().ok().map(|level: i32| -level);
            }
            if let Some(ordinal) = captures.name("ordinal") {
                let mut floors = ORDINALS.iter().zip(1..);
                let floor = floors.find(|(name, _)| name.eq_ignore_ascii_case(ordinal.as_str()));
                return Some(floor.map_or(1, |(_, floor)| floor));
            }
            captures.name("number").or(captures.name("trailing"))?.as_str().parse().ok()
        })
        .collect()
}

pub fn remove_floors(text: &str) -> String {
    FLOOR.replace_all(text, " ").into_owned()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn floors_are_read_in_both_languages() {
        assert_eq!(find_floors("5th floor, 7F, floor 12, third floor, 9층"), [5, 7, 12, 3, 9]);
    }

    #[test]
    fn basement_floors_are_negative() {
        assert_eq!(find_floors("B1, 지하 2층, basement level 3"), [-1, -2, -3]);
    }

    #[test]
    fn unit_number_is_not_a_floor() {
        assert!(find_floors("unit B101").is_empty());
    }

    #[test]
    fn single_price_is_extracted() {
        assert_eq!(FactType::Price.find_only_value("월 5만 5천 원입니다."), Some("5만 5천 원"));
    }

    #[test]
    fn one_of_several_prices_is_never_chosen() {
        assert_eq!(FactType::Price.find_only_value("₩1,000 an hour or ₩9,000 a day"), None);
    }
}
