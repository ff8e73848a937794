//! The counts and totals behind badges, tabs and an employee's home screen.

use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{access::Permission, error::ApiResult, http::EntityScope, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::inbox::list_inbox;
use crate::approvals::Directory;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendSummary {
    /// The requests that the member can decide now.
    pub inbox_count: usize,
    /// Their total, in the group currency.
    pub inbox_amount: Decimal,
    pub own_draft_count: i64,
    pub own_submitted_count: i64,
    pub own_changes_requested_count: i64,
    /// The member's approved and unpaid reimbursements, by the currency in which they will be paid.
    pub owed_to_member: Vec<OwedAmount>,
}

#[derive(Serialize, ToSchema)]
pub struct OwedAmount {
    pub currency: Currency,
    pub amount: Decimal,
}

pub async fn get_summary(tx: &mut ReadTransaction, scope: EntityScope) -> ApiResult<SpendSummary> {
    let access = tx.access();
    let entity_ids = access.resolve_entity_ids(scope)?;
    let mut inbox = Vec::new();
    if access.has_permission(Permission::SpendApprove) {
        let directory = Directory::load(tx).await?;
        inbox = list_inbox(tx, &access.resolve_entities(scope)?, &directory).await?;
    }
    let own = sqlx::query!(
        r#"SELECT count(*) FILTER (WHERE status = 'draft') AS "draft_count!",
                  count(*) FILTER (WHERE status = 'submitted') AS "submitted_count!",
                  count(*) FILTER (WHERE status = 'changes_requested') AS "changes_requested_count!"
           FROM spend_requests
           WHERE requester_id = $1 AND entity_id = ANY($2) AND status IN ('draft', 'submitted', 'changes_requested')"#,
        access.user_id,
        &entity_ids,
    )
    .fetch_one(tx.db())
    .await?;
    let owed = sqlx::query_as!(
        OwedAmount,
        r#"SELECT entity.base_currency AS "currency: Currency", sum(request.base_amount) AS "amount!"
           FROM spend_requests request JOIN entities entity ON entity.id = request.entity_id
           WHERE payee_id = $1 AND entity_id = ANY($2) AND status = 'approved' AND type = 'reimbursement'
           GROUP BY 1 ORDER BY 1"#,
        access.user_id,
        &entity_ids,
    )
    .fetch_all(tx.db())
    .await?;

    let group_currency = access.group_currency.unwrap_or(Currency::USD);
    Ok(SpendSummary {
        inbox_count: inbox.len(),
        inbox_amount: group_currency.round(inbox.iter().map(|item| item.group_amount).sum()),
        own_draft_count: own.draft_count,
        own_submitted_count: own.submitted_count,
        own_changes_requested_count: own.changes_requested_count,
        owed_to_member: owed
            .into_iter()
            .map(|owed| OwedAmount { amount: owed.currency.round(owed.amount), ..owed })
            .collect(),
    })
}

/// The decided requests in the member's entities.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DecisionCounts {
    /// Approved, whether or not they were paid or closed since.
    pub approved_count: i64,
    pub rejected_count: i64,
}

pub async fn count_decisions(tx: &mut ReadTransaction, scope: EntityScope) -> ApiResult<DecisionCounts> {
    let counts = sqlx::query_as!(
        DecisionCounts,
        r#"SELECT count(*) FILTER (WHERE status <> 'rejected') AS "approved_count!",
                  count(*) FILTER (WHERE status = 'rejected') AS "rejected_count!"
           FROM spend_requests WHERE entity_id = ANY($1) AND status IN ('approved', 'paid', 'closed', 'rejected')"#,
        &tx.access().resolve_entity_ids(scope)?,
    );
    Ok(counts.fetch_one(tx.db()).await?)
}
