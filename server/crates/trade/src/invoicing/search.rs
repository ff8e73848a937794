//! A text that matches the number, reference or party of documents and payments.

use ledgerspan_platform::{database::build_search_pattern, transaction::ReadTransaction};
use uuid::Uuid;

pub struct Search {
    /// For `ILIKE`.
    pub pattern: String,
    /// The parties whose name matches. As a subquery, they would keep a list's query from using its indexes.
    pub party_ids: Vec<Uuid>,
}

impl Search {
    pub async fn resolve(tx: &mut ReadTransaction, text: Option<&str>) -> sqlx::Result<Option<Self>> {
        let Some(pattern) = text.map(build_search_pattern) else { return Ok(None) };
        let entity_ids = tx.access().list_entity_ids();
        let query = sqlx::query_scalar!(
            "SELECT id FROM parties WHERE entity_id = ANY($1) AND name ILIKE $2",
            &entity_ids,
            pattern
        );
        let party_ids = query.fetch_all(tx.db()).await?;
        Ok(Some(Self { pattern, party_ids }))
    }
}
