use super::*;

/// The test clock stands at 30 June 2026.
async fn get_command_center(books: &TestBooks, entity: &str) -> Value {
    books.client.get(&format!("/command-center?entity={entity}")).await.expect_status(200)
}

async fn start_trading_books() -> (TestApp, TestBooks) {
    let (app, _, books) = start_books().await;
    books.post_amount("2026-05-05", BANK, SALES, "800").await;
    books.post_amount("2026-05-06", SUBCONTRACTORS, BANK, "400").await;
    books.post_amount("2026-06-05", BANK, SALES, "1000").await;
    books.post_amount("2026-06-06", SUBCONTRACTORS, BANK, "400").await;
    (app, books)
}

#[tokio::test]
async fn new_books_have_zero_tiles() {
    let (_app, _, books) = start_books().await;
    let figures = get_command_center(&books, &books.entity_id).await;
    let values =
        ["cash", "receivables", "payables", "netIncome", "grossMargin"].map(|key| figures[key]["value"].clone());
    assert_eq!(json!([figures["hasEntries"], values]), json!([false, ["0.00", "0.00", "0.00", "0.00", null]]));
}

#[tokio::test]
async fn cash_is_compared_with_the_end_of_last_month() {
    let (_app, books) = start_trading_books().await;
    let cash = &get_command_center(&books, &books.entity_id).await["cash"];
    assert_eq!([&cash["value"], &cash["change"], &cash["changePercent"]], ["1000.00", "600.00", "150.0"]);
}

#[tokio::test]
async fn gross_margin_changes_in_percentage_points() {
    let (_app, books) = start_trading_books().await;
    let margin = &get_command_center(&books, &books.entity_id).await["grossMargin"];
    assert_eq!([&margin["value"], &margin["change"]], ["60.0", "10.0"]);
}

#[tokio::test]
async fn an_entry_dated_after_today_is_left_out() {
    let (_app, books) = start_trading_books().await;
    books.post_amount("2026-07-01", BANK, SALES, "5").await;
    assert_eq!(get_command_center(&books, &books.entity_id).await["cash"]["value"], "1000.00");
}

#[tokio::test]
async fn consolidated_tiles_equal_the_reports_that_they_open() {
    let (_app, books) = start_trading_books().await;
    let subsidiary = books.add_sibling_entity("Northgate GmbH", "EUR", 1).await;
    books.save_rate("2026-06-01", "EUR", "USD", "1.0837").await;
    books.save_rate("2026-06-29", "EUR", "USD", "1.1113").await;
    subsidiary.post_amount("2026-06-10", BANK, SALES, "333.35").await;
    subsidiary.post_amount("2026-06-11", RENT, BANK, "77.77").await;

    let figures = get_command_center(&books, "consolidated").await;
    let balance_sheet = books.get_consolidated_statement("balance-sheet", "to=2026-06-30").await;
    let profit_and_loss = books.get_consolidated_statement("profit-and-loss", "from=2026-06-01&to=2026-06-30").await;
    let cash = [&figures["cash"]["value"], &get_row(&balance_sheet, "Total cash and bank")["values"]["amount"]];
    let net_income = [&figures["netIncome"]["value"], &profit_and_loss["totals"]["netIncome"]];
    assert_eq!([cash, net_income], [["1284.03", "1284.03"], ["880.50", "880.50"]]);
}
