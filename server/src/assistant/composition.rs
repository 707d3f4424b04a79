//! Writes the extractive answer: at most three sentences, with the fact asked for in the first.

use chrono::NaiveDateTime;

use super::document::{Details, Document, Passage, Schedule};
use super::format::{Formatter, truncate_text};
use super::question::{Intent, Question};
use super::term::TermKind;
use super::text::date_range::DateRange;
use super::text::facts::FactType;
use super::text::is_hangul;
use crate::language::Language;

const MAX_LISTED_COUNT: usize = 5;
const MAX_ALTERNATIVE_COUNT: usize = 2;
const MAX_QUOTED_LENGTH: usize = 240;
/// Another company or vote is named when it scores at least this share of the best one.
const ALTERNATIVE_SCORE_RATIO: f64 = 0.88;

pub struct Composition<'a> {
    pub text: String,
    /// The passages that `text` uses, best first.
    pub cited: Vec<&'a Passage>,
}

pub fn compose_answer<'a>(
    question: &Question,
    passages: &'a [Passage],
    now: NaiveDateTime,
) -> Composition<'a> {
    let formatter = Formatter { language: question.language, now };
    let Some(best) = passages.first() else {
        return Composition {
            text: describe_nothing_found(formatter, question),
            cited: Vec::new(),
        };
    };
    if question.intent != Intent::Search {
        let cited: Vec<&Passage> = passages.iter().take(MAX_LISTED_COUNT).collect();
        let text = describe_list(formatter, question.intent, &cited, passages.len() - cited.len());
        return Composition { text, cited };
    }
    let alternatives = list_alternatives(question, passages, now);
    let mut sentences = describe_passage(formatter, question, best);
    if !alternatives.is_empty() {
        sentences.truncate(2);
        let items: Vec<String> = alternatives
            .iter()
            .map(|passage| describe_item(formatter, &passage.document, None))
            .collect();
        let list = items.join(formatter.choose("; ", ", "));
        sentences.push(
            formatter.choose(format!("Also: {list}."), format!("그 밖에 {list}도 있습니다.")),
        );
    }
    Composition { text: sentences.join(" "), cited: [vec![best], alternatives].concat() }
}

fn describe_nothing_found(formatter: Formatter, question: &Question) -> String {
    match question.intent {
        Intent::Calendar(range) if !question.has_term(TermKind::Action) => {
            let dates = formatter.format_dates(range);
            formatter.choose(format!("Nothing is on the calendar for {dates}."), format!("{dates}에는 등록된 일정이 없습니다."))
        }
        Intent::Directory { floor } => {
            let floor = formatter.format_floor(floor);
            formatter.choose(format!("The directory lists no company on {floor}."), format!("{floor}에 등록된 입주사가 없습니다."))
        }
        _ => formatter
            .choose(
                "I couldn't find anything about that in this building's notices, posts, companies or calendar. Try other words, or ask the management office.",
                "이 건물의 공지, 게시글, 입주사, 일정에서 관련 내용을 찾지 못했습니다. 다른 말로 물어보시거나 관리사무소에 문의해 주세요.",
            )
            .to_owned(),
    }
}

fn describe_list(
    formatter: Formatter,
    intent: Intent,
    passages: &[&Passage],
    omitted_count: usize,
) -> String {
    let range = match intent {
        Intent::Calendar(range) => Some(range),
        _ => None,
    };
    let describe = |document: &Document| match intent {
        Intent::RecentNotices => {
            format!("“{}”, {}", document.title, formatter.format_date(document.created_at.date()))
        }
        Intent::Directory { .. } => describe_company_name(document),
        _ => describe_item(formatter, document, range),
    };
    let items: Vec<String> = passages.iter().map(|passage| describe(&passage.document)).collect();
    let heading = match intent {
        Intent::Calendar(range) if range.first == range.last => formatter.format_date(range.first),
        Intent::Directory { floor } => {
            let floor = formatter.format_floor(floor);
            formatter.choose(format!("On {floor}"), format!("{floor} 입주사"))
        }
        Intent::RecentNotices => formatter.choose("The latest notices", "최근 공지").to_owned(),
        _ => formatter.choose("On the calendar", "등록된 일정").to_owned(),
    };
    formatter.format_list(&heading, &items, omitted_count)
}

