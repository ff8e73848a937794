//! The names that accounting products give account types and subtypes.

use super::text::normalize_keyword;
use crate::account::{AccountSubtype, AccountSubtype::*, AccountType};

const TYPE_NAMES: &[(AccountType, &str)] = &[
    (AccountType::Asset, "asset, current asset, aktiva, actif, activo, activa"),
    (AccountType::Liability, "liability, current liability, verbindlichkeit, passif, pasivo"),
    (AccountType::Equity, "equity, net asset, eigenkapital, capitaux propres, patrimonio"),
    (AccountType::Income, "income, ertrag, produit, ingreso"),
    (AccountType::Expense, "expense, expenditure, cost, aufwand, charge, gasto, kosten"),
];

/// Besides each subtype's label.
const SUBTYPE_NAMES: &[(AccountSubtype, &str)] = &[
    (Cash, "cash, bank, bank and cash, checking, savings, cash on hand, money market"),
    (Receivable, "accounts receivable, accounts receivable a r, debtor"),
    (Inventory, "stock"),
    (OtherCurrentAsset, "prepayment, prepaid expense"),
    (FixedAsset, "property plant and equipment"),
    (AccumulatedDepreciation, "accumulated amortization"),
    (Investment, "long term investment"),
    (OtherAsset, "non current asset, long term asset, intangible asset"),
    (Payable, "accounts payable, accounts payable a p, creditor"),
    (CreditCard, "card"),
    (Tax, "tax, sales tax payable"),
    (OtherCurrentLiability, "accrued liability"),
    (Loan, "notes payable, loan payable, line of credit"),
    (OtherLiability, "non current liability, long term liability"),
    (Capital, "share capital, common stock"),
    (RetainedEarnings, "current year earnings"),
    (OtherEquity, "opening balance equity"),
    (Revenue, "sales, turnover"),
    (OtherIncome, "interest earned"),
    (CostOfSales, "cost of goods sold, cogs, direct cost, cost of revenue"),
    (DirectLabor, "direct labour"),
    (OperatingExpense, "overhead"),
    (Depreciation, "amortization"),
    (OtherExpense, "interest paid"),
];

pub fn parse_subtype(text: &str) -> Option<AccountSubtype> {
    let key = to_comparison_key(text);
    let is_named = |(subtype, names): &&(AccountSubtype, &str)| {
        to_comparison_key(subtype.get_label()) == key || contains_name(names, &key)
    };
    SUBTYPE_NAMES.iter().find(is_named).map(|(subtype, _)| *subtype)
}

/// Many products have a subtype, such as `Bank`, in their type column. It is returned with its type.
pub fn parse_type(text: &str) -> Option<(AccountType, Option<AccountSubtype>)> {
    let key = to_comparison_key(text);
    match TYPE_NAMES.iter().find(|(_, names)| contains_name(names, &key)) {
        Some((account_type, _)) => Some((*account_type, None)),
        None => parse_subtype(text).map(|subtype| (subtype.get_type(), Some(subtype))),
    }
}

fn contains_name(names: &str, key: &str) -> bool {
    names.split(',').any(|name| to_comparison_key(name) == key)
}

/// Ignores spaces and the plural.
fn to_comparison_key(text: &str) -> String {
    let keyword = normalize_keyword(text).replace(' ', "");
    match keyword.strip_suffix("ies") {
        Some(stem) => format!("{stem}y"),
        None => keyword.trim_end_matches('s').to_owned(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_type_ignores_case_and_the_plural() {
        assert_eq!(parse_type("LIABILITIES"), Some((AccountType::Liability, None)));
    }

    #[test]
    fn parse_type_reads_a_subtype_in_the_type_column() {
        assert_eq!(parse_type("Cost of Goods Sold"), Some((AccountType::Expense, Some(CostOfSales))));
    }

    #[test]
    fn parse_type_rejects_an_unknown_name() {
        assert_eq!(parse_type("Non-posting"), None);
    }

    #[test]
    fn parse_subtype_reads_the_value_that_the_api_uses() {
        assert_eq!(parse_subtype("other_current_liability"), Some(OtherCurrentLiability));
    }
}
