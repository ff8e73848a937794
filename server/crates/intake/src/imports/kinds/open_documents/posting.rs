use ledgerspan_books::{
    accounts::get_system_account_id,
    ledger::PostingError,
    parties::{NewParty, PartyKind, create_party},
};
use ledgerspan_domain::account::SystemRole;
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    transaction::WriteTransaction,
};
use ledgerspan_trade::invoicing::{
    DocumentSide,
    documents::{DocumentImport, DocumentInput, DocumentLineInput, StoredDocument, build_content},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    numbers::{NumberedDocument, TakenNumbers},
    rows::{AMOUNT, DATE, DUE_DATE, FileDocument, NUMBER, RATE, get_party_field},
};
use crate::imports::{
    importer::{ImportContext, Outcome, find_date_range},
    kinds::parties::load_party_lookup,
    lookup::{Match, RecordLookup},
    preview::{ImportSection, ImportTotal},
    refusal::{Refusal, RowErrors},
    table::{Field, quote},
};

struct DocumentPoster {
    entity_id: Uuid,
    side: DocumentSide,
    equity_account_id: Uuid,
    parties: RecordLookup,
    numbers: TakenNumbers,
    import: DocumentImport,
    new_parties: ImportSection,
    renumbered: ImportSection,
}

pub async fn store_documents(
    tx: &mut WriteTransaction,
    context: &ImportContext<'_>,
    side: DocumentSide,
    documents: &[FileDocument],
) -> Result<Outcome, Refusal> {
    tx.access().require(side.get_rules().create)?;
    let entity = context.get_entity(tx)?;
    let mut poster = DocumentPoster {
        entity_id: entity.id,
        side,
        equity_account_id: get_system_account_id(tx, entity.id, SystemRole::OpeningBalanceEquity).await?,
        parties: load_party_lookup(tx, entity.id, side).await?,
        numbers: TakenNumbers::load(tx, entity.id, side, documents).await?,
        import: DocumentImport::new(entity.id),
        new_parties: ImportSection::new(
            format!("New {}s", side.get_rules().party_name),
            "They are created with the import. Check them for misspellings.",
        ),
        renumbered: ImportSection::warning(
            "Numbers that are taken",
            "Another vendor's bill or a void document has the number, so it gets a suffix and stays as the reference.",
        ),
    };
    let build_error = |row_number, error: ApiError| {
        context.table.build_error(row_number, find_field(&error, side), error.body.message)
    };
    let (mut errors, mut added_row_numbers, mut base_amounts) = (RowErrors::default(), Vec::new(), Vec::new());
    for (index, document) in documents.iter().enumerate() {
        context.progress.report("Documents", index, documents.len());
        match poster.add_document(tx, document).await {
            Ok(None) => {}
            Ok(Some(base_amount)) => {
                added_row_numbers.push(document.row_number);
                base_amounts.push(base_amount);
            }
            Err(error) if error.status.is_server_error() || error.status == 403 => return Err(error.into()),
            Err(error) => errors.push(build_error(document.row_number, error)),
        }
    }
    // This runs although rows were refused, so that the refusal counts every faulty one.
    match poster.import.issue_documents(tx).await {
        Ok(()) => {}
        Err(PostingError::Failed(error)) => return Err(error.into()),
        Err(PostingError::Refused(refusals)) => {
            for refusal in refusals {
                errors.push(build_error(added_row_numbers[refusal.entry_index], refusal.error));
            }
        }
    }
    errors.into_result()?;
    Ok(Outcome {
        imported_count: base_amounts.len(),
        skipped_count: documents.len() - base_amounts.len(),
        date_range: find_date_range(documents.iter().map(|document| document.date)),
        totals: vec![ImportTotal::amount("Open amount", base_amounts.iter().sum(), entity.base_currency)],
        sections: vec![poster.renumbered, poster.new_parties],
    })
}

