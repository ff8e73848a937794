//! Loads and stores whole documents.

use ledgerspan_books::ledger::Dimensions;
use ledgerspan_domain::{currency::Currency, settlement::CarriedAmount};
use ledgerspan_platform::{
    database::{collect_column, violates_constraint},
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use uuid::Uuid;

use super::{
    Content, DocumentKind, DocumentStatus, Line, StoredDocument,
    billable::{hold_billed_items, release_billed_items},
};
use crate::invoicing::DocumentSide;

/// Loads the document with its lines. Answers 404 for one of the other side.
pub async fn load_document(tx: &mut ReadTransaction, side: DocumentSide, id: Uuid) -> ApiResult<StoredDocument> {
    let document = load_documents(tx, &[id]).await?.pop().filter(|document| document.side == side);
    let mut document = document.ok_or_else(ApiError::not_found)?;
    document.content.lines = load_lines(tx, id, document.content.currency).await?;
    Ok(document)
}

/// Returns those of `ids` that are in the member's entities, in the order given and without their lines.
pub async fn load_documents(tx: &mut ReadTransaction, ids: &[Uuid]) -> ApiResult<Vec<StoredDocument>> {
    let access = tx.access();
    let rows = sqlx::query!(
        r#"SELECT id, entity_id, side AS "side: DocumentSide", kind AS "kind: DocumentKind", number,
                  status AS "status: DocumentStatus", party_id, reference, original_id, date, due_date,
                  currency AS "currency: Currency", fx_rate, fx_rate_date, notes, total, base_total, balance, base_balance,
                  entry_id, created_by, version, purchase_request_id, approval_request_id, warehouse_id
           FROM documents WHERE id = ANY($1) AND entity_id = ANY($2) ORDER BY array_position($1, id)"#,
        ids,
        &access.list_entity_ids(),
    )
    .fetch_all(tx.db())
    .await?;

    let documents = rows.into_iter().map(|row| {
        let base_currency = access.get_entity(row.entity_id)?.base_currency;
        Ok(StoredDocument {
            id: row.id,
            entity_id: row.entity_id,
            side: row.side,
            number: row.number,
            status: row.status,
            content: Content {
                kind: row.kind,
                party_id: row.party_id,
                reference: row.reference,
                original_id: row.original_id,
                purchase_request_id: row.purchase_request_id,
                warehouse_id: row.warehouse_id,
                date: row.date,
                due_date: row.due_date,
                currency: row.currency,
                fx_rate: row.fx_rate.normalize(),
                fx_rate_date: row.fx_rate_date,
                notes: row.notes,
                total: row.currency.round(row.total),
                base_total: base_currency.round(row.base_total),
                lines: Vec::new(),
            },
            balance: CarriedAmount {
                amount: row.currency.round(row.balance),
                base_amount: base_currency.round(row.base_balance),
            },
            entry_id: row.entry_id,
            approval_request_id: row.approval_request_id,
            created_by: row.created_by,
            version: row.version,
        })
    });
    documents.collect()
}

async fn load_lines(tx: &mut ReadTransaction, document_id: Uuid, currency: Currency) -> ApiResult<Vec<Line>> {
    let rows = sqlx::query!(
        r#"SELECT description, quantity, unit_price, discount_percent, account_id, tax_code_id, customer_id, job_id, product_id,
                class_id, net_amount, tax_amount, order_line_id,
                array(SELECT item_id FROM billed_items WHERE document_id = $1 AND line_number = line.line_number ORDER BY 1)
                    AS "billable_item_ids!"
         FROM document_lines line WHERE document_id = $1 ORDER BY line_number"#,
        document_id,
    )
    .fetch_all(tx.db())
    .await?;
    let lines = rows.into_iter().map(|row| Line {
        description: row.description,
        quantity: row.quantity.normalize(),
        unit_price: row.unit_price.normalize(),
        discount_percent: row.discount_percent.normalize(),
        account_id: row.account_id,
        tax_code_id: row.tax_code_id,
        dimensions: Dimensions {
            customer_id: row.customer_id,
            job_id: row.job_id,
            product_id: row.product_id,
            class_id: row.class_id,
        },
        net_amount: currency.round(row.net_amount),
        tax_amount: currency.round(row.tax_amount),
        order_line_id: row.order_line_id,
        billable_item_ids: row.billable_item_ids,
    });
    Ok(lines.collect())
}

/// Inserts or replaces the document and its lines. Its balance and status are left to movements.
pub async fn store_document(tx: &mut WriteTransaction, document: &StoredDocument) -> ApiResult<()> {
    let content = &document.content;
    sqlx::query!(
        "INSERT INTO documents (id, organization_id, entity_id, side, kind, created_by, status, version, number, party_id,
                                reference, original_id, date, due_date, currency, fx_rate, fx_rate_date, notes, total,
                                base_total, entry_id, purchase_request_id, approval_request_id, warehouse_id)
         VALUES ($1, $2, $3, $4, $5, $6, 'draft', 1, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22)
         ON CONFLICT (id) DO UPDATE
         SET version = documents.version + 1, number = $7, party_id = $8, reference = $9, original_id = $10, date = $11,
             due_date = $12, currency = $13, fx_rate = $14, fx_rate_date = $15, notes = $16, total = $17, base_total = $18,
             entry_id = $19, purchase_request_id = $20, approval_request_id = $21, warehouse_id = $22",
        document.id,
        tx.organization_id(),
        document.entity_id,
        document.side as _,
        content.kind as _,
        document.created_by,
        document.number,
        content.party_id,
        content.reference,
        content.original_id,
        content.date,
        content.due_date,
        content.currency.code(),
        content.fx_rate,
        content.fx_rate_date,
        content.notes,
        content.total,
        content.base_total,
        document.entry_id,
        content.purchase_request_id,
        document.approval_request_id,
        content.warehouse_id,
    )
    .execute(tx.db())
    .await?;
    let held_ids = release_billed_items(tx, document.id).await?;
    store_lines(tx, document).await?;
    hold_billed_items(tx, document, &held_ids).await
}

