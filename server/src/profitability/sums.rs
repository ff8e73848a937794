//! The one query behind every view: income and expenses, grouped, filtered and translated.
//!
//! It reads whole months from `dimension_period_totals` when at most one dimension of the lines matters, and
//! everything else from the covering indexes of the journal lines.

use chrono::Days;
use ledgerspan_domain::{
    account::Dimension,
    calendar::{DateRange, Month},
    profitability::Figures,
};
use rust_decimal::Decimal;
use sqlx::{PgConnection, Postgres, QueryBuilder, Row, postgres::PgRow};
use uuid::Uuid;

use super::{dimension::Field, rates::MonthlyRate};
use crate::{
    access::{Access, Permission},
    database::collect_column,
    statements::Timeline,
};

/// Enough that the error over all rows stays far below a minor unit.
const TRANSLATED_DECIMAL_COUNT: u32 = 10;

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

    fn push_sql(&self, sql: &mut QueryBuilder<Postgres>, column: &str) {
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
}

impl LineSet {
    pub fn new(access: &Access, entity_ids: Vec<Uuid>, range: DateRange, conditions: Vec<Condition>) -> Self {
        Self { entity_ids, range, conditions, hides_labor_dates: !access.has_permission(Permission::CostRatesView) }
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
        for condition in &self.conditions {
            condition.push_sql(sql, condition.field.get_column_name());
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

/// Sums are always by entity as well.
#[derive(Clone, Copy, Default)]
pub struct Grouping {
    pub row: Option<Field>,
    pub column: Option<Field>,
    pub is_monthly: bool,
    /// Whether to read `quantity` and `priced_revenue`.
    pub has_quantities: bool,
}

impl Grouping {
    pub fn by_row(field: Field) -> Self {
        Self { row: Some(field), ..Self::default() }
    }
}

pub struct Sum {
    pub entity_id: Uuid,
    pub month: Option<Month>,
    pub row_id: Option<Uuid>,
    pub column_id: Option<Uuid>,
    pub figures: Figures,
    /// Units sold, net of returns.
    pub quantity: Decimal,
    /// The revenue of the lines that have a quantity.
    pub priced_revenue: Decimal,
}

/// Ordered by entity and month. Amounts are multiplied by `rates` where it has their entity and month, and not rounded.
pub async fn sum_lines(
    db: &mut PgConnection,
    lines: &LineSet,
    grouping: Grouping,
    rates: &[MonthlyRate],
) -> sqlx::Result<Vec<Sum>> {
    let translate = |column: &str| match rates {
        [] => format!("sum({column})"),
        _ => format!("round(sum(coalesce({column} * rate, {column})), {TRANSLATED_DECIMAL_COUNT})"),
    };
    let mut sums = Vec::from(["revenue", "cost_of_sales", "other_costs"].map(translate));
    if grouping.has_quantities {
        sums.extend(["sum(quantity)".to_owned(), translate("priced_revenue")]);
    }
    let month = if grouping.is_monthly { "month" } else { "NULL::date" };
    let [row, column] = [(grouping.row, "row_id"), (grouping.column, "column_id")]
        .map(|(field, name)| field.map_or("NULL::uuid", |_| name));

    let mut sql = QueryBuilder::new(format!("SELECT entity_id, {month}, {row}, {column}, {} FROM (", sums.join(", ")));
    push_amounts(&mut sql, lines, grouping);
    sql.push(") amount");
    if !rates.is_empty() {
        sql.push(" LEFT JOIN unnest(").push_bind(collect_column(rates, |rate| rate.entity_id));
        sql.push(", ").push_bind(collect_column(rates, |rate| rate.month.first_day()));
        sql.push(", ").push_bind(collect_column(rates, |rate| rate.rate));
        sql.push(") rates (entity_id, month, rate) USING (entity_id, month)");
    }
    sql.push(" GROUP BY 1, 2, 3, 4");

    if grouping.column.is_some() {
        // PostgreSQL expects nearly a group per line, and with its default memory would sort the lines on disk.
        // It also underrates the numeric sums, and so would leave its parallel workers unused.
        let settings =
            "SET LOCAL work_mem = '32MB'; SET LOCAL parallel_tuple_cost = 0; SET LOCAL parallel_setup_cost = 100";
        sqlx::raw_sql(settings).execute(&mut *db).await?;
    }
    // The best plan depends on the dates and filters, so no generic plan is kept.
    let query = sql.build().persistent(false).try_map(|row| read_sum(&row, grouping));
    let mut sums = query.fetch_all(db).await?;
    sums.sort_unstable_by_key(|sum| (sum.entity_id, sum.month, sum.row_id, sum.column_id));
    Ok(sums)
}

fn read_sum(row: &PgRow, grouping: Grouping) -> sqlx::Result<Sum> {
    let read_optional = |index: usize| if grouping.has_quantities { row.try_get(index) } else { Ok(Decimal::ZERO) };
    Ok(Sum {
        entity_id: row.try_get(0)?,
        month: row.try_get(1)?,
        row_id: row.try_get(2)?,
        column_id: row.try_get(3)?,
        figures: Figures {
            revenue: row.try_get(4)?,
            cost_of_sales: row.try_get(5)?,
            other_costs: row.try_get(6)?,
            overhead: Decimal::ZERO,
        },
        quantity: read_optional(7)?,
        priced_revenue: read_optional(8)?,
    })
}

/// The dimension whose summary can answer the query, if there is one.
fn find_summary_dimension(lines: &LineSet, grouping: Grouping) -> Option<Dimension> {
    let condition_fields = lines.conditions.iter().map(|condition| condition.field);
    let all_fields = condition_fields.chain(grouping.row).chain(grouping.column);
    let mut fields = all_fields.filter(|field| *field != Field::Entity);
    match fields.next() {
        // Every summary adds up to all lines, and that of classes has the fewest rows.
        None => Some(Dimension::Class),
        Some(first @ Field::Dimension(dimension)) if fields.all(|field| field == first) => Some(dimension),
        Some(_) => None,
    }
}

fn push_amounts(sql: &mut QueryBuilder<Postgres>, lines: &LineSet, grouping: Grouping) {
    let Some(dimension) = find_summary_dimension(lines, grouping) else {
        return push_line_amounts(sql, lines, grouping);
    };
    let get_summary_column = |field: Field| if field == Field::Entity { "entity_id" } else { "value_id" };
    let timeline = Timeline::new(&[lines.range]);
    sql.push(format_columns(grouping, get_summary_column));
    sql.push(", priced_revenue FROM dimension_period_totals WHERE entity_id = ANY(")
        .push_bind(lines.entity_ids.clone());
    sql.push(") AND dimension = ").push_bind(dimension);
    sql.push(" AND month BETWEEN ").push_bind(lines.range.from).push(" AND ").push_bind(lines.range.to);
    sql.push(" AND month <> ALL(").push_bind(timeline.partial_months).push(")");
    for condition in &lines.conditions {
        condition.push_sql(sql, get_summary_column(condition.field));
    }
    for range in timeline.partial_ranges {
        sql.push(" UNION ALL ");
        push_line_amounts(sql, &LineSet { range, ..lines.clone() }, grouping);
    }
}

fn push_line_amounts(sql: &mut QueryBuilder<Postgres>, lines: &LineSet, grouping: Grouping) {
    sql.push(format_columns(grouping, Field::get_column_name));
    sql.push(", CASE WHEN quantity <> 0 THEN revenue ELSE 0 END AS priced_revenue FROM profit_lines");
    lines.push_where(sql);
}

/// The columns that the summary and the lines have in common.
fn format_columns(grouping: Grouping, get_column_name: impl Fn(Field) -> &'static str) -> String {
    let [row, column] = [grouping.row, grouping.column].map(|field| field.map_or("NULL::uuid", &get_column_name));
    format!(
        "SELECT entity_id, month, {row} AS row_id, {column} AS column_id, revenue,
             cost_of_sales + labor AS cost_of_sales, other_costs, quantity"
    )
}

pub struct LaborHours {
    pub entity_id: Uuid,
    pub month: Option<Month>,
    pub row_id: Option<Uuid>,
    pub hours: Decimal,
}

/// The quantities of the Job labor lines. A credit, such as a reversal, takes its hours back.
pub async fn sum_labor_hours(
    db: &mut PgConnection,
    lines: &LineSet,
    row: Field,
    is_monthly: bool,
) -> sqlx::Result<Vec<LaborHours>> {
    let month = if is_monthly { "date_trunc('month', date::timestamp)::date" } else { "NULL::date" };
    let mut sql = QueryBuilder::new(format!(
        "SELECT entity_id, {month}, {}, sum(sign(base_amount) * quantity) FROM journal_lines",
        row.get_column_name()
    ));
    lines.push_where(&mut sql);
    sql.push(" AND quantity IS NOT NULL AND account_id IN (SELECT id FROM accounts WHERE system_role = 'job_labor'");
    sql.push(" AND entity_id = ANY(").push_bind(lines.entity_ids.clone()).push(")) GROUP BY 1, 2, 3");
    let rows = sql.build_query_as().persistent(false).fetch_all(db).await?.into_iter();
    Ok(rows.map(|(entity_id, month, row_id, hours)| LaborHours { entity_id, month, row_id, hours }).collect())
}
