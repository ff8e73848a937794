//! The fixed asset register: acquisition, depreciation and disposal.

mod accounts;
mod acquisition;
mod balances;
mod bill_lines;
mod depreciation;
mod description;
mod disposal;
mod model;
mod movements;
mod routes;
mod runs;
mod service;
mod storage;

pub use acquisition::{NewFixedAsset, OpeningPosition, PreparedAsset, prepare_asset, register_assets};
pub use balances::{RegisterBalance, list_opened_account_ids, list_register_balances, list_register_changes};
pub use depreciation::{DueAsset, list_due_assets};
pub use model::{FixedAssetStatus, StoredAsset};
pub use movements::MovementKind;
pub use routes::register_routes;
pub use storage::list_assets;
