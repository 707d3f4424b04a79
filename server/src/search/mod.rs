//! Text search in English and Korean.
//!
//! PostgreSQL's parsers cannot find 주차 in 지하주차장, so lexemes are produced here and cast to
//! `tsvector` and `tsquery`. A word is stored with its stem. A run of syllables is stored as its
//! bigrams and its last syllable, so that every syllable starts one lexeme. Each concept of the
//! synonym files that a text mentions is stored too, so that the assistant looks up one lexeme
//! instead of dozens of synonyms.

mod tokenizer;
pub mod vocabulary;

use std::collections::BTreeSet;

pub use tokenizer::{Script, Token, build_bigrams, normalize_text, stem_word, tokenize_text};
use vocabulary::lexicon::{ConceptId, LEXICON};
use vocabulary::{WordKind, segment_text};

/// Bounds the size of a filter's `tsquery`.
const MAX_FILTER_CLAUSES: usize = 32;

/// Returns the `search_vector` of a row. Bind it as `$n::text::tsvector`. Only the lexemes of
/// `title` carry a position, with weight A, so that `ts_filter` can select them.
pub fn build_document_vector(title: &str, body: &str) -> String {
    let title_lexemes = collect_lexemes(title);
    let body_lexemes = collect_lexemes(body);
    let entries: Vec<String> = title_lexemes
        .iter()
        .map(|lexeme| format!("'{lexeme}':1A"))
        .chain(body_lexemes.difference(&title_lexemes).map(|lexeme| format!("'{lexeme}'")))
        .collect();
    entries.join(" ")
}

/// Returns the query of a list's search box, which requires every word of `input`, whole or as a
/// prefix. Bind it as `$n::text::tsquery`. Returns `None` when `input` has no searchable text.
pub fn build_filter_query(input: &str) -> Option<String> {
    let clauses: Vec<String> = tokenize_text(input)
        .iter()
        .flat_map(build_filter_clauses)
        .take(MAX_FILTER_CLAUSES)
        .collect();
    (!clauses.is_empty()).then(|| clauses.join(" & "))
}

/// Returns `tsquery` clauses that all match a document holding `syllables`, also when the document
/// puts spaces between its parts: 주차요금 matches 주차 요금.
pub fn build_syllable_clauses(syllables: &str) -> Vec<String> {
    let bigrams = build_bigrams(syllables);
    if bigrams.is_empty() {
        return vec![format!("'{syllables}':*")];
    }
    let last_index = bigrams.len() - 1;
    bigrams
        .iter()
        .zip(syllables.chars())
        .enumerate()
        .map(|(index, (bigram, first_syllable))| {
            if index == 0 || index == last_index {
                format!("'{bigram}'")
            } else {
                format!("('{bigram}' | '{first_syllable}')")
            }
        })
        .collect()
}

pub fn build_concept_lexeme(id: ConceptId) -> String {
    format!("#{}", LEXICON.get_concept(id).name)
}

fn collect_lexemes(text: &str) -> BTreeSet<String> {
    let mut tokens = tokenize_text(text);
    // The joined form lets "wifi" find "Wi-Fi".
    for compound in text.split_whitespace().filter(|word| word.contains('-')) {
        tokens.extend(tokenize_text(&compound.replace('-', "")));
    }
    tokens
        .iter()
        .flat_map(build_lexemes)
        .chain(list_concepts(text).map(build_concept_lexeme))
        .collect()
}

fn list_concepts(text: &str) -> impl Iterator<Item = ConceptId> {
    // A phrase must not span two sentences.
    let words = text.split(['.', '!', '?', '\n']).flat_map(segment_text);
    let senses = words.flat_map(|word| match word.kind {
        WordKind::Vocabulary(senses) => senses,
        _ => &[],
    });
    senses.flat_map(|sense| sense.concepts.iter().copied())
}

fn build_lexemes(token: &Token) -> Vec<String> {
    match token.script {
        Script::Alphabetic => vec![token.text.clone(), stem_word(&token.text)],
        Script::Syllabic => {
            let mut lexemes = build_bigrams(&token.text);
            lexemes.extend(token.text.chars().last().map(String::from));
            lexemes
        }
    }
}

fn build_filter_clauses(token: &Token) -> Vec<String> {
    match token.script {
        Script::Alphabetic => vec![format!("('{}':* | '{}')", token.text, stem_word(&token.text))],
        Script::Syllabic => build_syllable_clauses(&token.text),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn document_vector_holds_concepts_words_stems_and_bigrams() {
        assert_eq!(
            build_document_vector("Parking", "주차장"),
            "'#parking':1A 'park':1A 'parking':1A '장' '주차' '차장'"
        );
    }

    #[test]
    fn decomposed_hangul_is_composed() {
        let decomposed = "\u{110C}\u{116E}\u{110E}\u{1161}";
        assert_eq!(build_filter_query(decomposed), build_filter_query("주차"));
    }

    #[test]
    fn jamo_under_composition_is_ignored() {
        assert_eq!(build_filter_query("주ㅊ").as_deref(), Some("'주':*"));
    }

    #[test]
    fn input_without_letters_or_digits_has_no_query() {
        assert_eq!(build_filter_query(" '&|!():*\\ "), None);
    }

    #[test]
    fn query_operators_in_input_are_separators() {
        assert_eq!(build_filter_query("a'|!b\\"), build_filter_query("a b"));
    }
}
