use serde_json::json;

use crate::{
    invoice_delivery::TRANSPARENT_PNG,
    permissions::row::{Actor::*, *},
};

pub fn list_rows() -> Vec<Row> {
    let create_entity_row = |operation_id| Row::new(operation_id, ADMIN_ONLY).with_path(json!({"id": "{entity}"}));
    vec![
        create_entity_row("get_invoice_details"),
        create_entity_row("update_invoice_details").with_body(json!({"version": 0, "taxNumber": "DE123"})),
        create_entity_row("set_invoice_logo").with_file(TRANSPARENT_PNG),
        create_entity_row("download_invoice_logo").after("set_invoice_logo"),
        create_entity_row("delete_invoice_logo").after("set_invoice_logo"),
        Row::new("download_invoice_pdf", &[Accountant, Staff, Viewer]).after("post_invoice"),
        Row::new("list_invoice_mailings", &[Accountant, Staff, Viewer]).after("post_invoice"),
        Row::new("send_invoice", &[Accountant, Staff]).after("post_invoice"),
    ]
}
