use serde_json::json;

use super::fixture::*;
use crate::support::books::collect_field;

#[tokio::test]
async fn valuation_is_as_of_its_date() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.try_sell("7", json!({"date": "2026-04-10"})).await.expect_status(200);
    for (date, expected) in
        [("2026-03-01", "50.00"), ("2026-03-31", "110.00"), ("2026-04-09", "110.00"), ("2026-06-15", "36.00")]
    {
        let report = fixture.invoicing.get_report("inventory-valuation", &format!("to={date}")).await;
        assert_eq!(report["totals"]["value"], expected, "date={date}");
    }
}

#[tokio::test]
async fn earlier_movement_reaches_the_valuation_of_later_months() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.add_opening_stock("2026-01-15", "1", "9").await;
    assert_eq!(fixture.invoicing.get_report("inventory-valuation", "to=2026-04-30").await["totals"]["value"], "119.00");
}

#[tokio::test]
async fn movements_lead_from_the_opening_to_the_closing_quantity() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.sell_stock("7").await;
    fixture.post_operation("count", "2", json!({})).await.expect_status(201);
    let report = fixture.invoicing.get_report("stock-movements", "from=2026-03-02").await;
    let quantities =
        ["opening", "received", "issued", "adjusted", "closing"].map(|key| &report["rows"][0]["values"][key]);
    assert_eq!(quantities, ["5", "5", "7", "-1", "2"]);
}

#[tokio::test]
async fn cost_of_goods_sold_is_net_of_returns() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.take_back(&fixture.sell_stock("7").await, "2", "2026-03-12").await.expect_status(200);
    assert_eq!(fixture.invoicing.get_report("cost-of-goods-sold", "").await["totals"]["cost"], "50.00");
}

#[tokio::test]
async fn receipt_is_not_invoiced_until_the_date_of_its_bill() {
    let fixture = InventoryFixture::start().await;
    fixture.post_bill(&fixture.receive_ten().await.0, "2026-04-05", json!({})).await;
    for (date, expected) in [("2026-03-01", "0.00"), ("2026-03-31", "100.00"), ("2026-04-05", "0.00")] {
        let report = fixture.invoicing.get_report("goods-received-not-invoiced", &format!("to={date}")).await;
        assert_eq!(report["totals"]["value"], expected, "date={date}");
    }
}

#[tokio::test]
async fn product_is_due_for_reordering_until_enough_is_on_order() {
    let fixture = InventoryFixture::start().await;
    let list_labels =
        async || collect_field(&fixture.invoicing.get_report("items-to-reorder", "").await["rows"], "label");
    fixture.send_order("4", "10", json!({})).await;
    assert_eq!(list_labels().await, json!(["Bracket", "Total"]));
    fixture.send_order("1", "10", json!({})).await;
    assert_eq!(list_labels().await, json!([]));
}

#[tokio::test]
async fn product_margin_is_revenue_less_fifo_cost() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.sell_stock("7").await;
    assert_eq!(fixture.get_product("").await["margin"]["margin"], "66.00");
}

#[tokio::test]
async fn movements_of_a_past_period_leave_out_later_ones() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    for date in ["2026-04-10", "2026-04-20", "2026-05-10"] {
        fixture.try_sell("2", json!({"date": date})).await.expect_status(200);
    }
    let report = fixture.invoicing.get_report("stock-movements", "from=2026-04-01&to=2026-04-15").await;
    let values = ["opening", "closing", "openingValue", "closingValue"].map(|key| &report["rows"][0]["values"][key]);
    assert_eq!(values, ["10", "8", "110.00", "90.00"]);
}

#[tokio::test]
async fn product_months_sum_all_warehouses_without_their_transfers() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let depot_id = fixture.books.create("/warehouses", json!({"name": "Depot"})).await;
    fixture.post_operation("transfer", "5", json!({"destinationWarehouseId": depot_id})).await.expect_status(201);
    fixture.try_sell("2", json!({"date": "2026-05-10", "warehouseId": depot_id})).await.expect_status(200);
    let product = fixture.get_product("").await;
    let months: Vec<_> = (product["months"].as_array().unwrap()[7..11].iter())
        .map(|month| ["month", "quantityIn", "quantityOut", "closingQuantity", "closingValue"].map(|key| &month[key]))
        .collect();
    let expected = [
        ["2026-02", "0", "0", "0", "0.00"],
        ["2026-03", "10", "0", "10", "110.00"],
        ["2026-04", "0", "0", "10", "110.00"],
        ["2026-05", "0", "2", "8", "90.00"],
    ];
    assert_eq!(months, expected);
}
