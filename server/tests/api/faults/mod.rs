//! Server processes under failures of what they depend on.

mod deployment;
mod load;
mod reader;
mod recovery;
mod s3;
mod storage;
