use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let create_view_row = |operation_id| Row::new(operation_id, &[Accountant, Viewer]).after("post_journal_entry");
    let pool = || json!({"driver": "revenue", "accountIds": ["{account.6110}"]});
    vec![
        create_view_row("get_profitability"),
        create_view_row("get_profitability_trend"),
        create_view_row("get_profitability_pivot").with_query(json!({"across": "job"})),
        create_view_row("get_profitability_curve"),
        create_view_row("get_profitability_bridge"),
        create_view_row("get_profitability_statement"),
        create_view_row("get_profitability_line_report"),
        create_view_row("list_profitability_lines"),

        Row::new("create_reclassification", &[Accountant]).with_body(json!({
            "lineIds": ["{post_journal_entry.lines.0.id}"], "dimension": "product", "valueId": "{create_product.id}",
        })),

        Row::new("list_overhead_pools", &[Accountant, Viewer]).after("create_overhead_pool"),
        Row::new("get_overhead_pool", &[Accountant, Viewer]).after("create_overhead_pool"),
        Row::new("create_overhead_pool", &[Accountant]).with_body(pool()),
        Row::new("update_overhead_pool", &[Accountant]).after("create_overhead_pool").with_body(pool()),
        Row::new("delete_overhead_pool", &[Accountant]).after("create_overhead_pool"),

        Row::new("list_profitability_views", &[Accountant, Viewer]).after("create_profitability_view").organization_wide(),
        Row::new("create_profitability_view", &[Accountant]).organization_wide(),
        Row::new("delete_profitability_view", &[Accountant]).after("create_profitability_view").organization_wide(),
    ]
}
