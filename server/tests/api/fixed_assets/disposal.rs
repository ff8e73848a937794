use super::*;

#[tokio::test]
async fn sale_below_book_value_posts_a_loss() {
    let (_app, books) = start_books().await;
    let asset = books.create_asset(json!({"inServiceDate": "2025-11-01"})).await;
    books.depreciate("2026-05").await;
    let sold = books.sell_asset(&asset, "2026-06-10", "450").await.expect_status(200);
    assert_eq!([&sold["accumulated"], &sold["disposalGain"]], ["700.00", "-50.00"]);
    assert_eq!(books.get_balance(DISPOSAL).await, "50.00");
}

#[tokio::test]
async fn disposal_catches_up_depreciation_through_the_month_before() {
    let (_app, books) = start_books().await;
    let asset = books.create_asset(json!({})).await;
    books.sell_asset(&asset, "2026-04-10", "0").await.expect_status(200);
    assert_eq!([books.get_balance(DEPRECIATION).await, books.get_balance(ACCUMULATED).await], ["300.00", "0.00"]);
}

#[tokio::test]
async fn disposed_asset_is_not_depreciated() {
    let (_app, books) = start_books().await;
    let asset = books.create_asset(json!({})).await;
    books.sell_asset(&asset, "2026-04-10", "0").await.expect_status(200);
    books.try_depreciate("2026-06").await.expect_error(409, "nothing_due");
}

#[tokio::test]
async fn disposal_refuses_a_date_before_posted_depreciation() {
    let (_app, books) = start_books().await;
    let asset = books.create_asset(json!({})).await;
    books.depreciate("2026-04").await;
    books.sell_asset(&asset, "2026-04-10", "450").await.expect_field_error("date");
}

#[tokio::test]
async fn reinstated_asset_resumes_its_schedule() {
    let (_app, books) = start_books().await;
    let asset = books.create_asset(json!({})).await;
    books.sell_asset(&asset, "2026-04-10", "450").await.expect_status(200);
    books.act_on_asset(&asset, "reinstate", json!({})).await.expect_status(200);
    books.depreciate("2026-05").await;
    assert_eq!([books.get_balance(ACCUMULATED).await, books.get_balance(DISPOSAL).await], ["-500.00", "0.00"]);
}
