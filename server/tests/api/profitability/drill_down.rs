use super::*;
use crate::support::books::collect_field;

async fn post_two_days_of_labor(fixture: &Fixture) -> String {
    let job_id = fixture.books.create("/jobs", json!({"name": "Depot"})).await;
    post_labor(&fixture.books, "2026-03-02", &job_id, "2", "80").await;
    post_labor(&fixture.books, "2026-03-03", &job_id, "3", "150").await;
    format!("{MARCH}&dimension=job&row={job_id}")
}

#[tokio::test]
async fn statement_shows_the_accounts_of_one_row() {
    let fixture = Fixture::start().await;
    post_cost(&fixture.books, "2026-03-12", MATERIALS, "1200", json!({"customerId": fixture.birch_id})).await;
    let report = get_view(&fixture.books, "/statement", &format!("{MARCH}&row={}", fixture.birch_id)).await;
    let expected = [
        ("4010 Product sales", "3000.00"),
        ("Total revenue", "3000.00"),
        ("5020 Job materials", "1200.00"),
        ("Total cost of sales", "1200.00"),
        ("Gross margin", "1800.00"),
        ("Margin", "1800.00"),
    ];
    assert_eq!(list_values(&report, "amount"), expected);
}

#[tokio::test]
async fn lines_continue_on_the_next_page() {
    let fixture = Fixture::start().await;
    let page = fixture.books.client.get(&format!("/profitability-lines?{MARCH}&limit=2")).await.expect_status(200);
    let lines = list_lines(&fixture.books, &format!("{MARCH}&cursor={}", page["nextCursor"].as_str().unwrap())).await;
    assert_eq!(collect_field(&lines, "amount"), json!(["9000.00"]));
}

#[tokio::test]
async fn labor_is_listed_line_by_line_with_the_cost_rate_permission() {
    let fixture = Fixture::start().await;
    let lines = list_lines(&fixture.books, &post_two_days_of_labor(&fixture).await).await;
    assert_eq!(collect_field(&lines, "amount"), json!(["-150.00", "-80.00"]));
}

#[tokio::test]
async fn labor_is_one_total_a_month_without_the_cost_rate_permission() {
    let fixture = Fixture::start().await;
    let viewer = fixture.books.with_client(fixture.app.add_member(&fixture.organization, "viewer").await);
    let lines = list_lines(&viewer, &post_two_days_of_labor(&fixture).await).await;
    assert_eq!(collect_field(&lines, "amount"), json!(["-230.00"]));
}

#[tokio::test]
async fn a_row_of_another_organization_is_not_found() {
    let fixture = Fixture::start().await;
    let outsider = fixture.app.create_organization("outsider@example.com").await.admin;
    let path = format!("/reports/profitability/statement?row={}", fixture.alder_id);
    outsider.get(&path).await.expect_error(404, "not_found");
}
