use ledgerspan_domain::{
    account::{AccountSubtype, AccountType, CashFlowClass, Dimension, SystemRole},
    currency::Currency,
};
use ledgerspan_platform::http::{Code, Memo, Name, RecordReference, deserialize_present};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AccountAction {
    ViewLedger,
    Edit,
    Deactivate,
    Activate,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub code: String,
    pub name: String,
    pub description: Option<String>,
    #[serde(rename = "type")]
    pub account_type: AccountType,
    pub subtype: AccountSubtype,
    pub cash_flow_class: CashFlowClass,
    pub parent_id: Option<Uuid>,
    pub parent: Option<RecordReference>,
    /// A system account keeps its type, subtype and flags, and stays active.
    pub system_role: Option<SystemRole>,
    /// Set only on an account held in a foreign currency.
    pub currency: Option<Currency>,
    pub required_dimension: Option<Dimension>,
    pub is_control: bool,
    pub is_intercompany: bool,
    pub active: bool,
    /// The type is fixed once this is true.
    pub has_postings: bool,
    pub version: i32,
    pub allowed_actions: Vec<AccountAction>,
}

impl Account {
    /// A plain active account that is not stored yet.
    pub(super) fn new(entity_id: Uuid, code: &str, name: &str, subtype: AccountSubtype) -> Self {
        Self {
            id: Uuid::now_v7(),
            entity_id,
            code: code.to_owned(),
            name: name.to_owned(),
            description: None,
            account_type: subtype.get_type(),
            subtype,
            cash_flow_class: subtype.get_default_cash_flow_class(),
            parent_id: None,
            parent: None,
            system_role: None,
            currency: None,
            required_dimension: None,
            is_control: false,
            is_intercompany: false,
            active: true,
            has_postings: false,
            version: 1,
            allowed_actions: Vec::new(),
        }
    }

    /// As in `6110 Rent`.
    pub fn format_label(&self) -> String {
        format!("{} {}", self.code, self.name)
    }

    pub fn to_reference(&self) -> RecordReference {
        RecordReference { id: self.id, code: Some(self.code.clone()), name: self.name.clone() }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAccount {
    pub entity_id: Uuid,
    pub code: Code,
    pub name: Name,
    #[serde(rename = "type")]
    pub account_type: AccountType,
    /// Defaults to the parent's, and otherwise is inferred from the type and name.
    pub subtype: Option<AccountSubtype>,
    pub description: Option<Memo>,
    /// Defaults to the usual one for the subtype.
    pub cash_flow_class: Option<CashFlowClass>,
    pub parent_id: Option<Uuid>,
    pub required_dimension: Option<Dimension>,
    pub is_control: Option<bool>,
    pub is_intercompany: Option<bool>,
}

impl NewAccount {
    pub fn new(entity_id: Uuid, code: Code, name: Name, account_type: AccountType) -> Self {
        Self {
            entity_id,
            code,
            name,
            account_type,
            subtype: None,
            description: None,
            cash_flow_class: None,
            parent_id: None,
            required_dimension: None,
            is_control: None,
            is_intercompany: None,
        }
    }
}

/// An absent field keeps its value; `null` clears `parentId` and `requiredDimension`.
#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountChanges {
    pub version: i32,
    pub code: Option<Code>,
    pub name: Option<Name>,
    #[serde(rename = "type")]
    pub account_type: Option<AccountType>,
    pub subtype: Option<AccountSubtype>,
    pub description: Option<Memo>,
    pub cash_flow_class: Option<CashFlowClass>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub parent_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub required_dimension: Option<Option<Dimension>>,
    pub is_control: Option<bool>,
    pub is_intercompany: Option<bool>,
    pub active: Option<bool>,
}
