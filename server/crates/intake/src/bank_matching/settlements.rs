//! Paying documents and reimbursements from a bank line, and linking a line to a pending expense.

use std::{fmt::Display, str::FromStr};

use ledgerspan_books::banking::BankAccount;
use ledgerspan_domain::bank_matching::MatchKind;
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::AccountingDate,
    transaction::WriteTransaction,
};
use ledgerspan_spending::spend::{NewReimbursementBatch, pay_batch};
use ledgerspan_trade::invoicing::payments::{AllocationInput, NewPayment, create_payment};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    actions::BankLineMatch,
    candidates::load_open_records,
    postings::match_entry,
    record::MatchRecord,
    storage::{StoredLine, update_line},
};

pub async fn settle_records(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    line: &StoredLine,
    input: &BankLineMatch,
) -> ApiResult<()> {
    let mut records = load_open_records(tx, account, Some(&input.record_ids)).await?;
    records.retain(|record| {
        record.kind == input.kind && record.amount.is_sign_negative() == line.amount.is_sign_negative()
    });
    if records.len() != input.record_ids.len() {
        return Err(ApiError::invalid_field("recordIds", "Select open records that this line can pay, each once."));
    }
    // A payment can't be dated before what it pays.
    let posting_date = line.get_posting_date(&tx.get_entity(account.entity_id)?);
    let date = convert_to_input(records.iter().map(|record| record.date).fold(posting_date, Ord::max))?;
    if input.kind == MatchKind::Document {
        let payment = create_payment(tx, &build_payment(account, line, input, &records, date)?).await?;
        return match_entry(tx, account, line, payment.entry_id, &[]).await;
    }

    let total: Decimal = records.iter().map(|record| record.amount).sum();
    if total != line.amount {
        let message = format!(
            "The selection comes to {}, which is not the line's amount.",
            account.currency.format_amount(total)
        );
        return Err(ApiError::conflict("match_unbalanced", message));
    }
    let request_ids: Vec<Uuid> = input.record_ids.clone();
    match (input.kind, &request_ids[..]) {
        (MatchKind::Expense, [request_id]) => Ok(update_line(tx, line.id, Some(*request_id), false).await?),
        (MatchKind::Expense, _) => Err(ApiError::invalid_field("recordIds", "A line can wait for only one expense.")),
        _ => {
            let batch =
                NewReimbursementBatch { entity_id: account.entity_id, date, bank_account_id: account.id, request_ids };
            let entry_id = pay_batch(tx, &batch).await?.entry_id;
            match_entry(tx, account, line, entry_id, &[]).await
        }
    }
}

fn build_payment(
    account: &BankAccount,
    line: &StoredLine,
    input: &BankLineMatch,
    documents: &[MatchRecord],
    date: AccountingDate,
) -> ApiResult<NewPayment> {
    let currency = documents[0].currency;
    let amount = if currency == account.currency {
        (line.amount + input.fee.map(Decimal::from).unwrap_or_default()).abs()
    } else {
        let open_total = documents.iter().map(|document| document.amount.abs()).sum();
        input.document_amount.map_or(open_total, Decimal::from)
    };
    let mut allocations = Vec::new();
    let mut remainder = amount;
    for document in documents {
        let share = remainder.min(document.amount.abs());
        if share <= Decimal::ZERO {
            return Err(ApiError::invalid_field(
                "recordIds",
                format!("The line leaves nothing to pay {}.", document.label),
            ));
        }
        remainder -= share;
        allocations.push(AllocationInput { doc_id: document.id, amount: convert_to_input(share)? });
    }
    Ok(NewPayment {
        entity_id: account.entity_id,
        date,
        amount: convert_to_input(amount)?,
        currency,
        fx_rate: None,
        bank_account_id: account.id,
        allocations,
        party_id: None,
        method: None,
        bank_amount: Some(convert_to_input(line.amount.abs())?),
        fee: input.fee,
        reference: line.reference.as_ref().and_then(|reference| reference.parse().ok()),
    })
}

/// Passes a stored value through the validation of a request type.
fn convert_to_input<T: FromStr<Err = String>>(value: impl Display) -> ApiResult<T> {
    value.to_string().parse().map_err(ApiError::invalid)
}
