use super::*;

const ACCRUED_EXPENSES: &str = "2300";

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
    choose_kpis(&books.client, &books.entity_id, json!([{"kind": "current_ratio"}, {"kind": "working_capital"}])).await;
    assert_eq!(list_kpis(&books.client, &books.entity_id, "value").await, json!(["2.25", "5000.00"]));
}

#[tokio::test]
async fn burn_is_the_average_of_three_whole_months() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-01-05", BANK, CAPITAL, "14000").await;
    books.post_amount("2026-03-31", RENT, BANK, "1000").await;
    books.post_amount("2026-04-01", RENT, BANK, "6000").await;
    choose_kpis(&books.client, &books.entity_id, json!([{"kind": "burn"}, {"kind": "runway"}])).await;
    assert_eq!(list_kpis(&books.client, &books.entity_id, "value").await, json!(["2000.00", "3.5"]));
}

#[tokio::test]
async fn days_sales_outstanding_spans_three_months_of_revenue() {
    let fixture = crate::invoicing::fixture::InvoicingFixture::start().await;
    fixture.post_invoice("3000", json!({"date": "2026-06-10"})).await;
    fixture.books.post_amount("2026-04-01", BANK, SALES, "6100").await;
    choose_kpis(&fixture.books.client, "consolidated", json!([{"kind": "days_sales_outstanding"}])).await;
    assert_eq!(list_kpis(&fixture.books.client, "consolidated", "value").await, json!(["30"]));
}

#[tokio::test]
async fn each_entity_keeps_its_own_target() {
    let (_app, _, books) = start_books().await;
    choose_kpis(&books.client, &books.entity_id, json!([{"kind": "burn", "target": "100"}])).await;
    choose_kpis(&books.client, "consolidated", json!([{"kind": "runway"}, {"kind": "burn", "target": "900"}])).await;
    assert_eq!(list_kpis(&books.client, &books.entity_id, "target").await, json!([null, "100"]));
}

#[tokio::test]
async fn a_choice_of_kpis_is_personal() {
    let (app, organization, books) = start_books().await;
    choose_kpis(&app.add_member(&organization, "viewer").await, "consolidated", json!([])).await;
    assert_eq!(list_kpis(&books.client, "consolidated", "kind").await[0], "working_capital");
}

#[tokio::test]
async fn hiding_the_setup_checklist_keeps_the_favorites() {
    let (_app, _, books) = start_books().await;
    books.client.patch("/preferences", json!({"favoriteReports": ["ProfitAndLoss"]})).await.expect_status(200);
    let preferences = books.client.patch("/preferences", json!({"isSetupHidden": true})).await.expect_status(200);
    assert_eq!(preferences, json!({"favoriteReports": ["ProfitAndLoss"], "isSetupHidden": true}));
}
