//! The general ledger. Only this module writes journal lines: everything else calls `post_entry`, `post_entries`
//! and `reverse_entry`.

mod account_ledger;
mod context;
mod conversion;
mod digest;
mod ledger_queries;
mod line;
mod open_period;
mod opening_balances;
mod posting;
mod refusal;
mod reversal;
pub mod routes;
mod storage;
mod totals;
mod types;

pub use account_ledger::{AccountLedger, DimensionFilter, LedgerFilter, LedgerLine, LedgerPosition, LedgerTotals};
pub use conversion::{ConvertedEntry, convert_entry};
pub use digest::compute_entry_digests;
pub use line::{JournalLine, References, describe_lines, load_lines};
pub use open_period::{check_entity_active, check_period_open, get_first_open_date, is_date_closed};
pub use opening_balances::load_opening_balances;
pub use posting::{post_draft, post_entries, post_entry};
pub use refusal::{EntryRefusal, PostingError};
pub use reversal::{add_void_restriction, post_scheduled_reversal, remove_void_restrictions, reverse_entry};
pub use totals::rebuild_totals;
pub use types::*;
