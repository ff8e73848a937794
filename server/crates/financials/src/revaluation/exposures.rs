//! The foreign amounts that are open at a month's end, and what the month's earlier runs added to each.

use std::collections::BTreeMap;

use ledgerspan_books::fx::load_rate_table;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    currency::Currency,
    fx::{RateTable, convert_amount},
};
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::intercompany;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ExposureKind {
    Invoice,
    Bill,
    Bank,
    Intercompany,
}

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct ExposureKey {
    pub entity_id: Uuid,
    pub kind: ExposureKind,
    /// The document, the bank's ledger account or the counterparty entity.
    pub record_id: Uuid,
    pub account_id: Uuid,
    pub currency: Currency,
}

/// Debits less credits.
#[derive(Clone, Copy, Default)]
pub struct Exposure {
    pub amount: Decimal,
    /// The base amount without any revaluation.
    pub booked: Decimal,
    /// What the month's earlier runs added.
    pub revalued: Decimal,
}

impl Exposure {
    /// What a run at `rate` still has to add.
    pub fn get_adjustment(self, rate: Decimal, base_currency: Currency) -> Decimal {
        convert_amount(self.amount, rate, base_currency) - self.booked - self.revalued
    }
}

pub struct Exposures {
    pub items: BTreeMap<ExposureKey, Exposure>,
    pub rate_table: RateTable,
}

struct ExposureRow {
    entity_id: Uuid,
    kind: ExposureKind,
    record_id: Uuid,
    account_id: Uuid,
    currency: Currency,
    amount: Decimal,
    booked: Decimal,
    revalued: Decimal,
}

/// Includes what an earlier run revalued and a backdated entry has closed since, so that the next run takes it back.
pub async fn load_exposures(
    tx: &mut ReadTransaction,
    entities: &[Entity],
    month: Month,
    intercompany_balances: &[intercompany::Balance],
) -> ApiResult<Exposures> {
    let entity_ids: Vec<Uuid> = entities.iter().map(|entity| entity.id).collect();
    let mut rows = list_rows(tx, &entity_ids, month).await?;
    for balance in intercompany_balances {
        let is_foreign = |entity: &Entity| entity.id == balance.entity_id && entity.base_currency != balance.currency;
        if let Some(record_id) = balance.counterparty_id.filter(|_| entities.iter().any(is_foreign)) {
            let intercompany::Balance { entity_id, account_id, currency, amount, base_amount: booked, .. } = *balance;
            let (kind, revalued) = (ExposureKind::Intercompany, Decimal::ZERO);
            rows.push(ExposureRow { entity_id, kind, record_id, account_id, currency, amount, booked, revalued });
        }
    }

    let mut items: BTreeMap<ExposureKey, Exposure> = BTreeMap::new();
    for ExposureRow { entity_id, kind, record_id, account_id, currency, amount, booked, revalued } in rows {
        let exposure = items.entry(ExposureKey { entity_id, kind, record_id, account_id, currency }).or_default();
        exposure.amount += amount;
        exposure.booked += booked;
        exposure.revalued += revalued;
    }
    items.retain(|_, exposure| ![exposure.amount, exposure.booked, exposure.revalued].iter().all(Decimal::is_zero));

    let mut currencies: Vec<Currency> = items.keys().map(|key| key.currency).collect();
    if !currencies.is_empty() {
        currencies.extend(entities.iter().map(|entity| entity.base_currency));
        currencies.sort();
        currencies.dedup();
    }
    let rate_table =
        load_rate_table(tx, &currencies, DateRange { from: month.last_day(), to: month.last_day() }).await?;
    Ok(Exposures { items, rate_table })
}

/// Documents, foreign accounts and earlier runs. The ledger balance of a bank or intercompany account includes those
/// runs, so their rows take the amount out of `booked` again.
async fn list_rows(tx: &mut ReadTransaction, entity_ids: &[Uuid], month: Month) -> sqlx::Result<Vec<ExposureRow>> {
    sqlx::query_as!(
        ExposureRow,
        r#"SELECT entity.id AS "entity_id!", CASE side WHEN 'sales' THEN 'invoice' ELSE 'bill' END AS "kind!: ExposureKind",
                  document.id AS "record_id!", account.id AS "account_id!", document.currency AS "currency!: Currency",
                  sign * open.amount AS "amount!", sign * open.base_amount AS "booked!", 0::numeric AS "revalued!"
           FROM entities entity
           -- Two ranges of the index, since <> would read every document.
           CROSS JOIN LATERAL (
               SELECT id, currency, side, kind, balance, last_movement_date FROM documents
               WHERE entity_id = entity.id AND currency < entity.base_currency
               UNION ALL
               SELECT id, currency, side, kind, balance, last_movement_date FROM documents
               WHERE entity_id = entity.id AND currency > entity.base_currency
           ) document
           CROSS JOIN LATERAL (
               SELECT sum(amount) AS amount, sum(base_amount) AS base_amount FROM document_movements
               WHERE document_id = document.id AND date <= $3
           ) open
           JOIN accounts account ON account.entity_id = entity.id
               AND system_role = CASE side WHEN 'sales' THEN 'accounts_receivable' ELSE 'accounts_payable' END
           CROSS JOIN LATERAL (SELECT CASE WHEN (side = 'sales') = (document.kind = 'standard') THEN 1 ELSE -1 END AS sign) signs
           WHERE entity.id = ANY($1) AND (document.balance > 0 OR last_movement_date > $3) AND open.amount IS NOT NULL
           UNION ALL
           SELECT account.entity_id, 'bank', account.id, account.id, account.currency, sum(amount), sum(base_amount), 0
           FROM accounts account JOIN journal_lines line ON line.account_id = account.id AND line.date <= $3
           WHERE account.entity_id = ANY($1) AND account.currency IS NOT NULL AND NOT is_intercompany
           GROUP BY account.id
           UNION ALL
           SELECT item.entity_id, kind, record_id, account_id, currency, 0,
               CASE WHEN kind IN ('bank', 'intercompany') THEN -base_amount ELSE 0 END, base_amount
           FROM revaluations run JOIN revaluation_items item ON item.revaluation_id = run.id
           WHERE run.entity_id = ANY($1) AND run.month = $2"#,
        entity_ids,
        month.first_day(),
        month.last_day(),
    )
    .fetch_all(tx.db())
    .await
}
