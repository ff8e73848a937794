use super::*;
use crate::support::{TestResponse, books::collect_field};

async fn try_assign(fixture: &Fixture, line: &Value, dimension: &str, value_id: &str) -> TestResponse {
    let body = json!({"lineIds": [line["id"]], "dimension": dimension, "valueId": value_id});
    fixture.books.try_create("/reclassifications", body).await
}

async fn try_assign_rent(fixture: &Fixture) -> TestResponse {
    try_assign(fixture, &fixture.rent_entry["lines"][0], "customer", &fixture.birch_id).await
}

/// Returns the reclassifying entry.
async fn assign_rent(fixture: &Fixture) -> Value {
    try_assign_rent(fixture).await.expect_status(201)["entries"][0].take()
}

#[tokio::test]
async fn assignment_moves_the_cost_on_the_date_of_its_line() {
    let fixture = Fixture::start().await;
    assign_rent(&fixture).await;
    let report = get_view(&fixture.books, "", "from=2026-03-10&to=2026-03-10").await;
    assert_eq!(list_values(&report, "costs"), [("Birch", "1000.00"), ("Unassigned", "0.00"), ("Total", "1000.00")]);
}

#[tokio::test]
async fn an_assigned_line_is_listed_as_assigned() {
    let fixture = Fixture::start().await;
    assign_rent(&fixture).await;
    let lines = list_lines(&fixture.books, &format!("{MARCH}&row=unassigned")).await;
    assert_eq!(collect_field(&lines, "state"), json!(["offset", "assigned"]));
}

#[tokio::test]
async fn a_line_is_never_assigned_twice() {
    let fixture = Fixture::start().await;
    assign_rent(&fixture).await;
    try_assign_rent(&fixture).await.expect_error(409, "line_not_open");
}

#[tokio::test]
async fn a_second_dimension_is_assigned_on_the_replacement_line() {
    let fixture = Fixture::start().await;
    assign_rent(&fixture).await;
    let class_id = fixture.books.create("/classes", json!({"name": "Repairs"})).await;
    let query = format!("{MARCH}&dimension=class&row=unassigned&account=operating-expenses:6110&openOnly=true");
    try_assign(&fixture, &list_lines(&fixture.books, &query).await[0], "class", &class_id).await.expect_status(201);
    let report = get_view(&fixture.books, "", &format!("{MARCH}&class={class_id}")).await;
    assert_eq!(list_values(&report, "costs")[0], ("Birch", "1000.00"));
}

#[tokio::test]
async fn assigning_a_job_also_gives_its_customer() {
    let fixture = Fixture::start().await;
    let job_id = fixture.books.create("/jobs", json!({"name": "Depot", "customerId": fixture.birch_id})).await;
    try_assign(&fixture, &fixture.rent_entry["lines"][0], "job", &job_id).await.expect_status(201);
    assert_eq!(list_values(&get_view(&fixture.books, "", MARCH).await, "margin")[1], ("Birch", "2000.00"));
}

#[tokio::test]
async fn a_line_of_a_closed_month_moves_on_the_first_open_day() {
    let fixture = Fixture::start().await;
    fixture.books.close_month("2026-03").await;
    assert_eq!(assign_rent(&fixture).await["date"], "2026-04-01");
}

#[tokio::test]
async fn a_line_of_a_void_entry_is_not_assigned() {
    let fixture = Fixture::start().await;
    void_entry(&fixture.books, &fixture.rent_entry).await;
    try_assign_rent(&fixture).await.expect_error(409, "line_not_open");
}

#[tokio::test]
async fn a_balance_sheet_line_is_not_assigned() {
    let fixture = Fixture::start().await;
    let response = try_assign(&fixture, &fixture.rent_entry["lines"][1], "customer", &fixture.birch_id).await;
    response.expect_field_error("lineIds");
}

#[tokio::test]
async fn an_entry_with_an_assigned_line_cannot_be_voided() {
    let fixture = Fixture::start().await;
    assign_rent(&fixture).await;
    let path = format!("/journals/{}/void", fixture.rent_entry["id"].as_str().unwrap());
    fixture.books.client.post(&path, json!({})).await.expect_error(409, "entry_in_use");
}

#[tokio::test]
async fn voiding_the_reclassification_lets_the_original_be_voided() {
    let fixture = Fixture::start().await;
    void_entry(&fixture.books, &assign_rent(&fixture).await).await;
    void_entry(&fixture.books, &fixture.rent_entry).await;
    assert_eq!(get_view(&fixture.books, "", MARCH).await["totals"]["costs"], "0.00");
}

#[tokio::test]
async fn voiding_the_reclassification_lets_the_line_be_assigned_again() {
    let fixture = Fixture::start().await;
    void_entry(&fixture.books, &assign_rent(&fixture).await).await;
    assign_rent(&fixture).await;
    assert_eq!(list_values(&get_view(&fixture.books, "", MARCH).await, "margin")[1], ("Birch", "2000.00"));
}
