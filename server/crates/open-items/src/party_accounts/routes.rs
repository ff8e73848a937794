use actix_web::{HttpResponse, Responder, get, web};
use ledgerspan_books::parties::{Party, PartyFilter, get_party, list_parties};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, EntityScope, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page, split_page},
    transaction::{Caller, ReadTransaction},
};
use ledgerspan_rendering::report::{DateRangeQuery, FormatQuery, Report, ReportScope, respond_with_report};
use ledgerspan_trade::invoicing::DocumentSide;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    balances::{PartyAccount, PartyWithBalance, add_balances, get_account},
    statement::build_statement,
};

define_page!(PartyBalancePage, PartyWithBalance);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct StatementQuery {
    /// Only documents in this currency are listed. Defaults to the first of the account's `currencies`.
    #[param(value_type = Option<String>)]
    currency: Option<Currency>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_party_balances).service(get_party_account).service(get_party_statement);
}

/// List parties by name, with today's balances.
#[utoipa::path(
    tag = "parties",
    params(OrganizationPath, EntityQuery, PartyFilter, PageQuery),
    responses((status = 200, body = PartyBalancePage))
)]
#[get("/party-balances")]
async fn list_party_balances(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<PartyFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::PartiesView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let parties = list_parties(&mut tx, &entity_ids, &filter, &page).await?;
    let (parties, next_cursor) = split_page(parties, &page, |party| (party.name.clone(), party.id))?;
    Ok(web::Json(PartyBalancePage { items: add_balances(&mut tx, parties).await?, next_cursor }))
}

/// Get a party's balance, open documents and recent activity.
#[utoipa::path(tag = "parties", params(RecordPath), responses((status = 200, body = PartyAccount)))]
#[get("/parties/{id}/account")]
async fn get_party_account(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let (mut tx, party) = open_account(&caller, path.id).await?;
    get_account(&mut tx, &party).await.map(web::Json)
}

/// Get or export a party's statement of account.
#[utoipa::path(
    tag = "parties",
    params(RecordPath, DateRangeQuery, StatementQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/parties/{id}/statement")]
async fn get_party_statement(
    caller: Caller,
    path: web::Path<RecordPath>,
    dates: web::Query<DateRangeQuery>,
    query: web::Query<StatementQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let (mut tx, party) = open_account(&caller, path.id).await?;
    let scope = ReportScope::resolve(&tx, EntityScope::Entity(party.entity_id))?;
    let report = build_statement(&mut tx, &scope, &party, dates.resolve(&scope)?, query.currency).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// An account shows documents, so it also needs the view permission of the party's side.
async fn open_account(caller: &Caller, party_id: Uuid) -> ApiResult<(ReadTransaction, Party)> {
    let mut tx = caller.read(Permission::PartiesView).await?;
    let party = get_party(&mut tx, party_id).await?;
    tx.access().require(DocumentSide::of_party(party.kind).get_rules().view)?;
    Ok((tx, party))
}
