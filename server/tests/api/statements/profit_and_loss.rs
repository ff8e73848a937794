use super::*;

const YEAR: &str = "from=2026-01-01&to=2026-12-31";

#[tokio::test]
async fn totals_separate_gross_profit_from_net_income() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", BANK, SALES, "1000").await;
    books.post_amount("2026-03-06", SUBCONTRACTORS, BANK, "400").await;
    books.post_amount("2026-03-07", RENT, BANK, "250.50").await;
    books.post_amount("2026-03-08", BANK, INTEREST_INCOME, "10").await;
    let expected = json!({"income": "1010.00", "expenses": "650.50", "grossProfit": "600.00", "netIncome": "359.50"});
    assert_eq!(books.get_statement("profit-and-loss", YEAR).await["totals"], expected);
}

#[tokio::test]
async fn a_range_includes_only_its_own_days_of_partial_months() {
    let (_app, _, books) = start_books().await;
    let sales = [("01-19", "1"), ("01-20", "20"), ("02-14", "300"), ("03-10", "4000"), ("03-11", "50000")];
    for (day, amount) in sales {
        books.post_amount(&format!("2026-{day}"), BANK, SALES, amount).await;
    }
    let report = books.get_statement("profit-and-loss", "from=2026-01-20&to=2026-03-10").await;
    assert_eq!(report["totals"]["income"], "4320.00");
}

#[tokio::test]
async fn a_draft_is_left_out() {
    let (_app, _, books) = start_books().await;
    books.create_draft("2026-03-05", build_lines(BANK, SALES, "1000")).await;
    assert_eq!(books.get_statement("profit-and-loss", YEAR).await["rows"], json!([]));
}

#[tokio::test]
async fn dates_default_to_the_fiscal_year_so_far() {
    let (_app, _, books) = start_books().await;
    let april_books = books.add_sibling_entity("Northgate Ltd", "USD", 4).await;
    assert_eq!(april_books.get_statement("profit-and-loss", "").await["subtitle"], "1 Apr – 30 Jun 2026");
}

#[tokio::test]
async fn by_quarter_has_a_column_for_each_quarter_and_the_total() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-31", BANK, SALES, "100").await;
    books.post_amount("2026-04-01", BANK, SALES, "20").await;
    let report = books.get_statement("profit-and-loss", "from=2026-01-01&to=2026-06-30&interval=quarter").await;
    let expected = json!({"2026-03": "100.00", "2026-06": "20.00", "amount": "120.00"});
    assert_eq!(get_row(&report, "Net income")["values"], expected);
}

#[tokio::test]
async fn prior_year_comparison_shows_the_change() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2025-03-05", BANK, SALES, "800").await;
    books.post_amount("2025-03-25", BANK, SALES, "7").await;
    books.post_amount("2026-03-05", BANK, SALES, "1000").await;
    let report = books.get_statement("profit-and-loss", "from=2026-03-01&to=2026-03-10&compare=prior_year").await;
    let expected = json!({"amount": "1000.00", "prior": "800.00", "change": "200.00", "changePercent": "25.0"});
    assert_eq!(get_row(&report, "4010 Product sales")["values"], expected);
}

#[tokio::test]
async fn a_parent_account_totals_its_children() {
    let (_app, _, books) = start_books().await;
    let child = json!({
        "entityId": books.entity_id, "code": "6111", "name": "Warehouse rent", "type": "expense",
        "subtype": "operating_expense", "parentId": books.get_account_id(RENT).await,
    });
    books.client.post("/accounts", child).await.expect_status(201);
    books.post_amount("2026-03-05", RENT, BANK, "100").await;
    books.post_amount("2026-03-05", "6111", BANK, "25").await;
    assert_eq!(
        get_row(&books.get_statement("profit-and-loss", YEAR).await, "Total Rent")["values"]["amount"],
        "125.00"
    );
}

#[tokio::test]
async fn an_account_drills_down_to_its_ledger() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "100").await;
    let expected =
        json!({"type": "ledger", "entityId": books.entity_id, "accountId": books.get_account_id(RENT).await});
    assert_eq!(get_row(&books.get_statement("profit-and-loss", YEAR).await, "6110 Rent")["drillDown"], expected);
}

#[tokio::test]
async fn a_start_after_the_end_is_refused() {
    let (_app, _, books) = start_books().await;
    books.client.get("/reports/profit-and-loss?from=2026-02-01&to=2026-01-31").await.expect_field_error("from");
}

#[tokio::test]
async fn more_than_sixty_months_side_by_side_are_refused() {
    let (_app, _, books) = start_books().await;
    let response = books.client.get("/reports/profit-and-loss?from=2021-01-01&to=2026-01-31&interval=month").await;
    response.expect_field_error("interval");
}

#[tokio::test]
async fn an_employee_is_refused() {
    let (app, organization, _) = start_books().await;
    app.add_member(&organization, "employee").await.get("/reports/profit-and-loss").await.expect_status(403);
}

#[tokio::test]
async fn an_entity_outside_the_members_scope_is_not_found() {
    let (app, organization, books) = start_books().await;
    let other_books = books.add_sibling_entity("Northgate Ltd", "USD", 1).await;
    let viewer = app.add_member(&organization, "viewer").await;
    viewer.get(&format!("/reports/profit-and-loss?entity={}", other_books.entity_id)).await.expect_status(404);
}
