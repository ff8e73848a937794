use serde_json::json;

use super::fixture::*;
use crate::support::books::{SALES, collect_field};

#[tokio::test]
async fn aging_buckets_by_days_past_due() {
    let fixture = InvoicingFixture::start().await;
    for (amount, due_date) in [("1", "2026-07-10"), ("20", "2026-04-01"), ("300", "2026-03-31")] {
        fixture.post_invoice(amount, json!({"dueDate": due_date})).await;
    }
    let expected = json!({
        "notYetDue": "1.00", "days0To30": "0.00", "days31To60": "0.00", "days61To90": "20.00", "daysOver90": "300.00",
        "total": "321.00",
    });
    assert_eq!(fixture.get_report("ar-aging", "").await["totals"], expected);
}

#[tokio::test]
async fn aging_ignores_payments_after_its_date() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.pay_document(&invoice, "400", json!({"date": "2026-06-20"})).await.expect_status(201);
    fixture.pay_document(&invoice, "600", json!({"date": "2026-07-05"})).await.expect_status(201);
    assert_eq!(fixture.get_report("ar-aging", "to=2026-06-30").await["totals"]["total"], "600.00");
}

#[tokio::test]
async fn invoice_voided_after_the_close_stays_in_that_months_aging() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("500", json!({})).await;
    fixture.books.close_month("2026-03").await;
    fixture.act_on(&invoice, "/void").await.expect_status(200);
    assert_eq!(fixture.get_report("ar-aging", "to=2026-03-31").await["totals"]["total"], "500.00");
}

#[tokio::test]
async fn aging_of_one_party_lists_its_documents() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_document("bills", "70", json!({})).await;
    let report = fixture.get_report("ap-aging", &format!("partyId={}", fixture.vendor_id)).await;
    assert_eq!(collect_field(&report["rows"], "label"), json!(["Bill BILL-0001", "Total"]));
}

#[tokio::test]
async fn consolidated_aging_rounds_each_entitys_total_once() {
    let fixture = InvoicingFixture::start().await;
    let books = fixture.organization.create_books("Northgate GmbH", "EUR").await;
    books.save_rate("2026-06-30", "EUR", "USD", "1.105").await;
    let party_id = books.create("/parties", json!({"kind": "customer", "name": "Hansewerk"})).await;
    let line =
        json!({"description": "Work", "qty": "1", "unitPrice": "1", "accountId": books.get_account_id(SALES).await});
    for _ in 0..4 {
        let id = books.create("/invoices", json!({"partyId": party_id, "date": "2026-03-01", "lines": [line]})).await;
        books.client.post(&format!("/invoices/{id}/post"), json!({})).await.expect_status(200);
    }
    assert_eq!(
        books.client.get("/reports/ar-aging?entity=consolidated").await.expect_status(200)["totals"]["total"],
        "4.42"
    );
}

#[tokio::test]
async fn invoice_moved_to_an_earlier_date_ages_from_that_date() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("500", json!({})).await;
    fixture.edit_invoice(&invoice, "700", json!({"date": "2026-02-01"})).await.expect_status(200);
    assert_eq!(fixture.get_report("ar-aging", "to=2026-02-15").await["totals"]["total"], "700.00");
}

#[tokio::test]
async fn invoice_cannot_move_past_a_payment_that_was_voided_in_a_later_month() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    let payment = fixture.pay_document(&invoice, "400", json!({"date": "2026-03-05"})).await.expect_status(201);
    fixture.books.close_month("2026-03").await;
    fixture.void_payment(&payment).await.expect_status(200);
    fixture.books.try_create("/periods/2026-03/reopen", json!({"reason": "Wrong date"})).await.expect_status(200);
    fixture.edit_invoice(&invoice, "1000", json!({"date": "2026-04-20"})).await.expect_field_error("date");
}
