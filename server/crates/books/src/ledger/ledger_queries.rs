//! The queries behind the account ledger.

use chrono::{Days, NaiveDate};
use ledgerspan_domain::{calendar::Month, currency::Currency};
use ledgerspan_platform::transaction::ReadTransaction;
use rust_decimal::Decimal;
use sqlx::Result;
use uuid::Uuid;

use super::{EntrySource, EntryStatus, LedgerPosition, account_ledger::LedgerQuery};

pub struct Turnover {
    pub debit: Decimal,
    pub credit: Decimal,
}

impl Turnover {
    pub fn get_balance(&self) -> Decimal {
        self.debit - self.credit
    }
}

pub struct LedgerRow {
    pub id: Uuid,
    pub entry_id: Option<Uuid>,
    pub date: NaiveDate,
    pub entry_number: i64,
    pub line_number: i32,
    pub status: EntryStatus,
    pub source: EntrySource,
    pub reference: Option<String>,
    pub memo: Option<String>,
    pub currency: Option<Currency>,
    pub amount: Decimal,
    pub fx_rate_date: Option<NaiveDate>,
    pub base_amount: Decimal,
    pub customer_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub product_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
}

impl LedgerRow {
    pub fn get_position(&self) -> LedgerPosition {
        LedgerPosition { date: self.date, entry_number: self.entry_number, line_number: self.line_number }
    }
}

/// The debits and credits of the matching lines from `first_date` up to and including `position`.
pub async fn sum_through(
    tx: &mut ReadTransaction,
    query: &LedgerQuery,
    first_date: NaiveDate,
    position: LedgerPosition,
) -> Result<Turnover> {
    // A whole month comes from the summary if none of its lines has a filtered dimension: all of them match, or none.
    let summary_start = Month::containing(first_date - Days::new(1)).add_months(1).first_day();
    let summary_end = summary_start.max(Month::containing(position.date).first_day());
    sqlx::query_as!(
        Turnover,
        r#"WITH months AS (
               SELECT month, sum(debit) AS debit, sum(credit) AS credit,
                   bit_or(dimension_flags) & get_dimension_flags($6, $7, $8, $9) <> 0 AS needs_lines
               FROM account_period_totals WHERE account_id = $1 AND month >= $10 AND month < $11 GROUP BY month
           ), part (first_date, last_date) AS (
               VALUES ($2::date, $10 - 1), ($11, $3::date)
               UNION ALL SELECT month, (month + interval '1 month -1 day')::date FROM months WHERE needs_lines
           )
           SELECT coalesce(sum(debit), 0) AS "debit!", coalesce(sum(credit), 0) AS "credit!" FROM (
               SELECT debit, credit FROM months
               WHERE NOT needs_lines AND matches_dimension(NULL, $6) AND matches_dimension(NULL, $7)
                   AND matches_dimension(NULL, $8) AND matches_dimension(NULL, $9)
               UNION ALL
               SELECT debit, credit FROM part, LATERAL (
                   SELECT sum(greatest(base_amount, 0)) AS debit, sum(greatest(-base_amount, 0)) AS credit
                   FROM journal_lines
                   WHERE account_id = $1 AND date BETWEEN part.first_date AND part.last_date
                       AND (date, entry_number, line_number) <= ($3, $4, $5)
                       AND matches_dimension(customer_id, $6) AND matches_dimension(job_id, $7)
                       AND matches_dimension(product_id, $8) AND matches_dimension(class_id, $9)
               ) lines
           ) amounts"#,
        query.account_id,
        first_date,
        position.date,
        position.entry_number,
        position.line_number,
        query.dimensions.customer_id,
        query.dimensions.job_id,
        query.dimensions.product_id,
        query.dimensions.class_id,
        summary_start,
        summary_end,
    )
    .fetch_one(tx.db())
    .await
}

pub async fn list_lines(
    tx: &mut ReadTransaction,
    query: &LedgerQuery,
    after: LedgerPosition,
    limit: i64,
) -> Result<Vec<LedgerRow>> {
    sqlx::query_as!(
        LedgerRow,
        r#"SELECT line.id, line.entry_id AS "entry_id?", line.date, line.entry_number, line.line_number,
                  entry.status AS "status: EntryStatus", entry.source AS "source: EntrySource", entry.reference,
                  coalesce(line.memo, entry.memo) AS memo, line.currency AS "currency?: Currency", line.amount,
                  line.fx_rate_date, line.base_amount, line.customer_id, line.job_id, line.product_id, line.class_id
           FROM (
               SELECT * FROM journal_lines
               WHERE account_id = $1 AND date <= $2 AND (date, entry_number, line_number) > ($3, $4, $5)
                   AND matches_dimension(customer_id, $6) AND matches_dimension(job_id, $7)
                   AND matches_dimension(product_id, $8) AND matches_dimension(class_id, $9)
               ORDER BY date, entry_number, line_number LIMIT $10
           ) line
           CROSS JOIN LATERAL (SELECT * FROM journal_entries WHERE id = line.entry_id LIMIT 1) entry
           ORDER BY line.date, line.entry_number, line.line_number"#,
        query.account_id,
        query.range.to,
        after.date,
        after.entry_number,
        after.line_number,
        query.dimensions.customer_id,
        query.dimensions.job_id,
        query.dimensions.product_id,
        query.dimensions.class_id,
        limit,
    )
    .fetch_all(tx.db())
    .await
}

/// One row for each job and month, dated at the month's end and numbered in order in place of an entry number.
pub async fn list_monthly_job_totals(tx: &mut ReadTransaction, query: &LedgerQuery) -> Result<Vec<LedgerRow>> {
    sqlx::query_as!(
        LedgerRow,
        r#"SELECT md5(concat(month_end, job_id))::uuid AS "id!", NULL::uuid AS entry_id, month_end AS "date!",
                  row_number() OVER (ORDER BY month_end, job_id) AS "entry_number!", 0 AS "line_number!",
                  'posted' AS "status!: EntryStatus", 'time' AS "source!: EntrySource", NULL AS reference,
                  'Labor for the month' AS memo, NULL AS "currency: Currency", sum(base_amount) AS "amount!",
                  NULL::date AS fx_rate_date, sum(base_amount) AS "base_amount!", NULL::uuid AS customer_id, job_id,
                  NULL::uuid AS product_id, NULL::uuid AS class_id
           FROM journal_lines,
               LATERAL (SELECT (date_trunc('month', date::timestamp) + interval '1 month -1 day')::date AS month_end) month
           WHERE account_id = $1 AND date BETWEEN $2 AND $3
               AND matches_dimension(customer_id, $4) AND matches_dimension(job_id, $5)
               AND matches_dimension(product_id, $6) AND matches_dimension(class_id, $7)
           GROUP BY month_end, job_id ORDER BY month_end, job_id"#,
        query.account_id,
        query.range.from,
        query.range.to,
        query.dimensions.customer_id,
        query.dimensions.job_id,
        query.dimensions.product_id,
        query.dimensions.class_id,
    )
    .fetch_all(tx.db())
    .await
}
