//! The tables that hold an organization's rows, read from PostgreSQL's catalog so that a new table is never missed.

use anyhow::ensure;
use sqlx::PgConnection;

/// A table with an `organization_id` column. Names are quoted where SQL needs it.
pub struct TenantTable {
    pub name: String,
    pub column_names: Vec<String>,
    pub text_column_names: Vec<String>,
    /// The other tables that its foreign keys point to.
    pub referenced_table_names: Vec<String>,
}

pub async fn list_tenant_tables(db: &mut PgConnection) -> sqlx::Result<Vec<TenantTable>> {
    sqlx::query_as!(
        TenantTable,
        r#"SELECT quote_ident(relname) AS "name!",
                  array_agg(quote_ident(attname) ORDER BY attnum) AS "column_names!",
                  coalesce(array_agg(quote_ident(attname)) FILTER (WHERE atttypid = 'text'::regtype), '{}')
                      AS "text_column_names!",
                  array(SELECT confrelid::regclass::text FROM pg_constraint
                        WHERE contype = 'f' AND conrelid = pg_class.oid AND confrelid <> conrelid)
                      AS "referenced_table_names!"
           FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped
           WHERE relnamespace = current_schema()::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition
           GROUP BY pg_class.oid, relname HAVING bool_or(attname = 'organization_id') ORDER BY relname"#,
    )
    .fetch_all(db)
    .await
}

/// Puts each table before those that it refers to.
pub fn sort_for_deletion(mut tables: Vec<TenantTable>) -> anyhow::Result<Vec<TenantTable>> {
    let mut sorted = Vec::new();
    while !tables.is_empty() {
        let referenced_names: Vec<String> =
            tables.iter().flat_map(|table| table.referenced_table_names.clone()).collect();
        let (referenced, unreferenced): (Vec<_>, Vec<_>) =
            tables.into_iter().partition(|table| referenced_names.contains(&table.name));
        ensure!(
            !unreferenced.is_empty(),
            "foreign keys form a cycle among tables={:?}",
            referenced.iter().map(|table| &table.name).collect::<Vec<_>>()
        );
        sorted.extend(unreferenced);
        tables = referenced;
    }
    Ok(sorted)
}
