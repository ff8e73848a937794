//! The requests that the caller can decide now.

use std::collections::HashMap;

use ledgerspan_domain::approval::{Roster, Route, Standing, Subject};
use ledgerspan_platform::{
    access::{Entity, Permission},
    error::ApiResult,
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
/// requests that share an entity, a route, the users whom they exclude and the limits that cover them.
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
    let groups = sqlx::query!(
        r#"SELECT entity_id AS "entity_id!", route AS "route!: Json<Route>", vendor_users.user_id AS "vendor_user_id?",
                  submission -> 'excluded_user_ids' AS "excluded_user_ids!: Json<Vec<Uuid>>",
                  array_agg(id) AS "request_ids!", array_agg(group_amount) AS "group_amounts!: Vec<Decimal>"
           FROM spend_requests LEFT JOIN vendor_users USING (vendor_id)
           WHERE entity_id = ANY($1) AND status = 'submitted' AND requester_id <> $2
           GROUP BY 1, 2, 3, 4"#,
        &rosters.keys().copied().collect::<Vec<_>>(),
        user_id,
    )
    .fetch_all(tx.db())
    .await?;

    let mut items = Vec::new();
    for group in groups {
        let roster = &rosters[&group.entity_id];
        let mut excluded_user_ids = group.excluded_user_ids.0;
        excluded_user_ids.extend(group.vendor_user_id);
        let mut results_by_key = HashMap::new();
        for (request_id, group_amount) in group.request_ids.into_iter().zip(group.group_amounts) {
            let subject = Subject { group_amount, excluded_user_ids: excluded_user_ids.clone() };
            let result = results_by_key.entry(roster.build_eligibility_key(&subject));
            if *result.or_insert_with(|| is_in_inbox(roster, &group.route, &subject, user_id)) {
                items.push(InboxItem { request_id, group_amount });
            }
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
