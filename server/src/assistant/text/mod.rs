//! Analysis of English and Korean text. Nothing here performs I/O.

pub mod date_range;
pub mod facts;
pub mod sentences;
pub mod spelling;
pub mod transliteration;

pub fn is_hangul(character: char) -> bool {
    ('가'..='힣').contains(&character)
}

/// Compiles a regular expression that is written in the source.
pub fn compile_pattern(pattern: &str) -> regex::Regex {
    // The Unicode word boundary is slow, and does not separate "3pm" from a following particle.
    let pattern = pattern.replace(r"\b", r"(?-u:\b)").replace(r"\d", "[0-9]");
    regex::Regex::new(&pattern).expect("pattern literal must be a valid regular expression")
}
