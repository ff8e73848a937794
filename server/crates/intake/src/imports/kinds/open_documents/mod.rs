//! Imports the invoices and bills that were open in a previous system. They post against Opening balance equity.

mod numbers;
mod posting;
mod rows;

use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{access::Permission, transaction::WriteTransaction};
use ledgerspan_trade::invoicing::DocumentSide;

use self::{
    posting::store_documents,
    rows::{AMOUNT, CURRENCY, CUSTOMER, DATE, DUE_DATE, FileDocument, NUMBER, RATE, VENDOR, parse_documents},
};
use crate::imports::{
    importer::{Definition, ImportContext, Importer, Outcome},
    refusal::Refusal,
    table::{Schema, Table},
};

pub struct OpenInvoiceImporter;
pub struct OpenBillImporter;

impl Importer for OpenInvoiceImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Open invoices",
        description: "What customers still owed in your previous system. It adds no revenue.",
        record_names: ("invoice", "invoices"),
        permission: Permission::InvoicesPost,
        is_organization_wide: false,
        schema: Schema {
            fields: &[NUMBER, CUSTOMER, DATE, AMOUNT, DUE_DATE, CURRENCY, RATE],
            required_sets: &[&[NUMBER, CUSTOMER, DATE, AMOUNT]],
            matrix_layout: None,
        },
        template: "number,customer,date,due_date,amount\r\n\
                   2025-118,Alder Clinics,2025-12-15,2026-01-14,3000.00\r\n\
                   2025-C07,Alder Clinics,2025-12-19,,-250.00\r\n",
    };
    type Record = FileDocument;

    fn parse_records(table: &Table, currency: Currency) -> Result<Vec<FileDocument>, Refusal> {
        parse_documents(table, DocumentSide::Sales, currency)
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        documents: Vec<FileDocument>,
    ) -> Result<Outcome, Refusal> {
        store_documents(tx, context, DocumentSide::Sales, &documents).await
    }
}

impl Importer for OpenBillImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Open bills",
        description: "What you still owed vendors in your previous system. It adds no expense.",
        record_names: ("bill", "bills"),
        permission: Permission::BillsPost,
        is_organization_wide: false,
        schema: Schema {
            fields: &[NUMBER, VENDOR, DATE, AMOUNT, DUE_DATE, CURRENCY, RATE],
            required_sets: &[&[NUMBER, VENDOR, DATE, AMOUNT]],
            matrix_layout: None,
        },
        template: "number,vendor,date,due_date,amount\r\nK-4471,Kestrel Properties,2025-12-20,2026-01-19,2000.00\r\n",
    };
    type Record = FileDocument;

    fn parse_records(table: &Table, currency: Currency) -> Result<Vec<FileDocument>, Refusal> {
        parse_documents(table, DocumentSide::Purchases, currency)
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        documents: Vec<FileDocument>,
    ) -> Result<Outcome, Refusal> {
        store_documents(tx, context, DocumentSide::Purchases, &documents).await
    }
}
