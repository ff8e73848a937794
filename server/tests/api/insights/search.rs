use super::*;
use crate::{invoicing::fixture::InvoicingFixture, spend::fixture::SpendFixture};

/// `text` is URL-encoded.
async fn search_titles(client: &TestClient, text: &str) -> Value {
    collect_field(&client.get(&format!("/search?text={text}")).await.expect_status(200)["items"], "title")
}

#[tokio::test]
async fn a_name_finds_the_customer_before_its_invoices() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("100", json!({})).await;
    let items = &fixture.books.client.get("/search?text=alder").await.expect_status(200)["items"];
    assert_eq!([&items[0]["title"], &items[1]["title"]], ["Alder Clinics", "INV-0001"]);
}

#[tokio::test]
async fn an_amount_is_found_as_the_app_shows_it() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("1250.50", json!({})).await;
    assert_eq!(search_titles(&fixture.books.client, "%241,250.50").await, json!(["INV-0001", "JE-0001"]));
}

#[tokio::test]
async fn the_four_matches_with_the_latest_dates_are_listed() {
    let (_app, _, books) = start_books().await;
    for date in ["2026-06-03", "2026-06-05", "2026-06-01", "2026-06-04", "2026-06-02"] {
        books.post_amount(date, RENT, BANK, "75").await;
    }
    assert_eq!(search_titles(&books.client, "75").await, json!(["JE-0002", "JE-0004", "JE-0001", "JE-0005"]));
}

#[tokio::test]
async fn a_percent_sign_is_plain_text() {
    let fixture = InvoicingFixture::start().await;
    assert_eq!(search_titles(&fixture.books.client, "%25%25%25").await, json!([]));
}

#[tokio::test]
async fn finance_staff_find_no_journal_entries() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("1250.50", json!({})).await;
    let staff = fixture.app.add_member(&fixture.organization, "staff").await;
    assert_eq!(search_titles(&staff, "1250.50").await, json!(["INV-0001"]));
}

#[tokio::test]
async fn an_employee_finds_only_their_own_requests() {
    let fixture = SpendFixture::start().await;
    fixture.submit_request(json!({"description": "Train to Hamburg"})).await;
    fixture.submit_as(&fixture.approver, json!({"description": "Train to Boston"})).await;
    assert_eq!(search_titles(&fixture.employee, "train").await, json!(["Train to Hamburg"]));
}

#[tokio::test]
async fn a_draft_request_is_hidden_from_an_admin() {
    let fixture = SpendFixture::start().await;
    fixture.create_draft(&fixture.employee, json!({"description": "Taxi to Hamburg"})).await;
    assert_eq!(search_titles(&fixture.admin, "hamburg").await, json!([]));
}

#[tokio::test]
async fn a_viewer_cannot_find_a_time_posting_by_its_cost() {
    let (app, organization, books) = start_books().await;
    let job_id = books.create("/jobs", json!({"name": "Lakeside"})).await;
    let entry = json!({"jobId": job_id, "date": "2026-06-22", "hours": "8", "costRate": "41"});
    books.client.post("/time", entry).await.expect_status(201);
    let viewer = app.add_member(&organization, "viewer").await;
    let results = [search_titles(&books.client, "328").await, search_titles(&viewer, "328").await];
    assert_eq!(results, [json!(["JE-0001"]), json!([])]);
}

#[tokio::test]
async fn a_record_of_another_entity_is_not_found() {
    let (app, organization, _) = start_books().await;
    let subsidiary = organization.create_books("Northgate West", "USD").await;
    subsidiary.create("/parties", json!({"kind": "customer", "name": "Alder Clinics"})).await;
    assert_eq!(search_titles(&app.add_member(&organization, "viewer").await, "alder").await, json!([]));
}
