use actix_web::{HttpResponse, get, web::Query};
use ledgerspan_platform::{
    access::Permission::AssetsView,
    error::ApiResult,
    http::{EntityQuery, OrganizationPath, RouteRegistry},
    transaction::Caller,
};
use ledgerspan_rendering::report::{DateRangeQuery, FormatQuery, Report, ReportScope, respond_with_report};

use super::{register, roll_forward};

type AssetReportQuery = (Query<EntityQuery>, Query<DateRangeQuery>, Query<FormatQuery>);

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(get_fixed_asset_register).service(get_fixed_asset_roll_forward);
}

/// Get each asset's cost, accumulated depreciation and book value at `to`.
///
/// `totals` has `bookValue`, `cost` and `accumulated`.
#[utoipa::path(
    tag = "fixed-assets",
    params(OrganizationPath, EntityQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/fixed-asset-register")]
async fn get_fixed_asset_register(
    caller: Caller,
    (entity, dates, output): AssetReportQuery,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(AssetsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let report = register::build_register(&mut tx, &scope, dates.resolve(&scope)?.to).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// Get the movements of cost and accumulated depreciation by asset account, compared with the ledger.
///
/// `totals` has `bookValue`, `cost` and `accumulated` at `to`, and `ledgerDifference`: the ledger's book value less the
/// register's.
#[utoipa::path(
    tag = "fixed-assets",
    params(OrganizationPath, EntityQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/fixed-asset-roll-forward")]
async fn get_fixed_asset_roll_forward(
    caller: Caller,
    (entity, dates, output): AssetReportQuery,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(AssetsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let report = roll_forward::build_roll_forward(&mut tx, &scope, dates.resolve(&scope)?).await?;
    respond_with_report(&caller, tx, report, output.format).await
}
