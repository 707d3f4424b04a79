//! The one error type of handlers, and its JSON shape.

use std::{borrow::Cow, collections::BTreeMap};

use axum::{
    Json,
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::language::{Language, LocalizedText};

pub type ApiResult<T> = Result<T, ApiError>;

pub trait Message: Into<Cow<'static, str>> {}
impl<T: Into<Cow<'static, str>>> Message for T {}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// The caller can correct the request. `message` is shown to the user.
    #[error("request refused with code {code}")]
    Client {
        status: StatusCode,
        code: &'static str,
        message: LocalizedText,
        field: Option<Box<str>>,
    },
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    /// Stable identifier of the cause.
    pub code: &'static str,
    /// Text for the user, in the `Accept-Language` language.
    pub message: String,
    /// Messages by request field.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub fields: Option<BTreeMap<String, String>>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, en: impl Message, ko: impl Message) -> Self {
        Self::Client { status, code, message: LocalizedText::new(en, ko), field: None }
    }

    pub fn forbidden(code: &'static str, en: impl Message, ko: impl Message) -> Self {
        Self::new(StatusCode::FORBIDDEN, code, en, ko)
    }

    pub fn conflict(code: &'static str, en: impl Message, ko: impl Message) -> Self {
        Self::new(StatusCode::CONFLICT, code, en, ko)
    }

    pub fn invalid(code: &'static str, en: impl Message, ko: impl Message) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, en, ko)
    }

    pub fn not_found() -> Self {
        Self::new(
            StatusCode::NOT_FOUND,
            "not_found",
            "This item doesn't exist or was removed.",
            "없거나 삭제된 항목입니다.",
        )
    }

    pub fn not_allowed() -> Self {
        Self::forbidden("not_allowed", "You're not allowed to do this.", "권한이 없습니다.")
    }

    pub fn malformed() -> Self {
        Self::invalid("invalid_input", "This value isn't valid.", "올바르지 않은 값입니다.")
    }

    /// Attributes a client error to the camelCase request field `name`.
    pub fn on_field(mut self, name: &str) -> Self {
        if let Self::Client { field, .. } = &mut self {
            *field = Some(name.into());
        }
        self
    }

    /// Renders the error in the current language. A server error's cause goes to the log only.
    pub fn render(self) -> (StatusCode, ErrorBody) {
        match self {
            Self::Client { status, code, message, field } => {
                let message = message.get(Language::current()).to_owned();
                let fields = field.map(|name| BTreeMap::from([(name.into(), message.clone())]));
                (status, ErrorBody { code, message, fields })
            }
            Self::Database(error) if has_sqlstate_class(&error, DATA_EXCEPTION_CLASS) => {
                tracing::warn!(%error, "database rejected an input value");
                Self::malformed().render()
            }
            Self::Database(error) if is_transient(&error) => {
                tracing::warn!(%error, "database is unavailable");
                Self::unavailable().render()
            }
            error => {
                tracing::error!(error = format!("{error:#}"), "request failed");
                Self::new(
                    StatusCode::INTERNAL_SERVER_ERROR,
                    "internal_error",
                    "Something went wrong. Please try again.",
                    "문제가 발생했습니다. 다시 시도해 주세요.",
                )
                .render()
            }
        }
    }

    pub fn unavailable() -> Self {
        Self::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "unavailable",
            "The service is busy. Please try again in a moment.",
            "서비스가 혼잡합니다. 잠시 후 다시 시도해 주세요.",
        )
    }
}

const DATA_EXCEPTION_CLASS: &str = "22";
const TRANSACTION_ROLLBACK_CLASS: &str = "40";
const OPERATOR_INTERVENTION_CLASS: &str = "57";

fn has_sqlstate_class(error: &sqlx::Error, class: &str) -> bool {
    let code = error.as_database_error().and_then(|error| error.code());
    code.is_some_and(|code| code.starts_with(class))
}

fn is_transient(error: &sqlx::Error) -> bool {
    matches!(error, sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed)
        || has_sqlstate_class(error, TRANSACTION_ROLLBACK_CLASS)
        || has_sqlstate_class(error, OPERATOR_INTERVENTION_CLASS)
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, body) = self.render();
        (status, Json(body)).into_response()
    }
}

pub trait ConstraintResultExt<T> {
    /// Maps a violation of the constraint `name` to a client error.
    fn on_constraint(self, name: &str, build_error: impl FnOnce() -> ApiError) -> ApiResult<T>;
}

impl<T, E: Into<ApiError>> ConstraintResultExt<T> for Result<T, E> {
    fn on_constraint(self, name: &str, build_error: impl FnOnce() -> ApiError) -> ApiResult<T> {
        self.map_err(|error| match error.into() {
            ApiError::Database(sqlx::Error::Database(error))
                if error.constraint() == Some(name) =>
            {
                build_error()
            }
            error => error,
        })
    }
}
