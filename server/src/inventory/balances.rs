//! What the two subledgers hold, for comparing with their control accounts.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::{error::ApiResult, transaction::ReadTransaction};

/// In the entity's base currency.
pub struct InventoryBalances {
    /// The debit balance that each inventory account with stock movements should have.
    pub stock_value_by_account: BTreeMap<Uuid, Decimal>,
    /// The sum of `stock_value_by_account`.
    pub stock_value: Decimal,
    /// The credit balance that Goods received not invoiced should have.
    pub goods_received_not_invoiced: Decimal,
}

/// The balances at the end of `as_of`.
pub async fn load_inventory_balances(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    as_of: NaiveDate,
) -> ApiResult<InventoryBalances> {
    let currency = tx.get_entity(entity_id)?.base_currency;
    let accounts = sqlx::query!(
        r#"SELECT inventory_account_id AS "id!", sum(value) AS "value!"
           FROM list_stock_balances(ARRAY[$1::uuid], $2) JOIN products ON id = product_id GROUP BY 1"#,
        entity_id,
        as_of,
    )
    .fetch_all(tx.db())
    .await?;
    let unbilled_value =
        sqlx::query_scalar!("SELECT sum(value) FROM list_unbilled_receipts(ARRAY[$1::uuid], $2)", entity_id, as_of)
            .fetch_one(tx.db())
            .await?;
    Ok(InventoryBalances {
        stock_value_by_account: accounts.iter().map(|account| (account.id, currency.round(account.value))).collect(),
        stock_value: currency.round(accounts.iter().map(|account| account.value).sum()),
        goods_received_not_invoiced: currency.round(unbilled_value.unwrap_or_default()),
    })
}
