//! The entry that a document posts.

use std::collections::BTreeMap;

use ledgerspan_books::{
    ledger::{Dimensions, NewEntry, NewLine, PostedEntry, post_entry},
    numbering::take_record_number,
};
use ledgerspan_domain::{fx::convert_amount, settlement::CarriedAmount, tax::TaxedAmount};
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    DocumentKind, DocumentStatus, StoredDocument, approval::consume_purchase, load_documents, storage::store_documents,
};
use crate::{
    inventory::documents::post_stock,
    invoicing::{
        DocumentSide,
        movements::{Movement, apply_entry_movements},
        payments::apply_credit_to_original,
        tax::list_used_tax_codes,
    },
};

/// Numbers the document if it has no number, posts it and opens its balance.
pub async fn issue_document(tx: &mut WriteTransaction, document: &mut StoredDocument) -> ApiResult<()> {
    let entry = prepare_entry(tx, document).await?;
    let entry = post_entry(tx, document.entity_id, &entry).await?;
    store_issued_documents(tx, std::slice::from_mut(document), &[entry]).await
}

/// Checks and numbers the document and moves its stock. The caller posts the entry, and then calls `store_issued_documents`.
pub async fn prepare_entry(tx: &mut WriteTransaction, document: &mut StoredDocument) -> ApiResult<NewEntry> {
    if document.content.base_total.is_zero() {
        return Err(ApiError::invalid_field("lines", "The total is zero, so there is nothing to post."));
    }
    check_credit_against_original(tx, document).await?;
    if document.number.is_none() {
        document.number = Some(take_unused_number(tx, document).await?);
    }
    let mut entry = build_entry(tx, document).await?;
    let control_line = entry.lines.pop();
    post_stock(tx, document, &mut entry.lines).await?;
    entry.lines.extend(control_line);
    Ok(entry)
}

/// Also opens their balances. `entries` has the posted entry of each.
pub async fn store_issued_documents(
    tx: &mut WriteTransaction,
    documents: &mut [StoredDocument],
    entries: &[PostedEntry],
) -> ApiResult<()> {
    let mut movements = Vec::new();
    for (document, entry) in documents.iter_mut().zip(entries) {
        document.entry_id = Some(entry.id);
        let change = CarriedAmount { amount: document.content.total, base_amount: document.content.base_total };
        movements.push((entry, Movement { document_id: document.id, change }));
    }
    store_documents(tx, documents).await?;
    apply_entry_movements(tx, None, &movements).await?;
    for (document, entry) in documents.iter().zip(entries) {
        insert_tax_movements(tx, document, entry).await?;
        consume_purchase(tx, document, document.content.base_total).await?;
        apply_credit_to_original(tx, document).await?;
    }
    Ok(())
}

/// The original can be edited or voided while its credit is still a draft.
async fn check_credit_against_original(tx: &mut ReadTransaction, credit: &StoredDocument) -> ApiResult<()> {
    let Some(original_id) = credit.content.original_id else { return Ok(()) };
    let original = load_documents(tx, &[original_id]).await?.pop().ok_or_else(ApiError::not_found)?;
    let is_unchanged = original.status != DocumentStatus::Void
        && (original.content.party_id, original.content.currency, original.content.fx_rate)
            == (credit.content.party_id, credit.content.currency, credit.content.fx_rate);
    if !is_unchanged {
        return Err(ApiError::conflict(
            "invalid_status",
            format!("{} has changed. Edit this credit first.", original.get_label()),
        ));
    }
    let credited = sqlx::query_scalar!(
        "SELECT sum(total) FROM documents WHERE original_id = $1 AND id <> $2 AND status NOT IN ('draft', 'void')",
        original_id,
        credit.id,
    )
    .fetch_one(tx.db())
    .await?;
    let creditable = original.content.total - credited.unwrap_or_default();
    if credit.content.total > creditable {
        let amount = original.content.currency.format_amount(creditable);
        return Err(ApiError::invalid_field(
            "lines",
            format!("Only {amount} of {} is left to credit.", original.get_label()),
        ));
    }
    Ok(())
}

