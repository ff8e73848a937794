//! Why entries were not posted.

use ledgerspan_platform::error::ApiError;

/// The first rule that one entry of a batch breaks.
#[derive(Debug)]
pub struct EntryRefusal {
    pub entry_index: usize,
    /// Absent when the fault is in the entry as a whole.
    pub line_index: Option<usize>,
    /// The request field at fault, such as `accountId`.
    pub field: &'static str,
    pub error: ApiError,
}

#[derive(Debug)]
pub enum PostingError {
    /// At least one, in entry order. Nothing was written.
    Refused(Vec<EntryRefusal>),
    Failed(ApiError),
}

/// A fault in one line, before its position is known.
pub(super) struct LineFault {
    pub field: &'static str,
    pub error: ApiError,
}

impl LineFault {
    pub fn new(field: &'static str, message: impl Into<String>) -> Self {
        Self { field, error: ApiError::invalid(message) }
    }
}

impl EntryRefusal {
    pub(super) fn for_entry(field: &'static str, error: ApiError) -> Self {
        Self { entry_index: 0, line_index: None, field, error }
    }

    /// Only a manual entry's lines are the request's lines, so only it gets a field error.
    pub(super) fn for_line(line_index: usize, is_manual: bool, LineFault { field, mut error }: LineFault) -> Self {
        if is_manual {
            let message = error.body.message.clone();
            error = error.with_field_error(format!("lines.{line_index}.{field}"), message);
        }
        Self { entry_index: 0, line_index: Some(line_index), field, error }
    }
}

impl From<EntryRefusal> for ApiError {
    fn from(refusal: EntryRefusal) -> Self {
        refusal.error
    }
}

impl From<ApiError> for PostingError {
    fn from(error: ApiError) -> Self {
        Self::Failed(error)
    }
}

impl From<PostingError> for ApiError {
    fn from(error: PostingError) -> Self {
        match error {
            PostingError::Refused(mut refusals) => refusals.swap_remove(0).error,
            PostingError::Failed(error) => error,
        }
    }
}
