//! Products, and the stock of each.

mod listing;
mod model;
mod movements;
mod overview;
pub(super) mod routes;
mod service;
mod storage;

pub(super) use listing::{ProductFilter, load_stock_rows};
pub use model::{Product, ProductInput, ProductKind};
pub(super) use movements::{MovementSelection, load_movements};
pub use service::create_product;
pub use storage::{StoredProduct, load_products};
