use serde_json::{Value, json};

use super::fixture::*;
use crate::support::books::{BANK, RECEIVABLE, SALES};

/// Returns an invoice of 1,000 that has a credit note of 200.
async fn create_credited_invoice(fixture: &InvoicingFixture) -> Value {
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.post_invoice("200", json!({"isCredit": true, "originalId": invoice["id"]})).await;
    invoice
}

/// Returns a payment of 850 for an invoice with 800 open.
async fn create_overpayment(fixture: &InvoicingFixture) -> Value {
    fixture
        .pay_document(&create_credited_invoice(fixture).await, "800", json!({"amount": "850"}))
        .await
        .expect_status(201)
}

async fn apply_overpayment(fixture: &InvoicingFixture, payment: &Value, invoice: &Value) {
    let allocations = json!([{"docId": invoice["id"], "amount": "50"}]);
    let body = json!({"creditId": payment["overpayment"]["docId"], "date": "2026-04-11", "allocations": allocations});
    fixture.books.client.post("/credit-applications", body).await.expect_status(201);
}

#[tokio::test]
async fn credit_note_reduces_its_invoice() {
    let fixture = InvoicingFixture::start().await;
    assert_eq!(fixture.reload_document(&create_credited_invoice(&fixture).await).await["balance"], "800.00");
}

#[tokio::test]
async fn credit_note_keeps_the_originals_rate() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({"currency": "EUR", "fxRate": "1.10"})).await;
    let credit =
        fixture.post_invoice("200", json!({"isCredit": true, "originalId": invoice["id"], "fxRate": "1.50"})).await;
    assert_eq!(credit["baseTotal"], "220.00");
}

#[tokio::test]
async fn credits_cannot_exceed_their_invoice() {
    let fixture = InvoicingFixture::start().await;
    let invoice = create_credited_invoice(&fixture).await;
    let draft =
        fixture.create_draft("invoices", "800.01", json!({"isCredit": true, "originalId": invoice["id"]})).await;
    fixture.act_on(&draft, "/post").await.expect_field_error("lines");
}

#[tokio::test]
async fn overpayment_becomes_the_customers_credit() {
    let fixture = InvoicingFixture::start().await;
    assert_eq!(create_overpayment(&fixture).await["overpayment"]["amount"], "50.00");
    assert_eq!(fixture.books.get_balance(RECEIVABLE).await, "-50.00");
}

#[tokio::test]
async fn overpayment_settles_a_later_invoice() {
    let fixture = InvoicingFixture::start().await;
    let (payment, invoice) = (create_overpayment(&fixture).await, fixture.post_invoice("50", json!({})).await);
    apply_overpayment(&fixture, &payment, &invoice).await;
    assert_eq!(fixture.reload_document(&invoice).await["status"], "paid");
}

#[tokio::test]
async fn payment_with_a_used_overpayment_cannot_be_voided() {
    let fixture = InvoicingFixture::start().await;
    let (payment, invoice) = (create_overpayment(&fixture).await, fixture.post_invoice("50", json!({})).await);
    apply_overpayment(&fixture, &payment, &invoice).await;
    fixture.void_payment(&payment).await.expect_error(409, "invalid_status");
}

#[tokio::test]
async fn refund_pays_a_credit_out_of_the_bank() {
    let fixture = InvoicingFixture::start().await;
    let credit = fixture.post_invoice("120", json!({"isCredit": true})).await;
    fixture.pay_document(&credit, "120", json!({})).await.expect_status(201);
    assert_eq!(fixture.books.get_balance(BANK).await, "-120.00");
}

#[tokio::test]
async fn write_off_is_an_expense_that_leaves_revenue_unchanged() {
    let fixture = InvoicingFixture::start().await;
    let invoice = create_credited_invoice(&fixture).await;
    fixture.pay_document(&invoice, "795", json!({})).await.expect_status(201);
    fixture
        .books
        .client
        .post("/write-offs", json!({"docId": invoice["id"], "date": "2026-05-01"}))
        .await
        .expect_status(201);
    assert_eq!([fixture.books.get_balance("6530").await, fixture.books.get_balance(SALES).await], ["5.00", "-800.00"]);
}
