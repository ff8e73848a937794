use serde_json::{Value, json};

use super::{Fixture, JOB_LABOR, MATERIALS};
use crate::support::{
    books::{BANK, RENT, SALES, collect_field},
    get_id,
};

/// Payroll 6,000. Lakeside: revenue 9,000 and 100 h at 40. Hillside: revenue 3,000 and 40 h at 40.
async fn create_two_job_books() -> Fixture {
    let fixture = Fixture::create().await;
    let other_job_id = fixture.books.create("/jobs", json!({"name": "Hillside"})).await;
    fixture.books.post_amount("2026-06-01", "6010", BANK, "6000").await;
    fixture.post_to_job(&fixture.job_id, "2026-06-01", SALES, "9000").await;
    fixture.post_to_job(&other_job_id, "2026-06-01", SALES, "3000").await;
    for day in 1..=7 {
        let job_id = if day <= 5 { &fixture.job_id } else { &other_job_id };
        fixture.enter_time(json!({"jobId": job_id, "date": format!("2026-06-0{day}"), "hours": "20"})).await;
    }
    fixture
}

async fn list_jobs(fixture: &Fixture, query: &str) -> Value {
    fixture.books.client.get(&format!("/jobs?{query}")).await.expect_status(200)["items"].clone()
}

#[tokio::test]
async fn job_margin_is_revenue_less_hours_times_rate() {
    let jobs = list_jobs(&create_two_job_books().await, "").await;
    assert_eq!(collect_field(&collect_field(&jobs, "actuals"), "margin"), json!(["1400.00", "5000.00"]));
}

#[tokio::test]
async fn time_moves_no_subtotal_of_profit_and_loss() {
    let fixture = create_two_job_books().await;
    let report = fixture.books.client.get("/reports/profit-and-loss?from=2026-06-01&to=2026-06-30").await;
    let totals = &report.expect_status(200)["totals"];
    assert_eq!([&totals["grossProfit"], &totals["netIncome"]], ["12000.00", "6000.00"]);
}

#[tokio::test]
async fn margin_percent_is_absent_without_revenue() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({})).await;
    let expected = json!({"revenue": "0.00", "cost": "320.00", "margin": "-320.00", "marginPercent": null});
    assert_eq!(fixture.get_job("").await["actuals"], expected);
}

#[tokio::test]
async fn project_margin_percent_comes_from_the_totals() {
    let fixture = Fixture::create().await;
    let project_id = fixture.books.create("/projects", json!({"name": "Waterfront"})).await;
    for (name, revenue, cost) in [("A", "100", "50"), ("B", "900", "810")] {
        let job_id = fixture.books.create("/jobs", json!({"name": name, "projectId": project_id})).await;
        fixture.post_to_job(&job_id, "2026-06-01", SALES, revenue).await;
        fixture.post_to_job(&job_id, "2026-06-01", MATERIALS, cost).await;
    }
    let project = fixture.books.client.get(&format!("/projects/{project_id}")).await.expect_status(200);
    assert_eq!(project["actuals"]["marginPercent"], "14.0");
}

#[tokio::test]
async fn costs_are_split_into_labor_materials_and_expenses() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({})).await;
    fixture.post_to_job(&fixture.job_id, "2026-06-01", MATERIALS, "500").await;
    fixture.post_to_job(&fixture.job_id, "2026-06-01", RENT, "70").await;
    let performance = fixture.get_job("/performance").await;
    let actuals = ["labor", "materials", "expenses", "cost"].map(|line| performance[line]["actual"].clone());
    assert_eq!(actuals, ["320.00", "500.00", "70.00", "890.00"]);
}

#[tokio::test]
async fn job_is_over_budget_only_past_its_cost_budget() {
    let fixture = Fixture::create().await;
    fixture.update_job(json!({"budgetLabor": "100", "budgetMaterials": "400"})).await;
    fixture.post_to_job(&fixture.job_id, "2026-06-01", MATERIALS, "500").await;
    assert_eq!(list_jobs(&fixture, "isOverBudget=true").await, json!([]));

    fixture.post_to_job(&fixture.job_id, "2026-06-01", RENT, "0.01").await;
    assert_eq!(collect_field(&list_jobs(&fixture, "isOverBudget=true").await, "isOverBudget"), json!([true]));
}

