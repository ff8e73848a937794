//! The entries that decisions post, at the amounts frozen at submission.

use chrono::NaiveDate;
use ledgerspan_books::{
    banking::{build_bank_lines, matches::match_linked_line},
    ledger::{Dimensions, EntrySource, NewEntry, NewLine, get_first_open_date, post_entry},
};
use ledgerspan_domain::{account::SystemRole, approval::SpendType, currency::Currency, settlement::CarriedAmount};
use ledgerspan_platform::{
    access::Entity,
    error::ApiResult,
    transaction::{ReadTransaction, WriteTransaction},
};
use uuid::Uuid;

use crate::spend::model::Request;

/// Posts an approved expense or reimbursement. A purchase request or order posts nothing, and a bill posts itself.
pub async fn post_approval(tx: &mut WriteTransaction, entity: &Entity, request: &Request) -> ApiResult<Option<Uuid>> {
    if matches!(request.content.spend_type, SpendType::Purchase | SpendType::Bill | SpendType::Order) {
        return Ok(None);
    }
    let submission = request.get_submission()?;
    let debits = request.content.lines.iter().zip(&submission.line_base_amounts).map(|(line, base_amount)| NewLine {
        base_amount: Some(*base_amount),
        memo: line.description.clone(),
        dimensions: Dimensions {
            customer_id: line.customer_id,
            job_id: line.job_id,
            product_id: None,
            class_id: line.class_id,
        },
        ..NewLine::debit(line.account_id, line.amount).with_currency(request.content.currency, Some(submission.fx_rate))
    });
    post_debits(tx, entity, request, debits.collect()).await.map(Some)
}

/// The company's money was spent although the expense was rejected, so the requester owes it.
pub async fn post_rejected_expense(tx: &mut WriteTransaction, entity: &Entity, request: &Request) -> ApiResult<Uuid> {
    let debit = NewLine::debit(SystemRole::EmployeeReceivable, request.get_submission()?.get_base_amount());
    post_debits(tx, entity, request, vec![debit]).await
}

async fn post_debits(
    tx: &mut WriteTransaction,
    entity: &Entity,
    request: &Request,
    mut lines: Vec<NewLine>,
) -> ApiResult<Uuid> {
    let date = get_first_open_date(entity, request.content.date);
    lines.extend(build_credits(tx, entity, request, date).await?);
    let entry = NewEntry {
        reference: Some(request.number.clone()),
        party_id: request.content.vendor_id,
        ..NewEntry::new(EntrySource::Expense, Some(request.id), date, lines).with_memo(&request.content.description)
    };
    let posted = post_entry(tx, entity.id, &entry).await?;
    match_linked_line(tx, request.id, &posted).await?;
    Ok(posted.id)
}

/// A reimbursement is owed in the base currency. An expense leaves its payment account in that account's currency.
async fn build_credits(
    tx: &mut ReadTransaction,
    entity: &Entity,
    request: &Request,
    date: NaiveDate,
) -> ApiResult<Vec<NewLine>> {
    let base_amount = request.get_submission()?.get_base_amount();
    let Some(account_id) = request.content.payment_account_id else {
        return Ok(vec![NewLine::credit(SystemRole::EmployeePayable, base_amount)]);
    };
    let query =
        sqlx::query_scalar!(r#"SELECT currency AS "currency: Currency" FROM accounts WHERE id = $1"#, account_id);
    let currency = query.fetch_one(tx.db()).await?.unwrap_or(entity.base_currency);
    let movement = CarriedAmount { amount: -request.content.amount, base_amount: -base_amount };
    build_bank_lines(tx, entity, account_id, currency, date, movement).await
}
