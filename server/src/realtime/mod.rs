//! Socket.IO over axum's WebSocket. Events reach every instance through PostgreSQL NOTIFY.

mod client_events;
pub mod codec;
mod connection;
mod event;
mod hub;
mod listener;
mod subscriptions;

pub use connection::upgrade_connection;
pub use event::{
    Audience, CHANNEL, Event, MAX_IDS_PER_EVENT, Resource, ResourceChange, publish, publish_change,
    publish_membership_changes,
};
pub use hub::Hub;
pub use listener::Listener;
