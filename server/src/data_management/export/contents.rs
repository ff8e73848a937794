//! What the archive holds: a CSV file for each table, the attachments, and a manifest.

use std::collections::BTreeMap;

use anyhow::Result;
use futures_util::TryStreamExt;
use ledgerspan_platform::{progress::Progress, transaction::ReadTransaction};
use serde_json::json;
use sqlx::{AssertSqlSafe, PgConnection};
use uuid::Uuid;

use super::{
    archive::Archive,
    tables::{Dataset, write_tables},
};
use crate::data_management::schema::{TenantTable, list_tenant_tables};

/// The server's working state rather than the organization's records.
const OMITTED_TABLES: [&str; 3] = ["access_previews", "idempotency_keys", "mail_outbox"];
const OMITTED_COLUMNS: [(&str, &str); 4] = [
    // Each reveal of a tax ID is audited, so the archive has only their masks.
    ("parties", "tax_id_ciphertext"),
    ("audit_events", "search_terms"),
    // These two are written as files.
    ("attachments", "content"),
    ("invoice_details", "logo_jpeg"),
];

pub async fn write_contents(tx: &mut ReadTransaction, archive: &mut Archive, progress: &Progress) -> Result<()> {
    let organization_id = tx.organization_id();
    archive.add_file("README.txt", include_bytes!("README.txt")).await?;
    progress.report("Counting records", 0, 0);
    let datasets = list_datasets(tx.db(), organization_id).await?;
    let counts = tx.read_each(&datasets, async |tx, dataset| Ok(count_rows(tx.db(), dataset).await?)).await?;
    let row_counts: BTreeMap<&str, usize> = datasets.iter().map(|dataset| dataset.name.as_str()).zip(counts).collect();

    write_tables(tx, archive, &datasets, &row_counts, progress).await?;

    let report_files = |file_count| progress.report("Exporting attachments", file_count, row_counts["attachments"]);
    write_attachments(tx.db(), archive, organization_id, report_files).await?;
    write_logos(tx.db(), archive, organization_id).await?;

    let manifest = json!({
        "organizationId": organization_id,
        "organizationName": tx.access().organization_name,
        "exportedAt": tx.now(),
        "serverVersion": env!("CARGO_PKG_VERSION"),
        "rowCounts": row_counts,
    });
    archive.add_file("manifest.json", &serde_json::to_vec_pretty(&manifest)?).await
}

async fn list_datasets(db: &mut PgConnection, organization_id: Uuid) -> sqlx::Result<Vec<Dataset>> {
    let organization = Dataset {
        name: "organization".to_owned(),
        query: format!(
            "SELECT id, {}, owner_id, group_currency, fiscal_start_month, created_at
             FROM organizations WHERE id = '{organization_id}'",
            select_as_text("name")
        ),
    };
    // The trail has an event for everyone who was ever a member.
    let users = Dataset {
        name: "users".to_owned(),
        query: format!(
            "SELECT id, {}, {} FROM users WHERE id IN (
                 SELECT record_id FROM audit_events WHERE chain_id = '{organization_id}' AND record_type = 'member'
                 UNION SELECT user_id FROM members WHERE organization_id = '{organization_id}')",
            select_as_text("name"),
            select_as_text("email")
        ),
    };
    let mut tables = list_tenant_tables(db).await?;
    tables.retain(|table| !OMITTED_TABLES.contains(&table.name.as_str()));
    Ok([organization, users]
        .into_iter()
        .chain(tables.iter().map(|table| build_dataset(table, organization_id)))
        .collect())
}

fn build_dataset(table: &TenantTable, organization_id: Uuid) -> Dataset {
    let columns: Vec<String> = table
        .column_names
        .iter()
        .filter(|column| !OMITTED_COLUMNS.contains(&(&table.name, column)))
        .map(|column| if table.text_column_names.contains(column) { select_as_text(column) } else { column.clone() })
        .collect();
    let query =
        format!("SELECT {} FROM {} WHERE organization_id = '{organization_id}'", columns.join(", "), table.name);
    Dataset { name: table.name.clone(), query }
}

/// Prefixes an apostrophe to text that a spreadsheet would run as a formula. Text that starts with an apostrophe gets
/// one too, so that a reader can always undo it.
fn select_as_text(column: &str) -> String {
    let codes = ['=', '+', '-', '@', '\t', '\r', '\''].map(|character| u32::from(character).to_string()).join(", ");
    format!("CASE WHEN ascii({column}) IN ({codes}) THEN '''' || {column} ELSE {column} END AS {column}")
}

async fn count_rows(db: &mut PgConnection, dataset: &Dataset) -> Result<usize> {
    let sql = format!("SELECT count(*) FROM ({}) dataset", dataset.query);
    let row_count: i64 = sqlx::query_scalar(AssertSqlSafe(sql)).persistent(false).fetch_one(db).await?;
    Ok(usize::try_from(row_count)?)
}

async fn write_attachments(
    db: &mut PgConnection,
    archive: &mut Archive,
    organization_id: Uuid,
    report_files: impl Fn(usize),
) -> Result<()> {
    let query =
        sqlx::query!("SELECT id, file_name, content FROM attachments WHERE organization_id = $1", organization_id);
    let mut attachments = query.fetch(db);
    let mut file_count = 0;
    while let Some(attachment) = attachments.try_next().await? {
        let path = format!("attachments/{}/{}", attachment.id, sanitize_file_name(&attachment.file_name));
        archive.add_file(&path, &attachment.content).await?;
        file_count += 1;
        report_files(file_count);
    }
    Ok(())
}

async fn write_logos(db: &mut PgConnection, archive: &mut Archive, organization_id: Uuid) -> Result<()> {
    let query = sqlx::query!(
        r#"SELECT entity_id, logo_jpeg AS "content!" FROM invoice_details
           WHERE organization_id = $1 AND logo_jpeg IS NOT NULL"#,
        organization_id,
    );
    let mut logos = query.fetch(db);
    while let Some(logo) = logos.try_next().await? {
        archive.add_file(&format!("logos/{}.jpg", logo.entity_id), &logo.content).await?;
    }
    Ok(())
}

/// Replaces path separators and the characters that Windows refuses. An uploaded name always ends in an extension.
fn sanitize_file_name(file_name: &str) -> String {
    file_name.replace(|character: char| character.is_control() || r#"/\:*?"<>|"#.contains(character), "_")
}