/// Describes one item of a list. An item of a one-day `range` omits its date.
fn describe_item(formatter: Formatter, document: &Document, range: Option<DateRange>) -> String {
    let Some(schedule) = document.schedule else {
        return match describe_location(formatter, document) {
            Some(location) => format!("{} ({location})", document.title),
            None => document.title.clone(),
        };
    };
    let title = match document.details {
        Details::Vote => formatter.choose(
            format!("voting closes on “{}”", document.title),
            format!("“{}” 투표 마감", document.title),
        ),
        _ => format!("“{}”", document.title),
    };
    let is_one_day =
        range.is_some_and(|range| range.first == range.last && range == schedule.get_dates());
    let time = match (is_one_day, schedule.is_all_day) {
        (true, true) => formatter.choose("all day", "종일").to_owned(),
        (true, false) => formatter.format_time(schedule.start.time()),
        (false, false) if schedule.start.date() == schedule.end.date() => {
            formatter.format_instant(schedule.start)
        }
        (false, _) => formatter.format_dates(schedule.get_dates()),
    };
    formatter.choose(format!("{title} ({time})"), format!("{time} {title}"))
}

/// Returns further companies, or further open votes, that answer the question about as well.
fn list_alternatives<'a>(
    question: &Question,
    passages: &'a [Passage],
    now: NaiveDateTime,
) -> Vec<&'a Passage> {
    let best = &passages[0];
    let asks_detail =
        question.get_fact_type().is_some_and(|fact_type| fact_type != FactType::Place);
    let is_alternative =
        |passage: &&Passage| match (&best.document.details, &passage.document.details) {
            (Details::Company { .. }, Details::Company { .. }) => !asks_detail,
            (Details::Vote, Details::Vote) => {
                passage.document.schedule.is_some_and(|schedule| schedule.end > now)
            }
            _ => false,
        };
    passages[1..]
        .iter()
        .filter(|passage| passage.score >= best.score * ALTERNATIVE_SCORE_RATIO)
        .filter(is_alternative)
        .take(MAX_ALTERNATIVE_COUNT)
        .collect()
}

fn describe_passage(formatter: Formatter, question: &Question, passage: &Passage) -> Vec<String> {
    let document = &passage.document;
    let fact_type = question.get_fact_type();
    let quotes: Vec<String> = passage
        .sentences
        .iter()
        .map(|sentence| quote_sentence(formatter, document, sentence))
        .collect();
    let first_quote = quotes.first().cloned();
    let asks_quoted_fact = fact_type.is_some_and(|fact_type| {
        !passage.is_answered_by_schedule
            && passage.sentences.first().is_some_and(|sentence| fact_type.occurs_in(sentence))
    });
    let summary = match (&document.details, document.schedule) {
        (Details::Company { .. }, _) => Some(describe_company(formatter, document)),
        (_, Some(schedule)) => Some(describe_schedule(formatter, document, schedule)),
        _ => None,
    };
    let leads_with_summary = match document.details {
        Details::Company { .. } => !asks_quoted_fact || fact_type == Some(FactType::Place),
        Details::Event { .. } | Details::Vote => !asks_quoted_fact,
        _ => passage.is_answered_by_schedule,
    };
    let sentences: Vec<Option<String>> = match summary {
        Some(summary)
            if fact_type == Some(FactType::Time) && matches!(document.details, Details::Vote) =>
        {
            vec![Some(summary)]
        }
        Some(summary) if leads_with_summary => vec![Some(summary), first_quote],
        Some(summary) => {
            vec![find_translated_fact(formatter, fact_type, passage), first_quote, Some(summary)]
        }
        None if quotes.is_empty() => vec![Some(format!("“{}”", document.title))],
        None => vec![
            find_translated_fact(formatter, fact_type, passage),
            Some(quote_sentence(formatter, document, &join_sentences(&passage.sentences))),
        ],
    };
    sentences.into_iter().flatten().collect()
}

