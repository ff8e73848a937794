//! The sums behind every view: income and expenses, grouped, filtered and translated.
//!
//! Whole months come from `dimension_period_totals` when at most one dimension of the lines matters, and otherwise
//! from `account_sums`. The days of a partial month come from the journal lines.

use chrono::Days;
use ledgerspan_domain::{
    account::Dimension,
    calendar::{DateRange, Month},
    profitability::Figures,
};
use ledgerspan_financials::statements::Timeline;
use ledgerspan_platform::{bulk_decimal::BulkDecimal, database::collect_column};
use rust_decimal::Decimal;
use sqlx::{PgConnection, Postgres, QueryBuilder, Row, postgres::PgRow};
use uuid::Uuid;

use super::{account_sums::sum_account_lines, dimension::Field, line_set::LineSet, rates::MonthlyRate};

/// Enough that the error over all rows stays far below a minor unit.
const TRANSLATED_DECIMAL_COUNT: u32 = 10;

/// Sums are always by entity as well.
#[derive(Clone, Copy, Default)]
pub struct Grouping {
    pub row: Option<Field>,
    pub column: Option<Field>,
    pub is_by_account: bool,
    pub is_monthly: bool,
    /// Whether to read `quantity` and `priced_revenue`.
    pub has_quantities: bool,
}

impl Grouping {
    pub fn by_row(field: Field) -> Self {
        Self { row: Some(field), ..Self::default() }
    }

    pub fn by_account() -> Self {
        Self { is_by_account: true, ..Self::default() }
    }

    /// The five keys of a `Sum`, from a relation with the columns of `format_columns`.
    pub fn format_keys(self) -> String {
        let month = if self.is_monthly { "month" } else { "NULL::date" };
        let ids =
            [(self.row.is_some(), "row_id"), (self.column.is_some(), "column_id"), (self.is_by_account, "account_id")];
        format!("entity_id, {month}, {}", ids.map(|(is_key, name)| if is_key { name } else { "NULL::uuid" }).join(", "))
    }
}

pub struct Sum {
    pub entity_id: Uuid,
    pub month: Option<Month>,
    pub row_id: Option<Uuid>,
    pub column_id: Option<Uuid>,
    pub account_id: Option<Uuid>,
    pub figures: Figures,
    /// Units sold, net of returns.
    pub quantity: Decimal,
    /// The revenue of the lines that have a quantity.
    pub priced_revenue: Decimal,
}

impl Sum {
    /// `row` starts with the columns of `Grouping::format_keys`.
    pub fn from_keys(row: &PgRow, figures: Figures) -> sqlx::Result<Self> {
        Ok(Self {
            entity_id: row.try_get(0)?,
            month: row.try_get(1)?,
            row_id: row.try_get(2)?,
            column_id: row.try_get(3)?,
            account_id: row.try_get(4)?,
            figures,
            quantity: Decimal::ZERO,
            priced_revenue: Decimal::ZERO,
        })
    }

    /// Integers compare faster than the bytes of an ID, in the same order.
    fn get_key(&self) -> (u128, Option<Month>, [Option<u128>; 3]) {
        let ids = [self.row_id, self.column_id, self.account_id].map(|id| id.map(|id| id.as_u128()));
        (self.entity_id.as_u128(), self.month, ids)
    }
}

/// Ordered by entity and month. Amounts are multiplied by `rates` where it has their entity and month, and not rounded.
pub async fn sum_lines(
    db: &mut PgConnection,
    lines: &LineSet,
    grouping: Grouping,
    rates: &[MonthlyRate],
) -> sqlx::Result<Vec<Sum>> {
    let mut sums = Vec::new();
    for range in Timeline::new(&[lines.range]).partial_ranges {
        sums.extend(sum_amounts(db, &LineSet { range, ..lines.clone() }, None, grouping, rates).await?);
    }
    let range = get_whole_months(lines.range);
    if range.from <= range.to {
        let lines = LineSet { range, ..lines.clone() };
        sums.append(&mut match find_summary_dimension(&lines, grouping) {
            None if !grouping.has_quantities => sum_account_lines(db, &lines, grouping, rates).await?,
            summary => sum_amounts(db, &lines, summary, grouping, rates).await?,
        });
    }
    Ok(merge_sums(sums))
}

/// Ends before it starts when `range` has no whole month.
fn get_whole_months(range: DateRange) -> DateRange {
    DateRange {
        from: Month::containing(range.from - Days::new(1)).add_months(1).first_day(),
        to: Month::containing(range.to + Days::new(1)).add_months(-1).last_day(),
    }
}

/// Sorts `sums`, and adds up those with the same keys.
pub fn merge_sums(mut sums: Vec<Sum>) -> Vec<Sum> {
    sums.sort_by_cached_key(Sum::get_key);
    sums.dedup_by(|sum, kept| {
        let is_duplicate = sum.get_key() == kept.get_key();
        if is_duplicate {
            kept.figures += sum.figures;
            kept.quantity += sum.quantity;
            kept.priced_revenue += sum.priced_revenue;
        }
        is_duplicate
    });
    sums
}

