use serde_json::json;

use crate::permissions::row::{Actor::*, *};

const SPEND_READERS: &[Actor] = &[Accountant, Staff, Approver, Viewer];

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    vec![
        Row::new("get_command_center", &[Accountant, Viewer]),
        Row::new("get_trial_balance", &[Accountant, Viewer]).after("post_journal_entry"),
        Row::new("get_profit_and_loss", &[Accountant, Viewer]).after("post_journal_entry"),
        Row::new("get_balance_sheet", &[Accountant, Viewer]).after("post_journal_entry"),
        Row::new("get_cash_flow", &[Accountant, Viewer]).after("post_journal_entry"),
        Row::new("get_entity_breakdown", &[Accountant, Viewer]).after("post_journal_entry").organization_wide()
            .with_query(json!({"line": "operating-expenses:6110"})),
        Row::new("get_account_ledger_report", &[Accountant, Viewer]).with_query(json!({"account": "{account.6110}"})),

        Row::new("get_spend_report", SPEND_READERS).after("approve_spend_request").with_query(json!({"groupBy": "account"})),
        Row::new("get_spend_group_report", SPEND_READERS).after("approve_spend_request").with_query(json!({"groupBy": "job", "group": "none"})),
        Row::new("get_approval_times_report", SPEND_READERS).after("approve_spend_request"),
        Row::new("get_approver_times_report", SPEND_READERS).after("approve_spend_request").with_query(json!({"approverId": "{user.owner}"})),
        Row::new("get_spend_exceptions_report", SPEND_READERS).after("approve_spend_request"),
    ]
}
