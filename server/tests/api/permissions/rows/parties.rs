use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    vec![
        Row::new("list_parties", &[Accountant, Staff, Viewer]).after("create_party"),
        Row::new("create_party", &[Accountant, Staff]).with_body(json!({"kind": "customer", "taxId": "12-3456789"})),
        Row::new("get_party", &[Accountant, Staff, Viewer]).after("create_party"),
        Row::new("update_party", &[Accountant, Staff]).after("create_party").with_body(json!({"name": "Renamed"})),
        Row::new("reveal_tax_id", &[Accountant]).after("create_party"),

        Row::new("list_bank_accounts", &[Accountant, Staff, Viewer]).after("create_bank_account"),
        Row::new("create_bank_account", &[Accountant]).with_body(json!({"ledgerAccountId": "{account.1020}"})),

        Row::new("create_product", &[Accountant, Staff]),
    ]
}
