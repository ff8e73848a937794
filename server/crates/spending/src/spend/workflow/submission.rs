//! Submitting freezes a request's rates, facts, policy and flags, and plans its route.

use ledgerspan_books::fx::require_rate;
use ledgerspan_domain::{
    approval::{RequestFacts, Route, find_policy},
    fx::{convert_amount, round_rate},
    split::split_amount,
};
use ledgerspan_platform::{
    audit::AuditAction,
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{Transition, flags::collect_flags};
use crate::{
    approvals::{Directory, policies},
    spend::{
        activity::{NewActivity, SpendActivityKind},
        budget::{BudgetEffect, list_budget_effects},
        commitments::consume_commitment,
        model::{Progress, Request, SpendStatus, Submission},
        requests::{NewSpendRequest, SpendAction, SpendRequestDetail, check_content, insert_draft},
    },
};

pub async fn submit_request(tx: &mut WriteTransaction, request_id: Uuid) -> ApiResult<SpendRequestDetail> {
    let mut transition = Transition::begin(tx, request_id, SpendAction::Submit).await?;
    check_content(tx, transition.entity.id, &transition.request.content).await?;
    start_approval(tx, &mut transition).await?;
    transition.finish(tx, AuditAction::Submit).await
}

/// Creates and submits in one go. The preview route runs it and rolls back.
pub async fn submit_new_request(tx: &mut WriteTransaction, input: &NewSpendRequest) -> ApiResult<SpendRequestDetail> {
    let directory = Directory::load(tx).await?;
    let request = insert_draft(tx, input, &directory).await?;
    submit_request(tx, request.id).await
}

pub async fn withdraw_request(tx: &mut WriteTransaction, request_id: Uuid) -> ApiResult<SpendRequestDetail> {
    let mut transition = Transition::begin(tx, request_id, SpendAction::Withdraw).await?;
    transition.request.status = SpendStatus::Draft;
    transition.request.submission = None;
    transition.request.progress = Progress::default();
    transition.activity = Some(NewActivity::new(SpendActivityKind::Withdrawn, None));
    transition.finish(tx, AuditAction::Withdraw).await
}

/// Routes the request from its first step, discarding any earlier sign-offs.
pub async fn start_approval(tx: &mut WriteTransaction, transition: &mut Transition<'_>) -> ApiResult<()> {
    let mut policies = policies::list_policies(tx).await?;
    policies.retain(|policy| policy.active);
    // Consumed first, or the budget would count this amount as both committed and requested.
    if let Some(purchase_request_id) = transition.request.content.purchase_request_id {
        let (submission, _) = freeze_request(tx, &transition.request, &transition.directory).await?;
        consume_commitment(tx, purchase_request_id, transition.request.id, submission.get_base_amount()).await?;
    }
    let (mut submission, budget_effects) = freeze_request(tx, &transition.request, &transition.directory).await?;
    let mut thresholds = transition.directory.list_limits(transition.entity.id);
    thresholds.extend(policies.iter().filter_map(|policy| policy.rule.conditions.amount_over));
    submission.flags = collect_flags(tx, &transition.request, &submission, &budget_effects, &thresholds).await?;

    let policy = find_policy(&policies, &submission.facts);
    if let Some(policy) = policy {
        submission.policy =
            Some(policies::apply_policy(tx, policy, transition.entity.id, &transition.directory).await?);
    }
    let steps = policy.map_or(&[][..], |policy| &policy.rule.steps);
    let route = Route::plan(steps, &submission.facts, &submission.to_subject(), &transition.roster);

    let is_restart = transition.request.status == SpendStatus::Submitted;
    let kind = if is_restart { SpendActivityKind::Restarted } else { SpendActivityKind::Submitted };
    transition.activity = Some(NewActivity::new(kind, None));
    transition.request.status = SpendStatus::Submitted;
    transition.request.submission = Some(submission);
    transition.request.progress = Progress { route: Some(route), ..Progress::default() };
    transition.open_step(tx.now());
    Ok(())
}

/// The submission without its policy and flags, and what it would do to budgets.
pub async fn freeze_request(
    tx: &mut ReadTransaction,
    request: &Request,
    directory: &Directory,
) -> ApiResult<(Submission, Vec<BudgetEffect>)> {
    let (content, base_currency) = (&request.content, tx.get_entity(request.entity_id)?.base_currency);
    let group_currency = tx.access().group_currency.unwrap_or(base_currency);
    let base_rate = require_rate(tx, content.currency, base_currency, content.date).await?;
    let group_rate = require_rate(tx, content.currency, group_currency, content.date).await?;

    let base_amount = convert_amount(content.amount, base_rate.rate, base_currency);
    if base_amount.is_zero() {
        return Err(ApiError::invalid_field("amount", format!("This amount rounds to nothing in {base_currency}.")));
    }
    let line_amounts = collect_column(&content.lines, |line| line.amount);
    let group_amount = convert_amount(content.amount, group_rate.rate, group_currency);
    let mut submission = Submission {
        submitted_at: tx.now(),
        fx_rate: round_rate(base_rate.rate),
        prior_rate_date: [base_rate, group_rate].iter().filter(|rate| rate.is_prior).map(|rate| rate.date).min(),
        line_base_amounts: split_amount(base_amount, &line_amounts, base_currency).unwrap_or_default(),
        facts: collect_facts(tx, request, group_amount, directory).await?,
        excluded_user_ids: list_excluded_user_ids(tx, request).await?,
        policy: None,
        flags: Vec::new(),
    };
    let budget_effects = list_budget_effects(tx, request, &submission.line_base_amounts).await?;
    submission.facts.is_over_budget = budget_effects.iter().any(|effect| effect.remaining < Decimal::ZERO);
    Ok((submission, budget_effects))
}

async fn collect_facts(
    tx: &mut ReadTransaction,
    request: &Request,
    group_amount: Decimal,
    directory: &Directory,
) -> ApiResult<RequestFacts> {
    let lines = &request.content.lines;
    let job_ids: Vec<Uuid> = lines.iter().filter_map(|line| line.job_id).collect();
    // A policy on a parent account covers its subaccounts.
    let related = sqlx::query!(
        r#"WITH RECURSIVE charged AS (
               SELECT id, parent_id FROM accounts WHERE id = ANY(array(SELECT unnest($1::uuid[])))
               UNION SELECT parent.id, parent.parent_id FROM accounts parent JOIN charged ON charged.parent_id = parent.id
           )
           SELECT array(SELECT id FROM charged) AS "account_ids!",
               array(SELECT DISTINCT manager_id FROM jobs
                     WHERE id = ANY(array(SELECT unnest($2::uuid[]))) AND manager_id IS NOT NULL ORDER BY 1) AS "job_manager_ids!""#,
        &collect_column(lines, |line| line.account_id),
        &job_ids,
    )
    .fetch_one(tx.db())
    .await?;
    // A bill or order is routed as its author's, so that having a colleague submit it cannot avoid a policy.
    let requester_id =
        if request.content.spend_type.is_document() { request.content.payee_id } else { request.requester_id };
    Ok(RequestFacts {
        entity_id: request.entity_id,
        spend_type: request.content.spend_type,
        group_amount,
        requester_id,
        requester_manager_id: directory.find_member(requester_id).and_then(|member| member.manager_id),
        vendor_id: request.content.vendor_id,
        account_ids: related.account_ids,
        job_ids,
        job_manager_ids: related.job_manager_ids,
        class_ids: lines.iter().filter_map(|line| line.class_id).collect(),
        is_over_budget: false,
    })
}

/// A member is also paid by a request whose vendor has their e-mail address.
async fn list_excluded_user_ids(tx: &mut ReadTransaction, request: &Request) -> ApiResult<Vec<Uuid>> {
    let mut user_ids = vec![request.requester_id, request.content.payee_id];
    if let Some(vendor_id) = request.content.vendor_id {
        let query = sqlx::query_scalar!("SELECT user_id FROM vendor_users WHERE vendor_id = $1", vendor_id);
        user_ids.extend(query.fetch_optional(tx.db()).await?.flatten());
    }
    user_ids.dedup();
    Ok(user_ids)
}
