mod approvals;
pub mod fixture;
mod operations;
mod purchasing;
mod reports;
mod sales;
mod simulation;
