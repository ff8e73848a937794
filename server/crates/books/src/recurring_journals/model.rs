//! A recurring journal and its storage.

use chrono::NaiveDate;
use ledgerspan_domain::{currency::Currency, recurrence::Frequency};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    database::violates_constraint,
    error::{ApiError, ApiResult},
    http::RecordReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::format_entry_number;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecurringJournal {
    pub id: Uuid,
    pub entity_id: Uuid,
    /// The posted entry that each draft copies.
    pub template: RecordReference,
    pub memo: Option<String>,
    pub currency: Currency,
    pub total: Decimal,
    /// Whether the drafts are accruals, as the template is.
    pub auto_reverse: bool,
    /// A void template ends the schedule.
    pub is_template_void: bool,
    pub frequency: Frequency,
    pub start_date: NaiveDate,
    pub end_date: Option<NaiveDate>,
    /// After `endDate` once the schedule has run out.
    pub next_date: NaiveDate,
    pub active: bool,
    /// Why the draft of `nextDate` could not be created. It is tried again every hour.
    pub failure_message: Option<String>,
    #[serde(skip)]
    pub created_by: Uuid,
    pub version: i32,
}

impl RecurringJournal {
    pub fn is_due(&self, today: NaiveDate) -> bool {
        self.active && !self.is_template_void && self.next_date <= today.min(self.end_date.unwrap_or(today))
    }

    pub fn find_occurrence(&self, earliest: NaiveDate) -> NaiveDate {
        self.frequency.find_month_end_occurrence(self.start_date, earliest)
    }

    pub fn build_event(&self, action: AuditAction) -> NewEvent {
        NewEvent::new(action, RecordType::RecurringJournal, self.id, self.memo.as_ref().unwrap_or(&self.template.name))
            .with_entity(self.entity_id)
    }
}

/// The schedules of `entity_ids`, or only `id`, soonest first.
pub async fn list_schedules(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    id: Option<Uuid>,
) -> ApiResult<Vec<RecurringJournal>> {
    let rows = sqlx::query!(
        r#"SELECT schedule.id, schedule.entity_id, template_id, number AS "number!", memo, total,
                  base_currency AS "currency: Currency", auto_reverse, status = 'void' AS "is_template_void!",
                  frequency AS "frequency: Frequency", start_date, end_date, next_date, schedule.active, failure_message,
                  schedule.created_by, schedule.version
           FROM recurring_journals schedule
           JOIN journal_entries template ON template.id = template_id JOIN entities entity ON entity.id = schedule.entity_id
           WHERE schedule.entity_id = ANY($1) AND ($2::uuid IS NULL OR schedule.id = $2)
           ORDER BY schedule.active DESC, next_date > end_date IS TRUE, next_date, schedule.id"#,
        entity_ids,
        id,
    );
    let schedules = rows.fetch_all(tx.db()).await?.into_iter().map(|row| RecurringJournal {
        id: row.id,
        entity_id: row.entity_id,
        template: RecordReference { id: row.template_id, code: None, name: format_entry_number(row.number) },
        memo: row.memo,
        currency: row.currency,
        total: row.currency.round(row.total),
        auto_reverse: row.auto_reverse,
        is_template_void: row.is_template_void,
        frequency: row.frequency,
        start_date: row.start_date,
        end_date: row.end_date,
        next_date: row.next_date,
        active: row.active,
        failure_message: row.failure_message,
        created_by: row.created_by,
        version: row.version,
    });
    Ok(schedules.collect())
}

pub async fn get_schedule(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<RecurringJournal> {
    let entity_ids = tx.access().list_entity_ids();
    list_schedules(tx, &entity_ids, Some(id)).await?.pop().ok_or_else(ApiError::not_found)
}

pub async fn store_schedule(tx: &mut WriteTransaction, schedule: &RecurringJournal) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO recurring_journals (id, organization_id, entity_id, template_id, frequency, start_date, end_date,
             next_date, active, failure_message, created_by, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
         ON CONFLICT (id) DO UPDATE SET end_date = $7, next_date = $8, active = $9, failure_message = $10, version = $12",
        schedule.id,
        tx.organization_id(),
        schedule.entity_id,
        schedule.template.id,
        schedule.frequency as _,
        schedule.start_date,
        schedule.end_date,
        schedule.next_date,
        schedule.active,
        schedule.failure_message,
        schedule.created_by,
        schedule.version,
    )
    .execute(tx.db())
    .await
    .map_err(|error| match violates_constraint(&error, "recurring_journals_template_key") {
        true => ApiError::invalid_field("templateId", "This entry already repeats."),
        false => error.into(),
    })?;
    Ok(())
}

pub async fn delete_schedule(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM recurring_journals WHERE id = $1", id).execute(tx.db()).await?;
    Ok(())
}
