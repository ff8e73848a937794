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

#[tokio::test]
async fn vendor_credit_lowers_what_a_bill_line_offers() {
    let (_app, books) = start_books().await;
    let (bill_id, line_id) = post_bill(&books, EQUIPMENT).await;
    let bill = books.client.get(&format!("/bills/{bill_id}")).await.expect_status(200);
    let line =
        json!({"description": "Rebate", "qty": "1", "unitPrice": "400", "accountId": bill["lines"][0]["accountId"]});
    let credit = json!({"partyId": bill["partyId"], "date": "2026-01-12", "isCredit": true, "originalId": bill_id, "lines": [line]});
    let credit_id = books.create("/bills", credit).await;
    books.client.post(&format!("/bills/{credit_id}/post"), json!({})).await.expect_status(200);
    let message = books.try_create_asset(select_bill_line(&line_id, "1200")).await.expect_field_error("cost");
    assert!(message.contains("800.00"), "message={message}");
}

#[tokio::test]
async fn receipt_of_a_purchase_order_offers_its_asset_line() {
    let (_app, books) = start_books().await;
    let vendor_id = books.create("/parties", json!({"kind": "vendor", "name": "Kestrel Machines"})).await;
    let line = json!({"description": "Lathe", "qty": "1", "unitCost": "5000", "accountId": books.get_account_id(EQUIPMENT).await});
    let order_id =
        books.create("/purchase-orders", json!({"vendorId": vendor_id, "date": "2026-03-01", "lines": [line]})).await;
    let order = books.client.post(&format!("/purchase-orders/{order_id}/send"), json!({})).await.expect_status(200);
    let receipt = json!({"date": "2026-03-02", "lines": [{"orderLineId": order["lines"][0]["id"], "qty": "1"}]});
    books.client.post(&format!("/purchase-orders/{order_id}/receipts"), receipt).await.expect_status(201);
    let lines = books.client.get("/fixed-asset-bill-lines").await.expect_status(200);
    assert_eq!(lines["items"][0]["amount"], "5000.00");
}

#[tokio::test]
async fn bill_line_that_was_assigned_is_refused() {
    let (_app, books) = start_books().await;
    let (_, line_id) = post_bill(&books, SUPPLIES).await;
    let job_id = books.create("/jobs", json!({"name": "Lakeside"})).await;
    let assignment = json!({"lineIds": [line_id], "dimension": "job", "valueId": job_id});
    books.try_create("/reclassifications", assignment).await.expect_status(201);
    books.try_create_asset(select_bill_line(&line_id, "1200")).await.expect_error(409, "line_not_open");
}

#[tokio::test]
async fn void_leaves_the_register_of_a_closed_month_unchanged() {
    let (_app, books) = start_books().await;
    let (_, line_id) = post_bill(&books, EQUIPMENT).await;
    let asset = books.create_asset(select_bill_line(&line_id, "1200")).await;
    books.close_month("2026-01").await;
    books.act_on_asset(&asset, "void", json!({})).await.expect_status(200);
    assert_eq!(books.get_roll_forward("to=2026-01-31").await["totals"]["cost"], "1200.00");
}
