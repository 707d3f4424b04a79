//! Request parsing and response shapes that every resource shares.

mod extract;
pub mod input;
pub mod middleware;
pub mod openapi;
mod pagination;

pub use extract::{Json, PathId, Query, build_too_large_error, parse_value, read_path_id};
pub use pagination::{CountedPage, Page, PageRequest};
