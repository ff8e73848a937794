//! A route as users read it: who has signed, whom it waits for, and why each step is there.

use chrono::{DateTime, Utc};
use ledgerspan_domain::approval::{Assignee, Roster, Route, RouteStep, Standing, StepKind, Subject};
use ledgerspan_platform::http::MemberReference;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Directory, policies::AppliedPolicy};

const BLOCKED_MESSAGE: &str = "Nobody can approve this yet: it needs an Admin, or an approver with a high enough limit, \
    who neither made it nor has already approved it. Invite one, or withdraw the request.";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalProgress {
    /// The policy as it stood at submission. Absent when none covered the request.
    pub policy_name: Option<String>,
    pub policy_version: Option<i32>,
    pub steps: Vec<ApprovalStep>,
    pub waiting_for: Vec<MemberReference>,
    /// The cause and the remedy, when the request waits and nobody is eligible.
    pub blocked_message: Option<String>,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ApprovalStepStatus {
    Approved,
    Current,
    Upcoming,
    /// The request was rejected or sent back before this step was complete.
    Stopped,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalStep {
    pub kind: StepKind,
    pub status: ApprovalStepStatus,
    /// Who the step names, as in `The requester's manager`.
    pub title: String,
    /// Why the step is on the route.
    pub reason: String,
    /// The members who can decide it today.
    pub approvers: Vec<MemberReference>,
    pub sign_offs: Vec<ApprovalSignOff>,
    pub is_escalated: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalSignOff {
    pub member: MemberReference,
    pub on_behalf_of: Option<MemberReference>,
    /// False when the amount was above the member's limit.
    pub has_authority: bool,
    pub at: DateTime<Utc>,
}

/// `is_pending` is whether the request still waits for a decision.
pub fn describe_progress(
    route: &Route,
    policy: Option<&AppliedPolicy>,
    subject: &Subject,
    roster: &Roster,
    directory: &Directory,
    is_pending: bool,
) -> ApprovalProgress {
    let route = if is_pending { route.project(subject, roster) } else { route.clone() };
    let current_index = route.get_current_step_index();
    let describe_step = |(index, step): (usize, &RouteStep)| {
        let status = match (step.is_complete(), is_pending) {
            (true, _) => ApprovalStepStatus::Approved,
            (false, false) => ApprovalStepStatus::Stopped,
            (false, true) if Some(index) == current_index => ApprovalStepStatus::Current,
            (false, true) => ApprovalStepStatus::Upcoming,
        };
        let mut candidates = if is_pending { roster.list_step_candidates(&route, index, subject) } else { Vec::new() };
        candidates.retain(|candidate| candidate.standing != Standing::Optional);
        let has_substitute = candidates.iter().any(|candidate| candidate.standing == Standing::Substitute);
        ApprovalStep {
            kind: step.kind,
            status,
            title: describe_assignees(step, directory),
            reason: describe_reason(step, policy, has_substitute),
            approvers: candidates.iter().map(|candidate| directory.get_reference(candidate.user_id)).collect(),
            sign_offs: list_sign_offs(step, directory),
            is_escalated: step.is_escalated,
        }
    };
    let steps: Vec<ApprovalStep> = route.steps.iter().enumerate().map(describe_step).collect();

    let current_step = steps.iter().find(|step| step.status == ApprovalStepStatus::Current);
    ApprovalProgress {
        policy_name: policy.map(|policy| policy.name.clone()),
        policy_version: policy.map(|policy| policy.version),
        waiting_for: current_step.map(|step| step.approvers.clone()).unwrap_or_default(),
        blocked_message: current_step.filter(|step| step.approvers.is_empty()).map(|_| BLOCKED_MESSAGE.to_owned()),
        steps,
    }
}

fn list_sign_offs(step: &RouteStep, directory: &Directory) -> Vec<ApprovalSignOff> {
    let sign_offs = step.slots.iter().filter_map(|slot| slot.sign_off.as_ref());
    sign_offs
        .map(|sign_off| ApprovalSignOff {
            member: directory.get_reference(sign_off.user_id),
            on_behalf_of: sign_off.on_behalf_of.map(|user_id| directory.get_reference(user_id)),
            has_authority: sign_off.has_authority,
            at: sign_off.at,
        })
        .collect()
}

fn describe_assignees(step: &RouteStep, directory: &Directory) -> String {
    let describe_members = |user_ids: &[Uuid]| {
        join_names(user_ids.iter().map(|user_id| directory.get_reference(*user_id).name).collect(), "or")
    };
    let describe_assignee = |assignee: &Assignee| match assignee {
        Assignee::AnyMember(user_ids) if user_ids.is_empty() => "An Admin".to_owned(),
        Assignee::AnyMember(user_ids) => describe_members(user_ids),
        Assignee::Role(role) => format!("Any {}", directory.get_role_name(role)),
        Assignee::WithinLimit => "An approver".to_owned(),
        Assignee::Admin => "An Admin".to_owned(),
    };
    match step.kind {
        StepKind::RequesterManager => "The requester's manager".to_owned(),
        StepKind::JobManager => "The job's manager".to_owned(),
        _ => join_names(step.slots.iter().map(|slot| describe_assignee(&slot.assignee)).collect(), "and"),
    }
}

fn describe_reason(step: &RouteStep, policy: Option<&AppliedPolicy>, has_substitute: bool) -> String {
    let reason = match (step.kind, policy) {
        (StepKind::AboveLimit, _) => "The amount is above the limit of each earlier approver.".to_owned(),
        (_, Some(policy)) => format!("“{}” covers {}.", policy.name, policy.coverage),
        (_, None) => "Any approver whose limit covers the amount can decide.".to_owned(),
    };
    let note = match step.kind {
        _ if step.is_escalated => " It became overdue, which opened it to Admins.",
        _ if !has_substitute => "",
        StepKind::Default => " No limit does, so it goes to an Admin.",
        StepKind::AboveLimit => " No Admin is eligible, so an approver with a high enough limit stands in.",
        _ => " Nobody it names is eligible, so an Admin stands in.",
    };
    reason + note
}

/// Joins names as in `Ada, Ben or Cleo`.
pub fn join_names(mut names: Vec<String>, conjunction: &str) -> String {
    let last = names.pop().unwrap_or_default();
    if names.is_empty() { last } else { format!("{} {conjunction} {last}", names.join(", ")) }
}
