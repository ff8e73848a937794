//! The sizes of single values in a request.

use reqwest::Method;
use serde_json::json;

use super::{CappedServer, DATE};
use crate::support::books::{BANK, RENT, SALES};

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_code_is_refused() {
    let server = CappedServer::start().await;
    let body = json!({"name": "Retail", "code": "a".repeat(41)});
    server.assert_invalid_post("/classes", body, "40 characters").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_name_is_refused() {
    let server = CappedServer::start().await;
    let body = json!({"name": "a".repeat(201)});
    server.assert_invalid_post("/classes", body, "200 characters").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_memo_is_refused() {
    let server = CappedServer::start().await;
    let body = json!({"memo": "a".repeat(2_001), "lines": []});
    server.assert_invalid_post("/journals", body, "2000 characters").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn amount_of_14_digits_is_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let line = json!({"accountId": entity.account_ids[RENT], "debit": "1".repeat(14)});
    let body = json!({"lines": [line]});
    server.assert_invalid_post("/journals", body, "13 digits").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn quantity_of_13_digits_is_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let body = json!({"jobId": entity.job_id, "hours": "1".repeat(13)});
    server.assert_invalid_post("/time", body, "12 digits").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn rate_of_9_digits_is_refused() {
    let server = CappedServer::start().await;
    let body = json!({"base": "EUR", "quote": "USD", "rate": "1".repeat(9)});
    server.assert_invalid_post("/fx", body, "8 digits").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_idempotency_key_is_refused() {
    let mut server = CappedServer::start().await;
    let admin = &mut server.company.organization.admin;
    *admin = admin.with_header("Idempotency-Key", &"a".repeat(201));
    server.assert_invalid_post("/classes", json!({"name": "Retail"}), "1 to 200").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_rate_history_is_refused() {
    let server = CappedServer::start().await;
    server
        .assert_refusal(
            Method::GET,
            "/fx/history?base=EUR&quote=USD&from=2016-01-01&to=2026-01-10",
            Vec::new(),
            (422, "10 years"),
        )
        .await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_asset_life_is_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let body = json!({
        "name": "Van", "cost": "5", "inServiceDate": DATE, "lifeMonths": 1_201, "method": "straight",
        "paymentAccountId": entity.account_ids[BANK],
    });
    server.assert_invalid_post("/fixed-assets", body, "1,200 months").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn late_close_task_is_refused() {
    let server = CappedServer::start().await;
    let owner_id = &server.company.admin_id;
    let body =
        json!({"month": "2026-03", "dueDate": "2027-04-02", "title": "Review", "ownerId": owner_id, "repeats": false});
    server.assert_invalid_post("/close-tasks", body, "a year later").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn invoice_total_past_the_limit_is_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let account_id = &entity.account_ids[SALES];
    let line = json!({"description": "Work", "qty": "10", "unitPrice": "100000000000", "accountId": account_id});
    let body = json!({"partyId": entity.customer_id, "lines": vec![line; 10]});
    server.assert_invalid_post("/invoices", body, "total is too large").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn stock_value_past_the_limit_is_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let line = json!({"productId": entity.product_id, "qty": "100", "unitCost": "100000000000"});
    let body = json!({"kind": "opening", "lines": [line]});
    server.assert_invalid_post("/stock-operations", body, "too large").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_mileage_is_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    entity
        .books
        .create("/allowance-rates", json!({"kind": "mileage", "unit": "km", "effectiveDate": DATE, "rate": "1"}))
        .await;
    let line = json!({"accountId": entity.account_ids[RENT], "allowanceKind": "mileage", "quantity": "100001"});
    let body = json!({"type": "reimbursement", "currency": "USD", "description": "Trip", "lines": [line]});
    server.assert_invalid_post("/spend", body, "100,000").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn high_mileage_rate_is_refused() {
    let server = CappedServer::start().await;
    let body = json!({"kind": "mileage", "unit": "km", "effectiveDate": DATE, "rate": "100000001"});
    server.assert_invalid_post("/allowance-rates", body, "100,000,000").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn late_escalation_is_refused() {
    let server = CappedServer::start().await;
    let step = json!({"kind": "role", "roleId": "admin"});
    let body = json!({"name": "All", "steps": [step], "escalateAfterDays": 91});
    server.assert_invalid_post("/approval-policies", body, "90 days").await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_trend_is_refused() {
    let server = CappedServer::start().await;
    server
        .assert_refusal(
            Method::GET,
            "/reports/profitability/trend?entity=consolidated&from=2021-01-01&to=2026-01-31",
            Vec::new(),
            (422, "60 months"),
        )
        .await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_payment_terms_are_refused() {
    let body = json!({"kind": "vendor", "name": "Harbor Freight", "paymentTermDays": 366});
    CappedServer::start().await.assert_invalid_post("/parties", body, "365 days").await;
}
