//! Sums that no summary holds, read from the lines' index by account.
//!
//! An account decides the figure that its lines add to. Reading the accounts of one figure together skips the lines
//! of the balance sheet, needs no join for each line, and keeps one sum for each group where `profit_lines` needs three.

use ledgerspan_domain::profitability::Figures;
use ledgerspan_platform::bulk_decimal::BulkDecimal;
use rust_decimal::Decimal;
use sqlx::{PgConnection, Postgres, QueryBuilder, Row, postgres::PgRow};

use super::{
    dimension::Field,
    line_set::LineSet,
    rates::MonthlyRate,
    sums::{Grouping, Sum, format_translated_sum, push_rates},
};

/// `lines.range` is whole months. The index has no quantities. Several sums can have the same keys.
pub async fn sum_account_lines(
    db: &mut PgConnection,
    lines: &LineSet,
    grouping: Grouping,
    rates: &[MonthlyRate],
) -> sqlx::Result<Vec<Sum>> {
    let amount = if rates.is_empty() { "amount".to_owned() } else { format_translated_sum("amount", rates) };
    let mut sql = QueryBuilder::new(format!("SELECT {}, figure, {amount} FROM (", grouping.format_keys()));
    push_account_groups(&mut sql, lines, grouping);
    sql.push(") account_group CROSS JOIN LATERAL (");
    push_group_amounts(&mut sql, lines, Grouping { is_monthly: grouping.is_monthly || !rates.is_empty(), ..grouping });
    sql.push(") line_group");
    if !rates.is_empty() {
        push_rates(&mut sql, rates);
        sql.push(" GROUP BY 1, 2, 3, 4, 5, 6");
    }
    // The best index depends on the filters, so no generic plan is kept.
    sql.build().persistent(false).try_map(|row| read_sum(&row)).fetch_all(db).await
}

fn is_account_field(field: Field) -> bool {
    matches!(field, Field::Entity | Field::Account)
}

fn push_account_groups(sql: &mut QueryBuilder<Postgres>, lines: &LineSet, grouping: Grouping) {
    let account = if grouping.is_by_account { "account_id" } else { "NULL::uuid" };
    sql.push(format!(
        "SELECT entity_id, {account} AS account_id, array_agg(account_id) AS account_ids,
             CASE category WHEN 'revenue' THEN 0 WHEN 'expenses' THEN 2 ELSE 1 END AS figure
         FROM job_account_categories JOIN accounts ON accounts.id = account_id WHERE entity_id = ANY("
    ));
    sql.push_bind(lines.entity_ids.clone()).push(")");
    for condition in lines.conditions.iter().filter(|condition| is_account_field(condition.field)) {
        condition.push_sql(sql, condition.field.get_column_name());
    }
    sql.push(" GROUP BY 1, 2, 4");
}

fn push_group_amounts(sql: &mut QueryBuilder<Postgres>, lines: &LineSet, grouping: Grouping) {
    let month = if grouping.is_monthly { "date_trunc('month', date::timestamp)::date" } else { "NULL::date" };
    let [row, column] = [grouping.row, grouping.column].map(|field| match field {
        Some(Field::Entity) => "account_group.entity_id",
        field => field.map_or("NULL::uuid", Field::get_column_name),
    });
    let is_key = [grouping.is_monthly, grouping.row.is_some(), grouping.column.is_some()];
    let keys: Vec<&str> =
        ["1", "2", "3"].into_iter().zip(is_key).filter_map(|(key, is_key)| is_key.then_some(key)).collect();
    sql.push(format!(
        "SELECT {month} AS month, {row} AS row_id, {column} AS column_id, sum(base_amount) AS amount
         FROM journal_lines WHERE journal_lines.account_id = ANY(account_ids) AND date BETWEEN "
    ));
    sql.push_bind(lines.range.from).push(" AND ").push_bind(lines.range.to);
    lines.push_elimination(sql);
    for condition in lines.conditions.iter().filter(|condition| !is_account_field(condition.field)) {
        condition.push_sql(sql, condition.field.get_column_name());
    }
    sql.push(if keys.is_empty() {
        " HAVING count(*) > 0".to_owned()
    } else {
        format!(" GROUP BY {}", keys.join(", "))
    });
}

fn read_sum(row: &PgRow) -> sqlx::Result<Sum> {
    let BulkDecimal(amount) = row.try_get(6)?;
    let figures = match row.try_get::<i32, _>(5)? {
        0 => Figures { revenue: Decimal::ZERO - amount, ..Figures::default() },
        1 => Figures { cost_of_sales: amount, ..Figures::default() },
        _ => Figures { other_costs: amount, ..Figures::default() },
    };
    Sum::from_keys(row, figures)
}
