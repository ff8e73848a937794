//! The dates on which a bill's price difference posts. Balances are Inventory, Goods received not invoiced and Cost of
//! goods sold.

use serde_json::{Value, json};

use super::fixture::*;

async fn post_bill_at_eleven(fixture: &InventoryFixture, order: &Value, date: &str) -> Value {
    fixture.post_bill(order, date, json!({"unitPrice": "11"})).await
}

#[tokio::test]
async fn difference_waits_for_a_later_receipt() {
    let fixture = InventoryFixture::start().await;
    let order = fixture.send_order("10", "10", json!({})).await;
    fixture.receive_order(&order, "10", "2026-04-02").await.expect_status(201);
    post_bill_at_eleven(&fixture, &order, "2026-03-28").await;
    assert_eq!(fixture.list_balances_on("2026-03-31").await, ["0.00", "110.00", "0.00"]);
    assert_eq!(fixture.list_balances_on("2026-04-02").await, ["110.00", "0.00", "0.00"]);
}

#[tokio::test]
async fn unbilled_report_includes_a_difference_that_waits() {
    let fixture = InventoryFixture::start().await;
    let order = fixture.send_order("10", "10", json!({})).await;
    fixture.receive_order(&order, "10", "2026-04-02").await.expect_status(201);
    post_bill_at_eleven(&fixture, &order, "2026-03-28").await;
    let report = fixture.invoicing.get_report("goods-received-not-invoiced", "to=2026-03-31").await;
    assert_eq!(report["totals"]["value"], "-110.00");
}

#[tokio::test]
async fn difference_stays_in_stock_until_a_later_sale() {
    let fixture = InventoryFixture::start().await;
    let (order, _) = fixture.receive_ten().await;
    fixture.sell_stock("4").await;
    post_bill_at_eleven(&fixture, &order, "2026-03-05").await;
    assert_eq!(fixture.list_balances_on("2026-03-09").await, ["110.00", "0.00", "0.00"]);
    assert_eq!(fixture.list_balances_on("2026-03-10").await, ["66.00", "0.00", "44.00"]);
}

#[tokio::test]
async fn uneven_difference_leaves_no_cent_before_the_sales() {
    let fixture = InventoryFixture::start().await;
    let order = fixture.send_order("3", "10", json!({})).await;
    fixture.receive_order(&order, "3", "2026-03-02").await.expect_status(201);
    for _ in 0..3 {
        fixture.sell_stock("1").await;
    }
    fixture.post_bill(&order, "2026-03-05", json!({"unitPrice": "10.3333"})).await;
    assert_eq!(fixture.list_balances_on("2026-03-09").await, ["31.00", "0.00", "0.00"]);
}

#[tokio::test]
async fn sale_dated_before_the_bill_keeps_the_ordered_cost_until_then() {
    let fixture = InventoryFixture::start().await;
    post_bill_at_eleven(&fixture, &fixture.receive_ten().await.0, "2026-03-20").await;
    fixture.sell_stock("10").await;
    assert_eq!(fixture.list_balances_on("2026-03-19").await, ["0.00", "-100.00", "100.00"]);
    assert_eq!(fixture.list_balances_on("2026-03-20").await, ["0.00", "0.00", "110.00"]);
}

#[tokio::test]
async fn void_of_a_sale_before_the_bill_leaves_no_cost() {
    let fixture = InventoryFixture::start().await;
    let (order, _) = fixture.receive_ten().await;
    let invoice = fixture.sell_stock("4").await;
    post_bill_at_eleven(&fixture, &order, "2026-03-20").await;
    fixture.invoicing.act_on(&invoice, "/void").await.expect_status(200);
    assert_eq!(fixture.list_balances_on("2026-03-19").await, ["100.00", "-100.00", "0.00"]);
}

#[tokio::test]
async fn return_dated_before_a_partial_bill_keeps_the_ordered_cost_until_then() {
    let fixture = InventoryFixture::start().await;
    let (order, receipt) = fixture.receive_ten().await;
    fixture.post_bill(&order, "2026-03-20", json!({"qty": "5", "unitPrice": "12"})).await;
    fixture.return_to_vendor(&receipt, "5", "2026-03-15").await.expect_status(201);
    assert_eq!(fixture.list_balances_on("2026-03-19").await, ["50.00", "-50.00", "0.00"]);
    assert_eq!(fixture.list_balances_on("2026-03-20").await, ["60.00", "0.00", "0.00"]);
}

#[tokio::test]
async fn void_of_a_bill_in_a_closed_month_reverses_its_later_shares_today() {
    let fixture = InventoryFixture::start().await;
    let (order, _) = fixture.receive_ten().await;
    fixture.try_sell("4", json!({"date": "2026-04-10"})).await.expect_status(200);
    let bill = post_bill_at_eleven(&fixture, &order, "2026-03-05").await;
    fixture.books.close_month("2026-03").await;
    fixture.invoicing.act_on(&bill, "/void").await.expect_status(200);
    assert_eq!(fixture.list_balances_on("2026-06-29").await, ["66.00", "0.00", "44.00"]);
    assert_eq!(fixture.list_balances_on("2026-06-30").await, ["60.00", "-100.00", "40.00"]);
}

#[tokio::test]
async fn difference_on_a_sale_of_a_closed_month_posts_with_the_bill() {
    let fixture = InventoryFixture::start().await;
    let (order, _) = fixture.receive_ten().await;
    fixture.sell_stock("4").await;
    fixture.books.close_month("2026-03").await;
    post_bill_at_eleven(&fixture, &order, "2026-04-05").await;
    assert_eq!(fixture.list_balances_on("2026-04-04").await, ["60.00", "-100.00", "40.00"]);
    assert_eq!(fixture.list_balances_on("2026-04-05").await, ["66.00", "0.00", "44.00"]);
}
