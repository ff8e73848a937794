use ledgerspan_domain::{account::Dimension, profitability::allocation::Driver};
use ledgerspan_platform::http::{Name, Quantity, RecordReference};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverheadPool {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub entity_name: String,
    pub name: String,
    pub driver: Driver,
    pub accounts: Vec<RecordReference>,
    /// What the shares of a `fixed` pool are for.
    pub share_dimension: Option<Dimension>,
    pub shares: Vec<OverheadPoolShare>,
    pub version: i32,
    pub allowed_actions: Vec<OverheadPoolAction>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct OverheadPoolShare {
    pub value: RecordReference,
    pub percent: Decimal,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum OverheadPoolAction {
    Edit,
    Delete,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverheadPoolDefinition {
    pub name: Name,
    pub driver: Driver,
    /// Expense accounts that are in no other pool.
    pub account_ids: Vec<Uuid>,
    /// Required for the `fixed` driver, and ignored otherwise.
    pub share_dimension: Option<Dimension>,
    /// For the `fixed` driver. The percentages total 100.
    #[serde(default)]
    pub shares: Vec<OverheadPoolShareInput>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverheadPoolShareInput {
    pub value_id: Uuid,
    pub percent: Quantity,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewOverheadPool {
    pub entity_id: Uuid,
    #[serde(flatten)]
    pub definition: OverheadPoolDefinition,
}

/// Replaces the whole definition.
#[derive(Deserialize, ToSchema)]
pub struct OverheadPoolChanges {
    pub version: i32,
    #[serde(flatten)]
    pub definition: OverheadPoolDefinition,
}
