//! The SQL behind the statements.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_platform::bulk_decimal::BulkDecimal;
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{chart::Account, timeline::Timeline};

pub async fn list_accounts(
    db: &mut PgConnection,
    entity_ids: &[Uuid],
    uses_group_codes: bool,
) -> sqlx::Result<Vec<Account>> {
    sqlx::query_as!(
        Account,
        r#"SELECT id, entity_id, CASE WHEN $2 THEN coalesce(group_code, code) ELSE code END AS "code!",
                  $2 AND coalesce(group_code, code) <> code AS "is_mapped!", name, subtype AS "subtype: _", parent_id
           FROM accounts WHERE entity_id = ANY($1)"#,
        entity_ids,
        uses_group_codes,
    )
    .fetch_all(db)
    .await
}

/// Accounts to sum, as parallel arrays. Accounts with the same group index are summed together.
#[derive(Default)]
pub struct AccountGroups {
    account_ids: Vec<Uuid>,
    group_indexes: Vec<i32>,
}

impl AccountGroups {
    pub fn add_account(&mut self, account_id: Uuid, group_index: i32) {
        self.account_ids.push(account_id);
        self.group_indexes.push(group_index);
    }
}

/// Debits less credits of one group. `date` is a day of the segment or month that was summed.
pub struct GroupSum {
    pub group_index: i32,
    pub date: NaiveDate,
    pub amount: Decimal,
}

/// Sums each group over the whole months of each segment of `timeline`. It reads account by account, which suits a
/// small part of the chart. PostgreSQL collects arrays faster than it groups, so the months are added up here.
pub async fn sum_whole_months(
    db: &mut PgConnection,
    groups: &AccountGroups,
    timeline: &Timeline,
) -> sqlx::Result<Vec<GroupSum>> {
    if groups.account_ids.is_empty() {
        return Ok(Vec::new());
    }
    let query = sqlx::query!(
        r#"
        SELECT group_index AS "group_index!", months AS "months!: Vec<NaiveDate>", amounts AS "amounts!: Vec<BulkDecimal>"
        FROM unnest($1::uuid[], $2::integer[]) AS selected (account_id, group_index)
        JOIN LATERAL (
            SELECT array_agg(month) AS months, array_agg(debit - credit) AS amounts FROM account_period_totals
            WHERE account_id = selected.account_id AND month BETWEEN $3 AND $4 AND month <> ALL($5)
        ) totals ON months IS NOT NULL
        "#,
        &groups.account_ids,
        &groups.group_indexes,
        timeline.span.from,
        timeline.span.to,
        &timeline.partial_months as _,
    );
    let sums = query.fetch_all(db).await?.into_iter().flat_map(|row| {
        let group_index = row.group_index;
        let months = row.months.into_iter().zip(row.amounts);
        months.map(move |(date, BulkDecimal(amount))| GroupSum { group_index, date, amount })
    });
    Ok(merge_segments(sums.collect(), timeline))
}

/// Each whole month of `timeline` for each account. It reads the entities' summaries month by month, the order in which
/// they were written, which suits most of the chart.
pub async fn list_whole_months(
    db: &mut PgConnection,
    entity_ids: &[Uuid],
    groups: &AccountGroups,
    timeline: &Timeline,
) -> sqlx::Result<Vec<GroupSum>> {
    if groups.account_ids.is_empty() {
        return Ok(Vec::new());
    }
    let query = sqlx::query!(
        r#"
        SELECT month AS "month!", array_agg(account_id) AS "account_ids!", array_agg(debit - credit) AS "amounts!: Vec<BulkDecimal>"
        FROM account_period_totals WHERE entity_id = ANY($1) AND month BETWEEN $2 AND $3 AND month <> ALL($4)
        GROUP BY entity_id, month
        "#,
        entity_ids,
        timeline.span.from,
        timeline.span.to,
        &timeline.partial_months as _,
    );
    let group_indexes: HashMap<&Uuid, &i32> = groups.account_ids.iter().zip(&groups.group_indexes).collect();
    let mut sums = Vec::new();
    for row in query.fetch_all(db).await? {
        sums.extend(row.account_ids.iter().zip(row.amounts).filter_map(|(account_id, BulkDecimal(amount))| {
            Some(GroupSum { group_index: **group_indexes.get(account_id)?, date: row.month, amount })
        }));
    }
    Ok(sums)
}

/// Adds up the sums of each group within each segment of `timeline`, under the earliest of their dates.
pub fn merge_segments(mut sums: Vec<GroupSum>, timeline: &Timeline) -> Vec<GroupSum> {
    let get_key = |sum: &GroupSum| (sum.group_index, timeline.boundaries.partition_point(|start| *start <= sum.date));
    sums.sort_by_key(|sum| (sum.group_index, sum.date));
    sums.dedup_by(|sum, kept| {
        let is_duplicate = get_key(sum) == get_key(kept);
        if is_duplicate {
            kept.amount += sum.amount;
        }
        is_duplicate
    });
    sums
}

