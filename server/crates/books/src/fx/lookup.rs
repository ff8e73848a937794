//! Loading stored rates into the domain's `RateTable`.

use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::DateRange,
    currency::Currency,
    fx::{RateSource, RateTable, ResolvedRate, StoredRate, round_rate},
    translation::MissingRate,
};
use ledgerspan_platform::{
    bulk_decimal::BulkDecimal, database::collect_column, error::ApiResult, transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

/// One `base` buys `rate` of `quote`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RateQuote {
    pub base: Currency,
    pub quote: Currency,
    /// Rounded to 10 decimals.
    pub rate: Decimal,
    /// The date of the stored rate.
    pub date: NaiveDate,
    /// Whether `date` is before the requested date.
    pub is_prior: bool,
    pub source: RateSource,
    /// The intermediate currency of a cross rate.
    pub via: Option<Currency>,
}

impl RateQuote {
    pub fn new(base: Currency, quote: Currency, found: ResolvedRate) -> Self {
        let ResolvedRate { rate, date, is_prior, source, via } = found;
        Self { base, quote, rate: round_rate(rate), date, is_prior, source, via }
    }
}

/// A table that answers for any two of `currencies` on any day of `range`. For a monthly average, `range` must
/// cover the whole month.
pub async fn load_rate_table(
    tx: &mut ReadTransaction,
    currencies: &[Currency],
    range: DateRange,
) -> ApiResult<RateTable> {
    if currencies.iter().all(|currency| *currency == currencies[0]) {
        return Ok(RateTable::default());
    }
    // A pair matters if it joins two of the currencies, or if its other side could be the middle of a cross rate.
    // Arrays decode several times faster than a row for each day.
    let pairs = sqlx::query!(
        r#"WITH pairs AS (
               SELECT base, quote, other, count(*) OVER (PARTITION BY other) AS link_count
               FROM fx_pairs, LATERAL (SELECT CASE WHEN base = ANY($2) THEN quote ELSE base END AS other) side
               WHERE organization_id = $1 AND (base = ANY($2) OR quote = ANY($2))
           )
           SELECT pair.base AS "base!: Currency", pair.quote AS "quote!: Currency", dates AS "dates!: Vec<NaiveDate>",
                  rates AS "rates!: Vec<BulkDecimal>", manual_flags AS "manual_flags!: Vec<bool>"
           FROM pairs pair JOIN LATERAL (
               SELECT array_agg(date) AS dates, array_agg(rate) AS rates, array_agg(source = 'manual') AS manual_flags
               FROM fx_rates
               WHERE organization_id = $1 AND base = pair.base AND quote = pair.quote AND date <= $4 AND date >= (
                   SELECT coalesce(max(date), $3) FROM fx_rates
                   WHERE organization_id = $1 AND base = pair.base AND quote = pair.quote AND date <= $3
               )
           ) series ON dates IS NOT NULL
           WHERE pair.other = ANY($2) OR pair.link_count > 1"#,
        tx.organization_id(),
        collect_column(currencies, |currency| currency.code()) as _,
        range.from,
        range.to,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(RateTable::new(pairs.into_iter().flat_map(|pair| {
        let (base, quote) = (pair.base, pair.quote);
        let days = pair.dates.into_iter().zip(pair.rates).zip(pair.manual_flags);
        days.map(move |((date, BulkDecimal(rate)), is_manual)| {
            let source = if is_manual { RateSource::Manual } else { RateSource::Fetched };
            StoredRate { date, base, quote, rate, source }
        })
    })))
}

/// The unrounded units of `quote` that one `base` buys on `date`.
pub async fn find_rate(
    tx: &mut ReadTransaction,
    base: Currency,
    quote: Currency,
    date: NaiveDate,
) -> ApiResult<Option<ResolvedRate>> {
    Ok(load_rate_table(tx, &[base, quote], DateRange { from: date, to: date }).await?.find_rate(base, quote, date))
}

/// Like `find_rate`, but refuses the request when there is no rate.
pub async fn require_rate(
    tx: &mut ReadTransaction,
    base: Currency,
    quote: Currency,
    date: NaiveDate,
) -> ApiResult<ResolvedRate> {
    find_rate(tx, base, quote, date).await?.ok_or_else(|| MissingRate { base, quote, date }.into())
}
