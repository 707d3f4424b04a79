//! Opaque session tokens, stored as hashes.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::realtime::{self, Event};

pub fn hash_secret(secret: &str) -> Vec<u8> {
    Sha256::digest(secret).to_vec()
}

/// Starts a 90-day session and returns its token.
pub async fn create_session(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<String> {
    let token = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, now() + interval '90 days')",
        user_id,
        hash_secret(&token),
    )
    .execute(connection)
    .await?;
    Ok(token)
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
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id
    )
    .execute(&mut *connection)
    .await?;
    realtime::publish(connection, &Event::SessionsEnded { user_id }).await
}
