//! Concurrent members who run seeded scenarios. The order in which their requests meet is the server's.

use std::{cell::RefCell, time::Duration};

use chrono::Days;
use futures_util::future::join_all;
use rand::{SeedableRng, rngs::StdRng, seq::IndexedRandom};
use rust_decimal::Decimal;
use tokio::time::sleep;

use super::{
    company::{Company, FIRST_DATE, LAST_DATE},
    consistency::assert_consistent_books,
    deployment::Deployment,
    member::{Input, Member},
    model::Model,
    scenarios::SCENARIO_WEIGHTS,
};
use crate::support::{TestClient, TestDatabase};

const SEED: u64 = 4217;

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
            clients.push(company.add_accountant(deployment, &format!("member{index}@example.com")).await);
        }
        Self { company, model: RefCell::default(), tolerates_outages: false, max_pause: Duration::ZERO, clients }
    }

    pub async fn run_requests(&self, request_count: usize) {
        self.run_until_complete(|| self.model.borrow().request_count as f64 / request_count as f64).await;
    }

    /// Runs until `get_progress` reaches 1. The dates of new records follow it through the year.
    pub async fn run_until_complete(&self, get_progress: impl Fn() -> f64) {
        let runs = self.clients.iter().zip(SEED..).map(async |(client, seed)| {
            let member = Member {
                client: client.clone(),
                random: RefCell::new(StdRng::seed_from_u64(seed)),
                company: &self.company,
                model: &self.model,
                tolerates_outages: self.tolerates_outages,
            };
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
}

async fn run_random_scenario(member: &Member<'_>, progress: f64) {
    let &(scenario, _) =
        SCENARIO_WEIGHTS.choose_weighted(&mut member.random.borrow_mut(), |(_, weight)| *weight).unwrap();
    let day_count = (progress * (LAST_DATE - FIRST_DATE).num_days() as f64) as u64;
    let backdated_day_count = if member.generate_integer(5) == 1 { member.generate_integer(40) as u64 } else { 0 };
    let input = Input {
        entity: &member.company.entities[usize::from(member.generate_bool())],
        date: FIRST_DATE + Days::new(day_count.saturating_sub(backdated_day_count)),
        amount: Decimal::new(member.generate_integer(50_000), 2),
    };
    if member.run_scenario(scenario, &input).await.is_some() {
        *member.model.borrow_mut().completion_counts.entry(format!("{scenario:?}")).or_default() += 1;
    }
}

async fn check_simulation(request_count: usize) {
    let database = TestDatabase::create().await;
    let deployment = Deployment::start(database.get_options()).await;
    let simulation = Simulation::create(&deployment, 6).await;
    simulation.run_requests(request_count).await;
    assert_consistent_books(&deployment, simulation).await;
}

#[tokio::test]
async fn books_are_consistent_after_500_requests() {
    check_simulation(500).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn books_are_consistent_after_100_000_requests() {
    check_simulation(100_000).await;
}
