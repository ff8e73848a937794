//! The monthly totals behind the charts.

use ledgerspan_domain::{account::AccountType, calendar::Month, currency::Currency};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::figures::{BudgetYear, MonthFigures};
use crate::statements::books::Books;

#[derive(Serialize, ToSchema)]
pub struct BudgetTrend {
    pub currency: Currency,
    pub months: Vec<BudgetTrendMonth>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BudgetTrendMonth {
    pub month: Month,
    /// Whether the month has ended, so that the forecast takes its actuals.
    pub is_complete: bool,
    pub actual: BudgetResult,
    pub budget: BudgetResult,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BudgetResult {
    pub income: Decimal,
    pub expenses: Decimal,
    pub net_income: Decimal,
}

pub fn build_trend(BudgetYear { books, months, .. }: &BudgetYear) -> BudgetTrend {
    let build_month = |figures: &MonthFigures| BudgetTrendMonth {
        month: figures.month,
        is_complete: figures.is_complete,
        actual: sum_result(books, &figures.actual),
        budget: sum_result(books, &figures.budget),
    };
    BudgetTrend { currency: books.scope.currency, months: months.iter().map(build_month).collect() }
}

fn sum_result(books: &Books, amounts: &[Decimal]) -> BudgetResult {
    let [income, expenses] = [AccountType::Income, AccountType::Expense].map(|account_type| {
        let lines = books.lines.iter().zip(amounts).filter(|(line, _)| line.account_type == account_type);
        books.scope.currency.round(account_type.to_normal_balance(lines.map(|(_, amount)| amount).sum()))
    });
    BudgetResult { income, expenses, net_income: income - expenses }
}
