//! Selects and ranks the lines that are insights.

use std::cmp::Reverse;

use ledgerspan_books::fx::require_rate;
use ledgerspan_domain::{account::AccountType, fx::convert_amount, insight::is_significant};
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    http::{PageQuery, split_page},
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;

use super::{
    analysis::analyze_changes,
    explanations::list_explanations,
    figures::{Figures, LineChange, load_figures},
    model::{Insight, InsightDetail, InsightPage, InsightTotal},
    period::InsightPeriod,
    settings::get_settings,
};

pub const LIST_TREND_MONTH_COUNT: i32 = 6;
const DETAIL_TREND_MONTH_COUNT: i32 = 12;

pub struct Ranking {
    /// The largest change first.
    pub changes: Vec<LineChange>,
    pub minimum_amount: Option<Decimal>,
}

impl Ranking {
    pub fn sum_effects(&self, figures: &Figures, is_favorable: bool) -> InsightTotal {
        let effects = self.changes.iter().map(|change| change.income_effect);
        let effects: Vec<Decimal> = effects.filter(|effect| effect.is_sign_positive() == is_favorable).collect();
        InsightTotal { count: effects.len(), effect: figures.scope.currency.round(effects.iter().sum()) }
    }
}

pub async fn rank_changes(tx: &mut ReadTransaction, figures: &Figures<'_>) -> ApiResult<Ranking> {
    let exceeds = |change: &LineChange, minimum| is_significant(change.amount, change.base_amount, minimum);
    let mut changes: Vec<LineChange> =
        figures.list_changes().filter(|change| figures.has_base() && exceeds(change, Decimal::ZERO)).collect();
    // Books without a change need no rate for the minimum.
    if changes.is_empty() {
        return Ok(Ranking { changes, minimum_amount: None });
    }
    let settings = get_settings(tx).await?;
    let currency = figures.scope.currency;
    let rate = require_rate(tx, settings.currency, currency, figures.period.range.to).await?.rate;
    let minimum_amount = convert_amount(settings.minimum_amount, rate, currency);
    changes.retain(|change| exceeds(change, minimum_amount));
    changes.sort_by_key(|change| (Reverse(change.change.abs()), change.line_index));
    Ok(Ranking { changes, minimum_amount: Some(minimum_amount) })
}

pub async fn build_insights(
    tx: &mut ReadTransaction,
    figures: &Figures<'_>,
    changes: &[LineChange],
) -> ApiResult<Vec<Insight>> {
    let explanations = list_explanations(tx, &figures.scope.list_entity_ids(), figures.period.month).await?;
    let analyses = analyze_changes(tx, figures, changes).await?;
    Ok(analyses.iter().map(|analysis| analysis.build_insight(&explanations)).collect())
}

pub async fn list_insights(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    period: InsightPeriod,
    page: &PageQuery,
) -> ApiResult<InsightPage> {
    let cursor: Option<(Decimal, usize)> = page.decode_cursor()?;
    let figures = load_figures(tx, scope, period, LIST_TREND_MONTH_COUNT).await?;
    let ranking = rank_changes(tx, &figures).await?;
    let get_sort_key = |change: &LineChange| (-change.change.abs(), change.line_index);
    let remaining = ranking.changes.iter().filter(|change| cursor.is_none_or(|cursor| get_sort_key(change) > cursor));
    let (changes, next_cursor) = split_page(remaining.copied().collect(), page, get_sort_key)?;
    Ok(InsightPage {
        items: build_insights(tx, &figures, &changes).await?,
        next_cursor,
        currency: scope.currency,
        period,
        minimum_amount: ranking.minimum_amount,
        has_base: figures.has_base(),
        favorable: ranking.sum_effects(&figures, true),
        unfavorable: ranking.sum_effects(&figures, false),
        notes: figures.notes,
    })
}

/// Also answers for a line below the thresholds, so that a link keeps working after the books change.
pub async fn get_insight(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    period: InsightPeriod,
    line_key: &str,
) -> ApiResult<InsightDetail> {
    let figures = load_figures(tx, scope, period, DETAIL_TREND_MONTH_COUNT).await?;
    let change = (figures.list_changes())
        .find(|change| figures.lines[change.line_index].get_key() == line_key)
        .ok_or_else(ApiError::not_found)?;
    let explanations = list_explanations(tx, &scope.list_entity_ids(), period.month).await?;
    let analysis = analyze_changes(tx, &figures, &[change]).await?.remove(0);
    Ok(InsightDetail {
        currency: scope.currency,
        period,
        insight: analysis.build_insight(&explanations),
        is_income: figures.lines[change.line_index].account_type == AccountType::Income,
        accounts: analysis.list_accounts(),
        contributors: analysis.list_contributors(),
        transactions: analysis.list_transactions(tx.access().has_permission(Permission::JournalsView)),
        notes: figures.notes,
    })
}
