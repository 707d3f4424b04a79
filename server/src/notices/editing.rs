//! Creating, editing, publishing, pinning and deleting a notice.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Notice, NoticeStatus, NoticeType,
    announcement::announce_notice,
    notice::load_notice,
    pins::{pin_notice, unpin_notice},
};
use crate::{
    auth::{Manager, Member},
    error::{ApiError, ApiResult},
    http::{
        Json, PathId,
        input::{InputInstant, define_text},
    },
    images::{self, Parent},
    push,
    realtime::{self, Audience, Resource},
    search::build_document_vector,
    state::AppState,
};

const MAX_IMAGES: usize = 10;

define_text!(NoticeTitle, 1..=120);
define_text!(NoticeBody, 1..=10000);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateNoticeRequest {
    /// A request that repeats an id edits that notice, so a retry announces nothing twice.
    id: Option<Uuid>,
    title: NoticeTitle,
    body: NoticeBody,
    r#type: NoticeType,
    status: NoticeStatus,
    pinned: Option<bool>,
    event_start: Option<InputInstant>,
    event_end: Option<InputInstant>,
    /// Ids of uploads, in display order.
    #[schema(max_items = 10)]
    images: Option<Vec<Uuid>>,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateNoticeRequest {
    title: Option<NoticeTitle>,
    body: Option<NoticeBody>,
    r#type: Option<NoticeType>,
    /// A published notice cannot return to `draft`.
    status: Option<NoticeStatus>,
    pinned: Option<bool>,
    #[serde(default, with = "serde_with::rust::double_option")]
    event_start: Option<Option<InputInstant>>,
    #[serde(default, with = "serde_with::rust::double_option")]
    event_end: Option<Option<InputInstant>>,
    #[schema(max_items = 10)]
    images: Option<Vec<Uuid>>,
    /// Pushes a published notice again and marks it unread for everyone.
    notify_again: Option<bool>,
}

#[utoipa::path(
    post,
    path = "/buildings/{buildingId}/notices",
    request_body = CreateNoticeRequest,
    responses((status = CREATED, body = Notice)),
)]
pub async fn create_notice(
    State(state): State<AppState>,
    manager: Manager,
    Json(request): Json<CreateNoticeRequest>,
) -> ApiResult<(StatusCode, Json<Notice>)> {
    let mut transaction = state.pool.begin().await?;
    lock_building(&mut transaction, manager.building_id).await?;
    // Every notice starts as a draft, so that publishing has one code path.
    let id = request.id.unwrap_or_else(Uuid::new_v4);
    sqlx::query!(
        "INSERT INTO notices (id, building_id, author_id, title, body, type, status)
         VALUES ($1, $2, $3, $4, $5, $6, 'draft') ON CONFLICT (id) DO NOTHING",
        id,
        manager.building_id,
        manager.user_id,
        &*request.title,
        &*request.body,
        request.r#type as NoticeType,
    )
    .execute(&mut *transaction)
    .await?;
    let changes = UpdateNoticeRequest {
        title: Some(request.title),
        body: Some(request.body),
        r#type: Some(request.r#type),
        status: Some(request.status),
        pinned: request.pinned,
        event_start: Some(request.event_start),
        event_end: Some(request.event_end),
        images: request.images,
        notify_again: None,
    };
    let notice = apply_changes(&mut transaction, &manager, id, changes).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(notice)))
}

#[utoipa::path(
    patch,
    path = "/buildings/{buildingId}/notices/{id}",
    request_body = UpdateNoticeRequest,
    responses((status = OK, body = Notice)),
)]
pub async fn update_notice(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
    Json(changes): Json<UpdateNoticeRequest>,
) -> ApiResult<Json<Notice>> {
    let mut transaction = state.pool.begin().await?;
    lock_building(&mut transaction, manager.building_id).await?;
    let notice = apply_changes(&mut transaction, &manager, id, changes).await?;
    transaction.commit().await?;
    Ok(Json(notice))
}

