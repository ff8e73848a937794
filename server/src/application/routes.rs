use actix_web::{
    HttpResponse, get,
    web::{self, Data},
};
use utoipa_actix_web::{scope, service_config::ServiceConfig};

use crate::{error::ApiResult, state::AppState};

const ORGANIZATION_PATH: &str = "/orgs/{orgId}";

type RegisterRoutes = fn(&mut ServiceConfig);

const ROOT_ROUTES: &[RegisterRoutes] = &[
    register_health_route,
    crate::auth::routes::register_routes,
    crate::profile::routes::register_user_routes,
    crate::organizations::routes::register_user_routes,
    crate::progress::routes::register_user_routes,
    crate::notifications::routes::register_user_routes,
    crate::invitations::routes::register_user_routes,
];

const ORGANIZATION_ROUTES: &[RegisterRoutes] = &[
    crate::live::routes::register_routes,
    crate::notifications::routes::register_routes,
    crate::organizations::routes::register_routes,
    crate::accounts::routes::register_routes,
    crate::ledger::routes::register_routes,
    crate::journals::routes::register_routes,
    crate::recurring_journals::routes::register_routes,
    crate::periods::routes::register_routes,
    crate::close_tasks::routes::register_routes,
    crate::fx::routes::register_routes,
    crate::attachments::routes::register_routes,
    crate::parties::routes::register_routes,
    crate::party_accounts::routes::register_routes,
    crate::collections::routes::register_routes,
    crate::cash_outlook::routes::register_routes,
    crate::form_1099::routes::register_routes,
    crate::dimensions::routes::register_routes,
    crate::jobs::register_routes,
    crate::timesheets::routes::register_routes,
    crate::banking::register_routes,
    crate::bank_matching::register_routes,
    crate::pickers::routes::register_routes,
    crate::statements::routes::register_routes,
    crate::statements::budget_outlook::routes::register_routes,
    crate::intercompany::routes::register_routes,
    crate::revaluation::routes::register_routes,
    crate::consolidation::routes::register_routes,
    crate::profitability::routes::register_routes,
    crate::custom_reports::routes::register_routes,
    crate::overhead_pools::routes::register_routes,
    crate::reclassifications::routes::register_routes,
    crate::command_center::routes::register_routes,
    crate::insights::routes::register_routes,
    crate::kpis::routes::register_routes,
    crate::preferences::routes::register_routes,
    crate::search::routes::register_routes,
    crate::audit_trail::routes::register_routes,
    crate::spend::register_routes,
    crate::invoicing::register_routes,
    crate::invoice_delivery::routes::register_routes,
    crate::inventory::register_routes,
    crate::budgets::routes::register_routes,
    crate::fixed_assets::register_routes,
    crate::fixed_asset_reports::routes::register_routes,
    crate::approvals::policies::routes::register_routes,
    crate::approvals::delegations::routes::register_routes,
    crate::members::routes::register_routes,
    crate::imports::routes::register_routes,
    crate::invitations::routes::register_routes,
    crate::roles::routes::register_routes,
    crate::duties::routes::register_routes,
    crate::access_reviews::routes::register_routes,
];

/// Drops each feature's OpenAPI description at once. Collecting them all would cost every worker over 10 MB.
pub fn register_routes(config: &mut web::ServiceConfig) {
    let register_features = |config: &mut web::ServiceConfig, features: &[RegisterRoutes]| {
        features.iter().for_each(|register| register(&mut ServiceConfig::new(config)));
    };
    register_features(config, ROOT_ROUTES);
    config.service(web::scope(ORGANIZATION_PATH).configure(|config| register_features(config, ORGANIZATION_ROUTES)));
}

/// The same routes with their OpenAPI descriptions.
pub fn register_described_routes(config: &mut ServiceConfig) {
    ROOT_ROUTES.iter().for_each(|register| register(config));
    config.service(
        ORGANIZATION_ROUTES.iter().fold(scope(ORGANIZATION_PATH), |scope, register| scope.configure(register)),
    );
}

fn register_health_route(config: &mut ServiceConfig) {
    config.service(check_health);
}

/// Check that the server can reach its database.
#[utoipa::path(tag = "health", security(()), responses((status = 200, description = "The database answers")))]
#[get("/health")]
async fn check_health(state: Data<AppState>) -> ApiResult<HttpResponse> {
    sqlx::query!("SELECT").execute(&state.pool).await?;
    Ok(HttpResponse::Ok().finish())
}
