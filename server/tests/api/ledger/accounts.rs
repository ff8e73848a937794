use serde_json::{Value, json};

use super::start_books;
use crate::support::{TestResponse, books::*, get_id};

async fn update_account(books: &TestBooks, code: &str, mut changes: Value) -> TestResponse {
    let account = books.get_account(code).await;
    changes["version"] = account["version"].clone();
    books.client.patch(&format!("/accounts/{}", get_id(&account)), changes).await
}

async fn create_child_of_rent(books: &TestBooks) -> String {
    let parent_id = books.get_account_id(RENT).await;
    books
        .create("/accounts", json!({"code": "9001", "name": "Warehouse", "type": "expense", "parentId": parent_id}))
        .await
}

#[tokio::test]
async fn list_pages_through_the_default_chart() {
    let (_app, _, books) = start_books().await;
    let first = books.client.get("/accounts").await.expect_status(200);
    let second = books
        .client
        .get(&format!("/accounts?cursor={}", first["nextCursor"].as_str().unwrap()))
        .await
        .expect_status(200);
    assert_eq!(first["items"][0]["code"], "1010");
    assert_eq!(second["items"].as_array().unwrap().len(), 24);
}

#[tokio::test]
async fn create_infers_the_subtype_from_the_name() {
    let (_app, _, books) = start_books().await;
    let response =
        books.try_create("/accounts", json!({"code": "11001", "name": "Harbor: Checking", "type": "asset"})).await;
    let account = response.expect_status(201);
    assert_eq!(json!([account["subtype"], account["cashFlowClass"]]), json!(["cash", "cash"]));
}

#[tokio::test]
async fn create_rejects_a_code_in_use() {
    let (_app, _, books) = start_books().await;
    books
        .try_create("/accounts", json!({"code": RENT, "name": "Other", "type": "expense"}))
        .await
        .expect_field_error("code");
}

#[tokio::test]
async fn create_rejects_a_subtype_of_another_type() {
    let (_app, _, books) = start_books().await;
    let body = json!({"code": "9001", "name": "Other", "type": "expense", "subtype": "cash"});
    books.try_create("/accounts", body).await.expect_field_error("subtype");
}

#[tokio::test]
async fn create_rejects_a_parent_of_another_entity() {
    let (_app, organization, books) = start_books().await;
    let parent_id = organization.create_books("GmbH", "EUR").await.get_account_id(RENT).await;
    let body = json!({"code": "9001", "name": "Other", "type": "expense", "parentId": parent_id});
    books.try_create("/accounts", body).await.expect_field_error("parentId");
}

#[tokio::test]
async fn list_puts_a_child_after_its_parent() {
    let (_app, _, books) = start_books().await;
    create_child_of_rent(&books).await;
    let page = books.client.get("/accounts?type=expense").await.expect_status(200);
    let codes = collect_field(&page["items"], "code").to_string();
    assert!(codes.contains(r#""6110","9001","6120""#), "codes={codes}");
}

#[tokio::test]
async fn total_balance_includes_children() {
    let (_app, _, books) = start_books().await;
    create_child_of_rent(&books).await;
    books.post_amount("2026-03-05", RENT, BANK, "100").await;
    books.post_amount("2026-06-05", "9001", BANK, "20").await;
    let account = books.get_account(RENT).await;
    assert_eq!(json!([account["balance"], account["totalBalance"]]), json!(["100.00", "120.00"]));
}

#[tokio::test]
async fn update_rejects_a_parent_cycle() {
    let (_app, _, books) = start_books().await;
    let child_id = create_child_of_rent(&books).await;
    update_account(&books, RENT, json!({"parentId": child_id})).await.expect_field_error("parentId");
}

#[tokio::test]
async fn type_is_fixed_after_the_first_posting() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "100").await;
    update_account(&books, RENT, json!({"type": "asset"})).await.expect_error(409, "account_in_use");
}

#[tokio::test]
async fn system_account_keeps_its_control_flag() {
    let (_app, _, books) = start_books().await;
    update_account(&books, RECEIVABLE, json!({"isControl": false})).await.expect_error(409, "account_in_use");
}

#[tokio::test]
async fn deactivate_rejects_an_asset_with_a_balance() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", BANK, CAPITAL, "100").await;
    update_account(&books, BANK, json!({"active": false})).await.expect_error(409, "account_in_use");
}

#[tokio::test]
async fn inactive_account_takes_no_posting() {
    let (_app, _, books) = start_books().await;
    let body = books.build_journal("2026-03-05", build_lines(RENT, BANK, "5")).await;
    update_account(&books, RENT, json!({"active": false})).await.expect_status(200);
    books.client.post("/journals", body).await.expect_field_error("lines.0.accountId");
}

#[tokio::test]
async fn subtype_change_rebuilds_the_dimension_totals() {
    let (app, _, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "100").await;
    update_account(&books, RENT, json!({"subtype": "cost_of_sales"})).await.expect_status(200);
    let sql = "SELECT cost_of_sales::int, other_costs::int FROM dimension_period_totals WHERE dimension = 'job'";
    assert_eq!(sqlx::query_as::<_, (i32, i32)>(sql).fetch_all(&app.pool).await.unwrap(), [(100, 0)]);
}
