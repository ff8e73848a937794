//! Finds the IDs of the newest events that match the log's filters.
//!
//! PostgreSQL cannot tell a rare word from a common one well enough to choose an index for a text search, and a wrong
//! choice reads the whole table. So the choice is made here, and each attempt but the last reads a bounded number of rows.

use chrono::{DateTime, Utc};
use ledgerspan_platform::{audit::AuditAction, database::collect_column};
use sqlx::{PgConnection, Postgres, QueryBuilder, Result};
use uuid::Uuid;

use super::visibility::Partition;

/// How many events are worth reading to test their words, rather than using the text index.
const MAX_SCAN_COUNT: i64 = 10_000;

/// An event's position in the log: its time, then its ID.
pub type EventKey = (DateTime<Utc>, Uuid);

pub struct EventSelection {
    pub organization_id: Uuid,
    pub partitions: Vec<Partition>,
    pub lifted_restrictions: Vec<&'static str>,
    pub hidden_record_ids: Vec<Uuid>,
    pub user_id: Option<Uuid>,
    pub action: Option<AuditAction>,
    pub start_time: Option<DateTime<Utc>>,
    /// Exclusive.
    pub end_key: Option<EventKey>,
    /// A `tsquery` over `search_terms`.
    pub text_query: Option<String>,
}

type Sql = QueryBuilder<Postgres>;

impl EventSelection {
    /// Newest first.
    pub async fn select_keys(&self, db: &mut PgConnection, limit: i64) -> Result<Vec<EventKey>> {
        if self.text_query.is_none() || self.has_few_candidates(db).await? {
            return fetch_keys(db, self.build_partition_query(limit), limit).await;
        }
        let recent_keys = fetch_keys(db, self.build_window_query(), limit).await?;
        if recent_keys.len() as i64 == limit {
            return Ok(recent_keys);
        }
        fetch_keys(db, self.build_text_query(), limit).await
    }

    /// Whether the other filters leave few enough events to test each one's words.
    async fn has_few_candidates(&self, db: &mut PgConnection) -> Result<bool> {
        let mut sql = Sql::new("SELECT true FROM ");
        self.push_partition_scan(&mut sql);
        sql.push(" ORDER BY at DESC, id DESC OFFSET 0) event LIMIT 1 OFFSET ").push_bind(MAX_SCAN_COUNT);
        Ok(sql.build().persistent(false).fetch_optional(db).await?.is_none())
    }

    /// Tests the newest events, which fill a page if the words are common.
    fn build_window_query(&self) -> Sql {
        let mut sql = Sql::new(
            "SELECT at, id FROM (SELECT at, id, chain_id, record_type, record_id, action, user_id, restriction,
             search_terms FROM audit_events WHERE organization_id = ",
        );
        sql.push_bind(self.organization_id);
        self.push_time_conditions(&mut sql);
        sql.push(" ORDER BY at DESC, id DESC LIMIT ").push_bind(MAX_SCAN_COUNT).push(") event WHERE true");
        self.push_partition_condition(&mut sql);
        self.push_filter_conditions(&mut sql);
        self.push_text_filter(&mut sql);
        sql
    }

    /// Merges the newest matches of each partition, which its indexes hold in order.
    fn build_partition_query(&self, limit: i64) -> Sql {
        let mut sql = Sql::new("SELECT at, id FROM ");
        self.push_partition_scan(&mut sql);
        self.push_text_filter(&mut sql);
        sql.push(" ORDER BY at DESC, id DESC LIMIT ").push_bind(limit).push(") event");
        sql
    }

    /// Leaves the lateral subquery open.
    fn push_partition_scan(&self, sql: &mut Sql) {
        self.push_partitions(sql);
        sql.push(
            " AS partition (chain_id, record_type), LATERAL (SELECT at, id FROM audit_events
              WHERE chain_id = partition.chain_id AND record_type = partition.record_type",
        );
        self.push_time_conditions(sql);
        self.push_filter_conditions(sql);
    }

    /// `OFFSET 0` keeps the outer order from tempting the planner away from the text index.
    fn build_text_query(&self) -> Sql {
        let mut sql = Sql::new("SELECT at, id FROM (SELECT at, id, chain_id, record_type FROM audit_events");
        sql.push(" WHERE organization_id = ").push_bind(self.organization_id);
        self.push_time_conditions(&mut sql);
        self.push_filter_conditions(&mut sql);
        sql.push(" AND search_terms @@ ").push_bind(&self.text_query).push("::tsquery OFFSET 0) event WHERE true");
        self.push_partition_condition(&mut sql);
        sql
    }

    fn push_partitions(&self, sql: &mut Sql) {
        let chain_ids = collect_column(&self.partitions, |partition| partition.chain_id);
        let record_types = collect_column(&self.partitions, |partition| <&'static str>::from(partition.record_type));
        sql.push("unnest(").push_bind(chain_ids).push(", ").push_bind(record_types).push(")");
    }

    /// `IS TRUE` makes it a hashed filter rather than a join, which would lose the order of the rows.
    fn push_partition_condition(&self, sql: &mut Sql) {
        sql.push(" AND ((chain_id, record_type) IN (SELECT * FROM ");
        self.push_partitions(sql);
        sql.push(")) IS TRUE");
    }

    fn push_time_conditions(&self, sql: &mut Sql) {
        if let Some(start_time) = self.start_time {
            sql.push(" AND at >= ").push_bind(start_time);
        }
        if let Some((at, id)) = self.end_key {
            sql.push(" AND (at, id) < (").push_bind(at).push(", ").push_bind(id).push(")");
        }
    }

    fn push_filter_conditions(&self, sql: &mut Sql) {
        sql.push(" AND (restriction IS NULL OR restriction = ANY(").push_bind(&self.lifted_restrictions).push("))");
        if !self.hidden_record_ids.is_empty() {
            sql.push(" AND record_id <> ALL(").push_bind(&self.hidden_record_ids).push(")");
        }
        if let Some(user_id) = self.user_id {
            sql.push(" AND user_id = ").push_bind(user_id);
        }
        if let Some(action) = self.action {
            sql.push(" AND action = ").push_bind(<&str>::from(action));
        }
    }

    /// `IS TRUE` keeps the text index out of the plan.
    fn push_text_filter(&self, sql: &mut Sql) {
        if let Some(text_query) = &self.text_query {
            sql.push(" AND (search_terms @@ ").push_bind(text_query).push("::tsquery) IS TRUE");
        }
    }
}

async fn fetch_keys(db: &mut PgConnection, mut sql: Sql, limit: i64) -> Result<Vec<EventKey>> {
    sql.push(" ORDER BY at DESC, id DESC LIMIT ").push_bind(limit);
    // A cached statement would get a generic plan, which ignores the filters' values.
    sql.build_query_as().persistent(false).fetch_all(db).await
}
