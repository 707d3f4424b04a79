//! Validated names, email addresses and passwords.

use std::ops::RangeInclusive;

use unicode_normalization::UnicodeNormalization;

use crate::{
    http::input::{check_length, define_text, normalize_text},
    language::LocalizedText,
};

define_text!(PersonName, 1..=60);
define_text!(Email, 1..=254, normalize_email);
define_text!(Password, 1..=256, normalize_password);
define_text!(NewPassword, 10..=256, normalize_password);

fn normalize_email(text: &str, length: RangeInclusive<usize>) -> Result<String, LocalizedText> {
    let email = normalize_text(text, length)?.to_lowercase();
    match email.parse::<lettre::Address>() {
        Ok(_) => Ok(email),
        Err(_) => Err(LocalizedText::new(
            "Enter a valid email address.",
            "올바른 이메일 주소를 입력해 주세요.",
        )),
    }
}

/// Keeps whitespace. NFC makes the same password match across keyboards.
fn normalize_password(text: &str, length: RangeInclusive<usize>) -> Result<String, LocalizedText> {
    let password: String = text.nfc().collect();
    check_length(&password, length)?;
    Ok(password)
}
