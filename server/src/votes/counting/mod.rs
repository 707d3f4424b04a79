//! The rules of both kinds of vote, as pure functions on exact fractions.

pub mod electorate;
pub mod exact;
pub mod rule;
pub mod tally;

#[cfg(test)]
mod tests;
