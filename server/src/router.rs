//! Joins every resource's routes, and derives the OpenAPI document from them.

use axum::{Router, extract::DefaultBodyLimit, middleware, routing::get};
use tower_http::catch_panic::CatchPanicLayer;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::ApiError,
    http::{
        middleware::handle_request,
        openapi::{BaseDocument, complete_document},
    },
    realtime,
    state::AppState,
};

/// Upload routes set their own limit.
const MAX_BODY_BYTES: usize = 256 * 1024;

fn build_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(BaseDocument::openapi())
        .merge(crate::accounts::build_router())
        .merge(crate::assistant::build_router())
        .merge(crate::auth::build_router())
        .merge(crate::board::build_router())
        .merge(crate::directory::build_router())
        .merge(crate::marketplace::build_router())
        .merge(crate::moderation::build_router())
        .merge(crate::calendar::build_router())
        .merge(crate::buildings::build_router())
        .merge(crate::health::build_router())
        .merge(crate::home::build_router())
        .merge(crate::messages::build_router())
        .merge(crate::images::build_router())
        .merge(crate::memberships::build_router())
        .merge(crate::register::build_router())
        .merge(crate::notices::build_router())
        .merge(crate::push::build_router())
        .merge(crate::votes::build_router())
}

pub fn build_router(state: AppState) -> Router {
    Router::from(build_api_router())
        .route("/socket.io/", get(realtime::upgrade_connection))
        .fallback(async || ApiError::not_found())
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(CatchPanicLayer::new())
        .layer(middleware::from_fn_with_state(state.clone(), handle_request))
        .with_state(state)
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = build_api_router().into_openapi();
    complete_document(&mut document);
    document
}