async fn store_lines(tx: &mut WriteTransaction, document: &StoredDocument) -> ApiResult<()> {
    let lines = &document.content.lines;
    sqlx::query!("DELETE FROM document_lines WHERE document_id = $1", document.id).execute(tx.db()).await?;
    sqlx::query!(
        "INSERT INTO document_lines (organization_id, entity_id, document_id, description, quantity, unit_price,
                                     discount_percent, account_id, tax_code_id, customer_id, job_id, product_id, class_id,
                                     net_amount, tax_amount, order_line_id, line_number)
         SELECT $1, $2, $3, *
         FROM unnest($4::text[], $5::numeric[], $6::numeric[], $7::numeric[], $8::uuid[], $9::uuid[], $10::uuid[], $11::uuid[],
                     $12::uuid[], $13::uuid[], $14::numeric[], $15::numeric[], $16::uuid[]) WITH ORDINALITY",
        tx.organization_id(),
        document.entity_id,
        document.id,
        &collect_column(lines, |line| line.description.as_str()) as _,
        &collect_column(lines, |line| line.quantity),
        &collect_column(lines, |line| line.unit_price),
        &collect_column(lines, |line| line.discount_percent),
        &collect_column(lines, |line| line.account_id),
        &collect_column(lines, |line| line.tax_code_id) as _,
        &collect_column(lines, |line| line.dimensions.customer_id) as _,
        &collect_column(lines, |line| line.dimensions.job_id) as _,
        &collect_column(lines, |line| line.dimensions.product_id) as _,
        &collect_column(lines, |line| line.dimensions.class_id) as _,
        &collect_column(lines, |line| line.net_amount),
        &collect_column(lines, |line| line.tax_amount),
        &collect_column(lines, |line| line.order_line_id) as _,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn mark_void(tx: &mut WriteTransaction, document_id: Uuid) -> ApiResult<()> {
    sqlx::query!("UPDATE documents SET status = 'void' WHERE id = $1", document_id).execute(tx.db()).await?;
    Ok(())
}

pub async fn delete_draft(tx: &mut WriteTransaction, document_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH files AS (DELETE FROM attachments WHERE record_id = $1) DELETE FROM documents WHERE id = $1",
        document_id
    )
    .execute(tx.db())
    .await
    .map_err(|error| match violates_constraint(&error, "recurring_schedules_template_fkey") {
        true => ApiError::conflict("in_use", "A recurring schedule copies this draft. Delete the schedule first."),
        false => error.into(),
    })?;
    Ok(())
}
