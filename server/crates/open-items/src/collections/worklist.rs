//! Overdue customers in the order in which to chase them, and days sales outstanding.

use std::{cmp::Reverse, collections::HashMap};

use chrono::{Days, NaiveDate};
use ledgerspan_domain::currency::{Currency, round_decimal};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Note, ReportScope};
use ledgerspan_trade::invoicing::{
    DocumentSide,
    aging::{ClosingRates, OpenItem, OpenItems, load_open_items},
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Promise, load_promises};
use crate::party_accounts::{is_overdue, sum_overdue};

const SALES_WINDOW_DAYS: u64 = 90;
const HIGH_PRIORITY_DAYS: i64 = 61;
const MEDIUM_PRIORITY_DAYS: i64 = 31;

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CollectionPriority {
    /// A promised date has passed with its invoices still open.
    BrokenPromise,
    /// More than 60 days overdue.
    High,
    /// More than 30 days overdue.
    Medium,
    Low,
    /// Every overdue invoice has a promised date that is still to come.
    Promised,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverdueCustomer {
    pub party_id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    pub priority: CollectionPriority,
    pub overdue: Decimal,
    pub invoice_count: usize,
    /// Of the oldest invoice.
    pub days_overdue: i64,
    /// Set while an invoice that the promise covers is open.
    pub promised_date: Option<NaiveDate>,
    pub last_reminder_date: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Collections {
    /// Of every amount.
    pub currency: Currency,
    pub receivables: Decimal,
    pub overdue: Decimal,
    /// The part of `overdue` with a promised date that is still to come.
    pub promised: Decimal,
    /// Receivables over the last 90 days' net invoicing, times 90. Absent when either is not positive.
    pub days_sales_outstanding: Option<Decimal>,
    /// By priority, then by overdue amount.
    pub customers: Vec<OverdueCustomer>,
    pub notes: Vec<Note>,
}

pub async fn build_worklist(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Collections> {
    let (today, entity_ids) = (scope.today, scope.list_entity_ids());
    let rates = ClosingRates::load(tx, scope, today).await?;
    let OpenItems { items, mut notes } = load_open_items(tx, scope, DocumentSide::Sales, &rates).await?;
    notes.extend(scope.get_partial_scope_note());
    let promises = load_promises(tx, &entity_ids).await?;
    let reminder_dates = load_last_reminder_dates(tx, &entity_ids).await?;

    let describe = |party_items: &[OpenItem]| {
        let party_id = party_items[0].party_id;
        describe_customer(party_items, promises.get(&party_id), reminder_dates.get(&party_id).copied(), scope)
    };
    let mut customers: Vec<OverdueCustomer> =
        items.chunk_by(|first, second| first.party_id == second.party_id).filter_map(describe).collect();
    customers.sort_by_key(|customer| (customer.priority, Reverse(customer.overdue)));

    let is_promised = |item: &&OpenItem| {
        promises.get(&item.party_id).is_some_and(|promise| promise.covers(item) && promise.promised_date >= today)
    };
    let receivables: Decimal = items.iter().map(|item| item.report_amount).sum();
    let sales = sum_recent_sales(tx, scope, &rates).await?;
    Ok(Collections {
        currency: scope.currency,
        receivables: scope.currency.round(receivables),
        overdue: scope.currency.round(sum_overdue(&items, today)),
        promised: scope.currency.round(items.iter().filter(is_promised).map(|item| item.report_amount).sum()),
        days_sales_outstanding: (sales > Decimal::ZERO && receivables > Decimal::ZERO)
            .then(|| round_decimal(receivables * Decimal::from(SALES_WINDOW_DAYS) / sales, 0)),
        customers,
        notes,
    })
}

/// `items` are one customer's, by due date. Returns `None` when none is overdue.
fn describe_customer(
    items: &[OpenItem],
    promise: Option<&Promise>,
    last_reminder_date: Option<NaiveDate>,
    scope: &ReportScope,
) -> Option<OverdueCustomer> {
    let overdue_items: Vec<&OpenItem> = items.iter().filter(|item| is_overdue(item, scope.today)).collect();
    let oldest = overdue_items.first()?;
    let count_days = |item: &OpenItem| (scope.today - item.due_date).num_days();
    let promise = promise.filter(|promise| promise.covers(oldest));
    let oldest_unpromised = overdue_items.iter().find(|item| promise.is_none_or(|promise| !promise.covers(item)));
    let priority = match oldest_unpromised.map(|item| count_days(item)) {
        _ if promise.is_some_and(|promise| promise.promised_date < scope.today) => CollectionPriority::BrokenPromise,
        Some(HIGH_PRIORITY_DAYS..) => CollectionPriority::High,
        Some(MEDIUM_PRIORITY_DAYS..) => CollectionPriority::Medium,
        Some(_) => CollectionPriority::Low,
        None => CollectionPriority::Promised,
    };
    Some(OverdueCustomer {
        party_id: oldest.party_id,
        entity_id: oldest.entity_id,
        name: oldest.party_name.to_string(),
        priority,
        overdue: scope.currency.round(sum_overdue(items, scope.today)),
        invoice_count: overdue_items.len(),
        days_overdue: count_days(oldest),
        promised_date: promise.map(|promise| promise.promised_date),
        last_reminder_date,
    })
}

async fn load_last_reminder_dates(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, NaiveDate>> {
    let query = sqlx::query!(
        r#"SELECT party_id, max(date) AS "date!" FROM reminders WHERE entity_id = ANY($1) GROUP BY party_id"#,
        entity_ids,
    );
    Ok(query.fetch_all(tx.db()).await?.iter().map(|row| (row.party_id, row.date)).collect())
}

/// Invoices less credit notes, with tax and at today's rate, as the receivables that they are compared with.
async fn sum_recent_sales(tx: &mut ReadTransaction, scope: &ReportScope, rates: &ClosingRates) -> ApiResult<Decimal> {
    let rows = sqlx::query!(
        r#"SELECT entity_id, sum(CASE kind WHEN 'standard' THEN base_total ELSE -base_total END) AS "amount!"
           FROM documents
           WHERE organization_id = $1 AND entity_id = ANY($2) AND side = 'sales' AND date > $3 AND date <= $4
               AND kind <> 'overpayment' AND status NOT IN ('draft', 'void')
           GROUP BY entity_id"#,
        tx.organization_id(),
        &scope.list_entity_ids(),
        scope.today - Days::new(SALES_WINDOW_DAYS),
        scope.today,
    )
    .fetch_all(tx.db())
    .await?;
    let mut sales = Decimal::ZERO;
    for row in rows {
        sales += row.amount * rates.get_rate(&tx.get_entity(row.entity_id)?)?;
    }
    Ok(sales)
}
