//! How far a bill or a delivery may differ from its order.

use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::Quantity,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

const DEFAULT_TOLERANCE: MatchTolerance =
    MatchTolerance { price_percent: dec!(2), quantity_percent: dec!(0), version: 0 };

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchTolerance {
    /// Of the order's price, in either direction.
    pub price_percent: Decimal,
    /// How much more may be received than ordered, or billed than received.
    pub quantity_percent: Decimal,
    /// 0 until the first change.
    pub version: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchToleranceInput {
    price_percent: Quantity,
    quantity_percent: Quantity,
    version: i32,
}

pub async fn get_tolerance(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<MatchTolerance> {
    tx.get_entity(entity_id)?;
    let query = sqlx::query_as!(
        MatchTolerance,
        r#"SELECT trim_scale(price_percent) AS "price_percent!", trim_scale(quantity_percent) AS "quantity_percent!", version
           FROM match_tolerances WHERE entity_id = $1"#,
        entity_id,
    );
    Ok(query.fetch_optional(tx.db()).await?.unwrap_or(DEFAULT_TOLERANCE))
}

pub async fn update_tolerance(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    input: &MatchToleranceInput,
) -> ApiResult<MatchTolerance> {
    let before = get_tolerance(tx, entity_id).await?;
    check_version(before.version, input.version)?;
    for (field, percent) in [("pricePercent", input.price_percent), ("quantityPercent", input.quantity_percent)] {
        if !(Decimal::ZERO..=Decimal::ONE_HUNDRED).contains(&*percent) {
            return Err(ApiError::invalid_field(field, "Enter a percentage from 0 to 100."));
        }
    }
    let after = MatchTolerance {
        price_percent: *input.price_percent,
        quantity_percent: *input.quantity_percent,
        version: before.version + 1,
    };
    sqlx::query!(
        "INSERT INTO match_tolerances (entity_id, organization_id, price_percent, quantity_percent, version) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (entity_id) DO UPDATE SET price_percent = $3, quantity_percent = $4, version = $5",
        entity_id,
        tx.organization_id(),
        after.price_percent,
        after.quantity_percent,
        after.version,
    )
    .execute(tx.db())
    .await?;
    let event =
        NewEvent::new(AuditAction::Update, RecordType::MatchTolerance, entity_id, tx.get_entity(entity_id)?.name);
    tx.record_event(event.with_entity(entity_id).with_before(&before).with_after(&after));
    Ok(after)
}
