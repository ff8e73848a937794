use actix_web::post;
use ledgerspan_domain::account::Dimension;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{DimensionValue, NewDimensionValue, create_dimension_value};
use crate::{
    access::Permission,
    error::ApiResult,
    http::{Json, OrganizationPath},
    transaction::{Caller, Lock, Reply},
};

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(create_job).service(create_product).service(create_class);
}

/// Add a job.
#[utoipa::path(tag = "dimensions", params(OrganizationPath), responses((status = 201, body = DimensionValue)))]
#[post("/jobs")]
async fn create_job(caller: Caller, body: Json<NewDimensionValue>) -> ApiResult<Reply> {
    write_value(caller, Permission::JobsCreate, Dimension::Job, &body).await
}

/// Add a product.
#[utoipa::path(tag = "dimensions", params(OrganizationPath), responses((status = 201, body = DimensionValue)))]
#[post("/products")]
async fn create_product(caller: Caller, body: Json<NewDimensionValue>) -> ApiResult<Reply> {
    write_value(caller, Permission::ProductsCreate, Dimension::Product, &body).await
}

/// Add a class, which is a business activity.
#[utoipa::path(tag = "dimensions", params(OrganizationPath), responses((status = 201, body = DimensionValue)))]
#[post("/classes")]
async fn create_class(caller: Caller, body: Json<NewDimensionValue>) -> ApiResult<Reply> {
    write_value(caller, Permission::JobsCreate, Dimension::Class, &body).await
}

async fn write_value(
    caller: Caller,
    permission: Permission,
    dimension: Dimension,
    input: &NewDimensionValue,
) -> ApiResult<Reply> {
    caller
        .write(permission, Lock::Entity(input.entity_id), async |tx| create_dimension_value(tx, dimension, input).await)
        .await
        .map(Reply::into_created)
}
