//! The register's totals beside the ledger's.

use chrono::NaiveDate;
use ledgerspan_domain::{account::AccountSubtype, calendar::Month};
use ledgerspan_platform::transaction::ReadTransaction;
use rust_decimal::Decimal;
use uuid::Uuid;

/// One fixed asset or accumulated depreciation account. Both amounts are debits less credits in the base currency, so
/// accumulated depreciation is negative.
pub struct RegisterBalance {
    pub entity_id: Uuid,
    pub account_id: Uuid,
    pub code: String,
    pub name: String,
    pub subtype: AccountSubtype,
    pub register: Decimal,
    pub ledger: Decimal,
}

/// The register's cost and accumulated depreciation at the end of `date`, by account. It lists every fixed asset and
/// accumulated depreciation account, and any other account that the register uses.
pub async fn list_register_balances(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    date: NaiveDate,
) -> sqlx::Result<Vec<RegisterBalance>> {
    sqlx::query_as!(
        RegisterBalance,
        r#"WITH register AS (
               SELECT account_id, sum(net_debit) AS amount FROM fixed_asset_account_totals
               WHERE entity_id = ANY($1) AND date <= $2 GROUP BY account_id
           )
           SELECT entity_id AS "entity_id!", id AS "account_id!", code AS "code!", name AS "name!",
               subtype AS "subtype!: AccountSubtype",
               coalesce(register.amount, 0) AS "register!",
               (SELECT coalesce(sum(debit - credit), 0) FROM account_period_totals
                WHERE account_id = account.id AND month < date_trunc('month', $2::date)::date)
               + (SELECT coalesce(sum(base_amount), 0) FROM journal_lines
                  WHERE account_id = account.id AND date BETWEEN date_trunc('month', $2::date)::date AND $2) AS "ledger!"
           FROM accounts account LEFT JOIN register ON register.account_id = account.id
           WHERE entity_id = ANY($1) AND (subtype IN ('fixed_asset', 'accumulated_depreciation') OR register.amount <> 0)
           ORDER BY entity_id, code"#,
        entity_ids,
        date,
    )
    .fetch_all(tx.db())
    .await
}

/// What the register adds to an account in a month, as debits less credits.
pub struct RegisterChange {
    pub account_id: Uuid,
    pub month: Month,
    pub net_debit: Decimal,
}

/// The changes through `last_month`. Those before `first_month` count toward it.
pub async fn list_register_changes(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    first_month: Month,
    last_month: Month,
) -> sqlx::Result<Vec<RegisterChange>> {
    sqlx::query_as!(
        RegisterChange,
        r#"SELECT account_id AS "account_id!", greatest(date - extract(day FROM date)::integer + 1, $2) AS "month!: Month",
                  sum(net_debit) AS "net_debit!"
           FROM fixed_asset_account_totals WHERE entity_id = ANY($1) AND date <= $3 GROUP BY 1, 2"#,
        entity_ids,
        first_month.first_day(),
        last_month.last_day(),
    )
    .fetch_all(tx.db())
    .await
}

/// The accounts whose opening balance the assets of a previous system have posted.
pub async fn list_opened_account_ids(tx: &mut ReadTransaction, entity_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT account_id FROM fixed_asset_movements movement JOIN journal_lines USING (entry_id)
         WHERE movement.entity_id = $1 AND kind = 'opening' AND NOT is_reversed",
        entity_id,
    )
    .fetch_all(tx.db())
    .await
}
