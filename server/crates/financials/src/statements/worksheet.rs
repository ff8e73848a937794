//! The consolidation worksheet: how the entities' figures become the consolidated statements.

use ledgerspan_domain::{
    calendar::{DateRange, format_date, get_fiscal_year_start},
    fx::round_rate,
    report_period::format_range,
    translation::{MissingRate, RateTime, Translator},
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Report, ReportScope, Row, RowKind};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    balance_sheet::write_balance_sheet,
    books::Books,
    columns::{MAIN_KEY, Period},
    entity_breakdown::build_reserve_breakdown,
    loader::{Selection, load_books, load_lines},
    notes::list_translation_notes,
    profit_and_loss::write_profit_and_loss,
};

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WorksheetView {
    #[default]
    ProfitAndLoss,
    BalanceSheet,
    Rates,
    Reserve,
}

pub async fn get_worksheet(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    view: WorksheetView,
    range: DateRange,
) -> ApiResult<Report> {
    let year = DateRange { from: get_fiscal_year_start(range.to, scope.fiscal_start_month), ..range };
    let lines = load_lines(tx, scope).await?;
    let selection = match view {
        WorksheetView::ProfitAndLoss => Selection::for_income(&lines, vec![range]),
        WorksheetView::BalanceSheet | WorksheetView::Reserve => Selection::for_balance_sheet(&lines, vec![year]),
        WorksheetView::Rates => Selection::for_balance_sheet(&lines, vec![range]),
    };
    let books = load_books(tx, scope, lines, &[selection]).await?;
    let mut translator = books.create_translator();
    let mut report = match view {
        WorksheetView::Reserve => return Ok(build_reserve_breakdown(&books, year)?),
        WorksheetView::Rates => return Ok(build_rate_list(&books, &mut translator, range)?),
        WorksheetView::ProfitAndLoss => {
            let mut figures = books.list_income_parts(&mut translator, range)?;
            figures.push(books.add_parts(&figures));
            let report = write_profit_and_loss(&books, &list_columns(scope, range), &figures);
            Report { subtitle: format_range(range), ..report }
        }
        WorksheetView::BalanceSheet => {
            let mut positions = books.list_position_parts(&mut translator, year)?;
            positions.push(books.add_positions(&positions));
            let report = write_balance_sheet(&books, &list_columns(scope, year), &positions);
            Report { subtitle: format!("As of {}", format_date(range.to)), ..report }
        }
    };
    report.title = format!("Consolidation worksheet: {}", report.title);
    report.notes.extend(list_translation_notes(scope, &translator));
    Ok(report)
}

fn list_columns(scope: &ReportScope, range: DateRange) -> Vec<Period> {
    let entities = scope.entities.iter().map(|entity| (entity.id.to_string(), entity.name.clone()));
    let others = [("eliminations", "Eliminations"), ("adjustments", "Adjustments"), (MAIN_KEY, "Consolidated")];
    (entities.chain(others.map(|(key, label)| (key.to_owned(), label.to_owned()))))
        .map(|(key, label)| Period { key, label, range })
        .collect()
}

/// Every rate behind the position at the end of `range`, the latest first within each currency.
fn build_rate_list(books: &Books, translator: &mut Translator, range: DateRange) -> Result<Report, MissingRate> {
    books.sum_position(translator, range)?;
    let mut report = books.scope.create_report("Consolidation worksheet: rates");
    report.subtitle = format!("Up to {}", format_date(range.to));
    report.label_heading = "Used for".to_owned();
    report.columns = vec![
        Column::new("rate", "Rate", ColumnType::Number),
        Column::new("rateDate", "Earlier rate of", ColumnType::Date),
    ];

    let mut rates = Vec::from_iter(translator.list_used_rates());
    let get_last_day = |time: RateTime| match time {
        RateTime::Day(date) => date,
        RateTime::MonthlyAverage(month) => month.last_day(),
    };
    rates.sort_by_key(|((currency, time), _)| {
        (*currency, *time != RateTime::Day(range.to), std::cmp::Reverse(get_last_day(*time)))
    });
    for rates in rates.chunk_by(|first, second| first.0.0 == second.0.0) {
        let currency = rates[0].0.0;
        report.rows.push(Row::new(RowKind::Section, currency, format!("{currency} to {}", books.scope.currency)));
        for ((_, time), rate) in rates {
            let label = match time {
                RateTime::Day(date) if *date == range.to => format!("Closing, {time}"),
                RateTime::Day(_) => format!("Historical, {time}"),
                RateTime::MonthlyAverage(_) => format!("Average, {time}"),
            };
            let prior = translator.get_prior_rates().iter().find(|prior| (prior.base, prior.time) == (currency, *time));
            let row = Row::new(RowKind::Detail, format!("{currency}:{label}"), label).with_level(1);
            report.rows.push(
                row.with_value("rate", round_rate(*rate))
                    .with_optional_value("rateDate", prior.map(|prior| prior.rate_date)),
            );
        }
    }
    report.notes.extend(list_translation_notes(books.scope, translator));
    Ok(report)
}
