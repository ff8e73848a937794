//! `/invoices` and `/bills` take the same bodies and call the same services, each with its own permissions.

mod bills;
mod invoices;

use ledgerspan_platform::{http::RouteRegistry, transaction::Lock};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct PreviewQuery {
    /// The document being edited, which is no duplicate of itself.
    document_id: Option<Uuid>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    invoices::register_routes(config);
    bills::register_routes(config);
}

pub fn lock_document(id: Uuid) -> Lock {
    Lock::Record { table: "documents", id }
}
