use actix_web::{
    HttpResponse, get,
    web::{self, Data},
};
use ledgerspan_platform::{error::ApiResult, http::RouteRegistry, state::AppState};
use utoipa_actix_web::{scope, service_config::ServiceConfig};

const ORGANIZATION_PATH: &str = "/orgs/{orgId}";

type RegisterRoutes = fn(&mut RouteRegistry);

const ROOT_ROUTES: &[RegisterRoutes] = &[
    register_health_routes,
    ledgerspan_platform::auth::routes::register_routes,
    ledgerspan_administration::profile::routes::register_user_routes,
    ledgerspan_administration::organizations::routes::register_user_routes,
    ledgerspan_platform::progress::routes::register_user_routes,
    ledgerspan_platform::notifications::routes::register_user_routes,
    ledgerspan_administration::invitations::routes::register_user_routes,
    crate::data_management::routes::register_user_routes,
];

const ORGANIZATION_ROUTES: &[RegisterRoutes] = &[
    ledgerspan_platform::live::routes::register_routes,
    ledgerspan_platform::notifications::routes::register_routes,
    ledgerspan_administration::organizations::routes::register_routes,
    crate::data_management::routes::register_routes,
    ledgerspan_books::accounts::routes::register_routes,
    ledgerspan_books::ledger::routes::register_routes,
    ledgerspan_books::journals::routes::register_routes,
    ledgerspan_books::recurring_journals::routes::register_routes,
    ledgerspan_close::periods::routes::register_routes,
    ledgerspan_close::close_tasks::routes::register_routes,
    ledgerspan_books::fx::routes::register_routes,
    ledgerspan_intake::attachments::routes::register_routes,
    ledgerspan_books::parties::routes::register_routes,
    ledgerspan_open_items::party_accounts::routes::register_routes,
    ledgerspan_open_items::collections::routes::register_routes,
    ledgerspan_open_items::cash_outlook::routes::register_routes,
    ledgerspan_open_items::form_1099::routes::register_routes,
    ledgerspan_books::dimensions::routes::register_routes,
    ledgerspan_job_costing::jobs::register_routes,
    ledgerspan_job_costing::timesheets::routes::register_routes,
    ledgerspan_books::banking::register_routes,
    ledgerspan_intake::bank_matching::register_routes,
    ledgerspan_administration::pickers::routes::register_routes,
    ledgerspan_financials::statements::routes::register_routes,
    ledgerspan_financials::statements::budget_outlook::routes::register_routes,
    ledgerspan_financials::intercompany::routes::register_routes,
    ledgerspan_financials::revaluation::routes::register_routes,
    ledgerspan_financials::consolidation::routes::register_routes,
    ledgerspan_analysis::profitability::routes::register_routes,
    ledgerspan_analysis::custom_reports::routes::register_routes,
    ledgerspan_analysis::overhead_pools::routes::register_routes,
    ledgerspan_books::reclassifications::routes::register_routes,
    crate::command_center::routes::register_routes,
    ledgerspan_analysis::insights::routes::register_routes,
    ledgerspan_analysis::kpis::routes::register_routes,
    ledgerspan_administration::preferences::routes::register_routes,
    crate::search::routes::register_routes,
    ledgerspan_administration::audit_trail::routes::register_routes,
    ledgerspan_spending::spend::register_routes,
    ledgerspan_trade::invoicing::register_routes,
    ledgerspan_trade::invoice_delivery::routes::register_routes,
    ledgerspan_trade::inventory::register_routes,
    ledgerspan_books::budgets::routes::register_routes,
    ledgerspan_assets::fixed_assets::register_routes,
    ledgerspan_assets::fixed_asset_reports::routes::register_routes,
    ledgerspan_spending::approvals::policies::routes::register_routes,
    ledgerspan_spending::approvals::delegations::routes::register_routes,
    ledgerspan_administration::members::routes::register_routes,
    ledgerspan_intake::imports::routes::register_routes,
    ledgerspan_administration::invitations::routes::register_routes,
    ledgerspan_administration::roles::routes::register_routes,
    ledgerspan_platform::duties::routes::register_routes,
    ledgerspan_administration::access_reviews::routes::register_routes,
];

pub fn register_routes(config: &mut web::ServiceConfig) {
    register_features(RouteRegistry::Served(config), ROOT_ROUTES);
    config.service(
        web::scope(ORGANIZATION_PATH)
            .configure(|config| register_features(RouteRegistry::Served(config), ORGANIZATION_ROUTES)),
    );
}

/// The same routes with their OpenAPI descriptions.
pub fn register_described_routes(config: &mut ServiceConfig) {
    register_features(RouteRegistry::Described(config), ROOT_ROUTES);
    config.service(
        scope(ORGANIZATION_PATH)
            .configure(|config| register_features(RouteRegistry::Described(config), ORGANIZATION_ROUTES)),
    );
}

fn register_features(mut registry: RouteRegistry, features: &[RegisterRoutes]) {
    features.iter().for_each(|register| register(&mut registry));
}

fn register_health_routes(config: &mut RouteRegistry) {
    config.service(check_health).service(check_liveness);
}

/// Check that the server can reach its database.
#[utoipa::path(tag = "health", security(()), responses((status = 200, description = "The database answers")))]
#[get("/health")]
async fn check_health(state: Data<AppState>) -> ApiResult<HttpResponse> {
    sqlx::query!("SELECT").execute(&state.pool).await?;
    Ok(HttpResponse::Ok().finish())
}

/// Check that the process answers, whatever the state of its database.
#[utoipa::path(tag = "health", security(()), responses((status = 200, description = "The process answers")))]
#[get("/health/live")]
async fn check_liveness() -> HttpResponse {
    HttpResponse::Ok().finish()
}
