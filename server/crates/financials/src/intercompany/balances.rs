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

/// The intercompany balances of every entity of the organization, including those outside the member's scope.
pub struct BalanceHistory(Vec<BalanceChange>);

struct BalanceChange {
    month: Month,
    entity_id: Uuid,
    account_id: Uuid,
    counterparty_id: Option<Uuid>,
    currency: Currency,
    amount: Decimal,
    base_amount: Decimal,
}

impl BalanceHistory {
    /// Covers the ends of the months from `first_month`, the last of which ends on `last_date`.
    pub async fn load(tx: &mut ReadTransaction, first_month: Month, last_date: NaiveDate) -> sqlx::Result<Self> {
        let query = sqlx::query_as!(
            BalanceChange,
            r#"SELECT greatest(line.month, $4) AS "month!: Month", account.entity_id, account.id AS account_id,
                      line.counterparty_entity_id AS counterparty_id,
                      coalesce(line.currency, entity.base_currency) AS "currency!: Currency",
                      sum(line.amount) AS "amount!", sum(line.base_amount) AS "base_amount!"
               FROM entities entity
               JOIN accounts account
                   ON account.entity_id = entity.id AND is_intercompany AND account.type IN ('asset', 'liability')
               CROSS JOIN LATERAL (
                   SELECT month, counterparty_entity_id, currency, amount, base_amount FROM intercompany_period_totals
                   WHERE entity_id = entity.id AND account_id = account.id AND month < $2
                   UNION ALL
                   SELECT month, NULL, NULL, debit - credit, debit - credit FROM account_period_totals
                   WHERE account_id = account.id AND month < $2 AND counterparty_entity_id IS NULL
                   UNION ALL
                   SELECT $2, counterparty_entity_id, CASE WHEN counterparty_entity_id IS NOT NULL THEN currency END,
                       CASE WHEN counterparty_entity_id IS NULL THEN base_amount ELSE amount END, base_amount
                   FROM journal_lines WHERE account_id = account.id AND date BETWEEN $2 AND $3
               ) line
               WHERE entity.organization_id = $1 GROUP BY 1, 2, 3, 4, 5"#,
            tx.organization_id(),
            Month::containing(last_date).first_day(),
            last_date,
            first_month.first_day(),
        );
        Ok(Self(query.fetch_all(tx.db()).await?))
    }

    /// Those that are not zero at the end of `month`.
    pub fn list_balances(&self, month: Month) -> Vec<Balance> {
        let mut sums: BTreeMap<_, (Decimal, Decimal)> = BTreeMap::new();
        for change in self.0.iter().filter(|change| change.month <= month) {
            let key = (change.entity_id, change.account_id, change.counterparty_id, change.currency);
            let (amount, base_amount) = sums.entry(key).or_default();
            *amount += change.amount;
            *base_amount += change.base_amount;
        }
        sums.retain(|_, (amount, base_amount)| !amount.is_zero() || !base_amount.is_zero());
        let balances =
            sums.into_iter().map(|((entity_id, account_id, counterparty_id, currency), (amount, base_amount))| {
                Balance { entity_id, account_id, counterparty_id, currency, amount, base_amount }
            });
        balances.collect()
    }
}

/// The balances of every entity of the organization at the end of `date`.
pub async fn list_balances(tx: &mut ReadTransaction, date: NaiveDate) -> ApiResult<Vec<Balance>> {
    let month = Month::containing(date);
    Ok(BalanceHistory::load(tx, month, date).await?.list_balances(month))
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

/// The unmatched pairs of each of `entity_ids`. A pair of two of them is listed for both.
pub fn list_unmatched_pairs(balances: &[Balance], entity_ids: &[Uuid]) -> Vec<UnmatchedPair> {
    let amounts = sum_by_pair(balances);
    let pairs = amounts.iter().map(|(&(entity_id, counterparty_id, currency), &amount)| UnmatchedPair {
        entity_id,
        counterparty_id,
        currency,
        amount,
        counterparty_amount: counterparty_id.map_or(Decimal::ZERO, |id| amounts[&(id, Some(entity_id), currency)]),
    });
    pairs.filter(|pair| entity_ids.contains(&pair.entity_id) && !pair.get_difference().is_zero()).collect()
}
