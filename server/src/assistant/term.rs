//! The weighted terms of a question.

use super::text::facts::FactType;
use super::text::spelling::find_correction;
use crate::search::Script;
use crate::search::vocabulary::lexicon::{ConceptId, LEXICON, Role, Sense};
use crate::search::vocabulary::{Word, WordKind, segment_text};

const MIN_STEMMED_TYPO_LENGTH: usize = 9;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum TermKind {
    /// A listed subject, such as "elevator".
    Topic,
    /// An unlisted noun, such as the name of a company.
    Name,
    /// What happens to a subject, such as "inspection".
    Action,
    General,
    Fact(FactType),
    Floor(i32),
}

#[derive(Clone, Debug)]
pub struct Term {
    /// The normalized word as it was typed.
    pub text: String,
    pub script: Script,
    /// Alternative meanings. Empty for an unlisted word.
    pub concepts: Vec<ConceptId>,
    pub kind: TermKind,
    /// Whether the term only describes the asker's situation: "I have a client coming, ...".
    pub is_background: bool,
    /// Whether the most specific sense of the word is loose.
    pub is_loose: bool,
    /// Whether the word precedes a listed one, and so narrows it: "archery" in "archery club".
    pub is_in_compound: bool,
}

impl Term {
    pub fn from_floor(floor: i32) -> Self {
        Self {
            text: floor.to_string(),
            script: Script::Alphabetic,
            concepts: Vec::new(),
            kind: TermKind::Floor(floor),
            is_background: false,
            is_loose: false,
            is_in_compound: false,
        }
    }

    pub fn is_subject(&self) -> bool {
        matches!(self.kind, TermKind::Topic | TermKind::Name)
    }

    pub fn has_concept(&self, name: &str) -> bool {
        let ancestor = LEXICON.get_concept_id(name);
        self.concepts.iter().any(|id| LEXICON.is_within(*id, ancestor))
    }

    pub fn is_generic(&self) -> bool {
        self.concepts.iter().any(|id| LEXICON.get_concept(*id).is_generic)
    }

    pub fn is_incidental(&self) -> bool {
        self.concepts.iter().any(|id| LEXICON.get_concept(*id).is_incidental)
    }

    pub fn has_same_meaning(&self, other: &Self) -> bool {
        self.concepts == other.concepts
            && self.kind == other.kind
            && (!self.concepts.is_empty() || self.text == other.text)
    }
}

/// Returns the terms of one clause of a question.
pub fn extract_terms(clause: &str) -> Vec<Term> {
    let words = segment_text(clause);
    let is_listed = |word: &Word| matches!(word.kind, WordKind::Vocabulary(_));
    (0..words.len())
        .flat_map(|index| build_terms(&words[index], words.get(index + 1).is_some_and(is_listed)))
        .collect()
}

fn build_terms(word: &Word, is_in_compound: bool) -> Vec<Term> {
    let build_term = |concepts: Vec<ConceptId>, kind| Term {
        text: word.text.clone(),
        script: word.script,
        concepts,
        kind,
        is_background: false,
        is_loose: matches!(word.kind, WordKind::Vocabulary(senses) if is_loose_word(senses)),
        is_in_compound,
    };
    match word.kind {
        WordKind::Stop => Vec::new(),
        WordKind::Common | WordKind::Verb => vec![build_term(Vec::new(), TermKind::General)],
        WordKind::Noun => vec![build_term(Vec::new(), TermKind::Name)],
        WordKind::Vocabulary(senses) => list_alternatives(senses)
            .into_iter()
            .map(|concepts| {
                let kind = classify_concepts(&concepts);
                build_term(concepts, kind)
            })
            .collect(),
    }
}

/// A single sense yields one term for each of its concepts. Several senses yield one term that any
/// of them satisfies.
fn list_alternatives(senses: &[Sense]) -> Vec<Vec<ConceptId>> {
    match senses {
        [sense] => sense.concepts.iter().map(|id| vec![*id]).collect(),
        _ => vec![senses.iter().map(|sense| sense.concepts[0]).collect()],
    }
}

fn is_loose_word(senses: &[Sense]) -> bool {
    let get_specificity =
        |sense: &&Sense| (LEXICON.get_concept(sense.concepts[0]).role, !sense.is_loose);
    senses.iter().max_by_key(get_specificity).is_some_and(|sense| sense.is_loose)
}

fn classify_concepts(ids: &[ConceptId]) -> TermKind {
    let concepts = ids.iter().map(|id| LEXICON.get_concept(*id));
    let Some(concept) = concepts.max_by_key(|concept| concept.role) else {
        return TermKind::General;
    };
    match concept.role {
        Role::Topic => TermKind::Topic,
        Role::Action => TermKind::Action,
        Role::General => TermKind::General,
        Role::Answer => FactType::ALL
            .into_iter()
            .find(|fact_type| fact_type.get_concept_name() == concept.name)
            .map_or(TermKind::General, TermKind::Fact),
    }
}

/// Returns each unlisted word of `text` that misspells a listed one, with its correction.
pub fn list_corrections(text: &str) -> Vec<(String, &'static str)> {
    let find_word_correction = |word: &Word| match word.kind {
        WordKind::Noun | WordKind::Verb => find_correction(&word.text),
        // A misspelling can share its stem with a common word, as "managment" does with "manage".
        WordKind::Common
            if word.text.len() >= MIN_STEMMED_TYPO_LENGTH
                && LEXICON.find_word(&word.text).is_none() =>
        {
            find_correction(&word.text).filter(|correction| {
                matches!(LEXICON.find_word(correction), Some(WordKind::Vocabulary(_)))
            })
        }
        _ => None,
    };
    segment_text(text)
        .into_iter()
        .filter_map(|word| find_word_correction(&word).map(|correction| (word.text, correction)))
        .collect()
}
