//! What a report row opens.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    spend::SpendGrouping,
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// The dates come from the `range` of the column that was pressed, unless `ranges` has that column's key.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
#[schema(as = ReportDrillDown)]
pub enum DrillDown {
    #[serde(rename_all = "camelCase")]
    Ledger {
        entity_id: Uuid,
        account_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    JournalEntry {
        entry_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    SpendRequest {
        request_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    FixedAsset {
        asset_id: Uuid,
    },
    /// The parameters of the `spend-group` report.
    #[serde(rename_all = "camelCase")]
    SpendGroup {
        group_by: SpendGrouping,
        group: String,
    },
    /// The parameters of the `profitability/statement` report.
    ProfitRow {
        dimension: String,
        row: String,
    },
    #[serde(rename_all = "camelCase")]
    ApproverTimes {
        approver_id: Uuid,
    },
    /// Each entity's share of a consolidated line; `line` is the parameter of the `entity-breakdown` report.
    EntityBreakdown {
        line: String,
        ranges: BTreeMap<String, DateRange>,
    },
    /// An invoice, or with `isBill` a bill, or a credit of either.
    #[serde(rename_all = "camelCase")]
    Document {
        document_id: Uuid,
        is_bill: bool,
    },
    /// The aging of one customer's documents, or with `isVendor` one vendor's.
    #[serde(rename_all = "camelCase")]
    PartyAging {
        party_id: Uuid,
        is_vendor: bool,
        as_of: NaiveDate,
    },
    #[serde(rename_all = "camelCase")]
    Revaluation {
        entity_id: Uuid,
        month: Month,
    },
    #[serde(rename_all = "camelCase")]
    Payment {
        payment_id: Uuid,
    },
    /// One entity's several accounts on a consolidated line; the parameters of the `entity-breakdown` report.
    #[serde(rename_all = "camelCase")]
    MappedAccounts {
        entity_id: Uuid,
        line: String,
    },
    /// The unmatched intercompany pairs at the end of the column's dates.
    IntercompanyMatching,
    ConsolidationAdjustments,
    #[serde(rename_all = "camelCase")]
    Product {
        product_id: Uuid,
    },
    /// The parameters of the `stock-movements` report.
    #[serde(rename_all = "camelCase")]
    ProductMovements {
        product_id: Uuid,
        warehouse_id: Option<Uuid>,
        range: DateRange,
    },
    #[serde(rename_all = "camelCase")]
    StockOperation {
        operation_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    PurchaseOrder {
        order_id: Uuid,
    },
    ProfitAndLoss {
        ranges: BTreeMap<String, DateRange>,
    },
}
