use actix_web::post;
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{Json, OrganizationPath, RouteRegistry},
    transaction::{Caller, Lock, Reply},
};

use super::service::{self, Reclassification, ReclassificationRequest};

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(create_reclassification);
}

/// Assign posted income and expense lines to a customer, job, product or class.
///
/// Posts one entry for each date of the lines; lines of closed months move on the first open day. A line that is
/// already assigned, or reversed, gets 409 `line_not_open`.
#[utoipa::path(tag = "profitability", params(OrganizationPath), responses((status = 201, body = Reclassification)))]
#[post("/reclassifications")]
async fn create_reclassification(caller: Caller, body: Json<ReclassificationRequest>) -> ApiResult<Reply> {
    caller
        .write(Permission::JournalsPost, Lock::Entity(body.entity_id), async |tx| {
            service::assign_lines(tx, &body).await
        })
        .await
        .map(Reply::into_created)
}
