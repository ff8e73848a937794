//! The structure that every report builds. The report screen and the exporters render nothing else.

use std::{borrow::Cow, collections::BTreeMap};

use chrono::NaiveDate;
use ledgerspan_domain::{calendar::DateRange, currency::Currency};
use rust_decimal::Decimal;
use serde::{Serialize, Serializer};
use utoipa::ToSchema;
use uuid::Uuid;

use super::DrillDown;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub title: String,
    /// Whose figures these are: an entity's name, or the organization's when consolidated.
    pub scope: String,
    /// The dates and filters, in the user's words.
    pub subtitle: String,
    pub currency: Currency,
    /// The heading above the rows' labels.
    pub label_heading: String,
    pub columns: Vec<Column>,
    pub rows: Vec<Row>,
    /// The report's main amounts by name, for integrations.
    pub totals: BTreeMap<String, Decimal>,
    /// The same amounts with their labels, the most important first.
    pub summary: Vec<SummaryItem>,
    pub notes: Vec<Note>,
    /// The entity whose audit chain records an export; without one, the organization's does.
    #[serde(skip)]
    pub entity_id: Option<Uuid>,
}

impl Report {
    pub fn new(title: impl Into<String>, scope: impl Into<String>, currency: Currency) -> Self {
        Self {
            title: title.into(),
            scope: scope.into(),
            subtitle: String::new(),
            currency,
            label_heading: String::new(),
            columns: Vec::new(),
            rows: Vec::new(),
            totals: BTreeMap::new(),
            summary: Vec::new(),
            notes: Vec::new(),
            entity_id: None,
        }
    }

    /// Adds an amount to `totals` and `summary`. The first one added is the figure of the total bar.
    pub fn add_total(&mut self, key: &str, label: &str, amount: Decimal) {
        let amount = self.currency.round(amount);
        self.totals.insert(key.to_owned(), amount);
        self.summary.push(SummaryItem { key: key.to_owned(), label: label.to_owned(), amount });
    }

    /// Gives every value of an amount column the decimals of the currency.
    pub fn normalize_amounts(&mut self) {
        for column in self.columns.iter().filter(|column| column.column_type == ColumnType::Amount) {
            let amount_rows = self.rows.iter_mut().filter(|row| row.value_type.is_none());
            for (key, cell) in amount_rows.flat_map(|row| &mut row.values.0) {
                if let (true, Cell::Number(amount)) = (*key == column.key, cell) {
                    *amount = self.currency.round(*amount);
                }
            }
        }
    }

    /// The subtitle, followed by the currency if the report has amounts.
    pub(super) fn format_caption(&self) -> String {
        let has_amounts = self.columns.iter().any(|column| column.column_type == ColumnType::Amount);
        let currency_text = has_amounts.then(|| format!("Amounts in {}", self.currency));
        let subtitle = Some(self.subtitle.clone()).filter(|subtitle| !subtitle.is_empty());
        subtitle.into_iter().chain(currency_text).collect::<Vec<_>>().join(" · ")
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[schema(as = ReportColumn)]
pub struct Column {
    pub key: String,
    pub label: String,
    #[serde(rename = "type")]
    pub column_type: ColumnType,
    /// The dates that this column's figures drill down to. A column without them does not drill down by itself.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub range: Option<DateRange>,
}

impl Column {
    pub fn new(key: impl Into<String>, label: impl Into<String>, column_type: ColumnType) -> Self {
        Self { key: key.into(), label: label.into(), column_type, range: None }
    }

    pub fn with_range(self, range: DateRange) -> Self {
        Self { range: Some(range), ..self }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ReportColumnType)]
pub enum ColumnType {
    Text,
    Date,
    /// Money in the report's currency.
    Amount,
    /// A quantity, a rate or money in another currency, shown with the decimals that it has.
    Number,
    /// `41.8` is 41.8%.
    Percent,
}

impl ColumnType {
    pub fn is_numeric(self) -> bool {
        !matches!(self, Self::Text | Self::Date)
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ReportRow)]
pub struct Row {
    /// Unique within the report.
    pub key: String,
    pub label: String,
    /// The depth of indentation, from 0.
    pub level: u8,
    pub kind: RowKind,
    /// Cells by column key. An empty cell is left out.
    #[schema(value_type = BTreeMap<String, String>)]
    pub values: Values,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub drill_down: Option<DrillDown>,
    /// Replaces the type of the `amount` columns, for a row such as a margin percentage.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub value_type: Option<ColumnType>,
}

impl Row {
    pub fn new(kind: RowKind, key: impl Into<String>, label: impl Into<String>) -> Self {
        Self {
            key: key.into(),
            label: label.into(),
            level: 0,
            kind,
            values: Values::default(),
            drill_down: None,
            value_type: None,
        }
    }

    pub fn with_level(self, level: u8) -> Self {
        Self { level, ..self }
    }

    pub fn with_drill_down(self, drill_down: DrillDown) -> Self {
        Self { drill_down: Some(drill_down), ..self }
    }

    pub fn with_value(mut self, column_key: impl Into<Cow<'static, str>>, value: impl Into<Cell>) -> Self {
        self.values.0.push((column_key.into(), value.into()));
        self
    }

    pub fn with_optional_value(self, column_key: impl Into<Cow<'static, str>>, value: Option<impl Into<Cell>>) -> Self {
        match value {
            Some(value) => self.with_value(column_key, value),
            None => self,
        }
    }

    pub fn get_cell_type(&self, column: &Column) -> ColumnType {
        self.value_type.filter(|_| column.column_type == ColumnType::Amount).unwrap_or(column.column_type)
    }

    pub fn get_value(&self, column_key: &str) -> Option<&Cell> {
        self.values.0.iter().find(|(key, _)| key == column_key).map(|(_, cell)| cell)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ReportRowKind)]
pub enum RowKind {
    /// A heading over the deeper rows that follow it.
    Section,
    Detail,
    /// Closes the section of the same level.
    Subtotal,
    /// A result, such as gross profit or net income.
    Total,
}

/// Serializes as a map, but takes a fraction of a map's memory in a ledger of many thousand rows.
#[derive(Debug, Default)]
pub struct Values(Vec<(Cow<'static, str>, Cell)>);

impl Serialize for Values {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_map(self.0.iter().map(|(key, cell)| (key, cell)))
    }
}

#[derive(Debug, PartialEq, Serialize)]
#[serde(untagged)]
pub enum Cell {
    Text(String),
    Date(NaiveDate),
    Number(Decimal),
}

impl From<String> for Cell {
    fn from(text: String) -> Self {
        Self::Text(text)
    }
}

impl From<&str> for Cell {
    fn from(text: &str) -> Self {
        Self::Text(text.to_owned())
    }
}

impl From<NaiveDate> for Cell {
    fn from(date: NaiveDate) -> Self {
        Self::Date(date)
    }
}

impl From<Decimal> for Cell {
    fn from(number: Decimal) -> Self {
        Self::Number(number)
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[schema(as = ReportSummaryItem)]
pub struct SummaryItem {
    pub key: String,
    pub label: String,
    pub amount: Decimal,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[schema(as = ReportNote)]
pub struct Note {
    pub kind: NoteKind,
    pub text: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ReportNoteKind)]
pub enum NoteKind {
    /// How the figures were prepared.
    Information,
    /// An earlier date's exchange rate stood in for a missing one.
    PriorRate,
    /// The figures leave out entities that the reader cannot see.
    PartialScope,
}
