//! The permission catalogue. A row gives the variant, its `area.action` key, what it allows in users' words, and the
//! built-in roles that hold it besides Admin, who holds all.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::BuiltInRole::{self, Accountant, Approver, Employee, Staff, Viewer};

// `$key` is a `tt`: utoipa ignores a `rename` whose value is a `literal` fragment.
macro_rules! define_permissions {
    ($($variant:ident = $key:tt, $description:literal, [$($role:ident),*];)*) => {
        #[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema)]
        pub enum Permission {
            $(#[serde(rename = $key)] $variant,)*
        }

        impl Permission {
            pub const ALL: &[Self] = &[$(Self::$variant),*];

            pub fn get_key(self) -> &'static str {
                match self { $(Self::$variant => $key,)* }
            }

            /// Completes the sentence "This role can …".
            pub fn get_description(self) -> &'static str {
                match self { $(Self::$variant => $description,)* }
            }

            pub(super) fn list_roles(self) -> &'static [BuiltInRole] {
                match self { $(Self::$variant => &[$($role),*],)* }
            }
        }
    };
}

define_permissions! {
    ReportsView = "reports.view", "see the financial statements and the command center", [Accountant, Viewer];
    ReportsExport = "reports.export", "export reports", [Accountant];
    ReportsManage = "reports.manage", "build custom reports, save report views and set up overhead pools", [Accountant];
    InsightsExplain = "insights.explain", "explain insights and set their minimum amount", [Accountant];

    AccountsView = "accounts.view", "see the chart of accounts with its balances", [Accountant, Viewer];
    AccountsCreate = "accounts.create", "add accounts", [Accountant];
    AccountsEdit = "accounts.edit", "edit accounts", [Accountant];

    JournalsView = "journals.view", "see journal entries and account ledgers", [Accountant, Viewer];
    JournalsCreate = "journals.create", "prepare journal entries", [Accountant];
    JournalsEdit = "journals.edit", "edit draft journal entries", [Accountant];
    JournalsPost = "journals.post", "post journal entries", [Accountant];
    JournalsVoid = "journals.void", "void journal entries", [Accountant];

    AuditView = "audit.view", "see and verify the audit trail", [Accountant];

    PeriodsView = "periods.view", "see periods and the close center", [Accountant];
    PeriodsClose = "periods.close", "close or reopen periods", [];
    CloseTasksManage = "close_tasks.manage", "add, edit and sign off close tasks", [Accountant];

    CurrenciesView = "currencies.view", "see exchange rates", [Accountant, Staff, Viewer];
    CurrenciesEdit = "currencies.edit", "enter or import exchange rates", [Accountant];
    RevaluationsView = "revaluations.view", "see the revaluation of foreign currency balances", [Accountant, Viewer];
    RevaluationsPost = "revaluations.post", "revalue foreign currency balances", [Accountant];

    IntercompanyView = "intercompany.view", "see intercompany transactions and balances", [Accountant, Viewer];
    IntercompanyPost = "intercompany.post", "post or match intercompany transactions", [Accountant];
    IntercompanyVoid = "intercompany.void", "void intercompany transactions", [Accountant];
    ConsolidationManage = "consolidation.manage", "map accounts to group codes and post consolidation adjustments", [Accountant];

    PartiesView = "parties.view", "see customers and vendors", [Accountant, Staff, Viewer];
    PartiesCreate = "parties.create", "add customers and vendors", [Accountant, Staff];
    PartiesEdit = "parties.edit", "edit customers and vendors", [Accountant, Staff];
    TaxIdsView = "tax_ids.view", "see full tax IDs", [Accountant];
    TaxThresholdsManage = "tax_thresholds.manage", "set the 1099 threshold of a year", [Accountant];

    BankingView = "banking.view", "see bank accounts", [Accountant, Staff, Viewer];
    BankingManage = "banking.manage", "add or edit bank accounts", [Accountant];
    ReconciliationsView = "reconciliations.view", "see bank balances, statements and reconciliations", [Accountant, Viewer];
    ReconciliationsEdit = "reconciliations.edit", "import bank statements, match their lines and reconcile", [Accountant];
    ReconciliationsUndo = "reconciliations.undo", "undo a finished reconciliation", [];

    CostRatesView = "cost_rates.view", "see cost rates and each person's labor cost", [Accountant];
    CostRatesEdit = "cost_rates.edit", "set cost rates", [Accountant];
    JobsView = "jobs.view", "see jobs, projects and classes", [Accountant, Staff, Viewer];
    JobsCreate = "jobs.create", "add jobs, projects and classes", [Accountant, Staff];
    JobsEdit = "jobs.edit", "edit jobs and their budgets, projects and classes", [Accountant, Staff];
    TimeCreate = "time.create", "keep a personal timesheet", [Accountant, Staff, Employee, Approver];
    TimeView = "time.view", "see everyone's time", [Accountant];
    TimeManage = "time.manage", "enter or change anyone's time", [Accountant];
    ProductsCreate = "products.create", "add products", [Accountant, Staff];
    ProductsEdit = "products.edit", "edit products", [Accountant, Staff];

    InventoryView = "inventory.view", "see products, warehouses and stock with its cost", [Accountant, Staff, Viewer];
    InventoryMove = "inventory.move", "transfer stock and issue it to jobs", [Accountant, Staff];
    InventoryAdjust = "inventory.adjust", "post stock counts and opening stock", [Accountant, Staff];
    WarehousesManage = "inventory.manage", "add or archive warehouses", [Accountant, Staff];
    OrdersView = "orders.view", "see purchase orders", [Accountant, Staff, Viewer];
    OrdersManage = "orders.manage", "prepare, send and close purchase orders", [Accountant, Staff];
    OrdersReceive = "orders.receive", "receive goods and return them to vendors", [Accountant, Staff];
    OrdersMatch = "orders.match", "post bills that differ from their order, and set the tolerance", [Accountant];

    SpendCreate = "spend.create", "submit expenses and purchase requests", [Accountant, Staff, Employee, Approver];
    SpendView = "spend.view", "see everyone's spend requests", [Accountant, Staff, Approver, Viewer];
    SpendApprove = "spend.approve", "approve or reject spend", [Approver];
    SpendPay = "spend.pay", "pay reimbursements", [Accountant];
    SpendVoid = "spend.void", "cancel approved spend or void its payment", [Accountant];
    SpendManage = "spend.manage", "set mileage rates, per diem rates and category caps", [Accountant];
    PoliciesManage = "approval_policies.manage", "manage approval policies and anyone's delegations", [];
    BudgetsView = "budgets.view", "see budgets", [Accountant, Viewer];
    BudgetsEdit = "budgets.edit", "edit or import budgets", [Accountant];

    AssetsView = "fixed_assets.view", "see fixed assets and their depreciation", [Accountant, Viewer];
    AssetsManage = "fixed_assets.manage", "add, import, edit or dispose of fixed assets", [Accountant];
    AssetsDepreciate = "fixed_assets.post", "run or void depreciation", [Accountant];

    InvoicesView = "invoices.view", "see invoices, their payments and their aging", [Accountant, Staff, Viewer];
    InvoicesCreate = "invoices.create", "prepare invoices and credit notes", [Accountant, Staff];
    InvoicesEdit = "invoices.edit", "edit invoices and credit notes", [Accountant, Staff];
    InvoicesPost = "invoices.post", "post invoices and credit notes", [Accountant, Staff];
    InvoicesVoid = "invoices.void", "void or write off invoices, and void their payments", [Accountant, Staff];
    InvoicesPay = "invoices.pay", "record customers' payments and refunds", [Accountant, Staff];
    InvoicesRemind = "invoices.remind", "log and e-mail reminders about overdue invoices", [Accountant, Staff];
    BillsView = "bills.view", "see bills, their payments and their aging", [Accountant, Staff, Viewer];
    BillsCreate = "bills.create", "prepare bills and vendor credits", [Accountant, Staff];
    BillsEdit = "bills.edit", "edit bills and vendor credits", [Accountant, Staff];
    BillsPost = "bills.post", "post bills and vendor credits", [Accountant, Staff];
    BillsVoid = "bills.void", "void or write off bills, and void their payments", [Accountant, Staff];
    BillsPay = "bills.pay", "pay bills", [Accountant, Staff];
    TaxCodesManage = "tax_codes.manage", "add or archive tax codes", [Accountant];

    OrganizationManage = "organization.manage", "manage the organization and its entities", [];
    MembersView = "members.view", "see members and their access", [Accountant];
    MembersManage = "members.manage", "invite members or change their access", [];
    RolesManage = "roles.manage", "create or edit custom roles", [];
    AccessReviewsView = "access_reviews.view", "see access reviews and conflicting duties", [Accountant];
    AccessReviewsApprove = "access_reviews.approve", "sign off access reviews", [];
}
