use actix_web::{HttpResponse, get, web};
use chrono::NaiveDate;
use ledgerspan_platform::{
    access::Permission::{InventoryView, OrdersView},
    error::ApiResult,
    http::{AccountingDate, EntityQuery, OrganizationPath, RouteRegistry},
    transaction::Caller,
};
use ledgerspan_rendering::report::{DateRangeQuery, FormatQuery, Report, ReportScope, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    cost_of_sales::build_cost_of_sales,
    movements::{build_movement_summary, build_product_movements},
    reorder::build_reorder_list,
    unbilled::build_unbilled_receipts,
    valuation::build_valuation,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AsOfQuery {
    /// The date that the report is as of. Defaults to today.
    #[param(value_type = Option<NaiveDate>)]
    to: Option<AccountingDate>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct WarehouseQuery {
    warehouse_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ProductQuery {
    /// Lists this product's movements instead of all products.
    product_id: Option<Uuid>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_inventory_valuation)
        .service(get_stock_movements)
        .service(get_cost_of_goods_sold)
        .service(get_unbilled_receipts)
        .service(get_reorder_list);
}

/// Get or export each product's quantity and FIFO value as of a date.
#[utoipa::path(
    tag = "inventory",
    params(OrganizationPath, EntityQuery, AsOfQuery, WarehouseQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/inventory-valuation")]
async fn get_inventory_valuation(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    date: web::Query<AsOfQuery>,
    warehouse: web::Query<WarehouseQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(InventoryView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let report =
        build_valuation(&mut tx, &scope, date.to.map_or(scope.today, NaiveDate::from), warehouse.warehouse_id).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// Get or export what came in and went out in a period.
#[utoipa::path(
    tag = "inventory",
    params(OrganizationPath, EntityQuery, DateRangeQuery, WarehouseQuery, ProductQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/stock-movements")]
async fn get_stock_movements(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    dates: web::Query<DateRangeQuery>,
    warehouse: web::Query<WarehouseQuery>,
    product: web::Query<ProductQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(InventoryView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let (range, warehouse_id) = (dates.resolve(&scope)?, warehouse.warehouse_id);
    let report = match product.product_id {
        Some(product_id) => build_product_movements(&mut tx, &scope, range, warehouse_id, product_id).await?,
        None => build_movement_summary(&mut tx, &scope, range, warehouse_id).await?,
    };
    respond_with_report(&caller, tx, report, output.format).await
}

/// Get or export the cost of goods sold by product.
#[utoipa::path(
    tag = "inventory",
    params(OrganizationPath, EntityQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/cost-of-goods-sold")]
async fn get_cost_of_goods_sold(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    dates: web::Query<DateRangeQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(InventoryView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let report = build_cost_of_sales(&mut tx, &scope, dates.resolve(&scope)?).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// Get or export the goods that were received and not invoiced as of a date.
#[utoipa::path(
    tag = "inventory",
    params(OrganizationPath, EntityQuery, AsOfQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/goods-received-not-invoiced")]
async fn get_unbilled_receipts(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    date: web::Query<AsOfQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(OrdersView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let report = build_unbilled_receipts(&mut tx, &scope, date.to.map_or(scope.today, NaiveDate::from)).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// Get or export the products that are at or below their reorder point.
#[utoipa::path(tag = "inventory", params(OrganizationPath, EntityQuery, FormatQuery), responses((status = 200, body = Report)))]
#[get("/reports/items-to-reorder")]
async fn get_reorder_list(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(InventoryView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let report = build_reorder_list(&mut tx, &scope).await?;
    respond_with_report(&caller, tx, report, output.format).await
}
