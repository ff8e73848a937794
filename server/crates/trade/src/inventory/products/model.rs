use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::http::{Code, Name, Quantity, RecordReference};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ProductKind {
    /// Held in warehouses and costed by FIFO.
    Stocked,
    #[default]
    Service,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProductAction {
    Edit,
}

/// Prices are per unit, in `currency`, which is the entity's.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    /// The SKU.
    pub code: Option<String>,
    pub kind: ProductKind,
    pub unit: Option<String>,
    pub currency: Currency,
    pub price: Option<Decimal>,
    /// The default cost on purchase orders.
    pub purchase_cost: Option<Decimal>,
    /// The product is due for reordering when on hand plus on order is at or below this quantity.
    pub reorder_point: Option<Decimal>,
    pub income_account: Option<RecordReference>,
    pub cogs_account: Option<RecordReference>,
    pub inventory_account: Option<RecordReference>,
    pub active: bool,
    pub version: i32,
    pub allowed_actions: Vec<ProductAction>,
}

/// The whole product. When editing, an absent field is cleared.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductInput {
    pub entity_id: Uuid,
    pub name: Name,
    /// The SKU. Products of several entities that share one are one row in consolidated profitability.
    #[serde(alias = "sku")]
    pub code: Option<Code>,
    /// Defaults to `service`.
    pub kind: Option<ProductKind>,
    pub unit: Option<Code>,
    pub price: Option<Quantity>,
    pub purchase_cost: Option<Quantity>,
    pub reorder_point: Option<Quantity>,
    /// For a stocked product, defaults to the entity's sales account.
    pub income_account_id: Option<Uuid>,
    /// For a stocked product, defaults to Cost of goods sold.
    pub cogs_account_id: Option<Uuid>,
    /// A control account of the subtype `inventory`. Defaults to Inventory.
    pub inventory_account_id: Option<Uuid>,
    /// Defaults to true.
    pub active: Option<bool>,
    /// When editing, the version that was read.
    pub version: Option<i32>,
}
