//! "Test this policy": replays recent requests through the policies with and without a draft.

use chrono::{NaiveDate, TimeDelta};
use futures_util::TryStreamExt;
use ledgerspan_domain::{
    approval::{PolicyStep, Route, find_policy},
    currency::Currency,
};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::MemberReference,
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    approvals::{
        Directory, describe_progress,
        policies::{self, ApprovalPolicyInput, StoredPolicy},
    },
    spend::model::Submission,
};

const REPLAY_WINDOW: TimeDelta = TimeDelta::days(90);
const MAX_LISTED_CHANGE_COUNT: usize = 200;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PolicyTrial {
    /// The stored policy that the draft replaces. Without one, the draft comes after all others.
    pub policy_id: Option<Uuid>,
    pub policy: ApprovalPolicyInput,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PolicyTrialResult {
    /// The requests submitted in the last 90 days.
    pub request_count: usize,
    /// Those that meet the draft's conditions.
    pub matching_count: usize,
    /// Those that the draft would route. An earlier policy takes the other matching ones.
    pub routed_count: usize,
    pub changed_count: usize,
    /// The latest 200 of the requests whose route would change.
    pub changes: Vec<RouteChange>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteChange {
    pub request_id: Uuid,
    pub number: String,
    pub date: NaiveDate,
    pub description: String,
    pub requester: MemberReference,
    pub amount: Decimal,
    pub currency: Currency,
    /// The titles of the steps under today's policies.
    pub current_steps: Vec<String>,
    pub proposed_steps: Vec<String>,
}

pub async fn replay_requests(tx: &mut ReadTransaction, trial: &PolicyTrial) -> ApiResult<PolicyTrialResult> {
    policies::require_all_entities(&tx.access())?;
    let mut current = policies::list_policies(tx).await?;
    let draft = StoredPolicy { active: true, ..policies::build_policy(tx, &trial.policy).await? };
    let mut proposed = insert_draft(current.clone(), trial.policy_id, draft.clone())?;
    current.retain(|policy| policy.active);
    proposed.retain(|policy| policy.active);

    let (access, directory) = (tx.access(), Directory::load(tx).await?);
    let entity_ids = access.list_entity_ids();
    let mut rows = sqlx::query!(
        r#"SELECT id, number, date, description, amount, currency AS "currency: Currency",
                  submission AS "submission!: Json<Submission>"
           FROM spend_requests WHERE entity_id = ANY($1) AND submitted_at > $2 ORDER BY submitted_at DESC, id DESC"#,
        &entity_ids,
        tx.now() - REPLAY_WINDOW,
    )
    .fetch(tx.db());

    let mut result = PolicyTrialResult {
        request_count: 0,
        matching_count: 0,
        routed_count: 0,
        changed_count: 0,
        changes: Vec::new(),
    };
    while let Some(row) = rows.try_next().await? {
        result.request_count += 1;
        let facts = &row.submission.facts;
        let (current_policy, proposed_policy) = (find_policy(&current, facts), find_policy(&proposed, facts));
        result.matching_count += usize::from(draft.rule.conditions.matches(facts));
        result.routed_count += usize::from(proposed_policy.is_some_and(|policy| policy.id == draft.id));
        if get_steps(current_policy) == get_steps(proposed_policy) {
            continue;
        }
        result.changed_count += 1;
        if result.changes.len() < MAX_LISTED_CHANGE_COUNT {
            let (roster, subject) =
                (directory.build_roster(access.get_entity(facts.entity_id)?), row.submission.to_subject());
            let list_titles = |policy| {
                let route = Route::plan(get_steps(policy), facts, &subject, &roster);
                let progress = describe_progress(&route, None, &subject, &roster, &directory, true);
                progress.steps.into_iter().map(|step| step.title).collect()
            };
            result.changes.push(RouteChange {
                request_id: row.id,
                number: row.number,
                date: row.date,
                description: row.description,
                requester: directory.get_reference(facts.requester_id),
                amount: row.currency.round(row.amount),
                currency: row.currency,
                current_steps: list_titles(current_policy),
                proposed_steps: list_titles(proposed_policy),
            });
        }
    }
    Ok(result)
}

fn insert_draft(
    mut policies: Vec<StoredPolicy>,
    replaced_id: Option<Uuid>,
    draft: StoredPolicy,
) -> ApiResult<Vec<StoredPolicy>> {
    match replaced_id {
        Some(id) => *policies.iter_mut().find(|policy| policy.id == id).ok_or_else(ApiError::not_found)? = draft,
        None => policies.push(draft),
    }
    Ok(policies)
}

fn get_steps(policy: Option<&StoredPolicy>) -> &[PolicyStep] {
    policy.map_or(&[], |policy| &policy.rule.steps)
}
