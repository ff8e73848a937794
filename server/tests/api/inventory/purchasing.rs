use serde_json::{Value, json};

use super::fixture::*;
use crate::{
    invoicing::fixture::{PAYABLE, get_path},
    support::books::{RENT, collect_field},
};

async fn get_match_line(fixture: &InventoryFixture, bill: &Value) -> Value {
    fixture.client.get(&get_path(bill, "/match")).await.expect_status(200)["lines"][0].take()
}

#[tokio::test]
async fn partial_receipt_leaves_the_rest_on_order() {
    let fixture = InventoryFixture::start().await;
    fixture.receive_order(&fixture.send_order("10", "10", json!({})).await, "6", "2026-03-02").await.expect_status(201);
    let product = fixture.get_product("").await;
    assert_eq!([&product["onHand"], &product["onOrder"]], ["6", "4"]);
}

#[tokio::test]
async fn receipt_above_the_order_is_refused() {
    let fixture = InventoryFixture::start().await;
    fixture
        .receive_order(&fixture.send_order("10", "10", json!({})).await, "11", "2026-03-02")
        .await
        .expect_field_error("lines.0.qty");
}

#[tokio::test]
async fn sent_order_is_mailed_with_its_pdf() {
    let fixture = InventoryFixture::start().await;
    let path = get_order_path(&fixture.create_order("10", "10", json!({})).await, "/send");
    fixture.client.post(&path, json!({"recipient": "sales@kestrel.example"})).await.expect_status(200);
    fixture.invoicing.app.run_scheduled_tasks().await;
    let mail = fixture.invoicing.app.mailer.list_mail("sales@kestrel.example").pop().unwrap();
    assert!(mail.attachment.unwrap().content.starts_with(b"%PDF"));
}

#[tokio::test]
async fn higher_bill_splits_its_difference_between_stock_and_cost_of_sales() {
    let fixture = InventoryFixture::start().await;
    let (order, _) = fixture.receive_ten().await;
    fixture.sell_stock("4").await;
    let bill = fixture.post_bill(&order, "2026-03-15", json!({"unitPrice": "11"})).await;
    let entry =
        fixture.client.get(&format!("/journals/{}", bill["entryId"].as_str().unwrap())).await.expect_status(200);
    let lines: Vec<Value> = entry["lines"]
        .as_array()
        .unwrap()
        .iter()
        .map(|line| json!([line["account"]["code"], line["debit"], line["credit"]]))
        .collect();
    let expected = json!([
        [UNBILLED, "100.00", "0.00"],
        [INVENTORY, "6.00", "0.00"],
        [COGS, "4.00", "0.00"],
        [PAYABLE, "0.00", "110.00"]
    ]);
    assert_eq!(json!(lines), expected);
}

#[tokio::test]
async fn void_of_a_bill_takes_its_difference_out_of_units_sold_since() {
    let fixture = InventoryFixture::start().await;
    let bill = fixture.post_bill(&fixture.receive_ten().await.0, "2026-03-05", json!({"unitPrice": "11"})).await;
    fixture.sell_stock("4").await;
    fixture.invoicing.act_on(&bill, "/void").await.expect_status(200);
    assert_eq!(fixture.list_balances().await, ["60.00", "-100.00", "40.00"]);
}

#[tokio::test]
async fn foreign_bill_clears_the_accrual_at_the_rate_of_the_receipt() {
    let fixture = InventoryFixture::start().await;
    fixture.books.save_rate("2026-03-01", "EUR", "USD", "1.10").await;
    fixture.books.save_rate("2026-03-15", "EUR", "USD", "1.12").await;
    let order = fixture.send_order("10", "10", json!({"currency": "EUR"})).await;
    fixture.receive_order(&order, "10", "2026-03-02").await.expect_status(201);
    fixture.post_bill(&order, "2026-03-15", json!({})).await;
    assert_eq!(fixture.list_balances().await, ["112.00", "0.00", "0.00"]);
}

#[tokio::test]
async fn line_that_is_not_stocked_is_charged_once() {
    let fixture = InventoryFixture::start().await;
    let line = json!({"description": "Storage", "qty": "2", "unitCost": "50", "accountId": fixture.books.get_account_id(RENT).await});
    let order = fixture.send_order("1", "1", json!({"lines": [line]})).await;
    fixture.receive_order(&order, "2", "2026-03-02").await.expect_status(201);
    fixture.post_bill(&order, "2026-03-15", json!({"unitPrice": "51"})).await;
    assert_eq!(fixture.books.get_balance(RENT).await, "102.00");
}

#[tokio::test]
async fn price_is_flagged_only_beyond_the_tolerance() {
    let fixture = InventoryFixture::start().await;
    let (order, _) = fixture.receive_ten().await;
    for (price, expected) in [("10.20", false), ("10.21", true)] {
        let bill = fixture.draft_bill(&order, "2026-03-15", json!({"unitPrice": price})).await;
        assert_eq!(get_match_line(&fixture, &bill).await["hasPriceDifference"], expected, "price={price}");
    }
}

#[tokio::test]
async fn quantity_above_the_receipts_is_flagged() {
    let fixture = InventoryFixture::start().await;
    let bill = fixture.draft_bill(&fixture.receive_ten().await.0, "2026-03-15", json!({"qty": "11"})).await;
    assert_eq!(get_match_line(&fixture, &bill).await["hasQuantityDifference"], true);
}

