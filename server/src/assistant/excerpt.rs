//! Chooses the sentences of a relevant document that answer the question.

use super::document::{Document, Passage};
use super::evidence::{Evidence, Fragment, SYNONYM};
use super::question::Question;
use super::ranking::{Weight, sum_gains};
use super::text::facts::FactType;

/// The title has already told the reader that a term applies, so a sentence gains less from it.
const TITLE_TERM_FACTOR: f64 = 0.4;
const STATED_FACT_GAIN: f64 = 1.2;
/// Writers state the main fact first.
const POSITION_DECAY: f64 = 0.94;
/// A second statement of the fact is quoted when it gains this share of what the first does.
const SECOND_FACT_RATIO: f64 = 0.75;
/// Within one document, the asker's own word says far more than a related one.
const STRENGTH_EXPONENT: i32 = 4;
const MIN_ADDED_GAIN: f64 = 0.1;
const MIN_STRENGTH: f64 = 0.7;

pub fn build_passage(
    question: &Question,
    weights: &[Weight],
    document: &Document,
    evidence: &Evidence,
    score: f64,
) -> Passage {
    let fact_type = question.get_fact_type();
    let asks_time = fact_type == Some(FactType::Time)
        || (fact_type.is_none()
            && (question.date_range.is_some() || question.has_concept("schedule")));
    let is_answered_by_schedule =
        asks_time && document.schedule.is_some() && !states_own_deadline(question, evidence);
    let quoted_fact_type = fact_type.filter(|_| !is_answered_by_schedule);
    let indexes = choose_sentences(evidence, weights, quoted_fact_type);
    Passage {
        document: document.clone(),
        score,
        sentences: indexes
            .into_iter()
            .map(|index| evidence.sentences[index].text.to_owned())
            .collect(),
        is_answered_by_schedule,
    }
}

/// Returns the indexes of up to two sentences, the more relevant one first.
fn choose_sentences(
    evidence: &Evidence,
    weights: &[Weight],
    fact_type: Option<FactType>,
) -> Vec<usize> {
    let sentences = &evidence.sentences;
    let states_fact =
        |index: usize| fact_type.is_some_and(|fact| fact.occurs_in(sentences[index].text));
    let weights = discount_matched_terms(weights, &evidence.title, TITLE_TERM_FACTOR);
    let gains: Vec<f64> = (0..sentences.len())
        .map(|index| {
            let fact_gain = if states_fact(index) { STATED_FACT_GAIN } else { 0.0 };
            (sum_sharpened_gains(&sentences[index], &weights) + fact_gain)
                * POSITION_DECAY.powi(index.min(5) as i32)
        })
        .collect();
    let Some(best) = find_best_index(0..sentences.len(), |index| gains[index]) else {
        return Vec::new();
    };

    let other_indexes = || (0..sentences.len()).filter(|index| *index != best);
    let remaining_weights = discount_matched_terms(&weights, &sentences[best], 0.0);
    let compute_added_gain =
        |index: usize| sum_sharpened_gains(&sentences[index], &remaining_weights);
    let second_fact = find_best_index(other_indexes(), |index| gains[index])
        .filter(|index| states_fact(*index) && gains[*index] >= gains[best] * SECOND_FACT_RATIO);
    let complement = find_best_index(
        other_indexes().filter(|index| compute_added_gain(*index) > MIN_ADDED_GAIN),
        compute_added_gain,
    );
    // With no particular fact to state, a neighboring sentence usually completes the best one.
    let neighbor = if best + 1 < sentences.len() { Some(best + 1) } else { best.checked_sub(1) };
    let second = second_fact.or(complement).or(neighbor.filter(|_| !states_fact(best)));
    [Some(best), second].into_iter().flatten().collect()
}

fn sum_sharpened_gains(sentence: &Fragment, weights: &[Weight]) -> f64 {
    let sharpen = |strength: &f64| strength.powi(STRENGTH_EXPONENT);
    sum_gains(&sentence.strengths.iter().map(sharpen).collect::<Vec<_>>(), weights)
}

/// Returns the first of the `indexes` with the highest gain.
fn find_best_index(
    indexes: impl Iterator<Item = usize>,
    compute_gain: impl Fn(usize) -> f64,
) -> Option<usize> {
    indexes.min_by(|left, right| compute_gain(*right).total_cmp(&compute_gain(*left)))
}

fn discount_matched_terms(weights: &[Weight], fragment: &Fragment, factor: f64) -> Vec<Weight> {
    let pairs = weights.iter().zip(&fragment.strengths);
    pairs
        .map(|(weight, strength)| {
            let factor = if *strength >= SYNONYM { factor } else { 1.0 };
            Weight { gain: weight.gain * factor, ..*weight }
        })
        .collect()
}

/// A notice's schedule is the time of its event, and not, for example, the last day to sign up.
fn states_own_deadline(question: &Question, evidence: &Evidence) -> bool {
    question.terms.iter().enumerate().any(|(index, term)| {
        (term.has_concept("deadline") || term.has_concept("application"))
            && evidence.title.strengths[index] < MIN_STRENGTH
            && evidence.sentences.iter().any(|sentence| {
                sentence.strengths[index] >= MIN_STRENGTH && FactType::Time.occurs_in(sentence.text)
            })
    })
}
