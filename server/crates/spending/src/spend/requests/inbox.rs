//! The requests that the caller can decide now.

use std::collections::HashMap;

use ledgerspan_domain::approval::{Route, Standing, Subject};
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

/// Eligibility depends on today's members and delegations, so it is computed for each pending request.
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
                  route AS "route!: Json<Route>", vendor_users.user_id AS "vendor_user_id?",
                  submission -> 'excluded_user_ids' AS "excluded_user_ids!: Json<Vec<Uuid>>"
           FROM spend_requests LEFT JOIN vendor_users USING (vendor_id)
           WHERE entity_id = ANY($1) AND status = 'submitted' AND requester_id <> $2"#,
        &rosters.keys().copied().collect::<Vec<_>>(),
        user_id,
    )
    .fetch_all(tx.db())
    .await?;

    let items = rows.into_iter().filter_map(|row| {
        let mut subject = Subject { group_amount: row.group_amount, excluded_user_ids: row.excluded_user_ids.0 };
        subject.excluded_user_ids.extend(row.vendor_user_id);
        let candidates = rosters[&row.entity_id].list_candidates(&row.route, &subject);
        let own = candidates.iter().find(|candidate| candidate.user_id == user_id)?;
        // An approver could sign off on any amount, but the inbox holds only what waits for them or they can settle.
        (own.standing != Standing::Optional || own.has_authority)
            .then_some(InboxItem { request_id: row.id, group_amount: row.group_amount })
    });
    Ok(items.collect())
}
