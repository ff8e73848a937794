//! The totals of the invoice list, which come from `document_totals` unless a filter needs the documents.

use serde_json::{Value, json};

use super::fixture::*;

/// A draft of 5, an invoice edited to 120, one of 300 paid in part, one of 40 paid, one void and a credit note of 7.
async fn start_with_every_status() -> InvoicingFixture {
    let fixture = InvoicingFixture::start().await;
    fixture.create_draft("invoices", "5", json!({})).await;
    let edited = fixture.post_invoice("100", json!({})).await;
    fixture.edit_invoice(&edited, "120", json!({})).await.expect_status(200);
    for (total, paid_amount) in [("300", "100"), ("40", "40")] {
        let invoice = fixture.post_invoice(total, json!({})).await;
        fixture.pay_document(&invoice, paid_amount, json!({})).await.expect_status(201);
    }
    fixture.act_on(&fixture.post_invoice("900", json!({})).await, "/void").await.expect_status(200);
    fixture.post_invoice("7", json!({"isCredit": true})).await;
    fixture
}

async fn get_totals(fixture: &InvoicingFixture, query: &str) -> Value {
    fixture.books.client.get(&format!("/invoices?{query}")).await.expect_status(200)["totals"].clone()
}

#[tokio::test]
async fn totals_subtract_credits_and_count_void_invoices_as_zero() {
    let fixture = start_with_every_status().await;
    let expected = json!([{"currency": "USD", "count": 6, "total": "458.00", "balance": "313.00"}]);
    assert_eq!(get_totals(&fixture, "").await, expected);
}

#[tokio::test]
async fn stored_totals_equal_those_summed_from_the_documents() {
    let fixture = start_with_every_status().await;
    for filter in ["", "status=draft", "status=partial", "status=paid", "status=void", "isCredit=true"] {
        let summed_totals = get_totals(&fixture, &format!("{filter}&currency=USD")).await;
        assert_eq!(get_totals(&fixture, filter).await, summed_totals, "filter={filter}");
    }
}

#[tokio::test]
async fn list_has_no_totals_once_its_only_draft_is_deleted() {
    let fixture = InvoicingFixture::start().await;
    let draft = fixture.create_draft("invoices", "5", json!({})).await;
    fixture.books.client.delete(&get_path(&draft, "")).await.expect_status(204);
    assert_eq!(get_totals(&fixture, "").await, json!([]));
}
