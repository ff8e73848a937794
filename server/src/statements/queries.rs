//! The SQL behind the statements.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{chart::Account, timeline::Timeline};

pub async fn list_accounts(db: &mut PgConnection, entity_ids: &[Uuid]) -> sqlx::Result<Vec<Account>> {
    sqlx::query_as!(
        Account,
        r#"SELECT id, entity_id, code, name, subtype AS "subtype: _", parent_id FROM accounts WHERE entity_id = ANY($1)"#,
        entity_ids
    )
    .fetch_all(db)
    .await
}

/// Accounts to sum, as parallel arrays. Accounts with the same group index are summed together.
#[derive(Default)]
pub struct AccountGroups {
    pub account_ids: Vec<Uuid>,
    pub group_indexes: Vec<i32>,
    /// Whether the account's sums also end with every month.
    pub monthly_flags: Vec<bool>,
}

/// Debits less credits of one group. `date` is a day of the segment or month that was summed.
pub struct GroupSum {
    pub group_index: i32,
    pub date: NaiveDate,
    pub amount: Decimal,
}

/// Sums each group over each segment of `timeline`: whole months from the summaries, other days from the lines.
pub async fn sum_by_segment(
    db: &mut PgConnection,
    entity_ids: &[Uuid],
    groups: &AccountGroups,
    timeline: &Timeline,
) -> sqlx::Result<Vec<GroupSum>> {
    let partial_months: Vec<NaiveDate> = timeline.partial_months.iter().map(|month| month.first_day()).collect();
    let (part_starts, part_ends): (Vec<_>, Vec<_>) =
        timeline.partial_ranges.iter().map(|part| (part.from, part.to)).unzip();
    sqlx::query_as!(
        GroupSum,
        r#"
        WITH selected AS (
            SELECT * FROM unnest($2::uuid[], $3::integer[], $4::boolean[]) AS selected (account_id, group_index, is_monthly)
        )
        SELECT group_index AS "group_index!", min(month) AS "date!", sum(debit - credit) AS "amount!"
        FROM account_period_totals JOIN selected USING (account_id)
        WHERE entity_id = ANY($1) AND month >= ($5::date[])[1] AND month < $5[cardinality($5)] AND month <> ALL($6)
        GROUP BY group_index, width_bucket(month, $5), CASE WHEN is_monthly THEN month END
        UNION ALL
        SELECT group_index, part.start_date, sum(line.amount)
        FROM unnest($7::date[], $8::date[]) AS part (start_date, end_date)
        CROSS JOIN selected
        JOIN LATERAL (
            SELECT sum(base_amount) AS amount FROM journal_lines
            WHERE account_id = selected.account_id AND date BETWEEN part.start_date AND part.end_date
        ) line ON line.amount <> 0
        GROUP BY group_index, part.start_date
        "#,
        entity_ids,
        &groups.account_ids,
        &groups.group_indexes,
        &groups.monthly_flags,
        &timeline.boundaries,
        &partial_months,
        &part_starts,
        &part_ends,
    )
    .fetch_all(db)
    .await
}

/// Sums each group for each day before `end_date` on which it has lines.
pub async fn sum_by_day(
    db: &mut PgConnection,
    groups: &AccountGroups,
    end_date: NaiveDate,
) -> sqlx::Result<Vec<GroupSum>> {
    sqlx::query_as!(
        GroupSum,
        r#"
        SELECT group_index AS "group_index!", line.date AS "date!", line.amount AS "amount!"
        FROM unnest($1::uuid[], $2::integer[]) AS selected (account_id, group_index)
        CROSS JOIN LATERAL (
            SELECT date, sum(base_amount) AS amount FROM journal_lines
            WHERE account_id = selected.account_id AND date < $3 GROUP BY date
        ) line
        "#,
        &groups.account_ids,
        &groups.group_indexes,
        end_date,
    )
    .fetch_all(db)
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
