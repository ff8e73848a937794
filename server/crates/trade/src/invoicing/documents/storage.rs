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
           FROM documents WHERE id = ANY(array(SELECT unnest($1::uuid[]))) ORDER BY array_position($1, id)"#,
        ids,
    )
    .fetch_all(tx.db())
    .await?;

    let documents = rows.into_iter().filter(|row| access.get_entity(row.entity_id).is_ok()).map(|row| {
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

pub async fn store_document(tx: &mut WriteTransaction, document: &StoredDocument) -> ApiResult<()> {
    store_documents(tx, std::slice::from_ref(document)).await
}

/// Inserts or replaces the documents and their lines. Balances and statuses are left to movements.
pub async fn store_documents(tx: &mut WriteTransaction, documents: &[StoredDocument]) -> ApiResult<()> {
    let contents = collect_column(documents, |document| &document.content);
    let ids = collect_column(documents, |document| document.id);
    sqlx::query!(
        "INSERT INTO documents (organization_id, status, version, id, entity_id, side, created_by, number, entry_id,
                                approval_request_id, kind, party_id, reference, original_id, date, due_date, currency,
                                fx_rate, fx_rate_date, notes, total, base_total, purchase_request_id, warehouse_id)
         SELECT $1, 'draft', 1, *
         FROM unnest($2::uuid[], $3::uuid[], $4::text[], $5::uuid[], $6::text[], $7::uuid[], $8::uuid[], $9::text[],
                     $10::uuid[], $11::text[], $12::uuid[], $13::date[], $14::date[], $15::text[], $16::numeric[],
                     $17::date[], $18::text[], $19::numeric[], $20::numeric[], $21::uuid[], $22::uuid[])
         ON CONFLICT (id) DO UPDATE
         SET version = documents.version + 1, number = excluded.number, entry_id = excluded.entry_id,
             approval_request_id = excluded.approval_request_id, party_id = excluded.party_id,
             reference = excluded.reference, original_id = excluded.original_id, date = excluded.date,
             due_date = excluded.due_date, currency = excluded.currency, fx_rate = excluded.fx_rate,
             fx_rate_date = excluded.fx_rate_date, notes = excluded.notes, total = excluded.total,
             base_total = excluded.base_total, purchase_request_id = excluded.purchase_request_id,
             warehouse_id = excluded.warehouse_id",
        tx.organization_id(),
        &ids,
        &collect_column(documents, |document| document.entity_id),
        &collect_column(documents, |document| document.side) as _,
        &collect_column(documents, |document| document.created_by),
        &collect_column(documents, |document| document.number.as_deref()) as _,
        &collect_column(documents, |document| document.entry_id) as _,
        &collect_column(documents, |document| document.approval_request_id) as _,
        &collect_column(&contents, |content| content.kind) as _,
        &collect_column(&contents, |content| content.party_id),
        &collect_column(&contents, |content| content.reference.as_deref()) as _,
        &collect_column(&contents, |content| content.original_id) as _,
        &collect_column(&contents, |content| content.date),
        &collect_column(&contents, |content| content.due_date),
        &collect_column(&contents, |content| content.currency.code()) as _,
        &collect_column(&contents, |content| content.fx_rate),
        &collect_column(&contents, |content| content.fx_rate_date) as _,
        &collect_column(&contents, |content| content.notes.as_deref()) as _,
        &collect_column(&contents, |content| content.total),
        &collect_column(&contents, |content| content.base_total),
        &collect_column(&contents, |content| content.purchase_request_id) as _,
        &collect_column(&contents, |content| content.warehouse_id) as _,
    )
    .execute(tx.db())
    .await?;
    let held_ids = release_billed_items(tx, &ids).await?;
    sqlx::query!("DELETE FROM document_lines WHERE document_id = ANY($1)", &ids).execute(tx.db()).await?;
    insert_lines(tx, documents).await?;
    for document in documents {
        hold_billed_items(tx, document, &held_ids).await?;
    }
    Ok(())
}

async fn insert_lines(tx: &mut WriteTransaction, documents: &[StoredDocument]) -> ApiResult<()> {
    let positions: Vec<(&StoredDocument, i32)> = (documents.iter())
        .flat_map(|document| (1..).take(document.content.lines.len()).map(move |line_number| (document, line_number)))
        .collect();
    let lines: Vec<&Line> = documents.iter().flat_map(|document| &document.content.lines).collect();
    sqlx::query!(
        "INSERT INTO document_lines (organization_id, entity_id, document_id, line_number, description, quantity, unit_price,
                                     discount_percent, account_id, tax_code_id, customer_id, job_id, product_id, class_id,
                                     net_amount, tax_amount, order_line_id)
         SELECT $1, *
         FROM unnest($2::uuid[], $3::uuid[], $4::integer[], $5::text[], $6::numeric[], $7::numeric[], $8::numeric[],
                     $9::uuid[], $10::uuid[], $11::uuid[], $12::uuid[], $13::uuid[], $14::uuid[], $15::numeric[],
                     $16::numeric[], $17::uuid[])",
        tx.organization_id(),
        &collect_column(&positions, |(document, _)| document.entity_id),
        &collect_column(&positions, |(document, _)| document.id),
        &collect_column(&positions, |(_, line_number)| *line_number),
        &collect_column(&lines, |line| line.description.as_str()) as _,
        &collect_column(&lines, |line| line.quantity),
        &collect_column(&lines, |line| line.unit_price),
        &collect_column(&lines, |line| line.discount_percent),
        &collect_column(&lines, |line| line.account_id),
        &collect_column(&lines, |line| line.tax_code_id) as _,
        &collect_column(&lines, |line| line.dimensions.customer_id) as _,
        &collect_column(&lines, |line| line.dimensions.job_id) as _,
        &collect_column(&lines, |line| line.dimensions.product_id) as _,
        &collect_column(&lines, |line| line.dimensions.class_id) as _,
        &collect_column(&lines, |line| line.net_amount),
        &collect_column(&lines, |line| line.tax_amount),
        &collect_column(&lines, |line| line.order_line_id) as _,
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
