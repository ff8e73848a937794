use serde_json::{Value, json};

use super::fixture::TestBank;
use crate::support::{
    TestApp, TestResponse,
    books::{BANK, CAPITAL, RENT},
    get_id,
};

/// Capital of 1,000 that is matched with the statement, and its entry.
async fn start_with_deposit() -> (TestApp, TestBank, Value) {
    let (app, bank) = TestBank::start().await;
    let entry = bank.books.post_amount("2026-03-02", BANK, CAPITAL, "1000").await;
    bank.accept_suggestion(&bank.import_line("2026-03-02,1000,Deposit").await).await.expect_status(200);
    (app, bank, entry)
}

async fn void_entry(bank: &TestBank, entry: &Value) -> TestResponse {
    bank.books.client.post(&format!("/journals/{}/void", get_id(entry)), json!({})).await
}

async fn undo_reconciliation(bank: &TestBank, reconciliation: &Value) -> TestResponse {
    bank.act_on_reconciliation(reconciliation, "undo", json!({"reason": "Wrong statement"})).await
}

async fn get_report_totals(bank: &TestBank, reconciliation: &Value) -> Value {
    let path = format!("/reconciliations/{}/report", get_id(reconciliation));
    bank.books.client.get(&path).await.expect_status(200)["totals"].take()
}

#[tokio::test]
async fn finish_rejects_a_difference() {
    let (_app, bank, _) = start_with_deposit().await;
    let reconciliation = bank.start_reconciliation("2026-03-31", "995").await;
    assert_eq!(reconciliation["difference"], "-5.00");
    bank.act_on_reconciliation(&reconciliation, "finish", json!({}))
        .await
        .expect_error(409, "reconciliation_unbalanced");
}

#[tokio::test]
async fn uncleared_check_is_an_outstanding_item() {
    let (_app, bank, _) = start_with_deposit().await;
    bank.books.post_amount("2026-03-30", RENT, BANK, "100").await;
    let totals = get_report_totals(&bank, &bank.reconcile("2026-03-31", "1000").await).await;
    assert_eq!(
        totals,
        json!({"statementBalance": "1000.00", "outstandingPayments": "-100.00", "ledgerBalance": "900.00"})
    );
}

#[tokio::test]
async fn report_keeps_an_item_that_clears_in_the_next_period() {
    let (_app, bank, _) = start_with_deposit().await;
    bank.books.post_amount("2026-03-30", RENT, BANK, "100").await;
    bank.accept_suggestion(&bank.import_line("2026-04-02,-100,Check").await).await.expect_status(200);
    let march = bank.reconcile("2026-03-31", "1000").await;
    bank.reconcile("2026-04-30", "900").await;
    assert_eq!(get_report_totals(&bank, &march).await["outstandingPayments"], "-100.00");
}

#[tokio::test]
async fn match_across_the_statement_date_clears_only_its_earlier_lines() {
    let (_app, bank, _) = start_with_deposit().await;
    bank.books.post_amount("2026-03-30", RENT, BANK, "300").await;
    let lines = bank.import_rows(&["2026-03-31,-80,Ana", "2026-04-01,-220,Ben"]).await;
    bank.accept_suggestion(&lines[1]).await.expect_status(200);
    let totals = get_report_totals(&bank, &bank.reconcile("2026-03-31", "920").await).await;
    let expected = json!({"statementBalance": "920.00", "outstandingPayments": "-300.00", "settledLater": "80.00", "ledgerBalance": "700.00"});
    assert_eq!(totals, expected);
}

#[tokio::test]
async fn lines_cleared_by_hand_count_toward_the_statement() {
    let (_app, bank) = TestBank::start().await;
    bank.books.post_amount("2026-02-02", BANK, CAPITAL, "1000").await;
    bank.books.post_amount("2026-03-30", RENT, BANK, "100").await;
    let reconciliation = bank.start_reconciliation("2026-03-31", "1000").await;
    let change = json!({"isCleared": true, "through": "2026-02-28"});
    assert_eq!(
        bank.act_on_reconciliation(&reconciliation, "clear", change).await.expect_status(200)["difference"],
        "0.00"
    );
}

#[tokio::test]
async fn line_cleared_by_hand_counts_once_after_it_is_matched() {
    let (_app, bank) = TestBank::start().await;
    bank.books.post_amount("2026-03-02", BANK, CAPITAL, "1000").await;
    let reconciliation = bank.start_reconciliation("2026-03-31", "1000").await;
    let change = json!({"isCleared": true, "through": "2026-03-31"});
    bank.act_on_reconciliation(&reconciliation, "clear", change).await.expect_status(200);
    bank.accept_suggestion(&bank.import_line("2026-03-02,1000,Deposit").await).await.expect_status(200);
    assert_eq!(bank.get("/reconciliations").await["items"][0]["clearedAmount"], "1000.00");
}

#[tokio::test]
async fn finished_reconciliation_refuses_the_void_of_its_entry() {
    let (_app, bank, entry) = start_with_deposit().await;
    bank.reconcile("2026-03-31", "1000").await;
    void_entry(&bank, &entry).await.expect_error(409, "entry_in_use");
}

#[tokio::test]
async fn finished_reconciliation_refuses_to_unmatch() {
    let (_app, bank, _) = start_with_deposit().await;
    bank.reconcile("2026-03-31", "1000").await;
    bank.act_on_line(&bank.list_lines().await[0], "unmatch", json!({})).await.expect_error(409, "line_reconciled");
}

#[tokio::test]
async fn undo_allows_the_void_again() {
    let (_app, bank, entry) = start_with_deposit().await;
    undo_reconciliation(&bank, &bank.reconcile("2026-03-31", "1000").await).await.expect_status(200);
    void_entry(&bank, &entry).await.expect_status(200);
}

#[tokio::test]
async fn undo_rejects_an_earlier_reconciliation() {
    let (_app, bank, _) = start_with_deposit().await;
    let march = bank.reconcile("2026-03-31", "1000").await;
    bank.reconcile("2026-04-30", "1000").await;
    undo_reconciliation(&bank, &march).await.expect_error(409, "invalid_status");
}

#[tokio::test]
async fn start_rejects_a_date_that_is_already_reconciled() {
    let (_app, bank, _) = start_with_deposit().await;
    bank.reconcile("2026-03-31", "1000").await;
    bank.try_start("2026-03-15", "1000").await.expect_field_error("periodEnd");
}

#[tokio::test]
async fn start_rejects_a_second_open_reconciliation() {
    let (_app, bank) = TestBank::start().await;
    bank.start_reconciliation("2026-03-31", "0").await;
    bank.try_start("2026-04-30", "0").await.expect_error(409, "reconciliation_in_progress");
}
