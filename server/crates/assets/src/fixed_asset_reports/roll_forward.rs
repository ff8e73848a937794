//! How cost and accumulated depreciation moved over a range, with a column for each asset account.

use std::collections::BTreeMap;

use chrono::Days;
use ledgerspan_domain::{
    account::AccountSubtype,
    calendar::{DateRange, Month},
    currency::Currency,
    report_period::format_range,
    translation::{MissingRate, RateTime, Translator},
};
use ledgerspan_financials::statements::{list_prior_rate_notes, load_scope_rates};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, DrillDown, Note, NoteKind, Report, ReportScope, Row, RowKind};
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::fixed_assets::{MovementKind, list_register_balances};

const TOTAL_KEY: &str = "amount";
const MOVEMENT_LABELS: [(MovementKind, &str); 4] = [
    (MovementKind::Opening, "Brought in"),
    (MovementKind::Addition, "Additions"),
    (MovementKind::Depreciation, "Depreciation"),
    (MovementKind::Disposal, "Disposals"),
];

/// The movements of one kind and month, for one account of one entity.
struct MovementSum {
    entity_id: Uuid,
    currency: Currency,
    account_code: String,
    account_name: String,
    kind: MovementKind,
    /// Absent for everything before the range.
    month: Option<Month>,
    cost: Decimal,
    accumulated: Decimal,
}

/// Amounts by account code.
type Figures = BTreeMap<String, Decimal>;

/// Cost or accumulated depreciation in the report's currency.
#[derive(Default)]
struct Side {
    opening: Figures,
    movements: BTreeMap<MovementKind, Figures>,
    exchange_differences: Figures,
    closing: Figures,
}

pub async fn build_roll_forward(tx: &mut ReadTransaction, scope: &ReportScope, range: DateRange) -> ApiResult<Report> {
    let sums = sum_movements(tx, scope, range).await?;
    let rate_table = load_scope_rates(tx, scope, range).await?;
    let mut translator = Translator::new(&rate_table, scope.currency);
    let cost = translate_side(&mut translator, &sums, range, |sum| sum.cost)?;
    let accumulated = translate_side(&mut translator, &sums, range, |sum| sum.accumulated)?;

    let mut report = scope.create_report("Fixed asset roll-forward");
    report.subtitle = format_range(range);
    report.label_heading = "Movement".to_owned();
    let names: BTreeMap<&String, &String> =
        sums.iter().rev().map(|sum| (&sum.account_code, &sum.account_name)).collect();
    report.columns.push(Column::new(TOTAL_KEY, "Total", ColumnType::Amount));
    report
        .columns
        .extend(names.iter().map(|(code, name)| Column::new(get_column_key(code), *name, ColumnType::Amount)));
    if !sums.is_empty() {
        write_side(&mut report, "Cost", &cost);
        write_side(&mut report, "Accumulated depreciation", &accumulated);
        for (label, cost, accumulated) in [
            ("Opening book value", &cost.opening, &accumulated.opening),
            ("Closing book value", &cost.closing, &accumulated.closing),
        ] {
            let book_values = cost.iter().map(|(code, amount)| (code.clone(), amount - accumulated[code])).collect();
            report.rows.push(fill_row(Row::new(RowKind::Total, label, label), &book_values));
        }
    }
    let [closing_cost, closing_accumulated] = [&cost, &accumulated].map(|side| side.closing.values().sum::<Decimal>());
    report.add_total("bookValue", "Book value", closing_cost - closing_accumulated);
    report.add_total("cost", "Cost", closing_cost);
    report.add_total("accumulated", "Accumulated depreciation", closing_accumulated);
    write_ledger_comparison(tx, &mut report, &mut translator, scope, range).await?;
    report.notes.extend(list_prior_rate_notes(scope, &translator));
    Ok(report)
}

fn get_column_key(account_code: &str) -> String {
    format!("account:{account_code}")
}

/// Balances translate at the rate of their date, and movements at their month's average.
fn translate_side(
    translator: &mut Translator,
    sums: &[MovementSum],
    range: DateRange,
    get_amount: impl Fn(&MovementSum) -> Decimal,
) -> Result<Side, MissingRate> {
    let mut side = Side::default();
    for group in sums.chunk_by(|a, b| (a.entity_id, &a.account_code) == (b.entity_id, &b.account_code)) {
        let mut translate = |amount, time| translator.translate_amount(amount, group[0].currency, time);
        let add_amount = |figures: &mut Figures, amount: Decimal| {
            *figures.entry(group[0].account_code.clone()).or_default() += amount
        };
        let opening = group.iter().filter(|sum| sum.month.is_none()).map(&get_amount).sum();
        let opening = translate(opening, RateTime::Day(range.from - Days::new(1)))?;
        let closing = translate(group.iter().map(&get_amount).sum(), RateTime::Day(range.to))?;
        let mut translated_movements = Decimal::ZERO;
        for (month, sum) in group.iter().filter_map(|sum| Some((sum.month?, sum))) {
            let amount = translate(get_amount(sum), RateTime::MonthlyAverage(month))?;
            add_amount(side.movements.entry(sum.kind).or_default(), amount);
            translated_movements += amount;
        }
        add_amount(&mut side.opening, opening);
        add_amount(&mut side.exchange_differences, closing - opening - translated_movements);
        add_amount(&mut side.closing, closing);
    }
    Ok(side)
}

