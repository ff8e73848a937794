use ledgerspan_domain::{
    calendar::{DateRange, Month},
    currency::Currency,
};
use ledgerspan_platform::{error::ApiResult, http::EntityScope, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    measures::{KpiInput, MonthFigures, TREND_MONTH_COUNT, load_months, measure_kpi},
    selection::{KpiKind, KpiSource, load_selection},
};
use crate::custom_reports::{CustomReportFigure, FigureFormat, evaluate_figure};

#[derive(Serialize, ToSchema)]
pub struct KpiList {
    currency: Currency,
    items: Vec<Kpi>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Kpi {
    source: KpiSource,
    /// Null when the formula has no meaning, such as a runway while cash grows.
    value: Option<Decimal>,
    target: Option<Decimal>,
    is_lower_better: bool,
    /// A built-in KPI's value at each of the last month ends, ending with today's.
    trend: Vec<KpiTrendPoint>,
    inputs: Vec<KpiInput>,
    /// Null for a built-in KPI, and for a cell that is gone or that the member can no longer open.
    cell: Option<KpiCell>,
}

#[derive(Serialize, ToSchema)]
pub struct KpiTrendPoint {
    month: Month,
    value: Option<Decimal>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KpiCell {
    report_name: String,
    row_label: String,
    column_label: String,
    format: FigureFormat,
    range: DateRange,
}

pub async fn list_kpis(tx: &mut ReadTransaction, entity_scope: EntityScope) -> ApiResult<KpiList> {
    let (access, scope) = (tx.access(), ReportScope::resolve(tx, entity_scope)?);
    let selection = load_selection(tx.db(), &access).await?;
    let has_built_in = selection.iter().any(|kpi| matches!(kpi.source, KpiSource::BuiltIn { .. }));
    let months = if has_built_in { load_months(tx, &scope).await? } else { Vec::new() };

    let mut items = Vec::new();
    for stored in selection {
        let mut kpi = Kpi {
            target: stored.find_target(&access, entity_scope),
            source: stored.source.clone(),
            is_lower_better: stored.is_lower_better,
            value: None,
            trend: Vec::new(),
            inputs: Vec::new(),
            cell: None,
        };
        match stored.source {
            KpiSource::BuiltIn { kind } => {
                let measurement = measure_kpi(kind, &months, scope.currency);
                (kpi.value, kpi.inputs) = (measurement.value, measurement.inputs);
                kpi.trend = list_trend(kind, &months, scope.currency);
            }
            KpiSource::Custom { report_id, row_key, column_key } => {
                match evaluate_figure(tx, &scope, report_id, &row_key, Some(&column_key), None).await {
                    Ok(Some(CustomReportFigure { report_name, row_label, column_label, range, value, format })) => {
                        kpi.value = value;
                        kpi.cell = Some(KpiCell { report_name, row_label, column_label, format, range });
                    }
                    Err(error) if error.status.is_server_error() => return Err(error),
                    // One report that cannot run must not hide the other KPIs, or the way to remove it.
                    Ok(None) | Err(_) => {}
                }
            }
        }
        items.push(kpi);
    }
    Ok(KpiList { currency: scope.currency, items })
}

fn list_trend(kind: KpiKind, months: &[MonthFigures], currency: Currency) -> Vec<KpiTrendPoint> {
    let build_point = |index: usize| KpiTrendPoint {
        month: Month::containing(months[index].range.to),
        value: measure_kpi(kind, &months[..=index], currency).value,
    };
    (months.len() - TREND_MONTH_COUNT..months.len()).map(build_point).collect()
}
