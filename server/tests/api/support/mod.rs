mod app;
pub mod books;
mod client;
mod database;
mod organization;
mod stand_ins;

pub use app::{TestApp, TestServer, get_test_setting};
pub use client::{TestClient, TestResponse, get_id};
pub use database::TestDatabase;
pub use organization::TestOrganization;
