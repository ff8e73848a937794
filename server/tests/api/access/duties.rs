use serde_json::{Value, json};

use super::list_field;
use crate::support::{TestApp, TestClient, TestOrganization, TestResponse, get_id};

/// An organization with an Accountant beside its owner.
struct Books {
    app: TestApp,
    organization: TestOrganization,
    accountant: TestClient,
}

impl Books {
    async fn create() -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let accountant = app.add_member(&organization, "accountant").await;
        Self { app, organization, accountant }
    }

    /// A second person must post above 1,000.
    async fn create_with_rule() -> Self {
        let books = Self::create().await;
        let path = format!("/posting-rules/{}", books.organization.entity_id);
        let changes = json!({"version": 1, "secondPersonThreshold": "1000"});
        books.organization.admin.patch(&path, changes).await.expect_status(200);
        books
    }

    async fn build_entry(&self, amount: &str) -> Value {
        let query = sqlx::query_scalar("SELECT id::text FROM accounts WHERE code IN ('2300', '6110') ORDER BY code");
        let account_ids: Vec<String> = query.fetch_all(&self.app.pool).await.unwrap();
        let lines =
            json!([{"accountId": account_ids[1], "debit": amount}, {"accountId": account_ids[0], "credit": amount}]);
        json!({"entityId": self.organization.entity_id, "date": "2026-06-30", "lines": lines})
    }

    /// The Accountant prepares a draft. Returns its path.
    async fn prepare_draft(&self, amount: &str) -> String {
        let draft = self.accountant.post("/journals", self.build_entry(amount).await).await.expect_status(201);
        format!("/journals/{}", get_id(&draft))
    }

    async fn list_conflicted_people(&self, key: &str) -> Value {
        let report = self.organization.admin.get("/duty-conflicts").await.expect_status(200);
        report["conflicts"].as_array().unwrap().iter().find(|conflict| conflict["key"] == key).unwrap()["people"]
            .clone()
    }
}

async fn post_draft(poster: &TestClient, path: &str) -> TestResponse {
    poster.post(&format!("{path}/post"), json!({})).await
}

#[tokio::test]
async fn preparer_can_post_at_the_threshold() {
    let books = Books::create_with_rule().await;
    post_draft(&books.accountant, &books.prepare_draft("1000.00").await).await.expect_status(200);
}

#[tokio::test]
async fn preparer_cannot_post_above_the_threshold() {
    let books = Books::create_with_rule().await;
    post_draft(&books.accountant, &books.prepare_draft("1000.01").await)
        .await
        .expect_error(409, "second_person_required");
}

#[tokio::test]
async fn second_person_can_post_above_the_threshold() {
    let books = Books::create_with_rule().await;
    post_draft(&books.organization.admin, &books.prepare_draft("1000.01").await).await.expect_status(200);
}

#[tokio::test]
async fn editing_a_draft_counts_as_preparing_it() {
    let books = Books::create_with_rule().await;
    let path = books.prepare_draft("5000").await;
    books.organization.admin.patch(&path, json!({"version": 1, "memo": "Rewritten"})).await.expect_status(200);
    post_draft(&books.organization.admin, &path).await.expect_error(409, "second_person_required");
}

#[tokio::test]
async fn entry_above_the_threshold_cannot_be_posted_in_one_step() {
    let books = Books::create_with_rule().await;
    let mut entry = books.build_entry("5000").await;
    entry["post"] = json!(true);
    books.organization.admin.post("/journals", entry).await.expect_error(409, "second_person_required");
}

#[tokio::test]
async fn conflict_report_lists_only_holders_of_both_duties() {
    let books = Books::create().await;
    books.app.add_member(&books.organization, "staff").await;
    let people = books.list_conflicted_people("prepare_and_post_journal").await;
    assert_eq!(list_field(&people, "roleName"), ["Accountant", "Admin"]);
}

#[tokio::test]
async fn conflict_report_counts_only_both_duties_on_one_record() {
    let books = Books::create().await;
    post_draft(&books.accountant, &books.prepare_draft("10").await).await.expect_status(200);
    post_draft(&books.organization.admin, &books.prepare_draft("20").await).await.expect_status(200);
    assert_eq!(list_field(&books.list_conflicted_people("prepare_and_post_journal").await, "useCount"), [1, 0]);
}

#[tokio::test]
async fn conflict_report_keeps_the_uses_of_a_former_member() {
    let books = Books::create().await;
    post_draft(&books.accountant, &books.prepare_draft("10").await).await.expect_status(200);
    books.accountant.post("/leave", json!({})).await.expect_status(204);
    let person = &books.list_conflicted_people("prepare_and_post_journal").await[0];
    assert_eq!(
        json!([person["name"], person["holdsBoth"], person["useCount"]]),
        json!(["accountant@example.com", false, 1])
    );
}
