use reqwest::Method;
use serde_json::{Value, json};

use super::fixture::TestBank;
use crate::{
    invoicing::fixture::InvoicingFixture,
    support::{
        books::{BANK, RENT, build_lines, collect_field},
        get_id,
    },
};

/// Posts a payment from the bank for each date and amount.
async fn import_payments(bank: &TestBank, payments: &[(&str, u32)]) {
    let rows = payments.iter().enumerate().map(|(index, (date, amount))| {
        format!("{index},{date},{RENT},{amount},Rent\n{index},{date},{BANK},-{amount},Rent\n")
    });
    let file = format!("entry,date,account,amount,memo\n{}", rows.collect::<String>());
    let path = format!("/imports/journals?entity={}", bank.books.entity_id);
    bank.books.client.send(Method::POST, &path, file.into()).await.expect_status(200);
}

async fn list_candidates(bank: &TestBank, line: &Value, search: &str) -> Value {
    let path = format!("/bank-lines/{}/candidates?search={search}", get_id(line));
    bank.books.client.get(&path).await.expect_status(200)["items"].take()
}

#[tokio::test]
async fn an_old_entry_of_the_same_amount_is_suggested() {
    let (_app, bank) = TestBank::start().await;
    import_payments(&bank, &[("2026-01-05", 75)]).await;
    let line = bank.import_line("2026-06-10,-75,CHECK").await;
    assert_eq!(line["suggestions"][0]["records"][0]["date"], "2026-01-05");
}

#[tokio::test]
async fn an_old_entry_of_the_same_amount_precedes_a_full_result_of_near_ones() {
    let (_app, bank) = TestBank::start().await;
    import_payments(&bank, &[&[("2026-06-10", 1); 100][..], &[("2026-01-05", 75)]].concat()).await;
    let line = bank.import_line("2026-06-10,-75,CHECK").await;
    assert_eq!(list_candidates(&bank, &line, "").await[0]["date"], "2026-01-05");
}

#[tokio::test]
async fn candidates_are_ordered_by_distance_in_time() {
    let (_app, bank) = TestBank::start().await;
    import_payments(&bank, &[("2026-01-05", 1), ("2026-06-09", 2), ("2026-06-25", 3)]).await;
    let line = bank.import_line("2026-06-10,-75,CHECK").await;
    assert_eq!(collect_field(&list_candidates(&bank, &line, "").await, "amount"), json!(["-2.00", "-3.00", "-1.00"]));
}

#[tokio::test]
async fn a_search_finds_an_entry_of_an_earlier_year() {
    let (_app, bank) = TestBank::start().await;
    import_payments(&bank, &[("2024-01-05", 1)]).await;
    let line = bank.import_line("2026-06-10,-75,CHECK").await;
    assert_eq!(collect_field(&list_candidates(&bank, &line, "rent").await, "date"), json!(["2024-01-05"]));
}

/// Pays a bill of Kestrel Properties on 10 April 2026, and imports a line that is dated `line_date`.
async fn start_with_paid_bill(line_date: &str) -> (InvoicingFixture, TestBank, Value, Value) {
    let fixture = InvoicingFixture::start().await;
    let bank = TestBank { books: fixture.books.clone(), id: fixture.bank_account_id.clone() };
    let bill = fixture.post_document("bills", "300", json!({"reference": "Réf-7781"})).await;
    fixture.pay_document(&bill, "300", json!({})).await.expect_status(201);
    let line = bank.import_line(&format!("{line_date},-75,CHECK")).await;
    (fixture, bank, bill, line)
}

async fn list_found_amounts(bank: &TestBank, line: &Value, search: &str) -> Value {
    collect_field(&list_candidates(bank, line, search).await, "amount")
}

#[tokio::test]
async fn a_search_finds_a_much_later_payment_by_each_of_its_texts() {
    let (_fixture, bank, _, line) = start_with_paid_bill("2026-01-05").await;
    for search in ["kestrel+prop", "Réf-7781", "300.00", "JE-0002", "JE-0"] {
        assert_eq!(list_found_amounts(&bank, &line, search).await, json!(["-300.00"]), "search={search}");
    }
}

#[tokio::test]
async fn a_search_ignores_the_accents_of_an_old_memo() {
    let (_app, bank) = TestBank::start().await;
    let mut entry = bank.books.build_journal("2024-01-05", build_lines(RENT, BANK, "40")).await;
    (entry["memo"], entry["post"]) = (json!("Café Müller"), json!(true));
    bank.books.client.post("/journals", entry).await.expect_status(201);
    let line = bank.import_line("2026-06-10,-75,CHECK").await;
    assert_eq!(list_found_amounts(&bank, &line, "muller").await, json!(["-40.00"]));
}

#[tokio::test]
async fn a_search_with_a_full_near_result_starts_with_an_old_entry_of_the_same_amount() {
    let (_app, bank) = TestBank::start().await;
    import_payments(&bank, &[&[("2026-06-10", 1); 100][..], &[("2024-01-05", 75)]].concat()).await;
    let line = bank.import_line("2026-06-10,-75,CHECK").await;
    assert_eq!(list_candidates(&bank, &line, "rent").await[0]["date"], "2024-01-05");
}

#[tokio::test]
async fn a_listed_candidate_follows_its_renamed_party() {
    let (fixture, bank, _, line) = start_with_paid_bill("2026-04-12").await;
    assert_eq!(list_candidates(&bank, &line, "").await[0]["name"], "Kestrel Properties");
    let changes = json!({"version": 1, "name": "Merlin Estates"});
    bank.books.client.patch(&format!("/parties/{}", fixture.vendor_id), changes).await.expect_status(200);
    assert_eq!(list_candidates(&bank, &line, "").await[0]["name"], "Merlin Estates");
}

#[tokio::test]
async fn a_listed_candidate_follows_the_edited_reference_of_its_bill() {
    let (fixture, bank, bill, line) = start_with_paid_bill("2026-04-12").await;
    assert_eq!(list_found_amounts(&bank, &line, "KP-9902").await, json!([]));
    let changes = json!({"version": fixture.reload_document(&bill).await["version"], "reference": "KP-9902"});
    let body = fixture.build_document("bills", "300", changes).await;
    bank.books.client.patch(&format!("/bills/{}", get_id(&bill)), body).await.expect_status(200);
    assert_eq!(list_found_amounts(&bank, &line, "KP-9902").await, json!(["-300.00"]));
}

#[tokio::test]
async fn a_listed_candidate_is_left_out_once_its_entry_is_void() {
    let (_app, bank) = TestBank::start().await;
    let entry = bank.books.post_amount("2026-06-09", RENT, BANK, "40").await;
    let line = bank.import_line("2026-06-10,-75,CHECK").await;
    assert_eq!(list_found_amounts(&bank, &line, "").await, json!(["-40.00"]));
    bank.books.client.post(&format!("/journals/{}/void", get_id(&entry)), json!({})).await.expect_status(200);
    assert_eq!(list_found_amounts(&bank, &line, "").await, json!([]));
}
