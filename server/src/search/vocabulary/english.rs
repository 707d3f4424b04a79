//! Segmentation of English tokens into listed phrases and single words.

use super::lexicon::LEXICON;
use super::{Word, WordKind};
use crate::search::Script;

/// An unlisted word after one of these is a verb.
const VERB_MARKERS: [&str; 8] = ["i", "we", "you", "they", "be", "been", "being", "please"];

pub fn segment_tokens(tokens: &[&str]) -> Vec<Word> {
    let base_forms: Vec<String> = tokens.iter().map(|token| remove_inflection(token)).collect();
    let mut words = Vec::new();
    let mut index = 0;
    while index < tokens.len() {
        let (token_count, kind) = find_longest_phrase(&base_forms[index..]).unwrap_or_else(|| {
            let previous = index.checked_sub(1).map(|previous| tokens[previous]);
            (1, classify_word(tokens[index], &base_forms[index], previous))
        });
        words.push(Word {
            text: tokens[index..index + token_count].join(" "),
            script: Script::Alphabetic,
            kind,
        });
        index += token_count;
    }
    words
}

/// Returns the token count and kind of the longest multi-word phrase at the start of `base_forms`.
fn find_longest_phrase(base_forms: &[String]) -> Option<(usize, WordKind)> {
    let mut phrase = base_forms[0].clone();
    let mut longest = None;
    for (index, base_form) in base_forms.iter().enumerate().skip(1) {
        if !LEXICON.has_longer_entry(&phrase) {
            break;
        }
        phrase = format!("{phrase} {base_form}");
        longest = LEXICON.find_base_forms(&phrase).map(|kind| (index + 1, kind)).or(longest);
    }
    longest
}

/// The exact and singular forms come before the base form, which conflates "training" and "train".
fn classify_word(token: &str, base_form: &str, previous: Option<&str>) -> WordKind {
    let singular = token.strip_suffix('s').filter(|singular| singular.len() > 2);
    let listed_kind = LEXICON
        .find_word(token)
        .or_else(|| LEXICON.find_word(singular?))
        .or_else(|| LEXICON.find_base_forms(base_form));
    if let Some(kind) = listed_kind {
        kind
    } else if token.starts_with(|first: char| first.is_ascii_digit())
        || token.ends_with("ly")
        || LEXICON.has_common_stem(token)
    {
        WordKind::Common
    } else if token.ends_with("ed") || previous.is_some_and(|word| VERB_MARKERS.contains(&word)) {
        WordKind::Verb
    } else {
        WordKind::Noun
    }
}

/// Returns a key that the plural, past and progressive forms of `word` share. A stemmer also removes
/// derivational suffixes, and would conflate "fitness" with "fittings".
pub fn remove_inflection(word: &str) -> String {
    const MIN_BASE_LENGTH: usize = 3;
    let strip_suffix = |text: &'_ str, suffix: &str| -> Option<String> {
        let base = text.strip_suffix(suffix)?;
        let has_vowel = base.contains(['a', 'e', 'i', 'o', 'u', 'y']);
        (base.len() >= MIN_BASE_LENGTH && has_vowel).then(|| base.to_owned())
    };
    let singular = strip_suffix(word, "s")
        .filter(|base| !base.ends_with('s'))
        .unwrap_or_else(|| word.to_owned());
    let base = ["ing", "ed", "e"].into_iter().find_map(|suffix| strip_suffix(&singular, suffix));
    let mut letters: Vec<char> = base.unwrap_or(singular).replace('y', "i").chars().collect();
    // "Shipping" doubles the last letter of "ship".
    if matches!(letters[..], [_, _, .., previous, last] if previous == last) {
        letters.pop();
    }
    letters.into_iter().collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn inflected_forms_share_a_key() {
        for (base, inflected) in
            [("ship", "shipping"), ("company", "companies"), ("close", "closed"), ("box", "boxes")]
        {
            assert_eq!(remove_inflection(base), remove_inflection(inflected));
        }
    }

    #[test]
    fn derived_words_have_different_keys() {
        assert_ne!(remove_inflection("fitness"), remove_inflection("fittings"));
    }
}
