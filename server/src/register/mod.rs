pub mod file;
pub mod limits;
pub mod share;
pub mod text;
