//! Every acknowledged write is there exactly once after the server or its database went down under load.

use std::{cell::Cell, time::Duration};

use tokio::time::sleep;

use super::{
    cluster::{TestCluster, find_program_directory},
    consistency::assert_consistent_books,
    deployment::Deployment,
    simulation::Simulation,
};
use crate::support::TestDatabase;

const REQUESTS_BETWEEN_FAULTS: usize = 100;
const POLL_INTERVAL: Duration = Duration::from_millis(5);

/// Calls `cause_fault` with each index below `fault_count` while eight members work, and then checks the books.
async fn check_recovery(
    mut deployment: Deployment,
    fault_count: usize,
    cause_fault: impl AsyncFn(&mut Deployment, usize),
) {
    let mut simulation = Simulation::create(&deployment, 8).await;
    simulation.tolerates_outages = true;
    let get_request_count = || simulation.model.borrow().request_count;
    let progress = Cell::new(0.0);
    let cause_faults = async {
        for index in 0..fault_count {
            let next_request_count = get_request_count() + REQUESTS_BETWEEN_FAULTS;
            while get_request_count() < next_request_count {
                sleep(POLL_INTERVAL).await;
            }
            cause_fault(&mut deployment, index).await;
            progress.set((index + 1) as f64 / fault_count as f64);
        }
    };
    tokio::join!(simulation.run_until_complete(|| progress.get()), cause_faults);
    assert_consistent_books(&deployment, simulation).await;
}

async fn check_kills(kill_count: usize) {
    let database = TestDatabase::create().await;
    let deployment = Deployment::start(database.get_options()).await;
    check_recovery(deployment, kill_count, async |deployment, _| deployment.kill_and_restart().await).await;
}

#[tokio::test]
async fn books_survive_4_kills() {
    check_kills(4).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn books_survive_50_kills() {
    check_kills(50).await;
}

#[tokio::test]
#[ignore = "needs PostgreSQL's programs"]
async fn books_survive_10_database_restarts() {
    let cluster = TestCluster::start(find_program_directory(&TestDatabase::create().await.get_options()).await);
    let deployment = Deployment::start(cluster.get_options()).await;
    check_recovery(deployment, 10, async |deployment, index| {
        cluster.restart(if index % 2 == 0 { "immediate" } else { "fast" });
        deployment.wait_until_healthy().await;
    })
    .await;
}
