//! Purchase requests, expenses and reimbursements, from draft to payment.

mod activity;
mod bills;
mod budget;
mod commitments;
mod model;
mod reimbursements;
mod reports;
mod requests;
mod settings;
mod storage;
mod workflow;

pub use bills::{
    BillContent, cancel_bill, describe_purchase_excess, find_bill_policy, get_bill_status, is_approved_purchase,
    list_bill_statuses, submit_bill,
};
pub use commitments::consume_commitment;
pub use model::{Line as BillLine, SpendStatus};
pub use reimbursements::{NewReimbursementBatch, pay_batch};
pub use requests::{SpendAction, check_action};
pub use storage::load_request;
pub use workflow::process_overdue_requests;

use ledgerspan_platform::http::RouteRegistry;

pub fn register_routes(config: &mut RouteRegistry) {
    workflow::routes::register_routes(config);
    requests::routes::register_routes(config);
    reimbursements::routes::register_routes(config);
    reports::routes::register_routes(config);
    settings::routes::register_routes(config);
}
