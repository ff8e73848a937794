use serde_json::json;

use super::fixture::TestBank;
use crate::support::books::{BANK, CAPITAL, RECEIVABLE, RENT, SALES};

const REALIZED_FX: &str = "7110";

async fn create_rule(bank: &TestBank, direction: &str) {
    let account_id = bank.books.get_account_id(RENT).await;
    bank.books
        .create("/bank-rules", json!({"phrase": "kestrel", "direction": direction, "accountId": account_id}))
        .await;
}

#[tokio::test]
async fn split_can_deduct_a_fee_from_a_deposit() {
    let (_app, bank) = TestBank::start().await;
    let line = bank.import_line("2026-03-02,97,Payout").await;
    bank.categorize(&line, &[(SALES, "100"), (RENT, "-3")]).await.expect_status(200);
    assert_eq!([bank.books.get_balance(SALES).await, bank.books.get_balance(RENT).await], ["-100.00", "3.00"]);
}

#[tokio::test]
async fn split_must_add_up_to_the_line() {
    let (_app, bank) = TestBank::start().await;
    let response = bank.categorize(&bank.import_line("2026-03-02,-50,Rent").await, &[(RENT, "49")]).await;
    assert_eq!(response.expect_field_error("lines"), "The amounts must add up to USD 50.00.");
}

#[tokio::test]
async fn categorize_rejects_a_control_account() {
    let (_app, bank) = TestBank::start().await;
    let response = bank.categorize(&bank.import_line("2026-03-02,50,Sale").await, &[(RECEIVABLE, "50")]).await;
    response.expect_field_error("lines.0.accountId");
}

#[tokio::test]
async fn categorize_posts_only_the_difference_to_a_posted_entry() {
    let (_app, bank) = TestBank::start().await;
    let entry = bank.books.post_amount("2026-03-02", RENT, BANK, "108").await;
    let line = bank.import_line("2026-03-03,-109.62,Hotel").await;
    let lines = json!([{"accountId": bank.books.get_account_id(RENT).await, "amount": "1.62"}]);
    let body = json!({"lines": lines, "journalLineIds": [entry["lines"][1]["id"]]});
    bank.act_on_line(&line, "categorize", body).await.expect_status(200);
    assert_eq!(bank.books.get_balance(BANK).await, "-109.62");
}

#[tokio::test]
async fn line_of_a_closed_month_posts_on_the_first_open_day() {
    let (_app, bank) = TestBank::start().await;
    bank.books.close_month("2026-03").await;
    let line =
        bank.categorize(&bank.import_line("2026-03-02,-50,Rent").await, &[(RENT, "50")]).await.expect_status(200);
    assert_eq!(line["matchedLines"][0]["date"], "2026-04-01");
}

#[tokio::test]
async fn foreign_line_leaves_the_account_at_its_average_cost() {
    let (_app, usd) = TestBank::start().await;
    let bank = TestBank::create_in(&usd.books, "EUR").await;
    let steps = [
        ("2026-03-02", "1.10", "1000", CAPITAL),
        ("2026-03-03", "1.20", "1000", CAPITAL),
        ("2026-03-04", "1.18", "-500", RENT),
    ];
    for (date, rate, amount, code) in steps {
        bank.books.save_rate(date, "EUR", "USD", rate).await;
        let line = bank.import_line(&format!("{date},{amount},Line")).await;
        bank.categorize(&line, &[(code, amount.trim_start_matches('-'))]).await.expect_status(200);
    }
    assert_eq!([bank.books.get_balance(RENT).await, bank.books.get_balance(REALIZED_FX).await], ["590.00", "-15.00"]);
}

#[tokio::test]
async fn transfer_across_currencies_matches_on_the_other_account() {
    let (_app, usd) = TestBank::start().await;
    let eur = TestBank::create_in(&usd.books, "EUR").await;
    let line = usd.import_line("2026-03-02,-1100,To euro account").await;
    usd.act_on_line(&line, "transfer", json!({"bankAccountId": eur.id, "amount": "1000"})).await.expect_status(200);
    eur.import_line("2026-03-03,1000,Incoming").await;
    assert_eq!(eur.accept_all().await["matchedCount"], 1);
}

#[tokio::test]
async fn accepted_rule_categorizes_the_line() {
    let (_app, bank) = TestBank::start().await;
    create_rule(&bank, "out").await;
    bank.import_line("2026-03-02,-2400,DD KESTREL-PROPERTIES 0326").await;
    bank.accept_all().await;
    assert_eq!(bank.books.get_balance(RENT).await, "2400.00");
}

#[tokio::test]
async fn rule_ignores_the_other_direction() {
    let (_app, bank) = TestBank::start().await;
    create_rule(&bank, "out").await;
    assert_eq!(bank.import_line("2026-03-02,2400,Kestrel refund").await["suggestions"], json!([]));
}

#[tokio::test]
async fn posted_entry_wins_over_a_rule() {
    let (_app, bank) = TestBank::start().await;
    create_rule(&bank, "any").await;
    bank.books.post_amount("2026-03-01", RENT, BANK, "2400").await;
    bank.import_line("2026-03-02,-2400,Kestrel").await;
    bank.accept_all().await;
    assert_eq!(bank.books.get_balance(RENT).await, "2400.00");
}

#[tokio::test]
async fn rule_is_ambiguous_while_an_older_entry_has_the_amount() {
    let (_app, bank) = TestBank::start().await;
    create_rule(&bank, "out").await;
    bank.books.post_amount("2026-03-01", RENT, BANK, "2400").await;
    bank.import_line("2026-03-15,-2400,Kestrel").await;
    assert_eq!(bank.accept_all().await["matchedCount"], 0);
}

#[tokio::test]
async fn entry_of_a_categorized_line_can_be_voided() {
    let (_app, bank) = TestBank::start().await;
    let line =
        bank.categorize(&bank.import_line("2026-03-02,-50,Rent").await, &[(RENT, "50")]).await.expect_status(200);
    let path = format!("/journals/{}/void", line["matchedLines"][0]["entryId"].as_str().unwrap());
    bank.books.client.post(&path, json!({})).await.expect_status(200);
    assert_eq!(bank.list_lines().await[0]["status"], "unmatched");
}

#[tokio::test]
async fn split_above_the_second_person_threshold_is_refused() {
    let (_app, bank) = TestBank::start().await;
    let rule = json!({"version": 1, "secondPersonThreshold": "1000"});
    bank.books.client.patch(&format!("/posting-rules/{}", bank.books.entity_id), rule).await.expect_status(200);
    let line = bank.import_line("2026-03-02,0.01,Cent").await;
    bank.categorize(&line, &[(SALES, "5000.01"), (RENT, "-5000")]).await.expect_error(409, "second_person_required");
}
