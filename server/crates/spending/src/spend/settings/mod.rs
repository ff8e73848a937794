//! An entity's mileage and per diem rates and category caps, and the choices that the request form offers.

mod allowance_rates;
mod category_caps;
mod options;
pub mod routes;

pub use allowance_rates::find_allowance_rate;
pub use options::list_payment_accounts;
