//! Approval routing: which steps a request takes, and who may decide each of them.

mod eligibility;
mod policy;
mod route;
#[cfg(test)]
mod tests;

pub use eligibility::{
    Approver, Candidate, Delegation, EligibilityKey, Roster, Standing, Subject, creates_delegation_loop,
};
pub use policy::{
    ApproverRule, PolicyConditions, PolicyRule, PolicyStep, Quorum, RequestFacts, SpendType, find_policy,
};
pub use route::{Assignee, Route, RouteStep, SignOff, Slot, StepKind};