fn write_side(report: &mut Report, label: &str, side: &Side) {
    report.rows.push(Row::new(RowKind::Section, label, label));
    let movements = MOVEMENT_LABELS.iter().filter_map(|(kind, name)| Some((*name, side.movements.get(kind)?)));
    let changes = movements.chain([("Exchange differences", &side.exchange_differences)]);
    let changes = changes.filter(|(_, figures)| !figures.values().all(Decimal::is_zero));
    for (name, figures) in [("Opening balance", &side.opening)].into_iter().chain(changes) {
        report.rows.push(fill_row(Row::new(RowKind::Detail, format!("{label}:{name}"), name).with_level(1), figures));
    }
    let closing_label = format!("Closing {}", label.to_lowercase());
    report.rows.push(fill_row(Row::new(RowKind::Subtotal, &closing_label, &closing_label), &side.closing));
}

fn fill_row(row: Row, figures: &Figures) -> Row {
    let row = row.with_value(TOTAL_KEY, figures.values().sum::<Decimal>());
    figures.iter().fold(row, |row, (code, amount)| row.with_value(get_column_key(code), *amount))
}

/// Lists each account whose ledger balance differs from the register, and adds the `ledgerDifference` total.
async fn write_ledger_comparison(
    tx: &mut ReadTransaction,
    report: &mut Report,
    translator: &mut Translator<'_>,
    scope: &ReportScope,
    range: DateRange,
) -> ApiResult<()> {
    let (mut rows, mut total) = (Vec::new(), Decimal::ZERO);
    let mut balances = list_register_balances(tx, &scope.list_entity_ids(), range.to).await?;
    balances.sort_by_key(|balance| balance.subtype == AccountSubtype::AccumulatedDepreciation);
    for balance in balances.iter().filter(|balance| balance.ledger != balance.register) {
        let entity = tx.get_entity(balance.entity_id)?;
        let (difference, time) = (balance.ledger - balance.register, RateTime::Day(range.to));
        let difference = translator.translate_amount(difference, entity.base_currency, time)?;
        let owner = if scope.is_consolidated { format!(", {}", entity.name) } else { String::new() };
        let row = Row::new(RowKind::Detail, balance.account_id, format!("{} {}{owner}", balance.code, balance.name));
        let drill_down = DrillDown::Ledger { entity_id: entity.id, account_id: balance.account_id };
        rows.push(row.with_level(1).with_value(TOTAL_KEY, difference).with_drill_down(drill_down));
        total += difference;
    }
    report.add_total("ledgerDifference", "In the ledger but not the register", total);
    if rows.is_empty() {
        let text = "Cost and accumulated depreciation agree with the ledger, account by account.".to_owned();
        report.notes.push(Note { kind: NoteKind::Information, text });
        return Ok(());
    }
    report.rows.push(Row::new(RowKind::Section, "differences", "In the ledger but not the register"));
    report.rows.extend(rows);
    let ledger_row = Row::new(RowKind::Total, "ledger", "Book value in the ledger");
    report.rows.push(ledger_row.with_value(TOTAL_KEY, report.totals["bookValue"] + total));
    Ok(())
}

async fn sum_movements(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    range: DateRange,
) -> sqlx::Result<Vec<MovementSum>> {
    sqlx::query_as!(
        MovementSum,
        r#"SELECT account.entity_id, base_currency AS "currency: Currency", code AS account_code,
                  account.name AS account_name, kind AS "kind!: MovementKind", sums.month AS "month: Month",
                  cost AS "cost!", accumulated AS "accumulated!"
           FROM (
               SELECT asset_account_id, kind,
                   CASE WHEN date >= $2 THEN date - extract(day FROM date)::integer + 1 END AS month,
                   sum(cost) AS cost, sum(accumulated) AS accumulated
               FROM fixed_asset_totals WHERE entity_id = ANY($1) AND date <= $3 GROUP BY 1, 2, 3
           ) sums
           JOIN accounts account ON account.id = asset_account_id
           JOIN entities entity ON entity.id = account.entity_id
           ORDER BY account.entity_id, code"#,
        &scope.list_entity_ids(),
        range.from,
        range.to,
    )
    .fetch_all(tx.db())
    .await
}
