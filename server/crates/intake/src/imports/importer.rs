//! What an import kind supplies to the flow.

use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::DateRange,
    currency::{Currency, group_digits},
};
use ledgerspan_platform::{
    access::{Entity, Permission},
    error::{ApiError, ApiResult},
    progress::Progress,
    transaction::{ReadTransaction, WriteTransaction},
};
use uuid::Uuid;

use super::{
    preview::{ImportSection, ImportTotal},
    query::ImportQuery,
    refusal::Refusal,
    table::{ReadOptions, Schema, Table},
};

pub trait Importer {
    const DEFINITION: &'static Definition;
    type Record: Send + 'static;

    /// By default the records go into the entity, in its base currency.
    async fn resolve_target(
        tx: &mut ReadTransaction,
        entity_id: Option<Uuid>,
        _: &ImportQuery,
    ) -> ApiResult<ImportTarget> {
        let currency = match entity_id {
            Some(entity_id) => tx.get_entity(entity_id)?.base_currency,
            None => tx.access().group_currency.unwrap_or(Currency::USD),
        };
        Ok(ImportTarget { currency, saved_settings: None })
    }

    /// By default the file is CSV or XLSX, and its rows go to `parse_records`.
    fn read_file(bytes: &[u8], options: &ReadOptions, currency: Currency) -> ApiResult<(Table, Vec<Self::Record>)> {
        let mut table =
            Table::read(bytes, &Self::DEFINITION.schema, options).map_err(|refusal| refusal.into_api_error(None))?;
        match table.prepare(options).and_then(|()| Self::parse_records(&table, currency)) {
            Ok(records) => Ok((table, records)),
            Err(refusal) => Err(refusal.into_api_error(Some(&table))),
        }
    }

    /// Checks everything that needs no database. It runs off the request thread and before any lock is taken.
    fn parse_records(table: &Table, currency: Currency) -> Result<Vec<Self::Record>, Refusal>;

    /// Stores the records that are new. A dry run calls it too, and rolls back.
    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        records: Vec<Self::Record>,
    ) -> Result<Outcome, Refusal>;
}

pub struct Definition {
    pub title: &'static str,
    pub description: &'static str,
    /// What `importedCount` counts, in the singular and the plural.
    pub record_names: (&'static str, &'static str),
    pub permission: Permission,
    /// Whether the records belong to the organization instead of one entity.
    pub is_organization_wide: bool,
    pub schema: Schema,
    /// A CSV file with example rows.
    pub template: &'static str,
}

pub struct ImportTarget {
    /// The currency of the file's amounts.
    pub currency: Currency,
    /// What the kind remembered of its last file, in its own form.
    pub saved_settings: Option<serde_json::Value>,
}

pub struct ImportContext<'a> {
    pub query: &'a ImportQuery,
    pub table: &'a Table,
    pub entity_id: Option<Uuid>,
    pub progress: &'a Progress,
}

impl ImportContext<'_> {
    pub fn get_entity(&self, tx: &WriteTransaction) -> ApiResult<Entity> {
        tx.get_locked_entity(
            self.entity_id.ok_or_else(|| ApiError::internal("organization-wide import has no entity"))?,
        )
    }
}

#[derive(Default)]
pub struct Outcome {
    pub imported_count: usize,
    /// Records that the books already have.
    pub skipped_count: usize,
    pub date_range: Option<DateRange>,
    pub totals: Vec<ImportTotal>,
    pub sections: Vec<ImportSection>,
}

/// For a kind that stores its records one at a time, and so takes fewer rows than a file can have.
pub fn check_record_count(table: &Table, max_count: usize) -> ApiResult<()> {
    if table.row_count() <= max_count {
        return Ok(());
    }
    let limit = group_digits(max_count.into());
    Err(ApiError::too_large(format!("This file has more than {limit} rows. Split it into smaller files.")))
}

pub fn find_date_range(dates: impl Iterator<Item = NaiveDate> + Clone) -> Option<DateRange> {
    Some(DateRange { from: dates.clone().min()?, to: dates.max()? })
}