#[tokio::test]
async fn job_without_a_budget_is_never_over_budget() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({})).await;
    let counts = fixture.books.client.get("/job-counts").await.expect_status(200);
    assert_eq!(counts, json!({"activeCount": 1, "doneCount": 0, "overBudgetCount": 0}));
}

#[tokio::test]
async fn approved_purchase_request_reduces_the_remaining_budget() {
    let fixture = Fixture::create().await;
    fixture.update_job(json!({"budgetExpenses": "1000"})).await;
    fixture.post_to_job(&fixture.job_id, "2026-06-01", RENT, "400").await;
    let line = json!({"accountId": fixture.books.get_account_id(RENT).await, "amount": "300", "jobId": fixture.job_id});
    let body =
        json!({"type": "purchase", "date": "2026-06-20", "currency": "USD", "description": "Lift", "lines": [line]});
    let path = format!("/spend/{}", fixture.books.with_client(fixture.employee.clone()).create("/spend", body).await);
    let request = fixture.employee.post(&format!("{path}/submit"), json!({})).await.expect_status(200);
    let decision = json!({"version": request["version"], "comment": "Needed"});
    fixture.books.client.post(&format!("{path}/approve"), decision).await.expect_status(200);

    let expected = json!({"budget": "1000.00", "actual": "400.00", "committed": "300.00", "remaining": "300.00"});
    assert_eq!(fixture.get_job("/performance").await["expenses"], expected);
}

#[tokio::test]
async fn cumulative_cost_carries_through_a_month_without_postings() {
    let fixture = Fixture::create().await;
    fixture.post_to_job(&fixture.job_id, "2026-04-10", MATERIALS, "100").await;
    fixture.post_to_job(&fixture.job_id, "2026-06-10", MATERIALS, "50").await;
    let months = &fixture.get_job("/performance").await["months"];
    assert_eq!(collect_field(months, "cumulativeCost"), json!(["100.00", "100.00", "150.00"]));
}

#[tokio::test]
async fn hours_include_labor_posted_by_journal() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({})).await;
    let labor = json!({"account": JOB_LABOR, "debit": "90", "jobId": fixture.job_id, "quantity": "1.5"});
    fixture.books.post_journal("2026-06-01", json!([labor, {"account": BANK, "credit": "90"}])).await;
    assert_eq!(fixture.get_job("/performance").await["hours"], "9.5");
}

#[tokio::test]
async fn transactions_can_be_limited_to_a_category() {
    let fixture = Fixture::create().await;
    fixture.post_to_job(&fixture.job_id, "2026-06-01", SALES, "900").await;
    fixture.post_to_job(&fixture.job_id, "2026-06-02", MATERIALS, "500").await;
    let page = fixture.get_job("/transactions?category=revenue").await;
    assert_eq!(collect_field(&page["items"], "amount"), json!(["900.00"]));
}

#[tokio::test]
async fn transactions_page_through_lines_and_monthly_labor_totals() {
    let fixture = Fixture::create().await;
    let viewer = fixture.app.add_member(&fixture.organization, "viewer").await;
    for date in ["2026-05-04", "2026-06-01", "2026-06-02"] {
        fixture.enter_time(json!({"date": date})).await;
    }
    fixture.post_to_job(&fixture.job_id, "2026-05-31", MATERIALS, "11").await;
    fixture.post_to_job(&fixture.job_id, "2026-05-02", MATERIALS, "22").await;

    let (mut amounts, mut query) = (Vec::new(), String::new());
    loop {
        let path = format!("/jobs/{}/transactions?limit=1{query}", fixture.job_id);
        let page = viewer.get(&path).await.expect_status(200);
        amounts.push(page["items"][0]["amount"].clone());
        let Some(cursor) = page["nextCursor"].as_str() else { break };
        query = format!("&cursor={cursor}");
    }
    assert_eq!(amounts, ["640.00", "11.00", "320.00", "22.00"]);
}

#[tokio::test]
async fn time_transaction_links_to_its_time_entry() {
    let fixture = Fixture::create().await;
    let entry = fixture.enter_time(json!({})).await;
    assert_eq!(fixture.get_job("/transactions").await["items"][0]["sourceId"], get_id(&entry));
}
