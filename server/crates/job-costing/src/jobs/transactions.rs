//! The income and expense lines of a job, newest first.

use chrono::NaiveDate;
use ledgerspan_books::ledger::{EntrySource, EntryStatus, format_entry_number};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{AccountingDate, PageQuery, RecordReference, define_page, split_page},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::{JobCategory, JobDetails};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct JobTransactionFilter {
    #[param(inline)]
    pub category: Option<JobCategory>,
}

/// One line, or a month's labor for a member without the cost rate permission.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobTransaction {
    id: Uuid,
    /// Absent on a monthly labor total, which is dated at the month's end.
    entry_id: Option<Uuid>,
    entry_label: Option<String>,
    entry_status: EntryStatus,
    source: EntrySource,
    source_id: Option<Uuid>,
    date: NaiveDate,
    account: RecordReference,
    category: JobCategory,
    memo: Option<String>,
    /// Whose time it is, for a member who may see everyone's time.
    member_name: Option<String>,
    /// On labor lines, and negative on a reversal. Absent on a monthly total, where it could disclose a cost rate.
    hours: Option<Decimal>,
    /// In the base currency. Both revenue and cost are positive.
    amount: Decimal,
}

define_page!(JobTransactionPage, JobTransaction);

struct TransactionRow {
    id: Uuid,
    entry_id: Option<Uuid>,
    entry_number: i64,
    line_number: i32,
    status: Option<EntryStatus>,
    source: Option<EntrySource>,
    source_id: Option<Uuid>,
    date: NaiveDate,
    account_id: Uuid,
    account_code: String,
    account_name: String,
    category: JobCategory,
    memo: Option<String>,
    member_name: Option<String>,
    quantity: Option<Decimal>,
    base_amount: Decimal,
}

pub async fn list_transactions(
    tx: &mut ReadTransaction,
    job: &JobDetails,
    filter: &JobTransactionFilter,
    page: &PageQuery,
) -> ApiResult<JobTransactionPage> {
    let rows = fetch_rows(tx, job, filter, page).await?;
    let (rows, next_cursor) = split_page(rows, page, |row| (row.date, row.entry_number, row.line_number))?;
    let items = rows.into_iter().map(|row| JobTransaction {
        id: row.id,
        entry_id: row.entry_id,
        entry_label: row.entry_id.map(|_| format_entry_number(row.entry_number)),
        entry_status: row.status.unwrap_or(EntryStatus::Posted),
        source: row.source.unwrap_or(EntrySource::Time),
        source_id: row.source_id,
        date: row.date,
        account: RecordReference { id: row.account_id, code: Some(row.account_code), name: row.account_name },
        category: row.category,
        memo: row.memo,
        member_name: row.member_name,
        hours: row.quantity.filter(|_| row.category == JobCategory::Labor).map(|hours| hours.normalize()),
        amount: job.currency.round(match row.category {
            JobCategory::Revenue => Decimal::ZERO - row.base_amount,
            _ => row.base_amount,
        }),
    });
    Ok(JobTransactionPage { items: items.collect(), next_cursor })
}

/// A monthly total has entry number 0, and its account's rank as the line number, so that the sort key stays unique.
async fn fetch_rows(
    tx: &mut ReadTransaction,
    job: &JobDetails,
    filter: &JobTransactionFilter,
    page: &PageQuery,
) -> ApiResult<Vec<TransactionRow>> {
    let access = tx.access();
    let cursor = page.decode_cursor::<(AccountingDate, i64, i32)>()?;
    let query = sqlx::query_as!(
        TransactionRow,
        r#"WITH shown_accounts AS (
               SELECT account.*, NOT $3 AND coalesce(account.system_role IN ('job_labor', 'labor_absorbed'), false) AS is_summarized
               FROM job_account_categories account JOIN accounts ON accounts.id = account.account_id
               WHERE accounts.entity_id = $2 AND ($5::text IS NULL OR category = $5)
           ), page AS MATERIALIZED (
               SELECT * FROM (
                   SELECT id, entry_id, entry_number, line_number, date, account_id, memo,
                       sign(base_amount) * quantity AS quantity, base_amount
                   FROM journal_lines
                   WHERE job_id = $1 AND date <= coalesce($6::date, 'infinity')
                       AND ($6 IS NULL OR (date, entry_number, line_number) < ($6, $7, $8))
                       -- IS TRUE keeps this a filter on the job's index scan by date, which stops at the limit.
                       AND (account_id IN (SELECT account_id FROM shown_accounts WHERE NOT is_summarized)) IS TRUE
                   ORDER BY date DESC, entry_number DESC, line_number DESC LIMIT $9
               ) lines
               UNION ALL
               SELECT md5(concat(month_end, account_id))::uuid, NULL, 0,
                   (row_number() OVER (PARTITION BY month_end ORDER BY account_id))::integer, month_end, account_id,
                   NULL, NULL, sum(base_amount)
               FROM journal_lines,
                   LATERAL (SELECT (date_trunc('month', date::timestamp) + interval '1 month -1 day')::date AS month_end) month
               WHERE NOT $3 AND job_id = $1
                   AND account_id = ANY(ARRAY(SELECT account_id FROM shown_accounts WHERE is_summarized))
               GROUP BY month_end, account_id
           )
           SELECT page.id AS "id!", page.entry_id, page.entry_number AS "entry_number!", page.line_number AS "line_number!",
                  entry.status AS "status?: EntryStatus", entry.source AS "source?: EntrySource", entry.source_id,
                  page.date AS "date!", page.account_id AS "account_id!", account.code AS "account_code!",
                  account.name AS "account_name!", account.category AS "category!: JobCategory",
                  coalesce(page.memo, entry.memo) AS memo, page.quantity, page.base_amount AS "base_amount!",
                  (SELECT coalesce(users.name, users.email) FROM time_entries JOIN users ON users.id = user_id
                   WHERE $4 AND time_entries.id = entry.source_id) AS member_name
           FROM page JOIN shown_accounts account USING (account_id)
           LEFT JOIN journal_entries entry ON entry.id = page.entry_id
           WHERE $6 IS NULL OR (page.date, page.entry_number, page.line_number) < ($6, $7, $8)
           ORDER BY page.date DESC, page.entry_number DESC, page.line_number DESC LIMIT $9"#,
        job.id,
        job.entity_id,
        access.has_permission(Permission::CostRatesView),
        access.has_permission(Permission::TimeView),
        filter.category as _,
        cursor.map(|(date, _, _)| *date),
        cursor.map(|(_, entry_number, _)| entry_number),
        cursor.map(|(_, _, line_number)| line_number),
        page.get_fetch_limit(),
    );
    Ok(query.fetch_all(tx.db()).await?)
}
