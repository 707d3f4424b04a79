//! `madang-server serve`

use std::sync::Arc;

use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::{config::Config, database, push::SocketPushSender, server::Server, state::AppState};

pub async fn run(config: Config) -> anyhow::Result<()> {
    let state = AppState::new(config, Arc::new(SocketPushSender))?;
    database::migrate(&state.config.database_url).await?;
    let server = Server::bind(state).await?;

    let shutdown = CancellationToken::new();
    for kind in [SignalKind::interrupt(), SignalKind::terminate()] {
        let (mut signals, shutdown) = (signal(kind)?, shutdown.clone());
        tokio::spawn(async move {
            signals.recv().await;
            shutdown.cancel();
        });
    }
    tracing::info!(address = %server.local_address()?, "listening");
    server.run(shutdown).await?;
    tracing::info!("stopped");
    Ok(())
}
