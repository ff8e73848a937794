//! The entries that decisions post, at the amounts frozen at submission.

use ledgerspan_domain::{account::SystemRole, approval::SpendType};
use uuid::Uuid;

use crate::{
    access::Entity,
    error::ApiResult,
    ledger::{Dimensions, EntrySource, NewEntry, NewLine, get_first_open_date, post_entry},
    spend::model::Request,
    transaction::{ReadTransaction, WriteTransaction},
};

/// Posts an approved expense or reimbursement. A purchase request posts nothing.
pub async fn post_approval(tx: &mut WriteTransaction, entity: &Entity, request: &Request) -> ApiResult<Option<Uuid>> {
    if request.content.spend_type == SpendType::Purchase {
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
    lines.push(build_credit(tx, request).await?);
    let date = get_first_open_date(entity, request.content.date);
    let entry = NewEntry {
        reference: Some(request.number.clone()),
        party_id: request.content.vendor_id,
        ..NewEntry::new(EntrySource::Expense, Some(request.id), date, lines).with_memo(&request.content.description)
    };
    Ok(post_entry(tx, entity.id, &entry).await?.id)
}

/// A reimbursement is owed in the base currency. An expense leaves its payment account in that account's currency.
async fn build_credit(tx: &mut ReadTransaction, request: &Request) -> ApiResult<NewLine> {
    let (content, submission) = (&request.content, request.get_submission()?);
    let base_amount = submission.get_base_amount();
    let Some(account_id) = content.payment_account_id else {
        return Ok(NewLine::credit(SystemRole::EmployeePayable, base_amount));
    };
    let foreign_currency =
        sqlx::query_scalar!("SELECT currency FROM accounts WHERE id = $1", account_id).fetch_one(tx.db()).await?;
    if foreign_currency.is_none() {
        return Ok(NewLine::credit(account_id, base_amount));
    }
    let line = NewLine::credit(account_id, content.amount).with_currency(content.currency, Some(submission.fx_rate));
    Ok(NewLine { base_amount: Some(-base_amount), ..line })
}
