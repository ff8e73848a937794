//! The classification of accounts.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub mod default_chart;
mod inference;

pub use inference::infer_subtype;

/// Ordered as statements list them.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AccountType {
    Asset,
    Liability,
    Equity,
    Income,
    Expense,
}

impl AccountType {
    pub fn is_debit_normal(self) -> bool {
        matches!(self, Self::Asset | Self::Expense)
    }

    pub fn is_profit_and_loss(self) -> bool {
        matches!(self, Self::Income | Self::Expense)
    }

    /// Turns debits less credits into a figure that is positive on this type's normal side.
    pub fn to_normal_balance(self, net_debit: Decimal) -> Decimal {
        if self.is_debit_normal() { net_debit } else { Decimal::ZERO - net_debit }
    }
}

/// Ordered as statements list them.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AccountSubtype {
    Cash,
    Receivable,
    Inventory,
    OtherCurrentAsset,
    FixedAsset,
    AccumulatedDepreciation,
    Investment,
    OtherAsset,
    Payable,
    CreditCard,
    Tax,
    OtherCurrentLiability,
    Loan,
    OtherLiability,
    Capital,
    RetainedEarnings,
    OtherEquity,
    Revenue,
    OtherIncome,
    CostOfSales,
    /// Part of cost of sales in statements, and a column of its own in profitability.
    DirectLabor,
    OperatingExpense,
    Depreciation,
    OtherExpense,
}

impl AccountSubtype {
    pub fn get_type(self) -> AccountType {
        use AccountSubtype::*;
        match self {
            Cash | Receivable | Inventory | OtherCurrentAsset => AccountType::Asset,
            FixedAsset | AccumulatedDepreciation | Investment | OtherAsset => AccountType::Asset,
            Payable | CreditCard | Tax | OtherCurrentLiability | Loan | OtherLiability => AccountType::Liability,
            Capital | RetainedEarnings | OtherEquity => AccountType::Equity,
            Revenue | OtherIncome => AccountType::Income,
            CostOfSales | DirectLabor | OperatingExpense | Depreciation | OtherExpense => AccountType::Expense,
        }
    }

    pub fn get_default_cash_flow_class(self) -> CashFlowClass {
        use AccountSubtype::*;
        match self {
            Cash => CashFlowClass::Cash,
            FixedAsset | AccumulatedDepreciation | Investment | OtherAsset => CashFlowClass::Investing,
            Loan | OtherLiability | Capital | RetainedEarnings | OtherEquity => CashFlowClass::Financing,
            _ => CashFlowClass::Operating,
        }
    }

    /// The name that users read.
    pub fn get_label(self) -> &'static str {
        match self {
            Self::Cash => "Cash and bank",
            Self::Receivable => "Receivables",
            Self::Inventory => "Inventory",
            Self::OtherCurrentAsset => "Other current assets",
            Self::FixedAsset => "Fixed assets",
            Self::AccumulatedDepreciation => "Accumulated depreciation",
            Self::Investment => "Investments",
            Self::OtherAsset => "Other assets",
            Self::Payable => "Payables",
            Self::CreditCard => "Credit cards",
            Self::Tax => "Taxes payable",
            Self::OtherCurrentLiability => "Other current liabilities",
            Self::Loan => "Loans",
            Self::OtherLiability => "Other liabilities",
            Self::Capital => "Capital",
            Self::RetainedEarnings => "Retained earnings",
            Self::OtherEquity => "Other equity",
            Self::Revenue => "Revenue",
            Self::OtherIncome => "Other income",
            Self::CostOfSales => "Cost of sales",
            Self::DirectLabor => "Direct labor",
            Self::OperatingExpense => "Operating expenses",
            Self::Depreciation => "Depreciation",
            Self::OtherExpense => "Other expenses",
        }
    }
}

/// The section of the cash flow statement that shows an account's movement. `Cash` is what the statement explains.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum CashFlowClass {
    Cash,
    Operating,
    Investing,
    Financing,
}

/// The purpose for which the server posts to an account. Every entity has exactly one account for each role.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum SystemRole {
    AccountsReceivable,
    EmployeeReceivable,
    IntercompanyReceivable,
    Inventory,
    TaxReceivable,
    Suspense,
    FixedAssets,
    AccumulatedDepreciation,
    AccountsPayable,
    EmployeePayable,
    GoodsReceivedNotInvoiced,
    IntercompanyPayable,
    TaxPayable,
    ShareCapital,
    OpeningBalanceEquity,
    RetainedEarnings,
    Sales,
    IntercompanyIncome,
    RealizedFx,
    UnrealizedFx,
    AssetDisposal,
    CostOfGoodsSold,
    InventoryAdjustment,
    JobMaterials,
    JobLabor,
    LaborAbsorbed,
    BadDebt,
    BankFees,
    DepreciationExpense,
    GeneralExpense,
    IntercompanyExpense,
    Rounding,
}

impl SystemRole {
    /// Whether a subledger makes up the account's balance.
    pub fn is_control(self) -> bool {
        use SystemRole::*;
        matches!(self, AccountsReceivable | AccountsPayable | Inventory | EmployeePayable | GoodsReceivedNotInvoiced)
    }

    pub fn is_intercompany(self) -> bool {
        use SystemRole::*;
        matches!(self, IntercompanyReceivable | IntercompanyPayable | IntercompanyIncome | IntercompanyExpense)
    }
}

/// A way in which journal lines are tagged besides their account.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Dimension {
    Customer,
    Job,
    Product,
    Class,
}

impl Dimension {
    pub const ALL: [Self; 4] = [Self::Customer, Self::Job, Self::Product, Self::Class];

    pub fn as_str(self) -> &'static str {
        match self {
            Self::Customer => "customer",
            Self::Job => "job",
            Self::Product => "product",
            Self::Class => "class",
        }
    }

    /// The request field that holds a value of this dimension.
    pub fn get_id_field(self) -> &'static str {
        match self {
            Self::Customer => "customerId",
            Self::Job => "jobId",
            Self::Product => "productId",
            Self::Class => "classId",
        }
    }
}
