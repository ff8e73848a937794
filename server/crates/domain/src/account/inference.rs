//! Choosing a subtype for an account that was given only a type and a name.

use super::{AccountSubtype, AccountSubtype::*, AccountType};

/// The first subtype of the account's type with a phrase in the name wins, so specific phrases come first.
const SUBTYPE_PHRASES: &[(AccountSubtype, &[&str])] = &[
    (AccumulatedDepreciation, &["accumulated", "accum", "depreciation", "amortization", "amortisation"]),
    (OtherCurrentAsset, &["prepaid", "prepayments", "vat", "gst", "tax", "advance", "advances", "guarantee"]),
    (Receivable, &["receivable", "receivables", "debtors", "a r"]),
    (Cash, &["cash", "bank", "checking", "chequing", "savings", "current account", "money market", "paypal"]),
    (Inventory, &["inventory", "inventories", "stock", "raw materials", "finished goods", "work in progress"]),
    (FixedAsset, &["fixed asset", "fixed assets", "equipment", "machinery", "furniture", "vehicle", "vehicles"]),
    (FixedAsset, &["building", "buildings", "land", "property", "leasehold", "computers"]),
    (Investment, &["investment", "investments"]),
    (OtherAsset, &["goodwill", "intangible", "intangibles", "security deposit", "security deposits"]),
    (CreditCard, &["credit card", "credit cards", "visa", "mastercard", "amex"]),
    (Tax, &["tax", "taxes", "vat", "gst"]),
    (Loan, &["loan", "loans", "mortgage", "borrowings", "notes payable", "note payable", "line of credit"]),
    (Payable, &["payable", "payables", "creditors", "a p"]),
    (RetainedEarnings, &["retained", "accumulated deficit"]),
    (OtherEquity, &["dividend", "dividends", "drawings", "draw", "draws", "distributions", "reserve", "opening"]),
    (OtherIncome, &["interest", "dividend", "dividends", "gain", "gains", "other income"]),
    (DirectLabor, &["direct labor", "direct labour"]),
    (CostOfSales, &["cost of sales", "cost of goods", "cost of revenue", "cost of services", "cogs", "purchases"]),
    (Depreciation, &["depreciation", "amortization", "amortisation"]),
    (OtherExpense, &["interest", "income tax", "income taxes", "corporation tax", "loss on", "exchange loss"]),
];

/// Infers a subtype from whole English words in `name`, and otherwise returns the usual one of `account_type`.
pub fn infer_subtype(account_type: AccountType, name: &str) -> AccountSubtype {
    let name = name.to_lowercase();
    let words: Vec<&str> =
        name.split(|character: char| !character.is_alphanumeric()).filter(|word| !word.is_empty()).collect();
    let padded_name = format!(" {} ", words.join(" "));
    let matched = SUBTYPE_PHRASES.iter().find(|(subtype, phrases)| {
        subtype.get_type() == account_type && phrases.iter().any(|phrase| padded_name.contains(&format!(" {phrase} ")))
    });
    match (matched, account_type) {
        (Some((subtype, _)), _) => *subtype,
        (None, AccountType::Asset) => OtherCurrentAsset,
        (None, AccountType::Liability) => OtherCurrentLiability,
        (None, AccountType::Equity) => Capital,
        (None, AccountType::Income) => Revenue,
        (None, AccountType::Expense) => OperatingExpense,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn infer_finds_a_word_after_punctuation() {
        assert_eq!(infer_subtype(AccountType::Asset, "Harbor:Checking"), Cash);
    }

    #[test]
    fn infer_prefers_the_more_specific_phrase() {
        assert_eq!(infer_subtype(AccountType::Asset, "Accumulated depreciation - equipment"), AccumulatedDepreciation);
    }

    #[test]
    fn infer_ignores_phrases_of_another_type() {
        assert_eq!(infer_subtype(AccountType::Expense, "Bank charges"), OperatingExpense);
    }

    #[test]
    fn infer_ignores_part_of_a_word() {
        assert_eq!(infer_subtype(AccountType::Asset, "Due from Iceland branch"), OtherCurrentAsset);
    }
}
