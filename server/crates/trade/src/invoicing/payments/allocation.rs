//! Checks what a settlement takes off each document, and works out the base amount that it clears.

use chrono::NaiveDate;
use ledgerspan_books::ledger::MAX_LINE_COUNT;
use ledgerspan_domain::{calendar::format_date, currency::Currency, settlement::CarriedAmount};
use ledgerspan_platform::{
    access::Entity,
    database::collect_column,
    error::{ApiError, ApiResult},
    http::Amount,
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::invoicing::documents::{StoredDocument, load_documents};

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AllocationInput {
    pub doc_id: Uuid,
    /// In the document's currency.
    pub amount: Amount,
}

pub struct Allocation {
    pub document: StoredDocument,
    pub cleared: CarriedAmount,
}

impl Allocation {
    /// `field` is the path of the amount in the request.
    pub fn new(
        document: StoredDocument,
        amount: Decimal,
        date: NaiveDate,
        base_currency: Currency,
        field: &str,
    ) -> ApiResult<Self> {
        let (currency, label) = (document.content.currency, document.get_label());
        if amount <= Decimal::ZERO || !currency.can_represent(amount) {
            return Err(ApiError::invalid_field(field, format!("Enter a {currency} amount above zero.")));
        }
        if amount > document.balance.amount {
            let message = format!("Only {} of {label} is open.", currency.format_amount(document.balance.amount));
            return Err(ApiError::conflict("over_settlement", &message).with_field_error(field, message));
        }
        if date < document.content.date {
            let message =
                format!("{label} is dated {}. Choose that date or a later one.", format_date(document.content.date));
            return Err(ApiError::invalid_field("date", message));
        }
        let base_amount = document.balance.get_cleared_base(amount, document.content.fx_rate, base_currency);
        Ok(Self { document, cleared: CarriedAmount { amount, base_amount } })
    }
}

/// The documents must be distinct, of one party and in one currency.
pub async fn load_allocations(
    tx: &mut ReadTransaction,
    entity: &Entity,
    date: NaiveDate,
    inputs: &[AllocationInput],
) -> ApiResult<Vec<Allocation>> {
    if inputs.len() > MAX_LINE_COUNT {
        return Err(ApiError::invalid_field("allocations", "Select at most 1,000 documents."));
    }
    let mut documents = load_documents(tx, &collect_column(inputs, |input| input.doc_id)).await?;
    let access = tx.access();
    documents
        .retain(|document| document.entity_id == entity.id && access.has_permission(document.side.get_rules().view));
    if documents.len() != inputs.len() {
        return Err(ApiError::invalid_field("allocations", "Select each document once, all from this entity."));
    }
    let get_counterparty = |document: &StoredDocument| (document.content.party_id, document.content.currency);
    if documents.windows(2).any(|pair| get_counterparty(&pair[0]) != get_counterparty(&pair[1])) {
        return Err(ApiError::invalid_field("allocations", "Select documents of one party, in one currency."));
    }
    let allocations = documents.into_iter().zip(inputs).enumerate().map(|(index, (document, input))| {
        Allocation::new(document, *input.amount, date, entity.base_currency, &format!("allocations.{index}.amount"))
    });
    allocations.collect()
}

pub fn sum_cleared(allocations: &[Allocation]) -> CarriedAmount {
    CarriedAmount {
        amount: allocations.iter().map(|allocation| allocation.cleared.amount).sum(),
        base_amount: allocations.iter().map(|allocation| allocation.cleared.base_amount).sum(),
    }
}
