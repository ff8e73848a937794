use chrono::NaiveDate;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    database::violates_constraint,
    error::{ApiError, ApiResult},
    http::{AccountingDate, Quantity},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::spend::model::AllowanceKind;

const MAX_RATE: Decimal = dec!(100_000_000);

/// In the entity's base currency, from `effectiveDate` until the next rate of its kind.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AllowanceRate {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub kind: AllowanceKind,
    /// `km`, `mile` or `day`.
    pub unit: String,
    pub effective_date: NaiveDate,
    pub rate: Decimal,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAllowanceRate {
    pub entity_id: Uuid,
    pub kind: AllowanceKind,
    /// `km` or `mile` for mileage, and `day` for per diem.
    pub unit: String,
    pub effective_date: AccountingDate,
    pub rate: Quantity,
}

/// Latest first.
pub async fn list_allowance_rates(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> ApiResult<Vec<AllowanceRate>> {
    let query = sqlx::query_as!(
        AllowanceRate,
        r#"SELECT id, entity_id, kind AS "kind: AllowanceKind", unit, effective_date, rate FROM allowance_rates
           WHERE entity_id = ANY($1) ORDER BY effective_date DESC, kind"#,
        entity_ids,
    );
    let rates = query.fetch_all(tx.db()).await?;
    Ok(rates.into_iter().map(|rate| AllowanceRate { rate: rate.rate.normalize(), ..rate }).collect())
}

pub async fn find_allowance_rate(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    kind: AllowanceKind,
    date: NaiveDate,
) -> ApiResult<Option<AllowanceRate>> {
    Ok(list_allowance_rates(tx, &[entity_id])
        .await?
        .into_iter()
        .find(|rate| rate.kind == kind && rate.effective_date <= date))
}

pub async fn create_allowance_rate(tx: &mut WriteTransaction, input: &NewAllowanceRate) -> ApiResult<AllowanceRate> {
    if !matches!(
        (input.kind, input.unit.as_str()),
        (AllowanceKind::Mileage, "km" | "mile") | (AllowanceKind::PerDiem, "day")
    ) {
        return Err(ApiError::invalid_field("unit", "Mileage is per km or mile, and per diem is per day."));
    }
    if *input.rate <= Decimal::ZERO || *input.rate > MAX_RATE {
        return Err(ApiError::invalid_field("rate", "Enter a rate above zero, up to 100,000,000."));
    }
    let rate = AllowanceRate {
        id: Uuid::now_v7(),
        entity_id: input.entity_id,
        kind: input.kind,
        unit: input.unit.clone(),
        effective_date: *input.effective_date,
        rate: *input.rate,
    };
    sqlx::query!(
        "INSERT INTO allowance_rates (id, organization_id, entity_id, kind, unit, effective_date, rate)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        rate.id,
        tx.organization_id(),
        rate.entity_id,
        rate.kind as _,
        rate.unit,
        rate.effective_date,
        rate.rate,
    )
    .execute(tx.db())
    .await
    .map_err(|error| match violates_constraint(&error, "allowance_rates_date_key") {
        true => ApiError::invalid_field("effectiveDate", "A rate already starts on this date."),
        false => error.into(),
    })?;
    tx.record_event(build_event(AuditAction::Create, &rate).with_after(&rate));
    Ok(rate)
}

pub async fn delete_allowance_rate(tx: &mut WriteTransaction, rate_id: Uuid) -> ApiResult<()> {
    let rate = sqlx::query_as!(
        AllowanceRate,
        r#"DELETE FROM allowance_rates WHERE id = $1
           RETURNING id, entity_id, kind AS "kind: AllowanceKind", unit, effective_date, rate"#,
        rate_id,
    )
    .fetch_optional(tx.db())
    .await?
    .ok_or_else(ApiError::not_found)?;
    tx.record_event(build_event(AuditAction::Delete, &rate).with_before(&rate));
    Ok(())
}

fn build_event(action: AuditAction, rate: &AllowanceRate) -> NewEvent {
    NewEvent::new(action, RecordType::AllowanceRate, rate.id, format!("per {}", rate.unit)).with_entity(rate.entity_id)
}
