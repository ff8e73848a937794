//! The records that an unmatched bank line can stand for.

use chrono::{NaiveDate, TimeDelta};
use ledgerspan_books::{banking::BankAccount, ledger::format_entry_number};
use ledgerspan_domain::{
    bank_matching::{MatchCandidate, MatchKind, get_candidate_range},
    calendar::DateRange,
    currency::Currency,
    parsing::text::normalize_keyword,
};
use ledgerspan_platform::{access::Permission, error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::storage::StoredLine;

const MAX_SEARCH_RESULT_COUNT: usize = 100;
/// A search first reads the journal lines within this many days of its line, and widens until it has a full result.
const SEARCH_DAY_COUNTS: [i64; 2] = [3, 31];
const RANGE_PART_COUNT: i64 = 5;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchRecord {
    /// The ID of the journal line, document, spend request or rule.
    pub id: Uuid,
    pub kind: MatchKind,
    /// The record's number, or a rule's phrase.
    pub label: String,
    /// The party, the payee or the memo; for a rule, its account.
    pub name: String,
    pub date: NaiveDate,
    /// What is open, positive for money in.
    pub amount: Decimal,
    pub currency: Currency,
    #[serde(skip)]
    pub party_id: Option<Uuid>,
    /// Other numbers that a bank's description may quote.
    #[serde(skip)]
    pub references: Vec<String>,
}

impl MatchRecord {
    pub fn to_candidate(&self, account_currency: Currency) -> MatchCandidate<'_> {
        MatchCandidate {
            kind: self.kind,
            date: self.date,
            amount: self.amount,
            is_foreign: self.currency != account_currency,
            references: self.references.iter().chain([&self.label]).map(String::as_str).collect(),
            name: &self.name,
            party_id: self.party_id,
        }
    }
}

/// Selects the journal lines in `full_range`, and those of `amount` in the rest of `range`.
pub struct RecordSelection {
    range: DateRange,
    /// Lies within `range`.
    full_range: DateRange,
    amount: Option<Decimal>,
}

impl RecordSelection {
    pub fn from_range(range: DateRange) -> Self {
        Self { range, full_range: range, amount: None }
    }
}

/// A partition of a selection, which one connection loads.
enum RecordPart {
    Ledger(DateRange, Option<Decimal>),
    Open,
}

/// The selected unmatched journal lines in date order, and then the records of `load_open_records`.
pub async fn load_records(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    RecordSelection { range, full_range, amount }: RecordSelection,
) -> ApiResult<Vec<MatchRecord>> {
    let day = TimeDelta::days(1);
    let mut parts = vec![RecordPart::Open];
    parts.push(RecordPart::Ledger(DateRange { from: range.from, to: full_range.from - day }, amount));
    parts.extend(split_range(full_range).map(|range| RecordPart::Ledger(range, None)));
    parts.push(RecordPart::Ledger(DateRange { from: full_range.to + day, to: range.to }, amount));
    parts.retain(|part| !matches!(part, RecordPart::Ledger(range, _) if range.from > range.to));
    let load_part = async |tx: &mut ReadTransaction, part: &RecordPart| match *part {
        RecordPart::Ledger(range, amount) => Ok(load_ledger_records(tx, account, range, amount).await?),
        RecordPart::Open => load_open_records(tx, account, None).await,
    };
    let mut records: Vec<MatchRecord> = tx.read_each(&parts, load_part).await?.into_iter().flatten().collect();
    records.sort_by_key(|record| record.kind != MatchKind::Ledger);
    Ok(records)
}

fn split_range(range: DateRange) -> impl Iterator<Item = DateRange> {
    let day_count = (range.to - range.from).num_days() / RANGE_PART_COUNT + 1;
    let starts = range.from.iter_days().step_by(day_count as usize).take_while(move |date| *date <= range.to);
    starts.map(move |from| DateRange { from, to: range.to.min(from + TimeDelta::days(day_count - 1)) })
}

