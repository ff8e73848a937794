use actix_web::{HttpResponse, Responder, get, post, web};
use chrono::NaiveDate;
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{AccountingDate, EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, VoidReason},
    transaction::{Caller, Lock, Reply},
};
use ledgerspan_rendering::report::{FormatQuery, Report, ReportScope, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    matching::{self, IntercompanyMatching, NewIntercompanyCorrection},
    positions::{self, IntercompanyPositions},
    transactions::{
        self, IntercompanyFilter, IntercompanyTransaction, IntercompanyTransactionPage, NewIntercompanyTransaction,
    },
};

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_intercompany_transactions)
        .service(post_intercompany_transaction)
        .service(preview_intercompany_transaction)
        .service(get_intercompany_transaction)
        .service(void_intercompany_transaction)
        .service(get_intercompany_positions)
        .service(get_intercompany_matrix)
        .service(get_intercompany_matching)
        .service(post_intercompany_correction)
        .service(preview_intercompany_correction);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct BalanceDateQuery {
    /// The date of the balances. Defaults to today.
    #[param(value_type = Option<NaiveDate>)]
    to: Option<AccountingDate>,
}

impl BalanceDateQuery {
    fn resolve(&self, scope: &ReportScope) -> NaiveDate {
        self.to.map_or(scope.today, NaiveDate::from)
    }
}

/// List intercompany transactions, the latest first.
///
/// A member sees a transaction only with access to all of its entities.
#[utoipa::path(
    tag = "intercompany",
    params(OrganizationPath, EntityQuery, IntercompanyFilter, PageQuery),
    responses((status = 200, body = IntercompanyTransactionPage))
)]
#[get("/intercompany/transactions")]
async fn list_intercompany_transactions(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<IntercompanyFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::IntercompanyView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    transactions::list_transactions(&mut tx, &entity_ids, &filter, &page).await.map(web::Json)
}

/// Post an intercompany transaction in all of its entities.
#[utoipa::path(tag = "intercompany", params(OrganizationPath), responses((status = 201, body = IntercompanyTransaction)))]
#[post("/intercompany/transactions")]
async fn post_intercompany_transaction(caller: Caller, body: Json<NewIntercompanyTransaction>) -> ApiResult<Reply> {
    let lock = Lock::OrganizationAndEntities(body.list_entity_ids());
    caller
        .write(Permission::IntercompanyPost, lock, async |tx| transactions::post_transaction(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Show the entries that a transaction would post. Nothing is stored.
#[utoipa::path(tag = "intercompany", params(OrganizationPath), responses((status = 200, body = IntercompanyTransaction)))]
#[post("/intercompany/transactions/preview")]
async fn preview_intercompany_transaction(
    caller: Caller,
    body: Json<NewIntercompanyTransaction>,
) -> ApiResult<impl Responder> {
    let lock = Lock::OrganizationAndEntities(body.list_entity_ids());
    caller
        .preview(Permission::IntercompanyPost, lock, async |tx| transactions::post_transaction(tx, &body).await)
        .await
        .map(web::Json)
}

/// Get an intercompany transaction with each entity's entry.
#[utoipa::path(tag = "intercompany", params(RecordPath), responses((status = 200, body = IntercompanyTransaction)))]
#[get("/intercompany/transactions/{id}")]
async fn get_intercompany_transaction(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::IntercompanyView).await?;
    transactions::get_transaction(&mut tx, path.id).await.map(web::Json)
}

/// Void an intercompany transaction in all of its entities.
#[utoipa::path(tag = "intercompany", params(RecordPath), responses((status = 200, body = IntercompanyTransaction)))]
#[post("/intercompany/transactions/{id}/void")]
async fn void_intercompany_transaction(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<VoidReason>,
) -> ApiResult<Reply> {
    let lock = Lock::Records { table: "intercompany_transaction_entities", ids: vec![path.id] };
    caller
        .write(Permission::IntercompanyVoid, lock, async |tx| {
            transactions::void_transaction(tx, path.id, body.get_text()).await
        })
        .await
}

/// List who owes whom, in each currency.
#[utoipa::path(
    tag = "intercompany",
    params(OrganizationPath, EntityQuery, BalanceDateQuery),
    responses((status = 200, body = IntercompanyPositions))
)]
#[get("/intercompany/positions")]
async fn get_intercompany_positions(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    date: web::Query<BalanceDateQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::IntercompanyView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    positions::get_positions(&mut tx, &scope, date.resolve(&scope)).await.map(web::Json)
}

/// Get who owes whom as a matrix in one currency.
#[utoipa::path(
    tag = "intercompany",
    params(OrganizationPath, EntityQuery, BalanceDateQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/intercompany-matrix")]
async fn get_intercompany_matrix(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    date: web::Query<BalanceDateQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::IntercompanyView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let positions = positions::get_positions(&mut tx, &scope, date.resolve(&scope)).await?;
    respond_with_report(&caller, tx, positions::build_matrix(&scope, &positions), output.format).await
}

/// List the pairs of entities whose balances differ, with the lines that have no other side.
#[utoipa::path(
    tag = "intercompany",
    params(OrganizationPath, EntityQuery, BalanceDateQuery),
    responses((status = 200, body = IntercompanyMatching))
)]
#[get("/intercompany/matching")]
async fn get_intercompany_matching(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    date: web::Query<BalanceDateQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::IntercompanyView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    matching::get_matching(&mut tx, &scope.list_entity_ids(), date.resolve(&scope)).await.map(web::Json)
}

/// Pair an unmatched line with the counterparty's, or post its missing side.
///
/// Each entry is dated like the line that it corrects, or on the first open day.
#[utoipa::path(tag = "intercompany", params(OrganizationPath), responses((status = 201, body = IntercompanyTransaction)))]
#[post("/intercompany/corrections")]
async fn post_intercompany_correction(caller: Caller, body: Json<NewIntercompanyCorrection>) -> ApiResult<Reply> {
    let lock = Lock::OrganizationAndEntities(vec![body.entity_id, body.counterparty_entity_id]);
    caller
        .write(Permission::IntercompanyPost, lock, async |tx| matching::post_correction(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Show the entries that a correction would post. Nothing is stored.
#[utoipa::path(tag = "intercompany", params(OrganizationPath), responses((status = 200, body = IntercompanyTransaction)))]
#[post("/intercompany/corrections/preview")]
async fn preview_intercompany_correction(
    caller: Caller,
    body: Json<NewIntercompanyCorrection>,
) -> ApiResult<impl Responder> {
    let lock = Lock::OrganizationAndEntities(vec![body.entity_id, body.counterparty_entity_id]);
    caller
        .preview(Permission::IntercompanyPost, lock, async |tx| matching::post_correction(tx, &body).await)
        .await
        .map(web::Json)
}
