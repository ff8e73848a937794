//! Codes and names of the records that inventory records refer to.

use std::collections::HashMap;

use ledgerspan_domain::currency::group_digits;
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::RecordReference,
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use uuid::Uuid;

pub struct Names(HashMap<Uuid, RecordReference>);

impl Names {
    pub async fn load(tx: &mut ReadTransaction, ids: impl IntoIterator<Item = Option<Uuid>>) -> ApiResult<Self> {
        let query = sqlx::query_as!(
            RecordReference,
            r#"SELECT id AS "id!", code, name AS "name!"
               FROM (
                   SELECT id, code, name FROM accounts
                   UNION ALL SELECT id, code, name FROM parties WHERE kind <> 'customer'
                   UNION ALL SELECT id, code, name FROM dimension_values
                   UNION ALL SELECT id, code, name FROM warehouses
                   UNION ALL SELECT id, NULL, number FROM purchase_orders
                   UNION ALL SELECT id, number, description FROM spend_requests
               ) records WHERE id = ANY(array(SELECT DISTINCT unnest($1::uuid[])))"#,
            &ids.into_iter().flatten().collect::<Vec<_>>(),
        );
        Ok(Self(query.fetch_all(tx.db()).await?.into_iter().map(|reference| (reference.id, reference)).collect()))
    }

    pub fn find(&self, id: Option<Uuid>) -> Option<RecordReference> {
        self.0.get(&id?).cloned()
    }

    pub fn get(&self, id: Uuid) -> ApiResult<RecordReference> {
        self.find(Some(id)).ok_or_else(|| ApiError::internal(format!("referenced record was not loaded: id={id}")))
    }
}

/// A quantity for a sentence, as in `1,250.5`.
pub fn format_quantity(quantity: Decimal) -> String {
    group_digits(quantity.normalize())
}
