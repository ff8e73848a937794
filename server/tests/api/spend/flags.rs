use serde_json::{Value, json};

use super::fixture::*;

fn find_flag_message<'a>(request: &'a Value, kind: &str) -> Option<&'a str> {
    request["flags"].as_array().unwrap().iter().find(|flag| flag["kind"] == kind)?["message"].as_str()
}

async fn submit_with_receipt(fixture: &SpendFixture, fields: Value) -> Value {
    let draft = fixture.create_draft(&fixture.employee, fields).await;
    attach_receipt(&fixture.employee, &draft).await.expect_status(201);
    submit_draft(&fixture.employee, &draft).await
}

#[tokio::test]
async fn same_file_is_a_possible_duplicate() {
    let fixture = SpendFixture::start().await;
    submit_with_receipt(&fixture, json!({"amount": "10"})).await;
    let request = submit_with_receipt(&fixture, json!({"amount": "20"})).await;
    assert_eq!(find_flag_message(&request, "duplicate"), Some("Possible duplicate of SR-0001"));
}

#[tokio::test]
async fn same_vendor_date_and_amount_is_a_possible_duplicate() {
    let fixture = SpendFixture::start().await;
    fixture.submit_as(&fixture.approver, json!({"vendorName": "Coastal Rail"})).await;
    let request = fixture.submit_request(json!({"vendorName": "COASTAL RAIL"})).await;
    assert_eq!(find_flag_message(&request, "duplicate"), Some("Possible duplicate of SR-0001"));
}

#[tokio::test]
async fn requests_that_together_pass_a_limit_are_flagged_as_split() {
    let fixture = SpendFixture::start().await;
    fixture.submit_request(json!({"vendorName": "Tool Depot", "amount": "480"})).await;
    let request =
        fixture.submit_request(json!({"vendorName": "Tool Depot", "amount": "450", "date": "2026-06-17"})).await;
    assert_eq!(find_flag_message(&request, "split"), Some("With SR-0001, above an approval limit"));
}

#[tokio::test]
async fn total_that_differs_from_the_receipt_is_flagged() {
    let fixture = SpendFixture::start().await;
    let request = submit_with_receipt(&fixture, json!({"ocrData": {"total": "30.00"}})).await;
    assert_eq!(find_flag_message(&request, "receipt_mismatch"), Some("Receipt reads USD 30.00"));
}

#[tokio::test]
async fn missing_receipt_is_flagged() {
    let fixture = SpendFixture::start().await;
    assert_eq!(find_flag_message(&fixture.submit_request(json!({})).await, "missing_receipt"), Some("No receipt"));
}

#[tokio::test]
async fn amount_above_the_category_cap_is_flagged() {
    let fixture = SpendFixture::start().await;
    let cap = json!({"accountId": fixture.books.get_account_id(TRAVEL).await, "amount": "250"});
    fixture.books.try_create("/category-caps", cap).await.expect_status(200);
    let request = fixture.submit_request(json!({})).await;
    assert_eq!(find_flag_message(&request, "cap_exceeded"), Some("Above the Travel cap of USD 250.00"));
}
