//! The optional language model, which rewrites the extractive answer from the same passages.

use std::time::Duration;

use anyhow::{Context, ensure};
use askama::Template;
use chrono::NaiveDateTime;
use rig::DynModel;
use rig::completion::CompletionRequest;
use rig::operation::Completion;
use rig::providers::openai::OpenAIConfig;
use serde_json::json;

use super::composition::Composition;
use super::format::{Formatter, truncate_text};
use crate::config::Config;
use crate::language::Language;

const MAX_PASSAGE_LENGTH: usize = 2000;
const MAX_OUTPUT_TOKENS: u64 = 400;
const MAX_ANSWER_LENGTH: usize = 1000;

#[derive(Template)]
#[template(path = "assistant_prompt.txt")]
struct SystemPrompt {
    language: &'static str,
    now: String,
}

pub struct AnswerModel {
    model: DynModel<Completion>,
    timeout: Duration,
}

impl AnswerModel {
    /// Returns `None` when `ASSISTANT_MODEL_URL` is not set.
    pub fn from_config(config: &Config) -> Option<Self> {
        let base_url = config.assistant_model_url.as_ref()?.as_str().trim_end_matches('/');
        let client =
            OpenAIConfig::new(config.assistant_model_key.clone()).with_base_url(base_url).client();
        Some(Self {
            model: client.chat(config.assistant_model_name.as_ref()?).erase(),
            timeout: Duration::from_secs(config.assistant_model_timeout_seconds),
        })
    }

    pub(super) async fn rewrite_answer(
        &self,
        question: &str,
        language: Language,
        draft: &Composition<'_>,
        now: NaiveDateTime,
    ) -> anyhow::Result<String> {
        let formatter = Formatter { language, now };
        let system_prompt = SystemPrompt {
            language: formatter.choose("English", "Korean"),
            now: now.format("%A %Y-%m-%d %H:%M").to_string(),
        };
        let request = CompletionRequest::new(build_user_message(question, draft, formatter))
            .preamble(system_prompt.render()?)
            .temperature(0.0)
            .max_tokens(MAX_OUTPUT_TOKENS);
        let response = tokio::time::timeout(self.timeout, self.model.call(request))
            .await
            .context("no response within ASSISTANT_MODEL_TIMEOUT_SECONDS")??;
        let is_truncated = response.finish_reason().is_some_and(|reason| reason.truncated_output());
        let answer = response.text().replace('\0', "").trim().to_owned();
        let length = answer.chars().count();
        ensure!(
            !is_truncated && (1..=MAX_ANSWER_LENGTH).contains(&length),
            "model answer is unusable: length {length}, is_truncated {is_truncated}"
        );
        Ok(answer)
    }
}

/// JSON escaping keeps the text of a passage from ending its own field.
fn build_user_message(question: &str, draft: &Composition, formatter: Formatter) -> String {
    let passages: Vec<_> = draft
        .cited
        .iter()
        .map(|passage| {
            let document = &passage.document;
            json!({
                "kind": document.get_kind(),
                "title": document.title,
                "text": truncate_text(&document.body, MAX_PASSAGE_LENGTH),
                "postedOn": document.created_at.date(),
                "scheduledFor": document.schedule.map(|schedule| formatter.format_schedule(schedule)),
            })
        })
        .collect();
    json!({ "question": question, "passages": passages, "draftAnswer": draft.text }).to_string()
}
