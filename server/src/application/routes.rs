use actix_web::{HttpResponse, get, web::Data};
use utoipa_actix_web::{scope, service_config::ServiceConfig};

use crate::{error::ApiResult, state::AppState};

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(check_health);
    crate::auth::routes::register_routes(config);
    crate::profile::routes::register_user_routes(config);
    crate::organizations::routes::register_user_routes(config);
    crate::progress::routes::register_user_routes(config);
    crate::notifications::routes::register_user_routes(config);
    crate::invitations::routes::register_user_routes(config);
    config.service(scope("/orgs/{orgId}").configure(register_organization_routes));
}

fn register_organization_routes(config: &mut ServiceConfig) {
    crate::live::routes::register_routes(config);
    crate::notifications::routes::register_routes(config);
    crate::organizations::routes::register_routes(config);
    crate::accounts::routes::register_routes(config);
    crate::ledger::routes::register_routes(config);
    crate::journals::routes::register_routes(config);
    crate::periods::routes::register_routes(config);
    crate::fx::routes::register_routes(config);
    crate::attachments::routes::register_routes(config);
    crate::parties::routes::register_routes(config);
    crate::dimensions::routes::register_routes(config);
    crate::jobs::register_routes(config);
    crate::timesheets::routes::register_routes(config);
    crate::banking::routes::register_routes(config);
    crate::pickers::routes::register_routes(config);
    crate::statements::routes::register_routes(config);
    crate::profitability::routes::register_routes(config);
    crate::overhead_pools::routes::register_routes(config);
    crate::reclassifications::routes::register_routes(config);
    crate::command_center::routes::register_routes(config);
    crate::audit_trail::routes::register_routes(config);
    crate::spend::register_routes(config);
    crate::invoicing::register_routes(config);
    crate::budgets::routes::register_routes(config);
    crate::approvals::policies::routes::register_routes(config);
    crate::approvals::delegations::routes::register_routes(config);
    crate::members::routes::register_routes(config);
    crate::imports::routes::register_routes(config);
    crate::invitations::routes::register_routes(config);
    crate::roles::routes::register_routes(config);
    crate::duties::routes::register_routes(config);
    crate::access_reviews::routes::register_routes(config);
}

/// Check that the server can reach its database.
#[utoipa::path(tag = "health", security(()), responses((status = 200, description = "The database answers")))]
#[get("/health")]
async fn check_health(state: Data<AppState>) -> ApiResult<HttpResponse> {
    sqlx::query!("SELECT").execute(&state.pool).await?;
    Ok(HttpResponse::Ok().finish())
}
