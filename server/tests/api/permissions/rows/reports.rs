use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    vec![
        Row::new("get_command_center", &[Accountant, Viewer]),
        Row::new("get_trial_balance", &[Accountant, Viewer]).after("post_journal_entry"),
        Row::new("get_profit_and_loss", &[Accountant, Viewer]).after("post_journal_entry"),
        Row::new("get_balance_sheet", &[Accountant, Viewer]).after("post_journal_entry"),
        Row::new("get_entity_breakdown", &[Accountant, Viewer]).after("post_journal_entry").organization_wide()
            .with_query(json!({"line": "operating-expenses:6110"})),
        Row::new("get_account_ledger_report", &[Accountant, Viewer]).with_query(json!({"account": "{account.6110}"})),
    ]
}
