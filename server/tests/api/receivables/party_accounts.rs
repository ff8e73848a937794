use serde_json::{Value, json};

use super::{get_for_entity, list_cells};
use crate::{invoicing::fixture::InvoicingFixture, support::books::collect_field};

async fn get_statement(fixture: &InvoicingFixture, query: &str) -> Value {
    fixture.books.client.get(&format!("/parties/{}/statement?{query}", fixture.customer_id)).await.expect_status(200)
}

#[tokio::test]
async fn balance_is_net_of_credits_and_overdue_counts_only_late_invoices() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("1000", json!({"dueDate": "2026-06-29"})).await;
    fixture.post_invoice("300", json!({"dueDate": "2026-06-30"})).await;
    fixture.post_invoice("50", json!({"isCredit": true})).await;

    let page = get_for_entity(&fixture, "/party-balances?kind=customer&").await;

    let expected = json!({"currency": "USD", "total": "1250.00", "overdue": "1000.00", "openCount": 3});
    assert_eq!(page["items"][0]["balance"], expected);
}

#[tokio::test]
async fn activity_lists_the_newest_change_first() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.pay_document(&invoice, "400", json!({})).await.expect_status(201);

    let account =
        fixture.books.client.get(&format!("/parties/{}/account", fixture.customer_id)).await.expect_status(200);

    assert_eq!(collect_field(&account["activity"], "amount"), json!(["-400.00", "1000.00"]));
}

#[tokio::test]
async fn statement_carries_earlier_activity_in_its_opening_balance() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.pay_document(&invoice, "1000", json!({"amount": "1050"})).await.expect_status(201);

    let statement = get_statement(&fixture, "from=2026-04-01").await;

    let expected =
        json!([["Opening balance", "1000.00"], ["Payment RCP-0001", "-50.00"], ["Closing balance", "-50.00"]]);
    assert_eq!(list_cells(&statement, "balance"), expected);
}

#[tokio::test]
async fn statement_shows_an_edited_invoice_once() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.edit_invoice(&invoice, "1200", json!({})).await.expect_status(200);

    let expected = json!([["Opening balance", null], ["Invoice INV-0001", "1200.00"], ["Closing balance", null]]);
    assert_eq!(list_cells(&get_statement(&fixture, "").await, "amount"), expected);
}

#[tokio::test]
async fn statement_keeps_currencies_apart() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("1000", json!({})).await;
    fixture.post_invoice("200", json!({"currency": "EUR", "fxRate": "1.10"})).await;

    let statement = get_statement(&fixture, "currency=EUR").await;

    assert_eq!(statement["totals"]["closingBalance"], "200.00");
    assert_eq!(statement["notes"][0]["text"], "A further balance of USD 1,000.00 has its own statement.");
}

#[tokio::test]
async fn list_of_customers_and_vendors_gives_each_its_own_balance() {
    let fixture = InvoicingFixture::start().await;
    fixture.books.create("/parties", json!({"kind": "customer", "name": "Birch Hotels"})).await;
    fixture.post_invoice("1000", json!({})).await;
    fixture.post_document("bills", "70", json!({})).await;

    let page = get_for_entity(&fixture, "/party-balances?").await;

    assert_eq!(collect_field(&collect_field(&page["items"], "balance"), "total"), json!(["1000.00", "0.00", "70.00"]));
}

#[tokio::test]
async fn statement_shows_an_invoice_voided_after_the_close_on_both_dates() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("500", json!({})).await;
    fixture.books.close_month("2026-03").await;
    fixture.act_on(&invoice, "/void").await.expect_status(200);

    let expected = json!([
        ["Opening balance", null],
        ["Invoice INV-0001", "500.00"],
        ["Invoice INV-0001 voided", "-500.00"],
        ["Closing balance", null]
    ]);
    assert_eq!(list_cells(&get_statement(&fixture, "").await, "amount"), expected);
}
