//! Reading the rate table for its screens.

use chrono::NaiveDate;
use ledgerspan_domain::{calendar::DateRange, currency::Currency, fx::RateSource};
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    http::{AccountingDate, PageQuery, define_page, split_page},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{RateQuote, freeze::RateFreeze, load_rate_table};

const MAX_HISTORY_DAY_COUNT: i64 = 3_660;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FxRateAction {
    /// Enter a manual rate for the same pair and date.
    Edit,
    Delete,
}

/// One `base` buys `rate` of `quote`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FxRate {
    pub id: Uuid,
    pub date: NaiveDate,
    pub base: Currency,
    pub quote: Currency,
    pub rate: Decimal,
    pub source: RateSource,
    /// Whether this is a fetched rate that a manual one of the same date replaces.
    pub is_overridden: bool,
    /// Whether a closed month depends on it.
    pub is_frozen: bool,
    pub version: i32,
    pub allowed_actions: Vec<FxRateAction>,
}

define_page!(FxRatePage, FxRate);

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RateFilter {
    #[param(value_type = Option<String>)]
    pub base: Option<Currency>,
    #[param(value_type = Option<String>)]
    pub quote: Option<Currency>,
    #[param(value_type = Option<String>)]
    pub from: Option<AccountingDate>,
    #[param(value_type = Option<String>)]
    pub to: Option<AccountingDate>,
    #[param(inline)]
    pub source: Option<RateSource>,
}

/// A stored pair with its latest rate.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrencyPair {
    pub base: Currency,
    pub quote: Currency,
    pub date: NaiveDate,
    pub rate: Decimal,
    pub source: RateSource,
    /// The rate of the latest earlier date.
    pub previous_rate: Option<Decimal>,
}

pub async fn list_rates(tx: &mut ReadTransaction, filter: &RateFilter, page: &PageQuery) -> ApiResult<FxRatePage> {
    let before: Option<(NaiveDate, Uuid)> = page.decode_cursor()?;
    let (before_date, before_id) = before.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id FROM fx_rates
         WHERE organization_id = $1 AND ($2::text IS NULL OR base = $2) AND ($3::text IS NULL OR quote = $3)
             AND ($4::text IS NULL OR source = $4)
             AND date BETWEEN coalesce($5::date, '-infinity') AND least($6::date, $7::date, 'infinity')
             AND ($7 IS NULL OR (date, id) < ($7, $8))
         ORDER BY date DESC, id DESC LIMIT $9",
        tx.organization_id(),
        filter.base as _,
        filter.quote as _,
        filter.source as _,
        filter.from.as_deref(),
        filter.to.as_deref(),
        before_date,
        before_id,
        page.get_fetch_limit(),
    )
    .fetch_all(tx.db())
    .await?;
    let (items, next_cursor) = split_page(load_rates(tx, &ids).await?, page, |rate| (rate.date, rate.id))?;
    Ok(FxRatePage { items, next_cursor })
}

pub async fn get_rate(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<FxRate> {
    load_rates(tx, &[id]).await?.pop().ok_or_else(ApiError::not_found)
}

async fn load_rates(tx: &mut ReadTransaction, ids: &[Uuid]) -> ApiResult<Vec<FxRate>> {
    let rows = sqlx::query!(
        r#"SELECT id, date, base AS "base: Currency", quote AS "quote: Currency", rate, source AS "source: RateSource",
                  version, source = 'fetched' AND EXISTS (
                      SELECT FROM fx_rates manual
                      WHERE manual.organization_id = $1 AND manual.date = fx_rates.date AND manual.source = 'manual'
                          AND (manual.base, manual.quote) IN ((fx_rates.base, fx_rates.quote), (fx_rates.quote, fx_rates.base))
                  ) AS "is_overridden!"
           FROM fx_rates WHERE organization_id = $1 AND id = ANY($2) ORDER BY date DESC, id DESC"#,
        tx.organization_id(),
        ids,
    )
    .fetch_all(tx.db())
    .await?;
    let freeze = RateFreeze::load(tx).await?;
    let can_edit = tx.access().has_permission(Permission::CurrenciesEdit);
    let rates = rows.into_iter().map(|row| {
        let is_frozen = freeze.is_frozen(row.base, row.quote, row.date);
        FxRate {
            id: row.id,
            date: row.date,
            base: row.base,
            quote: row.quote,
            rate: row.rate,
            source: row.source,
            is_overridden: row.is_overridden,
            is_frozen,
            version: row.version,
            allowed_actions: if can_edit && !is_frozen {
                vec![FxRateAction::Edit, FxRateAction::Delete]
            } else {
                Vec::new()
            },
        }
    });
    Ok(rates.collect())
}

pub async fn find_manual_rate_id(
    tx: &mut ReadTransaction,
    base: Currency,
    quote: Currency,
    date: NaiveDate,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM fx_rates WHERE organization_id = $1 AND base = $2 AND quote = $3 AND date = $4 AND source = 'manual'",
        tx.organization_id(),
        base.code(),
        quote.code(),
        date,
    )
    .fetch_optional(tx.db())
    .await
}

pub async fn list_pairs(tx: &mut ReadTransaction) -> sqlx::Result<Vec<CurrencyPair>> {
    sqlx::query_as!(
        CurrencyPair,
        r#"SELECT pair.base AS "base: Currency", pair.quote AS "quote: Currency", latest.date, latest.rate,
                  latest.source AS "source: RateSource",
                  (SELECT rate FROM fx_rates
                   WHERE organization_id = $1 AND base = pair.base AND quote = pair.quote AND date < latest.date
                   ORDER BY date DESC, source DESC LIMIT 1) AS previous_rate
           FROM fx_pairs pair CROSS JOIN LATERAL (
               SELECT date, rate, source FROM fx_rates WHERE organization_id = $1 AND base = pair.base AND quote = pair.quote
               ORDER BY date DESC, source DESC LIMIT 1
           ) latest
           WHERE pair.organization_id = $1 ORDER BY pair.base, pair.quote"#,
        tx.organization_id(),
    )
    .fetch_all(tx.db())
    .await
}

/// The rate in effect on each day of `range` that has one of its own, oldest first.
pub async fn list_history(
    tx: &mut ReadTransaction,
    base: Currency,
    quote: Currency,
    range: DateRange,
) -> ApiResult<Vec<RateQuote>> {
    if !(0..=MAX_HISTORY_DAY_COUNT).contains(&(range.to - range.from).num_days()) {
        return Err(ApiError::invalid_field("to", "Choose an end date up to 10 years after the start date."));
    }
    let table = load_rate_table(tx, &[base, quote], range).await?;
    let dates = range.from.iter_days().take_while(|date| *date <= range.to);
    let rates = dates.filter_map(|date| table.find_rate(base, quote, date)).filter(|found| !found.is_prior);
    Ok(rates.map(|found| RateQuote::new(base, quote, found)).collect())
}
