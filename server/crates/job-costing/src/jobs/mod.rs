//! Jobs with their budgets and actuals, and the projects that group them.

mod model;
mod performance;
mod projects;
mod queries;
mod routes;
mod service;
mod transactions;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(config: &mut ServiceConfig) {
    routes::register_routes(config);
    projects::register_routes(config);
}
