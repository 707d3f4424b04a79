//! Sentence boundaries.

const ABBREVIATIONS: [&str; 12] =
    ["a.m", "p.m", "mr", "ms", "mrs", "dr", "no", "ext", "tel", "co", "approx", "e.g"];
const BULLETS: [char; 12] = ['-', '*', '•', '·', '※', '■', '□', '▶', '○', '●', '◆', ' '];

/// Splits `text` at line breaks and sentence punctuation, and removes list bullets.
pub fn split_sentences(text: &str) -> Vec<&str> {
    text.lines()
        .flat_map(split_line)
        .map(|sentence| sentence.trim().trim_start_matches(BULLETS))
        .filter(|sentence| sentence.chars().any(char::is_alphabetic))
        .collect()
}

fn split_line(line: &str) -> Vec<&str> {
    let mut sentences = Vec::new();
    let mut start = 0;
    for (offset, _) in line.match_indices(' ') {
        if is_boundary(&line[start..offset], &line[offset + 1..]) {
            sentences.push(&line[start..offset]);
            start = offset + 1;
        }
    }
    sentences.push(&line[start..]);
    sentences
}

fn is_boundary(before: &str, after: &str) -> bool {
    let Some(text) = before.strip_suffix('.') else {
        return before.ends_with(['!', '?']);
    };
    let last_word = text.rsplit([' ', '(']).next().unwrap_or(text).to_lowercase();
    if ["a.m", "p.m"].contains(&last_word.as_str()) {
        return after.starts_with(char::is_uppercase);
    }
    // A period also follows each number of a Korean date: "2027. 3. 10. (수)".
    let continues_date = text.ends_with(|last: char| last.is_ascii_digit())
        && after.starts_with(|first: char| first.is_ascii_digit() || matches!(first, '(' | '~'));
    !continues_date && !ABBREVIATIONS.contains(&last_word.as_str())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn lines_and_punctuation_end_sentences() {
        assert_eq!(split_sentences("One. Two!\n- 셋입니다."), ["One.", "Two!", "셋입니다."]);
    }

    #[test]
    fn abbreviation_does_not_end_a_sentence() {
        assert_eq!(split_sentences("Call ext. 12 by 9 a.m. on Monday.").len(), 1);
    }

    #[test]
    fn korean_date_does_not_end_a_sentence() {
        assert_eq!(split_sentences("일시: 2027. 3. 10. (수) 09:00").len(), 1);
    }
}
