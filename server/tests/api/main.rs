//! API tests. Each starts a real server on its own database, with an injected clock and mailer.

mod support;

mod members;
mod openapi;
mod organizations;
mod sign_in;
mod write_path;
