//! What the export and the purge need from every table, including those added later.

use crate::support::TestApp;

async fn list_names(sql: &'static str) -> Vec<String> {
    sqlx::query_scalar(sql).fetch_all(&TestApp::start().await.pool).await.unwrap()
}

#[tokio::test]
async fn only_tables_outside_organizations_lack_an_organization_id() {
    let table_names = list_names(
        "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' AND NOT EXISTS (
             SELECT FROM pg_attribute WHERE attrelid = tablename::regclass AND attname = 'organization_id' AND attnotnull)
         ORDER BY tablename",
    );
    let expected = [
        "_sqlx_migrations",
        "organizations",
        "refresh_tokens",
        "request_progress",
        "sessions",
        "sign_in_code_requests",
        "sign_in_codes",
        "users",
    ];
    assert_eq!(table_names.await, expected);
}

/// Without one, a purge scans the table for each row that it deletes from the referenced table. An index on `entity_id`
/// is enough, since the referring rows go first, except for a reference within one table.
#[tokio::test]
async fn every_foreign_key_to_a_large_table_starts_an_index() {
    let constraint_names = list_names(
        "SELECT conname::text FROM pg_constraint
         WHERE contype = 'f' AND confrelid::regclass::text NOT IN ('organizations', 'entities', 'users', 'members')
           AND NOT EXISTS (
               SELECT FROM pg_index JOIN pg_attribute ON attrelid = indrelid AND attnum = indkey[0]
               WHERE indrelid = conrelid AND attnum = ANY(conkey)
                 AND (indpred IS NULL OR pg_get_expr(indpred, indrelid) = format('(%I IS NOT NULL)', attname))
                 AND (conrelid <> confrelid OR attname NOT IN ('organization_id', 'entity_id')))",
    );
    assert_eq!(constraint_names.await, [""; 0]);
}

/// A new one may hold a secret or a file: decide on it in `data_management/export/contents.rs`, then list it here.
#[tokio::test]
async fn binary_and_secret_columns_are_known_to_the_export() {
    let column_names = list_names(
        "SELECT table_name || '.' || column_name FROM information_schema.columns
         WHERE table_schema = 'public' AND (data_type = 'bytea' OR column_name ~ 'token|secret|password|cipher')
           AND column_name NOT LIKE '%hash' AND table_name <> '_sqlx_migrations'
         ORDER BY 1",
    );
    let expected = [
        "attachments.content",
        "invoice_details.logo_jpeg",
        "mail_outbox.attachment_content",
        "parties.tax_id_ciphertext",
    ];
    assert_eq!(column_names.await, expected);
}
