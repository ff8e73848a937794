mod approvals;
mod fifo_model;
pub mod fixture;
mod operations;
mod price_differences;
mod purchasing;
mod reports;
mod sales;
mod simulation;
