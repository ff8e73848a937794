use ledgerspan_platform::{
    audit::AuditAction,
    error::{ApiError, ApiResult},
    http::{EntityScope, PageQuery, define_page, split_page},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{NewPayment, Payment, PaymentKind, create_payment, queries, types::PaymentStatus};
use crate::invoicing::{
    DocumentSide,
    documents::{DocumentStatus, load_document, mark_void},
    movements::reverse_posting,
};

const MAX_RUN_PAYMENT_COUNT: usize = 200;

define_page!(PaymentPage, Payment);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PaymentFilter {
    #[param(inline)]
    pub side: DocumentSide,
    #[param(inline)]
    pub kind: Option<PaymentKind>,
    pub party_id: Option<Uuid>,
    /// Matches the number, reference or party's name.
    pub search: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct NewPaymentRun {
    /// 1 to 200 payments, usually one per vendor and currency. All are recorded, or none.
    pub payments: Vec<NewPayment>,
}

#[derive(Serialize, ToSchema)]
pub struct PaymentRun {
    pub payments: Vec<Payment>,
}

pub async fn list_payments(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    filter: &PaymentFilter,
    page: &PageQuery,
) -> ApiResult<PaymentPage> {
    let entity_ids = tx.access().resolve_entity_ids(scope)?;
    let ids = queries::list_payment_ids(tx, &entity_ids, filter, page.decode_cursor()?, page.get_fetch_limit()).await?;
    let (items, next_cursor) =
        split_page(queries::load_payments(tx, &ids).await?, page, |payment| (payment.date, payment.id))?;
    Ok(PaymentPage { items, next_cursor })
}

pub async fn get_payment(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<Payment> {
    queries::load_payments(tx, &[id]).await?.pop().ok_or_else(ApiError::not_found)
}

pub async fn create_payment_run(tx: &mut WriteTransaction, input: &NewPaymentRun) -> ApiResult<PaymentRun> {
    if !(1..=MAX_RUN_PAYMENT_COUNT).contains(&input.payments.len()) {
        return Err(ApiError::invalid_field("payments", format!("A run has 1 to {MAX_RUN_PAYMENT_COUNT} payments.")));
    }
    let mut payments = Vec::new();
    for payment in &input.payments {
        payments.push(create_payment(tx, payment).await?);
    }
    Ok(PaymentRun { payments })
}

/// Reverses the settlement, which reopens its documents.
pub async fn void_payment(tx: &mut WriteTransaction, id: Uuid, reason: Option<&str>) -> ApiResult<Payment> {
    let before = get_payment(tx, id).await?;
    tx.access().require(before.side.get_rules().void)?;
    if before.status == PaymentStatus::Void {
        return Err(ApiError::conflict("invalid_status", format!("{} is already void.", before.number)));
    }
    let overpayment_id = before.overpayment.as_ref().map(|overpayment| overpayment.doc_id);
    if let Some(document_id) = overpayment_id
        && load_document(tx, before.side, document_id).await?.status != DocumentStatus::Open
    {
        let message = format!("The overpayment of {} was applied or refunded. Void that first.", before.number);
        return Err(ApiError::conflict("invalid_status", message));
    }
    reverse_posting(tx, before.entry_id, reason).await?;
    if let Some(document_id) = overpayment_id {
        mark_void(tx, document_id).await?;
    }
    queries::mark_payment_void(tx, id).await?;

    let payment = get_payment(tx, id).await?;
    tx.record_event(payment.build_event(AuditAction::Void).with_before(&before).with_reason(reason));
    Ok(payment)
}
