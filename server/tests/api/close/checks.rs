use serde_json::json;

use super::{ACCRUED_EXPENSES, get_check, get_readiness, list_statuses, reconcile_bank, start_books};
use crate::{
    inventory::fixture::InventoryFixture,
    invoicing::fixture::InvoicingFixture,
    spend::fixture::SpendFixture,
    support::{TestOrganization, books::*, get_id},
};

const SUSPENSE: &str = "1490";

#[tokio::test]
async fn drafts_check_lists_journals_and_documents_oldest_first() {
    let fixture = InvoicingFixture::start().await;
    fixture.books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await;
    fixture.create_draft("bills", "40", json!({"date": "2026-02-01"})).await;
    fixture.create_draft("invoices", "40", json!({"date": "2026-04-01"})).await;
    let check = get_check(&fixture.books, "2026-03", "drafts").await;
    assert_eq!(collect_field(&check["records"], "kind"), json!(["bill", "journal_entry"]));
}

#[tokio::test]
async fn pending_request_makes_its_month_not_ready() {
    let fixture = SpendFixture::start().await;
    fixture.submit_request(json!({"date": "2026-06-15"})).await;
    let readiness = [get_readiness(&fixture.books, "2026-05").await, get_readiness(&fixture.books, "2026-06").await];
    assert_eq!(collect_field(&json!(readiness), "isReady"), json!([true, false]));
}

#[tokio::test]
async fn records_are_hidden_from_a_member_who_may_not_open_them() {
    let (app, organization, books) = start_books().await;
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await;
    let role = organization.admin.post("/roles", json!({"name": "Observer", "permissions": ["periods.view"]})).await;
    let invitation =
        json!({"email": "observer@example.com", "role": role.expect_status(201)["id"], "entityIds": [books.entity_id]});
    let observer = books.with_client(app.add_member_with(&organization, invitation).await);
    let check = get_check(&observer, "2026-03", "drafts").await;
    assert_eq!((&check["failureCount"], &check["records"]), (&json!(1), &json!([])));
}

#[tokio::test]
async fn control_accounts_agree_in_every_month_of_the_documents() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.pay_document(&invoice, "1000", json!({"amount": "1050"})).await.expect_status(201);
    fixture.post_document("bills", "70", json!({"date": "2026-05-02"})).await;
    for month in ["2026-02", "2026-03", "2026-04", "2026-05"] {
        assert_eq!(get_check(&fixture.books, month, "control_accounts").await["status"], "passed", "month={month}");
    }
}

#[tokio::test]
async fn control_accounts_agree_with_stock_and_unbilled_receipts() {
    let fixture = InventoryFixture::start().await;
    let (order, _) = fixture.receive_ten().await;
    fixture.post_bill(&order, "2026-04-05", json!({})).await;
    fixture.try_sell("7", json!({"date": "2026-05-10"})).await.expect_status(200);
    for month in ["2026-02", "2026-03", "2026-04", "2026-05"] {
        assert_eq!(get_check(&fixture.books, month, "control_accounts").await["status"], "passed", "month={month}");
    }
}

#[tokio::test]
async fn control_accounts_agree_before_and_after_a_reimbursement_is_paid() {
    let fixture = SpendFixture::start().await;
    let request = fixture.create_approved_request(json!({"date": "2026-05-15"})).await;
    fixture.create_approved_request(json!({"date": "2026-06-02", "amount": "45"})).await;
    let bank_account_id = fixture.books.create("/bank-accounts", json!({"name": "Payments", "currency": "USD"})).await;
    let batch = json!({"date": "2026-06-30", "bankAccountId": bank_account_id, "requestIds": [get_id(&request)]});
    fixture.books.create("/reimbursement-batches", batch).await;
    for month in ["2026-04", "2026-05", "2026-06"] {
        assert_eq!(get_check(&fixture.books, month, "control_accounts").await["status"], "passed", "month={month}");
    }
}

#[tokio::test]
async fn control_account_that_differs_shows_both_balances() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("1000", json!({})).await;
    sqlx::query("UPDATE documents SET base_balance = 900").execute(&fixture.app.pool).await.unwrap();
    let check = get_check(&fixture.books, "2026-03", "control_accounts").await;
    assert_eq!(check["records"][0]["detail"], "Ledger USD 1,000.00, subledger USD 900.00");
}

#[tokio::test]
async fn suspense_fails_only_the_months_that_end_with_a_balance() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", SUSPENSE, ACCRUED_EXPENSES, "80").await;
    books.post_amount("2026-04-05", RENT, SUSPENSE, "80").await;
    assert_eq!(list_statuses(&books, &["2026-03", "2026-04"], "suspense").await, json!(["failed", "passed"]));
}

#[tokio::test]
async fn overdrawn_bank_account_has_an_unusual_sign() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "5").await;
    let check = get_check(&books, "2026-03", "unusual_signs").await;
    assert_eq!(collect_field(&check["records"], "title"), json!(["1010 Operating account"]));
}

