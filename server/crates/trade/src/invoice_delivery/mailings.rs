//! E-mailing an invoice or a credit note, and the record of it.

use chrono::{DateTime, TimeDelta, Utc};
use ledgerspan_books::parties::get_party;
use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{
    audit::AuditAction,
    error::{ApiError, ApiResult},
    http::{EmailAddress, Memo},
    mail::{Mail, MailAttachment},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    details::{InvoiceDetails, get_present_text},
    pdf::{PDF_CONTENT_TYPE, PrintedInvoice},
};
use crate::invoicing::{
    DocumentSide,
    documents::{DocumentKind, DocumentStatus, load_document},
};

/// Per organization. The recipient and the text are the user's, so the server must not become a bulk mailer.
const MAX_MAILINGS_PER_HOUR: i64 = 300;

#[derive(Deserialize, ToSchema)]
pub struct NewInvoiceMailing {
    pub recipient: EmailAddress,
    /// Goes above the invoice's figures in the e-mail.
    pub message: Option<Memo>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceMailing {
    pub id: Uuid,
    pub recipient: String,
    /// When it was queued for delivery.
    pub sent_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceMailings {
    pub customer_email: Option<String>,
    /// The latest 20, newest first.
    pub items: Vec<InvoiceMailing>,
}

pub async fn list_mailings(tx: &mut ReadTransaction, document_id: Uuid) -> ApiResult<InvoiceMailings> {
    let document = load_document(tx, DocumentSide::Sales, document_id).await?;
    let query = sqlx::query_as!(
        InvoiceMailing,
        "SELECT id, recipient, sent_at FROM invoice_mailings WHERE document_id = $1 ORDER BY sent_at DESC, id DESC LIMIT 20",
        document_id,
    );
    let items = query.fetch_all(tx.db()).await?;
    Ok(InvoiceMailings { customer_email: get_party(tx, document.content.party_id).await?.email, items })
}

pub async fn send_invoice(
    tx: &mut WriteTransaction,
    document_id: Uuid,
    input: &NewInvoiceMailing,
) -> ApiResult<InvoiceMailing> {
    let invoice = PrintedInvoice::load(tx, document_id).await?;
    let summary = &invoice.document.summary;
    if matches!(summary.status, DocumentStatus::Draft | DocumentStatus::Void) {
        return Err(ApiError::conflict("invalid_status", "A draft or a void document can't be sent."));
    }
    check_hourly_limit(tx).await?;

    let mailing = InvoiceMailing { id: Uuid::now_v7(), recipient: input.recipient.to_string(), sent_at: tx.now() };
    sqlx::query!(
        "INSERT INTO invoice_mailings (id, organization_id, entity_id, document_id, recipient, sent_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        mailing.id,
        tx.organization_id(),
        summary.entity_id,
        document_id,
        mailing.recipient,
        mailing.sent_at,
    )
    .execute(tx.db())
    .await?;
    tx.record_event(invoice.build_event(AuditAction::Send).with_after(&json!({"recipient": mailing.recipient})));

    let mail = Mail {
        recipient: mailing.recipient.clone(),
        reply_to: Some(get_reply_address(tx, &invoice.details).await?),
        subject: format!("{} from {}", invoice.get_title(), invoice.entity.name),
        body: build_body(&invoice, get_present_text(&input.message)),
        attachment: Some(MailAttachment {
            file_name: invoice.get_file_name(),
            content_type: PDF_CONTENT_TYPE.to_owned(),
            content: invoice.write_file(tx.now()).await?,
        }),
    };
    tx.queue_mail(&mail).await?;
    Ok(mailing)
}

pub(super) async fn check_hourly_limit(tx: &mut ReadTransaction) -> ApiResult<()> {
    let window_start = tx.now() - TimeDelta::hours(1);
    let query = sqlx::query_scalar!(
        "SELECT sent_at FROM invoice_mailings WHERE organization_id = $1 AND sent_at > $2
         ORDER BY sent_at DESC OFFSET $3 LIMIT 1",
        tx.organization_id(),
        window_start,
        MAX_MAILINGS_PER_HOUR - 1,
    );
    match query.fetch_optional(tx.db()).await? {
        Some(sent_at) => Err(ApiError::too_many_requests(
            "Too many invoices and orders were sent this hour.",
            sent_at - window_start,
        )),
        None => Ok(()),
    }
}

pub(super) async fn get_reply_address(tx: &mut ReadTransaction, details: &InvoiceDetails) -> ApiResult<String> {
    match &details.email {
        Some(email) => Ok(email.clone()),
        None => {
            Ok(sqlx::query_scalar!("SELECT email FROM users WHERE id = $1", tx.user_id()).fetch_one(tx.db()).await?)
        }
    }
}

fn build_body(invoice: &PrintedInvoice, message: Option<&str>) -> String {
    let summary = &invoice.document.summary;
    let total = summary.currency.format_amount(summary.total);
    let mut paragraphs = vec![message.map_or_else(|| format!("Dear {},", summary.party.name), str::to_owned)];
    paragraphs.push(format!("{} for {total} is attached.", invoice.get_title()));
    if summary.kind == DocumentKind::Standard && !summary.balance.is_zero() {
        let balance = summary.currency.format_amount(summary.balance);
        paragraphs.push(format!("Amount due: {balance}\nDue date: {}", format_date(summary.due_date)));
        paragraphs.extend(invoice.details.payment_instructions.clone());
    }
    paragraphs.push(format!("{}\n", invoice.entity.name));
    paragraphs.join("\n\n")
}
