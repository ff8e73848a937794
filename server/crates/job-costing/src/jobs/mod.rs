//! Jobs with their budgets and actuals, and the projects that group them.

mod model;
mod performance;
mod projects;
mod queries;
mod routes;
mod service;
mod transactions;

use ledgerspan_platform::http::RouteRegistry;

pub fn register_routes(config: &mut RouteRegistry) {
    routes::register_routes(config);
    projects::register_routes(config);
}
