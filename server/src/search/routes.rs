use actix_web::{Responder, get, web};
use ledgerspan_platform::{
    access::Requirement,
    error::ApiResult,
    http::{EntityQuery, Name, OrganizationPath, RouteRegistry},
    transaction::Caller,
};
use serde::Deserialize;
use utoipa::IntoParams;

use super::service::{self, SearchResults};

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(search_records);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchTextQuery {
    /// Part of a name, code, number, reference or memo, or a whole amount. At most 200 characters.
    #[param(value_type = String)]
    text: Name,
}

/// Search the records that the member may see.
#[utoipa::path(
    tag = "search",
    params(OrganizationPath, EntityQuery, SearchTextQuery),
    responses((status = 200, body = SearchResults))
)]
#[get("/search")]
async fn search_records(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    query: web::Query<SearchTextQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    service::search_records(&mut tx, scope.entity, &query.text).await.map(web::Json)
}
