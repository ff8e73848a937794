//! What the search reads. A new kind of record is a `SearchKind` and a row in `SOURCES`.

use ledgerspan_platform::access::{Permission, Requirement};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SearchKind {
    Customer,
    Vendor,
    Account,
    BankAccount,
    Job,
    Project,
    Product,
    FixedAsset,
    Invoice,
    Bill,
    PurchaseOrder,
    Payment,
    SpendRequest,
    JournalEntry,
}

/// `sql` selects the columns of `SearchRow` from a table named `record`, and ends with a WHERE condition.
///
/// | Parameter | Value |
/// | --- | --- |
/// | `$1` | The entity IDs |
/// | `$2` | The `ILIKE` pattern |
/// | `$3` | The same, or NULL when it is too short for a trigram index |
/// | `$4`, `$5` | The text as an amount and as an entry number, or NULL |
/// | `$6` | The member's user ID |
/// | `$7` | The keys of the member's permissions |
/// | `$8` | The organization ID |
/// | `$9` | The IDs of the parties whose name matches `$3` |
pub struct Source {
    pub kind: SearchKind,
    pub requirement: Requirement,
    pub sql: &'static str,
    pub order: &'static str,
}

/// A shorter name is the closer match.
const BY_NAME: &str = "length(record.name), record.name, record.id";
/// The planner walks a list's index by organization and date for a common word, and uses its text index for a rare one.
const LATEST_DATE_FIRST: &str = "record.date DESC, record.id DESC";

macro_rules! select_named {
    ($table:literal, $condition:literal) => {
        concat!(
            "SELECT id, entity_id, name AS title, code AS detail, NULL::date AS date, NULL::numeric AS amount,
                    NULL::text AS currency FROM ",
            $table,
            " record WHERE concat(code, ' ', name) ILIKE $2 AND ",
            $condition
        )
    };
}

/// The text expression is that of the index `documents_by_text`.
macro_rules! select_documents {
    ($side:literal) => {
        concat!(
            "SELECT record.id, record.entity_id, coalesce(number, 'Draft') AS title,
                    concat_ws(' | ', party.name, reference, CASE status WHEN 'void' THEN 'Void' END) AS detail,
                    date, total AS amount, record.currency
             FROM documents record JOIN parties party ON party.id = party_id
             WHERE side = '",
            $side,
            "' AND ((coalesce(number, '') || ' ' || coalesce(reference, '')) ILIKE $3 OR total = $4 OR party_id = ANY($9))"
        )
    };
}

const fn require(permission: Permission) -> Requirement {
    Requirement::Permission(permission)
}

/// In display order.
pub const SOURCES: &[Source] = &[
    Source {
        kind: SearchKind::Customer,
        requirement: require(Permission::PartiesView),
        sql: select_named!("parties", "kind = 'customer'"),
        order: BY_NAME,
    },
    Source {
        kind: SearchKind::Vendor,
        requirement: require(Permission::PartiesView),
        sql: select_named!("parties", "kind IN ('vendor', 'contractor')"),
        order: BY_NAME,
    },
    Source {
        kind: SearchKind::Account,
        requirement: require(Permission::AccountsView),
        sql: select_named!("accounts", "true"),
        order: BY_NAME,
    },
    Source {
        kind: SearchKind::BankAccount,
        requirement: require(Permission::ReconciliationsView),
        sql: "SELECT id, entity_id, name AS title, currency AS detail, NULL::date AS date, NULL::numeric AS amount, currency
              FROM bank_accounts record WHERE name ILIKE $2",
        order: BY_NAME,
    },
    Source {
        kind: SearchKind::Job,
        requirement: require(Permission::JobsView),
        sql: select_named!("jobs", "true"),
        order: BY_NAME,
    },
    Source {
        kind: SearchKind::Project,
        requirement: require(Permission::JobsView),
        sql: select_named!("projects", "true"),
        order: BY_NAME,
    },
    Source {
        kind: SearchKind::Product,
        requirement: require(Permission::InventoryView),
        sql: select_named!("products", "true"),
        order: BY_NAME,
    },
    Source {
        kind: SearchKind::FixedAsset,
        requirement: require(Permission::AssetsView),
        sql: "SELECT id, entity_id, name AS title, concat_ws(' | ', number, code) AS detail, in_service_date AS date,
                     cost AS amount, NULL::text AS currency
              FROM fixed_assets record
              WHERE status <> 'void' AND (concat(number, ' ', name, ' ', code) ILIKE $2 OR cost = $4)",
        order: BY_NAME,
    },
    Source {
        kind: SearchKind::Invoice,
        requirement: require(Permission::InvoicesView),
        sql: select_documents!("sales"),
        order: LATEST_DATE_FIRST,
    },
    Source {
        kind: SearchKind::Bill,
        requirement: require(Permission::BillsView),
        sql: select_documents!("purchases"),
        order: LATEST_DATE_FIRST,
    },
    Source {
        kind: SearchKind::PurchaseOrder,
        requirement: require(Permission::OrdersView),
        sql: "SELECT record.id, record.entity_id, number AS title, party.name AS detail, date, total AS amount,
                     record.currency
              FROM purchase_orders record JOIN parties party ON party.id = vendor_id
              WHERE (number ILIKE $3 OR vendor_id = ANY($9) OR total = $4)",
        order: LATEST_DATE_FIRST,
    },
    Source {
        kind: SearchKind::Payment,
        requirement: Requirement::AnyOf(&[Permission::InvoicesView, Permission::BillsView]),
        sql: "SELECT record.id, record.entity_id, number AS title,
                     concat_ws(' | ', party.name, reference, CASE status WHEN 'void' THEN 'Void' END) AS detail,
                     date, amount, record.currency
              FROM payments record JOIN parties party ON party.id = party_id
              WHERE CASE side WHEN 'sales' THEN 'invoices.view' ELSE 'bills.view' END = ANY($7)
                  AND ((number || ' ' || coalesce(reference, '')) ILIKE $3 OR amount = $4)",
        order: LATEST_DATE_FIRST,
    },
    Source {
        kind: SearchKind::SpendRequest,
        requirement: Requirement::Membership,
        // The SQL form of `Request::is_visible_to`, and the expression of the index `spend_requests_by_text`.
        sql:
            "SELECT id, entity_id, description AS title, concat_ws(' | ', number, vendor_name) AS detail, date, amount,
                     currency
              FROM spend_requests record
              WHERE (requester_id = $6
                      OR status <> 'draft' AND (payee_id = $6 OR $7 && '{spend.view,spend.approve,spend.pay}'))
                  AND ((number || ' ' || description || ' ' || coalesce(vendor_name, '')) ILIKE $3 OR amount = $4)",
        order: LATEST_DATE_FIRST,
    },
    Source {
        kind: SearchKind::JournalEntry,
        requirement: require(Permission::JournalsView),
        // A time posting's amount reveals a person's cost rate.
        sql: "SELECT id, entity_id, coalesce('JE-' || to_char(number, 'FM99999999990000'), 'Draft') AS title,
                     coalesce(memo, reference) AS detail, date, total AS amount, NULL::text AS currency
              FROM journal_entries record
              WHERE (source <> 'time' OR 'cost_rates.view' = ANY($7))
                  AND (memo ILIKE $3 OR reference ILIKE $3 OR total = $4 OR number = $5)",
        order: LATEST_DATE_FIRST,
    },
];
