//! The journal lines of each side of a transaction.

use chrono::NaiveDate;
use ledgerspan_books::{banking::build_bank_lines, ledger::NewLine};
use ledgerspan_domain::{account::SystemRole, currency::Currency, fx::convert_amount, settlement::CarriedAmount};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{IntercompanyKind, input::Side, queries::get_carried_balance};

#[derive(Clone, Copy)]
pub struct Terms {
    pub kind: IntercompanyKind,
    pub date: NaiveDate,
    pub currency: Currency,
}

impl Terms {
    /// The lines of `side` for its dealings with one counterparty. `amount` is positive for the entity that lends,
    /// charges or pays, and negative for the other.
    pub async fn build_lines(
        self,
        tx: &mut ReadTransaction,
        side: &Side,
        counterparty_id: Uuid,
        amount: Decimal,
    ) -> ApiResult<Vec<NewLine>> {
        let base_currency = side.entity.base_currency;
        let movement = CarriedAmount { amount, base_amount: convert_amount(amount, side.rate, base_currency) };
        let add_counterparty = |line: NewLine| NewLine {
            counterparty_entity_id: Some(counterparty_id),
            ..line.with_currency(self.currency, Some(side.rate))
        };

        let is_settlement = self.kind == IntercompanyKind::Settlement;
        let role = match amount.is_sign_positive() != is_settlement {
            true => SystemRole::IntercompanyReceivable,
            false => SystemRole::IntercompanyPayable,
        };
        let balance_line = add_counterparty(NewLine::debit(role, amount));
        let mut lines = if is_settlement {
            let cleared = self.find_cleared_base(tx, side, role, counterparty_id, movement).await?;
            vec![
                NewLine { fx_rate: None, base_amount: Some(cleared), ..balance_line },
                NewLine::debit(SystemRole::RealizedFx, movement.base_amount - cleared),
            ]
        } else {
            vec![balance_line]
        };

        if self.kind.moves_money() {
            let outflow = CarriedAmount { amount: -amount, base_amount: -movement.base_amount };
            let bank_currency = side.account.currency.unwrap_or(base_currency);
            lines.extend(build_bank_lines(tx, &side.entity, side.account.id, bank_currency, self.date, outflow).await?);
        } else {
            lines.push(add_counterparty(NewLine::credit(side.account.id, amount)));
        }
        lines.sort_by_key(|line| line.amount < Decimal::ZERO);
        Ok(lines)
    }

    /// A balance is settled at its average cost. Refuses a `movement` that is larger than the balance, on the
    /// transaction's date or after later entries.
    async fn find_cleared_base(
        self,
        tx: &mut ReadTransaction,
        side: &Side,
        role: SystemRole,
        counterparty_id: Uuid,
        movement: CarriedAmount,
    ) -> ApiResult<Decimal> {
        let entity = &side.entity;
        let balance = get_carried_balance(tx, entity.id, role, counterparty_id, self.currency, Some(self.date)).await?;
        let final_balance = get_carried_balance(tx, entity.id, role, counterparty_id, self.currency, None).await?;
        let open_amount = match role {
            SystemRole::IntercompanyPayable => -balance.amount.max(final_balance.amount),
            _ => balance.amount.min(final_balance.amount),
        };
        if movement.amount.abs() > open_amount {
            let open_text = self.currency.format_amount(open_amount.max(Decimal::ZERO));
            let message = format!("The books of {} have only {open_text} left to settle on this date.", entity.name);
            return Err(ApiError::invalid_field("amount", message));
        }
        Ok(balance.value_movement(movement, entity.base_currency))
    }
}
