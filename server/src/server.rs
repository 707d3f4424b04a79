//! Starts and stops HTTP, sockets and jobs.

use std::{net::SocketAddr, time::Duration};

use anyhow::Context;
use axum_server::{
    Handle,
    accept::NoDelayAcceptor,
    tls_rustls::{RustlsAcceptor, RustlsConfig},
};
use hyper_util::rt::TokioTimer;
use tokio::net::TcpSocket;
use tokio_util::sync::CancellationToken;

use crate::{config::Config, jobs, push, realtime, router, state::AppState};

/// Large enough for every phone of a building to reconnect at once.
const LISTEN_BACKLOG: u32 = 4096;
const HEADER_READ_TIMEOUT: Duration = Duration::from_secs(75);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Server {
    state: AppState,
    listener: std::net::TcpListener,
    tls: Option<RustlsConfig>,
    events: realtime::Listener,
}

impl Server {
    pub async fn bind(state: AppState) -> anyhow::Result<Self> {
        let address = state.config.listen_address;
        Ok(Self {
            tls: load_tls(&state.config).await?,
            listener: bind_listener(address)
                .with_context(|| format!("cannot bind LISTEN_ADDRESS {address}"))?,
            events: realtime::Listener::connect(&state).await?,
            state,
        })
    }

    pub fn local_address(&self) -> std::io::Result<SocketAddr> {
        self.listener.local_addr()
    }

    /// Serves until `shutdown` is cancelled, then lets running requests and jobs finish.
    pub async fn run(self, shutdown: CancellationToken) -> anyhow::Result<()> {
        let Self { state, listener, tls, events } = self;
        let handle = Handle::new();
        let mut server = axum_server::from_tcp(listener)?.handle(handle.clone());
        server
            .http_builder()
            .http1()
            .timer(TokioTimer::new())
            .header_read_timeout(HEADER_READ_TIMEOUT);
        let service =
            router::build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();

        let serve_http = async {
            let result = match tls {
                Some(tls) => {
                    server
                        .acceptor(RustlsAcceptor::new(tls).acceptor(NoDelayAcceptor::new()))
                        .serve(service)
                        .await
                }
                None => server.acceptor(NoDelayAcceptor::new()).serve(service).await,
            };
            shutdown.cancel();
            result
        };
        let close_connections = async {
            shutdown.cancelled().await;
            handle.graceful_shutdown(Some(SHUTDOWN_TIMEOUT));
            state.hub.close_all();
        };
        let (served, (), delivered, acknowledged, worked) = tokio::join!(
            serve_http,
            close_connections,
            tokio::spawn(shutdown.clone().run_until_cancelled_owned(events.run())),
            tokio::spawn(push::store_acknowledgements(state.clone(), shutdown.clone())),
            tokio::spawn(jobs::run_workers(state.clone(), shutdown.clone())),
        );
        served?;
        delivered?;
        acknowledged?;
        worked?
    }
}

fn bind_listener(address: SocketAddr) -> std::io::Result<std::net::TcpListener> {
    let socket = if address.is_ipv4() { TcpSocket::new_v4()? } else { TcpSocket::new_v6()? };
    socket.set_reuseaddr(true)?;
    socket.bind(address)?;
    socket.listen(LISTEN_BACKLOG)?.into_std()
}

async fn load_tls(config: &Config) -> anyhow::Result<Option<RustlsConfig>> {
    let (Some(certificate_path), Some(key_path)) =
        (&config.tls_certificate_path, &config.tls_key_path)
    else {
        return Ok(None);
    };
    let tls = RustlsConfig::from_pem_file(certificate_path, key_path).await;
    Ok(Some(tls.context("cannot load TLS_CERTIFICATE_PATH and TLS_KEY_PATH")?))
}

/// Selects the TLS implementation for the process. Dependencies link more than one.
pub fn install_tls_provider() {
    // An error means that a provider is already installed.
    let _ = rustls::crypto::aws_lc_rs::default_provider().install_default();
}
