//! The catalogue of import kinds. To add one, implement `Importer` in a file of its own and add a row below.

mod accounts;
mod bank_statement;
mod budgets;
mod fixed_assets;
mod fx_rates;
mod journals;
mod open_documents;
mod opening_balances;
mod parties;
mod products;

use ledgerspan_platform::{access::Access, error::ApiResult};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    importer::{Definition, Importer},
    service::{ImportRequest, ImportResponse, run_import},
    table::Field,
};

macro_rules! define_import_kinds {
    ($($variant:ident = $key:tt, $importer:ty;)*) => {
        #[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
        #[sqlx(type_name = "text")]
        pub enum ImportKind {
            $(#[serde(rename = $key)] #[sqlx(rename = $key)] $variant,)*
        }

        impl ImportKind {
            const ALL: &[Self] = &[$(Self::$variant),*];

            pub fn get_key(self) -> &'static str {
                match self { $(Self::$variant => $key,)* }
            }

            pub fn get_definition(self) -> &'static Definition {
                match self { $(Self::$variant => <$importer>::DEFINITION,)* }
            }
        }

        pub async fn dispatch_import(request: ImportRequest) -> ApiResult<ImportResponse> {
            match request.kind { $(ImportKind::$variant => run_import::<$importer>(request).await,)* }
        }
    };
}

define_import_kinds! {
    Accounts = "accounts", accounts::AccountImporter;
    Journals = "journals", journals::JournalImporter;
    BankStatement = "bank-statement", bank_statement::StatementImporter;
    FxRates = "fx-rates", fx_rates::RateImporter;
    Budgets = "budgets", budgets::BudgetImporter;
    FixedAssets = "fixed-assets", fixed_assets::FixedAssetImporter;
    Customers = "customers", parties::CustomerImporter;
    Vendors = "vendors", parties::VendorImporter;
    Products = "products", products::ProductImporter;
    OpeningBalances = "opening-balances", opening_balances::OpeningBalanceImporter;
    OpenInvoices = "open-invoices", open_documents::OpenInvoiceImporter;
    OpenBills = "open-bills", open_documents::OpenBillImporter;
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportKindDescription {
    pub kind: ImportKind,
    pub title: &'static str,
    pub description: &'static str,
    pub record_name: &'static str,
    pub plural_record_name: &'static str,
    pub is_organization_wide: bool,
    pub fields: Vec<ImportField>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportField {
    pub key: &'static str,
    pub label: &'static str,
    pub description: &'static str,
    pub is_required: bool,
}

impl ImportKind {
    pub fn list_permitted(access: &Access) -> impl Iterator<Item = Self> {
        Self::ALL.iter().copied().filter(|kind| access.has_permission(kind.get_definition().permission))
    }

    pub fn describe(self) -> ImportKindDescription {
        let Definition { title, description, record_names, is_organization_wide, schema, .. } = self.get_definition();
        let describe_field = |field: &Field| ImportField {
            key: field.key,
            label: field.label,
            description: field.description,
            is_required: schema.required_sets[0].iter().any(|required| required.key == field.key),
        };
        ImportKindDescription {
            kind: self,
            title,
            description,
            record_name: record_names.0,
            plural_record_name: record_names.1,
            is_organization_wide: *is_organization_wide,
            fields: schema.fields.iter().map(describe_field).collect(),
        }
    }
}
