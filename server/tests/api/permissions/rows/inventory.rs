use serde_json::json;

use crate::permissions::row::{Actor::*, *};

const READERS: &[Actor] = &[Accountant, Staff, Viewer];
const CLERKS: &[Actor] = &[Accountant, Staff];

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let stocked = || json!({"kind": "stocked"});
    let vendor = || json!({"kind": "vendor"});
    let lines = || json!([{"productId": "{create_product.id}", "qty": "5", "unitCost": "10"}]);
    let order = || json!({"vendorId": "{create_party.id}", "warehouseId": "{create_warehouse.id}", "lines": lines(), "version": 1});
    let product = json!({"kind": "stocked", "incomeAccountId": "{account.4010}", "cogsAccountId": "{account.5010}", "inventoryAccountId": "{account.1300}", "version": 1});
    let entity = || json!({"id": "{entity}"});
    vec![
        Row::new("list_products", READERS).after("create_product"),
        Row::new("get_product", READERS).after("create_product"),
        Row::new("list_product_movements", READERS).after("create_product"),
        Row::new("update_product", CLERKS).after("create_product").with_body(product),
        Row::new("list_warehouses", READERS).after("create_warehouse"),
        Row::new("create_warehouse", CLERKS),
        Row::new("update_warehouse", CLERKS).after("create_warehouse"),

        Row::new("list_stock_operations", READERS).after("create_stock_operation"),
        Row::new("create_stock_operation", CLERKS).after_with("create_product", stocked()).with_body(json!({"kind": "opening", "warehouseId": "{create_warehouse.id}", "lines": lines()})),
        Row::new("get_stock_operation", READERS).after("create_stock_operation"),
        Row::new("void_stock_operation", CLERKS).after("create_stock_operation").with_body(json!({"reason": "Miscounted"})),

        Row::new("list_purchase_orders", READERS).after("create_purchase_order"),
        Row::new("create_purchase_order", CLERKS).after_with("create_party", vendor()).after_with("create_product", stocked()).with_body(order()),
        Row::new("order_purchase_request", CLERKS).after_with("create_party", vendor()).after_with("create_spend_request", json!({"type": "purchase"})).after("approve_spend_request").with_body(json!({"vendorId": "{create_party.id}"})),
        Row::new("get_purchase_order", READERS).after("create_purchase_order"),
        Row::new("download_purchase_order_pdf", READERS).after("create_purchase_order"),
        Row::new("update_purchase_order", CLERKS).after("create_purchase_order").with_body(order()),
        Row::new("delete_purchase_order", CLERKS).after("create_purchase_order"),
        Row::new("submit_purchase_order", CLERKS).after_with("create_approval_policy", json!({"conditions": {"types": ["order"]}})).after("create_purchase_order"),
        Row::new("send_purchase_order", CLERKS).after("create_purchase_order").with_body(json!({"message": "Thank you"})),
        Row::new("close_purchase_order", CLERKS).after("send_purchase_order"),
        Row::new("receive_purchase_order", CLERKS).after("send_purchase_order").with_body(json!({"warehouseId": "{create_warehouse.id}", "lines": [{"orderLineId": "{send_purchase_order.lines.0.id}", "qty": "5"}]})),
        Row::new("return_to_vendor", CLERKS).after("receive_purchase_order").with_body(json!({"lines": [{"receiptLineId": "{receive_purchase_order.lines.0.id}", "qty": "1"}]})),
        Row::new("bill_purchase_order", CLERKS).after("receive_purchase_order").after("send_purchase_order").with_body(json!({"reference": "K-1"})),
        Row::new("get_bill_match", READERS).after("bill_purchase_order"),
        Row::new("get_match_tolerance", READERS).with_path(entity()),
        Row::new("update_match_tolerance", &[Accountant]).with_path(entity()).with_body(json!({"pricePercent": "5", "quantityPercent": "5", "version": 0})),

        Row::new("get_inventory_valuation", READERS).after("create_stock_operation"),
        Row::new("get_stock_movements", READERS).after("create_stock_operation"),
        Row::new("get_cost_of_goods_sold", READERS),
        Row::new("get_unbilled_receipts", READERS).after("receive_purchase_order"),
        Row::new("get_reorder_list", READERS),
    ]
}
