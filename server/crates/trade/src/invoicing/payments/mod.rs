//! Whatever settles documents: payments, refunds, applied credits and write-offs.

mod adjustments;
mod allocation;
mod cash;
mod queries;
pub mod routes;
mod service;
mod settlement;
mod types;

pub use adjustments::apply_credit_to_original;
pub use allocation::AllocationInput;
pub use cash::{NewPayment, create_payment};
pub use types::{Payment, PaymentKind, PaymentMethod};
