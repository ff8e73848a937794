//! The digest that ties a posted entry to its audit event.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

/// The SHA-256, in hexadecimal, of each posted entry among `entry_ids` as the tables hold it now.
///
/// It covers every column of the entry and its lines except `status` and `version`. Posting stores it as `digest`
/// in the event's `after`, and verification calls this again and compares. Changing the form below invalidates
/// stored digests, so a new form needs a new version beside it.
pub async fn compute_entry_digests(db: &mut PgConnection, entry_ids: &[Uuid]) -> sqlx::Result<HashMap<Uuid, String>> {
    let rows = sqlx::query!(
        r#"SELECT entry.id, encode(sha256(convert_to(json_build_array(
                   1, entry.id, entry.organization_id, entry.entity_id, entry.number, entry.date, entry.memo,
                   entry.reference, entry.source, entry.source_id, entry.party_id, entry.reversed_entry_id, entry.total,
                   entry.line_count, entry.created_by, extract(epoch FROM entry.created_at), entry.posted_by,
                   extract(epoch FROM entry.posted_at),
                   (SELECT json_agg(json_build_array(
                        line.id, line.organization_id, line.entity_id, line.entry_number, line.line_number, line.date,
                        line.account_id, line.currency, line.amount, line.fx_rate, line.fx_rate_date, line.base_amount,
                        line.memo, line.customer_id, line.job_id, line.product_id, line.class_id, line.quantity,
                        line.counterparty_entity_id) ORDER BY line.line_number)
                    FROM journal_lines line WHERE line.entry_id = entry.id)
               )::text, 'UTF8')), 'hex') AS "digest!"
           FROM journal_entries entry
           WHERE entry.id = ANY(array(SELECT unnest($1::uuid[]))) AND entry.status <> 'draft'"#,
        entry_ids,
    )
    .fetch_all(db)
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.digest)).collect())
}
