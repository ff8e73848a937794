//! The journal lines behind a figure, latest first.

use chrono::NaiveDate;
use ledgerspan_books::{
    ledger::{EntrySource, References, format_entry_number, is_date_closed},
    reclassifications::LineState,
};
use ledgerspan_domain::currency::Currency;
use ledgerspan_financials::statements::load_lines;
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    http::RecordReference,
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{Column, ColumnType, MAX_ROW_COUNT, Report, Row, RowKind, check_row_count};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{FromRow, Postgres, QueryBuilder};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    dimension::{Field, RowKey},
    line_set::{Condition, LineSet},
    response::ProfitabilityReport,
    selection::Selection,
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ProfitLineQuery {
    /// The key of a row of `dimension`. Without it, the lines of every row.
    #[param(value_type = Option<String>)]
    row: Option<RowKey>,
    /// The key of an account's row in the row's own Profit & Loss, without its `account:` prefix.
    account: Option<String>,
    /// Keeps only the lines that a reclassification can move.
    #[serde(default)]
    #[param(required = false)]
    open_only: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfitLine {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub date: NaiveDate,
    /// Absent on a month's total of labor.
    pub entry: Option<ProfitLineEntry>,
    pub source: EntrySource,
    pub source_id: Option<Uuid>,
    pub account: Option<RecordReference>,
    pub description: Option<String>,
    pub customer: Option<RecordReference>,
    pub job: Option<RecordReference>,
    pub product: Option<RecordReference>,
    pub class: Option<RecordReference>,
    /// The effect on the margin, in the entity's currency: income is positive and a cost is negative.
    pub amount: Decimal,
    pub currency: Currency,
    pub state: LineState,
    /// The entry that assigned this line.
    pub reclassification: Option<ProfitLineEntry>,
    pub is_month_closed: bool,
    pub allowed_actions: Vec<ProfitLineAction>,
    #[serde(skip)]
    pub position: LinePosition,
}

#[derive(Serialize, ToSchema)]
pub struct ProfitLineEntry {
    pub id: Uuid,
    pub label: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ProfitLineAction {
    Assign,
}

/// The sort key: date, entry number and line ID.
pub type LinePosition = (NaiveDate, i64, Uuid);

#[derive(FromRow)]
struct LineRow {
    id: Uuid,
    entity_id: Uuid,
    date: NaiveDate,
    entry_id: Option<Uuid>,
    entry_number: i64,
    source: EntrySource,
    source_id: Option<Uuid>,
    account_id: Uuid,
    description: Option<String>,
    customer_id: Option<Uuid>,
    job_id: Option<Uuid>,
    product_id: Option<Uuid>,
    class_id: Option<Uuid>,
    base_amount: Decimal,
    state: LineState,
    reclassification_id: Option<Uuid>,
    reclassification_number: Option<i64>,
}

pub async fn list_lines(
    tx: &mut ReadTransaction,
    selection: &Selection,
    query: &ProfitLineQuery,
    before: Option<LinePosition>,
    limit: i64,
) -> ApiResult<Vec<ProfitLine>> {
    let access = tx.access();
    access.require(Permission::JournalsView)?;
    let lines = select_lines(tx, selection, query).await?;
    let mut summarized_account_ids = Vec::new();
    if !access.has_permission(Permission::CostRatesView) {
        summarized_account_ids = sqlx::query_scalar!(
            "SELECT id FROM accounts WHERE entity_id = ANY($1) AND system_role IN ('job_labor', 'labor_absorbed')",
            &lines.entity_ids,
        )
        .fetch_all(tx.db())
        .await?;
    }

    // A page from each entity reads the date index in order, and stops early.
    let mut sql = QueryBuilder::new("SELECT * FROM (SELECT page.* FROM unnest(");
    sql.push_bind(lines.entity_ids.clone()).push(") scope (scope_id), LATERAL (");
    push_single_lines(&mut sql, &lines, &summarized_account_ids, query.open_only);
    push_page(&mut sql, before, limit);
    sql.push(") page");
    if !summarized_account_ids.is_empty() && !query.open_only {
        sql.push(" UNION ALL ");
        push_labor_totals(&mut sql, &lines.with_conditions([Condition::new(Field::Account, summarized_account_ids)]));
    }
    sql.push(") line WHERE true");
    push_page(&mut sql, before, limit);
    let rows: Vec<LineRow> = sql.build_query_as().persistent(false).fetch_all(tx.db()).await?;

    let ids =
        rows.iter().flat_map(|row| [Some(row.account_id), row.customer_id, row.job_id, row.product_id, row.class_id]);
    let references = References::load(tx, ids.flatten()).await?;
    rows.into_iter().map(|row| describe_line(tx, row, &references)).collect()
}

async fn select_lines(tx: &mut ReadTransaction, selection: &Selection, query: &ProfitLineQuery) -> ApiResult<LineSet> {
    let mut conditions = selection.list_conditions();
    conditions.extend(selection.resolve_row(tx, query.row).await?.map(|row| row.condition));
    if let Some(key) = &query.account {
        let accounts = load_lines(tx, &selection.scope).await?;
        let line = accounts.iter().find(|line| line.get_key() == *key).ok_or_else(ApiError::not_found)?;
        conditions
            .push(Condition::new(Field::Account, line.accounts.iter().map(|account| account.account_id).collect()));
    }
    LineSet::select(tx, &selection.scope, selection.range, conditions).await
}

fn push_single_lines(
    sql: &mut QueryBuilder<Postgres>,
    lines: &LineSet,
    hidden_account_ids: &[Uuid],
    is_open_only: bool,
) {
    sql.push(
        "SELECT id, entity_id, date, entry_id, entry_number, source, source_id, account_id, description, customer_id,
             job_id, product_id, class_id, base_amount, state, reclassification_id, reclassification_number
         FROM profit_line_details",
    );
    lines.push_where(sql);
    sql.push(" AND entity_id = scope_id AND account_id <> ALL(").push_bind(hidden_account_ids.to_vec()).push(")");
    if is_open_only {
        // For a bare equality PostgreSQL expects few matches, and sorts every line instead of following the index.
        sql.push(" AND coalesce(state = 'open', false)");
    }
}

/// A single time entry's amount would disclose a person's cost rate.
fn push_labor_totals(sql: &mut QueryBuilder<Postgres>, lines: &LineSet) {
    sql.push("SELECT md5(concat(account_id, job_id, month))::uuid, entity_id, least(");
    sql.push_bind(lines.range.to).push(
        ", (month + interval '1 month -1 day')::date), NULL, 0, 'time', NULL, account_id, 'Total labor', NULL,
             job_id, NULL, NULL, sum(cost_of_sales + labor + other_costs), 'labor', NULL, NULL
         FROM profit_lines",
    );
    lines.push_where(sql);
    sql.push(" GROUP BY entity_id, account_id, job_id, month");
}

fn push_page(sql: &mut QueryBuilder<Postgres>, before: Option<LinePosition>, limit: i64) {
    if let Some((date, entry_number, id)) = before {
        sql.push(" AND (date, entry_number, id) < (").push_bind(date).push(", ").push_bind(entry_number);
        sql.push(", ").push_bind(id).push(")");
    }
    sql.push(" ORDER BY date DESC, entry_number DESC, id DESC LIMIT ").push_bind(limit);
}

fn describe_line(tx: &ReadTransaction, row: LineRow, references: &References) -> ApiResult<ProfitLine> {
    let access = tx.access();
    let entity = access.get_entity(row.entity_id)?;
    let describe_entry = |(id, number)| ProfitLineEntry { id, label: format_entry_number(number) };
    let can_assign = row.state == LineState::Open && access.has_permission(Permission::JournalsPost);
    Ok(ProfitLine {
        id: row.id,
        entity_id: row.entity_id,
        date: row.date,
        entry: row.entry_id.map(|id| describe_entry((id, row.entry_number))),
        source: row.source,
        source_id: row.source_id,
        account: references.find(Some(row.account_id)),
        description: row.description,
        customer: references.find(row.customer_id),
        job: references.find(row.job_id),
        product: references.find(row.product_id),
        class: references.find(row.class_id),
        amount: entity.base_currency.round(-row.base_amount),
        currency: entity.base_currency,
        state: row.state,
        reclassification: row.reclassification_id.zip(row.reclassification_number).map(describe_entry),
        is_month_closed: is_date_closed(entity, row.date),
        allowed_actions: can_assign.then_some(ProfitLineAction::Assign).into_iter().collect(),
        position: (row.date, row.entry_number, row.id),
    })
}

/// Every line, for an export. Amounts stay in their entities' currencies, so only a single currency has a total.
pub async fn get_line_report(
    tx: &mut ReadTransaction,
    selection: &Selection,
    query: &ProfitLineQuery,
) -> ApiResult<Report> {
    let lines = list_lines(tx, selection, query, None, MAX_ROW_COUNT + 1).await?;
    check_row_count(lines.len())?;
    let title = match selection.resolve_row(tx, query.row).await? {
        Some(row) => format!("Lines of {}: {}", row.dimension.get_noun(), row.label),
        None => "Income and expense lines".to_owned(),
    };
    let mut report = ProfitabilityReport::new(selection, title, Vec::new()).report;
    report.label_heading = "Entry".to_owned();
    report.columns = vec![Column::new("date", "Date", ColumnType::Date)];
    let text_labels = ["Account", "Description", "Customer", "Job", "Product", "Class", "Currency"];
    report.columns.extend(text_labels.map(|label| Column::new(label.to_lowercase(), label, ColumnType::Text)));
    report.columns.push(Column::new("amount", "Amount", ColumnType::Number));

    let is_in_report_currency = lines.iter().all(|line| line.currency == report.currency);
    let total: Decimal = lines.iter().map(|line| line.amount).sum();
    report.rows = lines.into_iter().map(create_line_row).collect();
    if is_in_report_currency {
        report.rows.push(Row::new(RowKind::Total, "total", "Total").with_value("amount", report.currency.round(total)));
        report.add_total("margin", "Total", total);
    }
    Ok(report)
}

fn create_line_row(line: ProfitLine) -> Row {
    let get_name = |record: Option<RecordReference>| record.map(|record| record.name);
    Row::new(RowKind::Detail, line.id.to_string(), line.entry.map(|entry| entry.label).unwrap_or_default())
        .with_value("date", line.date)
        .with_optional_value("account", get_name(line.account))
        .with_optional_value("description", line.description)
        .with_optional_value("customer", get_name(line.customer))
        .with_optional_value("job", get_name(line.job))
        .with_optional_value("product", get_name(line.product))
        .with_optional_value("class", get_name(line.class))
        .with_value("currency", line.currency.code())
        .with_value("amount", line.amount)
}
