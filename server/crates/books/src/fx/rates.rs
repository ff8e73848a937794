//! Entering, importing and deleting rates. Callers hold the organization's lock.

use std::collections::BTreeMap;

use ledgerspan_domain::{
    calendar::{Month, format_date},
    currency::Currency,
    fx::{RateSource, StoredRate},
};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    database::collect_column,
    error::{ApiError, ApiResult},
    http::{AccountingDate, Rate},
    transaction::WriteTransaction,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    freeze::RateFreeze,
    listing::{FxRate, find_manual_rate_id, get_rate},
};

const UPSERT_BATCH_SIZE: usize = 20_000;

/// One `base` buys `rate` of `quote`.
#[derive(Deserialize, ToSchema)]
pub struct NewFxRate {
    pub date: AccountingDate,
    pub base: Currency,
    pub quote: Currency,
    pub rate: Rate,
}

/// The three counts sum to the number of rates given.
#[derive(Debug, PartialEq)]
pub struct UpsertOutcome {
    pub written_count: usize,
    /// Already stored with the same value, or repeated in the input.
    pub unchanged_count: usize,
    /// Left out because a closed month depends on the stored rates.
    pub frozen_count: usize,
}

/// Inserts or corrects `rates`; of two with the same pair, date and source, the later wins. The caller records the
/// audit event.
pub async fn upsert_rates(tx: &mut WriteTransaction, rates: &[StoredRate]) -> ApiResult<UpsertOutcome> {
    if rates.iter().any(|rate| rate.base == rate.quote) {
        return Err(ApiError::invalid_field("quote", "Choose two different currencies."));
    }
    let writable = RateFreeze::load(tx).await?.select_writable(rates);
    let distinct: BTreeMap<_, _> =
        writable.iter().map(|rate| ((rate.date, rate.base, rate.quote, rate.source), *rate)).collect();
    let mut written_count = 0;
    for batch in Vec::from_iter(distinct.into_values()).chunks(UPSERT_BATCH_SIZE) {
        written_count += write_rates(tx, batch).await?;
    }
    Ok(UpsertOutcome {
        written_count,
        unchanged_count: writable.len() - written_count,
        frozen_count: rates.len() - writable.len(),
    })
}

/// Stores a manual rate, replacing the date's manual rate for the pair in either direction.
pub async fn save_manual_rate(tx: &mut WriteTransaction, input: &NewFxRate) -> ApiResult<FxRate> {
    let NewFxRate { base, quote, .. } = *input;
    let date = *input.date;
    if let Some(inverse_id) = find_manual_rate_id(tx, quote, base, date).await? {
        delete_rate(tx, inverse_id).await?;
    }
    let before = match find_manual_rate_id(tx, base, quote, date).await? {
        Some(id) => Some(get_rate(tx, id).await?),
        None => None,
    };
    let outcome =
        upsert_rates(tx, &[StoredRate { date, base, quote, rate: *input.rate, source: RateSource::Manual }]).await?;
    if outcome.frozen_count > 0 {
        return Err(build_frozen_error(Month::containing(date)));
    }

    let id = find_manual_rate_id(tx, base, quote, date).await?.ok_or_else(ApiError::not_found)?;
    let rate = get_rate(tx, id).await?;
    let event = match &before {
        Some(before) => build_event(AuditAction::Update, &rate).with_before(before),
        None => build_event(AuditAction::Create, &rate),
    };
    tx.record_event(event.with_after(&rate));
    Ok(rate)
}

pub async fn delete_rate(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let rate = get_rate(tx, id).await?;
    if rate.is_frozen {
        return Err(build_frozen_error(Month::containing(rate.date)));
    }
    sqlx::query!("DELETE FROM fx_rates WHERE id = $1", id).execute(tx.db()).await?;
    tx.record_event(build_event(AuditAction::Delete, &rate).with_before(&rate));
    Ok(())
}

fn build_event(action: AuditAction, rate: &FxRate) -> NewEvent {
    let label = format!("{} to {} on {}", rate.base, rate.quote, format_date(rate.date));
    NewEvent::new(action, RecordType::FxRate, rate.id, label)
}

fn build_frozen_error(month: Month) -> ApiError {
    let message = format!("{} is closed, so its rates are frozen. Reopen it to change them.", month.format_name());
    ApiError::conflict("period_closed", &message).with_field_error("date", message)
}

async fn write_rates(tx: &mut WriteTransaction, rates: &[StoredRate]) -> sqlx::Result<usize> {
    let result = sqlx::query!(
        "WITH pairs AS (
             INSERT INTO fx_pairs (organization_id, base, quote)
             SELECT DISTINCT $1::uuid, * FROM unnest($3::text[], $4::text[]) ON CONFLICT DO NOTHING
         )
         INSERT INTO fx_rates (organization_id, id, base, quote, date, source, rate)
         SELECT $1, * FROM unnest($2::uuid[], $3, $4, $5::date[], $6::text[], $7::numeric[])
         ON CONFLICT (organization_id, base, quote, date, source)
         DO UPDATE SET rate = excluded.rate, version = fx_rates.version + 1 WHERE fx_rates.rate <> excluded.rate",
        tx.organization_id(),
        &collect_column(rates, |_| Uuid::now_v7()),
        collect_column(rates, |rate| rate.base.code()) as _,
        collect_column(rates, |rate| rate.quote.code()) as _,
        &collect_column(rates, |rate| rate.date),
        collect_column(rates, |rate| rate.source) as _,
        &collect_column(rates, |rate| rate.rate.normalize()),
    )
    .execute(tx.db())
    .await?;
    Ok(result.rows_affected() as usize)
}
