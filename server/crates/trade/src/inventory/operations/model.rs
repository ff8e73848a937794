use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    http::{AccountingDate, Memo, Quantity, RecordReference},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::inventory::stock::MovementKind;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
#[schema(as = StockOperationKind)]
pub enum OperationKind {
    Opening,
    Receipt,
    VendorReturn,
    JobIssue,
    Transfer,
    Count,
}

impl OperationKind {
    pub(in crate::inventory) fn get_movement_kind(self) -> MovementKind {
        match self {
            Self::Opening => MovementKind::Opening,
            Self::Receipt => MovementKind::Receipt,
            Self::VendorReturn => MovementKind::VendorReturn,
            Self::JobIssue => MovementKind::JobIssue,
            Self::Transfer => MovementKind::Transfer,
            Self::Count => MovementKind::Count,
        }
    }

    pub(super) fn get_number_prefix(self) -> &'static str {
        match self {
            Self::Opening => "OPN",
            Self::Receipt => "GRN",
            Self::VendorReturn => "RTV",
            Self::JobIssue => "ISS",
            Self::Transfer => "TRF",
            Self::Count => "CNT",
        }
    }

    /// For both posting and voiding.
    pub(super) fn get_permission(self) -> Permission {
        match self {
            Self::Opening | Self::Count => Permission::InventoryAdjust,
            Self::Receipt | Self::VendorReturn => Permission::OrdersReceive,
            Self::JobIssue | Self::Transfer => Permission::InventoryMove,
        }
    }

    /// A transfer is undone by another transfer, and a return by receiving the goods again.
    pub(super) fn is_voidable(self) -> bool {
        !matches!(self, Self::Transfer | Self::VendorReturn)
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewStockOperation {
    pub entity_id: Uuid,
    /// `opening`, `job_issue`, `transfer` or `count`. Receipts and returns start from their order.
    pub kind: OperationKind,
    pub date: AccountingDate,
    /// Defaults to the entity's first warehouse.
    pub warehouse_id: Option<Uuid>,
    /// Required for a transfer.
    pub destination_warehouse_id: Option<Uuid>,
    /// Required for an issue to a job.
    pub job_id: Option<Uuid>,
    pub note: Option<Memo>,
    pub lines: Vec<NewStockOperationLine>,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewStockOperationLine {
    pub product_id: Uuid,
    /// On a count, the quantity that was counted.
    pub qty: Quantity,
    /// Required for opening stock. A count's gain defaults to the latest cost, or the product's purchase cost.
    pub unit_cost: Option<Quantity>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StockOperationAction {
    /// Return goods of this receipt to the vendor.
    Return,
    Void,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StockOperationStatus {
    Posted,
    Void,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StockOperationSummary {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub kind: OperationKind,
    pub number: String,
    pub status: StockOperationStatus,
    pub date: NaiveDate,
    pub warehouse: Option<RecordReference>,
    pub destination_warehouse: Option<RecordReference>,
    pub job: Option<RecordReference>,
    pub order: Option<RecordReference>,
    pub vendor: Option<RecordReference>,
    pub note: Option<String>,
    /// The base currency.
    pub currency: Currency,
    /// Negative only for a count's loss.
    pub value: Decimal,
    /// Absent when no account changed.
    pub entry_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StockOperation {
    #[serde(flatten)]
    pub summary: StockOperationSummary,
    pub lines: Vec<StockOperationLine>,
    pub allowed_actions: Vec<StockOperationAction>,
}

impl StockOperation {
    pub(super) fn build_event(&self, action: AuditAction) -> NewEvent {
        let summary = &self.summary;
        NewEvent::new(action, RecordType::StockOperation, summary.id, &summary.number)
            .with_entity(summary.entity_id)
            .with_after(self)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StockOperationLine {
    pub id: Uuid,
    pub description: String,
    pub product: Option<RecordReference>,
    pub unit: Option<String>,
    pub qty: Decimal,
    /// On a count, the quantity in the books.
    pub expected_qty: Option<Decimal>,
    /// On a receipt, what can still go back to the vendor.
    pub returnable_qty: Option<Decimal>,
    pub value: Decimal,
}
