//! Argon2id hashing, off the async threads and with bounded memory.

use std::{sync::Arc, thread::available_parallelism};

use argon2::{
    Argon2,
    password_hash::{PasswordHasher as _, PasswordVerifier, phc::PasswordHash},
};
use tokio::sync::Semaphore;

/// Each hash takes 19 MiB and one core, so at most half of the cores hash at a time.
pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        let core_count = available_parallelism().map_or(1, usize::from);
        Self { permits: Arc::new(Semaphore::new(core_count.div_ceil(2))) }
    }
}

impl PasswordHasher {
    pub async fn hash(&self, password: &str) -> anyhow::Result<String> {
        let password = password.to_owned();
        self.run_blocking(move || {
            Ok(Argon2::default().hash_password(password.as_bytes())?.to_string())
        })
        .await
    }

    /// Takes the same time without a `stored_hash`, so that timing reveals no account.
    pub async fn verify(
        &self,
        password: &str,
        stored_hash: Option<String>,
    ) -> anyhow::Result<bool> {
        let Some(stored_hash) = stored_hash else {
            return self.hash(password).await.map(|_| false);
        };
        let password = password.to_owned();
        self.run_blocking(move || {
            Ok(Argon2::default()
                .verify_password(password.as_bytes(), &PasswordHash::new(&stored_hash)?)
                .is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        compute: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        // The blocking task owns the permit, so a disconnecting client cannot release it early.
        let permit = self.permits.clone().acquire_owned().await?;
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            compute()
        })
        .await?
    }
}
