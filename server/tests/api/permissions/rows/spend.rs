use serde_json::json;

use crate::permissions::row::{Actor::*, *};

const SUBMITTERS: &[Actor] = &[Accountant, Staff, Employee, Approver];

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let request = || json!({"type": "reimbursement", "amount": "20", "currency": "USD", "accountId": "{account.6310}"});
    let reason = || json!({"comment": "Checked"});
    let steps = || json!([{"kind": "members", "memberIds": ["{user.approver}"]}]);
    let policy = || json!({"conditions": {"accountIds": ["{account.6110}"]}, "steps": steps()});
    vec![
        Row::new("list_spend_requests", ALL_ROLES).after("submit_spend_request"),
        Row::new("get_spend_summary", ALL_ROLES),
        Row::new("count_spend_decisions", &[Approver]),
        Row::new("create_spend_request", SUBMITTERS).seeded_by(Employee).with_body(request()),
        Row::new("preview_spend_request", SUBMITTERS).with_body(request()).without_event(),
        Row::new("get_spend_request", ALL_ROLES).after("submit_spend_request"),
        Row::new("update_spend_request", SUBMITTERS).on_own_record().after("create_spend_request").with_body(request()),
        Row::new("delete_spend_request", SUBMITTERS).on_own_record().after("create_spend_request"),
        Row::new("copy_spend_request", SUBMITTERS).on_own_record().after("create_spend_request"),
        Row::new("submit_spend_request", SUBMITTERS).on_own_record().seeded_by(Employee).after("create_spend_request"),
        Row::new("withdraw_spend_request", SUBMITTERS).on_own_record().after("submit_spend_request"),
        Row::new("comment_on_spend_request", SUBMITTERS).after("submit_spend_request").with_body(reason()),
        Row::new("approve_spend_request", &[Approver]).after("submit_spend_request"),
        Row::new("reject_spend_request", &[Approver]).after("submit_spend_request").with_body(reason()),
        Row::new("return_spend_request", &[Approver]).after("submit_spend_request").with_body(reason()),
        Row::new("decide_spend_requests", &[Approver]).spanning_entities().with_body(json!({"verdict": "approve", "requests": [{"id": "{submit_spend_request.id}", "version": 2}]})),
        Row::new("cancel_spend_request", &[Accountant]).after("approve_spend_request").with_body(reason()),
        Row::new("close_spend_request", &[Accountant, Employee]).after_with("create_spend_request", json!({"type": "purchase"})).after("approve_spend_request"),

        Row::new("pay_reimbursements", &[Accountant]).with_body(json!({"bankAccountId": "{create_bank_account.id}", "requestIds": ["{approve_spend_request.id}"]})),
        Row::new("list_reimbursement_batches", &[Accountant, Staff, Approver, Viewer]).after("pay_reimbursements"),
        Row::new("get_reimbursement_batch", &[Accountant, Staff, Approver, Viewer]).after("pay_reimbursements"),
        Row::new("get_payment_list", &[Accountant]).after("pay_reimbursements"),
        Row::new("void_reimbursement_batch", &[Accountant]).after("pay_reimbursements"),

        Row::new("get_spend_options", SUBMITTERS),
        Row::new("get_vendor_suggestion", SUBMITTERS),
        Row::new("create_allowance_rate", &[Accountant]).with_body(json!({"kind": "mileage", "unit": "km", "rate": "0.30"})),
        Row::new("delete_allowance_rate", &[Accountant]).after("create_allowance_rate"),
        Row::new("set_category_cap", &[Accountant]).with_body(json!({"accountId": "{account.6310}", "amount": "250"})),
        Row::new("delete_category_cap", &[Accountant]).after("set_category_cap"),

        Row::new("list_approval_policies", ADMIN_ONLY),
        Row::new("create_approval_policy", ADMIN_ONLY).spanning_entities().with_body(policy()),
        Row::new("preview_approval_policy", ADMIN_ONLY).with_body(json!({"policy": {"name": "Draft", "steps": steps()}})).without_event(),
        Row::new("get_approval_policy", ADMIN_ONLY).after("create_approval_policy"),
        Row::new("update_approval_policy", ADMIN_ONLY).spanning_entities().after("create_approval_policy").with_body(policy()),
        Row::new("move_approval_policy", ADMIN_ONLY).after("create_approval_policy").with_body(json!({"position": 1})),
        Row::new("delete_approval_policy", ADMIN_ONLY).after("create_approval_policy"),

        Row::new("list_approvers", &[Approver]).organization_wide(),
        Row::new("list_delegations", &[Approver]).organization_wide(),
        Row::new("create_delegation", &[Approver]).organization_wide().seeded_by(Approver).with_body(json!({"delegateId": "{user.owner}", "endDate": "2026-07-10"})),
        Row::new("delete_delegation", &[Approver]).after("create_delegation"),
    ]
}
