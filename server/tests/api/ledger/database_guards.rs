//! What PostgreSQL refuses by itself, whatever the server does.

use ledgerspan_books::ledger::compute_entry_digests;
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use super::start_books;
use crate::support::{TestApp, books::*};

const INSERT_SECOND_ENTRY: &str = "
    INSERT INTO journal_entries (id, organization_id, entity_id, number, date, status, source, total, line_count, created_at, posted_at)
    SELECT gen_random_uuid(), organization_id, entity_id, 2, date, status, source, total, line_count, created_at, posted_at
    FROM journal_entries RETURNING id";
const INSERT_LINES: &str = "
    INSERT INTO journal_lines (id, organization_id, entity_id, date, currency, amount, fx_rate,
        entry_id, entry_number, line_number, account_id, base_amount)
    SELECT gen_random_uuid(), organization_id, entity_id, date, currency, amount, fx_rate,";
const DIMENSION_PATHS: [(&str, &str); 4] =
    [("customer_id", "/parties"), ("job_id", "/jobs"), ("product_id", "/products"), ("class_id", "/classes")];

/// Starts books with one posted entry of two lines.
async fn start_with_entry() -> TestApp {
    let (app, _, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "100").await;
    app
}

fn build_dimension_value(path: &str) -> Value {
    if path == "/parties" { json!({"kind": "customer", "name": "Harbor"}) } else { json!({"name": "Harbor"}) }
}

async fn assert_sql_fails(app: &TestApp, sql: &str, expected_message: &str) {
    let error = sqlx::raw_sql(AssertSqlSafe(sql)).execute(&app.pool).await.expect_err(sql);
    assert!(error.to_string().contains(expected_message), "sql={sql} error={error}");
}

async fn is_digest_current(app: &TestApp) -> bool {
    let sql = "SELECT record_id, after ->> 'digest' FROM audit_events WHERE action = 'post'";
    let (entry_id, recorded): (Uuid, String) = sqlx::query_as(sql).fetch_one(&app.pool).await.unwrap();
    compute_entry_digests(&mut app.pool.acquire().await.unwrap(), &[entry_id]).await.unwrap()[&entry_id] == recorded
}

#[tokio::test]
async fn posted_rows_are_immutable() {
    let app = start_with_entry().await;
    for sql in [
        "UPDATE journal_lines SET memo = 'edited'",
        "DELETE FROM journal_lines",
        "TRUNCATE journal_lines CASCADE",
        "UPDATE journal_entries SET date = '2026-04-01'",
        "UPDATE journal_entries SET status = 'void', memo = 'edited'",
        "DELETE FROM journal_entries",
        "TRUNCATE journal_entries CASCADE",
    ] {
        assert_sql_fails(&app, sql, "row is immutable").await;
    }
}

#[tokio::test]
async fn unbalanced_lines_are_rejected() {
    let values = "entry.id, 2, line_number, account_id, base_amount + 1 FROM journal_lines, entry";
    let sql = format!("WITH entry AS ({INSERT_SECOND_ENTRY}) {INSERT_LINES} {values}");
    assert_sql_fails(&start_with_entry().await, &sql, "difference=2.00").await;
}

#[tokio::test]
async fn posted_entry_without_lines_is_rejected() {
    assert_sql_fails(&start_with_entry().await, INSERT_SECOND_ENTRY, "lacks its lines").await;
}

#[tokio::test]
async fn balanced_lines_cannot_be_appended_to_a_posted_entry() {
    let sql =
        format!("{INSERT_LINES} entry_id, entry_number, line_number + 2, account_id, base_amount FROM journal_lines");
    assert_sql_fails(&start_with_entry().await, &sql, "do not match their entry").await;
}

#[tokio::test]
async fn line_cannot_use_a_dimension_value_of_another_entity() {
    let (app, organization, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "100").await;
    let other_books = organization.create_books("GmbH", "EUR").await;
    for (column, path) in DIMENSION_PATHS {
        let id = other_books.create(path, build_dimension_value(path)).await;
        let insert_lines = INSERT_LINES.replace("base_amount)", &format!("base_amount, {column})"));
        let values = format!("entry.id, 2, line_number, account_id, base_amount, '{id}' FROM journal_lines, entry");
        let sql = format!("WITH entry AS ({INSERT_SECOND_ENTRY}) {insert_lines} {values}");
        assert_sql_fails(&app, &sql, &format!("{column}={id}")).await;
    }
}

#[tokio::test]
async fn lines_without_an_entry_are_rejected() {
    let sql = format!("{INSERT_LINES} '{}', 2, line_number, account_id, base_amount FROM journal_lines", Uuid::max());
    assert_sql_fails(&start_with_entry().await, &sql, "do not match their entry").await;
}

