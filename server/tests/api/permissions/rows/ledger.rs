use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let lines = || json!({"lines": [
        {"accountId": "{account.6110}", "debit": "100", "jobId": "{create_job.id}", "classId": "{create_class.id}"},
        {"accountId": "{account.2300}", "credit": "100", "customerId": "{create_party.id}", "productId": "{create_product.id}"},
    ]});
    let journal = || json!({"recordId": "{create_journal_entry.id}"});
    let month = || json!({"month": "2026-05"});
    let currency_pair = || json!({"base": "EUR", "quote": "USD"});
    vec![
        Row::new("list_accounts", &[Accountant, Viewer]),
        Row::new("create_account", &[Accountant]).with_body(json!({"type": "expense", "parentId": "{account.6110}"})),
        Row::new("get_account", &[Accountant, Viewer]).after("create_account"),
        Row::new("update_account", &[Accountant]).after("create_account").with_body(json!({"parentId": "{account.6120}"})),
        Row::new("get_account_ledger", &[Accountant, Viewer]).after("create_account"),
        Row::new("search_picker_options", ALL_ROLES).with_path(json!({"kind": "accounts"})),

        Row::new("list_journal_entries", &[Accountant, Viewer]).after("post_journal_entry"),
        Row::new("create_journal_entry", &[Accountant]).seeded_by(Accountant).with_body(lines()),
        Row::new("preview_journal_entry", &[Accountant]).with_body(lines()).without_event(),
        Row::new("get_journal_entry", &[Accountant, Viewer]).after("create_journal_entry"),
        Row::new("update_journal_entry", &[Accountant]).after("create_journal_entry").with_body(lines()),
        Row::new("delete_journal_entry", &[Accountant]).after("create_journal_entry"),
        Row::new("duplicate_journal_entry", &[Accountant]).after("create_journal_entry"),
        Row::new("post_journal_entry", &[Accountant]).after("create_journal_entry"),
        Row::new("void_journal_entry", &[Accountant]).after("post_journal_entry"),

        Row::new("list_attachments", &[Accountant, Viewer]).after("add_attachment").with_query(journal()),
        Row::new("add_attachment", &[Accountant]).with_query(journal()).with_file(b"%PDF-1.7\n"),
        Row::new("download_attachment", &[Accountant, Viewer]).after("add_attachment"),
        Row::new("delete_attachment", &[Accountant]).after("add_attachment"),

        Row::new("list_periods", &[Accountant]),
        Row::new("get_period_readiness", &[Accountant]).with_path(month()),
        Row::new("close_period", ADMIN_ONLY).with_path(month()).with_body(json!({"confirmNotReady": true, "reason": "Month end"})),
        Row::new("reopen_period", ADMIN_ONLY).after("close_period").with_path(month()).with_body(json!({"reason": "Late bill"})),

        Row::new("list_import_kinds", ALL_ROLES).organization_wide(),
        Row::new("list_imports", ALL_ROLES).after("import_file"),
        Row::new("get_import_template", &[Accountant]).organization_wide().with_path(json!({"kind": "accounts"})),
        Row::new("import_file", &[Accountant]).with_path(json!({"kind": "accounts"})).with_file(b"code,name,type\n6115,Storage,expense\n"),

        Row::new("save_rate", &[Accountant]).organization_wide().with_body(currency_pair()),
        Row::new("delete_rate", &[Accountant]).organization_wide().after("save_rate"),
        Row::new("look_up_rate", ALL_ROLES).organization_wide().after("save_rate").with_query(currency_pair()),
        Row::new("list_rates", &[Accountant, Staff, Viewer]).organization_wide(),
        Row::new("list_currency_pairs", &[Accountant, Staff, Viewer]).organization_wide(),
        Row::new("get_rate_history", &[Accountant, Staff, Viewer]).organization_wide().with_query(currency_pair()),
    ]
}
