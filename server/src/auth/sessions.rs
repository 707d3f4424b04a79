//! Opaque session tokens, stored as hashes.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::realtime::{self, Event};

const MAX_SESSIONS_PER_USER: i64 = 20;

pub fn hash_secret(secret: &str) -> Vec<u8> {
    Sha256::digest(secret).to_vec()
}

/// Starts a session and returns its token. Past the limit, the least recently used one ends.
pub async fn create_session(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<String> {
    let evicted = sqlx::query!(
        "DELETE FROM sessions WHERE id IN (
             SELECT id FROM sessions WHERE user_id = $1 ORDER BY last_used_at DESC OFFSET $2)",
        user_id,
        MAX_SESSIONS_PER_USER - 1,
    )
    .execute(&mut *connection)
    .await?;
    if evicted.rows_affected() > 0 {
        realtime::publish(connection, &Event::SessionsEnded { user_id }).await?;
    }

    let token = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)",
        user_id,
        hash_secret(&token)
    )
    .execute(connection)
    .await?;
    Ok(token)
}

/// Moves the expiry to 30 days from now, up to 180 days after login. Writes at most hourly.
pub async fn renew_session(connection: &mut PgConnection, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions
         SET last_used_at = now(), expires_at = least(now() + interval '30 days', created_at + interval '180 days')
         WHERE id = $1 AND last_used_at < now() - interval '1 hour'",
        session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Ends every session of the user except `kept_session_id`.
pub async fn end_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id
    )
    .execute(&mut *connection)
    .await?;
    realtime::publish(connection, &Event::SessionsEnded { user_id }).await
}

/// Stores a new password hash, and ends every session of the user except `kept_session_id`.
pub async fn replace_password(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE users SET password_hash = $2 WHERE id = $1", user_id, password_hash)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM password_reset_codes WHERE user_id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    end_sessions(connection, user_id, kept_session_id).await
}