#[tokio::test]
async fn lines_cannot_belong_to_an_entry_of_another_entity() {
    let (app, organization, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "100").await;
    let other_entity_id = organization.create_entity("GmbH", "EUR").await;
    let insert_entry = INSERT_SECOND_ENTRY.replace("entity_id, 2,", &format!("'{other_entity_id}', 2,"));
    let values = "entry.id, 2, line_number, account_id, base_amount FROM journal_lines, entry";
    let sql = format!("WITH entry AS ({insert_entry}) {INSERT_LINES} {values}");
    assert_sql_fails(&app, &sql, "do not match their entry").await;
}

#[tokio::test]
async fn line_cannot_use_a_missing_account() {
    let values = "entry.id, 2, line_number, gen_random_uuid(), base_amount FROM journal_lines, entry";
    let sql = format!("WITH entry AS ({INSERT_SECOND_ENTRY}) {INSERT_LINES} {values}");
    assert_sql_fails(&start_with_entry().await, &sql, "foreign key").await;
}

#[tokio::test]
async fn records_that_lines_refer_to_keep_their_keys() {
    let (app, _, books) = start_books().await;
    for (_, path) in DIMENSION_PATHS {
        books.create(path, build_dimension_value(path)).await;
    }
    for table in ["accounts", "parties", "jobs", "products", "classes"] {
        for sql in [
            format!("DELETE FROM {table}"),
            format!("UPDATE {table} SET id = gen_random_uuid()"),
            format!("UPDATE {table} SET entity_id = gen_random_uuid()"),
            format!("TRUNCATE {table} CASCADE"),
        ] {
            assert_sql_fails(&app, &sql, "row is immutable").await;
        }
    }
}

#[tokio::test]
async fn line_cannot_use_an_account_of_another_entity() {
    let (app, organization, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "100").await;
    let account_id = organization.create_books("GmbH", "EUR").await.get_account_id(RENT).await;
    let values = format!("entry.id, 2, line_number, '{account_id}', base_amount FROM journal_lines, entry");
    assert_sql_fails(&app, &format!("WITH entry AS ({INSERT_SECOND_ENTRY}) {INSERT_LINES} {values}"), "foreign key")
        .await;
}

#[tokio::test]
async fn scheduled_deletion_does_not_make_lines_deletable() {
    let sql = "UPDATE organizations SET deletion_due_at = '2026-01-01'; DELETE FROM journal_lines";
    assert_sql_fails(&start_with_entry().await, sql, "row is immutable").await;
}

#[tokio::test]
async fn purge_cannot_start_before_a_deletion_is_due() {
    let sql = "UPDATE organizations SET purge_started_at = '2026-01-01'";
    assert_sql_fails(&start_with_entry().await, sql, "organizations_purge_is_due").await;
}

#[tokio::test]
async fn purge_of_another_organization_does_not_make_rows_deletable() {
    let app = start_with_entry().await;
    let other_id = app.create_organization("other@example.com").await.id;
    let start_purge =
        format!("UPDATE organizations SET deletion_due_at = now(), purge_started_at = now() WHERE id = '{other_id}'");
    for table in ["journal_lines", "journal_entries", "audit_events"] {
        assert_sql_fails(&app, &format!("{start_purge}; DELETE FROM {table}"), "row is immutable").await;
    }
}

#[tokio::test]
async fn digest_differs_after_a_direct_edit_of_the_lines() {
    let app = start_with_entry().await;
    assert!(is_digest_current(&app).await);
    let sql =
        "ALTER TABLE journal_lines DISABLE TRIGGER journal_lines_immutable; UPDATE journal_lines SET date = date + 1";
    sqlx::raw_sql(sql).execute(&app.pool).await.unwrap();
    assert!(!is_digest_current(&app).await);
}

#[tokio::test]
async fn entry_cannot_name_a_missing_user() {
    let (app, _, books) = start_books().await;
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "100")).await;
    for sql in [
        "UPDATE journal_entries SET posted_by = gen_random_uuid()",
        "INSERT INTO journal_entries (id, organization_id, entity_id, date, status, source, total, line_count, created_at, created_by)
         SELECT gen_random_uuid(), organization_id, entity_id, date, status, source, total, line_count, created_at, gen_random_uuid()
         FROM journal_entries",
    ] {
        assert_sql_fails(&app, sql, "not in users").await;
    }
}

#[tokio::test]
async fn users_keep_their_keys() {
    let (app, ..) = start_books().await;
    for sql in ["DELETE FROM users", "UPDATE users SET id = gen_random_uuid()"] {
        assert_sql_fails(&app, sql, "row is immutable: table=users").await;
    }
}
