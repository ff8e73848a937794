use serde_json::json;

use super::fixture::*;
use crate::support::{books::collect_field, get_id};

#[tokio::test]
async fn employee_lists_only_their_own_requests() {
    let fixture = SpendFixture::start().await;
    fixture.submit_as(&fixture.approver, json!({"description": "Another's"})).await;
    fixture.submit_request(json!({"description": "Own"})).await;
    let page = fixture.employee.get("/spend").await.expect_status(200);
    assert_eq!(collect_field(&page["items"], "description"), json!(["Own"]));
}

#[tokio::test]
async fn employee_cannot_open_another_members_request() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_as(&fixture.approver, json!({})).await;
    fixture.employee.get(&get_path(&request, "")).await.expect_status(404);
}

#[tokio::test]
async fn employee_cannot_download_another_members_receipt() {
    let fixture = SpendFixture::start().await;
    let draft = fixture.create_draft(&fixture.approver, json!({})).await;
    let receipt = attach_receipt(&fixture.approver, &draft).await.expect_status(201);
    submit_draft(&fixture.approver, &draft).await;
    let path = format!("/attachments/{}/content", get_id(&receipt));
    assert_eq!((fixture.employee.get(&path).await.status, fixture.admin.get(&path).await.status), (404, 200));
}

#[tokio::test]
async fn draft_is_hidden_from_an_admin() {
    let fixture = SpendFixture::start().await;
    let draft = fixture.create_draft(&fixture.employee, json!({})).await;
    fixture.admin.get(&get_path(&draft, "")).await.expect_status(404);
}

#[tokio::test]
async fn receipts_of_a_submitted_request_cannot_change() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({})).await;
    attach_receipt(&fixture.employee, &request).await.expect_status(403);
}

#[tokio::test]
async fn create_rejects_an_amount_that_differs_from_its_lines() {
    let fixture = SpendFixture::start().await;
    let body = fixture.build_request(json!({"lines": [{"amount": "100"}, {"amount": "150"}]})).await;
    assert_eq!(
        fixture.employee.post("/spend", body).await.expect_field_error("amount"),
        "The lines add up to USD 250.00."
    );
}

#[tokio::test]
async fn create_rejects_a_bank_account_as_the_category() {
    let fixture = SpendFixture::start().await;
    let body = fixture.build_request(json!({"accountId": fixture.books.get_account_id("1010").await})).await;
    fixture.employee.post("/spend", body).await.expect_field_error("lines.0.accountId");
}

#[tokio::test]
async fn mileage_uses_the_rate_in_force_on_its_date() {
    let fixture = SpendFixture::start().await;
    for (date, rate) in [("2026-01-01", "0.67"), ("2026-06-01", "0.725"), ("2026-06-16", "0.90")] {
        let body = json!({"kind": "mileage", "unit": "mile", "effectiveDate": date, "rate": rate});
        fixture.books.create("/allowance-rates", body).await;
    }
    let fields = json!({"amount": null, "lines": [{"allowanceKind": "mileage", "quantity": "101"}]});
    assert_eq!(fixture.create_draft(&fixture.employee, fields).await["amount"], "73.23");
}

#[tokio::test]
async fn submit_rejects_a_currency_without_a_rate() {
    let fixture = SpendFixture::start().await;
    let draft = fixture.create_draft(&fixture.employee, json!({"currency": "EUR"})).await;
    fixture.employee.post(&get_path(&draft, "/submit"), json!({})).await.expect_error(422, "rate_missing");
}

#[tokio::test]
async fn preview_shows_the_route_without_storing_a_request() {
    let fixture = SpendFixture::start().await;
    let preview =
        fixture.employee.post("/spend/preview", fixture.build_request(json!({})).await).await.expect_status(200);
    assert_eq!(list_awaited(&preview), ["approver@example.com"]);
    assert_eq!(fixture.employee.get("/spend").await.expect_status(200)["items"], json!([]));
}

#[tokio::test]
async fn copy_of_an_approved_request_is_a_draft() {
    let fixture = SpendFixture::start().await;
    let request = fixture.create_approved_request(json!({})).await;
    let copy = fixture.employee.post(&get_path(&request, "/copy"), json!({})).await.expect_status(201);
    assert_eq!((&copy["status"], &copy["approval"]), (&json!("draft"), &json!(null)));
}

#[tokio::test]
async fn vendor_suggestion_is_the_last_used_account() {
    let fixture = SpendFixture::start().await;
    fixture.submit_request(json!({"vendorName": "Coastal Rail"})).await;
    let path = format!("/spend-options/vendor?entity={}&vendorName=coastal%20rail", fixture.organization.entity_id);
    assert_eq!(fixture.employee.get(&path).await.expect_status(200)["account"]["code"], TRAVEL);
}

#[tokio::test]
async fn list_pages_by_amount() {
    let fixture = SpendFixture::start().await;
    for amount in ["20", "30", "10"] {
        fixture.submit_request(json!({"amount": amount})).await;
    }
    let first = fixture.approver.get("/spend?view=inbox&sort=largest&limit=2").await.expect_status(200);
    let path = format!("/spend?view=inbox&sort=largest&cursor={}", first["nextCursor"].as_str().unwrap());
    assert_eq!(collect_field(&first["items"], "amount"), json!(["30.00", "20.00"]));
    assert_eq!(
        collect_field(&fixture.approver.get(&path).await.expect_status(200)["items"], "amount"),
        json!(["10.00"])
    );
}

#[tokio::test]
async fn search_matches_part_of_a_description_without_a_vendor() {
    let fixture = SpendFixture::start().await;
    fixture.submit_request(json!({"description": "Train tickets"})).await;
    fixture.submit_request(json!({"description": "Hotel", "vendorName": "Alder Inn"})).await;
    let page = fixture.admin.get("/spend?search=TICKET").await.expect_status(200);
    assert_eq!(collect_field(&page["items"], "description"), json!(["Train tickets"]));
}

#[tokio::test]
async fn search_matches_part_of_the_requesters_name() {
    let fixture = SpendFixture::start().await;
    fixture.submit_as(&fixture.approver, json!({"description": "Another's"})).await;
    fixture.submit_request(json!({"description": "Own"})).await;
    let page = fixture.admin.get("/spend?search=APPROVER").await.expect_status(200);
    assert_eq!(collect_field(&page["items"], "description"), json!(["Another's"]));
}
