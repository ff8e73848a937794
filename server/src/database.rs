use std::time::Duration;

use sqlx::{
    PgPool,
    migrate::Migrator,
    postgres::{PgConnectOptions, PgPoolOptions},
};

pub static MIGRATOR: Migrator = sqlx::migrate!();

const MAX_CONNECTION_COUNT: u32 = 20;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(8);

pub async fn connect_pool(options: PgConnectOptions) -> sqlx::Result<PgPool> {
    // JIT compilation costs more than it saves on queries that take milliseconds.
    let options = options.options([("jit", "off")]).statement_cache_capacity(500);
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_with(options)
        .await
}

/// An `ILIKE` pattern that matches any text containing `search` literally.
pub fn build_search_pattern(search: &str) -> String {
    format!("%{}%", search.trim().replace('\\', "\\\\").replace('%', "\\%").replace('_', "\\_"))
}

/// Whether `error` is a violation of the named constraint or unique index.
pub fn violates_constraint(error: &sqlx::Error, constraint: &str) -> bool {
    error.as_database_error().and_then(|error| error.constraint()) == Some(constraint)
}

/// One field of every row, as an array parameter for `unnest`.
pub fn collect_column<'a, Row, Value>(rows: &'a [Row], get_value: impl Fn(&'a Row) -> Value) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