async fn load_ledger_records(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    range: DateRange,
    amount: Option<Decimal>,
) -> sqlx::Result<Vec<MatchRecord>> {
    sqlx::query!(
        r#"SELECT id AS "id!", entry_number AS "entry_number!", date AS "date!", amount AS "amount!", reference,
                  coalesce((SELECT name FROM parties WHERE id = party_id), memo, '') AS "name!",
                  CASE WHEN source = 'payment' THEN array_remove(array(
                      SELECT unnest(ARRAY[document.number, document.reference, payment.reference])
                      FROM document_movements movement JOIN documents document ON document.id = document_id
                      JOIN payments payment ON payment.id = payment_id WHERE movement.entry_id = line.entry_id
                  ), NULL) END AS document_references
           FROM bank_ledger_lines line
           WHERE bank_account_id = $1 AND date BETWEEN $2 AND $3 AND ($4::numeric IS NULL OR amount = $4)
               AND match_id IS NULL AND reconciliation_id IS NULL AND void_date IS NULL
           ORDER BY date, id"#,
        account.id,
        range.from,
        range.to,
        amount,
    )
    .map(|row| MatchRecord {
        id: row.id,
        kind: MatchKind::Ledger,
        label: format_entry_number(row.entry_number),
        name: row.name,
        date: row.date,
        amount: account.currency.round(row.amount),
        currency: account.currency,
        party_id: None,
        references: row.document_references.into_iter().flatten().chain(row.reference).collect(),
    })
    .fetch_all(tx.db())
    .await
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

/// Records of the line's amount come first, then those of its direction, each by distance in time. Only a search finds
/// journal lines that are months away.
pub async fn search_records(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    line: &StoredLine,
    search: &str,
) -> ApiResult<Vec<MatchRecord>> {
    let search = normalize_keyword(&search.replace(',', ""));
    let near_range = get_candidate_range(DateRange { from: line.date, to: line.date });
    let range = match search.is_empty() {
        true => near_range,
        false => extend_to_all_lines(tx, account, near_range).await?,
    };
    for day_count in SEARCH_DAY_COUNTS.map(TimeDelta::days) {
        let full_range = DateRange { from: line.date - day_count, to: line.date + day_count };
        let selection = RecordSelection { range, full_range, amount: Some(line.amount) };
        let records = rank_records(load_records(tx, account, selection).await?, line, &search);
        // A journal line outside `full_range` would rank after this one.
        let is_final = |last: &MatchRecord| {
            last.amount == line.amount || (!is_opposite(last, line) && (last.date - line.date).abs() <= day_count)
        };
        if records.get(MAX_SEARCH_RESULT_COUNT - 1).is_some_and(is_final) {
            return Ok(records);
        }
    }
    Ok(rank_records(load_records(tx, account, RecordSelection::from_range(range)).await?, line, &search))
}

async fn extend_to_all_lines(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    range: DateRange,
) -> sqlx::Result<DateRange> {
    let query = sqlx::query_as!(
        DateRange,
        r#"SELECT least(min(date), $2) AS "from!", greatest(max(date), $3) AS "to!" FROM journal_lines WHERE account_id = $1"#,
        account.ledger_account_id,
        range.from,
        range.to,
    );
    query.fetch_one(tx.db()).await
}

/// `search` comes from `normalize_keyword`.
fn rank_records(mut records: Vec<MatchRecord>, line: &StoredLine, search: &str) -> Vec<MatchRecord> {
    records.retain(|record| record.kind == MatchKind::Ledger || !is_opposite(record, line));
    if !search.is_empty() {
        records.retain(|record| {
            let text = format!("{} {} {} {}", record.label, record.name, record.references.join(" "), record.amount);
            normalize_keyword(&text).contains(search)
        });
    }
    records.sort_by_cached_key(|record| {
        let distance = (record.date - line.date).abs();
        (record.amount != line.amount, is_opposite(record, line), distance, record.kind == MatchKind::Ledger)
    });
    records.truncate(MAX_SEARCH_RESULT_COUNT);
    records
}

fn is_opposite(record: &MatchRecord, line: &StoredLine) -> bool {
    record.amount.is_sign_negative() != line.amount.is_sign_negative()
}
