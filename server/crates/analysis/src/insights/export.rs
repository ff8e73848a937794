//! Every insight of a month as a report.

use ledgerspan_domain::report_period::{format_range, format_short_range};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Note, NoteKind, Report, ReportScope, Row, RowKind};

use super::{
    figures::load_figures,
    model::Insight,
    period::InsightPeriod,
    service::{LIST_TREND_MONTH_COUNT, build_insights, rank_changes},
};

pub async fn build_insight_report(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    period: InsightPeriod,
) -> ApiResult<Report> {
    let figures = load_figures(tx, scope, period, LIST_TREND_MONTH_COUNT).await?;
    let ranking = rank_changes(tx, &figures).await?;
    let base_label = period.prior_range.map_or("Budget".to_owned(), format_short_range);

    let mut report = scope.create_report("Insights");
    let comparison = period.prior_range.map_or("the budget".to_owned(), format_range);
    report.subtitle = format!("{}, against {comparison}", format_range(period.range));
    report.label_heading = "Account".to_owned();
    report.columns = vec![
        Column::new("amount", format_short_range(period.range), ColumnType::Amount),
        Column::new("baseAmount", base_label, ColumnType::Amount),
        Column::new("change", "Change", ColumnType::Amount),
        Column::new("changePercent", "Change %", ColumnType::Percent),
        Column::new("effect", "Effect", ColumnType::Text),
        Column::new("commentary", "Commentary", ColumnType::Text),
    ];
    report.rows = build_insights(tx, &figures, &ranking.changes).await?.into_iter().map(build_row).collect();
    report.add_total("favorable", "Favorable", ranking.sum_effects(&figures, true).effect);
    report.add_total("unfavorable", "Unfavorable", ranking.sum_effects(&figures, false).effect);
    report.notes = figures.notes;
    report.notes.extend(ranking.minimum_amount.map(|minimum| Note {
        kind: NoteKind::Information,
        text: format!("Listed are changes of more than both 10% and {}.", scope.currency.format_amount(minimum)),
    }));
    Ok(report)
}

fn build_row(insight: Insight) -> Row {
    let explanations =
        insight.explanations.iter().map(|explanation| format!("{}: {}", explanation.created_by.name, explanation.note));
    let commentary: Vec<String> = [insight.sentence].into_iter().chain(explanations).collect();
    Row::new(RowKind::Detail, insight.line, format!("{} {}", insight.account_code, insight.account_name))
        .with_value("amount", insight.amount)
        .with_value("baseAmount", insight.base_amount)
        .with_value("change", insight.change)
        .with_optional_value("changePercent", insight.change_percent)
        .with_value("effect", if insight.is_favorable { "Favorable" } else { "Unfavorable" })
        .with_value("commentary", commentary.join(" "))
}
