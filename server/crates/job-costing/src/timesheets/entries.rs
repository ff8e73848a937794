//! Writing time entries. Each posts hours × rate from Labor absorbed to Job labor.

use chrono::Days;
use ledgerspan_administration::members::is_entity_member;
use ledgerspan_books::ledger::{self, Dimensions, EntrySource, NewEntry, NewLine, get_first_open_date};
use ledgerspan_domain::{account::SystemRole, calendar::format_date};
use ledgerspan_platform::{
    access::Entity,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use serde_json::json;
use uuid::Uuid;

use super::{
    cost_rates::{check_rate, find_cost_rate},
    model::{EntryRate, EntryValues, NewTimeEntry, StoredEntry, TimeEntry, TimeEntryChanges},
    queries::{self, JobRow, get_entry},
    visibility::{can_see_rate, can_set_rate, check_can_write, describe_entry},
};

/// 0.01. With less, whether the cost rounds to zero would disclose a hidden cost rate.
const MIN_HOURS: Decimal = Decimal::from_parts(1, 0, 0, false, 2);
const MAX_DAILY_HOURS: u8 = 24;
const MAX_DAILY_ENTRY_COUNT: i64 = 50;
const MAX_DAYS_AHEAD: u64 = 31;

pub async fn create_entry(tx: &mut WriteTransaction, input: &NewTimeEntry) -> ApiResult<TimeEntry> {
    let access = tx.access();
    let user_id = input.user_id.unwrap_or(access.user_id);
    check_can_write(&access, user_id)?;
    let entity_id = queries::find_job(tx, input.job_id).await?.ok_or_else(ApiError::not_found)?.entity_id;
    if input.entity_id.is_some_and(|id| id != entity_id) {
        return Err(ApiError::invalid_field("jobId", "Choose a job of this entity."));
    }
    let cost_rate = find_cost_rate(tx, entity_id, user_id).await?;
    let rate = match (input.cost_rate, cost_rate) {
        (Some(_), _) if !can_set_rate(&access, cost_rate.is_some()) => return Err(build_override_error()),
        (Some(rate), _) => {
            EntryRate { amount: *rate, is_self_entered: cost_rate.is_none() && user_id == access.user_id }
        }
        (None, Some(amount)) => EntryRate { amount, is_self_entered: false },
        (None, None) => return Err(ApiError::invalid_field("costRate", "Enter a rate: no cost rate is set yet.")),
    };
    let values = EntryValues {
        id: Uuid::now_v7(),
        entity_id,
        user_id,
        job_id: input.job_id,
        class_id: input.class_id,
        date: *input.date,
        hours: *input.hours,
        billable: input.billable.unwrap_or(true),
        note: input.note.as_deref().cloned(),
        rate,
    };
    insert_entry(tx, &values).await
}

/// The caller has checked that the member may write this person's time at this rate.
pub async fn insert_entry(tx: &mut WriteTransaction, values: &EntryValues) -> ApiResult<TimeEntry> {
    if values.user_id != tx.user_id() && !is_entity_member(tx, values.entity_id, values.user_id).await? {
        return Err(ApiError::invalid_field("userId", "Choose a member who has access to this job's entity."));
    }
    let job = get_job(tx, values).await?;
    check_job_active(&job)?;
    let journal_entry_id = post_labor(tx, values, &job).await?;
    queries::save_entry(tx, values, journal_entry_id).await?;
    let entry = get_entry(tx, values.id).await?;
    tx.record_event(build_event(AuditAction::Create, &entry).with_after(&take_snapshot(&entry)));
    Ok(describe_entry(&tx.access(), entry))
}

pub async fn update_entry(tx: &mut WriteTransaction, id: Uuid, changes: &TimeEntryChanges) -> ApiResult<TimeEntry> {
    let access = tx.access();
    let before = get_writable_entry(tx, id).await?;
    check_version(before.record.version, changes.version)?;
    let previous = before.to_values();
    let rate = match changes.cost_rate {
        None => previous.rate,
        Some(_) if !can_see_rate(&access, &before) => return Err(build_override_error()),
        Some(rate) if *rate == previous.rate.amount => previous.rate,
        Some(rate) => {
            EntryRate { amount: *rate, is_self_entered: !before.has_cost_rate && previous.user_id == access.user_id }
        }
    };
    let values = EntryValues {
        job_id: changes.job_id.unwrap_or(previous.job_id),
        class_id: changes.class_id.unwrap_or(previous.class_id),
        date: changes.date.map_or(previous.date, Into::into),
        hours: changes.hours.map_or(previous.hours, Into::into),
        billable: changes.billable.unwrap_or(previous.billable),
        note: changes.note.clone().map_or_else(|| previous.note.clone(), |note| note.map(String::from)),
        rate,
        ..previous
    };
    let job = get_job(tx, &values).await?;
    if values.job_id != previous.job_id {
        check_job_active(&job)?;
    }

    let get_posted_fields =
        |values: &EntryValues| (values.job_id, values.class_id, values.date, values.hours, values.rate.amount);
    let mut journal_entry_id = before.journal_entry_id;
    if get_posted_fields(&values) != get_posted_fields(&previous) {
        reverse_labor(tx, &before).await?;
        journal_entry_id = post_labor(tx, &values, &job).await?;
    }
    queries::save_entry(tx, &values, journal_entry_id).await?;
    let entry = get_entry(tx, id).await?;
    let event = build_event(AuditAction::Update, &entry);
    tx.record_event(event.with_before(&take_snapshot(&before)).with_after(&take_snapshot(&entry)));
    Ok(describe_entry(&access, entry))
}

pub async fn delete_entry(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let entry = get_writable_entry(tx, id).await?;
    reverse_labor(tx, &entry).await?;
    queries::mark_deleted(tx, id).await?;
    tx.record_event(build_event(AuditAction::Delete, &entry).with_before(&take_snapshot(&entry)));
    Ok(())
}

async fn get_writable_entry(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<StoredEntry> {
    let entry = get_entry(tx, id).await?;
    check_can_write(&tx.access(), entry.record.user_id)?;
    if entry.record.deleted {
        return Err(ApiError::conflict("time_entry_deleted", "This time entry has been deleted."));
    }
    if queries::is_billed(tx, id).await? {
        return Err(ApiError::conflict("already_billed", "This time is on an invoice, so it can't be changed."));
    }
    Ok(entry)
}

async fn get_job(tx: &mut WriteTransaction, values: &EntryValues) -> ApiResult<JobRow> {
    let job = queries::find_job(tx, values.job_id).await?.filter(|job| job.entity_id == values.entity_id);
    job.ok_or_else(|| ApiError::invalid_field("jobId", "Choose a job of the same entity."))
}

fn check_job_active(job: &JobRow) -> ApiResult<()> {
    if job.is_active {
        return Ok(());
    }
    Err(ApiError::invalid_field("jobId", format!("{} is done and takes no more time. Choose another job.", job.name)))
}

fn build_override_error() -> ApiError {
    ApiError::forbidden("A cost rate applies to this time, and your role doesn't let you change it.")
}

/// Returns the journal entry's ID.
async fn post_labor(tx: &mut WriteTransaction, values: &EntryValues, job: &JobRow) -> ApiResult<Uuid> {
    let entity = tx.get_locked_entity(values.entity_id)?;
    check_rate(values.rate.amount)?;
    check_day(tx, &entity, values).await?;
    if let Some(class_id) = values.class_id
        && !queries::has_class(tx, entity.id, class_id).await?
    {
        return Err(ApiError::invalid_field("classId", "Choose a class of the job's entity."));
    }
    let cost = entity.base_currency.round(values.hours * values.rate.amount);
    if cost.is_zero() {
        return Err(ApiError::invalid_field("hours", "This is too little time to have a cost."));
    }
    let dimensions = Dimensions { job_id: Some(values.job_id), class_id: values.class_id, ..Dimensions::default() };
    let lines = vec![
        NewLine {
            quantity: Some(values.hours),
            ..NewLine::debit(SystemRole::JobLabor, cost).with_dimensions(dimensions)
        },
        NewLine::credit(SystemRole::LaborAbsorbed, cost),
    ];
    // The memo cannot be erased, so it names neither the person nor their note.
    let entry = NewEntry::new(EntrySource::Time, Some(values.id), get_first_open_date(&entity, values.date), lines)
        .with_memo(format!("Time on {}, {}", job.name, format_date(values.date)));
    Ok(ledger::post_entry(tx, entity.id, &entry).await?.id)
}

/// In a closed month the reversal takes the first open day, as the new posting does, so that only the difference shows.
async fn reverse_labor(tx: &mut WriteTransaction, entry: &StoredEntry) -> ApiResult<()> {
    let entity = tx.get_locked_entity(entry.record.entity_id)?;
    let date = get_first_open_date(&entity, entry.record.posting_date);
    ledger::reverse_entry(tx, entry.journal_entry_id, Some(date), None).await?;
    Ok(())
}

async fn check_day(tx: &mut WriteTransaction, entity: &Entity, values: &EntryValues) -> ApiResult<()> {
    if values.hours < MIN_HOURS {
        return Err(ApiError::invalid_field("hours", format!("Enter at least {MIN_HOURS} hours.")));
    }
    if values.date > entity.get_today(tx.now()) + Days::new(MAX_DAYS_AHEAD) {
        return Err(ApiError::invalid_field("date", format!("Choose a date at most {MAX_DAYS_AHEAD} days ahead.")));
    }
    queries::lock_timesheet(tx, values.user_id).await?;
    let others = queries::sum_day(tx, values.user_id, values.date, values.id).await?;
    let (total, day) = ((others.hours + values.hours).normalize(), format_date(values.date));
    if total > Decimal::from(MAX_DAILY_HOURS) {
        let message = format!("That makes {total} hours on {day}. A day has at most {MAX_DAILY_HOURS}.");
        return Err(ApiError::invalid_field("hours", message));
    }
    if others.entry_count >= MAX_DAILY_ENTRY_COUNT {
        let message = format!("{day} already has {MAX_DAILY_ENTRY_COUNT} entries. Add these hours to one of them.");
        return Err(ApiError::invalid_field("date", message));
    }
    Ok(())
}

fn build_event(action: AuditAction, entry: &StoredEntry) -> NewEvent {
    let TimeEntry { id, entity_id, job, date, .. } = &entry.record;
    NewEvent::new(action, RecordType::TimeEntry, *id, format!("{}, {}", job.name, format_date(*date)))
        .with_entity(*entity_id)
}

/// Holds the rate whoever makes the change: the audit trail hides `costRate` and `laborCost` from each reader.
fn take_snapshot(entry: &StoredEntry) -> serde_json::Value {
    let record = &entry.record;
    json!({
        "member": record.member,
        "job": record.job,
        "class": record.class,
        "date": record.date,
        "hours": record.hours,
        "billable": record.billable,
        "note": record.note,
        "costRate": record.cost_rate,
        "laborCost": record.labor_cost,
        "postingDate": Some(record.posting_date).filter(|date| *date != record.date),
    })
}
