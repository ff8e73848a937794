use ledgerspan_platform::bulk_decimal::BulkDecimal;
use rust_decimal::Decimal;

use crate::support::TestApp;

#[tokio::test]
async fn bulk_decimal_decodes_like_decimal() {
    let app = TestApp::start().await;
    let sql = "SELECT number, number FROM (
                   SELECT round(digits * 10::numeric ^ exponent, scale) AS number
                   FROM unnest('{0, 1, -7, 10000, 10001, -123456789}'::numeric[]) digits,
                       generate_series(-14, 6) exponent, generate_series(0, 12) scale
                   UNION ALL SELECT 1.00000000000000000000000000000
               ) numbers";
    let pairs: Vec<(BulkDecimal, Decimal)> = sqlx::query_as(sql).fetch_all(&app.pool).await.unwrap();
    for (BulkDecimal(actual), expected) in pairs {
        assert_eq!(actual.to_string(), expected.to_string());
    }
}

#[tokio::test]
async fn bulk_decimal_rejects_nan() {
    let app = TestApp::start().await;
    let result = sqlx::query_scalar::<_, BulkDecimal>("SELECT 'NaN'::numeric").fetch_one(&app.pool).await;
    assert!(matches!(result, Err(sqlx::Error::ColumnDecode { .. })));
}
