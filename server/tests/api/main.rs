//! Calls a real server, on real PostgreSQL, as different users.

mod accounts;
mod auth;
mod authorization;
mod calendar_events;
mod support;
