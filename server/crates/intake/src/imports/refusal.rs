//! The reasons for which a file is not imported.

use std::fmt;

use actix_web::http::StatusCode;
use ledgerspan_domain::bank_statement::StatementError;
use ledgerspan_platform::error::ApiError;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    preview::{ImportLayout, build_layout},
    table::{Field, Table},
};

const MAX_LISTED_ERROR_COUNT: usize = 100;

#[derive(Debug)]
pub enum Refusal {
    File(FileError),
    MissingColumns(Vec<&'static Field>),
    Questions(Vec<ImportQuestion>),
    Rows(RowErrors),
    /// Rows that are valid on their own, but that a rule of the books forbids. `code` is the rule's error code.
    Conflict {
        code: &'static str,
        errors: RowErrors,
    },
    /// A failure that says nothing about the file.
    Api(ApiError),
}

/// A fault of the file as a whole.
#[derive(Debug, PartialEq, thiserror::Error)]
pub enum FileError {
    #[error("This file is empty. Export it again, or choose another file.")]
    Empty,
    #[error("This file has column names but no rows below them.")]
    NoRows,
    #[error("This file has no amounts. Fill them in, or choose the column that holds them.")]
    NoAmounts,
    #[error("This statement has no booked transactions.")]
    NoTransactions,
    #[error(transparent)]
    Statement(StatementError),
    #[error("This kind of file can't be imported. Save it as CSV or XLSX and choose it again.")]
    UnsupportedFormat,
    #[error("This file can't be read as text. Save it as CSV (UTF-8) or XLSX and choose it again.")]
    UnreadableText,
    #[error(
        "This file can't be opened as an XLSX workbook. If it is a ZIP file, unpack it. Otherwise save it as XLSX or CSV."
    )]
    UnreadableWorkbook,
    #[error("Row {row_number} opens a quote (\") that is never closed. Close or remove it.")]
    UnclosedQuote { row_number: u32 },
    #[error("The workbook has no sheet named “{name}”.")]
    UnknownSheet { name: String },
    #[error("Row {row_number} is empty, so it can't hold the column names.")]
    EmptyHeaderRow { row_number: u32 },
    #[error("The column chosen for “{key}” is not valid. Use each field and each column of the file at most once.")]
    InvalidMapping { key: String },
    #[error("This file has more than 500,000 rows. Split it into smaller files.")]
    TooManyRows,
    #[error("This file has more than 256 columns. Remove the ones that you don't import.")]
    TooManyColumns,
    #[error("This file holds too much data to import at once. Remove unused sheets and columns, or split it.")]
    TooMuchContent,
}

impl FileError {
    pub fn exceeds_limit(&self) -> bool {
        matches!(
            self,
            Self::TooManyRows | Self::TooManyColumns | Self::TooMuchContent | Self::Statement(StatementError::TooLarge)
        )
    }
}

