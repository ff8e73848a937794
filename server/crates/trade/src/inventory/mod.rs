//! Products, warehouses, FIFO stock and purchase orders: the subledgers of Inventory and Goods received not invoiced.

pub mod documents;
mod names;
pub mod operations;
pub mod orders;
pub mod products;
mod reports;
mod stock;
pub mod warehouses;

pub use stock::StockSourceType;

use ledgerspan_platform::http::RouteRegistry;

pub fn register_routes(config: &mut RouteRegistry) {
    products::routes::register_routes(config);
    warehouses::register_routes(config);
    operations::routes::register_routes(config);
    orders::routes::register_routes(config);
    reports::routes::register_routes(config);
}
