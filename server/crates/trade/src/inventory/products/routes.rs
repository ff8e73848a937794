use actix_web::{Responder, get, patch, post, web};
use chrono::NaiveDate;
use ledgerspan_domain::calendar::{DateRange, SUPPORTED_YEARS};
use ledgerspan_platform::{
    access::Permission::{InventoryView, ProductsCreate, ProductsEdit},
    error::ApiResult,
    http::{
        AccountingDate, EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page,
        split_page,
    },
    transaction::{Caller, Lock, Reply},
};
use uuid::Uuid;

use super::{
    Product, ProductInput,
    listing::{self, ProductFilter, ProductPage},
    movements::{MovementSelection, StockMovement, load_movements},
    overview::{ProductOverview, get_overview},
    service,
    storage::load_product,
};

const ALL_DATES: DateRange = DateRange {
    from: NaiveDate::from_ymd_opt(*SUPPORTED_YEARS.start(), 1, 1).unwrap(),
    to: NaiveDate::from_ymd_opt(*SUPPORTED_YEARS.end(), 12, 31).unwrap(),
};

define_page!(StockMovementPage, StockMovement);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_products)
        .service(get_product)
        .service(list_product_movements)
        .service(create_product)
        .service(update_product);
}

/// List products by name, with their quantity on hand and on order, and their value.
#[utoipa::path(
    tag = "inventory",
    params(OrganizationPath, EntityQuery, ProductFilter, PageQuery),
    responses((status = 200, body = ProductPage))
)]
#[get("/products")]
async fn list_products(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<ProductFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    listing::list_products(&mut caller.read(InventoryView).await?, scope.entity, &filter, &page).await.map(web::Json)
}

/// Get a product with its stock by warehouse, cost layers, monthly movement and margin.
#[utoipa::path(tag = "inventory", params(RecordPath), responses((status = 200, body = ProductOverview)))]
#[get("/products/{id}")]
async fn get_product(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    get_overview(&mut caller.read(InventoryView).await?, path.id).await.map(web::Json)
}

/// List a product's movements, latest first, with the running quantity and value.
#[utoipa::path(tag = "inventory", params(RecordPath, PageQuery), responses((status = 200, body = StockMovementPage)))]
#[get("/products/{id}/movements")]
async fn list_product_movements(
    caller: Caller,
    path: web::Path<RecordPath>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(InventoryView).await?;
    let product = load_product(&mut tx, path.id).await?;
    let (to, before_id) =
        page.decode_cursor::<(AccountingDate, Uuid)>()?.map_or((ALL_DATES.to, Uuid::max()), |(date, id)| (*date, id));
    let selection = MovementSelection {
        warehouse_id: None,
        range: DateRange { to, ..ALL_DATES },
        before_id,
        limit: page.get_fetch_limit(),
    };
    let (movements, _) = load_movements(&mut tx, &product, &selection).await?;
    let (items, next_cursor) = split_page(movements, &page, |movement| (movement.date, movement.id))?;
    Ok(web::Json(StockMovementPage { items, next_cursor }))
}

/// Add a stocked product or a service.
#[utoipa::path(tag = "inventory", params(OrganizationPath), responses((status = 201, body = Product)))]
#[post("/products")]
async fn create_product(caller: Caller, body: Json<ProductInput>) -> ApiResult<Reply> {
    caller
        .write(ProductsCreate, Lock::Entity(body.entity_id), async |tx| service::create_product(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Replace a product. Its type and inventory account are fixed once it has movements.
#[utoipa::path(tag = "inventory", params(RecordPath), responses((status = 200, body = Product)))]
#[patch("/products/{id}")]
async fn update_product(caller: Caller, path: web::Path<RecordPath>, body: Json<ProductInput>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "products", id: path.id };
    caller.write(ProductsEdit, lock, async |tx| service::update_product(tx, path.id, &body).await).await
}
