//! An approved purchase request commits budget until expenses or other records consume it, or it is closed.

use std::collections::HashMap;

use ledgerspan_domain::{approval::SpendType, calendar::Month, split::split_amount};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    model::{Request, SpendStatus},
    storage::load_requests,
};

/// Sets how much of a purchase request the record `record_id` uses up, in the base currency. Zero releases it.
pub async fn consume_commitment(
    tx: &mut WriteTransaction,
    purchase_request_id: Uuid,
    record_id: Uuid,
    base_amount: Decimal,
) -> ApiResult<()> {
    let purchase = load_requests(tx, &[purchase_request_id]).await?.pop().ok_or_else(ApiError::not_found)?;
    sqlx::query!(
        "INSERT INTO commitment_consumptions (organization_id, entity_id, request_id, record_id, amount)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT (request_id, record_id) DO UPDATE SET amount = $5",
        tx.organization_id(),
        purchase.entity_id,
        purchase.id,
        record_id,
        base_amount,
    )
    .execute(tx.db())
    .await?;
    refresh_commitment(tx, &purchase).await
}

/// Brings the commitments that `after` holds or consumes in line with its status.
pub(super) async fn synchronize_commitments(
    tx: &mut WriteTransaction,
    before: &Request,
    after: &Request,
) -> ApiResult<()> {
    if let Some((purchase_request_id, _)) = get_consumption(before) {
        consume_commitment(tx, purchase_request_id, before.id, Decimal::ZERO).await?;
    }
    if let Some((purchase_request_id, base_amount)) = get_consumption(after) {
        consume_commitment(tx, purchase_request_id, after.id, base_amount).await?;
    }
    let is_approval_changed = (before.status == SpendStatus::Approved) != (after.status == SpendStatus::Approved);
    if after.content.spend_type == SpendType::Purchase && is_approval_changed {
        refresh_commitment(tx, after).await?;
    }
    Ok(())
}

/// A linked expense consumes from its submission on, because it then counts as pending itself. A bill's request
/// consumes only while it is pending, because the bill consumes when it is posted.
fn get_consumption(request: &Request) -> Option<(Uuid, Decimal)> {
    let is_live = match request.status {
        SpendStatus::Submitted => true,
        SpendStatus::Approved | SpendStatus::Paid => !request.content.spend_type.is_document(),
        _ => false,
    };
    let submission = request.submission.as_ref().filter(|_| is_live)?;
    Some((request.content.purchase_request_id?, submission.get_base_amount()))
}

async fn refresh_commitment(tx: &mut WriteTransaction, purchase: &Request) -> ApiResult<()> {
    let committed_amounts = compute_committed_amounts(tx, purchase, Decimal::ZERO).await?;
    sqlx::query!(
        "UPDATE spend_lines SET committed_amount = coalesce(($2::numeric[])[line_number], 0) WHERE request_id = $1",
        purchase.id,
        &committed_amounts,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// By account, how much the commitments of `month` would fall if `base_amount` more of the purchase were consumed.
pub(super) async fn compute_released_amounts(
    tx: &mut ReadTransaction,
    purchase: &Request,
    base_amount: Decimal,
    month: Month,
) -> ApiResult<HashMap<Uuid, Decimal>> {
    let mut released_amounts = HashMap::new();
    if Month::containing(purchase.content.date) == month {
        let amounts_before = compute_committed_amounts(tx, purchase, Decimal::ZERO).await?;
        let amounts_after = compute_committed_amounts(tx, purchase, base_amount).await?;
        for ((line, before), after) in purchase.content.lines.iter().zip(amounts_before).zip(amounts_after) {
            *released_amounts.entry(line.account_id).or_default() += before - after;
        }
    }
    Ok(released_amounts)
}

/// Spreads what is left of the purchase after `further_amount` over its lines, in proportion to their amounts.
/// Empty unless the purchase is approved.
async fn compute_committed_amounts(
    tx: &mut ReadTransaction,
    purchase: &Request,
    further_amount: Decimal,
) -> ApiResult<Vec<Decimal>> {
    let Some(submission) = purchase.submission.as_ref().filter(|_| purchase.status == SpendStatus::Approved) else {
        return Ok(Vec::new());
    };
    let consumed =
        sqlx::query_scalar!("SELECT sum(amount) FROM commitment_consumptions WHERE request_id = $1", purchase.id)
            .fetch_one(tx.db())
            .await?;
    let remaining = (submission.get_base_amount() - consumed.unwrap_or_default() - further_amount).max(Decimal::ZERO);
    let currency = tx.get_entity(purchase.entity_id)?.base_currency;
    Ok(split_amount(remaining, &submission.line_base_amounts, currency).unwrap_or_default())
}
