//! The 5,000 lines of an entry that another record posts.

use reqwest::Method;
use serde_json::json;

use super::{CappedServer, build_csv};

/// A depreciation run posts a debit for each class and one credit. An import sets no class, so SQL does.
async fn start_with_asset_classes(class_count: usize) -> CappedServer {
    let server = CappedServer::start().await;
    let header = "name,cost,in_service_date,life_months,as_of_date";
    let file = build_csv(header, "Van {n},1200,2026-02-01,12,2026-02-28", class_count);
    server.import_file("fixed-assets", file).await.expect_status(200);
    let sql = "INSERT INTO classes (id, organization_id, entity_id, name)
               SELECT id, organization_id, entity_id, name FROM fixed_assets;
               UPDATE fixed_assets SET class_id = id";
    sqlx::raw_sql(sql).execute(&mut server.deployment.connect().await).await.unwrap();
    server
}

fn build_run(server: &CappedServer) -> Vec<u8> {
    json!({"entityId": server.get_entity().books.entity_id, "month": "2026-03"}).to_string().into()
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn entry_at_the_limit_is_posted() {
    let server = start_with_asset_classes(4_999).await;
    server.send_request(Method::POST, "/depreciation-runs", build_run(&server)).await.expect_status(201);
    let sql = "SELECT count(*) FROM journal_lines GROUP BY entry_id ORDER BY 1 DESC LIMIT 1";
    let line_count: i64 = sqlx::query_scalar(sql).fetch_one(&mut server.deployment.connect().await).await.unwrap();
    assert_eq!(line_count, 5_000);
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn entry_past_the_limit_is_refused() {
    let server = start_with_asset_classes(5_000).await;
    server.assert_refusal(Method::POST, "/depreciation-runs", build_run(&server), (422, "too many lines")).await;
}
