use serde_json::{Value, json};

use super::fixture::*;
use crate::support::{TestResponse, get_id};

/// Returns the body of a payment of `requests` from a new USD bank account.
async fn build_batch(fixture: &SpendFixture, requests: &[&Value]) -> Value {
    let bank_account_id = fixture.books.create("/bank-accounts", json!({"name": "Payments", "currency": "USD"})).await;
    let request_ids: Vec<String> = requests.iter().map(|request| get_id(request)).collect();
    json!({"date": "2026-06-30", "bankAccountId": bank_account_id, "requestIds": request_ids})
}

async fn pay_requests(fixture: &SpendFixture, requests: &[&Value]) -> TestResponse {
    fixture.books.try_create("/reimbursement-batches", build_batch(fixture, requests).await).await
}

#[tokio::test]
async fn payment_clears_the_payable_without_a_second_cost() {
    let fixture = SpendFixture::start().await;
    pay_requests(&fixture, &[&fixture.create_approved_request(json!({})).await]).await.expect_status(201);
    assert_eq!(fixture.books.get_balance(EMPLOYEE_PAYABLE).await, "0.00");
    assert_eq!(fixture.books.get_balance(TRAVEL).await, "300.00");
}

#[tokio::test]
async fn payment_rejects_an_unapproved_request() {
    let fixture = SpendFixture::start().await;
    pay_requests(&fixture, &[&fixture.submit_request(json!({})).await]).await.expect_error(409, "invalid_status");
}

#[tokio::test]
async fn payment_rejects_a_request_listed_twice() {
    let fixture = SpendFixture::start().await;
    let request = fixture.create_approved_request(json!({})).await;
    pay_requests(&fixture, &[&request, &request]).await.expect_field_error("requestIds");
}

#[tokio::test]
async fn simultaneous_payments_pay_a_request_once() {
    let fixture = SpendFixture::start().await;
    let batch = build_batch(&fixture, &[&fixture.create_approved_request(json!({})).await]).await;
    let pay = || fixture.books.try_create("/reimbursement-batches", batch.clone());
    tokio::join!(pay(), pay());
    assert_eq!(fixture.books.get_balance(EMPLOYEE_PAYABLE).await, "0.00");
}

#[tokio::test]
async fn paid_request_cannot_be_cancelled() {
    let fixture = SpendFixture::start().await;
    let request = fixture.create_approved_request(json!({})).await;
    pay_requests(&fixture, &[&request]).await.expect_status(201);
    fixture
        .admin
        .post(&get_path(&request, "/cancel"), json!({"comment": "Mistake"}))
        .await
        .expect_error(409, "invalid_status");
}

#[tokio::test]
async fn voided_payment_is_owed_again() {
    let fixture = SpendFixture::start().await;
    let batch = pay_requests(&fixture, &[&fixture.create_approved_request(json!({})).await]).await.expect_status(201);
    fixture.admin.post(&format!("/reimbursement-batches/{}/void", get_id(&batch)), json!({})).await.expect_status(200);
    let summary = fixture.employee.get("/spend/summary").await.expect_status(200);
    assert_eq!(summary["owedToMember"], json!([{"currency": "USD", "amount": "300.00"}]));
}

#[tokio::test]
async fn payment_list_has_one_transfer_per_payee() {
    let fixture = SpendFixture::start().await;
    let first = fixture.create_approved_request(json!({})).await;
    let second = fixture.create_approved_request(json!({"amount": "45.50"})).await;
    let batch = pay_requests(&fixture, &[&first, &second]).await.expect_status(201);
    let report =
        fixture.admin.get(&format!("/reimbursement-batches/{}/payment-list", get_id(&batch))).await.expect_status(200);
    let expected = json!({"email": "employee@example.com", "reference": "SR-0001, SR-0002", "amount": "345.50"});
    assert_eq!(report["rows"][0]["values"], expected);
}
