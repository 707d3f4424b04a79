//! Canonical forms of the names and numbers that identify units and owners.

use unicode_normalization::UnicodeNormalization;

const MAX_LABEL_LENGTH: usize = 20;

/// Applies NFKC, lowercases, unifies dashes and removes whitespace. For comparison, not display.
pub fn fold_text(text: &str) -> String {
    text.nfkc()
        .filter(|character| !character.is_whitespace())
        .flat_map(char::to_lowercase)
        .map(|character| match character {
            '\u{2010}'..='\u{2015}' | '\u{2212}' => '-',
            other => other,
        })
        .collect()
}

/// Returns the stored form of a unit number: `101`, `101호` and `제101호` all give `101`.
pub fn normalize_unit_number(text: &str) -> Option<String> {
    normalize_label(text, &["호실", "호", ".0"])
}

/// Returns the stored form of a wing: `A`, `a동` and `제A동` all give `A`.
pub fn normalize_wing(text: &str) -> Option<String> {
    normalize_label(text, &["동", ".0"])
}

/// Names a unit in the audit log. `wing` is empty in a building without wings.
pub fn format_unit_label(wing: &str, number: &str) -> String {
    format!("{wing} {number}").trim_start().to_owned()
}

fn normalize_label(text: &str, suffixes: &[&str]) -> Option<String> {
    let folded = fold_text(text);
    let stem = suffixes.iter().find_map(|suffix| folded.strip_suffix(suffix)).unwrap_or(&folded);
    let label = strip_ordinal_prefix(stem).to_uppercase();
    let is_valid = label.chars().count() <= MAX_LABEL_LENGTH
        && label.chars().any(char::is_alphanumeric)
        && label
            .chars()
            .all(|character| character.is_alphanumeric() || "-_.,/~()".contains(character));
    is_valid.then_some(label)
}

/// Removes the ordinal `제`, except from `제조` (manufacturing), a common name for a wing.
fn strip_ordinal_prefix(label: &str) -> &str {
    match label.strip_prefix('제') {
        Some(rest) if !rest.starts_with('조') => rest,
        _ => label,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn spellings_of_one_unit_number_are_equal() {
        for text in ["101", "101호", "제101호", " 제 101 호 ", "１０１", "101.0"] {
            assert_eq!(normalize_unit_number(text).as_deref(), Some("101"), "{text}");
        }
    }

    #[test]
    fn unit_number_keeps_its_prefix() {
        assert_eq!(normalize_unit_number("b101").as_deref(), Some("B101"));
        assert_eq!(normalize_unit_number("제비303호").as_deref(), Some("비303"));
    }

    #[test]
    fn unit_number_without_letters_or_digits_is_invalid() {
        for text in ["", "호", "-", "#REF!"] {
            assert_eq!(normalize_unit_number(text), None, "{text}");
        }
    }

    #[test]
    fn wing_drops_its_suffix() {
        assert_eq!(normalize_wing("a동").as_deref(), Some("A"));
    }

    #[test]
    fn manufacturing_wing_keeps_its_first_syllable() {
        assert_eq!(normalize_wing("제조동").as_deref(), Some("제조"));
    }
}
