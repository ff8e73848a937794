//! Sign-in by e-mailed code, sessions and their tokens.

mod codes;
mod cookie;
mod queries;
pub mod routes;
mod sessions;
mod tokens;
mod user;

pub use queries::delete_expired_credentials;
pub use user::AuthenticatedUser;
