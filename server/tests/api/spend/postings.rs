use serde_json::json;

use super::fixture::*;

#[tokio::test]
async fn approved_purchase_request_posts_nothing() {
    let fixture = SpendFixture::start().await;
    fixture.create_approved_request(json!({"type": "purchase"})).await;
    assert_eq!(fixture.books.get_balance(TRAVEL).await, "0.00");
}

#[tokio::test]
async fn approved_expense_credits_the_card() {
    let fixture = SpendFixture::start().await;
    fixture.create_approved_request(json!({"type": "expense"})).await;
    assert_eq!(fixture.books.get_balance(CARD).await, "-300.00");
}

#[tokio::test]
async fn approved_reimbursement_credits_employee_payable() {
    let fixture = SpendFixture::start().await;
    fixture.create_approved_request(json!({})).await;
    assert_eq!(fixture.books.get_balance(EMPLOYEE_PAYABLE).await, "-300.00");
}

#[tokio::test]
async fn approval_posts_at_the_rate_frozen_at_submission() {
    let fixture = SpendFixture::start().await;
    fixture.books.save_rate("2026-06-01", "EUR", "USD", "1.10").await;
    let lines = json!([{"amount": "33.35"}, {"amount": "33.35"}, {"amount": "33.30"}]);
    let request = fixture.submit_request(json!({"currency": "EUR", "amount": "100", "lines": lines})).await;
    fixture.books.save_rate("2026-06-15", "EUR", "USD", "1.50").await;
    decide_request(&fixture.approver, &request, "approve").await.expect_status(200);
    assert_eq!(fixture.books.get_balance(EMPLOYEE_PAYABLE).await, "-110.00");
}

#[tokio::test]
async fn request_dated_in_a_closed_month_posts_on_the_first_open_day() {
    let fixture = SpendFixture::start().await;
    fixture.books.close_month("2026-04").await;
    assert_eq!(fixture.create_approved_request(json!({"date": "2026-03-20"})).await["postingDate"], "2026-05-01");
}

#[tokio::test]
async fn rejected_expense_is_owed_by_the_employee() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({"type": "expense"})).await;
    decide_request(&fixture.approver, &request, "reject").await.expect_status(200);
    assert_eq!(fixture.books.get_balance(EMPLOYEE_RECEIVABLE).await, "300.00");
}

#[tokio::test]
async fn expense_rejected_as_not_incurred_posts_nothing() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({"type": "expense"})).await;
    let body = json!({"version": request["version"], "comment": "Entered twice", "isNotIncurred": true});
    fixture.approver.post(&get_path(&request, "/reject"), body).await.expect_status(200);
    assert_eq!(fixture.books.get_balance(CARD).await, "0.00");
}

#[tokio::test]
async fn cancel_reverses_the_posting() {
    let fixture = SpendFixture::start().await;
    let request = fixture.create_approved_request(json!({})).await;
    fixture.admin.post(&get_path(&request, "/cancel"), json!({"comment": "Refunded"})).await.expect_status(200);
    assert_eq!(fixture.books.get_balance(TRAVEL).await, "0.00");
}

#[tokio::test]
async fn requester_cannot_cancel_what_they_owe() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({"type": "expense"})).await;
    decide_request(&fixture.approver, &request, "reject").await.expect_status(200);
    fixture.employee.post(&get_path(&request, "/cancel"), json!({"comment": "Not mine"})).await.expect_status(403);
}

#[tokio::test]
async fn pending_request_makes_its_month_not_ready() {
    let fixture = SpendFixture::start().await;
    fixture.submit_request(json!({"date": "2026-05-31"})).await;
    fixture.books.try_create("/periods/2026-05/close", json!({})).await.expect_error(409, "period_not_ready");
}
