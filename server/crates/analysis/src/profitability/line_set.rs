//! A selection of journal lines, and its SQL.

use chrono::Days;
use ledgerspan_domain::calendar::{DateRange, Month};
use ledgerspan_financials::statements::has_intercompany_lines;
use ledgerspan_platform::{access::Permission, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use sqlx::{Postgres, QueryBuilder};
use uuid::Uuid;

use super::dimension::Field;

/// Passes the lines whose `field` is one of `ids`.
#[derive(Clone)]
pub struct Condition {
    pub field: Field,
    pub ids: Vec<Uuid>,
    pub matches_null: bool,
}

impl Condition {
    pub fn new(field: Field, ids: Vec<Uuid>) -> Self {
        Self { field, ids, matches_null: false }
    }

    pub fn push_sql(&self, sql: &mut QueryBuilder<Postgres>, column: &str) {
        sql.push(format!(" AND ({column} = ANY(")).push_bind(self.ids.clone()).push(")");
        sql.push(if self.matches_null { format!(" OR {column} IS NULL)") } else { ")".to_owned() });
    }
}

/// The journal lines to read.
#[derive(Clone)]
pub struct LineSet {
    pub entity_ids: Vec<Uuid>,
    pub range: DateRange,
    pub conditions: Vec<Condition>,
    /// Counts time postings on the first of their month, because one day's labor can be one person's cost.
    pub hides_labor_dates: bool,
    /// Lines with one of these as their counterparty are left out, as the consolidated statements eliminate them.
    pub eliminated_entity_ids: Vec<Uuid>,
}

impl LineSet {
    pub async fn select(
        tx: &mut ReadTransaction,
        scope: &ReportScope,
        range: DateRange,
        conditions: Vec<Condition>,
    ) -> ApiResult<Self> {
        let entity_ids = scope.list_entity_ids();
        let eliminated_entity_ids =
            if has_intercompany_lines(tx, scope).await? { entity_ids.clone() } else { Vec::new() };
        let hides_labor_dates = !tx.access().has_permission(Permission::CostRatesView);
        Ok(Self { entity_ids, range, conditions, hides_labor_dates, eliminated_entity_ids })
    }

    pub fn with_conditions(&self, conditions: impl IntoIterator<Item = Condition>) -> Self {
        let mut lines = self.clone();
        lines.conditions.extend(conditions);
        lines
    }

    /// Appends the `WHERE` clause for a relation with the columns of `journal_lines`.
    pub fn push_where(&self, sql: &mut QueryBuilder<Postgres>) {
        // An equality lets PostgreSQL drop the entity from join and grouping keys.
        match self.entity_ids[..] {
            [entity_id] => sql.push(" WHERE entity_id = ").push_bind(entity_id),
            _ => sql.push(" WHERE entity_id = ANY(").push_bind(self.entity_ids.clone()).push(")"),
        };
        self.push_dates(sql);
        self.push_elimination(sql);
        for condition in &self.conditions {
            condition.push_sql(sql, condition.field.get_column_name());
        }
    }

    /// Appends a condition for a relation with `counterparty_entity_id`.
    pub fn push_elimination(&self, sql: &mut QueryBuilder<Postgres>) {
        if !self.eliminated_entity_ids.is_empty() {
            sql.push(" AND (counterparty_entity_id IS NULL OR counterparty_entity_id <> ALL(");
            sql.push_bind(self.eliminated_entity_ids.clone()).push("))");
        }
    }

    fn push_dates(&self, sql: &mut QueryBuilder<Postgres>) {
        let DateRange { from, to } = self.range;
        let labor_from = Month::containing(from - Days::new(1)).add_months(1).first_day();
        let labor_to = Month::containing(to).last_day();
        if !self.hides_labor_dates || (labor_from, labor_to) == (from, to) {
            sql.push(" AND date BETWEEN ").push_bind(from).push(" AND ").push_bind(to);
            return;
        }
        sql.push(" AND date BETWEEN ").push_bind(from).push(" AND ").push_bind(labor_to);
        sql.push(" AND CASE WHEN account_id IN (SELECT id FROM accounts WHERE entity_id = ANY(");
        sql.push_bind(self.entity_ids.clone()).push(") AND system_role IN ('job_labor', 'labor_absorbed'))");
        sql.push(" AND (SELECT source FROM journal_entries posting WHERE posting.id = entry_id) = 'time'");
        sql.push(" THEN date >= ").push_bind(labor_from).push(" ELSE date <= ").push_bind(to).push(" END");
    }
}
