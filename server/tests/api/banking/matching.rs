use serde_json::{Value, json};

use super::fixture::TestBank;
use crate::{
    invoicing::fixture::InvoicingFixture,
    spend::fixture::{CARD, SpendFixture, decide_request},
    support::{
        books::{BANK, RENT, SALES},
        get_id,
    },
};

async fn start_with_invoicing() -> (InvoicingFixture, TestBank) {
    let fixture = InvoicingFixture::start().await;
    let bank = TestBank { books: fixture.books.clone(), id: fixture.bank_account_id.clone() };
    (fixture, bank)
}

async fn list_statuses(bank: &TestBank) -> Vec<Value> {
    bank.list_lines().await.iter().map(|line| line["status"].clone()).collect()
}

#[tokio::test]
async fn accept_all_leaves_ambiguous_lines_unmatched() {
    let (_app, bank) = TestBank::start().await;
    for (date, amount) in [("2026-03-02", "40"), ("2026-03-03", "40"), ("2026-03-04", "75")] {
        bank.books.post_amount(date, RENT, BANK, amount).await;
    }
    bank.import_rows(&["2026-03-03,-40,POS", "2026-03-05,-75,POS"]).await;
    bank.accept_all().await;
    assert_eq!(list_statuses(&bank).await, ["unmatched", "matched"]);
}

#[tokio::test]
async fn accept_all_records_the_payment_of_a_named_invoice() {
    let (fixture, bank) = start_with_invoicing().await;
    let invoice = fixture.post_invoice("500", json!({})).await;
    bank.import_line(&format!("2026-03-20,500,ACH {}", invoice["number"].as_str().unwrap())).await;
    bank.accept_all().await;
    assert_eq!(fixture.reload_document(&invoice).await["status"], "paid");
}

#[tokio::test]
async fn one_line_pays_several_bills_of_a_vendor() {
    let (fixture, bank) = start_with_invoicing().await;
    fixture.post_document("bills", "300", json!({})).await;
    let bill = fixture.post_document("bills", "120", json!({})).await;
    bank.accept_suggestion(&bank.import_line("2026-03-20,-420,KESTREL PROP").await).await.expect_status(200);
    assert_eq!(fixture.reload_document(&bill).await["status"], "paid");
}

#[tokio::test]
async fn foreign_invoice_is_paid_with_what_reached_the_bank() {
    let (fixture, bank) = start_with_invoicing().await;
    let invoice = fixture.post_invoice("1000", json!({"currency": "EUR", "fxRate": "1.10"})).await;
    let line = bank.import_line("2026-03-20,1105,Wire").await;
    let body = json!({"kind": "document", "recordIds": [invoice["id"]], "fee": "15"});
    bank.act_on_line(&line, "match", body).await.expect_status(200);
    assert_eq!(bank.books.get_balance("7110").await, "-20.00");
}

#[tokio::test]
async fn incoming_line_cannot_pay_a_bill() {
    let (fixture, bank) = start_with_invoicing().await;
    let bill = fixture.post_document("bills", "300", json!({})).await;
    let line = bank.import_line("2026-03-20,300,Kestrel").await;
    bank.act_on_line(&line, "match", json!({"kind": "document", "recordIds": [bill["id"]]}))
        .await
        .expect_field_error("recordIds");
}

#[tokio::test]
async fn several_lines_match_one_entry() {
    let (_app, bank) = TestBank::start().await;
    bank.books.post_amount("2026-03-02", RENT, BANK, "300").await;
    let lines = bank.import_rows(&["2026-03-02,-80,Ana", "2026-03-03,-220,Ben"]).await;
    bank.accept_suggestion(&lines[0]).await.expect_status(200);
    assert_eq!(list_statuses(&bank).await, ["matched", "matched"]);
}

#[tokio::test]
async fn match_rejects_sides_of_different_totals() {
    let (_app, bank) = TestBank::start().await;
    let entry = bank.books.post_amount("2026-03-02", BANK, SALES, "40").await;
    let line = bank.import_line("2026-03-02,45,Sale").await;
    let body = json!({"kind": "ledger", "recordIds": [entry["lines"][0]["id"]]});
    bank.act_on_line(&line, "match", body).await.expect_error(409, "match_unbalanced");
}

#[tokio::test]
async fn match_rejects_a_journal_line_that_is_already_matched() {
    let (_app, bank) = TestBank::start().await;
    bank.books.post_amount("2026-03-02", BANK, SALES, "40").await;
    let lines = bank.import_rows(&["2026-03-02,40,Sale", "2026-03-02,40,Sale"]).await;
    bank.accept_suggestion(&lines[0]).await.expect_status(200);
    bank.accept_suggestion(&lines[1]).await.expect_error(409, "already_matched");
}

#[tokio::test]
async fn voiding_a_matched_entry_unmatches_its_line() {
    let (_app, bank) = TestBank::start().await;
    let entry = bank.books.post_amount("2026-03-02", BANK, SALES, "40").await;
    bank.accept_suggestion(&bank.import_line("2026-03-02,40,Sale").await).await.expect_status(200);
    bank.books.client.post(&format!("/journals/{}/void", get_id(&entry)), json!({})).await.expect_status(200);
    let line = &bank.list_lines().await[0];
    assert_eq!((&line["status"], &line["suggestions"]), (&json!("unmatched"), &json!([])));
}

#[tokio::test]
async fn line_pays_an_approved_reimbursement() {
    let fixture = SpendFixture::start().await;
    let bank = TestBank::create_on(&fixture.books, BANK).await;
    let request = fixture.create_approved_request(json!({})).await;
    bank.accept_suggestion(&bank.import_line("2026-06-20,-300,Transfer").await).await.expect_status(200);
    assert_eq!(fixture.admin.get(&format!("/spend/{}", get_id(&request))).await.body["status"], "paid");
}

#[tokio::test]
async fn line_of_a_pending_expense_posts_only_through_its_approval() {
    let fixture = SpendFixture::start().await;
    let card = TestBank::create_on(&fixture.books, CARD).await;
    let fields = json!({"type": "expense", "paymentAccountId": fixture.books.get_account_id(CARD).await});
    let request = fixture.submit_request(fields).await;
    card.accept_suggestion(&card.import_line("2026-06-16,-300,RAIL").await).await.expect_status(200);
    assert_eq!(fixture.books.get_balance(CARD).await, "0.00");

    decide_request(&fixture.admin, &request, "approve").await.expect_status(200);
    assert_eq!(list_statuses(&card).await, ["matched"]);
}

#[tokio::test]
async fn excluded_line_does_not_count_as_unmatched() {
    let (_app, bank) = TestBank::start().await;
    bank.act_on_line(&bank.import_line("2026-03-02,40,Sale").await, "exclude", json!({})).await.expect_status(200);
    assert_eq!(bank.get("").await["unmatchedCount"], 0);
}
