//! "Test this policy": replays recent requests through the policies with and without a draft.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use futures_util::TryStreamExt;
use ledgerspan_domain::{
    approval::{PolicyStep, RequestFacts, Route, find_policy},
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

/// The active policies without and with the draft.
struct TrialPolicies {
    current: Vec<StoredPolicy>,
    proposed: Vec<StoredPolicy>,
    draft: StoredPolicy,
}

#[derive(Default)]
struct EntityReplay {
    request_count: usize,
    matching_count: usize,
    routed_count: usize,
    /// The submission time and ID of each request whose route would change.
    changed: Vec<(DateTime<Utc>, Uuid)>,
}

pub async fn replay_requests(tx: &mut ReadTransaction, trial: &PolicyTrial) -> ApiResult<PolicyTrialResult> {
    policies::require_all_entities(&tx.access())?;
    let mut current = policies::list_policies(tx).await?;
    let draft = StoredPolicy { active: true, ..policies::build_policy(tx, &trial.policy).await? };
    let mut proposed = insert_draft(current.clone(), trial.policy_id, draft.clone())?;
    current.retain(|policy| policy.active);
    proposed.retain(|policy| policy.active);

    let policies = TrialPolicies { current, proposed, draft };

    let entity_ids = tx.access().list_entity_ids();
    let replays =
        tx.read_each(&entity_ids, async |tx, entity_id| replay_entity(tx, *entity_id, &policies).await).await?;
    let mut changed: Vec<_> = replays.iter().flat_map(|replay| &replay.changed).collect();
    changed.sort_unstable();
    let listed_ids: Vec<Uuid> = changed.iter().rev().take(MAX_LISTED_CHANGE_COUNT).map(|(_, id)| *id).collect();
    Ok(PolicyTrialResult {
        request_count: replays.iter().map(|replay| replay.request_count).sum(),
        matching_count: replays.iter().map(|replay| replay.matching_count).sum(),
        routed_count: replays.iter().map(|replay| replay.routed_count).sum(),
        changed_count: changed.len(),
        changes: describe_changes(tx, &listed_ids, &policies).await?,
    })
}

async fn replay_entity(tx: &mut ReadTransaction, entity_id: Uuid, policies: &TrialPolicies) -> ApiResult<EntityReplay> {
    let mut rows = sqlx::query!(
        r#"SELECT id, submitted_at AS "submitted_at!", submission -> 'facts' AS "facts!: Json<RequestFacts>"
           FROM spend_requests WHERE entity_id = $1 AND submitted_at > $2"#,
        entity_id,
        tx.now() - REPLAY_WINDOW,
    )
    .fetch(tx.db());

    let mut replay = EntityReplay::default();
    while let Some(row) = rows.try_next().await? {
        let proposed_policy = find_policy(&policies.proposed, &row.facts);
        replay.request_count += 1;
        replay.matching_count += usize::from(policies.draft.rule.conditions.matches(&row.facts));
        replay.routed_count += usize::from(proposed_policy.is_some_and(|policy| policy.id == policies.draft.id));
        if get_steps(find_policy(&policies.current, &row.facts)) != get_steps(proposed_policy) {
            replay.changed.push((row.submitted_at, row.id));
        }
    }
    Ok(replay)
}

/// Latest first.
async fn describe_changes(
    tx: &mut ReadTransaction,
    ids: &[Uuid],
    policies: &TrialPolicies,
) -> ApiResult<Vec<RouteChange>> {
    let (access, directory) = (tx.access(), Directory::load(tx).await?);
    let rosters: HashMap<Uuid, _> =
        access.list_entities().iter().map(|entity| (entity.id, directory.build_roster(entity))).collect();
    let query = sqlx::query!(
        r#"SELECT id, entity_id, number, date, description, amount, currency AS "currency: Currency",
                  submission AS "submission!: Json<Submission>"
           FROM spend_requests WHERE id = ANY($1) ORDER BY submitted_at DESC, id DESC"#,
        ids,
    );
    let changes = query.fetch_all(tx.db()).await?.into_iter().map(|row| {
        let (facts, subject, roster) = (&row.submission.facts, row.submission.to_subject(), &rosters[&row.entity_id]);
        let list_titles = |policies: &[StoredPolicy]| {
            let route = Route::plan(get_steps(find_policy(policies, facts)), facts, &subject, roster);
            let progress = describe_progress(&route, None, &subject, roster, &directory, true);
            progress.steps.into_iter().map(|step| step.title).collect()
        };
        RouteChange {
            request_id: row.id,
            number: row.number,
            date: row.date,
            description: row.description,
            requester: directory.get_reference(facts.requester_id),
            amount: row.currency.round(row.amount),
            currency: row.currency,
            current_steps: list_titles(&policies.current),
            proposed_steps: list_titles(&policies.proposed),
        }
    });
    Ok(changes.collect())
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
