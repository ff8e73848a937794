//! The Ledgerspan HTTP API. A module depends only on the groups above its own.

// Infrastructure
pub mod clock;
pub mod config;
pub mod database;
pub mod error;
pub mod http;
pub mod mail;
pub mod state;

// Identity, authorization and the write path
pub mod access;
pub mod audit;
pub mod auth;
pub mod duties;
pub mod live;
pub mod notifications;
pub mod progress;
pub mod transaction;

// The report structure and its exports
pub mod pdf;
pub mod report;

// The ledger
pub mod accounts;
pub mod dimensions;
pub mod fx;
pub mod journals;
pub mod ledger;
pub mod numbering;
pub mod parties;

// Subledgers and administration
pub mod access_reviews;
pub mod approvals;
pub mod attachments;
pub mod banking;
pub mod budgets;
pub mod close_tasks;
pub mod fixed_assets;
pub mod imports;
pub mod intercompany;
pub mod inventory;
pub mod invitations;
pub mod invoice_delivery;
pub mod invoicing;
pub mod jobs;
pub mod members;
pub mod organizations;
pub mod pickers;
pub mod preferences;
pub mod profile;
pub mod reclassifications;
pub mod recurring_journals;
pub mod revaluation;
pub mod roles;
pub mod spend;
pub mod timesheets;

// Matching bank lines with the subledgers
pub mod bank_matching;

// Reports
pub mod audit_trail;
pub mod consolidation;
pub mod custom_reports;
pub mod fixed_asset_reports;
pub mod insights;
pub mod overhead_pools;
pub mod profitability;
pub mod statements;

// The close, which checks the subledgers and prints the reports
pub mod periods;

// Receivables and payables, read from the subledgers and the reports
pub mod cash_outlook;
pub mod collections;
pub mod form_1099;
pub mod party_accounts;

// The home screen and the search, which read every area
pub mod command_center;
pub mod kpis;
pub mod search;

// Assembly
pub mod application;
