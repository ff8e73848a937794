//! The lines of a statement: the accounts of the entities in scope, merged by code within each section.
//!
//! A consolidation uses an account's group code where it has one, and ends with its calculated lines.

use std::collections::HashMap;

use ledgerspan_domain::account::{AccountSubtype, AccountType};
use uuid::Uuid;

pub struct Account {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub code: String,
    /// Whether `code` is a group code that replaces the account's own.
    pub is_mapped: bool,
    pub name: String,
    pub subtype: AccountSubtype,
    pub parent_id: Option<Uuid>,
}

/// A group of accounts with a subtotal of its own, in the order that statements list them.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Section {
    Cash,
    Receivables,
    OtherCurrentAssets,
    LongTermAssets,
    Payables,
    OtherCurrentLiabilities,
    LongTermLiabilities,
    Equity,
    Revenue,
    CostOfSales,
    OperatingExpenses,
    OtherIncome,
    OtherExpenses,
}

impl Section {
    fn from_subtype(subtype: AccountSubtype) -> Self {
        use AccountSubtype::*;
        match subtype {
            Cash => Self::Cash,
            Receivable => Self::Receivables,
            Inventory | OtherCurrentAsset => Self::OtherCurrentAssets,
            FixedAsset | AccumulatedDepreciation | Investment | OtherAsset => Self::LongTermAssets,
            Payable => Self::Payables,
            CreditCard | Tax | OtherCurrentLiability => Self::OtherCurrentLiabilities,
            Loan | OtherLiability => Self::LongTermLiabilities,
            Capital | RetainedEarnings | OtherEquity => Self::Equity,
            Revenue => Self::Revenue,
            CostOfSales | DirectLabor => Self::CostOfSales,
            OperatingExpense | Depreciation => Self::OperatingExpenses,
            OtherIncome => Self::OtherIncome,
            OtherExpense => Self::OtherExpenses,
        }
    }

    pub fn get_label(self) -> &'static str {
        match self {
            Self::Cash => "Cash and bank",
            Self::Receivables => "Receivables",
            Self::OtherCurrentAssets => "Other current assets",
            Self::LongTermAssets => "Long-term assets",
            Self::Payables => "Payables",
            Self::OtherCurrentLiabilities => "Other current liabilities",
            Self::LongTermLiabilities => "Long-term liabilities",
            Self::Equity => "Equity",
            Self::Revenue => "Revenue",
            Self::CostOfSales => "Cost of sales",
            Self::OperatingExpenses => "Operating expenses",
            Self::OtherIncome => "Other income",
            Self::OtherExpenses => "Other expenses",
        }
    }
}

/// Turns a label into a row key: `Cash and bank` becomes `cash-and-bank`.
pub fn to_row_key(label: &str) -> String {
    label.to_lowercase().replace(' ', "-")
}

pub struct Line {
    pub section: Section,
    pub account_type: AccountType,
    pub subtype: AccountSubtype,
    pub code: String,
    pub name: String,
    /// The index of the parent line, if the parent is in the same section.
    pub parent_index: Option<usize>,
    pub child_indexes: Vec<usize>,
    /// Empty for a calculated line.
    pub accounts: Vec<LineAccount>,
    pub calculation: Option<CalculatedLine>,
}

/// A line that no account holds: what remains when intercompany amounts are eliminated.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum CalculatedLine {
    UnmatchedReceivables,
    UnmatchedPayables,
    UnmatchedActivity,
    ExchangeDifference,
}

impl CalculatedLine {
    pub const ALL: [Self; 4] =
        [Self::UnmatchedReceivables, Self::UnmatchedPayables, Self::UnmatchedActivity, Self::ExchangeDifference];

    pub fn to_line(self) -> Line {
        let (subtype, name) = match self {
            Self::UnmatchedReceivables => (AccountSubtype::OtherCurrentAsset, "Unmatched intercompany receivables"),
            Self::UnmatchedPayables => (AccountSubtype::OtherCurrentLiability, "Unmatched intercompany payables"),
            Self::UnmatchedActivity => (AccountSubtype::OtherIncome, "Unmatched intercompany income and expenses"),
            Self::ExchangeDifference => (AccountSubtype::OtherIncome, "Intercompany exchange differences"),
        };
        Line {
            section: Section::from_subtype(subtype),
            account_type: subtype.get_type(),
            subtype,
            code: String::new(),
            name: name.to_owned(),
            parent_index: None,
            child_indexes: Vec::new(),
            accounts: Vec::new(),
            calculation: Some(self),
        }
    }
}

#[derive(Clone, Copy)]
pub struct LineAccount {
    pub entity_index: usize,
    pub account_id: Uuid,
}

impl Line {
    pub fn get_key(&self) -> String {
        match self.calculation {
            Some(_) => to_row_key(&self.name),
            None => format!("{}:{}", to_row_key(self.section.get_label()), self.code),
        }
    }

    pub fn get_label(&self) -> String {
        match self.calculation {
            Some(_) => self.name.clone(),
            None => format!("{} {}", self.code, self.name),
        }
    }
}

/// Merges `accounts` into lines, ordered by section and code. The first of `entity_ids` that has a line's code
/// as its own gives the line its name and parent.
pub fn merge_accounts(accounts: Vec<Account>, entity_ids: &[Uuid]) -> Vec<Line> {
    let mut accounts: Vec<(Section, usize, Account)> = (accounts.into_iter())
        .filter_map(|account| {
            let entity_index = entity_ids.iter().position(|id| *id == account.entity_id)?;
            Some((Section::from_subtype(account.subtype), entity_index, account))
        })
        .collect();
    accounts.sort_by(|a, b| (a.0, &a.2.code, a.2.is_mapped, a.1).cmp(&(b.0, &b.2.code, b.2.is_mapped, b.1)));
    let groups: Vec<_> = accounts.chunk_by(|a, b| a.0 == b.0 && a.2.code == b.2.code).collect();

    let line_indexes: HashMap<Uuid, usize> = (groups.iter().enumerate())
        .flat_map(|(line_index, group)| group.iter().map(move |(_, _, account)| (account, line_index)))
        .filter_map(|(account, line_index)| (!account.is_mapped).then_some((account.id, line_index)))
        .collect();
    let build_line = |group: &&[(Section, usize, Account)]| {
        let (section, _, first) = &group[0];
        let parent_index = first.parent_id.and_then(|id| line_indexes.get(&id).copied());
        Line {
            section: *section,
            account_type: first.subtype.get_type(),
            subtype: first.subtype,
            code: first.code.clone(),
            name: first.name.clone(),
            // A parent's first entity is never later than its child's, so merged parents cannot form a cycle.
            parent_index: parent_index.filter(|index| groups[*index][0].0 == *section),
            child_indexes: Vec::new(),
            accounts: (group.iter())
                .map(|(_, entity_index, account)| LineAccount { entity_index: *entity_index, account_id: account.id })
                .collect(),
            calculation: None,
        }
    };
    let mut lines: Vec<Line> = groups.iter().map(build_line).collect();
    for index in 0..lines.len() {
        if let Some(parent_index) = lines[index].parent_index {
            lines[parent_index].child_indexes.push(index);
        }
    }
    lines
}

/// The index of each account's line, by account ID.
pub fn index_accounts(lines: &[Line]) -> HashMap<Uuid, usize> {
    (lines.iter().enumerate())
        .flat_map(|(line_index, line)| line.accounts.iter().map(move |account| (account.account_id, line_index)))
        .collect()
}
