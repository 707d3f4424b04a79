//! The vocabulary in `data/`, parsed once.

use std::collections::{HashMap, HashSet};
use std::sync::LazyLock;

use super::WordKind;
use super::english::remove_inflection;
use crate::search::{Script, Token, stem_word, tokenize_text};

const SYNONYM_FILES: [&str; 3] = [
    include_str!("data/topic-synonyms.txt"),
    include_str!("data/everyday-synonyms.txt"),
    include_str!("data/qualifier-synonyms.txt"),
];
const WORD_FILE: &str = include_str!("data/words.txt");

pub static LEXICON: LazyLock<Lexicon> = LazyLock::new(Lexicon::parse);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct ConceptId(usize);

/// One meaning of a phrase. That of 단수 has two concepts, water and outage.
#[derive(Clone, Debug, PartialEq)]
pub struct Sense {
    pub concepts: Vec<ConceptId>,
    /// Whether the phrase often means something else, as "cold" does when it is not about heating.
    pub is_loose: bool,
}

/// The part that a word plays in a question, from the least to the most specific.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Role {
    General,
    /// The type of fact that is asked for.
    Answer,
    Action,
    Topic,
}

pub struct Concept {
    pub name: &'static str,
    pub role: Role,
    pub broader: Option<ConceptId>,
    /// Whether a text about `broader` partly answers a question about this concept.
    pub accepts_broader: bool,
    /// Whether so many documents share the concept that matching it proves little.
    pub is_generic: bool,
    /// Whether askers mention the concept in passing, so that an answer need not.
    pub is_incidental: bool,
    phrases: Vec<Vec<Token>>,
}

/// What a Korean suffix reveals about the word before it.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Suffix {
    Particle,
    LightVerb,
    Ending,
}

#[derive(Default)]
pub struct Lexicon {
    concepts: Vec<Concept>,
    concept_ids: HashMap<&'static str, ConceptId>,
    /// Keyed by single English words and by Korean phrases without spaces.
    senses_by_text: HashMap<String, Vec<Sense>>,
    /// Keyed by the space-separated base forms of English phrases.
    senses_by_base_forms: HashMap<String, Vec<Sense>>,
    stop_words: HashSet<&'static str>,
    common_words: HashSet<&'static str>,
    common_stems: HashSet<String>,
    suffixes: HashMap<&'static str, Suffix>,
    /// Every proper prefix of a Korean entry or an English phrase, to end a lookup early.
    prefixes: HashSet<String>,
}

impl Lexicon {
    pub fn get_concept(&self, id: ConceptId) -> &Concept {
        &self.concepts[id.0]
    }

    /// Panics when no synonym file defines `name`.
    pub fn get_concept_id(&self, name: &str) -> ConceptId {
        match self.concept_ids.get(name) {
            Some(id) => *id,
            None => panic!("concept `{name}` is not defined in a synonym file"),
        }
    }

    /// Returns whether `id` is `ancestor` or is narrower than it.
    pub fn is_within(&self, id: ConceptId, ancestor: ConceptId) -> bool {
        std::iter::successors(Some(id), |id| self.get_concept(*id).broader).any(|id| id == ancestor)
    }

    /// Returns `ancestor` and every narrower concept.
    pub fn list_concepts_within(&self, ancestor: ConceptId) -> impl Iterator<Item = ConceptId> {
        (0..self.concepts.len()).map(ConceptId).filter(move |id| self.is_within(*id, ancestor))
    }

    pub fn find_word(&'static self, text: &str) -> Option<WordKind> {
        if let Some(senses) = self.senses_by_text.get(text) {
            Some(WordKind::Vocabulary(senses))
        } else if self.stop_words.contains(text) {
            Some(WordKind::Stop)
        } else {
            self.common_words.contains(text).then_some(WordKind::Common)
        }
    }

    pub fn find_base_forms(&'static self, base_forms: &str) -> Option<WordKind> {
        self.senses_by_base_forms.get(base_forms).map(|senses| WordKind::Vocabulary(senses))
    }

    pub fn has_common_stem(&self, word: &str) -> bool {
        self.common_stems.contains(&stem_word(word))
    }

    pub fn find_suffix(&self, text: &str) -> Option<Suffix> {
        self.suffixes.get(text).copied()
    }

    pub fn has_longer_entry(&self, prefix: &str) -> bool {
        self.prefixes.contains(prefix)
    }

    /// Returns every listed word, in no particular order.
    pub fn list_words(&self) -> impl Iterator<Item = &str> {
        let phrase_tokens = self.concepts.iter().flat_map(|concept| &concept.phrases).flatten();
        phrase_tokens
            .map(|token| token.text.as_str())
            .chain(self.senses_by_text.keys().map(String::as_str))
            .chain(self.stop_words.iter().copied())
            .chain(self.common_words.iter().copied())
    }

    fn parse() -> Self {
        let mut lexicon = Self::default();
        let groups: Vec<(&str, &str, &str)> = SYNONYM_FILES
            .into_iter()
            .flat_map(list_section_lines)
            .map(|(section, line)| match line.split_once(':') {
                Some((heading, phrases)) => (section, heading, phrases),
                None => panic!("synonym line `{line}` has no colon"),
            })
            .collect();
        // Concepts are declared first, because a line can name one that a later line defines.
        for (section, heading, _) in groups.iter().filter(|group| !group.1.contains('+')) {
            lexicon.declare_concept(section, heading);
        }
        for (_, heading, phrases) in groups {
            lexicon.add_group(heading, phrases);
        }
        for (section, line) in list_section_lines(WORD_FILE) {
            line.split_whitespace().for_each(|word| lexicon.add_word(section, word));
        }
        lexicon
    }

