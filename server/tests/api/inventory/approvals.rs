use serde_json::{Value, json};

use super::fixture::*;
use crate::{
    spend::fixture::{decide_request, get_path, submit_draft},
    support::{TestClient, books::RENT},
};

async fn add_approver(fixture: &InventoryFixture) -> TestClient {
    let invitation =
        json!({"email": "approver@example.com", "role": "approver", "hasAllEntities": true, "approvalLimit": "5000"});
    fixture.invoicing.app.add_member_with(&fixture.invoicing.organization, invitation).await
}

async fn create_policy(fixture: &InventoryFixture, types: Value) {
    let policy =
        json!({"name": "Orders", "conditions": {"types": types}, "steps": [{"kind": "role", "roleId": "approver"}]});
    fixture.client.post("/approval-policies", policy).await.expect_status(201);
}

/// An approved request of 500.
async fn create_approved_request(fixture: &InventoryFixture) -> Value {
    let body = json!({"type": "purchase", "date": "2026-03-01", "amount": "500", "currency": "USD", "description": "Brackets"});
    let request =
        submit_draft(&fixture.client, &fixture.books.try_create("/spend", body).await.expect_status(201)).await;
    decide_request(&add_approver(fixture).await, &request, "approve").await.expect_status(200)
}

async fn create_approved_order(fixture: &InventoryFixture) -> Value {
    let approver = add_approver(fixture).await;
    create_policy(fixture, json!(["order"])).await;
    let order =
        fixture.act_on_order(&fixture.create_order("10", "10", json!({})).await, "/submit").await.expect_status(200);
    let request =
        approver.get(&format!("/spend/{}", order["approval"]["requestId"].as_str().unwrap())).await.expect_status(200);
    decide_request(&approver, &request, "approve").await.expect_status(200);
    order
}

/// What budgets and jobs read.
async fn sum_commitments(fixture: &InventoryFixture) -> String {
    let query = sqlx::query_scalar("SELECT round(coalesce(sum(amount), 0), 2)::text FROM commitments");
    query.fetch_one(&fixture.invoicing.app.pool).await.unwrap()
}

#[tokio::test]
async fn order_replaces_the_commitment_of_its_request() {
    let fixture = InventoryFixture::start().await;
    let path = get_path(&create_approved_request(&fixture).await, "/order");
    let order = fixture.client.post(&path, json!({"vendorId": fixture.invoicing.vendor_id})).await.expect_status(201);
    fixture.act_on_order(&order, "/send").await.expect_status(200);
    assert_eq!(sum_commitments(&fixture).await, "500.00");
}

#[tokio::test]
async fn closing_releases_the_rest_of_the_commitment() {
    let fixture = InventoryFixture::start().await;
    let order = fixture
        .send_order("10", "40", json!({"purchaseRequestId": create_approved_request(&fixture).await["id"]}))
        .await;
    fixture.act_on_order(&order, "/close").await.expect_status(200);
    assert_eq!(sum_commitments(&fixture).await, "0.00");
}

#[tokio::test]
async fn job_counts_what_is_not_yet_received_as_committed() {
    let fixture = InventoryFixture::start().await;
    let job_id = fixture.books.create("/jobs", json!({"name": "Lakeside"})).await;
    let lines = [json!({"productId": fixture.product_id, "qty": "10", "unitCost": "10", "jobId": job_id})];
    let order = fixture.send_order("10", "10", json!({"lines": lines})).await;
    fixture.receive_order(&order, "6", "2026-03-02").await.expect_status(201);
    let performance = fixture.client.get(&format!("/jobs/{job_id}/performance")).await.expect_status(200);
    assert_eq!([&performance["materials"]["committed"], &performance["materials"]["actual"]], ["40.00", "0.00"]);
}

#[tokio::test]
async fn order_above_its_request_needs_approval() {
    let fixture = InventoryFixture::start().await;
    let order = fixture
        .create_order("1", "500.01", json!({"purchaseRequestId": create_approved_request(&fixture).await["id"]}))
        .await;
    fixture.act_on_order(&order, "/send").await.expect_error(409, "approval_required");
}

#[tokio::test]
async fn covered_order_cannot_be_sent_without_approval() {
    let fixture = InventoryFixture::start().await;
    create_policy(&fixture, json!(["order"])).await;
    fixture
        .act_on_order(&fixture.create_order("10", "10", json!({})).await, "/send")
        .await
        .expect_error(409, "approval_required");
}

#[tokio::test]
async fn policy_that_names_no_type_leaves_orders_alone() {
    let fixture = InventoryFixture::start().await;
    create_policy(&fixture, json!([])).await;
    assert_eq!(fixture.send_order("10", "10", json!({})).await["status"], "sent");
}