/// Skips numbers that imported documents already have.
async fn take_unused_number(tx: &mut WriteTransaction, document: &StoredDocument) -> ApiResult<String> {
    let rules = document.side.get_rules();
    let prefix =
        if document.content.kind == DocumentKind::Standard { rules.document_prefix } else { rules.credit_prefix };
    loop {
        let number = take_record_number(tx, document.entity_id, prefix).await?;
        let query = sqlx::query!(
            "SELECT id FROM documents WHERE entity_id = $1 AND side = $2 AND number = $3",
            document.entity_id,
            document.side as _,
            number,
        );
        if query.fetch_optional(tx.db()).await?.is_none() {
            return Ok(number);
        }
    }
}

/// One line for each of the document's, then the tax lines, and the control line last.
async fn build_entry(tx: &mut ReadTransaction, document: &StoredDocument) -> ApiResult<NewEntry> {
    let (content, rules, sign) = (&document.content, document.side.get_rules(), document.get_control_sign());
    let tax_codes =
        list_used_tax_codes(tx, document.entity_id, content.lines.iter().map(|line| line.tax_code_id)).await?;
    // Tax that cannot be claimed back is part of the line's cost.
    let has_own_tax_line = |tax_code_id| {
        document.side == DocumentSide::Sales
            || tax_codes.iter().any(|code| Some(code.id) == tax_code_id && code.is_recoverable)
    };
    let customer_id = (document.side == DocumentSide::Sales).then_some(content.party_id);
    let party_dimensions = Dimensions { customer_id, ..Dimensions::default() };

    let mut lines: Vec<NewLine> = collect_column(&content.lines, |line| {
        let amount =
            if has_own_tax_line(line.tax_code_id) { line.net_amount } else { line.net_amount + line.tax_amount };
        NewLine {
            memo: Some(line.description.clone()),
            dimensions: Dimensions { customer_id: customer_id.or(line.dimensions.customer_id), ..line.dimensions },
            quantity: line.dimensions.product_id.map(|_| line.quantity),
            ..NewLine::credit(line.account_id, sign * amount)
        }
    });
    let taxes = sum_by_tax_code(document).into_iter().filter(|(id, _)| has_own_tax_line(Some(*id)));
    lines.extend(taxes.map(|(_, amounts)| NewLine::credit(rules.tax_role, sign * amounts.tax)));
    let control_line = NewLine::debit(rules.control_role, sign * content.total).with_dimensions(party_dimensions);
    lines.push(NewLine { base_amount: Some(sign * content.base_total), ..control_line });

    let lines = lines.into_iter().map(|line| line.with_currency(content.currency, Some(content.fx_rate))).collect();
    let memo = format!("{} {}", content.kind.get_name(document.side), document.get_label());
    Ok(NewEntry {
        reference: document.number.clone(),
        party_id: Some(content.party_id),
        ..NewEntry::new(rules.entry_source, Some(document.id), content.date, lines).with_memo(memo)
    })
}

fn sum_by_tax_code(document: &StoredDocument) -> BTreeMap<Uuid, TaxedAmount> {
    let mut sums = BTreeMap::new();
    for (tax_code_id, line) in document.content.lines.iter().filter_map(|line| Some((line.tax_code_id?, line))) {
        let sum = sums.entry(tax_code_id).or_insert(TaxedAmount { net: Decimal::ZERO, tax: Decimal::ZERO });
        sum.net += line.net_amount;
        sum.tax += line.tax_amount;
    }
    sums
}

async fn insert_tax_movements(
    tx: &mut WriteTransaction,
    document: &StoredDocument,
    entry: &PostedEntry,
) -> ApiResult<()> {
    let base_currency = tx.get_entity(document.entity_id)?.base_currency;
    let convert =
        |amount| document.content.kind.get_sign() * convert_amount(amount, document.content.fx_rate, base_currency);
    let sums = Vec::from_iter(sum_by_tax_code(document));
    if sums.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO tax_movements (organization_id, entity_id, entry_id, side, date, tax_code_id, net_amount, tax_amount)
         SELECT $1, $2, $3, $4, $5, * FROM unnest($6::uuid[], $7::numeric[], $8::numeric[])",
        tx.organization_id(),
        document.entity_id,
        entry.id,
        document.side as _,
        entry.date,
        &collect_column(&sums, |(id, _)| *id),
        &collect_column(&sums, |(_, sum)| convert(sum.net)),
        &collect_column(&sums, |(_, sum)| convert(sum.tax)),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}
