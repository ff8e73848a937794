use chrono::{NaiveDate, TimeDelta};
use ledgerspan_domain::{approval::Delegation, calendar::DateRange};
use ledgerspan_platform::transaction::{ReadTransaction, WriteTransaction};
use sqlx::Result;
use uuid::Uuid;

pub struct StoredDelegation {
    pub id: Uuid,
    pub delegator_id: Uuid,
    pub delegate_id: Uuid,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
}

impl StoredDelegation {
    pub fn to_link(&self) -> (Delegation, DateRange) {
        let delegation = Delegation { delegator_id: self.delegator_id, delegate_id: self.delegate_id };
        (delegation, DateRange { from: self.start_date, to: self.end_date })
    }
}

/// The earliest date that is still today in some time zone.
pub fn get_earliest_today(tx: &ReadTransaction) -> NaiveDate {
    (tx.now() - TimeDelta::hours(12)).date_naive()
}

/// The delegations that have not ended.
pub async fn list_delegations(tx: &mut ReadTransaction) -> Result<Vec<StoredDelegation>> {
    sqlx::query_as!(
        StoredDelegation,
        "SELECT id, delegator_id, delegate_id, start_date, end_date FROM approval_delegations
         WHERE organization_id = $1 AND end_date >= $2 ORDER BY start_date, id",
        tx.organization_id(),
        get_earliest_today(tx),
    )
    .fetch_all(tx.db())
    .await
}

pub async fn insert_delegation(tx: &mut WriteTransaction, delegation: &StoredDelegation) -> Result<()> {
    sqlx::query!(
        "INSERT INTO approval_delegations (id, organization_id, delegator_id, delegate_id, start_date, end_date)
         VALUES ($1, $2, $3, $4, $5, $6)",
        delegation.id,
        tx.organization_id(),
        delegation.delegator_id,
        delegation.delegate_id,
        delegation.start_date,
        delegation.end_date,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn delete_delegation(tx: &mut WriteTransaction, delegation_id: Uuid) -> Result<()> {
    sqlx::query!("DELETE FROM approval_delegations WHERE id = $1", delegation_id).execute(tx.db()).await?;
    Ok(())
}
