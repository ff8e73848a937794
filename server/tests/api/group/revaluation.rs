use super::*;
use crate::invoicing::fixture::InvoicingFixture;

/// A EUR 1,000 document at 1.10. The rate is 1.15 on 31 March.
async fn start_with_document(collection: &str) -> (InvoicingFixture, Value) {
    let fixture = InvoicingFixture::start().await;
    fixture.books.save_rate("2026-03-31", "EUR", "USD", "1.15").await;
    let document = fixture.post_document(collection, "1000", json!({"currency": "EUR", "fxRate": "1.10"})).await;
    (fixture, document)
}

async fn get_gains(fixture: &InvoicingFixture, from: &str, to: &str) -> Value {
    fixture.get_report("exchange-gains", &format!("from={from}&to={to}")).await["totals"].clone()
}

#[tokio::test]
async fn an_unpaid_bill_loses_50_when_the_rate_rises() {
    let (fixture, _) = start_with_document("bills").await;
    assert_eq!(post_revaluation(&fixture.books, "2026-03").await.expect_status(201)["gain"], "-50.00");
}

#[tokio::test]
async fn an_invoice_paid_before_the_run_gains_50_in_march_and_loses_30_in_april() {
    let (fixture, invoice) = start_with_document("invoices").await;
    fixture.pay_document(&invoice, "1000", json!({"fxRate": "1.12"})).await.expect_status(201);
    post_revaluation(&fixture.books, "2026-03").await.expect_status(201);
    let months =
        [get_gains(&fixture, "2026-03-01", "2026-03-31").await, get_gains(&fixture, "2026-04-01", "2026-04-30").await];
    let expected = [
        json!({"net": "50.00", "realized": "0.00", "unrealized": "50.00"}),
        json!({"net": "-30.00", "realized": "20.00", "unrealized": "-50.00"}),
    ];
    assert_eq!(months, expected);
}

#[tokio::test]
async fn the_run_reverses_on_the_first() {
    let (fixture, _) = start_with_document("invoices").await;
    post_revaluation(&fixture.books, "2026-03").await.expect_status(201);
    let ledger = fixture.books.get_ledger(UNREALIZED_FX, "").await;
    assert_eq!(collect_field(&ledger["items"], "date"), json!(["2026-03-31", "2026-04-01"]));
}

#[tokio::test]
async fn a_second_run_posts_only_the_difference() {
    let (fixture, _) = start_with_document("invoices").await;
    post_revaluation(&fixture.books, "2026-03").await.expect_status(201);
    fixture.post_invoice("200", json!({"currency": "EUR", "fxRate": "1.10"})).await;
    let revaluation = post_revaluation(&fixture.books, "2026-03").await.expect_status(201);
    assert_eq!(collect_field(&revaluation["runs"], "gain"), json!(["50.00", "10.00"]));
}

#[tokio::test]
async fn a_second_run_takes_back_a_document_that_was_voided() {
    let (fixture, invoice) = start_with_document("invoices").await;
    post_revaluation(&fixture.books, "2026-03").await.expect_status(201);
    fixture.act_on(&invoice, "/void").await.expect_status(200);
    post_revaluation(&fixture.books, "2026-03").await.expect_status(201);
    assert_eq!(get_gains(&fixture, "2026-03-01", "2026-03-31").await["net"], "0.00");
}

#[tokio::test]
async fn a_run_with_no_difference_is_refused() {
    let group = Group::start().await;
    group.post_loan().await;
    post_revaluation(&group.subsidiary, "2026-03").await.expect_status(201);
    post_revaluation(&group.subsidiary, "2026-03").await.expect_error(409, "nothing_to_revalue");
}

#[tokio::test]
async fn a_foreign_bank_account_gains_150_over_its_average_cost() {
    let fixture = InvoicingFixture::start().await;
    let bank =
        fixture.books.try_create("/bank-accounts", json!({"name": "Euro", "currency": "EUR"})).await.expect_status(201);
    for (collection, amount, rate) in
        [("invoices", "1000", "1.10"), ("invoices", "1000", "1.20"), ("bills", "500", "1.18")]
    {
        let document = fixture.post_document(collection, amount, json!({"currency": "EUR", "fxRate": rate})).await;
        fixture
            .pay_document(&document, amount, json!({"fxRate": rate, "bankAccountId": bank["id"]}))
            .await
            .expect_status(201);
    }
    fixture.books.save_rate("2026-04-30", "EUR", "USD", "1.25").await;
    post_revaluation(&fixture.books, "2026-04").await.expect_status(201);
    let expected = json!({"net": "165.00", "realized": "15.00", "unrealized": "150.00"});
    assert_eq!(get_gains(&fixture, "2026-04-01", "2026-04-30").await, expected);
}

#[tokio::test]
async fn a_missing_rate_is_named() {
    let (fixture, _) = start_with_document("invoices").await;
    fixture.post_invoice("10", json!({"currency": "GBP", "fxRate": "1.30"})).await;
    let error = post_revaluation(&fixture.books, "2026-03").await.expect_error(422, "rate_missing");
    assert_eq!(error["details"], json!({"base": "GBP", "quote": "USD", "date": "2026-03-31"}));
}

#[tokio::test]
async fn a_month_that_has_not_ended_is_refused() {
    let (fixture, _) = start_with_document("invoices").await;
    post_revaluation(&fixture.books, "2026-07").await.expect_error(409, "month_not_ended");
}

#[tokio::test]
async fn a_closed_month_is_refused() {
    let (fixture, _) = start_with_document("invoices").await;
    fixture.books.close_month("2026-03").await;
    post_revaluation(&fixture.books, "2026-03").await.expect_error(409, "period_closed");
}
