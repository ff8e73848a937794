use super::*;

#[tokio::test]
async fn the_running_balance_starts_from_the_opening_balance() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-01-31", BANK, CAPITAL, "5000").await;
    books.post_amount("2026-02-09", RENT, BANK, "100").await;
    books.post_amount("2026-02-20", RENT, BANK, "300").await;
    books.post_amount("2026-02-10", BANK, SALES, "20").await;
    books.post_amount("2026-03-01", BANK, SALES, "1").await;

    let query = format!("account={}&from=2026-02-10&to=2026-02-28", books.get_account_id(BANK).await);
    let report = books.get_statement("account-ledger", &query).await;
    let balances: Vec<_> = report["rows"].as_array().unwrap().iter().map(|row| &row["values"]["balance"]).collect();
    assert_eq!(balances, ["4900.00", "4920.00", "4620.00", "4620.00"]);
}

#[tokio::test]
async fn a_line_drills_down_to_its_entry() {
    let (_app, _, books) = start_books().await;
    let entry_id = get_id(&books.post_amount("2026-02-09", RENT, BANK, "100").await);
    let report = books.get_statement("account-ledger", &format!("account={}", books.get_account_id(RENT).await)).await;
    assert_eq!(report["rows"][1]["drillDown"], json!({"type": "journalEntry", "entryId": entry_id}));
}

#[tokio::test]
async fn an_account_outside_the_members_scope_is_not_found() {
    let (app, organization, books) = start_books().await;
    let account_id = books.add_sibling_entity("Northgate Ltd", "USD", 1).await.get_account_id(BANK).await;
    let viewer = app.add_member(&organization, "viewer").await;
    viewer.get(&format!("/reports/account-ledger?account={account_id}")).await.expect_status(404);
}
