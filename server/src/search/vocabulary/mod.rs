//! Finds the words and phrases of the synonym files in English and Korean text.

mod english;
mod korean;
pub mod lexicon;

use crate::search::{Script, tokenize_text};
use lexicon::Sense;

/// A word or a multi-word phrase of a text.
#[derive(Clone, Debug, PartialEq)]
pub struct Word {
    /// Normalized text, without Korean particles and endings.
    pub text: String,
    pub script: Script,
    pub kind: WordKind,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum WordKind {
    /// Listed in a synonym file, with each of its senses.
    Vocabulary(&'static [Sense]),
    /// Carries no content.
    Stop,
    /// Carries too little content to identify a subject.
    Common,
    /// Unlisted, and used as a verb.
    Verb,
    /// Unlisted, and presumably a noun or a name.
    Noun,
}

/// Splits `text` into words, preferring the longest listed phrase.
pub fn segment_text(text: &str) -> Vec<Word> {
    tokenize_text(text)
        .chunk_by(|left, right| left.script == right.script)
        .flat_map(|run| {
            let tokens: Vec<&str> = run.iter().map(|token| token.text.as_str()).collect();
            match run[0].script {
                Script::Alphabetic => english::segment_tokens(&tokens),
                Script::Syllabic => korean::segment_tokens(&tokens),
            }
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_content_words(text: &str) -> Vec<String> {
        segment_text(text)
            .into_iter()
            .filter(|word| word.kind != WordKind::Stop)
            .map(|word| word.text)
            .collect()
    }

    #[test]
    fn longest_english_phrase_wins() {
        assert_eq!(list_content_words("the meeting rooms"), ["meeting rooms"]);
    }

    #[test]
    fn korean_particles_are_removed() {
        assert_eq!(list_content_words("단수가 언제예요"), ["단수", "언제"]);
    }

    #[test]
    fn unspaced_korean_is_split() {
        assert_eq!(
            list_content_words("방문차량주차비얼마예요"),
            ["방문", "차량", "주차비", "얼마"]
        );
    }

    #[test]
    fn korean_phrase_matches_across_spaces() {
        assert_eq!(list_content_words("구내 식당은"), ["구내식당"]);
    }

    #[test]
    fn one_syllable_word_is_not_found_inside_an_unlisted_word() {
        assert_eq!(list_content_words("물감은"), ["물감"]);
    }
}
