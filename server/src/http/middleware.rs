//! Behavior that applies to every request.

use std::{net::SocketAddr, time::Instant};

use axum::{
    extract::{ConnectInfo, MatchedPath, Request, State},
    http::{HeaderValue, header},
    middleware::Next,
    response::{IntoResponse, Response},
};

use crate::{error::ApiError, language::Language, state::AppState};

/// Sets the request's language, refuses untrusted peers, adds security headers and logs the result.
pub async fn handle_request(
    State(state): State<AppState>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> Response {
    if !state.config.accepts_peer(peer.ip()) {
        return ApiError::forbidden(
            "https_required",
            "Connect through HTTPS.",
            "HTTPS로 접속해 주세요.",
        )
        .into_response();
    }

    let started_at = Instant::now();
    let method = request.method().clone();
    // The route template is logged instead of the URI, whose query can hold users' text.
    let route = request.extensions().get::<MatchedPath>().cloned();
    let mut response = Language::from_headers(request.headers()).scope(next.run(request)).await;
    add_security_headers(&mut response);

    let route = route.as_ref().map(MatchedPath::as_str);
    let status = response.status().as_u16();
    let elapsed_ms = started_at.elapsed().as_millis() as u64;
    if status >= 400 {
        tracing::info!(%method, route, status, elapsed_ms, peer = %peer.ip(), "request refused");
    } else {
        tracing::debug!(%method, route, status, elapsed_ms, "request served");
    }
    response
}

fn add_security_headers(response: &mut Response) {
    let headers = response.headers_mut();
    headers.entry(header::CACHE_CONTROL).or_insert(HeaderValue::from_static("no-store"));
    headers.insert(header::X_CONTENT_TYPE_OPTIONS, HeaderValue::from_static("nosniff"));
    headers.insert(header::STRICT_TRANSPORT_SECURITY, HeaderValue::from_static("max-age=31536000"));
}
