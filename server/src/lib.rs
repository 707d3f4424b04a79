//! Server of Madang.

pub mod accounts;
pub mod audit;
pub mod auth;
pub mod buildings;
pub mod calendar;
pub mod commands;
pub mod config;
pub mod database;
pub mod error;
pub mod health;
pub mod http;
pub mod images;
pub mod jobs;
pub mod language;
pub mod mail;
pub mod memberships;
pub mod messages;
pub mod notices;
pub mod push;
pub mod realtime;
pub mod register;
pub mod router;
pub mod search;
pub mod server;
pub mod state;
pub mod storage;
