//! Every operation against every built-in role, an outsider and a member of another entity.
//!
//! A new operation needs one row in `rows/`; `row.rs` lists what a row can say. Set `PERMISSION_ROWS` to part of an
//! operation ID to run only the matching rows.

mod bad_input;
mod checks;
mod fixture;
mod request;
mod row;
mod rows;
mod schema;
mod undo_log;

use anyhow::Result;

use self::{
    fixture::Fixture,
    row::Row,
    rows::ROWS,
    schema::{Operation, get_operation, list_operations},
    undo_log::Checkpoint,
};
use crate::support::TestApp;

#[test]
fn every_operation_has_one_row() {
    let count_rows = |operation: &Operation| ROWS.iter().filter(|row| row.name == operation.id).count();
    let operation_ids: Vec<_> =
        list_operations().filter(|operation| count_rows(operation) != 1).map(|operation| operation.id).collect();
    assert!(operation_ids.is_empty(), "expected one row in tests/api/permissions/rows for each of {operation_ids:#?}");
}

#[tokio::test]
async fn every_private_operation_requires_a_token() {
    let app = TestApp::start().await;
    let client = app.create_client();
    for operation in list_operations().filter(|operation| !operation.is_public()) {
        let fill_segment =
            |segment: &str| if segment.starts_with('{') { uuid::Uuid::nil().to_string() } else { segment.to_owned() };
        let path = operation.path.split('/').map(fill_segment).collect::<Vec<_>>().join("/");
        let response = client.send(operation.method, &path, Vec::new()).await;
        assert_eq!(response.status, 401, "operation={}", operation.id);
    }
}

#[tokio::test]
async fn every_read_admits_only_its_roles() {
    check_rows(|operation| !operation.is_write(), checks::check_every_actor).await;
}

#[tokio::test]
async fn every_write_admits_only_its_roles() {
    check_rows(Operation::is_write, checks::check_every_actor).await;
}

#[tokio::test]
async fn every_write_leaves_an_audit_event() {
    check_rows(Operation::is_write, checks::check_audit_event).await;
}

#[tokio::test]
async fn every_write_refuses_ids_from_another_scope() {
    check_rows(Operation::is_write, checks::check_foreign_ids).await;
}

#[tokio::test]
async fn no_operation_fails_on_a_bad_value() {
    check_rows(|_| true, bad_input::check_bad_values).await;
}

/// Runs `check` on each selected row from the same initial database, and reports all failures together.
async fn check_rows(
    is_selected: impl Fn(&Operation) -> bool,
    check: impl AsyncFn(&Fixture, &Row, &mut Vec<String>) -> Result<()>,
) {
    let filter = std::env::var("PERMISSION_ROWS").unwrap_or_default();
    let fixture = Fixture::create().await;
    let checkpoint = Checkpoint::create(&fixture.app.pool).await;
    let mut report = String::new();
    for row in ROWS.iter().filter(|row| !row.is_tested_elsewhere && row.operation_id.contains(&filter)) {
        if !is_selected(&get_operation(row.operation_id)) {
            continue;
        }
        let mut failures = Vec::new();
        if let Err(error) = check(&fixture, row, &mut failures).await {
            failures.push(error.to_string());
        }
        report.extend(failures.iter().map(|failure| format!("\n{}: {failure}", row.operation_id)));
        checkpoint.revert(&fixture.app.pool).await;
    }
    assert!(report.is_empty(), "{report}");
}
