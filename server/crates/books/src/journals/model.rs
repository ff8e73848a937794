//! Reading journal entries.

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::{Access, Permission},
    error::{ApiError, ApiResult},
    http::{MemberReference, RecordReference},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::{
    EntrySource, EntryStatus, JournalLine, PostedEntry, describe_lines, format_entry_number, load_lines,
};

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum JournalAction {
    Edit,
    Delete,
    Post,
    Void,
    Duplicate,
    Repeat,
    Attach,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JournalEntrySummary {
    pub id: Uuid,
    pub entity_id: Uuid,
    /// Absent on a draft.
    pub number: Option<i64>,
    /// `JE-0042`, or `Draft`.
    pub label: String,
    pub date: NaiveDate,
    pub memo: Option<String>,
    pub reference: Option<String>,
    pub status: EntryStatus,
    pub source: EntrySource,
    pub source_id: Option<Uuid>,
    pub party: Option<RecordReference>,
    /// The entity's base currency.
    pub currency: Currency,
    /// The sum of the debits.
    pub total: Decimal,
    pub line_count: i32,
    /// The accounts of the first two lines.
    pub account_names: Vec<String>,
    pub attachment_count: i64,
    /// The entry that this one reverses.
    pub reversed_entry: Option<RecordReference>,
    /// The entry that reverses this one.
    pub reversal: Option<RecordReference>,
    /// Whether it is an accrual, whose posting also posts its reversal on the first day of the next month.
    pub auto_reverse: bool,
    pub created_by: Option<MemberReference>,
    pub created_at: DateTime<Utc>,
    pub posted_by: Option<MemberReference>,
    pub posted_at: Option<DateTime<Utc>>,
    pub version: i32,
    pub allowed_actions: Vec<JournalAction>,
}

#[derive(Serialize, ToSchema)]
pub struct JournalEntry {
    #[serde(flatten)]
    pub summary: JournalEntrySummary,
    pub lines: Vec<JournalLine>,
}

impl JournalEntrySummary {
    /// Whether only the document that posted the entry may void it.
    pub fn belongs_to_document(&self) -> bool {
        match self.source {
            EntrySource::Manual | EntrySource::Import | EntrySource::Reclassification => false,
            EntrySource::Opening | EntrySource::Bank => self.source_id.is_some(),
            _ => true,
        }
    }

    /// Whether a recurring journal can copy the entry. A posted one cannot change under its schedule.
    pub fn is_repeatable(&self) -> bool {
        self.source.is_manual() && self.status == EntryStatus::Posted && self.reversed_entry.is_none()
    }

    fn list_allowed_actions(&self, access: &Access) -> Vec<JournalAction> {
        let is_draft = self.status == EntryStatus::Draft;
        let is_voidable =
            !is_draft && self.reversal.is_none() && self.reversed_entry.is_none() && !self.belongs_to_document();
        let actions = [
            (JournalAction::Edit, Permission::JournalsEdit, is_draft),
            (JournalAction::Delete, Permission::JournalsEdit, is_draft),
            (JournalAction::Post, Permission::JournalsPost, is_draft),
            (JournalAction::Void, Permission::JournalsVoid, is_voidable),
            (JournalAction::Duplicate, Permission::JournalsCreate, self.source.is_manual()),
            (JournalAction::Repeat, Permission::JournalsCreate, self.is_repeatable()),
            (JournalAction::Attach, Permission::JournalsCreate, true),
        ];
        let allowed =
            actions.into_iter().filter(|(_, permission, applies)| *applies && access.has_permission(*permission));
        allowed.map(|(action, ..)| action).collect()
    }
}

pub async fn get_journal_entry(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<JournalEntry> {
    let summary = get_summary(tx, id).await?;
    let entity = tx.get_entity(summary.entity_id)?;
    let lines = load_lines(tx, id).await?;
    Ok(JournalEntry { lines: describe_lines(tx, &entity, summary.date, &lines).await?, summary })
}

/// Answers 404 for an entry outside the member's entities, and 403 for one that would disclose a cost rate.
pub async fn get_summary(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<JournalEntrySummary> {
    let summary = load_summaries(tx, &[id]).await?.pop().ok_or_else(ApiError::not_found)?;
    if summary.source == EntrySource::Time {
        tx.access().require(Permission::CostRatesView)?;
    }
    Ok(summary)
}

/// What `get_journal_entry` would read for a manual entry that this transaction posted without a draft.
pub(super) fn describe_new_entry(
    tx: &ReadTransaction,
    entity_id: Uuid,
    posted: PostedEntry,
    lines: Vec<JournalLine>,
) -> ApiResult<JournalEntry> {
    let access = tx.access();
    let row = SummaryRow {
        id: posted.id,
        entity_id,
        number: Some(posted.number),
        date: posted.date,
        total: posted.get_total(),
        memo: posted.memo,
        reference: posted.reference,
        status: EntryStatus::Posted,
        source: posted.source,
        source_id: None,
        party_id: None,
        party_name: None,
        line_count: lines.len() as i32,
        account_names: lines.iter().take(2).map(|line| line.account.name.clone()).collect(),
        attachment_count: 0,
        reversed_entry_id: None,
        reversed_entry_number: None,
        reversal_id: None,
        reversal_number: None,
        auto_reverse: false,
        created_by: Some(access.user_id),
        created_by_name: Some(access.user_name.clone()),
        created_at: tx.now(),
        posted_by: Some(access.user_id),
        posted_by_name: Some(access.user_name.clone()),
        posted_at: Some(tx.now()),
        version: 1,
    };
    Ok(JournalEntry { summary: build_summary(row, &access).ok_or_else(ApiError::not_found)?, lines })
}

struct SummaryRow {
    id: Uuid,
    entity_id: Uuid,
    number: Option<i64>,
    date: NaiveDate,
    memo: Option<String>,
    reference: Option<String>,
    status: EntryStatus,
    source: EntrySource,
    source_id: Option<Uuid>,
    party_id: Option<Uuid>,
    party_name: Option<String>,
    total: Decimal,
    line_count: i32,
    account_names: Vec<String>,
    attachment_count: i64,
    reversed_entry_id: Option<Uuid>,
    reversed_entry_number: Option<i64>,
    reversal_id: Option<Uuid>,
    reversal_number: Option<i64>,
    auto_reverse: bool,
    created_by: Option<Uuid>,
    created_by_name: Option<String>,
    created_at: DateTime<Utc>,
    posted_by: Option<Uuid>,
    posted_by_name: Option<String>,
    posted_at: Option<DateTime<Utc>>,
    version: i32,
}

/// The entries among `ids` that are in the member's entities, in the order of `ids`.
pub(super) async fn load_summaries(tx: &mut ReadTransaction, ids: &[Uuid]) -> ApiResult<Vec<JournalEntrySummary>> {
    let access = tx.access();
    let rows = sqlx::query_as!(
        SummaryRow,
        r#"SELECT e.id, e.entity_id, e.number, e.date, e.memo, e.reference, e.status AS "status: EntryStatus",
                  e.source AS "source: EntrySource", e.source_id, e.party_id,
                  (SELECT name FROM parties WHERE id = e.party_id) AS party_name, e.total, e.line_count,
                  array(
                      SELECT (SELECT name FROM accounts WHERE id = line.account_id) FROM (
                          SELECT account_id, line_number FROM journal_lines WHERE entry_id = e.id
                          UNION ALL SELECT account_id, line_number FROM journal_draft_lines WHERE entry_id = e.id
                      ) line WHERE line_number <= 2 ORDER BY line_number
                  ) AS "account_names!",
                  (SELECT count(*) FROM attachments WHERE record_id = e.id) AS "attachment_count!",
                  e.reversed_entry_id,
                  (SELECT number FROM journal_entries WHERE id = e.reversed_entry_id) AS reversed_entry_number,
                  (SELECT id FROM journal_entries WHERE reversed_entry_id = e.id) AS reversal_id,
                  (SELECT number FROM journal_entries WHERE reversed_entry_id = e.id) AS reversal_number,
                  e.created_by, (SELECT coalesce(name, email) FROM users WHERE id = e.created_by) AS created_by_name,
                  e.posted_by, (SELECT coalesce(name, email) FROM users WHERE id = e.posted_by) AS posted_by_name,
                  e.auto_reverse, e.created_at, e.posted_at, e.version
           FROM journal_entries e WHERE e.id = ANY(array(SELECT unnest($1::uuid[]))) ORDER BY array_position($1, e.id)"#,
        ids,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(rows.into_iter().filter_map(|row| build_summary(row, &access)).collect())
}

fn build_summary(row: SummaryRow, access: &Access) -> Option<JournalEntrySummary> {
    let currency = access.get_entity(row.entity_id).ok()?.base_currency;
    let to_entry = |(id, number)| RecordReference { id, code: None, name: format_entry_number(number) };
    let to_member = |(user_id, name)| MemberReference { user_id, name };
    let mut summary = JournalEntrySummary {
        id: row.id,
        entity_id: row.entity_id,
        number: row.number,
        label: row.number.map_or_else(|| "Draft".to_owned(), format_entry_number),
        date: row.date,
        memo: row.memo,
        reference: row.reference,
        status: row.status,
        source: row.source,
        source_id: row.source_id,
        party: row.party_id.zip(row.party_name).map(|(id, name)| RecordReference { id, code: None, name }),
        currency,
        total: currency.round(row.total),
        line_count: row.line_count,
        account_names: row.account_names,
        attachment_count: row.attachment_count,
        reversed_entry: row.reversed_entry_id.zip(row.reversed_entry_number).map(to_entry),
        reversal: row.reversal_id.zip(row.reversal_number).map(to_entry),
        auto_reverse: row.auto_reverse,
        created_by: row.created_by.zip(row.created_by_name).map(to_member),
        created_at: row.created_at,
        posted_by: row.posted_by.zip(row.posted_by_name).map(to_member),
        posted_at: row.posted_at,
        version: row.version,
        allowed_actions: Vec::new(),
    };
    summary.allowed_actions = summary.list_allowed_actions(access);
    Some(summary)
}
