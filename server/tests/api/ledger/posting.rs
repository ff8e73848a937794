use serde_json::{Value, json};

use super::start_books;
use crate::support::{books::*, get_id};

fn build_unequal_lines(debit: &str, credit: &str) -> Value {
    json!([{"account": RENT, "debit": debit}, {"account": BANK, "credit": credit}])
}

fn build_euro_lines(amount: &str) -> Value {
    json!([{"account": RENT, "debit": amount, "currency": "EUR"}, {"account": BANK, "credit": amount, "currency": "EUR"}])
}

#[tokio::test]
async fn post_accepts_tenths_that_sum_exactly() {
    let (_app, _, books) = start_books().await;
    let lines = json!([{"account": RENT, "debit": "0.10"}, {"account": RENT, "debit": "0.20"}, {"account": BANK, "credit": "0.30"}]);
    let entry = books.post_journal("2026-03-05", lines).await;
    assert_eq!(collect_field(&entry["lines"], "baseAmount"), json!(["0.10", "0.20", "0.30"]));
}

#[tokio::test]
async fn post_rejects_an_unbalanced_entry() {
    let (_app, _, books) = start_books().await;
    let response = books.try_post_journal("2026-03-05", build_unequal_lines("100", "90")).await;
    assert_eq!(
        response.expect_error(409, "entry_unbalanced")["message"],
        "Out of balance by 10.00. Debits must equal credits."
    );
}

#[tokio::test]
async fn post_sends_a_one_cent_difference_to_the_rounding_account() {
    let (_app, _, books) = start_books().await;
    let entry = books.post_journal("2026-03-05", build_unequal_lines("100.00", "99.99")).await;
    assert_eq!(
        (&entry["lines"][2]["account"]["name"], &entry["lines"][2]["credit"]),
        (&json!("Rounding"), &json!("0.01"))
    );
}

#[tokio::test]
async fn post_rejects_a_control_account() {
    let (_app, _, books) = start_books().await;
    let response = books.try_post_journal("2026-03-05", build_lines(RECEIVABLE, SALES, "100")).await;
    assert!(response.expect_field_error("lines.0.accountId").contains("control account"));
}

#[tokio::test]
async fn post_rejects_more_decimals_than_the_currency_has() {
    let (_app, _, books) = start_books().await;
    books.try_post_journal("2026-03-05", build_lines(RENT, BANK, "1.005")).await.expect_field_error("lines.0.debit");
}

#[tokio::test]
async fn post_rejects_a_line_with_both_sides() {
    let (_app, _, books) = start_books().await;
    let lines = json!([{"account": RENT, "debit": "5", "credit": "5"}]);
    books.try_post_journal("2026-03-05", lines).await.expect_field_error("lines.0.debit");
}

#[tokio::test]
async fn post_rejects_more_than_a_thousand_lines() {
    let (_app, _, books) = start_books().await;
    let line = json!({"accountId": books.get_account_id(RENT).await, "debit": "1"});
    books.try_post_journal("2026-03-05", json!(vec![line; 1001])).await.expect_field_error("lines");
}

#[tokio::test]
async fn post_rejects_a_base_amount_past_the_limit() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "EUR", "USD", "99999999").await;
    books.try_post_journal("2026-03-05", build_euro_lines("9999999999999")).await.expect_field_error("lines.0.debit");
}

#[tokio::test]
async fn post_rejects_an_account_of_another_entity() {
    let (_app, organization, books) = start_books().await;
    let other_books = organization.create_books("GmbH", "EUR").await;
    let lines =
        json!([{"accountId": other_books.get_account_id(RENT).await, "debit": "5"}, {"account": BANK, "credit": "5"}]);
    books.try_post_journal("2026-03-05", lines).await.expect_field_error("lines.0.accountId");
}

#[tokio::test]
async fn post_rejects_a_job_of_another_organization() {
    let (app, _, books) = start_books().await;
    let other_books = app.create_organization("other@example.com").await.get_books();
    let mut lines = build_lines(RENT, BANK, "5");
    lines[0]["jobId"] = json!(other_books.create("/jobs", json!({"name": "Lakeside"})).await);
    books.try_post_journal("2026-03-05", lines).await.expect_field_error("lines.0.jobId");
}

