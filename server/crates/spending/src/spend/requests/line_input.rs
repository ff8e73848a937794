//! Validation of a request's lines.

use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Entity,
    error::{ApiError, ApiResult},
    http::{Amount, Memo, Quantity},
    transaction::ReadTransaction,
};
use rust_decimal::{Decimal, dec};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::spend::{
    model::{Allowance, AllowanceKind, Line},
    settings::find_allowance_rate,
};

const MAX_QUANTITY: Decimal = dec!(100_000);

/// A line has either an `amount`, or an `allowanceKind` with a `quantity`.
#[derive(Clone, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendLineInput {
    pub description: Option<Memo>,
    /// An expense account, or an asset account for prepayments and equipment. Defaults to General expenses.
    pub account_id: Option<Uuid>,
    pub customer_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
    pub amount: Option<Amount>,
    pub allowance_kind: Option<AllowanceKind>,
    /// The distance or the number of days.
    pub quantity: Option<Quantity>,
}

/// What every line of one request shares.
pub struct LineContext<'a> {
    pub entity: &'a Entity,
    pub date: NaiveDate,
    pub currency: Currency,
    pub default_account_id: Uuid,
}

/// `field_prefix` is the line's path in the request body, as in `lines.0.`.
pub async fn build_line(
    tx: &mut ReadTransaction,
    context: &LineContext<'_>,
    field_prefix: &str,
    input: &SpendLineInput,
) -> ApiResult<Line> {
    let allowance = match input.allowance_kind {
        Some(kind) => Some(build_allowance(tx, context, field_prefix, kind, input.quantity).await?),
        None => None,
    };
    let amount = match &allowance {
        Some(allowance) => context.currency.round(allowance.quantity * allowance.rate),
        None => input.amount.map(Decimal::from).unwrap_or_default(),
    };
    if amount <= Decimal::ZERO {
        return Err(ApiError::invalid_field(format!("{field_prefix}amount"), "Enter an amount above zero."));
    }
    if !context.currency.can_represent(amount) {
        let message = format!("{} has {} decimals.", context.currency, context.currency.decimal_count());
        return Err(ApiError::invalid_field(format!("{field_prefix}amount"), message));
    }
    Ok(Line {
        description: input.description.as_deref().filter(|text| !text.is_empty()).cloned(),
        account_id: input.account_id.unwrap_or(context.default_account_id),
        customer_id: input.customer_id,
        job_id: input.job_id,
        class_id: input.class_id,
        allowance,
        amount,
        excluded_base_amount: Decimal::ZERO,
    })
}

async fn build_allowance(
    tx: &mut ReadTransaction,
    context: &LineContext<'_>,
    field_prefix: &str,
    kind: AllowanceKind,
    quantity: Option<Quantity>,
) -> ApiResult<Allowance> {
    if context.currency != context.entity.base_currency {
        let message = format!("Mileage and per diem are paid in {}.", context.entity.base_currency);
        return Err(ApiError::invalid_field("currency", message));
    }
    let quantity =
        quantity.map(Decimal::from).filter(|quantity| *quantity > Decimal::ZERO && *quantity <= MAX_QUANTITY);
    let quantity = quantity.ok_or_else(|| {
        ApiError::invalid_field(format!("{field_prefix}quantity"), "Enter a number above zero, up to 100,000.")
    })?;
    let rate = find_allowance_rate(tx, context.entity.id, kind, context.date).await?.ok_or_else(|| {
        let message = "There is no rate for this date. Ask an Accountant to add one.";
        ApiError::invalid_field(format!("{field_prefix}allowanceKind"), message)
    })?;
    Ok(Allowance { kind, quantity, unit: rate.unit, rate: rate.rate })
}

/// Checks that the lines' accounts and dimensions belong to the entity and can be posted to.
pub async fn check_lines(tx: &mut ReadTransaction, entity_id: Uuid, lines: &[Line]) -> ApiResult<()> {
    let ids: Vec<Uuid> = lines
        .iter()
        .flat_map(|line| [Some(line.account_id), line.customer_id, line.job_id, line.class_id])
        .flatten()
        .collect();
    let records = sqlx::query!(
        r#"SELECT 'account' AS "kind!", id AS "id!", required_dimension FROM spend_accounts
           WHERE entity_id = $1 AND id = ANY(array(SELECT unnest($2::uuid[])))
           UNION ALL SELECT dimension, id, NULL FROM dimension_values
           WHERE entity_id = $1 AND id = ANY(array(SELECT unnest($2::uuid[]))) AND active"#,
        entity_id,
        &ids,
    )
    .fetch_all(tx.db())
    .await?;

    for (index, line) in lines.iter().enumerate() {
        let account = records.iter().find(|record| record.id == line.account_id);
        let required_dimension = account.and_then(|account| account.required_dimension.as_deref());
        for (kind, id) in [
            ("account", Some(line.account_id)),
            ("customer", line.customer_id),
            ("job", line.job_id),
            ("class", line.class_id),
        ] {
            let field = format!("lines.{index}.{kind}Id");
            match id {
                Some(id) if !records.iter().any(|record| record.id == id && record.kind == kind) => {
                    return Err(ApiError::invalid_field(field, format!("Choose an active {kind} from the list.")));
                }
                None if required_dimension == Some(kind) => {
                    return Err(ApiError::invalid_field(field, format!("This category needs a {kind}.")));
                }
                _ => {}
            }
        }
    }
    Ok(())
}
