//! Calls a real server, on real PostgreSQL, as different users.

mod accounts;
mod auth;
mod authorization;
mod buildings;
mod calendar_events;
mod memberships;
mod message_delivery;
mod messages;
mod images;
mod memberships;
mod owners;
mod notice_delivery;
mod notices;
mod command_line;
mod invalid_input;
mod jobs;
mod pushes;
mod sockets;
mod support;
mod unit_imports;
mod units;
mod images;
mod message_delivery;
mod messages;
mod support;
mod votes;
