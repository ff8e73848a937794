use serde_json::json;

use super::{list_events, list_sentences};
use crate::support::{
    TestApp,
    books::{BANK, RENT, TestBooks, build_lines},
    get_id,
};

fn build_path(entry_id: &str) -> String {
    format!("/audit/records/{entry_id}?entityType=journal_entry")
}

#[tokio::test]
async fn history_lists_only_that_record_newest_first() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let books = organization.get_books();
    let entry_id = get_id(&books.create_draft("2026-06-01", build_lines(RENT, BANK, "100.00")).await);
    books.client.post(&format!("/journals/{entry_id}/post"), json!({})).await.expect_status(200);
    books.post_amount("2026-06-02", RENT, BANK, "5.00").await;

    let expected = [
        "owner@example.com posted journal entry JE-0001",
        "owner@example.com created journal entry Draft of 1 Jun 2026",
    ];
    assert_eq!(list_sentences(&books.client, &build_path(&entry_id)).await, expected);
}

#[tokio::test]
async fn edited_line_items_show_their_changed_fields() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let books = organization.get_books();
    let draft = books.create_draft("2026-06-01", build_lines(RENT, BANK, "100.00")).await;
    let mut changes = books.build_journal("2026-06-01", build_lines(RENT, BANK, "1200.00")).await;
    changes["version"] = draft["version"].clone();
    books.client.patch(&format!("/journals/{}", get_id(&draft)), changes).await.expect_status(200);

    let expected = json!([
        {"label": "Line 1 debit", "before": "100.00", "after": "1,200.00"},
        {"label": "Line 2 credit", "before": "100.00", "after": "1,200.00"},
        {"label": "Total", "before": "100.00", "after": "1,200.00"},
    ]);
    assert_eq!(list_events(&books.client, &build_path(&get_id(&draft))).await[0]["changes"], expected);
}

#[tokio::test]
async fn history_needs_the_record_types_view_permission() {
    let (app, organization) = TestApp::start_with_organization().await;
    let entry = organization.get_books().post_amount("2026-06-01", RENT, BANK, "100.00").await;
    app.add_member(&organization, "staff").await.get(&build_path(&get_id(&entry))).await.expect_status(403);
}

#[tokio::test]
async fn history_of_another_entitys_record_is_empty() {
    let (app, organization) = TestApp::start_with_organization().await;
    let entry =
        organization.create_books("Northgate LLC", "USD").await.post_amount("2026-06-01", RENT, BANK, "1.00").await;
    let accountant = app.add_member(&organization, "accountant").await;
    assert!(list_events(&accountant, &build_path(&get_id(&entry))).await.is_empty());
}

#[tokio::test]
async fn history_hides_network_addresses_without_the_audit_permission() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = build_path(&get_id(&organization.get_books().post_amount("2026-06-01", RENT, BANK, "100.00").await));
    let viewer = app.add_member(&organization, "viewer").await;

    assert_eq!(list_events(&organization.admin, &path).await[0]["clientAddress"], "127.0.0.1");
    assert!(list_events(&viewer, &path).await[0]["clientAddress"].is_null());
}

#[tokio::test]
async fn history_includes_the_records_attachments() {
    let (app, organization) = TestApp::start_with_organization().await;
    let entry_id = get_id(&organization.get_books().post_amount("2026-06-01", RENT, BANK, "100.00").await);
    let path = format!("/attachments?recordType=journal_entry&recordId={entry_id}&fileName=lease.pdf");
    organization.admin.send(reqwest::Method::POST, &path, b"%PDF-1.7\n".to_vec()).await.expect_status(201);

    let viewer = app.add_member(&organization, "viewer").await;
    assert_eq!(list_sentences(&viewer, &build_path(&entry_id)).await[0], "owner@example.com attached lease.pdf");
}

async fn create_spend_history_path(requester: &TestBooks) -> String {
    let request =
        json!({"type": "expense", "date": "2026-06-01", "amount": "30.00", "currency": "USD", "description": "Taxi"});
    format!("/audit/records/{}?entityType=spend_request", requester.create("/spend", request).await)
}

#[tokio::test]
async fn employee_sees_the_history_of_their_own_request() {
    let (app, organization) = TestApp::start_with_organization().await;
    let employee = organization.get_books().with_client(app.add_member(&organization, "employee").await);
    let path = create_spend_history_path(&employee).await;
    assert_eq!(list_events(&employee.client, &path).await[0]["action"], "create");
}

#[tokio::test]
async fn employee_does_not_see_the_history_of_another_members_request() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = create_spend_history_path(&organization.get_books()).await;
    app.add_member(&organization, "employee").await.get(&path).await.expect_status(404);
}
