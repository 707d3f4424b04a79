//! Analysis of a question: its language, terms, dates and intent.

use std::sync::LazyLock;

use chrono::NaiveDate;
use regex::Regex;

use super::term::{Term, TermKind, extract_terms, list_corrections};
use super::text::date_range::{DateRange, Reference, find_date_range};
use super::text::facts::{FactType, find_floors, remove_floors};
use super::text::{compile_pattern, is_hangul};
use crate::language::Language;
use crate::search::normalize_text;

/// Bounds the work that one question causes.
const MAX_TERM_COUNT: usize = 24;
/// The period of a calendar question that names no date.
const UPCOMING_DAY_COUNT: i64 = 30;
/// With one of these concepts, "how much" asks for a quantity and not for a price.
const QUANTITY_CONCEPTS: [&str; 5] = ["weight", "height", "speed", "temperature", "capacity"];

const NON_CALENDAR_CONCEPTS: [&str; 5] = ["access", "permission", "rule", "calling", "price"];

static CLAUSE_END: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"[?!;\n]|[.,](?: |$)| - | (?:because|since|so|but) |(?:[는은인한던]데요?|[어아해라와돼워]서|니까|거든요?) ",
    )
});
static INTERROGATIVE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"\b(?:what|when|where|who|which|how|why|whether|wondering)|^\s*(?:is|are|can|could|do|does|did|will|any|should)\b|언제|어디|얼마|몇|어떻|누구|뭐|[나까가]요|알려",
    )
});
static PAST_TENSE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"\b(?:when|what|day|time|date) (?:was|were|did|happened)\b|^(?:was|were|did)\b|\b(?:previous|the last (?:[^dbs]|d[^a]))|[했었았였됐](?:나요|어요|죠|어\?|습니까|지\?|던)|지난번|저번",
    )
});
static FIRST_PERSON: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"\b(?:my|our|do i have|have i|am i|i have)\b|(?:^| )(?:내|제|나|저|나의|내가|제가|우리|저희) |내일정|제일정|개인 ?일정",
    )
});
static UNIT_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?:(?:unit|room|suite|#|occupies|who.s in|is in) ?(?:[a-z]-)?(b?\d{3,4})\b)|(b?\d{3,4}) ?호",
    )
});

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Intent {
    /// Find the document that answers the question.
    Search,
    /// List what is on the calendar.
    Calendar(DateRange),
    /// List the companies on a floor.
    Directory { floor: i32 },
    /// List the newest notices.
    RecentNotices,
}

#[derive(Debug)]
pub struct Question {
    pub language: Language,
    pub intent: Intent,
    pub terms: Vec<Term>,
    pub date_range: Option<DateRange>,
    pub is_past_tense: bool,
    pub is_first_person: bool,
}

impl Question {
    pub fn parse(input: &str, today: NaiveDate) -> Self {
        let typed_text = normalize_text(input);
        let corrections = list_corrections(&typed_text);
        let text = apply_corrections(&typed_text, &corrections);
        let is_past_tense = PAST_TENSE.is_match(&text);
        let mut question = Self {
            language: if text.chars().any(is_hangul) {
                detect_mixed_language(&text)
            } else {
                Language::En
            },
            intent: Intent::Search,
            terms: collect_terms(&text),
            date_range: find_date_range(&remove_floors(&text), Reference { today, is_past_tense }),
            is_past_tense,
            is_first_person: FIRST_PERSON.is_match(&text),
        };
        // A corrected word keeps its typed spelling, in case that was a name.
        for term in &mut question.terms {
            if let Some((typed, _)) = corrections.iter().find(|(_, word)| *word == term.text) {
                term.text.clone_from(typed);
            }
        }
        question.intent = question.detect_intent(today);
        question
    }

    /// Returns the type of fact that the question asks for.
    pub fn get_fact_type(&self) -> Option<FactType> {
        let is_asked = |fact_type: &FactType| self.has_term(TermKind::Fact(*fact_type));
        let implied_type = self.has_concept("deadline").then_some(FactType::Time);
        FactType::ALL.into_iter().find(is_asked).or(implied_type)
    }

