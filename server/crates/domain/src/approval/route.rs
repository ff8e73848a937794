//! A request's steps and the sign-offs collected so far.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ApproverRule, Candidate, PolicyStep, Quorum, RequestFacts, Roster, Subject};

/// Why a step is on the route.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StepKind {
    /// No policy covers the request.
    Default,
    Members,
    Role,
    RequesterManager,
    JobManager,
    /// Everyone who signed off has a limit below the amount.
    AboveLimit,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Assignee {
    AnyMember(Vec<Uuid>),
    Role(String),
    /// An approver whose limit covers the amount, or else an Admin.
    WithinLimit,
    Admin,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct SignOff {
    pub user_id: Uuid,
    /// The approver who delegated to `user_id`.
    pub on_behalf_of: Option<Uuid>,
    pub has_authority: bool,
    pub at: DateTime<Utc>,
}

/// One sign-off that a step needs. A step that needs all of several members has one for each.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Slot {
    pub assignee: Assignee,
    pub sign_off: Option<SignOff>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct RouteStep {
    pub kind: StepKind,
    pub slots: Vec<Slot>,
    /// An overdue step is open to Admins too.
    pub is_escalated: bool,
}

impl RouteStep {
    fn new(kind: StepKind, assignees: Vec<Assignee>) -> Self {
        let slots = assignees.into_iter().map(|assignee| Slot { assignee, sign_off: None }).collect();
        Self { kind, slots, is_escalated: false }
    }

    fn from_policy(step: &PolicyStep, facts: &RequestFacts, subject: &Subject, roster: &Roster) -> Self {
        let (kind, user_ids) = match &step.approvers {
            ApproverRule::Role(role) if step.quorum == Quorum::Any => {
                return Self::new(StepKind::Role, vec![Assignee::Role(role.clone())]);
            }
            ApproverRule::Role(role) => (StepKind::Role, roster.list_role_holders(role, subject)),
            ApproverRule::Members(user_ids) => (StepKind::Members, user_ids.clone()),
            ApproverRule::RequesterManager => (StepKind::RequesterManager, Vec::from_iter(facts.requester_manager_id)),
            ApproverRule::JobManager => (StepKind::JobManager, facts.job_manager_ids.clone()),
        };
        // A step that names nobody keeps one slot, which an Admin then fills: it never passes by being empty.
        if step.quorum == Quorum::Any || user_ids.is_empty() {
            return Self::new(kind, vec![Assignee::AnyMember(user_ids)]);
        }
        Self::new(kind, user_ids.into_iter().map(|user_id| Assignee::AnyMember(vec![user_id])).collect())
    }

    pub fn is_complete(&self) -> bool {
        self.slots.iter().all(|slot| slot.sign_off.is_some())
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Route {
    pub steps: Vec<RouteStep>,
}

impl Route {
    /// `policy_steps` is empty when no policy covers the request.
    pub fn plan(policy_steps: &[PolicyStep], facts: &RequestFacts, subject: &Subject, roster: &Roster) -> Self {
        if policy_steps.is_empty() {
            return Self { steps: vec![RouteStep::new(StepKind::Default, vec![Assignee::WithinLimit])] };
        }
        Self { steps: policy_steps.iter().map(|step| RouteStep::from_policy(step, facts, subject, roster)).collect() }
    }

    /// Absent once the request is approved.
    pub fn get_current_step_index(&self) -> Option<usize> {
        self.steps.iter().position(|step| !step.is_complete())
    }

    pub fn list_sign_offs(&self) -> impl Iterator<Item = &SignOff> {
        self.steps.iter().flat_map(|step| &step.slots).filter_map(|slot| slot.sign_off.as_ref())
    }

    /// Whether `user_id` already counts toward a step, in person or through a delegate.
    pub fn has_signed(&self, user_id: Uuid) -> bool {
        self.list_sign_offs().any(|sign_off| sign_off.user_id == user_id || sign_off.on_behalf_of == Some(user_id))
    }

    /// Records the approval of a `candidate` of the current step. If the route then ends without a sign-off whose
    /// limit covers the amount, it continues to an Admin.
    pub fn approve(&mut self, candidate: &Candidate, at: DateTime<Utc>) {
        let Candidate { user_id, on_behalf_of, has_authority, step_index, slot_index, .. } = *candidate;
        self.steps[step_index].slots[slot_index].sign_off = Some(SignOff { user_id, on_behalf_of, has_authority, at });
        if self.get_current_step_index().is_none() && !self.list_sign_offs().any(|sign_off| sign_off.has_authority) {
            self.steps.push(RouteStep::new(StepKind::AboveLimit, vec![Assignee::Admin]));
        }
    }

    /// The route with the Admin step that `approve` is certain to add, for showing what lies ahead.
    pub fn project(&self, subject: &Subject, roster: &Roster) -> Self {
        let mut candidates = (0..self.steps.len()).flat_map(|index| roster.list_step_candidates(self, index, subject));
        let can_reach_authority = self.list_sign_offs().any(|sign_off| sign_off.has_authority)
            || self.steps.iter().any(|step| matches!(step.kind, StepKind::Default | StepKind::AboveLimit))
            || candidates.any(|candidate| candidate.has_authority);
        let mut route = self.clone();
        if !can_reach_authority {
            route.steps.push(RouteStep::new(StepKind::AboveLimit, vec![Assignee::Admin]));
        }
        route
    }

    pub fn escalate(&mut self) {
        if let Some(index) = self.get_current_step_index() {
            self.steps[index].is_escalated = true;
        }
    }
}
