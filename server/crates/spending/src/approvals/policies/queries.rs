use ledgerspan_domain::approval::{PolicyConditions, PolicyRule};
use ledgerspan_platform::transaction::{ReadTransaction, WriteTransaction};
use sqlx::{Result, types::Json};
use uuid::Uuid;

use super::StoredPolicy;

/// A record that a condition names.
pub struct NamedRecord {
    pub kind: String,
    pub id: Uuid,
    pub entity_id: Uuid,
    pub code: Option<String>,
    pub name: String,
}

/// In the order in which they are tried, inactive ones included.
pub async fn list_policies(tx: &mut ReadTransaction) -> Result<Vec<StoredPolicy>> {
    sqlx::query_as!(
        StoredPolicy,
        r#"SELECT id, position, name, active, rule AS "rule: Json<PolicyRule>", remind_after_days, escalate_after_days, version
           FROM approval_policies WHERE organization_id = $1 ORDER BY position"#,
        tx.organization_id(),
    )
    .fetch_all(tx.db())
    .await
}

pub async fn list_named_records(
    tx: &mut ReadTransaction,
    conditions: &[&PolicyConditions],
) -> Result<Vec<NamedRecord>> {
    let id_lists =
        conditions.iter().flat_map(|c| [&c.entity_ids, &c.account_ids, &c.vendor_ids, &c.job_ids, &c.class_ids]);
    let ids: Vec<Uuid> = id_lists.flatten().copied().collect();
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        NamedRecord,
        r#"SELECT kind AS "kind!", id AS "id!", entity_id AS "entity_id!", code, name AS "name!"
           FROM (
               SELECT 'entity' AS kind, id, organization_id, id AS entity_id, NULL AS code, name FROM entities
               UNION ALL SELECT 'account', id, organization_id, entity_id, code, name FROM accounts
               UNION ALL SELECT 'vendor', id, organization_id, entity_id, code, name FROM parties WHERE kind <> 'customer'
               UNION ALL SELECT 'job', id, organization_id, entity_id, code, name FROM jobs
               UNION ALL SELECT 'class', id, organization_id, entity_id, code, name FROM classes
           ) records
           WHERE organization_id = $1 AND id = ANY($2) ORDER BY name"#,
        tx.organization_id(),
        &ids,
    )
    .fetch_all(tx.db())
    .await
}

pub async fn upsert_policy(tx: &mut WriteTransaction, policy: &StoredPolicy) -> Result<()> {
    sqlx::query!(
        "INSERT INTO approval_policies (id, organization_id, position, name, active, rule, remind_after_days,
                                        escalate_after_days, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id) DO UPDATE
         SET name = $4, active = $5, rule = $6, remind_after_days = $7, escalate_after_days = $8, version = $9",
        policy.id,
        tx.organization_id(),
        policy.position,
        policy.name,
        policy.active,
        policy.rule as _,
        policy.remind_after_days,
        policy.escalate_after_days,
        policy.version,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn delete_policy(tx: &mut WriteTransaction, policy_id: Uuid) -> Result<()> {
    sqlx::query!("DELETE FROM approval_policies WHERE id = $1", policy_id).execute(tx.db()).await?;
    Ok(())
}

pub async fn store_order(tx: &mut WriteTransaction, policy_ids: &[Uuid]) -> Result<()> {
    sqlx::query!("UPDATE approval_policies SET position = array_position($1, id) WHERE id = ANY($1)", policy_ids)
        .execute(tx.db())
        .await?;
    Ok(())
}
