//! The table, with a file per area. Its roles are written out from the specification, not derived from the catalogue.

mod account;
mod administration;
mod audit;
mod banking;
mod budgets;
mod close;
mod fixed_assets;
mod group;
mod insights;
mod inventory;
mod invoice_delivery;
mod invoicing;
mod jobs;
mod ledger;
mod parties;
mod profitability;
mod receivables;
mod reports;
mod spend;

use std::sync::LazyLock;

use super::row::Row;

#[rustfmt::skip]
const AREAS: &[fn() -> Vec<Row>] = &[
    account::list_rows,
    administration::list_rows,
    audit::list_rows,
    banking::list_rows,
    inventory::list_rows,
    invoice_delivery::list_rows,
    invoicing::list_rows,
    jobs::list_rows,
    ledger::list_rows,
    close::list_rows,
    parties::list_rows,
    spend::list_rows,
    budgets::list_rows,
    fixed_assets::list_rows,
    profitability::list_rows,
    receivables::list_rows,
    reports::list_rows,
    insights::list_rows,
    group::list_rows,
];

pub static ROWS: LazyLock<Vec<Row>> = LazyLock::new(|| AREAS.iter().flat_map(|list_rows| list_rows()).collect());

pub fn get_row(operation_id: &str) -> &'static Row {
    let row = ROWS.iter().find(|row| row.name == operation_id);
    row.unwrap_or_else(|| panic!("operation={operation_id} has no row"))
}
