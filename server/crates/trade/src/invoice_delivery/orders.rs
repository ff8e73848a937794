//! Downloading and e-mailing a purchase order.

use actix_web::HttpResponse;
use ledgerspan_platform::{
    audit::AuditAction,
    error::ApiResult,
    http::{Memo, respond_with_file},
    mail::{Mail, MailAttachment},
    transaction::{Caller, ReadTransaction, WriteTransaction},
};
use serde_json::json;
use uuid::Uuid;

use super::{
    details::get_present_text,
    mailings::{check_hourly_limit, get_reply_address},
    pdf::{PDF_CONTENT_TYPE, PrintedOrder},
};

/// Ends `tx`, and audits the download.
pub async fn respond_with_order_pdf(
    caller: &Caller,
    mut tx: ReadTransaction,
    order_id: Uuid,
) -> ApiResult<HttpResponse> {
    let printed = PrintedOrder::load(&mut tx, order_id).await?;
    let (now, file_name) = (tx.now(), printed.get_file_name());
    caller.record_read(tx, printed.build_event(AuditAction::Export).with_after(&json!({"format": "PDF"}))).await?;
    Ok(respond_with_file(&file_name, PDF_CONTENT_TYPE, printed.write_file(now).await?))
}

pub async fn mail_order(
    tx: &mut WriteTransaction,
    order_id: Uuid,
    recipient: &str,
    message: &Option<Memo>,
) -> ApiResult<()> {
    check_hourly_limit(tx).await?;
    let printed = PrintedOrder::load(tx, order_id).await?;
    sqlx::query!(
        "INSERT INTO invoice_mailings (id, organization_id, entity_id, order_id, recipient, sent_at) VALUES ($1, $2, $3, $4, $5, $6)",
        Uuid::now_v7(),
        tx.organization_id(),
        printed.entity.id,
        order_id,
        recipient,
        tx.now(),
    )
    .execute(tx.db())
    .await?;
    tx.record_event(printed.build_event(AuditAction::Send).with_after(&json!({"recipient": recipient})));

    let (order, title, issuer_name) = (&printed.order, printed.get_title(), &printed.entity.name);
    let greeting = get_present_text(message).map_or_else(|| format!("Dear {},", order.vendor.name), str::to_owned);
    let mail = Mail {
        recipient: recipient.to_owned(),
        reply_to: Some(get_reply_address(tx, &printed.details).await?),
        subject: format!("{title} from {issuer_name}"),
        body: format!(
            "{greeting}\n\n{title} for {} is attached.\n\n{issuer_name}\n",
            order.currency.format_amount(order.total)
        ),
        attachment: Some(MailAttachment {
            file_name: printed.get_file_name(),
            content_type: PDF_CONTENT_TYPE.to_owned(),
            content: printed.write_file(tx.now()).await?,
        }),
    };
    tx.queue_mail(&mail).await
}
