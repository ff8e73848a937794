//! A profitability view: the common report structure, with what only the screen needs beside it.

use actix_web::HttpResponse;
use ledgerspan_domain::profitability::allocation::Driver;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    dimension::{ProfitDimension, RowKey},
    selection::Selection,
    values::Filter,
};
use crate::{
    error::ApiResult,
    report::{Note, NoteKind, Report, ReportFormat, respond_with_report},
    statements,
    transaction::{Caller, ReadTransaction},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfitabilityReport {
    #[serde(flatten)]
    pub report: Report,
    /// The view's finding in a sentence or two.
    pub headline: Option<String>,
    /// On an unfiltered ranking: its total against Profit & Loss, which is calculated from the accounts.
    pub reconciliation: Option<ProfitReconciliation>,
    pub filters: Vec<ProfitFilterLabel>,
    /// On a row's own Profit & Loss: how each allocated amount came about.
    pub allocations: Vec<AllocationExplanation>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfitReconciliation {
    pub net_income: Decimal,
    /// The sum of the rows' margins, less `netIncome`.
    pub difference: Decimal,
}

#[derive(Serialize, ToSchema)]
pub struct ProfitFilterLabel {
    pub dimension: ProfitDimension,
    pub key: RowKey,
    pub label: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AllocationExplanation {
    /// The key of the report's row that shows this amount.
    pub row_key: String,
    pub pool_id: Uuid,
    pub pool_name: String,
    pub pool_amount: Decimal,
    pub driver: Driver,
    pub driver_value: Decimal,
    pub driver_total: Decimal,
    pub percent: Decimal,
    /// Negative on the Unassigned row, which gives the cost up.
    pub amount: Decimal,
    pub text: String,
}

impl ProfitabilityReport {
    pub fn new(selection: &Selection, title: String, notes: Vec<Note>) -> Self {
        let mut report = selection.scope.create_report(title);
        report.subtitle = selection.format_subtitle();
        report.label_heading = selection.dimension.to_string();
        report.notes.extend(notes);
        let describe = |Filter { dimension, key, label, .. }: &Filter| ProfitFilterLabel {
            dimension: *dimension,
            key: *key,
            label: label.clone(),
        };
        let filters = selection.filters.iter().map(describe).collect();
        let mut view = Self { report, headline: None, reconciliation: None, filters, allocations: Vec::new() };
        if !selection.pools.is_empty()
            && selection.filters.iter().any(|filter| filter.dimension != ProfitDimension::Entity)
        {
            view.add_note("Filters apply to overhead too: only overhead that passes them is allocated.");
        }
        view
    }

    pub fn add_note(&mut self, text: impl Into<String>) {
        self.report.notes.push(Note { kind: NoteKind::Information, text: text.into() });
    }

    /// Compares `margin`, the sum of all rows, with the net income of Profit & Loss.
    pub async fn reconcile(
        &mut self,
        tx: &mut ReadTransaction,
        selection: &Selection,
        margin: Decimal,
    ) -> ApiResult<()> {
        let Selection { scope, range, .. } = selection;
        let lines = statements::load_lines(tx, scope).await?;
        let income_lines = statements::Selection::for_income(&lines, vec![*range]);
        let books = statements::load_books(tx, scope, lines, &[income_lines]).await?;
        let net_income = books.sum_net_income(&books.sum_income(&mut books.create_translator(), *range)?);
        let difference = scope.currency.round(margin - net_income);
        self.add_note(match difference.is_zero() {
            true => "The total agrees with net income in Profit & Loss.".to_owned(),
            false => format!("The total differs from Profit & Loss by {}.", scope.currency.format_amount(difference)),
        });
        self.reconciliation = Some(ProfitReconciliation { net_income: scope.currency.round(net_income), difference });
        Ok(())
    }

    pub async fn respond(
        mut self,
        caller: &Caller,
        tx: ReadTransaction,
        format: ReportFormat,
    ) -> ApiResult<HttpResponse> {
        if format == ReportFormat::Json {
            self.report.normalize_amounts();
            return Ok(HttpResponse::Ok().json(self));
        }
        let explanations = std::mem::take(&mut self.allocations).into_iter();
        let texts = explanations.map(|allocation| format!("{}: {}", allocation.pool_name, allocation.text));
        self.headline.take().into_iter().chain(texts).for_each(|text| self.add_note(text));
        respond_with_report(caller, tx, self.report, format).await
    }
}
