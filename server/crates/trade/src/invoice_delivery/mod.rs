//! Invoices, credit notes and purchase orders as their recipient gets them: the entity's details, the PDF and its e-mail.

mod details;
mod mailings;
mod orders;
mod pdf;
pub mod routes;

pub use orders::{mail_order, respond_with_order_pdf};
