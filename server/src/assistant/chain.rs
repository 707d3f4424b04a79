//! The retrieval chain: search the index, compose an answer, and let the model rewrite it.

use chrono::{DateTime, Utc};
use rig::vector_store::{VectorSearchRequest, VectorStoreError, VectorStoreIndex};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::composition::compose_answer;
use super::document::{Document, Passage, SourceKind};
use super::format::truncate_text;
use super::index::BuildingIndex;
use super::model::AnswerModel;
use super::question::Question;
use super::store::Store;
use super::text::sentences::split_sentences;
use crate::auth::Member;
use crate::error::{ApiError, ApiResult};

const MAX_PASSAGE_COUNT: u64 = 100;
const MAX_POST_TITLE_LENGTH: usize = 40;

#[derive(Debug)]
pub struct Answer {
    pub text: String,
    /// Empty when nothing relevant was found.
    pub sources: Vec<AssistantSource>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct AssistantSource {
    pub kind: SourceKind,
    pub id: Uuid,
    /// The opening words, for a post.
    pub title: String,
}

impl From<&Document> for AssistantSource {
    fn from(document: &Document) -> Self {
        let title = match document.get_kind() {
            SourceKind::Post => {
                let opening =
                    split_sentences(&document.body).first().copied().unwrap_or(&document.body);
                truncate_text(opening, MAX_POST_TITLE_LENGTH)
            }
            _ => document.title.clone(),
        };
        Self { kind: document.get_kind(), id: document.id, title }
    }
}

/// Answers `input` from what `member` may read at the instant `now`. Uses no quota.
pub async fn answer_question(
    pool: &PgPool,
    model: Option<&AnswerModel>,
    member: &Member,
    input: &str,
    now: DateTime<Utc>,
) -> ApiResult<Answer> {
    let now = now.with_timezone(&member.time_zone).naive_local();
    let index = BuildingIndex { store: Store { pool, member }, now };
    let request = VectorSearchRequest::builder().query(input).samples(MAX_PASSAGE_COUNT).build();
    let results = index.top_n::<Passage>(request).await.map_err(convert_index_error)?;
    let passages: Vec<Passage> = results.into_iter().map(|result| result.document).collect();

    let question = Question::parse(input, now.date());
    let draft = compose_answer(&question, &passages, now);
    let sources =
        draft.cited.iter().map(|passage| AssistantSource::from(&passage.document)).collect();
    let Some(model) = model.filter(|_| !draft.cited.is_empty()) else {
        return Ok(Answer { text: draft.text, sources });
    };
    let text = match model.rewrite_answer(input, question.language, &draft, now).await {
        Ok(text) => text,
        Err(error) => {
            tracing::warn!(
                error = format!("{error:#}"),
                "model failed; using the extractive answer"
            );
            draft.text
        }
    };
    Ok(Answer { text, sources })
}

/// Recovers the `ApiError` that the index wrapped, so that a database outage is still a 503.
fn convert_index_error(error: VectorStoreError) -> ApiError {
    match error {
        VectorStoreError::DatastoreError(cause) => match cause.downcast::<ApiError>() {
            Ok(error) => *error,
            Err(cause) => anyhow::anyhow!(cause).into(),
        },
        error => anyhow::Error::from(error).into(),
    }
}
