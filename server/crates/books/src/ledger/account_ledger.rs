//! One account's lines in date order with a running balance. Balances are debits less credits in the base currency.

use chrono::{Datelike, Days, NaiveDate};
use ledgerspan_domain::{
    account::SystemRole,
    calendar::{DateRange, Month, SUPPORTED_YEARS, get_fiscal_year_start},
    currency::Currency,
};
use ledgerspan_platform::{
    access::{Entity, Permission},
    database::force_custom_plans,
    error::{ApiError, ApiResult},
    http::{AccountingDate, RecordReference},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    Dimensions, EntrySource, EntryStatus, format_entry_number,
    ledger_queries::{self, LedgerRow},
    line::References,
};
use crate::accounts::{Account, get_account};

/// A dimension value's ID, or `unassigned` for lines that have none. The nil UUID stands for the latter.
#[derive(Clone, Copy, Deserialize)]
#[serde(try_from = "String")]
pub struct DimensionFilter(pub Uuid);

impl TryFrom<String> for DimensionFilter {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let id = if text == "unassigned" { Ok(Uuid::nil()) } else { text.parse() };
        id.map(Self).map_err(|_| "a dimension filter must be an ID or unassigned")
    }
}

/// Each dimension takes a value's ID or `unassigned`.
#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct LedgerFilter {
    #[param(value_type = Option<String>)]
    pub from: Option<AccountingDate>,
    #[param(value_type = Option<String>)]
    pub to: Option<AccountingDate>,
    #[param(value_type = Option<String>)]
    pub customer_id: Option<DimensionFilter>,
    #[param(value_type = Option<String>)]
    pub job_id: Option<DimensionFilter>,
    #[param(value_type = Option<String>)]
    pub product_id: Option<DimensionFilter>,
    #[param(value_type = Option<String>)]
    pub class_id: Option<DimensionFilter>,
}

/// The sort key of a line.
#[derive(Clone, Copy, Debug, PartialEq, PartialOrd, Serialize, Deserialize)]
pub struct LedgerPosition {
    pub(super) date: NaiveDate,
    pub(super) entry_number: i64,
    pub(super) line_number: i32,
}

