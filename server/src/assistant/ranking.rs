//! Decides which documents answer a question, and in which order.
//!
//! Coverage is the weight of the terms that a document matches, as a share of that weight plus the
//! cost of the terms that it lacks. A document below `RELEVANCE_THRESHOLD` is never cited.

use chrono::NaiveDateTime;

use super::document::{Details, Document, Passage};
use super::evidence::{Evidence, SYNONYM};
use super::excerpt::build_passage;
use super::question::{Intent, Question};
use super::term::{Term, TermKind};
use super::text::facts::FactType;

const RELEVANCE_THRESHOLD: f64 = 0.6;
/// An anchor term must match at least this strongly.
const MIN_ANCHOR_STRENGTH: f64 = 0.6;
/// Discounts a match that is in neither the title nor the best sentence.
const DISTANT_MATCH_FACTOR: f64 = 0.85;
const MIN_HEADING_STRENGTH: f64 = 0.5;
/// A document that only mentions the subject must match the rest in the same sentence.
const MENTION_DISTANT_MATCH_FACTOR: f64 = 0.5;
const MENTION_ACTION_COST_FACTOR: f64 = 1.6;
const MIN_MENTION_STRENGTH: f64 = 0.78;
const MENTION_THRESHOLD: f64 = 0.68;
const BACKGROUND_GAIN_FACTOR: f64 = 0.6;
const BACKGROUND_COST_FACTOR: f64 = 0.25;
const MIN_IDF: f64 = 0.55;
const TITLE_MATCH_BONUS: f64 = 0.45;
const TITLE_PRECISION_BONUS: f64 = 0.35;
const REPEATED_MATCH_BONUS: f64 = 0.1;
/// The age at which a document has lost half of its recency bonus.
const RECENCY_HALF_LIFE_DAYS: f64 = 90.0;

/// What a term adds when it matches, and what it costs when it does not.
#[derive(Clone, Copy, Debug)]
pub struct Weight {
    pub gain: f64,
    pub cost: f64,
}

/// Returns the BM25 inverse document frequency, scaled so that a unique term has 1.
pub fn compute_idf(match_count: usize, document_count: usize) -> f64 {
    let compute = |count: usize| ((document_count as f64 + 1.0) / (count as f64 + 0.5)).ln();
    if match_count <= 1 {
        return 1.0;
    }
    (compute(match_count) / compute(1)).clamp(MIN_IDF, 1.0)
}

pub fn compute_weight(question: &Question, term: &Term, idf: f64) -> Weight {
    let (gain, cost) = match term.kind {
        TermKind::Topic => (
            if term.is_generic() { 0.65 } else { 1.0 },
            if term.is_incidental() { 0.55 } else { 1.5 },
        ),
        TermKind::Name if term.is_in_compound => (1.0, 1.0),
        TermKind::Name => (1.0, 0.6),
        TermKind::Action => (0.6, 0.52),
        // With no subject to go by, each remaining word may be what the question is about.
        TermKind::General if question.intent == Intent::Search && !question.has_subject() => {
            (0.5, if term.concepts.is_empty() { 0.35 } else { 0.2 })
        }
        TermKind::General if term.concepts.is_empty() => (0.2, 0.04),
        TermKind::General => (0.3, 0.08),
        TermKind::Fact(FactType::Place) => (0.15, 0.1),
        TermKind::Fact(_) => (0.12, 0.7),
        TermKind::Floor(_) => (0.4, 0.2),
    };
    if term.is_background {
        Weight {
            gain: gain * idf * BACKGROUND_GAIN_FACTOR,
            cost: cost * idf * BACKGROUND_COST_FACTOR,
        }
    } else {
        Weight { gain: gain * idf, cost: cost * idf }
    }
}

/// Returns the relevant `documents`, best first. `weights` has one entry for each term.
pub fn rank_documents(
    question: &Question,
    weights: &[Weight],
    documents: &[Document],
    now: NaiveDateTime,
) -> Vec<Passage> {
    let mut passages: Vec<Passage> = documents
        .iter()
        .filter_map(|document| {
            let evidence = Evidence::collect(document, &question.terms);
            let is_main_subject = is_main_subject(question, document, &evidence);
            let strengths = choose_strengths(&evidence, weights, is_main_subject);
            let coverage = compute_coverage(question, &strengths, weights, is_main_subject);
            let threshold = if is_main_subject { RELEVANCE_THRESHOLD } else { MENTION_THRESHOLD };
            if coverage < threshold || !is_eligible(question, document, &evidence, &strengths) {
                return None;
            }
            let score = coverage
                * compute_text_score(&evidence, &strengths, weights)
                * compute_source_factor(question, document)
                * compute_time_factor(question, document, now);
            Some(build_passage(question, weights, document, &evidence, score))
        })
        .collect();
    passages.sort_by(|left, right| right.score.total_cmp(&left.score));
    passages
}

/// Returns whether the document is about a subject of the question, and does not just mention one.
fn is_main_subject(question: &Question, document: &Document, evidence: &Evidence) -> bool {
    let mut heading_matches = question.terms.iter().zip(&evidence.get_heading().strengths);
    matches!(document.details, Details::Company { .. })
        || heading_matches
            .any(|(term, strength)| question.is_anchor(term) && *strength >= MIN_HEADING_STRENGTH)
}

