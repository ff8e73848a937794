use super::*;
use crate::support::books::collect_field;

fn list_totals(report: &Value) -> Value {
    let rows = report["rows"].as_array().unwrap().iter().filter(|row| row["kind"] != "section");
    rows.map(|row| json!([row["label"], row["values"]["amount"]])).collect()
}

#[tokio::test]
async fn roll_forward_moves_from_the_opening_to_the_closing_balance() {
    let (_app, books) = start_books().await;
    let sold = books.create_asset(json!({})).await;
    books.create_asset(json!({"cost": "2400", "inServiceDate": "2026-03-01"})).await;
    books.sell_asset(&sold, "2026-04-10", "450").await.expect_status(200);
    books.depreciate("2026-04").await;
    let expected = json!([
        ["Opening balance", "1200.00"],
        ["Additions", "2400.00"],
        ["Disposals", "-1200.00"],
        ["Closing cost", "2400.00"],
        ["Opening balance", "200.00"],
        ["Depreciation", "500.00"],
        ["Disposals", "-300.00"],
        ["Closing accumulated depreciation", "400.00"],
        ["Opening book value", "1000.00"],
        ["Closing book value", "2000.00"],
    ]);
    assert_eq!(list_totals(&books.get_roll_forward("from=2026-03-01&to=2026-04-30").await), expected);
}

#[tokio::test]
async fn register_agrees_with_the_ledger_on_either_side_of_a_late_void() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    let run = books.depreciate("2026-02").await;
    books.close_month("2026-02").await;
    books.client.post(&format!("/depreciation-runs/{}/void", get_id(&run)), json!({})).await.expect_status(200);
    for (date, expected_accumulated) in [("2026-02-28", "200.00"), ("2026-06-30", "0.00")] {
        let totals = books.get_roll_forward(&format!("to={date}")).await["totals"].take();
        assert_eq!([&totals["accumulated"], &totals["ledgerDifference"]], [expected_accumulated, "0.00"]);
    }
}

#[tokio::test]
async fn roll_forward_shows_a_journal_that_bypasses_the_register() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    books.post_amount("2026-02-10", EQUIPMENT, BANK, "75").await;
    assert_eq!(books.get_roll_forward("to=2026-02-10").await["totals"]["ledgerDifference"], "75.00");
}

#[tokio::test]
async fn consolidated_roll_forward_shows_exchange_differences() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let books = organization.create_books("Northgate GmbH", "EUR").await;
    books.save_rate("2026-01-15", "EUR", "USD", "1.10").await;
    books.save_rate("2026-02-28", "EUR", "USD", "1.20").await;
    books.create_asset(json!({})).await;
    let report = books.client.get("/reports/fixed-asset-roll-forward?to=2026-02-28").await.expect_status(200);
    let expected = [json!(["Additions", "1320.00"]), json!(["Exchange differences", "120.00"])];
    assert_eq!(list_totals(&report).as_array().unwrap()[1..3], expected);
}

#[tokio::test]
async fn consolidated_register_rounds_an_account_once() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let books = organization.create_books("Northgate GmbH", "EUR").await;
    books.save_rate("2026-01-15", "EUR", "USD", "1.10").await;
    for _ in 0..2 {
        books.create_asset(json!({"cost": "1000.05"})).await;
    }
    let report = books.client.get("/reports/fixed-asset-register?to=2026-02-28").await.expect_status(200);
    assert_eq!(report["totals"]["cost"], "2200.11");
}

#[tokio::test]
async fn register_lists_the_assets_held_at_its_date() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    books.create_asset(json!({"name": "Van", "inServiceDate": "2026-03-01"})).await;
    let report = books.client.get("/reports/fixed-asset-register?to=2026-02-28").await.expect_status(200);
    let expected = json!(["1500 Equipment", "FA-0001 Laser cutter", "Total Equipment", "Total fixed assets"]);
    assert_eq!(collect_field(&report["rows"], "label"), expected);
}

#[tokio::test]
async fn register_totals_equal_the_movements() {
    let (app, books) = start_books().await;
    let sold = books.create_asset(json!({})).await;
    books.create_asset(json!({"cost": "2400"})).await;
    let run = books.depreciate("2026-02").await;
    books.client.post(&format!("/depreciation-runs/{}/void", get_id(&run)), json!({})).await.expect_status(200);
    books.sell_asset(&sold, "2026-04-10", "450").await.expect_status(200);
    books.depreciate("2026-04").await;

    let list_rows = async |sql| sqlx::query_scalar::<_, Value>(sql).fetch_all(&app.pool).await.unwrap();
    let totals = "SELECT jsonb_build_array(date, kind, cost, accumulated) FROM fixed_asset_totals ORDER BY date, kind";
    let movements = "SELECT jsonb_build_array(date, kind, sum(cost), sum(accumulated)) FROM fixed_asset_movements
                     GROUP BY date, kind ORDER BY date, kind";
    assert_eq!(list_rows(totals).await, list_rows(movements).await);
}
