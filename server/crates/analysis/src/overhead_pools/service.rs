use ledgerspan_domain::profitability::allocation::Driver;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    database::collect_column,
    error::{ApiError, ApiResult, check_version},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    model::{NewOverheadPool, OverheadPool, OverheadPoolChanges, OverheadPoolDefinition},
    queries,
};

const MAX_SHARE_COUNT: usize = 200;

pub async fn get_pool(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<OverheadPool> {
    let entity_ids = tx.access().list_entity_ids();
    queries::list_pools(tx, &entity_ids).await?.into_iter().find(|pool| pool.id == id).ok_or_else(ApiError::not_found)
}

pub async fn create_pool(tx: &mut WriteTransaction, request: &NewOverheadPool) -> ApiResult<OverheadPool> {
    let pool = save_pool(tx, Uuid::now_v7(), request.entity_id, 1, &request.definition).await?;
    tx.record_event(build_event(AuditAction::Create, &pool).with_after(&pool));
    Ok(pool)
}

pub async fn update_pool(
    tx: &mut WriteTransaction,
    id: Uuid,
    changes: &OverheadPoolChanges,
) -> ApiResult<OverheadPool> {
    let before = get_pool(tx, id).await?;
    check_version(before.version, changes.version)?;
    queries::delete_pool(tx, id).await?;
    let pool = save_pool(tx, id, before.entity_id, before.version + 1, &changes.definition).await?;
    tx.record_event(build_event(AuditAction::Update, &pool).with_before(&before).with_after(&pool));
    Ok(pool)
}

pub async fn delete_pool(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let pool = get_pool(tx, id).await?;
    queries::delete_pool(tx, id).await?;
    tx.record_event(build_event(AuditAction::Delete, &pool).with_before(&pool));
    Ok(())
}

fn build_event(action: AuditAction, pool: &OverheadPool) -> NewEvent {
    NewEvent::new(action, RecordType::OverheadPool, pool.id, &pool.name).with_entity(pool.entity_id)
}

async fn save_pool(
    tx: &mut WriteTransaction,
    id: Uuid,
    entity_id: Uuid,
    version: i32,
    definition: &OverheadPoolDefinition,
) -> ApiResult<OverheadPool> {
    check_accounts(tx, entity_id, &definition.account_ids).await?;
    if definition.driver == Driver::Fixed {
        check_shares(tx, entity_id, definition).await?;
    }
    queries::insert_pool(tx, id, entity_id, version, definition).await?;
    get_pool(tx, id).await
}

async fn check_accounts(tx: &mut ReadTransaction, entity_id: Uuid, account_ids: &[Uuid]) -> ApiResult<()> {
    let accounts = sqlx::query!(
        r#"SELECT account.id, account.code, account.name, pool.name AS "pool_name?"
           FROM accounts account
           LEFT JOIN overhead_pool_accounts ON account_id = account.id LEFT JOIN overhead_pools pool ON pool.id = pool_id
           WHERE account.entity_id = $1 AND account.type = 'expense' AND account.id = ANY($2)"#,
        entity_id,
        account_ids,
    )
    .fetch_all(tx.db())
    .await?;
    if account_ids.is_empty() || !account_ids.iter().all(|id| accounts.iter().any(|account| account.id == *id)) {
        return Err(ApiError::invalid_field("accountIds", "Choose one or more expense accounts of this entity."));
    }
    match accounts.iter().find_map(|account| Some((account, account.pool_name.as_ref()?))) {
        Some((account, pool_name)) => {
            let message = format!("{} {} is already in the pool {pool_name}.", account.code, account.name);
            Err(ApiError::invalid_field("accountIds", message))
        }
        None => Ok(()),
    }
}

async fn check_shares(tx: &mut ReadTransaction, entity_id: Uuid, definition: &OverheadPoolDefinition) -> ApiResult<()> {
    let OverheadPoolDefinition { share_dimension, shares, .. } = definition;
    let dimension = share_dimension
        .ok_or_else(|| ApiError::invalid_field("shareDimension", "Choose what the percentages are for."))?;
    if shares.len() > MAX_SHARE_COUNT {
        return Err(ApiError::invalid_field("shares", format!("A pool can have at most {MAX_SHARE_COUNT} shares.")));
    }
    let known_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM dimension_values WHERE entity_id = $1 AND dimension = $2 AND id = ANY($3)"#,
        entity_id,
        dimension as _,
        &collect_column(shares, |share| share.value_id),
    )
    .fetch_all(tx.db())
    .await?;
    for (index, share) in shares.iter().enumerate() {
        let is_repeated = shares[..index].iter().any(|earlier| earlier.value_id == share.value_id);
        if is_repeated || !known_ids.contains(&share.value_id) {
            let message = format!("Choose a {} of this entity that has no other share.", dimension.as_str());
            return Err(ApiError::invalid_field(format!("shares.{index}.valueId"), message));
        }
        if *share.percent <= Decimal::ZERO {
            return Err(ApiError::invalid_field(format!("shares.{index}.percent"), "Enter a percentage above zero."));
        }
    }
    let total: Decimal = shares.iter().map(|share| *share.percent).sum();
    if total != Decimal::ONE_HUNDRED {
        let message = format!("The percentages total {}%. They must total 100%.", total.normalize());
        return Err(ApiError::invalid_field("shares", message));
    }
    Ok(())
}
