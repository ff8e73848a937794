//! Every action and record type, with the words that the log uses for it and who may see it.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::access::Permission;

macro_rules! define_stored_enum {
    ($name:ident { $($variant:ident,)* }) => {
        #[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
        #[derive(sqlx::Type, strum::IntoStaticStr, strum::EnumString)]
        #[serde(rename_all = "snake_case")]
        #[strum(serialize_all = "snake_case")]
        #[sqlx(type_name = "text", rename_all = "snake_case")]
        pub enum $name { $($variant,)* }

        impl $name {
            pub const ALL: &[Self] = &[$(Self::$variant),*];
        }
    };
}

macro_rules! define_actions {
    ($($variant:ident = $verb:literal;)*) => {
        define_stored_enum!(AuditAction { $($variant,)* });

        impl AuditAction {
            /// Stands between the member and the record: "Ada *posted* Journal entry JE-1042".
            pub fn get_verb(self) -> &'static str {
                match self { $(Self::$variant => $verb,)* }
            }
        }
    };
}

macro_rules! define_record_types {
    ($($variant:ident = $noun:literal, $permission:ident $(, owner = $owner_field:literal)?;)*) => {
        define_stored_enum!(RecordType { $($variant,)* });

        impl RecordType {
            pub fn get_noun(self) -> &'static str {
                match self { $(Self::$variant => $noun,)* }
            }

            /// Lets a member see the events of every record of this type, within their entities.
            pub fn get_view_permission(self) -> Permission {
                match self { $(Self::$variant => Permission::$permission,)* }
            }

            /// The snapshot field that names the person who may see a record's history without the view permission.
            pub fn get_owner_field(self) -> Option<&'static str> {
                match self { $(Self::$variant => None$(.or(Some($owner_field)))?,)* }
            }
        }
    };
}

define_actions! {
    Create = "created";
    Update = "edited";
    Delete = "deleted";

    Post = "posted";
    Void = "voided";
    Close = "closed";
    Reopen = "reopened";
    Dispose = "disposed of";
    Reinstate = "reinstated";

    Accept = "accepted";
    Decline = "declined";
    Cancel = "canceled";
    Send = "e-mailed";
    Resend = "resent";
    Expire = "expired";
    Leave = "left";
    Transfer = "transferred";
    Preview = "previewed";
    SignOff = "signed off";
    ScheduleDeletion = "scheduled the deletion of";
    CancelDeletion = "canceled the deletion of";

    Submit = "submitted";
    Withdraw = "withdrew";
    Approve = "approved";
    Reject = "rejected";
    Return = "asked for changes to";
    Comment = "commented on";
    Remind = "sent a reminder for";
    Escalate = "escalated";
    Pay = "paid";
    Issue = "issued";
    Receive = "received goods on";

    Match = "matched";
    AcceptMatches = "accepted the suggested matches of";
    Unmatch = "unmatched";
    Exclude = "excluded";
    Restore = "restored";
    Finish = "finished";
    Undo = "undid";

    Import = "imported";
    Export = "exported";
    Reveal = "viewed the tax ID of";
    Verify = "verified";
    Rebuild = "rebuilt the summaries of";
    // A write that the member's access or the state of the books forbade.
    Refuse = "was not allowed to";
}

// Variant = "noun", permission to view every record[, owner = "snapshot field"];
define_record_types! {
    Organization = "organization", AuditView;
    Entity = "entity", AuditView;
    InvoiceDetails = "invoice details", OrganizationManage;
    Member = "member", MembersView;
    Invitation = "invitation", MembersView;
    Role = "role", MembersView;
    AccessPreview = "access preview", MembersView;
    AccessReview = "access review", MembersView;
    PostingRule = "posting rule", MembersView;

    Account = "account", AccountsView;
    JournalEntry = "journal entry", JournalsView;
    RecurringJournal = "recurring journal", JournalsView;
    Period = "period", PeriodsView;
    CloseTask = "close task", PeriodsView;
    Ledger = "ledger", PeriodsView;
    FxRate = "exchange rate", CurrenciesView;
    Revaluation = "revaluation", RevaluationsView;
    IntercompanyTransaction = "intercompany transaction", IntercompanyView;
    ConsolidationAdjustment = "consolidation adjustment", ReportsView;
    Attachment = "attachment", AuditView;

    Party = "contact", PartiesView;
    Reminder = "payment reminder", InvoicesView;
    FilingThreshold = "1099 threshold", BillsView;
    BankAccount = "bank account", BankingView;
    BankStatement = "bank statement", ReconciliationsView;
    BankLine = "bank line", ReconciliationsView;
    BankRule = "bank rule", ReconciliationsView;
    Reconciliation = "reconciliation", ReconciliationsView;
    Job = "job", JobsView;
    Product = "product", InventoryView;
    Class = "class", JobsView;
    Project = "project", JobsView;
    TimeEntry = "time entry", TimeView, owner = "member";
    CostRate = "cost rate", CostRatesView;

    SpendRequest = "spend request", SpendView, owner = "requester";
    ReimbursementBatch = "reimbursement payment", SpendPay;
    AllowanceRate = "allowance rate", SpendManage;
    CategoryCap = "category cap", SpendManage;
    ApprovalPolicy = "approval policy", PoliciesManage;
    Delegation = "delegation", MembersView;
    Budget = "budget", BudgetsView;
    FixedAsset = "fixed asset", AssetsView;
    DepreciationRun = "depreciation run", AssetsView;

    Invoice = "invoice", InvoicesView;
    CustomerPayment = "customer payment", InvoicesView;
    Bill = "bill", BillsView;
    VendorPayment = "vendor payment", BillsView;
    RecurringInvoice = "recurring invoice", InvoicesView;
    RecurringBill = "recurring bill", BillsView;
    TaxCode = "tax code", TaxCodesManage;

    Warehouse = "warehouse", InventoryView;
    StockOperation = "stock operation", InventoryView;
    PurchaseOrder = "purchase order", OrdersView;
    MatchTolerance = "match tolerance", OrdersView;

    Import = "import", AuditView;
    Report = "report", AuditView;
    OverheadPool = "overhead pool", ReportsView;
    CustomReport = "custom report", ReportsView;
    SavedView = "saved view", ReportsView;
    InsightExplanation = "explanation", ReportsView;
    InsightSettings = "insight settings", ReportsView;
    AuditTrail = "audit trail", AuditView;
    // The subject of a refused write.
    Request = "refused request", AuditView;
}

/// Snapshot fields, at any depth, that only holders of the permission see. They are never searchable.
pub const RESTRICTED_FIELDS: &[(&str, Permission)] =
    &[("costRate", Permission::CostRatesView), ("laborCost", Permission::CostRatesView)];
