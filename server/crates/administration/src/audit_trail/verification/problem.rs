use chrono::NaiveDate;
use ledgerspan_domain::{calendar::Month, currency::group_digits};
use ledgerspan_platform::access::Access;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, strum::IntoStaticStr)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum AuditProblemKind {
    EventAltered,
    EventRemoved,
    EventReordered,
    /// An event lies outside the range that the chain's head covers.
    EventAdded,
    TailRemoved,
    ChainRemoved,
    /// The chain is consistent, but lacks the head that an earlier verification saw.
    ChainRewritten,
    EntryAltered,
    EntryRemoved,
    EntryAdded,
    /// Lines exist that belong to no posted entry.
    LinesAdded,
    /// The monthly totals that reports read differ from the posted lines.
    TotalsAltered,
}

/// The first thing found wrong with a chain, as it is stored.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    pub kind: AuditProblemKind,
    pub sequence: Option<i64>,
    /// For a removed event, the one after the gap. For an entry, its posting event.
    pub event_id: Option<Uuid>,
    pub entry_label: Option<String>,
    pub month: Option<NaiveDate>,
}

impl Problem {
    pub fn new(kind: AuditProblemKind) -> Self {
        Self { kind, sequence: None, event_id: None, entry_label: None, month: None }
    }

    pub fn with_event(self, sequence: i64, event_id: Option<Uuid>) -> Self {
        Self { sequence: Some(sequence), event_id, ..self }
    }

    pub fn with_entry(self, entry_label: String) -> Self {
        Self { entry_label: Some(entry_label), ..self }
    }

    pub fn format_message(&self, chain_name: &str) -> String {
        use AuditProblemKind::*;

        let sequence = group_digits(self.sequence.unwrap_or_default().into());
        let entry = format!("Journal entry {} of {chain_name}", self.entry_label.as_deref().unwrap_or_default());
        let month = self.month.map(|date| Month::containing(date).format_name()).unwrap_or_default();
        match self.kind {
            EventAltered => format!("Event {sequence} of {chain_name} was altered."),
            EventRemoved => format!("Event {sequence} of {chain_name} was removed."),
            EventReordered => format!("The events of {chain_name} are out of order from event {sequence}."),
            EventAdded => format!("Event {sequence} of {chain_name} was added outside Ledgerspan."),
            TailRemoved => format!("The latest events of {chain_name} were removed, starting with event {sequence}."),
            ChainRemoved => format!("The history of {chain_name} was removed."),
            ChainRewritten => format!("The history of {chain_name} was rewritten at or before event {sequence}."),
            EntryAltered => format!("{entry} was changed after it was posted."),
            EntryRemoved => format!("{entry} was removed after it was posted."),
            EntryAdded => format!("{entry} was added outside Ledgerspan."),
            LinesAdded => format!("The ledger of {chain_name} has lines in {month} that no posted entry contains."),
            TotalsAltered => format!("The account totals of {chain_name} for {month} differ from its posted lines."),
        }
    }
}

pub fn format_chain_name(access: &Access, chain_id: Uuid) -> &str {
    match access.get_entity(chain_id) {
        Ok(entity) => &entity.name,
        Err(_) if chain_id == access.organization_id => &access.organization_name,
        Err(_) => "a removed entity",
    }
}
