use actix_web::{Responder, delete, get, http::StatusCode, post, web};
use ledgerspan_domain::{calendar::DateRange, currency::Currency, translation::MissingRate};
use ledgerspan_platform::{
    access::{Permission, Requirement},
    error::{ApiError, ApiResult},
    http::{AccountingDate, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    RateQuote, find_rate,
    listing::{self, CurrencyPair, FxRate, FxRatePage, RateFilter},
    rates::{self, NewFxRate},
};

define_page!(CurrencyPairPage, CurrencyPair);
define_page!(RateHistory, RateQuote);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PairQuery {
    #[param(value_type = String)]
    base: Currency,
    #[param(value_type = String)]
    quote: Currency,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct DateQuery {
    #[param(value_type = String)]
    date: AccountingDate,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct RangeQuery {
    #[param(value_type = String)]
    from: AccountingDate,
    #[param(value_type = String)]
    to: AccountingDate,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(look_up_rate)
        .service(save_rate)
        .service(list_rates)
        .service(delete_rate)
        .service(list_currency_pairs)
        .service(get_rate_history);
}

/// Look up the rate for a date, or the latest prior one.
///
/// Inverse and cross rates are derived. Answers 404 `rate_missing` when there is none.
#[utoipa::path(
    tag = "currencies",
    params(OrganizationPath, PairQuery, DateQuery),
    responses((status = 200, body = RateQuote))
)]
#[get("/fx")]
async fn look_up_rate(
    caller: Caller,
    pair: web::Query<PairQuery>,
    query: web::Query<DateQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    let Some(found) = find_rate(&mut tx, pair.base, pair.quote, *query.date).await? else {
        let mut error = ApiError::from(MissingRate { base: pair.base, quote: pair.quote, date: *query.date });
        error.status = StatusCode::NOT_FOUND;
        return Err(error);
    };
    Ok(web::Json(RateQuote::new(pair.base, pair.quote, found)))
}

/// Enter or correct the manual rate of a date.
#[utoipa::path(tag = "currencies", params(OrganizationPath), responses((status = 201, body = FxRate)))]
#[post("/fx")]
async fn save_rate(caller: Caller, body: Json<NewFxRate>) -> ApiResult<Reply> {
    caller
        .write(Permission::CurrenciesEdit, Lock::Organization, async |tx| rates::save_manual_rate(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// List stored rates, newest first.
#[utoipa::path(
    tag = "currencies",
    params(OrganizationPath, RateFilter, PageQuery),
    responses((status = 200, body = FxRatePage))
)]
#[get("/fx/rates")]
async fn list_rates(
    caller: Caller,
    filter: web::Query<RateFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::CurrenciesView).await?;
    listing::list_rates(&mut tx, &filter, &page).await.map(web::Json)
}

/// Delete a stored rate.
#[utoipa::path(tag = "currencies", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/fx/rates/{id}")]
async fn delete_rate(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(Permission::CurrenciesEdit, Lock::Organization, async |tx| rates::delete_rate(tx, path.id).await).await
}

/// List the stored pairs with their latest rates, in one page.
#[utoipa::path(tag = "currencies", params(OrganizationPath), responses((status = 200, body = CurrencyPairPage)))]
#[get("/fx/pairs")]
async fn list_currency_pairs(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::CurrenciesView).await?;
    Ok(web::Json(CurrencyPairPage { items: listing::list_pairs(&mut tx).await?, next_cursor: None }))
}

/// List a pair's daily rates over at most 10 years, oldest first, in one page.
#[utoipa::path(
    tag = "currencies",
    params(OrganizationPath, PairQuery, RangeQuery),
    responses((status = 200, body = RateHistory))
)]
#[get("/fx/history")]
async fn get_rate_history(
    caller: Caller,
    pair: web::Query<PairQuery>,
    range: web::Query<RangeQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::CurrenciesView).await?;
    let items =
        listing::list_history(&mut tx, pair.base, pair.quote, DateRange { from: *range.from, to: *range.to }).await?;
    Ok(web::Json(RateHistory { items, next_cursor: None }))
}
