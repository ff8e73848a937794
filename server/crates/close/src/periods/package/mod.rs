//! The close package: a month's statements and the evidence of its close, as one PDF.

mod cover;
mod evidence;

use actix_web::{HttpResponse, web};
use ledgerspan_analysis::insights::list_explanations;
use ledgerspan_books::banking::{build_reconciliation_report, list_reconciliation_states};
use ledgerspan_domain::{
    calendar::{DateRange, Month, get_fiscal_year_start},
    report_period::Comparison,
};
use ledgerspan_financials::statements::{
    PeriodSelection, get_balance_sheet, get_cash_flow, get_profit_and_loss, get_trial_balance,
};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityScope, respond_with_file},
    transaction::{Caller, ReadTransaction},
};
use ledgerspan_rendering::report::{Report, ReportScope, build_export_event, build_file_stem};
use ledgerspan_trade::invoicing::{DocumentSide, aging::build_aging};

use self::cover::{Cover, EntityStatus};
use super::{checks::EntityMonth, listing::get_period, readiness::load_checklists};
use crate::close_tasks::list_tasks;

pub async fn respond_with_package(caller: &Caller, entity_scope: EntityScope, month: Month) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::PeriodsView).await?;
    tx.access().require(Permission::ReportsView)?;
    tx.access().require(Permission::ReportsExport)?;
    let scope = ReportScope::resolve(&tx, entity_scope)?;
    let mut cover = Cover {
        heading: Report { subtitle: month.format_name(), ..scope.create_report("Close package") },
        entities: Vec::new(),
        created_at: tx.now(),
    };

    let mut reports = list_statements(&mut tx, &scope, month).await?;
    for side in [DocumentSide::Sales, DocumentSide::Purchases] {
        if tx.access().has_permission(side.get_rules().view) {
            reports.push(build_aging(&mut tx, &scope, side, month.last_day(), None).await?);
        }
    }
    let keys: Vec<EntityMonth> = scope.entities.iter().map(|entity| (entity, month)).collect();
    for (entity, checklist) in scope.entities.iter().zip(load_checklists(&mut tx, &keys).await?) {
        let explanations = list_explanations(&mut tx, &[entity.id], month).await?;
        reports.extend(
            (!explanations.is_empty()).then(|| evidence::build_explanation_report(entity, month, &explanations)),
        );
        let period = get_period(&mut tx, entity, month).await?;
        let readiness = checklist.into_readiness(&tx.access(), month, Vec::new());
        reports.push(evidence::build_checklist_report(entity, &readiness));
        let tasks = list_tasks(&mut tx, entity, month).await?;
        reports.extend((!tasks.is_empty()).then(|| evidence::build_task_report(entity, month, &tasks)));
        cover.entities.push(EntityStatus { entity: entity.clone(), period, health: readiness.health });
    }
    if tx.access().has_permission(Permission::ReconciliationsView) {
        for state in list_reconciliation_states(&mut tx, &scope.list_entity_ids()).await? {
            if let Some(id) = state.find_reconciliation_id(month.last_day()).filter(|_| state.is_in_use(month)) {
                let report = build_reconciliation_report(&mut tx, id).await?;
                reports.push(Report { title: format!("{}: {}", report.title, state.name), ..report });
            }
        }
    }
    if tx.access().has_permission(Permission::AuditView) {
        reports.push(evidence::build_chain_report(&mut tx, &scope, month).await?);
    }
    caller.record_read(tx, build_export_event(&cover.heading, "pdf")).await?;

    let file_name = format!("{}.pdf", build_file_stem(&cover.heading));
    let bytes = web::block(move || cover::write_package(cover, reports)).await??;
    Ok(respond_with_file(&file_name, "application/pdf", bytes))
}

async fn list_statements(tx: &mut ReadTransaction, scope: &ReportScope, month: Month) -> ApiResult<Vec<Report>> {
    let fiscal_start_month = scope.fiscal_start_month;
    let select = |range, comparison| PeriodSelection { range, interval: None, comparison, fiscal_start_month };
    let against_prior_month = select(month.to_range(), Some(Comparison::PriorPeriod));
    let year_start = get_fiscal_year_start(month.first_day(), fiscal_start_month);
    let year_to_date = select(DateRange { from: year_start, to: month.last_day() }, None);
    let year_report = get_profit_and_loss(tx, scope, year_to_date).await?;
    Ok(vec![
        get_profit_and_loss(tx, scope, against_prior_month).await?,
        Report { title: format!("{}, year to date", year_report.title), ..year_report },
        get_balance_sheet(tx, scope, against_prior_month).await?,
        get_cash_flow(tx, scope, against_prior_month).await?,
        get_trial_balance(tx, scope, year_to_date).await?,
    ])
}
