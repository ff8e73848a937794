use chrono::TimeDelta;
use serde_json::json;

use super::{delete_with_body, find_rows, post_entry_with_receipt, schedule_deletion, submit_request};
use crate::support::{TestApp, TestClient, TestOrganization, books::*, get_id};

/// An organization with rows in the ledger, the subledgers, the attachments and the stored responses.
async fn create_used_organization(app: &TestApp, owner_email: &str) -> TestOrganization {
    let owner = app.sign_in(owner_email).await;
    let creation =
        owner.with_header("idempotency-key", "create").post("/orgs", json!({"name": "Northgate Group"})).await;
    let id = get_id(&creation.expect_status(201));
    let mut organization = TestOrganization { admin: owner.with_organization(&id), id, entity_id: String::new() };
    organization.entity_id = organization.create_entity("Northgate Inc.", "USD").await;

    let books = organization.get_books();
    post_entry_with_receipt(&books).await;
    let party_id = books.create("/parties", json!({"kind": "customer", "name": "Acme"})).await;
    let line =
        json!({"description": "Survey", "qty": "1", "unitPrice": "50", "accountId": books.get_account_id(SALES).await});
    let invoice =
        json!({"partyId": party_id, "date": "2026-06-01", "dueDate": "2026-06-30", "currency": "USD", "lines": [line]});
    let path = format!("/invoices/{}/post", books.create("/invoices", invoice).await);
    books.client.with_header("idempotency-key", "post").post(&path, json!({})).await.expect_status(200);
    let request_id = submit_request(&organization, &app.add_member(&organization, "employee").await).await;
    let version = books.client.get(&format!("/spend/{request_id}")).await.expect_status(200)["version"].clone();
    books.client.post(&format!("/spend/{request_id}/approve"), json!({"version": version})).await.expect_status(200);
    books.close_month("2026-03").await;
    organization
}

/// Stops an hour before a deletion that was scheduled at the start is due, with all other scheduled work done.
async fn advance_to_last_hour(app: &TestApp) {
    app.clock.advance(TimeDelta::days(30) - TimeDelta::hours(1));
    app.run_scheduled_tasks().await;
}

async fn advance_one_hour(app: &TestApp) {
    app.clock.advance(TimeDelta::hours(1));
    app.run_scheduled_tasks().await;
}

async fn cancel_deletion(admin: &TestClient) {
    admin.post("/cancel-deletion", json!({})).await.expect_status(204);
}

async fn list_deletion_subjects(app: &TestApp, recipient: &str) -> Vec<String> {
    app.run_scheduled_tasks().await;
    let subjects = app.mailer.list_mail(recipient).into_iter().map(|mail| mail.subject);
    subjects.filter(|subject| subject.contains("deleted")).collect()
}

#[tokio::test]
async fn deletion_needs_the_organizations_name() {
    let (_app, organization) = TestApp::start_with_organization().await;
    delete_with_body(&organization.admin, "", json!({"name": "Northgate"})).await.expect_field_error("name");
}

#[tokio::test]
async fn every_member_sees_the_deletion_date() {
    let (app, organization) = TestApp::start_with_organization().await;
    let employee = app.add_member(&organization, "employee").await;
    schedule_deletion(&organization.admin).await;
    let profile = employee.with_root().get("/me").await.expect_status(200);
    assert_eq!(profile["memberships"][0]["deletionDate"], "2026-07-30");
}

#[tokio::test]
async fn second_request_does_not_move_the_date() {
    let (_app, organization) = TestApp::start_with_organization().await;
    schedule_deletion(&organization.admin).await;
    let response = delete_with_body(&organization.admin, "", json!({"name": "Northgate Group"})).await;
    response.expect_error(409, "deletion_scheduled");
}

#[tokio::test]
async fn cancel_needs_a_scheduled_deletion() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.admin.post("/cancel-deletion", json!({})).await.expect_error(409, "deletion_not_scheduled");
}

#[tokio::test]
async fn admins_are_mailed_about_a_deletion_and_its_cancellation() {
    let (app, organization) = TestApp::start_with_organization().await;
    let other_admin = app.add_member(&organization, "admin").await;
    schedule_deletion(&organization.admin).await;
    cancel_deletion(&other_admin).await;
    let expected = ["Northgate Group will be deleted on 30 Jul 2026", "Northgate Group will not be deleted"];
    for recipient in ["owner@example.com", "admin@example.com"] {
        assert_eq!(list_deletion_subjects(&app, recipient).await, expected);
    }
}

