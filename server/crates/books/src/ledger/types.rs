//! What callers hand to the ledger, and what it hands back.

use chrono::NaiveDate;
use ledgerspan_domain::{
    account::{Dimension, SystemRole},
    currency::Currency,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub const MAX_LINE_COUNT: usize = 1_000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum EntryStatus {
    Draft,
    Posted,
    Void,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum EntrySource {
    Manual,
    Import,
    Opening,
    Reclassification,
    Invoice,
    Bill,
    Payment,
    Expense,
    Reimbursement,
    Time,
    Bank,
    Inventory,
    Depreciation,
    FixedAsset,
    Fx,
    Intercompany,
}

impl EntrySource {
    /// Whether a person wrote the lines. Such an entry may take a Rounding line and may not touch a control account.
    pub fn is_manual(self) -> bool {
        matches!(self, Self::Manual | Self::Import)
    }

    /// Whether a person chose the accounts and dimensions, and so can supply a dimension that an account requires.
    pub fn has_user_dimensions(self) -> bool {
        self.is_manual() || matches!(self, Self::Invoice | Self::Bill | Self::Expense | Self::Bank)
    }
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Hash)]
pub struct Dimensions {
    pub customer_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub product_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
}

impl Dimensions {
    pub fn get(&self, dimension: Dimension) -> Option<Uuid> {
        match dimension {
            Dimension::Customer => self.customer_id,
            Dimension::Job => self.job_id,
            Dimension::Product => self.product_id,
            Dimension::Class => self.class_id,
        }
    }

    pub fn with_value(self, dimension: Dimension, id: Uuid) -> Self {
        match dimension {
            Dimension::Customer => Self { customer_id: Some(id), ..self },
            Dimension::Job => Self { job_id: Some(id), ..self },
            Dimension::Product => Self { product_id: Some(id), ..self },
            Dimension::Class => Self { class_id: Some(id), ..self },
        }
    }

    pub fn list_values(&self) -> impl Iterator<Item = (Dimension, Uuid)> {
        Dimension::ALL.into_iter().filter_map(|dimension| Some((dimension, self.get(dimension)?)))
    }
}

/// An account given by its ID or by its system role. Both convert with `into()`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum AccountSelector {
    Id(Uuid),
    Role(SystemRole),
}

impl From<Uuid> for AccountSelector {
    fn from(id: Uuid) -> Self {
        Self::Id(id)
    }
}

impl From<SystemRole> for AccountSelector {
    fn from(role: SystemRole) -> Self {
        Self::Role(role)
    }
}

/// A line to post. A line whose amount and base amount are both zero is left out.
#[derive(Clone, Debug)]
pub struct NewLine {
    pub account: AccountSelector,
    /// In `currency`; positive for a debit and negative for a credit.
    pub amount: Decimal,
    /// Defaults to the currency of a foreign-currency account, and otherwise to the base currency.
    pub currency: Option<Currency>,
    /// Defaults to the table rate for the entry's date.
    pub fx_rate: Option<Decimal>,
    /// Signed like `amount`. Replaces the conversion, as when a settlement clears a booked amount.
    pub base_amount: Option<Decimal>,
    pub memo: Option<String>,
    /// A line with a job and no customer takes the job's customer.
    pub dimensions: Dimensions,
    /// Stored unsigned: its direction is the side of the line.
    pub quantity: Option<Decimal>,
    pub counterparty_entity_id: Option<Uuid>,
}

impl NewLine {
    /// A negative `amount` makes a credit.
    pub fn debit(account: impl Into<AccountSelector>, amount: Decimal) -> Self {
        Self {
            account: account.into(),
            amount,
            currency: None,
            fx_rate: None,
            base_amount: None,
            memo: None,
            dimensions: Dimensions::default(),
            quantity: None,
            counterparty_entity_id: None,
        }
    }

    /// A negative `amount` makes a debit.
    pub fn credit(account: impl Into<AccountSelector>, amount: Decimal) -> Self {
        Self::debit(account, Decimal::ZERO - amount)
    }

    pub fn with_currency(self, currency: Currency, fx_rate: Option<Decimal>) -> Self {
        Self { currency: Some(currency), fx_rate, ..self }
    }

    pub fn with_dimensions(self, dimensions: Dimensions) -> Self {
        Self { dimensions, ..self }
    }

    pub fn with_memo(self, memo: Option<String>) -> Self {
        Self { memo, ..self }
    }

    pub fn is_zero(&self) -> bool {
        self.amount.is_zero() && self.base_amount.is_none_or(|base_amount| base_amount.is_zero())
    }
}

/// An entry to post.
#[derive(Clone, Debug)]
pub struct NewEntry {
    pub date: NaiveDate,
    pub memo: Option<String>,
    /// The document's number, or the entry's number in an imported file.
    pub reference: Option<String>,
    pub source: EntrySource,
    /// The document that posts the entry. With one, the entry is voided only through that document.
    pub source_id: Option<Uuid>,
    /// The customer or vendor of the document.
    pub party_id: Option<Uuid>,
    pub lines: Vec<NewLine>,
}

impl NewEntry {
    pub fn new(source: EntrySource, source_id: Option<Uuid>, date: NaiveDate, lines: Vec<NewLine>) -> Self {
        Self { date, memo: None, reference: None, source, source_id, party_id: None, lines }
    }

    pub fn with_memo(self, memo: impl Into<String>) -> Self {
        Self { memo: Some(memo.into()), ..self }
    }

    /// Whether there is nothing to post, as for stock that cost nothing. The ledger refuses such an entry.
    pub fn is_zero(&self) -> bool {
        self.lines.iter().all(NewLine::is_zero)
    }
}

/// A row of `journal_lines`, without the columns that repeat its entry.
#[derive(Clone, Debug)]
pub struct PostedLine {
    pub id: Uuid,
    pub account_id: Uuid,
    pub currency: Currency,
    pub amount: Decimal,
    pub fx_rate: Decimal,
    pub fx_rate_date: Option<NaiveDate>,
    pub base_amount: Decimal,
    pub memo: Option<String>,
    pub dimensions: Dimensions,
    pub quantity: Option<Decimal>,
    pub counterparty_entity_id: Option<Uuid>,
}

/// The part of a posted entry that never changes.
#[derive(Clone, Debug)]
pub struct PostedEntry {
    pub id: Uuid,
    pub number: i64,
    pub date: NaiveDate,
    pub memo: Option<String>,
    pub reference: Option<String>,
    pub source: EntrySource,
    pub source_id: Option<Uuid>,
    pub party_id: Option<Uuid>,
    pub reversed_entry_id: Option<Uuid>,
    /// The non-zero lines in the order given, then the Rounding line if there is one.
    pub lines: Vec<PostedLine>,
}

impl PostedEntry {
    /// The sum of the debits in the base currency.
    pub fn get_total(&self) -> Decimal {
        sum_debits(&self.lines)
    }
}

/// In the base currency.
pub fn sum_debits(lines: &[PostedLine]) -> Decimal {
    lines.iter().map(|line| line.base_amount.max(Decimal::ZERO)).sum()
}

/// The name that users read for an entry number, as in `JE-0042`.
pub fn format_entry_number(number: i64) -> String {
    format!("JE-{number:04}")
}
