//! Validation of an order as the editor sends it.

use ledgerspan_books::{
    accounts::get_system_account_id,
    fx::require_rate,
    parties::{Party, get_party},
};
use ledgerspan_domain::{account::SystemRole, currency::Currency, fx::round_rate};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::{AccountingDate, Memo, Quantity},
    transaction::ReadTransaction,
};
use ledgerspan_spending::spend::is_approved_purchase;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{OrderContent, OrderLine};
use crate::{
    inventory::{
        operations::{calculate_value, check_line_count, check_quantity},
        products::{StoredProduct, load_products},
        warehouses::resolve_warehouse_id,
    },
    invoicing::{DocumentSide, documents::check_line_references},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseOrderInput {
    pub entity_id: Uuid,
    pub vendor_id: Uuid,
    /// Where the goods are expected. With a stocked line, defaults to the entity's first warehouse.
    pub warehouse_id: Option<Uuid>,
    /// The approved purchase request whose commitment the order replaces.
    pub purchase_request_id: Option<Uuid>,
    pub date: AccountingDate,
    pub expected_date: Option<AccountingDate>,
    /// Defaults to the vendor's currency.
    pub currency: Option<Currency>,
    /// Printed on the order.
    pub notes: Option<Memo>,
    pub lines: Vec<PurchaseOrderLineInput>,
    /// When editing, the version that was read.
    pub version: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseOrderLineInput {
    pub product_id: Option<Uuid>,
    /// Defaults to the product's name.
    pub description: Option<Memo>,
    pub qty: Quantity,
    pub unit_cost: Quantity,
    /// Defaults to the product's cost account, or to Job materials for a stocked product with a job.
    pub account_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
}

pub async fn build_content(tx: &mut ReadTransaction, input: &PurchaseOrderInput) -> ApiResult<OrderContent> {
    let entity = tx.get_entity(input.entity_id)?;
    let vendor = load_vendor(tx, input).await?;
    if let Some(request_id) = input.purchase_request_id
        && !is_approved_purchase(tx, entity.id, request_id).await?
    {
        return Err(ApiError::invalid_field(
            "purchaseRequestId",
            "Choose an approved purchase request of this entity.",
        ));
    }
    if input.expected_date.is_some_and(|date| *date < *input.date) {
        return Err(ApiError::invalid_field("expectedDate", "The expected date is before the order's date."));
    }
    let currency = input.currency.unwrap_or(vendor.currency);
    let lines = build_lines(tx, input, currency).await?;
    let needs_warehouse = input.warehouse_id.is_some() || lines.iter().any(|line| line.is_stocked);
    Ok(OrderContent {
        vendor_id: vendor.id,
        warehouse_id: if needs_warehouse {
            Some(resolve_warehouse_id(tx, entity.id, input.warehouse_id).await?)
        } else {
            None
        },
        purchase_request_id: input.purchase_request_id,
        date: *input.date,
        expected_date: input.expected_date.map(Into::into),
        currency,
        fx_rate: round_rate(require_rate(tx, currency, entity.base_currency, *input.date).await?.rate),
        notes: input.notes.as_deref().filter(|notes| !notes.is_empty()).cloned(),
        lines,
    })
}

async fn load_vendor(tx: &mut ReadTransaction, input: &PurchaseOrderInput) -> ApiResult<Party> {
    match get_party(tx, input.vendor_id).await {
        Ok(party)
            if party.entity_id == input.entity_id && DocumentSide::of_party(party.kind) == DocumentSide::Purchases =>
        {
            Ok(party)
        }
        Err(error) if error.status.is_server_error() => Err(error),
        _ => Err(ApiError::invalid_field("vendorId", "Choose a vendor of this entity.")),
    }
}

async fn build_lines(
    tx: &mut ReadTransaction,
    input: &PurchaseOrderInput,
    currency: Currency,
) -> ApiResult<Vec<OrderLine>> {
    check_line_count(input.lines.len())?;
    let product_ids: Vec<Uuid> = input.lines.iter().filter_map(|line| line.product_id).collect();
    let products = load_products(tx, &[input.entity_id], &product_ids).await?;
    let materials_account_id = get_system_account_id(tx, input.entity_id, SystemRole::JobMaterials).await?;
    let lines = input.lines.iter().enumerate().map(|(index, line)| {
        let product = products.iter().find(|product| Some(product.id) == line.product_id);
        calculate_value(index, check_quantity(index, line.qty)?, *line.unit_cost, currency)?;
        build_line(index, line, product, materials_account_id)
    });
    let lines = lines.collect::<ApiResult<Vec<_>>>()?;
    let references: Vec<_> = lines.iter().map(|line| (line.account_id, line.get_dimensions())).collect();
    check_line_references(tx, input.entity_id, &references).await?;
    Ok(lines)
}

fn build_line(
    index: usize,
    input: &PurchaseOrderLineInput,
    product: Option<&StoredProduct>,
    materials_account_id: Uuid,
) -> ApiResult<OrderLine> {
    let refuse = |field: &str, message: &str| ApiError::invalid_field(format!("lines.{index}.{field}"), message);
    if input.product_id.is_some() && product.is_none() {
        return Err(refuse("productId", "Choose a product of this entity."));
    }
    let is_stocked = product.is_some_and(StoredProduct::is_stocked);
    let default_account_id = match input.job_id {
        Some(_) if is_stocked => Some(materials_account_id),
        _ => product.and_then(|product| product.cogs_account_id),
    };
    let description =
        input.description.as_deref().filter(|text| !text.is_empty()).or(product.map(|product| &product.name));
    Ok(OrderLine {
        id: Uuid::now_v7(),
        description: description
            .ok_or_else(|| refuse("description", "Describe the line, or choose a product."))?
            .clone(),
        product_id: input.product_id,
        is_stocked,
        account_id: input.account_id.or(default_account_id).ok_or_else(|| refuse("accountId", "Choose an account."))?,
        job_id: input.job_id,
        class_id: input.class_id,
        quantity: *input.qty,
        unit_cost: *input.unit_cost,
        ..OrderLine::default()
    })
}
