use serde_json::json;

use super::fixture::*;
use crate::support::books::collect_field;

const ADJUSTMENTS: &str = "5090";

#[tokio::test]
async fn issue_to_a_job_is_its_materials_cost() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let job_id = fixture.books.create("/jobs", json!({"name": "Lakeside"})).await;
    fixture.post_operation("job_issue", "7", json!({"jobId": job_id})).await.expect_status(201);
    let performance = fixture.client.get(&format!("/jobs/{job_id}/performance")).await.expect_status(200);
    assert_eq!(performance["materials"]["actual"], "74.00");
}

#[tokio::test]
async fn transfer_keeps_the_cost_and_date_of_its_layers() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let depot_id = fixture.books.create("/warehouses", json!({"name": "Depot"})).await;
    fixture.post_operation("transfer", "7", json!({"destinationWarehouseId": depot_id})).await.expect_status(201);
    let product = fixture.get_product("").await;
    let layers = product["layers"].as_array().unwrap().iter().filter(|layer| layer["warehouseName"] == "Depot");
    let layers: Vec<_> = layers.map(|layer| json!([layer["date"], layer["value"]])).collect();
    assert_eq!(layers, [json!(["2026-03-01", "50.00"]), json!(["2026-03-02", "24.00"])]);
}

#[tokio::test]
async fn count_below_the_books_writes_off_the_oldest_units() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.post_operation("count", "8", json!({})).await.expect_status(201);
    assert_eq!(fixture.books.get_balance(ADJUSTMENTS).await, "20.00");
}

#[tokio::test]
async fn count_above_the_books_adds_units_at_the_latest_cost() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.post_operation("count", "12", json!({})).await.expect_status(201);
    assert_eq!(fixture.books.get_balance(ADJUSTMENTS).await, "-24.00");
}

#[tokio::test]
async fn void_of_a_count_restores_the_stock() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture
        .void_operation(&fixture.post_operation("count", "3", json!({})).await.expect_status(201))
        .await
        .expect_status(200);
    assert_eq!(fixture.get_product("").await["value"], "110.00");
}

#[tokio::test]
async fn transfer_in_a_closed_month_is_refused() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let depot_id = fixture.books.create("/warehouses", json!({"name": "Depot"})).await;
    fixture.books.close_month("2026-03").await;
    fixture
        .post_operation("transfer", "1", json!({"destinationWarehouseId": depot_id}))
        .await
        .expect_error(409, "period_closed");
}

#[tokio::test]
async fn warehouse_with_stock_cannot_be_archived() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let path = format!("/warehouses/{}", fixture.warehouse_id);
    fixture.client.patch(&path, json!({"version": 1, "active": false})).await.expect_error(409, "in_use");
}

#[tokio::test]
async fn product_with_movements_stays_stocked() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let changes = json!({"entityId": fixture.books.entity_id, "name": "Bracket", "kind": "service", "version": 1});
    fixture.client.patch(&format!("/products/{}", fixture.product_id), changes).await.expect_field_error("kind");
}

#[tokio::test]
async fn running_quantity_continues_on_the_next_page() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.sell_stock("7").await;
    let cursor = fixture.get_product("/movements?limit=1").await["nextCursor"].take();
    let page = fixture.get_product(&format!("/movements?cursor={}", cursor.as_str().unwrap())).await;
    assert_eq!(collect_field(&page["items"], "runningQuantity"), json!(["10", "5"]));
}

#[tokio::test]
async fn opening_stock_can_be_voided_after_its_sale_was() {
    let fixture = InventoryFixture::start().await;
    let opening = fixture.add_opening_stock("2026-03-01", "10", "10").await;
    let invoice = fixture.sell_stock("4").await;
    fixture.invoicing.act_on(&invoice, "/void").await.expect_status(200);
    fixture.void_operation(&opening).await.expect_status(200);
    assert_eq!(fixture.list_balances().await, ["0.00", "0.00", "0.00"]);
}

#[tokio::test]
async fn opening_stock_that_was_away_on_some_date_cannot_be_voided() {
    let fixture = InventoryFixture::start().await;
    let opening = fixture.add_opening_stock("2026-03-01", "10", "10").await;
    fixture.take_back(&fixture.sell_stock("4").await, "4", "2026-03-12").await.expect_status(200);
    let resale = fixture.try_sell("10", json!({"date": "2026-03-15"})).await.expect_status(200);
    fixture.invoicing.act_on(&resale, "/void").await.expect_status(200);
    fixture.void_operation(&opening).await.expect_error(409, "stock_in_use");
}

#[tokio::test]
async fn receipt_that_was_in_another_warehouse_on_some_date_cannot_be_voided() {
    let fixture = InventoryFixture::start().await;
    let (_, receipt) = fixture.receive_ten().await;
    let depot_id = fixture.books.create("/warehouses", json!({"name": "Depot"})).await;
    fixture.post_operation("transfer", "4", json!({"destinationWarehouseId": depot_id})).await.expect_status(201);
    let fields = json!({"date": "2026-03-12", "warehouseId": depot_id, "destinationWarehouseId": fixture.warehouse_id});
    fixture.post_operation("transfer", "4", fields).await.expect_status(201);
    let sale = fixture.try_sell("10", json!({"date": "2026-03-15", "warehouseId": fixture.warehouse_id})).await;
    fixture.invoicing.act_on(&sale.expect_status(200), "/void").await.expect_status(200);
    fixture.void_operation(&receipt).await.expect_error(409, "stock_in_use");
}

#[tokio::test]
async fn credit_note_can_be_voided_after_the_resale_of_its_goods_was() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let invoice = fixture.sell_stock("7").await;
    fixture.invoicing.pay_document(&invoice, "140", json!({})).await.expect_status(201);
    let credit = fixture.take_back(&invoice, "3", "2026-04-12").await.expect_status(200);
    let resale = fixture.try_sell("6", json!({"date": "2026-04-15"})).await.expect_status(200);
    fixture.invoicing.act_on(&resale, "/void").await.expect_status(200);
    fixture.invoicing.act_on(&credit, "/void").await.expect_status(200);
    assert_eq!(fixture.list_balances().await, ["36.00", "0.00", "74.00"]);
}
