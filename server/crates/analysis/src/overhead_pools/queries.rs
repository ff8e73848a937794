use ledgerspan_domain::{account::Dimension, profitability::allocation::Driver};
use ledgerspan_platform::{
    access::Permission,
    database::{collect_column, violates_constraint},
    error::{ApiError, ApiResult},
    http::RecordReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{OverheadPool, OverheadPoolAction, OverheadPoolDefinition, OverheadPoolShare};

/// Ordered as `entity_ids`, then by name.
pub async fn list_pools(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> ApiResult<Vec<OverheadPool>> {
    let rows = sqlx::query!(
        r#"SELECT pool.id, pool.entity_id, entity.name AS entity_name, pool.name, driver AS "driver: Driver",
                  share_dimension AS "share_dimension: Dimension", pool.version,
                  (SELECT coalesce(jsonb_agg(jsonb_build_object('id', id, 'code', code, 'name', name) ORDER BY code), '[]')
                   FROM overhead_pool_accounts JOIN accounts ON accounts.id = account_id WHERE pool_id = pool.id
                  ) AS "accounts!: Json<Vec<RecordReference>>",
                  (SELECT coalesce(jsonb_agg(jsonb_build_object(
                       'value', jsonb_build_object('id', id, 'code', code, 'name', name), 'percent', percent::text
                   ) ORDER BY percent DESC, name), '[]')
                   FROM overhead_pool_shares JOIN dimension_values ON dimension_values.id = value_id WHERE pool_id = pool.id
                  ) AS "shares!: Json<Vec<OverheadPoolShare>>"
           FROM overhead_pools pool JOIN entities entity ON entity.id = pool.entity_id
           WHERE pool.entity_id = ANY($1) ORDER BY array_position($1, pool.entity_id), lower(pool.name)"#,
        entity_ids,
    )
    .fetch_all(tx.db())
    .await?;
    let actions: &[OverheadPoolAction] = match tx.access().has_permission(Permission::ReportsManage) {
        true => &[OverheadPoolAction::Edit, OverheadPoolAction::Delete],
        false => &[],
    };
    let pools = rows.into_iter().map(|row| OverheadPool {
        id: row.id,
        entity_id: row.entity_id,
        entity_name: row.entity_name,
        name: row.name,
        driver: row.driver,
        accounts: row.accounts.0,
        share_dimension: row.share_dimension,
        shares: row.shares.0,
        version: row.version,
        allowed_actions: actions.to_vec(),
    });
    Ok(pools.collect())
}

/// Inserts the pool with its accounts and shares.
pub async fn insert_pool(
    tx: &mut WriteTransaction,
    id: Uuid,
    entity_id: Uuid,
    version: i32,
    definition: &OverheadPoolDefinition,
) -> ApiResult<()> {
    let is_fixed = definition.driver == Driver::Fixed;
    let shares = if is_fixed { &definition.shares[..] } else { &[] };
    sqlx::query!(
        "WITH pool AS (
             INSERT INTO overhead_pools (organization_id, entity_id, id, name, driver, share_dimension, version)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
         ), pool_accounts AS (
             INSERT INTO overhead_pool_accounts (organization_id, entity_id, pool_id, account_id)
             SELECT DISTINCT $1, $2, $3, unnest($8::uuid[])
         )
         INSERT INTO overhead_pool_shares (organization_id, entity_id, pool_id, value_id, percent)
         SELECT $1, $2, $3, * FROM unnest($9::uuid[], $10::numeric[])",
        tx.organization_id(),
        entity_id,
        id,
        *definition.name,
        definition.driver as _,
        definition.share_dimension.filter(|_| is_fixed) as _,
        version,
        &definition.account_ids,
        &collect_column(shares, |share| share.value_id),
        &collect_column(shares, |share| share.percent.normalize()),
    )
    .execute(tx.db())
    .await
    .map_err(|error| match violates_constraint(&error, "overhead_pools_unique_name") {
        true => ApiError::invalid_field("name", "Another pool of this entity has this name."),
        false => error.into(),
    })?;
    Ok(())
}

pub async fn delete_pool(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM overhead_pools WHERE id = $1", id).execute(tx.db()).await?;
    Ok(())
}