/// A choice that only the user can make. Send the chosen option's `value` in the query parameter `parameter`.
#[derive(Debug, Serialize, ToSchema)]
pub struct ImportQuestion {
    pub parameter: &'static str,
    pub prompt: String,
    pub explanation: String,
    /// Values from the file that the options read differently.
    pub examples: Vec<String>,
    pub options: Vec<ImportQuestionOption>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ImportQuestionOption {
    pub value: String,
    pub label: String,
    /// What each of the question's examples means under this option.
    pub readings: Vec<String>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[schema(as = ImportRowError)]
pub struct RowError {
    /// The row's number as a spreadsheet shows it.
    pub row: u32,
    /// The file's name for the column. Absent when the row as a whole is at fault.
    pub column: Option<String>,
    pub cause: String,
}

/// Keeps the first errors and counts them all.
#[derive(Debug, Default)]
pub struct RowErrors {
    pub listed: Vec<RowError>,
    pub total_count: usize,
}

impl RowErrors {
    pub fn push(&mut self, error: RowError) {
        self.total_count += 1;
        if self.listed.len() < MAX_LISTED_ERROR_COUNT {
            self.listed.push(error);
        }
    }

    /// Records the error of `result`, or returns its value.
    pub fn collect<T>(&mut self, result: Result<T, RowError>) -> Option<T> {
        result.map_err(|error| self.push(error)).ok()
    }

    pub fn into_result(mut self) -> Result<(), Refusal> {
        self.listed.sort_by_key(|error| error.row);
        if self.total_count == 0 { Ok(()) } else { Err(Refusal::Rows(self)) }
    }

    pub fn into_conflict(self, code: &'static str) -> Result<(), Refusal> {
        if self.total_count == 0 { Ok(()) } else { Err(Refusal::Conflict { code, errors: self }) }
    }
}

/// The `details` of a refused import.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportRefusalDetails {
    /// Absent when the file could not be read as a table.
    pub layout: Option<ImportLayout>,
    /// The keys of the required fields that have no column.
    pub missing_fields: Vec<&'static str>,
    pub questions: Vec<ImportQuestion>,
    /// The first of `rowErrorCount` errors.
    pub row_errors: Vec<RowError>,
    pub row_error_count: usize,
}

impl Refusal {
    pub fn into_api_error(self, table: Option<&Table>) -> ApiError {
        let message = self.to_string();
        let invalid = StatusCode::UNPROCESSABLE_ENTITY;
        let mut details = ImportRefusalDetails { layout: table.map(build_layout), ..Default::default() };
        let (status, code) = match self {
            Self::Api(error) => return error,
            Self::File(error) if error.exceeds_limit() => return ApiError::too_large(message),
            Self::File(_) => (invalid, "import_file_invalid"),
            Self::MissingColumns(fields) => {
                details.missing_fields = fields.iter().map(|field| field.key).collect();
                (invalid, "import_columns_missing")
            }
            Self::Questions(questions) => {
                details.questions = questions;
                (invalid, "import_ambiguous")
            }
            Self::Rows(errors) => {
                (details.row_errors, details.row_error_count) = (errors.listed, errors.total_count);
                (invalid, "import_rows_invalid")
            }
            Self::Conflict { code, errors } => {
                (details.row_errors, details.row_error_count) = (errors.listed, errors.total_count);
                (StatusCode::CONFLICT, code)
            }
        };
        ApiError::new(status, code, message).with_details(serde_json::json!(details))
    }
}

impl From<ApiError> for Refusal {
    fn from(error: ApiError) -> Self {
        Self::Api(error)
    }
}

impl From<sqlx::Error> for Refusal {
    fn from(error: sqlx::Error) -> Self {
        Self::Api(error.into())
    }
}

impl From<FileError> for Refusal {
    fn from(error: FileError) -> Self {
        Self::File(error)
    }
}

impl From<RowError> for Refusal {
    fn from(error: RowError) -> Self {
        Self::Rows(RowErrors { listed: vec![error], total_count: 1 })
    }
}

impl fmt::Display for RowError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match &self.column {
            Some(column) => write!(formatter, "Row {}, column “{column}”: {}", self.row, self.cause),
            None => write!(formatter, "Row {}: {}", self.row, self.cause),
        }
    }
}

impl fmt::Display for Refusal {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let message = match self {
            Self::File(error) => error.to_string(),
            Self::MissingColumns(fields) => {
                let labels: Vec<&str> = fields.iter().map(|field| field.label).collect();
                format!("Choose the column that holds: {}.", labels.join(", "))
            }
            Self::Questions(questions) => {
                let sentences =
                    questions.iter().map(|question| format!("{} {}", question.explanation, question.prompt));
                sentences.collect::<Vec<_>>().join(" ")
            }
            Self::Api(error) => error.body.message.clone(),
            Self::Rows(errors) | Self::Conflict { errors, .. } => {
                let first_error = errors.listed.first().map(RowError::to_string).unwrap_or_default();
                match errors.total_count {
                    1 => first_error,
                    count => format!("The file has {count} problems. {first_error}"),
                }
            }
        };
        formatter.write_str(&message)
    }
}
