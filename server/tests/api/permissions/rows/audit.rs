use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    vec![
        Row::new("list_audit_events", &[Accountant]).after("post_journal_entry"),
        Row::new("get_audit_filter_options", &[Accountant]).organization_wide(),
        // For the member of the other entity, the history is empty.
        Row::new("list_record_history", &[Accountant, Viewer]).organization_wide().after("post_journal_entry")
            .with_query(json!({"entityType": "journal_entry"})),
        Row::new("verify_audit_trail", &[Accountant]).organization_wide(),
        Row::new("get_audit_verification", &[Accountant]).organization_wide().after("verify_audit_trail"),
        Row::new("get_audit_trail_report", &[Accountant]).after("post_journal_entry"),
        Row::new("get_changed_since_close", &[Accountant]).after("reopen_period"),
    ]
}
