use actix_web::{Responder, get, web};
use ledgerspan_platform::{
    access::Requirement,
    error::ApiResult,
    http::{EntityQuery, PageQuery, RecordReference, RouteRegistry, define_page, split_page},
    transaction::Caller,
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::queries::{self, PickerFilter, PickerKind};

define_page!(PickerPage, RecordReference);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct PickerPath {
    pub org_id: Uuid,
    #[param(inline)]
    pub kind: PickerKind,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(search_picker_options);
}

/// Search records of one kind by code or name.
///
/// A bank account's `code` is its currency.
#[utoipa::path(
    tag = "pickers",
    params(PickerPath, EntityQuery, PickerFilter, PageQuery),
    responses((status = 200, body = PickerPage))
)]
#[get("/pickers/{kind}")]
async fn search_picker_options(
    caller: Caller,
    path: web::Path<PickerPath>,
    scope: web::Query<EntityQuery>,
    filter: web::Query<PickerFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let options = queries::search_options(&mut tx, path.kind, &entity_ids, &filter, &page).await?;
    let (items, next_cursor) = split_page(options, &page, |option| (path.kind.get_sort_text(option), option.id))?;
    Ok(web::Json(PickerPage { items, next_cursor }))
}
