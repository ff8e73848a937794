//! What a dry run shows the user.

use std::collections::HashSet;

use ledgerspan_domain::{
    calendar::{DateRange, format_date},
    currency::{Currency, group_digits},
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    importer::Outcome,
    table::{Column, ColumnRole, Row, Table, ValueType, shorten},
};

const SAMPLE_ROW_COUNT: usize = 5;
const EXAMPLE_COUNT: usize = 3;
const EXAMPLE_SEARCH_ROW_COUNT: usize = 200;
const LEADING_ROW_COUNT: usize = 20;
const MAX_SECTION_ITEM_COUNT: usize = 200;
const MAX_DISPLAYED_LENGTH: usize = 80;

/// How the file was read.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportLayout {
    pub sheet: Option<String>,
    /// The row number of the column names, or 0 when the file has none.
    pub header_row: u32,
    /// The rows that can be chosen as the header.
    pub leading_rows: Vec<ImportRowText>,
    pub row_count: usize,
    pub columns: Vec<ImportColumn>,
    /// True for a format such as OFX, whose columns need no mapping.
    pub has_fixed_columns: bool,
    pub flips_signs: bool,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ImportRowText {
    pub row: u32,
    pub text: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportColumn {
    pub index: usize,
    pub name: String,
    /// The key of the field that the column holds.
    pub field: Option<&'static str>,
    /// True for a column with a field, and for one whose name is data, such as a currency.
    pub is_imported: bool,
    pub is_numeric: bool,
    /// The first distinct values, as the file spells them.
    pub examples: Vec<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportPreview {
    pub layout: ImportLayout,
    pub sample_rows: Vec<ImportSampleRow>,
    pub totals: Vec<ImportTotal>,
    pub sections: Vec<ImportSection>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ImportSampleRow {
    pub row: u32,
    /// One for each column of the layout, as it was understood.
    pub values: Vec<String>,
}

/// A figure to compare with the source of the file.
#[derive(Debug, Serialize, ToSchema)]
pub struct ImportTotal {
    pub label: &'static str,
    pub value: String,
}

/// A list of records that the import creates, changes or leaves out.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportSection {
    pub title: String,
    pub description: String,
    /// Whether the user should read the section before importing.
    pub is_warning: bool,
    /// The first of `itemCount` items.
    pub items: Vec<ImportSectionItem>,
    pub item_count: usize,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ImportSectionItem {
    pub label: String,
    pub detail: String,
}

impl ImportTotal {
    pub fn count(label: &'static str, count: usize) -> Self {
        Self { label, value: group_digits(count.into()) }
    }

    pub fn amount(label: &'static str, amount: Decimal, currency: Currency) -> Self {
        Self { label, value: currency.format_amount(amount) }
    }

    fn date_range(range: DateRange) -> Self {
        // A narrow screen then wraps between the dates, not inside one.
        let [first, last] = [range.from, range.to].map(|date| format_date(date).replace(' ', "\u{a0}"));
        Self { label: "Dates", value: if first == last { first } else { format!("{first} – {last}") } }
    }
}

impl ImportSection {
    pub fn new(title: impl Into<String>, description: impl Into<String>) -> Self {
        let (title, description) = (title.into(), description.into());
        Self { title, description, is_warning: false, items: Vec::new(), item_count: 0 }
    }

    pub fn warning(title: impl Into<String>, description: impl Into<String>) -> Self {
        Self { is_warning: true, ..Self::new(title, description) }
    }

    pub fn push(&mut self, label: impl Into<String>, detail: impl Into<String>) {
        self.item_count += 1;
        if self.items.len() < MAX_SECTION_ITEM_COUNT {
            self.items.push(ImportSectionItem { label: label.into(), detail: detail.into() });
        }
    }
}

pub fn build_layout(table: &Table) -> ImportLayout {
    let describe_column = |column: &Column| {
        let mut seen_texts = HashSet::new();
        let texts = table.list_rows().take(EXAMPLE_SEARCH_ROW_COUNT).filter_map(|row| row.read_text(column));
        let texts = texts.filter(|text| seen_texts.insert(*text));
        ImportColumn {
            index: column.index,
            name: shorten(&column.name, MAX_DISPLAYED_LENGTH),
            field: column.field().map(|field| field.key),
            is_imported: !matches!(column.role, ColumnRole::Ignored),
            is_numeric: column.value_type().is_some_and(ValueType::is_numeric),
            examples: texts.take(EXAMPLE_COUNT).map(|text| shorten(text, MAX_DISPLAYED_LENGTH)).collect(),
        }
    };
    let describe_row =
        |row: Row| ImportRowText { row: row.number(), text: shorten(&row.join_cells(), MAX_DISPLAYED_LENGTH) };
    ImportLayout {
        sheet: table.sheet_name().map(str::to_owned),
        header_row: table.header_row_number().unwrap_or(0),
        leading_rows: table.list_leading_rows(LEADING_ROW_COUNT).map(describe_row).collect(),
        row_count: table.row_count(),
        columns: table.columns().iter().map(describe_column).collect(),
        has_fixed_columns: table.has_fixed_columns,
        flips_signs: table.flips_signs,
    }
}

/// Leaves out empty sections, and lists warnings first.
pub fn build_preview(table: &Table, currency: Currency, outcome: Outcome) -> ImportPreview {
    let Outcome { mut totals, mut sections, date_range, .. } = outcome;
    totals.extend(date_range.map(ImportTotal::date_range));

    let mut ignored_rows = ImportSection::new("Rows left out", "These are totals, repeated column names or notes.");
    for row in table.list_ignored_rows() {
        ignored_rows.push(format!("Row {}", row.number()), shorten(&row.join_cells(), MAX_DISPLAYED_LENGTH));
    }
    sections.push(ignored_rows);
    sections.retain(|section| section.item_count > 0);
    sections.sort_by_key(|section| !section.is_warning);

    let build_sample_row = |row: Row| ImportSampleRow {
        row: row.number(),
        values: table.columns().iter().map(|column| format_cell(row, column, currency)).collect(),
    };
    let sample_rows = table.list_rows().take(SAMPLE_ROW_COUNT).map(build_sample_row).collect();
    ImportPreview { layout: build_layout(table), sample_rows, totals, sections }
}

fn format_cell(row: Row, column: &Column, currency: Currency) -> String {
    let understood_text = match column.value_type() {
        Some(ValueType::Date) => row.read_date(column).ok().flatten().map(format_date),
        Some(ValueType::Amount) => row.read_number(column).ok().flatten().map(|n| group_digits(currency.round(n))),
        Some(ValueType::Number) => row.read_number(column).ok().flatten().map(group_digits),
        _ => None,
    };
    understood_text.unwrap_or_else(|| shorten(row.read_text(column).unwrap_or_default(), MAX_DISPLAYED_LENGTH))
}
