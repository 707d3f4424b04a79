//! Server of Madang.

pub mod search;