    pub fn get_floor(&self) -> Option<i32> {
        self.terms.iter().find_map(|term| match term.kind {
            TermKind::Floor(floor) => Some(floor),
            _ => None,
        })
    }

    pub fn has_term(&self, kind: TermKind) -> bool {
        self.terms.iter().any(|term| term.kind == kind)
    }

    pub fn has_subject(&self) -> bool {
        self.terms.iter().any(Term::is_subject)
    }

    pub fn has_concept(&self, name: &str) -> bool {
        self.terms.iter().any(|term| term.has_concept(name))
    }

    /// Returns whether `term` can identify a document. A relevant one matches at least one such term.
    pub fn is_anchor(&self, term: &Term) -> bool {
        match term.kind {
            TermKind::Topic | TermKind::Name => true,
            TermKind::Action => !self.has_subject(),
            TermKind::General => {
                !self.has_subject()
                    && (term.concepts.is_empty() || !self.has_term(TermKind::Action))
            }
            TermKind::Fact(_) | TermKind::Floor(_) => false,
        }
    }

    fn detect_intent(&self, today: NaiveDate) -> Intent {
        // Any entry of one's own calendar can be called a meeting.
        let asks_own_day = self.is_first_person && self.date_range.is_some();
        if self
            .terms
            .iter()
            .any(|term| term.is_subject() && !(asks_own_day && term.has_concept("meeting")))
        {
            return Intent::Search;
        }
        let has_action = self.has_term(TermKind::Action);
        let asks_schedule = self.has_concept("schedule");
        // "Can I get in on Sunday?" names a day, but does not ask what is on.
        if !asks_schedule
            && self
                .terms
                .iter()
                .any(|term| NON_CALENDAR_CONCEPTS.iter().any(|name| term.has_concept(name)))
        {
            return Intent::Search;
        }
        match (self.date_range, self.get_floor()) {
            _ if self.has_concept("notice") && !has_action => Intent::RecentNotices,
            // "This week" means the rest of it.
            (Some(range), _) if !self.is_past_tense && range.last >= today => {
                Intent::Calendar(DateRange { first: range.first.max(today), ..range })
            }
            (Some(range), _) => Intent::Calendar(range),
            _ if has_action => Intent::Search,
            (None, Some(floor)) if !asks_schedule => Intent::Directory { floor },
            _ if asks_schedule => Intent::Calendar(DateRange::from_days(today, UPCOMING_DAY_COUNT)),
            _ => Intent::Search,
        }
    }
}

/// An English question can quote a Korean name, and a Korean one an English name. The language of
/// the first word decides, unless the question ends in Korean after few English words.
fn detect_mixed_language(text: &str) -> Language {
    let starts_as_english_question = INTERROGATIVE
        .find(text)
        .is_some_and(|found| found.start() == 0 && found.as_str().is_ascii());
    let english_word_count = text.split(' ').filter(|word| word.is_ascii()).count();
    let korean_word_count = text.split(' ').count() - english_word_count;
    let ends_in_korean = text.trim_end_matches(['?', '.', '!', ' ']).ends_with(is_hangul);
    if starts_as_english_question || (english_word_count > korean_word_count && !ends_in_korean) {
        Language::En
    } else {
        Language::Ko
    }
}

fn apply_corrections(text: &str, corrections: &[(String, &str)]) -> String {
    let correct_word = |word: &str| {
        let is_typed_word = |typed: &str| {
            if typed.is_ascii() {
                word.trim_matches(|character: char| !character.is_ascii_alphanumeric()) == typed
            } else {
                word.contains(typed)
            }
        };
        match corrections.iter().find(|(typed, _)| is_typed_word(typed)) {
            Some((typed, correction)) => word.replace(typed, correction),
            None => word.to_owned(),
        }
    };
    text.split(' ').map(correct_word).collect::<Vec<_>>().join(" ")
}

