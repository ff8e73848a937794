//! The requests that the caller can decide now.

use std::collections::{HashMap, hash_map::Entry};

use ledgerspan_domain::approval::{Roster, Route, Standing, Subject};
use ledgerspan_platform::{
    access::{Entity, Permission},
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use sqlx::types::Json;
use uuid::Uuid;

use crate::approvals::Directory;

pub struct InboxItem {
    pub request_id: Uuid,
    pub group_amount: Decimal,
}

/// Eligibility depends on today's members and delegations, so it is computed on each read: once for all the pending
/// requests that share an entity, a route and an eligibility key.
pub async fn list_inbox(
    tx: &mut ReadTransaction,
    entities: &[Entity],
    directory: &Directory,
) -> ApiResult<Vec<InboxItem>> {
    if !tx.access().has_permission(Permission::SpendApprove) {
        return Ok(Vec::new());
    }
    let rosters: HashMap<Uuid, _> = entities.iter().map(|entity| (entity.id, directory.build_roster(entity))).collect();
    let user_id = tx.user_id();
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", entity_id AS "entity_id!", group_amount AS "group_amount!",
                  route::text AS "route_json!", vendor_users.user_id AS "vendor_user_id?",
                  submission -> 'excluded_user_ids' AS "excluded_user_ids!: Json<Vec<Uuid>>"
           FROM spend_requests LEFT JOIN vendor_users USING (vendor_id)
           WHERE entity_id = ANY($1) AND status = 'submitted' AND requester_id <> $2"#,
        &rosters.keys().copied().collect::<Vec<_>>(),
        user_id,
    )
    .fetch_all(tx.db())
    .await?;

    let mut results = HashMap::new();
    let mut items = Vec::new();
    for row in rows {
        let roster = &rosters[&row.entity_id];
        let mut subject = Subject { group_amount: row.group_amount, excluded_user_ids: row.excluded_user_ids.0 };
        subject.excluded_user_ids.extend(row.vendor_user_id);
        let is_included = match results.entry((row.entity_id, row.route_json, roster.build_eligibility_key(&subject))) {
            Entry::Occupied(entry) => *entry.get(),
            Entry::Vacant(entry) => {
                let (_, route_json, _) = entry.key();
                let route = serde_json::from_str(route_json).map_err(|error| {
                    ApiError::internal(format!("route is not valid: request_id={} error={error}", row.id))
                })?;
                *entry.insert(is_in_inbox(roster, &route, &subject, user_id))
            }
        };
        if is_included {
            items.push(InboxItem { request_id: row.id, group_amount: row.group_amount });
        }
    }
    Ok(items)
}

/// An approver could sign off on any amount, but the inbox holds only what waits for them or they can settle.
fn is_in_inbox(roster: &Roster, route: &Route, subject: &Subject, user_id: Uuid) -> bool {
    roster.list_candidates(route, subject).iter().any(|candidate| {
        candidate.user_id == user_id && (candidate.standing != Standing::Optional || candidate.has_authority)
    })
}
