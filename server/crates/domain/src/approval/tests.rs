use chrono::DateTime;
use proptest::{collection::vec, option, prelude::*};
use rust_decimal::{Decimal, dec};
use uuid::Uuid;

use super::*;
use crate::{calendar::DateRange, testing::create_proptest_config};

const REQUESTER: Uuid = Uuid::from_u128(0);
const ADMIN: Uuid = Uuid::from_u128(1);
/// Has a limit of 500.
const JUNIOR: Uuid = Uuid::from_u128(2);
/// Has a limit of 5,000.
const SENIOR: Uuid = Uuid::from_u128(3);

struct Scenario {
    roster: Roster,
    subject: Subject,
    route: Route,
}

fn build_approver(user_id: Uuid, is_admin: bool, limit: Option<Decimal>) -> Approver {
    Approver { user_id, role: if is_admin { "admin" } else { "approver" }.to_owned(), is_admin, limit }
}

fn build_facts(group_amount: Decimal) -> RequestFacts {
    RequestFacts {
        entity_id: Uuid::nil(),
        spend_type: SpendType::Expense,
        group_amount,
        requester_id: REQUESTER,
        requester_manager_id: None,
        vendor_id: None,
        account_ids: Vec::new(),
        job_ids: Vec::new(),
        job_manager_ids: Vec::new(),
        class_ids: Vec::new(),
        is_over_budget: false,
    }
}

fn build_step(quorum: Quorum, user_ids: &[Uuid]) -> PolicyStep {
    PolicyStep { approvers: ApproverRule::Members(user_ids.to_vec()), quorum }
}

impl Scenario {
    fn new(group_amount: Decimal, steps: &[PolicyStep]) -> Self {
        let approvers = vec![
            build_approver(ADMIN, true, None),
            build_approver(JUNIOR, false, Some(dec!(500))),
            build_approver(SENIOR, false, Some(dec!(5000))),
        ];
        Self::with_roster(Roster { approvers, delegations: Vec::new() }, &build_facts(group_amount), steps)
    }

    fn with_roster(roster: Roster, facts: &RequestFacts, steps: &[PolicyStep]) -> Self {
        let subject = Subject { group_amount: facts.group_amount, excluded_user_ids: vec![REQUESTER] };
        Self { route: Route::plan(steps, facts, &subject, &roster), roster, subject }
    }

    fn list_awaited(&self) -> Vec<Uuid> {
        let candidates = self.roster.list_candidates(&self.route, &self.subject).into_iter();
        candidates
            .filter(|candidate| candidate.standing != Standing::Optional)
            .map(|candidate| candidate.user_id)
            .collect()
    }

    /// Does nothing when `user_id` is not eligible.
    fn approve(&mut self, user_id: Uuid) {
        let candidates = self.roster.list_candidates(&self.route, &self.subject);
        if let Some(candidate) = candidates.iter().find(|candidate| candidate.user_id == user_id) {
            self.route.approve(candidate, DateTime::UNIX_EPOCH);
        }
    }

    fn is_approved(&self) -> bool {
        self.route.get_current_step_index().is_none()
    }
}

#[test]
fn amount_equal_to_the_limit_is_approved() {
    let mut scenario = Scenario::new(dec!(500.00), &[]);
    scenario.approve(JUNIOR);
    assert!(scenario.is_approved());
}

#[test]
fn approval_above_the_limit_continues_to_an_admin() {
    let mut scenario = Scenario::new(dec!(500.01), &[]);
    scenario.approve(JUNIOR);
    assert_eq!(scenario.list_awaited(), [ADMIN]);
}

#[test]
fn default_route_awaits_approvers_whose_limit_covers_the_amount() {
    assert_eq!(Scenario::new(dec!(600), &[]).list_awaited(), [SENIOR]);
}

#[test]
fn default_route_awaits_an_admin_above_every_limit() {
    assert_eq!(Scenario::new(dec!(6000), &[]).list_awaited(), [ADMIN]);
}

#[test]
fn approver_without_a_limit_has_no_authority() {
    let mut scenario = Scenario::new(dec!(1), &[]);
    scenario.roster.approvers[1].limit = None;
    scenario.approve(JUNIOR);
    assert!(!scenario.is_approved());
}

#[test]
fn request_of_the_sole_admin_has_no_candidate() {
    let roster = Roster { approvers: vec![build_approver(REQUESTER, true, None)], delegations: Vec::new() };
    assert!(Scenario::with_roster(roster, &build_facts(dec!(1)), &[]).list_awaited().is_empty());
}

#[test]
fn step_with_quorum_all_awaits_each_member() {
    let mut scenario = Scenario::new(dec!(100), &[build_step(Quorum::All, &[JUNIOR, SENIOR])]);
    scenario.approve(SENIOR);
    assert_eq!(scenario.list_awaited(), [JUNIOR]);
}

#[test]
fn admin_substitutes_for_a_member_who_filled_an_earlier_step() {
    let step = build_step(Quorum::Any, &[SENIOR]);
    let mut scenario = Scenario::new(dec!(100), &[step.clone(), step]);
    scenario.approve(SENIOR);
    assert_eq!(scenario.list_awaited(), [ADMIN]);
}

#[test]
fn admin_substitutes_for_a_missing_manager() {
    let step = PolicyStep { approvers: ApproverRule::RequesterManager, quorum: Quorum::All };
    assert_eq!(Scenario::new(dec!(100), &[step]).list_awaited(), [ADMIN]);
}

#[test]
fn escalation_opens_the_step_to_admins() {
    let mut scenario = Scenario::new(dec!(100), &[build_step(Quorum::Any, &[JUNIOR])]);
    scenario.route.escalate();
    assert_eq!(scenario.list_awaited(), [ADMIN, JUNIOR]);
}

