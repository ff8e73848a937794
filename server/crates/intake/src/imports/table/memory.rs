//! The memory that reading one file may take. A file can come near all the other limits at once.

use super::FileError;

/// With the memory of an idle server, this stays below 300 MB.
const MAX_READ_BYTES: usize = 235_000_000;

/// The bytes that are still free.
#[derive(Clone, Copy)]
pub struct MemoryBudget(usize);

impl Default for MemoryBudget {
    fn default() -> Self {
        Self(MAX_READ_BYTES)
    }
}

impl MemoryBudget {
    pub fn subtract_bytes(self, byte_count: usize) -> Result<Self, FileError> {
        self.0.checked_sub(byte_count).map(Self).ok_or(FileError::TooMuchContent)
    }
}
