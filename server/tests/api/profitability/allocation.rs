use super::*;
use crate::support::TestResponse;

async fn get_allocated_ranking(fixture: &Fixture, query: &str) -> Value {
    get_view(&fixture.books, "", &format!("{MARCH}&allocate=true&{query}")).await
}

async fn try_create_pool(fixture: &Fixture, account: &str, mut definition: Value) -> TestResponse {
    definition["name"] = json!("Second pool");
    definition["accountIds"] = json!([fixture.books.get_account_id(account).await]);
    fixture.books.try_create("/overhead-pools", definition).await
}

#[tokio::test]
async fn revenue_driver_moves_the_pool_out_of_unassigned() {
    let fixture = Fixture::start().await;
    fixture.create_rent_pool(json!({"driver": "revenue"})).await;
    let expected = [("Alder", "750.00"), ("Birch", "250.00"), ("Unassigned", "-1000.00"), ("Total", "0.00")];
    assert_eq!(list_values(&get_allocated_ranking(&fixture, "").await, "overhead"), expected);
}

#[tokio::test]
async fn revenue_without_a_customer_keeps_its_share_unassigned() {
    let fixture = Fixture::start().await;
    fixture.create_rent_pool(json!({"driver": "revenue"})).await;
    post_income(&fixture.books, "2026-03-12", "8000", json!({})).await;
    let expected = [("Alder", "450.00"), ("Birch", "150.00"), ("Unassigned", "-600.00"), ("Total", "0.00")];
    assert_eq!(list_values(&get_allocated_ranking(&fixture, "").await, "overhead"), expected);
}

#[tokio::test]
async fn a_pool_cost_that_has_a_customer_stays_direct() {
    let fixture = Fixture::start().await;
    fixture.create_rent_pool(json!({"driver": "revenue"})).await;
    post_cost(&fixture.books, "2026-03-12", RENT, "400", json!({"customerId": fixture.birch_id})).await;
    assert_eq!(list_values(&get_allocated_ranking(&fixture, "").await, "costs")[1], ("Birch", "650.00"));
}

#[tokio::test]
async fn direct_cost_driver_follows_the_costs() {
    let fixture = Fixture::start().await;
    fixture.create_rent_pool(json!({"driver": "direct_cost"})).await;
    post_cost(&fixture.books, "2026-03-12", MATERIALS, "10", json!({"customerId": fixture.alder_id})).await;
    post_cost(&fixture.books, "2026-03-12", SALARIES, "40", json!({"customerId": fixture.birch_id})).await;
    let report = get_allocated_ranking(&fixture, "").await;
    assert_eq!(list_values(&report, "overhead")[..2], [("Alder", "200.00"), ("Birch", "800.00")]);
}

#[tokio::test]
async fn quantity_driver_follows_the_units_sold() {
    let fixture = Fixture::start().await;
    fixture.create_rent_pool(json!({"driver": "quantity"})).await;
    post_income(&fixture.books, "2026-03-12", "10", json!({"customerId": fixture.alder_id, "quantity": "1"})).await;
    post_income(&fixture.books, "2026-03-12", "10", json!({"customerId": fixture.birch_id, "quantity": "9"})).await;
    let report = get_allocated_ranking(&fixture, "").await;
    assert_eq!(list_values(&report, "overhead")[..2], [("Alder", "100.00"), ("Birch", "900.00")]);
}

#[tokio::test]
async fn labor_hours_driver_leaves_out_reversed_time() {
    let fixture = Fixture::start().await;
    let books = &fixture.books;
    fixture.create_rent_pool(json!({"driver": "labor_hours"})).await;
    let first_job_id = books.create("/jobs", json!({"name": "A"})).await;
    let second_job_id = books.create("/jobs", json!({"name": "B"})).await;
    post_labor(books, "2026-03-12", &first_job_id, "6", "60").await;
    post_labor(books, "2026-03-12", &second_job_id, "2", "900").await;
    void_entry(books, &post_labor(books, "2026-03-13", &second_job_id, "8", "320").await).await;
    let report = get_allocated_ranking(&fixture, "dimension=job").await;
    assert_eq!(list_values(&report, "overhead")[..2], [("A", "750.00"), ("B", "250.00")]);
}

