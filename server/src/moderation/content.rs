//! What posts, comments, listings and messages have in common.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "content_kind", rename_all = "lowercase")]
pub enum ContentKind {
    Post,
    Comment,
    Listing,
    Message,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "content_status", rename_all = "lowercase")]
pub enum ContentStatus {
    Visible,
    /// Hidden by a manager. Its author still sees it.
    Hidden,
    Deleted,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "case_status", rename_all = "lowercase")]
pub enum CaseStatus {
    Open,
    Hidden,
    /// The reports were dismissed, or the item was restored.
    Closed,
}

#[derive(Clone, Copy, Debug)]
pub struct Target {
    pub kind: ContentKind,
    pub id: Uuid,
}

pub(super) struct Content {
    pub status: ContentStatus,
    pub author_id: Option<Uuid>,
    pub company_id: Option<Uuid>,
    pub company_name: Option<String>,
    /// `None` unless the item is a message.
    pub conversation_id: Option<Uuid>,
}

pub(super) async fn load_content(
    connection: &mut PgConnection,
    building_id: Uuid,
    target: Target,
) -> ApiResult<Content> {
    sqlx::query_as!(
        Content,
        r#"SELECT status AS "status!: ContentStatus", author_id, company_id, conversation_id,
               (SELECT name FROM companies WHERE companies.id = company_id) AS company_name
           FROM reportable_content
           WHERE building_id = $1 AND kind = $2 AND id = $3"#,
        building_id,
        target.kind as ContentKind,
        target.id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(ApiError::not_found)
}

pub fn build_hidden_error() -> ApiError {
    ApiError::conflict(
        "content_hidden",
        "The management office has hidden this, so it can't be changed.",
        "관리사무소에서 숨긴 내용이라 변경할 수 없습니다.",
    )
}
