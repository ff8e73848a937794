//! A consolidation's adjustments and calculated lines, as sums that have no dimension.

use ledgerspan_domain::profitability::Figures;
use ledgerspan_financials::statements::{ConsolidationAmount, Section};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    dimension::Field,
    line_set::Condition,
    sums::{Grouping, Sum},
};

/// One sum for each of `amounts` that passes `conditions`.
pub fn list_consolidation_sums(
    amounts: &[ConsolidationAmount],
    conditions: &[Condition],
    grouping: Grouping,
) -> Vec<Sum> {
    let is_selected = |item: &&ConsolidationAmount| {
        conditions.iter().all(|condition| match get_value_id(item, condition.field) {
            Some(id) => condition.ids.contains(&id),
            None => condition.matches_null,
        })
    };
    let build_sum = |item: &ConsolidationAmount| Sum {
        entity_id: item.entity_id,
        month: grouping.is_monthly.then_some(item.month),
        row_id: grouping.row.and_then(|field| get_value_id(item, field)),
        column_id: grouping.column.and_then(|field| get_value_id(item, field)),
        account_id: grouping.is_by_account.then_some(item.account_id),
        figures: match item.section {
            Section::Revenue | Section::OtherIncome => Figures { revenue: -item.amount, ..Figures::default() },
            Section::CostOfSales => Figures { cost_of_sales: item.amount, ..Figures::default() },
            _ => Figures { other_costs: item.amount, ..Figures::default() },
        },
        quantity: Decimal::ZERO,
        priced_revenue: Decimal::ZERO,
    };
    amounts.iter().filter(is_selected).map(build_sum).collect()
}

fn get_value_id(item: &ConsolidationAmount, field: Field) -> Option<Uuid> {
    match field {
        Field::Entity => Some(item.entity_id),
        Field::Account => Some(item.account_id),
        Field::Dimension(_) => None,
    }
}
