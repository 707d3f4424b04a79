//! Keyset pagination. A cursor is the last item's sort key, as base64url JSON.

use axum::{extract::FromRequestParts, http::request::Parts};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};

use super::Query;
use crate::error::{ApiError, ApiResult};

const DEFAULT_LIMIT: usize = 20;
const MAX_LIMIT: usize = 100;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

/// A page of a list that also reports its size.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CountedPage<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The number of items on all pages.
    pub total_count: i64,
}

impl<T> Page<T> {
    pub fn with_total_count(self, total_count: i64) -> CountedPage<T> {
        CountedPage { items: self.items, next_cursor: self.next_cursor, total_count }
    }

    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page { items: self.items.into_iter().map(convert).collect(), next_cursor: self.next_cursor }
    }
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageRequest {
    /// `nextCursor` of the previous page.
    cursor: Option<String>,
    #[param(minimum = 1, maximum = 100, default = 20)]
    limit: Option<usize>,
}

impl PageRequest {
    /// Returns the sort key after which the page starts, or `None` for the first page.
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> ApiResult<Option<K>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD.decode(cursor).unwrap_or_default();
        serde_json::from_slice(&json)
            .map(Some)
            .map_err(|_| ApiError::malformed().on_field("cursor"))
    }

    /// Returns the SQL `LIMIT`. One extra row shows whether another page follows.
    pub fn fetch_limit(&self) -> i64 {
        self.limit() as i64 + 1
    }

    /// Builds the page from up to [`Self::fetch_limit`] rows.
    pub fn build_page<T, K: Serialize>(
        &self,
        mut items: Vec<T>,
        get_key: impl Fn(&T) -> K,
    ) -> Page<T> {
        let has_more = items.len() > self.limit();
        items.truncate(self.limit());
        let next_cursor = items.last().filter(|_| has_more).map(|item| {
            BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(get_key(item)).to_string())
        });
        Page { items, next_cursor }
    }

    fn limit(&self) -> usize {
        self.limit.unwrap_or(DEFAULT_LIMIT)
    }
}

impl<S: Send + Sync> FromRequestParts<S> for PageRequest {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let Query(request) = Query::<Self>::from_request_parts(parts, state).await?;
        if (1..=MAX_LIMIT).contains(&request.limit()) {
            Ok(request)
        } else {
            Err(ApiError::malformed().on_field("limit"))
        }
    }
}
