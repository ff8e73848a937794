use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let sale = || json!({
        "kind": "sale", "from": {"entityId": "{entity}", "accountId": "{account.4800}"}, "to": [{"entityId": "{otherEntity}"}],
    });
    let one_sided_entry = || json!({"post": true, "lines": [
        {"accountId": "{account.1280}", "debit": "100"}, {"accountId": "{account.4800}", "credit": "100"},
    ]});
    let correction = || json!({
        "lineId": "{create_journal_entry.lines.0.id}", "counterpartyEntityId": "{otherEntity}",
        "accountId": "{post_intercompany_transaction.entries.1.lines.0.accountId}",
    });
    let foreign_entry = json!({"post": true, "date": "2026-05-01", "lines": [
        {"accountId": "{account.1280}", "debit": "100", "currency": "EUR", "fxRate": "2", "counterpartyEntityId": "{otherEntity}"},
        {"accountId": "{account.4800}", "credit": "200"},
    ]});
    let month = || json!({"month": "2026-05"});
    vec![
        Row::new("copy_chart_of_accounts", &[Accountant]).after("create_account").spanning_entities()
            .with_path(json!({"id": "{otherEntity}"})).with_body(json!({"chartEntityId": "{entity}"})),
        Row::new("rename_organization", ADMIN_ONLY).after("get_organization").with_body(json!({"name": "Orchard Group"})),
        Row::new("get_group_settings", ALL_ROLES).organization_wide(),
        Row::new("update_group_settings", ADMIN_ONLY).with_body(json!({"fiscalStartMonth": 4})),
        Row::new("get_account_mapping", &[Accountant, Viewer]),
        Row::new("map_account_to_group", &[Accountant]).after("create_account").with_body(json!({"groupCode": "6110"})),

        Row::new("list_intercompany_transactions", &[Accountant, Viewer]).after("post_intercompany_transaction"),
        Row::new("post_intercompany_transaction", &[Accountant]).with_body(sale()),
        Row::new("preview_intercompany_transaction", &[Accountant]).with_body(sale()).without_event(),
        Row::new("get_intercompany_transaction", &[Accountant, Viewer]).after("post_intercompany_transaction"),
        Row::new("void_intercompany_transaction", &[Accountant]).after("post_intercompany_transaction"),
        Row::new("get_intercompany_positions", &[Accountant, Viewer]).after("post_intercompany_transaction"),
        Row::new("get_intercompany_matrix", &[Accountant, Viewer]).after("post_intercompany_transaction"),
        Row::new("get_intercompany_matching", &[Accountant, Viewer]).after_with("create_journal_entry", foreign_entry.clone()),
        Row::new("post_intercompany_correction", &[Accountant]).after_with("create_journal_entry", one_sided_entry()).with_body(correction()),
        Row::new("preview_intercompany_correction", &[Accountant]).after_with("create_journal_entry", one_sided_entry()).with_body(correction()).without_event(),

        Row::new("get_revaluation", &[Accountant, Viewer]).with_path(month()),
        Row::new("post_revaluation", &[Accountant]).after_with("save_rate", json!({"date": "2026-05-31"}))
            .after_with("create_journal_entry", foreign_entry).with_path(month()),
        Row::new("get_exchange_gains", &[Accountant, Viewer]).after("post_revaluation"),

        Row::new("get_consolidation_worksheet", &[Accountant, Viewer]).after("post_intercompany_transaction").organization_wide(),
        Row::new("list_consolidation_adjustments", &[Accountant, Viewer]).after("post_consolidation_adjustment"),
        Row::new("post_consolidation_adjustment", &[Accountant]).spanning_entities().with_body(json!({"lines": [
            {"accountId": "{account.3010}", "debit": "100"}, {"accountId": "{account.1700}", "credit": "100"},
        ]})),
        Row::new("get_consolidation_adjustment", &[Accountant, Viewer]).after("post_consolidation_adjustment"),
        Row::new("void_consolidation_adjustment", &[Accountant]).after("post_consolidation_adjustment"),
    ]
}
