//! The board, the directory, the marketplace and their moderation.

mod comments;
mod directory;
pub mod fixtures;
mod isolation;
mod listings;
mod moderation;
mod posts;