#[tokio::test]
async fn approved_order_can_be_sent() {
    let fixture = InventoryFixture::start().await;
    assert_eq!(
        fixture.act_on_order(&create_approved_order(&fixture).await, "/send").await.expect_status(200)["status"],
        "sent"
    );
}

#[tokio::test]
async fn changed_quantity_discards_the_approval() {
    let fixture = InventoryFixture::start().await;
    let order = create_approved_order(&fixture).await;
    let changes = fixture.build_order("11", "10", json!({"version": order["version"]}));
    fixture.client.patch(&get_order_path(&order, ""), changes).await.expect_status(200);
    fixture.act_on_order(&order, "/send").await.expect_error(409, "approval_required");
}

/// Receives 2 at 50 of Rent, whose March budget is 110. A policy covers bills over budget. Returns the order.
async fn receive_budgeted_rent(fixture: &InventoryFixture) -> Value {
    receive_part_of_budgeted_rent(fixture, "2").await
}

async fn receive_part_of_budgeted_rent(fixture: &InventoryFixture, quantity: &str) -> Value {
    let account_id = fixture.books.get_account_id(RENT).await;
    let cells = json!([{"accountId": account_id, "month": "2026-03", "amount": "110"}]);
    let budget = json!({"entityId": fixture.books.entity_id, "year": 2026, "cells": cells});
    fixture.client.patch("/budgets", budget).await.expect_status(200);
    let conditions = json!({"types": ["bill"], "isOverBudget": true});
    let policy =
        json!({"name": "Over budget", "conditions": conditions, "steps": [{"kind": "role", "roleId": "approver"}]});
    fixture.client.post("/approval-policies", policy).await.expect_status(201);
    let line = json!({"description": "Storage", "qty": "2", "unitCost": "50", "accountId": account_id});
    let order = fixture.send_order("1", "1", json!({"lines": [line]})).await;
    fixture.receive_order(&order, quantity, "2026-03-02").await.expect_status(201);
    order
}

/// Submits the bill, and returns what its request does to the budget.
async fn submit_for_budget_effect(fixture: &InventoryFixture, bill: &Value) -> Value {
    let bill = fixture.invoicing.act_on(bill, "/submit").await.expect_status(200);
    let path = format!("/spend/{}", bill["approval"]["requestId"].as_str().unwrap());
    fixture.client.get(&path).await.expect_status(200)["budgets"][0].take()
}

#[tokio::test]
async fn bill_for_receipts_within_the_budget_needs_no_approval() {
    let fixture = InventoryFixture::start().await;
    let order = receive_budgeted_rent(&fixture).await;
    let bill = fixture.draft_bill(&order, "2026-03-15", json!({"unitPrice": "55"})).await;
    assert_eq!(bill["approval"], json!(null));
}

#[tokio::test]
async fn bill_requests_only_its_excess_over_the_receipts() {
    let fixture = InventoryFixture::start().await;
    let order = receive_budgeted_rent(&fixture).await;
    let bill = fixture.draft_bill(&order, "2026-03-15", json!({"unitPrice": "56"})).await;
    let effect = submit_for_budget_effect(&fixture, &bill).await;
    assert_eq!([&effect["spent"], &effect["requested"], &effect["remaining"]], ["100.00", "12.00", "-2.00"]);
}

#[tokio::test]
async fn waiting_bill_is_pending_only_with_its_excess_over_the_receipts() {
    let fixture = InventoryFixture::start().await;
    let order = receive_budgeted_rent(&fixture).await;
    submit_for_budget_effect(&fixture, &fixture.draft_bill(&order, "2026-03-15", json!({"unitPrice": "56"})).await)
        .await;
    let other_bill = fixture.invoicing.create_draft("bills", "5", json!({})).await;
    assert_eq!(submit_for_budget_effect(&fixture, &other_bill).await["pending"], "12.00");
}

#[tokio::test]
async fn bill_requests_no_tax_that_is_claimed_back() {
    let fixture = InventoryFixture::start().await;
    let order = receive_budgeted_rent(&fixture).await;
    let tax_code_id =
        fixture.books.create("/tax-codes", json!({"name": "VAT", "percent": "20", "isRecoverable": true})).await;
    let bill = fixture.draft_bill(&order, "2026-03-15", json!({"unitPrice": "56", "taxCodeId": tax_code_id})).await;
    assert_eq!(submit_for_budget_effect(&fixture, &bill).await["requested"], "12.00");
}

#[tokio::test]
async fn bill_does_not_request_what_its_order_still_commits() {
    let fixture = InventoryFixture::start().await;
    let order = receive_part_of_budgeted_rent(&fixture, "1").await;
    let bill = fixture.draft_bill(&order, "2026-03-15", json!({"qty": "2", "unitPrice": "56"})).await;
    let effect = submit_for_budget_effect(&fixture, &bill).await;
    assert_eq!([&effect["spent"], &effect["committed"], &effect["requested"]], ["50.00", "50.00", "12.00"]);
}
