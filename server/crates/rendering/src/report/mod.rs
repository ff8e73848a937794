//! The structure that every report builds, and its export as CSV, XLSX and PDF.
//!
//! A route builds a `Report` and returns `respond_with_report`, which does the rest.

mod csv_export;
mod drill_down;
mod model;
mod pdf_export;
mod pdf_layout;
mod response;
mod scope;
mod xlsx_export;

pub use drill_down::DrillDown;
pub use model::{Cell, Column, ColumnType, Note, NoteKind, Report, Row, RowKind};
pub use pdf_export::{draw_footers, draw_report, draw_report_body};
pub use response::{
    FormatQuery, MAX_ROW_COUNT, ReportFormat, build_export_event, build_file_stem, check_row_count, respond_with_report,
};
pub use scope::{DateRangeQuery, ReportScope};
