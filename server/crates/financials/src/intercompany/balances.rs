//! What the intercompany accounts hold at a date, and where the two sides differ.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use ledgerspan_domain::{calendar::Month, currency::Currency};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

/// Both amounts are debits less credits.
pub struct Balance {
    pub entity_id: Uuid,
    pub account_id: Uuid,
    /// Absent for lines that name none, as imported ones do. Those are summed in the base currency.
    pub counterparty_id: Option<Uuid>,
    pub currency: Currency,
    pub amount: Decimal,
    /// Includes any revaluation that is in the books on the date.
    pub base_amount: Decimal,
}

/// One entity's balance with another in one currency, which the other's books do not mirror.
#[derive(Clone, Debug)]
pub struct UnmatchedPair {
    pub entity_id: Uuid,
    /// Absent for lines that name none. It can be outside the member's entities, who then must not learn its name.
    pub counterparty_id: Option<Uuid>,
    pub currency: Currency,
    /// Debits less credits in the entity's books.
    pub amount: Decimal,
    /// Debits less credits in the counterparty's books.
    pub counterparty_amount: Decimal,
}

impl UnmatchedPair {
    pub fn get_difference(&self) -> Decimal {
        self.currency.round(self.amount + self.counterparty_amount)
    }
}

/// The balances of every entity of the organization, including those outside the member's scope.
pub async fn list_balances(tx: &mut ReadTransaction, date: NaiveDate) -> ApiResult<Vec<Balance>> {
    let query = sqlx::query_as!(
        Balance,
        r#"SELECT account.entity_id, account.id AS account_id, line.counterparty_entity_id AS counterparty_id,
                  coalesce(line.currency, entity.base_currency) AS "currency!: Currency",
                  sum(line.amount) AS "amount!", sum(line.base_amount) AS "base_amount!"
           FROM entities entity
           JOIN accounts account
               ON account.entity_id = entity.id AND is_intercompany AND account.type IN ('asset', 'liability')
           CROSS JOIN LATERAL (
               SELECT counterparty_entity_id, currency, amount, base_amount FROM intercompany_period_totals
               WHERE entity_id = entity.id AND account_id = account.id AND month < $2
               UNION ALL
               SELECT NULL, NULL, debit - credit, debit - credit FROM account_period_totals
               WHERE account_id = account.id AND month < $2 AND counterparty_entity_id IS NULL
               UNION ALL
               SELECT counterparty_entity_id, CASE WHEN counterparty_entity_id IS NOT NULL THEN currency END,
                   CASE WHEN counterparty_entity_id IS NULL THEN base_amount ELSE amount END, base_amount
               FROM journal_lines WHERE account_id = account.id AND date BETWEEN $2 AND $3
           ) line
           WHERE entity.organization_id = $1
           GROUP BY 1, 2, 3, 4 HAVING sum(line.amount) <> 0 OR sum(line.base_amount) <> 0"#,
        tx.organization_id(),
        Month::containing(date).first_day(),
        date,
    );
    Ok(query.fetch_all(tx.db()).await?)
}

/// Debits less credits by entity, counterparty and currency.
pub(super) type PairAmounts = BTreeMap<(Uuid, Option<Uuid>, Currency), Decimal>;

/// Has both directions of every pair, with a zero for a side that recorded nothing.
pub(super) fn sum_by_pair(balances: &[Balance]) -> PairAmounts {
    let mut amounts = PairAmounts::new();
    for &Balance { entity_id, counterparty_id, currency, amount, .. } in balances {
        *amounts.entry((entity_id, counterparty_id, currency)).or_default() += amount;
        if let Some(counterparty_id) = counterparty_id {
            amounts.entry((counterparty_id, Some(entity_id), currency)).or_default();
        }
    }
    amounts
}

/// The unmatched pairs of each of `entity_ids` at the end of `date`. A pair of two of them is listed for both.
pub async fn list_unmatched_pairs(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    date: NaiveDate,
) -> ApiResult<Vec<UnmatchedPair>> {
    let amounts = sum_by_pair(&list_balances(tx, date).await?);
    let pairs = amounts.iter().map(|(&(entity_id, counterparty_id, currency), &amount)| UnmatchedPair {
        entity_id,
        counterparty_id,
        currency,
        amount,
        counterparty_amount: counterparty_id.map_or(Decimal::ZERO, |id| amounts[&(id, Some(entity_id), currency)]),
    });
    Ok(pairs.filter(|pair| entity_ids.contains(&pair.entity_id) && !pair.get_difference().is_zero()).collect())
}
