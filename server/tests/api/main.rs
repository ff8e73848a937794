//! API tests. Each starts a real server on its own database, with an injected clock and mailer.

mod support;

mod access;
mod audit;
mod banking;
mod budgets;
mod bulk_decimal;
mod close;
mod custom_reports;
mod data_management;
mod faults;
mod fixed_assets;
mod group;
mod health;
mod imports;
mod insights;
mod inventory;
mod invoice_delivery;
mod invoicing;
mod jobs;
mod ledger;
mod live;
mod notifications;
mod openapi;
mod organizations;
mod permissions;
mod production;
mod profitability;
mod receivables;
mod settings;
mod sign_in;
mod spend;
mod statements;
mod write_path;
