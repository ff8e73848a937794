//! Validation of a document's lines, and their net and tax amounts.

use std::collections::HashSet;

use ledgerspan_books::ledger::{Dimensions, MAX_LINE_COUNT};
use ledgerspan_domain::{
    currency::Currency,
    tax::{TaxRate, calculate_line_amount, calculate_tax},
};
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    http::{Memo, Quantity},
    transaction::ReadTransaction,
};
use rust_decimal::{Decimal, dec};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Line;
use crate::invoicing::tax::{TaxCode, list_used_tax_codes};

const MAX_LINE_AMOUNT: Decimal = dec!(9_999_999_999_999);

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentLineInput {
    pub description: Memo,
    pub qty: Quantity,
    pub unit_price: Quantity,
    /// From 0 to 100.
    pub discount_percent: Option<Quantity>,
    /// Any account except a control, bank or card account.
    pub account_id: Uuid,
    pub tax_code_id: Option<Uuid>,
    /// On a bill, the customer whose work the cost belongs to. An invoice's lines take the invoice's customer.
    pub customer_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub product_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
    /// On a bill or vendor credit, the purchase order line that it settles, whose account and dimensions it takes.
    pub order_line_id: Option<Uuid>,
    /// On an invoice, the billable time and expenses that the line charges.
    #[serde(default)]
    pub billable_item_ids: Vec<Uuid>,
}

pub async fn build_lines(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    currency: Currency,
    inputs: &[DocumentLineInput],
) -> ApiResult<Vec<Line>> {
    if !(1..=MAX_LINE_COUNT).contains(&inputs.len()) {
        return Err(ApiError::invalid_field("lines", "Enter 1 to 1,000 lines."));
    }
    let tax_codes = list_used_tax_codes(tx, entity_id, inputs.iter().map(|input| input.tax_code_id)).await?;
    let priced_lines = inputs.iter().enumerate().map(|(index, input)| price_line(index, input, currency, &tax_codes));
    let amounts = calculate_tax(&priced_lines.collect::<ApiResult<Vec<_>>>()?, currency);

    let lines = inputs.iter().zip(amounts).map(|(input, amount)| Line {
        description: input.description.to_string(),
        quantity: *input.qty,
        unit_price: *input.unit_price,
        discount_percent: input.discount_percent.map(Decimal::from).unwrap_or_default(),
        account_id: input.account_id,
        tax_code_id: input.tax_code_id,
        dimensions: Dimensions {
            customer_id: input.customer_id,
            job_id: input.job_id,
            product_id: input.product_id,
            class_id: input.class_id,
        },
        net_amount: amount.net,
        tax_amount: amount.tax,
        order_line_id: input.order_line_id,
        billable_item_ids: input.billable_item_ids.clone(),
    });
    let lines: Vec<Line> = lines.collect();
    check_line_references(tx, entity_id, &collect_column(&lines, |line| (line.account_id, line.dimensions))).await?;
    Ok(lines)
}

fn price_line(
    index: usize,
    input: &DocumentLineInput,
    currency: Currency,
    tax_codes: &[TaxCode],
) -> ApiResult<(Decimal, Option<TaxRate>)> {
    let refuse = |field: &str, message: &str| ApiError::invalid_field(format!("lines.{index}.{field}"), message);
    let discount_percent = input.discount_percent.map(Decimal::from).unwrap_or_default();
    if *input.qty <= Decimal::ZERO {
        return Err(refuse("qty", "Enter a quantity above zero."));
    }
    if *input.unit_price < Decimal::ZERO {
        return Err(refuse("unitPrice", "Enter a price of zero or more. Use a discount to lower a line."));
    }
    if *input.qty * *input.unit_price > MAX_LINE_AMOUNT {
        return Err(refuse("unitPrice", "This amount is too large to record."));
    }
    if !(Decimal::ZERO..=Decimal::ONE_HUNDRED).contains(&discount_percent) {
        return Err(refuse("discountPercent", "Enter a discount from 0 to 100."));
    }
    let find_rate = |id| tax_codes.iter().find(|code| code.id == id).map(TaxCode::to_rate);
    let rate = input
        .tax_code_id
        .map(|id| find_rate(id).ok_or_else(|| refuse("taxCodeId", "Choose a tax code from the list.")));
    Ok((calculate_line_amount(*input.qty, *input.unit_price, discount_percent, currency), rate.transpose()?))
}

/// `lines` has each line's account ID and dimensions.
pub async fn check_line_references(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    lines: &[(Uuid, Dimensions)],
) -> ApiResult<()> {
    let list_references = |(account_id, dimensions): &(Uuid, Dimensions)| {
        let dimensions = dimensions.list_values().map(|(dimension, id)| (dimension.as_str(), id));
        dimensions.chain([("account", *account_id)]).collect::<Vec<_>>()
    };
    let rows = sqlx::query!(
        r#"SELECT 'account' AS "kind!", id AS "id!" FROM accounts
           WHERE entity_id = $1 AND id = ANY(array(SELECT unnest($2::uuid[])))
               AND NOT is_control AND subtype NOT IN ('cash', 'credit_card')
           UNION ALL SELECT dimension, id FROM dimension_values
           WHERE entity_id = $1 AND id = ANY(array(SELECT unnest($2::uuid[])))"#,
        entity_id,
        &lines.iter().flat_map(list_references).map(|(_, id)| id).collect::<Vec<_>>(),
    )
    .fetch_all(tx.db())
    .await?;
    let known: HashSet<(&str, Uuid)> = rows.iter().map(|row| (row.kind.as_str(), row.id)).collect();

    for (index, line) in lines.iter().enumerate() {
        if let Some((kind, _)) = list_references(line).into_iter().find(|reference| !known.contains(reference)) {
            let message = match kind {
                "account" => "Choose an account of this entity that is not a control, bank or card account.".to_owned(),
                dimension => format!("Choose a {dimension} of this entity."),
            };
            return Err(ApiError::invalid_field(format!("lines.{index}.{kind}Id"), message));
        }
    }
    Ok(())
}
