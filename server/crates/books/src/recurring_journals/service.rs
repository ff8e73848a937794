use chrono::{Months, NaiveDate};
use ledgerspan_domain::{calendar::format_date, recurrence::Frequency};
use ledgerspan_platform::{
    access::Permission,
    audit::AuditAction,
    error::{ApiError, ApiResult, check_version},
    http::{AccountingDate, RecordReference, deserialize_present},
    transaction::WriteTransaction,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    generation::run_schedule,
    model::{self, RecurringJournal},
};
use crate::{journals::get_summary, ledger::get_first_open_date};

/// Limits the drafts that a new schedule creates at once.
const MAX_CATCH_UP_PERIOD: Months = Months::new(12);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewRecurringJournal {
    /// A posted manual entry.
    pub template_id: Uuid,
    pub frequency: Frequency,
    /// The date of the first draft, in an open month. If it is a month's last day, so are the later ones. Drafts up to
    /// today are created at once.
    pub start_date: AccountingDate,
    pub end_date: Option<AccountingDate>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecurringJournalChanges {
    pub version: i32,
    /// Dates that pass while a schedule is paused or has ended are skipped.
    pub active: Option<bool>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<AccountingDate>)]
    pub end_date: Option<Option<AccountingDate>>,
}

pub async fn create_schedule(tx: &mut WriteTransaction, input: &NewRecurringJournal) -> ApiResult<RecurringJournal> {
    tx.access().require(Permission::JournalsView)?;
    let template = get_summary(tx, input.template_id).await?;
    if !template.is_repeatable() {
        return Err(ApiError::invalid_field("templateId", "Only a posted manual entry can repeat."));
    }
    let entity = tx.get_locked_entity(template.entity_id)?;
    let earliest = get_first_open_date(&entity, entity.get_today(tx.now()) - MAX_CATCH_UP_PERIOD);
    if *input.start_date < earliest {
        return Err(ApiError::invalid_field("startDate", format!("Choose {} or a later date.", format_date(earliest))));
    }
    let schedule = RecurringJournal {
        id: Uuid::now_v7(),
        entity_id: entity.id,
        template: RecordReference { id: template.id, code: None, name: template.label },
        memo: template.memo,
        currency: template.currency,
        total: template.total,
        auto_reverse: template.auto_reverse,
        is_template_void: false,
        frequency: input.frequency,
        start_date: *input.start_date,
        end_date: input.end_date.map(NaiveDate::from),
        next_date: *input.start_date,
        active: true,
        failure_message: None,
        created_by: tx.user_id(),
        version: 1,
    };
    check_end_date(&schedule)?;
    let schedule = run_schedule(tx, schedule).await?;
    tx.record_event(schedule.build_event(AuditAction::Create).with_after(&schedule));
    Ok(schedule)
}

pub async fn update_schedule(
    tx: &mut WriteTransaction,
    id: Uuid,
    changes: &RecurringJournalChanges,
) -> ApiResult<RecurringJournal> {
    let before = model::get_schedule(tx, id).await?;
    check_version(before.version, changes.version)?;
    let today = tx.get_entity(before.entity_id)?.get_today(tx.now());
    let earliest = if before.is_due(today) { before.next_date } else { before.next_date.max(today) };
    let schedule = RecurringJournal {
        active: changes.active.unwrap_or(before.active),
        end_date: changes.end_date.map_or(before.end_date, |date| date.map(NaiveDate::from)),
        next_date: before.find_occurrence(earliest),
        version: before.version + 1,
        ..before.clone()
    };
    check_end_date(&schedule)?;
    let schedule = run_schedule(tx, schedule).await?;
    tx.record_event(schedule.build_event(AuditAction::Update).with_before(&before).with_after(&schedule));
    Ok(schedule)
}

pub async fn delete_schedule(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let schedule = model::get_schedule(tx, id).await?;
    model::delete_schedule(tx, id).await?;
    tx.record_event(schedule.build_event(AuditAction::Delete).with_before(&schedule));
    Ok(())
}

fn check_end_date(schedule: &RecurringJournal) -> ApiResult<()> {
    if schedule.end_date.is_some_and(|end_date| end_date < schedule.start_date) {
        return Err(ApiError::invalid_field("endDate", "The end date is before the first date."));
    }
    Ok(())
}
