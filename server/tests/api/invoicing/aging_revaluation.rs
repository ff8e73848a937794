//! The aging on the last day of a revalued month.

use serde_json::{Value, json};

use super::fixture::*;
use crate::support::books::{SALES, TestBooks, collect_field};

/// A EUR 1,000 invoice and a EUR 400 bill at 1.10, revalued at 1.15 on 31 March.
async fn start_revalued() -> InvoicingFixture {
    let fixture = InvoicingFixture::start().await;
    for (collection, amount) in [("invoices", "1000"), ("bills", "400")] {
        let fields = json!({"currency": "EUR", "fxRate": "1.10", "dueDate": "2026-04-30"});
        fixture.post_document(collection, amount, fields).await;
    }
    fixture.books.save_rate("2026-03-31", "EUR", "USD", "1.15").await;
    revalue_march(&fixture.books).await;
    fixture
}

async fn revalue_march(books: &TestBooks) {
    books.try_create("/revaluations/2026-03", json!({})).await.expect_status(201);
}

fn list_row_totals(report: &Value) -> Value {
    report["rows"].as_array().unwrap().iter().map(|row| json!([row["label"], row["values"]["total"]])).collect()
}

#[tokio::test]
async fn receivables_aging_adds_the_revaluation_below_its_documents() {
    let report = start_revalued().await.get_report("ar-aging", "to=2026-03-31").await;
    let expected = json!([
        ["Alder Clinics", "1100.00"],
        ["Open documents", "1100.00"],
        ["Revaluation", "50.00"],
        ["Total", "1150.00"]
    ]);
    assert_eq!(list_row_totals(&report), expected);
}

#[tokio::test]
async fn payables_aging_counts_a_loss_as_more_owed_in_no_bucket() {
    let report = start_revalued().await.get_report("ap-aging", "to=2026-03-31").await;
    let expected = json!({
        "notYetDue": "440.00", "days0To30": "0.00", "days31To60": "0.00", "days61To90": "0.00", "daysOver90": "0.00",
        "revaluation": "20.00", "total": "460.00",
    });
    assert_eq!(report["totals"], expected);
}

#[tokio::test]
async fn aging_has_no_revaluation_on_the_next_day() {
    let report = start_revalued().await.get_report("ar-aging", "to=2026-04-01").await;
    assert_eq!(list_row_totals(&report), json!([["Alder Clinics", "1100.00"], ["Total", "1100.00"]]));
}

#[tokio::test]
async fn aging_of_one_party_stays_at_booked_rates() {
    let fixture = start_revalued().await;
    let report = fixture.get_report("ar-aging", &format!("to=2026-03-31&partyId={}", fixture.customer_id)).await;
    assert_eq!(collect_field(&report["rows"], "label"), json!(["Invoice INV-0001 (EUR 1,000.00)", "Total"]));
}

#[tokio::test]
async fn aging_export_has_the_revaluation_row() {
    let fixture = start_revalued().await;
    let path = format!("/reports/ar-aging?entity={}&to=2026-03-31&format=csv", fixture.books.entity_id);
    let text = String::from_utf8(fixture.books.client.get(&path).await.bytes).unwrap();
    assert!(text.lines().any(|line| line == "Revaluation,50.00,,,,,"), "csv={text}");
}

/// GBP 1.00 is booked as EUR 1.00 and revalued to EUR 2.00. At 1.105 that is USD 2.21, and 2.22 if rounded in two parts.
#[tokio::test]
async fn consolidated_aging_rounds_the_revalued_balance_once() {
    let fixture = InvoicingFixture::start().await;
    let books = fixture.organization.create_books("Northgate GmbH", "EUR").await;
    books.save_rate("2026-03-31", "EUR", "USD", "1.105").await;
    books.save_rate("2026-03-31", "GBP", "EUR", "2").await;
    let party_id = books.create("/parties", json!({"kind": "customer", "name": "Hansewerk"})).await;
    let line =
        json!({"description": "Work", "qty": "1", "unitPrice": "1", "accountId": books.get_account_id(SALES).await});
    let invoice = json!({"partyId": party_id, "date": "2026-03-01", "currency": "GBP", "fxRate": "1", "lines": [line]});
    let id = books.create("/invoices", invoice).await;
    books.client.post(&format!("/invoices/{id}/post"), json!({})).await.expect_status(200);
    revalue_march(&books).await;

    let report = books.client.get("/reports/ar-aging?entity=consolidated&to=2026-03-31").await.expect_status(200);

    let expected = json!([
        ["Hansewerk (Northgate GmbH)", "1.11"],
        ["Open documents", "1.11"],
        ["Revaluation (Northgate GmbH)", "1.10"],
        ["Total", "2.21"]
    ]);
    assert_eq!(list_row_totals(&report), expected);
}
