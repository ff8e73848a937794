//! Request bodies, and their translation into the ledger's input.

use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::{AccountingDate, Amount, Memo, Quantity, Rate},
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::{Dimensions, EntrySource, NewEntry, NewLine};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JournalLineInput {
    pub account_id: Uuid,
    /// In the line's currency. Exactly one of `debit` and `credit` is above zero.
    pub debit: Option<Amount>,
    pub credit: Option<Amount>,
    /// Defaults to the currency of a foreign-currency account, and otherwise to the base currency.
    pub currency: Option<Currency>,
    /// Defaults to the table rate for the entry's date.
    pub fx_rate: Option<Rate>,
    pub memo: Option<Memo>,
    pub customer_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub product_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
    pub quantity: Option<Quantity>,
    pub counterparty_entity_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewJournalEntry {
    pub entity_id: Uuid,
    pub date: AccountingDate,
    pub memo: Option<Memo>,
    pub lines: Vec<JournalLineInput>,
    /// Makes it an accrual: posting it also posts its reversal on the first day of the next month.
    pub auto_reverse: Option<bool>,
    /// Posts the entry instead of saving a draft.
    pub post: Option<bool>,
}

/// An absent field keeps its value. `lines` replaces all lines.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JournalEntryChanges {
    pub version: i32,
    pub date: Option<AccountingDate>,
    pub memo: Option<Memo>,
    pub lines: Option<Vec<JournalLineInput>>,
    pub auto_reverse: Option<bool>,
    /// Posts the entry after the change; if posting is refused, the draft stays as it was.
    pub post: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
pub struct PostRequest {
    /// The version that the user reviewed.
    pub version: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
pub struct VoidRequest {
    /// The date of the reversal. Defaults to the entry's date, or to today if that month is closed.
    pub date: Option<AccountingDate>,
    pub reason: Option<Memo>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DuplicateRequest {
    /// Turns debits into credits and credits into debits. Such a copy of an accrual, on the same date, offsets it.
    pub swap_sides: Option<bool>,
    /// Defaults to today.
    pub date: Option<AccountingDate>,
}

impl NewJournalEntry {
    pub(super) fn to_entry(&self) -> ApiResult<NewEntry> {
        let entry = NewEntry::new(EntrySource::Manual, None, *self.date, parse_lines(&self.lines)?);
        Ok(NewEntry { memo: self.memo.as_deref().cloned(), ..entry })
    }
}

pub(super) fn parse_lines(lines: &[JournalLineInput]) -> ApiResult<Vec<NewLine>> {
    if lines.is_empty() {
        return Err(ApiError::invalid_field("lines", "Add at least one line."));
    }
    lines.iter().enumerate().map(|(index, line)| parse_line(index, line)).collect()
}

fn parse_line(index: usize, line: &JournalLineInput) -> ApiResult<NewLine> {
    let refuse = |field, message| Err(ApiError::invalid_field(format!("lines.{index}.{field}"), message));
    let [debit, credit] = [line.debit, line.credit].map(|amount| amount.map_or(Decimal::ZERO, Decimal::from));
    if debit < Decimal::ZERO {
        return refuse("debit", "Enter a negative debit as a credit.");
    }
    if credit < Decimal::ZERO {
        return refuse("credit", "Enter a negative credit as a debit.");
    }
    if debit.is_zero() == credit.is_zero() {
        return refuse("debit", "Enter either a debit or a credit.");
    }
    if line.quantity.is_some_and(|quantity| *quantity < Decimal::ZERO) {
        return refuse("quantity", "Enter a positive quantity. The debit or credit gives its direction.");
    }
    Ok(NewLine {
        currency: line.currency,
        fx_rate: line.fx_rate.map(Decimal::from),
        memo: line.memo.as_deref().cloned(),
        dimensions: Dimensions {
            customer_id: line.customer_id,
            job_id: line.job_id,
            product_id: line.product_id,
            class_id: line.class_id,
        },
        quantity: line.quantity.map(Decimal::from),
        counterparty_entity_id: line.counterparty_entity_id,
        ..NewLine::debit(line.account_id, debit - credit)
    })
}
