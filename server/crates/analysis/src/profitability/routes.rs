use actix_web::{
    HttpResponse, Responder, delete, get, post,
    web::{self, Query},
};
use ledgerspan_domain::report_period::Comparison;
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page, split_page},
    transaction::{Caller, Lock, ReadTransaction, Reply},
};
use ledgerspan_rendering::report::{DateRangeQuery, FormatQuery, Report, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    dimension::{ProfitDimension, RowKey},
    lines::{self, ProfitLine, ProfitLineQuery},
    response::ProfitabilityReport,
    saved_views::{self, NewProfitView, ProfitView},
    selection::{AllocationQuery, DimensionQuery, ProfitFilters, Selection, SelectionQuery},
    views::{self, matrix::ProfitMeasure, ranking::ListingQuery},
};

define_page!(ProfitLinePage, ProfitLine);
define_page!(ProfitViewPage, ProfitView);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_profitability)
        .service(get_profitability_trend)
        .service(get_profitability_pivot)
        .service(get_profitability_curve)
        .service(get_profitability_bridge)
        .service(get_profitability_statement)
        .service(get_profitability_line_report)
        .service(list_profitability_lines)
        .service(list_profitability_views)
        .service(create_profitability_view)
        .service(delete_profitability_view);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CompareQuery {
    /// Adds the prior period or year.
    #[param(inline)]
    compare: Option<Comparison>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct TrendQuery {
    /// What the cells show. Without it, the rows are `revenue`, `assignedMargin`, `losses` and `margin`.
    measure: Option<ProfitMeasure>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PivotQuery {
    /// What the columns are.
    across: ProfitDimension,
    /// What the cells show. Defaults to `margin`.
    measure: Option<ProfitMeasure>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct RowQuery {
    /// The key of a row of `dimension`. Without it, all rows together.
    #[param(value_type = Option<String>)]
    row: Option<RowKey>,
    /// The filter on this dimension is a column of the pivot, so the overhead is that of the pivot's cell.
    pivot_across: Option<ProfitDimension>,
}

async fn respond_with_view(
    caller: Caller,
    (query, output): (SelectionQuery, Query<FormatQuery>),
    allocation: &AllocationQuery,
    get_view: impl AsyncFnOnce(&mut ReadTransaction, &Selection) -> ApiResult<ProfitabilityReport>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let selection = Selection::resolve(&mut tx, &query, Some(allocation)).await?;
    get_view(&mut tx, &selection).await?.respond(&caller, tx, output.format).await
}

/// Rank the values of a dimension by margin.
///
/// `totals` has `revenue`, `costs` and `margin`, and so does every row. The last two rows are `unassigned` and `total`.
/// The rows that `search` or `lossesOnly` leave out are added up in `unlisted`.
#[utoipa::path(
    tag = "profitability",
    params(OrganizationPath, EntityQuery, DateRangeQuery, DimensionQuery, ProfitFilters, AllocationQuery, CompareQuery, ListingQuery, FormatQuery),
    responses((status = 200, body = ProfitabilityReport))
)]
#[get("/reports/profitability")]
async fn get_profitability(
    caller: Caller,
    query: (SelectionQuery, Query<FormatQuery>),
    allocation: Query<AllocationQuery>,
    columns: Query<CompareQuery>,
    listing: Query<ListingQuery>,
) -> ApiResult<HttpResponse> {
    respond_with_view(caller, query, &allocation, async |tx, selection| {
        views::ranking::get_ranking(tx, selection, columns.compare, &listing).await
    })
    .await
}

/// Get one measure for each value of a dimension, month by month.
#[utoipa::path(
    tag = "profitability",
    params(OrganizationPath, EntityQuery, DateRangeQuery, DimensionQuery, ProfitFilters, AllocationQuery, TrendQuery, FormatQuery),
    responses((status = 200, body = ProfitabilityReport))
)]
#[get("/reports/profitability/trend")]
async fn get_profitability_trend(
    caller: Caller,
    query: (SelectionQuery, Query<FormatQuery>),
    allocation: Query<AllocationQuery>,
    trend: Query<TrendQuery>,
) -> ApiResult<HttpResponse> {
    respond_with_view(caller, query, &allocation, async |tx, selection| {
        views::matrix::get_trend(tx, selection, trend.measure).await
    })
    .await
}

/// Get one measure for each pair of values of two dimensions.
#[utoipa::path(
    tag = "profitability",
    params(OrganizationPath, EntityQuery, DateRangeQuery, DimensionQuery, ProfitFilters, AllocationQuery, PivotQuery, FormatQuery),
    responses((status = 200, body = ProfitabilityReport))
)]
#[get("/reports/profitability/pivot")]
async fn get_profitability_pivot(
    caller: Caller,
    query: (SelectionQuery, Query<FormatQuery>),
    allocation: Query<AllocationQuery>,
    pivot: Query<PivotQuery>,
) -> ApiResult<HttpResponse> {
    respond_with_view(caller, query, &allocation, async |tx, selection| {
        views::matrix::get_pivot(tx, selection, pivot.across, pivot.measure.unwrap_or_default()).await
    })
    .await
}

