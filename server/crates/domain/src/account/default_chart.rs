//! The chart of accounts that a new entity starts with.

use super::{AccountSubtype, AccountSubtype::*, SystemRole, SystemRole as Role};

/// Code, name, subtype and system role.
pub type DefaultAccount = (&'static str, &'static str, AccountSubtype, Option<SystemRole>);

pub const DEFAULT_CHART: &[DefaultAccount] = &[
    ("1010", "Operating account", Cash, None),
    ("1020", "Savings account", Cash, None),
    ("1090", "Petty cash", Cash, None),
    ("1200", "Accounts receivable", Receivable, Some(Role::AccountsReceivable)),
    ("1250", "Employee receivable", OtherCurrentAsset, Some(Role::EmployeeReceivable)),
    ("1280", "Intercompany receivable", OtherCurrentAsset, Some(Role::IntercompanyReceivable)),
    ("1300", "Inventory", Inventory, Some(Role::Inventory)),
    ("1400", "Prepaid expenses", OtherCurrentAsset, None),
    ("1420", "Accrued income", OtherCurrentAsset, None),
    ("1450", "Recoverable tax", OtherCurrentAsset, Some(Role::TaxReceivable)),
    ("1490", "Suspense", OtherCurrentAsset, Some(Role::Suspense)),
    ("1500", "Equipment", FixedAsset, Some(Role::FixedAssets)),
    ("1510", "Furniture and fixtures", FixedAsset, None),
    ("1520", "Vehicles", FixedAsset, None),
    ("1590", "Accumulated depreciation", AccumulatedDepreciation, Some(Role::AccumulatedDepreciation)),
    ("1700", "Investment in subsidiaries", Investment, None),
    ("1800", "Security deposits", OtherAsset, None),
    ("2010", "Accounts payable", Payable, Some(Role::AccountsPayable)),
    ("2050", "Goods received not invoiced", OtherCurrentLiability, Some(Role::GoodsReceivedNotInvoiced)),
    ("2100", "Company credit card", CreditCard, None),
    ("2150", "Employee payable", OtherCurrentLiability, Some(Role::EmployeePayable)),
    ("2200", "Sales tax payable", Tax, Some(Role::TaxPayable)),
    ("2210", "Payroll taxes payable", Tax, None),
    ("2220", "Income tax payable", Tax, None),
    ("2280", "Intercompany payable", OtherCurrentLiability, Some(Role::IntercompanyPayable)),
    ("2300", "Accrued expenses", OtherCurrentLiability, None),
    ("2310", "Wages payable", OtherCurrentLiability, None),
    ("2400", "Deferred revenue", OtherCurrentLiability, None),
    ("2700", "Loans payable", Loan, None),
    ("3010", "Share capital", Capital, Some(Role::ShareCapital)),
    ("3100", "Dividends and distributions", OtherEquity, None),
    ("3800", "Opening balance equity", OtherEquity, Some(Role::OpeningBalanceEquity)),
    ("3900", "Retained earnings", RetainedEarnings, Some(Role::RetainedEarnings)),
    ("4010", "Product sales", Revenue, Some(Role::Sales)),
    ("4020", "Service revenue", Revenue, None),
    ("4030", "Subscription revenue", Revenue, None),
    ("4090", "Discounts and returns", Revenue, None),
    ("4800", "Intercompany income", Revenue, Some(Role::IntercompanyIncome)),
    ("5010", "Cost of goods sold", CostOfSales, Some(Role::CostOfGoodsSold)),
    ("5020", "Job materials", CostOfSales, Some(Role::JobMaterials)),
    ("5030", "Subcontractors", CostOfSales, None),
    ("5040", "Freight and delivery", CostOfSales, None),
    ("5090", "Inventory adjustments", CostOfSales, Some(Role::InventoryAdjustment)),
    ("5110", "Job labor", DirectLabor, Some(Role::JobLabor)),
    ("5190", "Labor absorbed", DirectLabor, Some(Role::LaborAbsorbed)),
    ("6010", "Salaries and wages", OperatingExpense, None),
    ("6020", "Payroll taxes", OperatingExpense, None),
    ("6030", "Employee benefits", OperatingExpense, None),
    ("6040", "Training and recruiting", OperatingExpense, None),
    ("6110", "Rent", OperatingExpense, None),
    ("6120", "Utilities", OperatingExpense, None),
    ("6130", "Repairs and maintenance", OperatingExpense, None),
    ("6140", "Insurance", OperatingExpense, None),
    ("6210", "Advertising and marketing", OperatingExpense, None),
    ("6310", "Travel", OperatingExpense, None),
    ("6320", "Meals and entertainment", OperatingExpense, None),
    ("6330", "Mileage and vehicle costs", OperatingExpense, None),
    ("6410", "Software and subscriptions", OperatingExpense, None),
    ("6420", "Office supplies", OperatingExpense, None),
    ("6430", "Telephone and internet", OperatingExpense, None),
    ("6510", "Legal and professional fees", OperatingExpense, None),
    ("6520", "Bank fees", OperatingExpense, Some(Role::BankFees)),
    ("6530", "Bad debts", OperatingExpense, Some(Role::BadDebt)),
    ("6590", "General expenses", OperatingExpense, Some(Role::GeneralExpense)),
    ("6800", "Intercompany expenses", OperatingExpense, Some(Role::IntercompanyExpense)),
    ("6900", "Depreciation", Depreciation, Some(Role::DepreciationExpense)),
    ("7010", "Interest income", OtherIncome, None),
    ("7090", "Other income", OtherIncome, None),
    ("7110", "Realized exchange gain or loss", OtherIncome, Some(Role::RealizedFx)),
    ("7120", "Unrealized exchange gain or loss", OtherIncome, Some(Role::UnrealizedFx)),
    ("7210", "Gain or loss on asset disposal", OtherIncome, Some(Role::AssetDisposal)),
    ("8010", "Interest expense", OtherExpense, None),
    ("8110", "Income tax expense", OtherExpense, None),
    ("8990", "Rounding", OtherExpense, Some(Role::Rounding)),
];

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn default_chart_has_one_account_for_each_role() {
        let mut role_indexes: Vec<usize> =
            DEFAULT_CHART.iter().filter_map(|account| account.3).map(|role| role as usize).collect();
        role_indexes.sort();
        // Rounding is the last variant.
        assert_eq!(role_indexes, (0..=Role::Rounding as usize).collect::<Vec<_>>());
    }
}
