//! Builds the `tsquery` of a term: its word, its concepts, and the concepts related to those.
//!
//! A query only selects candidates, so it may match too much. `evidence` decides what matches.

use super::term::{Term, TermKind};
use crate::search::vocabulary::lexicon::LEXICON;
use crate::search::{
    Script, build_bigrams, build_concept_lexeme, build_syllable_clauses, stem_word,
};

const MIN_PREFIX_LENGTH: usize = 3;

pub fn build_term_query(term: &Term) -> String {
    let mut alternatives = vec![build_word_clause(term)];
    for id in &term.concepts {
        let concept = LEXICON.get_concept(*id);
        let broader = concept.broader.filter(|_| concept.accepts_broader);
        let ids = LEXICON.list_concepts_within(*id).chain(broader);
        alternatives.extend(ids.map(|id| format!("'{}'", build_concept_lexeme(id))));
    }
    format!("({})", alternatives.join(" | "))
}

/// The clause of a name also finds it when it is misspelled, or is spaced differently.
fn build_word_clause(term: &Term) -> String {
    let length = term.text.chars().count();
    let is_long_name = term.kind == TermKind::Name && length > MIN_PREFIX_LENGTH;
    let quote_all = |lexemes: Vec<String>| -> Vec<String> {
        lexemes.iter().map(|lexeme| format!("'{lexeme}'")).collect()
    };
    match term.script {
        Script::Alphabetic if is_long_name && term.text.chars().all(char::is_alphabetic) => {
            let prefix: String =
                term.text.chars().take(MIN_PREFIX_LENGTH.max(length / 2)).collect();
            format!("'{prefix}':* | '{}'", stem_word(&term.text))
        }
        Script::Alphabetic => quote_all(term.text.split(' ').map(stem_word).collect()).join(" & "),
        Script::Syllabic if length == 1 => format!("'{}'", term.text),
        Script::Syllabic if term.kind == TermKind::Name => {
            quote_all(build_bigrams(&term.text)).join(" | ")
        }
        Script::Syllabic => build_syllable_clauses(&term.text).join(" & "),
    }
}

#[cfg(test)]
mod tests {
    use super::super::term::extract_terms;
    use super::*;

    fn build_query(word: &str) -> String {
        build_term_query(&extract_terms(word)[0])
    }

    #[test]
    fn query_of_a_listed_word_holds_its_concept() {
        assert_eq!(build_query("승강기"), "('승강' & '강기' | '#elevator')");
    }

    #[test]
    fn query_holds_narrower_concepts() {
        assert!(build_query("clinic").contains("'#dentist'"));
    }

    #[test]
    fn query_of_a_name_holds_its_prefix() {
        assert!(build_query("pixelgorve").contains("'pixel':*"));
    }
}
