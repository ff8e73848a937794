use super::*;

#[tokio::test]
async fn a_saved_view_keeps_its_filters_for_other_members() {
    let fixture = Fixture::start().await;
    let body =
        json!({"name": "Alder by job", "settings": {"dimension": "job", "filters": {"customer": fixture.alder_id}}});
    fixture.books.client.post("/profitability-views", body).await.expect_status(201);
    let viewer = fixture.app.add_member(&fixture.organization, "viewer").await;
    let page = viewer.get("/profitability-views").await.expect_status(200);
    assert_eq!(page["items"][0]["settings"]["filters"]["customer"], fixture.alder_id);
}

#[tokio::test]
async fn create_view_rejects_a_name_in_use() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let body = json!({"name": "Monthly", "settings": {}});
    organization.admin.post("/profitability-views", body.clone()).await.expect_status(201);
    organization.admin.post("/profitability-views", body).await.expect_field_error("name");
}
