//! What the inventory reports share: product rows, translation and the total row.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_books::fx::require_rate;
use ledgerspan_domain::{calendar::format_date, fx::convert_amount};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{
    Cell, Column, ColumnType, DrillDown, Note, NoteKind, Report, ReportScope, Row, RowKind,
};
use rust_decimal::Decimal;
use uuid::Uuid;

/// A report under construction, with the rates that translate its entities' amounts.
pub struct ReportTable<'a> {
    pub report: Report,
    scope: &'a ReportScope,
    rates: HashMap<Uuid, Decimal>,
    /// By entity and column, the base amount translated so far.
    base_sums: HashMap<(Uuid, &'static str), Decimal>,
}

impl<'a> ReportTable<'a> {
    pub fn new(scope: &'a ReportScope, title: &str, subtitle: String, columns: &[(&str, &str, ColumnType)]) -> Self {
        let mut report = scope.create_report(title);
        (report.subtitle, report.label_heading) = (subtitle, "Product".to_owned());
        report.columns =
            columns.iter().map(|(key, label, column_type)| Column::new(*key, *label, *column_type)).collect();
        Self { report, scope, rates: HashMap::new(), base_sums: HashMap::new() }
    }

    /// Adds the warehouse's name to the subtitle. Answers 404 for one outside the scope.
    pub async fn name_warehouse(&mut self, tx: &mut ReadTransaction, warehouse_id: Option<Uuid>) -> ApiResult<()> {
        let Some(id) = warehouse_id else { return Ok(()) };
        let query = sqlx::query_scalar!(
            "SELECT name FROM warehouses WHERE id = $1 AND entity_id = ANY($2)",
            id,
            &self.scope.list_entity_ids()
        );
        let name = query.fetch_optional(tx.db()).await?.ok_or_else(ApiError::not_found)?;
        self.report.subtitle = format!("{name} · {}", self.report.subtitle);
        Ok(())
    }

    /// Loads the rate of `date` for each entity among `entity_ids` that keeps its books in another currency.
    pub async fn load_rates(
        &mut self,
        tx: &mut ReadTransaction,
        entity_ids: &[Uuid],
        date: NaiveDate,
    ) -> ApiResult<()> {
        let entities = self.scope.entities.iter().filter(|entity| entity.base_currency != self.scope.currency);
        for entity in entities.filter(|entity| entity_ids.contains(&entity.id)) {
            let found = require_rate(tx, entity.base_currency, self.scope.currency, date).await?;
            let text = format!(
                "{} is translated at the {} rate of {}.",
                entity.name,
                entity.base_currency,
                format_date(found.date)
            );
            self.report
                .notes
                .push(Note { kind: if found.is_prior { NoteKind::PriorRate } else { NoteKind::Information }, text });
            self.rates.insert(entity.id, found.rate);
        }
        Ok(())
    }

    /// Translates the next amount of a column. It carries the rounding forward, so that the column sums to the
    /// translation of the entity's total.
    pub fn translate_amount(&mut self, entity_id: Uuid, column_key: &'static str, base_amount: Decimal) -> Decimal {
        let Some(rate) = self.rates.get(&entity_id) else { return base_amount };
        let sum = self.base_sums.entry((entity_id, column_key)).or_default();
        let before = convert_amount(*sum, *rate, self.scope.currency);
        *sum += base_amount;
        convert_amount(*sum, *rate, self.scope.currency) - before
    }

    /// `name`, with its entity's when the report has several.
    pub fn build_label(&self, entity_id: Uuid, name: String) -> String {
        match self.scope.entities.iter().find(|entity| entity.id == entity_id).filter(|_| self.scope.entities.len() > 1)
        {
            Some(entity) => format!("{name} ({})", entity.name),
            None => name,
        }
    }

    pub fn build_product_row(&self, entity_id: Uuid, product_id: Uuid, name: String, code: Option<String>) -> Row {
        Row::new(RowKind::Detail, product_id.to_string(), self.build_label(entity_id, name))
            .with_optional_value("sku", code)
            .with_drill_down(DrillDown::Product { product_id })
    }

    /// Sums each of `totals`, given as a column's key and its label, into a last row and the report's totals.
    pub fn finish(mut self, totals: &[(&'static str, &str)]) -> Report {
        let mut total_row = Row::new(RowKind::Total, "total", "Total");
        for (key, label) in totals {
            let amounts = self.report.rows.iter().filter_map(|row| match row.get_value(key) {
                Some(Cell::Number(amount)) => Some(*amount),
                _ => None,
            });
            let sum: Decimal = amounts.sum();
            self.report.add_total(key, label, sum);
            total_row = total_row.with_value(*key, sum);
        }
        if !self.report.rows.is_empty() {
            self.report.rows.push(total_row);
        }
        self.report
    }
}
