use serde_json::{Value, json};

use super::fixture::*;
use crate::{
    spend::fixture::{decide_request, submit_draft},
    support::{TestClient, books::RENT},
};

async fn add_approver(fixture: &InvoicingFixture) -> TestClient {
    let invitation =
        json!({"email": "approver@example.com", "role": "approver", "hasAllEntities": true, "approvalLimit": "5000"});
    fixture.app.add_member_with(&fixture.organization, invitation).await
}

async fn create_policy(fixture: &InvoicingFixture, types: Value) {
    let conditions = json!({"types": types, "amountOver": "1000"});
    let policy =
        json!({"name": "Large bills", "conditions": conditions, "steps": [{"kind": "role", "roleId": "approver"}]});
    fixture.books.client.post("/approval-policies", policy).await.expect_status(201);
}

/// Returns a draft bill of 2,000 that a policy covers and the approver has approved.
async fn create_approved_bill(fixture: &InvoicingFixture) -> Value {
    let approver = add_approver(fixture).await;
    create_policy(fixture, json!(["bill"])).await;
    let bill =
        fixture.act_on(&fixture.create_draft("bills", "2000", json!({})).await, "/submit").await.expect_status(200);
    let request =
        approver.get(&format!("/spend/{}", bill["approval"]["requestId"].as_str().unwrap())).await.expect_status(200);
    decide_request(&approver, &request, "approve").await.expect_status(200);
    bill
}

async fn create_approved_purchase(fixture: &InvoicingFixture) -> Value {
    approve_purchase(fixture, json!({"amount": "500"})).await
}

async fn approve_purchase(fixture: &InvoicingFixture, fields: Value) -> Value {
    let body = json!({"type": "purchase", "date": "2026-03-01", "currency": "USD", "description": "Lift"});
    let draft = fixture.books.try_create("/spend", merge_fields(body, fields)).await.expect_status(201);
    let request = submit_draft(&fixture.books.client, &draft).await;
    decide_request(&add_approver(fixture).await, &request, "approve").await.expect_status(200)
}

#[tokio::test]
async fn covered_bill_cannot_post_without_approval() {
    let fixture = InvoicingFixture::start().await;
    create_policy(&fixture, json!(["bill"])).await;
    fixture
        .act_on(&fixture.create_draft("bills", "2000", json!({})).await, "/post")
        .await
        .expect_error(409, "approval_required");
}

#[tokio::test]
async fn policy_that_names_no_type_leaves_bills_alone() {
    let fixture = InvoicingFixture::start().await;
    create_policy(&fixture, json!([])).await;
    assert_eq!(fixture.post_document("bills", "2000", json!({})).await["status"], "open");
}

#[tokio::test]
async fn approved_bill_posts_its_cost_once() {
    let fixture = InvoicingFixture::start().await;
    fixture.act_on(&create_approved_bill(&fixture).await, "/post").await.expect_status(200);
    assert_eq!(fixture.books.get_balance(RENT).await, "2000.00");
}

#[tokio::test]
async fn changed_amount_discards_the_approval() {
    let fixture = InvoicingFixture::start().await;
    let bill = create_approved_bill(&fixture).await;
    let changes = fixture.build_document("bills", "2500", json!({"version": bill["version"]})).await;
    fixture.books.client.patch(&get_path(&bill, ""), changes).await.expect_status(200);
    fixture.act_on(&bill, "/post").await.expect_error(409, "approval_required");
}

#[tokio::test]
async fn posted_bill_cannot_be_raised_past_a_policy() {
    let fixture = InvoicingFixture::start().await;
    create_policy(&fixture, json!(["bill"])).await;
    let bill = fixture.post_document("bills", "10", json!({})).await;
    let changes = fixture.build_document("bills", "2500", json!({"version": bill["version"]})).await;
    fixture.books.client.patch(&get_path(&bill, ""), changes).await.expect_error(409, "approval_required");
}

#[tokio::test]
async fn advance_payment_cannot_bypass_a_bill_policy() {
    let fixture = InvoicingFixture::start().await;
    create_policy(&fixture, json!(["bill"])).await;
    let bill = fixture.post_document("bills", "10", json!({})).await;
    fixture.pay_document(&bill, "10", json!({"amount": "3000"})).await.expect_error(409, "approval_required");
}

#[tokio::test]
async fn bill_within_its_purchase_request_consumes_it() {
    let fixture = InvoicingFixture::start().await;
    let purchase = create_approved_purchase(&fixture).await;
    fixture.post_document("bills", "420", json!({"purchaseRequestId": purchase["id"]})).await;
    assert_eq!(get_committed_amount(&fixture, &purchase).await, "80.00");
}

/// Returns an approved purchase request of 500, and a bill of 600 against it that waits for approval.
async fn submit_bill_above_purchase(fixture: &InvoicingFixture) -> (Value, Value) {
    let purchase = create_approved_purchase(fixture).await;
    let draft = fixture.create_draft("bills", "600", json!({"purchaseRequestId": purchase["id"]})).await;
    (purchase, fixture.act_on(&draft, "/submit").await.expect_status(200))
}

async fn get_committed_amount(fixture: &InvoicingFixture, purchase: &Value) -> Value {
    let path = crate::spend::fixture::get_path(purchase, "");
    fixture.books.client.get(&path).await.expect_status(200)["committedAmount"].clone()
}

#[tokio::test]
async fn pending_bill_is_not_also_committed() {
    let fixture = InvoicingFixture::start().await;
    let (purchase, _) = submit_bill_above_purchase(&fixture).await;
    assert_eq!(get_committed_amount(&fixture, &purchase).await, "0.00");
}