fn find_unit_number(text: &str) -> Option<&str> {
    let captures = UNIT_NUMBER.captures(text)?;
    captures.get(1).or(captures.get(2)).map(|number| number.as_str())
}

fn collect_terms(text: &str) -> Vec<Term> {
    let unit_number = find_unit_number(text);
    let text_without_floors = remove_floors(text);
    let mut all_terms = extract_clause_terms(&text_without_floors);
    all_terms.extend(find_floors(text).first().copied().map(Term::from_floor));
    if all_terms.iter().any(|term| term.is_subject() && !term.is_loose && !term.is_background) {
        all_terms.iter_mut().for_each(|term| term.is_background |= term.is_loose);
    }
    all_terms.sort_by_key(|term| term.is_background);

    let asks_quantity =
        all_terms.iter().any(|term| QUANTITY_CONCEPTS.iter().any(|name| term.has_concept(name)));
    let mut terms: Vec<Term> = Vec::new();
    for mut term in all_terms {
        if Some(term.text.as_str()) == unit_number {
            term.kind = TermKind::Name;
        }
        let is_redundant = terms.iter().any(|other| other.has_same_meaning(&term))
            || (asks_quantity && term.kind == TermKind::Fact(FactType::Price));
        if !is_redundant && terms.len() < MAX_TERM_COUNT {
            // The word itself tells a fee from the other amounts in a document, such as a fine.
            if term.kind == TermKind::Fact(FactType::Price) {
                terms.push(Term { kind: TermKind::General, ..term.clone() });
            }
            terms.push(term);
        }
    }
    terms
}

/// Marks the terms of statements as background when an interrogative clause has its own subject.
fn extract_clause_terms(text: &str) -> Vec<Term> {
    let mut clause_ends: Vec<usize> = CLAUSE_END.find_iter(text).map(|end| end.end()).collect();
    clause_ends.push(text.len());
    let mut terms = Vec::new();
    let mut start = 0;
    for end in clause_ends {
        let clause = &text[start..end];
        let is_background = !clause.ends_with('?') && !INTERROGATIVE.is_match(clause);
        terms.extend(extract_terms(clause).into_iter().map(|term| Term { is_background, ..term }));
        start = end;
    }
    if !terms.iter().any(|term| term.is_subject() && !term.is_background) {
        // The statement names the subject: "I lost my card. What should I do?"
        let has_question = terms.iter().any(|term| !term.is_background);
        for term in &mut terms {
            term.is_background &= has_question && !term.is_subject();
        }
    }
    terms
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse(text: &str) -> Question {
        Question::parse(text, NaiveDate::from_ymd_opt(2027, 3, 10).unwrap())
    }

    #[test]
    fn compound_word_yields_each_of_its_concepts() {
        let question = parse("단수 언제예요?");
        assert!(question.has_concept("water") && question.has_concept("outage"));
    }

    #[test]
    fn misspelled_word_yields_its_concept() {
        assert!(parse("when is the elevater inspection").has_concept("elevator"));
    }

    #[test]
    fn date_without_a_subject_asks_for_the_calendar() {
        assert!(matches!(parse("What's on tomorow?").intent, Intent::Calendar(_)));
    }

    #[test]
    fn date_with_a_subject_is_a_search() {
        assert_eq!(parse("Is the gym open tomorrow?").intent, Intent::Search);
    }

    #[test]
    fn floor_without_a_subject_asks_for_the_directory() {
        assert_eq!(parse("5층에 어떤 회사가 있나요?").intent, Intent::Directory { floor: 5 });
    }

    #[test]
    fn statement_before_a_question_is_background() {
        let question = parse("I have a dog, where is the elevator?");
        assert!(question.terms.iter().any(|term| term.has_concept("dog") && term.is_background));
    }

    #[test]
    fn english_question_that_quotes_a_korean_name_is_english() {
        assert_eq!(parse("Where is 한빛인쇄?").language, Language::En);
    }

    #[test]
    fn korean_question_that_quotes_an_english_name_is_korean() {
        assert_eq!(parse("Blue Wave Logistics 어디예요?").language, Language::Ko);
    }
}
