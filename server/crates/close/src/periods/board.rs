//! The close center's board: entities by month.

use ledgerspan_domain::{calendar::Month, close::HealthScore};
use ledgerspan_platform::{error::ApiResult, http::EntityScope, transaction::ReadTransaction};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    checks::{CloseCheckKey, EntityMonth},
    listing::{PeriodStatus, get_first_month},
    queries,
    readiness::{Checklist, CloseHealth, load_checklists, pool_checklists, was_archived_before},
};
use crate::close_tasks::{CloseTaskCounts, count_tasks};

const MONTH_COUNT: i32 = 6;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseBoard {
    /// Up to six months, oldest first, each with the pooled health of its cells.
    pub months: Vec<CloseHealth>,
    /// By entity and then month. An entity has none before its first entry, or after it was archived.
    pub cells: Vec<CloseBoardCell>,
    /// The earliest month that any of the entities has.
    pub first_month: Option<Month>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseBoardCell {
    pub entity_id: Uuid,
    pub month: Month,
    pub status: PeriodStatus,
    pub is_ready: bool,
    pub health: HealthScore,
    pub failed_checks: Vec<CloseBoardFailure>,
    pub tasks: CloseTaskCounts,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseBoardFailure {
    pub key: CloseCheckKey,
    pub is_required: bool,
    pub failure_count: i64,
}

/// The board ends with `last_month`, or else with the current month.
pub async fn get_board(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    last_month: Option<Month>,
) -> ApiResult<CloseBoard> {
    let access = tx.access();
    let entities = access.resolve_entities(scope)?;
    let today = entities.iter().map(|entity| entity.get_today(tx.now())).max();
    let last_month = last_month.unwrap_or(Month::containing(today.unwrap_or(access.get_group_today(tx.now()))));
    let months: Vec<Month> = (1 - MONTH_COUNT..=0).map(|offset| last_month.add_months(offset)).collect();

    let first_dates = queries::list_first_dates(tx, &entities).await?;
    let (mut keys, mut first_months) = (Vec::<EntityMonth>::new(), Vec::new());
    for (entity, first_date) in entities.iter().zip(first_dates) {
        let first_month = get_first_month(first_date, entity.get_today(tx.now()));
        first_months.push(first_month);
        let active_months =
            months.iter().filter(|month| **month >= first_month && !was_archived_before(entity, **month));
        keys.extend(active_months.map(|month| (entity, *month)));
    }
    let checklists = load_checklists(tx, &keys).await?;
    let task_counts = count_tasks(tx, &keys).await?;

    let pool_month = |month: &Month| {
        let cells = keys.iter().zip(&checklists).filter(|((_, cell_month), _)| cell_month == month);
        let cells = cells.map(|((entity, _), checklist)| (*entity, checklist));
        cells.clone().next().is_some().then(|| pool_checklists(*month, cells))
    };
    let cells = keys.iter().zip(&checklists).zip(task_counts);
    Ok(CloseBoard {
        months: months.iter().filter_map(pool_month).collect(),
        cells: cells.map(|((key, checklist), tasks)| build_cell(*key, checklist, tasks)).collect(),
        first_month: first_months.into_iter().min(),
    })
}

fn build_cell((entity, month): EntityMonth, checklist: &Checklist, tasks: CloseTaskCounts) -> CloseBoardCell {
    let failed_checks = checklist.list_failed_checks().map(|check| CloseBoardFailure {
        key: check.key,
        is_required: check.is_required,
        failure_count: check.failure_count,
    });
    CloseBoardCell {
        entity_id: entity.id,
        month,
        status: PeriodStatus::of(entity, month),
        is_ready: checklist.is_ready(),
        health: checklist.calculate_health(),
        failed_checks: failed_checks.collect(),
        tasks,
    }
}
