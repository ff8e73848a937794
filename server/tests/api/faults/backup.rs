use std::process::{Command, Stdio};

use serde_json::Value;
use sqlx::{ConnectOptions, postgres::PgConnectOptions};

use super::{
    cluster::{TestCluster, find_program_directory},
    company::{Company, FIRST_DATE, LAST_DATE},
    consistency::assert_consistent_books,
    deployment::Deployment,
    simulation::Simulation,
};
use crate::support::TestDatabase;

async fn list_chain_heads(deployment: &Deployment) -> Vec<Vec<u8>> {
    let query = sqlx::query_scalar("SELECT head_hash FROM audit_chains ORDER BY id");
    query.fetch_all(&mut deployment.connect().await).await.unwrap()
}

async fn list_trial_balances(company: &Company) -> Vec<Value> {
    let mut balances = Vec::new();
    for entity in &company.entities {
        let path = format!("/reports/trial-balance?entity={}&from={FIRST_DATE}&to={LAST_DATE}", entity.books.entity_id);
        balances.push(entity.books.client.get(&path).await.expect_status(200));
    }
    balances
}

/// libpq refuses the query parameters that SQLx adds.
fn format_libpq_url(database: &PgConnectOptions) -> String {
    let mut url = database.to_url_lossy();
    url.set_query(None);
    url.into()
}

#[tokio::test]
#[ignore = "needs PostgreSQL's programs"]
async fn restored_dump_holds_the_same_books() {
    let database = TestDatabase::create().await;
    let original = Deployment::start(database.get_options()).await;
    let mut simulation = Simulation::create(&original, 4).await;
    simulation.run_requests(1_000).await;

    let program_directory = find_program_directory(&original.database).await;
    let cluster = TestCluster::start(program_directory.clone());
    let mut dump = Command::new(program_directory.join("pg_dump"))
        .args(["--format=custom", &format_libpq_url(&original.database)])
        .stdout(Stdio::piped())
        .spawn()
        .unwrap();
    let restore_status = Command::new(program_directory.join("pg_restore"))
        .args(["--no-owner", "--exit-on-error", "--dbname", &format_libpq_url(&cluster.get_options())])
        .stdin(dump.stdout.take().unwrap())
        .status()
        .unwrap();
    assert!(dump.wait().unwrap().success() && restore_status.success());

    let restored = Deployment::start(cluster.get_options()).await;
    assert_eq!(list_chain_heads(&restored).await, list_chain_heads(&original).await);
    let original_balances = list_trial_balances(&simulation.company).await;
    simulation.company.connect_to(&restored);
    assert_eq!(list_trial_balances(&simulation.company).await, original_balances);
    assert_consistent_books(&restored, simulation).await;
}
