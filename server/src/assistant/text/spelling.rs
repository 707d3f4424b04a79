//! Tolerance for small typing errors.

use std::collections::BTreeSet;
use std::sync::LazyLock;

use unicode_normalization::UnicodeNormalization;

use crate::search::vocabulary::WordKind;
use crate::search::vocabulary::lexicon::LEXICON;

const KEYBOARD_ROWS: [&str; 3] = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];
/// Letters that are confused by sound. The jamo are ㅐㅔㅒㅖ, ㅙㅚㅞ, ㅏㅑ, ㅓㅕ and ㅢㅣ.
const CONFUSABLE_LETTERS: [&str; 7] = [
    "aeiouy",
    "csz",
    "\u{1162}\u{1166}\u{1164}\u{1168}",
    "\u{116B}\u{116C}\u{1170}",
    "\u{1161}\u{1163}",
    "\u{1165}\u{1167}",
    "\u{1174}\u{1175}",
];
/// From this many letters or jamo, any single edit is a typing error.
const MIN_LENGTH_FOR_ANY_EDIT: usize = 7;
const MIN_LENGTH_FOR_TWO_EDITS: usize = 10;

/// Listed words with their letters, sorted so that a correction is deterministic.
static DICTIONARY: LazyLock<Vec<(&'static str, Vec<char>)>> = LazyLock::new(|| {
    let words: BTreeSet<&str> = LEXICON.list_words().collect();
    words.into_iter().map(|word| (word, word.nfd().collect())).collect()
});

/// Returns the listed word that the unlisted `word` most likely misspells.
pub fn find_correction(word: &str) -> Option<&'static str> {
    let letters: Vec<char> = word.nfd().collect();
    DICTIONARY
        .iter()
        .filter_map(|(entry, entry_letters)| {
            let edit_count = count_typo_edits(&letters, entry_letters)?;
            let is_vocabulary = matches!(LEXICON.find_word(entry), Some(WordKind::Vocabulary(_)));
            // A missing letter is a more frequent error than an extra one.
            let is_shorter = entry_letters.len() < letters.len();
            Some(((edit_count, is_shorter, !is_vocabulary), *entry))
        })
        .min()
        .map(|(_, entry)| entry)
}

pub fn is_misspelling(typed: &str, expected: &str) -> bool {
    let typed: Vec<char> = typed.nfd().collect();
    let expected: Vec<char> = expected.nfd().collect();
    count_typo_edits(&typed, &expected).is_some()
}

/// Short words are a single edit apart too often (golf, gold; 단수, 단추), so for them only the
/// edits that people make by accident count.
fn count_typo_edits(typed: &[char], expected: &[char]) -> Option<usize> {
    let length = typed.len().max(expected.len());
    if length < 4 || typed.first() != expected.first() || typed.len().abs_diff(expected.len()) > 2 {
        return None;
    }
    let edit_count = strsim::generic_damerau_levenshtein(typed, expected);
    let is_typo = match edit_count {
        0 => true,
        1 => length >= MIN_LENGTH_FOR_ANY_EDIT || is_accidental_edit(typed, expected),
        2 => length >= MIN_LENGTH_FOR_TWO_EDITS,
        _ => false,
    };
    is_typo.then_some(edit_count)
}

/// `typed` and `expected` must be exactly one edit apart.
fn is_accidental_edit(typed: &[char], expected: &[char]) -> bool {
    let index = typed.iter().zip(expected).take_while(|(left, right)| left == right).count();
    let is_korean = !typed[0].is_ascii();
    if typed.len() < expected.len() {
        return !is_korean;
    }
    if typed.len() > expected.len() {
        return typed[index] == typed[index - 1];
    }
    let is_transposition = typed[index + 1..] != expected[index + 1..];
    let pair = [typed[index], expected[index]];
    let is_confusable =
        CONFUSABLE_LETTERS.iter().any(|group| pair.iter().all(|letter| group.contains(*letter)));
    is_transposition || (typed.len() > 4 && (is_confusable || are_adjacent_keys(pair)))
}

fn are_adjacent_keys([left, right]: [char; 2]) -> bool {
    KEYBOARD_ROWS.iter().any(|row| match (row.find(left), row.find(right)) {
        (Some(left_index), Some(right_index)) => left_index.abs_diff(right_index) == 1,
        _ => false,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn english_typing_errors_are_corrected() {
        for (typed, expected) in
            [("elevater", "elevator"), ("watre", "water"), ("parkng", "parking")]
        {
            assert_eq!(find_correction(typed), Some(expected));
        }
    }

    #[test]
    fn korean_vowel_confusion_is_corrected() {
        assert_eq!(find_correction("택베"), Some("택배"));
    }

    #[test]
    fn a_different_short_word_is_not_a_misspelling() {
        assert!(!is_misspelling("gold", "golf"));
        assert!(!is_misspelling("단추", "단수"));
    }
}