#[tokio::test]
async fn post_rejects_a_vendor_as_customer() {
    let (_app, _, books) = start_books().await;
    let mut lines = build_lines(RENT, BANK, "5");
    lines[0]["customerId"] = json!(books.create("/parties", json!({"kind": "vendor", "name": "Acme"})).await);
    books.try_post_journal("2026-03-05", lines).await.expect_field_error("lines.0.customerId");
}

#[tokio::test]
async fn post_gives_a_line_the_customer_of_its_job() {
    let (_app, _, books) = start_books().await;
    let customer_id = books.create("/parties", json!({"kind": "customer", "name": "Acme"})).await;
    let mut lines = build_lines(RENT, BANK, "5");
    lines[0]["jobId"] = json!(books.create("/jobs", json!({"name": "Lakeside", "customerId": customer_id})).await);
    assert_eq!(books.post_journal("2026-03-05", lines).await["lines"][0]["customer"]["name"], "Acme");
}

#[tokio::test]
async fn post_rejects_a_line_without_the_required_dimension() {
    let (_app, _, books) = start_books().await;
    books
        .create(
            "/accounts",
            json!({"code": "6999", "name": "Site costs", "type": "expense", "requiredDimension": "job"}),
        )
        .await;
    books.try_post_journal("2026-03-05", build_lines("6999", BANK, "5")).await.expect_field_error("lines.0.jobId");
}

#[tokio::test]
async fn post_flags_the_rate_of_a_prior_date() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-02", "EUR", "USD", "1.10").await;
    let line = &books.post_journal("2026-03-05", build_euro_lines("100")).await["lines"][0];
    assert_eq!(
        json!([line["baseAmount"], line["fxRateDate"], line["isPriorRate"]]),
        json!(["110.00", "2026-03-02", true])
    );
}

#[tokio::test]
async fn post_rejects_a_currency_without_a_rate() {
    let (_app, _, books) = start_books().await;
    books.try_post_journal("2026-03-05", build_euro_lines("100")).await.expect_error(422, "rate_missing");
}

#[tokio::test]
async fn post_converts_at_the_unrounded_inverse_rate() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "USD", "JPY", "151.37").await;
    let lines = json!([{"account": RENT, "debit": "151370000000", "currency": "JPY"}, {"account": BANK, "credit": "1000000000"}]);
    assert_eq!(books.post_journal("2026-03-05", lines).await["lines"][0]["baseAmount"], "1000000000.00");
}

#[tokio::test]
async fn concurrent_postings_get_gapless_numbers() {
    let (_app, _, books) = start_books().await;
    books.try_post_journal("2026-03-05", build_unequal_lines("100", "90")).await.expect_status(409);
    let entries =
        futures_util::future::join_all((0..6).map(|_| books.post_amount("2026-03-05", RENT, BANK, "5"))).await;
    let mut numbers: Vec<i64> = entries.iter().map(|entry| entry["number"].as_i64().unwrap()).collect();
    numbers.sort();
    assert_eq!(numbers, [1, 2, 3, 4, 5, 6]);
}

#[tokio::test]
async fn concurrent_posts_of_one_draft_post_it_once() {
    let (_app, _, books) = start_books().await;
    let path =
        format!("/journals/{}/post", get_id(&books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await));
    let (first, second) = tokio::join!(books.client.post(&path, json!({})), books.client.post(&path, json!({})));
    assert_eq!((first.status.min(second.status), first.status.max(second.status)), (200, 409));
    assert_eq!(books.get_balance(RENT).await, "5.00");
}

#[tokio::test]
async fn viewer_cannot_post() {
    let (app, organization, books) = start_books().await;
    let viewer = books.with_client(app.add_member(&organization, "viewer").await);
    viewer.try_post_journal("2026-03-05", build_lines(RENT, BANK, "5")).await.expect_status(403);
}

#[tokio::test]
async fn member_cannot_read_an_entry_of_another_entity() {
    let (app, organization, _) = start_books().await;
    let entry = organization.create_books("GmbH", "EUR").await.post_amount("2026-03-05", RENT, BANK, "5").await;
    let accountant = app.add_member(&organization, "accountant").await;
    accountant.get(&format!("/journals/{}", get_id(&entry))).await.expect_status(404);
}

#[tokio::test]
async fn post_answers_with_the_entry_as_it_is_read_afterwards() {
    let (_app, _, books) = start_books().await;
    let entry = books.post_journal("2026-03-05", build_unequal_lines("100.00", "99.99")).await;
    assert_eq!(books.client.get(&format!("/journals/{}", get_id(&entry))).await.expect_status(200), entry);
}