#[utoipa::path(
    delete,
    path = "/buildings/{buildingId}/notices/{id}",
    responses((status = NO_CONTENT)),
)]
pub async fn delete_notice(
    State(state): State<AppState>,
    manager: Manager,
    PathId(id): PathId,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_building(&mut transaction, manager.building_id).await?;
    let notice = load_notice(&mut *transaction, &manager, id).await?;
    sqlx::query!(
        "WITH deleted_reads AS (DELETE FROM notice_reads WHERE notice_id = $1)
         UPDATE notices SET status = 'deleted', pin_slot = NULL, pinned_at = NULL,
             image_ids = '{}', search_vector = ''
         WHERE id = $1",
        id,
    )
    .execute(&mut *transaction)
    .await?;
    images::release(&mut transaction, Parent::Notice(id)).await?;
    push::withdraw(&mut transaction, id).await?;
    publish_notice_change(&mut transaction, manager.building_id, &notice).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Serializes the building's notice writes, so that later statements see its current pins.
async fn lock_building(connection: &mut PgConnection, building_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT id FROM buildings WHERE id = $1 FOR NO KEY UPDATE", building_id)
        .fetch_one(connection)
        .await?;
    Ok(())
}

/// The caller holds the building's lock, and rolls back on an error.
async fn apply_changes(
    connection: &mut PgConnection,
    manager: &Member,
    id: Uuid,
    changes: UpdateNoticeRequest,
) -> ApiResult<Notice> {
    let current = load_notice(&mut *connection, manager, id).await?;
    let was_published = current.status == NoticeStatus::Published;
    let is_published = changes.status.unwrap_or(current.status) == NoticeStatus::Published;
    if was_published && !is_published {
        return Err(ApiError::conflict(
            "notice_already_published",
            "This notice is already published, so it can't go back to drafts.",
            "이미 게시된 공지는 임시저장으로 되돌릴 수 없습니다.",
        ));
    }
    let is_pin_requested = changes.pinned.unwrap_or(current.pinned || current.pins_on_publish);
    let is_renotified = was_published && changes.notify_again == Some(true);

    let current_content = NoticeContent::from(current);
    let content = current_content.merge(changes);
    content.validate()?;
    images::attach(
        connection,
        manager.building_id,
        manager.user_id,
        Parent::Notice(id),
        &content.images,
    )
    .await?;
    save_content(connection, id, &content, was_published && content != current_content).await?;
    sqlx::query!(
        "UPDATE notices SET
             status = CASE WHEN $2 THEN 'published' ELSE status END,
             published_at = CASE WHEN $2 THEN coalesce(published_at, clock_timestamp()) END,
             pins_on_publish = $3 AND NOT $2,
             renotified_at = CASE WHEN $4 THEN clock_timestamp() ELSE renotified_at END
         WHERE id = $1",
        id,
        is_published,
        is_pin_requested,
        is_renotified,
    )
    .execute(&mut *connection)
    .await?;
    if is_published && is_pin_requested {
        pin_notice(connection, manager.building_id, id).await?;
    } else {
        unpin_notice(connection, id).await?;
    }

    let mut notice = load_notice(&mut *connection, manager, id).await?;
    if is_renotified || (is_published && !was_published) {
        announce_notice(connection, manager, &notice).await?;
        notice.is_unread = false;
    }
    publish_notice_change(connection, manager.building_id, &notice).await?;
    Ok(notice)
}

/// The fields whose change after publication marks a notice as edited.
#[derive(PartialEq)]
struct NoticeContent {
    title: String,
    body: String,
    notice_type: NoticeType,
    event_start: Option<DateTime<Utc>>,
    event_end: Option<DateTime<Utc>>,
    images: Vec<Uuid>,
}

impl From<Notice> for NoticeContent {
    fn from(notice: Notice) -> Self {
        let Notice { title, body, r#type: notice_type, event_start, event_end, images, .. } =
            notice;
        Self { title, body, notice_type, event_start, event_end, images }
    }
}

impl NoticeContent {
    fn merge(&self, changes: UpdateNoticeRequest) -> Self {
        let unwrap_instant = |value: Option<InputInstant>| value.map(|instant| instant.0);
        Self {
            title: changes.title.as_deref().unwrap_or(&self.title).to_owned(),
            body: changes.body.as_deref().unwrap_or(&self.body).to_owned(),
            notice_type: changes.r#type.unwrap_or(self.notice_type),
            event_start: changes.event_start.map_or(self.event_start, unwrap_instant),
            event_end: changes.event_end.map_or(self.event_end, unwrap_instant),
            images: changes.images.unwrap_or_else(|| self.images.clone()),
        }
    }

    fn validate(&self) -> ApiResult<()> {
        if self.images.len() > MAX_IMAGES {
            return Err(ApiError::invalid(
                "too_many_images",
                format!("Attach at most {MAX_IMAGES} photos."),
                format!("사진은 최대 {MAX_IMAGES}장까지 첨부할 수 있습니다."),
            )
            .on_field("images"));
        }
        match (self.event_start, self.event_end) {
            (None, Some(_)) => Err(ApiError::invalid(
                "event_start_required",
                "Choose when it starts.",
                "시작 일시를 선택해 주세요.",
            )
            .on_field("eventStart")),
            (Some(start), Some(end)) if end < start => Err(ApiError::invalid(
                "event_ends_before_start",
                "The end can't be before the start.",
                "종료 일시는 시작 일시보다 빠를 수 없습니다.",
            )
            .on_field("eventEnd")),
            _ => Ok(()),
        }
    }
}

async fn save_content(
    connection: &mut PgConnection,
    id: Uuid,
    content: &NoticeContent,
    is_edited: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notices SET title = $2, body = $3, type = $4, event_start = $5, event_end = $6,
             image_ids = $7, search_vector = $8::text::tsvector,
             edited_at = CASE WHEN $9 THEN clock_timestamp() ELSE edited_at END
         WHERE id = $1",
        id,
        content.title,
        content.body,
        content.notice_type as NoticeType,
        content.event_start,
        content.event_end,
        &content.images,
        build_document_vector(&content.title, &content.body),
        is_edited,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn publish_notice_change(
    connection: &mut PgConnection,
    building_id: Uuid,
    notice: &Notice,
) -> sqlx::Result<()> {
    let audience = match notice.status {
        NoticeStatus::Draft => Audience::Managers,
        NoticeStatus::Published => Audience::Members,
    };
    realtime::publish_change(connection, building_id, Resource::Notice, notice.id, audience).await
}
