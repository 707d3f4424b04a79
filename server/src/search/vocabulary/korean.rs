//! Segmentation of Korean tokens into words, particles and endings.
//!
//! Spacing is unreliable, so the tokens are joined and the cheapest sequence of pieces that covers
//! them is found by dynamic programming. Listed pieces are cheap, and unlisted syllables are not.

use unicode_normalization::UnicodeNormalization;

use super::lexicon::{LEXICON, Suffix};
use super::{Word, WordKind};
use crate::search::Script;

const WORD_COST: u32 = 10;
const ONE_SYLLABLE_WORD_COST: u32 = 13;
const SUFFIX_COST: u32 = 7;
const CROSSED_SPACE_COST: u32 = 3;
const UNLISTED_WORD_COST: u32 = 14;
const UNLISTED_SYLLABLE_COST: u32 = 12;
/// A single unlisted syllable is more often part of a longer unlisted word than a word.
const ISOLATED_SYLLABLE_COST: u32 = 9;
const MAX_UNLISTED_LENGTH: usize = 8;
/// Syllables that end conjugated verbs and adjectives, and almost no noun.
const CONJUGATED_SYLLABLES: &str = "는은을를던여워와려쳐져겨켜혀춰줘봐떠써아갈올줄볼될킬릴칠낼둘울긴린친낸온운른쁜픈싼된한할해돼게죠냐까요네히";

#[derive(Clone, Copy, PartialEq)]
enum Piece {
    Word(WordKind),
    OneSyllableWord(WordKind),
    Suffix(Suffix),
    Unlisted,
}

/// The last piece of the cheapest segmentation that ends at a syllable index.
#[derive(Clone, Copy)]
struct Step {
    start: usize,
    piece: Piece,
    total_cost: u32,
}

struct Syllables {
    text: String,
    /// The byte offset of each syllable, then the length of `text`.
    offsets: Vec<usize>,
    starts_token: Vec<bool>,
}

impl Syllables {
    fn join(tokens: &[&str]) -> Self {
        let text = tokens.concat();
        let offsets = text.char_indices().map(|(offset, _)| offset).chain([text.len()]).collect();
        let starts_token = tokens
            .iter()
            .flat_map(|token| token.char_indices().map(|(offset, _)| offset == 0))
            .collect();
        Self { text, offsets, starts_token }
    }

    fn len(&self) -> usize {
        self.starts_token.len()
    }

    fn get_text(&self, start: usize, end: usize) -> &str {
        &self.text[self.offsets[start]..self.offsets[end]]
    }

    fn count_spaces(&self, start: usize, end: usize) -> u32 {
        self.starts_token[start + 1..end].iter().map(|starts| u32::from(*starts)).sum()
    }
}

pub fn segment_tokens(tokens: &[&str]) -> Vec<Word> {
    let syllables = Syllables::join(tokens);
    let steps = find_cheapest_steps(&syllables);
    let mut words = Vec::new();
    let mut following_suffix = None;
    let mut end = syllables.len();
    while let Some(step) = steps[end] {
        let text = syllables.get_text(step.start, end);
        let kind = match step.piece {
            Piece::Word(kind) | Piece::OneSyllableWord(kind) => Some(kind),
            Piece::Unlisted => Some(classify_unlisted_word(text, following_suffix)),
            Piece::Suffix(_) => None,
        };
        following_suffix = match step.piece {
            Piece::Suffix(suffix) => Some(suffix),
            _ => None,
        };
        words.extend(kind.map(|kind| Word {
            text: text.to_owned(),
            script: Script::Syllabic,
            kind,
        }));
        end = step.start;
    }
    words.reverse();
    words
}

