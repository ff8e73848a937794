//! Resolves the accounts and dimensions that a journal file names, and creates the missing dimensions.

use std::collections::{BTreeMap, HashMap, HashSet};

use ledgerspan_books::{
    accounts::{Account, list_accounts},
    dimensions::{NewDimensionValue, create_dimension_value},
    ledger::{Dimensions, NewLine},
};
use ledgerspan_domain::{account::Dimension, currency::Currency};
use ledgerspan_platform::{
    access::{Entity, Permission},
    error::{ApiError, ApiResult},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    fields::{ACCOUNT, DIMENSION_FIELDS},
    rows::{FileEntry, FileLine},
};
use crate::imports::{
    lookup::{Match, RecordLookup},
    preview::ImportSection,
    refusal::{Refusal, RowErrors},
    table::{Field, Table, quote},
};

/// Record IDs by the text of the cells that name them.
type IdsByText<'a> = HashMap<&'a str, Uuid>;

pub struct References<'a> {
    currency: Currency,
    account_ids: IdsByText<'a>,
    /// In the order of `DIMENSION_FIELDS`.
    dimension_ids: Vec<IdsByText<'a>>,
    sections: Vec<ImportSection>,
}

impl<'a> References<'a> {
    pub async fn resolve(
        tx: &mut WriteTransaction,
        table: &Table,
        entity: &Entity,
        entries: &'a [FileEntry],
    ) -> Result<Self, Refusal> {
        let mut lines: Vec<&FileLine> = entries.iter().flat_map(|entry| &entry.lines).collect();
        lines.sort_unstable_by_key(|line| line.row_number);
        let accounts = list_accounts(tx, &[entity.id]).await?;
        let account_cells = lines.iter().map(|line| (line.row_number, line.account.as_str()));
        let account_ids = resolve_accounts(table, &accounts, account_cells)?;

        let (mut dimension_ids, mut sections) = (Vec::new(), Vec::new());
        for (index, (dimension, field)) in DIMENSION_FIELDS.iter().enumerate() {
            let cells =
                lines.iter().filter_map(|line| Some((line.row_number, line.dimension_names[index].as_deref()?)));
            let (ids, created) = resolve_dimension(tx, table, entity, (*dimension, field), cells).await?;
            dimension_ids.push(ids);
            sections.push(created);
        }
        sections.push(list_account_changes(&accounts, &account_ids, &lines, entity.base_currency));
        Ok(Self { currency: entity.base_currency, account_ids, dimension_ids, sections })
    }

    pub fn build_line(&self, line: &FileLine) -> NewLine {
        let [customer_id, job_id, product_id, class_id] = std::array::from_fn(|index| {
            line.dimension_names[index].as_deref().map(|name| self.dimension_ids[index][name])
        });
        // Without a currency, a line on a foreign-currency account would be read as that currency.
        NewLine { quantity: line.quantity, ..NewLine::debit(self.account_ids[line.account.as_str()], line.amount) }
            .with_currency(self.currency, None)
            .with_dimensions(Dimensions { customer_id, job_id, product_id, class_id })
            .with_memo(line.memo.clone())
    }

    pub fn into_sections(self) -> Vec<ImportSection> {
        self.sections
    }
}

/// Each unknown account is reported once, at its first row.
pub fn resolve_accounts<'a>(
    table: &Table,
    accounts: &[Account],
    cells: impl Iterator<Item = (u32, &'a str)>,
) -> Result<IdsByText<'a>, Refusal> {
    let lookup = RecordLookup::from_accounts(accounts);
    let (mut ids, mut errors) = (IdsByText::new(), RowErrors::default());
    for (row_number, text) in list_distinct(cells) {
        let id = lookup.find_account(text).map_err(|cause| table.build_error(row_number, &ACCOUNT, cause));
        ids.extend(errors.collect(id).map(|id| (text, id)));
    }
    errors.into_result().map(|()| ids)
}

async fn resolve_dimension<'a>(
    tx: &mut WriteTransaction,
    table: &Table,
    entity: &Entity,
    (dimension, field): (Dimension, &Field),
    cells: impl Iterator<Item = (u32, &'a str)>,
) -> Result<(IdsByText<'a>, ImportSection), Refusal> {
    let title =
        if dimension == Dimension::Class { "New classes".into() } else { format!("New {}s", dimension.as_str()) };
    let mut section = ImportSection::new(title, "They are created with the import. Check them for misspellings.");
    let cells = list_distinct(cells);
    if cells.is_empty() {
        return Ok((IdsByText::new(), section));
    }
    let mut lookup = load_lookup(tx, entity.id, dimension).await?;

    let (mut ids, mut errors) = (IdsByText::new(), RowErrors::default());
    for (row_number, text) in cells {
        let id = match lookup.find(text) {
            Some(Match::One(id)) => id,
            Some(Match::Several) => {
                let cause = format!("More than one {} is named {}. Use its code.", dimension.as_str(), quote(text));
                errors.push(table.build_error(row_number, field, cause));
                continue;
            }
            None => {
                let id = create_value(tx, entity.id, dimension, text).await?;
                lookup.insert(id, None, text);
                section.push(text, format!("First in row {row_number}"));
                id
            }
        };
        ids.insert(text, id);
    }
    errors.into_result().map(|()| (ids, section))
}

async fn create_value(tx: &mut WriteTransaction, entity_id: Uuid, dimension: Dimension, name: &str) -> ApiResult<Uuid> {
    tx.access().require(match dimension {
        Dimension::Customer => Permission::PartiesCreate,
        Dimension::Job | Dimension::Class => Permission::JobsCreate,
        Dimension::Product => Permission::ProductsCreate,
    })?;
    let input = NewDimensionValue { entity_id, name: name.parse().map_err(ApiError::invalid)?, code: None };
    Ok(create_dimension_value(tx, dimension, &input).await?.id)
}

async fn load_lookup(tx: &mut WriteTransaction, entity_id: Uuid, dimension: Dimension) -> sqlx::Result<RecordLookup> {
    let query = sqlx::query!(
        r#"SELECT id AS "id!", code, name AS "name!" FROM dimension_values WHERE entity_id = $1 AND dimension = $2"#,
        entity_id,
        dimension.as_str(),
    );
    let mut lookup = RecordLookup::default();
    for value in query.fetch_all(tx.db()).await? {
        lookup.insert(value.id, value.code.as_deref(), &value.name);
    }
    Ok(lookup)
}

/// Each text with the number of its first row.
fn list_distinct<'a>(cells: impl Iterator<Item = (u32, &'a str)>) -> Vec<(u32, &'a str)> {
    let mut seen_texts = HashSet::new();
    cells.filter(|(_, text)| seen_texts.insert(*text)).collect()
}

/// Names every account, so that a code that means something else in these books is noticed before it is posted to.
fn list_account_changes(
    accounts: &[Account],
    ids: &IdsByText,
    lines: &[&FileLine],
    currency: Currency,
) -> ImportSection {
    let mut changes: BTreeMap<Uuid, Decimal> = BTreeMap::new();
    for line in lines {
        *changes.entry(ids[line.account.as_str()]).or_default() += line.amount;
    }
    let mut section =
        ImportSection::new("Change by account", "Compare it with the trial balance of your other system.");
    for (account, change) in accounts.iter().filter_map(|account| Some((account, *changes.get(&account.id)?))) {
        let side = if change < Decimal::ZERO { "Cr" } else { "Dr" };
        let detail = if change.is_zero() {
            "No net change".into()
        } else {
            format!("{} {side}", currency.format_amount(change.abs()))
        };
        section.push(account.format_label(), detail);
    }
    section
}
