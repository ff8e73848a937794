//! Many members at once, and writes beside a large import.

use std::{
    cell::Cell,
    time::{Duration, Instant},
};

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use tokio::time::sleep;

use super::{company::Company, consistency::assert_consistent_books, deployment::Deployment, simulation::Simulation};
use crate::support::{
    TestDatabase, TestResponse,
    books::{BANK, RENT, build_lines},
};

const LOAD_DURATION: Duration = Duration::from_secs(600);
const MAX_RESIDENT_MEGABYTES: u64 = 300;
const APP_TIMEOUT: Duration = Duration::from_secs(15);

/// A member panics on any 5xx, which is also what a deadlock would give.
#[tokio::test]
#[ignore = "long run"]
async fn server_is_stable_under_200_members_for_10_minutes() {
    let database = TestDatabase::create().await;
    let deployment = Deployment::start(database.get_options()).await;
    let mut simulation = Simulation::create(&deployment, 200).await;
    simulation.max_pause = Duration::from_secs(15);

    let start = Instant::now();
    let sample_memory = async {
        let mut megabytes = Vec::new();
        for _ in 0..10 {
            sleep(LOAD_DURATION / 10).await;
            megabytes.push(deployment.read_resident_megabytes());
        }
        megabytes
    };
    let work = simulation.run_until_complete(|| start.elapsed().div_duration_f64(LOAD_DURATION));
    let ((), megabytes) = tokio::join!(work, sample_memory);

    println!("resident_megabytes={megabytes:?}");
    assert!(megabytes[9] < MAX_RESIDENT_MEGABYTES.min(megabytes[4] * 6 / 5), "megabytes={megabytes:?}");
    assert_consistent_books(&deployment, simulation).await;
}

/// The mail server never answers, so each request ends with 503 after its code was hashed.
#[tokio::test]
#[ignore = "long run"]
async fn sign_in_codes_leave_no_memory_behind() {
    let database = TestDatabase::create().await;
    let deployment = Deployment::start(database.get_options()).await;
    let (client, idle_megabytes) = (deployment.create_client(), deployment.read_resident_megabytes());
    let requests = (0..50).map(|index| client.post("/auth/code", json!({"email": format!("user{index}@example.com")})));
    for response in join_all(requests).await {
        response.expect_error(503, "mail_unavailable");
    }
    let megabytes = deployment.read_resident_megabytes();
    assert!(megabytes < idle_megabytes + 30, "idle_megabytes={idle_megabytes} megabytes={megabytes}");
}

/// Posts to the entity at `entity_index` for as long as the first entity imports 200,000 lines.
async fn post_during_import(entity_index: usize) -> Vec<(TestResponse, Duration)> {
    let database = TestDatabase::create().await;
    let deployment = Deployment::start(database.get_options()).await;
    let company = Company::create(&deployment).await;
    let mut file = "entry,date,account,debit,credit\n".to_owned();
    file.extend((0..100_000).map(|index| format!("{index},2026-03-02,{RENT},5,\n{index},2026-03-02,{BANK},,5\n")));

    let is_imported = Cell::new(false);
    let import = async {
        let path = format!("/imports/journals?entity={}", company.entities[0].books.entity_id);
        company.organization.admin.send(Method::POST, &path, file.into()).await.expect_status(200);
        is_imported.set(true);
    };
    let post = async {
        let (books, mut results) = (&company.entities[entity_index].books, Vec::new());
        while !is_imported.get() {
            let start = Instant::now();
            results.push((books.try_post_journal("2026-03-02", build_lines(RENT, BANK, "1")).await, start.elapsed()));
        }
        results
    };
    tokio::join!(import, post).1
}

#[tokio::test]
#[ignore = "long run"]
async fn import_does_not_stall_another_entity() {
    for (response, duration) in post_during_import(1).await {
        response.expect_status(201);
        assert!(duration < Duration::from_secs(2), "duration={duration:?}");
    }
}

#[tokio::test]
#[ignore = "long run"]
async fn write_behind_an_import_is_answered_within_the_app_timeout() {
    for (response, duration) in post_during_import(0).await {
        assert!(response.status == 201 || response.body["code"] == "entity_locked", "body={}", response.body);
        assert!(duration < APP_TIMEOUT, "duration={duration:?}");
    }
}
