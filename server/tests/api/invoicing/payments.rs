use serde_json::{Value, json};

use super::fixture::*;
use crate::support::books::{BANK, RECEIVABLE};

const BANK_FEES: &str = "6520";

fn build_euro_fields(rate: &str) -> Value {
    json!({"currency": "EUR", "fxRate": rate})
}

#[tokio::test]
async fn invoice_paid_at_a_higher_rate_posts_a_gain() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", build_euro_fields("1.10")).await;
    fixture.pay_document(&invoice, "1000", build_euro_fields("1.12")).await.expect_status(201);
    assert_eq!(fixture.books.get_balance(REALIZED_FX).await, "-20.00");
}

#[tokio::test]
async fn bill_paid_at_a_higher_rate_posts_a_loss() {
    let fixture = InvoicingFixture::start().await;
    let bill = fixture.post_document("bills", "1000", build_euro_fields("1.10")).await;
    fixture.pay_document(&bill, "1000", build_euro_fields("1.12")).await.expect_status(201);
    assert_eq!(fixture.books.get_balance(REALIZED_FX).await, "20.00");
}

#[tokio::test]
async fn last_payment_clears_the_remaining_base_amount() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("100", build_euro_fields("1.1111")).await;
    let mut gains = Vec::new();
    for amount in ["33.33", "33.33", "33.34"] {
        gains.push(
            fixture.pay_document(&invoice, amount, build_euro_fields("1.12")).await.expect_status(201)["realizedGain"]
                .clone(),
        );
    }
    assert_eq!(gains, ["0.30", "0.30", "0.29"]);
}

#[tokio::test]
async fn bank_amount_with_a_fee_sets_the_gain() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", build_euro_fields("1.10")).await;
    fixture.pay_document(&invoice, "1000", json!({"bankAmount": "1105", "fee": "15"})).await.expect_status(201);
    let mut balances = Vec::new();
    for code in [BANK, BANK_FEES, RECEIVABLE, REALIZED_FX] {
        balances.push(fixture.books.get_balance(code).await);
    }
    assert_eq!(balances, ["1105.00", "15.00", "0.00", "-20.00"]);
}

#[tokio::test]
async fn fee_on_a_bill_payment_leaves_the_bank_too() {
    let fixture = InvoicingFixture::start().await;
    let bill = fixture.post_document("bills", "700", json!({})).await;
    fixture.pay_document(&bill, "700", json!({"fee": "25"})).await.expect_status(201);
    assert_eq!(fixture.books.get_balance(BANK).await, "-725.00");
}

#[tokio::test]
async fn foreign_bank_account_pays_out_at_its_average_cost() {
    let fixture = InvoicingFixture::start().await;
    let bank_account_id = fixture.books.create("/bank-accounts", json!({"name": "Euro", "currency": "EUR"})).await;
    for (collection, amount, rate) in
        [("invoices", "1000", "1.10"), ("invoices", "1000", "1.20"), ("bills", "500", "1.18")]
    {
        let document = fixture.post_document(collection, amount, build_euro_fields(rate)).await;
        fixture
            .pay_document(&document, amount, json!({"fxRate": rate, "bankAccountId": bank_account_id}))
            .await
            .expect_status(201);
    }
    assert_eq!(fixture.books.get_balance(REALIZED_FX).await, "-15.00");
}

#[tokio::test]
async fn partial_payment_leaves_the_rest_open() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.pay_document(&invoice, "400", json!({})).await.expect_status(201);
    let invoice = fixture.reload_document(&invoice).await;
    assert_eq!([&invoice["status"], &invoice["balance"]], ["partial", "600.00"]);
}

#[tokio::test]
async fn simultaneous_payments_cannot_over_settle() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    let (first, second) = tokio::join!(
        fixture.pay_document(&invoice, "600", json!({})),
        fixture.pay_document(&invoice, "600", json!({}))
    );
    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [201, 409]);
}

#[tokio::test]
async fn payment_rejects_a_draft() {
    let fixture = InvoicingFixture::start().await;
    let draft = fixture.create_draft("bills", "10", json!({})).await;
    fixture.pay_document(&draft, "10", json!({})).await.expect_error(409, "over_settlement");
}

#[tokio::test]
async fn voided_payment_reopens_the_invoice() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture
        .void_payment(&fixture.pay_document(&invoice, "1000", json!({})).await.expect_status(201))
        .await
        .expect_status(200);
    assert_eq!(fixture.reload_document(&invoice).await["status"], "open");
}

#[tokio::test]
async fn payment_run_records_nothing_when_one_payment_fails() {
    let fixture = InvoicingFixture::start().await;
    let bill = fixture.post_document("bills", "100", json!({})).await;
    let payment = json!({
        "entityId": bill["entityId"], "date": "2026-04-10", "amount": "60", "currency": "USD",
        "bankAccountId": fixture.bank_account_id, "allocations": [{"docId": bill["id"], "amount": "60"}],
    });
    fixture.books.client.post("/payment-runs", json!({"payments": [payment, payment]})).await.expect_status(409);
    assert_eq!(fixture.books.get_balance(BANK).await, "0.00");
}

#[tokio::test]
async fn paying_a_vendor_that_one_added_is_a_used_conflict() {
    let fixture = InvoicingFixture::start().await;
    fixture
        .pay_document(&fixture.post_document("bills", "70", json!({})).await, "70", json!({}))
        .await
        .expect_status(201);
    let report = fixture.books.client.get("/duty-conflicts").await.expect_status(200);
    let conflict =
        report["conflicts"].as_array().unwrap().iter().find(|conflict| conflict["key"] == "edit_and_pay_vendor");
    assert_eq!(conflict.unwrap()["people"][0]["useCount"], 1);
}
