use chrono::NaiveDate;
use ledgerspan_books::parties::get_party;
use ledgerspan_domain::{currency::Currency, recurrence::Frequency};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent},
    error::{ApiError, ApiResult, check_version},
    http::{AccountingDate, deserialize_present},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::invoicing::{
    DocumentSide,
    documents::{DocumentAction, check_action, load_documents},
};

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecurringSchedule {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub side: DocumentSide,
    /// Each draft copies this document as it stands on that day.
    pub template_id: Uuid,
    pub template_number: Option<String>,
    pub party_name: String,
    pub currency: Currency,
    pub total: Decimal,
    pub frequency: Frequency,
    pub start_date: NaiveDate,
    pub end_date: Option<NaiveDate>,
    /// After `endDate` once the schedule has run out.
    pub next_date: NaiveDate,
    pub active: bool,
    pub version: i32,
}

impl RecurringSchedule {
    pub fn is_due(&self, today: NaiveDate) -> bool {
        self.active && self.next_date <= today && self.end_date.is_none_or(|end_date| self.next_date <= end_date)
    }

    fn build_event(&self, action: AuditAction) -> NewEvent {
        NewEvent::new(action, self.side.get_rules().schedule_record_type, self.id, &self.party_name)
            .with_entity(self.entity_id)
    }

    fn check_end_date(&self) -> ApiResult<()> {
        if self.end_date.is_some_and(|end_date| end_date < self.start_date) {
            return Err(ApiError::invalid_field("endDate", "The end date is before the first date."));
        }
        Ok(())
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewRecurringSchedule {
    pub template_id: Uuid,
    pub frequency: Frequency,
    /// The date of the first draft: today or later.
    pub start_date: AccountingDate,
    pub end_date: Option<AccountingDate>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecurringScheduleChanges {
    pub version: i32,
    /// Dates that pass while a schedule is paused or has ended are skipped.
    pub active: Option<bool>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<AccountingDate>)]
    pub end_date: Option<Option<AccountingDate>>,
}

pub async fn create_schedule(tx: &mut WriteTransaction, input: &NewRecurringSchedule) -> ApiResult<RecurringSchedule> {
    let template = load_documents(tx, &[input.template_id]).await?.pop().ok_or_else(ApiError::not_found)?;
    check_action(&template, &tx.access(), DocumentAction::Duplicate)?;
    if *input.start_date < tx.get_entity(template.entity_id)?.get_today(tx.now()) {
        return Err(ApiError::invalid_field("startDate", "Choose today or a later date."));
    }
    let schedule = RecurringSchedule {
        id: Uuid::now_v7(),
        entity_id: template.entity_id,
        side: template.side,
        template_id: template.id,
        template_number: template.number,
        party_name: get_party(tx, template.content.party_id).await?.name,
        currency: template.content.currency,
        total: template.content.total,
        frequency: input.frequency,
        start_date: *input.start_date,
        end_date: input.end_date.map(NaiveDate::from),
        next_date: *input.start_date,
        active: true,
        version: 1,
    };
    schedule.check_end_date()?;
    queries::store_schedule(tx, &schedule).await?;
    tx.record_event(schedule.build_event(AuditAction::Create).with_after(&schedule));
    Ok(schedule)
}

pub async fn update_schedule(
    tx: &mut WriteTransaction,
    id: Uuid,
    changes: &RecurringScheduleChanges,
) -> ApiResult<RecurringSchedule> {
    let before = queries::get_schedule(tx, id).await?;
    tx.access().require(before.side.get_rules().create)?;
    check_version(before.version, changes.version)?;
    let today = tx.get_entity(before.entity_id)?.get_today(tx.now());
    let earliest = if before.is_due(today) { before.next_date } else { before.next_date.max(today) };
    let schedule = RecurringSchedule {
        active: changes.active.unwrap_or(before.active),
        end_date: changes.end_date.map_or(before.end_date, |date| date.map(NaiveDate::from)),
        next_date: before.frequency.find_occurrence(before.start_date, earliest),
        version: before.version + 1,
        ..before.clone()
    };
    schedule.check_end_date()?;
    queries::store_schedule(tx, &schedule).await?;
    tx.record_event(schedule.build_event(AuditAction::Update).with_before(&before).with_after(&schedule));
    Ok(schedule)
}

pub async fn delete_schedule(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let schedule = queries::get_schedule(tx, id).await?;
    tx.access().require(schedule.side.get_rules().create)?;
    queries::delete_schedule(tx, id).await?;
    tx.record_event(schedule.build_event(AuditAction::Delete).with_before(&schedule));
    Ok(())
}
