use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::http::{Code, EmailAddress, Memo, Name, RecordReference, deserialize_present};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PartyKind {
    Customer,
    Vendor,
    Contractor,
    Employee,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PartyAction {
    Edit,
    RevealTaxId,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Party {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub kind: PartyKind,
    pub name: String,
    pub code: Option<String>,
    pub email: Option<String>,
    pub phone: Option<String>,
    pub address: Option<String>,
    /// The default for new documents.
    pub currency: Currency,
    pub payment_term_days: Option<i32>,
    /// As in `•••••6789`. Absent when there is no tax ID.
    pub tax_id_mask: Option<String>,
    pub is_1099: bool,
    pub active: bool,
    pub version: i32,
    pub allowed_actions: Vec<PartyAction>,
}

impl Party {
    pub fn to_reference(&self) -> RecordReference {
        RecordReference { id: self.id, code: self.code.clone(), name: self.name.clone() }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewParty {
    pub entity_id: Uuid,
    pub kind: PartyKind,
    pub name: Name,
    /// Customers of several entities that share a code are one row in consolidated reports.
    pub code: Option<Code>,
    pub email: Option<EmailAddress>,
    pub phone: Option<Code>,
    pub address: Option<Memo>,
    /// Defaults to the entity's base currency.
    pub currency: Option<Currency>,
    pub payment_term_days: Option<i32>,
    pub tax_id: Option<Code>,
    pub is_1099: Option<bool>,
}

impl NewParty {
    pub fn new(entity_id: Uuid, kind: PartyKind, name: Name) -> Self {
        Self {
            entity_id,
            kind,
            name,
            code: None,
            email: None,
            phone: None,
            address: None,
            currency: None,
            payment_term_days: None,
            tax_id: None,
            is_1099: None,
        }
    }
}

/// An absent field keeps its value, and `null` clears an optional one.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PartyChanges {
    pub version: i32,
    pub name: Option<Name>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub code: Option<Option<Code>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub email: Option<Option<EmailAddress>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub phone: Option<Option<Code>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub address: Option<Option<Memo>>,
    pub currency: Option<Currency>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub payment_term_days: Option<Option<i32>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub tax_id: Option<Option<Code>>,
    pub is_1099: Option<bool>,
    pub active: Option<bool>,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PartyFilter {
    #[param(inline)]
    pub kind: Option<PartyKind>,
    /// False selects every other kind.
    pub is_customer: Option<bool>,
    /// Part of a name, code or e-mail address.
    #[param(value_type = Option<String>)]
    pub search: Option<Memo>,
    pub active: Option<bool>,
}
