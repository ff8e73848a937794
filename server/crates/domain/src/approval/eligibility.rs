//! Who may decide a step. It is worked out from the members' present access, never stored.

use rust_decimal::Decimal;
use uuid::Uuid;

use super::{Assignee, Route, RouteStep};
use crate::calendar::DateRange;

/// A member who holds the approve permission in the request's entity.
#[derive(Clone, Debug)]
pub struct Approver {
    pub user_id: Uuid,
    /// A built-in role's key or a custom role's ID.
    pub role: String,
    pub is_admin: bool,
    /// In the group currency. Without one, only an Admin has authority.
    pub limit: Option<Decimal>,
}

impl Approver {
    fn has_authority(&self, group_amount: Decimal) -> bool {
        self.is_admin || self.limit.is_some_and(|limit| group_amount <= limit)
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Delegation {
    pub delegator_id: Uuid,
    pub delegate_id: Uuid,
}

/// The request being decided.
#[derive(Clone, Debug)]
pub struct Subject {
    pub group_amount: Decimal,
    /// The requester and anyone whom the request pays.
    pub excluded_user_ids: Vec<Uuid>,
}

/// All that a roster's candidates depend on in a subject. On one route, subjects with equal keys have equal candidates.
#[derive(Debug, PartialEq, Eq, Hash)]
pub struct EligibilityKey {
    excluded_approver_ids: Vec<Uuid>,
    /// Authority only shrinks as the amount grows, so the count identifies the approvers who have it.
    authorized_count: usize,
}

/// A member who may decide a step.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Candidate {
    pub user_id: Uuid,
    pub on_behalf_of: Option<Uuid>,
    pub has_authority: bool,
    pub standing: Standing,
    pub step_index: usize,
    pub slot_index: usize,
}

/// Why a candidate may decide, strongest first.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Standing {
    Assigned,
    /// Stands in because nobody assigned is eligible, or because the step is overdue.
    Substitute,
    /// May decide, but the request does not wait for them.
    Optional,
}

/// The approvers of one entity, and the delegations in force today.
#[derive(Clone, Debug, Default)]
pub struct Roster {
    pub approvers: Vec<Approver>,
    pub delegations: Vec<Delegation>,
}

impl Roster {
    /// Everyone who may decide the current step. Empty when the route is complete or nobody is eligible.
    pub fn list_candidates(&self, route: &Route, subject: &Subject) -> Vec<Candidate> {
        let step_index = route.get_current_step_index();
        step_index.map(|index| self.list_step_candidates(route, index, subject)).unwrap_or_default()
    }

    /// Each member appears once, in their strongest capacity.
    pub fn list_step_candidates(&self, route: &Route, step_index: usize, subject: &Subject) -> Vec<Candidate> {
        let available: Vec<&Approver> = self
            .approvers
            .iter()
            .filter(|approver| !subject.excluded_user_ids.contains(&approver.user_id))
            .filter(|approver| !route.has_signed(approver.user_id))
            .collect();
        let step = &route.steps[step_index];

        let mut candidates = Vec::new();
        for (slot_index, slot) in step.slots.iter().enumerate().filter(|(_, slot)| slot.sign_off.is_none()) {
            for (approver, standing) in match_approvers(&available, step, &slot.assignee, subject.group_amount) {
                let has_authority = approver.has_authority(subject.group_amount);
                let user_id = approver.user_id;
                let direct = Candidate { user_id, on_behalf_of: None, has_authority, standing, step_index, slot_index };
                candidates.push(direct);
                candidates.extend(self.list_delegates(&available, user_id).map(|delegate| Candidate {
                    user_id: delegate.user_id,
                    on_behalf_of: Some(user_id),
                    has_authority: has_authority && delegate.has_authority(subject.group_amount),
                    ..direct
                }));
            }
        }
        candidates.sort_by_key(|candidate| (candidate.user_id, candidate.standing, candidate.on_behalf_of.is_some()));
        candidates.dedup_by_key(|candidate| candidate.user_id);
        candidates
    }

    pub fn build_eligibility_key(&self, subject: &Subject) -> EligibilityKey {
        let approver_ids = self.approvers.iter().map(|approver| approver.user_id);
        let authorized = self.approvers.iter().filter(|approver| approver.has_authority(subject.group_amount));
        EligibilityKey {
            excluded_approver_ids: approver_ids.filter(|user_id| subject.excluded_user_ids.contains(user_id)).collect(),
            authorized_count: authorized.count(),
        }
    }

    pub(super) fn list_role_holders(&self, role: &str, subject: &Subject) -> Vec<Uuid> {
        let holders = self.approvers.iter().filter(|approver| approver.role == role).map(|approver| approver.user_id);
        holders.filter(|user_id| !subject.excluded_user_ids.contains(user_id)).collect()
    }

    /// A delegation is not passed on: a delegate's own delegate gains nothing from it.
    fn list_delegates<'a>(&self, available: &[&'a Approver], delegator_id: Uuid) -> impl Iterator<Item = &'a Approver> {
        let delegations = self.delegations.iter().filter(move |delegation| delegation.delegator_id == delegator_id);
        delegations.filter_map(|delegation| {
            available.iter().copied().find(|approver| approver.user_id == delegation.delegate_id)
        })
    }
}

fn match_approvers<'a>(
    available: &[&'a Approver],
    step: &RouteStep,
    assignee: &Assignee,
    group_amount: Decimal,
) -> Vec<(&'a Approver, Standing)> {
    let is_assigned = |approver: &Approver| match assignee {
        Assignee::AnyMember(user_ids) => user_ids.contains(&approver.user_id),
        Assignee::Role(role) => approver.role == *role,
        Assignee::WithinLimit => !approver.is_admin && approver.has_authority(group_amount),
        Assignee::Admin => approver.is_admin,
    };
    let is_substitute = |approver: &Approver| match assignee {
        Assignee::Admin => approver.has_authority(group_amount),
        _ => approver.is_admin,
    };
    let needs_substitute = step.is_escalated || !available.iter().any(|approver| is_assigned(approver));

    let get_standing = |approver: &Approver| {
        if is_assigned(approver) {
            Some(Standing::Assigned)
        } else if needs_substitute && is_substitute(approver) {
            Some(Standing::Substitute)
        } else {
            (*assignee == Assignee::WithinLimit).then_some(Standing::Optional)
        }
    };
    available.iter().filter_map(|approver| Some((*approver, get_standing(approver)?))).collect()
}

/// Whether `new` would, on some day of `range`, complete a chain of delegations that returns to its delegator.
pub fn creates_delegation_loop(existing: &[(Delegation, DateRange)], new: Delegation, range: DateRange) -> bool {
    // `existing` has no loop on any one day, and each link narrows the days, so the recursion ends.
    new.delegate_id == new.delegator_id
        || existing.iter().filter(|(link, _)| link.delegator_id == new.delegate_id).any(|(link, link_range)| {
            let overlap = DateRange { from: range.from.max(link_range.from), to: range.to.min(link_range.to) };
            let extended = Delegation { delegate_id: link.delegate_id, ..new };
            overlap.from <= overlap.to && creates_delegation_loop(existing, extended, overlap)
        })
}