#[tokio::test]
async fn failed_optional_check_leaves_the_month_ready() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "5").await;
    assert_eq!(get_readiness(&books, "2026-03").await["isReady"], true);
}

#[tokio::test]
async fn score_counts_only_the_checks_that_apply() {
    let (_app, _, books) = start_books().await;
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await;
    let expected = json!({"percent": 80, "passedCount": 4, "failedCount": 1});
    assert_eq!(get_readiness(&books, "2026-03").await["health"], expected);
}

/// An invoice of EUR 1,000 at 1.10 on 1 March, with a rate of 1.15 on the 31st.
async fn start_with_foreign_invoice() -> InvoicingFixture {
    let fixture = InvoicingFixture::start().await;
    fixture.books.save_rate("2026-03-31", "EUR", "USD", "1.15").await;
    fixture.post_invoice("1000", json!({"currency": "EUR", "fxRate": "1.10"})).await;
    fixture
}

#[tokio::test]
async fn revaluation_passes_only_the_month_that_was_revalued() {
    let fixture = start_with_foreign_invoice().await;
    fixture.books.try_create("/revaluations/2026-03", json!({})).await.expect_status(201);
    let statuses = list_statuses(&fixture.books, &["2026-02", "2026-03", "2026-04"], "revaluation").await;
    assert_eq!(statuses, json!(["not_applicable", "passed", "failed"]));
}

#[tokio::test]
async fn revaluation_fails_when_an_old_rate_stands_for_the_closing_rate() {
    let fixture = InvoicingFixture::start().await;
    fixture.books.save_rate("2026-03-01", "EUR", "USD", "1.10").await;
    fixture.post_invoice("1000", json!({"currency": "EUR", "fxRate": "1.10"})).await;
    assert_eq!(list_statuses(&fixture.books, &["2026-03"], "revaluation").await, json!(["failed"]));
}

#[tokio::test]
async fn control_account_check_includes_the_revaluation() {
    let fixture = start_with_foreign_invoice().await;
    fixture.books.try_create("/revaluations/2026-03", json!({})).await.expect_status(201);
    assert_eq!(
        list_statuses(&fixture.books, &["2026-03", "2026-04"], "control_accounts").await,
        json!(["passed", "passed"])
    );
}

/// Posts 70 owed by a new entity, Northgate West, whose own books do not show it.
async fn post_one_sided_charge(organization: &TestOrganization) {
    let west_id = organization.create_entity("Northgate West", "USD").await;
    let lines = json!([{"account": "1280", "debit": "70", "counterpartyEntityId": west_id}, {"account": CAPITAL, "credit": "70"}]);
    organization.get_books().post_journal("2026-03-05", lines).await;
}

#[tokio::test]
async fn one_sided_intercompany_entry_names_its_counterparty() {
    let (_app, organization, books) = start_books().await;
    post_one_sided_charge(&organization).await;
    let check = get_check(&books, "2026-03", "intercompany").await;
    assert_eq!(collect_field(&check["records"], "title"), json!(["Northgate West"]));
}

#[tokio::test]
async fn stored_checklist_hides_a_counterparty_outside_the_members_entities() {
    let (app, organization, books) = start_books().await;
    post_one_sided_charge(&organization).await;
    books.close_month("2026-03").await;
    let accountant = books.with_client(app.add_member(&organization, "accountant").await);
    let check = get_check(&accountant, "2026-03", "intercompany").await;
    assert_eq!(collect_field(&check["records"], "title"), json!(["Another entity"]));
}

#[tokio::test]
async fn bank_account_must_be_reconciled_from_its_first_month() {
    let fixture = InvoicingFixture::start().await;
    fixture.books.post_amount("2026-03-05", BANK, CAPITAL, "50").await;
    reconcile_bank(&fixture, "2026-03-31", "50").await;
    let statuses = list_statuses(&fixture.books, &["2026-02", "2026-03", "2026-04"], "bank_accounts").await;
    assert_eq!(statuses, json!(["not_applicable", "passed", "failed"]));
}

#[tokio::test]
async fn depreciation_passes_only_the_months_that_were_run() {
    let (_app, _, books) = start_books().await;
    let asset = json!({
        "name": "Van", "cost": "1200", "inServiceDate": "2026-03-10", "lifeMonths": 12, "method": "straight",
        "paymentAccountId": books.get_account_id(BANK).await,
    });
    books.create("/fixed-assets", asset).await;
    books.create("/depreciation-runs", json!({"month": "2026-03"})).await;
    let statuses = list_statuses(&books, &["2026-02", "2026-03", "2026-04"], "depreciation").await;
    assert_eq!(statuses, json!(["not_applicable", "passed", "failed"]));
}

#[tokio::test]
async fn inventory_agrees_with_its_stock_in_every_month() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    fixture.add_opening_stock("2026-04-02", "3", "11").await;
    let statuses = list_statuses(&fixture.books, &["2026-02", "2026-03", "2026-04"], "control_accounts").await;
    assert_eq!(statuses, json!(["passed", "passed", "passed"]));
}