/// Returns the strength of each term, read around the sentence that matches best.
fn choose_strengths(evidence: &Evidence, weights: &[Weight], is_main_subject: bool) -> Vec<f64> {
    let distant_factor =
        if is_main_subject { DISTANT_MATCH_FACTOR } else { MENTION_DISTANT_MATCH_FACTOR };
    let baseline: Vec<f64> = (0..weights.len())
        .map(|index| {
            let distant_strength = evidence.get_body_strength(index) * distant_factor;
            evidence.title.strengths[index].max(distant_strength)
        })
        .collect();
    evidence
        .sentences
        .iter()
        .map(|sentence| {
            let pairs = baseline.iter().zip(&sentence.strengths);
            pairs.map(|(distant, near)| distant.max(*near)).collect::<Vec<f64>>()
        })
        .max_by(|left, right| sum_gains(left, weights).total_cmp(&sum_gains(right, weights)))
        .unwrap_or(baseline)
}

pub fn sum_gains(strengths: &[f64], weights: &[Weight]) -> f64 {
    strengths.iter().zip(weights).map(|(strength, weight)| strength * weight.gain).sum()
}

fn compute_coverage(
    question: &Question,
    strengths: &[f64],
    weights: &[Weight],
    is_main_subject: bool,
) -> f64 {
    let gain = sum_gains(strengths, weights);
    let cost: f64 = question
        .terms
        .iter()
        .enumerate()
        .map(|(index, term)| {
            let missing_share = (1.0 - strengths[index] / SYNONYM).max(0.0);
            let is_strict = term.kind == TermKind::Action && !is_main_subject;
            missing_share
                * weights[index].cost
                * if is_strict { MENTION_ACTION_COST_FACTOR } else { 1.0 }
        })
        .sum();
    if gain > 0.0 { gain / (gain + cost) } else { 0.0 }
}

/// Applies the conditions that no amount of other matches can make up for.
fn is_eligible(
    question: &Question,
    document: &Document,
    evidence: &Evidence,
    strengths: &[f64],
) -> bool {
    let is_company = matches!(document.details, Details::Company { .. });
    let mut has_anchor = false;
    for (index, term) in question.terms.iter().enumerate() {
        let is_required = match term.kind {
            TermKind::Fact(FactType::Price | FactType::Contact) => !term.is_background,
            TermKind::Floor(_) => is_company,
            _ => false,
        };
        if is_required && strengths[index] == 0.0 {
            return false;
        }
        let is_in_heading =
            is_company || evidence.get_heading().strengths[index] >= MIN_HEADING_STRENGTH;
        let min_strength = if is_in_heading { MIN_ANCHOR_STRENGTH } else { MIN_MENTION_STRENGTH };
        // A general word identifies a document only from its heading.
        has_anchor |= question.is_anchor(term)
            && !term.is_background
            && (is_in_heading || term.kind != TermKind::General)
            && strengths[index] >= min_strength;
    }
    has_anchor && (!document.is_personal() || can_concern_personal_event(question, evidence))
}

/// "Is there a dentist?" is not about the asker's dentist appointment.
fn can_concern_personal_event(question: &Question, evidence: &Evidence) -> bool {
    question.is_first_person
        || question.date_range.is_some()
        || question.has_concept("schedule")
        || question.get_fact_type() == Some(FactType::Time)
        || evidence.title_precision > 0.6
}

fn compute_text_score(evidence: &Evidence, strengths: &[f64], weights: &[Weight]) -> f64 {
    let repeated_strengths: Vec<f64> = (0..weights.len())
        .map(|index| {
            let total: f64 =
                evidence.sentences.iter().map(|sentence| sentence.strengths[index]).sum();
            total / (total + 1.0)
        })
        .collect();
    let gain = sum_gains(strengths, weights)
        + TITLE_MATCH_BONUS * sum_gains(&evidence.get_heading().strengths, weights)
        + REPEATED_MATCH_BONUS * sum_gains(&repeated_strengths, weights);
    let total_gain: f64 = weights.iter().map(|weight| weight.gain).sum();
    gain / total_gain + TITLE_PRECISION_BONUS * evidence.title_precision
}

fn compute_source_factor(question: &Question, document: &Document) -> f64 {
    let asks_time = question.get_fact_type() == Some(FactType::Time);
    match document.details {
        Details::Notice { .. } => 1.0,
        Details::Post => 0.72,
        Details::Company { .. } if question.has_concept("company") => 1.3,
        Details::Company { .. } => 1.0,
        Details::Vote if question.has_concept("vote") => 1.15,
        Details::Vote => 0.7,
        Details::Event { is_personal: true } if question.is_first_person && asks_time => 1.25,
        Details::Event { .. } if asks_time || question.date_range.is_some() => 0.97,
        Details::Event { .. } => 0.85,
    }
}

/// Prefers what falls on the dates asked about, then what is still to come, then what is recent.
fn compute_time_factor(question: &Question, document: &Document, now: NaiveDateTime) -> f64 {
    let compute_recency = |time: NaiveDateTime| {
        0.5_f64.powf((now - time).num_days().abs() as f64 / RECENCY_HALF_LIFE_DAYS)
    };
    let Some(schedule) = document.schedule else {
        return match document.details {
            Details::Company { .. } => 1.0,
            _ => 0.88 + 0.12 * compute_recency(document.created_at),
        };
    };
    let is_over = schedule.end < now;
    let tense_factor = match (is_over, question.is_past_tense) {
        (false, false) => 0.98 + 0.08 * compute_recency(schedule.start.max(now)),
        (true, true) => 1.0 + 0.1 * compute_recency(schedule.end),
        (false, true) => 0.85,
        (true, false) => 0.6 + 0.15 * compute_recency(schedule.end),
    };
    match question.date_range {
        Some(range) if range.overlaps(schedule.get_dates()) => 1.4,
        _ => tense_factor,
    }
}
