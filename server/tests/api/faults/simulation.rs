//! Concurrent members who run seeded scenarios. The order in which their requests meet is the server's.

use std::{cell::RefCell, time::Duration};

use chrono::Days;
use futures_util::future::join_all;
use rand::{SeedableRng, rngs::StdRng, seq::IndexedRandom};
use rust_decimal::Decimal;
use tokio::time::sleep;

use super::{
    company::{Company, FIRST_DATE, LAST_DATE, add_accountant},
    consistency::assert_consistent_books,
    deployment::Deployment,
    member::{Input, Member},
    model::Model,
    scenarios::{SCENARIO_WEIGHTS, Scenario},
};
use crate::support::{TestClient, TestDatabase};

const DEFAULT_SEED: u64 = 4217;
const MAX_ATTEMPT_COUNT: usize = 20;

pub struct Simulation {
    pub company: Company,
    pub model: RefCell<Model>,
    pub tolerates_outages: bool,
    /// A member waits for a random part of this time before each scenario.
    pub max_pause: Duration,
    clients: Vec<TestClient>,
}

impl Simulation {
    pub async fn create(deployment: &Deployment, member_count: usize) -> Self {
        let company = Company::create(deployment).await;
        let mut clients = Vec::new();
        for index in 0..member_count {
            clients
                .push(add_accountant(deployment, &company.organization, &format!("member{index}@example.com")).await);
        }
        Self { company, model: RefCell::default(), tolerates_outages: false, max_pause: Duration::ZERO, clients }
    }

    pub async fn run_requests(&self, request_count: usize) {
        self.run_until_complete(|| self.model.borrow().request_count as f64 / request_count as f64).await;
    }

    /// Runs until `get_progress` reaches 1. The dates of new records follow it through the year.
    pub async fn run_until_complete(&self, get_progress: impl Fn() -> f64) {
        let seed = read_setting("SIMULATION_SEED").unwrap_or(DEFAULT_SEED);
        let runs = self.create_members(seed).into_iter().map(async |member| {
            loop {
                sleep(self.max_pause * member.generate_integer(100) as u32 / 100).await;
                match get_progress() {
                    1.0.. => return,
                    progress => run_random_scenario(&member, progress).await,
                }
            }
        });
        join_all(runs).await;
        let model = self.model.borrow();
        println!("request_count={} completion_counts={:?}", model.request_count, model.completion_counts);
    }

    fn create_members(&self, seed: u64) -> Vec<Member<'_>> {
        let mut random = StdRng::seed_from_u64(seed);
        let create_member = |client: &TestClient| Member {
            client: client.clone(),
            random: RefCell::new(StdRng::from_rng(&mut random)),
            company: &self.company,
            model: &self.model,
            tolerates_outages: self.tolerates_outages,
        };
        self.clients.iter().map(create_member).collect()
    }
}

fn read_setting(name: &str) -> Option<u64> {
    std::env::var(name).ok().map(|value| value.parse().unwrap_or_else(|_| panic!("not an integer: {name}={value}")))
}

async fn run_random_scenario(member: &Member<'_>, progress: f64) {
    let &(scenario, _) =
        SCENARIO_WEIGHTS.choose_weighted(&mut member.random.borrow_mut(), |(_, weight)| *weight).unwrap();
    run_with_random_input(member, scenario, progress).await;
}

/// Returns `None` when a step was refused.
async fn run_with_random_input(member: &Member<'_>, scenario: Scenario, progress: f64) -> Option<()> {
    let day_count = (progress * (LAST_DATE - FIRST_DATE).num_days() as f64) as u64;
    let backdated_day_count = if member.generate_integer(5) == 1 { member.generate_integer(40) as u64 } else { 0 };
    let input = Input {
        entity: &member.company.entities[usize::from(member.generate_bool())],
        date: FIRST_DATE + Days::new(day_count.saturating_sub(backdated_day_count)),
        amount: Decimal::new(member.generate_integer(50_000), 2),
    };
    member.run_scenario(scenario, &input).await?;
    *member.model.borrow_mut().completion_counts.entry(format!("{scenario:?}")).or_default() += 1;
    Some(())
}

async fn check_simulation(request_count: usize) {
    let database = TestDatabase::create().await;
    let deployment = Deployment::start(database.get_options()).await;
    let simulation = Simulation::create(&deployment, 6).await;
    simulation.run_requests(request_count).await;
    assert_consistent_books(&deployment, simulation).await;
}

/// A short random run can miss a rare scenario, and would not show one that the server always refuses.
#[tokio::test]
async fn books_are_consistent_after_each_scenario_completed() {
    let database = TestDatabase::create().await;
    let deployment = Deployment::start(database.get_options()).await;
    let simulation = Simulation::create(&deployment, 1).await;
    let member = simulation.create_members(DEFAULT_SEED).remove(0);
    for (index, (scenario, _)) in SCENARIO_WEIGHTS.into_iter().enumerate() {
        let mut attempt_count = 1;
        while run_with_random_input(&member, scenario, index as f64 / SCENARIO_WEIGHTS.len() as f64).await.is_none() {
            assert!(attempt_count < MAX_ATTEMPT_COUNT, "scenario={scenario:?} is always refused");
            attempt_count += 1;
        }
    }
    assert_consistent_books(&deployment, simulation).await;
}

#[tokio::test]
async fn books_are_consistent_after_a_short_run() {
    check_simulation(read_setting("SIMULATION_REQUESTS").unwrap_or(500) as usize).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn books_are_consistent_after_100_000_requests() {
    check_simulation(100_000).await;
}
