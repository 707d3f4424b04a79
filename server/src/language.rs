//! The two languages of user-facing text.

use std::borrow::Cow;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "language", rename_all = "lowercase")]
pub enum Language {
    #[default]
    En,
    Ko,
}

tokio::task_local! {
    static REQUEST_LANGUAGE: Language;
}

impl Language {
    /// Returns the first supported language of an `Accept-Language` header.
    pub fn from_headers(headers: &axum::http::HeaderMap) -> Self {
        headers
            .get(axum::http::header::ACCEPT_LANGUAGE)
            .and_then(|value| value.to_str().ok())
            .into_iter()
            .flat_map(|value| value.split(','))
            .find_map(|tag| match tag.trim().get(..2) {
                Some("en") => Some(Self::En),
                Some("ko") => Some(Self::Ko),
                _ => None,
            })
            .unwrap_or_default()
    }

    /// Returns the language of the request or socket that this task serves.
    pub fn current() -> Self {
        REQUEST_LANGUAGE.try_with(|language| *language).unwrap_or_default()
    }

    /// Runs `future` with this language as [`Language::current`].
    pub fn scope<F: Future>(self, future: F) -> impl Future<Output = F::Output> {
        REQUEST_LANGUAGE.scope(self, future)
    }
}

/// User-facing text in both languages.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct LocalizedText {
    en: Cow<'static, str>,
    ko: Cow<'static, str>,
}

impl LocalizedText {
    pub fn new(en: impl Into<Cow<'static, str>>, ko: impl Into<Cow<'static, str>>) -> Self {
        Self { en: en.into(), ko: ko.into() }
    }

    pub fn get(&self, language: Language) -> &str {
        match language {
            Language::En => &self.en,
            Language::Ko => &self.ko,
        }
    }
}
