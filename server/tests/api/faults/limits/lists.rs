//! The lengths of the lists in one request.

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{CappedServer, DATE};
use crate::{
    spend::fixture::TRAVEL,
    support::{
        books::{RENT, SALES},
        get_id,
    },
};

fn generate_ids(count: usize) -> Vec<Uuid> {
    (0..count).map(|_| Uuid::now_v7()).collect()
}

/// Returns the line's path.
async fn import_bank_line(server: &CappedServer) -> String {
    server.import_file("bank-statement", format!("date,amount,description\n{DATE},-5,Rent\n")).await.expect_status(200);
    let entity = server.get_entity();
    let page = entity.books.client.get(&format!("/bank-accounts/{}/lines", entity.bank_account_id)).await;
    format!("/bank-lines/{}", get_id(&page.expect_status(200)["items"][0]))
}

/// Each row selects `code_count` accounts.
pub(super) fn build_custom_report(row_count: usize, column_count: usize, code_count: usize) -> Value {
    let codes = vec![RENT; code_count];
    let build_row = |index| json!({"key": format!("r{index}"), "kind": "accounts", "label": "Rent", "codes": codes});
    let rows: Value = (0..row_count).map(build_row).collect();
    let columns: Value = (0..column_count).map(|index| json!({"key": format!("c{index}"), "kind": "actual"})).collect();
    json!({"name": "Costs", "definition": {"rows": rows, "columns": columns}})
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_journal_lines_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let line = json!({"accountId": entity.account_ids[RENT], "debit": "5"});
    let body = json!({"lines": vec![line; 1_001]});
    server.assert_invalid_post("/journals", body, "1,000").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_adjustment_lines_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let line = json!({"accountId": entity.account_ids[RENT], "debit": "5"});
    let body = json!({"memo": "Rent", "lines": vec![line; 101]});
    server.assert_invalid_post("/consolidation-adjustments", body, "2 to 100").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_reclassified_lines_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let body = json!({"dimension": "job", "valueId": entity.job_id, "lineIds": generate_ids(501)});
    server.assert_invalid_post("/reclassifications", body, "1 to 500").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_budget_cells_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let cell = json!({"accountId": entity.account_ids[RENT], "month": "2026-03"});
    let body = json!({"entityId": entity.books.entity_id, "year": 2026, "cells": vec![cell; 6_001]});
    server.assert_refusal(Method::PATCH, "/budgets", body.to_string().into(), (422, "6,000")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_matched_records_are_refused() {
    let server = CappedServer::start().await;
    let path = import_bank_line(&server).await;
    let body = json!({"kind": "ledger", "recordIds": generate_ids(1_001)});
    server.assert_invalid_post(&format!("{path}/match"), body, "1 to 1,000").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_lines_of_a_split_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let path = import_bank_line(&server).await;
    let line = json!({"accountId": entity.account_ids[RENT], "amount": "5"});
    let body = json!({"lines": vec![line; 1_001]});
    server.assert_invalid_post(&format!("{path}/categorize"), body, "1 to 1,000").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_invoice_lines_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let line = json!({"description": "Work", "qty": "1", "unitPrice": "5", "accountId": entity.account_ids[SALES]});
    let body = json!({"partyId": entity.customer_id, "lines": vec![line; 1_001]});
    server.assert_invalid_post("/invoices", body, "1 to 1,000").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_allocations_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let allocations = vec![json!({"docId": Uuid::nil(), "amount": "5"}); 1_001];
    let body =
        json!({"amount": "5", "currency": "USD", "bankAccountId": entity.bank_account_id, "allocations": allocations});
    server.assert_invalid_post("/payments", body, "1,000 documents").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_payments_of_a_run_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let payment = json!({
        "entityId": entity.books.entity_id, "date": DATE, "amount": "5", "currency": "USD",
        "bankAccountId": entity.bank_account_id,
    });
    let body = json!({"payments": vec![payment; 201]});
    server.assert_invalid_post("/payment-runs", body, "1 to 200").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_order_lines_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let line = json!({"productId": entity.product_id, "qty": "1", "unitCost": "5"});
    let body = json!({"vendorId": entity.vendor_id, "lines": vec![line; 1_001]});
    server.assert_invalid_post("/purchase-orders", body, "1,000 lines").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_stock_lines_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let line = json!({"productId": entity.product_id, "qty": "1", "unitCost": "5"});
    let body = json!({"kind": "opening", "lines": vec![line; 1_001]});
    server.assert_invalid_post("/stock-operations", body, "1,000 lines").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_lines_of_a_spend_request_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let line = json!({"accountId": entity.account_ids[RENT], "amount": "5"});
    let body = json!({"type": "reimbursement", "currency": "USD", "description": "Trip", "lines": vec![line; 201]});
    server.assert_invalid_post("/spend", body, "200 lines").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_reimbursements_of_a_batch_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let body = json!({"bankAccountId": entity.bank_account_id, "requestIds": generate_ids(501)});
    server.assert_invalid_post("/reimbursement-batches", body, "1 to 500").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_policy_steps_are_refused() {
    let server = CappedServer::start().await;
    let step = json!({"kind": "role", "roleId": "admin"});
    let body = json!({"name": "All", "steps": vec![step; 11]});
    server.assert_invalid_post("/approval-policies", body, "1 to 10").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_pool_shares_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let share = json!({"valueId": entity.job_id, "percent": "1"});
    let body = json!({
        "name": "Sales costs", "driver": "fixed", "accountIds": [entity.account_ids[TRAVEL]], "shareDimension": "job",
        "shares": vec![share; 201],
    });
    server.assert_invalid_post("/overhead-pools", body, "200 shares").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_custom_rows_are_refused() {
    CappedServer::start()
        .await
        .assert_invalid_post("/custom-reports", build_custom_report(201, 1, 1), "200 rows")
        .await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_custom_columns_are_refused() {
    CappedServer::start()
        .await
        .assert_invalid_post("/custom-reports", build_custom_report(1, 17, 1), "16 columns")
        .await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_accounts_of_a_custom_row_are_refused() {
    CappedServer::start()
        .await
        .assert_invalid_post("/custom-reports", build_custom_report(1, 1, 201), "200 accounts")
        .await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_kpis_are_refused() {
    let server = CappedServer::start().await;
    let body = json!({"items": vec![json!({"source": {"type": "built_in", "kind": "burn"}}); 13]});
    server.assert_refusal(Method::PATCH, "/kpis", body.to_string().into(), (422, "12 KPIs")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_favorites_are_refused() {
    let server = CappedServer::start().await;
    let body = json!({"favoriteReports": generate_ids(101)});
    server.assert_refusal(Method::PATCH, "/preferences", body.to_string().into(), (422, "100 favorites")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_audit_search_words_are_refused() {
    let server = CappedServer::start().await;
    server
        .assert_refusal(
            Method::GET,
            "/audit?search=one+two+three+four+five+six+seven+eight+nine+ten+eleven",
            Vec::new(),
            (422, "10 words"),
        )
        .await;
}