#[tokio::test]
async fn deleting_a_pending_bill_restores_the_commitment() {
    let fixture = InvoicingFixture::start().await;
    let (purchase, bill) = submit_bill_above_purchase(&fixture).await;
    fixture.books.client.delete(&get_path(&bill, "")).await.expect_status(204);
    assert_eq!(get_committed_amount(&fixture, &purchase).await, "500.00");
}

#[tokio::test]
async fn bill_above_its_purchase_request_needs_approval() {
    let fixture = InvoicingFixture::start().await;
    let fields = json!({"purchaseRequestId": create_approved_purchase(&fixture).await["id"]});
    fixture
        .act_on(&fixture.create_draft("bills", "500.01", fields).await, "/post")
        .await
        .expect_error(409, "approval_required");
}

#[tokio::test]
async fn bill_keeps_the_policy_of_its_author_whoever_submits_it() {
    let fixture = InvoicingFixture::start().await;
    let conditions = json!({"types": ["bill"], "requesterIds": [fixture.books.client.get_user_id().await]});
    let policy =
        json!({"name": "Owner bills", "conditions": conditions, "steps": [{"kind": "role", "roleId": "approver"}]});
    fixture.books.client.post("/approval-policies", policy).await.expect_status(201);
    let draft = fixture.create_draft("bills", "2000", json!({})).await;
    let accountant = fixture.app.add_member(&fixture.organization, "accountant").await;
    let bill = accountant.post(&get_path(&draft, "/submit"), json!({})).await.expect_status(200);
    let path = format!("/spend/{}", bill["approval"]["requestId"].as_str().unwrap());
    let request = fixture.books.client.get(&path).await.expect_status(200);
    assert_eq!(request["approval"]["policyName"], "Owner bills");
}

#[tokio::test]
async fn approved_bill_is_not_in_the_spend_report() {
    let fixture = InvoicingFixture::start().await;
    create_approved_bill(&fixture).await;
    let path = "/reports/spend?groupBy=account&from=2026-01-01&to=2026-12-31";
    assert_eq!(fixture.books.client.get(path).await.expect_status(200)["rows"], json!([]));
}

#[tokio::test]
async fn member_who_edited_a_bill_cannot_approve_it() {
    let fixture = InvoicingFixture::start().await;
    create_policy(&fixture, json!(["bill"])).await;
    let (admin, staff) = (&fixture.books.client, fixture.app.add_member(&fixture.organization, "staff").await);
    let bill = staff.post("/bills", fixture.build_document("bills", "10", json!({})).await).await.expect_status(201);
    let changes = fixture.build_document("bills", "2000", json!({"version": bill["version"]})).await;
    admin.patch(&get_path(&bill, ""), changes).await.expect_status(200);
    let bill = staff.post(&get_path(&bill, "/submit"), json!({})).await.expect_status(200);
    let request =
        admin.get(&format!("/spend/{}", bill["approval"]["requestId"].as_str().unwrap())).await.expect_status(200);
    decide_request(admin, &request, "approve").await.expect_status(403);
}

/// Rent has a March budget of 1,000, of which a purchase request commits 900, and a policy covers bills over budget.
/// Returns the purchase request.
async fn commit_rent_budget(fixture: &InvoicingFixture) -> Value {
    let account_id = fixture.books.get_account_id(RENT).await;
    let cells = json!([{"accountId": account_id, "month": "2026-03", "amount": "1000"}]);
    let budget = json!({"entityId": fixture.books.entity_id, "year": 2026, "cells": cells});
    fixture.books.client.patch("/budgets", budget).await.expect_status(200);
    let conditions = json!({"types": ["bill"], "isOverBudget": true});
    let policy =
        json!({"name": "Over budget", "conditions": conditions, "steps": [{"kind": "role", "roleId": "approver"}]});
    fixture.books.client.post("/approval-policies", policy).await.expect_status(201);
    approve_purchase(fixture, json!({"lines": [{"accountId": account_id, "amount": "900"}]})).await
}

#[tokio::test]
async fn linked_bill_is_not_counted_twice_against_the_budget() {
    let fixture = InvoicingFixture::start().await;
    let purchase = commit_rent_budget(&fixture).await;
    let bill = fixture.create_draft("bills", "900", json!({"purchaseRequestId": purchase["id"]})).await;
    assert_eq!(bill["approval"], json!(null));
}

#[tokio::test]
async fn unlinked_bill_counts_on_top_of_the_commitment() {
    let fixture = InvoicingFixture::start().await;
    commit_rent_budget(&fixture).await;
    let bill = fixture.create_draft("bills", "100.01", json!({})).await;
    assert_eq!(bill["approval"]["reason"], "The policy “Over budget” covers it.");
}

#[tokio::test]
async fn approval_reason_names_the_amount_above_the_purchase_request() {
    let fixture = InvoicingFixture::start().await;
    let fields = json!({"purchaseRequestId": create_approved_purchase(&fixture).await["id"]});
    let bill = fixture.create_draft("bills", "600", fields).await;
    assert_eq!(bill["approval"]["reason"], "It is USD 100.00 above what is left of SR-0001.");
}

#[tokio::test]
async fn list_shows_that_a_bill_waits_for_approval() {
    let fixture = InvoicingFixture::start().await;
    submit_bill_above_purchase(&fixture).await;
    let page = fixture.books.client.get("/bills").await.expect_status(200);
    assert_eq!(page["items"][0]["approvalStatus"], "submitted");
}
