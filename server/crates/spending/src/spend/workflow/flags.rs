//! What an approver should know about a request at a glance.

use ledgerspan_domain::{approval::SpendType, currency::round_decimal, spend::find_split_threshold};
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::ReadTransaction};
use rust_decimal::{Decimal, dec};

use crate::spend::{
    budget::BudgetEffect,
    model::{Request, SpendFlag, SpendFlagKind, Submission},
};

/// Requests to one vendor this many days apart may be one purchase in parts.
const SPLIT_WINDOW_DAYS: i32 = 3;
const NEAR_BUDGET_PERCENT: Decimal = dec!(90);

/// `thresholds` are the amounts, in the group currency, above which a request would take another route.
pub async fn collect_flags(
    tx: &mut ReadTransaction,
    request: &Request,
    submission: &Submission,
    budget_effects: &[BudgetEffect],
    thresholds: &[Decimal],
) -> ApiResult<Vec<SpendFlag>> {
    let mut flags = Vec::new();
    flags.extend(find_duplicate(tx, request).await?);
    if flags.is_empty() {
        flags.extend(find_split(tx, request, submission, thresholds).await?);
    }
    flags.extend(list_exceeded_caps(tx, request, submission).await?);
    flags.extend(budget_effects.iter().filter_map(check_budget));
    flags.extend(check_receipt(tx, request).await?);
    Ok(flags)
}

fn build_flag(kind: SpendFlagKind, message: impl Into<String>) -> SpendFlag {
    SpendFlag { kind, message: message.into(), related_request_id: None }
}

/// Another live request with the same file, or with the same vendor, date and amount.
async fn find_duplicate(tx: &mut ReadTransaction, request: &Request) -> ApiResult<Option<SpendFlag>> {
    let content = &request.content;
    let other = sqlx::query!(
        "SELECT id, entity_id, number FROM spend_requests
         WHERE id <> $1 AND id IS DISTINCT FROM $8 AND status IN ('submitted', 'approved', 'paid') AND id = ANY(array(
             SELECT other.record_id FROM attachments own
             JOIN attachments other ON other.organization_id = $2 AND other.sha256 = own.sha256 WHERE own.record_id = $1
             UNION SELECT id FROM spend_requests
             WHERE entity_id = $3 AND lower(vendor_name) = lower($4) AND date = $5 AND currency = $6 AND amount = $7))
         ORDER BY id LIMIT 1",
        request.id,
        tx.organization_id(),
        request.entity_id,
        content.vendor_name,
        content.date,
        content.currency.code(),
        content.amount,
        content.purchase_request_id,
    )
    .fetch_optional(tx.db())
    .await?;
    Ok(other.map(|other| {
        if other.entity_id != request.entity_id {
            return build_flag(SpendFlagKind::Duplicate, "Same receipt as a request in another entity");
        }
        let flag = build_flag(SpendFlagKind::Duplicate, format!("Possible duplicate of {}", other.number));
        SpendFlag { related_request_id: Some(other.id), ..flag }
    }))
}

async fn find_split(
    tx: &mut ReadTransaction,
    request: &Request,
    submission: &Submission,
    thresholds: &[Decimal],
) -> ApiResult<Option<SpendFlag>> {
    let content = &request.content;
    let others = sqlx::query!(
        "SELECT id, number, group_amount FROM spend_requests
         WHERE id <> $1 AND requester_id = $2 AND entity_id = $3 AND status IN ('submitted', 'approved', 'paid')
           AND date BETWEEN $4::date - $5::integer AND $4::date + $5::integer AND (type = 'purchase') = $6
           AND (lower(vendor_name) = lower($7) OR lower(description) = lower($8))
         ORDER BY id DESC",
        request.id,
        request.requester_id,
        request.entity_id,
        content.date,
        SPLIT_WINDOW_DAYS,
        content.spend_type == SpendType::Purchase,
        content.vendor_name,
        content.description,
    )
    .fetch_all(tx.db())
    .await?;
    let mut amounts = collect_column(&others, |other| other.group_amount);
    amounts.push(submission.facts.group_amount);
    Ok(find_split_threshold(&amounts, thresholds).and(others.first()).map(|other| SpendFlag {
        related_request_id: Some(other.id),
        ..build_flag(SpendFlagKind::Split, format!("With {}, above an approval limit", other.number))
    }))
}

async fn list_exceeded_caps(
    tx: &mut ReadTransaction,
    request: &Request,
    submission: &Submission,
) -> ApiResult<Vec<SpendFlag>> {
    let currency = tx.get_entity(request.entity_id)?.base_currency;
    let caps = sqlx::query!(
        "SELECT account.name, cap.amount
         FROM unnest($1::uuid[], $2::numeric[]) AS line (account_id, amount)
         JOIN category_caps cap ON cap.account_id = line.account_id JOIN accounts account ON account.id = cap.account_id
         GROUP BY account.id, cap.id HAVING sum(line.amount) > cap.amount ORDER BY account.code",
        &collect_column(&request.content.lines, |line| line.account_id),
        &submission.line_base_amounts,
    )
    .fetch_all(tx.db())
    .await?;
    let messages =
        caps.iter().map(|cap| format!("Above the {} cap of {}", cap.name, currency.format_amount(cap.amount)));
    Ok(messages.map(|message| build_flag(SpendFlagKind::CapExceeded, message)).collect())
}

/// The over-budget message gives no amounts, because the requester reads it too.
fn check_budget(effect: &BudgetEffect) -> Option<SpendFlag> {
    if effect.remaining < Decimal::ZERO {
        return Some(build_flag(SpendFlagKind::OverBudget, format!("Over the {} budget", effect.account.name)));
    }
    let used_percent = (dec!(100) * (effect.usage.budget - effect.remaining)).checked_div(effect.usage.budget)?;
    let message = format!("Takes budget to {}%", round_decimal(used_percent, 0));
    (used_percent >= NEAR_BUDGET_PERCENT).then(|| build_flag(SpendFlagKind::NearBudget, message))
}

async fn check_receipt(tx: &mut ReadTransaction, request: &Request) -> ApiResult<Option<SpendFlag>> {
    let content = &request.content;
    let receipted_lines = content.lines.iter().filter(|line| line.allowance.is_none());
    let receipted_amount: Decimal = receipted_lines.map(|line| line.amount).sum();
    if matches!(content.spend_type, SpendType::Purchase | SpendType::Bill | SpendType::Order)
        || receipted_amount.is_zero()
    {
        return Ok(None);
    }
    let query =
        sqlx::query_scalar!(r#"SELECT EXISTS (SELECT FROM attachments WHERE record_id = $1) AS "exists!""#, request.id);
    if !query.fetch_one(tx.db()).await? {
        return Ok(Some(build_flag(SpendFlagKind::MissingReceipt, "No receipt")));
    }
    Ok(content.ocr_data.as_ref().and_then(|reading| reading.total).map(|total| {
        if total == receipted_amount {
            return build_flag(SpendFlagKind::ReceiptMatches, "Receipt matches");
        }
        build_flag(SpendFlagKind::ReceiptMismatch, format!("Receipt reads {}", content.currency.format_amount(total)))
    }))
}