impl DocumentPoster {
    /// Returns the signed base amount, or `None` for a document that the books already have.
    async fn add_document(&mut self, tx: &mut WriteTransaction, file: &FileDocument) -> ApiResult<Option<Decimal>> {
        let party_id = self.resolve_party(tx, file).await?;
        let stored_documents = self.numbers.list_documents(&file.number);
        let is_same = |stored: &NumberedDocument| {
            (stored.party_id, stored.date, stored.currency, stored.amount)
                == (party_id, file.date, file.currency, file.amount)
        };
        if stored_documents.iter().any(is_same) {
            return Ok(None);
        }
        // Vendors number their bills independently of each other.
        let shares_sequence =
            |stored: &NumberedDocument| self.side == DocumentSide::Sales || stored.party_id == party_id;
        if stored_documents.iter().any(|stored| !stored.is_void && shares_sequence(stored)) {
            let message = format!("{} is already in the books with other details.", quote(&file.number));
            return Err(ApiError::invalid_field("number", message));
        }

        let number = self.numbers.find_free_number(&file.number);
        let is_renumbered = number != *file.number;
        if is_renumbered {
            self.renumbered.push(format!("{} of {}", *file.number, *file.party), format!("Becomes {number}"));
        }
        let reference = (is_renumbered || self.side == DocumentSide::Purchases).then(|| file.number.clone());
        let input = DocumentInput { reference, ..self.build_input(file, party_id).map_err(ApiError::invalid)? };
        let content = build_content(tx, self.side, &input).await?;
        let base_amount = content.base_total * content.kind.get_sign();
        let draft = StoredDocument {
            number: Some(number.clone()),
            ..StoredDocument::new_draft(self.entity_id, self.side, content, tx.user_id())
        };
        self.import.add_document(tx, draft).await?;
        self.numbers.insert(NumberedDocument {
            file_number: file.number.to_string(),
            number,
            party_id,
            date: file.date,
            currency: file.currency,
            amount: file.amount,
            is_void: false,
        });
        Ok(Some(base_amount))
    }

    async fn resolve_party(&mut self, tx: &mut WriteTransaction, file: &FileDocument) -> ApiResult<Uuid> {
        match self.parties.find(&file.party) {
            Some(Match::One(id)) => Ok(id),
            Some(Match::Several) => {
                let (kind, name) = (self.side.get_rules().party_name, quote(&file.party));
                Err(ApiError::invalid_field("partyId", format!("More than one {kind} is named {name}. Use its code.")))
            }
            None => {
                tx.access().require(Permission::PartiesCreate)?;
                let kind = if self.side == DocumentSide::Sales { PartyKind::Customer } else { PartyKind::Vendor };
                let input = NewParty {
                    currency: Some(file.currency),
                    ..NewParty::new(self.entity_id, kind, file.party.clone())
                };
                let party = create_party(tx, &input).await?;
                self.parties.insert(party.id, None, &party.name);
                self.new_parties.push(party.name, format!("First in row {}", file.row_number));
                Ok(party.id)
            }
        }
    }

    fn build_input(&self, file: &FileDocument, party_id: Uuid) -> Result<DocumentInput, String> {
        let line = DocumentLineInput {
            billable_item_ids: Vec::new(),
            description: "Opening balance".parse()?,
            qty: "1".parse()?,
            unit_price: file.amount.abs().to_string().parse()?,
            discount_percent: None,
            account_id: self.equity_account_id,
            tax_code_id: None,
            customer_id: None,
            job_id: None,
            product_id: None,
            class_id: None,
            order_line_id: None,
        };
        Ok(DocumentInput {
            purchase_request_id: None,
            entity_id: self.entity_id,
            party_id,
            is_credit: file.amount < Decimal::ZERO,
            original_id: None,
            warehouse_id: None,
            reference: None,
            date: file.date.to_string().parse()?,
            due_date: file.due_date.map(|date| date.to_string().parse()).transpose()?,
            currency: Some(file.currency),
            fx_rate: file.rate,
            notes: None,
            lines: vec![line],
            version: None,
        })
    }
}

/// The column that a refusal of the document services is about.
fn find_field(error: &ApiError, side: DocumentSide) -> &'static Field {
    let field_name = error.body.field_errors.keys().next().map(String::as_str);
    match (error.body.code, field_name) {
        ("rate_missing", _) => &RATE,
        ("period_closed", _) | (_, Some("date")) => &DATE,
        (_, Some("dueDate")) => &DUE_DATE,
        (_, Some("number")) => &NUMBER,
        (_, Some("partyId")) => get_party_field(side),
        _ => &AMOUNT,
    }
}
