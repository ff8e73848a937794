use serde_json::json;

use super::start_books;
use crate::support::books::*;

const TAX_ID: &str = "12-3456789";

async fn create_contractor(books: &TestBooks) -> String {
    format!(
        "/parties/{}",
        books.create("/parties", json!({"kind": "contractor", "name": "Ada", "taxId": TAX_ID, "is1099": true})).await
    )
}

#[tokio::test]
async fn party_shows_only_the_mask_of_its_tax_id() {
    let (_app, _, books) = start_books().await;
    let party = books.client.get(&create_contractor(&books).await).await.expect_status(200);
    assert_eq!(party["taxIdMask"], "•••••6789");
    assert!(!party.to_string().contains(TAX_ID));
}

#[tokio::test]
async fn database_holds_no_plain_tax_id() {
    let (app, _, books) = start_books().await;
    let books = books.with_client(books.client.with_header("idempotency-key", "key-1"));
    create_contractor(&books).await;
    let sql = "SELECT concat(parties, encode(tax_id_ciphertext, 'escape'), (SELECT json_agg(e) FROM audit_events e),
                   (SELECT json_agg(k) FROM idempotency_keys k)) FROM parties";
    assert!(!sqlx::query_scalar::<_, String>(sql).fetch_one(&app.pool).await.unwrap().contains(TAX_ID));
}

#[tokio::test]
async fn reveal_returns_the_tax_id_after_an_edit() {
    let (_app, _, books) = start_books().await;
    let path = create_contractor(&books).await;
    books.client.patch(&path, json!({"version": 1, "name": "Ada Byron"})).await.expect_status(200);
    assert_eq!(
        books.client.post(&format!("{path}/reveal-tax-id"), json!({})).await.expect_status(200)["taxId"],
        TAX_ID
    );
}

#[tokio::test]
async fn reveal_is_audited() {
    let (app, _, books) = start_books().await;
    books
        .client
        .post(&format!("{}/reveal-tax-id", create_contractor(&books).await), json!({}))
        .await
        .expect_status(200);
    let query = sqlx::query_scalar::<_, String>("SELECT record_label FROM audit_events WHERE action = 'reveal'");
    assert_eq!(query.fetch_all(&app.pool).await.unwrap(), ["Ada"]);
}

#[tokio::test]
async fn staff_cannot_reveal_a_tax_id() {
    let (app, organization, books) = start_books().await;
    let path = format!("{}/reveal-tax-id", create_contractor(&books).await);
    app.add_member(&organization, "staff").await.post(&path, json!({})).await.expect_status(403);
}

#[tokio::test]
async fn update_with_null_clears_the_tax_id() {
    let (_app, _, books) = start_books().await;
    let party = books
        .client
        .patch(&create_contractor(&books).await, json!({"version": 1, "taxId": null}))
        .await
        .expect_status(200);
    assert_eq!(party["taxIdMask"], json!(null));
}

#[tokio::test]
async fn create_rejects_a_code_in_use() {
    let (_app, _, books) = start_books().await;
    let body = json!({"kind": "customer", "name": "Acme", "code": "C-1"});
    books.create("/parties", body.clone()).await;
    books.try_create("/parties", body).await.expect_field_error("code");
}

#[tokio::test]
async fn list_pages_one_kind_by_name() {
    let (_app, _, books) = start_books().await;
    for (kind, name) in [("customer", "Cedar"), ("vendor", "Birch"), ("customer", "alder")] {
        books.create("/parties", json!({"kind": kind, "name": name})).await;
    }
    let first = books.client.get("/parties?kind=customer&limit=1").await.expect_status(200);
    let second =
        books.client.get(&format!("/parties?kind=customer&cursor={}", first["nextCursor"].as_str().unwrap())).await;
    assert_eq!(collect_field(&second.expect_status(200)["items"], "name"), json!(["Cedar"]));
}
