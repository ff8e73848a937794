use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let read = |operation_id| Row::new(operation_id, &[Accountant, Viewer]);
    let write = |operation_id| Row::new(operation_id, &[Accountant]);
    let line_path = || json!({"id": "{list_bank_lines.items.0.id}"});
    let rule = || json!({"phrase": "Rent", "direction": "any", "accountId": "{account.6110}", "version": 1});
    vec![
        read("list_bank_overviews").after("create_bank_account"),
        read("get_bank_overview").after("create_bank_account"),
        write("update_bank_account").after("create_bank_account"),

        write("import_file").with_name("import_bank_statement").with_path(json!({"kind": "bank-statement"}))
            .with_query(json!({"entity": "{entity}", "bankAccount": "{create_bank_account.id}"}))
            .with_file(b"date,amount,description\n2026-06-02,-40.00,Rent\n"),
        read("list_bank_statements").after("import_bank_statement").after("create_bank_account"),
        write("undo_bank_statement").with_path(json!({"id": "{list_bank_statements.items.0.id}"})),

        read("list_bank_lines").after("import_bank_statement").after("create_bank_account"),
        write("accept_bank_matches").after("create_bank_account"),
        read("get_bank_line").with_path(line_path()),
        write("list_match_candidates").with_path(line_path()),
        write("match_bank_line").with_path(line_path()).with_body(json!({"kind": "rule", "recordIds": ["{create_bank_rule.id}"]})),
        write("categorize_bank_line").with_path(line_path()).with_body(json!({"lines": [{"accountId": "{account.6110}", "amount": "40"}]})),
        write("create_bank_account").with_name("create_second_bank_account").with_body(json!({"ledgerAccountId": "{account.1010}"})),
        write("transfer_bank_line").with_path(line_path()).with_body(json!({"bankAccountId": "{create_second_bank_account.id}"})),
        write("unmatch_bank_line").after("categorize_bank_line"),
        write("exclude_bank_line").with_path(line_path()),
        write("restore_bank_line").after("exclude_bank_line"),

        read("list_bank_rules").after("create_bank_rule"),
        write("create_bank_rule").with_body(rule()),
        write("update_bank_rule").after("create_bank_rule").with_body(rule()),
        write("delete_bank_rule").after("create_bank_rule"),

        read("list_reconciliations").after("start_reconciliation").after("create_bank_account"),
        write("start_reconciliation").with_body(json!({"bankAccountId": "{create_bank_account.id}", "periodEnd": "2026-05-31", "statementBalance": "0"})).spanning_entities(),
        read("get_reconciliation").after("start_reconciliation"),
        write("update_reconciliation").after("start_reconciliation"),
        write("discard_reconciliation").after("start_reconciliation"),
        read("list_reconciliation_lines").after("start_reconciliation"),
        write("clear_reconciliation_lines").after("start_reconciliation").with_body(json!({"isCleared": true, "through": "2026-05-31"})),
        write("finish_reconciliation").after("start_reconciliation"),
        Row::new("undo_reconciliation", ADMIN_ONLY).after("finish_reconciliation").with_body(json!({"reason": "Wrong statement"})),
        read("get_reconciliation_report").after("finish_reconciliation"),
    ]
}
