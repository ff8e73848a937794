use super::*;

/// An April-year entity with a profit of 900 to 31 March and 100 in April.
async fn start_april_books() -> (TestApp, TestBooks) {
    let (app, _, books) = start_books().await;
    let books = books.add_sibling_entity("Northgate Ltd", "USD", 4).await;
    books.post_amount("2026-03-31", BANK, SALES, "900").await;
    books.post_amount("2026-04-01", BANK, SALES, "100").await;
    (app, books)
}

#[tokio::test]
async fn assets_equal_liabilities_plus_equity() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2025-01-05", BANK, CAPITAL, "5000").await;
    books.post_amount("2026-02-05", BANK, LOAN, "2000").await;
    books.post_amount("2026-03-10", RENT, BANK, "300").await;
    books.post_amount("2026-03-11", RENT, BANK, "1").await;
    let expected = json!({"assets": "6700.00", "liabilities": "2000.00", "equity": "4700.00"});
    assert_eq!(books.get_statement("balance-sheet", "to=2026-03-10").await["totals"], expected);
}

#[tokio::test]
async fn earnings_are_split_at_the_start_of_the_fiscal_year() {
    let (_app, books) = start_april_books().await;
    let report = books.get_statement("balance-sheet", "from=2026-01-01&to=2026-04-30").await;
    let earnings =
        ["Retained earnings", "Current year earnings"].map(|label| &get_row(&report, label)["values"]["amount"]);
    assert_eq!(earnings, ["900.00", "100.00"]);
}

#[tokio::test]
async fn retained_earnings_drill_down_to_the_earlier_years() {
    let (_app, books) = start_april_books().await;
    let report = books.get_statement("balance-sheet", "to=2026-04-30").await;
    let range = &get_row(&report, "Retained earnings")["drillDown"]["ranges"]["amount"];
    assert_eq!(range, &json!({"from": "2026-03-01", "to": "2026-03-31"}));
}

#[tokio::test]
async fn by_month_shows_the_balance_at_each_month_end() {
    let (_app, books) = start_april_books().await;
    let report = books.get_statement("balance-sheet", "from=2026-02-01&to=2026-04-15&interval=month").await;
    let expected = json!({"2026-02": "0.00", "2026-03": "900.00", "amount": "1000.00"});
    assert_eq!(get_row(&report, "Total assets")["values"], expected);
}

#[tokio::test]
async fn prior_period_is_the_day_before_the_range() {
    let (_app, books) = start_april_books().await;
    let report = books.get_statement("balance-sheet", "from=2026-04-01&to=2026-04-15&compare=prior_period").await;
    assert_eq!(list_labels(&report, "columns"), ["15 Apr 2026", "31 Mar 2026", "Change", "Change %"]);
}