/// Returns the price or contact detail of a sentence that is not in the asker's language.
fn find_translated_fact(
    formatter: Formatter,
    fact_type: Option<FactType>,
    passage: &Passage,
) -> Option<String> {
    let text = passage.sentences.join(" ");
    let value = fact_type?
        .find_only_value(&text)
        .filter(|_| detect_language(&text) != formatter.language)?;
    Some(formatter.choose(format!("It is {value}."), format!("{value}입니다.")))
}

fn describe_schedule(formatter: Formatter, document: &Document, schedule: Schedule) -> String {
    let (time, title) = (formatter.format_schedule(schedule), &document.title);
    match (&document.details, schedule.end < formatter.now) {
        (Details::Vote, false) => formatter.choose(
            format!("Voting closes on {time} for “{title}”."),
            format!("{time}에 “{title}” 투표가 마감됩니다."),
        ),
        (Details::Vote, true) => formatter.choose(
            format!("Voting closed on {time} for “{title}”."),
            format!("{time}에 “{title}” 투표가 마감되었습니다."),
        ),
        (_, false) => formatter
            .choose(format!("{time}: “{title}”."), format!("{time}에 “{title}” 일정이 있습니다.")),
        (_, true) => formatter.choose(
            format!("{time}, which has passed: “{title}”."),
            format!("{time}에 “{title}” 일정이 있었습니다."),
        ),
    }
}

fn describe_company(formatter: Formatter, company: &Document) -> String {
    let name = describe_company_name(company);
    match describe_location(formatter, company) {
        Some(location) => formatter.choose(
            format!("{name} is on {location}."),
            format!("{location}에 있는 {name}입니다."),
        ),
        None => formatter.choose(
            format!("{name} is in this building."),
            format!("이 건물에 입주한 {name}입니다."),
        ),
    }
}

fn describe_company_name(company: &Document) -> String {
    match &company.details {
        Details::Company { industry, .. } if !industry.is_empty() => {
            format!("{} ({industry})", company.title)
        }
        _ => company.title.clone(),
    }
}

fn describe_location(formatter: Formatter, company: &Document) -> Option<String> {
    let Details::Company { floor: Some(floor), unit_number, .. } = &company.details else {
        return None;
    };
    let floor = formatter.format_floor(*floor);
    let unit = formatter.format_unit(unit_number);
    Some(if unit_number.is_empty() {
        floor
    } else {
        formatter.choose(format!("{floor}, {unit}"), format!("{floor} {unit}"))
    })
}

/// Attributes what is unofficial or untranslated, so that it does not read as the assistant's own.
fn quote_sentence(formatter: Formatter, document: &Document, sentence: &str) -> String {
    let text = end_sentence(&truncate_text(sentence, 2 * MAX_QUOTED_LENGTH));
    let attribution = match document.details {
        Details::Post => formatter.choose("A board post says", "게시판 글"),
        Details::Company { .. } => formatter.choose("Its profile says", "업체 소개"),
        _ if detect_language(sentence) == formatter.language => return text,
        Details::Notice { .. } => formatter.choose("The notice says", "공지 원문"),
        _ => formatter.choose("Its description says", "원문"),
    };
    format!("{attribution}: “{text}”")
}

fn join_sentences(sentences: &[String]) -> String {
    let sentences: Vec<String> = sentences
        .iter()
        .map(|sentence| end_sentence(&truncate_text(sentence, MAX_QUOTED_LENGTH)))
        .collect();
    sentences.join(" ")
}

fn end_sentence(text: &str) -> String {
    if text.ends_with(['.', '!', '?', '…', '~']) { text.to_owned() } else { format!("{text}.") }
}

fn detect_language(text: &str) -> Language {
    // A syllable holds about as much as three letters.
    let hangul_weight = 3 * text.chars().filter(|character| is_hangul(*character)).count();
    let latin_weight = text.chars().filter(char::is_ascii_alphabetic).count();
    if hangul_weight > latin_weight { Language::Ko } else { Language::En }
}
