//! Invoices and bills are mirror images. This is everything in which the two sides differ.

use ledgerspan_books::{ledger::EntrySource, parties::PartyKind};
use ledgerspan_domain::account::SystemRole;
use ledgerspan_platform::{access::Permission, audit::RecordType};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DocumentSide {
    /// Invoices, credit notes and customers' payments.
    Sales,
    /// Bills, vendor credits and payments to vendors.
    Purchases,
}

pub struct SideRules {
    /// 1 when an open document is a debit on the control account, and -1 when it is a credit.
    pub sign: Decimal,
    pub control_role: SystemRole,
    pub tax_role: SystemRole,
    pub write_off_role: SystemRole,
    pub entry_source: EntrySource,
    pub record_type: RecordType,
    pub payment_record_type: RecordType,
    pub schedule_record_type: RecordType,
    pub document_name: &'static str,
    pub credit_name: &'static str,
    pub party_name: &'static str,
    pub document_prefix: &'static str,
    pub credit_prefix: &'static str,
    pub payment_prefix: &'static str,
    pub view: Permission,
    pub create: Permission,
    pub edit: Permission,
    pub post: Permission,
    pub void: Permission,
    pub pay: Permission,
}

const SALES: SideRules = SideRules {
    sign: Decimal::ONE,
    control_role: SystemRole::AccountsReceivable,
    tax_role: SystemRole::TaxPayable,
    write_off_role: SystemRole::BadDebt,
    entry_source: EntrySource::Invoice,
    record_type: RecordType::Invoice,
    payment_record_type: RecordType::CustomerPayment,
    schedule_record_type: RecordType::RecurringInvoice,
    document_name: "Invoice",
    credit_name: "Credit note",
    party_name: "customer",
    document_prefix: "INV",
    credit_prefix: "CN",
    payment_prefix: "RCP",
    view: Permission::InvoicesView,
    create: Permission::InvoicesCreate,
    edit: Permission::InvoicesEdit,
    post: Permission::InvoicesPost,
    void: Permission::InvoicesVoid,
    pay: Permission::InvoicesPay,
};

const PURCHASES: SideRules = SideRules {
    sign: Decimal::NEGATIVE_ONE,
    control_role: SystemRole::AccountsPayable,
    tax_role: SystemRole::TaxReceivable,
    write_off_role: SystemRole::GeneralExpense,
    entry_source: EntrySource::Bill,
    record_type: RecordType::Bill,
    payment_record_type: RecordType::VendorPayment,
    schedule_record_type: RecordType::RecurringBill,
    document_name: "Bill",
    credit_name: "Vendor credit",
    party_name: "vendor",
    document_prefix: "BILL",
    credit_prefix: "VC",
    payment_prefix: "PAY",
    view: Permission::BillsView,
    create: Permission::BillsCreate,
    edit: Permission::BillsEdit,
    post: Permission::BillsPost,
    void: Permission::BillsVoid,
    pay: Permission::BillsPay,
};

impl DocumentSide {
    pub fn get_rules(self) -> &'static SideRules {
        match self {
            Self::Sales => &SALES,
            Self::Purchases => &PURCHASES,
        }
    }

    pub fn of_party(kind: PartyKind) -> Self {
        if kind == PartyKind::Customer { Self::Sales } else { Self::Purchases }
    }
}