/// Get the cumulative margin of a dimension's values, from the best to the worst.
#[utoipa::path(
    tag = "profitability",
    params(OrganizationPath, EntityQuery, DateRangeQuery, DimensionQuery, ProfitFilters, AllocationQuery, FormatQuery),
    responses((status = 200, body = ProfitabilityReport))
)]
#[get("/reports/profitability/curve")]
async fn get_profitability_curve(
    caller: Caller,
    query: (SelectionQuery, Query<FormatQuery>),
    allocation: Query<AllocationQuery>,
) -> ApiResult<HttpResponse> {
    respond_with_view(caller, query, &allocation, views::curve::get_curve).await
}

/// Explain the change in margin by cause. `compare` defaults to the prior year.
///
/// With `allocate`, the overhead that goes to the rows of `dimension` is a step of its own.
#[utoipa::path(
    tag = "profitability",
    params(OrganizationPath, EntityQuery, DateRangeQuery, DimensionQuery, ProfitFilters, AllocationQuery, CompareQuery, FormatQuery),
    responses((status = 200, body = ProfitabilityReport))
)]
#[get("/reports/profitability/bridge")]
async fn get_profitability_bridge(
    caller: Caller,
    query: (SelectionQuery, Query<FormatQuery>),
    allocation: Query<AllocationQuery>,
    columns: Query<CompareQuery>,
) -> ApiResult<HttpResponse> {
    respond_with_view(caller, query, &allocation, async |tx, selection| {
        views::bridge::get_bridge(tx, selection, columns.compare.unwrap_or(Comparison::PriorYear)).await
    })
    .await
}

/// Get one row's own Profit & Loss, with an explanation of each allocated amount.
#[utoipa::path(
    tag = "profitability",
    params(OrganizationPath, EntityQuery, DateRangeQuery, DimensionQuery, RowQuery, ProfitFilters, AllocationQuery, CompareQuery, FormatQuery),
    responses((status = 200, body = ProfitabilityReport))
)]
#[get("/reports/profitability/statement")]
async fn get_profitability_statement(
    caller: Caller,
    (query, output): (SelectionQuery, Query<FormatQuery>),
    allocation: Query<AllocationQuery>,
    cell: Query<RowQuery>,
    columns: Query<CompareQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let selection = Selection::resolve(&mut tx, &query, Some(&allocation)).await?;
    let selection = Selection { column_dimension: cell.pivot_across, ..selection };
    let row = selection.resolve_row(&mut tx, cell.row).await?;
    let view = views::statement::get_statement(&mut tx, &selection, row.as_ref(), columns.compare).await?;
    view.respond(&caller, tx, output.format).await
}

/// Get all the journal lines behind a figure as a report. Also needs `journals.view`.
#[utoipa::path(
    tag = "profitability",
    params(OrganizationPath, EntityQuery, DateRangeQuery, DimensionQuery, ProfitFilters, ProfitLineQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/profitability/lines")]
async fn get_profitability_line_report(
    caller: Caller,
    query: SelectionQuery,
    line_query: Query<ProfitLineQuery>,
    output: Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let selection = Selection::resolve(&mut tx, &query, None).await?;
    let report = lines::get_line_report(&mut tx, &selection, &line_query).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// List the journal lines behind a figure, latest first. Also needs `journals.view`.
///
/// Without `cost_rates.view`, labor is one line for each job and month.
#[utoipa::path(
    tag = "profitability",
    params(OrganizationPath, EntityQuery, DateRangeQuery, DimensionQuery, ProfitFilters, ProfitLineQuery, PageQuery),
    responses((status = 200, body = ProfitLinePage))
)]
#[get("/profitability-lines")]
async fn list_profitability_lines(
    caller: Caller,
    query: SelectionQuery,
    line_query: Query<ProfitLineQuery>,
    page: Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let selection = Selection::resolve(&mut tx, &query, None).await?;
    let lines =
        lines::list_lines(&mut tx, &selection, &line_query, page.decode_cursor()?, page.get_fetch_limit()).await?;
    let (items, next_cursor) = split_page(lines, &page, |line| line.position)?;
    Ok(web::Json(ProfitLinePage { items, next_cursor }))
}

/// List the organization's saved views, in one page.
#[utoipa::path(tag = "profitability", params(OrganizationPath), responses((status = 200, body = ProfitViewPage)))]
#[get("/profitability-views")]
async fn list_profitability_views(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    Ok(web::Json(ProfitViewPage { items: saved_views::list_views(&mut tx).await?, next_cursor: None }))
}

/// Save a view for everyone who can see reports.
#[utoipa::path(tag = "profitability", params(OrganizationPath), responses((status = 201, body = ProfitView)))]
#[post("/profitability-views")]
async fn create_profitability_view(caller: Caller, body: Json<NewProfitView>) -> ApiResult<Reply> {
    caller
        .write(Permission::ReportsManage, Lock::Organization, async |tx| saved_views::create_view(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Delete a saved view.
#[utoipa::path(tag = "profitability", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/profitability-views/{id}")]
async fn delete_profitability_view(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(Permission::ReportsManage, Lock::Organization, async |tx| saved_views::delete_view(tx, path.id).await)
        .await
}
