use std::collections::HashMap;

use ledgerspan_domain::calendar::{DateRange, Month};
use ledgerspan_platform::{
    database::collect_column,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::CellValue;

/// Base-currency amounts by account ID and month.
pub type MonthlyAmounts = HashMap<(Uuid, Month), Decimal>;

pub async fn load_cells(tx: &mut ReadTransaction, entity_id: Uuid, range: DateRange) -> sqlx::Result<MonthlyAmounts> {
    let rows = sqlx::query!(
        "SELECT account_id, month, amount FROM budget_cells WHERE entity_id = $1 AND month BETWEEN $2 AND $3",
        entity_id,
        range.from,
        range.to,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(rows.into_iter().map(|row| ((row.account_id, Month::containing(row.month)), row.amount)).collect())
}

/// Debits less credits.
pub async fn load_actuals(tx: &mut ReadTransaction, entity_id: Uuid, range: DateRange) -> sqlx::Result<MonthlyAmounts> {
    let rows = sqlx::query!(
        r#"SELECT account_id, month, sum(debit - credit) AS "amount!" FROM account_period_totals
           WHERE entity_id = $1 AND month BETWEEN $2 AND $3 GROUP BY account_id, month"#,
        entity_id,
        range.from,
        range.to,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(rows.into_iter().map(|row| ((row.account_id, Month::containing(row.month)), row.amount)).collect())
}

pub async fn load_commitments(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    range: DateRange,
) -> sqlx::Result<MonthlyAmounts> {
    let rows = sqlx::query!(
        r#"SELECT account_id AS "account_id!", min(date) AS "date!", sum(amount) AS "amount!" FROM commitments
           WHERE entity_id = $1 AND date BETWEEN $2 AND $3 GROUP BY account_id, date_trunc('month', date)"#,
        entity_id,
        range.from,
        range.to,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(rows.into_iter().map(|row| ((row.account_id, Month::containing(row.date)), row.amount)).collect())
}

pub async fn find_budget_id(tx: &mut ReadTransaction, entity_id: Uuid, year: i32) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM budgets WHERE entity_id = $1 AND year = $2", entity_id, year)
        .fetch_optional(tx.db())
        .await
}

pub async fn insert_budget(tx: &mut WriteTransaction, entity_id: Uuid, year: i32) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO budgets (id, organization_id, entity_id, year) VALUES ($1, $2, $3, $4) RETURNING id",
        Uuid::now_v7(),
        tx.organization_id(),
        entity_id,
        year,
    )
    .fetch_one(tx.db())
    .await
}

/// Deletes the cells without an amount, and inserts or updates the others.
pub async fn write_cells(tx: &mut WriteTransaction, entity_id: Uuid, cells: &[&CellValue<'_>]) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH input AS (
             SELECT * FROM unnest($3::uuid[], $4::date[], $5::numeric[]) AS input (account_id, month, amount)
         ), deleted AS (
             DELETE FROM budget_cells cell USING input
             WHERE cell.entity_id = $2 AND cell.account_id = input.account_id AND cell.month = input.month
                 AND input.amount IS NULL
         )
         INSERT INTO budget_cells (organization_id, entity_id, account_id, month, amount)
         SELECT $1, $2, account_id, month, amount FROM input WHERE amount IS NOT NULL
         ON CONFLICT (entity_id, month, account_id) DO UPDATE SET amount = excluded.amount",
        tx.organization_id(),
        entity_id,
        &collect_column(cells, |cell| cell.account.id),
        &collect_column(cells, |cell| cell.month.first_day()),
        collect_column(cells, |cell| cell.amount) as _,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}
