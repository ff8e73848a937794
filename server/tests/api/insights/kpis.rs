use super::*;

const ACCRUED_EXPENSES: &str = "2300";

fn name_kind(kind: &str) -> Value {
    json!({"type": "built_in", "kind": kind})
}

async fn choose_kpis(client: &TestClient, entity: &str, items: Value) {
    client.patch(&format!("/kpis?entity={entity}"), json!({"items": items})).await.expect_status(204);
}

async fn list_kpis(client: &TestClient, entity: &str, field: &str) -> Value {
    collect_field(&client.get(&format!("/kpis?entity={entity}")).await.expect_status(200)["items"], field)
}

#[tokio::test]
async fn liquidity_compares_current_assets_with_current_liabilities() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-01-05", BANK, CAPITAL, "9000").await;
    books.post_amount("2026-06-05", RENT, ACCRUED_EXPENSES, "4000").await;
    choose_kpis(
        &books.client,
        &books.entity_id,
        json!([{"source": name_kind("current_ratio")}, {"source": name_kind("working_capital")}]),
    )
    .await;
    assert_eq!(list_kpis(&books.client, &books.entity_id, "value").await, json!(["2.25", "5000.00"]));
}

#[tokio::test]
async fn burn_is_the_average_of_three_whole_months() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-01-05", BANK, CAPITAL, "14000").await;
    books.post_amount("2026-03-31", RENT, BANK, "1000").await;
    books.post_amount("2026-04-01", RENT, BANK, "6000").await;
    choose_kpis(
        &books.client,
        &books.entity_id,
        json!([{"source": name_kind("burn")}, {"source": name_kind("runway")}]),
    )
    .await;
    assert_eq!(list_kpis(&books.client, &books.entity_id, "value").await, json!(["2000.00", "3.5"]));
}

#[tokio::test]
async fn days_sales_outstanding_spans_three_months_of_revenue() {
    let fixture = crate::invoicing::fixture::InvoicingFixture::start().await;
    fixture.post_invoice("3000", json!({"date": "2026-06-10"})).await;
    fixture.books.post_amount("2026-01-05", BANK, CAPITAL, "500").await;
    fixture.books.post_amount("2026-04-01", BANK, SALES, "6100").await;
    choose_kpis(&fixture.books.client, "consolidated", json!([{"source": name_kind("days_sales_outstanding")}])).await;
    assert_eq!(list_kpis(&fixture.books.client, "consolidated", "value").await, json!(["30"]));
}

#[tokio::test]
async fn each_entity_keeps_its_own_target() {
    let (_app, _, books) = start_books().await;
    choose_kpis(&books.client, &books.entity_id, json!([{"source": name_kind("burn"), "target": "100"}])).await;
    choose_kpis(
        &books.client,
        "consolidated",
        json!([{"source": name_kind("runway")}, {"source": name_kind("burn"), "target": "900"}]),
    )
    .await;
    assert_eq!(list_kpis(&books.client, &books.entity_id, "target").await, json!([null, "100"]));
}

#[tokio::test]
async fn a_choice_of_kpis_is_personal() {
    let (app, organization, books) = start_books().await;
    choose_kpis(&app.add_member(&organization, "viewer").await, "consolidated", json!([])).await;
    assert_eq!(list_kpis(&books.client, "consolidated", "source").await[0]["kind"], "working_capital");
}

#[tokio::test]
async fn hiding_the_setup_checklist_keeps_the_favorites() {
    let (_app, _, books) = start_books().await;
    books.client.patch("/preferences", json!({"favoriteReports": ["ProfitAndLoss"]})).await.expect_status(200);
    let preferences = books.client.patch("/preferences", json!({"isSetupHidden": true})).await.expect_status(200);
    assert_eq!(preferences, json!({"favoriteReports": ["ProfitAndLoss"], "isSetupHidden": true}));
}

/// Returns the path of a report of rent, whose one figure becomes the member's only KPI.
async fn choose_rent_figure(books: &TestBooks) -> String {
    let definition = json!({
        "rows": [{"key": "rent", "kind": "accounts", "label": "Premises", "codes": [RENT]}],
        "columns": [{"key": "actual", "kind": "actual"}],
    });
    let report = books.client.post("/custom-reports", json!({"name": "Costs", "definition": definition})).await;
    let report_id = get_id(&report.expect_status(201));
    let source = json!({"type": "custom", "reportId": report_id, "rowKey": "rent", "columnKey": "actual"});
    choose_kpis(&books.client, "consolidated", json!([{"source": source}])).await;
    format!("/custom-reports/{report_id}")
}

#[tokio::test]
async fn a_custom_report_figure_is_a_kpi() {
    let (_app, _, books) = start_with_rent_rise().await;
    choose_rent_figure(&books).await;
    assert_eq!(list_kpis(&books.client, "consolidated", "value").await, json!(["13000.00"]));
}

#[tokio::test]
async fn the_figure_of_a_deleted_report_has_no_cell() {
    let (_app, _, books) = start_with_rent_rise().await;
    books.client.delete(&choose_rent_figure(&books).await).await.expect_status(204);
    assert_eq!(list_kpis(&books.client, "consolidated", "cell").await, json!([null]));
}

#[tokio::test]
async fn burn_of_young_books_starts_at_their_opening_balance() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-04-30", BANK, CAPITAL, "100000").await;
    books.post_amount("2026-05-15", RENT, BANK, "10000").await;
    books.post_amount("2026-06-15", RENT, BANK, "10000").await;
    let items = json!([{"source": name_kind("burn")}, {"source": name_kind("runway")}]);
    choose_kpis(&books.client, "consolidated", items).await;
    assert_eq!(list_kpis(&books.client, "consolidated", "value").await, json!(["10000.00", "8.0"]));
}

#[tokio::test]
async fn days_sales_outstanding_of_young_books_counts_only_their_days() {
    let fixture = crate::invoicing::fixture::InvoicingFixture::start().await;
    fixture.books.post_amount("2026-05-31", BANK, CAPITAL, "500").await;
    fixture.post_invoice("3000", json!({"date": "2026-06-10"})).await;
    choose_kpis(&fixture.books.client, "consolidated", json!([{"source": name_kind("days_sales_outstanding")}])).await;
    assert_eq!(list_kpis(&fixture.books.client, "consolidated", "value").await, json!(["30"]));
}
