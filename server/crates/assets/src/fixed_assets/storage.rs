use ledgerspan_domain::{calendar::Month, currency::Currency, depreciation::DepreciationMethod};
use ledgerspan_platform::{
    database::{build_search_pattern, violates_constraint},
    error::{ApiError, ApiResult},
    http::{Memo, PageQuery},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::model::{FixedAssetStatus, StoredAsset};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FixedAssetFilter {
    /// Part of the asset's number, name or tag.
    #[param(value_type = Option<String>)]
    pub search: Option<Memo>,
    #[param(inline)]
    pub status: Option<FixedAssetStatus>,
}

/// Answers 404 for an asset outside the member's entities.
pub async fn load_asset(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<StoredAsset> {
    let entity_ids = tx.access().list_entity_ids();
    select_assets(tx, &entity_ids, Some(&[id])).await?.pop().ok_or_else(ApiError::not_found)
}

/// Every asset of the entities, oldest first.
pub async fn list_assets(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> sqlx::Result<Vec<StoredAsset>> {
    select_assets(tx, entity_ids, None).await
}

/// Newest first; the cursor is an ID.
pub async fn list_asset_page(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    filter: &FixedAssetFilter,
    page: &PageQuery,
) -> ApiResult<Vec<StoredAsset>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM fixed_assets
         WHERE entity_id = ANY($1) AND ($2::text IS NULL OR status = $2)
             AND ($3::text IS NULL OR concat(number, ' ', name, ' ', code) ILIKE $3) AND ($4::uuid IS NULL OR id < $4)
         ORDER BY id DESC LIMIT $5",
        entity_ids,
        filter.status as _,
        filter.search.as_ref().map(|search| build_search_pattern(search)),
        page.decode_cursor::<Uuid>()?,
        page.get_fetch_limit(),
    )
    .fetch_all(tx.db())
    .await?;
    Ok(select_assets(tx, entity_ids, Some(&ids)).await?.into_iter().rev().collect())
}

async fn select_assets(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    ids: Option<&[Uuid]>,
) -> sqlx::Result<Vec<StoredAsset>> {
    sqlx::query_as!(
        StoredAsset,
        r#"SELECT asset.id, entity_id, number, asset.name, code, status AS "status: FixedAssetStatus",
                  base_currency AS "currency: Currency", cost, salvage, acquisition_date, in_service_date, life_months,
                  method AS "method: DepreciationMethod", asset_account_id, accumulated_account_id, expense_account_id,
                  class_id, bill_line_id, accumulated, depreciated_through AS "depreciated_through: Month",
                  disposal_date, disposal_proceeds, asset.version
           FROM fixed_assets asset JOIN entities ON entities.id = entity_id
           WHERE entity_id = ANY($1) AND ($2::uuid[] IS NULL OR asset.id = ANY($2)) ORDER BY asset.id"#,
        entity_ids,
        ids,
    )
    .fetch_all(tx.db())
    .await
}

/// Inserts the asset or updates what can change. `accumulated` and `depreciated_through` follow its movements.
pub async fn save_asset(tx: &mut WriteTransaction, asset: &StoredAsset) -> ApiResult<()> {
    let query = sqlx::query!(
        "INSERT INTO fixed_assets (organization_id, id, entity_id, number, name, code, status, cost, salvage,
             acquisition_date, in_service_date, life_months, method, asset_account_id, accumulated_account_id,
             expense_account_id, class_id, bill_line_id, disposal_date, disposal_proceeds)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20)
         ON CONFLICT (id) DO UPDATE SET name = $5, code = $6, status = $7, salvage = $9, in_service_date = $11,
             life_months = $12, method = $13, expense_account_id = $16, class_id = $17, disposal_date = $19,
             disposal_proceeds = $20, version = fixed_assets.version + 1",
        tx.organization_id(),
        asset.id,
        asset.entity_id,
        asset.number,
        asset.name,
        asset.code,
        asset.status as _,
        asset.cost,
        asset.salvage,
        asset.acquisition_date,
        asset.in_service_date,
        asset.life_months,
        asset.method as _,
        asset.asset_account_id,
        asset.accumulated_account_id,
        asset.expense_account_id,
        asset.class_id,
        asset.bill_line_id,
        asset.disposal_date,
        asset.disposal_proceeds,
    );
    match query.execute(tx.db()).await {
        Ok(_) => Ok(()),
        Err(error) if violates_constraint(&error, "fixed_assets_code_key") => {
            Err(ApiError::invalid_field("code", "Another asset has this tag."))
        }
        Err(error) if violates_constraint(&error, "fixed_assets_entity_id_class_id_fkey") => {
            Err(ApiError::invalid_field("classId", "Choose a class of this entity."))
        }
        Err(error) => Err(error.into()),
    }
}
