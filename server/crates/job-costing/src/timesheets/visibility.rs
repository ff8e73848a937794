//! Whose time a member may see or change, and when they may see its rate.

use ledgerspan_platform::{
    access::{Access, Permission, Requirement},
    error::ApiResult,
};
use uuid::Uuid;

use super::model::{StoredEntry, TimeEntry, TimeEntryAction};

pub const READ_TIME: Requirement =
    Requirement::AnyOf(&[Permission::TimeCreate, Permission::TimeView, Permission::TimeManage]);
pub const WRITE_TIME: Requirement = Requirement::AnyOf(&[Permission::TimeCreate, Permission::TimeManage]);
const READ_ALL_TIME: Requirement = Requirement::AnyOf(&[Permission::TimeView, Permission::TimeManage]);

pub fn can_read_all_time(access: &Access) -> bool {
    access.require(READ_ALL_TIME).is_ok()
}

pub fn check_can_read(access: &Access, user_id: Uuid) -> ApiResult<()> {
    access.require(if user_id == access.user_id { READ_TIME } else { READ_ALL_TIME })
}

pub fn check_can_write(access: &Access, user_id: Uuid) -> ApiResult<()> {
    access.require(if user_id == access.user_id { WRITE_TIME } else { Permission::TimeManage.into() })
}

/// Anyone may give a rate for a person who has no cost rate.
pub fn can_set_rate(access: &Access, has_cost_rate: bool) -> bool {
    !has_cost_rate || access.has_permission(Permission::CostRatesView)
}

pub fn can_see_rate(access: &Access, entry: &StoredEntry) -> bool {
    let is_own_input = entry.record.user_id == access.user_id && entry.rate.is_self_entered && !entry.has_cost_rate;
    is_own_input || access.has_permission(Permission::CostRatesView)
}

pub fn describe_entry(access: &Access, entry: StoredEntry) -> TimeEntry {
    let shows_rate = can_see_rate(access, &entry);
    let mut record = entry.record;
    if !record.deleted && check_can_write(access, record.user_id).is_ok() {
        record.allowed_actions = vec![TimeEntryAction::Edit, TimeEntryAction::Delete];
        record.allowed_actions.extend(shows_rate.then_some(TimeEntryAction::SetRate));
    }
    TimeEntry {
        cost_rate: record.cost_rate.filter(|_| shows_rate),
        labor_cost: record.labor_cost.filter(|_| shows_rate),
        journal_entry: record.journal_entry.filter(|_| access.has_permission(Permission::CostRatesView)),
        ..record
    }
}