fn find_cheapest_steps(syllables: &Syllables) -> Vec<Option<Step>> {
    let mut steps: Vec<Option<Step>> = vec![None; syllables.len() + 1];
    for start in 0..syllables.len() {
        let previous = steps[start];
        let cost_so_far = previous.map_or(0, |step| step.total_cost);
        let previous_in_token = previous.filter(|_| !syllables.starts_token[start]);
        let mut offer_piece = |end: usize, piece: Piece, cost: u32| {
            let total_cost = cost_so_far
                + cost
                + previous_in_token.map_or(0, |previous| get_adjacency_cost(previous.piece, piece));
            if steps[end].is_none_or(|step| total_cost < step.total_cost) {
                steps[end] = Some(Step { start, piece, total_cost });
            }
        };
        offer_listed_pieces(syllables, start, &mut offer_piece);
        offer_unlisted_pieces(syllables, start, &mut offer_piece);
    }
    steps
}

fn offer_listed_pieces(
    syllables: &Syllables,
    start: usize,
    offer_piece: &mut impl FnMut(usize, Piece, u32),
) {
    for end in start + 1..=syllables.len() {
        let text = syllables.get_text(start, end);
        let space_count = syllables.count_spaces(start, end);
        // Only a phrase that starts a token can cross a space, so that 지난주 차량 has no 주차.
        if space_count > 0 && !syllables.starts_token[start] {
            break;
        }
        match LEXICON.find_word(text) {
            Some(kind) if end - start == 1 => {
                offer_piece(end, Piece::OneSyllableWord(kind), ONE_SYLLABLE_WORD_COST);
            }
            Some(kind) => {
                offer_piece(end, Piece::Word(kind), WORD_COST + space_count * CROSSED_SPACE_COST);
            }
            None => {}
        }
        // The first token can be a suffix of a Latin word or a number, as in "ATM은".
        let ends_token = syllables.starts_token.get(end).is_none_or(|starts| *starts);
        let follows_word = !syllables.starts_token[start] || (start == 0 && ends_token);
        if let Some(suffix) = LEXICON.find_suffix(text).filter(|_| follows_word && space_count == 0)
        {
            let cost = if start == 0 { ONE_SYLLABLE_WORD_COST + SUFFIX_COST } else { SUFFIX_COST };
            offer_piece(end, Piece::Suffix(suffix), cost);
        }
        if !LEXICON.has_longer_entry(text) {
            break;
        }
    }
}

fn offer_unlisted_pieces(
    syllables: &Syllables,
    start: usize,
    offer_piece: &mut impl FnMut(usize, Piece, u32),
) {
    let mut cost = UNLISTED_WORD_COST;
    for end in start + 1..=syllables.len().min(start + MAX_UNLISTED_LENGTH) {
        if syllables.count_spaces(start, end) > 0 {
            break;
        }
        cost += UNLISTED_SYLLABLE_COST;
        let isolation_cost = if end - start == 1 { ISOLATED_SYLLABLE_COST } else { 0 };
        offer_piece(end, Piece::Unlisted, cost + isolation_cost);
    }
}

/// Keeps a one-syllable word from being read out of an unlisted word: 물감 is not 물 and 감.
fn get_adjacency_cost(previous: Piece, next: Piece) -> u32 {
    match (previous, next) {
        (Piece::OneSyllableWord(_) | Piece::Suffix(_), Piece::Unlisted)
        | (Piece::Unlisted, Piece::OneSyllableWord(_)) => UNLISTED_WORD_COST,
        (Piece::OneSyllableWord(_), Piece::OneSyllableWord(_)) => UNLISTED_WORD_COST,
        // 다음주 is not 다 and 음주.
        (Piece::OneSyllableWord(WordKind::Stop), Piece::Word(_)) => SUFFIX_COST,
        _ => 0,
    }
}

fn classify_unlisted_word(text: &str, suffix: Option<Suffix>) -> WordKind {
    match suffix {
        _ if text.chars().count() == 1 => WordKind::Stop,
        _ if text.ends_with(is_conjugated_syllable) => WordKind::Verb,
        Some(Suffix::Ending | Suffix::LightVerb) => WordKind::Verb,
        Some(Suffix::Particle) | None => WordKind::Noun,
    }
}

fn is_conjugated_syllable(syllable: char) -> bool {
    // The final consonant ㅆ marks the past tense.
    CONJUGATED_SYLLABLES.contains(syllable) || syllable.nfd().last() == Some('\u{11BB}')
}
