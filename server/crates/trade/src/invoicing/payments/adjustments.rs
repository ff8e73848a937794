//! Settlements that move no money: applying a credit, and writing off.

use chrono::NaiveDate;
use ledgerspan_books::ledger::NewLine;
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::{AccountingDate, Amount, Name},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Payment, PaymentKind,
    allocation::{Allocation, AllocationInput, load_allocations, sum_cleared},
    settlement::{Settlement, post_settlement},
};
use crate::invoicing::documents::{DocumentAction, DocumentKind, StoredDocument, check_action, load_documents};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCreditApplication {
    /// A credit note, vendor credit or overpayment.
    pub credit_id: Uuid,
    pub date: AccountingDate,
    /// Invoices or bills of the same party and currency.
    pub allocations: Vec<AllocationInput>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewWriteOff {
    pub doc_id: Uuid,
    pub date: AccountingDate,
    /// Defaults to everything that is open.
    pub amount: Option<Amount>,
    pub reason: Option<Name>,
}

pub async fn apply_credit(tx: &mut WriteTransaction, input: &NewCreditApplication) -> ApiResult<Payment> {
    let credit = load_for_action(tx, input.credit_id, DocumentAction::Apply).await?;
    let entity = tx.get_locked_entity(credit.entity_id)?;
    let allocations = load_allocations(tx, &entity, *input.date, &input.allocations).await?;
    let is_match = |allocation: &Allocation| {
        let content = &allocation.document.content;
        (content.kind, content.party_id, content.currency)
            == (DocumentKind::Standard, credit.content.party_id, credit.content.currency)
    };
    if allocations.is_empty() || !allocations.iter().all(is_match) {
        return Err(ApiError::invalid_field(
            "allocations",
            "Select open documents with this credit's party and currency.",
        ));
    }
    post_credit_application(tx, credit, *input.date, allocations).await
}

/// A posted credit first settles whatever is open of the document that it corrects.
pub async fn apply_credit_to_original(tx: &mut WriteTransaction, credit: &StoredDocument) -> ApiResult<()> {
    let Some(original_id) = credit.content.original_id else { return Ok(()) };
    let mut documents = load_documents(tx, &[credit.id, original_id]).await?;
    let (original, credit) = documents.pop().zip(documents.pop()).ok_or_else(ApiError::not_found)?;
    let (amount, date) = (credit.balance.amount.min(original.balance.amount), credit.content.date);
    if amount > Decimal::ZERO {
        let allocation =
            Allocation::new(original, amount, date, tx.get_entity(credit.entity_id)?.base_currency, "lines")?;
        post_credit_application(tx, credit, date, vec![allocation]).await?;
    }
    Ok(())
}

/// The amount leaves the control account at its booked value, so there is no exchange difference.
pub async fn write_off_document(tx: &mut WriteTransaction, input: &NewWriteOff) -> ApiResult<Payment> {
    let document = load_for_action(tx, input.doc_id, DocumentAction::WriteOff).await?;
    let amount = input.amount.map_or(document.balance.amount, Decimal::from);
    let base_currency = tx.get_entity(document.entity_id)?.base_currency;
    let allocation = Allocation::new(document, amount, *input.date, base_currency, "amount")?;

    let mut settlement = build_settlement(PaymentKind::WriteOff, *input.date, allocation);
    let rules = settlement.side.get_rules();
    let expense = NewLine::debit(rules.write_off_role, rules.sign * settlement.value.base_amount);
    settlement.counter_lines.push(expense.with_dimensions(settlement.get_party_dimensions()));
    settlement.reference = input.reason.as_deref().cloned();
    post_settlement(tx, &settlement).await
}

async fn load_for_action(tx: &mut ReadTransaction, id: Uuid, action: DocumentAction) -> ApiResult<StoredDocument> {
    let document = load_documents(tx, &[id]).await?.pop().ok_or_else(ApiError::not_found)?;
    check_action(&document, &tx.access(), action)?;
    Ok(document)
}

async fn post_credit_application(
    tx: &mut WriteTransaction,
    credit: StoredDocument,
    date: NaiveDate,
    allocations: Vec<Allocation>,
) -> ApiResult<Payment> {
    let base_currency = tx.get_entity(credit.entity_id)?.base_currency;
    let used = Allocation::new(credit, sum_cleared(&allocations).amount, date, base_currency, "allocations")?;
    let mut settlement = build_settlement(PaymentKind::Credit, date, used);
    settlement.allocations.extend(allocations);
    post_settlement(tx, &settlement).await
}

fn build_settlement(kind: PaymentKind, date: NaiveDate, allocation: Allocation) -> Settlement {
    let document = &allocation.document;
    Settlement {
        entity_id: document.entity_id,
        side: document.side,
        kind,
        party_id: document.content.party_id,
        date,
        currency: document.content.currency,
        value: allocation.cleared,
        reference: None,
        bank: None,
        allocations: vec![allocation],
        overpayment: None,
        counter_lines: Vec::new(),
    }
}
