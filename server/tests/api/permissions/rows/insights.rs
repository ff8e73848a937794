use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    vec![
        Row::new("list_insights", &[Accountant, Viewer]).after("post_journal_entry"),
        Row::new("get_insight", &[Accountant, Viewer]).after("create_insight_explanation")
            .with_query(json!({"line": "operating-expenses:6110"})),
        Row::new("get_insight_report", &[Accountant, Viewer]).after("post_journal_entry"),
        Row::new("get_insight_settings", &[Accountant, Viewer]).organization_wide(),
        Row::new("update_insight_settings", &[Accountant]).after("get_insight_settings").organization_wide()
            .with_body(json!({"minimumAmount": "250"})),
        Row::new("create_insight_explanation", &[Accountant])
            .with_body(json!({"accountId": "{account.6110}", "month": "2026-06", "note": "New lease"})),
        Row::new("update_insight_explanation", &[Accountant]).after("create_insight_explanation").on_own_record()
            .with_body(json!({"note": "Renewed lease"})),
        Row::new("delete_insight_explanation", &[Accountant]).after("create_insight_explanation").on_own_record(),

        Row::new("get_attention", ALL_ROLES),
        Row::new("get_close_health", &[Accountant, Viewer]),
        Row::new("list_kpis", &[Accountant, Viewer]),
        Row::new("update_kpis", &[Accountant, Viewer]).with_body(json!({"items": []})).without_event(),
        Row::new("get_preferences", ALL_ROLES).organization_wide(),
        Row::new("update_preferences", ALL_ROLES).organization_wide().without_event(),
        Row::new("search_records", ALL_ROLES).with_query(json!({"text": "rent"})),
    ]
}
