//! The yearly total, in USD, from which a payee is reportable.

use std::collections::BTreeMap;

use ledgerspan_domain::{calendar::SUPPORTED_YEARS, currency::Currency};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::Amount,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// Every year through this one has `EARLY_AMOUNT`.
const LAST_EARLY_YEAR: i32 = 2025;
const EARLY_AMOUNT: Decimal = dec!(600);
const PUBLISHED_AMOUNTS: [(i32, Decimal); 1] = [(2026, dec!(2000))];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Form1099Threshold {
    pub year: i32,
    pub amount: Decimal,
    /// False when the year has no figure yet, and shows the last one.
    pub is_confirmed: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct NewForm1099Threshold {
    pub year: i32,
    pub amount: Amount,
}

pub fn check_year(year: i32) -> ApiResult<()> {
    if SUPPORTED_YEARS.contains(&year) {
        return Ok(());
    }
    let message = format!("Enter a year from {} to {}.", SUPPORTED_YEARS.start(), SUPPORTED_YEARS.end());
    Err(ApiError::invalid_field("year", message))
}

pub async fn get_threshold(tx: &mut ReadTransaction, year: i32) -> ApiResult<Form1099Threshold> {
    let query =
        sqlx::query!("SELECT year, amount FROM form_1099_thresholds WHERE organization_id = $1", tx.organization_id());
    let mut amounts = BTreeMap::from(PUBLISHED_AMOUNTS);
    amounts.extend(query.fetch_all(tx.db()).await?.iter().map(|row| (row.year, row.amount)));
    if year <= LAST_EARLY_YEAR {
        amounts.entry(year).or_insert(EARLY_AMOUNT);
    }
    let amount = amounts.range(..=year).next_back().map_or(EARLY_AMOUNT, |(_, amount)| *amount);
    Ok(Form1099Threshold { year, amount: Currency::USD.round(amount), is_confirmed: amounts.contains_key(&year) })
}

pub async fn save_threshold(tx: &mut WriteTransaction, input: &NewForm1099Threshold) -> ApiResult<Form1099Threshold> {
    check_year(input.year)?;
    if *input.amount <= Decimal::ZERO || !Currency::USD.can_represent(*input.amount) {
        return Err(ApiError::invalid_field("amount", "Enter a USD amount above zero."));
    }
    let before = get_threshold(tx, input.year).await?;
    let query = sqlx::query_scalar!(
        "INSERT INTO form_1099_thresholds (id, organization_id, year, amount) VALUES ($1, $2, $3, $4)
         ON CONFLICT (organization_id, year) DO UPDATE SET amount = $4 RETURNING id",
        Uuid::now_v7(),
        tx.organization_id(),
        input.year,
        *input.amount,
    );
    let id = query.fetch_one(tx.db()).await?;
    let after = get_threshold(tx, input.year).await?;
    let event = NewEvent::new(AuditAction::Update, RecordType::FilingThreshold, id, input.year.to_string());
    tx.record_event(event.with_before(&before).with_after(&after));
    Ok(after)
}
