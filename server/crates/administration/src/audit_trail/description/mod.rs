//! Turns stored events into sentences and field-by-field differences, for the screen and the exports alike.

mod changes;
mod fields;
mod sentence;
mod values;

use std::collections::{BTreeSet, HashMap};

use actix_web::web;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use ledgerspan_platform::{
    access::{Access, Permission},
    audit::{AuditAction, RecordType},
    error::ApiResult,
    http::{ClientKind, EntityScope},
    transaction::ReadTransaction,
};
use rayon::prelude::*;
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

pub use changes::AuditChange;
pub use values::{capitalize, format_time, humanize_value};

use self::{changes::list_changes, fields::collect_unnamed_ids, sentence::build_predicate, values::Context};
use super::{
    queries::{self, StoredEvent},
    selection::EventKey,
    visibility::{list_chain_ids, remove_restricted_fields},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEvent {
    pub id: Uuid,
    pub org_id: Uuid,
    pub at: DateTime<Utc>,
    /// Absent when a scheduled task made the change.
    pub user_id: Option<Uuid>,
    /// Absent for an organization-wide record.
    pub entity_id: Option<Uuid>,
    pub entity_name: Option<String>,
    /// The type of the record.
    pub entity_type: RecordType,
    pub record_id: Uuid,
    pub action: AuditAction,
    /// The sentence is `actorName`, `predicate` and `recordName`: "Ada", "edited account", "6200 Freight".
    pub actor_name: String,
    pub predicate: String,
    pub record_name: Option<String>,
    /// The record's total with its currency, in users' words.
    pub formatted_amount: Option<String>,
    pub changes: Vec<AuditChange>,
    #[schema(value_type = Option<HashMap<String, Value>>)]
    pub before: Option<Value>,
    #[schema(value_type = Option<HashMap<String, Value>>)]
    pub after: Option<Value>,
    pub reason: Option<String>,
    pub client: ClientKind,
    /// Only for members who may see the audit trail.
    pub client_address: Option<String>,
}

impl AuditEvent {
    pub fn format_sentence(&self) -> String {
        let record_name = self.record_name.as_deref().unwrap_or_default();
        format!("{} {} {record_name}", self.actor_name, self.predicate).trim_end().to_owned()
    }
}

/// Loads the events of `keys`, newest first, as the member may see them.
pub async fn describe_events(tx: &mut ReadTransaction, keys: &[EventKey], time_zone: Tz) -> ApiResult<Vec<AuditEvent>> {
    let access = tx.access();
    let mut events = queries::load_events(tx.db(), keys).await?;
    let mut ids = BTreeSet::new();
    for event in &mut events {
        ids.extend(event.user_id);
        ids.extend(event.record_label.is_empty().then_some(event.record_id));
        for snapshot in event.before.iter_mut().chain(&mut event.after) {
            remove_restricted_fields(snapshot, &access);
            collect_unnamed_ids(snapshot, &mut ids);
        }
    }
    let mut names: HashMap<_, _> =
        access.list_entities().iter().map(|entity| (entity.id, entity.name.clone())).collect();
    let ids: Vec<Uuid> = ids.into_iter().filter(|id| !names.contains_key(id)).collect();
    let chain_ids = list_chain_ids(&access, EntityScope::Consolidated)?;
    names.extend(queries::load_names(tx.db(), access.organization_id, &chain_ids, &ids).await?);
    // An event such as a saved budget has hundreds of changes, so a page is too much work for the async worker's thread.
    let describe = move |event| describe_event(event, &access, &names, time_zone);
    Ok(web::block(move || events.into_par_iter().map(describe).collect()).await?)
}

fn describe_event(event: StoredEvent, access: &Access, names: &HashMap<Uuid, String>, time_zone: Tz) -> AuditEvent {
    let context = Context { names, time_zone, at: event.at, user_id: event.user_id, record_id: event.record_id };
    let entity = event.entity_id.and_then(|entity_id| access.get_entity(entity_id).ok());
    let label = Some(event.record_label.as_str()).filter(|label| !label.is_empty());
    let record_name = label.or(names.get(&event.record_id).map(String::as_str));
    let is_own_record = event.user_id == Some(event.record_id);
    let (predicate, record_name) = build_predicate(event.action, event.record_type, record_name, is_own_record);
    let actor_name =
        event.user_id.map_or("Ledgerspan", |id| names.get(&id).map_or(values::UNKNOWN_PERSON, String::as_str));
    let changes = match event.action {
        // The reason says it in users' words.
        AuditAction::Refuse => Vec::new(),
        _ => list_changes(event.before.as_ref(), event.after.as_ref(), &context),
    };
    let snapshot = event.after.as_ref().or(event.before.as_ref());
    AuditEvent {
        id: event.id,
        org_id: access.organization_id,
        at: event.at,
        user_id: event.user_id,
        entity_id: event.entity_id,
        entity_name: entity.map(|entity| entity.name.clone()),
        entity_type: event.record_type,
        record_id: event.record_id,
        action: event.action,
        actor_name: actor_name.to_owned(),
        predicate,
        record_name,
        formatted_amount: snapshot
            .and_then(|record| values::format_total(record, entity.map(|entity| entity.base_currency))),
        changes,
        before: event.before,
        after: event.after,
        reason: event.reason,
        client: event.client,
        client_address: event.client_address.filter(|_| access.has_permission(Permission::AuditView)),
    }
}
