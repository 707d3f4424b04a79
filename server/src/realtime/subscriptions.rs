//! Keeps the hub's view of sessions and memberships equal to the database.

use std::collections::HashSet;

use axum::extract::ws::Utf8Bytes;
use sqlx::PgExecutor;
use tokio::sync::mpsc;
use uuid::Uuid;

use super::hub::BuildingRole;
use crate::{
    auth::{Role, Session},
    error::ApiResult,
    state::AppState,
};

/// Authenticates `token` and registers the socket. The receiver yields its outbound frames.
pub(super) async fn subscribe(
    state: &AppState,
    socket_id: Uuid,
    token: &str,
) -> ApiResult<(Session, mpsc::Receiver<Utf8Bytes>)> {
    // The connection comes first, so that waiting for one never holds up a revalidation.
    let mut connection = state.pool.acquire().await?;
    let _guard = state.hub.revalidation_lock.read().await;
    let session = Session::authenticate(&mut *connection, token).await?;
    let roles = load_roles(&mut *connection, &[session.user_id]).await?;
    Ok((session, state.hub.add_socket(socket_id, session, &roles)))
}

pub(super) async fn revalidate_users(state: &AppState, user_ids: &[Uuid]) -> sqlx::Result<()> {
    let _guard = state.hub.revalidation_lock.write().await;
    let session_ids: HashSet<Uuid> = sqlx::query_scalar!(
        "SELECT id FROM sessions WHERE user_id = ANY($1) AND expires_at > now()",
        user_ids
    )
    .fetch_all(&state.delivery_pool)
    .await?
    .into_iter()
    .collect();
    let roles = load_roles(&state.delivery_pool, user_ids).await?;
    state.hub.replace_access(user_ids, |session_id| session_ids.contains(&session_id), &roles);
    Ok(())
}

async fn load_roles(
    executor: impl PgExecutor<'_>,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<BuildingRole>> {
    sqlx::query_as!(
        BuildingRole,
        r#"SELECT user_id, building_id, role AS "role: Role" FROM memberships
           WHERE user_id = ANY($1) AND status = 'approved'"#,
        user_ids,
    )
    .fetch_all(executor)
    .await
}
