use serde_json::json;

use super::start_books;
use crate::support::books::*;

#[tokio::test]
async fn employee_gets_only_the_id_code_and_name() {
    let (app, organization, books) = start_books().await;
    let id = books.create("/products", json!({"name": "Bracket", "code": "BR-1"})).await;
    books.create("/products", json!({"name": "Hinge"})).await;
    let page =
        app.add_member(&organization, "employee").await.get("/pickers/products?search=br-").await.expect_status(200);
    assert_eq!(page["items"], json!([{"id": id, "code": "BR-1", "name": "Bracket"}]));
}

#[tokio::test]
async fn picker_rejects_an_entity_outside_the_scope() {
    let (app, organization, _) = start_books().await;
    let path = format!("/pickers/accounts?entity={}", organization.create_entity("GmbH", "EUR").await);
    app.add_member(&organization, "employee").await.get(&path).await.expect_status(404);
}

#[tokio::test]
async fn account_picker_can_leave_out_control_accounts() {
    let (_app, _, books) = start_books().await;
    let page = books.client.get("/pickers/accounts?search=receivable&excludeControl=true").await.expect_status(200);
    assert_eq!(collect_field(&page["items"], "code"), json!(["1250", "1280"]));
}

#[tokio::test]
async fn picker_continues_after_its_cursor() {
    let (_app, _, books) = start_books().await;
    let first = books.client.get("/pickers/accounts?accountSubtype=cash&limit=2").await.expect_status(200);
    let path = format!("/pickers/accounts?accountSubtype=cash&cursor={}", first["nextCursor"].as_str().unwrap());
    assert_eq!(collect_field(&books.client.get(&path).await.expect_status(200)["items"], "code"), json!(["1090"]));
}

#[tokio::test]
async fn create_job_rejects_a_customer_of_another_entity() {
    let (_app, organization, books) = start_books().await;
    let other_books = organization.create_books("GmbH", "EUR").await;
    let customer_id = other_books.create("/parties", json!({"kind": "customer", "name": "Acme"})).await;
    books
        .try_create("/jobs", json!({"name": "Lakeside", "customerId": customer_id}))
        .await
        .expect_field_error("customerId");
}

#[tokio::test]
async fn create_class_rejects_a_code_in_use() {
    let (_app, _, books) = start_books().await;
    books.create("/classes", json!({"name": "Retail", "code": "R"})).await;
    books.try_create("/classes", json!({"name": "Rental", "code": "R"})).await.expect_field_error("code");
}
