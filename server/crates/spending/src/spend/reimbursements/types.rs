use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::http::{AccountingDate, MemberReference, RecordReference};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum BatchStatus {
    Paid,
    Void,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BatchAction {
    Void,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReimbursementBatch {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    pub date: NaiveDate,
    pub status: BatchStatus,
    pub bank_account: RecordReference,
    /// The entity's base currency.
    pub currency: Currency,
    pub total: Decimal,
    pub items: Vec<ReimbursementItem>,
    pub entry_id: Uuid,
    pub paid_by: MemberReference,
    pub version: i32,
    pub allowed_actions: Vec<BatchAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReimbursementItem {
    pub request: RecordReference,
    pub payee: MemberReference,
    pub amount: Decimal,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewReimbursementBatch {
    pub entity_id: Uuid,
    pub date: AccountingDate,
    /// An account in the entity's base currency.
    pub bank_account_id: Uuid,
    /// 1 to 500 approved reimbursements of the entity.
    pub request_ids: Vec<Uuid>,
}
