//! The general ledger and the records around it.

mod account_ledger;
mod accounts;
mod attachments;
mod bank_accounts;
mod batch_posting;
mod database_guards;
mod drafts;
mod journal_list;
mod parties;
mod pickers;
mod posting;
mod rates;
mod voiding;

use crate::support::{TestApp, TestOrganization, books::TestBooks};

pub async fn start_books() -> (TestApp, TestOrganization, TestBooks) {
    let (app, organization) = TestApp::start_with_organization().await;
    let books = organization.get_books();
    (app, organization, books)
}
