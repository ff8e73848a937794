use serde_json::{Value, json};

use super::start_books;
use crate::support::books::*;

async fn list_field(books: &TestBooks, query: &str, field: &str) -> Value {
    collect_field(&books.client.get(&format!("/journals?{query}")).await.expect_status(200)["items"], field)
}

async fn post_three_entries(books: &TestBooks) {
    for (date, amount) in [("2026-03-09", "20"), ("2026-03-01", "1300"), ("2026-04-02", "5")] {
        books.post_amount(date, RENT, BANK, amount).await;
    }
}

#[tokio::test]
async fn list_pages_in_each_sort_order() {
    let (_app, _, books) = start_books().await;
    post_three_entries(&books).await;
    for (order, expected) in [("", [3, 1, 2]), ("sort=total&direction=asc", [3, 1, 2]), ("sort=number", [3, 2, 1])] {
        let first = books.client.get(&format!("/journals?limit=2&{order}")).await.expect_status(200);
        let second =
            list_field(&books, &format!("cursor={}&{order}", first["nextCursor"].as_str().unwrap()), "number").await;
        assert_eq!(
            (collect_field(&first["items"], "number"), second),
            (json!(expected[..2]), json!(expected[2..])),
            "order={order}"
        );
    }
}

#[tokio::test]
async fn list_filters_by_date() {
    let (_app, _, books) = start_books().await;
    post_three_entries(&books).await;
    assert_eq!(list_field(&books, "from=2026-03-02&to=2026-03-31", "number").await, json!([1]));
}

#[tokio::test]
async fn list_filters_by_status() {
    let (_app, _, books) = start_books().await;
    post_three_entries(&books).await;
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "7")).await;
    assert_eq!(list_field(&books, "status=draft", "total").await, json!(["7.00"]));
}

#[tokio::test]
async fn search_finds_an_entry_by_label_or_total() {
    let (_app, _, books) = start_books().await;
    post_three_entries(&books).await;
    for search in ["je-0002", "1,300.00"] {
        assert_eq!(list_field(&books, &format!("search={search}"), "number").await, json!([2]), "search={search}");
    }
}

#[tokio::test]
async fn search_treats_a_percent_sign_as_text() {
    let (_app, _, books) = start_books().await;
    for memo in ["10% discount", "Rent"] {
        let mut body = books.build_journal("2026-03-05", build_lines(RENT, BANK, "7")).await;
        body["memo"] = json!(memo);
        books.create("/journals", body).await;
    }
    assert_eq!(list_field(&books, "search=%25", "memo").await, json!(["10% discount"]));
}

#[tokio::test]
async fn consolidated_list_covers_only_the_entities_of_the_member() {
    let (app, organization, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "5").await;
    organization.create_books("GmbH", "EUR").await.post_amount("2026-03-06", RENT, BANK, "7").await;
    let viewer = books.with_client(app.add_member(&organization, "viewer").await);
    assert_eq!(list_field(&books, "entity=consolidated", "currency").await, json!(["EUR", "USD"]));
    assert_eq!(list_field(&viewer, "entity=consolidated", "currency").await, json!(["USD"]));
}

#[tokio::test]
async fn viewer_has_no_actions_on_an_entry() {
    let (app, organization, books) = start_books().await;
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "7")).await;
    let viewer = books.with_client(app.add_member(&organization, "viewer").await);
    assert_eq!(list_field(&viewer, "", "allowedActions").await, json!([[]]));
}
