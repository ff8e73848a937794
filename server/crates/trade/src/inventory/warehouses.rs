//! Warehouses: a name and a code, with the value that each holds.

use actix_web::{Responder, get, patch, post, web};
use ledgerspan_books::dimensions::{
    NewDimensionValue,
    named_records::{NamedRecord, NamedRecordChanges, NamedRecordFilter, WAREHOUSES},
};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Permission::{InventoryView, WarehousesManage},
    database::collect_column,
    error::{ApiError, ApiResult},
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, ReadTransaction, Reply},
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Warehouse {
    #[serde(flatten)]
    record: NamedRecord,
    /// How many products it has on hand.
    product_count: i64,
    value: Decimal,
    currency: Currency,
}

define_page!(WarehousePage, Warehouse);

pub(super) fn register_routes(config: &mut RouteRegistry) {
    config.service(list_warehouses).service(create_warehouse).service(update_warehouse);
}

/// Refuses, on `field`, anything but an active warehouse of the entity.
pub async fn check_warehouse(tx: &mut ReadTransaction, entity_id: Uuid, id: Uuid, field: &str) -> ApiResult<()> {
    let query = sqlx::query!("SELECT id FROM warehouses WHERE id = $1 AND entity_id = $2 AND active", id, entity_id);
    match query.fetch_optional(tx.db()).await? {
        Some(_) => Ok(()),
        None => Err(ApiError::invalid_field(field, "Choose an active warehouse of this entity.")),
    }
}

/// `id` if it is given, and otherwise the entity's first active warehouse.
pub async fn resolve_warehouse_id(tx: &mut ReadTransaction, entity_id: Uuid, id: Option<Uuid>) -> ApiResult<Uuid> {
    if let Some(id) = id {
        return check_warehouse(tx, entity_id, id, "warehouseId").await.map(|()| id);
    }
    let query =
        sqlx::query_scalar!("SELECT id FROM warehouses WHERE entity_id = $1 AND active ORDER BY id LIMIT 1", entity_id);
    let id = query.fetch_optional(tx.db()).await?;
    id.ok_or_else(|| ApiError::invalid_field("warehouseId", "Stocked products need a warehouse. Choose or create one."))
}

async fn describe_warehouses(tx: &mut ReadTransaction, records: Vec<NamedRecord>) -> ApiResult<Vec<Warehouse>> {
    let sums = sqlx::query!(
        r#"SELECT warehouse_id, count(*) AS "product_count!", sum(value) AS "value!" FROM stock_levels
           WHERE entity_id = ANY($1) AND warehouse_id = ANY($2) AND quantity > 0 GROUP BY 1"#,
        &collect_column(&records, |record| record.entity_id),
        &collect_column(&records, |record| record.id),
    )
    .fetch_all(tx.db())
    .await?;
    let describe_warehouse = |record: NamedRecord| {
        let currency = tx.get_entity(record.entity_id)?.base_currency;
        let sum = sums.iter().find(|sum| sum.warehouse_id == record.id);
        let (product_count, value) = sum.map(|sum| (sum.product_count, sum.value)).unwrap_or_default();
        Ok(Warehouse { record, product_count, value: currency.round(value), currency })
    };
    records.into_iter().map(describe_warehouse).collect()
}

/// List warehouses by name, with the value of their stock.
#[utoipa::path(
    tag = "inventory",
    params(OrganizationPath, EntityQuery, NamedRecordFilter, PageQuery),
    responses((status = 200, body = WarehousePage))
)]
#[get("/warehouses")]
async fn list_warehouses(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<NamedRecordFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(InventoryView).await?;
    let (records, next_cursor) = WAREHOUSES.list_records(&mut tx, scope.entity, &filter, &page).await?;
    Ok(web::Json(WarehousePage { items: describe_warehouses(&mut tx, records).await?, next_cursor }))
}

/// Add a warehouse.
#[utoipa::path(tag = "inventory", params(OrganizationPath), responses((status = 201, body = NamedRecord)))]
#[post("/warehouses")]
async fn create_warehouse(caller: Caller, body: Json<NewDimensionValue>) -> ApiResult<Reply> {
    caller
        .write(WarehousesManage, Lock::Entity(body.entity_id), async |tx| WAREHOUSES.create_record(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Rename a warehouse, or archive an empty one.
#[utoipa::path(tag = "inventory", params(RecordPath), responses((status = 200, body = NamedRecord)))]
#[patch("/warehouses/{id}")]
async fn update_warehouse(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<NamedRecordChanges>,
) -> ApiResult<Reply> {
    caller
        .write(WarehousesManage, WAREHOUSES.build_lock(path.id), async |tx| {
            let record = WAREHOUSES.update_record(tx, path.id, &body).await?;
            let warehouses = describe_warehouses(tx, vec![record.clone()]).await?;
            if body.active == Some(false) && warehouses.iter().any(|warehouse| warehouse.product_count > 0) {
                return Err(ApiError::conflict("in_use", "This warehouse still holds stock. Transfer it out first."));
            }
            Ok(record)
        })
        .await
}