/// Sums each group over each needed part of the months that `timeline` divides.
pub async fn sum_partial_months(
    db: &mut PgConnection,
    groups: &AccountGroups,
    timeline: &Timeline,
) -> sqlx::Result<Vec<GroupSum>> {
    if timeline.partial_ranges.is_empty() || groups.account_ids.is_empty() {
        return Ok(Vec::new());
    }
    let (starts, ends): (Vec<_>, Vec<_>) = timeline.partial_ranges.iter().map(|part| (part.from, part.to)).unzip();
    sqlx::query_as!(
        GroupSum,
        r#"
        SELECT group_index AS "group_index!", part.start_date AS "date!", sum(line.amount) AS "amount!"
        FROM unnest($1::uuid[], $2::integer[]) AS selected (account_id, group_index)
        CROSS JOIN unnest($3::date[], $4::date[]) AS part (start_date, end_date)
        JOIN LATERAL (
            SELECT sum(base_amount) AS amount FROM journal_lines
            WHERE account_id = selected.account_id AND date BETWEEN part.start_date AND part.end_date
        ) line ON line.amount <> 0
        GROUP BY group_index, part.start_date
        "#,
        &groups.account_ids,
        &groups.group_indexes,
        &starts,
        &ends,
    )
    .fetch_all(db)
    .await
}

/// What to add to `sum_partial_months` so that time postings count on the first of their month. A posting's two lines
/// move together, so no subtotal changes.
pub async fn sum_labor_shifts(
    db: &mut PgConnection,
    groups: &AccountGroups,
    timeline: &Timeline,
) -> sqlx::Result<Vec<GroupSum>> {
    if timeline.partial_ranges.is_empty() {
        return Ok(Vec::new());
    }
    let (starts, ends): (Vec<_>, Vec<_>) = timeline.partial_ranges.iter().map(|part| (part.from, part.to)).unzip();
    sqlx::query_as!(
        GroupSum,
        r#"
        SELECT group_index AS "group_index!", start_date AS "date!",
            sum(base_amount * ((start_date = month)::integer - (line.date BETWEEN start_date AND end_date)::integer)) AS "amount!"
        FROM unnest($1::uuid[], $2::integer[]) AS selected (account_id, group_index)
        JOIN accounts ON accounts.id = selected.account_id AND system_role IN ('job_labor', 'labor_absorbed')
        CROSS JOIN (
            SELECT *, start_date - extract(day FROM start_date)::integer + 1 AS month
            FROM unnest($3::date[], $4::date[]) AS part (start_date, end_date)
        ) part
        JOIN journal_lines line
            ON line.account_id = accounts.id AND line.date >= month AND line.date < (month + interval '1 month')::date
        JOIN journal_entries entry ON entry.id = line.entry_id AND entry.source = 'time'
        GROUP BY group_index, start_date
        "#,
        &groups.account_ids,
        &groups.group_indexes,
        &starts,
        &ends,
    )
    .fetch_all(db)
    .await
}

/// An entity's income and expenses in one month, both as debits less credits.
pub struct MonthlyEarnings {
    pub entity_id: Uuid,
    pub month: NaiveDate,
    pub income: Decimal,
    pub expenses: Decimal,
}

/// Every dimension's summary adds up to all income and expenses. That of classes has the fewest rows: several times
/// fewer than the summary by account.
pub async fn sum_earnings_by_whole_month(
    db: &mut PgConnection,
    entity_ids: &[Uuid],
    timeline: &Timeline,
) -> sqlx::Result<Vec<MonthlyEarnings>> {
    sqlx::query_as!(
        MonthlyEarnings,
        r#"
        SELECT entity_id, month, -sum(revenue) AS "income!", sum(cost_of_sales + labor + other_costs) AS "expenses!"
        FROM dimension_period_totals
        WHERE entity_id = ANY($1) AND dimension = 'class' AND month BETWEEN $2 AND $3 AND month <> ALL($4)
        GROUP BY entity_id, month
        "#,
        entity_ids,
        timeline.span.from,
        timeline.span.to,
        &timeline.partial_months as _,
    )
    .fetch_all(db)
    .await
}

/// Sums each group for each day up to `end_date` on which it has lines.
pub async fn sum_by_day(
    db: &mut PgConnection,
    groups: &AccountGroups,
    end_date: NaiveDate,
) -> sqlx::Result<Vec<GroupSum>> {
    if groups.account_ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        GroupSum,
        r#"
        SELECT group_index AS "group_index!", line.date AS "date!", line.amount AS "amount!"
        FROM unnest($1::uuid[], $2::integer[]) AS selected (account_id, group_index)
        CROSS JOIN LATERAL (
            SELECT date, sum(base_amount) AS amount FROM journal_lines
            WHERE account_id = selected.account_id AND date <= $3 GROUP BY date
        ) line
        "#,
        &groups.account_ids,
        &groups.group_indexes,
        end_date,
    )
    .fetch_all(db)
    .await
}

/// Whether any of the entities has a posted entry after `date` and up to `last_date`.
pub async fn has_later_entries(
    db: &mut PgConnection,
    entity_ids: &[Uuid],
    date: NaiveDate,
    last_date: NaiveDate,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM unnest($1::uuid[]) AS entity (id) JOIN LATERAL (
                   SELECT FROM journal_entries
                   WHERE entity_id = entity.id AND date > $2 AND date <= $3 AND status <> 'draft' ORDER BY date LIMIT 1
               ) entry ON true
           ) AS "exists!""#,
        entity_ids,
        date,
        last_date,
    )
    .fetch_one(db)
    .await
}

pub async fn has_posted_lines(db: &mut PgConnection, entity_ids: &[Uuid]) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM account_period_totals WHERE entity_id = ANY($1)) AS "exists!""#,
        entity_ids
    )
    .fetch_one(db)
    .await
}
