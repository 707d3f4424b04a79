//! Input types that validate while they deserialize.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use serde::{Deserialize, Deserializer, de};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use crate::language::{Language, LocalizedText};

/// Distinguishes messages written for users from serde's own, which are technical.
const USER_MESSAGE_PREFIX: &str = "user message: ";
const SUPPORTED_YEARS: RangeInclusive<i32> = 1970..=2200;

/// Builds a deserialization error whose text is shown beside the field.
pub fn build_input_error<E: de::Error>(message: LocalizedText) -> E {
    E::custom(format!("{USER_MESSAGE_PREFIX}{}", message.get(Language::current())))
}

pub(super) fn find_user_message(error: &str) -> Option<&str> {
    error.strip_prefix(USER_MESSAGE_PREFIX)
}

/// Trims `text`, converts it to NFC, and checks that it has no NUL and `length` characters.
pub fn normalize_text(text: &str, length: RangeInclusive<usize>) -> Result<String, LocalizedText> {
    if text.contains('\0') {
        return Err(LocalizedText::new(
            "This contains a character that can't be saved.",
            "저장할 수 없는 문자가 들어 있습니다.",
        ));
    }
    let normalized: String = text.trim().nfc().collect();
    check_length(&normalized, length)?;
    Ok(normalized)
}

pub fn check_length(text: &str, length: RangeInclusive<usize>) -> Result<(), LocalizedText> {
    let (min, max) = length.into_inner();
    match text.chars().count() {
        0 if min > 0 => Err(LocalizedText::new("This is required.", "필수 항목입니다.")),
        count if count < min => Err(LocalizedText::new(
            format!("Use at least {min} characters."),
            format!("{min}자 이상 입력해 주세요."),
        )),
        count if count > max => Err(LocalizedText::new(
            format!("Use at most {max} characters."),
            format!("{max}자 이내로 입력해 주세요."),
        )),
        _ => Ok(()),
    }
}

/// Declares a string type with `min..=max` characters. The limits appear in its OpenAPI schema,
/// from which the app's forms take them. The optional last argument replaces [`normalize_text`].
macro_rules! define_text {
    ($name:ident, $min:tt..=$max:tt) => {
        $crate::http::input::define_text!($name, $min..=$max, $crate::http::input::normalize_text);
    };
    ($name:ident, $min:tt..=$max:tt, $normalize:path) => {
        #[derive(Clone, Debug, PartialEq, Eq, utoipa::ToSchema)]
        #[schema(min_length = $min, max_length = $max)]
        pub struct $name(String);

        impl $name {
            pub fn parse(text: &str) -> Result<Self, $crate::language::LocalizedText> {
                $normalize(text, $min..=$max).map(Self)
            }
        }

        impl std::ops::Deref for $name {
            type Target = str;

            fn deref(&self) -> &str {
                &self.0
            }
        }

        impl<'de> serde::Deserialize<'de> for $name {
            fn deserialize<D: serde::Deserializer<'de>>(input: D) -> Result<Self, D::Error> {
                let text = <String as serde::Deserialize>::deserialize(input)?;
                Self::parse(&text).map_err($crate::http::input::build_input_error)
            }
        }
    };
}
pub(crate) use define_text;

define_text!(SearchText, 0..=100);
define_text!(CompanyName, 1..=80);

/// An RFC 3339 instant in the years 1970 to 2200.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
pub struct InputInstant(
    #[serde(deserialize_with = "deserialize_in_supported_years")] pub DateTime<Utc>,
);

/// A date in the years 1970 to 2200.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
pub struct InputDate(#[serde(deserialize_with = "deserialize_in_supported_years")] pub NaiveDate);

fn deserialize_in_supported_years<'de, D, T>(input: D) -> Result<T, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de> + Datelike,
{
    let value = T::deserialize(input)?;
    if SUPPORTED_YEARS.contains(&value.year()) {
        return Ok(value);
    }
    Err(build_input_error(LocalizedText::new(
        "Choose a date between 1970 and 2200.",
        "1970년부터 2200년 사이의 날짜를 선택해 주세요.",
    )))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn composes_decomposed_hangul() {
        assert_eq!(normalize_text("\u{110C}\u{116E}", 1..=1).unwrap(), "주");
    }

    #[test]
    fn counts_characters_instead_of_bytes() {
        assert!(normalize_text("😀😀", 1..=2).is_ok());
        assert!(normalize_text("😀😀😀", 1..=2).is_err());
    }

    #[test]
    fn rejects_nul() {
        assert!(normalize_text("a\0b", 1..=10).is_err());
    }

    #[test]
    fn treats_whitespace_as_empty() {
        assert!(normalize_text(" \n", 1..=10).is_err());
    }
}
