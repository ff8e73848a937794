//! Checkpoints in the test database. Reverting a request takes a millisecond, where a new database takes a second.

use std::collections::BTreeSet;

use sqlx::PgPool;

pub struct Checkpoint(i64);

pub async fn install_undo_log(pool: &PgPool) {
    let result = sqlx::raw_sql(include_str!("undo_log.sql")).execute(pool).await;
    result.expect("the user of DATABASE_URL may set session_replication_role");
}

impl Checkpoint {
    pub async fn create(pool: &PgPool) -> Self {
        Self(sqlx::query_scalar("SELECT coalesce(max(id), 0) FROM undo.changes").fetch_one(pool).await.unwrap())
    }

    /// Returns the names of the tables that had changed.
    pub async fn revert(&self, pool: &PgPool) -> BTreeSet<String> {
        let query = sqlx::query_scalar("SELECT undo.revert_changes($1)").bind(self.0);
        query.fetch_all(pool).await.unwrap().into_iter().collect()
    }
}
