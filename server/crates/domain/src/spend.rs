//! Budget and limit arithmetic for spend requests.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// One account's budget for one month, in the entity's base currency.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
pub struct BudgetUsage {
    pub budget: Decimal,
    /// Posted to the ledger.
    pub spent: Decimal,
    /// Approved to buy and not yet spent.
    pub committed: Decimal,
    /// Other requests that wait for approval.
    pub pending: Decimal,
    /// The request under decision.
    pub requested: Decimal,
}

impl BudgetUsage {
    pub fn get_remaining(&self) -> Decimal {
        self.budget - self.spent - self.committed - self.pending - self.requested
    }
}

/// What a spend report has one row for.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SpendGrouping {
    Account,
    Vendor,
    Member,
    Job,
}

impl SpendGrouping {
    pub fn get_heading(self) -> &'static str {
        match self {
            Self::Account => "Account",
            Self::Vendor => "Vendor",
            Self::Member => "Member",
            Self::Job => "Job",
        }
    }

    pub fn get_noun(self) -> String {
        self.get_heading().to_lowercase()
    }
}

/// The highest of `thresholds` that each of `amounts` stays within although their sum exceeds it.
pub fn find_split_threshold(amounts: &[Decimal], thresholds: &[Decimal]) -> Option<Decimal> {
    let largest = amounts.iter().max()?;
    let total: Decimal = amounts.iter().sum();
    thresholds.iter().copied().filter(|threshold| largest <= threshold && *threshold < total).max()
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn remaining_budget_deducts_every_part() {
        let usage = BudgetUsage {
            budget: dec!(1000),
            spent: dec!(400),
            committed: dec!(300),
            pending: dec!(100),
            requested: dec!(250),
        };
        assert_eq!(usage.get_remaining(), dec!(-50));
    }

    #[test]
    fn requests_that_together_pass_a_limit_are_split() {
        assert_eq!(find_split_threshold(&[dec!(480), dec!(450)], &[dec!(500), dec!(5000)]), Some(dec!(500)));
    }

    #[test]
    fn request_above_the_limit_by_itself_is_not_split() {
        assert_eq!(find_split_threshold(&[dec!(600), dec!(50)], &[dec!(500)]), None);
    }
}
