use ledgerspan_platform::transaction::ReadTransaction;
use serde::Serialize;
use utoipa::ToSchema;

/// The size of what an export copies and a deletion removes.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DataSummary {
    pub entity_count: i64,
    pub member_count: i64,
    pub journal_entry_count: i64,
    pub audit_event_count: i64,
    pub attachment_count: i64,
    pub attachment_byte_count: i64,
}

pub async fn get_summary(tx: &mut ReadTransaction) -> sqlx::Result<DataSummary> {
    sqlx::query_as!(
        DataSummary,
        r#"SELECT (SELECT count(*) FROM entities WHERE organization_id = $1) AS "entity_count!",
                  (SELECT count(*) FROM members WHERE organization_id = $1) AS "member_count!",
                  (SELECT count(*) FROM journal_entries WHERE entity_id = ANY($2)) AS "journal_entry_count!",
                  (SELECT coalesce(sum(event_count), 0)::bigint FROM audit_chains WHERE organization_id = $1)
                      AS "audit_event_count!",
                  count(*) AS "attachment_count!", coalesce(sum(byte_count), 0)::bigint AS "attachment_byte_count!"
           FROM attachments WHERE organization_id = $1"#,
        tx.organization_id(),
        &tx.access().list_entity_ids(),
    )
    .fetch_one(tx.db())
    .await
}
