//! A transaction request, and its validation into one side for each entity.

use std::collections::HashSet;

use ledgerspan_books::{
    accounts::{Account, get_account, get_system_account_id},
    fx::require_rate,
};
use ledgerspan_domain::{
    account::{AccountSubtype, SystemRole},
    currency::Currency,
    split::split_amount,
};
use ledgerspan_platform::{
    access::Entity,
    error::{ApiError, ApiResult},
    http::{AccountingDate, Amount, Memo, Quantity, Rate},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::IntercompanyKind;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewIntercompanyTransaction {
    pub kind: IntercompanyKind,
    pub date: AccountingDate,
    pub currency: Currency,
    /// Of a shared cost, the whole cost.
    pub amount: Amount,
    pub memo: Option<Memo>,
    /// The entity that lends, charges or pays.
    pub from: IntercompanySideInput,
    /// One entity, or several for a shared cost.
    pub to: Vec<IntercompanySideInput>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IntercompanySideInput {
    pub entity_id: Uuid,
    /// For a loan or settlement, a cash account. Otherwise an income or expense account, which defaults to
    /// Intercompany income for `from` and Intercompany expenses for `to`.
    pub account_id: Option<Uuid>,
    /// Units of the entity's base currency for one of `currency`. Defaults to the table rate.
    pub fx_rate: Option<Rate>,
    /// The entity's proportion of a shared cost. Defaults to 1.
    pub weight: Option<Quantity>,
}

/// One entity's validated part. `amount` is positive, in the transaction's currency.
pub struct Side {
    pub entity: Entity,
    pub account: Account,
    pub rate: Decimal,
    pub amount: Decimal,
}

impl NewIntercompanyTransaction {
    pub fn list_entity_ids(&self) -> Vec<Uuid> {
        self.list_sides().map(|(_, side)| side.entity_id).collect()
    }

    /// Each side with its path in the request, `from` first.
    fn list_sides(&self) -> impl Iterator<Item = (String, &IntercompanySideInput)> {
        let counterparties = self.to.iter().enumerate().map(|(index, side)| (format!("to.{index}"), side));
        [("from".to_owned(), &self.from)].into_iter().chain(counterparties)
    }

    /// The side of `from`, whose amount is the sum of the others, and then those of `to`.
    pub(super) async fn resolve_sides(&self, tx: &mut WriteTransaction) -> ApiResult<Vec<Side>> {
        if self.kind == IntercompanyKind::Correction {
            return Err(ApiError::invalid_field("kind", "Make a correction from the matching view."));
        }
        self.check_entities()?;
        let shares = self.list_shares()?;
        let amounts = [shares.iter().sum()].into_iter().chain(shares);
        let mut sides = Vec::new();
        for ((path, input), amount) in self.list_sides().zip(amounts) {
            let entity = tx.get_locked_entity(input.entity_id)?;
            let rate = match input.fx_rate {
                Some(rate) if self.currency != entity.base_currency => *rate,
                _ => require_rate(tx, self.currency, entity.base_currency, *self.date).await?.rate,
            };
            let account = self.resolve_account(tx, &entity, input.account_id, &path).await?;
            sides.push(Side { entity, account, rate, amount });
        }
        Ok(sides)
    }

    fn check_entities(&self) -> ApiResult<()> {
        if self.to.is_empty() || (self.to.len() > 1 && self.kind != IntercompanyKind::SharedCost) {
            return Err(ApiError::invalid_field("to", "Choose one other entity, or several for a shared cost."));
        }
        let mut entity_ids = HashSet::new();
        match self.list_sides().find(|(_, side)| !entity_ids.insert(side.entity_id)) {
            Some((path, _)) => Err(ApiError::invalid_field(format!("{path}.entityId"), "Choose a different entity.")),
            None => Ok(()),
        }
    }

    /// The amount of each of `to`.
    fn list_shares(&self) -> ApiResult<Vec<Decimal>> {
        let (amount, currency) = (*self.amount, self.currency);
        if amount <= Decimal::ZERO {
            return Err(ApiError::invalid_field("amount", "Enter an amount above zero."));
        }
        if !currency.can_represent(amount) {
            let message = format!("{currency} amounts have at most {} decimals.", currency.decimal_count());
            return Err(ApiError::invalid_field("amount", message));
        }
        if self.kind != IntercompanyKind::SharedCost {
            return Ok(vec![currency.round(amount)]);
        }
        let weights: Vec<Decimal> =
            self.list_sides().map(|(_, side)| side.weight.map_or(Decimal::ONE, Decimal::from)).collect();
        if weights[0] < Decimal::ZERO {
            return Err(ApiError::invalid_field("from.weight", "Enter a share of zero or more."));
        }
        let refuse_share = |index: usize| {
            Err(ApiError::invalid_field(format!("to.{index}.weight"), "Give this entity a larger share, or remove it."))
        };
        if let Some(index) = weights[1..].iter().position(|weight| *weight <= Decimal::ZERO) {
            return refuse_share(index);
        }
        let Some(mut shares) = split_amount(amount, &weights, currency) else { return refuse_share(0) };
        shares.remove(0);
        shares.iter().position(Decimal::is_zero).map_or(Ok(shares), refuse_share)
    }

    async fn resolve_account(
        &self,
        tx: &mut WriteTransaction,
        entity: &Entity,
        account_id: Option<Uuid>,
        path: &str,
    ) -> ApiResult<Account> {
        let refuse = |message: String| Err(ApiError::invalid_field(format!("{path}.accountId"), message));
        let noun = if self.kind.moves_money() { "a bank account" } else { "an income or expense account" };
        let account_id = match account_id {
            Some(account_id) => account_id,
            None if self.kind.moves_money() => return refuse(format!("Choose {noun}.")),
            None if entity.id == self.from.entity_id => {
                get_system_account_id(tx, entity.id, SystemRole::IntercompanyIncome).await?
            }
            None => get_system_account_id(tx, entity.id, SystemRole::IntercompanyExpense).await?,
        };
        let account = get_account(tx, account_id).await?;
        let is_suitable = match self.kind.moves_money() {
            true => account.subtype == AccountSubtype::Cash,
            false => account.account_type.is_profit_and_loss(),
        };
        if account.entity_id != entity.id || !is_suitable || account.is_control {
            return refuse(format!("Choose {noun} of this entity."));
        }
        match account.currency {
            Some(currency) if currency != self.currency => {
                refuse(format!("{} is held in {currency}, and this transaction is not.", account.format_label()))
            }
            _ => Ok(account),
        }
    }
}
