use serde::Serialize;
use uuid::Uuid;

use super::{AuditAction, RecordType, search::SearchTerms, snapshot::take_snapshot};
use crate::access::Permission;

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
    pub(super) restriction: Option<Permission>,
    /// Words separated by spaces.
    pub(super) search_terms: String,
}

impl NewEvent {
    /// `record_label` names the record in the log, as in `JE-1042`. It is hashed, so it is empty for a person.
    pub fn new(action: AuditAction, record_type: RecordType, record_id: Uuid, record_label: impl Into<String>) -> Self {
        let record_label = record_label.into();
        let mut terms = SearchTerms::default();
        terms.add_text(record_type.get_noun());
        terms.add_text(&record_label);
        if record_label.is_empty() {
            // A search for a person's name is translated into their ID.
            terms.add_text(&record_id.simple().to_string());
        }
        Self {
            action,
            record_type,
            record_id,
            record_label,
            entity_id: None,
            before: None,
            after: None,
            reason: None,
            restriction: None,
            search_terms: terms.join(),
        }
    }

    /// Puts the event on the entity's chain instead of the organization's.
    pub fn with_entity(self, entity_id: Uuid) -> Self {
        Self { entity_id: Some(entity_id), ..self }
    }

    /// `record` is the record as the API returns it.
    pub fn with_before(mut self, record: &impl Serialize) -> Self {
        self.before = Some(self.index_snapshot(record));
        self
    }

    pub fn with_after(mut self, record: &impl Serialize) -> Self {
        self.after = Some(self.index_snapshot(record));
        self
    }

    pub fn with_reason(mut self, reason: Option<&str>) -> Self {
        self.reason = reason.filter(|reason| !reason.is_empty()).map(str::to_owned);
        self.add_search_terms(|terms| terms.add_text(reason.unwrap_or_default()));
        self
    }

    /// Hides the whole event from members who lack `permission`, as for a posting whose amount reveals a cost rate.
    pub fn with_restriction(self, permission: Permission) -> Self {
        Self { restriction: Some(permission), ..self }
    }

    fn index_snapshot(&mut self, record: &impl Serialize) -> String {
        let snapshot = take_snapshot(record);
        self.add_search_terms(|terms| terms.add_snapshot(&snapshot));
        snapshot.to_string()
    }

    fn add_search_terms(&mut self, add_terms: impl FnOnce(&mut SearchTerms)) {
        let mut terms = SearchTerms::default();
        add_terms(&mut terms);
        self.search_terms = format!("{} {}", self.search_terms, terms.join());
    }
}
