use serde_json::{Value, json};

use super::get_for_entity;
use crate::{
    invoicing::fixture::InvoicingFixture,
    spend::fixture::{CARD, SpendFixture},
    support::books::BANK,
};

async fn create_contractor(fixture: &InvoicingFixture) -> String {
    let party = json!({"kind": "contractor", "name": "Dana Ortiz", "is1099": true, "taxId": "000-12-3456"});
    fixture.books.create("/parties", party).await
}

async fn pay_contractor(fixture: &InvoicingFixture, party_id: &str, date: &str, amount: &str, method: &str) -> Value {
    let bill = fixture.post_document("bills", amount, json!({"partyId": party_id, "date": "2025-01-10"})).await;
    fixture.pay_document(&bill, amount, json!({"date": date, "method": method})).await.expect_status(201)
}

async fn get_readiness(fixture: &InvoicingFixture, year: i32) -> Value {
    get_for_entity(fixture, &format!("/1099/readiness?year={year}&")).await
}

#[tokio::test]
async fn card_payments_do_not_count_and_the_threshold_follows_the_year() {
    let fixture = InvoicingFixture::start().await;
    let party_id = create_contractor(&fixture).await;
    for date in ["2025-12-31", "2026-01-01"] {
        pay_contractor(&fixture, &party_id, date, "1500", "bank_transfer").await;
        pay_contractor(&fixture, &party_id, date, "900", "card").await;
    }

    for (year, is_reportable) in [(2025, true), (2026, false)] {
        let payee = &get_readiness(&fixture, year).await["payees"][0];
        let actual = json!([payee["amount"], payee["excludedAmount"], payee["isReportable"]]);
        assert_eq!(actual, json!(["1500.00", "900.00", is_reportable]), "year={year}");
    }
}

#[tokio::test]
async fn exactly_the_threshold_is_reportable() {
    let fixture = InvoicingFixture::start().await;
    pay_contractor(&fixture, &create_contractor(&fixture).await, "2026-04-10", "2000.00", "check").await;

    assert_eq!(get_readiness(&fixture, 2026).await["payees"][0]["isReportable"], true);
}

#[tokio::test]
async fn a_void_payment_does_not_count() {
    let fixture = InvoicingFixture::start().await;
    let payment = pay_contractor(&fixture, &create_contractor(&fixture).await, "2026-04-10", "2500", "check").await;
    fixture.void_payment(&payment).await.expect_status(200);

    assert_eq!(get_readiness(&fixture, 2026).await["payees"][0]["amount"], "0.00");
}

#[tokio::test]
async fn a_later_year_is_unconfirmed_until_its_threshold_is_set() {
    let fixture = InvoicingFixture::start().await;
    let before = get_readiness(&fixture, 2027).await;

    fixture.books.client.post("/1099/thresholds", json!({"year": 2027, "amount": "2100"})).await.expect_status(200);

    assert_eq!(before["threshold"], json!({"year": 2027, "amount": "2000.00", "isConfirmed": false}));
    let after = get_readiness(&fixture, 2027).await;
    assert_eq!(after["threshold"], json!({"year": 2027, "amount": "2100.00", "isConfirmed": true}));
}

#[tokio::test]
async fn the_filing_has_the_full_tax_id_and_names_what_is_missing() {
    let fixture = InvoicingFixture::start().await;
    pay_contractor(&fixture, &create_contractor(&fixture).await, "2026-04-10", "2500", "check").await;

    let text = String::from_utf8(fixture.books.client.get("/1099/filing?format=csv").await.bytes).unwrap();

    assert!(text.contains("Dana Ortiz,000-12-3456,,") && text.contains(",2500.00,Address"), "text={text}");
}

#[tokio::test]
async fn the_filing_is_never_answered_as_unaudited_json() {
    let fixture = InvoicingFixture::start().await;
    fixture.books.client.get("/1099/filing").await.expect_field_error("format");
}

#[tokio::test]
async fn an_expense_counts_only_when_it_was_paid_from_a_bank_account() {
    let fixture = SpendFixture::start().await;
    let party = json!({"kind": "contractor", "name": "Dana Ortiz", "is1099": true});
    let vendor_id = fixture.books.create("/parties", party).await;
    for (account_code, amount) in [(BANK, "300"), (CARD, "45")] {
        let account_id = fixture.books.get_account_id(account_code).await;
        let expense =
            json!({"type": "expense", "amount": amount, "vendorId": vendor_id, "paymentAccountId": account_id});
        fixture.create_approved_request(expense).await;
    }

    let payee = &fixture.admin.get("/1099/readiness").await.expect_status(200)["payees"][0];

    assert_eq!([&payee["amount"], &payee["excludedAmount"]], ["300.00", "45.00"]);
}
