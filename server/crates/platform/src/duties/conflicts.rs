//! Pairs of duties that one person should not perform on the same record.

use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    access::Permission,
    audit::{AuditAction, RecordType},
};

pub const DUTY_CONFLICTS: &[DutyConflict] = &[
    DutyConflict {
        key: "prepare_and_post_journal",
        name: "Prepare and post the same journal",
        risk: "One person can change the books without anyone checking the entry.",
        first: Duty {
            permissions: &[Permission::JournalsCreate, Permission::JournalsEdit],
            record_type: RecordType::JournalEntry,
            actions: &[AuditAction::Create, AuditAction::Update],
        },
        second: Duty {
            permissions: &[Permission::JournalsPost],
            record_type: RecordType::JournalEntry,
            actions: &[AuditAction::Post],
        },
        link_field: None,
        source: Some("manual"),
    },
    DutyConflict {
        key: "approve_and_pay_spend",
        name: "Approve spend and pay it",
        risk: "One person can send money to a colleague without anyone else seeing the claim.",
        first: Duty {
            permissions: &[Permission::SpendApprove],
            record_type: RecordType::SpendRequest,
            actions: &[AuditAction::Approve],
        },
        second: Duty {
            permissions: &[Permission::SpendPay],
            record_type: RecordType::SpendRequest,
            actions: &[AuditAction::Pay],
        },
        link_field: None,
        source: None,
    },
    DutyConflict {
        key: "edit_and_pay_vendor",
        name: "Edit a vendor and pay it",
        risk: "One person can set up a false vendor, or redirect a real one, and send it money.",
        first: Duty {
            permissions: &[Permission::PartiesCreate, Permission::PartiesEdit],
            record_type: RecordType::Party,
            actions: &[AuditAction::Create, AuditAction::Update],
        },
        second: Duty {
            permissions: &[Permission::BillsPay],
            record_type: RecordType::VendorPayment,
            actions: &[AuditAction::Pay],
        },
        link_field: Some("partyId"),
        source: None,
    },
];

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct DutyConflict {
    pub key: &'static str,
    pub name: &'static str,
    pub risk: &'static str,
    pub first: Duty,
    pub second: Duty,
    /// The field of the second duty's snapshot that holds the ID of the first duty's record. Without one, both duties
    /// are events of the same record.
    #[serde(skip)]
    pub link_field: Option<&'static str>,
    /// The `source` in the second duty's snapshot, if only such records can have the first duty. Most postings come from
    /// documents and imports, and an index skips them.
    #[serde(skip)]
    pub source: Option<&'static str>,
}

/// One half of a conflict.
#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct Duty {
    /// Any one of these allows it.
    pub permissions: &'static [Permission],
    /// With `actions`, the audit events that show it was performed.
    #[serde(skip)]
    pub record_type: RecordType,
    #[serde(skip)]
    pub actions: &'static [AuditAction],
}

impl DutyConflict {
    pub fn is_held_with(&self, permissions: &[Permission]) -> bool {
        let is_held = |duty: &Duty| duty.permissions.iter().any(|permission| permissions.contains(permission));
        is_held(&self.first) && is_held(&self.second)
    }
}
