use serde_json::{Value, json};

use super::{ACCRUED_EXPENSES, start_books};
use crate::support::books::*;

async fn get_board(books: &TestBooks, query: &str) -> Value {
    books.client.get(&format!("/close-board?{query}")).await.expect_status(200)
}

#[tokio::test]
async fn board_starts_at_the_first_entry() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-04-05", RENT, ACCRUED_EXPENSES, "5").await;
    assert_eq!(
        collect_field(&get_board(&books, "").await["months"], "month"),
        json!(["2026-04", "2026-05", "2026-06"])
    );
}

#[tokio::test]
async fn board_judges_each_month_by_its_own_end() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "5").await;
    books.post_amount("2026-04-05", BANK, CAPITAL, "50").await;
    books.create_draft("2026-05-05", build_lines(RENT, BANK, "5")).await;
    let board = get_board(&books, "through=2026-05").await;
    let failed_keys: Vec<Value> =
        board["cells"].as_array().unwrap().iter().map(|cell| collect_field(&cell["failedChecks"], "key")).collect();
    assert_eq!(json!(failed_keys), json!([["unusual_signs"], [], ["drafts"]]));
}

#[tokio::test]
async fn month_pools_the_checks_of_all_entities() {
    let (_app, organization, books) = start_books().await;
    let west = organization.create_books("Northgate West", "USD").await;
    west.create_draft("2026-05-05", build_lines(RENT, BANK, "5")).await;
    let expected = json!({"month": "2026-05", "percent": 90, "passedCount": 9, "failedCount": 1, "isReady": false, "isClosed": false});
    assert_eq!(get_board(&books, "").await["months"][0], expected);
}
