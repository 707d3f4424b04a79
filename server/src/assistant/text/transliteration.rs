//! Matches a name or loanword with its spelling in the other script: Jeju and 제주, lithium and 리튬.
//!
//! Vowels are transcribed too freely to compare, so each spelling is reduced to its consonant sounds.

use unicode_normalization::UnicodeNormalization;

/// The sound of each initial jamo from ㄱ to ㅎ, and of each final jamo from ㄱ to ㅎ. `-` is silent.
const INITIAL_SOUNDS: &str = "kknttlmppss-jjjktph";
const FINAL_SOUNDS: &str = "kkknnntllllllllmppttnttktpt";
const FIRST_INITIAL: u32 = 0x1100;
const FIRST_FINAL: u32 = 0x11A8;
const MIN_SOUND_COUNT: usize = 2;

pub fn is_transliteration(latin: &str, hangul: &str) -> bool {
    let sounds = list_hangul_sounds(hangul);
    let singular = latin.strip_suffix('s').unwrap_or(latin);
    sounds.len() >= MIN_SOUND_COUNT
        && [latin, singular].into_iter().any(|word| list_latin_sounds(word) == sounds)
}

fn list_hangul_sounds(word: &str) -> Vec<char> {
    let find_sound = |jamo: char| {
        let look_up = |sounds: &str, first: u32| {
            sounds.chars().nth(u32::from(jamo).checked_sub(first)? as usize)
        };
        look_up(FINAL_SOUNDS, FIRST_FINAL).or_else(|| look_up(INITIAL_SOUNDS, FIRST_INITIAL))
    };
    let mut sounds: Vec<char> = word.nfd().filter_map(find_sound).collect();
    remove_repeats_and_silence(&mut sounds);
    sounds
}

fn list_latin_sounds(word: &str) -> Vec<char> {
    let digraphs = [
        ("ch", "j"),
        ("sh", "s"),
        ("th", "t"),
        ("ph", "p"),
        ("ng", "n"),
        ("x", "ks"),
        ("ce", "se"),
        ("ci", "si"),
    ];
    let word = digraphs.iter().fold(word.to_owned(), |word, (from, to)| word.replace(from, to));
    let letters: Vec<char> = word.chars().collect();
    let precedes_vowel =
        |index: usize| letters.get(index + 1).is_some_and(|next| "aeiouy".contains(*next));
    let mut sounds: Vec<char> = (0..letters.len())
        .map(|index| match letters[index] {
            'c' | 'g' | 'k' | 'q' => 'k',
            'b' | 'f' | 'p' | 'v' => 'p',
            'd' | 't' => 't',
            'j' | 'z' => 'j',
            'r' if precedes_vowel(index) => 'l',
            letter @ ('h' | 'l' | 'm' | 'n' | 's') => letter,
            _ => '-',
        })
        .collect();
    remove_repeats_and_silence(&mut sounds);
    sounds
}

/// A doubled consonant is one sound, whether or not a vowel separates its letters.
fn remove_repeats_and_silence(sounds: &mut Vec<char>) {
    sounds.retain(|sound| *sound != '-');
    if sounds.len() > MIN_SOUND_COUNT {
        sounds.dedup();
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn names_and_loanwords_match_across_scripts() {
        let pairs = [
            ("jeju", "제주"),
            ("hanbit", "한빛"),
            ("taegwang", "태광"),
            ("lithium", "리튬"),
            ("tumblers", "텀블러"),
        ];
        for (latin, hangul) in pairs {
            assert!(is_transliteration(latin, hangul), "{latin} {hangul}");
        }
    }

    #[test]
    fn unrelated_words_do_not_match() {
        assert!(!is_transliteration("busan", "수원"));
    }
}
