//! Reads and changes rows of `bank_lines`.

use chrono::NaiveDate;
use ledgerspan_books::{
    banking::{BankAccount, get_bank_account},
    ledger::get_first_open_date,
};
use ledgerspan_platform::{
    access::Entity,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum BankLineStatus {
    Unmatched,
    Matched,
    /// Matched, and locked by a finished reconciliation.
    Reconciled,
    /// Left out of the statement balance, as a duplicate is.
    Excluded,
}

#[derive(Clone)]
pub struct StoredLine {
    pub id: Uuid,
    pub date: NaiveDate,
    pub amount: Decimal,
    pub description: String,
    pub reference: Option<String>,
    pub status: BankLineStatus,
    pub match_id: Option<Uuid>,
    /// The expense that the line is linked to, while that waits for approval.
    pub expense_id: Option<Uuid>,
    pub expense_number: Option<String>,
}

impl StoredLine {
    /// The date of whatever the line posts.
    pub fn get_posting_date(&self, entity: &Entity) -> NaiveDate {
        get_first_open_date(entity, self.date)
    }

    pub fn check_unmatched(&self) -> ApiResult<()> {
        match self.status {
            BankLineStatus::Unmatched => Ok(()),
            BankLineStatus::Excluded => {
                Err(ApiError::conflict("invalid_status", "This line is excluded. Restore it first."))
            }
            _ => Err(ApiError::conflict("already_matched", "This line is already matched.")),
        }
    }
}

/// Every condition that is given must hold.
#[derive(Default)]
pub struct LineSelection<'a> {
    pub ids: Option<&'a [Uuid]>,
    pub status: Option<BankLineStatus>,
    pub through: Option<NaiveDate>,
    /// An `ILIKE` pattern.
    pub pattern: Option<String>,
    pub before: Option<(NaiveDate, Uuid)>,
    pub limit: Option<i64>,
}

/// Newest first.
pub async fn select_lines(
    tx: &mut ReadTransaction,
    bank_account_id: Uuid,
    selection: LineSelection<'_>,
) -> sqlx::Result<Vec<StoredLine>> {
    let (before_date, before_id) = selection.before.unzip();
    sqlx::query_as!(
        StoredLine,
        r#"SELECT line.id, line.date, line.amount, line.description, reference, state AS "status!: BankLineStatus", match_id,
                  request.id AS "expense_id?", request.number AS "expense_number?"
           FROM bank_lines line
           CROSS JOIN LATERAL (SELECT CASE WHEN is_excluded THEN 'excluded' WHEN match_id IS NULL THEN 'unmatched'
                                           WHEN reconciliation_id IS NULL THEN 'matched' ELSE 'reconciled' END) derived (state)
           LEFT JOIN spend_requests request ON request.id = spend_request_id AND request.status = 'submitted'
           WHERE bank_account_id = $1 AND ($2::uuid[] IS NULL OR line.id = ANY($2)) AND ($3::text IS NULL OR state = $3)
               AND ($4::date IS NULL OR line.date <= $4)
               AND ($5::text IS NULL OR concat_ws(' ', line.description, reference, line.amount) ILIKE $5)
               AND ($6::date IS NULL OR (line.date, line.id) < ($6, $7))
           ORDER BY line.date DESC, line.id DESC LIMIT $8"#,
        bank_account_id,
        selection.ids,
        selection.status as _,
        selection.through,
        selection.pattern,
        before_date,
        before_id,
        selection.limit,
    )
    .fetch_all(tx.db())
    .await
}

pub async fn load_lines(
    tx: &mut ReadTransaction,
    bank_account_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<StoredLine>> {
    select_lines(tx, bank_account_id, LineSelection { ids: Some(ids), ..LineSelection::default() }).await
}

/// Answers 404 for a line outside the member's entities.
pub async fn get_line(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<(BankAccount, StoredLine)> {
    let query = sqlx::query_scalar!("SELECT bank_account_id FROM bank_lines WHERE id = $1", id);
    let bank_account_id = query.fetch_optional(tx.db()).await?.ok_or_else(ApiError::not_found)?;
    let account = get_bank_account(tx, bank_account_id).await?;
    let line = load_lines(tx, account.id, &[id]).await?.pop().ok_or_else(ApiError::not_found)?;
    Ok((account, line))
}

/// Sets what an unmatched line stands for instead of a match.
pub async fn update_line(
    tx: &mut WriteTransaction,
    id: Uuid,
    expense_id: Option<Uuid>,
    is_excluded: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE bank_lines SET spend_request_id = $2, is_excluded = $3 WHERE id = $1",
        id,
        expense_id,
        is_excluded
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// Deletes the match unless a finished reconciliation has one of its lines. Returns whether it did.
pub async fn delete_match(tx: &mut WriteTransaction, match_id: Uuid) -> sqlx::Result<bool> {
    let query = sqlx::query!(
        "DELETE FROM bank_matches WHERE id = $1
             AND NOT EXISTS (SELECT FROM bank_lines WHERE match_id = $1 AND reconciliation_id IS NOT NULL)",
        match_id,
    );
    Ok(query.execute(tx.db()).await?.rows_affected() == 1)
}
