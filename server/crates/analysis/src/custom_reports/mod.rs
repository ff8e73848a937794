//! Reports that members design.
//!
//! `plan` checks a `definition`. `facts` and `budget` read the amounts, and `columns` divides them among the columns.
//! `grid` calculates the rows, `details` splits them, and `layout` writes the report.

mod budget;
mod columns;
mod definition;
mod details;
mod facts;
mod figure;
mod grid;
mod layout;
mod plan;
pub mod routes;
mod saved_reports;
mod snapshot;

pub use definition::FigureFormat;
pub use figure::{CustomReportFigure, evaluate_figure};
