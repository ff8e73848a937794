use rust_decimal::Decimal;

use super::*;
use crate::{invoicing::fixture::InvoicingFixture, profitability::random_books::RandomBooks};

async fn post_rent(books: &TestBooks, date: &str, memo: &str, amount: &str) {
    let lines = json!([{"account": RENT, "debit": amount, "memo": memo}, {"account": BANK, "credit": amount}]);
    books.post_journal(date, lines).await;
}

async fn get_first_sentence(client: &TestClient) -> Value {
    list_insights(client, "").await["items"][0]["sentence"].take()
}

fn parse_amount(value: &Value) -> Decimal {
    value.as_str().unwrap().parse().unwrap()
}

#[tokio::test]
async fn a_first_bill_names_a_new_vendor() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_document("bills", "6300", json!({"date": "2026-06-10"})).await;
    let expected = "Driven by Kestrel Properties (a new vendor, $6,300).";
    assert_eq!(get_first_sentence(&fixture.books.client).await, expected);
}

#[tokio::test]
async fn a_customer_of_earlier_months_is_not_new() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("100", json!({"date": "2026-01-10"})).await;
    fixture.post_invoice("900", json!({"date": "2026-06-10"})).await;
    assert_eq!(get_first_sentence(&fixture.books.client).await, "Driven by Alder Clinics (up $900).");
}

#[tokio::test]
async fn memos_tell_a_one_off_from_a_stopped_cost() {
    let (_app, _, books) = start_books().await;
    post_rent(&books, "2026-04-01", "Storage unit, April", "700").await;
    post_rent(&books, "2026-05-01", "Storage unit, May", "700").await;
    post_rent(&books, "2026-06-09", "Lease break fee", "4000").await;
    assert_eq!(
        get_first_sentence(&books.client).await,
        "Driven by “Lease break fee” (a one-off of $4,000), partly offset by “Storage unit” (down $700, nothing in June)."
    );
}

#[tokio::test]
async fn translation_at_a_higher_rate_is_a_currency_effect() {
    let (_app, organization, books) = start_books().await;
    let subsidiary = organization.create_books("Northgate GmbH", "EUR").await;
    books.save_rate("2026-05-15", "EUR", "USD", "1.10").await;
    books.save_rate("2026-06-15", "EUR", "USD", "1.30").await;
    post_rent(&subsidiary, "2026-05-20", "Office", "10000").await;
    post_rent(&subsidiary, "2026-06-20", "Office", "11000").await;
    let contributors = summarize_parts(&get_insight(&books.client, RENT_LINE, "").await["contributors"]);
    assert_eq!(contributors, json!([["Office", "1300.00"], ["Exchange rates", "2000.00"]]));
}

#[tokio::test]
async fn a_viewer_sees_labor_only_by_job_and_month() {
    let (app, organization, books) = start_books().await;
    let job_id = books.create("/jobs", json!({"name": "Lakeside"})).await;
    for (date, hours) in [("2026-06-22", "8"), ("2026-06-23", "7")] {
        let entry = json!({"jobId": job_id, "date": date, "hours": hours, "costRate": "40"});
        books.client.post("/time", entry).await.expect_status(201);
    }
    let viewer = app.add_member(&organization, "viewer").await;
    let transactions = &get_insight(&viewer, "cost-of-sales:5110", "").await["transactions"];
    assert_eq!(
        json!([summarize_parts(transactions), transactions[0]["recordId"], transactions[0]["date"]]),
        json!([[["Lakeside", "600.00"]], null, "2026-06-01"])
    );
}

#[tokio::test]
async fn the_parts_of_random_books_sum_to_the_change_in_profit_and_loss() {
    let books = RandomBooks::generate(3).await;
    let client = &books.entities[0].client;
    let path = "/reports/profit-and-loss?from=2026-03-01&to=2026-03-31&compare=prior_period";
    let statement = client.get(path).await.expect_status(200);
    let rows: Vec<_> = statement["rows"].as_array().unwrap().iter().filter(|row| row["kind"] == "detail").collect();
    assert!(!rows.is_empty());
    for row in rows {
        let detail = get_insight(client, row["key"].as_str().unwrap(), "month=2026-03").await;
        let sums = ["contributors", "transactions"].map(|list| {
            detail[list].as_array().unwrap().iter().map(|part| parse_amount(&part["change"])).sum::<Decimal>()
        });
        assert_eq!(sums, [parse_amount(&row["values"]["change"]); 2], "detail={detail}");
    }
}
