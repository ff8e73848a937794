use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let create_view_row = |operation_id| Row::new(operation_id, &[Accountant, Viewer]).after("post_journal_entry");
    let pool = || json!({"driver": "revenue", "accountIds": ["{account.6110}"]});
    let custom_report = || json!({"isShared": true, "definition": {
        "rows": [{"key": "rent", "kind": "accounts", "label": "Rent", "codes": ["6110"], "splitBy": "entity"}],
        "columns": [{"key": "actual", "kind": "actual"}],
    }});
    let create_custom_row = |operation_id, roles| Row::new(operation_id, roles).after("create_custom_report").organization_wide();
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

        Row::new("create_custom_report", &[Accountant]).with_body(custom_report()).organization_wide(),
        create_custom_row("list_custom_reports", &[Accountant, Viewer]),
        create_custom_row("get_custom_report", &[Accountant, Viewer]),
        create_custom_row("update_custom_report", &[Accountant]),
        create_custom_row("delete_custom_report", &[Accountant]),
        create_custom_row("pin_custom_report", &[Accountant, Viewer]).with_body(json!({"isPinned": true})).without_event(),
        Row::new("run_custom_report", &[Accountant, Viewer]).after("post_journal_entry").after("create_custom_report"),
        Row::new("preview_custom_report", &[Accountant, Viewer]).with_body(custom_report()).without_event(),
        Row::new("list_custom_report_accounts", &[Accountant, Viewer]),
    ]
}
