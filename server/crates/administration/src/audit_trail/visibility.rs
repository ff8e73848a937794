//! Which events, and which of their fields, a member may see.

use ledgerspan_platform::{
    access::Access,
    audit::{RESTRICTED_FIELDS, RecordType},
    error::ApiResult,
    http::EntityScope,
    transaction::ReadTransaction,
};
use serde_json::{Map, Value};
use uuid::Uuid;

use super::queries;

/// On the organization's chain, an event of these types can concern any entity.
const CROSS_ENTITY_TYPES: [RecordType; 5] = [
    RecordType::Report,
    RecordType::AuditTrail,
    RecordType::Request,
    RecordType::IntercompanyTransaction,
    RecordType::ConsolidationAdjustment,
];

/// The events of one record type on one chain: the unit in which access is granted and events are indexed.
#[derive(Clone, Copy)]
pub struct Partition {
    pub chain_id: Uuid,
    pub record_type: RecordType,
}

/// One entity's chain, or the organization's and those of all the member's entities.
pub fn list_chain_ids(access: &Access, scope: EntityScope) -> ApiResult<Vec<Uuid>> {
    let organization_id = (scope == EntityScope::Consolidated).then_some(access.organization_id);
    Ok(organization_id.into_iter().chain(access.resolve_entity_ids(scope)?).collect())
}

pub fn list_viewable_types(access: &Access) -> Vec<RecordType> {
    let is_viewable = |record_type: &RecordType| access.has_permission(record_type.get_view_permission());
    RecordType::ALL.iter().copied().filter(is_viewable).collect()
}

pub fn list_partitions(access: &Access, scope: EntityScope, record_types: &[RecordType]) -> ApiResult<Vec<Partition>> {
    let is_in_scope = |partition: &Partition| {
        let is_cross_entity =
            partition.chain_id == access.organization_id && CROSS_ENTITY_TYPES.contains(&partition.record_type);
        !(is_cross_entity && access.has_partial_scope())
    };
    Ok(list_chain_ids(access, scope)?
        .into_iter()
        .flat_map(|chain_id| record_types.iter().map(move |&record_type| Partition { chain_id, record_type }))
        .filter(is_in_scope)
        .collect())
}

/// People's records are on the organization's chain, but a member sees only those that have had one of their entities.
pub async fn list_hidden_record_ids(tx: &mut ReadTransaction) -> ApiResult<Vec<Uuid>> {
    let access = tx.access();
    if !access.has_partial_scope() {
        return Ok(Vec::new());
    }
    Ok(queries::list_unshared_record_ids(tx.db(), access.organization_id, &access.list_entity_ids()).await?)
}

/// The values of `audit_events.restriction` that do not hide an event from the member.
pub fn list_lifted_restrictions(access: &Access) -> Vec<&'static str> {
    access.list_permissions().iter().map(|permission| permission.get_key()).collect()
}

pub fn remove_restricted_fields(value: &mut Value, access: &Access) {
    match value {
        Value::Object(fields) => {
            for (field, _) in RESTRICTED_FIELDS.iter().filter(|(_, permission)| !access.has_permission(*permission)) {
                fields.remove(*field);
            }
            if access.has_partial_scope() {
                remove_other_entities(fields, access);
            }
            fields.values_mut().for_each(|value| remove_restricted_fields(value, access));
        }
        Value::Array(items) => items.iter_mut().for_each(|item| remove_restricted_fields(item, access)),
        _ => {}
    }
}

/// An organization-wide record, such as a member, lists entities. Those that remain are named by a lookup.
fn remove_other_entities(fields: &mut Map<String, Value>, access: &Access) {
    fields.remove("entityNames");
    if let Some(Value::Array(entity_ids)) = fields.get_mut("entityIds") {
        entity_ids
            .retain(|id| id.as_str().and_then(|id| id.parse().ok()).is_some_and(|id| access.get_entity(id).is_ok()));
    }
}
