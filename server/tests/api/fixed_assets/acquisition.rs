use super::*;

const SUPPLIES: &str = "6420";

/// Posts a bill of 1,200 to the account, and returns the bill's ID and its line's.
async fn post_bill(books: &TestBooks, account_code: &str) -> (String, String) {
    let vendor_id = books.create("/parties", json!({"kind": "vendor", "name": "Kestrel Machines"})).await;
    let account_id = books.get_account_id(account_code).await;
    let line = json!({"description": "Laser cutter", "qty": "1", "unitPrice": "1200", "accountId": account_id});
    let bill_id = books.create("/bills", json!({"partyId": vendor_id, "date": "2026-01-10", "lines": [line]})).await;
    books.client.post(&format!("/bills/{bill_id}/post"), json!({})).await.expect_status(200);
    let lines = books.client.get(&format!("/fixed-asset-bill-lines?billId={bill_id}")).await.expect_status(200);
    (bill_id, get_id(&lines["items"][0]))
}

fn select_bill_line(line_id: &str, cost: &str) -> Value {
    json!({"billLineId": line_id, "cost": cost, "paymentAccountId": null})
}

#[tokio::test]
async fn asset_paid_from_an_account_posts_its_cost() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    assert_eq!([books.get_balance(EQUIPMENT).await, books.get_balance(BANK).await], ["1200.00", "-1200.00"]);
}

#[tokio::test]
async fn asset_from_a_capitalized_bill_line_does_not_post_its_cost_again() {
    let (_app, books) = start_books().await;
    let (_, line_id) = post_bill(&books, "1520").await;
    books.create_asset(select_bill_line(&line_id, "1200")).await;
    assert_eq!([books.get_balance("1520").await, books.get_balance(EQUIPMENT).await], ["1200.00", "0.00"]);
}

#[tokio::test]
async fn asset_from_an_expensed_bill_line_moves_the_cost() {
    let (_app, books) = start_books().await;
    let (_, line_id) = post_bill(&books, SUPPLIES).await;
    books.create_asset(select_bill_line(&line_id, "1200")).await;
    assert_eq!([books.get_balance(EQUIPMENT).await, books.get_balance(SUPPLIES).await], ["1200.00", "0.00"]);
}

#[tokio::test]
async fn assets_of_one_bill_line_cannot_exceed_it() {
    let (_app, books) = start_books().await;
    let (_, line_id) = post_bill(&books, EQUIPMENT).await;
    books.create_asset(select_bill_line(&line_id, "700")).await;
    let message = books.try_create_asset(select_bill_line(&line_id, "500.01")).await.expect_field_error("cost");
    assert!(message.contains("500.00"), "message={message}");
}

#[tokio::test]
async fn bill_behind_an_asset_cannot_be_voided() {
    let (_app, books) = start_books().await;
    let (bill_id, line_id) = post_bill(&books, EQUIPMENT).await;
    books.create_asset(select_bill_line(&line_id, "1200")).await;
    books.client.post(&format!("/bills/{bill_id}/void"), json!({})).await.expect_error(409, "entry_in_use");
}

#[tokio::test]
async fn create_refuses_invalid_terms() {
    let (_app, books) = start_books().await;
    let payable_id = books.get_account_id("2010").await;
    let cases = [
        ("cost", json!("0")),
        ("cost", json!("10.001")),
        ("salvage", json!("1200.01")),
        ("lifeMonths", json!(0)),
        ("assetAccountId", json!(books.get_account_id(BANK).await)),
        ("paymentAccountId", json!(payable_id)),
        ("classId", json!(payable_id)),
    ];
    for (field, value) in cases {
        books.try_create_asset(json!({field: value})).await.expect_field_error(field);
    }
}

#[tokio::test]
async fn void_reverses_the_acquisition() {
    let (_app, books) = start_books().await;
    let asset = books.create_asset(json!({})).await;
    books.act_on_asset(&asset, "void", json!({})).await.expect_status(200);
    assert_eq!(books.get_balance(EQUIPMENT).await, "0.00");
}

#[tokio::test]
async fn void_refuses_an_asset_with_depreciation() {
    let (_app, books) = start_books().await;
    let asset = books.create_asset(json!({})).await;
    books.depreciate("2026-01").await;
    books.act_on_asset(&asset, "void", json!({})).await.expect_error(409, "invalid_status");
}
