//! The Ledgerspan HTTP API.
