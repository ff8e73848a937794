use serde_json::{Value, json};

use super::fixture::*;

async fn start_with_travel_budget() -> SpendFixture {
    let fixture = SpendFixture::start().await;
    let account_id = fixture.books.get_account_id(TRAVEL).await;
    let cell = json!({"accountId": account_id, "month": "2026-06", "amount": "1000"});
    let body = json!({"entityId": fixture.organization.entity_id, "year": 2026, "cells": [cell]});
    fixture.admin.patch("/budgets", body).await.expect_status(200);
    fixture
}

async fn get_as_approver(fixture: &SpendFixture, request: &Value) -> Value {
    fixture.approver.get(&get_path(request, "")).await.expect_status(200)
}

#[tokio::test]
async fn remaining_budget_deducts_spent_committed_pending_and_this_request() {
    let fixture = start_with_travel_budget().await;
    fixture.create_approved_request(json!({"amount": "400"})).await;
    fixture.create_approved_request(json!({"type": "purchase", "amount": "300"})).await;
    fixture.submit_request(json!({"amount": "100"})).await;
    let request = get_as_approver(&fixture, &fixture.submit_request(json!({"amount": "250"})).await).await;
    let parts =
        ["spent", "committed", "pending", "requested", "remaining"].map(|part| request["budgets"][0][part].clone());
    assert_eq!(parts, ["400.00", "300.00", "100.00", "250.00", "-50.00"]);
}

#[tokio::test]
async fn employee_does_not_see_budget_figures() {
    let fixture = start_with_travel_budget().await;
    assert_eq!(fixture.submit_request(json!({})).await["budgets"], json!([]));
}

#[tokio::test]
async fn over_budget_policy_routes_only_a_request_beyond_the_budget() {
    let fixture = start_with_travel_budget().await;
    fixture.create_policy(json!({"isOverBudget": true}), json!([{"kind": "role", "roleId": "admin"}])).await;
    let within = fixture.submit_request(json!({"amount": "1000"})).await;
    let beyond = fixture.submit_request(json!({"amount": "0.01"})).await;
    assert_eq!(
        [&within["approval"]["policyName"], &beyond["approval"]["policyName"]],
        [&json!(null), &json!("Large spend")]
    );
}

#[tokio::test]
async fn linked_expense_consumes_the_commitment() {
    let fixture = SpendFixture::start().await;
    let purchase = fixture.create_approved_request(json!({"type": "purchase"})).await;
    fixture
        .create_approved_request(json!({"type": "expense", "amount": "120", "purchaseRequestId": purchase["id"]}))
        .await;
    assert_eq!(get_as_approver(&fixture, &purchase).await["committedAmount"], "180.00");
}

#[tokio::test]
async fn linked_expense_is_not_counted_twice_against_the_budget() {
    let fixture = start_with_travel_budget().await;
    fixture.create_policy(json!({"isOverBudget": true}), json!([{"kind": "role", "roleId": "admin"}])).await;
    let purchase = fixture.create_approved_request(json!({"type": "purchase", "amount": "900"})).await;
    let expense =
        fixture.submit_request(json!({"type": "expense", "amount": "900", "purchaseRequestId": purchase["id"]})).await;
    assert_eq!(expense["approval"]["policyName"], json!(null));
}

#[tokio::test]
async fn withdrawn_expense_restores_the_commitment() {
    let fixture = SpendFixture::start().await;
    let purchase = fixture.create_approved_request(json!({"type": "purchase"})).await;
    let expense = fixture.submit_request(json!({"type": "expense", "purchaseRequestId": purchase["id"]})).await;
    fixture.employee.post(&get_path(&expense, "/withdraw"), json!({})).await.expect_status(200);
    assert_eq!(get_as_approver(&fixture, &purchase).await["committedAmount"], "300.00");
}

#[tokio::test]
async fn closing_a_purchase_request_releases_its_commitment() {
    let fixture = start_with_travel_budget().await;
    let purchase = fixture.create_approved_request(json!({"type": "purchase"})).await;
    fixture.employee.post(&get_path(&purchase, "/close"), json!({})).await.expect_status(200);
    let request = get_as_approver(&fixture, &fixture.submit_request(json!({})).await).await;
    assert_eq!(request["budgets"][0]["committed"], "0.00");
}

#[tokio::test]
async fn share_of_the_budget_is_shown_only_to_the_approver() {
    let fixture = start_with_travel_budget().await;
    let request = fixture.submit_request(json!({"type": "purchase", "amount": "950"})).await;
    assert_eq!(request["flags"], json!([]));
    assert_eq!(get_as_approver(&fixture, &request).await["flags"][0]["message"], "Takes budget to 95%");
}
