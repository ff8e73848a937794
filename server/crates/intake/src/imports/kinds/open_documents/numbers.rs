//! The documents that already have a file's numbers, in the books or in the file's earlier rows.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{database::collect_column, transaction::ReadTransaction};
use ledgerspan_trade::invoicing::DocumentSide;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::rows::FileDocument;

#[derive(Clone)]
pub struct NumberedDocument {
    /// The number in the file. `number` is the same, or adds a suffix.
    pub file_number: String,
    pub number: String,
    pub party_id: Uuid,
    pub date: NaiveDate,
    pub currency: Currency,
    pub amount: Decimal,
    pub is_void: bool,
}

#[derive(Default)]
pub struct TakenNumbers(HashMap<String, Vec<NumberedDocument>>);

impl TakenNumbers {
    pub async fn load(
        tx: &mut ReadTransaction,
        entity_id: Uuid,
        side: DocumentSide,
        documents: &[FileDocument],
    ) -> sqlx::Result<Self> {
        let query = sqlx::query_as!(
            NumberedDocument,
            r#"SELECT file_number AS "file_number!", number AS "number!", party_id AS "party_id!", date AS "date!",
                      currency AS "currency!: Currency", status = 'void' AS "is_void!",
                      CASE kind WHEN 'standard' THEN total ELSE -total END AS "amount!"
               FROM (SELECT DISTINCT unnest($3::text[]) AS file_number) file, LATERAL (
                   SELECT * FROM documents WHERE entity_id = $1 AND side = $2 AND number = file_number
                   UNION ALL
                   SELECT * FROM documents
                   WHERE entity_id = $1 AND side = $2 AND reference = file_number AND starts_with(number, file_number || ' (')
               ) document"#,
            entity_id,
            side as _,
            &collect_column(documents, |document| document.number.as_str()) as _,
        );
        let mut numbers = Self::default();
        query.fetch_all(tx.db()).await?.into_iter().for_each(|document| numbers.insert(document));
        Ok(numbers)
    }

    pub fn insert(&mut self, document: NumberedDocument) {
        if document.number != document.file_number {
            self.0.entry(document.number.clone()).or_default().push(document.clone());
        }
        self.0.entry(document.file_number.clone()).or_default().push(document);
    }

    /// The documents with `number`, or with `number` and a suffix.
    pub fn list_documents(&self, number: &str) -> &[NumberedDocument] {
        self.0.get(number).map_or(&[], Vec::as_slice)
    }

    pub fn find_free_number(&self, number: &str) -> String {
        let (mut candidate, mut suffix) = (number.to_owned(), 1);
        while self.list_documents(&candidate).iter().any(|document| document.number == candidate) {
            suffix += 1;
            candidate = format!("{number} ({suffix})");
        }
        candidate
    }
}
