//! An invoice, a credit note or a purchase order as a PDF.

mod flow;
mod heading;
mod line_table;
mod order;
mod totals;

use actix_web::web;
use chrono::{DateTime, Utc};
use ledgerspan_books::parties::get_party;
use ledgerspan_platform::{
    access::Entity,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use ledgerspan_rendering::pdf::{GRAY, INK, Image, PageSize, TextStyle, write_document};
use uuid::Uuid;

pub use self::order::PrintedOrder;
use self::{flow::PageFlow, heading::Heading};
use super::details::{InvoiceDetails, find_logo, get_details};
use crate::invoicing::{
    DocumentSide,
    documents::{Document, DocumentKind, DocumentStatus, get_document},
    tax::{TaxCode, list_tax_codes},
};

pub const PDF_CONTENT_TYPE: &str = "application/pdf";

const LETTER_COUNTRIES: [&str; 3] = ["US", "CA", "MX"];

const BODY: TextStyle = TextStyle::regular(9.5, INK);
const STRONG: TextStyle = TextStyle::bold(9.5, INK);
const MUTED: TextStyle = TextStyle::regular(9.5, GRAY);
const CAPTION: TextStyle = TextStyle::bold(7.5, GRAY);

fn start_page_flow(entity: &Entity) -> PageFlow {
    let uses_letter = LETTER_COUNTRIES.contains(&entity.country.as_str());
    PageFlow::new(if uses_letter { PageSize::LETTER_PORTRAIT } else { PageSize::A4_PORTRAIT })
}

async fn load_logo(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<Option<Image>> {
    find_logo(tx, entity_id).await?.map(Image::from_jpeg).transpose().map_err(ApiError::internal)
}

/// Everything that the PDF shows.
pub struct PrintedInvoice {
    pub document: Document,
    pub entity: Entity,
    pub details: InvoiceDetails,
    logo: Option<Image>,
    customer_address: Option<String>,
    tax_codes: Vec<TaxCode>,
}

impl PrintedInvoice {
    pub async fn load(tx: &mut ReadTransaction, document_id: Uuid) -> ApiResult<Self> {
        let document = get_document(tx, DocumentSide::Sales, document_id).await?;
        if document.summary.kind == DocumentKind::Overpayment {
            return Err(ApiError::conflict("invalid_status", "An overpayment has no PDF."));
        }
        let entity = tx.get_entity(document.summary.entity_id)?;
        Ok(Self {
            details: get_details(tx, entity.id).await?,
            logo: load_logo(tx, entity.id).await?,
            customer_address: get_party(tx, document.summary.party_id).await?.address,
            tax_codes: list_tax_codes(tx, &[entity.id]).await?,
            document,
            entity,
        })
    }

    /// As in `Invoice INV-0042` or `Credit note draft`.
    pub fn get_title(&self) -> String {
        format!("{} {}", self.get_kind_name(), self.document.summary.number.as_deref().unwrap_or("draft"))
    }

    /// An imported number can hold any character, such as a slash.
    pub fn get_file_name(&self) -> String {
        format!("{}.pdf", self.get_title().replace(|character: char| !character.is_alphanumeric(), "-"))
    }

    pub fn build_event(&self, action: AuditAction) -> NewEvent {
        let summary = &self.document.summary;
        NewEvent::new(action, RecordType::Invoice, summary.id, summary.number.as_deref().unwrap_or("Draft"))
            .with_entity(summary.entity_id)
    }

    pub async fn write_file(self, now: DateTime<Utc>) -> ApiResult<Vec<u8>> {
        Ok(web::block(move || self.draw_document(now)).await??)
    }

    fn draw_document(&self, now: DateTime<Utc>) -> anyhow::Result<Vec<u8>> {
        let mut flow = start_page_flow(&self.entity);
        heading::draw_heading(&mut flow, &Heading::from_invoice(self));
        line_table::draw_lines(&mut flow, self);
        totals::draw_totals(&mut flow, self);
        if let Some(notes) = &self.document.notes {
            flow.draw_text_block("NOTES", notes);
        }
        if let Some(instructions) = self.details.payment_instructions.as_ref().filter(|_| self.is_payable()) {
            flow.draw_text_block("HOW TO PAY", instructions);
        }
        let title = self.get_title();
        write_document(&title, now, flow.finish_pages(&format!("{title}  |  {}", self.entity.name)))
    }

    fn get_kind_name(&self) -> &'static str {
        self.document.summary.kind.get_name(DocumentSide::Sales)
    }

    fn is_credit(&self) -> bool {
        self.document.summary.kind == DocumentKind::Credit
    }

    fn is_payable(&self) -> bool {
        !self.is_credit() && !matches!(self.document.summary.status, DocumentStatus::Paid | DocumentStatus::Void)
    }
}
