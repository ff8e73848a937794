use serde_json::json;

use super::{import, list_items};
use crate::support::{TestApp, books::collect_field};

const PRODUCTS: &str = "Item,SKU,Qty on hand,Cost,Location,As of\n\
                        Bracket,BR-1,5,10,Main,2025-12-31\nBracket,BR-1,5,12,Main,\nInstallation,SV-1,,,,\n";

#[tokio::test]
async fn opening_stock_posts_against_opening_balance_equity() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "products", PRODUCTS).await.expect_status(200);
    assert_eq!(organization.get_books().get_balance("3800").await, "-110.00");
}

#[tokio::test]
async fn row_without_a_quantity_is_a_service() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "products", PRODUCTS).await.expect_status(200);
    assert_eq!(
        collect_field(&json!(list_items(&organization, "products").await), "kind"),
        json!(["stocked", "service"])
    );
}

#[tokio::test]
async fn the_same_products_again_add_nothing() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "products", PRODUCTS).await.expect_status(200);
    let result = import(&organization, "products", PRODUCTS).await.expect_status(200);
    assert_eq!(json!([result["importedCount"], result["skippedCount"]]), json!([0, 3]));
}

#[tokio::test]
async fn opening_stock_without_a_cost_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let error = import(&organization, "products", "name,quantity,date\nBracket,5,2025-12-31\n").await;
    assert_eq!(
        error.expect_error(422, "import_rows_invalid")["details"]["rowErrors"][0]["cause"],
        "The unit cost is missing."
    );
}

#[tokio::test]
async fn ruled_line_is_not_a_product() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let result = import(&organization, "products", "name,sku\n-----,-----\nInstallation,SV-1\n```\n").await;
    assert_eq!(result.expect_status(200)["importedCount"], 1);
}
