//! What an hour of a member's time costs each entity. A change applies to time entered from then on.

use ledgerspan_administration::members::list_member_options;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::{Entity, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::{EntityScope, MemberReference, Quantity},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CostRate {
    entity_id: Uuid,
    member: MemberReference,
    /// The entity's base currency.
    currency: Currency,
    /// Per hour. Without one, the member gives a rate with each time entry.
    cost_rate: Option<Decimal>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CostRateInput {
    pub entity_id: Uuid,
    pub user_id: Uuid,
    /// `null` removes the rate.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub cost_rate: Option<Quantity>,
}

/// One row for each member of each entity.
pub async fn list_cost_rates(tx: &mut ReadTransaction, scope: EntityScope) -> ApiResult<Vec<CostRate>> {
    let mut rates = Vec::new();
    for entity in tx.access().resolve_entities(scope)? {
        rates.extend(list_entity_rates(tx, &entity).await?);
    }
    rates.sort_by_cached_key(|rate| (rate.member.name.to_lowercase(), rate.member.user_id));
    Ok(rates)
}

async fn list_entity_rates(tx: &mut ReadTransaction, entity: &Entity) -> ApiResult<Vec<CostRate>> {
    let members = list_member_options(tx, EntityScope::Entity(entity.id), "").await?;
    let rows =
        sqlx::query!("SELECT user_id, rate FROM cost_rates WHERE entity_id = $1", entity.id).fetch_all(tx.db()).await?;
    let currency = entity.base_currency;
    let rates = members.into_iter().map(|member| {
        let cost_rate =
            rows.iter().find(|row| row.user_id == member.user_id).map(|row| format_rate(row.rate, currency));
        CostRate { entity_id: entity.id, member, currency, cost_rate }
    });
    Ok(rates.collect())
}

pub async fn set_cost_rate(tx: &mut WriteTransaction, input: &CostRateInput) -> ApiResult<CostRate> {
    tx.access().require(Permission::CostRatesView)?;
    let entity = tx.get_locked_entity(input.entity_id)?;
    let before = list_entity_rates(tx, &entity).await?.into_iter().find(|rate| rate.member.user_id == input.user_id);
    let before = before.ok_or_else(|| ApiError::invalid_field("userId", "Choose a member of this entity."))?;
    let query = match input.cost_rate {
        Some(rate) => {
            check_rate(*rate)?;
            sqlx::query!(
                "INSERT INTO cost_rates (organization_id, entity_id, user_id, rate) VALUES ($1, $2, $3, $4)
                 ON CONFLICT (entity_id, user_id) DO UPDATE SET rate = $4",
                tx.organization_id(),
                entity.id,
                input.user_id,
                *rate,
            )
        }
        None => sqlx::query!("DELETE FROM cost_rates WHERE entity_id = $1 AND user_id = $2", entity.id, input.user_id),
    };
    query.execute(tx.db()).await?;

    let cost_rate = input.cost_rate.map(|rate| format_rate(*rate, entity.base_currency));
    let event = NewEvent::new(AuditAction::Update, RecordType::CostRate, input.user_id, "")
        .with_entity(entity.id)
        .with_before(&json!({"costRate": before.cost_rate}))
        .with_after(&json!({"costRate": cost_rate}));
    tx.record_event(event);
    Ok(CostRate { cost_rate, ..before })
}

pub async fn find_cost_rate(tx: &mut ReadTransaction, entity_id: Uuid, user_id: Uuid) -> sqlx::Result<Option<Decimal>> {
    sqlx::query_scalar!("SELECT rate FROM cost_rates WHERE entity_id = $1 AND user_id = $2", entity_id, user_id)
        .fetch_optional(tx.db())
        .await
}

/// A rate of zero would post nothing, and the job's hours are read from the postings.
pub fn check_rate(rate: Decimal) -> ApiResult<()> {
    if rate > Decimal::ZERO { Ok(()) } else { Err(ApiError::invalid_field("costRate", "Enter a rate above zero.")) }
}

/// With the currency's decimals, or more if the rate has them.
pub fn format_rate(rate: Decimal, currency: Currency) -> Decimal {
    if currency.can_represent(rate) { currency.round(rate) } else { rate.normalize() }
}