    fn get_concept_mut(&mut self, name: &str) -> &mut Concept {
        let id = self.get_concept_id(name);
        &mut self.concepts[id.0]
    }

    fn declare_concept(&mut self, section: &str, heading: &'static str) {
        let role = match section {
            "topic" => Role::Topic,
            "action" => Role::Action,
            "answer" => Role::Answer,
            "general" => Role::General,
            _ => panic!("synonym section `{section}` is unknown"),
        };
        let name = heading.split(['<', '~']).next().unwrap_or(heading).trim();
        let previous = self.concept_ids.insert(name, ConceptId(self.concepts.len()));
        assert!(previous.is_none(), "concept `{name}` is defined twice");
        self.concepts.push(Concept {
            name,
            role,
            broader: None,
            accepts_broader: heading.contains('~'),
            is_generic: false,
            is_incidental: false,
            phrases: Vec::new(),
        });
    }

    fn add_group(&mut self, heading: &str, phrases: &str) {
        let concepts: Vec<ConceptId> = match heading.split_once(['<', '~']) {
            Some((name, broader)) => {
                let id = self.get_concept_id(name.trim());
                self.concepts[id.0].broader = Some(self.get_concept_id(broader.trim()));
                vec![id]
            }
            None => heading.split('+').map(|name| self.get_concept_id(name.trim())).collect(),
        };
        for phrase in phrases.split(',') {
            let tokens = tokenize_text(phrase);
            assert!(
                !tokens.is_empty() && tokens.iter().all(|token| token.script == tokens[0].script),
                "phrase `{phrase}` of `{heading}` must be in exactly one script"
            );
            let is_loose = phrase.trim_start().starts_with('?');
            self.add_phrase(&tokens, &Sense { concepts: concepts.clone(), is_loose });
            for id in &concepts {
                self.concepts[id.0].phrases.push(tokens.clone());
            }
        }
    }

    fn add_phrase(&mut self, tokens: &[Token], sense: &Sense) {
        let text: String = tokens.iter().map(|token| token.text.as_str()).collect();
        if tokens[0].script == Script::Syllabic {
            self.add_syllable_prefixes(&text);
            return add_sense(self.senses_by_text.entry(text).or_default(), sense);
        }
        if tokens.len() == 1 {
            add_sense(self.senses_by_text.entry(text).or_default(), sense);
        }
        let base_forms: Vec<String> =
            tokens.iter().map(|token| remove_inflection(&token.text)).collect();
        self.prefixes.extend((1..base_forms.len()).map(|length| base_forms[..length].join(" ")));
        add_sense(self.senses_by_base_forms.entry(base_forms.join(" ")).or_default(), sense);
    }

    fn add_word(&mut self, section: &str, word: &'static str) {
        if !word.is_ascii() {
            self.add_syllable_prefixes(word);
        }
        match section {
            "stop" => self.stop_words.extend([word]),
            "common" => {
                self.common_words.insert(word);
                self.common_stems.insert(stem_word(word));
            }
            "generic-concept" => self.get_concept_mut(word).is_generic = true,
            "incidental-concept" => self.get_concept_mut(word).is_incidental = true,
            "particle" => self.suffixes.extend([(word, Suffix::Particle)]),
            "light-verb" => self.suffixes.extend([(word, Suffix::LightVerb)]),
            "ending" => self.suffixes.extend([(word, Suffix::Ending)]),
            _ => panic!("word section `{section}` is unknown"),
        }
    }

    fn add_syllable_prefixes(&mut self, text: &str) {
        let offsets = text.char_indices().skip(1).map(|(offset, _)| offset);
        self.prefixes.extend(offsets.map(|offset| text[..offset].to_owned()));
    }
}

fn add_sense(senses: &mut Vec<Sense>, sense: &Sense) {
    if !senses.contains(sense) {
        senses.push(sense.clone());
    }
}

/// Returns each content line of `file` with the name of its `[section]`.
fn list_section_lines(file: &'static str) -> Vec<(&'static str, &'static str)> {
    let mut section = "";
    let mut lines = Vec::new();
    for line in file.lines().filter(|line| !line.is_empty() && !line.starts_with('#')) {
        match line.strip_prefix('[').and_then(|name| name.strip_suffix(']')) {
            Some(name) => section = name,
            None => lines.push((section, line)),
        }
    }
    lines
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn synonyms_share_a_sense_across_languages() {
        assert_eq!(LEXICON.find_word("lift"), LEXICON.find_word("승강기"));
    }

    #[test]
    fn every_concept_has_phrases_in_both_languages() {
        for concept in &LEXICON.concepts {
            for script in [Script::Alphabetic, Script::Syllabic] {
                let has_phrase = concept.phrases.iter().any(|phrase| phrase[0].script == script);
                assert!(has_phrase, "concept `{}` has no {script:?} phrase", concept.name);
            }
        }
    }

    #[test]
    fn broader_concepts_form_no_cycle() {
        for concept in &LEXICON.concepts {
            let mut ancestors =
                std::iter::successors(concept.broader, |id| LEXICON.get_concept(*id).broader);
            let deepest = ancestors.nth(LEXICON.concepts.len());
            assert_eq!(deepest, None, "concept `{}` is its own ancestor", concept.name);
        }
    }
}
