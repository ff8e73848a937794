use ledgerspan_domain::{calendar::Month, currency::Currency};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    measures::{KpiInput, MonthFigures, TREND_MONTH_COUNT, load_months, measure_kpi},
    selection::{KpiKind, load_selection},
};
use crate::{error::ApiResult, http::EntityScope, report::ReportScope, transaction::ReadTransaction};

#[derive(Serialize, ToSchema)]
pub struct KpiList {
    currency: Currency,
    items: Vec<Kpi>,
}

#[derive(Serialize, ToSchema)]
pub struct Kpi {
    kind: KpiKind,
    /// Null when the formula has no meaning, such as a runway while cash grows.
    value: Option<Decimal>,
    target: Option<Decimal>,
    /// The value at each of the last month ends, ending with today's.
    trend: Vec<KpiTrendPoint>,
    inputs: Vec<KpiInput>,
}

#[derive(Serialize, ToSchema)]
pub struct KpiTrendPoint {
    month: Month,
    value: Option<Decimal>,
}

pub async fn list_kpis(tx: &mut ReadTransaction, entity_scope: EntityScope) -> ApiResult<KpiList> {
    let (access, scope) = (tx.access(), ReportScope::resolve(tx, entity_scope)?);
    let selection = load_selection(tx.db(), &access).await?;
    let months = if selection.is_empty() { Vec::new() } else { load_months(tx, &scope).await? };
    let items = selection.iter().map(|kpi| {
        let measurement = measure_kpi(kpi.kind, &months, scope.currency);
        Kpi {
            kind: kpi.kind,
            value: measurement.value,
            target: kpi.find_target(&access, entity_scope),
            trend: list_trend(kpi.kind, &months, scope.currency),
            inputs: measurement.inputs,
        }
    });
    Ok(KpiList { currency: scope.currency, items: items.collect() })
}

fn list_trend(kind: KpiKind, months: &[MonthFigures], currency: Currency) -> Vec<KpiTrendPoint> {
    let build_point = |index: usize| KpiTrendPoint {
        month: Month::containing(months[index].range.to),
        value: measure_kpi(kind, &months[..=index], currency).value,
    };
    (months.len() - TREND_MONTH_COUNT..months.len()).map(build_point).collect()
}
