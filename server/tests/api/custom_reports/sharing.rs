use super::*;
use crate::support::books::collect_field;

/// Saves a report of the revenue as the Admin, and returns its ID. `fields` add to its definition.
async fn save_report(fixture: &Fixture, is_shared: bool, mut fields: Value) -> String {
    let margin = build_row("Margin", json!({"kind": "formula", "formula": "0.5", "format": "percent"}));
    (fields["rows"], fields["columns"]) = (json!([build_revenue_row(), margin]), json!([build_actual_column(None)]));
    let body = json!({"name": "Board pack", "isShared": is_shared, "definition": fields});
    get_id(&fixture.books.client.post("/custom-reports", body).await.expect_status(201))
}

async fn run_report(client: &TestClient, id: &str) -> TestResponse {
    client.get(&format!("/reports/custom/{id}?{MARCH}")).await
}

#[tokio::test]
async fn a_private_report_is_not_found_by_another_member() {
    let fixture = Fixture::start().await;
    let id = save_report(&fixture, false, json!({})).await;
    run_report(&fixture.app.add_member(&fixture.organization, "accountant").await, &id)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_shared_report_shows_only_the_readers_entities() {
    let fixture = Fixture::start().await;
    fixture.add_foreign_entity().await;
    let id = save_report(&fixture, true, json!({})).await;
    let viewer = fixture.app.add_member(&fixture.organization, "viewer").await;
    assert_eq!(list_column(&run_report(&viewer, &id).await.expect_status(200), "actual")[0], ("Revenue", "1000.00"));
}

#[tokio::test]
async fn a_shared_filter_does_not_name_a_record_outside_the_readers_entities() {
    let fixture = Fixture::start().await;
    let customer_id = post_customer_sale(&fixture.add_foreign_entity().await, "Linde", "70").await;
    let id = save_report(&fixture, true, json!({"filters": [{"dimension": "customer", "id": customer_id}]})).await;
    let viewer = fixture.app.add_member(&fixture.organization, "viewer").await;
    let report = run_report(&viewer, &id).await.expect_status(200);
    assert_eq!(report["subtitle"], "1–31 Mar 2026, customer: outside your entities");
}

#[tokio::test]
async fn a_shared_filter_selects_the_readers_record_with_the_same_code() {
    let fixture = Fixture::start().await;
    let customer_id = post_customer_sale(&fixture.add_foreign_entity().await, "Alder", "70").await;
    let id = save_report(&fixture, true, json!({"filters": [{"dimension": "customer", "id": customer_id}]})).await;
    let viewer = fixture.app.add_member(&fixture.organization, "viewer").await;
    assert_eq!(list_column(&run_report(&viewer, &id).await.expect_status(200), "actual")[0], ("Revenue", "900.00"));
}

#[tokio::test]
async fn only_the_owner_stops_sharing() {
    let fixture = Fixture::start().await;
    let path = format!("/custom-reports/{}", save_report(&fixture, true, json!({})).await);
    let accountant = fixture.app.add_member(&fixture.organization, "accountant").await;
    accountant.patch(&path, json!({"version": 1, "isShared": false})).await.expect_status(403);
}

#[tokio::test]
async fn a_pin_belongs_to_one_member() {
    let fixture = Fixture::start().await;
    let id = save_report(&fixture, true, json!({})).await;
    let viewer = fixture.app.add_member(&fixture.organization, "viewer").await;
    viewer.post(&format!("/custom-reports/{id}/pin"), json!({"isPinned": true})).await.expect_status(204);
    let mut pins = Vec::new();
    for client in [&viewer, &fixture.books.client] {
        pins.push(collect_field(&client.get("/custom-reports").await.expect_status(200)["items"], "isPinned"));
    }
    assert_eq!(pins, [json!([true]), json!([false])]);
}

#[tokio::test]
async fn a_report_opens_on_its_own_period() {
    let fixture = Fixture::start().await;
    let id = save_report(&fixture, false, json!({"period": "quarter_to_date"})).await;
    let report = fixture.books.client.get(&format!("/reports/custom/{id}")).await.expect_status(200);
    assert_eq!(report["range"], json!({"from": "2026-04-01", "to": "2026-06-30"}));
}

#[tokio::test]
async fn csv_marks_a_percentage_in_an_amount_column() {
    let fixture = Fixture::start().await;
    let id = save_report(&fixture, false, json!({})).await;
    let file = fixture.books.client.get(&format!("/reports/custom/{id}?{MARCH}&format=csv")).await.bytes;
    let text = String::from_utf8(file).unwrap();
    assert_eq!(Vec::from_iter(text.lines().skip(1)), ["Revenue,1000.00", "Margin,50.0%"]);
}
