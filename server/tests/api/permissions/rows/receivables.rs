use serde_json::json;

use crate::permissions::row::{Actor::*, *};

const READERS: &[Actor] = &[Accountant, Staff, Viewer];

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let party = || json!({"id": "{create_party.id}"});
    let overdue = || json!({"date": "2026-05-01", "dueDate": "2026-05-31"});
    let contractor = || json!({"kind": "contractor", "is1099": true});
    vec![
        Row::new("list_party_balances", READERS).after("post_invoice"),
        Row::new("get_party_account", READERS).after("post_invoice").with_path(party()),
        Row::new("get_party_statement", READERS).after("post_invoice").with_path(party()),

        Row::new("get_collections", READERS).after("create_reminder"),
        Row::new("list_reminders", READERS).after("create_reminder"),
        Row::new("create_reminder", &[Accountant, Staff]).after_with("create_invoice", overdue()).after("post_invoice")
            .with_path(party()).with_body(json!({"note": "Called"})),

        Row::new("get_upcoming_obligations", READERS).after("post_bill"),
        Row::new("get_cash_projection", &[Accountant, Viewer]).after("post_invoice"),

        Row::new("get_form_1099_readiness", READERS).after_with("create_party", contractor()),
        Row::new("export_form_1099_filing", &[Accountant]).with_query(json!({"format": "csv"})),
        Row::new("save_form_1099_threshold", &[Accountant]).organization_wide().with_body(json!({"year": 2027, "amount": "2100"})),
    ]
}
