//! The structure that every report shares, and its PDF, XLSX and CSV files.

pub mod pdf;
pub mod report;
