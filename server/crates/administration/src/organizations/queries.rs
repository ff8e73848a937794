use chrono::{DateTime, Utc};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Entity,
    transaction::{ReadTransaction, WriteTransaction},
};
use sqlx::{PgConnection, Result};
use uuid::Uuid;

use super::service::Organization;

pub async fn get_organization(tx: &mut ReadTransaction) -> Result<Organization> {
    sqlx::query_as!(
        Organization,
        r#"SELECT id, name, owner_id, group_currency AS "group_currency: Currency", fiscal_start_month, created_at, version
           FROM organizations WHERE id = $1"#,
        tx.organization_id(),
    )
    .fetch_one(tx.db())
    .await
}

pub async fn insert_organization(
    db: &mut PgConnection,
    id: Uuid,
    name: &str,
    owner_id: Uuid,
    now: DateTime<Utc>,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO organizations (id, name, owner_id, created_at) VALUES ($1, $2, $3, $4)",
        id,
        name,
        owner_id,
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn update_organization_name(tx: &mut WriteTransaction, name: &str) -> Result<()> {
    sqlx::query!("UPDATE organizations SET name = $2, version = version + 1 WHERE id = $1", tx.organization_id(), name)
        .execute(tx.db())
        .await?;
    Ok(())
}

/// Gives the organization the currency and fiscal year of `entity`, if it is the first.
pub async fn set_initial_group_settings(tx: &mut WriteTransaction, entity: &Entity) -> Result<()> {
    sqlx::query!(
        "UPDATE organizations SET group_currency = $2, fiscal_start_month = $3 WHERE id = $1 AND group_currency IS NULL",
        tx.organization_id(),
        entity.base_currency.code(),
        entity.fiscal_start_month,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn insert_entity(tx: &mut WriteTransaction, entity: &Entity) -> Result<()> {
    sqlx::query!(
        "INSERT INTO entities (id, organization_id, name, base_currency, fiscal_start_month, country, time_zone, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        entity.id,
        tx.organization_id(),
        entity.name,
        entity.base_currency.code(),
        entity.fiscal_start_month,
        entity.country,
        entity.time_zone,
        tx.now(),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn update_entity(tx: &mut WriteTransaction, entity: &Entity) -> Result<()> {
    sqlx::query!(
        "UPDATE entities SET name = $2, country = $3, time_zone = $4, version = $5, base_currency = $6,
             fiscal_start_month = $7, archived_on = $8
         WHERE id = $1",
        entity.id,
        entity.name,
        entity.country,
        entity.time_zone,
        entity.version,
        entity.base_currency.code(),
        entity.fiscal_start_month,
        entity.archived_on,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// Whether anything that can hold an amount was ever stored for the entity. Every write leaves an audit event.
pub async fn has_records(tx: &mut ReadTransaction, entity_id: Uuid) -> Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM audit_events
               WHERE chain_id = $1 AND record_type NOT IN ('entity', 'account', 'import', 'report', 'request', 'audit_trail')
           ) AS "exists!""#,
        entity_id,
    )
    .fetch_one(tx.db())
    .await
}
