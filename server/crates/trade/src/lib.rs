//! Invoices, bills, payments and the stock that they move.

pub mod inventory;
pub mod invoice_delivery;
pub mod invoicing;