#[test]
fn delegation_lends_no_higher_limit() {
    let mut scenario = Scenario::new(dec!(600), &[build_step(Quorum::Any, &[SENIOR])]);
    scenario.roster.delegations.push(Delegation { delegator_id: SENIOR, delegate_id: JUNIOR });
    scenario.approve(JUNIOR);
    assert_eq!(scenario.list_awaited(), [ADMIN]);
}

#[test]
fn projection_shows_the_admin_step_in_advance() {
    let Scenario { route, subject, roster } = Scenario::new(dec!(600), &[build_step(Quorum::Any, &[JUNIOR])]);
    let kinds: Vec<_> = route.project(&subject, &roster).steps.iter().map(|step| step.kind).collect();
    assert_eq!(kinds, [StepKind::Members, StepKind::AboveLimit]);
}

#[test]
fn amount_condition_excludes_its_lower_bound() {
    let conditions = PolicyConditions { amount_over: Some(dec!(1000)), ..Default::default() };
    assert!(!conditions.matches(&build_facts(dec!(1000.00))));
    assert!(conditions.matches(&build_facts(dec!(1000.01))));
}

fn build_link(delegator_id: Uuid, delegate_id: Uuid, month: &str) -> (Delegation, DateRange) {
    (Delegation { delegator_id, delegate_id }, month.parse::<crate::calendar::Month>().unwrap().to_range())
}

#[test]
fn delegation_chain_back_to_the_delegator_is_a_loop() {
    let existing = [build_link(ADMIN, JUNIOR, "2026-07"), build_link(JUNIOR, SENIOR, "2026-07")];
    let (new, range) = build_link(SENIOR, ADMIN, "2026-07");
    assert!(creates_delegation_loop(&existing, new, range));
}

#[test]
fn opposite_delegations_on_different_days_are_no_loop() {
    let (new, range) = build_link(JUNIOR, ADMIN, "2026-08");
    assert!(!creates_delegation_loop(&[build_link(ADMIN, JUNIOR, "2026-07")], new, range));
}

fn generate_user_id() -> impl Strategy<Value = Uuid> {
    (0..6u128).prop_map(Uuid::from_u128)
}

fn generate_step() -> impl Strategy<Value = PolicyStep> {
    let approvers = prop_oneof![
        vec(generate_user_id(), 1..4).prop_map(ApproverRule::Members),
        Just(ApproverRule::Role("admin".to_owned())),
        Just(ApproverRule::Role("approver".to_owned())),
        Just(ApproverRule::RequesterManager),
        Just(ApproverRule::JobManager),
    ];
    (approvers, prop_oneof![Just(Quorum::Any), Just(Quorum::All)])
        .prop_map(|(approvers, quorum)| PolicyStep { approvers, quorum })
}

prop_compose! {
    /// A random roster and policy, after a random sequence of approvals and escalations.
    fn generate_scenario()(
        members in vec((prop::bool::weighted(0.3), option::of(0..1000i64)), 1..=6),
        delegations in vec((generate_user_id(), generate_user_id()), 0..4),
        steps in vec(generate_step(), 0..4),
        amount in 1..1000i64,
        manager_id in option::of(generate_user_id()),
        actions in vec(option::weighted(0.9, generate_user_id()), 0..30),
    ) -> (Roster, Decimal, Route) {
        let approvers = members.into_iter().zip(0..).map(|((is_admin, limit), index)| {
            build_approver(Uuid::from_u128(index), is_admin, limit.map(Decimal::from))
        });
        let delegations = delegations.into_iter().map(|(delegator_id, delegate_id)| Delegation { delegator_id, delegate_id });
        let roster = Roster { approvers: approvers.collect(), delegations: delegations.collect() };
        let facts = RequestFacts { requester_manager_id: manager_id, ..build_facts(amount.into()) };
        let mut scenario = Scenario::with_roster(roster, &facts, &steps);
        for action in actions {
            match action {
                Some(user_id) => scenario.approve(user_id),
                None => scenario.route.escalate(),
            }
        }
        (scenario.roster, amount.into(), scenario.route)
    }
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn requester_never_signs((_, _, route) in generate_scenario()) {
        prop_assert!(!route.has_signed(REQUESTER));
    }

    #[test]
    fn subjects_with_equal_keys_have_equal_candidates(
        (roster, _, route) in generate_scenario(),
        subjects in vec((1..1000i64, vec(generate_user_id(), 0..2)), 20),
    ) {
        let mut candidates_by_key = std::collections::HashMap::new();
        for (amount, excluded_user_ids) in subjects {
            let subject = Subject { group_amount: amount.into(), excluded_user_ids };
            let candidates = roster.list_candidates(&route, &subject);
            let expected = candidates_by_key.entry(roster.build_eligibility_key(&subject)).or_insert(candidates.clone());
            prop_assert_eq!(&candidates, &*expected);
        }
    }

    #[test]
    fn nobody_signs_twice((_, _, route) in generate_scenario()) {
        let signers: Vec<Uuid> =
            route.list_sign_offs().flat_map(|sign_off| [Some(sign_off.user_id), sign_off.on_behalf_of]).flatten().collect();
        let distinct: std::collections::HashSet<_> = signers.iter().collect();
        prop_assert_eq!(distinct.len(), signers.len());
    }

    #[test]
    fn approved_route_has_a_signer_whose_own_limit_covers_the_amount((roster, amount, route) in generate_scenario()) {
        let has_covering_signer = roster.approvers.iter().any(|approver| {
            route.list_sign_offs().any(|sign_off| sign_off.user_id == approver.user_id)
                && (approver.is_admin || approver.limit >= Some(amount))
        });
        prop_assert!(route.get_current_step_index().is_some() || has_covering_signer);
    }
}
