use serde_json::{Value, json};

use crate::{
    spend::fixture::{SpendFixture, TRAVEL},
    support::{TestResponse, books::collect_field, get_id},
};

/// Changes one cell of 2026. `fields` replaces the defaults: travel in June.
async fn update_cell(fixture: &SpendFixture, fields: Value) -> TestResponse {
    let mut cell = json!({"accountId": fixture.books.get_account_id(TRAVEL).await, "month": "2026-06"});
    cell.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
    let body = json!({"entityId": fixture.organization.entity_id, "year": 2026, "cells": [cell]});
    fixture.admin.patch("/budgets", body).await
}

async fn get_june_cell(fixture: &SpendFixture, code: &str) -> Value {
    let path = format!("/budgets?entity={}", fixture.organization.entity_id);
    let budget = fixture.admin.get(&path).await.expect_status(200);
    let row = budget["rows"].as_array().unwrap().iter().find(|row| row["account"]["code"] == code).unwrap();
    row["cells"][5].clone()
}

async fn start_with_june_budget() -> SpendFixture {
    let fixture = SpendFixture::start().await;
    update_cell(&fixture, json!({"amount": "1000"})).await.expect_status(200);
    fixture
}

async fn copy_actuals(fixture: &SpendFixture, change_percent: &str) -> Value {
    let body = json!({"entityId": fixture.organization.entity_id, "year": 2027, "changePercent": change_percent});
    fixture.admin.post("/budgets/copy/preview", body).await.expect_status(200)["cells"].take()
}

#[tokio::test]
async fn cell_has_the_budget_beside_actual_and_committed() {
    let fixture = start_with_june_budget().await;
    fixture.create_approved_request(json!({"amount": "400"})).await;
    fixture.create_approved_request(json!({"type": "purchase", "amount": "250"})).await;
    let expected = json!({"amount": "1000.00", "actual": "400.00", "committed": "250.00"});
    assert_eq!(get_june_cell(&fixture, TRAVEL).await, expected);
}

#[tokio::test]
async fn actual_income_is_positive() {
    let fixture = SpendFixture::start().await;
    fixture.books.post_amount("2026-06-05", "1010", "4010", "700").await;
    assert_eq!(get_june_cell(&fixture, "4010").await["actual"], "700.00");
}

#[tokio::test]
async fn null_amount_removes_the_cell() {
    let fixture = start_with_june_budget().await;
    update_cell(&fixture, json!({"amount": null, "previousAmount": "1000"})).await.expect_status(200);
    assert_eq!(get_june_cell(&fixture, TRAVEL).await["amount"], json!(null));
}

#[tokio::test]
async fn stale_previous_amount_is_a_conflict() {
    let fixture = start_with_june_budget().await;
    update_cell(&fixture, json!({"amount": "5", "previousAmount": "900"})).await.expect_error(409, "budget_conflict");
    assert_eq!(get_june_cell(&fixture, TRAVEL).await["amount"], "1000.00");
}

#[tokio::test]
async fn change_to_another_cell_is_no_conflict() {
    let fixture = start_with_june_budget().await;
    update_cell(&fixture, json!({"month": "2026-07", "amount": "5"})).await.expect_status(200);
    assert_eq!(get_june_cell(&fixture, TRAVEL).await["amount"], "1000.00");
}

#[tokio::test]
async fn month_outside_the_fiscal_year_is_refused() {
    let fixture = SpendFixture::start().await;
    update_cell(&fixture, json!({"month": "2027-01", "amount": "5"})).await.expect_field_error("cells.0.month");
}

#[tokio::test]
async fn balance_sheet_account_is_refused() {
    let fixture = SpendFixture::start().await;
    let cell = json!({"accountId": fixture.books.get_account_id("1010").await, "amount": "5"});
    update_cell(&fixture, cell).await.expect_field_error("cells.0.accountId");
}

#[tokio::test]
async fn fraction_of_a_cent_is_refused() {
    let fixture = SpendFixture::start().await;
    update_cell(&fixture, json!({"amount": "5.001"})).await.expect_field_error("cells.0.amount");
}

#[tokio::test]
async fn spread_gives_the_odd_cents_to_the_first_months() {
    let fixture = SpendFixture::start().await;
    let body = json!({"entityId": fixture.organization.entity_id, "amount": "1000"});
    let spread = fixture.admin.post("/budgets/spread/preview", body).await.expect_status(200);
    assert_eq!(spread["amounts"], json!([["83.34"; 4].as_slice(), &["83.33"; 8]].concat()));
}

#[tokio::test]
async fn copy_applies_the_percentage_to_the_same_month() {
    let fixture = SpendFixture::start().await;
    fixture.books.post_amount("2026-03-05", TRAVEL, "1010", "200.10").await;
    let cells = copy_actuals(&fixture, "5").await;
    assert_eq!([&cells[0]["month"], &cells[0]["amount"]], ["2027-03", "210.11"]);
}

#[tokio::test]
async fn copy_omits_a_month_that_has_not_ended() {
    let fixture = SpendFixture::start().await;
    fixture.books.post_amount("2026-05-05", TRAVEL, "1010", "100").await;
    fixture.books.post_amount("2026-06-05", TRAVEL, "1010", "100").await;
    assert_eq!(collect_field(&copy_actuals(&fixture, "0").await, "month"), json!(["2027-05"]));
}

#[tokio::test]
async fn history_names_the_account_and_month_of_a_change() {
    let fixture = start_with_june_budget().await;
    let budget = update_cell(&fixture, json!({"amount": "1250", "previousAmount": "1000"})).await.expect_status(200);
    let history =
        fixture.admin.get(&format!("/audit/records/{}?entityType=budget", get_id(&budget))).await.expect_status(200);
    let expected = json!([{"label": "6310 Travel, June 2026", "before": "1,000.00", "after": "1,250.00"}]);
    assert_eq!(history["items"][0]["changes"], expected);
}
