use serde_json::json;

use super::{import, list_items, send_file};
use crate::support::{
    TestApp, TestOrganization,
    books::{RECEIVABLE, SALES, collect_field},
};

const OPENING_EQUITY: &str = "3800";
const BALANCES: &str = "date,account,debit,credit\n2025-12-31,1010,5000.00,\n";
const INVOICES: &str = "number,customer,date,due date,amount\n2025-118,Alder Clinics,2025-12-15,2026-01-14,3000.00\n";
const BILLS: &str = "number,vendor,date,amount\n4471,Kestrel Properties,2025-12-20,2000.00\n";

async fn import_all(organization: &TestOrganization) {
    for (kind, text) in [("opening-balances", BALANCES), ("open-invoices", INVOICES), ("open-bills", BILLS)] {
        import(organization, kind, text).await.expect_status(200);
    }
}

#[tokio::test]
async fn opening_items_make_equity_and_no_revenue() {
    let (_app, organization) = TestApp::start_with_organization().await;

    import_all(&organization).await;

    let books = organization.get_books();
    assert_eq!([books.get_balance(OPENING_EQUITY).await, books.get_balance(SALES).await], ["-6000.00", "0.00"]);
}

#[tokio::test]
async fn the_same_opening_files_again_add_nothing() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_all(&organization).await;

    import_all(&organization).await;

    assert_eq!(list_items(&organization, "journals").await.len(), 3);
}

#[tokio::test]
async fn a_whole_trial_balance_does_not_count_receivables_twice() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let trial_balance = "date,account,balance\n2025-12-31,1010,5000\n,1200,3000\n,3010,-8000\n";

    import(&organization, "opening-balances", trial_balance).await.expect_status(200);
    import(&organization, "open-invoices", INVOICES).await.expect_status(200);

    let books = organization.get_books();
    assert_eq!([books.get_balance(RECEIVABLE).await, books.get_balance(OPENING_EQUITY).await], ["3000.00", "0.00"]);
}

#[tokio::test]
async fn a_different_opening_balance_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "opening-balances", BALANCES).await.expect_status(200);

    let response = import(&organization, "opening-balances", &BALANCES.replace("5000", "5100")).await;

    response.expect_error(422, "import_rows_invalid");
}

#[tokio::test]
async fn an_open_invoice_keeps_its_number_and_takes_the_unpaid_amount() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let file = "Num,Customer,Date,Amount,Open Balance\n1042,Alder Clinics,2025-12-15,3000.00,1200.00\n";

    import(&organization, "open-invoices", file).await.expect_status(200);

    let invoice = &list_items(&organization, "invoices").await[0];
    assert_eq!(json!([invoice["number"], invoice["balance"]]), json!(["1042", "1200.00"]));
}

#[tokio::test]
async fn two_vendors_may_share_a_bill_number() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let file = format!("{BILLS}4471,Harbor Freightways,2025-12-21,80.00\n");
    import(&organization, "open-bills", &file).await.expect_status(200);

    import(&organization, "open-bills", &file).await.expect_status(200);

    let bills = list_items(&organization, "bills").await;
    assert_eq!(bills.iter().map(|bill| bill["number"].clone()).collect::<Vec<_>>(), ["4471 (2)", "4471"]);
}

#[tokio::test]
async fn an_invoice_in_a_closed_month_is_refused_at_its_date() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.get_books().close_month("2025-12").await;

    let error = import(&organization, "open-invoices", INVOICES).await.expect_error(422, "import_rows_invalid");

    assert_eq!(error["details"]["rowErrors"][0]["column"], "date");
}

async fn create_bill_policy(organization: &TestOrganization) {
    let steps = json!([{"kind": "role", "roleId": "admin"}]);
    let policy = json!({"name": "All bills", "conditions": {"types": ["bill"]}, "steps": steps});
    organization.admin.post("/approval-policies", policy).await.expect_status(201);
}

#[tokio::test]
async fn open_bill_that_an_admin_imports_needs_no_approval() {
    let (_app, organization) = TestApp::start_with_organization().await;
    create_bill_policy(&organization).await;

    import(&organization, "open-bills", BILLS).await.expect_status(200);

    assert_eq!(list_items(&organization, "bills").await[0]["status"], "open");
}

#[tokio::test]
async fn staff_cannot_avoid_a_bill_policy_by_importing() {
    let (app, organization) = TestApp::start_with_organization().await;
    create_bill_policy(&organization).await;
    let staff = app.add_member(&organization, "staff").await;

    let path = format!("/imports/open-bills?entity={}", organization.entity_id);
    let error = send_file(&staff, &path, BILLS).await.expect_error(422, "import_rows_invalid");

    assert!(error["details"]["rowErrors"][0]["cause"].as_str().unwrap().contains("approval policy"));
}

#[tokio::test]
async fn a_balanced_opening_file_is_brought_in_on_the_cash_flow() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let trial_balance = "date,account,balance\n2025-12-31,1010,5000\n,3010,-5000\n";
    import(&organization, "opening-balances", trial_balance).await.expect_status(200);

    let report = organization.get_books().get_statement("cash-flow", "from=2025-12-01&to=2025-12-31").await;

    let row = report["rows"].as_array().unwrap().iter().find(|row| row["label"] == "Opening balances brought in");
    assert_eq!(row.unwrap()["values"]["amount"], "5000.00");
}

#[tokio::test]
async fn an_open_invoice_is_audited_as_created_and_posted() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "open-invoices", INVOICES).await.expect_status(200);

    let events = organization.admin.get("/audit?entityType=invoice").await.expect_status(200);

    assert_eq!(collect_field(&events["items"], "action"), json!(["post", "create"]));
}

#[tokio::test]
async fn a_row_that_takes_the_number_of_an_earlier_row_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let file = format!("{INVOICES}2025-118,Birch Dental,2025-12-16,,10.00\n");

    let error = import(&organization, "open-invoices", &file).await.expect_error(422, "import_rows_invalid");

    assert_eq!(error["details"]["rowErrors"][0]["row"], 3);
}

#[tokio::test]
async fn a_posting_refusal_names_its_row_after_a_skipped_one() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "open-bills", BILLS).await.expect_status(200);
    organization.get_books().close_month("2025-12").await;
    let file = format!("{BILLS}4472,Kestrel Properties,2026-01-05,10.00\n4473,Kestrel Properties,2025-12-22,20.00\n");

    let error = import(&organization, "open-bills", &file).await.expect_error(422, "import_rows_invalid");

    assert_eq!(json!([error["details"]["rowErrorCount"], error["details"]["rowErrors"][0]["row"]]), json!([1, 4]));
}
