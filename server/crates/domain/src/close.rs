//! The rules of the month-end close: the health score, and which balances look wrong.

use rust_decimal::{Decimal, prelude::ToPrimitive};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    account::{AccountSubtype, AccountType},
    currency::round_decimal,
};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CloseCheckStatus {
    Passed,
    Failed,
    NotApplicable,
    /// The check reads a stored verification, and none has run yet.
    Unverified,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HealthScore {
    /// The passed checks as a whole percentage of those that passed or failed. Absent when there are none.
    pub percent: Option<u8>,
    pub passed_count: u32,
    pub failed_count: u32,
}

pub fn calculate_health_score(statuses: impl IntoIterator<Item = CloseCheckStatus>) -> HealthScore {
    let (mut passed_count, mut failed_count) = (0, 0);
    for status in statuses {
        passed_count += u32::from(status == CloseCheckStatus::Passed);
        failed_count += u32::from(status == CloseCheckStatus::Failed);
    }
    let exact_percent = Decimal::from(100 * passed_count).checked_div((passed_count + failed_count).into());
    // Rounding must not hide a failure among many checks.
    let max_percent = if failed_count == 0 { 100 } else { 99 };
    let percent = exact_percent.and_then(|percent| round_decimal(percent, 0).to_u8());
    HealthScore { percent: percent.map(|percent| percent.min(max_percent)), passed_count, failed_count }
}

/// Whether an asset or a liability has its balance on the wrong side. Tax can be owed either way.
pub fn has_unusual_sign(subtype: AccountSubtype, net_debit: Decimal) -> bool {
    match (subtype, subtype.get_type()) {
        (AccountSubtype::Tax, _) => false,
        (AccountSubtype::AccumulatedDepreciation, _) | (_, AccountType::Liability) => net_debit > Decimal::ZERO,
        (_, AccountType::Asset) => net_debit < Decimal::ZERO,
        _ => false,
    }
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::{CloseCheckStatus::*, *};

    #[test]
    fn checks_that_do_not_apply_are_left_out_of_the_score() {
        let statuses = [Passed, Passed, Passed, Failed, NotApplicable, NotApplicable];
        assert_eq!(calculate_health_score(statuses).percent, Some(75));
    }

    #[test]
    fn unverified_check_is_left_out_of_the_score() {
        assert_eq!(calculate_health_score([Passed, Failed, Unverified]).percent, Some(50));
    }

    #[test]
    fn no_applicable_check_gives_no_score() {
        assert_eq!(calculate_health_score([NotApplicable]).percent, None);
    }

    #[test]
    fn one_failure_among_many_checks_scores_below_100() {
        assert_eq!(calculate_health_score([Passed; 300].into_iter().chain([Failed])).percent, Some(99));
    }

    #[test]
    fn overdrawn_cash_is_unusual() {
        assert!(has_unusual_sign(AccountSubtype::Cash, dec!(-0.01)));
    }

    #[test]
    fn liability_in_debit_is_unusual() {
        assert!(has_unusual_sign(AccountSubtype::Loan, dec!(5)));
    }

    #[test]
    fn accumulated_depreciation_in_credit_is_usual() {
        assert!(!has_unusual_sign(AccountSubtype::AccumulatedDepreciation, dec!(-5)));
    }
}
