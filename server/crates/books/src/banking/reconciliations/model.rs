//! A reconciliation with its live difference.

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_domain::{calendar::format_date, currency::Currency};
use ledgerspan_platform::{
    access::{Access, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::{MemberReference, RecordReference},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::banking::BankAccountKind;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReconciliationStatus {
    Open,
    Done,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReconciliationAction {
    Edit,
    /// Offered only while the difference is zero.
    Finish,
    Undo,
}

/// Amounts are in the bank account's currency, and negative for money owed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reconciliation {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub bank_account_id: Uuid,
    pub bank_account: RecordReference,
    pub account_kind: BankAccountKind,
    pub currency: Currency,
    pub status: ReconciliationStatus,
    pub period_end: NaiveDate,
    pub statement_balance: Decimal,
    /// The statement balance of the previous reconciliation.
    pub previous_balance: Decimal,
    /// The matched bank lines and the journal lines cleared by hand, up to `periodEnd`.
    pub cleared_amount: Decimal,
    /// `statementBalance` − (`previousBalance` + `clearedAmount`).
    pub difference: Decimal,
    /// Bank lines up to `periodEnd`.
    pub unmatched_count: i64,
    pub finished_by: Option<MemberReference>,
    pub finished_at: Option<DateTime<Utc>>,
    pub version: i32,
    pub allowed_actions: Vec<ReconciliationAction>,
    /// Whether no later reconciliation of the account is finished.
    #[serde(skip)]
    pub is_latest: bool,
}

impl Reconciliation {
    pub fn build_event(&self, action: AuditAction) -> NewEvent {
        let label = format!("{} to {}", self.bank_account.name, format_date(self.period_end));
        NewEvent::new(action, RecordType::Reconciliation, self.id, label).with_entity(self.entity_id)
    }

    pub fn check_open(&self) -> ApiResult<()> {
        if self.status == ReconciliationStatus::Open {
            return Ok(());
        }
        Err(ApiError::conflict("reconciliation_finished", "This reconciliation is finished. An Admin can undo it."))
    }

    fn with_allowed_actions(mut self, access: &Access) -> Self {
        let is_open = self.status == ReconciliationStatus::Open;
        let can_edit = is_open && access.has_permission(Permission::ReconciliationsEdit);
        let can_undo = !is_open && self.is_latest && access.has_permission(Permission::ReconciliationsUndo);
        let actions = [
            (ReconciliationAction::Edit, can_edit),
            (ReconciliationAction::Finish, can_edit && self.difference.is_zero()),
            (ReconciliationAction::Undo, can_undo),
        ];
        self.allowed_actions =
            actions.into_iter().filter_map(|(action, is_allowed)| is_allowed.then_some(action)).collect();
        self
    }
}

#[derive(Default)]
pub struct ReconciliationFilter {
    pub id: Option<Uuid>,
    pub bank_account_id: Option<Uuid>,
    pub before: Option<NaiveDate>,
}

pub async fn get_reconciliation(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<Reconciliation> {
    let filter = ReconciliationFilter { id: Some(id), ..ReconciliationFilter::default() };
    select_reconciliations(tx, filter, 1).await?.pop().ok_or_else(ApiError::not_found)
}

/// Latest first, within the member's entities.
pub async fn select_reconciliations(
    tx: &mut ReadTransaction,
    filter: ReconciliationFilter,
    limit: i64,
) -> sqlx::Result<Vec<Reconciliation>> {
    let access = tx.access();
    let rows = sqlx::query!(
        r#"SELECT r.id, r.entity_id, bank_account_id, bank.name, bank.kind AS "kind: BankAccountKind",
               bank.currency AS "currency: Currency", status AS "status: ReconciliationStatus", period_end,
               statement_balance, finished_by, finished_at, r.version,
               (SELECT coalesce(name, email) FROM users WHERE id = finished_by) AS finisher_name,
               (SELECT statement_balance FROM reconciliations WHERE bank_account_id = bank.id AND period_end < r.period_end
                ORDER BY period_end DESC LIMIT 1) AS previous_balance,
               NOT EXISTS (SELECT FROM reconciliations
                           WHERE bank_account_id = bank.id AND period_end > r.period_end AND status = 'done') AS "is_latest!",
               CASE WHEN status = 'open' THEN (
                   SELECT coalesce(sum(amount), 0) FROM (
                       SELECT amount FROM bank_lines WHERE bank_account_id = bank.id AND date <= r.period_end
                           AND match_id IS NOT NULL AND reconciliation_id IS NULL
                       UNION ALL
                       SELECT amount FROM bank_clearings WHERE bank_account_id = bank.id AND date <= r.period_end
                           AND match_id IS NULL AND reconciliation_id IS NULL
                   ) cleared
               ) END AS open_cleared_amount,
               (SELECT count(*) FROM bank_lines WHERE bank_account_id = bank.id AND date <= r.period_end
                    AND match_id IS NULL AND NOT is_excluded) AS "unmatched_count!"
           FROM reconciliations r JOIN bank_accounts bank ON bank.id = r.bank_account_id
           WHERE r.entity_id = ANY($1) AND (r.id = $2 OR bank_account_id = $3) AND ($4::date IS NULL OR period_end < $4)
           ORDER BY period_end DESC LIMIT $5"#,
        &access.list_entity_ids(),
        filter.id,
        filter.bank_account_id,
        filter.before,
        limit,
    )
    .fetch_all(tx.db())
    .await?;
    let reconciliations = rows.into_iter().map(|row| {
        let previous_balance = row.previous_balance.unwrap_or_default();
        let cleared_amount = row.open_cleared_amount.unwrap_or(row.statement_balance - previous_balance);
        Reconciliation {
            id: row.id,
            entity_id: row.entity_id,
            bank_account_id: row.bank_account_id,
            bank_account: RecordReference { id: row.bank_account_id, code: None, name: row.name },
            account_kind: row.kind,
            currency: row.currency,
            status: row.status,
            period_end: row.period_end,
            statement_balance: row.currency.round(row.statement_balance),
            previous_balance: row.currency.round(previous_balance),
            cleared_amount: row.currency.round(cleared_amount),
            difference: row.currency.round(row.statement_balance - previous_balance - cleared_amount),
            unmatched_count: row.unmatched_count,
            finished_by: row
                .finished_by
                .zip(row.finisher_name)
                .map(|(user_id, name)| MemberReference { user_id, name }),
            finished_at: row.finished_at,
            version: row.version,
            allowed_actions: Vec::new(),
            is_latest: row.is_latest,
        }
    });
    Ok(reconciliations.map(|reconciliation| reconciliation.with_allowed_actions(&access)).collect())
}
