//! The parts of an entity's ledger that no posting event's digest covers. Each check is one statement, so postings
//! made meanwhile cannot disturb it.

use ledgerspan_books::ledger::format_entry_number;
use sqlx::{PgConnection, Result};
use uuid::Uuid;

use super::problem::{AuditProblemKind, Problem};

pub async fn check_ledger(db: &mut PgConnection, entity_id: Uuid) -> Result<Option<Problem>> {
    if let Some(problem) = check_void_statuses(db, entity_id).await? {
        return Ok(Some(problem));
    }
    if let Some(problem) = check_lines(db, entity_id).await? {
        return Ok(Some(problem));
    }
    check_earnings(db, entity_id).await
}

/// An entry is void if and only if an event voided it.
async fn check_void_statuses(db: &mut PgConnection, entity_id: Uuid) -> Result<Option<Problem>> {
    let number = sqlx::query_scalar!(
        "SELECT min(number) FROM journal_entries WHERE id IN (
             SELECT coalesce(entry.id, event.record_id)
             FROM (SELECT id FROM journal_entries WHERE entity_id = $1 AND status = 'void') entry
             FULL JOIN (
                 SELECT record_id FROM audit_events WHERE chain_id = $1 AND record_type = 'journal_entry' AND action = 'void'
             ) event ON event.record_id = entry.id
             WHERE entry.id IS NULL OR event.record_id IS NULL
         )",
        entity_id,
    )
    .fetch_one(db)
    .await?;
    Ok(number.map(|number| Problem::new(AuditProblemKind::EntryAltered).with_entry(format_entry_number(number))))
}

/// Compares the lines with their entries' line counts, and with the monthly account totals that statements read.
async fn check_lines(db: &mut PgConnection, entity_id: Uuid) -> Result<Option<Problem>> {
    let months = sqlx::query!(
        "WITH lines AS (
             SELECT month, account_id, counterparty_entity_id, sum(debit) AS debit, sum(credit) AS credit, count(*)
             FROM account_lines WHERE entity_id = $1 GROUP BY 1, 2, 3
         ), counts AS (
             SELECT month, count FROM lines
             UNION ALL SELECT date - extract(day FROM date)::integer + 1, -sum(line_count)
             FROM journal_entries WHERE entity_id = $1 AND status <> 'draft' GROUP BY date
         ), amounts AS (
             SELECT month, account_id, counterparty_entity_id, debit, credit FROM lines
             UNION ALL SELECT month, account_id, counterparty_entity_id, -debit, -credit
             FROM account_period_totals WHERE entity_id = $1
         )
         SELECT (SELECT month FROM counts GROUP BY month HAVING sum(count) <> 0 ORDER BY month LIMIT 1) AS with_added_lines,
                (SELECT month FROM amounts GROUP BY month, account_id, counterparty_entity_id
                 HAVING sum(debit) <> 0 OR sum(credit) <> 0 ORDER BY month LIMIT 1) AS with_altered_totals",
        entity_id,
    )
    .fetch_one(db)
    .await?;
    let build_problem = |kind, month| Some(Problem { month: Some(month?), ..Problem::new(kind) });
    Ok(build_problem(AuditProblemKind::LinesAdded, months.with_added_lines)
        .or(build_problem(AuditProblemKind::TotalsAltered, months.with_altered_totals)))
}

/// The Balance Sheet reads earnings from the summary by class, which must agree with the account totals. This also
/// finds an account whose type was changed into or out of income or expense.
async fn check_earnings(db: &mut PgConnection, entity_id: Uuid) -> Result<Option<Problem>> {
    let month = sqlx::query_scalar!(
        r#"SELECT month AS "month!" FROM (
               SELECT month, CASE WHEN type = 'income' THEN credit - debit ELSE 0 END AS income,
                      CASE WHEN type = 'expense' THEN debit - credit ELSE 0 END AS expenses
               FROM account_period_totals total JOIN accounts account ON account.id = total.account_id
               WHERE total.entity_id = $1
               UNION ALL SELECT month, -revenue, -(cost_of_sales + labor + other_costs)
               FROM dimension_period_totals WHERE entity_id = $1 AND dimension = 'class'
           ) amounts
           GROUP BY month HAVING sum(income) <> 0 OR sum(expenses) <> 0 ORDER BY month LIMIT 1"#,
        entity_id,
    )
    .fetch_optional(db)
    .await?;
    Ok(month.map(|month| Problem { month: Some(month), ..Problem::new(AuditProblemKind::TotalsAltered) }))
}

/// Names the first posted entry that has no posting event.
pub async fn describe_added_entry(db: &mut PgConnection, entity_id: Uuid) -> Result<Problem> {
    let number = sqlx::query_scalar!(
        "SELECT min(number) FROM journal_entries entry
         WHERE entity_id = $1 AND status <> 'draft' AND NOT EXISTS (
             SELECT FROM audit_events
             WHERE record_id = entry.id AND chain_id = $1 AND record_type = 'journal_entry' AND action = 'post'
         )",
        entity_id,
    )
    .fetch_one(db)
    .await?;
    Ok(Problem::new(AuditProblemKind::EntryAdded).with_entry(format_entry_number(number.unwrap_or_default())))
}
