//! A month's checklist, whether it is ready to close, and its health score.

use ledgerspan_books::ledger::is_date_closed;
use ledgerspan_domain::{
    calendar::Month,
    close::{HealthScore, calculate_health_score},
};
use ledgerspan_platform::{
    access::{Access, Entity},
    error::ApiResult,
    transaction::ReadTransaction,
};
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    checks::{CloseCheck, EntityMonth, run_checks},
    queries,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeriodReadiness {
    pub month: Month,
    pub is_ready: bool,
    pub health: HealthScore,
    /// For a closed month, as they stood when it was closed, if `isAsClosed`.
    pub checks: Vec<CloseCheck>,
    pub is_as_closed: bool,
    /// Earlier open months with entries, which closing this month closes too. Closing them needs confirmation.
    pub earlier_open_months: Vec<Month>,
}

/// The checks of several entities for one month, pooled.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseHealth {
    pub month: Month,
    #[serde(flatten)]
    pub score: HealthScore,
    /// Whether every entity passes the required checks.
    pub is_ready: bool,
    /// Whether every entity has closed the month.
    pub is_closed: bool,
}

#[derive(Default)]
pub struct Checklist {
    pub checks: Vec<CloseCheck>,
    pub is_as_closed: bool,
}

impl Checklist {
    pub fn is_ready(&self) -> bool {
        !self.checks.iter().any(|check| check.is_required && check.is_failed())
    }

    pub fn calculate_health(&self) -> HealthScore {
        calculate_health_score(self.checks.iter().map(|check| check.status))
    }

    pub fn list_failed_checks(&self) -> impl Iterator<Item = &CloseCheck> {
        self.checks.iter().filter(|check| check.is_failed())
    }

    pub fn into_readiness(mut self, access: &Access, month: Month, earlier_open_months: Vec<Month>) -> PeriodReadiness {
        for check in &mut self.checks {
            check.restrict_records(access);
        }
        PeriodReadiness {
            month,
            is_ready: self.is_ready(),
            health: self.calculate_health(),
            is_as_closed: self.is_as_closed,
            checks: self.checks,
            earlier_open_months,
        }
    }
}

/// One for each of `keys`, in order. A closed month gives the checks that its close stored, if it stored any.
pub async fn load_checklists(tx: &mut ReadTransaction, keys: &[EntityMonth<'_>]) -> ApiResult<Vec<Checklist>> {
    let stored = queries::list_stored_checks(tx, keys).await?;
    let unstored_keys: Vec<EntityMonth> =
        keys.iter().zip(&stored).filter(|(_, checks)| checks.is_none()).map(|(key, _)| *key).collect();
    let mut current = run_checks(tx, &unstored_keys).await?.into_iter();
    let checklists = stored.into_iter().map(|checks| Checklist {
        is_as_closed: checks.is_some(),
        checks: checks.or_else(|| current.next()).unwrap_or_default(),
    });
    Ok(checklists.collect())
}

pub async fn get_readiness(tx: &mut ReadTransaction, entity: &Entity, month: Month) -> ApiResult<PeriodReadiness> {
    let checklist = load_checklists(tx, &[(entity, month)]).await?.pop().unwrap_or_default();
    let earlier_open_months = queries::list_open_months_with_entries(tx, entity, month).await?;
    Ok(checklist.into_readiness(&tx.access(), month, earlier_open_months))
}

/// The health score of `entities` for `month`. It holds only counts, so the caller needs no `periods.view`.
pub async fn get_close_health(tx: &mut ReadTransaction, entities: &[Entity], month: Month) -> ApiResult<CloseHealth> {
    let keys: Vec<EntityMonth> =
        entities.iter().filter(|entity| !was_archived_before(entity, month)).map(|entity| (entity, month)).collect();
    let checklists = load_checklists(tx, &keys).await?;
    Ok(pool_checklists(month, keys.iter().map(|(entity, _)| *entity).zip(&checklists)))
}

pub fn was_archived_before(entity: &Entity, month: Month) -> bool {
    entity.archived_on.is_some_and(|date| date < month.first_day())
}

pub fn pool_checklists<'a>(
    month: Month,
    checklists: impl Iterator<Item = (&'a Entity, &'a Checklist)> + Clone,
) -> CloseHealth {
    let checks = checklists.clone().flat_map(|(_, checklist)| &checklist.checks);
    CloseHealth {
        month,
        score: calculate_health_score(checks.map(|check| check.status)),
        is_ready: checklists.clone().all(|(_, checklist)| checklist.is_ready()),
        is_closed: checklists.into_iter().all(|(entity, _)| is_date_closed(entity, month.last_day())),
    }
}
