//! Splits text into the tokens and lexemes that the index stores.

use std::sync::LazyLock;

use rust_stemmers::{Algorithm, Stemmer};
use unicode_normalization::UnicodeNormalization;

/// Longer words are truncated, because PostgreSQL rejects a lexeme of more than 2,046 bytes.
const MAX_WORD_LENGTH: usize = 64;

static ENGLISH_STEMMER: LazyLock<Stemmer> = LazyLock::new(|| Stemmer::create(Algorithm::English));

/// How a token is indexed.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Script {
    /// Letters and digits, indexed by word and stem.
    Alphabetic,
    /// Hangul, Han and kana, indexed by bigram, because compounds and particles have no spaces.
    Syllabic,
}

/// A run of normalized alphanumeric characters in one script.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Token {
    pub text: String,
    pub script: Script,
}

/// Folds case, width and Latin diacritics, and composes Hangul.
pub fn normalize_text(text: &str) -> String {
    text.nfkd()
        .filter(|character| !matches!(character, '\u{0300}'..='\u{036F}'))
        .nfc()
        .flat_map(char::to_lowercase)
        .collect()
}

/// Returns the tokens of `text` in order. No token holds a `tsvector` or `tsquery` metacharacter.
pub fn tokenize_text(text: &str) -> Vec<Token> {
    let characters: Vec<char> = normalize_text(text).chars().collect();
    characters
        .chunk_by(|left, right| detect_script(*left) == detect_script(*right))
        .filter_map(|run| {
            let script = detect_script(run[0])?;
            let text = match script {
                Script::Alphabetic => run.iter().take(MAX_WORD_LENGTH).collect(),
                Script::Syllabic => run.iter().collect(),
            };
            Some(Token { text, script })
        })
        .collect()
}

/// Returns the English stem of the lowercase `word`.
pub fn stem_word(word: &str) -> String {
    ENGLISH_STEMMER.stem(word).into_owned()
}

/// Returns each pair of adjacent characters in `text`.
pub fn build_bigrams(text: &str) -> Vec<String> {
    let syllables: Vec<char> = text.chars().collect();
    syllables.windows(2).map(String::from_iter).collect()
}

/// Returns `None` for a separator. A lone jamo, which a keyboard shows while it composes a
/// syllable, counts as a separator.
fn detect_script(character: char) -> Option<Script> {
    match character {
        '\u{1100}'..='\u{11FF}' => None,
        _ if !character.is_alphanumeric() => None,
        '가'..='힣' | '\u{3040}'..='\u{30FF}' | '\u{4E00}'..='\u{9FFF}' => Some(Script::Syllabic),
        _ => Some(Script::Alphabetic),
    }
}
