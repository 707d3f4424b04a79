//! Server of Madang.
