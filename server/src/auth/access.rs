//! A handler states who may call it by taking [`Session`], [`Member`] or [`Manager`].

use std::ops::Deref;

use anyhow::Context;
use axum::{
    extract::FromRequestParts,
    http::{StatusCode, header, request::Parts},
};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::sessions::hash_secret;
use crate::{
    error::{ApiError, ApiResult},
    http::read_path_id,
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "membership_role", rename_all = "lowercase")]
pub enum Role {
    Manager,
    Owner,
    Tenant,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "membership_status", rename_all = "lowercase")]
pub enum MembershipStatus {
    Pending,
    Approved,
    Rejected,
    Removed,
}

/// A signed-in user.
#[derive(Clone, Copy, Debug)]
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
}

impl Session {
    pub async fn authenticate(executor: impl PgExecutor<'_>, token: &str) -> ApiResult<Self> {
        sqlx::query_as!(
            Self,
            "SELECT id, user_id FROM sessions WHERE token_hash = $1 AND expires_at > now()",
            hash_secret(token)
        )
        .fetch_optional(executor)
        .await?
        .ok_or_else(build_unauthenticated_error)
    }
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Self::authenticate(&state.pool, read_bearer_token(parts)?).await
    }
}

/// An approved member of the building in the path.
#[derive(Clone, Debug)]
pub struct Member {
    pub user_id: Uuid,
    pub building_id: Uuid,
    pub membership_id: Uuid,
    pub role: Role,
    pub company_id: Option<Uuid>,
    pub time_zone: Tz,
}

impl Member {
    pub fn is_manager(&self) -> bool {
        self.role == Role::Manager
    }

    /// Authorizes `session` for a building that the request names outside its path.
    pub async fn authorize(pool: &PgPool, session: Session, building_id: Uuid) -> ApiResult<Self> {
        let token_hash =
            sqlx::query_scalar!("SELECT token_hash FROM sessions WHERE id = $1", session.id)
                .fetch_optional(pool)
                .await?
                .ok_or_else(build_unauthenticated_error)?;
        Self::load(pool, &token_hash, building_id).await
    }

    async fn load(pool: &PgPool, token_hash: &[u8], building_id: Uuid) -> ApiResult<Self> {
        let row = sqlx::query_file!("src/auth/member.sql", token_hash, building_id)
            .fetch_optional(pool)
            .await?
            .ok_or_else(build_unauthenticated_error)?;
        let (Some(membership_id), Some(role), Some(time_zone)) =
            (row.membership_id, row.role, row.time_zone)
        else {
            return Err(ApiError::new(
                StatusCode::NOT_FOUND,
                "building_not_found",
                "This building wasn't found.",
                "건물을 찾을 수 없습니다.",
            ));
        };
        if row.status != Some(MembershipStatus::Approved) {
            return Err(ApiError::forbidden(
                "membership_not_approved",
                "You don't have access to this building.",
                "이 건물을 이용할 권한이 없습니다.",
            ));
        }
        Ok(Self {
            user_id: row.user_id,
            building_id,
            membership_id,
            role,
            company_id: row.company_id,
            time_zone: time_zone.parse().context("buildings.time_zone is not an IANA zone")?,
        })
    }
}

impl FromRequestParts<AppState> for Member {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token_hash = hash_secret(read_bearer_token(parts)?);
        let building_id = read_path_id(parts, "buildingId").await?;
        Self::load(&state.pool, &token_hash, building_id).await
    }
}

/// A manager of the building in the path.
#[derive(Clone, Debug)]
pub struct Manager(Member);

impl Deref for Manager {
    type Target = Member;

    fn deref(&self) -> &Member {
        &self.0
    }
}

impl FromRequestParts<AppState> for Manager {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let member = Member::from_request_parts(parts, state).await?;
        if !member.is_manager() {
            return Err(ApiError::forbidden(
                "manager_required",
                "Only the management office can do this.",
                "관리사무소만 할 수 있습니다.",
            ));
        }
        Ok(Self(member))
    }
}

fn read_bearer_token(parts: &Parts) -> ApiResult<&str> {
    parts
        .headers
        .get(header::AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
        .ok_or_else(build_unauthenticated_error)
}

pub fn build_unauthenticated_error() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "unauthenticated",
        "Please sign in again.",
        "다시 로그인해 주세요.",
    )
}
