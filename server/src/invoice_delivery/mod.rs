//! Invoices and credit notes as the customer gets them: the entity's details, the PDF and its e-mail.

mod details;
mod mailings;
mod pdf;
pub mod routes;
