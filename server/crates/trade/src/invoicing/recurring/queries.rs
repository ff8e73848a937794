use ledgerspan_domain::{currency::Currency, recurrence::Frequency};
use ledgerspan_platform::{
    database::violates_constraint,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use uuid::Uuid;

use super::service::RecurringSchedule;
use crate::invoicing::DocumentSide;

/// The schedules of `entity_ids`, or only `id`, soonest first.
pub async fn list_schedules(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    id: Option<Uuid>,
) -> ApiResult<Vec<RecurringSchedule>> {
    let query = sqlx::query_as!(
        RecurringSchedule,
        r#"SELECT schedule.id, schedule.entity_id, side AS "side: DocumentSide", template_id, number AS template_number,
                  party.name AS party_name, template.currency AS "currency: Currency", total,
                  frequency AS "frequency: Frequency", start_date, end_date, next_date, schedule.active, schedule.version
           FROM recurring_schedules schedule
           JOIN documents template ON template.id = template_id JOIN parties party ON party.id = party_id
           WHERE schedule.entity_id = ANY($1) AND ($2::uuid IS NULL OR schedule.id = $2)
           ORDER BY schedule.active DESC, next_date, schedule.id"#,
        entity_ids,
        id,
    );
    let schedules = query.fetch_all(tx.db()).await?.into_iter();
    Ok(schedules
        .map(|schedule| RecurringSchedule { total: schedule.currency.round(schedule.total), ..schedule })
        .collect())
}

pub async fn get_schedule(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<RecurringSchedule> {
    let entity_ids = tx.access().list_entity_ids();
    list_schedules(tx, &entity_ids, Some(id)).await?.pop().ok_or_else(ApiError::not_found)
}

pub async fn store_schedule(tx: &mut WriteTransaction, schedule: &RecurringSchedule) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO recurring_schedules (id, organization_id, entity_id, template_id, frequency, start_date, end_date, next_date,
                                          active, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (id) DO UPDATE SET end_date = $7, next_date = $8, active = $9, version = $10",
        schedule.id,
        tx.organization_id(),
        schedule.entity_id,
        schedule.template_id,
        schedule.frequency as _,
        schedule.start_date,
        schedule.end_date,
        schedule.next_date,
        schedule.active,
        schedule.version,
    )
    .execute(tx.db())
    .await
    .map_err(|error| match violates_constraint(&error, "recurring_schedules_template_key") {
        true => ApiError::invalid_field("templateId", "This document already repeats."),
        false => error.into(),
    })?;
    Ok(())
}

pub async fn delete_schedule(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM recurring_schedules WHERE id = $1", id).execute(tx.db()).await?;
    Ok(())
}