/// Reads the summary of the dimension `summary`, or without one the lines.
async fn sum_amounts(
    db: &mut PgConnection,
    lines: &LineSet,
    summary: Option<Dimension>,
    grouping: Grouping,
    rates: &[MonthlyRate],
) -> sqlx::Result<Vec<Sum>> {
    let mut sums =
        Vec::from(["revenue", "cost_of_sales", "other_costs"].map(|column| format_translated_sum(column, rates)));
    if grouping.has_quantities {
        sums.extend(["sum(quantity)".to_owned(), format_translated_sum("priced_revenue", rates)]);
    }
    let mut sql = QueryBuilder::new(format!("SELECT {}, {} FROM (", grouping.format_keys(), sums.join(", ")));
    match summary {
        Some(dimension) => push_summary_amounts(&mut sql, lines, dimension, grouping),
        None => push_line_amounts(&mut sql, lines, grouping),
    }
    sql.push(") amount");
    if !rates.is_empty() {
        push_rates(&mut sql, rates);
    }
    sql.push(" GROUP BY 1, 2, 3, 4, 5");
    // The best plan depends on the dates and filters, so no generic plan is kept.
    sql.build().persistent(false).try_map(|row| read_sum(&row, grouping)).fetch_all(db).await
}

/// With `rates`, the query needs `push_rates`.
pub fn format_translated_sum(column: &str, rates: &[MonthlyRate]) -> String {
    match rates {
        [] => format!("sum({column})"),
        _ => format!("round(sum(coalesce({column} * rate, {column})), {TRANSLATED_DECIMAL_COUNT})"),
    }
}

/// Joins `rate` to a relation that has `entity_id` and `month`.
pub fn push_rates(sql: &mut QueryBuilder<Postgres>, rates: &[MonthlyRate]) {
    sql.push(" LEFT JOIN unnest(").push_bind(collect_column(rates, |rate| rate.entity_id));
    sql.push(", ").push_bind(collect_column(rates, |rate| rate.month.first_day()));
    sql.push(", ").push_bind(collect_column(rates, |rate| rate.rate));
    sql.push(") rates (entity_id, month, rate) USING (entity_id, month)");
}

fn read_sum(row: &PgRow, grouping: Grouping) -> sqlx::Result<Sum> {
    let get_amount = |index: usize| row.try_get(index).map(|BulkDecimal(amount)| amount);
    let (revenue, cost_of_sales, other_costs) = (get_amount(5)?, get_amount(6)?, get_amount(7)?);
    let mut sum = Sum::from_keys(row, Figures { revenue, cost_of_sales, other_costs, overhead: Decimal::ZERO })?;
    if grouping.has_quantities {
        (sum.quantity, sum.priced_revenue) = (get_amount(8)?, get_amount(9)?);
    }
    Ok(sum)
}

/// The dimension whose summary can answer the query, if there is one.
fn find_summary_dimension(lines: &LineSet, grouping: Grouping) -> Option<Dimension> {
    let condition_fields = lines.conditions.iter().map(|condition| condition.field);
    let all_fields = condition_fields
        .chain(grouping.row)
        .chain(grouping.column)
        .chain(grouping.is_by_account.then_some(Field::Account));
    let mut fields = all_fields.filter(|field| *field != Field::Entity);
    match fields.next() {
        // Every summary adds up to all lines, and that of classes has the fewest rows.
        None => Some(Dimension::Class),
        Some(first @ Field::Dimension(dimension)) if fields.all(|field| field == first) => Some(dimension),
        Some(_) => None,
    }
}

/// `lines.range` is whole months.
fn push_summary_amounts(sql: &mut QueryBuilder<Postgres>, lines: &LineSet, dimension: Dimension, grouping: Grouping) {
    let get_summary_column = |field: Field| if field == Field::Entity { "entity_id" } else { "value_id" };
    sql.push(format_columns(grouping, get_summary_column));
    sql.push(", priced_revenue, NULL::uuid AS account_id FROM dimension_period_totals WHERE entity_id = ANY(")
        .push_bind(lines.entity_ids.clone());
    sql.push(") AND dimension = ").push_bind(dimension);
    sql.push(" AND month BETWEEN ").push_bind(lines.range.from).push(" AND ").push_bind(lines.range.to);
    lines.push_elimination(sql);
    for condition in &lines.conditions {
        condition.push_sql(sql, get_summary_column(condition.field));
    }
}

fn push_line_amounts(sql: &mut QueryBuilder<Postgres>, lines: &LineSet, grouping: Grouping) {
    sql.push(format_columns(grouping, Field::get_column_name));
    sql.push(", CASE WHEN quantity <> 0 THEN revenue ELSE 0 END AS priced_revenue, account_id FROM profit_lines");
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

/// Each sum's `quantity` is the hours of its Job labor lines. A credit, such as a reversal, takes its hours back.
pub async fn sum_labor_hours(db: &mut PgConnection, lines: &LineSet, grouping: Grouping) -> sqlx::Result<Vec<Sum>> {
    let [row, column] = [grouping.row, grouping.column].map(|field| field.map_or("NULL::uuid", Field::get_column_name));
    let mut sql = QueryBuilder::new(format!(
        "SELECT {}, 0.0, 0.0, 0.0, sum(hours), 0.0 FROM (
             SELECT entity_id, date_trunc('month', date::timestamp)::date AS month, {row} AS row_id,
                 {column} AS column_id, account_id, sign(base_amount) * quantity AS hours
             FROM journal_lines",
        grouping.format_keys()
    ));
    lines.push_where(&mut sql);
    sql.push(" AND quantity IS NOT NULL AND account_id IN (SELECT id FROM accounts WHERE system_role = 'job_labor'");
    sql.push(" AND entity_id = ANY(").push_bind(lines.entity_ids.clone()).push("))) labor GROUP BY 1, 2, 3, 4, 5");
    let grouping = Grouping { has_quantities: true, ..grouping };
    sql.build().persistent(false).try_map(|row| read_sum(&row, grouping)).fetch_all(db).await
}