#[tokio::test]
async fn staff_need_approval_to_post_a_flagged_bill() {
    let fixture = InventoryFixture::start().await;
    let bill = fixture.draft_bill(&fixture.receive_ten().await.0, "2026-03-15", json!({"unitPrice": "11"})).await;
    let staff = fixture.invoicing.app.add_member(&fixture.invoicing.organization, "staff").await;
    staff.post(&get_path(&bill, "/post"), json!({})).await.expect_error(409, "approval_required");
}

#[tokio::test]
async fn goods_that_are_still_expected_cannot_be_billed() {
    let fixture = InventoryFixture::start().await;
    let order = fixture.send_order("10", "10", json!({})).await;
    fixture.receive_order(&order, "6", "2026-03-02").await.expect_status(201);
    let bill = fixture.draft_bill(&order, "2026-03-15", json!({"qty": "10"})).await;
    fixture.invoicing.act_on(&bill, "/post").await.expect_error(409, "quantity_not_received");
}

#[tokio::test]
async fn stocked_product_cannot_be_billed_without_an_order() {
    let fixture = InventoryFixture::start().await;
    let lines = [fixture.invoicing.build_line(COGS, "10", json!({"productId": fixture.product_id})).await];
    let bill = fixture.invoicing.create_draft("bills", "10", json!({"lines": lines})).await;
    fixture.invoicing.act_on(&bill, "/post").await.expect_field_error("lines.0.productId");
}

#[tokio::test]
async fn return_takes_from_the_layer_of_its_receipt() {
    let fixture = InventoryFixture::start().await;
    fixture.add_opening_stock("2026-03-01", "5", "7").await;
    fixture.return_to_vendor(&fixture.receive_ten().await.1, "2", "2026-03-05").await.expect_status(201);
    assert_eq!(fixture.list_balances().await, ["115.00", "-80.00", "0.00"]);
}

#[tokio::test]
async fn return_is_limited_to_what_remains_of_the_layer() {
    let fixture = InventoryFixture::start().await;
    let (_, receipt) = fixture.receive_ten().await;
    fixture.sell_stock("7").await;
    let message = fixture.return_to_vendor(&receipt, "4", "2026-03-15").await.expect_field_error("lines.0.qty");
    assert_eq!(message, "Only 3 of Bracket remain from this receipt.");
}

#[tokio::test]
async fn return_of_billed_goods_posts_a_vendor_credit_against_the_bill() {
    let fixture = InventoryFixture::start().await;
    let (order, receipt) = fixture.receive_ten().await;
    fixture.post_bill(&order, "2026-03-05", json!({"unitPrice": "11"})).await;
    fixture.return_to_vendor(&receipt, "2", "2026-03-15").await.expect_status(201);
    assert_eq!(collect_field(&fixture.reload_order(&order).await["bills"], "balance"), json!(["0.00", "88.00"]));
}

#[tokio::test]
async fn return_of_unbilled_units_leaves_the_billed_price_with_the_rest() {
    let fixture = InventoryFixture::start().await;
    let (order, receipt) = fixture.receive_ten().await;
    fixture.post_bill(&order, "2026-03-05", json!({"qty": "5", "unitPrice": "12"})).await;
    fixture.return_to_vendor(&receipt, "5", "2026-03-15").await.expect_status(201);
    assert_eq!(fixture.list_balances().await, ["60.00", "0.00", "0.00"]);
}

#[tokio::test]
async fn void_of_a_receipt_reopens_its_order() {
    let fixture = InventoryFixture::start().await;
    let (order, receipt) = fixture.receive_ten().await;
    fixture.void_operation(&receipt).await.expect_status(200);
    assert_eq!(fixture.reload_order(&order).await["status"], "sent");
}

#[tokio::test]
async fn receipt_whose_goods_were_sold_cannot_be_voided() {
    let fixture = InventoryFixture::start().await;
    let (_, receipt) = fixture.receive_ten().await;
    fixture.sell_stock("1").await;
    fixture.void_operation(&receipt).await.expect_error(409, "stock_in_use");
}

#[tokio::test]
async fn credit_for_stocked_goods_needs_their_return() {
    let fixture = InventoryFixture::start().await;
    let (order, _) = fixture.receive_ten().await;
    let bill = fixture.post_bill(&order, "2026-03-05", json!({})).await;
    let fields = json!({"partyId": bill["partyId"], "isCredit": true, "originalId": bill["id"]});
    let credit = fixture.client.post("/bills", fixture.build_sale("2", fields)).await.expect_status(201);
    fixture.invoicing.act_on(&credit, "/post").await.expect_field_error("lines.0.productId");
}

#[tokio::test]
async fn returned_goods_can_be_replaced() {
    let fixture = InventoryFixture::start().await;
    let (order, receipt) = fixture.receive_ten().await;
    fixture.return_to_vendor(&receipt, "2", "2026-03-15").await.expect_status(201);
    fixture.receive_order(&order, "2", "2026-03-20").await.expect_status(201);
    assert_eq!(fixture.get_product("").await["onHand"], "10");
}
