use serde_json::{Value, json};

use super::fixture::*;
use crate::support::books::{RENT, SALES};

/// Posts a document of 100 with a new 20% code that has `code_fields`.
async fn post_taxed_document(fixture: &InvoicingFixture, collection: &str, code_fields: Value) -> Value {
    let code = merge_fields(json!({"name": format!("VAT on {collection}"), "percent": "20"}), code_fields);
    let fields = json!({"taxCodeId": fixture.books.create("/tax-codes", code).await});
    let line = fixture.build_line(if collection == "invoices" { SALES } else { RENT }, "100", fields).await;
    fixture.post_document(collection, "0", json!({"lines": [line]})).await
}

#[tokio::test]
async fn inclusive_tax_is_not_revenue() {
    let fixture = InvoicingFixture::start().await;
    post_taxed_document(&fixture, "invoices", json!({"isInclusive": true})).await;
    assert_eq!([fixture.books.get_balance(SALES).await, fixture.books.get_balance("2200").await], ["-83.33", "-16.67"]);
}

#[tokio::test]
async fn recoverable_tax_is_an_asset() {
    let fixture = InvoicingFixture::start().await;
    post_taxed_document(&fixture, "bills", json!({})).await;
    assert_eq!(fixture.books.get_balance("1450").await, "20.00");
}

#[tokio::test]
async fn non_recoverable_tax_is_part_of_the_cost() {
    let fixture = InvoicingFixture::start().await;
    post_taxed_document(&fixture, "bills", json!({"isRecoverable": false})).await;
    assert_eq!(fixture.books.get_balance(RENT).await, "120.00");
}

#[tokio::test]
async fn summary_nets_recoverable_tax_against_tax_on_sales() {
    let fixture = InvoicingFixture::start().await;
    post_taxed_document(&fixture, "invoices", json!({})).await;
    post_taxed_document(&fixture, "bills", json!({"isInclusive": true})).await;
    assert_eq!(fixture.get_report("tax-summary", "").await["totals"]["netTax"], "3.33");
}

#[tokio::test]
async fn void_after_the_close_leaves_the_closed_months_tax_unchanged() {
    let fixture = InvoicingFixture::start().await;
    let invoice = post_taxed_document(&fixture, "invoices", json!({})).await;
    fixture.books.close_month("2026-03").await;
    fixture.act_on(&invoice, "/void").await.expect_status(200);
    let (march, year) =
        (fixture.get_report("tax-summary", "to=2026-03-31").await, fixture.get_report("tax-summary", "").await);
    assert_eq!([&march["totals"]["netTax"], &year["totals"]["netTax"]], ["20.00", "0.00"]);
}
