use serde_json::{Value, json};

use super::fixture::*;
use crate::support::books::{SALES, collect_field};

/// Returns the ID of 3 billable hours on a job of the customer.
async fn log_billable_time(fixture: &InvoicingFixture) -> String {
    let job_id = fixture.books.create("/jobs", json!({"name": "East wing", "customerId": fixture.customer_id})).await;
    let entry = json!({
        "jobId": job_id, "date": "2026-03-01", "hours": "3", "costRate": "40", "billable": true, "note": "Wiring",
    });
    fixture.books.create("/time", entry).await
}

async fn build_fields(fixture: &InvoicingFixture, item_id: &str) -> Value {
    json!({"lines": [fixture.build_line(SALES, "300", json!({"billableItemIds": [item_id]})).await]})
}

async fn list_unbilled_hours(fixture: &InvoicingFixture) -> Value {
    let page = fixture
        .books
        .client
        .get(&format!("/billable-items?customerId={}", fixture.customer_id))
        .await
        .expect_status(200);
    collect_field(&page["items"], "hours")
}

#[tokio::test]
async fn draft_invoice_holds_its_time() {
    let fixture = InvoicingFixture::start().await;
    fixture.create_draft("invoices", "0", build_fields(&fixture, &log_billable_time(&fixture).await).await).await;
    assert_eq!(list_unbilled_hours(&fixture).await, json!([]));
}

#[tokio::test]
async fn time_cannot_be_billed_twice() {
    let fixture = InvoicingFixture::start().await;
    let fields = build_fields(&fixture, &log_billable_time(&fixture).await).await;
    fixture.post_invoice("0", fields.clone()).await;
    let body = fixture.build_document("invoices", "0", fields).await;
    fixture.books.client.post("/invoices", body).await.expect_error(409, "already_billed");
}

#[tokio::test]
async fn void_releases_the_time() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("0", build_fields(&fixture, &log_billable_time(&fixture).await).await).await;
    fixture.act_on(&invoice, "/void").await.expect_status(200);
    assert_eq!(list_unbilled_hours(&fixture).await, json!(["3"]));
}

#[tokio::test]
async fn billed_time_cannot_be_deleted() {
    let fixture = InvoicingFixture::start().await;
    let time_id = log_billable_time(&fixture).await;
    fixture.post_invoice("0", build_fields(&fixture, &time_id).await).await;
    fixture.books.client.delete(&format!("/time/{time_id}")).await.expect_error(409, "already_billed");
}

#[tokio::test]
async fn invoice_and_bill_show_in_profitability_by_job() {
    let fixture = InvoicingFixture::start().await;
    let job = json!({"jobId": fixture.books.create("/jobs", json!({"name": "East wing"})).await});
    fixture.post_invoice("0", json!({"lines": [fixture.build_line(SALES, "900", job.clone()).await]})).await;
    fixture.post_document("bills", "0", json!({"lines": [fixture.build_line("5030", "350", job).await]})).await;
    let report = fixture.get_report("profitability", "dimension=job").await;
    assert_eq!([&report["rows"][0]["label"], &report["rows"][0]["values"]["margin"]], ["East wing", "550.00"]);
}

async fn list_items_as(fixture: &InvoicingFixture, role: &str) -> Value {
    let member = fixture.app.add_member(&fixture.organization, role).await;
    member.get(&format!("/billable-items?customerId={}", fixture.customer_id)).await.expect_status(200)["items"].take()
}

#[tokio::test]
async fn time_names_no_person_without_the_cost_rate_permission() {
    let fixture = InvoicingFixture::start().await;
    log_billable_time(&fixture).await;
    assert_eq!(collect_field(&list_items_as(&fixture, "staff").await, "memberName"), json!(["Labor"]));
}

#[tokio::test]
async fn time_has_no_note_without_the_cost_rate_permission() {
    let fixture = InvoicingFixture::start().await;
    log_billable_time(&fixture).await;
    assert_eq!(collect_field(&list_items_as(&fixture, "staff").await, "description"), json!([""]));
}

#[tokio::test]
async fn accountant_sees_the_note_of_time() {
    let fixture = InvoicingFixture::start().await;
    log_billable_time(&fixture).await;
    assert_eq!(collect_field(&list_items_as(&fixture, "accountant").await, "description"), json!(["Wiring"]));
}