impl LedgerPosition {
    fn before_day(date: NaiveDate) -> Self {
        Self { date, entry_number: 0, line_number: 0 }
    }
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerTotals {
    /// For an income or expense account, counted from the start of the fiscal year.
    pub opening_balance: Decimal,
    pub debit: Decimal,
    pub credit: Decimal,
    pub closing_balance: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerLine {
    pub id: Uuid,
    /// Absent on a monthly labor total, which stands for several entries.
    pub entry_id: Option<Uuid>,
    /// As in `JE-0042`.
    pub entry_label: Option<String>,
    pub entry_status: EntryStatus,
    pub source: EntrySource,
    pub reference: Option<String>,
    pub date: NaiveDate,
    /// The line's memo, or else the entry's.
    pub memo: Option<String>,
    /// In the base currency.
    pub debit: Decimal,
    pub credit: Decimal,
    pub balance: Decimal,
    pub currency: Currency,
    /// In `currency`; positive for a debit and negative for a credit.
    pub amount: Decimal,
    pub is_prior_rate: bool,
    pub customer: Option<RecordReference>,
    pub job: Option<RecordReference>,
    pub product: Option<RecordReference>,
    pub class: Option<RecordReference>,
    #[serde(skip)]
    pub position: LedgerPosition,
}

/// An authorized query. A page and an export both call `fetch_lines`; an export repeats it from the last position.
pub struct AccountLedger {
    pub account: Account,
    pub entity: Entity,
    pub totals: LedgerTotals,
    /// Whether lines are replaced by totals by job and month, because they would disclose cost rates.
    pub is_summarized: bool,
    query: LedgerQuery,
}

pub(super) struct LedgerQuery {
    pub account_id: Uuid,
    pub range: DateRange,
    pub dimensions: Dimensions,
}

impl AccountLedger {
    pub async fn open(tx: &mut ReadTransaction, account_id: Uuid, filter: &LedgerFilter) -> ApiResult<Self> {
        let account = get_account(tx, account_id).await?;
        let entity = tx.get_entity(account.entity_id)?;
        let is_summarized = matches!(account.system_role, Some(SystemRole::JobLabor | SystemRole::LaborAbsorbed))
            && !tx.access().has_permission(Permission::CostRatesView);
        let query = build_query(account_id, filter, is_summarized)?;
        if query.dimensions != Dimensions::default() {
            // A generic plan would test all four dimensions on every line.
            force_custom_plans(tx.db()).await?;
        }

        let DateRange { from, to } = query.range;
        let balance_start = if account.account_type.is_profit_and_loss() {
            get_fiscal_year_start(from, entity.fiscal_start_month)
        } else {
            get_year_start(*SUPPORTED_YEARS.start())
        };
        let (start, end) = (LedgerPosition::before_day(from), LedgerPosition::before_day(to + Days::new(1)));
        let opening_balance = ledger_queries::sum_through(tx, &query, balance_start, start).await?.get_balance();
        let turnover = ledger_queries::sum_through(tx, &query, from, end).await?;
        let round = |amount| entity.base_currency.round(amount);
        let totals = LedgerTotals {
            opening_balance: round(opening_balance),
            debit: round(turnover.debit),
            credit: round(turnover.credit),
            closing_balance: round(opening_balance + turnover.get_balance()),
        };
        Ok(Self { account, entity, totals, is_summarized, query })
    }

    /// Up to `limit` lines that follow `after`. The cost does not grow with the depth of `after`.
    pub async fn fetch_lines(
        &self,
        tx: &mut ReadTransaction,
        after: Option<LedgerPosition>,
        limit: i64,
    ) -> ApiResult<Vec<LedgerLine>> {
        let after = after.filter(|position| self.query.range.contains(position.date));
        let start = after.unwrap_or(LedgerPosition::before_day(self.query.range.from));
        let mut balance = self.totals.opening_balance;
        let rows = if self.is_summarized {
            let mut rows = ledger_queries::list_monthly_job_totals(tx, &self.query).await?;
            let skipped_count = rows.partition_point(|row| row.get_position() <= start);
            balance += rows.drain(..skipped_count).map(|row| row.base_amount).sum::<Decimal>();
            rows.truncate(limit as usize);
            rows
        } else {
            if after.is_some() {
                balance +=
                    ledger_queries::sum_through(tx, &self.query, self.query.range.from, start).await?.get_balance();
            }
            // After some filtered pages, a connection prefers a generic plan that is 100 times slower.
            force_custom_plans(tx.db()).await?;
            ledger_queries::list_lines(tx, &self.query, start, limit).await?
        };

        let ids = rows.iter().flat_map(|row| [row.customer_id, row.job_id, row.product_id, row.class_id]).flatten();
        let references = References::load(tx, ids).await?;
        let lines = rows.into_iter().map(|row| {
            balance += row.base_amount;
            describe_row(row, balance, self.entity.base_currency, &references)
        });
        Ok(lines.collect())
    }
}

fn get_year_start(year: i32) -> NaiveDate {
    NaiveDate::default().with_year(year).unwrap_or_default()
}

fn build_query(account_id: Uuid, filter: &LedgerFilter, is_summarized: bool) -> ApiResult<LedgerQuery> {
    let from = filter.from.map_or(get_year_start(*SUPPORTED_YEARS.start()), NaiveDate::from);
    let to = filter.to.map_or(get_year_start(SUPPORTED_YEARS.end() + 1), NaiveDate::from);
    if from > to {
        return Err(ApiError::invalid_field("to", "Choose an end date on or after the start date."));
    }
    let range = if is_summarized {
        // Whole months only: the difference between two days' totals would be one person's cost.
        DateRange { from: Month::containing(from).first_day(), to: Month::containing(to).last_day() }
    } else {
        DateRange { from, to }
    };
    let dimensions = Dimensions {
        customer_id: filter.customer_id.map(|filter| filter.0),
        job_id: filter.job_id.map(|filter| filter.0),
        product_id: filter.product_id.map(|filter| filter.0),
        class_id: filter.class_id.map(|filter| filter.0),
    };
    Ok(LedgerQuery { account_id, range, dimensions })
}

fn describe_row(row: LedgerRow, balance: Decimal, base_currency: Currency, references: &References) -> LedgerLine {
    let currency = row.currency.unwrap_or(base_currency);
    LedgerLine {
        position: row.get_position(),
        id: row.id,
        entry_id: row.entry_id,
        entry_label: row.entry_id.map(|_| format_entry_number(row.entry_number)),
        entry_status: row.status,
        source: row.source,
        reference: row.reference,
        date: row.date,
        memo: row.memo,
        debit: base_currency.round(row.base_amount.max(Decimal::ZERO)),
        credit: base_currency.round((-row.base_amount).max(Decimal::ZERO)),
        balance: base_currency.round(balance),
        currency,
        amount: currency.round(row.amount),
        is_prior_rate: row.fx_rate_date.is_some_and(|date| date < row.date),
        customer: references.find(row.customer_id),
        job: references.find(row.job_id),
        product: references.find(row.product_id),
        class: references.find(row.class_id),
    }
}
