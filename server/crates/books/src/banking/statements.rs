//! Imported statements: storing their lines, the balance that they give, and undoing an import.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_domain::{bank_statement::StatementLine, calendar::DateRange, currency::Currency};
use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    database::collect_column,
    error::{ApiError, ApiResult},
    http::MemberReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{BankAccount, get_bank_account};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum BankStatementAction {
    Undo,
}

/// What one import added.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankStatement {
    pub id: Uuid,
    pub file_name: Option<String>,
    pub line_count: i64,
    pub matched_count: i64,
    pub first_date: Option<NaiveDate>,
    pub last_date: Option<NaiveDate>,
    pub currency: Currency,
    /// Absent when the file stated none, or one that disagreed with the lines.
    pub closing_balance: Option<Decimal>,
    pub created_by: MemberReference,
    pub created_at: DateTime<Utc>,
    pub allowed_actions: Vec<BankStatementAction>,
}

#[derive(Clone, Copy)]
pub struct DatedBalance {
    pub date: NaiveDate,
    pub amount: Decimal,
}

pub async fn load_stored_lines(
    tx: &mut ReadTransaction,
    bank_account_id: Uuid,
    range: DateRange,
) -> sqlx::Result<Vec<StatementLine>> {
    sqlx::query_as!(
        StatementLine,
        "SELECT date, amount, description, reference, external_id FROM bank_lines
         WHERE bank_account_id = $1 AND date BETWEEN $2 AND $3",
        bank_account_id,
        range.from,
        range.to,
    )
    .fetch_all(tx.db())
    .await
}

/// Returns the statement's ID.
pub async fn insert_statement(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    file_name: Option<&str>,
    lines: &[StatementLine],
) -> sqlx::Result<Uuid> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "WITH statement AS (
             INSERT INTO bank_statements (id, organization_id, entity_id, bank_account_id, file_name, created_by, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
         )
         INSERT INTO bank_lines (statement_id, organization_id, entity_id, bank_account_id, id, date, amount, description,
                                 reference, external_id)
         SELECT $1, $2, $3, $4, * FROM unnest($8::uuid[], $9::date[], $10::numeric[], $11::text[], $12::text[], $13::text[])",
        id,
        tx.organization_id(),
        account.entity_id,
        account.id,
        file_name,
        tx.user_id(),
        tx.now(),
        &collect_column(lines, |_| Uuid::now_v7()),
        &collect_column(lines, |line| line.date),
        &collect_column(lines, |line| account.currency.round(line.amount)),
        collect_column(lines, |line| line.description.as_str()) as _,
        collect_column(lines, |line| line.reference.as_deref()) as _,
        collect_column(lines, |line| line.external_id.as_deref()) as _,
    )
    .execute(tx.db())
    .await?;
    Ok(id)
}

pub async fn adopt_balance(tx: &mut WriteTransaction, statement_id: Uuid, balance: DatedBalance) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE bank_statements SET closing_date = $2, closing_balance = $3 WHERE id = $1",
        statement_id,
        balance.date,
        balance.amount,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// By bank account ID: the latest stated balance up to `through`, plus the lines that followed it. A line of the
/// balance's own date follows it when a later statement brought it.
pub async fn compute_statement_balances(
    tx: &mut ReadTransaction,
    bank_account_ids: &[Uuid],
    through: Option<NaiveDate>,
) -> sqlx::Result<HashMap<Uuid, DatedBalance>> {
    let rows = sqlx::query!(
        r#"SELECT stated.bank_account_id AS "id!", greatest(stated.date, later.date) AS "date!",
                  stated.amount + coalesce(later.amount, 0) AS "amount!"
           FROM (
               SELECT DISTINCT ON (bank_account_id) * FROM (
                   SELECT bank_account_id, closing_date AS date, closing_balance AS amount, id AS statement_id FROM bank_statements
                   UNION ALL
                   SELECT bank_account_id, period_end, statement_balance, NULL FROM reconciliations WHERE status = 'done'
               ) balance
               WHERE bank_account_id = ANY($1) AND date <= coalesce($2::date, 'infinity')
               ORDER BY bank_account_id, date DESC, statement_id DESC
           ) stated, LATERAL (
               SELECT max(date) AS date, sum(amount) AS amount FROM bank_lines line
               WHERE line.bank_account_id = stated.bank_account_id AND NOT is_excluded
                   AND line.date BETWEEN stated.date AND coalesce($2::date, 'infinity')
                   AND (line.date > stated.date OR line.statement_id > stated.statement_id)
           ) later"#,
        bank_account_ids,
        through,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, DatedBalance { date: row.date, amount: row.amount })).collect())
}

/// Newest first.
pub async fn list_statements(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    id: Option<Uuid>,
    before_id: Option<Uuid>,
    limit: i64,
) -> sqlx::Result<Vec<BankStatement>> {
    let can_edit = tx.access().has_permission(Permission::ReconciliationsEdit);
    sqlx::query!(
        r#"SELECT statement.id, file_name, closing_balance, created_by, statement.created_at,
                  coalesce(users.name, users.email) AS "creator_name!", line_count AS "line_count!",
                  matched_count AS "matched_count!", first_date, last_date
           FROM bank_statements statement JOIN users ON users.id = created_by, LATERAL (
               SELECT count(*) AS line_count, count(match_id) AS matched_count, min(date) AS first_date, max(date) AS last_date
               FROM bank_lines WHERE statement_id = statement.id
           ) lines
           WHERE bank_account_id = $1 AND ($2::uuid IS NULL OR statement.id = $2) AND ($3::uuid IS NULL OR statement.id < $3)
           ORDER BY statement.id DESC LIMIT $4"#,
        account.id,
        id,
        before_id,
        limit,
    )
    .map(|row| BankStatement {
        id: row.id,
        file_name: row.file_name,
        line_count: row.line_count,
        matched_count: row.matched_count,
        first_date: row.first_date,
        last_date: row.last_date,
        currency: account.currency,
        closing_balance: row.closing_balance.map(|amount| account.currency.round(amount)),
        created_by: MemberReference { user_id: row.created_by, name: row.creator_name },
        created_at: row.created_at,
        allowed_actions: (can_edit && row.matched_count == 0).then_some(BankStatementAction::Undo).into_iter().collect(),
    })
    .fetch_all(tx.db())
    .await
}

/// Removes a locked entity's statement with its lines and its balance.
pub async fn undo_statement(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let query = sqlx::query_scalar!("SELECT bank_account_id FROM bank_statements WHERE id = $1", id);
    let bank_account_id = query.fetch_optional(tx.db()).await?.ok_or_else(ApiError::not_found)?;
    let account = get_bank_account(tx, bank_account_id).await?;
    let statement = list_statements(tx, &account, Some(id), None, 1).await?.pop().ok_or_else(ApiError::not_found)?;
    if statement.matched_count > 0 {
        let message = "This import has matched lines. Unmatch them first, and then undo it.";
        return Err(ApiError::conflict("statement_matched", message));
    }
    sqlx::query!("DELETE FROM bank_statements WHERE id = $1", id).execute(tx.db()).await?;
    let event = NewEvent::new(AuditAction::Delete, RecordType::BankStatement, id, &account.name);
    tx.record_event(event.with_entity(account.entity_id).with_before(&statement));
    Ok(())
}
