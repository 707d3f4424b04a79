//! How strongly each part of a document matches each term of a question.

use super::document::{Details, Document};
use super::term::{Term, TermKind};
use super::text::facts::{FactType, find_floors};
use super::text::sentences::split_sentences;
use super::text::spelling::is_misspelling;
use super::text::transliteration::is_transliteration;
use crate::search::vocabulary::lexicon::{ConceptId, LEXICON, Role, Sense};
use crate::search::vocabulary::{Word, WordKind, segment_text};
use crate::search::{Script, build_bigrams, stem_word};

/// Bounds the analysis of one document.
const MAX_SENTENCE_COUNT: usize = 60;

// Match strengths. The same word has strength 1.
pub const SYNONYM: f64 = 0.92;
const NARROWER_CONCEPT: f64 = 0.8;
const MISSPELLING: f64 = 0.85;
const BROADER_CONCEPT: f64 = 0.7;
const LOOSE_SENSE: f64 = 0.58;
/// Too weak for an anchor, because unrelated words can share their consonants.
const TRANSLITERATION: f64 = 0.59;
const SIBLING_ACTION: f64 = 0.55;
const SIBLING_TOPIC: f64 = 0.3;
/// The word occurs as part of a phrase with another meaning: "bank" in "bank transfer".
const PART_OF_PHRASE: f64 = 0.55;
/// The text mentions a price or a time without stating one.
const FACT_MENTION: f64 = 0.5;

/// A title or a sentence, with one strength between 0 and 1 for each term of the question.
pub struct Fragment<'a> {
    pub text: &'a str,
    pub strengths: Vec<f64>,
}

pub struct Evidence<'a> {
    /// Includes what the document's fields imply, such as the floor of a company.
    pub title: Fragment<'a>,
    pub sentences: Vec<Fragment<'a>>,
    /// The share of the title's content words that the question has.
    pub title_precision: f64,
}

impl<'a> Evidence<'a> {
    pub fn collect(document: &'a Document, terms: &[Term]) -> Self {
        let sentences = split_sentences(&document.body);
        let heading = match &document.details {
            Details::Company { industry, unit_number, .. } => {
                format!("{} {industry} {unit_number}", document.title)
            }
            _ => document.title.clone(),
        };
        let mut title_strengths = measure_text(&heading, terms);
        for (strength, term) in title_strengths.iter_mut().zip(terms) {
            *strength = strength.max(measure_fields(document, term));
        }
        let subject_line = match document.details {
            Details::Post => sentences.first().copied().unwrap_or_default(),
            _ => &document.title,
        };
        Self {
            title: Fragment { text: &document.title, strengths: title_strengths },
            title_precision: measure_precision(subject_line, terms),
            sentences: sentences
                .into_iter()
                .take(MAX_SENTENCE_COUNT)
                .map(|text| Fragment { text, strengths: measure_text(text, terms) })
                .collect(),
        }
    }

    /// Returns the title, or the first sentence of a post.
    pub fn get_heading(&self) -> &Fragment<'a> {
        self.sentences.first().filter(|_| self.title.text.is_empty()).unwrap_or(&self.title)
    }

    /// Returns the strongest match of the term at `term_index` in the body.
    pub fn get_body_strength(&self, term_index: usize) -> f64 {
        find_maximum(self.sentences.iter().map(|sentence| sentence.strengths[term_index]))
    }
}

pub fn find_maximum(values: impl IntoIterator<Item = f64>) -> f64 {
    values.into_iter().fold(0.0, f64::max)
}

fn measure_text(text: &str, terms: &[Term]) -> Vec<f64> {
    let words = segment_text(text);
    terms.iter().map(|term| measure_term(term, text, &words)).collect()
}

fn measure_term(term: &Term, text: &str, words: &[Word]) -> f64 {
    let word_strength = find_maximum(words.iter().map(|word| measure_word(term, word)));
    match term.kind {
        TermKind::Floor(floor) => f64::from(find_floors(text).contains(&floor)),
        TermKind::Fact(fact_type) if fact_type.occurs_in(text) => 1.0,
        TermKind::Fact(_) => word_strength * FACT_MENTION,
        // "Charge" can ask for a price, which a stated amount satisfies.
        TermKind::Topic if term.has_concept("price") && FactType::Price.occurs_in(text) => {
            word_strength.max(BROADER_CONCEPT)
        }
        _ if term.concepts.is_empty() && term.script == Script::Syllabic => {
            word_strength.max(measure_syllable_overlap(&term.text, text))
        }
        _ => word_strength,
    }
}

