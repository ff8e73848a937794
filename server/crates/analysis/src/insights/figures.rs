//! Each income and expense line's amount, base amount and trend, read through the same code as Profit & Loss.

use ledgerspan_books::fx::load_rate_table;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    fx::RateTable,
    insight::calculate_income_effect,
    report_period::is_month_end,
    translation::Translator,
};
use ledgerspan_financials::statements::{Line, Selection, list_translation_notes, load_books, load_lines};
use ledgerspan_platform::{access::Permission, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Note, NoteKind, ReportScope};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    budget::{Budgets, load_budgets, prorate_budget},
    model::InsightTrendPoint,
    period::{InsightBasis, InsightPeriod},
};

pub struct Figures<'a> {
    pub scope: &'a ReportScope,
    pub period: InsightPeriod,
    pub lines: Vec<Line>,
    /// Covers the compared ranges.
    pub rate_table: RateTable,
    /// Present against the budget.
    pub budgets: Option<Budgets>,
    pub notes: Vec<Note>,
    /// Each month with its debits less credits by line index, ending with the period.
    months: Vec<(Month, Vec<Decimal>)>,
    prior_amounts: Option<Vec<Decimal>>,
    labor_absorbed_ids: Vec<Uuid>,
    /// The accounts that are no insights for this member and period.
    hidden_ids: Vec<Uuid>,
}

/// Positive on the account's normal side.
#[derive(Clone, Copy)]
pub struct LineChange {
    pub line_index: usize,
    pub amount: Decimal,
    pub base_amount: Decimal,
    pub change: Decimal,
    pub income_effect: Decimal,
}

pub async fn load_figures<'a>(
    tx: &mut ReadTransaction,
    scope: &'a ReportScope,
    period: InsightPeriod,
    trend_month_count: i32,
) -> ApiResult<Figures<'a>> {
    let trend_ranges = period.list_trend_ranges(trend_month_count);
    let lines = load_lines(tx, scope).await?;
    let selection = Selection::for_income(&lines, trend_ranges.iter().copied().chain(period.prior_range).collect());
    let books = load_books(tx, scope, lines, &[selection]).await?;

    let mut translator = books.create_translator();
    let mut months = Vec::new();
    for range in &trend_ranges {
        months.push((Month::containing(range.to), books.sum_income(&mut translator, *range)?));
    }
    let prior_amounts = period.prior_range.map(|range| books.sum_income(&mut translator, range)).transpose()?;
    let rate_notes =
        list_translation_notes(scope, &translator).into_iter().filter(|note| note.kind == NoteKind::PriorRate);
    let mut notes: Vec<Note> = scope.get_partial_scope_note().into_iter().chain(rate_notes).collect();

    let rate_range =
        DateRange { from: period.prior_range.unwrap_or(trend_ranges[0]).from, to: period.month.last_day() };
    let currencies: Vec<_> = scope.entities.iter().map(|entity| entity.base_currency).chain([scope.currency]).collect();
    let rate_table = load_rate_table(tx, &currencies, rate_range).await?;
    let mut budgets = None;
    if period.basis == InsightBasis::Budget {
        let mut translator = Translator::new(&rate_table, scope.currency);
        let loaded = load_budgets(tx, scope, &books.lines, rate_range, &mut translator).await?;
        notes.extend(loaded.describe_missing_entities(scope, period.month));
        budgets = Some(loaded);
    }
    let labor_absorbed_ids = list_role_account_ids(tx, scope, &["labor_absorbed"]).await?;
    // Without the permission, time postings count by whole months, which cannot be compared with a part of one.
    let mut hidden_ids = Vec::new();
    if !is_month_end(period.range.to) && !tx.access().has_permission(Permission::CostRatesView) {
        hidden_ids = list_role_account_ids(tx, scope, &["job_labor", "labor_absorbed"]).await?;
    }
    Ok(Figures {
        scope,
        period,
        lines: books.lines,
        rate_table,
        budgets,
        notes,
        months,
        prior_amounts,
        labor_absorbed_ids,
        hidden_ids,
    })
}

async fn list_role_account_ids(tx: &mut ReadTransaction, scope: &ReportScope, roles: &[&str]) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM accounts WHERE entity_id = ANY($1) AND system_role = ANY($2)",
        &scope.list_entity_ids(),
        roles as _,
    );
    Ok(query.fetch_all(tx.db()).await?)
}

impl Figures<'_> {
    /// False against the budget when there is none, so that not every account counts as over budget.
    pub fn has_base(&self) -> bool {
        self.budgets.as_ref().is_none_or(|budgets| budgets.covers_month(self.period.month))
    }

    /// Whether the books have income or expenses in the month before both compared months.
    pub fn has_earlier_books(&self) -> bool {
        let earlier_month = self.period.month.add_months(-2);
        self.months.iter().any(|(month, amounts)| *month == earlier_month && !amounts.iter().all(Decimal::is_zero))
    }

    pub fn is_labor_absorbed(&self, line: &Line) -> bool {
        line.accounts.iter().all(|account| self.labor_absorbed_ids.contains(&account.account_id))
    }

    pub fn list_changes(&self) -> impl Iterator<Item = LineChange> {
        let indexes = (0..self.lines.len()).filter(|index| self.is_explained(&self.lines[*index]));
        indexes.map(|line_index| self.get_change(line_index))
    }

    /// A line that the consolidation calculates has no account to explain.
    fn is_explained(&self, line: &Line) -> bool {
        let is_hidden = line.accounts.iter().any(|account| self.hidden_ids.contains(&account.account_id));
        line.account_type.is_profit_and_loss() && !line.accounts.is_empty() && !is_hidden
    }

    fn get_change(&self, line_index: usize) -> LineChange {
        let currency = self.scope.currency;
        let amount = self.get_amount(&self.months[self.months.len() - 1].1, line_index);
        let base_amount = match &self.prior_amounts {
            Some(amounts) => self.get_amount(amounts, line_index),
            None => currency.round(prorate_budget(self.get_month_budget(line_index), self.period.range)),
        };
        let change = currency.round(amount - base_amount);
        let income_effect = currency.round(calculate_income_effect(self.lines[line_index].account_type, change));
        LineChange { line_index, amount, base_amount, change, income_effect }
    }

    pub fn get_month_budget(&self, line_index: usize) -> Decimal {
        self.find_budget(line_index, self.period.month).unwrap_or_default()
    }

    pub fn list_trend(&self, line_index: usize) -> Vec<InsightTrendPoint> {
        let build_point = |(month, amounts): &(Month, Vec<Decimal>)| InsightTrendPoint {
            month: *month,
            amount: self.get_amount(amounts, line_index),
            budget: self.find_budget(line_index, *month),
        };
        self.months.iter().map(build_point).collect()
    }

    fn find_budget(&self, line_index: usize, month: Month) -> Option<Decimal> {
        self.budgets.as_ref()?.find_amount(line_index, month)
    }

    fn get_amount(&self, amounts: &[Decimal], line_index: usize) -> Decimal {
        self.scope.currency.round(self.lines[line_index].account_type.to_normal_balance(amounts[line_index]))
    }
}