#[tokio::test]
async fn fixed_shares_reach_a_customer_without_lines() {
    let fixture = Fixture::start().await;
    let cedar_id = create_customer(&fixture.books, "Cedar", None).await;
    let shares = json!([{"valueId": fixture.alder_id, "percent": "87.5"}, {"valueId": cedar_id, "percent": "12.5"}]);
    fixture.create_rent_pool(json!({"driver": "fixed", "shareDimension": "customer", "shares": shares})).await;
    assert_eq!(list_values(&get_allocated_ranking(&fixture, "").await, "margin")[2], ("Cedar", "-125.00"));
}

#[tokio::test]
async fn a_pool_whose_driver_totals_zero_stays_unassigned() {
    let fixture = Fixture::start().await;
    fixture.create_rent_pool(json!({"driver": "labor_hours"})).await;
    assert_eq!(list_values(&get_allocated_ranking(&fixture, "").await, "margin")[2], ("Unassigned", "-1000.00"));
}

#[tokio::test]
async fn an_excluded_pool_is_not_allocated() {
    let fixture = Fixture::start().await;
    let pool_id = fixture.create_rent_pool(json!({"driver": "revenue"})).await;
    let report = get_allocated_ranking(&fixture, &format!("excludedPools={pool_id}")).await;
    assert_eq!(list_values(&report, "overhead")[0], ("Alder", "0.00"));
}

#[tokio::test]
async fn statement_explains_an_allocated_amount() {
    let fixture = Fixture::start().await;
    fixture.create_rent_pool(json!({"driver": "revenue"})).await;
    let report =
        get_view(&fixture.books, "/statement", &format!("{MARCH}&allocate=true&row={}", fixture.birch_id)).await;
    assert_eq!(report["allocations"][0]["text"], "25.0% of USD 1,000.00, by revenue: USD 3,000.00 of USD 12,000.00.");
}

#[tokio::test]
async fn create_pool_rejects_an_account_of_another_pool() {
    let fixture = Fixture::start().await;
    fixture.create_rent_pool(json!({"driver": "revenue"})).await;
    let message = try_create_pool(&fixture, RENT, json!({"driver": "quantity"})).await.expect_field_error("accountIds");
    assert_eq!(message, "6110 Rent is already in the pool Premises.");
}

#[tokio::test]
async fn create_pool_rejects_an_income_account() {
    let fixture = Fixture::start().await;
    try_create_pool(&fixture, SALES, json!({"driver": "revenue"})).await.expect_field_error("accountIds");
}

#[tokio::test]
async fn create_pool_rejects_percentages_that_miss_one_hundred() {
    let fixture = Fixture::start().await;
    let shares = json!([{"valueId": fixture.alder_id, "percent": "99.5"}]);
    let definition = json!({"driver": "fixed", "shareDimension": "customer", "shares": shares});
    let message = try_create_pool(&fixture, RENT, definition).await.expect_field_error("shares");
    assert_eq!(message, "The percentages total 99.5%. They must total 100%.");
}

#[tokio::test]
async fn explanation_withholds_labor_hours_without_the_cost_rate_permission() {
    let fixture = Fixture::start().await;
    fixture.create_rent_pool(json!({"driver": "labor_hours"})).await;
    let job_id = fixture.books.create("/jobs", json!({"name": "Depot"})).await;
    post_labor(&fixture.books, "2026-03-12", &job_id, "6", "60").await;
    let viewer = fixture.books.with_client(fixture.app.add_member(&fixture.organization, "viewer").await);
    let report = get_view(&viewer, "/statement", &format!("{MARCH}&allocate=true&dimension=job&row={job_id}")).await;
    let fields = ["driverValue", "driverTotal", "text"].map(|field| report["allocations"][0][field].clone());
    assert_eq!(fields, [Value::Null, Value::Null, json!("100.0% of USD 1,000.00, by labor hours.")]);
}
