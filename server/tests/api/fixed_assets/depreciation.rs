use super::*;
use crate::support::books::collect_field;

#[tokio::test]
async fn run_catches_up_each_missed_month_in_that_month() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    books.depreciate("2026-03").await;
    let ledger = books.get_ledger(DEPRECIATION, "").await;
    assert_eq!(collect_field(&ledger["items"], "date"), json!(["2026-01-31", "2026-02-28", "2026-03-31"]));
}

#[tokio::test]
async fn closed_months_are_charged_in_the_first_open_month() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    books.close_month("2026-02").await;
    books.depreciate("2026-04").await;
    let march = books.get_ledger(DEPRECIATION, "to=2026-03-31").await;
    assert_eq!(march["totals"]["closingBalance"], "300.00");
}

#[tokio::test]
async fn concurrent_runs_post_once() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    let (first, second) = tokio::join!(books.try_depreciate("2026-03"), books.try_depreciate("2026-03"));
    assert_eq!([first.status.min(second.status), first.status.max(second.status)], [201, 409]);
    assert_eq!(books.get_balance(ACCUMULATED).await, "-300.00");
}

#[tokio::test]
async fn preview_lists_only_the_months_that_are_not_posted() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    books.depreciate("2026-01").await;
    let preview = books.try_create("/depreciation-runs/preview", json!({"month": "2026-03"})).await.expect_status(200);
    assert_eq!([&preview["assets"][0]["firstMonth"], &preview["total"]], ["2026-02", "200.00"]);
}

#[tokio::test]
async fn run_refuses_a_closed_month() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    books.close_month("2026-02").await;
    books.try_depreciate("2026-02").await.expect_error(409, "period_closed");
}

#[tokio::test]
async fn run_refuses_a_future_month() {
    let (_app, books) = start_books().await;
    books.try_depreciate("2026-07").await.expect_field_error("month");
}

#[tokio::test]
async fn declining_schedule_continues_after_the_posted_months() {
    let (_app, books) = start_books().await;
    let asset = books.create_asset(json!({"lifeMonths": 6, "method": "declining"})).await;
    books.depreciate("2026-02").await;
    let schedule = books.client.get(&format!("/fixed-assets/{}/schedule", get_id(&asset))).await.expect_status(200);
    let expected = json!(["400.00", "266.67", "177.78", "118.52", "118.52", "118.51"]);
    assert_eq!(collect_field(&schedule["months"], "charge"), expected);
}

#[tokio::test]
async fn shorter_life_spreads_the_book_value_over_the_months_left() {
    let (_app, books) = start_books().await;
    let asset = books.create_asset(json!({})).await;
    books.depreciate("2026-02").await;
    let changes = json!({"version": 1, "lifeMonths": 6});
    books.client.patch(&format!("/fixed-assets/{}", get_id(&asset)), changes).await.expect_status(200);
    assert_eq!(books.depreciate("2026-03").await["total"], "250.00");
}

#[tokio::test]
async fn voided_run_is_due_again() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    let run = books.depreciate("2026-03").await;
    books.client.post(&format!("/depreciation-runs/{}/void", get_id(&run)), json!({})).await.expect_status(200);
    books.depreciate("2026-02").await;
    assert_eq!(books.get_balance(ACCUMULATED).await, "-200.00");
}

#[tokio::test]
async fn void_refuses_a_run_that_a_later_one_follows() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    let run = books.depreciate("2026-01").await;
    books.depreciate("2026-02").await;
    let response = books.client.post(&format!("/depreciation-runs/{}/void", get_id(&run)), json!({})).await;
    response.expect_error(409, "invalid_status");
}

#[tokio::test]
async fn closed_month_that_is_voided_and_run_again_counts_once() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({})).await;
    let run = books.depreciate("2026-01").await;
    books.close_month("2026-01").await;
    books.client.post(&format!("/depreciation-runs/{}/void", get_id(&run)), json!({})).await.expect_status(200);
    books.depreciate("2026-02").await;
    assert_eq!(books.get_ledger(ACCUMULATED, "to=2026-02-28").await["totals"]["closingBalance"], "-200.00");
}

#[tokio::test]
async fn charges_before_the_purchase_post_in_its_month() {
    let (_app, books) = start_books().await;
    books.create_asset(json!({"acquisitionDate": "2026-03-05"})).await;
    books.depreciate("2026-03").await;
    assert_eq!(collect_field(&books.get_ledger(DEPRECIATION, "").await["items"], "date"), json!(["2026-03-31"]));
}
