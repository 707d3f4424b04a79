//! Selects the few documents that are worth reading, at a cost that does not grow with the building.

use std::collections::{HashMap, HashSet};

use uuid::Uuid;

use super::document::SourceKind;
use super::question::Question;
use super::ranking::{Weight, compute_idf, compute_weight};
use super::store::{Candidate, MAX_RETURNED_MATCHES, SAMPLE_SIZE, Store};
use super::term::{Term, TermKind};
use super::term_query::build_term_query;

const MAX_QUERIED_TERMS: usize = 6;
const MAX_CANDIDATES_PER_SOURCE: usize = 12;
const TITLE_LEVEL: i32 = 2;
const TITLE_FACTOR: f64 = 1.5;

pub struct Selection {
    pub ids: Vec<Uuid>,
    /// One for each term of the question.
    pub weights: Vec<Weight>,
}

pub async fn select_candidates(store: Store<'_>, question: &Question) -> sqlx::Result<Selection> {
    let term_indexes = choose_queried_terms(question);
    let terms: Vec<&Term> = term_indexes.iter().map(|index| &question.terms[*index]).collect();
    let queries: Vec<String> = terms.iter().map(|term| build_term_query(term)).collect();

    let mut candidates = store.sample_candidates(&queries).await?;
    let mut idfs = vec![1.0; question.terms.len()];
    for (position, term_index) in term_indexes.iter().enumerate() {
        let matches = candidates.iter().filter(|candidate| candidate.match_levels[position] > 0);
        idfs[*term_index] = compute_idf(matches.count(), candidates.len());
    }
    let weights: Vec<Weight> = question
        .terms
        .iter()
        .zip(idfs)
        .map(|(term, idf)| compute_weight(question, term, idf))
        .collect();

    // The sample of a small building is the whole building.
    if count_largest_source(&candidates) == SAMPLE_SIZE {
        candidates.extend(search_older_rows(store, question, &terms, &queries).await?);
    }
    let gains: Vec<f64> = term_indexes.iter().map(|index| weights[*index].gain).collect();
    Ok(Selection { ids: choose_best_ids(candidates, &gains), weights })
}

/// Returns the indexes of the most specific terms.
fn choose_queried_terms(question: &Question) -> Vec<usize> {
    let mut indexes: Vec<usize> = (0..question.terms.len())
        .filter(|index| {
            let term = &question.terms[*index];
            question.is_anchor(term) || term.kind == TermKind::Action
        })
        .collect();
    indexes.sort_by_key(|index| {
        (question.terms[*index].is_background, !question.terms[*index].is_subject())
    });
    indexes.truncate(MAX_QUERIED_TERMS);
    indexes
}

/// Searches for rows with every anchor term. When those are too many, requires the other terms too.
async fn search_older_rows(
    store: Store<'_>,
    question: &Question,
    terms: &[&Term],
    queries: &[String],
) -> sqlx::Result<Vec<Candidate>> {
    let join_queries = |is_required: &dyn Fn(&Term) -> bool| {
        let required =
            terms.iter().zip(queries).filter(|(term, _)| !term.is_background && is_required(term));
        required.map(|(_, query)| query.as_str()).collect::<Vec<_>>().join(" & ")
    };
    let anchor_query = join_queries(&|term| question.is_anchor(term));
    let full_query = join_queries(&|_| true);
    if anchor_query.is_empty() {
        return Ok(Vec::new());
    }
    let mut candidates = store.search_candidates(queries, &anchor_query).await?;
    if count_largest_source(&candidates) == MAX_RETURNED_MATCHES && full_query != anchor_query {
        candidates.extend(store.search_candidates(queries, &full_query).await?);
    }
    Ok(candidates)
}

fn count_largest_source(candidates: &[Candidate]) -> usize {
    let mut counts: HashMap<SourceKind, usize> = HashMap::new();
    for candidate in candidates {
        *counts.entry(candidate.kind).or_default() += 1;
    }
    counts.into_values().max().unwrap_or(0)
}

/// Keeps the candidates of each source that match the most weight, the newest first among equals.
fn choose_best_ids(mut candidates: Vec<Candidate>, gains: &[f64]) -> Vec<Uuid> {
    let compute_gain = |candidate: &Candidate| -> f64 {
        let matches = candidate.match_levels.iter().zip(gains).filter(|(level, _)| **level > 0);
        matches
            .map(|(level, gain)| if *level == TITLE_LEVEL { gain * TITLE_FACTOR } else { *gain })
            .sum()
    };
    let mut seen_ids = HashSet::new();
    candidates.retain(|candidate| compute_gain(candidate) > 0.0 && seen_ids.insert(candidate.id));
    candidates.sort_by(|left, right| {
        compute_gain(right).total_cmp(&compute_gain(left)).then(right.sort_at.cmp(&left.sort_at))
    });
    let mut counts: HashMap<SourceKind, usize> = HashMap::new();
    candidates.retain(|candidate| {
        let count = counts.entry(candidate.kind).or_default();
        *count += 1;
        *count <= MAX_CANDIDATES_PER_SOURCE
    });
    candidates.into_iter().map(|candidate| candidate.id).collect()
}
