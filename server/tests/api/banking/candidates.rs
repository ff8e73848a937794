use reqwest::Method;
use serde_json::{Value, json};

use super::fixture::TestBank;
use crate::support::{
    books::{BANK, RENT, collect_field},
    get_id,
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
