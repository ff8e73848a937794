//! Which changes in an account deserve attention, and what they consist of. Amounts are positive on the account's
//! normal side.

mod breakdown;
mod subject;
mod transactions;
mod wording;

pub use breakdown::{Breakdown, Contributor, History, Pattern, break_down_change};
use rust_decimal::{Decimal, dec};
pub use subject::{Posting, Subject, SubjectKind};
pub use transactions::{TransactionEffect, list_top_transactions};
pub use wording::{Wording, write_budget_headline, write_change_headline};

use crate::account::AccountType;

const MIN_CHANGE_SHARE: Decimal = dec!(0.1);

/// Whether `amount` differs from `base_amount` by more than both 10% of it and `minimum`.
pub fn is_significant(amount: Decimal, base_amount: Decimal, minimum: Decimal) -> bool {
    let change = (amount - base_amount).abs();
    change > minimum && change > base_amount.abs() * MIN_CHANGE_SHARE
}

/// What `change` in an income or expense account adds to net income. A positive effect is favorable.
pub fn calculate_income_effect(account_type: AccountType, change: Decimal) -> Decimal {
    if account_type == AccountType::Income { change } else { Decimal::ZERO - change }
}

#[cfg(test)]
mod tests;
