use serde_json::json;

use super::fixture::*;
use crate::{
    invoicing::fixture::{get_path, merge_fields},
    support::books::collect_field,
};

#[tokio::test]
async fn issuing_seven_from_two_layers_costs_74() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.sell_stock("7").await;
    assert_eq!(fixture.books.get_balance(COGS).await, "74.00");
}

#[tokio::test]
async fn last_unit_takes_what_is_left_of_the_layer() {
    let fixture = InventoryFixture::start().await;
    fixture.add_opening_stock("2026-03-01", "3", "3.333333").await;
    for _ in 0..3 {
        fixture.sell_stock("1").await;
    }
    let values = collect_field(&fixture.get_product("/movements").await["items"], "value");
    assert_eq!(values, json!(["-3.33", "-3.34", "-3.33", "10.00"]));
}

#[tokio::test]
async fn stock_that_cost_nothing_can_be_sold() {
    let fixture = InventoryFixture::start().await;
    fixture.add_opening_stock("2026-03-01", "3", "0").await;
    fixture.sell_stock("2").await;
    assert_eq!(fixture.get_product("").await["onHand"], "1");
}

#[tokio::test]
async fn shortage_names_the_available_quantity() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let error = fixture.try_sell("11", json!({})).await.expect_error(409, "insufficient_stock");
    assert_eq!(error["message"], "Not enough Bracket: 10 available in Main on 10 Mar 2026.");
}

#[tokio::test]
async fn sale_cannot_take_stock_that_arrives_later() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.try_sell("7", json!({"date": "2026-03-01"})).await.expect_error(409, "insufficient_stock");
}

#[tokio::test]
async fn movement_before_the_last_issue_names_the_earliest_date() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.sell_stock("1").await;
    let error = fixture.try_sell("1", json!({"date": "2026-03-09"})).await.expect_error(409, "stock_date_too_early");
    assert_eq!(
        error["message"],
        "Bracket was last issued from Main on 10 Mar 2026. Choose 10 Mar 2026 or a later date."
    );
}

#[tokio::test]
async fn return_reenters_last_consumed_first() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.take_back(&fixture.sell_stock("7").await, "2", "2026-03-12").await.expect_status(200);
    assert_eq!(fixture.books.get_balance(COGS).await, "50.00");
}

#[tokio::test]
async fn return_of_two_layers_restores_both_costs() {
    let fixture = InventoryFixture::start().await;
    fixture.add_opening_stock("2026-03-01", "1", "13.13").await;
    fixture.add_opening_stock("2026-03-02", "1", "12.20").await;
    fixture.take_back(&fixture.sell_stock("2").await, "2", "2026-03-12").await.expect_status(200);
    assert_eq!(fixture.books.get_balance(INVENTORY).await, "25.33");
}

#[tokio::test]
async fn credit_note_without_a_warehouse_moves_no_stock() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let invoice = fixture.sell_stock("7").await;
    fixture.try_sell("2", json!({"isCredit": true, "originalId": invoice["id"]})).await.expect_status(200);
    assert_eq!(fixture.get_product("").await["onHand"], "3");
}

#[tokio::test]
async fn return_is_limited_to_what_was_sold() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let invoice = fixture.sell_stock("2").await;
    let lines = [merge_fields(fixture.build_sale_line("3"), json!({"unitPrice": "1"}))];
    let credit =
        json!({"isCredit": true, "originalId": invoice["id"], "warehouseId": fixture.warehouse_id, "lines": lines});
    fixture.try_sell("3", credit).await.expect_field_error("lines.0.qty");
}

#[tokio::test]
async fn void_puts_the_stock_back_at_the_same_cost() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.invoicing.act_on(&fixture.sell_stock("7").await, "/void").await.expect_status(200);
    let layers = fixture.get_product("").await["layers"].take();
    assert_eq!(collect_field(&layers, "value"), json!(["50.00", "36.00", "24.00"]));
}

#[tokio::test]
async fn void_in_a_closed_month_restores_the_stock_today() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let invoice = fixture.sell_stock("7").await;
    fixture.books.close_month("2026-03").await;
    fixture.invoicing.act_on(&invoice, "/void").await.expect_status(200);
    assert_eq!(fixture.get_product("/movements").await["items"][0]["date"], "2026-06-30");
}

#[tokio::test]
async fn void_of_a_credit_note_takes_its_goods_out_again() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let invoice = fixture.sell_stock("7").await;
    fixture.invoicing.pay_document(&invoice, "140", json!({})).await.expect_status(201);
    let credit = fixture.take_back(&invoice, "2", "2026-04-12").await.expect_status(200);
    fixture.invoicing.act_on(&credit, "/void").await.expect_status(200);
    assert_eq!(fixture.list_balances().await, ["36.00", "0.00", "74.00"]);
}

#[tokio::test]
async fn edited_invoice_is_reissued_despite_a_later_sale() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let invoice = fixture.sell_stock("7").await;
    fixture.try_sell("1", json!({"date": "2026-03-20"})).await.expect_status(200);
    let changes = fixture.build_sale("6", json!({"version": invoice["version"]}));
    fixture.client.patch(&get_path(&invoice, ""), changes).await.expect_status(200);
    assert_eq!(fixture.list_balances().await, ["36.00", "0.00", "74.00"]);
}

#[tokio::test]
async fn edit_cannot_add_a_line_before_a_later_sale() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let invoice = fixture.sell_stock("3").await;
    fixture.try_sell("1", json!({"date": "2026-03-20"})).await.expect_status(200);
    let lines = [fixture.build_sale_line("3"), fixture.build_sale_line("3")];
    let changes = fixture.build_sale("3", json!({"version": invoice["version"], "lines": lines}));
    fixture.client.patch(&get_path(&invoice, ""), changes).await.expect_error(409, "stock_date_too_early");
}

#[tokio::test]
async fn cost_reaches_profitability_with_the_dimensions_of_the_sale() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let job_id = fixture.books.create("/jobs", json!({"name": "Lakeside"})).await;
    let lines = [merge_fields(fixture.build_sale_line("7"), json!({"jobId": job_id}))];
    fixture.try_sell("7", json!({"lines": lines})).await.expect_status(200);
    for (dimension, label) in [("customer", "Alder Clinics"), ("product", "Bracket"), ("job", "Lakeside")] {
        let report = fixture.invoicing.get_report("profitability", &format!("dimension={dimension}")).await;
        let row = &report["rows"][0];
        assert!(row["label"].as_str().unwrap().contains(label), "dimension={dimension} row={row}");
        assert_eq!(row["values"]["margin"], "66.00", "dimension={dimension}");
    }
}