fn measure_word(term: &Term, word: &Word) -> f64 {
    if term.text.trim_end_matches('s') == word.text.trim_end_matches('s') {
        return 1.0;
    }
    let concept_strength = match word.kind {
        WordKind::Vocabulary(senses) => {
            find_maximum(senses.iter().map(|sense| measure_sense(term, sense)))
        }
        _ => 0.0,
    };
    if concept_strength >= SYNONYM {
        return concept_strength;
    }
    if term.script != word.script {
        return concept_strength.max(measure_transliteration(term, word));
    }
    if is_part_of_word(&term.text, word) {
        let is_inflection =
            word.script == Script::Alphabetic && !word.text.contains(' ') && concept_strength > 0.0;
        let strength =
            if term.concepts.is_empty() || is_inflection { SYNONYM } else { PART_OF_PHRASE };
        return concept_strength.max(strength);
    }
    if term.kind == TermKind::Name && is_misspelling(&term.text, &word.text) {
        return MISSPELLING;
    }
    concept_strength
}

fn measure_transliteration(term: &Term, word: &Word) -> f64 {
    let (latin, hangul) = match term.script {
        Script::Alphabetic => (&term.text, &word.text),
        Script::Syllabic => (&word.text, &term.text),
    };
    let is_match = term.kind == TermKind::Name
        && word.kind != WordKind::Stop
        && is_transliteration(latin, hangul);
    if is_match { TRANSLITERATION } else { 0.0 }
}

fn measure_sense(term: &Term, sense: &Sense) -> f64 {
    let strength = find_maximum(
        sense
            .concepts
            .iter()
            .flat_map(|found| term.concepts.iter().map(|asked| measure_concept(*asked, *found))),
    );
    if sense.is_loose { strength.min(LOOSE_SENSE) } else { strength }
}

fn measure_concept(asked: ConceptId, found: ConceptId) -> f64 {
    if asked == found {
        return SYNONYM;
    }
    if LEXICON.is_within(found, asked) {
        return NARROWER_CONCEPT;
    }
    let concept = LEXICON.get_concept(asked);
    match concept.broader.filter(|_| concept.accepts_broader) {
        Some(broader) if broader == found => BROADER_CONCEPT,
        Some(broader) if LEXICON.is_within(found, broader) => match concept.role {
            Role::Topic => SIBLING_TOPIC,
            _ => SIBLING_ACTION,
        },
        _ => 0.0,
    }
}

fn is_part_of_word(text: &str, word: &Word) -> bool {
    match word.script {
        Script::Syllabic => text.chars().nth(1).is_some() && word.text.contains(text),
        // Comparing the first two letters avoids stemming most words.
        Script::Alphabetic => word.text.split(' ').any(|token| {
            token.chars().take(2).eq(text.chars().take(2)) && stem_word(token) == stem_word(text)
        }),
    }
}

/// Returns the share of the bigrams of `syllables` that `text` has, whatever its spacing. An
/// unlisted Korean word can be a compound, or can end in a suffix that was not recognized.
fn measure_syllable_overlap(syllables: &str, text: &str) -> f64 {
    let bigrams = build_bigrams(syllables);
    if bigrams.len() < 2 {
        return f64::from(!bigrams.is_empty() && text.contains(syllables));
    }
    let unspaced_text = text.replace(' ', "");
    let match_count = bigrams.iter().filter(|bigram| unspaced_text.contains(*bigram)).count();
    let share = match_count as f64 / bigrams.len() as f64;
    if share >= 0.5 { share } else { 0.0 }
}

/// Measures `term` against what the document's type and fields imply.
fn measure_fields(document: &Document, term: &Term) -> f64 {
    let measure_concepts = |names: &[&str]| {
        find_maximum(names.iter().flat_map(|name| {
            let found = LEXICON.get_concept_id(name);
            term.concepts.iter().map(move |asked| measure_concept(*asked, found))
        }))
    };
    match (&document.details, term.kind) {
        (_, TermKind::Fact(FactType::Time)) => f64::from(document.schedule.is_some()),
        (Details::Company { .. }, TermKind::Fact(FactType::Place)) => 1.0,
        (Details::Company { floor, .. }, TermKind::Floor(asked)) => {
            f64::from(*floor == Some(asked))
        }
        (Details::Company { .. }, _) => measure_concepts(&["company"]),
        (Details::Vote, _) => measure_concepts(&["vote", "deadline", "end", "opening", "schedule"]),
        (Details::Event { .. }, _) => measure_concepts(&["event"]),
        (Details::Notice { notice_type }, _) => match notice_type.as_str() {
            "event" => measure_concepts(&["notice", "event"]),
            "maintenance" => {
                measure_concepts(&["notice", "schedule", "maintenance"]) * BROADER_CONCEPT
            }
            "urgent" => measure_concepts(&["notice", "emergency"]),
            _ => measure_concepts(&["notice"]),
        },
        (Details::Post, _) => 0.0,
    }
}

fn measure_precision(text: &str, terms: &[Term]) -> f64 {
    let words = segment_text(text);
    let strengths: Vec<f64> = words
        .iter()
        .filter(|word| !matches!(word.kind, WordKind::Stop))
        .map(|word| find_maximum(terms.iter().map(|term| measure_word(term, word))))
        .collect();
    strengths.iter().sum::<f64>() / strengths.len().max(1) as f64
}
