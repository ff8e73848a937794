//! Profitability, insights, KPIs and custom reports.

pub mod custom_reports;
pub mod insights;
pub mod kpis;
pub mod overhead_pools;
pub mod profitability;
