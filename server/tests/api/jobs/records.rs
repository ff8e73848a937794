use serde_json::json;

use super::Fixture;
use crate::support::{books::collect_field, get_id};

#[tokio::test]
async fn cost_budget_is_the_sum_of_its_categories() {
    let fixture = Fixture::create().await;
    fixture.update_job(json!({"budgetLabor": "100", "budgetMaterials": "250.50"})).await;
    assert_eq!(fixture.update_job(json!({"budgetLabor": null})).await["budgetCost"], "250.50");
}

#[tokio::test]
async fn clearing_the_last_category_clears_the_cost_budget() {
    let fixture = Fixture::create().await;
    fixture.update_job(json!({"budgetLabor": "100"})).await;
    assert_eq!(fixture.update_job(json!({"budgetLabor": null})).await["budgetCost"], json!(null));
}

#[tokio::test]
async fn single_cost_budget_survives_other_changes() {
    let fixture = Fixture::create().await;
    fixture.update_job(json!({"budgetCost": "700"})).await;
    assert_eq!(fixture.update_job(json!({"name": "Renamed"})).await["budgetCost"], "700.00");
}

#[tokio::test]
async fn create_job_rejects_a_total_that_differs_from_its_categories() {
    let body = json!({"name": "Hillside", "budgetLabor": "100", "budgetCost": "150"});
    let fixture = Fixture::create().await;
    fixture.books.try_create("/jobs", body).await.expect_field_error("budgetCost");
}

#[tokio::test]
async fn create_job_rejects_a_negative_budget() {
    let body = json!({"name": "Hillside", "budgetRevenue": "-1"});
    let fixture = Fixture::create().await;
    fixture.books.try_create("/jobs", body).await.expect_field_error("budgetRevenue");
}

#[tokio::test]
async fn create_job_rejects_a_manager_without_access_to_the_entity() {
    let fixture = Fixture::create().await;
    let other_books = fixture.organization.create_books("Northgate West", "USD").await;
    let body = json!({"name": "Hillside", "managerId": fixture.employee.get_user_id().await});
    other_books.try_create("/jobs", body).await.expect_field_error("managerId");
}

#[tokio::test]
async fn update_job_rejects_a_stale_version() {
    let fixture = Fixture::create().await;
    fixture.update_job(json!({"name": "First"})).await;
    let response = fixture.books.client.patch(&format!("/jobs/{}", fixture.job_id), json!({"version": 1})).await;
    response.expect_error(409, "version_conflict");
}

#[tokio::test]
async fn job_search_matches_the_customer() {
    let fixture = Fixture::create().await;
    let customer_id = fixture.books.create("/parties", json!({"kind": "customer", "name": "Acme"})).await;
    fixture.books.create("/jobs", json!({"name": "Hillside", "customerId": customer_id})).await;
    let page = fixture.books.client.get("/jobs?search=acm").await.expect_status(200);
    assert_eq!(collect_field(&page["items"], "name"), json!(["Hillside"]));
}

#[tokio::test]
async fn archived_class_leaves_the_picker() {
    let fixture = Fixture::create().await;
    let class = fixture.books.try_create("/classes", json!({"name": "Retail"})).await.expect_status(201);
    let path = format!("/classes/{}", get_id(&class));
    fixture.books.client.patch(&path, json!({"version": 1, "active": false})).await.expect_status(200);
    assert_eq!(fixture.books.client.get("/pickers/classes").await.expect_status(200)["items"], json!([]));
}

#[tokio::test]
async fn create_project_rejects_a_code_in_use() {
    let fixture = Fixture::create().await;
    let books = &fixture.books;
    books.create("/projects", json!({"name": "Waterfront", "code": "W"})).await;
    books.try_create("/projects", json!({"name": "West", "code": "W"})).await.expect_field_error("code");
}
