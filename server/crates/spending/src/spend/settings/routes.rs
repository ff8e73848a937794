use actix_web::{Responder, delete, get, post, web};
use ledgerspan_platform::{
    access::{
        Permission::{SpendCreate, SpendManage},
        Requirement,
    },
    error::ApiResult,
    http::{Json, OrganizationPath, RecordPath, RouteRegistry},
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    allowance_rates::{self, AllowanceRate, NewAllowanceRate},
    category_caps::{self, CategoryCap, CategoryCapInput},
    options::{self, SpendOptions, VendorSuggestion},
};

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_spend_options)
        .service(get_vendor_suggestion)
        .service(create_allowance_rate)
        .service(delete_allowance_rate)
        .service(set_category_cap)
        .service(delete_category_cap);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct OptionsQuery {
    entity: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct VendorQuery {
    entity: Uuid,
    vendor_name: String,
}

/// Get an entity's categories, payment accounts, mileage and per diem rates, and category caps.
#[utoipa::path(tag = "spend-settings", params(OrganizationPath, OptionsQuery), responses((status = 200, body = SpendOptions)))]
#[get("/spend-options")]
async fn get_spend_options(caller: Caller, query: web::Query<OptionsQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::AnyOf(&[SpendCreate, SpendManage])).await?;
    options::get_options(&mut tx, query.entity).await.map(web::Json)
}

/// Suggest the account that was last used for a vendor.
#[utoipa::path(
    tag = "spend-settings",
    params(OrganizationPath, VendorQuery),
    responses((status = 200, body = VendorSuggestion))
)]
#[get("/spend-options/vendor")]
async fn get_vendor_suggestion(caller: Caller, query: web::Query<VendorQuery>) -> ApiResult<impl Responder> {
    options::suggest_for_vendor(&mut caller.read(SpendCreate).await?, query.entity, &query.vendor_name)
        .await
        .map(web::Json)
}

/// Add a mileage or per diem rate from a date on.
#[utoipa::path(tag = "spend-settings", params(OrganizationPath), responses((status = 201, body = AllowanceRate)))]
#[post("/allowance-rates")]
async fn create_allowance_rate(caller: Caller, body: Json<NewAllowanceRate>) -> ApiResult<Reply> {
    caller
        .write(SpendManage, Lock::Entity(body.entity_id), async |tx| {
            allowance_rates::create_allowance_rate(tx, &body).await
        })
        .await
        .map(Reply::into_created)
}

/// Delete a rate. Requests that used it keep their amounts.
#[utoipa::path(tag = "spend-settings", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/allowance-rates/{id}")]
async fn delete_allowance_rate(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "allowance_rates", id: path.id };
    caller.write(SpendManage, lock, async |tx| allowance_rates::delete_allowance_rate(tx, path.id).await).await
}

/// Set the cap of a category.
#[utoipa::path(tag = "spend-settings", params(OrganizationPath), responses((status = 200, body = CategoryCap)))]
#[post("/category-caps")]
async fn set_category_cap(caller: Caller, body: Json<CategoryCapInput>) -> ApiResult<Reply> {
    caller
        .write(SpendManage, Lock::Entity(body.entity_id), async |tx| category_caps::set_category_cap(tx, &body).await)
        .await
}

/// Remove a category's cap.
#[utoipa::path(tag = "spend-settings", params(RecordPath), responses((status = 204, description = "Removed")))]
#[delete("/category-caps/{id}")]
async fn delete_category_cap(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "category_caps", id: path.id };
    caller.write(SpendManage, lock, async |tx| category_caps::delete_category_cap(tx, path.id).await).await
}
