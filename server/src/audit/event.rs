use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type, strum::IntoStaticStr)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AuditAction {
    Create,
    Update,
    Delete,
    Post,
    Void,
    Close,
    Reopen,
    Accept,
    Decline,
    Cancel,
    Resend,
    Expire,
    Leave,
    Transfer,
    Preview,
    SignOff,
    Import,
    Export,
    Reveal,
    /// A write that the member's access or the state of the books forbade.
    Refuse,
}

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    strum::IntoStaticStr,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum RecordType {
    Organization,
    Entity,
    Member,
    Invitation,
    Role,
    AccessPreview,
    AccessReview,
    PostingRule,
    Account,
    JournalEntry,
    Period,
    FxRate,
    Attachment,
    Party,
    BankAccount,
    Job,
    Product,
    Class,
    Import,
    Report,
    /// The subject of a refused write.
    Request,
}

/// An event that a service hands to its transaction, which appends it to the chain on commit.
#[derive(Debug)]
pub struct NewEvent {
    pub(super) action: AuditAction,
    pub(super) record_type: RecordType,
    pub(super) record_id: Uuid,
    pub(super) record_label: String,
    pub(super) entity_id: Option<Uuid>,
    pub(super) before: Option<String>,
    pub(super) after: Option<String>,
    pub(super) reason: Option<String>,
}

impl NewEvent {
    /// `record_label` names the record in the log, as in `JE-1042`. It is hashed, so it is empty for a person.
    pub fn new(action: AuditAction, record_type: RecordType, record_id: Uuid, record_label: impl Into<String>) -> Self {
        let record_label = record_label.into();
        Self { action, record_type, record_id, record_label, entity_id: None, before: None, after: None, reason: None }
    }

    /// Puts the event on the entity's chain instead of the organization's.
    pub fn with_entity(self, entity_id: Uuid) -> Self {
        Self { entity_id: Some(entity_id), ..self }
    }

    /// `record` is the record as the API returns it.
    pub fn with_before(self, record: &impl Serialize) -> Self {
        Self { before: Some(take_snapshot(record)), ..self }
    }

    pub fn with_after(self, record: &impl Serialize) -> Self {
        Self { after: Some(take_snapshot(record)), ..self }
    }

    pub fn with_reason(self, reason: Option<&str>) -> Self {
        Self { reason: reason.filter(|reason| !reason.is_empty()).map(str::to_owned), ..self }
    }
}

fn take_snapshot(record: &impl Serialize) -> String {
    let mut value = serde_json::to_value(record).expect("API records have only string keys");
    remove_unaudited_fields(&mut value);
    value.to_string()
}

/// Removes empty fields, fields that describe the request rather than the record, and people's names and addresses,
/// which must stay erasable.
fn remove_unaudited_fields(value: &mut Value) {
    match value {
        Value::Object(fields) => {
            let is_person = fields.contains_key("userId");
            fields.retain(|key, value| match key.as_str() {
                "version" | "allowedActions" => false,
                "name" | "email" if is_person => false,
                _ => !value.is_null(),
            });
            fields.values_mut().for_each(remove_unaudited_fields);
        }
        Value::Array(items) => items.iter_mut().for_each(remove_unaudited_fields),
        _ => {}
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    #[test]
    fn snapshot_keeps_only_the_id_of_a_person() {
        let record = json!({"createdBy": {"userId": "1", "name": "Ada", "email": "ada@example.com"}});
        assert_eq!(take_snapshot(&record), r#"{"createdBy":{"userId":"1"}}"#);
    }

    #[test]
    fn snapshot_omits_request_dependent_fields() {
        let record = json!({"name": "Rent", "version": 2, "allowedActions": ["edit"]});
        assert_eq!(take_snapshot(&record), r#"{"name":"Rent"}"#);
    }
}
