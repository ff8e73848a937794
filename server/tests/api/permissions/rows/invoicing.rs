use serde_json::{Value, json};

use crate::permissions::row::{Actor::*, *};

const READERS: &[Actor] = &[Accountant, Staff, Viewer];
const CLERKS: &[Actor] = &[Accountant, Staff];

fn build_document(account: &str) -> Value {
    let line = json!({"description": "Work", "qty": "1", "unitPrice": "100", "accountId": account, "taxCodeId": "{create_tax_code.id}"});
    json!({"partyId": "{create_party.id}", "lines": [line], "version": 1})
}

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let invoice = || build_document("{account.4010}");
    let bill = || build_document("{account.6110}");
    let vendor = || json!({"kind": "vendor"});
    let allocations = || json!([{"docId": "{post_invoice.id}", "amount": "10"}]);
    let payment = || json!({"entityId": "{entity}", "date": "2026-06-30", "amount": "20", "currency": "USD", "bankAccountId": "{create_bank_account.id}", "allocations": allocations()});
    vec![
        Row::new("list_invoices", READERS).after("post_invoice"),
        Row::new("create_invoice", CLERKS).with_body(invoice()),
        Row::new("preview_invoice", CLERKS).with_body(invoice()).without_event(),
        Row::new("get_invoice", READERS).after("create_invoice"),
        Row::new("update_invoice", CLERKS).after("create_invoice").with_body(invoice()),
        Row::new("delete_invoice", CLERKS).after("create_invoice"),
        Row::new("duplicate_invoice", CLERKS).after("create_invoice"),
        Row::new("post_invoice", CLERKS).after("create_invoice"),
        Row::new("void_invoice", CLERKS).after("post_invoice"),

        Row::new("list_bills", READERS).after("post_bill"),
        Row::new("create_bill", CLERKS).after_with("create_party", vendor()).with_body(bill()),
        Row::new("preview_bill", CLERKS).after_with("create_party", vendor()).with_body(bill()).without_event(),
        Row::new("get_bill", READERS).after("create_bill"),
        Row::new("update_bill", CLERKS).after("create_bill").with_body(bill()),
        Row::new("delete_bill", CLERKS).after("create_bill"),
        Row::new("duplicate_bill", CLERKS).after("create_bill"),
        Row::new("post_bill", CLERKS).after("create_bill"),
        Row::new("void_bill", CLERKS).after("post_bill"),

        Row::new("list_payments", READERS).after("create_payment"),
        Row::new("create_payment", CLERKS).with_body(payment()),
        Row::new("preview_payment", CLERKS).with_body(payment()).without_event(),
        Row::new("create_payment_run", CLERKS).with_body(json!({"payments": [payment()]})),
        Row::new("get_payment", READERS).after("create_payment"),
        Row::new("void_payment", CLERKS).after("create_payment"),
        Row::new("apply_credit", CLERKS).with_body(json!({"creditId": "{create_payment.overpayment.docId}", "date": "2026-06-30", "allocations": allocations()})),
        Row::new("write_off_document", CLERKS).spanning_entities().with_body(json!({"docId": "{post_invoice.id}", "date": "2026-06-30"})),

        Row::new("submit_bill", CLERKS).after_with("create_approval_policy", json!({"conditions": {"types": ["bill"]}})).after("create_bill"),
        Row::new("list_billable_items", CLERKS).with_query(json!({"customerId": "{create_party.id}"})),
        Row::new("list_schedules", READERS).after("create_schedule"),
        Row::new("create_schedule", CLERKS).spanning_entities().with_body(json!({"templateId": "{create_invoice.id}", "startDate": "2026-07-31"})),
        Row::new("update_schedule", CLERKS).after("create_schedule"),
        Row::new("delete_schedule", CLERKS).after("create_schedule"),

        Row::new("list_tax_codes", READERS).after("create_tax_code"),
        Row::new("create_tax_code", &[Accountant]).with_body(json!({"percent": "20"})),
        Row::new("update_tax_code", &[Accountant]).after("create_tax_code"),
        Row::new("get_tax_summary", &[Accountant, Viewer]).after("post_invoice"),
        Row::new("get_receivables_aging", READERS).after("post_invoice"),
        Row::new("get_payables_aging", READERS).after("post_bill"),
    ]
}
