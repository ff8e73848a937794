//! How far each bank account is reconciled, for the month-end close.

use chrono::NaiveDate;
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::transaction::ReadTransaction;
use uuid::Uuid;

pub struct ReconciliationState {
    pub entity_id: Uuid,
    pub bank_account_id: Uuid,
    pub name: String,
    is_active: bool,
    /// The dates of its first and last journal line or bank line.
    first_date: Option<NaiveDate>,
    last_date: Option<NaiveDate>,
    /// Its finished reconciliations, oldest first, as two parallel lists.
    pub period_ends: Vec<NaiveDate>,
    reconciliation_ids: Vec<Uuid>,
}

impl ReconciliationState {
    /// An account is out of use before its first line, and once it is inactive and reconciled past its last one.
    pub fn is_in_use(&self, month: Month) -> bool {
        let is_retired = !self.is_active
            && self
                .last_date
                .is_some_and(|date| date < month.first_day() && self.find_reconciliation_id(date).is_some());
        self.first_date.is_some_and(|date| date <= month.last_day()) && !is_retired
    }

    /// The first finished reconciliation that covers `date`.
    pub fn find_reconciliation_id(&self, date: NaiveDate) -> Option<Uuid> {
        self.reconciliation_ids.get(self.period_ends.partition_point(|period_end| *period_end < date)).copied()
    }
}

/// Oldest first.
pub async fn list_reconciliation_states(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
) -> sqlx::Result<Vec<ReconciliationState>> {
    sqlx::query_as!(
        ReconciliationState,
        r#"SELECT bank.entity_id, bank.id AS bank_account_id, bank.name, account.active AS is_active,
                  least(ledger.first_date, statement.first_date) AS first_date,
                  greatest(ledger.last_date, statement.last_date) AS last_date,
                  array(SELECT period_end FROM reconciliations WHERE bank_account_id = bank.id AND status = 'done'
                        ORDER BY period_end) AS "period_ends!",
                  array(SELECT id FROM reconciliations WHERE bank_account_id = bank.id AND status = 'done'
                        ORDER BY period_end) AS "reconciliation_ids!"
           FROM bank_accounts bank JOIN accounts account ON account.id = ledger_account_id,
               LATERAL (SELECT min(date) AS first_date, max(date) AS last_date FROM journal_lines
                        WHERE account_id = ledger_account_id) ledger,
               LATERAL (SELECT min(date) AS first_date, max(date) AS last_date FROM bank_lines
                        WHERE bank_account_id = bank.id AND NOT is_excluded) statement
           WHERE bank.entity_id = ANY($1) ORDER BY bank.id"#,
        entity_ids,
    )
    .fetch_all(tx.db())
    .await
}
