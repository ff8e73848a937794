//! A profitability view: the common report structure, with what only the screen needs beside it.

use actix_web::HttpResponse;
use ledgerspan_platform::{
    error::ApiResult,
    transaction::{Caller, ReadTransaction},
};
use ledgerspan_rendering::report::{Note, NoteKind, Report, ReportFormat, respond_with_report};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    dimension::{FilterKey, ProfitDimension},
    explanation::AllocationExplanation,
    selection::Selection,
    values::Filter,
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
    pub key: FilterKey,
    pub label: String,
}

impl ProfitFilterLabel {
    pub fn new(filter: &Filter) -> Self {
        Self { dimension: filter.dimension, key: filter.key.clone(), label: filter.label.clone() }
    }
}

impl ProfitabilityReport {
    pub fn new(selection: &Selection, title: String, notes: Vec<Note>) -> Self {
        let mut report = selection.scope.create_report(title);
        report.subtitle = selection.format_subtitle();
        report.label_heading = selection.dimension.to_string();
        report.notes.extend(notes);
        let filters = selection.filters.iter().map(ProfitFilterLabel::new).collect();
        let mut view = Self { report, headline: None, reconciliation: None, filters, allocations: Vec::new() };
        let applies_to_pools = |filter: &Filter| {
            filter.dimension != ProfitDimension::Entity && Some(filter.dimension) != selection.column_dimension
        };
        if !selection.pools.is_empty() && selection.filters.iter().any(applies_to_pools) {
            view.add_note("Filters apply to overhead too: only overhead that passes them is allocated.");
        }
        view
    }

    pub fn add_note(&mut self, text: impl Into<String>) {
        self.report.notes.push(Note { kind: NoteKind::Information, text: text.into() });
    }

    /// Compares `margin`, the sum of all rows, with the `net_income` of Profit & Loss.
    pub fn reconcile(&mut self, margin: Decimal, net_income: Decimal) {
        let currency = self.report.currency;
        let difference = currency.round(margin - net_income);
        self.add_note(match difference.is_zero() {
            true => "The total agrees with net income in Profit & Loss.".to_owned(),
            false => format!("The total differs from Profit & Loss by {}.", currency.format_amount(difference)),
        });
        self.reconciliation = Some(ProfitReconciliation { net_income: currency.round(net_income), difference });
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
