use actix_web::{
    HttpResponse, Responder, get, patch, post,
    web::{self, Query},
};
use ledgerspan_platform::{
    access::{
        Entity,
        Permission::{BudgetsEdit, BudgetsView},
    },
    error::ApiResult,
    http::{Json, OrganizationPath, RouteRegistry},
    transaction::{Caller, Lock, ReadTransaction, Reply},
};
use ledgerspan_rendering::report::{FormatQuery, Report, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    export,
    fiscal_year::FiscalYear,
    grid::{self, Budget},
    service::{self, BudgetChanges},
    suggestions::{self, BudgetCopy, BudgetCopyInput, BudgetSpread, BudgetSpreadInput},
};

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_budget)
        .service(update_budget)
        .service(preview_budget_spread)
        .service(preview_budget_copy)
        .service(get_budget_report);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct BudgetQuery {
    entity: Uuid,
    /// The calendar year in which the fiscal year starts. Defaults to the current fiscal year.
    year: Option<i32>,
}

impl BudgetQuery {
    fn resolve(&self, tx: &ReadTransaction) -> ApiResult<(Entity, FiscalYear)> {
        let entity = tx.get_entity(self.entity)?;
        let year = match self.year {
            Some(year) => FiscalYear::new(entity.fiscal_start_month, year)?,
            None => FiscalYear::containing(entity.fiscal_start_month, entity.get_today(tx.now())),
        };
        Ok((entity, year))
    }
}

/// Get an entity's budget for a fiscal year, with its actuals and commitments.
#[utoipa::path(tag = "budgets", params(OrganizationPath, BudgetQuery), responses((status = 200, body = Budget)))]
#[get("/budgets")]
async fn get_budget(caller: Caller, query: Query<BudgetQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(BudgetsView).await?;
    let (entity, year) = query.resolve(&tx)?;
    grid::get_budget(&mut tx, &entity, year).await.map(web::Json)
}

/// Change some amounts of a budget.
///
/// Answers 409 `budget_conflict` when someone else changed one of the same cells.
#[utoipa::path(tag = "budgets", params(OrganizationPath), responses((status = 200, body = Budget)))]
#[patch("/budgets")]
async fn update_budget(caller: Caller, body: Json<BudgetChanges>) -> ApiResult<Reply> {
    caller.write(BudgetsEdit, Lock::Entity(body.entity_id), async |tx| service::update_budget(tx, &body).await).await
}

/// Spread an annual amount evenly over twelve months.
#[utoipa::path(tag = "budgets", params(OrganizationPath), responses((status = 200, body = BudgetSpread)))]
#[post("/budgets/spread/preview")]
async fn preview_budget_spread(caller: Caller, body: Json<BudgetSpreadInput>) -> ApiResult<impl Responder> {
    suggestions::spread_amount(&caller.read(BudgetsEdit).await?, &body).map(web::Json)
}

/// Suggest a budget from the actuals of the year before.
#[utoipa::path(tag = "budgets", params(OrganizationPath), responses((status = 200, body = BudgetCopy)))]
#[post("/budgets/copy/preview")]
async fn preview_budget_copy(caller: Caller, body: Json<BudgetCopyInput>) -> ApiResult<impl Responder> {
    suggestions::copy_actuals(&mut caller.read(BudgetsEdit).await?, &body).await.map(web::Json)
}

/// Get or export a budget as a report.
///
/// `totals` has `income`, `expenses` and `netIncome`.
#[utoipa::path(
    tag = "budgets",
    params(OrganizationPath, BudgetQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/budget")]
async fn get_budget_report(
    caller: Caller,
    query: Query<BudgetQuery>,
    output: Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(BudgetsView).await?;
    let (entity, year) = query.resolve(&tx)?;
    let report = export::build_report(&mut tx, &entity, year).await?;
    respond_with_report(&caller, tx, report, output.format).await
}