#[tokio::test]
async fn other_members_are_not_mailed() {
    let (app, organization) = TestApp::start_with_organization().await;
    app.add_member(&organization, "accountant").await;
    schedule_deletion(&organization.admin).await;
    assert_eq!(list_deletion_subjects(&app, "accountant@example.com").await, [""; 0]);
}

#[tokio::test]
async fn organization_is_usable_until_day_30() {
    let (app, organization) = TestApp::start_with_organization().await;
    schedule_deletion(&organization.admin).await;
    advance_to_last_hour(&app).await;
    let books = organization.get_books().with_client(app.sign_in_to(&organization, "owner@example.com").await);
    books.try_post_journal("2026-07-29", build_lines(RENT, BANK, "5")).await.expect_status(201);
}

#[tokio::test]
async fn no_table_keeps_a_row_after_day_30() {
    let app = TestApp::start().await;
    let organization = create_used_organization(&app, "owner@example.com").await;
    schedule_deletion(&organization.admin).await;
    advance_to_last_hour(&app).await;
    assert!(find_rows(&app, &organization.id).await.len() > 20);
    advance_one_hour(&app).await;
    for text in [&organization.id, &organization.entity_id, "Northgate"] {
        assert_eq!(find_rows(&app, text).await, Default::default());
    }
}

#[tokio::test]
async fn canceled_deletion_keeps_every_row() {
    let app = TestApp::start().await;
    let organization = create_used_organization(&app, "owner@example.com").await;
    schedule_deletion(&organization.admin).await;
    cancel_deletion(&organization.admin).await;
    advance_to_last_hour(&app).await;
    let rows = find_rows(&app, &organization.id).await;
    advance_one_hour(&app).await;
    assert_eq!(rows["journal_lines"].len(), 6);
    assert_eq!(find_rows(&app, &organization.id).await, rows);
}

#[tokio::test]
async fn purge_leaves_another_organization_of_the_same_members_untouched() {
    let (app, deleted) = TestApp::start_with_organization().await;
    app.add_member(&deleted, "employee").await;
    let kept = create_used_organization(&app, "owner@example.com").await;
    schedule_deletion(&deleted.admin).await;
    advance_to_last_hour(&app).await;
    let rows = find_rows(&app, &kept.id).await;
    advance_one_hour(&app).await;
    assert!(find_rows(&app, &deleted.id).await.is_empty());
    assert_eq!(find_rows(&app, &kept.id).await, rows);
}

/// Schedules a deletion, and runs a purge that fails at `journal_entries`.
async fn interrupt_purge(app: &TestApp, organization: &TestOrganization) {
    post_entry_with_receipt(&organization.get_books()).await;
    schedule_deletion(&organization.admin).await;
    let sql = "CREATE TRIGGER fault BEFORE DELETE ON journal_entries EXECUTE FUNCTION reject_change()";
    sqlx::raw_sql(sql).execute(&app.pool).await.unwrap();
    app.clock.advance(TimeDelta::days(30));
    ledgerspan_server::application::run_hourly_tasks(app.state.clone()).await.unwrap_err();
    sqlx::raw_sql("DROP TRIGGER fault ON journal_entries").execute(&app.pool).await.unwrap();
}

#[tokio::test]
async fn interrupted_purge_cannot_be_canceled() {
    let (app, organization) = TestApp::start_with_organization().await;
    interrupt_purge(&app, &organization).await;
    let admin = app.sign_in_to(&organization, "owner@example.com").await;
    admin.post("/cancel-deletion", json!({})).await.expect_status(404);
}

#[tokio::test]
async fn interrupted_purge_resumes_at_the_next_run() {
    let (app, organization) = TestApp::start_with_organization().await;
    interrupt_purge(&app, &organization).await;
    advance_one_hour(&app).await;
    assert_eq!(find_rows(&app, &organization.id).await, Default::default());
}

#[tokio::test]
async fn purge_empties_a_large_table_that_is_added_later() {
    let (app, organization) = TestApp::start_with_organization().await;
    let sql = "CREATE TABLE grants (organization_id uuid NOT NULL, account_id uuid REFERENCES accounts);
               INSERT INTO grants SELECT organization_id, id FROM accounts, generate_series(1, 20)";
    sqlx::raw_sql(sql).execute(&app.pool).await.unwrap();
    schedule_deletion(&organization.admin).await;
    app.clock.advance(TimeDelta::days(30));
    app.run_scheduled_tasks().await;
    assert_eq!(find_rows(&app, &organization.id).await, Default::default());
}
