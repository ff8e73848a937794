//! Every asset that is held at a date, grouped by asset account.

use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::{DateRange, format_date},
    currency::Currency,
    profitability::round_parts,
    translation::{RateTime, Translator},
};
use ledgerspan_financials::statements::{list_prior_rate_notes, load_scope_rates};
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{
    Column, ColumnType, DrillDown, MAX_ROW_COUNT, Report, ReportScope, Row, RowKind, check_row_count,
};
use rust_decimal::Decimal;
use uuid::Uuid;

struct HeldAsset {
    id: Uuid,
    label: String,
    account_code: String,
    account_name: String,
    entity_id: Uuid,
    entity_name: String,
    currency: Currency,
    in_service_date: NaiveDate,
    cost: Decimal,
    accumulated: Decimal,
}

pub async fn build_register(tx: &mut ReadTransaction, scope: &ReportScope, date: NaiveDate) -> ApiResult<Report> {
    let mut assets = list_held_assets(tx, scope, date).await?;
    check_row_count(assets.len())?;
    let rate_table = load_scope_rates(tx, scope, DateRange { from: date, to: date }).await?;
    let mut translator = Translator::new(&rate_table, scope.currency);
    // As in the roll-forward, an entity's account is rounded once. Its assets share the result.
    for group in assets.chunk_by_mut(|a, b| (a.entity_id, &a.account_code) == (b.entity_id, &b.account_code)) {
        let rate = translator.find_rate(group[0].currency, RateTime::Day(date))?;
        let translate = |amounts: Vec<Decimal>| round_parts(&amounts, Decimal::ZERO, scope.currency);
        let costs = translate(collect_column(group, |asset| asset.cost * rate));
        let accumulated_amounts = translate(collect_column(group, |asset| asset.accumulated * rate));
        for ((asset, cost), accumulated) in group.iter_mut().zip(costs).zip(accumulated_amounts) {
            (asset.cost, asset.accumulated) = (cost, accumulated);
        }
    }

    let mut report = scope.create_report("Fixed asset register");
    report.subtitle = format!("As of {}", format_date(date));
    report.label_heading = "Asset".to_owned();
    report.columns = vec![
        Column::new("bookValue", "Book value", ColumnType::Amount),
        Column::new("cost", "Cost", ColumnType::Amount),
        Column::new("accumulated", "Depreciation", ColumnType::Amount),
        Column::new("inServiceDate", "In service", ColumnType::Date),
    ];
    report.columns.extend(scope.is_consolidated.then(|| Column::new("entity", "Entity", ColumnType::Text)));
    for group in assets.chunk_by(|first, second| first.account_code == second.account_code) {
        let (code, name) = (&group[0].account_code, &group[0].account_name);
        report.rows.push(Row::new(RowKind::Section, format!("section:{code}"), format!("{code} {name}")));
        report.rows.extend(group.iter().map(|asset| build_asset_row(asset, scope)));
        report
            .rows
            .push(fill_row(Row::new(RowKind::Subtotal, format!("total:{code}"), format!("Total {name}")), group));
    }
    if !assets.is_empty() {
        report.rows.push(fill_row(Row::new(RowKind::Total, "total", "Total fixed assets"), &assets));
    }
    let (cost, accumulated) = sum_assets(&assets);
    report.add_total("bookValue", "Book value", cost - accumulated);
    report.add_total("cost", "Cost", cost);
    report.add_total("accumulated", "Accumulated depreciation", accumulated);
    report.notes.extend(list_prior_rate_notes(scope, &translator));
    Ok(report)
}

fn build_asset_row(asset: &HeldAsset, scope: &ReportScope) -> Row {
    fill_row(Row::new(RowKind::Detail, asset.id, &asset.label), std::slice::from_ref(asset))
        .with_level(1)
        .with_value("inServiceDate", asset.in_service_date)
        .with_optional_value("entity", scope.is_consolidated.then_some(asset.entity_name.as_str()))
        .with_drill_down(DrillDown::FixedAsset { asset_id: asset.id })
}

fn fill_row(row: Row, assets: &[HeldAsset]) -> Row {
    let (cost, accumulated) = sum_assets(assets);
    row.with_value("bookValue", cost - accumulated).with_value("cost", cost).with_value("accumulated", accumulated)
}

/// Cost and accumulated depreciation.
fn sum_assets(assets: &[HeldAsset]) -> (Decimal, Decimal) {
    (assets.iter().map(|asset| asset.cost).sum(), assets.iter().map(|asset| asset.accumulated).sum())
}

async fn list_held_assets(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    date: NaiveDate,
) -> sqlx::Result<Vec<HeldAsset>> {
    sqlx::query_as!(
        HeldAsset,
        r#"SELECT asset.id, number || ' ' || asset.name AS "label!", account.code AS account_code,
                  account.name AS account_name, asset.entity_id, entity.name AS entity_name,
                  base_currency AS "currency: Currency",
                  in_service_date, held.cost AS "cost!", held.accumulated AS "accumulated!"
           FROM (
               SELECT asset_id, sum(cost) AS cost, sum(accumulated) AS accumulated FROM fixed_asset_movements
               WHERE entity_id = ANY($1) AND date <= $2 GROUP BY asset_id
           ) held
           JOIN fixed_assets asset ON asset.id = asset_id
           JOIN accounts account ON account.id = asset_account_id
           JOIN entities entity ON entity.id = asset.entity_id
           WHERE held.cost <> 0 OR held.accumulated <> 0 ORDER BY account.code, entity.id, asset.id LIMIT $3"#,
        &scope.list_entity_ids(),
        date,
        MAX_ROW_COUNT + 1,
    )
    .fetch_all(tx.db())
    .await
}
