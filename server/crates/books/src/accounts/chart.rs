//! The chart of accounts as a tree with balances.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_domain::{account::AccountType, currency::Currency};
use ledgerspan_platform::{
    access::Entity,
    error::{ApiError, ApiResult},
    http::{AccountingDate, EntityScope, PageQuery, define_page, split_page},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{Account, get_account, list_accounts, queries};

/// Entity, type, and the codes from the root down to the account.
type TreeKey = (Uuid, AccountType, Vec<String>);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChartAccount {
    #[serde(flatten)]
    pub account: Account,
    /// The number of ancestors.
    pub level: usize,
    pub has_children: bool,
    pub base_currency: Currency,
    /// Debits less credits; for an income or expense account, of the fiscal year to date.
    pub balance: Decimal,
    /// `balance` with that of all sub-accounts.
    pub total_balance: Decimal,
    #[serde(skip)]
    key: TreeKey,
}

define_page!(ChartAccountPage, ChartAccount);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ChartFilter {
    /// Part of a code or name.
    pub search: Option<String>,
    #[serde(rename = "type")]
    #[param(inline)]
    pub account_type: Option<AccountType>,
    pub active: Option<bool>,
    /// The date of the balances. Defaults to the entity's today.
    #[param(value_type = Option<String>)]
    pub as_of: Option<AccountingDate>,
}

impl ChartFilter {
    fn matches(&self, account: &Account) -> bool {
        let contains = |search: &String| account.format_label().to_lowercase().contains(&search.trim().to_lowercase());
        self.search.as_ref().is_none_or(contains)
            && self.account_type.is_none_or(|account_type| account_type == account.account_type)
            && self.active.is_none_or(|active| active == account.active)
    }
}

pub async fn list_chart(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    filter: &ChartFilter,
    page: &PageQuery,
) -> ApiResult<ChartAccountPage> {
    let after: Option<TreeKey> = page.decode_cursor()?;
    let mut rows = Vec::new();
    for entity in tx.access().resolve_entities(scope)? {
        if rows.len() as i64 >= page.get_fetch_limit() || after.as_ref().is_some_and(|key| entity.id < key.0) {
            continue;
        }
        let chart = build_chart(tx, &entity, filter.as_of.map(NaiveDate::from)).await?.into_iter();
        rows.extend(
            chart.filter(|row| filter.matches(&row.account) && after.as_ref().is_none_or(|key| row.key > *key)),
        );
    }
    let (items, next_cursor) = split_page(rows, page, |row| row.key.clone())?;
    Ok(ChartAccountPage { items, next_cursor })
}

pub async fn get_chart_account(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<ChartAccount> {
    let entity_id = get_account(tx, id).await?.entity_id;
    let entity = tx.get_entity(entity_id)?;
    build_chart(tx, &entity, None).await?.into_iter().find(|row| row.account.id == id).ok_or_else(ApiError::not_found)
}

/// All of the entity's accounts, each after its parent.
async fn build_chart(
    tx: &mut ReadTransaction,
    entity: &Entity,
    as_of: Option<NaiveDate>,
) -> ApiResult<Vec<ChartAccount>> {
    let accounts = list_accounts(tx, &[entity.id]).await?;
    let date = as_of.unwrap_or(entity.get_today(tx.now()));
    let balances = queries::list_balances(tx, entity, date).await?;
    let balances: HashMap<Uuid, _> = balances.into_iter().map(|balance| (balance.account_id, balance)).collect();
    let get_balance = |account: &Account| match balances.get(&account.id) {
        Some(balance) if account.account_type.is_profit_and_loss() => balance.year_to_date,
        Some(balance) => balance.all_time,
        None => Decimal::ZERO,
    };

    let accounts_by_id: HashMap<Uuid, &Account> = accounts.iter().map(|account| (account.id, account)).collect();
    let list_lineage = |id: Uuid| {
        std::iter::successors(Some(accounts_by_id[&id]), |account| accounts_by_id.get(&account.parent_id?).copied())
    };
    let mut descendant_balances: HashMap<Uuid, Decimal> = HashMap::new();
    for account in &accounts {
        for ancestor in list_lineage(account.id).skip(1) {
            *descendant_balances.entry(ancestor.id).or_default() += get_balance(account);
        }
    }

    let build_row = |account: &Account| {
        let mut codes: Vec<String> = list_lineage(account.id).map(|ancestor| ancestor.code.clone()).collect();
        codes.reverse();
        let (balance, descendant_balance) = (get_balance(account), descendant_balances.get(&account.id).copied());
        ChartAccount {
            level: codes.len() - 1,
            has_children: descendant_balance.is_some(),
            base_currency: entity.base_currency,
            balance: entity.base_currency.round(balance),
            total_balance: entity.base_currency.round(balance + descendant_balance.unwrap_or_default()),
            key: (entity.id, account.account_type, codes),
            account: account.clone(),
        }
    };
    let mut rows: Vec<ChartAccount> = accounts.iter().map(build_row).collect();
    rows.sort_by(|first, second| first.key.cmp(&second.key));
    Ok(rows)
}
