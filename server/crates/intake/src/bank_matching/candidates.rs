//! The records that an unmatched bank line can stand for.

use std::sync::Arc;

use chrono::TimeDelta;
use ledgerspan_books::banking::BankAccount;
use ledgerspan_domain::{bank_matching::MatchKind, calendar::DateRange, currency::Currency};
use ledgerspan_platform::{access::Permission, error::ApiResult, transaction::ReadTransaction};
use uuid::Uuid;

use super::{
    ledger_records::load_ledger_records,
    record::{MatchRecord, PreparedRecord},
};

const RANGE_PART_COUNT: i64 = 5;

/// A partition of the candidates, which one connection loads.
enum RecordPart {
    Open,
    Ledger(DateRange),
}

/// The unmatched journal lines of `range` in date order, and then the records of `load_open_records`.
pub async fn load_records(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    range: DateRange,
) -> ApiResult<Vec<Arc<PreparedRecord>>> {
    // The open records are the slowest part, so they are read first.
    let parts = Vec::from_iter([RecordPart::Open].into_iter().chain(split_range(range).map(RecordPart::Ledger)));
    let load_part = async |tx: &mut ReadTransaction, part: &RecordPart| match *part {
        RecordPart::Open => {
            let records = load_open_records(tx, account, None).await?;
            Ok(records.into_iter().map(|record| Arc::new(PreparedRecord::new(record, account.currency))).collect())
        }
        RecordPart::Ledger(range) => Ok(load_ledger_records(tx, account, range, None).await?),
    };
    let mut record_lists = tx.read_each(&parts, load_part).await?;
    record_lists.rotate_left(1);
    Ok(record_lists.into_iter().flatten().collect())
}

pub fn split_range(range: DateRange) -> impl Iterator<Item = DateRange> {
    let day_count = (range.to - range.from).num_days() / RANGE_PART_COUNT + 1;
    let starts = range.from.iter_days().step_by(day_count as usize).take_while(move |date| *date <= range.to);
    starts.map(move |from| DateRange { from, to: range.to.min(from + TimeDelta::days(day_count - 1)) })
}

/// The open documents, unpaid reimbursements and pending expenses that the member may settle from the account.
/// With `ids`, only those, in that order.
pub async fn load_open_records(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    ids: Option<&[Uuid]>,
) -> ApiResult<Vec<MatchRecord>> {
    let access = tx.access();
    let is_base_currency = account.currency == access.get_entity(account.entity_id)?.base_currency;
    let records = sqlx::query!(
        r#"SELECT id AS "id!", kind AS "kind!: MatchKind", number AS "number!", name AS "name!", date AS "date!",
                  amount AS "amount!", currency AS "currency!: Currency", party_id, reference
           FROM (
               SELECT document.id, 'document' AS kind, number, party.name, date, document.currency, party_id, reference,
                   CASE WHEN (side = 'sales') = (document.kind = 'standard') THEN balance ELSE -balance END AS amount
               FROM documents document JOIN parties party ON party.id = party_id
               WHERE document.entity_id = $1 AND balance > 0 AND CASE side WHEN 'sales' THEN $4::boolean ELSE $5::boolean END
               UNION ALL
               SELECT request.id, 'reimbursement', number, coalesce(users.name, users.email), date, $3, payee_id, NULL,
                   -base_amount
               FROM spend_requests request JOIN users ON users.id = payee_id
               WHERE entity_id = $1 AND status = 'approved' AND type = 'reimbursement' AND $6::boolean
               UNION ALL
               SELECT id, 'expense', number, coalesce(vendor_name, description), date, $3, NULL, NULL,
                   CASE WHEN currency = $3 THEN -amount ELSE -base_amount END
               FROM spend_requests request
               WHERE entity_id = $1 AND status = 'submitted' AND payment_account_id = $2 AND $7::boolean
                   AND NOT EXISTS (SELECT FROM bank_lines WHERE spend_request_id = request.id)
           ) record
           WHERE $8::uuid[] IS NULL OR id = ANY($8) ORDER BY array_position($8, id), date, id"#,
        account.entity_id,
        account.ledger_account_id,
        account.currency.code(),
        access.has_permission(Permission::InvoicesView) && access.has_permission(Permission::InvoicesPay),
        access.has_permission(Permission::BillsView) && access.has_permission(Permission::BillsPay),
        is_base_currency && access.has_permission(Permission::SpendPay),
        access.has_permission(Permission::SpendView),
        ids,
    )
    .map(|row| MatchRecord {
        id: row.id,
        kind: row.kind,
        label: row.number,
        name: row.name,
        date: row.date,
        amount: row.currency.round(row.amount),
        currency: row.currency,
        party_id: row.party_id,
        references: row.reference.into_iter().collect(),
    });
    Ok(records.fetch_all(tx.db()).await?)
}
