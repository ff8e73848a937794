//! The fixed asset register, depreciation and their reports.

pub mod fixed_asset_reports;
pub mod fixed_assets;
