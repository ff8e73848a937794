use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let month = || json!({"month": "2026-05"});
    vec![
        Row::new("get_period", &[Accountant]).with_path(month()),
        Row::new("get_close_package", &[Accountant]).with_path(month()),
        Row::new("get_close_board", &[Accountant]),
        Row::new("verify_ledger", &[Accountant]),
        Row::new("rebuild_ledger_summaries", ADMIN_ONLY),

        Row::new("list_close_tasks", &[Accountant]).after("create_close_task").with_query(month()),
        Row::new("create_close_task", &[Accountant]).with_body(json!({"ownerId": "{user.accountant}"})),
        Row::new("update_close_task", &[Accountant]).after("create_close_task").with_body(json!({"ownerId": "{user.admin}"})),
        Row::new("delete_close_task", &[Accountant]).after("create_close_task").with_query(month()),
        Row::new("sign_off_close_task", &[Accountant]).after("create_close_task"),
        Row::new("withdraw_close_task_sign_off", &[Accountant]).after("sign_off_close_task"),

        Row::new("list_recurring_journals", &[Accountant, Viewer]).after("create_recurring_journal"),
        Row::new("create_recurring_journal", &[Accountant]).with_body(json!({"templateId": "{post_journal_entry.id}"})).spanning_entities(),
        Row::new("update_recurring_journal", &[Accountant]).after("create_recurring_journal").with_body(json!({"active": false})),
        Row::new("delete_recurring_journal", &[Accountant]).after("create_recurring_journal"),
    ]
}
