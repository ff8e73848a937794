//! What the entries of the compared ranges add to their lines.

use std::collections::{HashMap, HashSet};

use ledgerspan_platform::{access::Permission, database::collect_column, transaction::ReadTransaction};
use uuid::Uuid;

use super::figures::Figures;

pub struct EntryFacts {
    /// By entry ID.
    pub party_ids: HashMap<Uuid, Uuid>,
    /// The time postings, for a member without the cost rate permission.
    pub masked_entry_ids: HashSet<Uuid>,
}

/// One scan of the index `journal_entries_attributed` costs less than looking up the entry of each line.
pub async fn load_entry_facts(tx: &mut ReadTransaction, figures: &Figures<'_>) -> sqlx::Result<EntryFacts> {
    let ranges = figures.period.list_compared_ranges();
    let row = sqlx::query!(
        r#"SELECT coalesce(array_agg(id) FILTER (WHERE party_id IS NOT NULL), '{}') AS "entry_ids!",
                  coalesce(array_agg(party_id) FILTER (WHERE party_id IS NOT NULL), '{}') AS "party_ids!",
                  coalesce(array_agg(id) FILTER (WHERE $4 AND source = 'time'), '{}') AS "masked_entry_ids!"
           FROM unnest($1::uuid[]) entity (key), unnest($2::date[], $3::date[]) part (start_date, end_date), LATERAL (
               SELECT id, party_id, source FROM journal_entries
               WHERE entity_id = key AND date BETWEEN start_date AND end_date AND (party_id IS NOT NULL OR source = 'time')
               OFFSET 0
           ) entry"#,
        &figures.scope.list_entity_ids(),
        &collect_column(&ranges, |range| range.from),
        &collect_column(&ranges, |range| range.to),
        !tx.access().has_permission(Permission::CostRatesView),
    )
    .fetch_one(tx.db())
    .await?;
    Ok(EntryFacts {
        party_ids: row.entry_ids.into_iter().zip(row.party_ids).collect(),
        masked_entry_ids: row.masked_entry_ids.into_iter().collect(),
    })
}
