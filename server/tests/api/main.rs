//! Calls a real server, on real PostgreSQL, as different users.

mod accounts;
mod auth;
mod authorization;
mod buildings;
mod calendar_events;
mod calendar_sources;
mod command_line;
mod community;
mod faults;
mod home;
mod images;
mod invalid_input;
mod jobs;
mod memberships;
mod message_delivery;
mod messages;
mod notice_delivery;
mod notices;
mod owners;
mod pushes;
mod sockets;
mod support;
mod unit_imports;
mod units;
mod votes;
