//! One person's week, from Monday to Sunday, and copying the week before into it.

use std::collections::BTreeSet;

use chrono::{Days, NaiveDate, Weekday};
use ledgerspan_domain::calendar::DateRange;
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::{AccountingDate, EntityScope},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    cost_rates::find_cost_rate,
    entries::insert_entry,
    model::{EntryRate, EntryValues, StoredEntry, TimeEntry},
    queries,
    visibility::{check_can_read, check_can_write, describe_entry},
};

const WEEK: Days = Days::new(7);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TimesheetQuery {
    /// Any day of the week.
    #[param(value_type = String)]
    pub date: AccountingDate,
    /// Defaults to the caller.
    pub user_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Timesheet {
    from: NaiveDate,
    to: NaiveDate,
    user_id: Uuid,
    /// Oldest first.
    entries: Vec<TimeEntry>,
    hours: Decimal,
    billable_hours: Decimal,
    can_add_time: bool,
    /// What copying the week before would add. Absent when that is nothing, or the member may not add time.
    copyable: Option<CopyableTime>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CopyableTime {
    entry_count: usize,
    hours: Decimal,
    entity_ids: Vec<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeekCopy {
    /// Any day of the week to fill.
    pub date: AccountingDate,
    /// Defaults to the caller.
    pub user_id: Option<Uuid>,
    /// Only time on these entities' jobs is copied.
    pub entity_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct CopiedTime {
    entries: Vec<TimeEntry>,
}

struct LoadedWeek {
    range: DateRange,
    entries: Vec<StoredEntry>,
    /// The entries of the week before whose job is active and has no time on the same weekday of this week.
    copyable_entries: Vec<StoredEntry>,
}

pub async fn get_timesheet(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    query: &TimesheetQuery,
) -> ApiResult<Timesheet> {
    let access = tx.access();
    let user_id = query.user_id.unwrap_or(access.user_id);
    check_can_read(&access, user_id)?;
    let week = load_week(tx, &access.resolve_entity_ids(scope)?, user_id, *query.date).await?;
    let can_add_time = check_can_write(&access, user_id).is_ok();
    let copyable = (can_add_time && !week.copyable_entries.is_empty()).then(|| {
        let entity_ids: BTreeSet<Uuid> = week.copyable_entries.iter().map(|entry| entry.record.entity_id).collect();
        CopyableTime {
            entry_count: week.copyable_entries.len(),
            hours: sum_hours(week.copyable_entries.iter()),
            entity_ids: entity_ids.into_iter().collect(),
        }
    });
    Ok(Timesheet {
        from: week.range.from,
        to: week.range.to,
        user_id,
        hours: sum_hours(week.entries.iter()),
        billable_hours: sum_hours(week.entries.iter().filter(|entry| entry.record.billable)),
        entries: week.entries.into_iter().map(|entry| describe_entry(&access, entry)).collect(),
        can_add_time,
        copyable,
    })
}

/// Copies all of the copyable entries or none, without their notes and at the current cost rate.
pub async fn copy_previous_week(tx: &mut WriteTransaction, input: &WeekCopy) -> ApiResult<CopiedTime> {
    let user_id = input.user_id.unwrap_or(tx.user_id());
    check_can_write(&tx.access(), user_id)?;
    let week = load_week(tx, &input.entity_ids, user_id, *input.date).await?;
    if week.copyable_entries.is_empty() {
        return Err(ApiError::conflict("nothing_to_copy", "The week before has no time that this week lacks."));
    }
    let mut entries = Vec::new();
    for original in week.copyable_entries.iter().map(StoredEntry::to_values) {
        let cost_rate = find_cost_rate(tx, original.entity_id, user_id).await?;
        let rate = cost_rate.map_or(original.rate, |amount| EntryRate { amount, is_self_entered: false });
        let values = EntryValues { id: Uuid::now_v7(), date: original.date + WEEK, note: None, rate, ..original };
        entries.push(insert_entry(tx, &values).await?);
    }
    Ok(CopiedTime { entries })
}

async fn load_week(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    user_id: Uuid,
    date: NaiveDate,
) -> ApiResult<LoadedWeek> {
    let week = date.week(Weekday::Mon);
    let range = DateRange { from: week.first_day(), to: week.last_day() };
    let both_weeks = DateRange { from: range.from - WEEK, ..range };
    let stored_entries = queries::list_member_entries(tx, entity_ids, user_id, both_weeks).await?;
    let (entries, mut copyable_entries): (Vec<_>, Vec<_>) =
        stored_entries.into_iter().partition(|entry| range.contains(entry.record.date));
    let filled_cells: BTreeSet<_> = entries.iter().map(|entry| (entry.record.job_id, entry.record.date)).collect();
    copyable_entries.retain(|entry| {
        entry.is_job_active && !filled_cells.contains(&(entry.record.job_id, entry.record.date + WEEK))
    });
    Ok(LoadedWeek { range, entries, copyable_entries })
}

fn sum_hours<'a>(entries: impl Iterator<Item = &'a StoredEntry>) -> Decimal {
    entries.map(|entry| entry.record.hours).sum::<Decimal>().normalize()
}
